export interface LatLng {
  lat: number;
  lng: number;
}

/** A box whose west is greater than its east crosses the antimeridian. */
export type BBox = readonly [west: number, south: number, east: number, north: number];

const EARTH_RADIUS_M = 6_371_008.8;
const RADIANS = Math.PI / 180;
export const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS;

/** Great-circle distance. */
export function metresBetween(a: LatLng, b: LatLng): number {
  const haversine =
    Math.sin(((b.lat - a.lat) * RADIANS) / 2) ** 2 +
    Math.cos(a.lat * RADIANS) *
      Math.cos(b.lat * RADIANS) *
      Math.sin(((b.lng - a.lng) * RADIANS) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** Degrees clockwise from north, from 0 up to 360. */
export function bearingBetween(from: LatLng, to: LatLng): number {
  const [fromLat, toLat] = [from.lat * RADIANS, to.lat * RADIANS];
  const turn = (to.lng - from.lng) * RADIANS;
  const east = Math.sin(turn) * Math.cos(toLat);
  const north =
    Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(turn);
  return (Math.atan2(east, north) / RADIANS + 360) % 360;
}

export function destination(from: LatLng, bearing: number, metres: number): LatLng {
  const arc = metres / EARTH_RADIUS_M;
  const [fromLat, course] = [from.lat * RADIANS, bearing * RADIANS];
  const sinLat =
    Math.sin(fromLat) * Math.cos(arc) + Math.cos(fromLat) * Math.sin(arc) * Math.cos(course);
  const turn = Math.atan2(
    Math.sin(course) * Math.sin(arc) * Math.cos(fromLat),
    Math.cos(arc) - Math.sin(fromLat) * sinLat,
  );
  return { lat: Math.asin(sinLat) / RADIANS, lng: wrapLongitude(from.lng + turn / RADIANS) };
}

function wrapLongitude(lng: number): number {
  return lng >= -180 && lng <= 180 ? lng : ((((lng + 180) % 360) + 360) % 360) - 180;
}

/** Tames what a map reports after panning round the world or zooming out past it. */
export function normalizeBox([west, south, east, north]: BBox): BBox {
  const [bottom, top] = [Math.max(-90, south), Math.min(90, north)];
  return east - west >= 360
    ? [-180, bottom, 180, top]
    : [wrapLongitude(west), bottom, wrapLongitude(east), top];
}

export function boxContains(box: BBox, { lat, lng }: LatLng): boolean {
  return boxHolds(box, lat, lng);
}

export function boxHolds(box: BBox, lat: number, lng: number): boolean {
  if (lat < box[1] || lat > box[3]) return false;
  return box[0] <= box[2] ? lng >= box[0] && lng <= box[2] : lng >= box[0] || lng <= box[2];
}

export function boxWidthDegrees([west, , east]: BBox): number {
  return west <= east ? east - west : east - west + 360;
}

/** Measured along the box's longest parallel. */
export function boxWidthMetres(box: BBox): number {
  const nearestEquator = Math.max(box[1], Math.min(box[3], 0));
  return boxWidthDegrees(box) * METRES_PER_DEGREE * Math.cos(nearestEquator * RADIANS);
}

export function boxHeightMetres([, south, , north]: BBox): number {
  return (north - south) * METRES_PER_DEGREE;
}

/** The smallest box that holds every point within `metres` of the centre. */
export function boxAround({ lat, lng }: LatLng, metres: number): BBox {
  const rise = metres / METRES_PER_DEGREE;
  const reach =
    Math.abs(lat) + rise >= 90
      ? 360
      : Math.asin(Math.sin(rise * RADIANS) / Math.cos(lat * RADIANS)) / RADIANS;
  return normalizeBox([lng - reach, lat - rise, lng + reach, lat + rise]);
}
