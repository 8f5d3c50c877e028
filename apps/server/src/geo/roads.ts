import type { LatLng } from '@car-meet-map/contract/geometry';
import { createOSMStream } from 'osm-pbf-parser-node';

export type RoadClass = 'highway' | 'major' | 'street' | 'service' | 'path';

export interface Road {
  class: RoadClass;
  name?: string;
  oneWay: boolean;
  tunnel: boolean;
  /** Roads that meet share the very same point object. */
  points: LatLng[];
}

type OsmElement =
  | { type: 'node'; id: number; lat: number; lon: number }
  | { type: 'way'; refs: number[]; tags?: Record<string, string> }
  | { type?: 'relation' };

const HIGHWAY_TAGS: Record<RoadClass, string[]> = {
  highway: ['motorway', 'trunk'],
  major: ['primary', 'secondary', 'tertiary'],
  street: ['residential', 'unclassified', 'living_street', 'road'],
  service: ['service', 'track', 'pedestrian'],
  path: ['footway', 'cycleway', 'path'],
};

function classOf(highway = ''): RoadClass | undefined {
  const base = highway.replace(/_link$/, '');
  return (Object.keys(HIGHWAY_TAGS) as RoadClass[]).find((key) => HIGHWAY_TAGS[key].includes(base));
}

/** Reads the roads of a sorted .osm.pbf into memory. */
export async function readRoads(osmFile: string): Promise<Road[]> {
  const nodes = new Map<number, LatLng>();
  const roads: Road[] = [];
  for await (const element of createOSMStream(osmFile) as AsyncIterable<OsmElement>) {
    if (element.type === 'node') nodes.set(element.id, { lat: element.lat, lng: element.lon });
    if (element.type !== 'way') continue;

    const { highway, name, oneway, junction, tunnel } = element.tags ?? {};
    const roadClass = classOf(highway);
    if (!roadClass) continue;
    const points = element.refs.flatMap((id) => nodes.get(id) ?? []);
    const oneWayByNature = highway === 'motorway' || junction === 'roundabout';
    roads.push({
      class: roadClass,
      name,
      oneWay: oneway ? oneway !== 'no' : oneWayByNature,
      tunnel: tunnel === 'yes',
      points: oneway === '-1' ? points.toReversed() : points,
    });
  }
  return roads;
}
