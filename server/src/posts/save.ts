import { createHash, randomUUID } from 'node:crypto';

import type { HazardForm, LaunchForm } from '@paddling/contract';
import { and, eq, type SQL } from 'drizzle-orm';

import type { Actor } from '../account/identity';
import type { Db } from '../db/open';
import { deletedPosts, photos, users } from '../db/schema';
import { Refusal } from '../failures';
import { clearOutdatedConfirmations } from '../hazards/confirm';
import type { NewPhoto } from '../photos/store';
import { photoUrl } from '../photos/urls';
import { countAction, refuseIfBanned, refuseIfOverLimit } from './allowance';
import { findOwnPost, type Post, type PostKind } from './kinds';
import { tooManyPhotos } from './upload';
import { isLastWriter, isSuperseded, nextVersion, type Origin, refuseIfStale } from './versions';

type PostForm = LaunchForm | HazardForm;
export type Save = { kind: PostKind; actor: Actor; form: PostForm; origin: Origin; now: Date };

function hashContent(form: PostForm, added: NewPhoto[]): string {
  const hash = createHash('sha256').update(JSON.stringify(form));
  for (const { digest } of added) hash.update(digest);
  return hash.digest('base64url');
}

async function setPhotos(tx: Db, kind: PostKind, postId: string, keepUrls: string[], added: NewPhoto[]): Promise<void> {
  const released = await tx
    .update(photos)
    .set({ [kind.link]: null })
    .where(eq(photos[kind.link], postId))
    .returning({ id: photos.id });
  // Only this post's own photos can be kept.
  const kept = [...new Set(keepUrls)].flatMap((url) => released.find(({ id }) => photoUrl(id) === url)?.id ?? []);
  const ids = [...kept, ...added.map(({ id }) => id)];
  if (ids.length > kind.photosMax) throw tooManyPhotos(kind);
  for (const [position, id] of ids.entries()) {
    await tx
      .update(photos)
      .set({ [kind.link]: postId, position, reservedUntil: null })
      .where(eq(photos.id, id));
  }
}

async function rememberDevice(tx: Db, { userId, deviceHash }: Actor): Promise<void> {
  await tx.update(users).set({ deviceHash }).where(eq(users.id, userId));
}

async function overwrite(tx: Db, save: Save, post: Post, keepUrls: string[], added: NewPhoto[]): Promise<void> {
  const { kind, actor, form, origin, now } = save;
  await rememberDevice(tx, actor);
  await tx
    .update(kind.table)
    .set({ ...form, ...nextVersion(post.version, origin), deviceHash: actor.deviceHash, updatedAt: now })
    .where(eq(kind.table.id, post.id));
  if ('type' in post && 'type' in form) await clearOutdatedConfirmations(tx, post, form);
  await setPhotos(tx, kind, post.id, keepUrls, added);
  await kind.changedAt(tx, [post, form]);
}

/** Refuses a create that is not allowed, and writes nothing. Returns the post that its key has already made, if any. */
export async function checkCreate(tx: Db, { kind, actor, now }: Save, key: string): Promise<Post | undefined> {
  const hasKey = (table: PostKind['table'] | typeof deletedPosts): SQL | undefined =>
    and(eq(table.ownerId, actor.userId), eq(table.idempotencyKey, key));
  await refuseIfBanned(tx, actor);
  const [earlier] = await tx.select().from(kind.table).where(hasKey(kind.table));
  if (earlier) return earlier;
  if ((await tx.$count(deletedPosts, hasKey(deletedPosts))) > 0) {
    throw new Refusal('not_found', `This ${kind.name} was saved earlier, and has since been deleted.`);
  }
  await refuseIfOverLimit(tx, 'post', actor, now);
  return undefined;
}

/** A create whose first reply was lost. Whatever the user corrected before trying again is saved to the same post. */
async function repeatCreate(tx: Db, save: Save, post: Post, added: NewPhoto[]): Promise<void> {
  const { kind, form, origin } = save;
  const contentHash = hashContent(form, added);
  // The last writer's retry is saved even when it changes nothing, to record its place in the sequence.
  const isRedundant = isLastWriter(post, origin) ? isSuperseded(post, origin) : contentHash === post.contentHash;
  if (isRedundant) return;
  // The form has seen no version of the post, so any other writer's change is newer.
  if (origin.stamp) refuseIfStale(kind, post, { ...origin, version: 0 });
  await overwrite(tx, save, post, [], added);
  await tx.update(kind.table).set({ contentHash }).where(eq(kind.table.id, post.id));
}

export async function createPost(
  tx: Db,
  save: Save,
  idempotencyKey: string,
  added: NewPhoto[],
): Promise<{ id: string; repeated: boolean }> {
  const { kind, actor, form, origin, now } = save;
  const earlier = await checkCreate(tx, save, idempotencyKey);
  if (earlier) {
    await repeatCreate(tx, save, earlier, added);
    return { id: earlier.id, repeated: true };
  }

  await rememberDevice(tx, actor);
  await countAction(tx, 'post', actor, now);
  const id = randomUUID();
  await tx.insert(kind.table).values({
    ...form,
    ...nextVersion(0, origin),
    id,
    ownerId: actor.userId,
    deviceHash: actor.deviceHash,
    idempotencyKey,
    contentHash: hashContent(form, added),
    createdAt: now,
    updatedAt: now,
  });
  await setPhotos(tx, kind, id, [], added);
  await kind.changedAt(tx, [form]);
  return { id, repeated: false };
}

/** Refuses an edit that is not allowed, and writes nothing. */
export async function checkEdit(tx: Db, { kind, actor, origin }: Save, id: string): Promise<Post> {
  await refuseIfBanned(tx, actor);
  const post = await findOwnPost(tx, kind, id, actor.userId);
  refuseIfStale(kind, post, origin);
  return post;
}

export async function editPost(tx: Db, save: Save, id: string, keepUrls: string[], added: NewPhoto[]): Promise<void> {
  const post = await checkEdit(tx, save, id);
  if (!isSuperseded(post, save.origin)) await overwrite(tx, save, post, keepUrls, added);
}
