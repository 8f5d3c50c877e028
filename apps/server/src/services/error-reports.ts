import { REPORT_OPTIONS } from '@car-meet-map/contract/error-reports';
import { SECOND } from '@car-meet-map/contract/time';
import type { Log } from './log.ts';

const FLUSH_WITHIN_MS = 2 * SECOND;

interface Failure {
  err?: unknown;
  userId?: string;
  route?: string;
  job?: string;
}

export interface ErrorReports {
  /** Use it in place of the given log: whatever it logs as an error is also reported. */
  log: Log;
  stop(): Promise<unknown>;
}

/** Sends logged errors and crashes to Sentry. Its SDK is not loaded until this is called. */
export async function startErrorReports(dsn: string, plainLog: Log): Promise<ErrorReports> {
  const Sentry = await import('@sentry/node-core/light');
  Sentry.initWithoutDefaultIntegrations({
    ...REPORT_OPTIONS,
    dsn,
    integrations: [Sentry.linkedErrorsIntegration()],
  });

  function error(failure: Failure, what: string): void {
    plainLog.error(failure, what);
    const { err, userId, route, job } = failure;
    Sentry.captureException(err ?? what, { user: { id: userId }, tags: { what, route, job } });
  }

  function crash(err: unknown): void {
    error({ err }, 'the server crashed');
    void Sentry.close(FLUSH_WITHIN_MS).finally(() => process.exit(1));
  }
  process.on('uncaughtException', crash);

  return {
    log: Object.assign(plainLog.child({}), { error }),
    stop() {
      process.off('uncaughtException', crash);
      return Sentry.close(FLUSH_WITHIN_MS);
    },
  };
}
