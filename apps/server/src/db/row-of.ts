import { sql, type AliasedRawBuilder, type Selectable } from 'kysely';
import type { Schema } from './schema.ts';

/**
 * The row that a column names, for a lateral join. For a few hundred rows, a plain join has the planner
 * hash the whole table, and the limit rules that out.
 */
export function rowOf<Table extends 'meets' | 'routes'>(
  table: Table,
  idColumn: string,
): AliasedRawBuilder<Selectable<Schema[Table]>, Table> {
  return sql<
    Selectable<Schema[Table]>
  >`(select * from ${sql.table(table)} where id = ${sql.ref(idColumn)} limit 1)`.as(table);
}
