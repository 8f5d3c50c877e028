/** Which tiles make up the map of an area that is saved for driving without signal. */
import { boxAround, type BBox, type LatLng } from '@car-meet-map/contract/geometry';
import { boundsOf } from '@car-meet-map/contract/paths';

/** Closer views are drawn from these tiles. */
const DETAILED_ZOOM = 14;

/** About 60 by 60 km in full detail. Mapbox allows 6,000 tiles of its own maps on a phone. */
export const MAX_PACK_TILES = 2500;

/** Room for a wrong turn. */
const MARGIN_M = 1500;

const LAST_LATITUDE = 85.05;

export interface MapPack {
  box: BBox;
  maxZoom: number;
}

export interface Tile {
  z: number;
  x: number;
  y: number;
}

/** A long route gets less detail rather than a download without end. */
export function packAround(places: LatLng[]): MapPack {
  const [west, south, east, north] = boundsOf(places);
  const low = boxAround({ lat: south, lng: west }, MARGIN_M);
  const high = boxAround({ lat: north, lng: east }, MARGIN_M);
  const box: BBox = [low[0], low[1], high[2], high[3]];

  let [maxZoom, tiles] = [0, 1];
  for (; maxZoom < DETAILED_ZOOM; maxZoom++) {
    const [first, last] = cornerTiles(box, maxZoom + 1);
    tiles += (last.x - first.x + 1) * (last.y - first.y + 1);
    if (tiles > MAX_PACK_TILES) break;
  }
  return { box, maxZoom };
}

export function tilesOf({ box, maxZoom }: MapPack): Tile[] {
  const tiles: Tile[] = [];
  for (let z = 0; z <= maxZoom; z++) {
    const [first, last] = cornerTiles(box, z);
    for (let x = first.x; x <= last.x; x++) {
      for (let y = first.y; y <= last.y; y++) tiles.push({ z, x, y });
    }
  }
  return tiles;
}

function cornerTiles([west, south, east, north]: BBox, z: number): [Tile, Tile] {
  return [tileAt({ lat: north, lng: west }, z), tileAt({ lat: south, lng: east }, z)];
}

export function tileAt({ lat, lng }: LatLng, z: number): Tile {
  const index = (share: number): number =>
    Math.max(0, Math.min(2 ** z - 1, Math.floor(share * 2 ** z)));
  const radians = (Math.max(-LAST_LATITUDE, Math.min(LAST_LATITUDE, lat)) * Math.PI) / 180;
  const down = (1 - Math.asinh(Math.tan(radians)) / Math.PI) / 2;
  return { z, x: index((lng + 180) / 360), y: index(down) };
}
