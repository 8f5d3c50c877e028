/** What an operator can do to a driver, and to what they have published. */
import { sql } from 'kysely';
import type { Tx } from '../../db/transaction.ts';
import { announceStanding } from '../account-data/standing.ts';
import { endSessions } from '../accounts/sessions.ts';
import type { Context } from '../context.ts';
import { endCruises } from '../cruises/changes.ts';
import { erasePosition } from '../presence/stored.ts';
import { switchAvatar } from '../profiles/avatars.ts';
import { vehiclesFolder } from '../profiles/garage.ts';

/** Nothing of theirs is deleted but the position. The policy hides the rest until it is lifted. */
export async function suspend(context: Context, tx: Tx, userId: string): Promise<void> {
  await setSuspension(context, tx, userId, context.clock.now());
  await erasePosition(tx, userId);
  await endSessions(context, tx, { userId });
}

export function reinstate(context: Context, tx: Tx, userId: string): Promise<void> {
  return setSuspension(context, tx, userId, null);
}

async function setSuspension(
  context: Context,
  tx: Tx,
  userId: string,
  suspended_at: Date | null,
): Promise<void> {
  await tx.db.updateTable('users').set({ suspended_at }).where('id', '=', userId).execute();
  await announceStanding(context, tx, userId);
}

/** Takes away the avatar, the contact line and the garage. */
export async function clearProfile(context: Context, tx: Tx, userId: string): Promise<void> {
  await tx.db.updateTable('users').set({ contact_line: null }).where('id', '=', userId).execute();
  await tx.db.deleteFrom('vehicles').where('owner_id', '=', userId).execute();
  await switchAvatar(context, tx, userId, null);
  tx.afterCommit(() => context.files.remove(vehiclesFolder(userId)));
}

/** Returns whether there was such a route. A cruise holds a copy of its route, so it ends too. */
export async function removeRoute(context: Context, tx: Tx, routeId: string): Promise<boolean> {
  await endCruises(context, tx, sql`route_id = ${routeId}`);
  const removal = tx.db.deleteFrom('routes').where('id', '=', routeId);
  return (await removal.executeTakeFirstOrThrow()).numDeletedRows > 0n;
}
