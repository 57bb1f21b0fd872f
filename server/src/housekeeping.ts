import { sql } from 'drizzle-orm';

import { deleteOldCodes } from './account/codes';
import { deleteExpiredFlags } from './account/deletion';
import { upgradeMailboxHashes } from './account/identity';
import { deleteOldSessions } from './account/sessions';
import type { Context } from './context';
import { withWriteLock } from './db/locks';
import { launchSearchCache } from './db/schema';
import { deleteOldConfirmations } from './hazards/confirm';
import { deleteOldActions } from './posts/allowance';
import { deleteOldSearches } from './launches/cache';
import { deleteOldModeratorCodes } from './moderation/access';
import { alertModerators } from './moderation/alerts';
import { deleteLeftoverOriginals } from './photos/originals';
import { deleteLoosePhotos } from './photos/store';

const ROW_CHORES = [
  deleteOldSearches,
  deleteOldCodes,
  deleteOldSessions,
  deleteOldActions,
  deleteOldConfirmations,
  deleteExpiredFlags,
  deleteOldModeratorCodes,
];

async function sweep(context: Context, intervalMs: number): Promise<void> {
  try {
    // Under the lock that every change takes, so that these deletes cannot deadlock with a request's.
    await withWriteLock(context.db, async (tx) => {
      for (const chore of ROW_CHORES) await chore({ ...context, db: tx }, intervalMs);
    });
    await deleteLoosePhotos(context);
    // The embedded database has no autovacuum, so deleted searches would stay on disk and pile up.
    if (!context.settings.databaseUrl) await context.db.execute(sql`vacuum ${launchSearchCache}`);
  } catch (error) {
    context.log.error({ err: error }, 'housekeeping failed');
  }
}

/** Deletes expired data now and at every interval, and retries mail to moderators. Returns a function that stops it. */
export async function startHousekeeping(context: Context, intervalMs: number): Promise<() => Promise<void>> {
  await upgradeMailboxHashes(context);
  await deleteLeftoverOriginals(context.settings.photoDir);
  await sweep(context, intervalMs);
  let running: Promise<void> | undefined;
  const timer = setInterval(() => {
    running ??= sweep(context, intervalMs)
      .then(() => alertModerators(context))
      .finally(() => (running = undefined));
  }, intervalMs);
  return async () => {
    clearInterval(timer);
    await running;
  };
}
