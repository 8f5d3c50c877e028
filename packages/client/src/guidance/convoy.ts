import type { CruiseEvent, CruiseMember } from '@car-meet-map/contract/cruises';
import { SECOND } from '@car-meet-map/contract/time';
import { Pins } from '../pins.ts';
import type { Course } from './course.ts';
import { Progress } from './progress.ts';
import type { Car } from './roll-call.ts';

/** In a cruise even a parked phone speaks every 5 s. */
export const NO_SIGNAL_AFTER_MS = 16 * SECOND;

/** A pin that is taken down on purpose is explained within this time. */
const EXPLAINED_WITHIN_MS = 2 * SECOND;

/** Near the start, this makes every phone pick the first pass for a parked car, as its own does. */
const EXPECTED_BEHIND_M = 500;

interface Trail {
  progress: Progress;
  silentFrom: number;
  pausedAt?: number;
}

/** The other cars of a cruise, followed from their pins. All of it stays in memory. */
export class Convoy {
  readonly pins = new Pins();
  readonly #course: Course;
  readonly #trails = new Map<string, Trail>();

  constructor(course: Course) {
    this.#course = course;
  }

  /** A car that is new to me is taken to be on the pass that is near `myAlongM`. */
  hear(message: CruiseEvent, now: number, myAlongM: number): void {
    if (message.event === 'UPDATE') {
      const { user_id, lat, lng } = message.new;
      const trail = this.#trails.get(user_id);
      // A move that was sent before a pause can arrive just after it.
      const pausedAt = now - (trail?.pausedAt ?? -Infinity) < SECOND ? trail?.pausedAt : undefined;
      const progress =
        trail?.progress ?? new Progress(this.#course, Math.max(0, myAlongM - EXPECTED_BEHIND_M));
      progress.advance({ lat, lng, time: now });
      this.#trails.set(user_id, { progress, pausedAt, silentFrom: now + NO_SIGNAL_AFTER_MS });
      this.pins.apply(message, now);
    } else if (message.event === 'DELETE') {
      const trail = this.#trails.get(message.old.user_id);
      if (trail) trail.silentFrom = Math.min(trail.silentFrom, now + EXPLAINED_WITHIN_MS);
      this.pins.apply(message, now);
    } else if (message.event === 'PAUSED') {
      const trail = this.#trails.get(message.user_id);
      if (trail) trail.pausedAt = now;
    }
  }

  carOf({ id, visible, arrived }: CruiseMember, now: number): Car {
    const isUp = this.pins.byUser.has(id);
    // A pin can arrive before the news that I may see it.
    if (!visible && !isUp) this.#trails.delete(id);
    if (arrived) return { id, status: 'finished', alongM: this.#course.lengthM };
    const trail = this.#trails.get(id);
    if (!trail || !visible || (trail.pausedAt !== undefined && !isUp)) {
      return { id, status: 'unseen' };
    }
    const { status, alongM } = trail.progress.standing;
    return {
      id,
      status: now >= trail.silentFrom && status !== 'finished' ? 'no_signal' : status,
      alongM: status === 'approaching' ? undefined : alongM,
    };
  }
}
