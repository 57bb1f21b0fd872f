import type { FlagReason } from '@paddling/contract';
import { and, asc, desc, eq, inArray, not, or, type SQL } from 'drizzle-orm';

import type { Db } from '../db/open';
import { flags, users } from '../db/schema';
import { HAZARD, LAUNCH, photoIdsOf, type Post, type PostKind } from '../posts/kinds';

export const QUEUE_PAGE_SIZE = 100;

export type QueueEntry = {
  kind: PostKind['name'];
  post: Post;
  /** Null for an imported launch. */
  ownerEmail: string | null;
  photoIds: string[];
  /** Those that no moderator has reviewed, oldest first. */
  flags: { reason: FlagReason; repeated: boolean; createdAt: Date }[];
};

async function readEntries(db: Db, kind: PostKind, where: SQL | undefined): Promise<QueueEntry[]> {
  const { table, link } = kind;
  const rows = await db
    .select({ post: table, ownerEmail: users.email, photoIds: photoIdsOf(kind) })
    .from(table)
    .leftJoin(users, eq(users.id, table.ownerId))
    .where(where)
    .orderBy(desc(table.hidden), asc(table.createdAt))
    .limit(QUEUE_PAGE_SIZE + 1);
  const ids = rows.map(({ post }) => post.id);
  const open = await db
    .select()
    .from(flags)
    .where(and(inArray(flags[link], ids), not(flags.reviewed)))
    .orderBy(flags.createdAt);
  return rows.map((row) => ({ ...row, kind: kind.name, flags: open.filter((flag) => flag[link] === row.post.id) }));
}

export async function readEntry(db: Db, kind: PostKind, id: string): Promise<QueueEntry | undefined> {
  const [entry] = await readEntries(db, kind, eq(kind.table.id, id));
  return entry;
}

/** Hazards come first, and hidden ones before the rest: a true warning that is hidden can get someone hurt. */
export async function readQueue(db: Db): Promise<{ entries: QueueEntry[]; more: boolean }> {
  const entries: QueueEntry[] = [];
  for (const kind of [HAZARD, LAUNCH]) {
    const flagged = db.select({ id: flags[kind.link] }).from(flags).where(not(flags.reviewed));
    // A hidden post waits even after its flags have expired.
    entries.push(...(await readEntries(db, kind, or(eq(kind.table.hidden, true), inArray(kind.table.id, flagged)))));
  }
  return { entries: entries.slice(0, QUEUE_PAGE_SIZE), more: entries.length > QUEUE_PAGE_SIZE };
}
