import { sql } from 'drizzle-orm';

import { withWriteLock } from '../db/locks';
import type { Db } from '../db/open';
import { launches } from '../db/schema';
import { forgetAllSearches } from '../launches/cache';
import type { OsmLaunch, Plan } from './plan';

// Small enough that a running server's requests wait only briefly for the write lock.
const BATCH_SIZE = 2000;

type Loaded = { added: number; updated: number; withdrawn: number };

/** One JSON parameter, since building a placeholder for each value takes longer than the insert. */
async function upsert(tx: Db, batch: OsmLaunch[], now: Date): Promise<number> {
  const written = tx.$with('written', { id: launches.id }).as(sql`
    insert into launches as old (osm_id, lat, lon, name, water_type, amenities, notes, source, created_at, updated_at)
    select given.*, 'osm', ${now.toISOString()}::timestamptz, ${now.toISOString()}::timestamptz
    from json_to_recordset(${JSON.stringify(batch)}::text::json)
      as given("osmId" text, lat float8, lon float8, name text, "waterType" text, amenities text[], notes text)
    where not exists (select from removed_osm_launches where osm_id = given."osmId")
    on conflict (osm_id) do update
      set (lat, lon, name, water_type, amenities, updated_at, version)
        = (excluded.lat, excluded.lon, excluded.name, excluded.water_type, excluded.amenities, excluded.updated_at, old.version + 1)
      where (old.lat, old.lon, old.name, old.water_type, old.amenities)
        is distinct from (excluded.lat, excluded.lon, excluded.name, excluded.water_type, excluded.amenities)
    returning id`);
  const [row] = await tx
    .with(written)
    .select({ count: sql`count(*)`.mapWith(Number) })
    .from(written);
  return row?.count ?? 0;
}

async function withdraw(tx: Db, osmIds: string[]): Promise<number> {
  const given = sql`select json_array_elements_text(${JSON.stringify(osmIds)}::text::json)`;
  const deleted = await tx
    .delete(launches)
    .where(sql`${launches.osmId} in (${given})`)
    .returning({ id: launches.id });
  return deleted.length;
}

async function inBatches<Row>(db: Db, rows: Row[], write: (tx: Db, batch: Row[]) => Promise<number>): Promise<number> {
  let total = 0;
  for (let start = 0; start < rows.length; start += BATCH_SIZE) {
    total += await withWriteLock(db, async (tx) => {
      const changed = await write(tx, rows.slice(start, start + BATCH_SIZE));
      if (changed > 0) await forgetAllSearches(tx);
      return changed;
    });
  }
  return total;
}

/** Writes only what differs, so an import that was interrupted can simply be run again. */
export async function loadLaunches(db: Db, plan: Plan, now: Date): Promise<Loaded> {
  const countImported = (): Promise<number> => db.$count(launches, sql`${launches.source} = 'osm'`);
  const withdrawn = await inBatches(db, plan.droppedIds, withdraw);
  const before = await countImported();
  const written = await inBatches(db, plan.launches, (tx, batch) => upsert(tx, batch, now));
  const added = (await countImported()) - before;
  // The embedded database has no autovacuum to tell its planner that the table has grown.
  if (written > 0) await db.execute(sql`analyze launches`);
  return { added, updated: written - added, withdrawn };
}
