import type { PinCard } from '@car-meet-map/contract/presence';
import { anyOf } from '../../db/conditions.ts';
import type { Db } from '../../db/schema.ts';
import { cardColumn } from '../../db/user-card.ts';
import { Audience, audienceFacts } from '../../policy/audience.ts';

/** All that the map needs from the database about one driver. */
export interface DriverAccess {
  audience: Audience;
  card: PinCard;
  /** See the presence table. */
  epoch: number;
  erasures: number;
}

/** One statement, so that the audience and the epoch are from the same moment. */
export async function loadAccess(db: Db, userIds: string[]): Promise<Map<string, DriverAccess>> {
  const rows = await db
    .selectFrom('users')
    .innerJoin('presence', 'presence.user_id', 'users.id')
    .select([cardColumn, audienceFacts.as('facts'), 'epoch', 'erasures'])
    .where('users.id', '=', anyOf(userIds))
    .execute();
  return new Map(
    rows.map(({ card: { id, ...card }, facts, ...counts }) => [
      id,
      { card, ...counts, audience: new Audience(facts) },
    ]),
  );
}
