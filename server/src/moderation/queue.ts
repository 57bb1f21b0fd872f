import { asc, desc, eq, inArray, not, or, sql } from 'drizzle-orm';

import type { Db } from '../db/open';
import { flags, hazards, launches, users } from '../db/schema';
import { HAZARD, LAUNCH, openFlagsOf, photoIdsOf, type PostKind } from '../posts/kinds';

export const QUEUE_PAGE_SIZE = 100;

export type FlaggedPost = {
  kind: PostKind['name'];
  id: string;
  title: string;
  text: string;
  lat: number;
  lon: number;
  hidden: boolean;
  /** Null for an imported launch. */
  ownerEmail: string | null;
  reasons: string[];
  photoIds: string[];
};

const WORDS = {
  hazard: { title: hazards.type, text: hazards.description },
  launch: { title: launches.name, text: launches.notes },
};

function waiting(db: Db, kind: PostKind): Promise<FlaggedPost[]> {
  const { id, lat, lon, hidden, ownerId, createdAt } = kind.table;
  const flagged = db.select({ id: flags[kind.link] }).from(flags).where(not(flags.reviewed));
  const about = { kind: sql<PostKind['name']>`${kind.name}::text`, ownerEmail: users.email, ...WORDS[kind.name] };
  return (
    db
      .select({ id, lat, lon, hidden, ...about, reasons: openFlagsOf(kind), photoIds: photoIdsOf(kind) })
      .from(kind.table)
      .leftJoin(users, eq(users.id, ownerId))
      // A hidden post waits even if those who flagged it have since deleted their accounts.
      .where(or(hidden.getSQL(), inArray(id, flagged)))
      .orderBy(desc(hidden), asc(createdAt))
      .limit(QUEUE_PAGE_SIZE + 1)
  );
}

/** Hazards come first, and hidden ones before the rest: a true warning that is hidden can get someone hurt. */
export async function readQueue(db: Db): Promise<{ entries: FlaggedPost[]; more: boolean }> {
  const entries = [...(await waiting(db, HAZARD)), ...(await waiting(db, LAUNCH))];
  return { entries: entries.slice(0, QUEUE_PAGE_SIZE), more: entries.length > QUEUE_PAGE_SIZE };
}
