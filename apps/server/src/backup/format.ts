/** What a backup holds, in order: the manifest, batches of rows, then the file store's files. */

/** Raise this when the entries change. The schema has its own version, in the manifest. */
export const FORMAT = 1;

export const MANIFEST = 'manifest.json';
export const TABLES = 'tables/';
export const FILES = 'files/';

export interface Manifest {
  format: number;
  /** The last migration that the rows had been through. */
  migration: string;
  created_at: string;
  /** The last value that each sequence gave out. */
  sequences: Record<string, string>;
}

/** Values are in Postgres's text form, which every type has and which loses nothing. */
export interface Batch {
  table: string;
  columns: string[];
  rows: (string | null)[][];
}

/** What a command tells the operator that it copied. */
export interface Tally {
  accounts: number;
  rows: number;
  files: number;
}

export function addBatch(tally: Tally, { table, rows }: Batch): void {
  tally.rows += rows.length;
  if (table === 'users') tally.accounts += rows.length;
}
