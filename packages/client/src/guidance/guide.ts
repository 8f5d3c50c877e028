import { bearingBetween, metresBetween, type LatLng } from '@car-meet-map/contract/geometry';
import type { Drive, Stop, Turn } from '@car-meet-map/contract/routes';
import { SECOND } from '@car-meet-map/contract/time';
import { Course } from './course.ts';
import { Progress, type Standing, type TimedFix } from './progress.ts';

/** The way back aims this far past the nearest point, so that it need not double back. */
const REJOIN_AHEAD_M = 150;
const REPLAN_AFTER_MS = 8 * SECOND;
const WRONG_WAY_M = 120;
/** A turn stays up until the car is this far past it. */
const PAST_TURN_M = 10;

export interface GuideFix extends TimedFix {
  heading?: number | null;
}

interface TurnStep {
  kind: 'turn';
  turn: Turn;
  inM: number;
}

export type Step =
  | TurnStep
  /** No way there is known, for want of signal or of roads: only which way it lies. */
  | { kind: 'beeline'; bearing: number; inM: number }
  | { kind: 'wrong_way' }
  | { kind: 'finished' };

export interface Guidance extends Standing {
  step: Step;
  /** Which way is up. */
  bearing: number;
  /** The way back to the route, while there is one. */
  detour?: Course;
}

/** Rejects where it cannot plan. */
export type PlanWay = (from: Stop, to: Stop) => Promise<Drive>;

/** Says what a driver should do next. Only the way back after leaving the route needs a server. */
export class Guide {
  readonly #course: Course;
  readonly #progress: Progress;
  readonly #planWay: PlanWay;
  #detour?: { course: Course; progress: Progress };
  #planning = false;
  #plannedAt = -Infinity;
  #furthestM = -Infinity;
  #heading = 0;
  #headingFrom?: LatLng;

  constructor(course: Course, planWay: PlanWay, expectedM?: number) {
    this.#course = course;
    this.#progress = new Progress(course, expectedM);
    this.#planWay = planWay;
  }

  get hasSetOff(): boolean {
    return this.#progress.hasSetOff;
  }

  advance(fix: GuideFix): Guidance {
    const before = this.#progress.standing;
    const standing = this.#progress.advance(fix);
    this.#noteHeading(fix);
    if (standing.status === 'approaching' || standing.status === 'off') {
      return { ...standing, ...this.#wayBack(fix, standing) };
    }

    this.#detour = undefined;
    const { alongM } = standing;
    const bearing = this.#course.bearingAt(alongM < 0 ? alongM + this.#course.lengthM : alongM);
    if (standing.status === 'finished') return { ...standing, bearing, step: { kind: 'finished' } };
    if (this.#isGoingBackwards(before, alongM)) {
      return { ...standing, bearing: (bearing + 180) % 360, step: { kind: 'wrong_way' } };
    }
    return { ...standing, bearing, step: this.#stepAt(alongM) ?? { kind: 'finished' } };
  }

  /** Behind a loop's start, its last turns lead there. */
  #stepAt(alongM: number): Step | undefined {
    const toStart = alongM < 0 && nextTurn(this.#course, alongM + this.#course.lengthM);
    return toStart && toStart.turn.kind !== 'finish' ? toStart : nextTurn(this.#course, alongM);
  }

  #isGoingBackwards(before: Standing, alongM: number): boolean {
    const jumped = before.status !== 'on' || Math.abs(alongM - before.alongM) > WRONG_WAY_M;
    // The mark is dragged along behind, so that turning round clears the warning soon.
    const mark = Math.min(this.#furthestM, alongM + WRONG_WAY_M + 30);
    this.#furthestM = jumped ? alongM : Math.max(alongM, mark);
    return this.#furthestM - alongM > WRONG_WAY_M;
  }

  #wayBack(fix: GuideFix, standing: Standing): Omit<Guidance, keyof Standing> {
    const rejoinM = this.#rejoinAt(fix, standing);
    const along = this.#detour?.progress.advance(fix);
    if (this.#detour && along?.status === 'on') {
      const { course } = this.#detour;
      const step = nextTurn(course, along.alongM);
      if (step) return { step, bearing: course.bearingAt(along.alongM), detour: course };
    }

    void this.#plan(fix, rejoinM);
    const target = this.#course.placeAt(rejoinM);
    const step = {
      kind: 'beeline',
      bearing: bearingBetween(fix, target),
      inM: metresBetween(fix, target),
    } as const;
    // From a car park, the way back starts on a road nearby.
    const detour = along?.status === 'approaching' ? this.#detour?.course : undefined;
    return { step, bearing: this.#heading, detour };
  }

  /** Never further along than the car could have come, so that a loop is not cut short. */
  #rejoinAt(fix: LatLng, { status, alongM }: Standing): number {
    const fromM = Math.max(0, alongM);
    if (status === 'approaching') {
      return fromM && this.#course.nearestBetween(fix, 0, this.#course.lengthM).alongM;
    }
    const reachM = 1.5 * metresBetween(fix, this.#course.placeAt(fromM));
    return this.#course.nearestBetween(fix, fromM, fromM + reachM).alongM + REJOIN_AHEAD_M;
  }

  async #plan({ lat, lng, heading, time }: GuideFix, rejoinM: number): Promise<void> {
    if (this.#planning || Math.abs(time - this.#plannedAt) < REPLAN_AFTER_MS) return;
    [this.#planning, this.#plannedAt] = [true, time];
    const target = this.#course.placeAt(rejoinM);
    try {
      const { path, turns } = await this.#planWay(
        { lat, lng, heading: heading ?? undefined },
        { lat: target.lat, lng: target.lng, heading: this.#course.bearingAt(rejoinM) },
      );
      const course = new Course({ path, turns: turns.map(asWayBack) });
      this.#detour = { course, progress: new Progress(course) };
    } catch {
      // The beeline stays up, and planning is tried again.
    } finally {
      this.#planning = false;
    }
  }

  /** Browsers and parked phones report no heading, so the last 30 m stand in. */
  #noteHeading(fix: GuideFix): void {
    const from = (this.#headingFrom ??= fix);
    const movedOn = metresBetween(from, fix) > 30;
    if (movedOn) this.#headingFrom = fix;
    this.#heading = fix.heading ?? (movedOn ? bearingBetween(from, fix) : this.#heading);
  }
}

function nextTurn({ turns }: Course, alongM: number): TurnStep | undefined {
  const turn = turns.find(({ at_m }) => at_m + PAST_TURN_M > alongM);
  return turn && { kind: 'turn', turn, inM: Math.max(0, turn.at_m - alongM) };
}

function asWayBack(turn: Turn): Turn {
  return turn.kind === 'finish' ? { ...turn, kind: 'merge', instruction: 'Join the route.' } : turn;
}
