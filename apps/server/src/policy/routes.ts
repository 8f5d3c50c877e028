/** Who may see the `routes` row in scope. Its author must be joined as `users`. */
import { sql } from 'kysely';
import { areFriends, canSeeDriver, type Rule, type UserId } from './drivers.ts';

/** Also all that someone who is signed out may see. */
export const isPublicRoute: Rule = sql`routes.visibility = 'public'`;

export function canSeeRoute(viewer: UserId): Rule {
  return sql`(${canSeeDriver(viewer)} and (
    ${isPublicRoute} or routes.author_id = ${viewer} or ${areFriends(viewer, sql.ref('routes.author_id'))}
  ))`;
}
