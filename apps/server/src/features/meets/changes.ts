/** The steps that several of the host's tools, and an operator's, are made of. */
import type { NoticeType } from '@car-meet-map/contract/notices';
import { sql, type Updateable } from 'kysely';
import type { Schema } from '../../db/schema.ts';
import type { Tx } from '../../db/transaction.ts';
import type { Context } from '../context.ts';
import { newJoinCode } from '../join-codes.ts';
import { notify, retractNotices } from '../notices/notify.ts';
import { isOnAt, wasOnAtLastSweep } from './read.ts';
import { announceMeetChange, tellRoom } from './rooms.ts';

export async function changeMeet(
  context: Context,
  tx: Tx,
  meetId: string,
  changes: Updateable<Schema['meets']>,
): Promise<void> {
  await tx.db
    .updateTable('meets')
    .set((eb) => ({ ...changes, revision: eb('revision', '+', 1) }))
    .where('id', '=', meetId)
    .execute();
  // An invitation shows the current code, so it must not outlive the one it was sent with.
  if (changes.join_code !== undefined) await retractNotices(tx, meetId, 'invitation');
  announceMeetChange(context, tx, meetId);
}

export function newMeetCode(tx: Tx): Promise<string> {
  const taken = tx.db.selectFrom('meets').select('id').where(wasOnAtLastSweep);
  return newJoinCode(tx, (code) => taken.where('join_code', '=', code).executeTakeFirst());
}

/** Replaces any earlier notice of the same type. */
export async function tellGuests(
  context: Context,
  tx: Tx,
  { id, host_id }: { id: string; host_id: string | null },
  type: NoticeType,
): Promise<void> {
  await retractNotices(tx, id, type);
  const guests = sql`(select user_id from guests where meet_id = ${id})`;
  await notify(context, tx, guests, { type, meet_id: id, actor_id: host_id });
}

/** For a meet that turns private. */
export async function admitThoseWhoAnswered(tx: Tx, meetId: string): Promise<void> {
  await sql`
    insert into meet_access select meet_id, user_id from rsvps where meet_id = ${meetId}
    on conflict do nothing
  `.execute(tx.db);
}

export async function callOff(
  context: Context,
  tx: Tx,
  meet: { id: string; host_id: string | null },
): Promise<void> {
  await changeMeet(context, tx, meet.id, { status: 'cancelled' });
  await retractNotices(tx, meet.id, 'invitation');
  await tellGuests(context, tx, meet, 'cancelled');
}

/** Before an account is deleted. From then on only their guests can see its meets. */
export async function cancelMeetsOf(context: Context, tx: Tx, hostId: string): Promise<void> {
  const meets = await tx.db
    .selectFrom('meets')
    .select(['id', isOnAt(context.clock.now()).as('on')])
    .where('host_id', '=', hostId)
    .forNoKeyUpdate()
    .execute();
  for (const { id, on } of meets) {
    await admitThoseWhoAnswered(tx, id);
    await changeMeet(context, tx, id, { is_private: true, join_code: null });
    // With no actor, the notice outlives the account.
    if (on) await callOff(context, tx, { id, host_id: null });
  }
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
