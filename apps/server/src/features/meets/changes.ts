/** The steps that several of the host's tools, and an operator's, are made of. */
import { sql, type Updateable } from 'kysely';
import { anyOf } from '../../db/conditions.ts';
import type { Schema } from '../../db/schema.ts';
import type { Tx } from '../../db/transaction.ts';
import type { Context } from '../context.ts';
import { newJoinCode } from '../join-codes.ts';
import { notifyGuests, retractNotices } from '../notices/notify.ts';
import { isOnAt, wasOnAtLastSweep } from './read.ts';
import { announceMeetChange, tellRoom } from './rooms.ts';

export async function changeMeets(
  context: Context,
  tx: Tx,
  meetIds: string[],
  changes: Updateable<Schema['meets']>,
): Promise<void> {
  await tx.db
    .updateTable('meets')
    .set((eb) => ({ ...changes, revision: eb('revision', '+', 1) }))
    .where('id', '=', anyOf(meetIds))
    .execute();
  // An invitation shows the current code, so it must not outlive the one it was sent with.
  if (changes.join_code !== undefined) await retractNotices(tx, meetIds, 'invitation');
  for (const meetId of meetIds) announceMeetChange(context, tx, meetId);
}

export function newMeetCode(tx: Tx): Promise<string> {
  const taken = tx.db.selectFrom('meets').select('id').where(wasOnAtLastSweep);
  return newJoinCode(tx, (code) => taken.where('join_code', '=', code).executeTakeFirst());
}

/** For meets that turn private. */
export async function admitThoseWhoAnswered(tx: Tx, meetIds: string[]): Promise<void> {
  await sql`
    insert into meet_access select meet_id, user_id from rsvps where meet_id = ${anyOf(meetIds)}
    on conflict do nothing
  `.execute(tx.db);
}

export async function callOff(
  context: Context,
  tx: Tx,
  meetIds: string[],
  actor_id: string | null,
): Promise<void> {
  await changeMeets(context, tx, meetIds, { status: 'cancelled' });
  await retractNotices(tx, meetIds, 'invitation');
  await notifyGuests(context, tx, meetIds, { type: 'cancelled', actor_id });
}

/** Before an account is deleted. From then on only their guests can see its meets. */
export async function cancelMeetsOf(context: Context, tx: Tx, hostId: string): Promise<void> {
  const meets = await tx.db
    .selectFrom('meets')
    .select(['id', isOnAt(context.clock.now()).as('on')])
    .where('host_id', '=', hostId)
    .forNoKeyUpdate()
    .execute();
  const all = meets.map(({ id }) => id);
  const stillOn = meets.filter(({ on }) => on).map(({ id }) => id);
  await admitThoseWhoAnswered(tx, all);
  await changeMeets(context, tx, all, { is_private: true, join_code: null });
  // With no actor, a cancellation's notice outlives the account.
  await callOff(context, tx, stillOn, null);
  await tx.db
    .updateTable('notices')
    .set({ actor_id: null })
    .where((eb) => eb.and({ actor_id: hostId, type: 'cancelled' }))
    .execute();
}

/** For an operator. Returns whether there was such a meet. */
export async function removeMeet(context: Context, tx: Tx, meetId: string): Promise<boolean> {
  const removed = await tx.db
    .deleteFrom('meets')
    .where('id', '=', meetId)
    .returning('id')
    .execute();
  tellRoom(context, tx, { meetId });
  return removed.length > 0;
}
