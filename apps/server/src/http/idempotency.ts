import { notFound } from '@car-meet-map/contract/errors';
import { DAY } from '@car-meet-map/contract/time';
import type { Db } from '../db/schema.ts';
import { lock, type Transact, type Tx } from '../db/transaction.ts';
import type { Context } from '../features/context.ts';
import { fromNow } from '../services/clock.ts';
import { digest } from '../services/secrets.ts';

const KEY_LIFETIME_MS = DAY;

export interface KeyedRequest {
  userId: string;
  key: string;
  url: string;
  body: Uint8Array;
  /** Only asks whether it has been sent. */
  isProbe: boolean;
}

/** Runs `respond` unless this user has already sent this key with this path and body. */
export async function respondOnce(
  { db, transact, clock }: Context,
  request: KeyedRequest,
  respond: (write: Transact) => unknown,
): Promise<unknown> {
  // Only the hash is kept. The random key in it stops anyone from guessing a body, such as a place.
  const key = digest(request.userId, request.key, request.url, request.body);

  async function findReply(within: Db): Promise<{ value: unknown } | undefined> {
    const row = await within
      .selectFrom('idempotent_replies')
      .select('reply')
      .where('key', '=', key)
      .where('expires_at', '>', clock.now())
      .executeTakeFirst();
    return row && { value: row.reply === null ? undefined : JSON.parse(row.reply) };
  }

  async function workOnce<Result>(tx: Tx, work: (tx: Tx) => Promise<Result>): Promise<Result> {
    await lock(tx, key);
    const raced = await findReply(tx.db);
    if (raced) return raced.value as Result;

    const result = await work(tx);
    const stored = {
      reply: JSON.stringify(result) ?? null,
      expires_at: fromNow(clock, KEY_LIFETIME_MS),
    };
    await tx.db
      .insertInto('idempotent_replies')
      .values({ key, user_id: request.userId, ...stored })
      .onConflict((conflict) => conflict.column('key').doUpdateSet(stored))
      .execute();
    return result;
  }

  const earlier = await findReply(db);
  if (!earlier && request.isProbe) throw notFound('request');
  return earlier ? earlier.value : respond((work) => transact((tx) => workOnce(tx, work)));
}
