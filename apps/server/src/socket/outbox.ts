import { SECOND } from '@car-meet-map/contract/time';
import type { Connection } from '../features/feature.ts';
import { Ticker, type Watcher } from '../features/presence/ticker.ts';
import type { Clock } from '../services/clock.ts';

const PROMPT_WRITES_PER_SECOND = 1000;

/**
 * Sends messages at once, and in a rush gathers each socket's into one frame a tick. When a city
 * reconnects, every driver's thirty friends are told, and a write for each would take seconds.
 */
export class Outbox {
  readonly #ticker: Ticker;
  readonly #gathered = new Map<Connection, string[]>();
  #secondEndsAt = 0;
  #promptWrites = 0;

  constructor(clock: Clock) {
    this.#ticker = new Ticker(clock);
  }

  send(connection: Connection, json: string): void {
    const gathered = this.#gathered.get(connection);
    if (gathered) gathered.push(json);
    else if (this.#mayWriteNow()) connection.sendFrame(json);
    else this.#gather(connection, [json]);
  }

  stop(): void {
    this.#ticker.stop();
  }

  #mayWriteNow(): boolean {
    const now = performance.now();
    if (now >= this.#secondEndsAt) [this.#secondEndsAt, this.#promptWrites] = [now + SECOND, 0];
    return ++this.#promptWrites <= PROMPT_WRITES_PER_SECOND;
  }

  #gather(connection: Connection, messages: string[]): void {
    const once: Watcher = {
      update: () => {
        this.#ticker.remove(once);
        this.#gathered.delete(connection);
        connection.sendFrame(`[${messages.join()}]`);
      },
    };
    this.#gathered.set(connection, messages);
    this.#ticker.add(once);
  }
}
