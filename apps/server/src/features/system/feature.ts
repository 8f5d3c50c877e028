import { getConfig, getHealth, type ServerConfig } from '@car-meet-map/contract/config';
import { unavailable } from '@car-meet-map/contract/errors';
import { sql } from 'kysely';
import type { Context } from '../context.ts';
import { handle, type Feature } from '../feature.ts';

export function systemFeature({ db, clock }: Context, config: () => ServerConfig): Feature {
  return {
    endpoints: [
      handle(getConfig, config),

      handle(getHealth, async () => {
        await sql`select 1`.execute(db).catch((cause: unknown) => {
          throw unavailable('The database is not answering.', cause);
        });
        return { ok: true };
      }),
    ],

    async sweep() {
      for (const table of ['limit_uses', 'idempotent_replies'] as const) {
        await db.deleteFrom(table).where('expires_at', '<=', clock.now()).execute();
      }
    },
  };
}
