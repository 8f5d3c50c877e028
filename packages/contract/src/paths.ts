import { METRES_PER_DEGREE, metresBetween, type BBox, type LatLng } from './geometry.ts';

export function fromPosition([lng = 0, lat = 0]: readonly number[]): LatLng {
  return { lat, lng };
}

export function toPosition({ lat, lng }: LatLng): [number, number] {
  return [lng, lat];
}

export function boundsOf(points: Iterable<LatLng>): BBox {
  let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { lat, lng } of points) {
    if (lng < west) west = lng;
    if (lng > east) east = lng;
    if (lat < south) south = lat;
    if (lat > north) north = lat;
  }
  return [west, south, east, north];
}

export function lengthOf(path: LatLng[]): number {
  return path.reduce(
    (sum, point, index) => sum + metresBetween(path[index - 1] ?? point, point),
    0,
  );
}

/** `count` points at equal distances along a path, from its first point to its last. */
export function spaceEvenly(path: LatLng[], count: number): LatLng[] {
  const gap = lengthOf(path) / (count - 1);
  const points: LatLng[] = [];
  let covered = 0;
  path.forEach((to, index) => {
    const from = path[index - 1] ?? to;
    const metres = metresBetween(from, to);
    while (points.length < count - 1 && points.length * gap <= covered + metres) {
      const share = metres && (points.length * gap - covered) / metres;
      points.push({
        lat: from.lat + (to.lat - from.lat) * share,
        lng: from.lng + (to.lng - from.lng) * share,
      });
    }
    covered += metres;
  });
  return [...points, ...path.slice(-1)];
}

/** The distance to the nearest part of a path, treating the ground nearby as flat. */
export function metresFromPath(place: LatLng, path: LatLng[]): number {
  const squash = Math.cos((place.lat * Math.PI) / 180);
  let nearest = Infinity;
  for (let index = 0; index < path.length; index++) {
    const [a = place, b = a] = [path[index], path[index + 1]];
    const [x, y] = [(a.lng - place.lng) * squash, a.lat - place.lat];
    const [dx, dy] = [(b.lng - a.lng) * squash, b.lat - a.lat];
    const share = Math.max(0, Math.min(1, -(x * dx + y * dy) / (dx * dx + dy * dy) || 0));
    nearest = Math.min(nearest, (x + dx * share) ** 2 + (y + dy * share) ** 2);
  }
  return Math.sqrt(nearest) * METRES_PER_DEGREE;
}
