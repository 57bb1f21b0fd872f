// An item is a launch or a hazard. Saving, deleting and flagging are written once, over this description of each.
import { HAZARD_PHOTOS_MAX, LAUNCH_PHOTOS_MAX, type Point } from '@paddling/contract';
import { eq, sql, type SQL } from 'drizzle-orm';

import type { Db } from '../db/open';
import { flags, hazards, launches, photos } from '../db/schema';
import { notFound, Refusal } from '../failures';
import { forgetSearchesNear } from '../launches/cache';

export type Item = typeof launches.$inferSelect | typeof hazards.$inferSelect;

export type Kind = {
  name: 'launch' | 'hazard';
  table: typeof launches | typeof hazards;
  /** The column by which a photo or a flag names an item of this kind. */
  link: 'launchId' | 'hazardId';
  photosMax: number;
  /** To be told, within the transaction, of each place where search results have changed. */
  changedAt: (tx: Db, places: Point[]) => Promise<void>;
};

export const LAUNCH: Kind = {
  name: 'launch',
  table: launches,
  link: 'launchId',
  photosMax: LAUNCH_PHOTOS_MAX,
  changedAt: forgetSearchesNear,
};

export const HAZARD: Kind = {
  name: 'hazard',
  table: hazards,
  link: 'hazardId',
  photosMax: HAZARD_PHOTOS_MAX,
  // Hazard searches are not cached.
  changedAt: async () => {},
};

export async function findItem(tx: Db, { table }: Kind, id: string): Promise<Item> {
  const [item] = await tx.select().from(table).where(eq(table.id, id));
  if (!item) throw notFound();
  return item;
}

export async function findOwnItem(tx: Db, kind: Kind, id: string, userId: string): Promise<Item> {
  const item = await findItem(tx, kind, id);
  if (item.ownerId === userId) return item;
  throw item.hidden
    ? notFound()
    : new Refusal('forbidden', `Only the person who added this ${kind.name} can change it.`);
}

export async function setHidden(tx: Db, kind: Kind, item: Item, hidden: boolean): Promise<void> {
  await tx.update(kind.table).set({ hidden }).where(eq(kind.table.id, item.id));
  await kind.changedAt(tx, [item]);
}

export async function deleteItem(tx: Db, kind: Kind, item: Item): Promise<void> {
  await tx.delete(kind.table).where(eq(kind.table.id, item.id));
  await kind.changedAt(tx, [item]);
}

/** A column for a select from the kind's table. */
export function photoIdsOf({ table, link }: Kind): SQL<string[]> {
  return sql`array(select photos.id::text from ${photos} where ${eq(photos[link], table.id)} order by position)`;
}

/** A column for a select from the kind's table: the reason of each flag that no moderator has reviewed. */
export function openFlagsOf({ table, link }: Kind): SQL<string[]> {
  return sql`array(select reason from ${flags} where ${eq(flags[link], table.id)} and not reviewed)`;
}
