import type { Duplex } from 'node:stream';
import { ApiError, invalid } from '@car-meet-map/contract/errors';
import { parseInput, parseJson } from '@car-meet-map/contract/parse';
import {
  authenticate,
  CLOSE_SIGNED_OUT,
  type ClientMessage,
  type MessageTag,
  type ServerMessage,
} from '@car-meet-map/contract/socket';
import { SECOND } from '@car-meet-map/contract/time';
import type { WebSocket } from 'ws';
import type { FindCaller } from '../features/accounts/sessions.ts';
import type { MessageHandler } from '../features/feature.ts';
import type { Log } from '../services/log.ts';
import { SocketConnection } from './connection.ts';

const CLOSE_POLICY_VIOLATION = 1008;
const CLOSE_SERVER_ERROR = 1011;
const SIGN_IN_WITHIN_MS = 10 * SECOND;
const MAX_MESSAGES_PER_CHECK = 1000;
const MAX_WAITING_MESSAGES = 100;

export interface PeerHost {
  log: Log;
  findCaller: FindCaller;
  findHandler(tag: MessageTag): MessageHandler | undefined;
  /** Returns false if the session ended while it was being looked up. */
  admit(connection: SocketConnection): boolean;
}

/** One socket from its first byte: signs it in, then handles its messages in order. */
export class Peer {
  readonly #socket: WebSocket;
  readonly #stream: Duplex;
  readonly #host: PeerHost;
  readonly #signInTimer: NodeJS.Timeout;
  #connection?: SocketConnection;
  /** Frames that arrived while a handler was at work. */
  #waiting?: string[];
  #messagesSinceCheck = 0;
  #answeredPing = true;

  constructor(socket: WebSocket, stream: Duplex, host: PeerHost) {
    this.#socket = socket;
    this.#stream = stream;
    this.#host = host;
    this.#signInTimer = setTimeout(
      () => this.close(CLOSE_POLICY_VIOLATION, 'Sign in first.'),
      SIGN_IN_WITHIN_MS,
    );
    socket.on('message', (data) => this.#accept((data as Buffer).toString()));
    socket.on('pong', () => (this.#answeredPing = true));
    // ws closes the socket itself after an oversized or malformed frame.
    socket.on('error', () => this.close());
    socket.on('close', () => this.close());
  }

  /** Called at a steady interval. Drops a link that has gone silent without closing. */
  check(): void {
    const silent = this.#messagesSinceCheck === 0;
    if (silent && !this.#answeredPing) return this.#socket.terminate();
    this.#messagesSinceCheck = 0;
    this.#answeredPing = !silent;
    if (silent) this.#socket.ping();
  }

  close(code?: number, reason?: string): void {
    clearTimeout(this.#signInTimer);
    (this.#connection ?? this.#socket).close(code, reason);
  }

  get #isOpen(): boolean {
    return this.#socket.readyState === this.#socket.OPEN;
  }

  #accept(text: string): void {
    const flooding =
      ++this.#messagesSinceCheck > MAX_MESSAGES_PER_CHECK ||
      this.#waiting?.length === MAX_WAITING_MESSAGES;
    if (flooding) this.close(CLOSE_POLICY_VIOLATION, 'Too many messages.');
    else this.#handleInTurn(text);
  }

  #handleInTurn(text: string): void {
    if (!this.#isOpen) return;
    if (this.#waiting) return void this.#waiting.push(text);

    let tag: MessageTag | undefined;
    try {
      tag = parseTag(text);
      const work = this.#handle(tag);
      if (work) void this.#waitFor(work, tag);
    } catch (error) {
      this.#refuse(error, tag);
    }
  }

  async #waitFor(work: Promise<void>, tag: MessageTag): Promise<void> {
    const waiting: string[] = (this.#waiting = []);
    await work.catch((error: unknown) => this.#refuse(error, tag));
    this.#waiting = undefined;
    for (const text of waiting) this.#handleInTurn(text);
  }

  #handle(message: MessageTag): Promise<void> | void {
    if (!this.#connection) {
      if (message.type !== authenticate.tag.type) throw invalid('Send "auth" first.');
      return this.#signIn(parseFields(authenticate, message).token);
    }
    const handler = this.#host.findHandler(message);
    if (!handler) throw invalid('That type or channel is not known.');
    return handler.receive(this.#connection, parseFields(handler.kind, message) as never);
  }

  async #signIn(token: string): Promise<void> {
    const caller = await this.#host.findCaller(token);
    if (!this.#isOpen) return;
    if (caller && !caller.isMember) {
      return this.close(CLOSE_POLICY_VIOLATION, 'Choose a username first.');
    }
    const connection = caller && new SocketConnection(this.#socket, this.#stream, caller);
    if (!connection || !this.#host.admit(connection)) {
      return this.close(CLOSE_SIGNED_OUT, 'Sign in to continue.');
    }
    clearTimeout(this.#signInTimer);
    this.#connection = connection;
    connection.send({ type: 'ready' });
  }

  #refuse(error: unknown, tag?: MessageTag): void {
    if (!(error instanceof ApiError)) {
      this.#host.log.error({ err: error, userId: this.#connection?.userId }, 'a message failed');
      // The client reconnects and restates what it wanted, so nothing is left half subscribed.
      return this.close(CLOSE_SERVER_ERROR, 'Something went wrong on the server.');
    }
    const { code, message } = error;
    const refusal: ServerMessage = { type: 'error', code, message, channel: tag?.channel };
    if (this.#connection) return this.#connection.send(refusal);
    this.#socket.send(JSON.stringify(refusal));
    this.close(CLOSE_POLICY_VIOLATION, 'Sign in first.');
  }
}

function parseTag(text: string): MessageTag {
  const message = parseJson(text) as Partial<Record<keyof MessageTag, unknown>> | null;
  if (typeof message?.type !== 'string' || typeof (message.channel ?? '') !== 'string') {
    throw invalid('A message is an object with a "type", and perhaps a "channel", as text.');
  }
  return message as MessageTag;
}

function parseFields<Fields>(kind: ClientMessage<Fields>, message: unknown): Fields {
  return kind.isValid?.(message) ? message : (parseInput(kind.schema, message) as Fields);
}
