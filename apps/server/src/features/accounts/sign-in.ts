import { randomInt } from 'node:crypto';
import { CODE_DIGITS } from '@car-meet-map/contract/auth';
import { ApiError, invalidField, unavailable } from '@car-meet-map/contract/errors';
import { DAY, HOUR, MINUTE } from '@car-meet-map/contract/time';
import type { Tx } from '../../db/transaction.ts';
import { fromNow } from '../../services/clock.ts';
import type { Limit } from '../../services/limits.ts';
import type { Mail } from '../../services/mail.ts';
import { digest } from '../../services/secrets.ts';
import type { Context } from '../context.ts';
import { startSession } from './sessions.ts';

const CODE_LIFETIME_MINUTES = 10;
const TRIES_PER_CODE = 5;

const CODES_PER_EMAIL: Limit = {
  name: 'codes per email',
  max: 5,
  windowMs: HOUR,
  refusal: 'Too many codes were sent to this address.',
};

const WRONG_TRIES_PER_EMAIL: Limit = {
  name: 'wrong codes per email',
  max: 20,
  windowMs: DAY,
  refusal: 'Too many wrong codes were tried for this address.',
};

/** Loose, because a whole meet can be behind one carrier's address. */
const CODES_PER_NETWORK: Limit = {
  name: 'codes per network',
  max: 1000,
  windowMs: HOUR,
  refusal: 'Too many codes were requested from your network.',
};

/** Does the same whether or not the address has an account. */
export async function sendCode(context: Context, email: string, address: string): Promise<void> {
  const { transact, limits, mailer, clock, db } = context;
  await transact(async (tx) => {
    await limits.spend(tx, CODES_PER_EMAIL, email);
    await limits.spend(tx, CODES_PER_NETWORK, address);
  });

  const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
  const stored = {
    code_hash: digest(email, code),
    wrong_tries: 0,
    expires_at: fromNow(clock, CODE_LIFETIME_MINUTES * MINUTE),
  };
  await db
    .insertInto('sign_in_codes')
    .values({ email_hash: digest(email), ...stored })
    .onConflict((conflict) => conflict.column('email_hash').doUpdateSet(stored))
    .execute();

  try {
    await mailer.send(codeMail(email, code));
  } catch (cause) {
    await transact((tx) => limits.refund(tx, CODES_PER_EMAIL, email));
    throw unavailable(
      "We couldn't send the email. Check the address, or try again shortly.",
      cause,
    );
  }
}

function codeMail(to: string, code: string): Mail {
  return {
    to,
    subject: `${code} is your Car Meet Map code`,
    text: [
      `Your sign-in code is ${code}`,
      `It works once, for ${CODE_LIFETIME_MINUTES} minutes.`,
      "If you didn't ask for it, you can ignore this email.",
    ].join('\n\n'),
  };
}

export async function redeemCode(
  context: Context,
  email: string,
  code: string,
): Promise<{ token: string; userId: string }> {
  const signedIn = await context.transact(async (tx) => {
    if (!(await takeCode(context, tx, email, code))) return undefined;
    const userId = await findOrCreateUser(context, tx, email);
    return { userId, token: await startSession(context, tx, userId) };
  });
  // Thrown after the commit, so that the wrong try stays counted.
  if (!signedIn) {
    throw invalidField('code', 'That code is wrong or has expired. Check it, or get a new one.');
  }
  return signedIn;
}

async function takeCode(context: Context, tx: Tx, email: string, code: string): Promise<boolean> {
  const { limits, clock } = context;
  await limits.check(tx, WRONG_TRIES_PER_EMAIL, email);
  const taken = await tx.db
    .deleteFrom('sign_in_codes')
    .where('email_hash', '=', digest(email))
    .where('code_hash', '=', digest(email, code))
    .where('wrong_tries', '<', TRIES_PER_CODE)
    .where('expires_at', '>', clock.now())
    .executeTakeFirstOrThrow();
  if (taken.numDeletedRows > 0n) return true;

  await tx.db
    .updateTable('sign_in_codes')
    .set((eb) => ({ wrong_tries: eb('wrong_tries', '+', 1) }))
    .where('email_hash', '=', digest(email))
    .execute();
  await limits.count(tx, WRONG_TRIES_PER_EMAIL, email);
  return false;
}

async function findOrCreateUser({ clock }: Context, { db }: Tx, email: string): Promise<string> {
  const existing = await db
    .selectFrom('users')
    .select(['id', 'suspended_at'])
    .where('email', '=', email)
    // A suspension that is being committed must either be seen here, or end the new session.
    .forShare()
    .executeTakeFirst();
  if (existing?.suspended_at) {
    throw new ApiError(
      403,
      'suspended',
      'This account is suspended. Ask whoever runs this server.',
    );
  }
  if (existing) return existing.id;

  const { id } = await db
    .insertInto('users')
    .values({ email, created_at: clock.now() })
    .returning('id')
    .executeTakeFirstOrThrow();
  await db.insertInto('presence').values({ user_id: id }).execute();
  return id;
}

export async function deleteExpiredCodes({ db, clock }: Context): Promise<void> {
  await db.deleteFrom('sign_in_codes').where('expires_at', '<=', clock.now()).execute();
}
