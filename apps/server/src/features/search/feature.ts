import { search, type FoundUser } from '@car-meet-map/contract/search';
import { sql } from 'kysely';
import { matchesTyped, metresFrom } from '../../db/conditions.ts';
import type { Db } from '../../db/schema.ts';
import { cardColumn, flattenCard } from '../../db/user-card.ts';
import { areFriends, canSeeDriver } from '../../policy/drivers.ts';
import type { Context } from '../context.ts';
import { handle, type Feature } from '../feature.ts';
import { isOnAt, meetSpot, meetsSeenBy } from '../meets/read.ts';
import type { Places } from '../places/places.ts';

const RESULTS = 8;

/** The exact name first, then friends, then by name. */
async function findUsers(db: Db, viewerId: string, typed: string): Promise<FoundUser[]> {
  const users = await db
    .selectFrom('users')
    .select([cardColumn, areFriends(viewerId, sql.ref('users.id')).as('is_friend')])
    .where(matchesTyped(sql`username_words(username)`, typed))
    .where('id', '<>', viewerId)
    .where(canSeeDriver(viewerId))
    .orderBy(sql`username = ${typed.toLowerCase().replace(/^@/, '')}`, 'desc')
    .orderBy('is_friend', 'desc')
    .orderBy('username')
    .limit(RESULTS)
    .execute();
  return users.map(flattenCard);
}

export function searchFeature({ db, clock }: Context, allPlaces: Places): Feature {
  return {
    endpoints: [
      handle(search, async ({ caller: { userId }, query }) => {
        const [now, near] = [clock.now(), allPlaces.centreOf(query)];
        const [users, meets, places] = await Promise.all([
          findUsers(db, userId, query.q),
          meetsSeenBy(db, userId, now)
            .where(isOnAt(now))
            .where(matchesTyped(sql`meets.words`, query.q))
            .orderBy(metresFrom(meetSpot, near))
            .orderBy('starts_at')
            .limit(RESULTS)
            .execute(),
          allPlaces.find(query.q, near),
        ]);
        return { users, meets, places };
      }),
    ],
  };
}
