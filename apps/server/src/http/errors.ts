import { ApiError, unavailable } from '@car-meet-map/contract/errors';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isDatabaseOutage } from '../db/outage.ts';
import type { Log } from '../services/log.ts';

/** A refused body up to this size is read to its end, and thrown away. */
const MAX_DISCARDED_BYTES = 64 * 1024 * 1024;

export function sendError(
  log: Log,
  error: unknown,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const refusal = toApiError(error, request);
  if (refusal.status >= 500) {
    // The route's pattern, because the URL itself may hold a position.
    const route = `${request.method} ${request.routeOptions.url}`;
    log.error({ err: error, route, userId: request.caller?.userId }, 'a request failed');
  }
  // Fastify would hang up on the sender, and a proxy that is still sending would report a 502.
  if (refusal.status === 413 && Number(request.headers['content-length']) <= MAX_DISCARDED_BYTES) {
    reply.removeHeader('connection');
  }
  if (refusal.retryAfterSeconds) reply.header('retry-after', refusal.retryAfterSeconds);
  void reply.code(refusal.status).type('application/json').send(refusal.toBody());
}

function toApiError(error: unknown, request: FastifyRequest): ApiError {
  if (error instanceof ApiError) return error;
  const { statusCode = 500, message } = error as FastifyError;
  if (statusCode === 413) {
    const limit = describeSize(request.routeOptions.bodyLimit);
    return new ApiError(413, 'too_large', `That is too large. The limit is ${limit}.`);
  }
  if (statusCode < 500) return new ApiError(statusCode, 'invalid', message);
  if (isDatabaseOutage(error)) {
    return unavailable("The server can't reach its database. Try again shortly.", error);
  }
  return new ApiError(500, 'internal', 'Something went wrong on the server. Try again shortly.');
}

function describeSize(bytes: number): string {
  const kilobytes = bytes / 1024;
  return kilobytes < 1024 ? `${kilobytes} KB` : `${kilobytes / 1024} MB`;
}
