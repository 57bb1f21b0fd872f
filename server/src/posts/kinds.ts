// A post is a launch or a hazard. A `PostKind` holds what differs, so that both share the code to save, delete and flag.
import { HAZARD_PHOTOS_MAX, LAUNCH_PHOTOS_MAX, type Point } from '@paddling/contract';
import { eq, sql, type SQL } from 'drizzle-orm';

import type { Db } from '../db/open';
import { deletedPosts, hazards, launches, photos } from '../db/schema';
import { notFound, Refusal } from '../failures';
import { forgetSearchesNear } from '../launches/cache';

export type Post = typeof launches.$inferSelect | typeof hazards.$inferSelect;

export type PostKind = {
  name: 'launch' | 'hazard';
  table: typeof launches | typeof hazards;
  /** The column by which a photo or a flag names a post of this kind. */
  link: 'launchId' | 'hazardId';
  photosMax: number;
  /** Call it inside the transaction, with each place where a change alters search results. */
  changedAt: (tx: Db, places: Point[]) => Promise<void>;
};

export const LAUNCH: PostKind = {
  name: 'launch',
  table: launches,
  link: 'launchId',
  photosMax: LAUNCH_PHOTOS_MAX,
  changedAt: forgetSearchesNear,
};

export const HAZARD: PostKind = {
  name: 'hazard',
  table: hazards,
  link: 'hazardId',
  photosMax: HAZARD_PHOTOS_MAX,
  // Hazard searches are not cached.
  changedAt: async () => {},
};

export async function findPost(tx: Db, { table }: PostKind, id: string): Promise<Post> {
  const [post] = await tx.select().from(table).where(eq(table.id, id));
  if (!post) throw notFound();
  return post;
}

export async function findOwnPost(tx: Db, kind: PostKind, id: string, userId: string): Promise<Post> {
  const post = await findPost(tx, kind, id);
  if (post.ownerId === userId) return post;
  throw post.hidden
    ? notFound()
    : new Refusal('forbidden', `Only the person who added this ${kind.name} can change it.`);
}

export async function setHidden(tx: Db, kind: PostKind, post: Post, hidden: boolean): Promise<void> {
  await tx.update(kind.table).set({ hidden }).where(eq(kind.table.id, post.id));
  await kind.changedAt(tx, [post]);
}

export async function deletePost(tx: Db, kind: PostKind, post: Post): Promise<void> {
  const { id, ownerId, idempotencyKey } = post;
  await tx.delete(kind.table).where(eq(kind.table.id, id));
  if (ownerId && idempotencyKey)
    await tx.insert(deletedPosts).values({ ownerId, idempotencyKey }).onConflictDoNothing();
  await kind.changedAt(tx, [post]);
}

/** The IDs of a post's photos in order, as a column for a select from the kind's table. */
export function photoIdsOf({ table, link }: PostKind): SQL<string[]> {
  return sql`array(select photos.id::text from ${photos} where ${eq(photos[link], table.id)} order by position)`;
}
