import { forbidden, notFound } from '@car-meet-map/contract/errors';
import type { ReportInput, ReportKind } from '@car-meet-map/contract/reports';
import { DAY, HOUR } from '@car-meet-map/contract/time';
import { sql, type RawBuilder } from 'kysely';
import type { Tx } from '../../db/transaction.ts';
import { canReportDriver, canSeeContactLine } from '../../policy/drivers.ts';
import { canSeeComment, canSeeMeet } from '../../policy/meets.ts';
import { canSeeRoute } from '../../policy/routes.ts';
import { fromNow } from '../../services/clock.ts';
import type { Limit } from '../../services/limits.ts';
import type { Context } from '../context.ts';

const KEEP_CLOSED_MS = 90 * DAY;

const REPORTS: Limit = {
  name: 'reports',
  max: 20,
  windowMs: HOUR,
  refusal: 'You have sent a lot of reports.',
};

interface Target {
  owner_id: string | null;
  excerpt: string;
}

/** Only what the reporter may see is found, so a report cannot confirm that anything else exists. */
const TARGETS: Record<ReportKind, (reporter: string, id: string) => RawBuilder<Target>> = {
  driver: (reporter, id) => sql`
    select id as owner_id, concat_ws(' / ',
      username, case when ${canSeeContactLine(reporter)} then contact_line end
    ) as excerpt
    from users where id = ${id} and ${canReportDriver(reporter)}`,
  meet: (reporter, id) => sql`
    select host_id as owner_id,
      concat_ws(' / ', title, place_label, nullif(description, ''), announcement) as excerpt
    from meets where id = ${id} and ${canSeeMeet(reporter)}`,
  comment: (reporter, id) => sql`
    select author_id as owner_id, body as excerpt
    from comments join users on users.id = author_id join meets on meets.id = meet_id
    where comments.id = ${id} and ${canSeeComment(reporter)} and ${canSeeMeet(reporter)}`,
  route: (reporter, id) => sql`
    select author_id as owner_id, title as excerpt
    from routes join users on users.id = author_id
    where routes.id = ${id} and ${canSeeRoute(reporter)}`,
};

/** Reporting the same thing again replaces the reason, and keeps what was first seen. */
export async function fileReport(
  { limits, clock, log }: Context,
  tx: Tx,
  reporterId: string,
  { kind, target_id, reason, details = '' }: ReportInput,
): Promise<{ id: string }> {
  const [target] = (await TARGETS[kind](reporterId, target_id).execute(tx.db)).rows;
  if (!target) throw notFound(kind);
  if (target.owner_id === reporterId) throw forbidden("You can't report yourself.");

  await limits.spend(tx, REPORTS, reporterId);
  const report = await tx.db
    .insertInto('reports')
    .values({
      ...target,
      kind,
      target_id,
      reason,
      details,
      reporter_id: reporterId,
      created_at: clock.now(),
    })
    .onConflict((open) =>
      open
        .columns(['target_id', 'reporter_id'])
        .where('closed_at', 'is', null)
        .doUpdateSet({ reason, details: details || undefined }),
    )
    .returning('id')
    .executeTakeFirstOrThrow();
  tx.afterCommit(() => log.warn({ report: report.id, kind, reason }, 'a report was filed'));
  return report;
}

/** Returns how many were open. */
export async function closeReports(
  { clock }: Context,
  tx: Tx,
  which: { id: string } | { target_id: string },
): Promise<number> {
  const { numUpdatedRows } = await tx.db
    .updateTable('reports')
    .set({ closed_at: clock.now() })
    .where((eb) => eb.and(which))
    .where('closed_at', 'is', null)
    .executeTakeFirstOrThrow();
  return Number(numUpdatedRows);
}

export async function deleteOldReports({ db, clock }: Context): Promise<void> {
  await db.deleteFrom('reports').where('closed_at', '<', fromNow(clock, -KEEP_CLOSED_MS)).execute();
}
