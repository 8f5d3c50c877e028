import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@car-meet-map/contract/time';
import { revocationLink } from '../../services/bus.ts';
import type { Context } from '../context.ts';
import { driversChanged } from '../events.ts';
import { loadAccess, type DriverAccess } from './access.ts';
import type { Driver } from './driver.ts';

const RETRY_AFTER_MS = SECOND;

/** Gets no access for a user who no longer exists. */
type Deliver = (driver: Driver, access: DriverAccess | undefined) => void;

/**
 * Keeps some drivers' access current. It loads one batch at a time, so that an old answer never
 * follows a newer one.
 */
export class AccessLoader {
  readonly #context: Context;
  readonly #drivers: ReadonlyMap<string, Driver>;
  readonly #deliver: Deliver;
  #wanted = new Set<string>();
  #nextBatch = Promise.withResolvers<void>();
  #loading = false;
  #stopped = false;
  #hearsRevocations = true;

  constructor(context: Context, drivers: ReadonlyMap<string, Driver>, deliver: Deliver) {
    this.#context = context;
    this.#drivers = drivers;
    this.#deliver = deliver;
    context.bus.subscribe(driversChanged, ({ userIds }) =>
      Promise.all(userIds.map((userId) => this.reload(userId))),
    );
    context.bus.subscribe(revocationLink, ({ up }) => {
      this.#hearsRevocations = up;
      for (const userId of drivers.keys()) void this.reload(userId);
    });
  }

  /** Settles after the first attempt. If that failed, attempts go on until one succeeds. */
  reload(userId: string): Promise<void> {
    const driver = this.#drivers.get(userId);
    driver?.distrustAccess();
    if (driver) this.#wanted.add(userId);
    if (!driver || !this.#hearsRevocations) return Promise.resolve();
    const { promise } = this.#nextBatch;
    if (!this.#loading) void this.#loadAll();
    return promise;
  }

  stop(): void {
    this.#stopped = true;
    this.#nextBatch.resolve();
  }

  async #loadAll(): Promise<void> {
    this.#loading = true;
    while (this.#wanted.size > 0 && this.#hearsRevocations && !this.#stopped) {
      const [userIds, batch] = [[...this.#wanted], this.#nextBatch];
      this.#wanted = new Set();
      this.#nextBatch = Promise.withResolvers();
      const loaded = await this.#load(userIds);
      batch.resolve();
      if (!loaded) await sleep(RETRY_AFTER_MS, undefined, { ref: false });
    }
    this.#loading = false;
    if (!this.#hearsRevocations) this.#releaseWaiting();
  }

  #releaseWaiting(): void {
    this.#nextBatch.resolve();
    this.#nextBatch = Promise.withResolvers();
  }

  async #load(userIds: string[]): Promise<boolean> {
    try {
      const found = await loadAccess(this.#context.db, userIds);
      for (const id of userIds) {
        const driver = this.#drivers.get(id);
        // A driver who is wanted again changed during the query, so this answer is already old.
        if (driver && !this.#wanted.has(id)) this.#deliver(driver, found.get(id));
      }
      return true;
    } catch (err) {
      if (!this.#stopped) this.#context.log.error({ err }, "drivers' audiences did not load");
      for (const id of userIds) this.#wanted.add(id);
      return false;
    }
  }
}
