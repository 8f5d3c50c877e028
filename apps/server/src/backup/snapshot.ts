import { sql } from 'kysely';
import { schemaVersion } from '../db/migrate.ts';
import type { Db } from '../db/schema.ts';
import { OperatorError } from '../operator-error.ts';
import { jsonEntry, type Entry } from './archive.ts';
import { listTables, readSequences, type Table } from './catalog.ts';
import { FORMAT, MANIFEST, TABLES, type Batch, type Manifest } from './format.ts';

/** A row can hold a route's whole path. */
const ROWS_PER_BATCH = 200;

/** The manifest and every table's rows, all as of one moment. */
export async function* snapshot(db: Db): AsyncGenerator<Entry> {
  const tx = await db
    .startTransaction()
    .setIsolationLevel('repeatable read')
    .setAccessMode('read only')
    .execute();
  try {
    // Whatever a server is set to, these write values in a form that any other reads alike.
    await sql`
      set local datestyle = iso; set local intervalstyle = iso_8601;
      set local timezone = utc; set local extra_float_digits = 3
    `.execute(tx);
    const migration = await schemaVersion(tx);
    if (!migration) throw new OperatorError('The database is empty: there is nothing to back up.');
    const sequences = await readSequences(tx);
    const created_at = new Date().toISOString();
    yield jsonEntry(MANIFEST, {
      format: FORMAT,
      migration,
      created_at,
      sequences,
    } satisfies Manifest);
    for (const table of await listTables(tx)) yield* batchesOf(tx, table);
  } finally {
    await tx.rollback().execute();
  }
}

async function* batchesOf(tx: Db, table: Table): AsyncGenerator<Entry> {
  const columns = table.columns.map(({ name }) => name);
  const values = sql.join(columns.map((name) => sql`${sql.id(name)}::text`));
  await sql`
    declare backup no scroll cursor for
    select to_json(array[${values}]) as row from ${sql.id(table.name)}
  `.execute(tx);
  const next = sql<{ row: Batch['rows'][number] }>`fetch ${sql.lit(ROWS_PER_BATCH)} from backup`;
  for (let number = 1; ; number++) {
    const { rows } = await next.execute(tx);
    if (rows.length === 0) break;
    const batch: Batch = { table: table.name, columns, rows: rows.map(({ row }) => row) };
    yield jsonEntry(`${TABLES}${table.name}/${number}.json`, batch);
  }
  await sql`close backup`.execute(tx);
}
