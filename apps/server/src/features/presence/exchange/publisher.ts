import type { Relay } from '../../../services/cluster/relay.ts';
import type { Board } from '../board.ts';
import type { Driver } from '../driver.ts';
import type { Pin } from '../pin.ts';
import { subjectOf } from './areas.ts';
import { PINS_WANTED, type PinNews, type PinsWanted } from './messages.ts';

/** Moves are gathered for this long, so that many share one write to NATS. */
const GATHER_MS = 50;

/** Tells the other processes where this one's drivers are. */
export class PinPublisher {
  readonly #relay: Relay;
  readonly #board: Board;
  readonly #own: ReadonlyMap<string, Driver>;
  readonly #due = new Map<string, Pin>();
  /** By user id, for each pin that is up. */
  readonly #lastSubjects = new Map<string, string>();
  #timer?: NodeJS.Timeout;

  constructor(relay: Relay, board: Board, own: ReadonlyMap<string, Driver>) {
    this.#relay = relay;
    this.#board = board;
    this.#own = own;
    board.onMove = (pin): void => this.#offer(pin);
    relay.subscribe<PinsWanted>(PINS_WANTED, (wanted) => this.#answer(wanted));
  }

  flush(): void {
    clearTimeout(this.#timer);
    this.#timer = undefined;
    for (const pin of this.#due.values()) this.#publish(pin);
    this.#due.clear();
  }

  #offer(pin: Pin | undefined): void {
    if (!pin || this.#own.get(pin.userId)?.pin !== pin) return;
    this.#due.set(pin.userId, pin);
    this.#timer ??= setTimeout(() => this.flush(), GATHER_MS);
  }

  #answer({ areas, from = this.#relay.processId }: PinsWanted): void {
    if (from !== this.#relay.processId) return;
    for (const area of areas) {
      if ('box' in area) this.#board.visit(area.box, 0, (pin) => this.#offer(pin));
      else this.#offer(this.#own.get(area.userId)?.pin);
    }
  }

  #publish({ userId, cell, lat, lng, updatedAt }: Pin): void {
    const place = cell && { lat, lng, time: updatedAt };
    const news: PinNews = { from: this.#relay.processId, userId, place };
    const [before, subject] = [this.#lastSubjects.get(userId), place && subjectOf(userId, place)];
    // Those who watch only the cell that it left must hear of it too.
    if (before && before !== subject) this.#relay.publish(before, news);
    if (subject) {
      this.#relay.publish(subject, news);
      this.#lastSubjects.set(userId, subject);
    } else {
      this.#lastSubjects.delete(userId);
    }
  }
}
