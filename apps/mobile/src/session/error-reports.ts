import { getConfig } from '@car-meet-map/contract/config';
import { getMe } from '@car-meet-map/contract/users';
import { useEffect } from 'react';
import { startSentry, type Reporter } from '../platform/sentry';
import { useRead } from './queries';
import { useToken } from './sign-in';

let reporter: Promise<Reporter | undefined> | undefined;

/** Reports crashes, tagged with the driver's id, once the server has named a DSN. */
export function ErrorReports(): null {
  const dsn = useRead(getConfig).data?.sentry_dsn;
  const id = useRead(getMe, undefined, { enabled: useToken() !== null }).data?.id;
  useEffect(() => {
    // Its code cannot be fetched offline, which must not trouble the driver.
    if (dsn) reporter ??= startSentry(dsn).catch(() => (reporter = undefined));
    void reporter?.then((sentry) => sentry?.setUser(id ? { id } : null));
  }, [dsn, id]);
  return null;
}

/** For a fault of ours that was caught. */
export function reportError(error: unknown): void {
  void reporter?.then((sentry) => sentry?.captureException(error));
}
