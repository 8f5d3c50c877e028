import { friendsChannel } from '@car-meet-map/contract/friends';
import { PRESENCE_EXPIRY_MS, presenceChannel, type Fix } from '@car-meet-map/contract/presence';
import { SECOND } from '@car-meet-map/contract/time';
import type { Context } from '../context.ts';
import { cameOnline, messageForUsers } from '../events.ts';
import type { Connection } from '../feature.ts';
import type { DriverAccess } from './access.ts';
import { AccessLoader } from './access-loader.ts';
import { Board } from './board.ts';
import { Driver } from './driver.ts';
import type { Area } from './exchange/areas.ts';
import { Claims } from './exchange/claims.ts';
import { PinMirror } from './exchange/mirror.ts';
import { PinPublisher } from './exchange/publisher.ts';
import type { Pin } from './pin.ts';
import { savePresence, type PresenceSave } from './stored.ts';

const UPKEEP_INTERVAL_MS = SECOND;
const SAVE_INTERVAL_MS = 5 * SECOND;

/** Building one statement holds up the sockets, so it is kept short. */
const SAVES_PER_STATEMENT = 1000;

/** Everyone who is live on this process, held in memory. No position costs a query. */
export class LiveDrivers {
  readonly board = new Board();
  readonly #context: Context;
  readonly #loader: AccessLoader;
  readonly #drivers = new Map<string, Driver>();
  readonly #byConnection = new Map<Connection, Driver>();
  /** The friends who were last told that a driver is online. */
  readonly #toldOnline = new Map<Driver, ReadonlySet<string>>();
  /** Only where there are other processes. */
  readonly #exchange?: { publisher: PinPublisher; mirror: PinMirror; claims: Claims };
  readonly #upkeepTimer: NodeJS.Timeout;
  #saving?: Promise<void>;
  #saveDueAt = 0;
  /** Went online or offline, which is saved ahead of the rest. */
  readonly #saveSoon = new Set<Driver>();

  constructor(context: Context) {
    this.#context = context;
    this.#loader = new AccessLoader(context, this.#drivers, (driver, access) =>
      this.#setAccess(driver, access),
    );
    this.#upkeepTimer = setInterval(() => this.#upkeep(), UPKEEP_INTERVAL_MS);
    const { relay } = context;
    this.#exchange = relay && {
      publisher: new PinPublisher(relay, this.board, this.#drivers),
      mirror: new PinMirror(context, relay, this.board, this.#drivers),
      claims: new Claims(context, relay.processId, this.#drivers, (driver) => this.#giveUp(driver)),
    };
  }

  /** Keeps other processes' pins in some areas on the board, until the returned function is called. */
  watchElsewhere(areas: () => Area[]): (() => void) | undefined {
    return this.#exchange?.mirror.watch(areas());
  }

  goLive(connection: Connection): void {
    const { userId } = connection;
    let driver = this.#drivers.get(userId);
    if (!driver) {
      driver = new Driver(this.board, userId);
      this.#drivers.set(userId, driver);
      void this.#loader.reload(userId);
    }
    if (driver.connection !== connection) this.#replaceConnection(driver);
    driver.connection = connection;
    driver.liveSince = this.#now();
    this.#byConnection.set(connection, driver);
    this.#exchange?.mirror.drop(userId);
    this.#exchange?.claims.claim([driver]);
    this.hear(connection);
  }

  /** A heartbeat or a position. From a socket that is not live, it changes nothing. */
  hear(connection: Connection, fix?: Fix): void {
    const driver = this.#byConnection.get(connection);
    if (!driver) return;
    const wasOnline = driver.online;
    if (fix) driver.move(fix, this.#now());
    else driver.hear(this.#now());
    if (!wasOnline) this.#announce(driver);
  }

  conceal(connection: Connection): void {
    this.#byConnection.get(connection)?.conceal();
    this.hear(connection);
  }

  goOffline(connection: Connection): void {
    const driver = this.#byConnection.get(connection);
    if (!driver) return;
    this.#byConnection.delete(connection);
    driver.connection = undefined;
    driver.goOffline();
    this.#announce(driver);
  }

  /** On this process, or on another that `watchElsewhere` was asked about. */
  pinOf(userId: string): Pin | undefined {
    const own = this.#drivers.get(userId);
    return own?.connection ? own.pin : this.#exchange?.mirror.pinOf(userId);
  }

  /** What the next save will store, for a caller that has checked the policy at this epoch. */
  unsavedState(userId: string, epoch: number): PresenceSave | undefined {
    const driver = this.#drivers.get(userId);
    const state = driver?.toSave();
    if (!driver || state?.epoch !== epoch) return undefined;
    return { ...state, online: state.online && !this.#hasExpired(driver, this.#now()) };
  }

  /** Saves every last position. */
  async stop(): Promise<void> {
    clearInterval(this.#upkeepTimer);
    this.#loader.stop();
    this.#exchange?.mirror.stop();
    this.#exchange?.publisher.flush();
    await this.#saving;
    await this.#save([...this.#drivers.values()]);
  }

  #now(): number {
    return this.#context.clock.now().getTime();
  }

  #hasExpired(driver: Driver, now: number): boolean {
    return now - driver.heardAt >= PRESENCE_EXPIRY_MS;
  }

  #replaceConnection({ connection }: Driver): void {
    if (!connection) return;
    connection.send(presenceChannel.message({ event: 'REPLACED' }));
    this.#byConnection.delete(connection);
  }

  /** The driver is live on another process now, which tells their friends and saves. */
  #giveUp(driver: Driver): void {
    this.#replaceConnection(driver);
    driver.conceal();
    this.#toldOnline.delete(driver);
    driver.unsaved = false;
    this.#drivers.delete(driver.pin.userId);
  }

  #setAccess(driver: Driver, access: DriverAccess | undefined): void {
    if (access) driver.setAccess(access);
    else if (driver.connection) this.goOffline(driver.connection);
    this.#announce(driver);
  }

