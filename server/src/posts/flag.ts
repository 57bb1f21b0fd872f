import { FLAGS_TO_HIDE, type FlagReason, type FlagReply } from '@paddling/contract';
import { eq } from 'drizzle-orm';

import type { Db } from '../db/open';
import { flags } from '../db/schema';
import { notFound } from '../failures';
import { refuseIfBanned, spendAllowance, type Actor } from './allowance';
import { findPost, setHidden, type PostKind } from './kinds';

type Flag = { kind: PostKind; id: string; actor: Actor; reason: FlagReason; now: Date };

/** An account or a device flags a post once, ever. So each counted flag is a new person on a new device. */
export async function flagPost(tx: Db, { kind, id, actor, reason, now }: Flag): Promise<FlagReply> {
  await refuseIfBanned(tx, actor.userId, actor.deviceHash);
  const post = await findPost(tx, kind, id);
  const earlier = await tx.select().from(flags).where(eq(flags[kind.link], id));
  if (earlier.some(({ userId, deviceHash }) => userId === actor.userId || deviceHash === actor.deviceHash)) {
    return { hidden: post.hidden };
  }
  if (post.hidden) throw notFound();

  await spendAllowance(tx, 'flag', actor, now);
  await tx.insert(flags).values({ [kind.link]: id, ...actor, reason, createdAt: now });
  const hidden = earlier.filter(({ reviewed }) => !reviewed).length + 1 >= FLAGS_TO_HIDE;
  if (hidden) await setHidden(tx, kind, post, true);
  return { hidden };
}
