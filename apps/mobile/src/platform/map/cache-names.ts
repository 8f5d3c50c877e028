/** How the name of every cache that holds tiles begins, in the page and in the service worker. */
export const MAP_CACHES = 'tiles-';
