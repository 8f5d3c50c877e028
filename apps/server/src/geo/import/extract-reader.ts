import { boxContains, type BBox, type LatLng } from '@car-meet-map/contract/geometry';
import { boundsOf, toPosition } from '@car-meet-map/contract/paths';
import type { OsmElement, Tags } from '../osm.ts';
import { roadClassOf } from '../roads.ts';
import type { StreetLayer } from '../tiles.ts';
import { shoreOf } from './coast.ts';
import { tileNameAt } from './elevation.ts';
import type { FeatureStore } from './feature-store.ts';
import { Gazetteer } from './gazetteer.ts';
import { GeometryIndex, isRing, joinRings } from './geometry-index.ts';

const LABELLED_TOWNS = ['city', 'town', 'village', 'suburb'];

function areaLayerOf({
  natural,
  waterway,
  landuse,
  leisure,
  building,
}: Tags): StreetLayer | undefined {
  if (natural === 'water' || waterway === 'riverbank' || landuse === 'reservoir') return 'water';
  if (leisure === 'park' || landuse === 'forest' || natural === 'wood') return 'park';
  return building ? 'building' : undefined;
}

/** Sorts an extract's elements into map features and places, in one pass. */
export class ExtractReader {
  /** Of the roads that a car can use. */
  bounds?: BBox;
  readonly elevationTiles = new Set<string>();
  readonly #geometry = new GeometryIndex();
  readonly #multipolygons: Extract<OsmElement, { type: 'relation' }>[] = [];
  readonly #coastlines: LatLng[][] = [];
  readonly #features: FeatureStore;
  readonly #places: Gazetteer;
  readonly #streetSum = { lat: 0, lng: 0, count: 0 };

  constructor(features: FeatureStore, places: Gazetteer) {
    this.#features = features;
    this.#places = places;
  }

  /** Where the roads are thickest, roughly. */
  get centre(): LatLng {
    const { lat, lng, count } = this.#streetSum;
    return { lat: lat / count, lng: lng / count };
  }

  read(element: OsmElement): void {
    const { tags } = element;
    if (element.type === 'node') {
      this.#geometry.addNode(element.id, element.lat, element.lon);
      if (tags) this.#readPoint(tags, { lat: element.lat, lng: element.lon });
    } else if (element.type === 'way') {
      this.#geometry.addWay(element.id, element.refs);
      if (tags) this.#readWay(tags, this.#geometry.pointsOf(element.id));
    } else if (tags?.type === 'multipolygon') {
      this.#multipolygons.push(element);
    }
  }

  /** Some extracts put relations before the ways that they are made of, so they wait until now. */
  finish(): void {
    for (const { tags = {}, members } of this.#multipolygons.splice(0)) {
      const rings = (inner: boolean): LatLng[][] =>
        joinRings(
          members
            .filter(({ type, role }) => type === 'way' && (role === 'inner') === inner)
            .map(({ ref }) => this.#geometry.pointsOf(ref)),
        );
      this.#readArea(tags, rings(false), rings(true));
    }
    if (!this.bounds) return;
    const { sea, land } = shoreOf(this.#coastlines.splice(0), this.bounds);
    this.#addAreas('sea', sea);
    this.#addAreas('ground', land);
  }

  #readPoint(tags: Tags, point: LatLng): void {
    if (Gazetteer.isPlace(tags)) this.#places.addPlace(tags, [point]);
    if (tags.name && LABELLED_TOWNS.includes(tags.place ?? '')) {
      this.#features.add(
        'town',
        { type: 'Point', coordinates: toPosition(point) },
        boundsOf([point]),
        { name: tags.name },
      );
    }
  }

  #readWay(tags: Tags, points: LatLng[]): void {
    const roadClass = roadClassOf(tags.highway);
    const [start] = points;
    if (!start || points.length < 2) return;
    if (tags.natural === 'coastline') this.#coastlines.push(points);
    if (!roadClass) return this.#readArea(tags, isRing(points) ? [points] : [], []);

    const { name, tunnel } = tags;
    const line = { type: 'LineString', coordinates: points.map(toPosition) } as const;
    this.#features.add(roadClass, line, boundsOf(points), { name, tunnel: tunnel === 'yes' });
    if (roadClass === 'path') return;
    if (name) this.#places.addStreet(name, points);

    const [west, south, east, north] = this.bounds ?? boundsOf(points);
    this.bounds = boundsOf([...points, { lat: south, lng: west }, { lat: north, lng: east }]);
    this.elevationTiles.add(tileNameAt(start)).add(tileNameAt(points.at(-1) ?? start));
    this.#streetSum.lat += start.lat;
    this.#streetSum.lng += start.lng;
    this.#streetSum.count++;
  }

  #readArea(tags: Tags, outers: LatLng[][], inners: LatLng[][]): void {
    if (outers[0] && Gazetteer.isPlace(tags)) this.#places.addPlace(tags, outers[0]);
    const layer = areaLayerOf(tags);
    if (layer) this.#addAreas(layer, outers, inners);
  }

  #addAreas(layer: StreetLayer, outers: LatLng[][], inners: LatLng[][] = []): void {
    for (const outer of outers) {
      const box = boundsOf(outer);
      const holes = inners.filter(([point]) => point && boxContains(box, point));
      const coordinates = [outer, ...holes].map((ring) => ring.map(toPosition));
      this.#features.add(layer, { type: 'Polygon', coordinates }, box);
    }
  }
}
