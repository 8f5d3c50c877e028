/** Only one process can open the embedded database, so `backup` asks the running server for its rows. */
import { buffer } from 'node:stream/consumers';
import type { Db } from '../db/schema.ts';
import { OperatorError } from '../operator-error.ts';
import { sendOrder } from '../services/control.ts';
import { readArchive, writeArchive, type Entry } from './archive.ts';
import { snapshot } from './snapshot.ts';

export const SNAPSHOT_ORDER = 'snapshot';

/** Collected whole, so that a slow reader never holds the database's one connection. */
export function packSnapshot(db: Db): Promise<Buffer> {
  return buffer(writeArchive(snapshot(db)));
}

export async function* snapshotFromServer(dataDir: string): AsyncGenerator<Entry> {
  const archive = (await sendOrder(dataDir, SNAPSHOT_ORDER))?.body;
  if (!archive) {
    throw new OperatorError(
      `Another command, or a server that is starting or stopping, is using ${dataDir}. Try again shortly.`,
    );
  }
  yield* readArchive(archive);
}
