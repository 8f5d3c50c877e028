import { notFound } from '@car-meet-map/contract/errors';
import type { Page, PageQuery } from '@car-meet-map/contract/paging';
import type { Route, RouteScope, RouteSummary } from '@car-meet-map/contract/routes';
import { sql, type SelectQueryBuilder } from 'kysely';
import { friendIdsOf, isAmong } from '../../db/conditions.ts';
import { byTime, fetchPage } from '../../db/paging.ts';
import type { Db, Schema } from '../../db/schema.ts';
import { userCard } from '../../db/user-card.ts';
import type { Rule } from '../../policy/drivers.ts';
import { canSeeRoute, isPublicRoute } from '../../policy/routes.ts';
import type { Sendable } from '../feature.ts';

export function routesWhere(
  db: Db,
  rule: Rule,
): SelectQueryBuilder<Schema, 'routes' | 'users', Sendable<RouteSummary>> {
  return db
    .selectFrom('routes')
    .innerJoin('users', 'users.id', 'routes.author_id')
    .select(['routes.id', 'author_id', 'title', 'routes.visibility', 'routes.created_at'])
    .select(['distance_m', 'duration_s', 'climb_m', 'elevation_m', userCard().as('author')])
    .select(
      sql<RouteSummary['rating']>`(
        select json_build_object('average', round(avg(stars), 1), 'count', count(*))
        from ratings where route_id = routes.id
      )`.as('rating'),
    )
    .where(rule);
}

export async function readRoute(
  db: Db,
  viewerId: string,
  routeId: string,
): Promise<Sendable<Route>> {
  const route = await routesWhere(db, canSeeRoute(viewerId))
    .select(['stops', 'avoid_motorways', 'path', 'turns'])
    .select(
      sql<
        number | null
      >`(select stars from ratings where route_id = routes.id and user_id = ${viewerId})`.as(
        'my_stars',
      ),
    )
    .where('routes.id', '=', routeId)
    .executeTakeFirst();
  if (!route) throw notFound('route');
  return route;
}

export function routesIn(
  db: Db,
  viewerId: string,
  scope: RouteScope,
  page: PageQuery,
): Promise<Page<Sendable<RouteSummary>>> {
  const scopes: Record<RouteScope, Rule> = {
    community: isPublicRoute,
    friends: isAmong('author_id', friendIdsOf(viewerId)),
    mine: sql`author_id = ${viewerId}`,
  };
  return fetchPage(
    routesWhere(db, canSeeRoute(viewerId)).where(scopes[scope]),
    page,
    byTime('routes', 'desc'),
  );
}
