import { readFile } from 'node:fs/promises';
import type { BBox } from '@car-meet-map/contract/geometry';
import { GeoJSONVT } from '@maplibre/geojson-vt';
import { fromGeojsonVt } from '@maplibre/vt-pbf';
import type { Feature, GeoJsonProperties, Geometry } from 'geojson';
import type { Region } from './region.ts';
import { readRoads, type Road, type RoadClass } from './roads.ts';
import { readWorld } from './world.ts';

/** Maps enlarge the deepest tiles for closer views. */
export const MAX_STREET_ZOOM = 14;
export const MAX_WORLD_ZOOM = 8;

/** Each class of road is a layer of its own, from this zoom on. */
export const ROAD_MIN_ZOOM: Record<RoadClass, number> = {
  highway: 7,
  major: 9,
  street: 11,
  service: 13,
  path: 14,
};

export interface TileAddress {
  z: number;
  x: number;
  y: number;
}

export type TileSet = (address: TileAddress) => Uint8Array;

type Layers = Record<string, { features: Feature[]; minZoom?: number }>;

function tileSet(layers: Layers, maxZoom: number): TileSet {
  const indexes = Object.entries(layers).map(([name, { features, minZoom = 0 }]) => ({
    name,
    minZoom,
    index: new GeoJSONVT({ type: 'FeatureCollection', features }, { maxZoom, indexMaxZoom: 0 }),
  }));
  return ({ z, x, y }) => {
    const tiles = indexes.flatMap(({ name, minZoom, index }) => {
      const tile = z >= minZoom && index.getTile(z, x, y);
      return tile ? [[name, tile]] : [];
    });
    return fromGeojsonVt(Object.fromEntries(tiles), { version: 2, extent: 4096 });
  };
}

function feature(geometry: Geometry, properties: GeoJsonProperties = {}): Feature {
  return { type: 'Feature', geometry, properties };
}

function roadFeature({ points, name, tunnel }: Road): Feature {
  const coordinates = points.map(({ lng, lat }) => [lng, lat]);
  return feature({ type: 'LineString', coordinates }, { ...(name && { name }), tunnel });
}

function outline([west, south, east, north]: BBox): Geometry {
  const ring = [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
  return { type: 'Polygon', coordinates: [ring] };
}

export async function streetTiles(region: Region): Promise<TileSet> {
  const water = JSON.parse(await readFile(region.waterFile, 'utf8')) as Geometry;
  const layers: Layers = {
    // Covers the world's rough coast, so that the region's own shows.
    ground: { features: [feature(outline(region.bounds))] },
    water: { features: [feature(water)] },
  };
  for (const [roadClass, roads] of Map.groupBy(await readRoads(region.osmFile), (r) => r.class)) {
    layers[roadClass] = { features: roads.map(roadFeature), minZoom: ROAD_MIN_ZOOM[roadClass] };
  }
  return tileSet(layers, MAX_STREET_ZOOM);
}

export async function worldTiles({ name, centre }: Region): Promise<TileSet> {
  const { land, borders } = await readWorld();
  const place = feature({ type: 'Point', coordinates: [centre.lng, centre.lat] }, { name });
  const layers = {
    land: {
      features: land.coordinates.map((coordinates) => feature({ type: 'Polygon', coordinates })),
    },
    borders: { features: [feature(borders)] },
    places: { features: [place] },
  };
  return tileSet(layers, MAX_WORLD_ZOOM);
}
