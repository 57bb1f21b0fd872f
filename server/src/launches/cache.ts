import { CELL_MARGIN_MI, SEARCH_RADII_MI, type LaunchSearchRequest, type Point } from '@paddling/contract';
import { and, eq, gt, lte, or, sql } from 'drizzle-orm';

import type { Context } from '../context';
import { inBoxAround } from '../db/nearby';
import type { Db } from '../db/open';
import { launchSearchCache as cache } from '../db/schema';
import type { Settings } from '../settings';
import { after, DAY_MS } from '../time';

type Results = typeof cache.$inferSelect.results;

const CACHE_LIFE_MS = DAY_MS;
// An upper estimate of a row's overhead, so that empty results count toward the cap too.
const ROW_BYTES = 2048;
const LONGEST_REACH_MI = Math.max(...SEARCH_RADII_MI) + CELL_MARGIN_MI;

// Each sweep trims the cache to half of its cap, and this process adds at most the other half before the next.
const halfOfCap = ({ searchCacheBytes }: Settings): number => searchCacheBytes / 2;
let bytesSinceSweep = 0;

const cellKeyOf = ({ lat, lon }: Point): string => `${lat.toFixed(2)},${lon.toFixed(2)}`;

export async function recallSearch(db: Db, search: LaunchSearchRequest, now: Date): Promise<Results | undefined> {
  const [row] = await db
    .select({ results: cache.results })
    .from(cache)
    .where(and(eq(cache.cellKey, cellKeyOf(search)), eq(cache.radiusMi, search.radiusMi), gt(cache.expiresAt, now)));
  return row?.results;
}

export async function rememberSearch(
  { db, now, settings }: Context,
  search: LaunchSearchRequest,
  results: Results,
): Promise<void> {
  const json = JSON.stringify(results);
  const bytes = Buffer.byteLength(json) + ROW_BYTES;
  if (bytesSinceSweep + bytes > halfOfCap(settings)) return;
  bytesSinceSweep += bytes;

  const expiresAt = after(now(), CACHE_LIFE_MS);
  await db
    .insert(cache)
    .values({ cellKey: cellKeyOf(search), radiusMi: search.radiusMi, results: sql`${json}::text::json`, expiresAt })
    .onConflictDoUpdate({
      target: [cache.cellKey, cache.radiusMi],
      set: { results: sql`excluded.results`, expiresAt },
    });
}

/** Drops every cached search that could reach one of these places. */
export async function forgetSearchesNear(tx: Db, places: Point[]): Promise<void> {
  for (const place of places) {
    await tx.delete(cache).where(inBoxAround(sql`${cache.cellKey}::point`, place, LONGEST_REACH_MI));
  }
}

export async function forgetAllSearches(tx: Db): Promise<void> {
  await tx.delete(cache);
}

/** Deletes what will have expired by the next sweep, so that no cell is kept past its 24 hours, and any overflow. */
export async function deleteOldSearches({ db, now, settings }: Context, nextSweepMs: number): Promise<void> {
  const newestOverflow = sql`(
    select max(expires_at) from (
      select expires_at, sum(pg_column_size(results) + ${ROW_BYTES}) over (order by expires_at desc) as total from ${cache}
    ) as newest_first
    where total > ${halfOfCap(settings)})`;
  await db
    .delete(cache)
    .where(or(lte(cache.expiresAt, after(now(), nextSweepMs)), lte(cache.expiresAt, newestOverflow)));
  bytesSinceSweep = 0;
}
