/** Rows that name a user go with the `users` row, by cascade. This is all that would not. */
import { DAY, MINUTE } from '@car-meet-map/contract/time';
import { sql } from 'kysely';
import type { Tx } from '../../db/transaction.ts';
import { fromNow } from '../../services/clock.ts';
import type { Job } from '../../services/jobs.ts';
import { digest } from '../../services/secrets.ts';
import { endSessions } from '../accounts/sessions.ts';
import type { Context } from '../context.ts';
import { cancelMeetsOf } from '../meets/changes.ts';
import { folderOf } from '../profiles/images.ts';
import { announceStanding } from './standing.ts';

/** Longer than a request may take. */
const UPLOADS_END_WITHIN_MS = 3 * MINUTE;

const KEEP_HOSTLESS_MEETS_MS = 30 * DAY;

export async function deleteAccount(context: Context, tx: Tx, userId: string): Promise<void> {
  const { db } = tx;
  // The lock holds back anything new of theirs, such as a meet that would miss being cancelled.
  const user = await db
    .selectFrom('users')
    .select('email')
    .where('id', '=', userId)
    .forUpdate()
    .executeTakeFirst();
  if (!user) return;

  await endSessions(context, tx, { userId });
  await announceStanding(context, tx, userId);
  await cancelMeetsOf(context, tx, userId);
  await trimMeetsOf(tx, userId);
  await db.deleteFrom('users').where('id', '=', userId).execute();

  await db.deleteFrom('sign_in_codes').where('email_hash', '=', digest(user.email)).execute();
  // Replies that are kept for other people's retries can hold this driver's name.
  await db
    .deleteFrom('idempotent_replies')
    .where(sql<boolean>`ids_in(reply) @> array[${userId}]`)
    .execute();

  const erasure = eraseFilesJob(context);
  tx.afterCommit(() => erasure.run({ userId }));
  await context.jobs.enqueue(tx, erasure, { userId }, UPLOADS_END_WITHIN_MS);
}

/** A meet stays only for its guests, and only with what they need to recognise it. */
async function trimMeetsOf({ db }: Tx, hostId: string): Promise<void> {
  await sql`
    delete from meets where host_id = ${hostId}
      and not exists (select from rsvps where meet_id = meets.id and user_id <> ${hostId})
      and not exists (select from meet_access where meet_id = meets.id and user_id <> ${hostId})
  `.execute(db);
  await db
    .updateTable('meets')
    .set({ description: '', announcement: null, announced_at: null })
    .where('host_id', '=', hostId)
    .execute();
}

/** Run again later, for a crash just after the commit and for an upload that was under way. */
export function eraseFilesJob({ files }: Context): Job<{ userId: string }> {
  return { name: 'erase-files', retries: 10, run: ({ userId }) => files.remove(folderOf(userId)) };
}

export async function deleteHostlessMeets({ db, clock }: Context): Promise<void> {
  await db
    .deleteFrom('meets')
    .where('host_id', 'is', null)
    .where('ends_at', '<', fromNow(clock, -KEEP_HOSTLESS_MEETS_MS))
    .execute();
}
