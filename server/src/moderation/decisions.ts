import { idSchema } from '@paddling/contract';
import { eq } from 'drizzle-orm';
import * as v from 'valibot';

import type { Context } from '../context';
import type { Db } from '../db/open';
import { bannedDevices, flags, hazards, launches, removedOsmLaunches, users } from '../db/schema';
import { deleteItem, findItem, HAZARD, LAUNCH, setHidden } from '../items/kinds';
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
    const item = await findItem(tx, kind, decision.id);
    if (decision.verdict === 'restore') {
      await tx.update(flags).set({ reviewed: true }).where(eq(flags[kind.link], item.id));
      await setHidden(tx, kind, item, false);
      return;
    }
    if (decision.verdict === 'ban' && item.ownerId) await ban(tx, item.ownerId, context.now());
    if ('osmId' in item && item.osmId) await tx.insert(removedOsmLaunches).values({ osmId: item.osmId });
    await deleteItem(tx, kind, item);
  });
}
