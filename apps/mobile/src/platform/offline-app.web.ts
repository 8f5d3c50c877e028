/** Installs the service worker, which browsers offer only over HTTPS or on localhost. */
export function keepAppOffline(): void {
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  // It is tried again at the next start, and the app works online without it.
  navigator.serviceWorker
    .register(`${process.env.EXPO_BASE_URL}/service-worker.js`)
    .catch(() => {});
}
