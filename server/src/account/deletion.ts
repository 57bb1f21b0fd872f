import { and, eq } from 'drizzle-orm';

import type { Context } from '../context';
import { launches, recentActions, signInCodes, users } from '../db/schema';
import { forgetSearchesNear } from '../launches/cache';
import { changeWithPhotos } from '../photos/store';
import type { User } from './sessions';

/** Foreign keys take the sessions, posts, flags and confirmations. The day's posts keep only their device hash. */
export async function deleteAccount(context: Context, user: User): Promise<void> {
  await changeWithPhotos(context, [], async (tx) => {
    await forgetSearchesNear(tx, await tx.delete(launches).where(eq(launches.ownerId, user.id)).returning());
    await tx.delete(recentActions).where(and(eq(recentActions.userId, user.id), eq(recentActions.action, 'flag')));
    await tx.delete(signInCodes).where(eq(signInCodes.emailHash, context.hash('email', user.email)));
    await tx.delete(users).where(eq(users.id, user.id));
  });
}
