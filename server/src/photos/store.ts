// Keeps the photo folder in step with the database. A row is written before its file and deleted after it.
import { randomUUID } from 'node:crypto';
import { readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { and, eq, inArray, isNotNull, isNull, lte, or } from 'drizzle-orm';

import type { Context } from '../context';
import { withWriteLock } from '../db/locks';
import type { Db } from '../db/open';
import { hazards, launches, photos } from '../db/schema';
import { syncToDisk } from '../disk';
import { codeOf, notFound } from '../failures';
import { after, MINUTE_MS } from '../time';

const RESERVATION_MS = 10 * MINUTE_MS;

const fileOf = ({ settings }: Context, id: string): string => join(settings.photoDir, `${id}.jpg`);

/** Deletes the files that belong to no post and to no save under way. */
export async function deleteLoosePhotos(context: Context): Promise<void> {
  const { db, now } = context;
  const unreserved = or(isNull(photos.reservedUntil), lte(photos.reservedUntil, now()));
  const loose = await db
    .select({ id: photos.id })
    .from(photos)
    .where(and(isNull(photos.launchId), isNull(photos.hazardId), unreserved));
  for (const { id } of loose) {
    await rm(fileOf(context, id), { force: true });
    await db.delete(photos).where(eq(photos.id, id));
  }
}

/**
 * Writes the new photos, runs a change that may attach them or let others go, and then deletes every file left
 * without a post, whether the change went through or not.
 */
export async function changeWithPhotos<Result>(
  context: Context,
  jpegs: Buffer[],
  change: (tx: Db, newPhotoIds: string[]) => Promise<Result>,
): Promise<Result> {
  const { db, now, log } = context;
  const files = jpegs.map((jpeg) => ({ id: randomUUID(), jpeg }));
  const ids = files.map(({ id }) => id);
  const tidy = async (): Promise<void> => {
    const unattached = and(inArray(photos.id, ids), isNotNull(photos.reservedUntil));
    if (ids.length > 0) await db.update(photos).set({ reservedUntil: null }).where(unattached);
    await deleteLoosePhotos(context);
  };

  try {
    for (const { id, jpeg } of files) {
      await db.insert(photos).values({ id, reservedUntil: after(now(), RESERVATION_MS) });
      await writeFile(fileOf(context, id), jpeg, { flush: true });
    }
    if (files.length > 0) await syncToDisk(context.settings.photoDir);
    return await withWriteLock(db, (tx) => change(tx, ids));
  } finally {
    // The change stands or fails on its own. Housekeeping tries this again.
    await tidy().catch((error: unknown) => log.error({ err: error }, 'photo clean-up failed'));
  }
}

export async function readPhoto(context: Context, id: string, viewer: 'public' | 'moderator'): Promise<Buffer> {
  const [post] = await context.db
    .select({ launchHidden: launches.hidden, hazardHidden: hazards.hidden })
    .from(photos)
    .leftJoin(launches, eq(launches.id, photos.launchId))
    .leftJoin(hazards, eq(hazards.id, photos.hazardId))
    .where(eq(photos.id, id));
  const hidden = post?.launchHidden ?? post?.hazardHidden ?? null;
  if (hidden === null || (hidden && viewer === 'public')) throw notFound();

  return readFile(fileOf(context, id)).catch((error: unknown) => {
    throw codeOf(error) === 'ENOENT' ? notFound() : error;
  });
}
