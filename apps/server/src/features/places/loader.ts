import { sql } from 'kysely';
import type { Db } from '../../db/schema.ts';
import type { Regions } from '../../geo/regions.ts';

/** Small enough that other queries get their turn on the embedded database. */
const BATCH = 2000;

/**
 * Copies the regions' places into Postgres, and drops those of regions that are gone. `region add`
 * cannot do it, because a running server holds the embedded database. It resumes where it stopped.
 */
export async function loadPlaces(db: Db, regions: Regions, stopping: AbortSignal): Promise<void> {
  const ids = regions
    .list()
    .map(({ id }) => id)
    .reverse();
  await db
    .insertInto('place_sets')
    .values(ids.map((id) => ({ id })))
    .onConflict((c) => c.doNothing())
    .execute();
  const pending = await db
    .selectFrom('place_sets')
    .select('id')
    .where('complete', '=', false)
    .execute();

  for (const id of ids.filter((each) => pending.some((set) => set.id === each))) {
    let { last } = await db
      .selectFrom('places')
      .select(sql<number>`coalesce(max(number), 0)`.as('last'))
      .where('set_id', '=', id)
      .executeTakeFirstOrThrow();
    for (let batch; (batch = regions.places(id, last, BATCH)).length > 0; last += batch.length) {
      if (stopping.aborted) return;
      await sql`
        insert into places
        select ${id}, rowid, label, words, point(lng, lat)
        from json_to_recordset(${JSON.stringify(batch)}::text::json)
          as (rowid int, label text, words text, lat float8, lng float8)
        on conflict do nothing
      `.execute(db);
    }
    await db.updateTable('place_sets').set({ complete: true }).where('id', '=', id).execute();
    await sql`analyze places`.execute(db);
  }
  await db.deleteFrom('place_sets').where('id', 'not in', ids).execute();
}
