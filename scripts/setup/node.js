import { mkdirSync, rmSync, writeFileSync, existsSync } from 'node:fs';
import { homedir } from 'node:os';
import { delimiter, dirname, join } from 'node:path';
import { announce, findOnPath, giveUp, run } from './run.js';

const MAJOR = 24;

/** Returns a Node that is new enough, installing one if need be, and puts it first on PATH. */
export function ensureNode() {
  const node = parseInt(process.versions.node) >= MAJOR ? process.execPath : cachedNode();
  process.env.PATH = `${dirname(node)}${delimiter}${process.env.PATH}`;
  return node;
}

function cachedNode() {
  const cache = process.env.XDG_CACHE_HOME || join(homedir(), '.cache');
  const prefix = join(cache, 'car-meet-map', `nodejs-${MAJOR}`);
  const complete = join(prefix, '.complete');
  if (!existsSync(complete)) {
    install(prefix);
    writeFileSync(complete, '');
  }
  return join(prefix, 'bin', 'node');
}

function install(prefix) {
  const advice =
    `Car Meet Map needs Node ${MAJOR} or newer, and this is Node ${process.versions.node}.\n` +
    `Install Node ${MAJOR} from https://nodejs.org and run the command again.`;
  if (!findOnPath('micromamba')) giveUp(`${advice}\nWith micromamba on PATH, it is done for you.`);

  announce(`Installing Node ${MAJOR} from conda-forge into ${prefix}`);
  rmSync(prefix, { recursive: true, force: true });
  mkdirSync(dirname(prefix), { recursive: true });
  const args = ['create', '--yes', '--prefix', prefix, '--override-channels', '-c', 'conda-forge'];
  if (!run('micromamba', [...args, `nodejs=${MAJOR}`])) giveUp(`micromamba failed. ${advice}`);
}
