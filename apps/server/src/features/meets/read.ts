import { notFound } from '@car-meet-map/contract/errors';
import type { Meet, MeetSummary, RsvpCounts, RsvpState } from '@car-meet-map/contract/meets';
import type { UserCard } from '@car-meet-map/contract/users';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { Db, Schema } from '../../db/schema.ts';
import { userCard } from '../../db/user-card.ts';
import type { Rule } from '../../policy/drivers.ts';
import { canSeeMeet, canSeeMeetSignedOut } from '../../policy/meets.ts';
import { canSeeRoute } from '../../policy/routes.ts';
import type { Sendable } from '../feature.ts';
import type { MeetTimes } from './times.ts';

export const meetSpot: RawBuilder<unknown> = sql`point(meets.lng, meets.lat)`;

/** Follows the clock, whether or not the scheduled job has run. */
export function statusAt(now: Date): RawBuilder<MeetSummary['status']> {
  return sql`case
    when meets.status = 'cancelled' then 'cancelled'
    when meets.ends_at <= ${now} then 'ended'
    when meets.starts_at <= ${now} then 'live'
    else 'scheduled'
  end`;
}

/** The condition of the indexes on meets. */
export const wasOnAtLastSweep: Rule = sql`meets.status in ('scheduled', 'live')`;

/** Neither over nor cancelled. */
export function isOnAt(now: Date): Rule {
  return sql`(${wasOnAtLastSweep} and meets.ends_at > ${now})`;
}

export type SummaryRow = Omit<Sendable<MeetSummary>, keyof MeetTimes> & MeetTimes;

/** The meets that a viewer may see. Someone who is signed out is null. */
export function meetsSeenBy(
  db: Db,
  viewerId: string | null,
  now: Date,
): SelectQueryBuilder<Schema, 'meets', SummaryRow> {
  return db
    .selectFrom('meets')
    .select(['meets.id', 'host_id', 'title', 'description', 'types', 'lat', 'lng', 'place_label'])
    .select(['time_zone', 'starts_at', 'ends_at', 'is_private', statusAt(now).as('status')])
    .select([
      sql<UserCard | null>`(select ${userCard()} from users where id = host_id)`.as('host'),
      sql<RsvpCounts>`(
        select json_build_object(
          'going', count(*) filter (where state = 'going'),
          'interested', count(*) filter (where state = 'interested')
        ) from rsvps where meet_id = meets.id
      )`.as('rsvp_counts'),
      sql<RsvpState>`coalesce(
        (select state from rsvps where meet_id = meets.id and user_id = ${viewerId}), 'none'
      )`.as('my_rsvp'),
    ])
    .where(viewerId ? canSeeMeet(viewerId) : canSeeMeetSignedOut);
}

export type MeetRow = Omit<Sendable<Meet>, keyof MeetTimes> & MeetTimes;

export async function readMeet(
  db: Db,
  viewerId: string,
  meetId: string,
  now: Date,
): Promise<MeetRow> {
  const sawAnnouncement = sql`meet_id = meets.id and seen_announcement_at = announced_at`;
  const row = await meetsSeenBy(db, viewerId, now)
    .select(['join_code', 'announcement', 'announced_at'])
    .select([
      sql<boolean>`route_id is not null`.as('has_route'),
      sql<Meet['route']>`(
        select json_build_object('id', routes.id, 'title', routes.title, 'distance_m', distance_m)
        from routes join users on users.id = author_id
        where routes.id = meets.route_id and ${canSeeRoute(viewerId)}
      )`.as('route'),
      sql<boolean>`exists (
        select from rsvps where ${sawAnnouncement} and user_id = ${viewerId}
      )`.as('seen_by_me'),
      sql<number>`(
        select count(*) from rsvps where ${sawAnnouncement} and state = 'going'
      )`.as('seen_count'),
    ])
    .where('meets.id', '=', meetId)
    .executeTakeFirst();
  if (!row) throw notFound('meet');

  const { join_code, announcement: body, announced_at, seen_by_me, seen_count, ...meet } = row;
  const isHost = meet.host_id === viewerId;
  return {
    ...meet,
    join_code: isHost ? join_code : null,
    announcement:
      body && announced_at
        ? { body, created_at: announced_at, seen_by_me, seen_count: isHost ? seen_count : null }
        : null,
  };
}

/** Throws the same 404 as `readMeet`, for less work. */
export async function requireMeet(db: Db, viewerId: string, meetId: string): Promise<void> {
  const meet = await db
    .selectFrom('meets')
    .select('id')
    .where('id', '=', meetId)
    .where(canSeeMeet(viewerId))
    .executeTakeFirst();
  if (!meet) throw notFound('meet');
}
