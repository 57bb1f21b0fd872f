// Who may post or flag, and how often. Check and count in one `withWriteLock`, or parallel requests could pass a limit.
import { FLAGS_PER_DAY, POSTS_PER_DAY } from '@paddling/contract';
import { and, desc, eq, gt, lte, sql } from 'drizzle-orm';

import type { Actor, Person } from '../account/identity';
import type { Context } from '../context';
import type { Db } from '../db/open';
import { bans, recentActions, users } from '../db/schema';
import { Refusal, signedOut } from '../failures';
import { before, DAY_MS, HOUR_MS } from '../time';

const DAILY_LIMITS = {
  post: { max: POSTS_PER_DAY, code: 'post_limit' },
  flag: { max: FLAGS_PER_DAY, code: 'flag_limit' },
} as const;
type Action = keyof typeof DAILY_LIMITS;

export async function refuseIfBanned(
  tx: Db,
  { userId, mailboxHash, deviceHash }: Person & { userId: string },
): Promise<void> {
  const [user] = await tx.select().from(users).where(eq(users.id, userId));
  // The account can be deleted while an upload is under way.
  if (!user) throw signedOut();
  const namesActor = sql`${bans.mailboxHash} = ${mailboxHash} or ${deviceHash} = any(${bans.deviceHashes})`;
  if (user.banned || (await tx.$count(bans, namesActor)) > 0) {
    throw new Refusal('banned', 'This account or device can no longer contribute.');
  }
}

/** Refuses a post or a flag when the mailbox or the device has reached its limit for the last 24 hours. */
export async function refuseIfOverLimit(tx: Db, action: Action, actor: Actor, now: Date): Promise<void> {
  const { max, code } = DAILY_LIMITS[action];
  const dayAgo = before(now, DAY_MS);
  let retryAfterMs = 0;
  for (const byActor of [
    eq(recentActions.mailboxHash, actor.mailboxHash),
    eq(recentActions.deviceHash, actor.deviceHash),
  ]) {
    const [blocking] = await tx
      .select()
      .from(recentActions)
      .where(and(byActor, eq(recentActions.action, action), gt(recentActions.createdAt, dayAgo)))
      .orderBy(desc(recentActions.createdAt))
      .offset(max - 1)
      .limit(1);
    if (blocking) retryAfterMs = Math.max(retryAfterMs, blocking.createdAt.getTime() - dayAgo.getTime());
  }
  if (retryAfterMs > 0) {
    const hours = Math.ceil(retryAfterMs / HOUR_MS);
    const message = `You have reached the limit of ${max} ${action}s in 24 hours. Try again in ${hours} h.`;
    throw new Refusal(code, message, { retryAfterMs });
  }
}

export async function countAction(tx: Db, action: Action, actor: Actor, now: Date): Promise<void> {
  await tx.insert(recentActions).values({ action, ...actor, createdAt: now });
}

export async function deleteOldActions({ db, now }: Context): Promise<void> {
  await db.delete(recentActions).where(lte(recentActions.createdAt, before(now(), DAY_MS)));
}
