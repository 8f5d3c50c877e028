import { encodeCard } from '@car-meet-map/contract/pin-codec';
import type { Pin as PinMessage, PinCard } from '@car-meet-map/contract/presence';
import { Audience } from '../../policy/audience.ts';
import type { Cell } from './cell.ts';

const NO_CARD: PinCard = { username: '', photo_url: null, vehicle_type: null, simulated: false };

/**
 * A live driver's place on the map. Only the board changes it. Every change is stamped with the
 * board's revision, which is how a viewer finds what it has not been sent yet.
 */
export class Pin {
  readonly userId: string;
  /** The small number that stands for this pin in the compact encoding. */
  readonly slot: number;
  /** The revision of the latest change of any kind. */
  revision = 0;
  /** After this revision it has only moved, and only within its cell. */
  settledIn = 0;
  /** Undefined while the pin is down. */
  cell: Cell | undefined = undefined;
  indexInCell = 0;
  audience = Audience.NOBODY;

  lat = 0;
  lng = 0;
  updatedAt = 0;

  /** The position in the compact encoding's units, and the step that led to it. */
  latUnits = 0;
  lngUnits = 0;
  latStep = 0;
  lngStep = 0;
  movedIn = 0;
  /** Only a viewer that is up to date with this revision knows where the step began. */
  stepFrom = 0;

  card = NO_CARD;
  cardChangedIn = 0;

  /** Encodings are made on first use, and shared by all viewers. */
  #encodedCard?: { of: PinCard; bytes: Uint8Array };
  #json?: { revision: number; text: string };

  constructor(userId: string, slot: number) {
    this.userId = userId;
    this.slot = slot;
  }

  get encodedCard(): Uint8Array {
    if (this.#encodedCard?.of !== this.card) {
      this.#encodedCard = { of: this.card, bytes: encodeCard(this.userId, this.card) };
    }
    return this.#encodedCard.bytes;
  }

  /** A `Pin` of the contract. */
  get json(): string {
    if (this.#json?.revision !== this.revision) {
      const { userId: user_id, lat, lng, card } = this;
      const updated_at = new Date(this.updatedAt).toISOString();
      const message: PinMessage = { user_id, lat, lng, online: true, updated_at, ...card };
      this.#json = { revision: this.revision, text: JSON.stringify(message) };
    }
    return this.#json.text;
  }
}
