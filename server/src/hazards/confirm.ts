import type { ConfirmReply } from '@paddling/contract';
import { eq, lte, sql } from 'drizzle-orm';

import type { User } from '../account/sessions';
import type { Context } from '../context';
import type { Db } from '../db/open';
import { hazards, recentConfirmations } from '../db/schema';
import { notFound } from '../failures';
import { refuseIfBanned } from '../posts/allowance';
import { findPost, HAZARD } from '../posts/kinds';
import { before, DAY_MS } from '../time';
import { readHazard } from './read';

const olderThanADay = (now: Date) => lte(recentConfirmations.createdAt, before(now, DAY_MS));

export async function confirmHazard(tx: Db, user: User, hazardId: string, now: Date): Promise<ConfirmReply> {
  await refuseIfBanned(tx, user.id, user.deviceHash);
  if ((await findPost(tx, HAZARD, hazardId)).hidden) throw notFound();

  const recorded = await tx
    .insert(recentConfirmations)
    .values({ hazardId, userId: user.id, createdAt: now })
    .onConflictDoUpdate({
      target: [recentConfirmations.hazardId, recentConfirmations.userId],
      set: { createdAt: now },
      setWhere: olderThanADay(now),
    })
    .returning();
  const counted = recorded.length > 0;
  if (counted) {
    await tx
      .update(hazards)
      .set({ confirmations: sql`${hazards.confirmations} + 1`, confirmedAt: now })
      .where(eq(hazards.id, hazardId));
  }
  return { hazard: await readHazard(tx, hazardId, now), counted };
}

export async function deleteOldConfirmations({ db, now }: Context): Promise<void> {
  await db.delete(recentConfirmations).where(olderThanADay(now()));
}
