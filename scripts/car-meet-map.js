#!/usr/bin/env node
// The installed command. It runs on whichever Node the machine has, and finds one that is new enough.
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { runCommandLine } from './setup/hand-over.js';
import { ensureNode } from './setup/node.js';
import { giveUp, ROOT } from './setup/run.js';

const main = join(ROOT, 'apps/server/dist/main.js');
if (!existsSync(main)) {
  giveUp(
    'This copy of Car Meet Map was not built. Install it again without --ignore-scripts,\n' +
      'or install the file that `npm pack` makes in a checkout.',
  );
}
await runCommandLine(ensureNode(), main);
