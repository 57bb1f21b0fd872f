import type { LaunchSearchReply, LaunchSearchRequest } from '@paddling/contract';
import { and, not } from 'drizzle-orm';

import type { Context } from '../context';
import { withReadLock } from '../db/locks';
import { cutToLimit, nearby } from '../db/nearby';
import type { Db } from '../db/open';
import { launches } from '../db/schema';
import { recallSearch, rememberSearch } from './cache';
import { SUMMARY_COLUMNS } from './read';

async function findLaunches(db: Db, search: LaunchSearchRequest): Promise<Omit<LaunchSearchReply, 'cached'>> {
  const { where, nearestFirst, limit } = nearby(search, search.radiusMi);
  const { rows, truncated } = cutToLimit(
    await db
      .select(SUMMARY_COLUMNS)
      .from(launches)
      .where(and(where, not(launches.hidden)))
      .orderBy(nearestFirst)
      .limit(limit),
  );
  return { launches: rows, truncated };
}

export async function searchLaunches(context: Context, search: LaunchSearchRequest): Promise<LaunchSearchReply> {
  const { db, now, log } = context;
  try {
    const recalled = await recallSearch(db, search, now());
    if (recalled) return { ...recalled, cached: true };

    // Without the lock, a launch saved between the read and the write would be missing from this cell for a day.
    return await withReadLock(db, async (tx) => {
      const results = await findLaunches(tx, search);
      await rememberSearch({ ...context, db: tx }, search, results);
      return { ...results, cached: false };
    });
  } catch (error) {
    // On a full disk the cache fails, but the launches can still be read.
    log.error({ err: error }, 'search not cached');
    return { ...(await findLaunches(db, search)), cached: false };
  }
}
