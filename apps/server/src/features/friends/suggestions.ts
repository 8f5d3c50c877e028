import type { Suggestion } from '@car-meet-map/contract/friends';
import type { Page, PageQuery } from '@car-meet-map/contract/paging';
import { sql } from 'kysely';
import { friendIdsOf, isAmong } from '../../db/conditions.ts';
import { fetchPage } from '../../db/paging.ts';
import type { Db } from '../../db/schema.ts';
import { cardColumn, flattenCard } from '../../db/user-card.ts';
import { canBeSuggestedTo } from '../../policy/drivers.ts';

export async function suggestionsFor(
  db: Db,
  userId: string,
  page: PageQuery,
): Promise<Page<Suggestion>> {
  const friendsOfFriends = db
    .selectFrom('friends as theirs')
    .select(['theirs.friend_id', db.fn.countAll<number>().as('mutual_count')])
    .where(isAmong('theirs.user_id', friendIdsOf(userId)))
    .groupBy('theirs.friend_id');
  const suggestions = db
    .selectFrom(friendsOfFriends.as('circle'))
    .innerJoin('users', 'users.id', 'circle.friend_id')
    .select([cardColumn, 'mutual_count'])
    .where(canBeSuggestedTo(userId));

  const { items, next } = await fetchPage(suggestions, page, {
    keys: [
      [sql`-mutual_count`, 'int8'],
      ['username', 'text'],
    ],
    direction: 'asc',
  });
  return { next, items: items.map(flattenCard) };
}
