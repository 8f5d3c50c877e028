import {
  callWaitUp,
  endCruise,
  removeCruiseMember,
  reportArrival,
  setCruiseSharing,
  setRegroup,
} from '@car-meet-map/contract/cruises';
import { conflict, forbidden, invalidField, notFound } from '@car-meet-map/contract/errors';
import { MINUTE } from '@car-meet-map/contract/time';
import { sql, type Updateable } from 'kysely';
import type { Schema } from '../../db/schema.ts';
import type { Tx } from '../../db/transaction.ts';
import type { Limit } from '../../services/limits.ts';
import type { Context } from '../context.ts';
import { handle, type Caller, type EndpointHandler } from '../feature.ts';
import { announceMemberChange, endCruises, lockCruise, takeOutOfCruises } from './changes.ts';
import { readCruise, type CruiseRow } from './read.ts';
import { announceCruiseChange } from './rooms.ts';

/** Each call is spoken aloud in every car. */
const WAIT_UPS: Limit = {
  name: 'wait-up calls',
  max: 3,
  windowMs: MINUTE,
  refusal: 'The others have been asked to wait.',
};

/** Only the phones know which car is in front, so any member may. Each is spoken aloud too. */
const REGROUPS: Limit = {
  name: 'regroup points',
  max: 3,
  windowMs: MINUTE,
  refusal: 'You have just moved the regroup point.',
};

interface About {
  caller: Caller;
  params: { cruiseId: string };
}

/** What members and the leader do while a cruise is under way. */
export function drivingEndpoints(context: Context): EndpointHandler[] {
  const { clock, limits } = context;

  const read = (tx: Tx, { caller, params }: About): Promise<CruiseRow> =>
    readCruise(tx.db, caller.userId, params.cruiseId, clock.now());

  async function asMember(tx: Tx, call: About): Promise<CruiseRow> {
    await lockCruise(tx, call.params.cruiseId);
    return read(tx, call);
  }

  async function asLeader(tx: Tx, call: About): Promise<CruiseRow> {
    const cruise = await asMember(tx, call);
    if (cruise.leader_id !== call.caller.userId) throw forbidden('Only the leader can do that.');
    return cruise;
  }

  async function changeEntry(
    tx: Tx,
    cruiseId: string,
    userId: string,
    changes: Updateable<Schema['cruise_members']>,
  ): Promise<void> {
    await tx.db
      .updateTable('cruise_members')
      .set(changes)
      .where('cruise_id', '=', cruiseId)
      .where('user_id', '=', userId)
      .execute();
    announceMemberChange(context, tx, cruiseId, userId);
  }

  async function changeOwnEntry(
    tx: Tx,
    call: About,
    changes: Updateable<Schema['cruise_members']>,
  ): Promise<CruiseRow> {
    const { id } = await asMember(tx, call);
    await changeEntry(tx, id, call.caller.userId, changes);
    return read(tx, call);
  }

  async function leave(tx: Tx, call: About): Promise<void> {
    const { id, leader_id } = await asMember(tx, call);
    if (leader_id === call.caller.userId) {
      throw conflict('The leader cannot leave. End the cruise instead.');
    }
    await takeOutOfCruises(context, tx, call.caller.userId, sql`id = ${id}`, { removed: false });
  }

  return [
    handle(setCruiseSharing, (call) => call.write((tx) => changeOwnEntry(tx, call, call.body))),

    handle(reportArrival, (call) =>
      call.write((tx) => changeOwnEntry(tx, call, { arrived: true, show_to_members: false })),
    ),

    handle(callWaitUp, (call) =>
      call.write(async (tx) => {
        const cruise = await changeOwnEntry(tx, call, { wait_up_at: clock.now() });
        await limits.spend(tx, WAIT_UPS, call.caller.userId);
        return cruise;
      }),
    ),

    handle(setRegroup, (call) =>
      call.write(async (tx) => {
        const cruise = await asMember(tx, call);
        const { userId } = call.caller;
        if (userId !== cruise.leader_id) await limits.spend(tx, REGROUPS, userId);
        const wanted = call.body.regroup_m;
        const { distance_m } = await tx.db
          .selectFrom('cruises')
          .select('distance_m')
          .where('id', '=', cruise.id)
          .executeTakeFirstOrThrow();
        // A phone measures the path itself, and may make it a little longer.
        if (wanted !== null && wanted > distance_m * 1.01) {
          throw invalidField('regroup_m', `The route is only ${distance_m} m long.`);
        }
        const regroup_m = wanted && Math.round(wanted);
        await tx.db.updateTable('cruises').set({ regroup_m }).where('id', '=', cruise.id).execute();
        announceCruiseChange(context, tx, cruise.id);
        return { ...cruise, regroup_m };
      }),
    ),

    handle(removeCruiseMember, (call) =>
      call.write(async (tx) => {
        const { userId } = call.params;
        if (userId === call.caller.userId) return leave(tx, call);
        const { id, members } = await asLeader(tx, call);
        if (!members.some((member) => member.id === userId)) throw notFound('member');
        await changeEntry(tx, id, userId, { removed: true, show_to_members: false });
      }),
    ),

    handle(endCruise, (call) =>
      call.write(async (tx) => {
        const { id } = await asLeader(tx, call);
        await endCruises(context, tx, sql`id = ${id}`);
      }),
    ),
  ];
}
