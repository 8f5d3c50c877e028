import { DAY, HOUR } from '@car-meet-map/contract/time';
import { anyOf } from '../../db/conditions.ts';
import type { Db } from '../../db/schema.ts';
import { lock, type Tx } from '../../db/transaction.ts';
import { fromNow } from '../../services/clock.ts';
import { digest, randomSecret } from '../../services/secrets.ts';
import type { Context } from '../context.ts';
import { sessionsEnded } from '../events.ts';
import type { Caller } from '../feature.ts';

const IDLE_LIFETIME_MS = 90 * DAY;

/** Recording every use would turn each read into a write. */
const RECORD_USE_EVERY_MS = HOUR;

export async function startSession({ clock }: Context, tx: Tx, userId: string): Promise<string> {
  const token = randomSecret(32);
  await tx.db
    .insertInto('sessions')
    .values({ user_id: userId, token_hash: digest(token), last_used_at: clock.now() })
    .execute();
  return token;
}

export type FindCaller = (token: string) => Promise<Caller | null>;

export async function findCaller({ db, clock }: Context, token: string): Promise<Caller | null> {
  const session = await db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.user_id')
    .select(['sessions.id', 'user_id', 'username', 'last_used_at'])
    .where('token_hash', '=', digest(token))
    .where('last_used_at', '>', fromNow(clock, -IDLE_LIFETIME_MS))
    .executeTakeFirst();
  if (!session) return null;

  if (session.last_used_at < fromNow(clock, -RECORD_USE_EVERY_MS)) {
    await db
      .updateTable('sessions')
      .set({ last_used_at: clock.now() })
      .where('id', '=', session.id)
      .execute();
  }
  return { userId: session.user_id, sessionId: session.id, isMember: session.username !== null };
}

/** Signs out one device or all of a user's. Push tokens go with the rows. */
export async function endSessions(
  { bus }: Context,
  tx: Tx,
  { userId, sessionId }: { userId: string; sessionId?: string },
): Promise<void> {
  const ended = await tx.db
    .deleteFrom('sessions')
    .where((eb) => eb.and({ user_id: userId, id: sessionId }))
    .returning('id')
    .execute();
  const sessionIds = ended.map(({ id }) => id);
  bus.revoke(tx, sessionsEnded, { userId, sessionIds });
}

export async function endedAmong(db: Db, sessionIds: string[]): Promise<Set<string>> {
  const current = await db
    .selectFrom('sessions')
    .select('id')
    .where('id', '=', anyOf(sessionIds))
    .execute();
  return new Set(sessionIds).difference(new Set(current.map(({ id }) => id)));
}

/** A token has one owner: whoever last registered it on that phone. */
export async function setPushToken(tx: Tx, sessionId: string, token: string | null): Promise<void> {
  const sessions = tx.db.updateTable('sessions');
  if (token) {
    await lock(tx, token);
    await sessions.set({ push_token: null }).where('push_token', '=', token).execute();
  }
  await sessions.set({ push_token: token }).where('id', '=', sessionId).execute();
}

export async function deleteIdleSessions({ db, clock }: Context): Promise<void> {
  const oldest = fromNow(clock, -IDLE_LIFETIME_MS);
  await db.deleteFrom('sessions').where('last_used_at', '<=', oldest).execute();
}
