import type { Server } from 'node:http';
import { notFound, tooSoon } from '@car-meet-map/contract/errors';
import { MINUTE } from '@car-meet-map/contract/time';
import cors from '@fastify/cors';
import rateLimit from '@fastify/rate-limit';
import Fastify, { type FastifyInstance, type FastifyReply, type FastifyRequest } from 'fastify';
import type { FindCaller } from '../features/accounts/sessions.ts';
import type { Context } from '../features/context.ts';
import type { EndpointHandler } from '../features/feature.ts';
import { sendError } from './errors.ts';
import { serveOpenApi } from './openapi.ts';
import { requestCountStore } from './request-counts.ts';
import { addRoutes } from './routes.ts';
import { addSecurityHeaders, type OutsideHosts } from './security-headers.ts';
import { serveWebApp } from './web-app.ts';

/** Sized for a crowd behind one carrier address, all loading map tiles. */
const REQUESTS_PER_ADDRESS_PER_MINUTE = 30_000;

export interface HttpOptions extends OutsideHosts {
  /** Already listening. Its requests are handed over with `app.routing`. */
  server: Server;
  endpoints: EndpointHandler[];
  findCaller: FindCaller;
  webRoot: string;
  /** Addresses or ranges of proxies whose X-Forwarded-For is believed. */
  trustedProxies?: string;
  onReply?: (request: FastifyRequest, reply: FastifyReply) => void;
}

export async function createHttpApp(
  context: Context,
  { server, endpoints, findCaller, webRoot, trustedProxies, onReply, ...outsideHosts }: HttpOptions,
): Promise<FastifyInstance> {
  const app = Fastify({
    serverFactory: () => server,
    trustProxy: trustedProxies ?? false,
    frameworkErrors: (error, request, reply) => sendError(context.log, error, request, reply),
  });

  // Bodies arrive as bytes whatever their declared type, and yup checks them in routes.ts.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (_, body, done) => done(null, body));
  app.setValidatorCompiler(() => () => true);
  app.setErrorHandler((error, request, reply) => sendError(context.log, error, request, reply));
  app.setNotFoundHandler(() => {
    throw notFound('address');
  });

  addSecurityHeaders(app, context.publicUrl, outsideHosts);
  if (onReply) app.addHook('onResponse', async (request, reply) => onReply(request, reply));

  // There are no cookies, so another origin gains nothing without a token.
  await app.register(cors, {
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['retry-after'],
  });
  await app.register(rateLimit, { global: false, store: requestCountStore(context) });
  const countRequest = app.createRateLimit({
    max: REQUESTS_PER_ADDRESS_PER_MINUTE,
    timeWindow: MINUTE,
  });
  app.addHook('onRequest', async (request) => {
    const use = await countRequest(request);
    if (!use.isAllowed && use.isExceeded) throw tooSoon('Too many requests.', use.ttl);
  });

  await serveOpenApi(app);
  addRoutes(app, context, endpoints, findCaller);
  await serveWebApp(app, webRoot);
  await app.ready();
  return app;
}
