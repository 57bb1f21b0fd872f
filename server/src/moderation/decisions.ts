import { eq } from 'drizzle-orm';

import type { Context } from '../context';
import { flags, removedOsmLaunches } from '../db/schema';
import { changeWithPhotos } from '../photos/store';
import { deletePost, HAZARD, LAUNCH, setHidden } from '../posts/kinds';
import { banUser } from './bans';
import type { Decision } from './paths';
import { readEntry, type QueueEntry } from './queue';

export const KINDS = { launch: LAUNCH, hazard: HAZARD };

/** A post is not published unread. A removal goes ahead whatever has changed, or editing could put it off forever. */
export function isUnreadRestore({ post }: QueueEntry, { verdict, version = post.version }: Decision): boolean {
  return verdict === 'restore' && version !== post.version;
}

/** Carries out a decision. Returns the post as it stood before, or undefined if it was already gone. */
export function decide(context: Context, decision: Decision): Promise<QueueEntry | undefined> {
  const { kind: kindName, id, verdict } = decision;
  const kind = KINDS[kindName];
  return changeWithPhotos(context, [], async (tx) => {
    const entry = await readEntry(tx, kind, id);
    if (!entry || isUnreadRestore(entry, decision)) return entry;
    const { post } = entry;
    if (verdict === 'restore') {
      await tx.update(flags).set({ reviewed: true }).where(eq(flags[kind.link], id));
      await setHidden(tx, kind, post, false);
      return entry;
    }
    if (verdict === 'ban' && post.ownerId) await banUser(tx, context, post.ownerId);
    if ('osmId' in post && post.osmId) await tx.insert(removedOsmLaunches).values({ osmId: post.osmId });
    await deletePost(tx, kind, post);
    return entry;
  });
}
