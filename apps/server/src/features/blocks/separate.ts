import { sql } from 'kysely';
import type { Tx } from '../../db/transaction.ts';
import type { Context } from '../context.ts';
import { takeOutOfCruises } from '../cruises/changes.ts';
import { dropGuest, shutOut } from '../meets/guests.ts';

/** The policy hides all this while the block lasts. It is deleted so that unblocking restores none. */
export async function separate(
  context: Context,
  tx: Tx,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  const eitherWay = sql`((${blockerId}, ${blockedId}), (${blockedId}, ${blockerId}))`;
  const visits = await tx.db
    .selectFrom('guests')
    .innerJoin('meets', 'meets.id', 'meet_id')
    .select(['meet_id', 'user_id'])
    .where(sql<boolean>`(host_id, user_id) in ${eitherWay}`)
    .execute();
  const visitedBy = (guestId: string): string[] =>
    visits.filter(({ user_id }) => user_id === guestId).map(({ meet_id }) => meet_id);
  await shutOut(context, tx, visitedBy(blockedId), blockedId);
  await dropGuest(context, tx, visitedBy(blockerId), blockerId);
  await takeOutOfCruises(context, tx, blockedId, sql`leader_id = ${blockerId}`, { removed: true });
  await takeOutOfCruises(context, tx, blockerId, sql`leader_id = ${blockedId}`, { removed: false });
  await sql`delete from notices where (user_id, actor_id) in ${eitherWay}`.execute(tx.db);
}
