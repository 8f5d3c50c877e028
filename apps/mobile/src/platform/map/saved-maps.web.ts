/** A saved map is a cache of its own, in which the service worker looks when the network fails. */
import { tilesOf, type MapPack } from '@car-meet-map/client/map-pack';
import type { StyleSpecification } from 'maplibre-gl';
import { MAP_CACHES } from './cache-names';
import type { MapStyle } from './types';

const FETCHES_AT_ONCE = 6;

/** Latin, Greek and Cyrillic letters with their accents, and punctuation. */
const LETTER_RANGES = [
  '0-255',
  '256-511',
  '512-767',
  '768-1023',
  '1024-1279',
  '7680-7935',
  '8192-8447',
];

const cacheOf = (name: string): string => `${MAP_CACHES}saved-${name}`;

/** Stored last, so that a download that was cut short does not count. */
const completionMark = ({ box }: MapPack): string => `/map/complete/${box.join()}`;

/** Caches need HTTPS or localhost, and other providers' terms seldom allow copies. */
export function canSaveMaps({ url }: MapStyle): boolean {
  return isSecureContext && url.startsWith(`${location.origin}/map/`);
}

/** False once the area has changed, as it does when a route is edited. */
export async function isMapSaved(name: string, pack: MapPack): Promise<boolean> {
  return Boolean(await caches.match(completionMark(pack), { cacheName: cacheOf(name) }));
}

export async function saveMap(
  name: string,
  style: MapStyle,
  pack: MapPack,
  onProgress: (share: number) => void,
): Promise<void> {
  const urls = [style.url, ...urlsIn(await (await fetch(style.url)).json(), pack)];
  await removeMap(name);
  const cache = await caches.open(cacheOf(name));
  for (let done = 0; done < urls.length; done += FETCHES_AT_ONCE) {
    onProgress(done / urls.length);
    await cache.addAll(urls.slice(done, done + FETCHES_AT_ONCE));
  }
  await cache.put(completionMark(pack), new Response());
  // Or the browser may evict it when space runs short.
  void navigator.storage.persist();
}

function urlsIn({ sources, glyphs = '', layers }: StyleSpecification, pack: MapPack): string[] {
  const tiles = Object.values(sources).flatMap((source) => {
    if (!('tiles' in source)) return [];
    const { tiles: [template = ''] = [], minzoom = 0, maxzoom = Infinity } = source;
    return tilesOf(pack)
      .filter(({ z }) => z >= minzoom && z <= maxzoom)
      .map(({ z, x, y }) => template.replace('{z}/{x}/{y}', `${z}/${x}/${y}`));
  });
  const fonts = layers.flatMap((layer) =>
    layer.type === 'symbol' ? String(layer.layout?.['text-font']) : [],
  );
  const letters = [...new Set(fonts)].flatMap((font) =>
    LETTER_RANGES.map((range) => glyphs.replace('{fontstack}', font).replace('{range}', range)),
  );
  return [...tiles, ...letters];
}

export async function removeMap(name: string): Promise<void> {
  if (isSecureContext) await caches.delete(cacheOf(name));
}

/** The tiles that were merely viewed go too: they say where their owner has been. */
export async function forgetMaps(): Promise<void> {
  if (!isSecureContext) return;
  const names = (await caches.keys()).filter((name) => name.startsWith(MAP_CACHES));
  await Promise.all(names.map((name) => caches.delete(name)));
  navigator.serviceWorker?.controller?.postMessage('forget the viewed tiles');
}
