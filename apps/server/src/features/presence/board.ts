import { boxContains, type BBox, type LatLng } from '@car-meet-map/contract/geometry';
import { toUnits } from '@car-meet-map/contract/pin-codec';
import type { PinCard } from '@car-meet-map/contract/presence';
import type { Audience } from '../../policy/audience.ts';
import { Pin } from './pin.ts';

/** About 5.5 km from north to south. */
const CELLS_PER_DEGREE = 20;
const COLUMNS = 360 * CELLS_PER_DEGREE + 1;

/** A viewer that is further behind than this compares all of its pins instead. */
const DEPARTURES_KEPT = 2000;

const rowOf = (lat: number): number => Math.floor((lat + 90) * CELLS_PER_DEGREE);
const columnOf = (lng: number): number => Math.floor((lng + 180) * CELLS_PER_DEGREE);

export const cellKeyOf = (lat: number, lng: number): number => rowOf(lat) * COLUMNS + columnOf(lng);

export interface Cell {
  readonly key: number;
  /** The head of a list in order of change, so that a viewer reads only as far as it is behind. */
  newest: Pin | undefined;
}

interface Departure {
  pin: Pin;
  revision: number;
}

/** The pins that are up, indexed by grid cell. */
export class Board {
  /** Rises with every change. */
  revision = 0;
  /** Called when a pin is placed or comes down. */
  onMove?: (pin: Pin) => void;
  readonly #cells = new Map<number, Cell>();
  /** Pins that left a cell or came down, oldest first. No cell's list would lead a viewer to them. */
  #departures: Departure[] = [];
  #forgottenUpTo = 0;
  #slotsMade = 0;
  readonly #freeSlots: number[] = [];
  /** A socket that still shows a pin holds on to it, so a slot is never reused under a socket. */
  readonly #slotKeeper = new FinalizationRegistry<number>((slot) => this.#freeSlots.push(slot));

  createPin(userId: string): Pin {
    const pin = new Pin(userId, this.#freeSlots.pop() ?? this.#slotsMade++);
    this.#slotKeeper.register(pin, pin.slot);
    return pin;
  }

  place(pin: Pin, { lat, lng }: LatLng, time: number): void {
    const wasUp = pin.cell !== undefined;
    const key = cellKeyOf(lat, lng);
    if (pin.cell?.key !== key) {
      this.#leaveCell(pin);
      this.#enterCell(pin, key);
    }
    const [latUnits, lngUnits] = [toUnits(lat), toUnits(lng)];
    pin.latStep = latUnits - pin.latUnits;
    pin.lngStep = lngUnits - pin.lngUnits;
    pin.latUnits = latUnits;
    pin.lngUnits = lngUnits;
    pin.before.lat = pin.lat;
    pin.before.lng = pin.lng;
    pin.lat = lat;
    pin.lng = lng;
    pin.updatedAt = time;
    pin.stepFrom = pin.movedIn;
    pin.movedIn = this.touch(pin);
    pin.justStepped = wasUp;
    this.onMove?.(pin);
  }

  takeDown(pin: Pin): void {
    if (!pin.cell) return;
    this.#leaveCell(pin);
    this.touch(pin);
    this.onMove?.(pin);
  }

  setAudience(pin: Pin, audience: Audience): void {
    pin.audience = audience;
    this.touch(pin);
  }

  setCard(pin: Pin, card: PinCard): void {
    if (JSON.stringify(card) === JSON.stringify(pin.card)) return;
    pin.card = card;
    pin.cardChangedIn = this.touch(pin);
  }

  /** Makes every viewer look at this pin again. */
  touch(pin: Pin): number {
    pin.previousRevision = pin.revision;
    pin.revision = ++this.revision;
    pin.justStepped = false;
    if (pin.cell) {
      unlink(pin, pin.cell);
      linkAsNewest(pin, pin.cell);
    }
    return this.revision;
  }

  /** Visits the pins in a box that changed after a revision. */
  visit(box: BBox, since: number, visitor: (pin: Pin) => void): void {
    for (const cell of this.cellsNear(box)) {
      for (let pin = cell.newest; pin && pin.revision > since; pin = pin.older) {
        if (boxContains(box, pin)) visitor(pin);
      }
    }
  }

  /** Whether `departuresAfter` reaches back to this revision. */
  remembers(revision: number): boolean {
    return revision >= this.#forgottenUpTo;
  }

  departuresAfter(revision: number): Departure[] {
    const known = this.#departures.findLastIndex((each) => each.revision <= revision);
    return this.#departures.slice(known + 1);
  }

  /** The occupied cells that a box touches, or all of them where that is less work. */
  cellsNear([west, south, east, north]: BBox): Cell[] {
    const [firstRow, lastRow, firstColumn] = [rowOf(south), rowOf(north), columnOf(west)];
    const columns = columnOf(east) - firstColumn + 1 + (west > east ? COLUMNS : 0);
    if ((lastRow - firstRow + 1) * columns > this.#cells.size) return [...this.#cells.values()];

    const cells: Cell[] = [];
    for (let row = firstRow; row <= lastRow; row++) {
      for (let step = 0; step < columns; step++) {
        const cell = this.#cells.get(row * COLUMNS + ((firstColumn + step) % COLUMNS));
        if (cell) cells.push(cell);
      }
    }
    return cells;
  }

  #enterCell(pin: Pin, key: number): void {
    const cell = this.#cells.get(key) ?? { key, newest: undefined };
    this.#cells.set(key, cell);
    linkAsNewest(pin, cell);
    pin.cell = cell;
  }

  #leaveCell(pin: Pin): void {
    const { cell } = pin;
    if (!cell) return;
    unlink(pin, cell);
    if (!cell.newest) this.#cells.delete(cell.key);
    pin.cell = undefined;

    this.#departures.push({ pin, revision: this.revision + 1 });
    if (this.#departures.length < 2 * DEPARTURES_KEPT) return;
    this.#forgottenUpTo = this.#departures[DEPARTURES_KEPT - 1]?.revision ?? 0;
    this.#departures = this.#departures.slice(DEPARTURES_KEPT);
  }
}

function linkAsNewest(pin: Pin, cell: Cell): void {
  pin.older = cell.newest;
  if (cell.newest) cell.newest.newer = pin;
  cell.newest = pin;
}

function unlink(pin: Pin, cell: Cell): void {
  if (pin.older) pin.older.newer = pin.newer;
  if (pin.newer) pin.newer.older = pin.older;
  else cell.newest = pin.older;
  pin.older = pin.newer = undefined;
}
