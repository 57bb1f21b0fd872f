import { and, eq, lte, not, notExists } from 'drizzle-orm';

import type { Context } from '../context';
import { flags, launches, users } from '../db/schema';
import { forgetSearchesNear } from '../launches/cache';
import { changeWithPhotos } from '../photos/store';
import { HAZARD, LAUNCH } from '../posts/kinds';
import { after, DAY_MS } from '../time';
import type { User } from './sessions';

export const FLAG_RETENTION_DAYS = 90;

/**
 * Foreign keys delete the sessions and posts, and unlink the day's counts and any ban. A flag that hid a post or was
 * reviewed is kept for a while, or its author could sign up again and hide the same post. Other flags are withdrawn.
 */
export async function deleteAccount(context: Context, user: User): Promise<void> {
  await changeWithPhotos(context, [], async (tx) => {
    await forgetSearchesNear(tx, await tx.delete(launches).where(eq(launches.ownerId, user.id)).returning());

    const ownFlag = eq(flags.userId, user.id);
    const postIsVisible = [LAUNCH, HAZARD].map(({ table, link }) =>
      notExists(
        tx
          .select()
          .from(table)
          .where(and(eq(table.id, flags[link]), eq(table.hidden, true))),
      ),
    );
    await tx.delete(flags).where(and(ownFlag, not(flags.reviewed), ...postIsVisible));
    await tx
      .update(flags)
      .set({ expiresAt: after(context.now(), FLAG_RETENTION_DAYS * DAY_MS) })
      .where(ownFlag);

    await tx.delete(users).where(eq(users.id, user.id));
  });
}

export async function deleteExpiredFlags({ db, now }: Context): Promise<void> {
  await db.delete(flags).where(lte(flags.expiresAt, now()));
}
