import { sql } from 'kysely';
import { Migrator, type Migration } from 'kysely/migration';
import drivers from './migrations/001-drivers.ts';
import routes from './migrations/002-routes.ts';
import meets from './migrations/003-meets.ts';
import feed from './migrations/004-feed.ts';
import safety from './migrations/005-safety.ts';
import cruises from './migrations/006-cruises.ts';
import privateComments from './migrations/007-private-comments.ts';
import type { Db } from './schema.ts';

/** A released migration is never edited: add another. */
const SCRIPTS: Record<string, string> = {
  '001-drivers': drivers,
  '002-routes': routes,
  '003-meets': meets,
  '004-feed': feed,
  '005-safety': safety,
  '006-cruises': cruises,
  '007-private-comments': privateComments,
};

export const MIGRATIONS: readonly string[] = Object.keys(SCRIPTS).sort();
export const LATEST_MIGRATION = MIGRATIONS.at(-1) as string;

/** The last migration that a database has had, or nothing if it is new. */
export async function schemaVersion(db: Db): Promise<string | undefined> {
  const ledger = await sql`select 1 where to_regclass('kysely_migration') is not null`.execute(db);
  if (ledger.rows.length === 0) return undefined;
  const { rows } = await sql<{ name: string }>`select name from kysely_migration`.execute(db);
  const names = rows.map(({ name }) => name).sort();
  if (names.some((name) => !MIGRATIONS.includes(name))) {
    throw new Error('a newer release of Car Meet Map has used it. Run that release.');
  }
  return names.at(-1);
}

/** Given a transaction, it works inside it. */
export async function migrate(db: Db, target = LATEST_MIGRATION): Promise<void> {
  const migrations: Record<string, Migration> = {};
  for (const [name, script] of Object.entries(SCRIPTS)) {
    migrations[name] = { up: async (tx) => void (await sql.raw(script).execute(tx)) };
  }
  const provider = { getMigrations: async (): Promise<typeof migrations> => migrations };
  const { error } = await new Migrator({ db, provider }).migrateTo(target);
  if (error) throw error;
}
