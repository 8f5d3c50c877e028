/** Who may see the `meets` row in scope, and who is in it. */
import { sql } from 'kysely';
import { areFriends, canSeeDriver, isNotSuspended, type Rule, type UserId } from './drivers.ts';

const isPublicMeet: Rule = sql`not meets.is_private`;

export const canSeeMeetSignedOut: Rule = sql`(${isPublicMeet} and exists (
  select from users as host where host.id = meets.host_id and ${isNotSuspended('host')}
))`;

function isListedIn(table: 'rsvps' | 'meet_access' | 'removed_guests', user: UserId): Rule {
  return sql`exists (
    select from ${sql.table(table)} as entry
    where entry.meet_id = meets.id and entry.user_id = ${user}
  )`;
}

/** Whether the host has neither removed nor blocked them. Only then does the code let them in. */
export function isWelcomeAtMeet(user: UserId): Rule {
  return sql`(not ${isListedIn('removed_guests', user)} and (meets.host_id is null or exists (
    select from users as host where host.id = meets.host_id and ${canSeeDriver(user, 'host')}
  )))`;
}

/** Friendship grants nothing here. */
function isAdmitted(user: UserId): Rule {
  return sql`(meets.host_id is not distinct from ${user} or ${isListedIn('meet_access', user)})`;
}

export function canSeeMeet(viewer: UserId): Rule {
  return sql`(${isWelcomeAtMeet(viewer)} and (${isPublicMeet} or ${isAdmitted(viewer)}))`;
}

/**
 * Of the `comments` row in scope, with its author joined as `users`, for someone who can see its meet.
 * What was said in private stays so when the host makes the meet public.
 */
export function canSeeComment(viewer: UserId): Rule {
  return sql`(${canSeeDriver(viewer)} and (not comments.is_private or exists (
    select from meets where meets.id = comments.meet_id and ${isAdmitted(viewer)}
  )))`;
}

export function isGuest(user: UserId): Rule {
  return sql`(${canSeeMeet(user)}
    and (${isListedIn('rsvps', user)} or ${isListedIn('meet_access', user)}))`;
}

/** Whether a guest, joined as `users`, may be named to someone who can see the meet. */
export function canNameGuest(viewer: UserId): Rule {
  return sql`(${canSeeDriver(viewer)} and (
    ${viewer} in (users.id, meets.host_id)
    or (users.visibility <> 'hidden' and ${areFriends(viewer, sql.ref('users.id'))})
  ))`;
}
