/**
 * Who may see what of a driver. Each rule is a SQL condition, applied before paging, about the
 * `users` row that `alias` names. A viewer is an id, or a column such as `sql.ref('guests.user_id')`.
 */
import { sql, type Expression, type RawBuilder } from 'kysely';

export type UserId = string | Expression<string>;
export type Rule = RawBuilder<boolean>;

const column = (alias: string, name: string): RawBuilder<string> => sql.ref(`${alias}.${name}`);

export function areFriends(one: UserId, other: UserId): Rule {
  return sql`exists (
    select from friends as pair where pair.user_id = ${one} and pair.friend_id = ${other}
  )`;
}

/** Whichever of the two did the blocking, they see nothing of each other. */
function noBlockBetween(one: UserId, other: UserId): Rule {
  return sql`not exists (
    select from blocks as block
    where (block.blocker_id = ${one} and block.blocked_id = ${other})
       or (block.blocker_id = ${other} and block.blocked_id = ${one})
  )`;
}

/** Nothing of a suspended driver is shown to anyone, signed in or not. */
export function isNotSuspended(alias = 'users'): Rule {
  return sql`${column(alias, 'suspended_at')} is null`;
}

/** The username, the avatar and the primary vehicle's name. */
export function canSeeDriver(viewer: UserId, alias = 'users'): Rule {
  return sql`(${column(alias, 'id')} = ${viewer} or (
    ${column(alias, 'username')} is not null and ${isNotSuspended(alias)}
    and ${noBlockBetween(viewer, column(alias, 'id'))}
  ))`;
}

/** Blocking someone first must not stand in the way of reporting them. */
export function canReportDriver(reporter: UserId): Rule {
  return sql`(${canSeeDriver(reporter)} or exists (
    select from blocks where blocker_id = ${reporter} and blocked_id = users.id
  ))`;
}

/** Every vehicle, with its build and photos. */
export function canSeeGarage(viewer: UserId, alias = 'users'): Rule {
  return sql`(${canSeeDriver(viewer, alias)} and (
    ${column(alias, 'id')} = ${viewer}
    or ${column(alias, 'visibility')} = 'everyone'
    or ${areFriends(viewer, column(alias, 'id'))}
  ))`;
}

export function canSeeContactLine(viewer: UserId, alias = 'users'): Rule {
  return sql`(${canSeeGarage(viewer, alias)} and (
    not ${column(alias, 'contact_friends_only')}
    or ${column(alias, 'id')} = ${viewer}
    or ${areFriends(viewer, column(alias, 'id'))}
  ))`;
}

/** Whether they are online, and where and when they were last seen. */
export function canSeeWhereabouts(viewer: UserId, alias = 'users'): Rule {
  return sql`(${canSeeDriver(viewer, alias)}
    and ${column(alias, 'visibility')} <> 'hidden'
    and ${areFriends(viewer, column(alias, 'id'))})`;
}

/** Not hidden, and with no history between the two: no request, answered or not, and no parting. */
export function canBeSuggestedTo(viewer: string): Rule {
  return sql`(${canSeeDriver(viewer)} and users.visibility <> 'hidden' and users.id not in (
    select ${viewer}::uuid
    union all select addressee_id from friendships where requester_id = ${viewer}
    union all select requester_id from friendships where addressee_id = ${viewer}
    union all select other_id from former_friends where user_id = ${viewer}
  ))`;
}
