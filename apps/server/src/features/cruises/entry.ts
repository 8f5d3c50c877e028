import {
  CRUISE_LASTS_MS,
  enterMeetCruise,
  getMeetCruise,
  joinCruise,
  MAX_CARS,
  startCruise,
} from '@car-meet-map/contract/cruises';
import { conflict, forbidden } from '@car-meet-map/contract/errors';
import { HOUR } from '@car-meet-map/contract/time';
import { sql } from 'kysely';
import type { Db } from '../../db/schema.ts';
import type { Tx } from '../../db/transaction.ts';
import { isInCruise, isUnderWay, isWelcomeInCruise } from '../../policy/cruises.ts';
import type { Rule } from '../../policy/drivers.ts';
import { fromNow } from '../../services/clock.ts';
import type { Limit } from '../../services/limits.ts';
import type { Context } from '../context.ts';
import { handle, type EndpointHandler } from '../feature.ts';
import { newJoinCode, tryJoinCode, wrongJoinCode } from '../join-codes.ts';
import { lockMeet, stillOn } from '../meets/lock.ts';
import { requireMeet } from '../meets/read.ts';
import { announceMeetChange } from '../meets/rooms.ts';
import { readRoute } from '../routes/read.ts';
import { announceMemberChange, endCruises, lockCruise } from './changes.ts';
import { memberCount, readCruise, type CruiseRow } from './read.ts';

const STARTS: Limit = {
  name: 'cruises started',
  max: 60,
  windowMs: HOUR,
  refusal: 'You have started a lot of cruises.',
};

interface OpenCruise {
  id: string;
  member_count: number;
  joined: boolean;
}

/** The ways into a cruise: starting one, its code, and its meet. */
export function cruiseEntryEndpoints(context: Context): EndpointHandler[] {
  const { db, clock, limits } = context;

  function findOpen(from: Db, userId: string, which: Rule): Promise<OpenCruise | undefined> {
    return from
      .selectFrom('cruises')
      .select(['id', memberCount.as('member_count'), isInCruise(userId).as('joined')])
      .where(which)
      .where(isUnderWay(clock.now()))
      .where(isWelcomeInCruise(userId))
      .executeTakeFirst();
  }

  /** Looks again under the lock: it may have ended or filled up meanwhile. */
  async function enter(
    tx: Tx,
    userId: string,
    cruiseId: string,
    show: boolean | undefined,
  ): Promise<CruiseRow> {
    await lockCruise(tx, cruiseId);
    const cruise = await findOpen(tx.db, userId, sql`id = ${cruiseId}`);
    if (!cruise) throw wrongJoinCode('cruise');
    if (!cruise.joined && cruise.member_count >= MAX_CARS) {
      throw conflict(`This cruise is full: it has ${MAX_CARS} cars.`);
    }
    await tx.db
      .insertInto('cruise_members')
      .values({ cruise_id: cruiseId, user_id: userId, show_to_members: show ?? false })
      .onConflict((again) => {
        // Opening an invitation a second time keeps the choice that was made since.
        const entry = again.columns(['cruise_id', 'user_id']);
        return show === undefined
          ? entry.doNothing()
          : entry.doUpdateSet({ show_to_members: show });
      })
      .execute();
    announceMemberChange(context, tx, cruiseId, userId);
    return readCruise(tx.db, userId, cruiseId, clock.now());
  }

  async function create(tx: Tx, userId: string, routeId: string, meetId?: string): Promise<string> {
    await tx.db.selectFrom('routes').select('id').where('id', '=', routeId).forKeyShare().execute();
    const { author_id, visibility, title, path, turns, distance_m } = await readRoute(
      tx.db,
      userId,
      routeId,
    );
    if (visibility !== 'public' && author_id !== userId) {
      throw forbidden('Only its author can start a cruise on a friends-only route.');
    }
    if (!path || !distance_m)
      throw conflict('This route is not routed yet, so it has no way to follow.');
    await limits.spend(tx, STARTS, userId);

    const taken = tx.db.selectFrom('cruises').select('id');
    const { id } = await tx.db
      .insertInto('cruises')
      .values({
        leader_id: userId,
        route_id: routeId,
        meet_id: meetId,
        join_code: await newJoinCode(tx, (code) =>
          taken.where('join_code', '=', code).executeTakeFirst(),
        ),
        title,
        drive: JSON.stringify({ path, turns }),
        distance_m,
        created_at: clock.now(),
        ends_at: fromNow(clock, CRUISE_LASTS_MS),
      })
      .returning('id')
      .executeTakeFirstOrThrow();
    return id;
  }

  return [
    handle(startCruise, ({ caller: { userId }, body, write }) =>
      write(async (tx) =>
        enter(tx, userId, await create(tx, userId, body.route_id), body.show_to_members),
      ),
    ),

    handle(joinCruise, async ({ caller: { userId }, body, address, write }) => {
      const { id } = await tryJoinCode(context, { userId, address }, 'cruise', (from) =>
        findOpen(from, userId, sql`join_code = ${body.code}`),
      );
      return write((tx) => enter(tx, userId, id, body.show_to_members));
    }),

    handle(getMeetCruise, async ({ caller: { userId }, params: { meetId } }) => {
      await requireMeet(db, userId, meetId);
      return { cruise: (await findOpen(db, userId, sql`meet_id = ${meetId}`)) ?? null };
    }),

    handle(enterMeetCruise, ({ caller: { userId }, params: { meetId }, body, write }) =>
      write(async (tx) => {
        const meet = await lockMeet(context, tx, userId, meetId);
        if (meet.has_route && !meet.route) {
          throw forbidden("This meet's route is for its guests. Answer the meet first.");
        }
        const ofMeet: Rule = sql`meet_id = ${meetId}`;
        const open = await findOpen(tx.db, userId, ofMeet);
        if (open) return enter(tx, userId, open.id, body.show_to_members);

        if (meet.host_id !== userId) throw conflict('This meet has no cruise that you can join.');
        if (!meet.route) throw conflict('Add a route to the meet first.');
        stillOn(meet);
        // One that has run out, but is not swept yet.
        await endCruises(context, tx, ofMeet);
        announceMeetChange(context, tx, meetId);
        const id = await create(tx, userId, meet.route.id, meetId);
        return enter(tx, userId, id, body.show_to_members);
      }),
    ),
  ];
}
