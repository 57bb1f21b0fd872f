import type { LaunchSearchReply, LaunchSearchRequest } from '@paddling/contract';
import { and, not } from 'drizzle-orm';

import type { Context } from '../context';
import { betweenChanges } from '../db/locks';
import { cutToLimit, nearby } from '../db/nearby';
import { launches } from '../db/schema';
import { recallSearch, rememberSearch } from './cache';
import { SUMMARY_COLUMNS } from './read';

export async function searchLaunches({ db, now }: Context, search: LaunchSearchRequest): Promise<LaunchSearchReply> {
  const recalled = await recallSearch(db, search, now());
  if (recalled) return { ...recalled, cached: true };

  // Without the lock, a launch saved between the read and the write would be missing from this cell for a day.
  return betweenChanges(db, async (tx) => {
    const { where, nearestFirst, limit } = nearby(search, search.radiusMi);
    const { rows, truncated } = cutToLimit(
      await tx
        .select(SUMMARY_COLUMNS)
        .from(launches)
        .where(and(where, not(launches.hidden)))
        .orderBy(nearestFirst)
        .limit(limit),
    );
    const results = { launches: rows, truncated };
    await rememberSearch(tx, search, results, now());
    return { ...results, cached: false };
  });
}
