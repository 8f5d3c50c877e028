/**
 * How an operator's command reaches a running server, which alone can open the embedded database
 * and close its own sockets. Each server listens on a loopback port, and names that port and a
 * secret in a file that only the data folder's owner can read.
 */
import { once } from 'node:events';
import { mkdir, open, readdir, rm } from 'node:fs/promises';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import { tryLock } from 'fs-native-extensions';
import type { Context } from '../features/context.ts';
import { ORDERS, type OrderName } from '../features/moderation/orders.ts';
import { OperatorError } from '../operator-error.ts';
import { digest, randomSecret } from '../services/secrets.ts';

const LOOPBACK = '127.0.0.1';

interface Door {
  port: number;
  secret: string;
}

const folderIn = (dataDir: string): string => join(dataDir, 'control');

export async function acceptOrders(context: Context, dataDir: string): Promise<AsyncDisposable> {
  await using opened = new AsyncDisposableStack();
  const secret = randomSecret(32);

  async function carryOut(request: IncomingMessage): Promise<[status: number, text: string]> {
    if (digest(request.headers.authorization ?? '') !== digest(secret)) return [401, ''];
    try {
      const { name, typed } = (await json(request)) as { name: OrderName; typed: string };
      if (!Object.hasOwn(ORDERS, name)) return [400, 'Restart the server: it is another version.'];
      return [200, await ORDERS[name](context, typed)];
    } catch (err) {
      if (err instanceof OperatorError) return [400, err.message];
      context.log.error({ err }, "an operator's command failed");
      return [500, "The command failed and changed nothing. The server's log says why."];
    }
  }

  const server = createServer((request, response) => {
    void carryOut(request).then(([status, text]) =>
      response.writeHead(status, { connection: 'close' }).end(text),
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
  const door: Door = { port: (server.address() as AddressInfo).port, secret };
  await file.writeFile(JSON.stringify(door));
  return opened.move();
}

/** What the server printed, or undefined if none is running from this folder. */
export async function sendOrder(
  dataDir: string,
  name: OrderName,
  typed: string,
): Promise<string | undefined> {
  const door = await findDoor(folderIn(dataDir));
  if (!door) return undefined;
  const response = await fetch(`http://${LOOPBACK}:${door.port}`, {
    method: 'POST',
    headers: { authorization: door.secret },
    body: JSON.stringify({ name, typed }),
  }).catch((cause: unknown) => {
    throw new OperatorError(`The server that runs from ${dataDir} did not answer.`, { cause });
  });
  const text = await response.text();
  if (!response.ok) throw new OperatorError(text);
  return text;
}

async function findDoor(folder: string): Promise<Door | undefined> {
  const names = await readdir(folder).catch((cause: NodeJS.ErrnoException) => {
    if (cause.code === 'ENOENT') return [];
    throw new OperatorError(`Cannot read ${folder}. Run this as the server's user.`, { cause });
  });
  for (const name of names) {
    // A server that is stopping takes its file away, and one that is starting has yet to fill it.
    await using file = await open(join(folder, name)).catch(() => undefined);
    const text = await file?.readFile('utf8');
    if (!file || !text) continue;
    if (!tryLock(file.fd, { shared: true })) return JSON.parse(text) as Door;
    await rm(join(folder, name), { force: true });
  }
  return undefined;
}
