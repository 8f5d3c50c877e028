import { sql } from 'kysely';
import type { Db } from './schema.ts';

export interface Tx {
  /** Use only this handle until the work returns: the embedded database has one connection. */
  db: Db;
  /** Runs after the work, as part of the transaction. */
  beforeCommit(step: () => Promise<unknown>): void;
  /** Runs once the changes are committed, and before the caller is answered. */
  afterCommit(effect: () => unknown): void;
}

export type Transact = <Result>(work: (tx: Tx) => Promise<Result>) => Promise<Result>;

/** An effect that fails is reported, and does not turn a committed write into an error. */
export function transactOn(db: Db, onEffectFailed: (error: unknown) => void): Transact {
  return async (work) => {
    const effects: (() => unknown)[] = [];
    const result = await db.transaction().execute(async (trx) => {
      const lastSteps: (() => Promise<unknown>)[] = [];
      const outcome = await work({
        db: trx,
        beforeCommit: (step) => void lastSteps.push(step),
        afterCommit: (effect) => void effects.push(effect),
      });
      for (const step of lastSteps) await step();
      return outcome;
    });
    for (const effect of effects) {
      try {
        await effect();
      } catch (error) {
        onEffectFailed(error);
      }
    }
    return result;
  };
}

/** Makes other transactions that name the same key wait until this one ends. */
export async function lock(tx: Tx, key: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`.execute(tx.db);
}

export function isUniqueViolation(error: unknown): boolean {
  return (error as { code?: string }).code === '23505';
}
