import {
  boxContains,
  boxHeightMetres,
  boxWidthMetres,
  type BBox,
} from '@car-meet-map/contract/geometry';
import {
  MAX_DETAILED_BOX_M,
  presenceChannel,
  type PinCount,
} from '@car-meet-map/contract/presence';
import type { Connection } from '../feature.ts';
import { cellKeyOf, type Board } from './board.ts';
import { countPins } from './counts.ts';
import type { Pin } from './pin.ts';
import { NOTHING, PinFeed, type PinScope } from './pin-feed.ts';
import { CompactPinWriter, JsonPinWriter } from './pin-writers.ts';
import type { Watcher } from './ticker.ts';

/** Counting visits every pin in a wide box, so it is done less often than pins are sent. */
const RECOUNT_AFTER_MS = 600;

/** An upright phone's map is taller than it is wide, but a strip from pole to pole is no map. */
const MAX_HEIGHT_M = 3 * MAX_DETAILED_BOX_M;

const NO_COUNTS = '[]';

class BoxScope implements PinScope {
  readonly wide: boolean;
  readonly area: { board: Board; box: BBox };
  readonly #viewerId: string;

  constructor(board: Board, box: BBox, viewerId: string) {
    this.area = { board, box };
    this.#viewerId = viewerId;
    this.wide = boxWidthMetres(box) > MAX_DETAILED_BOX_M || boxHeightMetres(box) > MAX_HEIGHT_M;
  }

  includes(pin: Pin): boolean {
    if (!boxContains(this.area.box, pin)) return false;
    return this.wide ? pin.audience.friends.has(this.#viewerId) : this.#maySee(pin);
  }

  visitChanged(since: number, visitor: (pin: Pin) => void): void {
    this.area.board.visit(this.area.box, since, visitor);
  }

  counts(): PinCount[] {
    const others: Pin[] = [];
    this.visitChanged(0, (pin) => {
      if (this.#maySee(pin) && !this.includes(pin)) others.push(pin);
    });
    return countPins(others, this.area.box);
  }

  /** The phone draws its own pin, from its own receiver. */
  #maySee(pin: Pin): boolean {
    return pin.audience.includes(this.#viewerId) && pin.userId !== this.#viewerId;
  }
}

/** One socket's view of the main map. */
export class MapViewer implements Watcher {
  place = 0;
  readonly #board: Board;
  readonly #connection: Connection;
  readonly #feed: PinFeed;
  #scope?: BoxScope;
  #counts = NO_COUNTS;
  #countedAt = 0;

  constructor(board: Board, connection: Connection) {
    this.#board = board;
    this.#connection = connection;
    this.#feed = new PinFeed(
      connection.compact
        ? new CompactPinWriter(connection)
        : new JsonPinWriter(connection, presenceChannel.name),
    );
  }

  watch(box: BBox | undefined): void {
    if (box) this.place = cellKeyOf(box[1], box[0]);
    this.#scope = box && new BoxScope(this.#board, box, this.#connection.userId);
  }

  update(now: number): void {
    if (this.#connection.congested) return;
    this.#feed.update(this.#scope ?? NOTHING, this.#board.revision, now);
    if (this.#scope?.wide) {
      if (now - this.#countedAt < RECOUNT_AFTER_MS) return;
      this.#countedAt = now;
      this.#sendCounts(this.#scope.counts());
    } else if (this.#counts !== NO_COUNTS) {
      this.#sendCounts([]);
    }
  }

  #sendCounts(counts: PinCount[]): void {
    const json = JSON.stringify(counts);
    if (json === this.#counts) return;
    this.#counts = json;
    this.#connection.send(presenceChannel.message({ event: 'COUNTS', counts }));
  }
}
