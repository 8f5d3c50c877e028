import { setImmediate as yieldToSockets, setTimeout as sleep } from 'node:timers/promises';
import type { Clock } from '../../services/clock.ts';

export interface Watcher {
  /** Sends what has changed, in at most one write. */
  update(now: number): void;
}

export const TICK_MS = 350;

/** Sends give way this often, so that a large tick never holds up requests or positions. */
const SLICE_MS = 4;

/** Most of the cost is per write, so under load a longer tick carries more moves for the same work. */
const EASY_SENDING_SHARE = 0.15;

/** A revoked pin must be gone within a second. Only an overloaded server goes beyond this. */
const LONGEST_TICK_MS = 900;

/** Updates every watcher once per tick. */
export class Ticker {
  readonly #watchers = new Set<Watcher>();
  readonly #stopping = new AbortController();
  readonly #clock: Clock;

  constructor(clock: Clock) {
    this.#clock = clock;
    void this.#run();
  }

  add(watcher: Watcher): void {
    this.#watchers.add(watcher);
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
      const sendingMs = await this.#tick();
      const due =
        start + Math.max(TICK_MS, Math.min(sendingMs / EASY_SENDING_SHARE, LONGEST_TICK_MS));
      await sleep(Math.max(0, due - performance.now()), undefined, { signal }).catch(() => {});
    }
  }

  async #tick(): Promise<number> {
    const waiting = this.#watchers.values();
    let sendingMs = 0;
    for (let next = waiting.next(); !next.done; await yieldToSockets()) {
      const [start, now] = [performance.now(), this.#clock.now().getTime()];
      for (; !next.done && performance.now() - start < SLICE_MS; next = waiting.next()) {
        if (this.#watchers.has(next.value)) next.value.update(now);
      }
      sendingMs += performance.now() - start;
    }
    return sendingMs;
  }
}
