import { MINUTE } from '@car-meet-map/contract/time';
import { sql } from 'kysely';
import { anyOf } from '../../db/conditions.ts';
import type { Tx } from '../../db/transaction.ts';
import type { Job } from '../../services/jobs.ts';
import type { Context } from '../context.ts';
import { receivableNotices } from './read.ts';
import { payloadOf } from './wording.ts';

const RETRIES = 3;
const RECEIPTS_READY_AFTER_MS = 15 * MINUTE;

export async function queuePushes(
  context: Context,
  tx: Tx,
  noticeIds: string[],
  pushAt: Date,
): Promise<void> {
  const devices = tx.db
    .selectFrom('notices')
    .innerJoin('sessions', 'sessions.user_id', 'notices.user_id')
    .select(['notices.id as notice_id', 'sessions.id as session_id'])
    .where('notices.id', '=', anyOf(noticeIds))
    .where('push_token', 'is not', null);
  const queued = await tx.db
    .insertInto('deliveries')
    .columns(['notice_id', 'session_id'])
    .expression(devices)
    .returning('notice_id')
    .execute();
  if (queued.length === 0) return;
  const delayMs = Math.max(0, pushAt.getTime() - context.clock.now().getTime());
  await context.jobs.enqueue(tx, pushJob(context), { noticeIds }, delayMs);
}

/** Each attempt checks access afresh, and goes only to the devices that are still waiting. */
export function pushJob(context: Context): Job<{ noticeIds: string[] }> {
  const { db, push, log, transact, jobs } = context;
  return {
    name: 'push',
    retries: RETRIES,
    async run({ noticeIds }) {
      const waiting = await receivableNotices(db)
        .innerJoin('deliveries', 'deliveries.notice_id', 'notices.id')
        .innerJoin('sessions', 'sessions.id', 'deliveries.session_id')
        .select(['session_id', 'push_token'])
        .where('notices.id', '=', anyOf(noticeIds))
        .where('push_token', 'is not', null)
        .$narrowType<{ push_token: string }>()
        .execute();

      const failures: unknown[] = [];
      const done: { notice_id: string; session_id: string }[] = [];
      const unregistered: string[] = [];
      const receipts: Record<string, string> = {};
      await Promise.all(
        waiting.map(async ({ session_id, push_token, ...notice }) => {
          try {
            const result = await push.send(push_token, payloadOf(notice));
            done.push({ notice_id: notice.id, session_id });
            if (result.outcome === 'unregistered') unregistered.push(session_id);
            else if (result.outcome === 'refused') log.warn(result, 'a push was refused');
            else if (result.receipt) receipts[result.receipt] = session_id;
          } catch (error) {
            failures.push(error);
          }
        }),
      );

      await transact(async (tx) => {
        await sql`
          delete from deliveries where (notice_id, session_id) in (
            select * from json_populate_recordset(null::deliveries, ${JSON.stringify(done)}::text::json)
          )`.execute(tx.db);
        await forgetTokens(tx, unregistered);
        if (Object.keys(receipts).length === 0) return;
        await jobs.enqueue(tx, receiptsJob(context), { receipts }, RECEIPTS_READY_AFTER_MS);
      });
      if (failures.length > 0) throw failures[0];
    },
  };
}

/** `receipts` maps each receipt to its device's session. */
export function receiptsJob({
  push,
  transact,
}: Context): Job<{ receipts: Record<string, string> }> {
  return {
    name: 'push-receipts',
    retries: RETRIES,
    async run({ receipts }) {
      const dead = await push.findUnregistered(Object.keys(receipts));
      const sessionIds = dead.flatMap((receipt) => receipts[receipt] ?? []);
      await transact((tx) => forgetTokens(tx, sessionIds));
    },
  };
}

async function forgetTokens(tx: Tx, sessionIds: string[]): Promise<void> {
  if (sessionIds.length === 0) return;
  await tx.db
    .updateTable('sessions')
    .set({ push_token: null })
    .where('id', '=', anyOf(sessionIds))
    .execute();
}
