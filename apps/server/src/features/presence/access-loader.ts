import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@car-meet-map/contract/time';
import type { Context } from '../context.ts';
import { loadAccess, type DriverAccess } from './access.ts';

const RETRY_AFTER_MS = SECOND;

/** Loads drivers' access one batch at a time, so that an old answer never follows a newer one. */
export class AccessLoader {
  readonly #context: Context;
  readonly #deliver: (userId: string, access: DriverAccess | undefined) => void;
  #wanted = new Set<string>();
  #nextBatch = Promise.withResolvers<void>();
  #loading = false;
  #stopped = false;

  /** `deliver` gets no access for a user who no longer exists. */
  constructor(
    context: Context,
    deliver: (userId: string, access: DriverAccess | undefined) => void,
  ) {
    this.#context = context;
    this.#deliver = deliver;
  }

  /** Settles after the first attempt. If that failed, attempts go on until one succeeds. */
  request(userId: string): Promise<void> {
    this.#wanted.add(userId);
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
    while (this.#wanted.size > 0 && !this.#stopped) {
      const [userIds, batch] = [[...this.#wanted], this.#nextBatch];
      this.#wanted = new Set();
      this.#nextBatch = Promise.withResolvers();
      const loaded = await this.#load(userIds);
      batch.resolve();
      if (!loaded) await sleep(RETRY_AFTER_MS, undefined, { ref: false });
    }
    this.#loading = false;
  }

  async #load(userIds: string[]): Promise<boolean> {
    try {
      const found = await loadAccess(this.#context.db, userIds);
      // A driver who is wanted again changed during the query, so this answer is already old.
      for (const id of userIds) if (!this.#wanted.has(id)) this.#deliver(id, found.get(id));
      return true;
    } catch (err) {
      if (!this.#stopped) this.#context.log.error({ err }, "drivers' audiences did not load");
      for (const id of userIds) this.#wanted.add(id);
      return false;
    }
  }
}
