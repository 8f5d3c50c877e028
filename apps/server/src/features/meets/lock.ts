/** Every change to a meet starts here, so that racing changes take turns and see each other. */
import { conflict, forbidden } from '@car-meet-map/contract/errors';
import type { Tx } from '../../db/transaction.ts';
import type { Context } from '../context.ts';
import { readMeet, type MeetRow } from './read.ts';

export async function lockMeet(
  { clock }: Context,
  tx: Tx,
  userId: string,
  meetId: string,
): Promise<MeetRow> {
  await tx.db.selectFrom('meets').select('id').where('id', '=', meetId).forNoKeyUpdate().execute();
  return readMeet(tx.db, userId, meetId, clock.now());
}

export async function lockOwnMeet(
  context: Context,
  tx: Tx,
  userId: string,
  meetId: string,
): Promise<MeetRow> {
  const meet = await lockMeet(context, tx, userId, meetId);
  if (meet.host_id !== userId) throw forbidden('Only the host can do that.');
  return meet;
}

export function stillOn(meet: MeetRow): MeetRow {
  if (meet.status === 'cancelled') throw conflict('This meet was cancelled.');
  if (meet.status === 'ended') throw conflict('This meet has ended.');
  return meet;
}
