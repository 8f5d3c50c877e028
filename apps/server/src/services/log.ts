import { pino, type DestinationStream, type Logger } from 'pino';

export type Log = Logger;

const SENSITIVE = [
  /[^\s"'<(=]+@[^\s"'>)/]+\.[a-z]{2,}/gi, // email addresses
  /\?[\w-]+=\S*/g, // query strings
  /(?<![\w.])-?\d{1,3}\.\d{2,}(?![\d.]\d)/g, // coordinates
];

/** Errors quote their input. This takes out what could name or place a person. */
export function scrub(text: string): string {
  return SENSITIVE.reduce((rest, pattern) => rest.replace(pattern, '[removed]'), text);
}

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
