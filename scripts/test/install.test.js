// Installs the release outside the checkout as a user would, with the machine's own Node and npm.
import assert from 'node:assert/strict';
import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { globSync, mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { after, describe, test } from 'node:test';
import { promisify } from 'node:util';
import { eventually } from '../../apps/server/test/support/expect.ts';
import { ROOT } from '../setup/run.js';

const scratch = mkdtempSync(join(tmpdir(), 'car-meet-map-install-'));
after(() => rmSync(scratch, { recursive: true, force: true }));

/** A user's shell: without what `npm test` adds, which would lend the checkout's tools. */
const env = {
  ...Object.fromEntries(
    Object.entries(process.env).filter(([name]) => !/^(npm_|INIT_CWD$|NODE_TEST_)/.test(name)),
  ),
  PATH: (process.env.MACHINE_PATH ?? process.env.PATH)
    .split(delimiter)
    .filter((folder) => !folder.includes('node_modules'))
    .join(delimiter),
};
const QUIETLY = ['--prefer-offline', '--no-audit', '--no-fund'];

async function shell(cwd, program, args, settings) {
  const options = { cwd, env: { ...env, ...settings }, maxBuffer: Infinity };
  return (await promisify(execFile)(program, args, options)).stdout.trim();
}

function folder(name) {
  mkdirSync(join(scratch, name));
  return join(scratch, name);
}

async function start(t, command, args, settings) {
  const child = spawn(command, args, { cwd: scratch, env: { ...env, ...settings } });
  t.after(() => child.kill());
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
  // The streams close once the launcher and the server behind it have both ended.
  const closed = once(child, 'close');
  const printed = (pattern) =>
    eventually(() => (assert.match(output, pattern), pattern.exec(output)[1]), 120_000);
  const url = await printed(/is ready at (\S+)/);
  return { url, printed, stop: async (signal) => (child.kill(signal), (await closed)[0]) };
}

async function assertServes(url, demo) {
  assert.equal((await (await fetch(`${url}/config`)).json()).demo, demo);
  const page = await (await fetch(url)).text();
  const scripts = Array.from(page.matchAll(/<script src="([^"]+)"/g), ([, path]) => path);
  assert.notDeepEqual(scripts, []);
  const [font] = globSync('assets/**/*.ttf', { cwd: join(ROOT, 'apps/mobile/dist/web') });
  const map = ['/map/tiles/world/0/0/0.pbf', '/map/fonts/Barlow/0-255.pbf'];
  for (const path of [...scripts, `/app/${font}`, '/app/maplibre-gl-worker.mjs', ...map]) {
    assert.equal((await fetch(url + path)).status, 200, path);
  }
}

async function tryCommand(t, command, DATA_DIR) {
  t.diagnostic(`on Node ${await shell(scratch, 'node', ['--version'])}`);
  const settings = { DATA_DIR, PORT: '0', DATABASE_URL: '', SMTP_URL: '' };
  const help = await shell(scratch, command, ['--help']);
  for (const name of ['serve', 'region', 'backup', 'restore', 'doctor']) {
    assert.match(help, new RegExp(`^  ${name} .*\\w`, 'm'));
  }

  async function tryDemo() {
    const demo = await start(t, command, [], settings);
    await assertServes(demo.url, true);
    assert.equal(await demo.stop('SIGTERM'), 0);
  }
  async function tryServe() {
    const { url, printed, stop } = await start(t, command, ['serve'], settings);
    await assertServes(url, false);
    const post = (path, body) => fetch(url + path, { method: 'POST', body: JSON.stringify(body) });
    const email = 'driver@example.com';
    await post('/auth/otp', { email });
    await post('/auth/verify', { email, code: await printed(/Mail for .*: (\d{6})/) });
    await stop('SIGKILL');
    const saved = await shell(DATA_DIR, command, ['backup', 'club.tar.gz'], settings);
    assert.match(saved, /accounts: 1,/);
  }
  await Promise.all([tryDemo(), tryServe()]);
}

describe('the car-meet-map command', { concurrency: true, timeout: 15 * 60_000 }, () => {
  test('installs globally from the tarball', async (t) => {
    const prefix = folder('global');
    const tarball = await shell(ROOT, 'npm', ['pack', '--silent', '--pack-destination', scratch]);
    await shell(scratch, 'npm', ['install', ...QUIETLY, '-g', '--prefix', prefix, `./${tarball}`]);
    await tryCommand(t, join(prefix, 'bin/car-meet-map'), folder('global-data'));
  });

  test('installs into a project from a git URL', async (t) => {
    // A repository of the files as they are now, committed or not.
    const repository = folder('repository.git');
    await shell(repository, 'git', ['init', '--bare']);
    const git = (...args) =>
      shell(ROOT, 'git', ['--git-dir', repository, '--work-tree', ROOT, ...args]);
    await git('add', '--all');
    await git('-c', 'user.name=test', '-c', 'user.email=test@example.com', 'commit', '-m', 'Try');

    const project = folder('project');
    writeFileSync(join(project, 'package.json'), '{}');
    await shell(project, 'npm', ['install', ...QUIETLY, `git+file://${repository}`]);
    await tryCommand(t, join(project, 'node_modules/.bin/car-meet-map'), folder('project-data'));
  });
});
