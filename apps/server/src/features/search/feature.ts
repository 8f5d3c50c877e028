import type { LatLng } from '@car-meet-map/contract/geometry';
import { search, type FoundUser } from '@car-meet-map/contract/search';
import { sql } from 'kysely';
import { friendIdsOf, isAmong, matchesTyped, metresFrom } from '../../db/conditions.ts';
import type { Db } from '../../db/schema.ts';
import { cardColumn, flattenCard } from '../../db/user-card.ts';
import { areFriends, canSeeDriver } from '../../policy/drivers.ts';
import { canSeeMeet } from '../../policy/meets.ts';
import type { Context } from '../context.ts';
import { handle, type Feature } from '../feature.ts';
import { isOnAt, meetSpot, meetsSeenBy, type SummaryRow } from '../meets/read.ts';
import type { Places } from '../places/places.ts';

const RESULTS = 8;

/** A few letters can match thousands of strangers, of whom one is as good as another. */
const STRANGERS_CONSIDERED = 100;

/** The exact name first, then friends, then by name. */
async function findUsers(db: Db, viewerId: string, typed: string): Promise<FoundUser[]> {
  const exact = sql`username = ${typed.toLowerCase().replace(/^@/, '')}`;
  const matches = matchesTyped(sql`username_words(username)`, typed);
  // Materialized, or the limit would tempt the planner to read the table until it has enough.
  const candidates = sql`
    with matching as materialized (select id from users where ${matches})
    (select id from matching limit ${STRANGERS_CONSIDERED})
    union all select id from users where ${exact}
    union all ${friendIdsOf(viewerId)}`;
  const users = await db
    .selectFrom('users')
    .select([cardColumn, areFriends(viewerId, sql.ref('users.id')).as('is_friend')])
    .where(isAmong('id', candidates))
    .where(matches)
    .where('id', '<>', viewerId)
    .where(canSeeDriver(viewerId))
    .orderBy(exact, 'desc')
    .orderBy('is_friend', 'desc')
    .orderBy('username')
    .limit(RESULTS)
    .execute();
  return users.map(flattenCard);
}

/** The nearest first. `offset 0` keeps the policy out of the sort, so it is asked only until there are enough. */
function findMeets(
  db: Db,
  viewerId: string,
  typed: string,
  near: LatLng,
  now: Date,
): Promise<SummaryRow[]> {
  const metres = metresFrom(meetSpot, near);
  const nearest = sql`
    select id from (
      select id, host_id, is_private, starts_at, ${metres} as metres from meets
      where ${isOnAt(now)} and ${matchesTyped(sql`words`, typed)}
      order by metres, starts_at offset 0
    ) as meets
    where ${canSeeMeet(viewerId)} order by metres, starts_at limit ${RESULTS}`;
  return meetsSeenBy(db, viewerId, now)
    .where(isAmong('meets.id', nearest))
    .orderBy(metres)
    .orderBy('starts_at')
    .execute();
}

export function searchFeature({ db, clock }: Context, allPlaces: Places): Feature {
  return {
    endpoints: [
      handle(search, async ({ caller: { userId }, query }) => {
        const [now, near] = [clock.now(), allPlaces.centreOf(query)];
        const [users, meets, places] = await Promise.all([
          findUsers(db, userId, query.q),
          findMeets(db, userId, query.q, near, now),
          allPlaces.find(query.q, near),
        ]);
        return { users, meets, places };
      }),
    ],
  };
}
