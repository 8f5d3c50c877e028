import { sql } from 'kysely';
import { markFolder, openUnmigrated, type DatabaseLocation } from '../db/database.ts';
import type { Db } from '../db/schema.ts';
import { isUsedByServer } from '../db/servers.ts';
import { OperatorError } from '../operator-error.ts';
import { filesFolder, folderStore } from '../services/files.ts';
import { listTables } from './catalog.ts';
import { FILES, TABLES, type Batch, type Tally } from './format.ts';
import { replaceRows } from './load.ts';
import { listStoredFiles } from './stored-files.ts';
import { entriesOf, verifyBackup } from './verify.ts';

/**
 * The rows change in one transaction. Files are added before it commits and the old ones removed
 * after, so wherever this is cut short, the database finds every photo that it names.
 */
export async function restoreBackup(
  location: DatabaseLocation,
  file: string,
  { overwrite }: { overwrite: boolean },
): Promise<Tally> {
  const { manifest, tally } = await verifyBackup(file);
  await using closing = new AsyncDisposableStack();
  const { db } = closing.adopt(await openUnmigrated(location), (database) => database.close());
  if (location.databaseUrl && (await isUsedByServer(db))) {
    throw new OperatorError('A Car Meet Map server is using this database. Stop it first.');
  }
  if (!overwrite) await refuseOverwriting(db);

  const root = filesFolder(location.dataDir);
  const files = folderStore(root);
  const before = new Set(await listStoredFiles(root));
  const restored = new Set<string>();
  if (!overwrite) await refuseLosingFiles(file, before, root);

  async function* unpack(): AsyncGenerator<Batch> {
    for await (const { name, bytes } of entriesOf(file)) {
      if (name.startsWith(TABLES)) yield JSON.parse(bytes.toString()) as Batch;
      if (!name.startsWith(FILES)) continue;
      const key = name.slice(FILES.length);
      restored.add(key);
      await files.put(key, bytes);
    }
  }

  let worked = false;
  try {
    await db.transaction().execute(async (tx) => {
      await replaceRows(tx, manifest, unpack());
      await markFolder(location);
      worked = true;
    });
  } catch (cause) {
    // A commit that got no answer may have happened, and then it needs its files.
    if (!worked) for (const key of restored.difference(before)) await files.remove(key);
    const outcome = worked ? 'Run it again with --force.' : 'Nothing was changed.';
    throw new OperatorError(`Cannot restore: ${(cause as Error).message}. ${outcome}`, { cause });
  }
  for (const key of before.difference(restored)) await files.remove(key);
  return tally;
}

async function refuseOverwriting(db: Db): Promise<void> {
  for (const { name } of await listTables(db)) {
    const { rows } = await sql`select 1 from ${sql.id(name)} limit 1`.execute(db);
    if (rows.length > 0) throw wouldOverwrite('The database already holds data.');
  }
}

/** Moving to another database may keep the data folder, whose photos are then the backup's own. */
async function refuseLosingFiles(file: string, present: Set<string>, root: string): Promise<void> {
  if (present.size === 0) return;
  const unmatched = new Set(present);
  for await (const { name } of entriesOf(file)) unmatched.delete(name.slice(FILES.length));
  if (unmatched.size > 0) throw wouldOverwrite(`${root} holds photos that the backup does not.`);
}

function wouldOverwrite(reason: string): OperatorError {
  return new OperatorError(`${reason} Nothing was changed. To replace it all, add --force.`);
}
