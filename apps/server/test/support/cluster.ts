import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { after } from 'node:test';
import { Api } from '@car-meet-map/client/api';
import { startNats } from '../../../../scripts/setup/nats.js';
import { runCommand } from './command.ts';
import { startTestServer } from './server.ts';

/** The same signed-in user, reaching another process. */
export function via({ url }, user) {
  const api = new Api({ baseUrl: url, token: user.token });
  return { ...user, url, call: api.call.bind(api) };
}

/** A way to a server on loopback that can be cut, or can go silent without closing. */
async function startLink(url) {
  const sockets = new Set();
  let state = 'open';
  const server = createServer((near) => {
    if (state !== 'open') return near.destroy();
    const far = connect(Number(new URL(url).port), '127.0.0.1');
    for (const [from, to] of [
      [near, far],
      [far, near],
    ]) {
      sockets.add(from);
      from.on('data', (bytes) => state === 'open' && to.write(bytes));
      from.on('error', () => {}).on('close', () => to.destroy());
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const become = (next) => {
    state = next;
    if (next !== 'silent') for (const socket of sockets) socket.destroy();
  };
  after(() => (become('cut'), server.close()));
  return { url: `nats://127.0.0.1:${server.address().port}`, become };
}

/** NATS, a server in this process, and a way to start others beside it, each with its own link. */
export async function startCluster() {
  const nats = await startNats();
  const server = await startTestServer({ NATS_URL: nats.url });
  after(() => nats.stop());

  async function startProcess() {
    const link = await startLink(nats.url);
    const { DATA_DIR, DATABASE_URL } = server.settings;
    const command = runCommand(['serve'], { DATA_DIR, DATABASE_URL, NATS_URL: link.url });
    const url = await command.ready();
    await command.printed(/(another process is heard)/);
    return { ...command, url, link };
  }
  return { nats, server, startProcess };
}
