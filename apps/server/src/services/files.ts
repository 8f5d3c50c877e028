import { randomUUID } from 'node:crypto';
import { closeSync, openSync } from 'node:fs';
import { mkdir, open, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { unavailable } from '@car-meet-map/contract/errors';
import { tryLock, waitForLock } from 'fs-native-extensions';

const RECHECK_HOLD_MS = 500;

/** Keys are paths built from ids that the server made, never from typed text. */
export interface FileStore {
  /** The file is either whole and on disk, or absent. */
  put(key: string, bytes: Uint8Array): Promise<void>;
  read(key: string): Promise<Buffer | undefined>;
  /** Removes a file, or everything under a folder. During a backup, that follows when it ends. */
  remove(key: string): Promise<void>;
}

export const filesFolder = (dataDir: string): string => join(dataDir, 'files');

/** The file is either whole and on disk, or as it was. Its draft's name ends in `.part`. */
export async function writeWhole(path: string, content: Uint8Array | string): Promise<void> {
  const draft = `${path}.${randomUUID()}.part`;
  await mkdir(dirname(path), { recursive: true, mode: 0o700 });
  try {
    await writeFile(draft, content, { flush: true });
    await rename(draft, path);
  } finally {
    await rm(draft, { force: true });
  }
}

export function folderStore(root: string): FileStore {
  return {
    put: (key, bytes) => writeWhole(join(root, key), bytes),
    read: (key) =>
      readFile(join(root, key)).catch((error: NodeJS.ErrnoException) => {
        if (error.code === 'ENOENT') return undefined;
        throw unavailable("The server couldn't read a photo. Try again shortly.", error);
      }),
    async remove(key) {
      const removeNow = (): Promise<void> => rm(join(root, key), { recursive: true, force: true });
      if (!isHeld(root)) return removeNow();
      // Nobody is left to tell of a failure, and a file that no row names is never served.
      void released(root)
        .then(removeNow)
        .catch(() => {});
    },
  };
}

const lockFileOf = (root: string): string => `${root}.lock`;

/** Until disposed, no process removes a file from this store, so a backup finds all that it names. */
export async function holdRemovals(root: string): Promise<AsyncDisposable> {
  await mkdir(dirname(root), { recursive: true, mode: 0o700 });
  const lock = await open(lockFileOf(root), 'a+');
  await waitForLock(lock.fd);
  return lock;
}

function isHeld(root: string): boolean {
  let lock: number;
  try {
    lock = openSync(lockFileOf(root), 'r');
  } catch {
    return false;
  }
  const free = tryLock(lock, { shared: true });
  closeSync(lock);
  return !free;
}

async function released(root: string): Promise<void> {
  while (isHeld(root)) await sleep(RECHECK_HOLD_MS);
}
