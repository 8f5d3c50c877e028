import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@car-meet-map/contract/time';
import { sql } from 'kysely';
import type { Db } from './schema.ts';

/** A running server's job queue asks for work every 2 s. */
const LOOKS = 8;

/**
 * Every server keeps connections to Postgres for its job queue, wherever it runs. A dead machine's can
 * linger for hours, so only one that goes on asking counts.
 */
export async function isUsedByServer(db: Db): Promise<boolean> {
  const first = await latestQuery(db);
  if (!first) return false;
  for (let looks = 0; looks < LOOKS; looks++) {
    await sleep(SECOND);
    const latest = await latestQuery(db);
    if (!latest) return false;
    if (latest > first) return true;
  }
  return false;
}

async function latestQuery(db: Db): Promise<Date | undefined> {
  const { rows } = await sql<{ at: Date | null }>`
    select max(query_start) as at from pg_stat_activity
    where datname = current_database() and application_name like 'pgboss%'
  `.execute(db);
  return rows[0]?.at ?? undefined;
}
