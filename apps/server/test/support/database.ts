import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { cp, mkdir, mkdtemp, readdir, readFile, rename, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { openDatabase } from '../../src/db/database.ts';
import { digest } from '../../src/services/secrets.ts';

const ROOT = join(import.meta.dirname, '../../../..');
const MIGRATIONS = join(ROOT, 'apps/server/src/db/migrations');

/** Settings for an empty database: on the server that TEST_DATABASE_URL names, or else embedded. */
export async function freshStorage() {
  const DATA_DIR = await mkdtemp(join(tmpdir(), 'car-meet-map-test-'));
  const removeFolder = () => rm(DATA_DIR, { recursive: true, force: true });
  const serverUrl = process.env.TEST_DATABASE_URL;
  if (!serverUrl) {
    await cp(join(await embeddedTemplate(), 'database'), join(DATA_DIR, 'database'), {
      recursive: true,
    });
    return { env: { DATA_DIR }, remove: removeFolder };
  }

  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(serverUrl, `create database ${name}`);
  return {
    env: { DATA_DIR, DATABASE_URL: new URL(`/${name}`, serverUrl).href },
    async remove() {
      await administer(serverUrl, `drop database ${name} with (force)`);
      await removeFolder();
    },
  };
}

async function administer(connectionString, statement) {
  const client = new pg.Client({ connectionString });
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** Creating a cluster takes seconds, so a migrated one is kept and copied. */
async function embeddedTemplate() {
  const inputs = (await readdir(MIGRATIONS)).map((name) => join(MIGRATIONS, name));
  inputs.push(join(ROOT, 'node_modules/@electric-sql/pglite/package.json'));
  const version = digest(...(await Promise.all(inputs.map((path) => readFile(path)))));
  const template = join(ROOT, '.cache/test-databases', version);
  if (existsSync(template)) return template;

  const draft = `${template}.${randomUUID()}`;
  await mkdir(draft, { recursive: true });
  await (await openDatabase({ dataDir: draft })).close();
  // Another suite may have finished first.
  await rename(draft, template).catch(() => rm(draft, { recursive: true }));
  return template;
}
