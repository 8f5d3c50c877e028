/** Who may see the `routes` row in scope. Its author must be joined as `users`. */
import { sql } from 'kysely';
import { isInCruise } from './cruises.ts';
import { areFriends, canSeeDriver, isNotSuspended, type Rule, type UserId } from './drivers.ts';
import { isGuest } from './meets.ts';

export const isPublicRoute: Rule = sql`routes.visibility = 'public'`;

export const canSeeRouteSignedOut: Rule = sql`(${isPublicRoute} and ${isNotSuspended()})`;

/** Its author put it on a meet, and was told that the guests would see it. */
function isOnMeetOf(guest: UserId): Rule {
  return sql`exists (
    select from meets
    where meets.route_id = routes.id and meets.host_id = routes.author_id
      and meets.status in ('scheduled', 'live') and ${isGuest(guest)}
  )`;
}

/** Likewise for a cruise, which is deleted when it ends. */
function isOnCruiseOf(member: UserId): Rule {
  return sql`exists (
    select from cruises
    where cruises.route_id = routes.id and cruises.leader_id = routes.author_id
      and ${isInCruise(member)}
  )`;
}

export function canSeeRoute(viewer: UserId): Rule {
  return sql`(${canSeeDriver(viewer)} and (
    ${isPublicRoute} or routes.author_id = ${viewer} or ${areFriends(viewer, sql.ref('routes.author_id'))}
    or ${isOnMeetOf(viewer)} or ${isOnCruiseOf(viewer)}
  ))`;
}
