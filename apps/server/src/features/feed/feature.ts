import { listFeed, type FeedItem } from '@car-meet-map/contract/feed';
import { NEARBY_M } from '@car-meet-map/contract/meets';
import type { Page } from '@car-meet-map/contract/paging';
import { DAY } from '@car-meet-map/contract/time';
import { Mutex } from 'async-mutex';
import { sql } from 'kysely';
import { friendIdsOf, isAmong, isWithin, matchesTyped } from '../../db/conditions.ts';
import { byTime, fetchPage } from '../../db/paging.ts';
import { rowOf } from '../../db/row-of.ts';
import type { Db } from '../../db/schema.ts';
import { userCard } from '../../db/user-card.ts';
import { canSeeActivity } from '../../policy/notices.ts';
import { isPublicRoute } from '../../policy/routes.ts';
import { fromNow } from '../../services/clock.ts';
import type { Context } from '../context.ts';
import { cameOnline } from '../events.ts';
import { handle, type Call, type Feature, type Sendable } from '../feature.ts';
import { recordComingOnline } from './record.ts';

const KEEP_MS = 90 * DAY;

/** A longer record of when someone goes out would show their habits. */
const KEEP_ONLINE_ITEMS_MS = 2 * DAY;

function feedOf(
  db: Db,
  { caller: { userId }, query }: Call<typeof listFeed>,
): Promise<Page<Sendable<FeedItem>>> {
  const { q, lat, lng } = query;
  const isNear =
    lat === undefined || lng === undefined
      ? sql`false`
      : isWithin(sql`routes.start`, { lat, lng }, NEARBY_M);
  const people = sql`${friendIdsOf(userId)} union all select ${userId}`;
  const routesNear = sql`select id from routes where ${isPublicRoute} and ${isNear}`;
  const concernsMe = sql<boolean>`(
    ${isAmong('actor_id', people)} or ${isAmong('activities.route_id', routesNear)}
  )`;
  const words = sql`concat_ws(' ', username_words(username), meets.words, routes.words)`;

  const items = db
    .selectFrom('activities')
    .innerJoin('users', 'users.id', 'activities.actor_id')
    .leftJoinLateral(rowOf('meets', 'activities.meet_id'), (join) => join.onTrue())
    .leftJoinLateral(rowOf('routes', 'activities.route_id'), (join) => join.onTrue())
    .select(['activities.id', 'kind', 'actor_id', 'activities.created_at', userCard().as('actor')])
    .select([
      sql<string>`coalesce(meets.id, routes.id, actor_id)`.as('ref_id'),
      sql<string | null>`coalesce(meets.title, routes.title)`.as('title'),
    ])
    .where(concernsMe)
    .where(canSeeActivity(userId))
    .$if(q !== '', (all) => all.where(matchesTyped(words, q)));
  return fetchPage(items, query, byTime('activities', 'desc'));
}

export function feedFeature({ db, clock, bus }: Context): Feature {
  // Those who come online during one write are gathered into the next.
  const unrecorded = new Set<string>();
  const writing = new Mutex();
  bus.subscribe(cameOnline, ({ userId }) => {
    unrecorded.add(userId);
    return writing.runExclusive(async () => {
      const userIds = [...unrecorded];
      unrecorded.clear();
      if (userIds.length > 0) await recordComingOnline(db, clock, userIds);
    });
  });

  return {
    endpoints: [handle(listFeed, (call) => feedOf(db, call))],

    sweep: () =>
      db
        .deleteFrom('activities')
        .where('created_at', '<', fromNow(clock, -KEEP_ONLINE_ITEMS_MS))
        .where((eb) =>
          eb('kind', '=', 'friend_online').or('created_at', '<', fromNow(clock, -KEEP_MS)),
        )
        .execute(),

    stop: () => writing.waitForUnlock(),
  };
}
