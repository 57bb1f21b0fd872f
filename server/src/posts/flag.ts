import { FLAGS_TO_HIDE, type FlagReason, type FlagReply } from '@paddling/contract';
import { and, eq, not, or } from 'drizzle-orm';

import { isSamePerson, type Actor } from '../account/identity';
import type { Db } from '../db/open';
import { flags, hazards } from '../db/schema';
import { notFound } from '../failures';
import { countAction, refuseIfBanned, refuseIfOverLimit } from './allowance';
import { findPost, setHidden, type PostKind } from './kinds';

type Flag = { kind: PostKind; id: string; actor: Actor; reason: FlagReason; now: Date };

/** Every report reaches a moderator, but only a person's first on a post counts toward hiding it. */
export async function flagPost(tx: Db, { kind, id, actor, reason, now }: Flag): Promise<FlagReply> {
  await refuseIfBanned(tx, actor);
  const post = await findPost(tx, kind, id);
  const onPost = eq(flags[kind.link], id);
  const earlier = await tx.select().from(flags).where(onPost);
  const own = earlier.filter((flag) => isSamePerson(flag, actor));
  if (post.hidden) {
    if (own.length === 0) throw notFound();
    return { hidden: true };
  }

  if (own.some(({ reviewed }) => !reviewed)) {
    const byActor = or(eq(flags.mailboxHash, actor.mailboxHash), eq(flags.deviceHash, actor.deviceHash));
    await tx
      .update(flags)
      .set({ reason })
      .where(and(onPost, byActor, not(flags.reviewed)));
    return { hidden: false };
  }

  await refuseIfOverLimit(tx, 'flag', actor, now);
  await countAction(tx, 'flag', actor, now);
  const repeated = own.length > 0;
  await tx.insert(flags).values({ [kind.link]: id, ...actor, reason, repeated, createdAt: now });
  const countedBefore = earlier.filter((flag) => !flag.reviewed && !flag.repeated).length;
  const hidden = !repeated && countedBefore + 1 >= FLAGS_TO_HIDE;
  if (hidden) await setHidden(tx, kind, post, true);
  if (hidden && kind.name === 'hazard') await tx.update(hazards).set({ alertDueAt: now }).where(eq(hazards.id, id));
  return { hidden };
}
