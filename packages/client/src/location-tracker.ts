import type { LatLng } from '@car-meet-map/contract/geometry';
import { isUsableFix, type Fix } from '@car-meet-map/contract/presence';
import { SECOND } from '@car-meet-map/contract/time';

const RESTART_AFTER_MS = 3 * SECOND;

export interface DeviceFix extends Fix {
  /** By the device's clock, which may be wrong. */
  time: number;
}

/** Starts the device's receiver, and returns a function that stops it. */
export type WatchLocation = (onFix: (fix: DeviceFix) => void, onError: () => void) => () => void;

export interface Whereabouts {
  signal: 'off' | 'searching' | 'good' | 'weak' | 'lost';
  /** The best idea of where the device is. It is current only while the signal is good. */
  fix?: Fix;
}

/** Turns a receiver's callbacks, which can be late, vague or stop altogether, into one state. */
export class LocationTracker {
  readonly #watch: WatchLocation;
  readonly #onChange: (whereabouts: Whereabouts) => void;
  #state: Whereabouts = { signal: 'off' };
  #newestTime = -Infinity;
  #stopWatching?: () => void;
  #restartTimer?: ReturnType<typeof setTimeout>;

  constructor(watch: WatchLocation, onChange: (whereabouts: Whereabouts) => void) {
    this.#watch = watch;
    this.#onChange = onChange;
  }

  start(): void {
    this.#newestTime = -Infinity;
    this.#set({ signal: 'searching' });
    this.#listen();
  }

  stop(): void {
    this.#quiet();
    this.#set({ signal: 'off' });
  }

  /** Stands at a chosen place instead of listening to the receiver. */
  standAt({ lat, lng }: LatLng): void {
    this.#quiet();
    this.#set({ signal: 'good', fix: { lat, lng } });
  }

  #listen(): void {
    this.#quiet();
    this.#stopWatching = this.#watch(
      (fix) => this.#accept(fix),
      () => {
        this.#set({ ...this.#state, signal: 'lost' });
        this.#restartTimer ??= setTimeout(() => this.#listen(), RESTART_AFTER_MS);
      },
    );
  }

  #quiet(): void {
    clearTimeout(this.#restartTimer);
    this.#stopWatching?.();
    this.#restartTimer = this.#stopWatching = undefined;
  }

  #accept({ time, ...fix }: DeviceFix): void {
    // Believing a date in the future would make every later fix look old.
    const now = Date.now();
    if (time < this.#newestTime && this.#newestTime <= now) return;
    if (time <= now) this.#newestTime = time;

    const earlier = this.#state.fix;
    if (isUsableFix(fix)) this.#set({ signal: 'good', fix });
    else this.#set({ signal: 'weak', fix: earlier && isUsableFix(earlier) ? earlier : fix });
  }

  #set(state: Whereabouts): void {
    this.#state = state;
    this.#onChange(state);
  }
}
