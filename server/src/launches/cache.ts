import { CELL_MARGIN_MI, SEARCH_RADII_MI, type LaunchSearchRequest, type Point } from '@paddling/contract';
import { and, desc, eq, gt, lte, or, sql } from 'drizzle-orm';

import type { Context } from '../context';
import { inBoxAround } from '../db/nearby';
import type { Db } from '../db/open';
import { launchSearchCache as cache } from '../db/schema';
import { after, DAY_MS } from '../time';

type Results = typeof cache.$inferSelect.results;

const CACHE_LIFE_MS = DAY_MS;
const CACHED_SEARCHES_MAX = 50_000;
const LONGEST_REACH_MI = Math.max(...SEARCH_RADII_MI) + CELL_MARGIN_MI;

const cellKeyOf = ({ lat, lon }: Point): string => `${lat.toFixed(2)},${lon.toFixed(2)}`;

export async function recallSearch(db: Db, search: LaunchSearchRequest, now: Date): Promise<Results | undefined> {
  const [row] = await db
    .select({ results: cache.results })
    .from(cache)
    .where(and(eq(cache.cellKey, cellKeyOf(search)), eq(cache.radiusMi, search.radiusMi), gt(cache.expiresAt, now)));
  return row?.results;
}

export async function rememberSearch(tx: Db, search: LaunchSearchRequest, results: Results, now: Date): Promise<void> {
  const expiresAt = after(now, CACHE_LIFE_MS);
  await tx
    .insert(cache)
    .values({ cellKey: cellKeyOf(search), radiusMi: search.radiusMi, results, expiresAt })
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
export async function deleteOldSearches({ db, now }: Context, nextSweepMs: number): Promise<void> {
  const firstOverflow = db
    .select({ expiresAt: cache.expiresAt })
    .from(cache)
    .orderBy(desc(cache.expiresAt))
    .offset(CACHED_SEARCHES_MAX)
    .limit(1);
  await db
    .delete(cache)
    .where(or(lte(cache.expiresAt, after(now(), nextSweepMs)), lte(cache.expiresAt, firstOverflow)));
}
