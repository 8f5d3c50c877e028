import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT } from './run.js';

/** Runs `make` unless the stamp file shows that it last succeeded on the same inputs. */
export function unlessCurrent(stamp, inputs, make) {
  const hash = createHash('sha256');
  for (const path of inputs.flatMap(filesUnder)) {
    hash.update(path).update(readFileSync(join(ROOT, path)));
  }
  const [version, stampFile] = [hash.digest('hex'), join(ROOT, stamp)];
  if (existsSync(stampFile) && readFileSync(stampFile, 'utf8') === version) return;
  make();
  writeFileSync(stampFile, version);
}

function filesUnder(path) {
  const stats = statSync(join(ROOT, path), { throwIfNoEntry: false });
  if (!stats?.isDirectory()) return stats ? [path] : [];
  return readdirSync(join(ROOT, path))
    .sort()
    .flatMap((name) => filesUnder(join(path, name)));
}
