import type { BBox, LatLng } from '@car-meet-map/contract/geometry';
import { toUnits } from '@car-meet-map/contract/pin-codec';
import type { PinCard } from '@car-meet-map/contract/presence';
import type { Audience } from '../../policy/audience.ts';
import { Cell } from './cell.ts';
import { Pin } from './pin.ts';

/** About 5.5 km from north to south. */
const CELLS_PER_DEGREE = 20;
const COLUMNS = 360 * CELLS_PER_DEGREE + 1;

/** A viewer that is further behind than this compares all of its pins instead. */
const DEPARTURES_KEPT = 2000;

const rowOf = (lat: number): number => Math.floor((lat + 90) * CELLS_PER_DEGREE);
const columnOf = (lng: number): number => Math.floor((lng + 180) * CELLS_PER_DEGREE);

export const cellKeyOf = (lat: number, lng: number): number => rowOf(lat) * COLUMNS + columnOf(lng);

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
    const key = cellKeyOf(lat, lng);
    const before = pin.cell?.key === key ? { lat: pin.lat, lng: pin.lng } : undefined;
    if (before) pin.cell?.delete(pin);
    else this.#leaveCell(pin);
    const [latUnits, lngUnits] = [toUnits(lat), toUnits(lng)];
    pin.latStep = latUnits - pin.latUnits;
    pin.lngStep = lngUnits - pin.lngUnits;
    pin.latUnits = latUnits;
    pin.lngUnits = lngUnits;
    pin.lat = lat;
    pin.lng = lng;
    pin.updatedAt = time;
    pin.stepFrom = pin.movedIn;
    pin.cell ??= this.#cellAt(key);
    pin.movedIn = this.#record(pin, before);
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
    pin.cell?.delete(pin);
    return this.#record(pin);
  }

  /** Visits the pins in a box that changed after a revision. */
  visit(box: BBox, since: number, visitor: (pin: Pin) => void): void {
    for (const cell of this.cellsNear(box)) cell.visit(box, since, visitor);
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

  /** `before` is given for a move within a cell. */
  #record(pin: Pin, before?: LatLng): number {
    pin.revision = ++this.revision;
    if (!before) pin.settledIn = pin.revision;
    pin.cell?.add(pin, before);
    return this.revision;
  }

  #cellAt(key: number): Cell {
    const cell = this.#cells.get(key) ?? new Cell(key);
    this.#cells.set(key, cell);
    return cell;
  }

  #leaveCell(pin: Pin): void {
    const { cell } = pin;
    if (!cell) return;
    cell.delete(pin);
    if (cell.size === 0) this.#cells.delete(cell.key);
    pin.cell = undefined;

    this.#departures.push({ pin, revision: this.revision + 1 });
    if (this.#departures.length < 2 * DEPARTURES_KEPT) return;
    this.#forgottenUpTo = this.#departures[DEPARTURES_KEPT - 1]?.revision ?? 0;
    this.#departures = this.#departures.slice(DEPARTURES_KEPT);
  }
}
