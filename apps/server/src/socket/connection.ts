import type { Duplex } from 'node:stream';
import { COMPACT_PROTOCOL, type ServerMessage } from '@car-meet-map/contract/socket';
import type { WebSocket } from 'ws';
import type { Caller, Connection } from '../features/feature.ts';
import { binaryFrame } from './binary-frame.ts';

/** A reader this far behind is dropped. On reconnecting it gets the current state. */
const MAX_UNSENT_BYTES = 1024 * 1024;

export class SocketConnection implements Connection {
  readonly userId: string;
  readonly sessionId: string;
  readonly compact: boolean;
  readonly #socket: WebSocket;
  readonly #stream: Duplex;
  #cleanUps: (() => void)[] | undefined = [];

  constructor(socket: WebSocket, stream: Duplex, caller: Caller) {
    this.#socket = socket;
    this.#stream = stream;
    this.userId = caller.userId;
    this.sessionId = caller.sessionId;
    this.compact = socket.protocol === COMPACT_PROTOCOL;
  }

  get congested(): boolean {
    return this.#stream.writableLength > 0;
  }

  send(message: ServerMessage): void {
    this.sendFrame(JSON.stringify(message));
  }

  sendFrame(frame: string | Uint8Array): void {
    if (this.#stream.writableLength > MAX_UNSENT_BYTES) return this.#socket.terminate();
    if (typeof frame === 'string') this.#socket.send(frame);
    // Without compression ws keeps no queue of its own, so this stays in order with its frames.
    else if (this.#socket.readyState === this.#socket.OPEN)
      this.#stream.write(binaryFrame(frame), 'latin1');
  }

  onClose(cleanUp: () => void): void {
    if (this.#cleanUps) this.#cleanUps.push(cleanUp);
    else cleanUp();
  }

  /** Takes effect at once, without waiting for the other side to agree. */
  close(code?: number, reason?: string): void {
    const cleanUps = this.#cleanUps ?? [];
    this.#cleanUps = undefined;
    this.#socket.close(code, reason);
    for (const cleanUp of cleanUps) cleanUp();
  }
}
