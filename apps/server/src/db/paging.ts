import { invalidField, type ApiError } from '@car-meet-map/contract/errors';
import {
  DEFAULT_PAGE_SIZE,
  MAX_PAGE_SIZE,
  type Page,
  type PageQuery,
} from '@car-meet-map/contract/paging';
import { sql, type Expression, type SelectQueryBuilder } from 'kysely';

type KeyType = 'text' | 'uuid' | 'timestamptz' | 'float8' | 'int8';

export interface PageOrder {
  /** Columns or expressions that are never null and together are unique: end with an id. */
  keys: [column: string | Expression<unknown>, type: KeyType][];
  direction: 'asc' | 'desc';
}

export function byTime(table: string, direction: 'asc' | 'desc', time = 'created_at'): PageOrder {
  return {
    keys: [
      [`${table}.${time}`, 'timestamptz'],
      [`${table}.id`, 'uuid'],
    ],
    direction,
  };
}

/** Runs a query one page at a time. The cursor holds the last row's keys, so none is skipped. */
export async function fetchPage<DB, TB extends keyof DB, Row>(
  query: SelectQueryBuilder<DB, TB, Row>,
  { cursor, limit = DEFAULT_PAGE_SIZE }: PageQuery,
  { keys, direction }: PageOrder,
): Promise<Page<Row>> {
  const size = Math.min(limit, MAX_PAGE_SIZE);
  const columns = keys.map(([column]) => (typeof column === 'string' ? sql.ref(column) : column));

  let paged = query
    .select(sql<string>`json_build_array(${sql.join(columns)})::text`.as('page_keys'))
    .limit(size + 1);
  for (const column of columns) paged = paged.orderBy(column, direction);
  if (cursor) {
    const json = Buffer.from(cursor, 'base64url').toString();
    const last = keys.map(
      ([, type], index) => sql`(${json}::text::jsonb ->> ${sql.lit(index)})::${sql.raw(type)}`,
    );
    const after = sql.raw(direction === 'asc' ? '>' : '<');
    paged = paged.where(sql<boolean>`(${sql.join(columns)}) ${after} (${sql.join(last)})`);
  }

  const rows = (await paged.execute().catch((error: unknown) => {
    throw cursor && isDataException(error) ? badCursor() : error;
  })) as (Row & { page_keys: string })[];
  const lastShown = rows.length > size ? rows[size - 1] : undefined;
  return {
    items: rows.slice(0, size),
    next: lastShown ? Buffer.from(lastShown.page_keys).toString('base64url') : null,
  };
}

function isDataException(error: unknown): boolean {
  return (error as { code?: string }).code?.startsWith('22') ?? false;
}

function badCursor(): ApiError {
  return invalidField('cursor', 'That cursor did not come from this list.');
}
