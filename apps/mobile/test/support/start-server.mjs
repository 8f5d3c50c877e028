import { spawn } from 'node:child_process';
import { mkdtempSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** One real server for the whole run. Tests read their codes from its local inbox. */
export default async function startServer({ rootDir }) {
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'car-meet-map-phone-test-'));
  const child = spawn(process.execPath, [join(rootDir, '../server/src/cli/main.ts'), 'serve'], {
    env: { PORT: '0', DATA_DIR },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const url = await new Promise((resolve, reject) => {
    child.stdout.on('data', (text) => {
      const ready = /ready at (\S+)/.exec(text);
      if (ready) resolve(ready[1]);
    });
    child.on('exit', () => reject(new Error('The server did not start.')));
  });

  globalThis.testServer = { child, DATA_DIR };
  Object.assign(process.env, {
    TEST_INBOX: join(DATA_DIR, 'inbox'),
    EXPO_PUBLIC_SERVER_URL: url,
    EXPO_PUBLIC_MAPBOX_TOKEN: 'pk.never-sent-anywhere',
  });
}