  /** Tells friends of any difference between what they were last told and what they may know. */
  #announce(driver: Driver): void {
    const before = this.#toldOnline.get(driver) ?? new Set();
    const after = driver.online ? (driver.audience?.friends ?? before) : new Set<string>();
    const isNews = driver.online && driver.audience?.hidden === false;
    const { bus, log } = this.#context;
    const user_id = driver.pin.userId;
    const tell = (userIds: ReadonlySet<string>, online: boolean): Promise<void> | undefined => {
      if (userIds.size === 0) return undefined;
      const message = friendsChannel.message({ event: 'ONLINE', user_id, online });
      return bus.publish(messageForUsers, { userIds: [...userIds], message });
    };
    Promise.all([
      tell(after.difference(before), true),
      tell(before.difference(after), false),
      isNews && !this.#toldOnline.has(driver) && bus.publish(cameOnline, { userId: user_id }),
    ]).catch((err: unknown) => log.error({ err }, 'an online state was not passed on'));

    if (isNews) this.#toldOnline.set(driver, after);
    else if (after.size === 0) this.#toldOnline.delete(driver);
    this.#saveSoon.add(driver);
  }

  #upkeep(): void {
    const now = this.#now();
    for (const driver of this.#drivers.values()) {
      if (driver.online && this.#hasExpired(driver, now)) {
        driver.goOffline();
        this.#announce(driver);
      }
    }
    if (this.#saving) return;
    const allAreDue = now >= this.#saveDueAt;
    if (allAreDue) this.#saveDueAt = now + SAVE_INTERVAL_MS;
    const due = allAreDue ? [...this.#drivers.values()] : [...this.#saveSoon];
    this.#saveSoon.clear();
    this.#saving = this.#save(due).finally(() => (this.#saving = undefined));
  }

  async #save(drivers: Driver[]): Promise<void> {
    for (let start = 0; start < drivers.length; start += SAVES_PER_STATEMENT) {
      await this.#saveTogether(drivers.slice(start, start + SAVES_PER_STATEMENT));
    }
  }

  async #saveTogether(drivers: Driver[]): Promise<void> {
    const changed = drivers.filter((driver) => driver.unsaved);
    const saves = changed.flatMap((driver) => driver.toSave() ?? []);
    for (const driver of changed) driver.unsaved = false;
    try {
      if (saves.length > 0) await savePresence(this.#context.db, saves);
    } catch (err) {
      this.#context.log.error({ err }, 'last positions were not saved');
      for (const driver of changed) driver.unsaved = true;
    }
    for (const driver of changed) {
      const { userId } = driver.pin;
      const isDone = !driver.connection && !driver.unsaved;
      if (isDone && this.#drivers.get(userId) === driver) this.#drivers.delete(userId);
    }
  }
}
