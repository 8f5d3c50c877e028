/** Asks Postgres what the schema holds, so that a new table is backed up without being listed. */
import { sql } from 'kysely';
import type { Db } from '../db/schema.ts';

/** The migrations' own ledger, and the copy of the regions' places that a server makes again. */
const NOT_BACKED_UP = ['kysely_migration', 'kysely_migration_lock', 'places', 'place_sets'];

const OUR_SCHEMA = sql`(select oid from pg_namespace where nspname = current_schema())`;

export interface Table {
  name: string;
  /** Without generated columns. */
  columns: { name: string; type: string }[];
}

export interface ForeignKey {
  table: string;
  name: string;
  definition: string;
}

export async function listTables(db: Db): Promise<Table[]> {
  const { rows } = await sql<Table>`
    select relname as name, json_agg(
      json_build_object('name', attname, 'type', format_type(atttypid, atttypmod)) order by attnum
    ) as columns
    from pg_class join pg_attribute on attrelid = pg_class.oid
    where relnamespace = ${OUR_SCHEMA} and relkind = 'r'
      and attnum > 0 and not attisdropped and attgenerated = ''
    group by relname order by relname
  `.execute(db);
  return rows.filter(({ name }) => !NOT_BACKED_UP.includes(name));
}

export async function listForeignKeys(db: Db): Promise<ForeignKey[]> {
  const { rows } = await sql<ForeignKey>`
    select relname as table, conname as name, pg_get_constraintdef(pg_constraint.oid) as definition
    from pg_constraint join pg_class on pg_class.oid = conrelid
    where connamespace = ${OUR_SCHEMA} and contype = 'f'
  `.execute(db);
  return rows;
}

export async function readSequences(db: Db): Promise<Record<string, string>> {
  const { rows } = await sql<{ name: string; value: string }>`
    select sequencename as name, last_value::text as value from pg_sequences
    where schemaname = current_schema() and last_value is not null
  `.execute(db);
  return Object.fromEntries(rows.map(({ name, value }) => [name, value]));
}

/** Drops all that migrations made. The schema itself and its extensions may belong to another role. */
export async function dropEverything(db: Db): Promise<void> {
  const { rows } = await sql<{ type: string; identity: string }>`
    select object.type, object.identity
    from pg_depend as member, pg_identify_object(classid, objid, 0) as object
    where refclassid = 'pg_namespace'::regclass and refobjid = ${OUR_SCHEMA}
      and object.type in ('table', 'view', 'materialized view', 'sequence', 'function', 'type')
      and not exists (
        select from pg_depend
        where classid = member.classid and objid = member.objid and deptype in ('e', 'i', 'a')
      )
  `.execute(db);
  for (const { type, identity } of rows) {
    await sql.raw(`drop ${type} if exists ${identity} cascade`).execute(db);
  }
}
