import { randomUUID } from 'node:crypto';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

/** Keys are paths built from ids that the server made, never from typed text. */
export interface FileStore {
  /** The file is either whole and on disk, or absent. */
  put(key: string, bytes: Uint8Array): Promise<void>;
  read(key: string): Promise<Buffer | undefined>;
  /** Removes a file, or everything under a folder. */
  remove(key: string): Promise<void>;
}

export function folderStore(root: string): FileStore {
  return {
    async put(key, bytes) {
      const path = join(root, key);
      const draft = `${path}.${randomUUID()}.part`;
      await mkdir(dirname(path), { recursive: true, mode: 0o700 });
      try {
        await writeFile(draft, bytes, { flush: true });
        await rename(draft, path);
      } finally {
        await rm(draft, { force: true });
      }
    },
    read: (key) =>
      readFile(join(root, key)).catch((error: NodeJS.ErrnoException) => {
        if (error.code === 'ENOENT') return undefined;
        throw error;
      }),
    remove: (key) => rm(join(root, key), { recursive: true, force: true }),
  };
}
