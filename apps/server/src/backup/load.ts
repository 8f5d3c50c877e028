import { sql } from 'kysely';
import { migrate } from '../db/migrate.ts';
import type { Db } from '../db/schema.ts';
import { dropEverything, listForeignKeys, listTables, type Table } from './catalog.ts';
import type { Batch, Manifest } from './format.ts';

/** Builds the schema as the backup knew it, fills it, and migrates on. All inside `tx`. */
export async function replaceRows(
  tx: Db,
  manifest: Manifest,
  batches: AsyncIterable<Batch>,
): Promise<void> {
  // Waiting jobs speak of the data that is being replaced.
  await sql`drop schema if exists pgboss cascade`.execute(tx);
  await dropEverything(tx);
  await migrate(tx, manifest.migration);

  // Tables refer to each other in circles, so no order of loading would satisfy their keys.
  const [tables, keys] = [await listTables(tx), await listForeignKeys(tx)];
  for (const { table, name } of keys) {
    await sql`alter table ${sql.id(table)} drop constraint ${sql.id(name)}`.execute(tx);
  }
  for (const { name } of tables) {
    // The backup already holds what a migration or a trigger would add.
    await sql`alter table ${sql.id(name)} disable trigger user`.execute(tx);
    await sql`delete from ${sql.id(name)}`.execute(tx);
  }

  for await (const batch of batches) await insert(tx, tables, batch);

  for (const [name, value] of Object.entries(manifest.sequences)) {
    await sql`select setval(quote_ident(${name}), ${value}::text::bigint)`.execute(tx);
  }
  for (const { name } of tables) {
    await sql`alter table ${sql.id(name)} enable trigger user`.execute(tx);
    await sql`analyze ${sql.id(name)}`.execute(tx);
  }
  for (const { table, name, definition } of keys) {
    const key = sql`constraint ${sql.id(name)} ${sql.raw(definition)}`;
    await sql`alter table ${sql.id(table)} add ${key}`.execute(tx);
  }
  await migrate(tx);
}

/** Names and types come from the catalog, so nothing in a backup is ever run as SQL. */
async function insert(tx: Db, tables: Table[], batch: Batch): Promise<void> {
  const known = tables.find(({ name }) => name === batch.table)?.columns;
  const values = batch.columns.map((name, index) => {
    const column = known?.find((each) => each.name === name);
    if (!column) throw new Error(`its schema has no ${batch.table}.${name}`);
    return sql`(value ->> ${sql.lit(index)})::${sql.raw(column.type)}`;
  });
  await sql`
    insert into ${sql.id(batch.table)} (${sql.join(batch.columns.map((name) => sql.id(name)))})
    overriding system value
    select ${sql.join(values)} from json_array_elements(${JSON.stringify(batch.rows)}::text::json)
  `.execute(tx);
}
