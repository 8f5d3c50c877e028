// Node refuses TypeScript under node_modules, so a release holds the server as a bundle.
import { readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { build } from 'esbuild';
import { ensureWebApp } from './setup/project.js';
import { announce, ROOT } from './setup/run.js';

const { dependencies } = JSON.parse(readFileSync(join(ROOT, 'package.json'), 'utf8'));
const outdir = join(ROOT, 'apps/server/dist');

ensureWebApp();

announce('Bundling the server');
rmSync(outdir, { recursive: true, force: true });
await build({
  absWorkingDir: join(ROOT, 'apps/server/src'),
  entryPoints: { main: 'cli/main.ts', worker: 'db/embedded/worker.ts' },
  outdir,
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'esnext',
  // npm installs these. The workspaces, and what only they depend on, go into the bundle.
  external: Object.keys(dependencies),
});
