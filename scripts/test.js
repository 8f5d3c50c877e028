import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';
import { ensureBrowser } from './setup/browser.js';
import { ensureNode } from './setup/node.js';
import { startPostgres } from './setup/postgres.js';
import { ensurePackages, ensureWebApp, EXPO_ENV } from './setup/project.js';
import { announce, giveUp, run } from './setup/run.js';

const MACHINE_PATH = process.env.PATH;
const node = ensureNode();

function nodeTests(...patterns) {
  const concurrency = `--test-concurrency=${availableParallelism()}`;
  return run(node, ['--test', '--test-reporter=spec', concurrency, ...patterns]);
}

const serverTests = (names) => `apps/server/test/${names}.test.ts`;
const inApp = (...args) => run('npm', ['exec', '-w', 'apps/mobile', '--', ...args], EXPO_ENV);

const SUITES = {
  quick: () => nodeTests('packages/*/test/*.test.ts', serverTests('{access,presence,sign-in}')),
  packages: () => nodeTests('packages/*/test/*.test.ts'),
  server: () => nodeTests(serverTests('*')),
  cluster: () => nodeTests(serverTests('cluster/*')),
  extracts: () => nodeTests(serverTests('extracts/*')),
  phone: () => inApp('jest'),
  browser() {
    const CHROMIUM = ensureBrowser();
    ensureWebApp();
    return run('npx', ['playwright', 'test', '--config', 'e2e'], { CHROMIUM });
  },
  install: () =>
    run(node, ['--test', '--test-reporter=spec', 'scripts/test/install.test.js'], { MACHINE_PATH }),
  bundles: () =>
    inApp('expo', 'export', '-p', 'ios', '-p', 'android', '--output-dir', 'dist/native'),
};
const BY_DEFAULT = ['packages', 'server', 'phone', 'browser'];

const { positionals, values } = parseArgs({
  allowPositionals: true,
  options: { postgres: { type: 'boolean' } },
});
const chosen = positionals.length > 0 ? positionals : BY_DEFAULT;
const unknown = chosen.find((name) => !Object.hasOwn(SUITES, name));
if (unknown)
  giveUp(`There is no suite "${unknown}". Choose from: ${Object.keys(SUITES).join(', ')}.`);

ensurePackages();
if (values.postgres || chosen.includes('cluster'))
  process.env.TEST_DATABASE_URL = await startPostgres();
const failed = chosen.filter((name) => {
  announce(`Tests: ${name}`);
  return !SUITES[name]();
});
if (failed.length > 0) giveUp(`Failed: ${failed.join(', ')}`);
