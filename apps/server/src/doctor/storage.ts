import { existsSync } from 'node:fs';
import { mkdtemp, rmdir, statfs } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { sql } from 'kysely';
import { openUnmigrated, type DatabaseLocation } from '../db/database.ts';
import { databaseFolder } from '../db/embedded/pool.ts';
import { LATEST_MIGRATION, schemaVersion } from '../db/migrate.ts';
import type { Db } from '../db/schema.ts';
import { filesFolder } from '../services/files.ts';
import { FolderInUseError } from '../services/folder-lock.ts';
import { reasonOf } from '../operator-error.ts';
import { failed, note, ok, type Finding } from './finding.ts';

const OLDEST_POSTGRES = 15;
const LOW_DISK_GB = 1;

const MEND_BY_CODE: Record<string, string> = {
  '28P01': 'Correct the password in DATABASE_URL, and percent-encode any @, / or : in it.',
  '28000': "Check the user in DATABASE_URL, and that Postgres's pg_hba.conf lets it in.",
  '3D000': 'Create it: createdb --owner USER NAME',
};

export async function checkDataFolder(dataDir: string): Promise<Finding> {
  let nearest = filesFolder(dataDir);
  while (!existsSync(nearest)) nearest = dirname(nearest);
  try {
    await rmdir(await mkdtemp(join(nearest, '.doctor-')));
  } catch (error) {
    const mend = "Give it to the server's user, or choose another DATA_DIR.";
    return failed(`${nearest} cannot be written: ${reasonOf(error)}.`, mend);
  }
  const { bavail, bsize } = await statfs(nearest);
  const gigabytes = (bavail * bsize) / 1e9;
  const says = `${dataDir} has ${gigabytes.toFixed(1)} GB free.`;
  return gigabytes < LOW_DISK_GB ? note(says, 'Make room before writes start to fail.') : ok(says);
}

export async function checkDatabase(location: DatabaseLocation): Promise<Finding> {
  const { dataDir, databaseUrl } = location;
  if (!databaseUrl && !existsSync(databaseFolder(dataDir))) {
    return ok('Embedded. The first start creates it.');
  }
  try {
    const { db, close } = await openUnmigrated(location);
    return await inspect(db, databaseUrl ? 'Postgres' : 'Embedded Postgres').finally(close);
  } catch (error) {
    if (error instanceof FolderInUseError) return ok('Embedded, and open in a running server.');
    const { code = '' } = ((error as Error).cause ?? {}) as NodeJS.ErrnoException;
    const otherwise = databaseUrl
      ? 'Check that Postgres is running, and its host and port in DATABASE_URL.'
      : 'Use the release that wrote it, or restore a backup into a new DATA_DIR.';
    return failed((error as Error).message, MEND_BY_CODE[code] ?? otherwise);
  }
}

async function inspect(db: Db, kind: string): Promise<Finding> {
  const { major, encoding, trigrams, creates } = await db
    .selectNoFrom([
      sql<number>`current_setting('server_version_num')::int / 10000`.as('major'),
      sql<string>`current_setting('server_encoding')`.as('encoding'),
      sql<boolean>`exists (select from pg_available_extensions where name = 'pg_trgm')`.as(
        'trigrams',
      ),
      sql<boolean>`has_database_privilege(current_database(), 'create')
        and has_schema_privilege(current_schema(), 'create')`.as('creates'),
    ])
    .executeTakeFirstOrThrow();
  if (major < OLDEST_POSTGRES) {
    return failed(`Postgres ${major} is too old.`, `Use ${OLDEST_POSTGRES} or newer.`);
  }
  if (encoding !== 'UTF8') {
    const mend = 'Make it again: createdb --encoding UTF8 --template template0 --owner USER NAME';
    return failed(`The database's encoding is ${encoding}.`, mend);
  }
  if (!trigrams) return failed('pg_trgm is missing.', "Install Postgres's contrib package.");
  if (!creates) {
    return failed('This user cannot create tables.', 'Run: alter database NAME owner to USER');
  }
  const current = (await schemaVersion(db)) === LATEST_MIGRATION;
  return ok(
    `${kind} ${major}. ${current ? 'Its schema is current.' : 'The next start migrates it.'}`,
  );
}
