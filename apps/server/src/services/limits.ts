import { tooSoon } from '@car-meet-map/contract/errors';
import { sql } from 'kysely';
import { lock, type Tx } from '../db/transaction.ts';
import { fromNow, type Clock } from './clock.ts';
import { digest } from './secrets.ts';

/** At most `max` uses per subject in any stretch of `windowMs`. */
export interface Limit {
  readonly name: string;
  readonly max: number;
  readonly windowMs: number;
  /** A sentence for the 429; the remaining wait is added to it. */
  readonly refusal: string;
}

/** Counted in the database, so a limit holds in a race, across processes and after a restart. */
export class Limits {
  readonly #clock: Clock;

  constructor(clock: Clock) {
    this.#clock = clock;
  }

  async spend(tx: Tx, limit: Limit, subject: string): Promise<void> {
    await this.check(tx, limit, subject);
    await this.count(tx, limit, subject);
  }

  /** Throws a 429 if the limit is used up. Holds off other checks until the transaction ends. */
  async check(tx: Tx, limit: Limit, subject: string): Promise<void> {
    const key = digest(limit.name, subject);
    await lock(tx, key);
    const now = this.#clock.now();
    const blocking = await tx.db
      .selectFrom('limit_uses')
      .select('expires_at')
      .where('key', '=', key)
      .where('expires_at', '>', now)
      .orderBy('expires_at', 'desc')
      .offset(limit.max - 1)
      .limit(1)
      .executeTakeFirst();
    if (blocking) throw tooSoon(limit.refusal, blocking.expires_at.getTime() - now.getTime());
  }

  /** To count a failure, commit first and throw afterwards: a rollback takes the count with it. */
  async count(tx: Tx, limit: Limit, subject: string): Promise<void> {
    const use = {
      key: digest(limit.name, subject),
      expires_at: fromNow(this.#clock, limit.windowMs),
    };
    await tx.db.insertInto('limit_uses').values(use).execute();
  }

  /** Gives back the latest use, when the server could not do what it was spent on. */
  async refund(tx: Tx, limit: Limit, subject: string): Promise<void> {
    const latest = tx.db
      .selectFrom('limit_uses')
      .select(sql`ctid`.as('ctid'))
      .where('key', '=', digest(limit.name, subject))
      .orderBy('expires_at', 'desc')
      .limit(1);
    await tx.db
      .deleteFrom('limit_uses')
      .where(sql`ctid`, '=', latest)
      .execute();
  }
}
