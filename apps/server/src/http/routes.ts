import { finished } from 'node:stream';
import { PATH_PARAM, type Endpoint } from '@car-meet-map/contract/endpoint';
import { ApiError, notFound, notSignedIn, tooSoon } from '@car-meet-map/contract/errors';
import { parseInput, parseJson } from '@car-meet-map/contract/parse';
import { MINUTE } from '@car-meet-map/contract/time';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { AnySchema } from 'yup';
import type { Transact } from '../db/transaction.ts';
import type { FindCaller } from '../features/accounts/sessions.ts';
import type { Context } from '../features/context.ts';
import type { Caller, Download, EndpointHandler } from '../features/feature.ts';
import { respondOnce } from './idempotency.ts';
import { paramsSchema, routeSchema } from './openapi.ts';
import { UploadQueue } from './upload-queue.ts';

const MAX_JSON_BYTES = 64 * 1024;
const WRITES_PER_USER_PER_MINUTE = 600;

declare module 'fastify' {
  interface FastifyRequest {
    caller: Caller | null;
    /** The handler's work, which goes on if its caller hangs up. */
    answering: unknown;
  }
}

export function addRoutes(
  app: FastifyInstance,
  context: Context,
  all: EndpointHandler[],
  findCaller: FindCaller,
): void {
  app.decorateRequest('caller', null);
  app.decorateRequest('answering', null);
  const uploads = new UploadQueue();
  const countWrite = app.createRateLimit({
    max: WRITES_PER_USER_PER_MINUTE,
    timeWindow: MINUTE,
    keyGenerator: ({ caller }) => caller?.userId ?? '',
  });

  for (const handler of all) {
    const { endpoint } = handler;
    const params = paramsSchema(endpoint);
    app.route({
      method: endpoint.method,
      url: endpoint.path.replace(PATH_PARAM, ':$1'),
      schema: routeSchema(endpoint),
      bodyLimit: endpoint.upload?.maxBytes ?? MAX_JSON_BYTES,

      // Before the body is read, so that a stranger cannot make us take an upload.
      async onRequest(request, reply) {
        request.caller = await authenticate(findCaller, endpoint, request);
        if (!request.caller || endpoint.method === 'GET') return;
        const use = await countWrite(request);
        if (!use.isAllowed && use.isExceeded) throw tooSoon('Too many changes at once.', use.ttl);
        if (endpoint.upload) await waitForRoom(uploads, request, reply);
      },

      async handler(request, reply) {
        request.answering = answer(context, handler, params, request);
        return send(reply, endpoint, await request.answering);
      },
    });
  }
}

async function authenticate(
  findCaller: FindCaller,
  { access }: Endpoint,
  request: FastifyRequest,
): Promise<Caller | null> {
  const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  const caller = token ? await findCaller(token) : null;
  if (access !== 'public' && !caller) throw notSignedIn();
  if (access === 'member' && !caller?.isMember) {
    throw new ApiError(403, 'sign_up_incomplete', 'Choose a username first.');
  }
  return caller;
}

async function waitForRoom(
  uploads: UploadQueue,
  request: FastifyRequest,
  reply: FastifyReply,
): Promise<void> {
  const bytes = Math.min(
    Number(request.headers['content-length'] ?? Infinity),
    request.routeOptions.bodyLimit,
  );
  const giveBack = await uploads.admit(request.caller?.userId ?? request.ip, bytes);
  // Also called for a connection that closed during the wait.
  finished(reply.raw, () => void Promise.allSettled([request.answering]).then(giveBack));
}

function answer(
  context: Context,
  handler: EndpointHandler,
  params: AnySchema,
  request: FastifyRequest,
): unknown {
  const { endpoint } = handler;
  const { caller, url } = request;
  const bytes = (request.body as Buffer | undefined) ?? Buffer.alloc(0);
  const call = {
    caller,
    origin: originOf(request, context.publicUrl),
    address: request.ip,
    params: parseParams(params, request.params),
    query: endpoint.query && parseInput(endpoint.query, { ...(request.query as object) }),
    body: endpoint.body ? parseInput(endpoint.body, parseJson(bytes.toString() || '{}')) : bytes,
  };
  const respond = (write: Transact): unknown => handler.respond({ ...call, write } as never);

  const key = request.headers['idempotency-key'];
  const isProbe = request.headers['idempotency-probe'] === 'true';
  const repeatable = endpoint.method === 'POST' && !endpoint.path.startsWith('/auth/');
  return repeatable && caller && typeof key === 'string' && key !== ''
    ? respondOnce(context, { userId: caller.userId, key, url, body: bytes, isProbe }, respond)
    : respond(context.transact);
}

/** A proxy that ends HTTPS may hide the scheme, so the public address wins where its host is used. */
function originOf({ protocol, host }: FastifyRequest, publicUrl: string): string {
  return publicUrl.endsWith(`//${host}`) ? publicUrl : `${protocol}://${host}`;
}

/** A malformed id names nothing, so it is missing rather than invalid. */
function parseParams(schema: AnySchema, params: unknown): unknown {
  try {
    return parseInput(schema, { ...(params as object) });
  } catch {
    throw notFound('address');
  }
}

function send(reply: FastifyReply, endpoint: Endpoint, result: unknown): FastifyReply {
  // Replies hold other people's positions, which must not reach a phone's disk cache.
  reply.header('cache-control', 'no-store');
  if (endpoint.reply) return reply.send(result);
  if (!endpoint.download) return reply.code(204).send();
  const { body, status = 200, headers = {} } = result as Download;
  return reply.code(status).type(endpoint.download).headers(headers).send(body);
}
