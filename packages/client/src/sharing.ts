import { metresBetween } from '@car-meet-map/contract/geometry';
import {
  conceal,
  goLive,
  goOffline,
  heartbeat,
  HEARTBEAT_INTERVAL_MS,
  MIN_POSITION_INTERVAL_MS,
  position,
  POSITION_DISTANCE_M,
  POSITION_INTERVAL_MS,
  presenceChannel,
  type Fix,
} from '@car-meet-map/contract/presence';
import { isInAnyZone, type Circle } from '@car-meet-map/contract/zones';
import type { LiveSocket, Unsubscribe } from './socket.ts';

/** `interrupted` was live until the app left the foreground, and waits for the driver's tap. */
export type SharingState = 'off' | 'live' | 'interrupted';

/** Decides when the phone tells the server where it is. */
export class Sharing {
  readonly #socket: LiveSocket;
  readonly #onChange: (state: SharingState) => void;
  #subscriptions: Unsubscribe[] = [];
  #timer?: ReturnType<typeof setTimeout>;
  #current?: Fix;
  #sent?: { fix: Fix; at: number };
  #spokeAt = 0;
  #endsAt = Infinity;
  #inZone = false;
  /** Whether this connection has been told to take the pin down. */
  #concealed = false;

  constructor(socket: LiveSocket, onChange: (state: SharingState) => void) {
    this.#socket = socket;
    this.#onChange = onChange;
  }

  get #isLive(): boolean {
    return this.#subscriptions.length > 0;
  }

  /** Only ever called for the driver's own tap. */
  start(): void {
    if (this.#isLive || Date.now() >= this.#endsAt) return;
    this.#subscriptions.push(
      this.#socket.on(presenceChannel, ({ event }) => event === 'REPLACED' && this.#end('off')),
    );
    // Losing signal only pauses sharing: each new connection is told again.
    this.#subscriptions.push(this.#socket.whenReady(() => this.#announce()));
    this.#onChange('live');
    this.#speakWhenDue();
  }

  stop(): void {
    this.#end('off');
  }

  interrupt(): void {
    if (this.#isLive) this.#end('interrupted');
  }

  /** Sharing stops by itself at this time. */
  setEnd(time: number): void {
    this.#endsAt = time;
    if (this.#isLive) this.#speakWhenDue();
  }

  /** Where the driver is now, or nothing when that is unknown or must not be sent. */
  setPosition(fix: Fix | undefined, zones: readonly Circle[] = []): void {
    this.#inZone = fix !== undefined && isInAnyZone(zones, fix);
    this.#current = this.#inZone ? undefined : fix;
    if (this.#isLive) this.#speakWhenDue();
  }

  #announce(): void {
    this.#socket.send(goLive, {});
    this.#spokeAt = Date.now();
    this.#sent = undefined;
    this.#concealed = false;
    this.#speakWhenDue();
  }

  #end(state: SharingState): void {
    if (this.#isLive) this.#socket.send(goOffline, {});
    for (const unsubscribe of this.#subscriptions.splice(0)) unsubscribe();
    clearTimeout(this.#timer);
    this.#onChange(state);
  }

  #speakWhenDue(): void {
    clearTimeout(this.#timer);
    const now = Date.now();
    if (now >= this.#endsAt) return this.#end('off');
    // A clock that was set back must not silence the phone until it catches up.
    if (now < this.#spokeAt) [this.#spokeAt, this.#sent] = [0, undefined];

    if (this.#inZone && !this.#concealed) {
      this.#socket.send(conceal, {});
      this.#concealed = true;
      this.#spokeAt = now;
    } else if (this.#current && now >= this.#positionDueAt()) {
      this.#socket.send(position, this.#current);
      this.#sent = { fix: this.#current, at: now };
      this.#concealed = false;
      this.#spokeAt = now;
    } else if (now >= this.#spokeAt + HEARTBEAT_INTERVAL_MS) {
      this.#socket.send(heartbeat, {});
      this.#spokeAt = now;
    }
    const next = Math.min(
      this.#positionDueAt(),
      this.#spokeAt + HEARTBEAT_INTERVAL_MS,
      this.#endsAt,
    );
    this.#timer = setTimeout(() => this.#speakWhenDue(), next - now);
  }

  #positionDueAt(): number {
    const [current, sent] = [this.#current, this.#sent];
    if (!current || current === sent?.fix) return Infinity;
    if (!sent) return 0;
    const movedFar = metresBetween(sent.fix, current) >= POSITION_DISTANCE_M;
    return sent.at + (movedFar ? MIN_POSITION_INTERVAL_MS : POSITION_INTERVAL_MS);
  }
}
