import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import type { ServerConfig } from '@car-meet-map/contract/config';
import { pathOf } from '@car-meet-map/contract/endpoint';
import { notFound } from '@car-meet-map/contract/errors';
import { getGlyphs, getMapStyle, getTerrainTile, getVectorTile } from '@car-meet-map/contract/map';
import { LRUCache } from 'lru-cache';
import { glyphRange, GLYPHS_PER_RANGE } from '../../geo/glyphs.ts';
import type { Region } from '../../geo/region.ts';
import { terrainTiles } from '../../geo/terrain-tiles.ts';
import { streetTiles, worldTiles } from '../../geo/vector-tiles.ts';
import { handle, type Download, type Feature } from '../feature.ts';
import { mapStyle } from './style.ts';

const HOME_ZOOM = 12.6;
const CACHE_BYTES = 64 * 1024 * 1024;
const LAST_GLYPH = 0xffff;

export function mapConfig(region: Region, style?: string, lightStyle = style): ServerConfig['map'] {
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

export function mapFeature(region: Region): Feature {
  const sources = {
    world: lazy(() => worldTiles(region)),
    streets: lazy(() => streetTiles(region)),
  };
  const terrain = lazy(() => terrainTiles(region));
  const cache = new LRUCache<string, Buffer>({
    maxSize: CACHE_BYTES,
    sizeCalculation: (bytes) => bytes.length + 200,
  });

  async function cached(key: string, make: () => Promise<Uint8Array>): Promise<Download> {
    const body = cache.get(key) ?? (await promisify(gzip)(await make()));
    cache.set(key, body);
    // Private, because the tiles that someone asks for say roughly where they are.
    const headers = { 'cache-control': 'private, max-age=604800', 'content-encoding': 'gzip' };
    return { body, headers };
  }

  return {
    endpoints: [
      handle(getMapStyle, ({ params, origin }) => ({
        body: JSON.stringify(mapStyle(params.theme, origin, region)),
        headers: { 'cache-control': 'private, max-age=3600' },
      })),

      handle(getVectorTile, ({ params }) =>
        cached(pathOf(getVectorTile, params), async () => (await sources[params.source]())(params)),
      ),

      handle(getTerrainTile, ({ params }) =>
        cached(pathOf(getTerrainTile, params), async () => (await terrain())(params)),
      ),

      handle(getGlyphs, ({ params }) => {
        const start = parseInt(params.range);
        if (start % GLYPHS_PER_RANGE !== 0 || start > LAST_GLYPH) throw notFound('range');
        return cached(`glyphs ${start}`, () => glyphRange(start));
      }),
    ],
  };
}
