// Keeps the photo folder in step with the database. A row is written before its file and deleted after it.
import { createHash, randomUUID } from 'node:crypto';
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

export type NewPhoto = { id: string; digest: Buffer };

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
 * Writes the new photos, runs a change that may attach them or detach others, and then deletes every file left
 * without a post, whether the change went through or not.
 */
export async function changeWithPhotos<Result>(
  context: Context,
  jpegs: AsyncIterable<Buffer> | Buffer[],
  change: (tx: Db, added: NewPhoto[]) => Promise<Result>,
): Promise<Result> {
  const { db, now, log } = context;
  const added: NewPhoto[] = [];
  const tidy = async (): Promise<void> => {
    const ids = added.map(({ id }) => id);
    const unattached = and(inArray(photos.id, ids), isNotNull(photos.reservedUntil));
    if (ids.length > 0) await db.update(photos).set({ reservedUntil: null }).where(unattached);
    await deleteLoosePhotos(context);
  };

  try {
    for await (const jpeg of jpegs) {
      const id = randomUUID();
      added.push({ id, digest: createHash('sha256').update(jpeg).digest() });
      await db.insert(photos).values({ id, reservedUntil: after(now(), RESERVATION_MS) });
      await writeFile(fileOf(context, id), jpeg, { flush: true });
    }
    if (added.length > 0) await syncToDisk(context.settings.photoDir);
    return await withWriteLock(db, (tx) => change(tx, added));
  } finally {
    // A failed clean-up does not fail the change. Housekeeping tries it again.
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
