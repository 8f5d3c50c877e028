import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import type { ServerConfig } from '@car-meet-map/contract/config';
import { pathOf } from '@car-meet-map/contract/endpoint';
import { notFound } from '@car-meet-map/contract/errors';
import { getGlyphs, getMapStyle, getTerrainTile, getVectorTile } from '@car-meet-map/contract/map';
import { LRUCache } from 'lru-cache';
import { flatTerrainTile } from '../../geo/import/terrain-tiles.ts';
import { glyphRange, GLYPHS_PER_RANGE } from '../../geo/glyphs.ts';
import type { Region } from '../../geo/region.ts';
import type { Regions } from '../../geo/regions.ts';
import { worldTiles } from '../../geo/world.ts';
import { digest } from '../../services/secrets.ts';
import { handle, type Download, type Feature } from '../feature.ts';
import { mapStyle } from './style.ts';

const HOME_ZOOM = 12.6;
const CACHE_BYTES = 32 * 1024 * 1024;
const LAST_GLYPH = 0xffff;

export function mapConfig(
  region: Pick<Region, 'name' | 'centre'>,
  style?: string,
  lightStyle = style,
): ServerConfig['map'] {
  return {
    styles: {
      dark: style ?? pathOf(getMapStyle, { theme: 'dark' }),
      light: lightStyle ?? pathOf(getMapStyle, { theme: 'light' }),
    },
    home: { name: region.name, ...region.centre, zoom: HOME_ZOOM },
  };
}

/** Loaded on first use, so that starting the server does not wait for the map. */
function lazy<Value>(load: () => Promise<Value>): () => Promise<Value> {
  let loading: Promise<Value> | undefined;
  return () => (loading ??= load());
}

/** Private, because the tiles that someone asks for say roughly where they are. */
const KEEP_FOR_A_DAY = { 'cache-control': 'private, max-age=86400' };

const gzipped = (body: Uint8Array): Download => ({
  body,
  headers: { ...KEEP_FOR_A_DAY, 'content-encoding': 'gzip' },
});

export function mapFeature(regions: Regions): Feature {
  const world = lazy(() => worldTiles(regions.home));
  const flatTerrain = lazy(flatTerrainTile);
  const cache = new LRUCache<string, Buffer>({
    maxSize: CACHE_BYTES,
    sizeCalculation: (bytes) => bytes.length + 200,
  });

  async function cached(key: string, make: () => Promise<Uint8Array>): Promise<Download> {
    const body = cache.get(key) ?? (await promisify(gzip)(await make()));
    cache.set(key, body);
    return gzipped(body);
  }

  return {
    endpoints: [
      handle(getMapStyle, ({ params, origin }) => {
        // In the tiles' URLs, so that a new region is not hidden behind cached empty tiles.
        const version = digest(...regions.list().map(({ id }) => id)).slice(0, 8);
        return {
          body: JSON.stringify(mapStyle(params.theme, origin, version)),
          headers: { 'cache-control': 'private, max-age=60' },
        };
      }),

      handle(getVectorTile, ({ params }) =>
        params.source === 'streets'
          ? gzipped(regions.streetTile(params))
          : cached(pathOf(getVectorTile, params), async () => (await world())(params)),
      ),

      handle(getTerrainTile, async ({ params }) => ({
        body: regions.terrainTile(params) ?? (await flatTerrain()),
        headers: KEEP_FOR_A_DAY,
      })),

      handle(getGlyphs, ({ params }) => {
        const start = parseInt(params.range);
        if (start % GLYPHS_PER_RANGE !== 0 || start > LAST_GLYPH) throw notFound('range');
        return cached(`glyphs ${start}`, () => glyphRange(start));
      }),
    ],
  };
}
