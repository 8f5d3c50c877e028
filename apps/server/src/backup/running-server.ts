/**
 * Only one process can open the embedded database, so `backup` asks the running server for its rows.
 * They are offered on loopback, to whoever can read the secret in the data folder.
 */
import { once } from 'node:events';
import { readFile, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import type { Db } from '../db/schema.ts';
import { OperatorError } from '../operator-error.ts';
import { digest, randomSecret } from '../services/secrets.ts';
import { readArchive, writeArchive, type Entry } from './archive.ts';
import { snapshot } from './snapshot.ts';

interface Offer {
  port: number;
  secret: string;
}

const offerFile = (dataDir: string): string => join(dataDir, 'server.json');

export async function offerSnapshots(db: Db, dataDir: string): Promise<AsyncDisposable> {
  const secret = randomSecret(32);
  const server = createServer(({ headers }, response) => {
    if (digest(headers.authorization ?? '') !== digest(secret)) {
      return void response.writeHead(403).end();
    }
    // Collected first, so that a slow reader never holds the database's one connection.
    buffer(writeArchive(snapshot(db))).then(
      (archive) => response.end(archive),
      (error: Error) => response.writeHead(500).end(error.message),
    );
  });
  await using opened = new AsyncDisposableStack();
  await once(opened.use(server).listen(0, '127.0.0.1'), 'listening');
  opened.defer(() => server.closeAllConnections());

  const offer: Offer = { port: (server.address() as AddressInfo).port, secret };
  await writeFile(offerFile(dataDir), JSON.stringify(offer), { mode: 0o600 });
  opened.defer(() => rm(offerFile(dataDir), { force: true }));
  return opened.move();
}

export async function* snapshotFromServer(dataDir: string): AsyncGenerator<Entry> {
  try {
    const { port, secret } = JSON.parse(await readFile(offerFile(dataDir), 'utf8')) as Offer;
    const reply = await fetch(`http://127.0.0.1:${port}`, { headers: { authorization: secret } });
    if (!reply.ok || !reply.body) throw new Error(`${reply.status} ${await reply.text()}`);
    yield* readArchive(reply.body);
  } catch (cause) {
    throw new OperatorError(
      `Another process is using ${dataDir}, and did not hand over its data (${(cause as Error).message}). If it is a server, run this on its machine or in its container, once it is ready.`,
      { cause },
    );
  }
}
