import { waitFor } from '@testing-library/react-native';
import { startSentryMock } from '../../server/test/support/sentry';
import { startSentry } from '../src/platform/sentry';

test("the phone's SDK reports an error with the driver's id and nothing private", async () => {
  const mock = await startSentryMock();
  const sentry = await startSentry(mock.dsn);
  try {
    sentry.setUser({ id: 'driver-id', email: 'ana@example.com' });
    sentry.addBreadcrumb({ type: 'http', data: { url: '/geo/reverse?lng=-118.27&lat=33.77' } });
    sentry.captureException(new Error('Lost ana@example.com at -118.27,33.77 with 481516'));
    await waitFor(() => expect(mock.events).toHaveLength(1), { timeout: 20_000 });
    expect(mock.events[0].user).toEqual({ id: 'driver-id' });
    expect(mock.received()).toContain('Lost [removed]');
    expect(mock.received()).not.toMatch(/-118\.27|\b33\.77\b|ana@|\b481516\b/);
  } finally {
    await sentry.close();
    mock.stop();
  }
});
