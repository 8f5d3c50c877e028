import { ApiError } from '@car-meet-map/contract/errors';
import { boxAround, type LatLng } from '@car-meet-map/contract/geometry';
import type { PlanInput, Stop } from '@car-meet-map/contract/routes';
import { LRUCache } from 'lru-cache';
import type { Region } from '../region.ts';
import { MAX_METRES_FROM_ROAD } from './config.ts';
import { CALLS_AT_ONCE, Engine, NoRouteError, type Leg } from './engine.ts';

const REMEMBERED_POINTS = 500_000;

export function isUnroutable(error: unknown): error is ApiError {
  return error instanceof ApiError && error.status === 422;
}

function unroutable(message: string): ApiError {
  return new ApiError(422, 'unroutable', message, { fields: { stops: message } });
}

function isInReach({ bounds: [west, south, east, north] }: Region, place: LatLng): boolean {
  const box = boxAround(place, MAX_METRES_FROM_ROAD);
  return box[2] >= west && box[0] <= east && box[3] >= south && box[1] <= north;
}

/** Plans drives leg by leg and remembers the legs, so that a change plans only what it touches. */
export class Planner {
  readonly #regions: { list(): Region[] };
  readonly #engine = new Engine();
  readonly #legs = new LRUCache<string, Leg>({
    maxSize: REMEMBERED_POINTS,
    sizeCalculation: ({ points }) => points.length + 20,
  });

  constructor(regions: { list(): Region[] }) {
    this.#regions = regions;
  }

  /** Throws a 422 that names the stop at fault. */
  async legs({ stops, avoid_motorways = false }: PlanInput): Promise<Leg[]> {
    const regions = this.#regions.list();
    const candidates = regions.filter((region) => stops.every((stop) => isInReach(region, stop)));
    let refusal: unknown;
    for (const region of candidates) {
      try {
        return await this.#legsIn(region, stops, avoid_motorways);
      } catch (error) {
        if (!isUnroutable(error)) throw error;
        refusal ??= error;
      }
    }
    throw refusal ?? outsideRegions(regions, stops);
  }

  /** No legs at all where `legs` would refuse. */
  legsIfRoutable(input: PlanInput): Promise<Leg[]> {
    return this.legs(input).catch((error: unknown) => {
      if (!isUnroutable(error)) throw error;
      return [];
    });
  }

  async #legsIn(region: Region, stops: Stop[], avoidMotorways: boolean): Promise<Leg[]> {
    const keys = stops
      .slice(1)
      .map((to, index) =>
        [
          region.id,
          avoidMotorways,
          ...[stops[index], to].flatMap((stop) => [stop?.lat, stop?.lng, stop?.heading]),
        ].join(),
      );
    const legs = keys.map((key) => this.#legs.get(key));

    const calls = batchUnknown(legs).map(async ({ first, count }) => {
      const run = stops.slice(first, first + count + 1);
      const planned = await this.#engine
        .route(region, run, avoidMotorways)
        .catch(async (error: unknown) => {
          throw error instanceof NoRouteError ? await this.#explain(region, run, first + 1) : error;
        });
      planned.forEach((leg, offset) =>
        this.#legs.set(keys[first + offset] ?? '', (legs[first + offset] = leg)),
      );
    });
    // In order, so that the error is about the earliest stop at fault.
    for (const call of await Promise.allSettled(calls))
      if (call.status === 'rejected') throw call.reason;
    return legs as Leg[];
  }

  /** Valhalla does not say which stop it failed at. */
  async #explain(region: Region, run: Stop[], firstNumber: number): Promise<ApiError> {
    const far = (await this.#engine.areNearRoads(region, run)).indexOf(false);
    if (far !== -1) return notNearRoad(firstNumber + far);
    let leg = 0;
    const isDrivable = (): Promise<boolean> =>
      this.#engine.route(region, run.slice(leg, leg + 2), false).then(Boolean, () => false);
    while (leg < run.length - 2 && (await isDrivable())) leg++;
    return unroutable(
      `No road leads from stop ${firstNumber + leg} to stop ${firstNumber + leg + 1}`,
    );
  }
}

/** Runs of legs that are not remembered, short enough to keep all of the engine's threads busy. */
function batchUnknown(legs: (Leg | undefined)[]): { first: number; count: number }[] {
  const longest = Math.ceil(legs.filter((leg) => !leg).length / CALLS_AT_ONCE);
  const batches: { first: number; count: number }[] = [];
  legs.forEach((leg, index) => {
    if (leg) return;
    const last = batches.at(-1);
    if (last && last.first + last.count === index && last.count < longest) last.count++;
    else batches.push({ first: index, count: 1 });
  });
  return batches;
}

function notNearRoad(stopNumber: number): ApiError {
  return unroutable(`Stop ${stopNumber} is not near a road we know`);
}

function outsideRegions(regions: Region[], stops: Stop[]): ApiError {
  const homes = stops.map((stop) => regions.filter((region) => isInReach(region, stop)));
  const homeless = homes.findIndex((each) => each.length === 0);
  if (homeless !== -1) return notNearRoad(homeless + 1);
  const stray = homes.findIndex((each) => each[0] !== homes[0]?.[0]);
  return unroutable(
    `Stop ${stray + 1} is in another region than stop 1, and a route stays inside one`,
  );
}
