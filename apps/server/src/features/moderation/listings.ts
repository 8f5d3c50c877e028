import type { Context } from '../context.ts';

/** Quoted onto one line, so that a driver's text cannot pass for a line of the listing. */
const quote = (text: string): string => JSON.stringify(text);

const minuteOf = (time: Date): string => `${time.toISOString().slice(0, 16).replace('T', ' ')} UTC`;

export async function describeOpenReports({ db }: Context): Promise<string> {
  const reports = await db
    .selectFrom('reports')
    .leftJoin('users as owner', 'owner.id', 'owner_id')
    .leftJoin('users as reporter', 'reporter.id', 'reporter_id')
    .selectAll('reports')
    .select(['owner.username as owner', 'owner.suspended_at', 'reporter.username as reporter'])
    .where('closed_at', 'is', null)
    .orderBy('reports.created_at')
    .execute();
  const gone = 'a deleted account';
  const entries = reports.map((report) =>
    [
      `Report ${report.id}, ${minuteOf(report.created_at)}`,
      `  About:   ${report.kind} ${report.target_id}`,
      `  Driver:  ${report.owner ?? gone}${report.suspended_at ? ' (suspended)' : ''}`,
      `  It said: ${quote(report.excerpt)}`,
      `  Reason:  ${report.reason}, from ${report.reporter ?? gone}`,
      ...(report.details ? [`  Details: ${quote(report.details)}`] : []),
    ].join('\n'),
  );
  return entries.join('\n\n') || 'No open reports.';
}

export async function describeSuspended({ db }: Context): Promise<string> {
  const users = await db
    .selectFrom('users')
    .select(['id', 'username', 'suspended_at'])
    .where('suspended_at', 'is not', null)
    .$narrowType<{ suspended_at: Date }>()
    .orderBy('suspended_at')
    .execute();
  const lines = users.map(
    ({ id, username, suspended_at }) => `${username ?? id}, since ${minuteOf(suspended_at)}`,
  );
  return lines.join('\n') || 'No account is suspended.';
}
