import { conflict } from '@car-meet-map/contract/errors';
import type { Me, MeInput } from '@car-meet-map/contract/users';
import type { Db } from '../../db/schema.ts';
import { isUniqueViolation, type Tx } from '../../db/transaction.ts';
import { cardColumn, flattenCard } from '../../db/user-card.ts';
import type { Context } from '../context.ts';
import { announceSettingsChange } from '../events.ts';
import type { Caller, Sendable } from '../feature.ts';
import { erasePosition } from '../presence/stored.ts';
import { zonesOf } from '../zones/zones.ts';
import { setPushToken } from './sessions.ts';

export async function readMe(db: Db, userId: string): Promise<Sendable<Me>> {
  const row = await db
    .selectFrom('users')
    .select([cardColumn, 'email', 'contact_line', 'visibility', 'primary_vehicle_id', 'created_at'])
    .select(['contact_friends_only', 'zone_offered'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  return { ...flattenCard(row), zones: await zonesOf(db, userId) };
}

export async function changeMe(
  context: Context,
  tx: Tx,
  { userId, sessionId }: Caller,
  { push_token, ...changes }: MeInput,
): Promise<void> {
  if (push_token !== undefined) await setPushToken(tx, sessionId, push_token || null);
  if (Object.keys(changes).length === 0) return;

  await tx.db
    .updateTable('users')
    .set({ ...changes, contact_line: changes.contact_line === '' ? null : changes.contact_line })
    .where('id', '=', userId)
    .execute()
    .catch((error: unknown) => {
      const taken = 'That username is taken.';
      throw isUniqueViolation(error) ? conflict(taken, { username: taken }) : error;
    });
  if (changes.visibility === 'hidden') await erasePosition(tx, userId);
  announceSettingsChange(context, tx, userId);
}
