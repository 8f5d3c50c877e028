import type { BBox, LatLng } from '@car-meet-map/contract/geometry';
import Supercluster from 'supercluster';

/** Pins closer than this many points on screen would overlap. */
const CROWD_RADIUS = 40;

export interface Spot extends LatLng {
  count: number;
  /** Missing for a count from the server, which names nobody. */
  userId?: string;
}

export interface Crowd extends LatLng {
  count: number;
  userIds: string[];
}

/** Merges overlapping spots, so that the number of markers is bounded by the screen's size. */
export function gatherCrowds(spots: Spot[], box: BBox, zoom: number): Crowd[] {
  const level = Math.max(0, Math.floor(zoom));
  // Whole levels are all it knows, so the radius makes up for the fraction.
  const radius = CROWD_RADIUS / 2 ** (Math.round((zoom - level) * 4) / 4);
  const index = new Supercluster<Spot>({ radius, minZoom: level, maxZoom: level });
  index.load(
    spots.map((spot) => ({
      type: 'Feature',
      properties: spot,
      geometry: { type: 'Point', coordinates: [spot.lng, spot.lat] },
    })),
  );

  return index.getClusters([...box], level).map(({ geometry, properties }) => {
    const members =
      'cluster' in properties
        ? index.getLeaves(properties.cluster_id, Infinity).map((leaf) => leaf.properties)
        : [properties];
    const [lng = 0, lat = 0] = geometry.coordinates;
    return {
      lat,
      lng,
      count: members.reduce((sum, { count }) => sum + count, 0),
      userIds: members.flatMap(({ userId }) => userId ?? []),
    };
  });
}
