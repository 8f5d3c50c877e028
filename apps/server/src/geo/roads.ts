import type { LatLng } from '@car-meet-map/contract/geometry';
import { readOsm } from './osm.ts';

export type RoadClass = 'highway' | 'major' | 'street' | 'service' | 'path';

export interface Road {
  class: RoadClass;
  oneWay: boolean;
  /** Roads that meet share the very same point object. */
  points: LatLng[];
}

const HIGHWAY_TAGS: Record<RoadClass, string[]> = {
  highway: ['motorway', 'trunk'],
  major: ['primary', 'secondary', 'tertiary'],
  street: ['residential', 'unclassified', 'living_street', 'road'],
  service: ['service', 'track', 'pedestrian'],
  path: ['footway', 'cycleway', 'path'],
};

export function roadClassOf(highway = ''): RoadClass | undefined {
  const base = highway.replace(/_link$/, '');
  return (Object.keys(HIGHWAY_TAGS) as RoadClass[]).find((key) => HIGHWAY_TAGS[key].includes(base));
}

/** Reads the roads of a small extract into memory. */
export async function readRoads(osmFile: string): Promise<Road[]> {
  const nodes = new Map<number, LatLng>();
  const roads: Road[] = [];
  await readOsm(osmFile, (element) => {
    if (element.type === 'node') nodes.set(element.id, { lat: element.lat, lng: element.lon });
    if (element.type !== 'way') return;

    const { highway, oneway, junction } = element.tags ?? {};
    const roadClass = roadClassOf(highway);
    if (!roadClass) return;
    const points = element.refs.flatMap((id) => nodes.get(id) ?? []);
    const oneWayByNature = highway === 'motorway' || junction === 'roundabout';
    roads.push({
      class: roadClass,
      oneWay: oneway ? oneway !== 'no' : oneWayByNature,
      points: oneway === '-1' ? points.toReversed() : points,
    });
  });
  return roads;
}
