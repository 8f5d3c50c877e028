import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import { MINUTE, SECOND } from '@car-meet-map/contract/time';
import { OperatorError } from '../operator-error.ts';

const FINISH_REQUESTS_WITHIN_MS = 5 * SECOND;

/** The port is claimed first, so that a clash is reported at once. Until ready it answers 503. */
export async function listen(host: string, port: number): Promise<Server> {
  const server = createServer({ keepAliveTimeout: 72 * SECOND, requestTimeout: 2 * MINUTE });
  server.on('request', (_, response) => response.writeHead(503, { 'retry-after': '1' }).end());
  try {
    await once(server.listen({ host, port, backlog: 4096 }), 'listening');
  } catch (cause) {
    const reason = (cause as Error).message;
    throw new OperatorError(`Cannot listen (${reason}). Choose another HOST or PORT.`, { cause });
  }
  return server;
}

export async function closeServer(server: Server): Promise<void> {
  if (!server.listening) return;
  const impatience = setTimeout(() => server.closeAllConnections(), FINISH_REQUESTS_WITHIN_MS);
  await once(server.close(), 'close');
  clearTimeout(impatience);
}
