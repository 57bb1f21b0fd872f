import { idSchema } from '@paddling/contract';
import { eq } from 'drizzle-orm';
import * as v from 'valibot';

import type { Context } from '../context';
import type { Db } from '../db/open';
import { bannedDevices, flags, hazards, launches, removedOsmLaunches, users } from '../db/schema';
import { deletePost, findPost, HAZARD, LAUNCH, setHidden } from '../posts/kinds';
import { changeWithPhotos } from '../photos/store';

const KINDS = { launch: LAUNCH, hazard: HAZARD };

export const decisionSchema = v.object({
  kind: v.picklist(['launch', 'hazard']),
  id: idSchema,
  verdict: v.picklist(['restore', 'remove', 'ban']),
});

/** Bans the account, and every device that it is known to have posted from. */
async function ban(tx: Db, userId: string, now: Date): Promise<void> {
  const used = [
    ...(await tx.update(users).set({ banned: true }).where(eq(users.id, userId)).returning()),
    ...(await tx.select().from(launches).where(eq(launches.ownerId, userId))),
    ...(await tx.select().from(hazards).where(eq(hazards.ownerId, userId))),
  ];
  for (const deviceHash of new Set(used.map((row) => row.deviceHash))) {
    if (deviceHash) await tx.insert(bannedDevices).values({ deviceHash, createdAt: now }).onConflictDoNothing();
  }
}

export async function decide(context: Context, decision: v.InferOutput<typeof decisionSchema>): Promise<void> {
  const kind = KINDS[decision.kind];
  await changeWithPhotos(context, [], async (tx) => {
    const post = await findPost(tx, kind, decision.id);
    if (decision.verdict === 'restore') {
      await tx.update(flags).set({ reviewed: true }).where(eq(flags[kind.link], post.id));
      await setHidden(tx, kind, post, false);
      return;
    }
    if (decision.verdict === 'ban' && post.ownerId) await ban(tx, post.ownerId, context.now());
    if ('osmId' in post && post.osmId) await tx.insert(removedOsmLaunches).values({ osmId: post.osmId });
    await deletePost(tx, kind, post);
  });
}
