import { randomInt } from 'node:crypto';
import { ApiError } from '@car-meet-map/contract/errors';
import { JOIN_CODE_ALPHABET, JOIN_CODE_LENGTH } from '@car-meet-map/contract/join-code';
import { MINUTE } from '@car-meet-map/contract/time';
import type { Db } from '../db/schema.ts';
import { lock, type Tx } from '../db/transaction.ts';
import type { Limit } from '../services/limits.ts';
import type { Context } from './context.ts';

/** Meets and cruises share these, so that neither can be used to guess at the other. */
const WRONG_CODES_PER_USER: Limit = {
  name: 'wrong join codes per user',
  max: 5,
  windowMs: 15 * MINUTE,
  refusal: 'Too many wrong codes.',
};
const WRONG_CODES_PER_NETWORK: Limit = {
  name: 'wrong join codes per network',
  max: 200,
  windowMs: 15 * MINUTE,
  refusal: 'Too many wrong codes were tried from your network.',
};

/** A code that is free, and stays so until the transaction ends. */
export async function newJoinCode(
  tx: Tx,
  isTaken: (code: string) => Promise<unknown>,
): Promise<string> {
  const letter = (): string => JOIN_CODE_ALPHABET.charAt(randomInt(JOIN_CODE_ALPHABET.length));
  const code = Array.from({ length: JOIN_CODE_LENGTH }, letter).join('');
  await lock(tx, `join code ${code}`);
  return (await isTaken(code)) ? newJoinCode(tx, isTaken) : code;
}

export function wrongJoinCode(thing: string): ApiError {
  const message = `No ${thing} found for that code`;
  return new ApiError(404, 'not_found', message, { fields: { code: message } });
}

/** Looks a code up in a transaction of its own, so that a miss stays counted. Call it before `write`. */
export async function tryJoinCode<Found>(
  { transact, limits }: Context,
  { userId, address }: { userId: string; address: string },
  thing: string,
  find: (db: Db) => Promise<Found | undefined>,
): Promise<Found> {
  const counters = [
    [WRONG_CODES_PER_USER, userId],
    [WRONG_CODES_PER_NETWORK, address],
  ] as const;
  const found = await transact(async (tx) => {
    for (const [limit, subject] of counters) await limits.check(tx, limit, subject);
    const match = await find(tx.db);
    if (!match) for (const [limit, subject] of counters) await limits.count(tx, limit, subject);
    return match;
  });
  if (!found) throw wrongJoinCode(thing);
  return found;
}
