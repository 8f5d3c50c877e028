import { once } from 'node:events';
import { createServer } from 'node:http';
import { SECOND } from '@car-meet-map/contract/time';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { sql } from 'kysely';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import type { Context } from '../features/context.ts';
import { isOnline } from '../features/presence/stored.ts';
import { OperatorError } from '../operator-error.ts';

export interface Metrics extends AsyncDisposable {
  countReply(request: FastifyRequest, reply: FastifyReply): void;
  watchSockets(count: () => number): void;
}

/** Prometheus metrics, on a port of their own so that the public one never has them. */
export async function serveMetrics(context: Context, host: string, port: number): Promise<Metrics> {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  const requests = new Histogram({
    name: 'carmeet_http_request_seconds',
    help: 'Time to answer a request',
    labelNames: ['method', 'route', 'status'],
    buckets: [0.005, 0.025, 0.1, 0.5, 2.5, 10],
    registers: [registry],
  });
  const gauge = (name: string, help: string, read: () => number | Promise<number>): Gauge =>
    new Gauge({
      name: `carmeet_${name}`,
      help,
      registers: [registry],
      async collect() {
        this.set(await read());
      },
    });
  // While the database is down, the other metrics matter all the more.
  const count = (query: ReturnType<typeof sql<{ count: number }>>): Promise<number> =>
    query.execute(context.db).then(
      ({ rows }) => rows[0]?.count ?? NaN,
      () => NaN,
    );
  gauge('drivers_online', 'Drivers who are live, across all processes', () =>
    count(sql`select count(*) from presence where ${isOnline(context.clock)}`),
  );
  gauge('jobs_waiting', 'Background jobs that are due and have not started', () =>
    count(sql`select count(*) from pgboss.job where state < 'active' and start_after <= now()`),
  );
  gauge('jobs_failed', 'Background jobs that used up their tries in about the last hour', () =>
    count(sql`select count(*) from pgboss.job where state = 'failed'`),
  );

  const server = createServer(({ url }, response) => {
    if (url?.split('?')[0] !== '/metrics') return void response.writeHead(404).end();
    registry.metrics().then(
      (text) => response.writeHead(200, { 'content-type': registry.contentType }).end(text),
      () => response.writeHead(500).end(),
    );
  });
  await once(server.listen(port, host), 'listening').catch((cause: Error) => {
    const advice = 'Choose another METRICS_HOST or METRICS_PORT.';
    throw new OperatorError(`Cannot serve metrics (${cause.message}). ${advice}`, { cause });
  });

  return {
    countReply({ method, routeOptions }, { statusCode, elapsedTime }) {
      // The route's pattern, because the URL itself may name a person or a place.
      const route = routeOptions.url ?? 'unknown';
      requests.observe({ method, route, status: statusCode }, elapsedTime / SECOND);
    },
    watchSockets: (read) => void gauge('sockets_open', "This process's WebSockets", read),
    [Symbol.asyncDispose]: () => server[Symbol.asyncDispose](),
  };
}
