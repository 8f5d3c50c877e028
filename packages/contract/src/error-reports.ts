/** What the app and the server may tell Sentry. */
import { scrub } from './scrub.ts';

interface Frame {
  filename?: string;
  function?: string;
  lineno?: number;
  colno?: number;
  in_app?: boolean;
}

interface Exception {
  type?: string;
  value?: string;
  mechanism?: { type: string; handled?: boolean };
  stacktrace?: { frames?: Frame[] };
}

interface Report {
  message?: string;
  user?: { id?: string | number };
  exception?: { values?: Exception[] };
}

/** Filled in by the SDK or by us, and never from input. */
const PLAIN_FIELDS = new Set([
  'event_id',
  'timestamp',
  'level',
  'platform',
  'environment',
  'release',
  'dist',
  'sdk',
  'debug_meta',
  'tags',
]);

/** An allow-list, so that what a later SDK adds to its reports stays behind too. */
function trimmed<Event extends Report>(event: Event): Event {
  const plain = Object.entries(event).filter(([name]) => PLAIN_FIELDS.has(name));
  return {
    ...Object.fromEntries(plain),
    message: event.message && scrub(event.message),
    user: event.user?.id ? { id: event.user.id } : undefined,
    exception: { values: event.exception?.values?.map(trimmedException) },
  } as Event;
}

function trimmedException({ type, value = '', mechanism, stacktrace }: Exception): Exception {
  return {
    type,
    value: scrub(value),
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: stacktrace && { frames: stacktrace.frames?.map(trimmedFrame) },
  };
}

/** A frame may name the page, whose address can hold a join code. */
function trimmedFrame({ filename, function: name, lineno, colno, in_app }: Frame): Frame {
  return { filename: filename?.replace(/[?#].*/, ''), function: name, lineno, colno, in_app };
}

/** Errors only. Breadcrumbs would hold the address of every request, `?lat=` included. */
export const REPORT_OPTIONS = {
  sendDefaultPii: false,
  sendClientReports: false,
  maxBreadcrumbs: 0,
  tracePropagationTargets: [],
  beforeSend: trimmed,
};
