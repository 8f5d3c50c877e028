/** Pings, notices and feed items inherit the rule of their subject, at the time they are read. */
import { sql } from 'kysely';
import { areFriends, canSeeDriver, canSeeWhereabouts, type Rule, type UserId } from './drivers.ts';
import { canSeeMeet, isWelcomeAtMeet } from './meets.ts';
import { canSeeRoute } from './routes.ts';

const [recipient, actor] = [
  sql.ref<string>('notices.user_id'),
  sql.ref<string>('notices.actor_id'),
];

function hearsPingsOf(listener: UserId, sender: UserId): Rule {
  return sql`(${areFriends(listener, sender)} and not exists (
    select from ping_mutes as mute where mute.user_id = ${listener} and mute.muted_id = ${sender}
  ))`;
}

/** Whether the `notices` row may reach its recipient. Its meet must be left joined as `meets`. */
export const mayReceiveNotice: Rule = sql`(
  (${actor} is null or exists (
    select from users as sender where sender.id = ${actor} and ${canSeeDriver(recipient, 'sender')}
  ))
  and case
    when notices.type = 'invitation'
      then ${areFriends(recipient, actor)} and ${isWelcomeAtMeet(recipient)}
    when notices.type = 'ping' then ${hearsPingsOf(recipient, actor)}
    when notices.type = 'ping_answer' then ${actor} is null or ${areFriends(recipient, actor)}
    when notices.type = 'friend_request' then exists (
      select from friendships as request
      where request.requester_id = ${actor} and request.addressee_id = ${recipient}
        and request.status = 'pending'
    )
    else meets.id is not null and ${canSeeMeet(recipient)}
  end
)`;

/** The `pings` row, with its sender joined as `users`. A new friend gets no earlier ping. */
export function canSeePing(viewer: UserId): Rule {
  return sql`(pings.sender_id = ${viewer} or (
    ${canSeeDriver(viewer)} and ${hearsPingsOf(viewer, sql.ref('pings.sender_id'))}
    and exists (select from notices where ping_id = pings.id and user_id = ${viewer})
  ))`;
}

/** The `activities` row, with its actor joined as `users`, and `meets` and `routes` left joined. */
export function canSeeActivity(viewer: UserId): Rule {
  const showsWhereabouts = sql`(not activities.while_hidden and ${canSeeWhereabouts(viewer)})`;
  return sql`(${canSeeDriver(viewer)} and case activities.kind
    when 'friend_online' then ${showsWhereabouts}
    when 'meet_joined' then ${canSeeMeet(viewer)} and (users.id = ${viewer} or ${showsWhereabouts})
    when 'meet_created' then ${canSeeMeet(viewer)}
    when 'route_posted' then ${canSeeRoute(viewer)}
  end)`;
}
