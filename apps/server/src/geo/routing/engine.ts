import type { LatLng } from '@car-meet-map/contract/geometry';
import type { Stop, TurnKind } from '@car-meet-map/contract/routes';
import polyline from '@mapbox/polyline';
import type { Actor } from '@valhallajs/valhallajs';
import { Semaphore } from 'async-mutex';
import { routingFolder, type Region } from '../region.ts';
import { valhallaConfig } from './config.ts';
import { kindOf } from './turn-kinds.ts';

export const HEIGHT_EVERY_M = 30;

/** Valhalla shares libuv's four threads with file access, so it may have only half of them. */
export const CALLS_AT_ONCE = 2;

/** It reports missing elevation as -500 or lower. */
const LOWEST_ROAD_M = -450;

/** The drive from one stop to the next. */
export interface Leg {
  points: LatLng[];
  metres: number;
  seconds: number;
  /** From its start, and lastly at its end. Level through tunnels and over bridges; NaN where unknown. */
  heights: number[];
  turns: { kind: TurnKind; instruction: string; metres: number }[];
}

interface ValhallaLeg {
  shape: string;
  summary: { length: number; time: number };
  elevation?: number[];
  maneuvers: { type: number; instruction: string; length: number }[];
}

export class NoRouteError extends Error {}

/** Valhalla, in this process. Nothing is loaded until the first call. */
export class Engine {
  readonly #turns = new Semaphore(CALLS_AT_ONCE);
  /** Valhalla never frees an actor, so they are reused. */
  readonly #idle = new Map<string, Actor[]>();

  async route(region: Region, stops: Stop[], avoidMotorways: boolean): Promise<Leg[]> {
    const query = {
      ...carQuery(stops),
      ...(avoidMotorways && { costing_options: { auto: { use_highways: 0 } } }),
      ...(region.hasElevation && { elevation_interval: HEIGHT_EVERY_M }),
    };
    const { trip } = await this.#withActor(region, (actor) => actor.route(query)).catch(
      (error: Error) => {
        throw /no path|no suitable edges|unconnected/i.test(error.message)
          ? new NoRouteError()
          : error;
      },
    );
    return (trip.legs as ValhallaLeg[]).map(toLeg);
  }

  async areNearRoads(region: Region, stops: Stop[]): Promise<boolean[]> {
    const found = await this.#withActor(region, (actor) => actor.locate(carQuery(stops)));
    return (found as { edges: unknown[] | null }[]).map(({ edges }) => Boolean(edges?.length));
  }

  #withActor<Result>(region: Region, call: (actor: Actor) => Promise<Result>): Promise<Result> {
    return this.#turns.runExclusive(async () => {
      const valhalla = await import('@valhallajs/valhallajs');
      const idle = this.#idle.get(region.id) ?? [];
      this.#idle.set(region.id, idle);
      const actor = idle.pop() ?? new valhalla.Actor(valhallaConfig(routingFolder(region.folder)));
      return call(actor).finally(() => idle.push(actor));
    });
  }
}

function carQuery(stops: Stop[]): object {
  const locations = stops.map(({ lat, lng, heading }) => ({
    lat,
    lon: lng,
    heading: heading && Math.round(heading) % 360,
  }));
  return { costing: 'auto', locations };
}

function toLeg({ shape, summary, elevation = [], maneuvers }: ValhallaLeg): Leg {
  return {
    points: polyline.decode(shape, 6).map(([lat, lng]) => ({ lat, lng })),
    metres: summary.length * 1000,
    seconds: summary.time,
    heights: elevation.map((height) => (height < LOWEST_ROAD_M ? NaN : height)),
    turns: maneuvers.map(({ type, instruction, length }) => ({
      kind: kindOf(type),
      instruction,
      metres: length * 1000,
    })),
  };
}
