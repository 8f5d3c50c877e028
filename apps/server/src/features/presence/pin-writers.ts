import { PinFrameEncoder } from '@car-meet-map/contract/pin-codec';
import type { Connection } from '../feature.ts';
import type { Pin } from './pin.ts';

/** Gathers one socket's changes for a tick, and sends them as one frame. */
export interface PinWriter {
  show(pin: Pin, now: number): void;
  /** For a viewer that has the position just before this one. The numbers are the pin's own. */
  step(pin: Pin, slot: number, latStep: number, lngStep: number, now: number): void;
  place(pin: Pin, now: number): void;
  remove(pin: Pin, now: number): void;
  flush(): void;
}

export class JsonPinWriter implements PinWriter {
  readonly #connection: Connection;
  readonly #opening: string;
  #messages: string[] = [];

  constructor(connection: Connection, channel: string) {
    this.#connection = connection;
    this.#opening = `{"channel":${JSON.stringify(channel)}`;
  }

  show(pin: Pin): void {
    this.#messages.push(`${this.#opening},"event":"UPDATE","new":${pin.json}}`);
  }

  step(pin: Pin): void {
    this.show(pin);
  }

  place(pin: Pin): void {
    this.show(pin);
  }

  remove(pin: Pin): void {
    this.#messages.push(`${this.#opening},"event":"DELETE","old":{"user_id":"${pin.userId}"}}`);
  }

  flush(): void {
    if (this.#messages.length === 0) return;
    this.#connection.sendFrame(`[${this.#messages.join()}]`);
    this.#messages = [];
  }
}

/** A frame is built and sent without yielding, so all sockets share one buffer. */
const encoder = new PinFrameEncoder();

export class CompactPinWriter implements PinWriter {
  readonly #connection: Connection;
  #frameOpen = false;
  #lastFrameAt = 0;

  constructor(connection: Connection) {
    this.#connection = connection;
  }

  show(pin: Pin, now: number): void {
    this.#open(now);
    encoder.show(pin.slot, pin.latUnits, pin.lngUnits, now - pin.updatedAt, pin.encodedCard);
  }

  step(_: Pin, slot: number, latStep: number, lngStep: number, now: number): void {
    this.#open(now);
    encoder.move(slot, latStep, lngStep);
  }

  place(pin: Pin, now: number): void {
    this.#open(now);
    encoder.place(pin.slot, pin.latUnits, pin.lngUnits);
  }

  remove(pin: Pin, now: number): void {
    this.#open(now);
    encoder.remove(pin.slot);
  }

  flush(): void {
    if (this.#frameOpen) this.#connection.sendFrame(encoder.finish());
    this.#frameOpen = false;
  }

  #open(now: number): void {
    if (this.#frameOpen) return;
    encoder.begin(now - this.#lastFrameAt);
    this.#frameOpen = true;
    this.#lastFrameAt = now;
  }
}
