/**
 * The source's shores are blocky, break the river and flood some quays. Drawn as a picture, with
 * the lowest ground added and the streets painted back in as land, then blurred and traced again,
 * they become smooth and keep off the roads.
 */
import type { BBox } from '@car-meet-map/contract/geometry';
import { contours } from 'd3-contour';
import type { MultiPolygon, Position } from 'geojson';
import sharp from 'sharp';

/** About 15 m each way at this latitude. */
const PIXELS_PER_DEGREE = { lng: 4000, lat: 7400 };
const BLUR_PIXELS = 3;
const ROAD_PIXELS = 9;
const SEA_LEVEL_M = 2.5;

export async function refineWater(
  polygons: Position[][][],
  dryRoads: Position[][],
  heightAt: (lat: number, lng: number) => number,
  [west, south, east, north]: BBox,
): Promise<MultiPolygon> {
  const width = Math.round((east - west) * PIXELS_PER_DEGREE.lng);
  const height = Math.round((north - south) * PIXELS_PER_DEGREE.lat);
  const toPixel = ([lng = 0, lat = 0]: Position): [number, number] => [
    Math.max(-50, Math.min(width + 50, (lng - west) * PIXELS_PER_DEGREE.lng)),
    Math.max(-50, Math.min(height + 50, (north - lat) * PIXELS_PER_DEGREE.lat)),
  ];
  const toDegrees = ([x = 0, y = 0]: Position): Position =>
    [west + x / PIXELS_PER_DEGREE.lng, north - y / PIXELS_PER_DEGREE.lat].map((n) =>
      Number(n.toFixed(5)),
    );

  /** Lines far outside the picture collapse onto its corners, and are left out. */
  const pathOf = (lines: Position[][]): string =>
    lines
      .map((line) =>
        line.map((point) =>
          toPixel(point)
            .map((n) => n.toFixed(1))
            .join(),
        ),
      )
      .map((points) => points.filter((point, index) => point !== points[index - 1]))
      .flatMap((points) => (points.length > 1 ? `M${points.join(' ')}` : []))
      .join('');

  const lowGround = contours()
    .size([width, height])
    .contour(
      Array.from({ length: width * height }, (_, n) => {
        const [lng = 0, lat = 0] = toDegrees([n % width, Math.floor(n / width)]);
        return -heightAt(lat, Math.min(lng, east - 1e-6));
      }),
      -SEA_LEVEL_M,
    )
    .coordinates.flat()
    .map((ring) => ring.map(toDegrees));

  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <rect width="100%" height="100%"/>
    <path d="${pathOf(polygons.flat())}" fill="white" fill-rule="evenodd"/>
    <path d="${pathOf(lowGround)}" fill="white" fill-rule="evenodd"/>
    <path d="${pathOf(dryRoads)}" fill="none" stroke="black" stroke-width="${ROAD_PIXELS}"/>
  </svg>`;
  const wetness = await sharp(Buffer.from(svg), { unlimited: true })
    .blur(BLUR_PIXELS)
    .extractChannel(0)
    .raw()
    .toBuffer();

  const { coordinates } = contours()
    .size([width, height])
    .contour([...wetness], 128);
  const thin = (ring: Position[]): Position[] =>
    ring.filter((_, n) => n % 3 === 0 || n === ring.length - 1);
  const isLarge = (ring: Position[] = []): boolean => ring.length > 150;
  return {
    type: 'MultiPolygon',
    coordinates: coordinates
      .filter(([shore]) => isLarge(shore))
      .map((rings) => rings.filter(isLarge).map((ring) => thin(ring).map(toDegrees))),
  };
}
