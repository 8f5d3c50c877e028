import { sql } from 'kysely';
import type { Db } from './schema.ts';

/** Every server keeps a connection to Postgres for its job queue, wherever it runs. */
export async function isUsedByServer(db: Db): Promise<boolean> {
  const { rows } = await sql`
    select from pg_stat_activity
    where datname = current_database() and application_name like 'pgboss%'
  `.execute(db);
  return rows.length > 0;
}
