import { desc, eq } from 'drizzle-orm';

import { hashMailbox } from '../account/identity';
import type { Context } from '../context';
import { withWriteLock } from '../db/locks';
import type { Db } from '../db/open';
import { bans, hazards, launches, users } from '../db/schema';

/** `email` is null once the account has been deleted. */
export type Ban = { id: string; email: string | null; deviceHashes: string[]; createdAt: Date };

/** Bans the account, its mailbox, and every device that it is known to have posted from. */
export async function banUser(tx: Db, { hash, now }: Context, userId: string): Promise<void> {
  const [user] = await tx.update(users).set({ banned: true }).where(eq(users.id, userId)).returning();
  if (!user) throw new Error('A post has no owner');
  const [earlier] = await tx.select().from(bans).where(eq(bans.userId, userId));
  const posts = [
    ...(await tx.select().from(launches).where(eq(launches.ownerId, userId))),
    ...(await tx.select().from(hazards).where(eq(hazards.ownerId, userId))),
  ];
  const known = [user, ...posts].flatMap(({ deviceHash }) => deviceHash ?? []);
  const deviceHashes = [...new Set([...known, ...(earlier?.deviceHashes ?? [])])];
  await tx
    .insert(bans)
    .values({ userId, mailboxHash: hashMailbox(hash, user.email), deviceHashes, createdAt: now() })
    .onConflictDoUpdate({ target: bans.userId, set: { deviceHashes } });
}

/** Newest first. */
export function readBans(db: Db): Promise<Ban[]> {
  return db
    .select({ id: bans.id, email: users.email, deviceHashes: bans.deviceHashes, createdAt: bans.createdAt })
    .from(bans)
    .leftJoin(users, eq(users.id, bans.userId))
    .orderBy(desc(bans.createdAt));
}

export function liftBan(db: Db, id: string): Promise<void> {
  return withWriteLock(db, async (tx) => {
    const [ban] = await tx.delete(bans).where(eq(bans.id, id)).returning();
    if (ban?.userId) await tx.update(users).set({ banned: false }).where(eq(users.id, ban.userId));
  });
}
