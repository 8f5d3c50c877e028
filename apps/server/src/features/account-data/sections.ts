/**
 * What "Download my data" holds: a query per table, each about the driver `me`. It shows no more
 * of other people than the app does, so a block or a declined request stays silent here too.
 */
import { sql, type RawBuilder } from 'kysely';
import type { Schema } from '../../db/schema.ts';
import { canSeeDriver } from '../../policy/drivers.ts';
import { canSeeMeet } from '../../policy/meets.ts';
import { mayReceiveNotice } from '../../policy/notices.ts';
import { isOpenRequestFor } from '../friends/pair.ts';

type Section = RawBuilder<unknown>;

export function sectionsAbout(me: string): Partial<Record<keyof Schema, Section>> {
  const mine = (table: keyof Schema, owner: string, columns: string): Section =>
    sql`select ${sql.raw(columns)} from ${sql.table(table)} where ${sql.ref(owner)} = ${me}`;
  const meetTitle = sql`(
    select title from meets where meets.id = meet_id and ${canSeeMeet(me)}
  ) as meet_title`;

  return {
    users: mine(
      'users',
      'id',
      `id, email, username, contact_line, contact_friends_only, visibility, primary_vehicle_id,
       created_at`,
    ),
    sessions: mine('sessions', 'user_id', 'last_used_at, push_token is not null as gets_pushes'),
    presence: mine('presence', 'user_id', 'lat, lng, heading, updated_at, online, heard_at'),
    privacy_zones: mine('privacy_zones', 'user_id', 'lat, lng, radius_m, created_at'),
    vehicles: mine('vehicles', 'owner_id', 'id, year, make, model, type, mods, created_at'),
    friendships: sql`
      select username, requester_id = ${me} as asked_by_me, friendships.created_at,
        case status when 'accepted' then 'accepted' else 'pending' end as status
      from friendships join users on users.id in (requester_id, addressee_id) and users.id <> ${me}
      where ${me} in (requester_id, addressee_id) and ${canSeeDriver(me)}
        and (status = 'accepted' or ${isOpenRequestFor(me)})`,
    former_friends: sql`
      select username from former_friends join users on users.id = other_id
      where user_id = ${me} and ${canSeeDriver(me)}`,
    blocks: sql`
      select username, blocks.created_at from blocks join users on users.id = blocked_id
      where blocker_id = ${me}`,
    meets: mine(
      'meets',
      'host_id',
      `id, title, description, types, lat, lng, place_label, time_zone, starts_at, ends_at,
       is_private, join_code, status, route_id, announcement, created_at`,
    ),
    meet_access: sql`select meet_id, ${meetTitle} from meet_access where user_id = ${me}`,
    rsvps: sql`select meet_id, ${meetTitle}, state, updated_at from rsvps where user_id = ${me}`,
    comments: sql`
      select meet_id, ${meetTitle}, body, created_at from comments where author_id = ${me}`,
    routes: mine(
      'routes',
      'author_id',
      'id, title, visibility, stops, avoid_motorways, path, distance_m, elevation_m, created_at',
    ),
    ratings: mine('ratings', 'user_id', 'route_id, stars'),
    cruises: mine('cruises', 'leader_id', 'id, title, join_code, route_id, created_at, ends_at'),
    cruise_members: mine(
      'cruise_members',
      'user_id',
      'cruise_id, show_to_members, arrived, wait_up_at',
    ),
    pings: mine('pings', 'sender_id', 'message, created_at'),
    ping_answers: mine('ping_answers', 'user_id', 'ping_id, answer'),
    ping_mutes: sql`
      select username from ping_mutes join users on users.id = muted_id
      where user_id = ${me} and ${canSeeDriver(me)}`,
    notices: sql`
      select type, meet_id, read, notices.created_at
      from notices left join meets on meets.id = meet_id
      where user_id = ${me} and ${mayReceiveNotice}`,
    activities: mine('activities', 'actor_id', 'kind, meet_id, route_id, created_at'),
    reports: mine('reports', 'reporter_id', 'kind, target_id, reason, details, created_at'),
  };
}
