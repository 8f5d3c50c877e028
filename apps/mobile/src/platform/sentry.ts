import { REPORT_OPTIONS } from '@car-meet-map/contract/error-reports';
import type * as NativeSentry from '@sentry/react-native';

export type Reporter = Pick<typeof NativeSentry, 'setUser' | 'captureException'>;

export async function startSentry(dsn: string): Promise<Reporter> {
  // Required here, so that none of it runs for a club that has no DSN.
  const Sentry: typeof NativeSentry = require('@sentry/react-native');
  Sentry.init({
    ...REPORT_OPTIONS,
    dsn,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
  });
  return Sentry;
}
