import type { Reporter } from './sentry';

/** A chunk of its own, which a club that has no DSN never loads. */
export async function startSentry(dsn: string): Promise<Reporter> {
  return (await import('./sentry-browser')).start(dsn);
}
