/**
 * The NATS subjects that pins travel on: `pin.<cell>.<cell>.<cell>.<cell>.<user id>`, from a large
 * cell to a small one. A wildcard then names any one cell, or any one driver.
 */
import type { BBox, LatLng } from '@car-meet-map/contract/geometry';

/** In degrees. The smallest is 14 km from north to south. */
const CELL_SIDES = [32, 4, 0.5, 0.125];
const MAX_CELLS_PER_BOX = 25;

/** A subject pattern, and what a process needs to find its own pins that match. */
export type Area = { subject: string; box: BBox } | { subject: string; userId: string };

function cellsAround({ lat, lng }: LatLng): string[] {
  return CELL_SIDES.map((side) => `${Math.floor(lat / side)}_${Math.floor(lng / side)}`);
}

const cellSubject = (cells: string[]): string => `pin.${cells.join('.')}.>`;

export function subjectOf(userId: string, place: LatLng): string {
  return `pin.${cellsAround(place).join('.')}.${userId}`;
}

export function areaOfDriver(userId: string): Area {
  return { subject: `pin.${'*.'.repeat(CELL_SIDES.length)}${userId}`, userId };
}

/** The subjects of all the areas that hold this pin. */
export function subjectsHolding(userId: string, place: LatLng): string[] {
  const cells = cellsAround(place);
  const byCell = cells.map((_, level) => cellSubject(cells.slice(0, level + 1)));
  return [...byCell, areaOfDriver(userId).subject];
}

/** The smallest cells of which a few cover the box. */
export function areasCovering([west, south, east, north]: BBox): Area[] {
  const spans: [number, number][] =
    west <= east
      ? [[west, east]]
      : [
          [west, 180],
          [-180, east],
        ];
  const grids = CELL_SIDES.map((side) => ({
    side,
    rows: indexes(south, north, side),
    columns: spans.flatMap(([from, to]) => indexes(from, to, side)),
  }));
  const level = Math.max(
    0,
    grids.findLastIndex(({ rows, columns }) => rows.length * columns.length <= MAX_CELLS_PER_BOX),
  );
  const { side, rows, columns } = grids[level] as (typeof grids)[number];

  return rows.flatMap((row) =>
    columns.map((column): Area => {
      const [lat, lng] = [row * side, column * side];
      return {
        subject: cellSubject(cellsAround({ lat, lng }).slice(0, level + 1)),
        box: [Math.max(lng, -180), lat, Math.min(lng + side, 180), lat + side],
      };
    }),
  );
}

function indexes(from: number, to: number, side: number): number[] {
  const first = Math.floor(from / side);
  return Array.from({ length: Math.floor(to / side) - first + 1 }, (_, step) => first + step);
}
