import { forbidden, invalidField } from '@car-meet-map/contract/errors';
import type { LatLng } from '@car-meet-map/contract/geometry';
import { cancelMeet, createMeet, updateMeet, type MeetInput } from '@car-meet-map/contract/meets';
import { DROPPED_PIN } from '@car-meet-map/contract/places';
import { HOUR } from '@car-meet-map/contract/time';
import { VEHICLE_TYPES, type VehicleType } from '@car-meet-map/contract/vehicles';
import { wordsOf } from '../../db/conditions.ts';
import type { Tx } from '../../db/transaction.ts';
import type { Limit } from '../../services/limits.ts';
import type { Context } from '../context.ts';
import { handle, type EndpointHandler } from '../feature.ts';
import { recordActivity } from '../feed/record.ts';
import { notifyGuests } from '../notices/notify.ts';
import { nameSpots, timeZoneAt } from '../places/names.ts';
import { readRoute } from '../routes/read.ts';
import { admitThoseWhoAnswered, callOff, changeMeets, newMeetCode } from './changes.ts';
import { lockOwnMeet, stillOn } from './lock.ts';
import { readMeet, type MeetRow } from './read.ts';
import { settleTimes } from './times.ts';

const NEW_MEETS: Limit = {
  name: 'new meets',
  max: 200,
  windowMs: HOUR,
  refusal: 'You have created a lot of meets.',
};

const onceEach = (types: VehicleType[]): VehicleType[] =>
  VEHICLE_TYPES.filter((type) => types.includes(type));

async function placeColumns(
  tx: Tx,
  { lat, lng }: LatLng,
  label?: string | null,
): Promise<LatLng & { place_label: string; time_zone: string }> {
  const place_label = label || (await nameSpots(tx.db, [{ lat, lng }]))[0]?.label || DROPPED_PIN;
  return { lat, lng, place_label, time_zone: timeZoneAt({ lat, lng }) };
}

async function checkRoute(tx: Tx, hostId: string, routeId?: string | null): Promise<void> {
  if (!routeId) return;
  await tx.db.selectFrom('routes').select('id').where('id', '=', routeId).forKeyShare().execute();
  const { author_id, visibility } = await readRoute(tx.db, hostId, routeId);
  if (visibility !== 'public' && author_id !== hostId) {
    throw forbidden('Only its author can put a friends-only route on a meet.');
  }
}

async function create(context: Context, tx: Tx, hostId: string, input: MeetInput): Promise<string> {
  const { title, description, types = [], is_private = false, route_id } = input;
  const now = context.clock.now();
  const place = await placeColumns(tx, input, input.place_label);
  const times = settleTimes(input, place.time_zone, now);
  await checkRoute(tx, hostId, route_id);
  await context.limits.spend(tx, NEW_MEETS, hostId);

  const { id } = await tx.db
    .insertInto('meets')
    .values({
      ...place,
      ...times,
      host_id: hostId,
      title,
      words: wordsOf(title),
      description: description ?? '',
      types: onceEach(types),
      is_private,
      join_code: is_private ? await newMeetCode(tx) : null,
      route_id,
      created_at: now,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  await recordActivity(context, tx, { kind: 'meet_created', actor_id: hostId, meet_id: id });
  return id;
}

async function edit(
  context: Context,
  tx: Tx,
  meet: MeetRow,
  input: Partial<MeetInput>,
): Promise<void> {
  if ((input.lat === undefined) !== (input.lng === undefined)) {
    throw invalidField(input.lat === undefined ? 'lat' : 'lng', 'Send both lat and lng.');
  }
  const { title, description, types, is_private, lat, lng } = { ...meet, ...input };
  const moved = lat !== meet.lat || lng !== meet.lng;
  const label = input.place_label ?? (moved ? null : meet.place_label);
  const place = await placeColumns(tx, { lat, lng }, label);
  const times = settleTimes(input, place.time_zone, context.clock.now(), meet);
  await checkRoute(tx, meet.host_id ?? '', input.route_id);

  const privacyChanged = is_private !== meet.is_private;
  if (privacyChanged && is_private) await admitThoseWhoAnswered(tx, [meet.id]);
  await changeMeets(context, tx, [meet.id], {
    ...place,
    ...times,
    title,
    words: wordsOf(title),
    description: description ?? '',
    types: onceEach(types),
    is_private,
    route_id: input.route_id,
    ...(privacyChanged && { join_code: is_private ? await newMeetCode(tx) : null }),
  });

  const actor_id = meet.host_id;
  if (moved) await notifyGuests(context, tx, [meet.id], { type: 'moved', actor_id });
  if (+times.starts_at !== +meet.starts_at || +times.ends_at !== +meet.ends_at) {
    await notifyGuests(context, tx, [meet.id], { type: 'rescheduled', actor_id });
  }
}

export function meetEditingEndpoints(context: Context): EndpointHandler[] {
  const { clock } = context;
  return [
    handle(createMeet, ({ caller: { userId }, body, write }) =>
      write(async (tx) => {
        const meetId = await create(context, tx, userId, body);
        return readMeet(tx.db, userId, meetId, clock.now());
      }),
    ),

    handle(updateMeet, ({ caller: { userId }, params: { meetId }, body, write }) =>
      write(async (tx) => {
        await edit(context, tx, stillOn(await lockOwnMeet(context, tx, userId, meetId)), body);
        return readMeet(tx.db, userId, meetId, clock.now());
      }),
    ),

    handle(cancelMeet, ({ caller: { userId }, params: { meetId }, write }) =>
      write(async (tx) => {
        const meet = stillOn(await lockOwnMeet(context, tx, userId, meetId));
        await callOff(context, tx, [meetId], userId);
        return { ...meet, status: 'cancelled' as const };
      }),
    ),
  ];
}
