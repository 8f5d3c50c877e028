import { readFile } from 'node:fs/promises';
import { gunzipSync } from 'node:zlib';
import sharp from 'sharp';
import type { Region } from './region.ts';
import type { TileAddress } from './vector-tiles.ts';

export const TERRAIN_TILE_PIXELS = 256;
export const MAX_TERRAIN_ZOOM = 12;

/** Hills sink to nothing over this many degrees, so that the region's edge casts no shadow. */
const EDGE_FADE = 0.01;

/** Terrarium tiles store metres plus this, in 256ths, as red, green and blue. */
const TERRARIUM_OFFSET_M = 32_768;

/** Height maps from which the app's map shades the hills. */
export async function terrainTiles(region: Region): Promise<(at: TileAddress) => Promise<Buffer>> {
  const heightAt = heightSampler(gunzipSync(await readFile(region.elevationFile)), region);

  return ({ z, x, y }) => {
    const side = TERRAIN_TILE_PIXELS;
    const pixels = Buffer.alloc(side * side * 3);
    for (let row = 0; row < side; row++) {
      const down = (y + (row + 0.5) / side) / 2 ** z;
      const lat = (Math.atan(Math.sinh(Math.PI * (1 - 2 * down))) * 180) / Math.PI;
      for (let column = 0; column < side; column++) {
        const lng = ((x + (column + 0.5) / side) / 2 ** z) * 360 - 180;
        // Eighths of a metre shade smoothly and still compress well.
        const eighths = Math.round((heightAt(lat, lng) + TERRARIUM_OFFSET_M) * 8);
        pixels.writeUIntBE(eighths * 32, (row * side + column) * 3, 3);
      }
    }
    return sharp(pixels, { raw: { width: side, height: side, channels: 3 } })
      .png()
      .toBuffer();
  };
}

/** An .hgt file is a square of big-endian metres, from the north-west corner of one degree. */
function heightSampler(hgt: Buffer, { bounds }: Region): (lat: number, lng: number) => number {
  const [west, south, east, north] = bounds;
  const last = Math.sqrt(hgt.length / 2) - 1;
  // Voids are far below zero, and so count as sea level.
  const cell = (row: number, column: number): number =>
    Math.max(0, hgt.readInt16BE((Math.min(row, last) * (last + 1) + Math.min(column, last)) * 2));
  const mix = (a: number, b: number, share: number): number => a + (b - a) * share;

  return (lat, lng) => {
    const inset = Math.min(lng - west, east - lng, lat - south, north - lat);
    if (inset <= 0) return 0;
    const [down, across] = [(Math.floor(south) + 1 - lat) * last, (lng - Math.floor(west)) * last];
    const [row, column] = [Math.floor(down), Math.floor(across)];
    const along = (at: number): number =>
      mix(cell(at, column), cell(at, column + 1), across - column);
    return mix(along(row), along(row + 1), down - row) * Math.min(1, inset / EDGE_FADE);
  };
}
