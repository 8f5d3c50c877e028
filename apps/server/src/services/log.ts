import { scrub } from '@car-meet-map/contract/scrub';
import { pino, type DestinationStream, type Logger } from 'pino';

export type Log = Logger;

/** Only these fields: a database error's others hold whole rows. */
function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { message: scrub(String(error)) };
  return {
    type: error.name,
    code: (error as NodeJS.ErrnoException).code,
    message: scrub(error.message),
    stack: scrub(error.stack ?? ''),
    cause: error.cause === undefined ? undefined : describeError(error.cause),
  };
}

/** Log a failure as `log.error({ err }, 'what failed')`. Never log a request's URL or body. */
export function createLog(level: string, destination?: DestinationStream): Log {
  return pino({ level, base: undefined, serializers: { err: describeError } }, destination);
}
