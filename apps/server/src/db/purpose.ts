import { OperatorError } from '../operator-error.ts';
import type { Db } from './schema.ts';

/** DATABASE_URL could otherwise put simulated drivers among a club's real ones. */
export async function refuseMixingDemoData(db: Db, demo: boolean): Promise<void> {
  const first = await db
    .selectFrom('users')
    .select('simulated')
    .orderBy('simulated', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (!first || first.simulated === demo) return;
  throw new OperatorError(
    demo
      ? 'This database holds real accounts. Give the demo an empty one, or unset DATABASE_URL.'
      : "This database holds the demo's simulated drivers. Give `serve` one of its own.",
  );
}
