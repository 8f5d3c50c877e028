import { REPORT_OPTIONS } from '@car-meet-map/contract/error-reports';
import * as Sentry from '@sentry/browser';
import type { Reporter } from './sentry';

export function start(dsn: string): Reporter {
  Sentry.init({
    ...REPORT_OPTIONS,
    dsn,
    defaultIntegrations: [
      Sentry.globalHandlersIntegration(),
      Sentry.linkedErrorsIntegration(),
      Sentry.dedupeIntegration(),
    ],
  });
  return Sentry;
}
