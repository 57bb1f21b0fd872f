import type { Launch } from '@paddling/contract';
import { desc, eq, type SQL } from 'drizzle-orm';

import type { Db } from '../db/open';
import { launches } from '../db/schema';
import { notFound } from '../failures';
import { LAUNCH, photoIdsOf } from '../posts/kinds';
import { photoUrl } from '../photos/urls';

// Public columns are named one by one, so that a new private column cannot leak.
const { id, lat, lon, name, waterType, amenities, source, notes, hidden, createdAt, updatedAt, version } = launches;
export const SUMMARY_COLUMNS = { id, lat, lon, name, waterType, amenities, source };

/** Newest first. */
export async function readLaunches(db: Db, where: SQL): Promise<Launch[]> {
  const rows = await db
    .select({ ...SUMMARY_COLUMNS, notes, hidden, createdAt, updatedAt, version, photoIds: photoIdsOf(LAUNCH) })
    .from(launches)
    .where(where)
    .orderBy(desc(createdAt));
  return rows.map(({ hidden: isHidden, photoIds, ...row }) => ({
    ...row,
    photoUrls: photoIds.map(photoUrl),
    status: isHidden ? 'hidden' : 'active',
    createdAt: row.createdAt.toISOString(),
    updatedAt: row.updatedAt.toISOString(),
  }));
}

export async function readLaunch(db: Db, launchId: string): Promise<Launch> {
  const [launch] = await readLaunches(db, eq(id, launchId));
  if (!launch) throw notFound();
  return launch;
}
