// Like everything in setup/, this is plain JavaScript: it runs on whichever Node the machine has.
import { join } from 'node:path';
import { runCommandLine } from './setup/hand-over.js';
import { ensureNode } from './setup/node.js';
import { ensurePackages, ensureWebApp } from './setup/project.js';
import { ROOT } from './setup/run.js';

const args = process.argv.slice(2);
const servesTheApp =
  args.length === 0 ||
  (args.some((arg) => ['serve', 'demo'].includes(arg)) &&
    !args.some((arg) => ['help', '--help', '-h'].includes(arg)));

const node = ensureNode();
ensurePackages();
if (servesTheApp) ensureWebApp();

// npm has moved to the project's root; relative paths mean the folder that the user is in.
process.chdir(process.env.INIT_CWD ?? '.');
await runCommandLine(node, join(ROOT, 'apps/server/src/cli/main.ts'));
