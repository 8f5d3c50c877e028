import {
  bearingBetween,
  boxAround,
  metresBetween,
  type LatLng,
} from '@car-meet-map/contract/geometry';
import { fromPosition, lengthOf, spaceEvenly } from '@car-meet-map/contract/paths';
import type { Drive, Turn } from '@car-meet-map/contract/routes';

const STATION_EVERY_M = 10;
const CELLS_PER_DEGREE = 500;

/** A route whose ends are this close finishes where it starts. */
const LOOP_GAP_M = 150;

/** A road's direction is taken over this much of it. */
const BEARING_OVER_M = 30;

export interface Station extends LatLng {
  alongM: number;
}

const cellOf = (degrees: number): number => Math.floor(degrees * CELLS_PER_DEGREE);

/** A drive, measured: places at even steps along it, which can be looked up by position. */
export class Course {
  readonly path: Drive['path'];
  readonly lengthM: number;
  readonly isLoop: boolean;
  /** Those that ask something of the driver, placed on this course's own measure. */
  readonly turns: Turn[];
  /** Of each stop after the first. */
  readonly stopsM: number[];
  readonly #stations: Station[];
  readonly #stepM: number;
  readonly #cells = new Map<string, Station[]>();

  constructor({ path, turns }: Drive) {
    const points = path.coordinates.map(fromPosition);
    this.path = path;
    this.lengthM = lengthOf(points);
    const steps = Math.max(1, Math.ceil(this.lengthM / STATION_EVERY_M));
    this.#stepM = this.lengthM / steps;
    this.#stations = spaceEvenly(points, steps + 1).map(({ lat, lng }, index) => ({
      lat,
      lng,
      alongM: index * this.#stepM,
    }));
    for (const station of this.#stations) {
      const key = `${cellOf(station.lat)} ${cellOf(station.lng)}`;
      const cell = this.#cells.get(key);
      if (cell) cell.push(station);
      else this.#cells.set(key, [station]);
    }
    this.isLoop =
      this.lengthM > 4 * LOOP_GAP_M &&
      metresBetween(this.placeAt(0), this.placeAt(this.lengthM)) < LOOP_GAP_M;

    const scale = this.lengthM / (turns.at(-1)?.at_m || this.lengthM || 1);
    this.turns = turns
      .filter(({ kind }) => kind !== 'depart')
      .map((turn) => this.#withTurnaround({ ...turn, at_m: turn.at_m * scale }));
    const stops = this.turns.filter(({ kind }) => kind === 'stop');
    this.stopsM = [...stops.map(({ at_m }) => at_m), this.lengthM];
  }

  placeAt(alongM: number): Station {
    const index = Math.min(Math.round(alongM / this.#stepM) || 0, this.#stations.length - 1);
    return this.#stations[Math.max(0, index)] as Station;
  }

  bearingAt(alongM: number): number {
    const from = Math.max(0, Math.min(alongM - BEARING_OVER_M / 2, this.lengthM - BEARING_OVER_M));
    return bearingBetween(this.placeAt(from), this.placeAt(from + BEARING_OVER_M));
  }

  /** From every pass that the route makes near a place. */
  stationsNear(place: LatLng, metres: number): { station: Station; offM: number }[] {
    const [west, south, east, north] = boxAround(place, metres).map(cellOf) as [
      number,
      number,
      number,
      number,
    ];
    const near = [];
    for (let row = south; row <= north; row++) {
      for (let column = west; column <= east; column++) {
        for (const station of this.#cells.get(`${row} ${column}`) ?? []) {
          const offM = metresBetween(place, station);
          if (offM <= metres) near.push({ station, offM });
        }
      }
    }
    return near;
  }

  nearestBetween(place: LatLng, fromM: number, toM: number): Station {
    let nearest = this.placeAt(fromM);
    for (let alongM = fromM; alongM <= toM; alongM += STATION_EVERY_M) {
      const station = this.placeAt(alongM);
      if (metresBetween(place, station) < metresBetween(place, nearest)) nearest = station;
    }
    return nearest;
  }

  /** The planner has no instruction for leaving a stop by the way that one came. */
  #withTurnaround(turn: Turn): Turn {
    if (turn.kind !== 'stop') return turn;
    const [before, after] = [turn.at_m - BEARING_OVER_M, turn.at_m + BEARING_OVER_M];
    const doublesBack = metresBetween(this.placeAt(before), this.placeAt(after)) < BEARING_OVER_M;
    return doublesBack ? { ...turn, instruction: `${turn.instruction} Turn around.` } : turn;
  }
}
