import { noticesChannel, type NoticeType } from '@car-meet-map/contract/notices';
import { MINUTE } from '@car-meet-map/contract/time';
import { sql, type Expression } from 'kysely';
import { anyOf } from '../../db/conditions.ts';
import { lock, type Tx } from '../../db/transaction.ts';
import { mayReceiveNotice } from '../../policy/notices.ts';
import { fromNow } from '../../services/clock.ts';
import type { Context } from '../context.ts';
import { tellUsers } from '../events.ts';
import { queuePushes } from './delivery.ts';

/** After one buzz, whatever follows within this time is gathered into one more. */
const QUIET_MS = 10 * MINUTE;

export interface NoticeSubject {
  type: NoticeType;
  actor_id?: string | null;
  meet_id?: string;
  comment_id?: string;
  ping_id?: string;
}

/** User ids, or a query for them. */
type Recipients = string[] | Expression<unknown>;

/** Puts a notice in each inbox that may have it, and queues its pushes, in the caller's commit. */
export function notify(
  context: Context,
  tx: Tx,
  recipients: Recipients,
  { meet_id, ...subject }: NoticeSubject,
  pushAt?: Date,
): Promise<void> {
  const userIds = Array.isArray(recipients)
    ? sql`(select unnest(${recipients}::uuid[]))`
    : recipients;
  const inboxes = sql`select id, ${meet_id ?? null}::uuid from users where id in ${userIds}`;
  return post(context, tx, inboxes, subject, pushAt);
}

/** Replaces any earlier notice of the same type. */
export async function notifyGuests(
  context: Context,
  tx: Tx,
  meetIds: string[],
  subject: Pick<NoticeSubject, 'type' | 'actor_id'>,
): Promise<void> {
  await retractNotices(tx, meetIds, subject.type);
  const inboxes = sql`select user_id, meet_id from guests where meet_id = ${anyOf(meetIds)}`;
  await post(context, tx, inboxes, subject);
}

/** `inboxes` selects each recipient, and the meet that their notice is about. */
async function post(
  context: Context,
  tx: Tx,
  inboxes: Expression<unknown>,
  subject: Omit<NoticeSubject, 'meet_id'>,
  pushAt = context.clock.now(),
): Promise<void> {
  const { type, actor_id = null, comment_id = null, ping_id = null } = subject;
  const { rows } = await sql<{ id: string; user_id: string }>`
    insert into notices (user_id, meet_id, type, actor_id, comment_id, ping_id, push_at, created_at)
    select notices.* from (
      select user_id, meet_id, ${type}::text as type, ${actor_id}::uuid as actor_id,
        ${comment_id}::uuid, ${ping_id}::uuid,
        ${pushAt}::timestamptz, ${context.clock.now()}::timestamptz
      from (${inboxes}) as inboxes (user_id, meet_id) where user_id is distinct from ${actor_id}
    ) as notices
    left join meets on meets.id = notices.meet_id
    where ${mayReceiveNotice}
    returning id, user_id
  `.execute(tx.db);
  if (rows.length === 0) return;

  await queuePushes(
    context,
    tx,
    rows.map(({ id }) => id),
    pushAt,
  );
  refreshInboxes(
    context,
    tx,
    rows.map(({ user_id }) => user_id),
    type,
  );
}

/** For what a crowd does to one person's meet or ping: forty cars make two buzzes, not forty. */
export async function notifyGently(
  context: Context,
  tx: Tx,
  userId: string,
  subject: NoticeSubject,
): Promise<void> {
  const { type, meet_id, ping_id, actor_id } = subject;
  if (actor_id === userId) return;
  await lock(tx, `notices ${type} ${meet_id ?? ping_id}`);
  const latest = await tx.db
    .selectFrom('notices')
    .select(['id', 'push_at'])
    .where((eb) => eb.and({ user_id: userId, type, meet_id, ping_id }))
    .where('push_at', '>', fromNow(context.clock, -QUIET_MS))
    .orderBy('push_at', 'desc')
    .executeTakeFirst();

  if (!latest) return notify(context, tx, [userId], subject);
  if (latest.push_at <= context.clock.now()) {
    return notify(context, tx, [userId], subject, new Date(latest.push_at.getTime() + QUIET_MS));
  }
  await tx.db
    .updateTable('notices')
    .set((eb) => ({ count: eb('count', '+', 1), read: false, actor_id: null, comment_id: null }))
    .where('id', '=', latest.id)
    .execute();
  refreshInboxes(context, tx, [userId], type);
}

/** Takes back meets' notices that a newer fact has made untrue, with their unsent pushes. */
export async function retractNotices(tx: Tx, meetIds: string[], type: NoticeType): Promise<void> {
  await tx.db
    .deleteFrom('notices')
    .where('meet_id', '=', anyOf(meetIds))
    .where('type', '=', type)
    .execute();
}

export function refreshInboxes(
  context: Context,
  tx: Tx,
  userIds: string[],
  kind: NoticeType,
): void {
  tellUsers(context, tx, userIds, noticesChannel.message({ event: 'CHANGED', kind }));
}
