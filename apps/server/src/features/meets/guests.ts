import { forbidden } from '@car-meet-map/contract/errors';
import {
  answerMeet,
  listGuests,
  removeGuest,
  rsvpsChannel,
  type RsvpState,
} from '@car-meet-map/contract/meets';
import { sql } from 'kysely';
import { anyOf } from '../../db/conditions.ts';
import { fetchPage } from '../../db/paging.ts';
import type { Tx } from '../../db/transaction.ts';
import { cardColumn, flattenCard } from '../../db/user-card.ts';
import { canNameGuest } from '../../policy/meets.ts';
import type { Context } from '../context.ts';
import { takeOutOfCruises } from '../cruises/changes.ts';
import { handle, type EndpointHandler } from '../feature.ts';
import { forgetJoining, recordActivity } from '../feed/record.ts';
import { notifyGently } from '../notices/notify.ts';
import { lockMeet, lockOwnMeet, stillOn } from './lock.ts';
import { readMeet, requireMeet, type MeetRow } from './read.ts';
import { announceMeetChange, tellRoom } from './rooms.ts';

async function withdrawAnswers(tx: Tx, meetIds: string[], userId: string): Promise<void> {
  await tx.db
    .deleteFrom('rsvps')
    .where('meet_id', '=', anyOf(meetIds))
    .where('user_id', '=', userId)
    .execute();
  await forgetJoining(tx, userId, meetIds);
}

async function saveAnswer(
  context: Context,
  tx: Tx,
  guest: { meet_id: string; user_id: string },
  state: RsvpState,
): Promise<void> {
  const { meet_id, user_id: actor_id } = guest;
  if (state === 'none') return withdrawAnswers(tx, [meet_id], actor_id);
  const answer = { state, updated_at: context.clock.now() };
  await tx.db
    .insertInto('rsvps')
    .values({ ...guest, ...answer })
    .onConflict((conflict) => conflict.columns(['meet_id', 'user_id']).doUpdateSet(answer))
    .execute();
  if (state === 'going')
    await recordActivity(context, tx, { kind: 'meet_joined', actor_id, meet_id });
}

/** Takes away their answers and their access. */
export async function dropGuest(
  context: Context,
  tx: Tx,
  meetIds: string[],
  userId: string,
): Promise<void> {
  await withdrawAnswers(tx, meetIds, userId);
  await tx.db
    .deleteFrom('meet_access')
    .where('meet_id', '=', anyOf(meetIds))
    .where('user_id', '=', userId)
    .execute();
  for (const meetId of meetIds) announceMeetChange(context, tx, meetId);
}

/** The same, for good, and with their place in the meets' cruises, where they see the guests' pins. */
export async function shutOut(
  context: Context,
  tx: Tx,
  meetIds: string[],
  userId: string,
): Promise<void> {
  await dropGuest(context, tx, meetIds, userId);
  await takeOutOfCruises(context, tx, userId, sql`meet_id = ${anyOf(meetIds)}`, { removed: true });
  await sql`
    insert into removed_guests select unnest(${meetIds}::uuid[]), id from users where id = ${userId}
    on conflict do nothing
  `.execute(tx.db);
}

export function guestEndpoints(context: Context): EndpointHandler[] {
  const { db, clock } = context;

  async function recount(tx: Tx, userId: string, meetId: string): Promise<MeetRow> {
    const meet = await readMeet(tx.db, userId, meetId, clock.now());
    const counted = { meet_id: meetId, rsvp_counts: meet.rsvp_counts };
    tellRoom(context, tx, {
      meetId,
      message: rsvpsChannel.message({ event: 'UPDATE', new: counted }),
    });
    return meet;
  }

  return [
    handle(answerMeet, ({ caller: { userId }, params: { meetId }, body: { state }, write }) =>
      write(async (tx) => {
        const meet = stillOn(await lockMeet(context, tx, userId, meetId));
        if (meet.my_rsvp === state) return meet;
        await saveAnswer(context, tx, { meet_id: meetId, user_id: userId }, state);
        if (meet.my_rsvp === 'none' && meet.host_id) {
          const subject = { type: 'rsvp', actor_id: userId, meet_id: meetId } as const;
          await notifyGently(context, tx, meet.host_id, subject);
        }
        return recount(tx, userId, meetId);
      }),
    ),

    handle(listGuests, async ({ caller: { userId }, params: { meetId }, query }) => {
      await requireMeet(db, userId, meetId);
      const guests = db
        .selectFrom('guests')
        .innerJoin('meets', 'meets.id', 'guests.meet_id')
        .innerJoin('users', 'users.id', 'guests.user_id')
        .leftJoin('rsvps', (join) =>
          join.onRef('rsvps.meet_id', '=', 'meets.id').onRef('rsvps.user_id', '=', 'users.id'),
        )
        .select([cardColumn, sql<RsvpState>`coalesce(rsvps.state, 'none')`.as('state')])
        .where('guests.meet_id', '=', meetId)
        .where(canNameGuest(userId));
      const { items, next } = await fetchPage(guests, query, {
        keys: [['username', 'text']],
        direction: 'asc',
      });
      return { next, items: items.map(flattenCard) };
    }),

    handle(removeGuest, ({ caller, params: { meetId, userId }, write }) =>
      write(async (tx) => {
        await lockOwnMeet(context, tx, caller.userId, meetId);
        if (userId === caller.userId) throw forbidden('A host stays until the meet is cancelled.');
        await shutOut(context, tx, [meetId], userId);
        await recount(tx, caller.userId, meetId);
      }),
    ),
  ];
}
