import type { LatLng } from '@car-meet-map/contract/geometry';
import { SECOND } from '@car-meet-map/contract/time';
import { processFound, processLost } from '../../../services/bus.ts';
import type { Relay } from '../../../services/cluster/relay.ts';
import type { Context } from '../../context.ts';
import { AccessLoader } from '../access-loader.ts';
import type { Board } from '../board.ts';
import { Driver } from '../driver.ts';
import type { Pin } from '../pin.ts';
import type { Area } from './areas.ts';
import { Interests } from './interests.ts';
import type { PinNews } from './messages.ts';

const PRUNE_EVERY_MS = 5 * SECOND;

class MirroredDriver extends Driver {
  from = '';
  place: LatLng & { time: number } = { lat: 0, lng: 0, time: 0 };
}

/**
 * Puts other processes' drivers on this one's board, where its viewers are looking. Only positions
 * come over NATS. Who may see each is loaded from the database here, as for any other driver.
 */
export class PinMirror {
  readonly #board: Board;
  readonly #own: ReadonlyMap<string, Driver>;
  readonly #drivers = new Map<string, MirroredDriver>();
  readonly #heardProcesses = new Set<string>();
  readonly #interests: Interests;
  readonly #loader: AccessLoader;
  readonly #pruneTimer: NodeJS.Timeout;

  constructor(context: Context, relay: Relay, board: Board, own: ReadonlyMap<string, Driver>) {
    this.#board = board;
    this.#own = own;
    this.#interests = new Interests(relay, (news) => this.#hear(news));
    this.#loader = new AccessLoader(context, this.#drivers, (driver, access) =>
      access ? driver.setAccess(access) : this.drop(driver.pin.userId),
    );
    this.#pruneTimer = setInterval(() => {
      if (!this.#interests.prune()) return;
      this.#dropWhere(({ pin, place }) => !this.#interests.includes(pin.userId, place));
    }, PRUNE_EVERY_MS);

    context.bus.subscribe(processFound, ({ id }) => {
      this.#heardProcesses.add(id);
      this.#interests.askAgain(id);
    });
    context.bus.subscribe(processLost, ({ id }) => {
      this.#heardProcesses.delete(id);
      this.#dropWhere(({ from }) => from === id);
    });
  }

  /** Keeps the pins in these areas on the board, until the returned function is called. */
  watch(areas: Area[]): () => void {
    return this.#interests.hold(areas);
  }

  pinOf(userId: string): Pin | undefined {
    return this.#drivers.get(userId)?.pin;
  }

  drop(userId: string): void {
    this.#drivers.get(userId)?.conceal();
    this.#drivers.delete(userId);
  }

  stop(): void {
    clearInterval(this.#pruneTimer);
    this.#loader.stop();
  }

  #hear({ from, userId, place }: PinNews): void {
    if (!this.#heardProcesses.has(from) || this.#own.get(userId)?.connection) return;
    const known = this.#drivers.get(userId);
    // The process that a driver has just left may still have something to say.
    if (known && known.from !== from && (!place || place.time < known.place.time)) return;
    if (!place || !this.#interests.includes(userId, place)) return this.drop(userId);

    const driver = known ?? this.#add(userId);
    const { lat, lng, time } = driver.place;
    const isRepeat = time === place.time && lat === place.lat && lng === place.lng;
    driver.from = from;
    driver.place = place;
    if (!isRepeat || !driver.pin.cell) driver.move(place, place.time);
  }

  #add(userId: string): MirroredDriver {
    const driver = new MirroredDriver(this.#board, userId);
    this.#drivers.set(userId, driver);
    void this.#loader.reload(userId);
    return driver;
  }

  #dropWhere(test: (driver: MirroredDriver) => boolean): void {
    for (const [userId, driver] of this.#drivers) if (test(driver)) this.drop(userId);
  }
}
