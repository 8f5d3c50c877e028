import { isUsableFix, type Fix } from '@car-meet-map/contract/presence';
import { Audience } from '../../policy/audience.ts';
import type { Connection } from '../feature.ts';
import type { DriverAccess } from './access.ts';
import type { Board } from './board.ts';
import type { Pin } from './pin.ts';
import type { PresenceSave } from './stored.ts';

/** How long a pin stays up on an audience that is known to be out of date. */
const STALE_AUDIENCE_MS = 250;

interface DatedFix {
  fix: Fix;
  time: number;
}

/** One user's live state: what their phone has said, and what of it may be shown and kept. */
export class Driver {
  readonly pin: Pin;
  /** The socket that is live. */
  connection?: Connection;
  liveSince = 0;
  online = false;
  heardAt = 0;
  unsaved = false;

  readonly #board: Board;
  #access?: DriverAccess;
  #accessIsCurrent = false;
  #staleTimer?: NodeJS.Timeout;
  /** Arrived while the access was being loaded. */
  #held?: DatedFix;
  /** Outlives the pin, until it has been saved. */
  #lastSeen?: DatedFix;

  constructor(board: Board, userId: string) {
    this.#board = board;
    this.pin = board.createPin(userId);
  }

  /** Who may know that this driver is online. Undefined until that has been loaded. */
  get audience(): Audience | undefined {
    return this.#accessIsCurrent ? this.#access?.audience : undefined;
  }

  /** Any sign of life. A parked driver is still where the pin is. */
  hear(now: number): void {
    this.online = true;
    this.heardAt = now;
    this.unsaved = true;
    if (this.pin.cell && this.#lastSeen) this.#lastSeen.time = now;
  }

  move(fix: Fix, now: number): void {
    if (isUsableFix(fix)) this.#place({ fix, time: now });
    this.hear(now);
  }

  conceal(): void {
    this.#held = undefined;
    this.#board.takeDown(this.pin);
  }

  goOffline(): void {
    this.conceal();
    this.online = false;
    this.unsaved = true;
  }

  /** Holds new positions back until `setAccess`, and fails closed if that is slow to come. */
  distrustAccess(): void {
    this.#accessIsCurrent = false;
    this.#staleTimer ??= setTimeout(
      () => this.#board.setAudience(this.pin, Audience.NOBODY),
      STALE_AUDIENCE_MS,
    ).unref();
  }

  setAccess(access: DriverAccess): void {
    clearTimeout(this.#staleTimer);
    this.#staleTimer = undefined;
    const erased = this.#access !== undefined && this.#access.erasures !== access.erasures;
    this.#access = access;
    this.#accessIsCurrent = true;
    this.unsaved = true;

    this.#board.setCard(this.pin, access.card);
    this.#board.setAudience(this.pin, access.audience);
    if (erased || (this.#lastSeen && !access.audience.allowsPlace(this.#lastSeen.fix))) {
      this.#lastSeen = undefined;
      this.#board.takeDown(this.pin);
    }
    if (this.#held) this.#place(this.#held);
    this.#held = undefined;
  }

  /** Nothing at all is kept of a hidden driver. */
  toSave(): PresenceSave | undefined {
    if (!this.#access || this.#access.audience.hidden) return undefined;
    const seen = this.#lastSeen;
    return {
      user_id: this.pin.userId,
      epoch: this.#access.epoch,
      online: this.online,
      heard_at: new Date(this.heardAt),
      ...(seen && {
        lat: seen.fix.lat,
        lng: seen.fix.lng,
        heading: seen.fix.heading,
        updated_at: new Date(seen.time),
      }),
    };
  }

  #place(dated: DatedFix): void {
    const { audience } = this;
    if (!audience) {
      this.#held = dated;
    } else if (audience.allowsPlace(dated.fix)) {
      this.#lastSeen = dated;
      this.#board.place(this.pin, dated.fix, dated.time);
    } else {
      this.#board.takeDown(this.pin);
    }
  }
}
