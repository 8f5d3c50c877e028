/** Lets the web app open offline, with the map that it has shown or saved. It never sees the API's replies. */
import { ExpirationPlugin } from 'workbox-expiration';
import { matchPrecache, precacheAndRoute } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { CacheFirst, NetworkFirst, NetworkOnly } from 'workbox-strategies';
import { MAP_CACHES } from '../src/platform/map/cache-names';

declare const self: ServiceWorkerGlobalScope;

/** Filled in by scripts/build-web.mjs. */
declare const APP_FILES: { url: string; revision: string }[];

/** One bar of signal is slower than none. */
const PATIENCE_S = 3;

const STYLES = ['/map/styles/dark.json', '/map/styles/light.json'];

// The network comes first, so that a new release shows at once.
const savedPage = (): Promise<Response | undefined> => matchPrecache('index.html');
registerRoute(
  new NavigationRoute(
    new NetworkOnly({
      networkTimeoutSeconds: PATIENCE_S,
      plugins: [
        {
          handlerDidError: savedPage,
          fetchDidSucceed: async ({ response }) =>
            (response.status >= 500 && (await savedPage())) || response,
        },
      ],
    }),
  ),
);

precacheAndRoute(APP_FILES);

registerRoute(
  ({ sameOrigin, url }) => sameOrigin && STYLES.includes(url.pathname),
  new NetworkFirst({ cacheName: 'styles', networkTimeoutSeconds: PATIENCE_S }),
);

const viewedTiles = new ExpirationPlugin({
  maxEntries: 3000,
  maxAgeSeconds: 30 * 24 * 60 * 60,
  purgeOnQuotaError: true,
});
registerRoute(
  ({ sameOrigin, url }) => sameOrigin && url.pathname.startsWith('/map/'),
  new CacheFirst({
    cacheName: `${MAP_CACHES}viewed`,
    plugins: [
      viewedTiles,
      {
        // A saved map answers before the network, which may take minutes to fail.
        cachedResponseWillBeUsed: async ({ request, cachedResponse }) =>
          cachedResponse ?? caches.match(request),
        // Importing a region changes every tile's query, and an older tile is better than none.
        handlerDidError: ({ request }) => caches.match(request, { ignoreSearch: true }),
      },
    ],
  }),
);

self.addEventListener('install', (event) => {
  // The page that installs this has already fetched its style.
  event.waitUntil(caches.open('styles').then((cache) => cache.addAll(STYLES)));
  void self.skipWaiting();
});
self.addEventListener('activate', (event) => event.waitUntil(self.clients.claim()));

// Sent at sign-out. The plugin keeps its own list of the tiles' addresses.
self.addEventListener('message', (event) => event.waitUntil(viewedTiles.deleteCacheAndMetadata()));
