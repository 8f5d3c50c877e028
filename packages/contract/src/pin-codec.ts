/**
 * The compact encoding of pin events. Every number is a varint, zigzagged where it has a sign.
 *
 *   frame   ms since the last frame (signed), then records
 *   record  slot * 4 + kind, then
 *             SHOW    lat, lng, age in ms, byte length, JSON [user_id, ...card]
 *             MOVE    lat and lng as differences from the slot's last position
 *             PLACE   lat, lng
 *             REMOVE  nothing
 *
 * A slot is a small number that stands for one pin until it is removed. Coordinates are in 1e-5 degrees
 * (about a metre), so a typical move takes four or five bytes. A move is dated by its frame.
 */
import type { Pin, PinCard, PinEvent } from './presence.ts';

const [SHOW, MOVE, PLACE, REMOVE] = [0, 1, 2, 3];
const KINDS = 4;
const UNITS_PER_DEGREE = 1e5;
const MAX_VARINT_BYTES = 8;

export function toUnits(degrees: number): number {
  return Math.round(degrees * UNITS_PER_DEGREE);
}

type CardTuple = [string, string, Pin['photo_url'], Pin['vehicle_type'], boolean];

/** Done once per driver, and copied into every viewer's frame. */
export function encodeCard(userId: string, card: PinCard): Uint8Array {
  const { username, photo_url, vehicle_type, simulated } = card;
  const fields: CardTuple = [userId, username, photo_url, vehicle_type, simulated];
  return new TextEncoder().encode(JSON.stringify(fields));
}

/** Builds one frame at a time in a reused buffer. Coordinates are in units. */
export class PinFrameEncoder {
  #bytes = new Uint8Array(4096);
  #length = 0;

  begin(msSinceLastFrame: number): void {
    this.#length = 0;
    this.#signed(msSinceLastFrame);
  }

  show(slot: number, lat: number, lng: number, ageMs: number, card: Uint8Array): void {
    this.#point(slot * KINDS + SHOW, lat, lng, card.length);
    this.#signed(ageMs);
    this.#unsigned(card.length);
    this.#bytes.set(card, this.#length);
    this.#length += card.length;
  }

  /** Most records are moves, and their numbers are small enough for shifts. */
  move(slot: number, latChange: number, lngChange: number): void {
    this.#reserve(0);
    const bytes = this.#bytes;
    const afterHead = writeInt32(bytes, this.#length, slot * KINDS + MOVE);
    const afterLat = writeInt32(bytes, afterHead, (latChange << 1) ^ (latChange >> 31));
    this.#length = writeInt32(bytes, afterLat, (lngChange << 1) ^ (lngChange >> 31));
  }

  place(slot: number, lat: number, lng: number): void {
    this.#point(slot * KINDS + PLACE, lat, lng, 0);
  }

  remove(slot: number): void {
    this.#reserve(0);
    this.#unsigned(slot * KINDS + REMOVE);
  }

  /** Valid until the next `begin`. */
  finish(): Uint8Array {
    return this.#bytes.subarray(0, this.#length);
  }

  #point(head: number, lat: number, lng: number, extraBytes: number): void {
    this.#reserve(extraBytes);
    this.#unsigned(head);
    this.#signed(lat);
    this.#signed(lng);
  }

  #reserve(extraBytes: number): void {
    const needed = this.#length + 5 * MAX_VARINT_BYTES + extraBytes;
    if (needed <= this.#bytes.length) return;
    const larger = new Uint8Array(needed * 2);
    larger.set(this.#bytes);
    this.#bytes = larger;
  }

  #signed(value: number): void {
    this.#unsigned(value < 0 ? -2 * value - 1 : 2 * value);
  }

  // Division rather than shifts: a time in ms does not fit 32 bits.
  #unsigned(value: number): void {
    let rest = value;
    while (rest >= 128) {
      this.#bytes[this.#length++] = (rest & 127) | 128;
      rest = Math.floor(rest / 128);
    }
    this.#bytes[this.#length++] = rest;
  }
}

/** Returns where the varint ends. */
function writeInt32(bytes: Uint8Array, start: number, value: number): number {
  let at = start;
  let rest = value;
  for (; rest >= 128; rest >>= 7) bytes[at++] = rest | 128;
  bytes[at] = rest;
  return at + 1;
}

export class MalformedFrameError extends Error {
  override readonly name = 'MalformedFrameError';
}

class FrameReader {
  readonly #bytes: Uint8Array;
  #offset = 0;

  constructor(bytes: Uint8Array) {
    this.#bytes = bytes;
  }

  get done(): boolean {
    return this.#offset >= this.#bytes.length;
  }

  unsigned(): number {
    let value = 0;
    for (let index = 0, scale = 1; index < MAX_VARINT_BYTES; index++, scale *= 128) {
      const byte = this.#bytes[this.#offset++];
      if (byte === undefined) break;
      value += (byte & 127) * scale;
      if (byte < 128) return value;
    }
    throw new MalformedFrameError('A number in the frame does not end.');
  }

  signed(): number {
    const value = this.unsigned();
    return value % 2 === 0 ? value / 2 : -(value + 1) / 2;
  }

  card(): Slot['card'] {
    const length = this.unsigned();
    const json = this.#bytes.subarray(this.#offset, (this.#offset += length));
    try {
      const fields = JSON.parse(new TextDecoder().decode(json)) as CardTuple;
      const [user_id, username, photo_url, vehicle_type, simulated] = fields;
      return { user_id, username, photo_url, vehicle_type, simulated };
    } catch (cause) {
      throw new MalformedFrameError("A driver's card in the frame is damaged.", { cause });
    }
  }
}

interface Slot {
  card: PinCard & { user_id: string };
  lat: number;
  lng: number;
}

/** Holds one socket's slots, so use a new decoder for each connection. */
export class PinFrameDecoder {
  readonly #slots = new Map<number, Slot>();
  #time = 0;

  decode(frame: Uint8Array): PinEvent[] {
    const reader = new FrameReader(frame);
    this.#time += reader.signed();
    const frameTime = isoTime(this.#time);
    const events: PinEvent[] = [];
    while (!reader.done) events.push(this.#record(reader, frameTime));
    return events;
  }

  #record(reader: FrameReader, frameTime: string): PinEvent {
    const head = reader.unsigned();
    const [number, kind] = [Math.floor(head / KINDS), head % KINDS];

    if (kind === SHOW) {
      const [lat, lng, ageMs] = [reader.signed(), reader.signed(), reader.signed()];
      const shown = { card: reader.card(), lat, lng };
      this.#slots.set(number, shown);
      return update(shown, isoTime(this.#time - ageMs));
    }

    const slot = this.#slots.get(number);
    if (!slot) throw new MalformedFrameError('The frame names a pin that was never shown.');
    if (kind === REMOVE) {
      this.#slots.delete(number);
      return { event: 'DELETE', old: { user_id: slot.card.user_id } };
    }
    slot.lat = reader.signed() + (kind === MOVE ? slot.lat : 0);
    slot.lng = reader.signed() + (kind === MOVE ? slot.lng : 0);
    return update(slot, frameTime);
  }
}

function isoTime(ms: number): string {
  const date = new Date(ms);
  if (Number.isNaN(date.getTime())) throw new MalformedFrameError('The frame has no valid time.');
  return date.toISOString();
}

function update({ card, lat, lng }: Slot, updated_at: string): PinEvent {
  const place = { lat: lat / UNITS_PER_DEGREE, lng: lng / UNITS_PER_DEGREE };
  return { event: 'UPDATE', new: { ...card, ...place, online: true, updated_at } };
}
