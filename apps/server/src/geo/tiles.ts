import type { BBox } from '@car-meet-map/contract/geometry';
import type { RoadClass } from './roads.ts';

/** Maps enlarge the deepest tiles for closer views. */
export const MAX_STREET_ZOOM = 14;
export const MAX_TERRAIN_ZOOM = 12;
export const MAX_WORLD_ZOOM = 8;
export const MIN_REGION_ZOOM = 7;
export const TERRAIN_TILE_PIXELS = 256;
export const TILE_FORMAT = { version: 2, extent: 4096 };

export type StreetLayer = RoadClass | 'sea' | 'ground' | 'water' | 'park' | 'building' | 'town';

/** The layers of a street tile, and the zoom from which each is in it. */
export const LAYER_MIN_ZOOM: Record<StreetLayer, number> = {
  sea: MIN_REGION_ZOOM,
  ground: MIN_REGION_ZOOM,
  water: MIN_REGION_ZOOM,
  highway: MIN_REGION_ZOOM,
  major: 9,
  town: 10,
  park: 11,
  street: 11,
  service: 13,
  path: 14,
  building: 14,
};

export interface TileAddress {
  z: number;
  x: number;
  y: number;
}

export const longitudeAt = (x: number, z: number): number => (x / 2 ** z) * 360 - 180;

export function latitudeAt(y: number, z: number): number {
  return (Math.atan(Math.sinh(Math.PI * (1 - (2 * y) / 2 ** z))) * 180) / Math.PI;
}

/** `margin` is a share of the tile's side. */
export function boxOf({ z, x, y }: TileAddress, margin = 0): BBox {
  return [
    longitudeAt(x - margin, z),
    latitudeAt(y + 1 + margin, z),
    longitudeAt(x + 1 + margin, z),
    latitudeAt(y - margin, z),
  ];
}

/** Every tile from the regions' first zoom to `maxZoom`, without descending into unwanted ones. */
export function* tilesWhere(
  wanted: (tile: TileAddress) => boolean,
  maxZoom: number,
  tile: TileAddress = { z: 0, x: 0, y: 0 },
): Generator<TileAddress> {
  if (tile.z > maxZoom || !wanted(tile)) return;
  if (tile.z >= MIN_REGION_ZOOM) yield tile;
  for (const corner of [0, 1, 2, 3]) {
    const child = { z: tile.z + 1, x: tile.x * 2 + (corner % 2), y: tile.y * 2 + (corner >> 1) };
    yield* tilesWhere(wanted, maxZoom, child);
  }
}
