import type { LatLng } from '@car-meet-map/contract/geometry';

const UNITS_PER_DEGREE = 1e7;
const MAX_BYTES = 2 ** 32;

/** A list of numbers outside the JavaScript heap, that grows without being copied. */
class Column {
  length = 0;
  readonly #buffer = new ArrayBuffer(0, { maxByteLength: MAX_BYTES });
  readonly #values: Float64Array | Int32Array;

  constructor(Kind: Float64ArrayConstructor | Int32ArrayConstructor) {
    this.#values = new Kind(this.#buffer);
  }

  push(value: number): void {
    if (this.length === this.#values.length) this.#buffer.resize(this.#buffer.byteLength + 2 ** 22);
    this.#values[this.length++] = value;
  }

  at(index: number): number {
    return this.#values[index] ?? 0;
  }

  /** By bisection, for a column in rising order. */
  indexOf(value: number): number | undefined {
    let [low, high] = [0, this.length];
    while (low < high) {
      const middle = (low + high) >>> 1;
      if (this.at(middle) < value) low = middle + 1;
      else high = middle;
    }
    return low < this.length && this.at(low) === value ? low : undefined;
  }
}

/** The shape of every node and way of a sorted extract, at 16 bytes a node and 4 a reference. */
export class GeometryIndex {
  readonly #nodeIds = new Column(Float64Array);
  readonly #coordinates = new Column(Int32Array);
  readonly #wayIds = new Column(Float64Array);
  readonly #wayEnds = new Column(Int32Array);
  readonly #wayNodes = new Column(Int32Array);

  addNode(id: number, lat: number, lng: number): void {
    this.#nodeIds.push(id);
    this.#coordinates.push(Math.round(lat * UNITS_PER_DEGREE));
    this.#coordinates.push(Math.round(lng * UNITS_PER_DEGREE));
  }

  /** Nodes that were cut out of the extract are skipped. */
  addWay(id: number, nodeIds: number[]): void {
    for (const nodeId of nodeIds) {
      const node = this.#nodeIds.indexOf(nodeId);
      if (node !== undefined) this.#wayNodes.push(node);
    }
    this.#wayIds.push(id);
    this.#wayEnds.push(this.#wayNodes.length);
  }

  pointsOf(wayId: number): LatLng[] {
    const way = this.#wayIds.indexOf(wayId);
    if (way === undefined) return [];
    const start = this.#wayEnds.at(way - 1);
    return Array.from({ length: this.#wayEnds.at(way) - start }, (_, step) => {
      const at = this.#wayNodes.at(start + step) * 2;
      return {
        lat: this.#coordinates.at(at) / UNITS_PER_DEGREE,
        lng: this.#coordinates.at(at + 1) / UNITS_PER_DEGREE,
      };
    });
  }
}

const keyOf = (point?: LatLng): string => `${point?.lat},${point?.lng}`;

export function isRing(points: LatLng[]): boolean {
  return points.length > 3 && keyOf(points[0]) === keyOf(points.at(-1));
}

/** Joins a multipolygon's ways end to end. What does not close is left out. */
export function joinRings(ways: LatLng[][]): LatLng[][] {
  const unused = new Set(ways.filter((way) => way.length > 1));
  const ends = [...unused].flatMap((way) =>
    [way[0], way.at(-1)].map((end) => ({ key: keyOf(end), way })),
  );
  const byEnd = Map.groupBy(ends, ({ key }) => key);
  const rings: LatLng[][] = [];
  for (const first of unused) {
    unused.delete(first);
    const ring = [...first];
    while (!isRing(ring)) {
      const end = keyOf(ring.at(-1));
      const next = byEnd.get(end)?.find(({ way }) => unused.has(way))?.way;
      if (!next) break;
      unused.delete(next);
      ring.push(...(keyOf(next[0]) === end ? next : next.toReversed()).slice(1));
    }
    if (isRing(ring)) rings.push(ring);
  }
  return rings;
}
