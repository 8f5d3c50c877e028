import type { Relay } from './relay.ts';

const SUBJECT = 'beat';
const BEAT_MS = 500;

/** Counted in this process's own beats, so that a stall here does not make the others look lost. */
const LOST_AFTER_BEATS = 6;

interface Beat {
  id: string;
  /** Rises by one, so a gap shows that messages were lost. */
  count: number;
}

export interface RollCallListener {
  found(id: string, missed: boolean): void;
  lost(id: string): void;
}

/** Knows which processes can be heard. One whose messages may have been lost is lost, then found. */
export class RollCall {
  readonly #relay: Relay;
  readonly #listener: RollCallListener;
  readonly #others = new Map<string, { count: number; silentBeats: number }>();
  readonly #timer: NodeJS.Timeout;
  #count = 0;

  constructor(relay: Relay, listener: RollCallListener) {
    this.#relay = relay;
    this.#listener = listener;
    relay.subscribe<Beat>(SUBJECT, (beat) => this.#hear(beat));
    relay.onReconnect(() => {
      // The break may have fitted between two beats.
      this.#count++;
      for (const id of this.#others.keys()) this.#lose(id);
      this.#beat();
    });
    this.#timer = setInterval(() => {
      for (const [id, other] of this.#others) {
        if (++other.silentBeats > LOST_AFTER_BEATS) this.#lose(id);
      }
      this.#beat();
    }, BEAT_MS);
    this.#beat();
  }

  stop(): void {
    clearInterval(this.#timer);
  }

  #beat(): void {
    this.#relay.publish(SUBJECT, { id: this.#relay.processId, count: this.#count++ });
  }

  #hear({ id, count }: Beat): void {
    const last = this.#others.get(id)?.count;
    const unbroken = last === count - 1;
    if (last !== undefined && !unbroken) this.#lose(id);
    this.#others.set(id, { count, silentBeats: 0 });
    if (unbroken) return;
    // A newcomer need not wait for the next beat to learn of this process.
    this.#beat();
    this.#listener.found(id, count > 0);
  }

  #lose(id: string): void {
    this.#others.delete(id);
    this.#listener.lost(id);
  }
}
