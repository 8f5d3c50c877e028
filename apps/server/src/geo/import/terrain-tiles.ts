import type { BBox } from '@car-meet-map/contract/geometry';
import sharp from 'sharp';
import {
  latitudeAt,
  longitudeAt,
  TERRAIN_TILE_PIXELS as SIDE,
  type TileAddress,
} from '../tiles.ts';
import type { Terrain } from './elevation.ts';

/** Hills sink to nothing over this many degrees, so that the region's edge casts no hard shadow. */
const EDGE_FADE = 0.01;

/** Terrarium tiles store metres plus this, in 256ths, as red, green and blue. */
const TERRARIUM_OFFSET_M = 32_768;

/** A height map from which the app's map shades the hills. */
export function terrainTile(
  terrain: Terrain,
  bounds: BBox,
  { z, x, y }: TileAddress,
): Promise<Buffer> {
  const [west, south, east, north] = bounds;
  const pixels = Buffer.alloc(SIDE * SIDE * 3);
  for (let row = 0; row < SIDE; row++) {
    const lat = latitudeAt(y + (row + 0.5) / SIDE, z);
    for (let column = 0; column < SIDE; column++) {
      const lng = longitudeAt(x + (column + 0.5) / SIDE, z);
      const fade = Math.min(
        1,
        Math.min(lng - west, east - lng, lat - south, north - lat) / EDGE_FADE,
      );
      const metres = fade > 0 ? Math.max(0, terrain.heightAt(lat, lng)) * fade : 0;
      // Eighths of a metre shade smoothly and still compress well.
      pixels.writeUIntBE(
        Math.round((metres + TERRARIUM_OFFSET_M) * 8) * 32,
        (row * SIDE + column) * 3,
        3,
      );
    }
  }
  return sharp(pixels, { raw: { width: SIDE, height: SIDE, channels: 3 } })
    .png()
    .toBuffer();
}

/** Sea level, for where no region has heights. */
export function flatTerrainTile(): Promise<Buffer> {
  const background = { r: TERRARIUM_OFFSET_M / 256, g: 0, b: 0 };
  return sharp({ create: { width: SIDE, height: SIDE, channels: 3, background } })
    .png()
    .toBuffer();
}
