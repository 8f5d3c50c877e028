/**
 * How an operator's command reaches a running server, which alone can open the embedded database
 * and close its own sockets. Each server listens on a loopback port, and names that port and a
 * secret in a file that only the data folder's owner can read.
 */
import { once } from 'node:events';
import { mkdir, open, readdir, rm } from 'node:fs/promises';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { hostname } from 'node:os';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import { tryLock } from 'fs-native-extensions';
import { isDatabaseOutage } from '../db/outage.ts';
import { OperatorError } from '../operator-error.ts';
import type { Log } from './log.ts';
import { digest, randomSecret } from './secrets.ts';

const LOOPBACK = '127.0.0.1';

/** Takes the order's name and what the operator typed. Returns nothing for an unknown order. */
export type CarryOut = (name: string, typed: string) => Promise<string | Buffer> | undefined;

interface Door {
  machine: string;
  port: number;
  secret: string;
}

const folderIn = (dataDir: string): string => join(dataDir, 'control');

export async function acceptOrders(
  dataDir: string,
  log: Log,
  carryOut: CarryOut,
): Promise<AsyncDisposable> {
  await using opened = new AsyncDisposableStack();
  const secret = randomSecret(32);

  async function answer(
    request: IncomingMessage,
  ): Promise<[status: number, body: string | Buffer]> {
    if (digest(request.headers.authorization ?? '') !== digest(secret)) return [401, ''];
    try {
      const { name, typed } = (await json(request)) as { name: string; typed: string };
      const work = carryOut(name, typed);
      return work ? [200, await work] : [400, 'Restart the server: it is another version.'];
    } catch (err) {
      if (err instanceof OperatorError) return [400, err.message];
      if (isDatabaseOutage(err)) return [503, "The server can't reach its database."];
      log.error({ err }, "an operator's command failed");
      return [500, "The command failed and changed nothing. The server's log says why."];
    }
  }

  const server = createServer((request, response) => {
    void answer(request).then(([status, body]) =>
      response.writeHead(status, { connection: 'close' }).end(body),
    );
  });
  await once(server.listen(0, LOOPBACK), 'listening');
  opened.defer(() => void server.close().closeAllConnections());

  await mkdir(folderIn(dataDir), { recursive: true, mode: 0o700 });
  const path = join(folderIn(dataDir), `${randomSecret(6)}.json`);
  const file = opened.use(await open(path, 'wx', 0o600));
  opened.defer(() => rm(path, { force: true }));
  // The kernel frees the lock when we die, which is how a command knows that the port is not ours.
  tryLock(file.fd);
  const door: Door = { machine: hostname(), port: (server.address() as AddressInfo).port, secret };
  await file.writeFile(JSON.stringify(door));
  return opened.move();
}

/** The answer of the server that runs from this folder, or undefined if none does. */
export async function sendOrder(
  dataDir: string,
  name: string,
  typed = '',
): Promise<Response | undefined> {
  const doors = await openDoors(folderIn(dataDir));
  // Machines may share the folder, and a laptop may change its name.
  const door = doors.find(({ machine }) => machine === hostname()) ?? doors[0];
  if (!door) return undefined;
  const response = await fetch(`http://${LOOPBACK}:${door.port}`, {
    method: 'POST',
    headers: { authorization: door.secret },
    body: JSON.stringify({ name, typed }),
  }).catch((cause: unknown) => {
    throw new OperatorError(
      `The server that runs from ${dataDir} did not answer. Run this on its machine, or in its container (${door.machine}).`,
      { cause },
    );
  });
  if (!response.ok) throw new OperatorError(await response.text());
  return response;
}

async function openDoors(folder: string): Promise<Door[]> {
  const names = await readdir(folder).catch((cause: NodeJS.ErrnoException) => {
    if (cause.code === 'ENOENT') return [];
    throw new OperatorError(`Cannot read ${folder}. Run this as the server's user.`, { cause });
  });
  const doors: Door[] = [];
  for (const name of names) {
    // A server that is stopping takes its file away, and one that is starting has yet to fill it.
    await using file = await open(join(folder, name)).catch(() => undefined);
    const text = await file?.readFile('utf8');
    if (!file || !text) continue;
    if (tryLock(file.fd, { shared: true })) await rm(join(folder, name), { force: true });
    else doors.push(JSON.parse(text) as Door);
  }
  return doors;
}
