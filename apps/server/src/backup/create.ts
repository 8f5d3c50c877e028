import { createWriteStream, existsSync } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { openUnmigrated, type DatabaseLocation } from '../db/database.ts';
import { databaseFolder } from '../db/embedded/pool.ts';
import { OperatorError } from '../operator-error.ts';
import { filesFolder, folderStore, holdRemovals } from '../services/files.ts';
import { FolderInUseError } from '../services/folder-lock.ts';
import { writeArchive, type Entry } from './archive.ts';
import { FILES, type Tally } from './format.ts';
import { snapshotFromServer } from './hand-over.ts';
import { snapshot } from './snapshot.ts';
import { listStoredFiles } from './stored-files.ts';
import { verifyBackup } from './verify.ts';

/** The file appears under its name only once it is whole, on disk, and has been read back. */
export async function createBackup(location: DatabaseLocation, file: string): Promise<Tally> {
  const { dataDir, databaseUrl } = location;
  if (!databaseUrl && !existsSync(databaseFolder(dataDir))) {
    throw new OperatorError(
      `There is no database in ${dataDir}. Give this command the server's DATA_DIR and DATABASE_URL.`,
    );
  }
  const draft = `${file}.${process.pid}.part`;
  try {
    const output = createWriteStream(draft, { mode: 0o600, flush: true });
    await pipeline(writeArchive(everything(location)), output);
    const { tally } = await verifyBackup(draft);
    await rename(draft, file);
    return tally;
  } finally {
    await rm(draft, { force: true });
  }
}

/**
 * A photo is written before the commit that names it, and removed after the one that drops it.
 * So while removals are held, every photo that the snapshot names is there to be read.
 */
async function* everything(location: DatabaseLocation): AsyncGenerator<Entry> {
  const root = filesFolder(location.dataDir);
  await using holding = new AsyncDisposableStack();
  holding.use(await holdRemovals(root));
  yield* rows(location);
  const files = folderStore(root);
  for (const key of await listStoredFiles(root)) {
    const bytes = await files.read(key);
    if (bytes) yield { name: FILES + key, bytes };
  }
}

async function* rows(location: DatabaseLocation): AsyncGenerator<Entry> {
  const database = await openUnmigrated(location).catch((error: unknown) => {
    if (!(error instanceof FolderInUseError)) throw error;
  });
  if (!database) return yield* snapshotFromServer(location.dataDir);
  try {
    yield* snapshot(database.db);
  } finally {
    await database.close();
  }
}
