/**
 * OpenStreetMap has no sea, only coastlines with the land on their left, and an extract cuts them off
 * anywhere. They are closed cell by cell on a grid, so that a loose end spoils one cell and no more.
 */
import type { BBox, LatLng } from '@car-meet-map/contract/geometry';

/** About 870 m from north to south. */
const CELLS_PER_DEGREE = 128;

/** Less than the step between OpenStreetMap's coordinates, so that no node lies on a grid line. */
const GRID_OFFSET = { x: 5.1e-6, y: 3.7e-6 };

/** How far from the true coast the world map's rough one may run. */
const REACH_IN_CELLS = 8;

/** In cells: from the grid's origin, or from a cell's south-west corner. */
interface Point {
  x: number;
  y: number;
}

interface Stretch {
  from: Point;
  to: Point;
}

interface Cell extends Point {
  stretches: Stretch[];
}

/** Rings. The land is drawn over the sea. */
export interface Shore {
  sea: LatLng[][];
  land: LatLng[][];
}

const corner = (x: number, y: number): Stretch => ({ from: { x, y }, to: { x, y } });
const [SOUTH_WEST, NORTH_EAST] = [corner(0, 0), corner(1, 1)];
const CORNERS = [SOUTH_WEST, corner(1, 0), NORTH_EAST, corner(0, 1)];

const NEIGHBOURS = [
  { east: 1, north: 0, shared: NORTH_EAST },
  { east: 0, north: 1, shared: NORTH_EAST },
  { east: -1, north: 0, shared: SOUTH_WEST },
  { east: 0, north: -1, shared: SOUTH_WEST },
];

const keyOf = ({ x, y }: Point): string => `${x},${y}`;

const toGrid = ({ lat, lng }: LatLng): Point => ({
  x: lng * CELLS_PER_DEGREE + GRID_OFFSET.x,
  y: lat * CELLS_PER_DEGREE + GRID_OFFSET.y,
});

/** Sea and land along some coastlines, and beside them as far as a box reaches. */
export function shoreOf(coastlines: LatLng[][], [west, south, east, north]: BBox): Shore {
  const [least, most] = [toGrid({ lat: south, lng: west }), toGrid({ lat: north, lng: east })];
  const isInBox = ({ x, y }: Point): boolean =>
    x + 1 > least.x && x < most.x && y + 1 > least.y && y < most.y;

  const shore: Shore = { sea: [], land: [] };
  const cells = cutIntoCells(coastlines);
  const seen = new Set(cells.keys());
  const queue = [...cells.values()].flatMap(({ stretches, ...cell }) => {
    const land = landRings(stretches);
    return land ? { cell, land, distance: 0 } : [];
  });
  for (const { cell, land, distance } of queue) {
    if (land[0] !== CORNERS) shore.sea.push(outline(cell, CORNERS));
    for (const ring of land) shore.land.push(outline(cell, ring));
    if (distance === REACH_IN_CELLS) continue;

    // A cell with no coast in it is all of whatever one of its corners is.
    for (const neighbour of NEIGHBOURS) {
      const next = { x: cell.x + neighbour.east, y: cell.y + neighbour.north };
      if (seen.has(keyOf(next)) || !isInBox(next)) continue;
      seen.add(keyOf(next));
      const isLand = land.some((ring) => ring.includes(neighbour.shared));
      queue.push({ cell: next, land: isLand ? [CORNERS] : [], distance: distance + 1 });
    }
  }
  return shore;
}

function cutIntoCells(coastlines: LatLng[][]): Map<string, Cell> {
  const cells = new Map<string, Cell>();
  for (const coastline of coastlines) {
    const nodes = coastline.map(toGrid);
    const points = nodes.flatMap((to, index) => [...crossings(nodes[index - 1] ?? to, to), to]);
    points.forEach((to, index) => {
      const from = points[index - 1] ?? to;
      if (keyOf(from) === keyOf(to)) return;
      const [x, y] = [Math.floor((from.x + to.x) / 2), Math.floor((from.y + to.y) / 2)];
      const inCell = (point: Point): Point => ({ x: point.x - x, y: point.y - y });
      const cell = cells.get(keyOf({ x, y })) ?? { x, y, stretches: [] };
      cell.stretches.push({ from: inCell(from), to: inCell(to) });
      cells.set(keyOf(cell), cell);
    });
  }
  return cells;
}

/** Where a straight line crosses the grid, in order. */
function crossings(from: Point, to: Point): Point[] {
  const found: { share: number; point: Point }[] = [];
  for (const axis of ['x', 'y'] as const) {
    const last = Math.max(from[axis], to[axis]);
    for (let line = Math.ceil(Math.min(from[axis], to[axis])); line < last; line++) {
      const share = (line - from[axis]) / (to[axis] - from[axis]);
      const point = { x: from.x + share * (to.x - from.x), y: from.y + share * (to.y - from.y) };
      found.push({ share, point: { ...point, [axis]: line } });
    }
  }
  return found.sort((a, b) => a.share - b.share).map(({ point }) => point);
}

/** From 0 to 4, anticlockwise round the cell's edge. NaN inside the cell. */
function alongEdge({ x, y }: Point): number {
  if (y === 0 || x === 1) return x + y;
  return y === 1 || x === 0 ? 4 - x - y : NaN;
}

/** Follows the coast and, where that leaves, the cell's edge. Nothing if the coast is broken. */
function landRings(stretches: Stretch[]): Stretch[][] | undefined {
  const byStart = new Map(stretches.map((stretch) => [keyOf(stretch.from), stretch]));
  const fromEdge = [...CORNERS, ...stretches]
    .filter(({ from }) => alongEdge(from) >= 0)
    .sort((a, b) => alongEdge(a.from) - alongEdge(b.from));
  const after = ({ to }: Stretch): Stretch | undefined =>
    alongEdge(to) >= 0
      ? (fromEdge.find(({ from }) => alongEdge(from) > alongEdge(to)) ?? SOUTH_WEST)
      : byStart.get(keyOf(to));

  const rings: Stretch[][] = [];
  const used = new Set<Stretch>();
  for (const first of stretches) {
    if (used.has(first)) continue;
    const ring: Stretch[] = [];
    let next: Stretch | undefined = first;
    do {
      if (!next || used.has(next)) return undefined;
      used.add(next);
      ring.push(next);
      next = after(next);
    } while (next !== first);
    rings.push(ring);
  }
  return rings;
}

function outline(cell: Point, ring: Stretch[]): LatLng[] {
  const ends = ring.flatMap(({ from, to }) => [from, to]);
  const points = [...new Map(ends.map((point) => [keyOf(point), point])).values()];
  return [...points, ...points.slice(0, 1)].map(({ x, y }) => ({
    lat: (cell.y + y - GRID_OFFSET.y) / CELLS_PER_DEGREE,
    lng: (cell.x + x - GRID_OFFSET.x) / CELLS_PER_DEGREE,
  }));
}
