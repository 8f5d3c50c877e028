/** Who is in the `cruises` row in scope, and what they see of each other. */
import { sql } from 'kysely';
import type { Audience } from './audience.ts';
import { areFriends, canSeeDriver, type Rule, type UserId } from './drivers.ts';

export function isUnderWay(now: Date): Rule {
  return sql`cruises.ends_at > ${now}`;
}

function hasEntry(user: UserId, removed: boolean): Rule {
  return sql`exists (
    select from cruise_members as entry
    where entry.cruise_id = cruises.id and entry.user_id = ${user} and entry.removed = ${removed}
  )`;
}

/** Whether the leader has not removed them, and there is no block between the two. */
export function isWelcomeInCruise(user: UserId): Rule {
  return sql`(not ${hasEntry(user, true)} and exists (
    select from users as leader where leader.id = cruises.leader_id and ${canSeeDriver(user, 'leader')}
  ))`;
}

/** To anyone else, a cruise answers like a missing one. */
export function isInCruise(user: UserId): Rule {
  return sql`(${hasEntry(user, false)} and ${isWelcomeInCruise(user)})`;
}

/** About a row of `cruise_members` joined to its `users`. `showsPinInCruise` is its live twin. */
export function canSeeMemberPin(viewer: UserId): Rule {
  return sql`(${canSeeDriver(viewer)} and users.visibility <> 'hidden' and (
    users.visibility = 'everyone'
    or cruise_members.show_to_members
    or ${areFriends(viewer, sql.ref('users.id'))}
  ))`;
}

/** The leader is known to all, and knows all, so as to be able to remove anyone. */
export function canNameMember(viewer: UserId): Rule {
  return sql`(${canSeeDriver(viewer)} and (
    cruises.leader_id in (users.id, ${viewer}) or users.id = ${viewer} or ${canSeeMemberPin(viewer)}
  ))`;
}

/** An arrival tells where someone is, so a hidden driver's is their own to know. */
export function isKnownToHaveArrived(viewer: UserId): Rule {
  return sql`(cruise_members.arrived and (users.visibility <> 'hidden' or users.id = ${viewer}))`;
}

/** Between two members of one cruise. */
export function showsPinInCruise(
  audience: Audience,
  showToMembers: boolean,
  viewerId: string,
): boolean {
  return showToMembers ? audience.mayWidenTo(viewerId) : audience.includes(viewerId);
}
