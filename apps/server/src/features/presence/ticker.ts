import { setImmediate as yieldToSockets, setTimeout as sleep } from 'node:timers/promises';
import type { Clock } from '../../services/clock.ts';

export interface Watcher {
  /** Watchers of one place are updated together, while its pins are in the processor's cache. */
  readonly place?: number;
  /** Sends what has changed, in at most one write. */
  update(now: number): void;
}

export const TICK_MS = 350;

/** Sends give way this often, so that a large tick never holds up requests or positions. */
const SLICE_MS = 4;

/** Most of the cost is per write, so under load a longer tick carries more moves for the same work. */
const EASY_WRITES_PER_MS = 5.6;

/** A revoked pin must be gone within a second. Only an overloaded server goes beyond this. */
const LONGEST_TICK_MS = 900;

/** Updates every watcher once per tick. */
export class Ticker {
  readonly #watchers = new Set<Watcher>();
  /** Kept from tick to tick, since a list that is nearly in order is quick to sort. */
  #inOrder: Watcher[] = [];
  readonly #added: Watcher[] = [];
  readonly #stopping = new AbortController();
  readonly #clock: Clock;

  constructor(clock: Clock) {
    this.#clock = clock;
    void this.#run();
  }

  add(watcher: Watcher): void {
    this.#watchers.add(watcher);
    this.#added.push(watcher);
  }

  remove(watcher: Watcher): void {
    this.#watchers.delete(watcher);
  }

  stop(): void {
    this.#stopping.abort();
  }

  async #run(): Promise<void> {
    const { signal } = this.#stopping;
    while (!signal.aborted) {
      const start = performance.now();
      const easyMs = this.#watchers.size / EASY_WRITES_PER_MS;
      await this.#tick();
      const due = start + Math.max(TICK_MS, Math.min(easyMs, LONGEST_TICK_MS));
      await sleep(Math.max(0, due - performance.now()), undefined, { signal }).catch(() => {});
    }
  }

  async #tick(): Promise<void> {
    this.#inOrder = this.#inOrder
      .concat(this.#added.splice(0))
      .filter((watcher) => this.#watchers.has(watcher))
      .sort((a, b) => (a.place ?? 0) - (b.place ?? 0));
    const waiting = this.#inOrder.values();
    for (let next = waiting.next(); !next.done; await yieldToSockets()) {
      const [start, now] = [performance.now(), this.#clock.now().getTime()];
      for (; !next.done && performance.now() - start < SLICE_MS; next = waiting.next()) {
        if (this.#watchers.has(next.value)) next.value.update(now);
      }
    }
  }
}
