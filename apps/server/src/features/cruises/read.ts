import { WAIT_UP_LASTS_MS, type Cruise, type CruiseSummary } from '@car-meet-map/contract/cruises';
import { notFound } from '@car-meet-map/contract/errors';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { Db, Schema } from '../../db/schema.ts';
import { cardColumn } from '../../db/user-card.ts';
import {
  canNameMember,
  canSeeMemberPin,
  isInCruise,
  isKnownToHaveArrived,
  isUnderWay,
} from '../../policy/cruises.ts';
import { canSeeDriver } from '../../policy/drivers.ts';
import type { Sendable } from '../feature.ts';

export type CruiseRow = Sendable<Cruise>;

export const memberCount: RawBuilder<number> = sql`(
  select count(*)::int from cruise_members as counted
  where counted.cruise_id = cruises.id and ${isInCruise(sql.ref('counted.user_id'))}
)`;

export function cruisesOf(
  db: Db,
  viewerId: string,
  now: Date,
): SelectQueryBuilder<Schema, 'cruises' | 'cruise_members', Sendable<CruiseSummary>> {
  return db
    .selectFrom('cruises')
    .innerJoin('cruise_members', 'cruise_members.cruise_id', 'cruises.id')
    .select(['cruises.id', 'title', 'leader_id', 'join_code', 'route_id', 'ends_at'])
    .select(['show_to_members', 'arrived', memberCount.as('member_count')])
    .where('cruise_members.user_id', '=', viewerId)
    .where(isUnderWay(now))
    .where(isInCruise(viewerId));
}

/** Those who are in a cruise, joined to their `users` rows. */
export function membersOf(
  db: Db,
  cruiseId: string,
): SelectQueryBuilder<Schema, 'cruises' | 'cruise_members' | 'users', object> {
  return db
    .selectFrom('cruises')
    .innerJoin('cruise_members', 'cruise_members.cruise_id', 'cruises.id')
    .innerJoin('users', 'users.id', 'cruise_members.user_id')
    .where('cruises.id', '=', cruiseId)
    .where(isInCruise(sql.ref('users.id')));
}

export async function readCruise(
  db: Db,
  viewerId: string,
  cruiseId: string,
  now: Date,
): Promise<CruiseRow> {
  const cruise = await cruisesOf(db, viewerId, now)
    .select('regroup_m')
    .where('cruises.id', '=', cruiseId)
    .executeTakeFirst();
  if (!cruise) throw notFound('cruise');

  const rows = await membersOf(db, cruiseId)
    .select([cardColumn, isKnownToHaveArrived(viewerId).as('arrived'), 'wait_up_at'])
    .select([canNameMember(viewerId).as('named'), canSeeMemberPin(viewerId).as('visible')])
    .where(canSeeDriver(viewerId))
    .orderBy('username')
    .execute();
  const calls = rows.flatMap(({ card, named, wait_up_at }) =>
    wait_up_at && +now - +wait_up_at < WAIT_UP_LASTS_MS
      ? { user_id: named ? card.id : null, called_at: wait_up_at }
      : [],
  );
  return {
    ...cruise,
    members: rows
      .filter(({ named }) => named)
      .map(({ card, visible, arrived }) => ({ ...card, visible, arrived })),
    wait_up: calls.sort((a, b) => +b.called_at - +a.called_at)[0] ?? null,
  };
}
