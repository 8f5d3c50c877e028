import { sql } from 'kysely';
import { Migrator, type Migration } from 'kysely/migration';
import drivers from './migrations/001-drivers.ts';
import routes from './migrations/002-routes.ts';
import safety from './migrations/005-safety.ts';
import meets from './migrations/003-meets.ts';
import feed from './migrations/004-feed.ts';
import type { Db } from './schema.ts';

/** A released migration is never edited: add another. */
const SCRIPTS: Record<string, string> = {
  '001-drivers': drivers,
  '002-routes': routes,
  '005-safety': safety,
  '003-meets': meets,
  '004-feed': feed,
};

export async function migrate(db: Db): Promise<void> {
  const migrations: Record<string, Migration> = {};
  for (const [name, script] of Object.entries(SCRIPTS)) {
    migrations[name] = { up: async (tx) => void (await sql.raw(script).execute(tx)) };
  }
  const provider = { getMigrations: async (): Promise<typeof migrations> => migrations };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) throw error;
}
