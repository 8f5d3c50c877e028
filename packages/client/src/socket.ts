import { PinFrameDecoder } from '@car-meet-map/contract/pin-codec';
import { presenceChannel } from '@car-meet-map/contract/presence';
import {
  authenticate,
  CLOSE_SIGNED_OUT,
  COMPACT_PROTOCOL,
  ping,
  SOCKET_PATH,
  type Channel,
  type ClientMessage,
  type ControlMessage,
} from '@car-meet-map/contract/socket';
import { SECOND } from '@car-meet-map/contract/time';
import { reconnectDelay } from './backoff.ts';

/** A link that is silent this long gets a ping, and is given up after as long again. */
const PATIENCE_MS = 10 * SECOND;

export type SocketStatus = 'closed' | 'connecting' | 'ready' | 'reconnecting' | 'signed_out';
export type SocketError = Extract<ControlMessage, { type: 'error' }>;
export type Unsubscribe = () => void;

export interface SocketOptions {
  baseUrl: string;
  token: string;
  /** Pins arrive as JSON when false. */
  compact?: boolean;
}

type Incoming = ControlMessage | { type?: undefined; channel?: string };

/**
 * The one WebSocket, kept connected. Nothing is queued while it is down, so an old position is
 * never replayed; callers restate what they need in `whenReady`.
 */
export class LiveSocket {
  readonly #options: SocketOptions;
  readonly #channelListeners = new Map<string, Set<(event: never) => void>>();
  readonly #statusListeners = new Set<(status: SocketStatus) => void>();
  readonly #errorListeners = new Set<(error: SocketError) => void>();
  #status: SocketStatus = 'closed';
  #link?: WebSocket;
  #failures = 0;
  #retryTimer?: ReturnType<typeof setTimeout>;
  #watchdog?: ReturnType<typeof setInterval>;

  constructor(options: SocketOptions) {
    this.#options = options;
  }

  get status(): SocketStatus {
    return this.#status;
  }

  open(): void {
    if (this.#status !== 'closed') return;
    this.#setStatus('connecting');
    this.#connect();
  }

  close(): void {
    this.#drop();
    this.#setStatus('closed');
  }

  /** Starts afresh without waiting, for when the device says that its network changed. */
  reconnect(): void {
    if (this.#status === 'closed' || this.#status === 'signed_out') return;
    this.#drop();
    this.#setStatus('reconnecting');
    this.#connect();
  }

  /** Returns false, having sent nothing, unless the socket is ready. */
  send<Fields>(kind: ClientMessage<Fields>, fields: NoInfer<Fields>): boolean {
    if (this.#status !== 'ready') return false;
    this.#write(kind, fields);
    return true;
  }

  on<Event>(channel: Channel<Event>, listener: (event: Event) => void): Unsubscribe {
    const listeners = this.#channelListeners.get(channel.name) ?? new Set();
    this.#channelListeners.set(channel.name, listeners);
    return listen(listeners, listener);
  }

  onStatus(listener: (status: SocketStatus) => void): Unsubscribe {
    return listen(this.#statusListeners, listener);
  }

  onError(listener: (error: SocketError) => void): Unsubscribe {
    return listen(this.#errorListeners, listener);
  }

  /** Runs now if the socket is ready, and again after every reconnection. */
  whenReady(action: () => void): Unsubscribe {
    if (this.#status === 'ready') action();
    return this.onStatus((status) => {
      if (status === 'ready') action();
    });
  }

  #connect(): void {
    const { baseUrl, token, compact = true } = this.#options;
    const address = new URL(SOCKET_PATH, baseUrl).href.replace(/^http/, 'ws');
    const link = new WebSocket(address, compact ? [COMPACT_PROTOCOL] : []);
    const decoder = new PinFrameDecoder();
    let silentChecks = 0;

    link.binaryType = 'arraybuffer';
    link.onopen = (): void => this.#write(authenticate, { token });
    link.onclose = ({ code }): void => this.#lost(code);
    link.onmessage = ({ data }): void => {
      silentChecks = -1;
      let messages: Incoming[];
      try {
        messages = parseFrame(data as string | ArrayBuffer, decoder);
      } catch {
        // Later frames build on this one, so only a new connection can be trusted.
        return this.#lost();
      }
      for (const message of messages) this.#receive(message);
    };
    this.#link = link;
    this.#watchdog = setInterval(() => {
      silentChecks += 1;
      if (this.#status !== 'ready' || silentChecks > 1) this.#lost();
      else if (silentChecks === 1) this.#write(ping, {});
    }, PATIENCE_MS);
  }

  #receive(message: Incoming): void {
    if (message.type === 'ready') {
      this.#failures = 0;
      this.#setStatus('ready');
    } else if (message.type === 'error') {
      for (const listener of this.#errorListeners) listener(message);
    } else if (message.type === undefined) {
      // A bare `{event, new}` is a presence update.
      const listeners = this.#channelListeners.get(message.channel ?? presenceChannel.name);
      for (const listener of listeners ?? []) listener(message as never);
    }
  }

  #lost(code?: number): void {
    this.#drop();
    if (code === CLOSE_SIGNED_OUT) return this.#setStatus('signed_out');
    this.#retryTimer = setTimeout(() => this.#connect(), reconnectDelay(this.#failures++));
    this.#setStatus('reconnecting');
  }

  #drop(): void {
    clearTimeout(this.#retryTimer);
    clearInterval(this.#watchdog);
    if (!this.#link) return;
    this.#link.onopen = this.#link.onclose = this.#link.onmessage = null;
    this.#link.close();
    this.#link = undefined;
  }

  #write<Fields>({ tag }: ClientMessage<Fields>, fields: Fields): void {
    this.#link?.send(JSON.stringify({ ...tag, ...fields }));
  }

  #setStatus(status: SocketStatus): void {
    if (status === this.#status) return;
    this.#status = status;
    for (const listener of Array.from(this.#statusListeners)) listener(status);
  }
}

function parseFrame(data: string | ArrayBuffer, decoder: PinFrameDecoder): Incoming[] {
  if (typeof data === 'string') return [JSON.parse(data) as Incoming | Incoming[]].flat();
  return decoder.decode(new Uint8Array(data)).map((event) => presenceChannel.message(event));
}

function listen<Listener>(listeners: Set<Listener>, listener: Listener): Unsubscribe {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}
