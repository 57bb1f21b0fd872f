import { HAZARD_LIFE_DAYS, type Hazard, type HazardSearchReply, type HazardSearchRequest } from '@paddling/contract';
import { and, desc, eq, sql, type SQL } from 'drizzle-orm';

import { cutToLimit, nearby } from '../db/nearby';
import type { Db } from '../db/open';
import { flags, hazards } from '../db/schema';
import { notFound } from '../failures';
import { HAZARD, photoIdsOf } from '../posts/kinds';
import { photoUrl } from '../photos/urls';
import { before, DAY_MS } from '../time';

// Public columns are named one by one, so that a new private column cannot leak.
const { id, lat, lon, type, description, confirmations, createdAt, version } = hazards;
const lastConfirmedAt = sql`coalesce(${hazards.confirmedAt}, ${createdAt})`.mapWith(createdAt);
const lastCountedAt = sql`coalesce(${hazards.countedAt}, ${createdAt})`.mapWith(createdAt);
const countedFlags = sql<number>`(select count(*)::int from ${flags} where ${eq(flags.hazardId, id)} and not reviewed and not repeated)`;

// Expiry is worked out on reading, so it never waits for a job.
function statusAt(now: Date): SQL<Hazard['status']> {
  const cutoff = before(now, HAZARD_LIFE_DAYS * DAY_MS).toISOString();
  return sql`case when ${hazards.hidden} then 'hidden' when ${lastConfirmedAt} <= ${cutoff} then 'expired' else 'active' end`;
}

async function select(db: Db, where: SQL | undefined, now: Date, order: SQL, limit?: number): Promise<Hazard[]> {
  const derived = { status: statusAt(now), photoIds: photoIdsOf(HAZARD), flags: countedFlags };
  const query = db
    .select({
      id,
      lat,
      lon,
      type,
      description,
      confirmations,
      createdAt,
      lastConfirmedAt,
      lastCountedAt,
      version,
      ...derived,
    })
    .from(hazards)
    .where(where)
    .orderBy(order);
  const rows = await (limit === undefined ? query : query.limit(limit));
  return rows.map(({ photoIds, ...row }) => ({
    ...row,
    photoUrl: photoIds.map(photoUrl)[0] ?? null,
    lastConfirmedAt: row.lastConfirmedAt.toISOString(),
    lastCountedAt: row.lastCountedAt.toISOString(),
    createdAt: row.createdAt.toISOString(),
  }));
}

/** Newest first. */
export function readHazards(db: Db, where: SQL, now: Date): Promise<Hazard[]> {
  return select(db, where, now, desc(createdAt));
}

export async function readHazard(db: Db, hazardId: string, now: Date): Promise<Hazard> {
  const [hazard] = await readHazards(db, eq(id, hazardId), now);
  if (!hazard) throw notFound();
  return hazard;
}

export async function searchHazards(db: Db, search: HazardSearchRequest, now: Date): Promise<HazardSearchReply> {
  const { where, nearestFirst, limit } = nearby(search, search.radiusMi);
  const { rows, truncated } = cutToLimit(
    await select(db, and(where, eq(statusAt(now), 'active')), now, nearestFirst, limit),
  );
  return { hazards: rows, truncated };
}
