import { COMPACT_PROTOCOL, type ServerMessage } from '@car-meet-map/contract/socket';
import type { WebSocket } from 'ws';
import type { Caller, Connection } from '../features/feature.ts';

/** A reader this far behind is dropped. On reconnecting it gets the current state. */
const MAX_UNSENT_BYTES = 1024 * 1024;

export class SocketConnection implements Connection {
  readonly userId: string;
  readonly sessionId: string;
  readonly compact: boolean;
  readonly #socket: WebSocket;
  #cleanUps: (() => void)[] | undefined = [];

  constructor(socket: WebSocket, caller: Caller) {
    this.#socket = socket;
    this.userId = caller.userId;
    this.sessionId = caller.sessionId;
    this.compact = socket.protocol === COMPACT_PROTOCOL;
  }

  get congested(): boolean {
    return this.#socket.bufferedAmount > 0;
  }

  send(message: ServerMessage): void {
    this.sendFrame(JSON.stringify(message));
  }

  sendFrame(frame: string | Uint8Array): void {
    if (this.#socket.bufferedAmount > MAX_UNSENT_BYTES) return this.#socket.terminate();
    this.#socket.send(typeof frame === 'string' ? frame : Buffer.from(frame));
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
