import type { NoticeType } from '@car-meet-map/contract/notices';
import type { UserCard } from '@car-meet-map/contract/users';
import { sql, type SelectQueryBuilder } from 'kysely';
import { rowOf } from '../../db/row-of.ts';
import type { Db, Schema } from '../../db/schema.ts';
import { userCard } from '../../db/user-card.ts';
import { mayReceiveNotice } from '../../policy/notices.ts';

/** A notice with what is true of its subject now. Fields of another kind of subject are empty. */
export interface NoticeFacts {
  id: string;
  type: NoticeType;
  count: number;
  read: boolean;
  created_at: Date;
  actor: UserCard | null;
  meet: Pick<
    Schema['meets'],
    'title' | 'place_label' | 'time_zone' | 'join_code' | 'announcement'
  > & { id: string; starts_at: string };
  /** A comment, a ping's message, or the actor's answer to a meet or a ping. */
  said: string | null;
}

/** Every notice that may still reach its recipient. */
export function receivableNotices(db: Db): SelectQueryBuilder<Schema, 'notices', NoticeFacts> {
  const notices = db
    .selectFrom('notices')
    .leftJoinLateral(rowOf('meets', 'notices.meet_id'), (join) => join.onTrue())
    .select(['notices.id', 'notices.type', 'count', 'read', 'notices.created_at'])
    .select([
      sql`(select ${userCard()} from users where users.id = notices.actor_id)`.as('actor'),
      sql`json_build_object(
        'id', meets.id, 'title', title, 'place_label', place_label, 'time_zone', time_zone,
        'starts_at', starts_at, 'join_code', join_code, 'announcement', announcement
      )`.as('meet'),
      sql`case notices.type
        when 'comment' then (select body from comments where comments.id = comment_id)
        when 'ping' then (select message from pings where pings.id = ping_id)
        when 'rsvp' then (
          select state from rsvps where (meet_id, user_id) = (meets.id, notices.actor_id)
        )
        when 'ping_answer' then (
          select answer from ping_answers
          where (ping_id, user_id) = (notices.ping_id, notices.actor_id)
        )
      end`.as('said'),
    ])
    .where(mayReceiveNotice);
  return notices as unknown as SelectQueryBuilder<Schema, 'notices', NoticeFacts>;
}
