import { closeSync, mkdirSync, openSync } from 'node:fs';
import { join } from 'node:path';
import { tryLock } from 'fs-native-extensions';
import { OperatorError } from '../operator-error.ts';

export class FolderInUseError extends OperatorError {}

/** Refuses, rather than waits. The kernel frees the lock when we die, so a crash leaves none. */
export function lockFolder(dataDir: string, name: string, { shared = false } = {}): Disposable {
  const file = openLockFile(dataDir, name);
  if (tryLock(file, { shared })) return { [Symbol.dispose]: () => closeSync(file) };
  closeSync(file);
  throw new FolderInUseError(
    `Another Car Meet Map process is using ${dataDir}. Stop it, or choose another DATA_DIR.`,
  );
}

function openLockFile(dataDir: string, name: string): number {
  try {
    mkdirSync(dataDir, { recursive: true, mode: 0o700 });
    return openSync(join(dataDir, `${name}.lock`), 'a+');
  } catch (cause) {
    throw new OperatorError(`Cannot write in DATA_DIR: ${(cause as Error).message}`, { cause });
  }
}
