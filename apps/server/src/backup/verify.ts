import { open } from 'node:fs/promises';
import { MIGRATIONS } from '../db/migrate.ts';
import { OperatorError } from '../operator-error.ts';
import { DamagedBackupError, readArchive, type Entry } from './archive.ts';
import { addBatch, FILES, FORMAT, MANIFEST, TABLES, type Manifest, type Tally } from './format.ts';

/** Reads a backup to its end, and throws unless it is whole and this release can restore it. */
export async function verifyBackup(file: string): Promise<{ manifest: Manifest; tally: Tally }> {
  const tally: Tally = { accounts: 0, rows: 0, files: 0 };
  let manifest: Manifest | undefined;
  try {
    for await (const entry of entriesOf(file)) {
      const { name, bytes } = entry;
      if (!manifest) manifest = readManifest(file, entry);
      else if (name.startsWith(TABLES)) addBatch(tally, JSON.parse(bytes.toString()));
      else if (isFileName(name)) tally.files++;
      else throw new DamagedBackupError(`${name} does not belong in it`);
    }
    if (!manifest) throw new DamagedBackupError('it is empty');
    return { manifest, tally };
  } catch (cause) {
    if (cause instanceof OperatorError) throw cause;
    throw new OperatorError(
      `${file} is damaged, or is not a Car Meet Map backup: ${(cause as Error).message}. Nothing was changed.`,
      { cause },
    );
  }
}

export async function* entriesOf(file: string): AsyncGenerator<Entry> {
  await using handle = await open(file).catch((cause: Error) => {
    throw new OperatorError(`Cannot read the backup: ${cause.message}`, { cause });
  });
  yield* readArchive(handle.createReadStream());
}

function readManifest(file: string, { name, bytes }: Entry): Manifest {
  if (name !== MANIFEST) throw new DamagedBackupError('it has no manifest');
  const manifest = JSON.parse(bytes.toString()) as Manifest;
  if (typeof manifest.format !== 'number') throw new DamagedBackupError('it has no version');
  if (manifest.format > FORMAT || !MIGRATIONS.includes(manifest.migration)) {
    throw new OperatorError(
      `${file} was made by a newer release of Car Meet Map. Restore it with that release.`,
    );
  }
  return manifest;
}

/** A name must not lead out of the file store. */
function isFileName(name: string): boolean {
  const parts = name.split(/[/\\]/);
  return name.startsWith(FILES) && parts.every((part) => !['', '.', '..'].includes(part));
}
