import { createHash, randomUUID } from 'node:crypto';

import type { HazardForm, LaunchForm } from '@paddling/contract';
import { and, eq } from 'drizzle-orm';

import type { Actor } from '../account/identity';
import type { Db } from '../db/open';
import { photos, users } from '../db/schema';
import { clearOutdatedConfirmations } from '../hazards/confirm';
import { photoUrl } from '../photos/urls';
import { refuseIfBanned, spendAllowance } from './allowance';
import { findOwnPost, type Post, type PostKind } from './kinds';
import { tooManyPhotos } from './upload';

export type PostForm = LaunchForm | HazardForm;
type Save = { kind: PostKind; actor: Actor; form: PostForm; newPhotoIds: string[]; now: Date };

export function hashContent(form: PostForm, jpegs: Buffer[]): string {
  const hash = createHash('sha256').update(JSON.stringify(form));
  for (const jpeg of jpegs) hash.update(jpeg);
  return hash.digest('base64url');
}

/** Refuses a banned author, and stores the device with the account of any other. */
async function admit(tx: Db, actor: Actor): Promise<void> {
  await refuseIfBanned(tx, actor);
  await tx.update(users).set({ deviceHash: actor.deviceHash }).where(eq(users.id, actor.userId));
}

async function setPhotos(tx: Db, { kind, newPhotoIds }: Save, postId: string, keepUrls: string[]): Promise<void> {
  const released = await tx
    .update(photos)
    .set({ [kind.link]: null })
    .where(eq(photos[kind.link], postId))
    .returning({ id: photos.id });
  // Only this post's own photos can be kept.
  const kept = [...new Set(keepUrls)].flatMap((url) => released.find(({ id }) => photoUrl(id) === url)?.id ?? []);
  const ids = [...kept, ...newPhotoIds];
  if (ids.length > kind.photosMax) throw tooManyPhotos(kind);
  for (const [position, id] of ids.entries()) {
    await tx
      .update(photos)
      .set({ [kind.link]: postId, position, reservedUntil: null })
      .where(eq(photos.id, id));
  }
}

async function overwrite(tx: Db, save: Save, post: Post, keepPhotoUrls: string[]): Promise<void> {
  const { kind, actor, form, now } = save;
  await tx
    .update(kind.table)
    .set({ ...form, deviceHash: actor.deviceHash, updatedAt: now })
    .where(eq(kind.table.id, post.id));
  if ('type' in post && 'type' in form) await clearOutdatedConfirmations(tx, post, form);
  await setPhotos(tx, save, post.id, keepPhotoUrls);
  await kind.changedAt(tx, [post, form]);
}

export async function createPost(
  tx: Db,
  save: Save,
  attempt: { idempotencyKey: string; contentHash: string },
): Promise<{ id: string; repeated: boolean }> {
  const { kind, actor, form, now } = save;
  const { table } = kind;
  await admit(tx, actor);

  const [earlier] = await tx
    .select()
    .from(table)
    .where(and(eq(table.ownerId, actor.userId), eq(table.idempotencyKey, attempt.idempotencyKey)));
  if (earlier) {
    // The first reply was lost. Whatever the user corrected before trying again must not be lost too.
    if (earlier.contentHash !== attempt.contentHash) {
      await overwrite(tx, save, earlier, []);
      await tx.update(table).set(attempt).where(eq(table.id, earlier.id));
    }
    return { id: earlier.id, repeated: true };
  }

  await spendAllowance(tx, 'post', actor, now);
  const id = randomUUID();
  const origin = { id, ownerId: actor.userId, deviceHash: actor.deviceHash, createdAt: now, updatedAt: now };
  await tx.insert(table).values({ ...form, ...attempt, ...origin });
  await setPhotos(tx, save, id, []);
  await kind.changedAt(tx, [form]);
  return { id, repeated: false };
}

export async function editPost(tx: Db, save: Save, id: string, keepPhotoUrls: string[]): Promise<void> {
  await admit(tx, save.actor);
  await overwrite(tx, save, await findOwnPost(tx, save.kind, id, save.actor.userId), keepPhotoUrls);
}
