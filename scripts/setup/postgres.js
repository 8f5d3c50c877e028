import { execFileSync } from 'node:child_process';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { freePort } from './free-port.js';
import { findOnPath, giveUp } from './run.js';

const DEBIAN_FOLDER = '/usr/lib/postgresql';

/** Starts an empty Postgres server on loopback that lasts until this process exits. */
export async function startPostgres() {
  return (await launchPostgres()).url;
}

/** The same, for those who also stop and start it. `immediate` stops it as a crash would. */
export async function launchPostgres() {
  const programs = findPrograms();
  const folder = mkdtempSync(join(tmpdir(), 'car-meet-map-postgres-'));
  const data = join(folder, 'data');
  // Postgres refuses to run as root.
  const owner = process.getuid?.() === 0 ? idsOf('nobody') : {};
  if (owner.uid) chownSync(folder, owner.uid, owner.gid);
  const call = (program, ...args) =>
    execFileSync(join(programs, program), ['-D', data, ...args], { cwd: folder, ...owner });

  const port = await freePort();
  const settings = `-p ${port} -k ${folder} -c listen_addresses=127.0.0.1 -c max_connections=400`;
  call('initdb', '--username=postgres', '--auth=trust', '--encoding=UTF8', '--locale=C.UTF-8');
  const start = () =>
    call('pg_ctl', 'start', '--wait', '--log', join(folder, 'log'), '-o', settings);
  const stop = (mode) => call('pg_ctl', 'stop', '--mode', mode);
  start();
  process.on('exit', () => {
    if (existsSync(join(data, 'postmaster.pid'))) stop('immediate');
    rmSync(folder, { recursive: true });
  });
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit(1));
  return { url: `postgres://postgres@127.0.0.1:${port}/postgres`, start, stop };
}

function findPrograms() {
  const versions = existsSync(DEBIAN_FOLDER) ? readdirSync(DEBIAN_FOLDER) : [];
  const candidates = versions.map((version) => join(DEBIAN_FOLDER, version, 'bin/initdb'));
  const initdb = candidates.findLast(existsSync) ?? findOnPath('initdb');
  if (!initdb)
    giveUp('This needs a Postgres server: install "postgresql" with your package manager.');
  return dirname(initdb);
}

function idsOf(user) {
  const read = (flag) => Number(execFileSync('id', [flag, user]));
  return { uid: read('-u'), gid: read('-g') };
}
