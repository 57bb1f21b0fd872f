import {
  type ConfirmReply,
  type FlagReason,
  type FlagReply,
  type Hazard,
  HAZARD_PHOTOS_MAX,
  HAZARD_ROUTES,
  type HazardForm,
  type Launch,
  LAUNCH_PHOTOS_MAX,
  LAUNCH_ROUTES,
  type LaunchForm,
  type PostRoutes,
  ROUTES,
  type SaveStamp,
} from '@paddling/contract';
import { randomUUID } from 'expo-crypto';

import { deviceId } from '../deviceId';
import { photoBlob } from '../photos/files';
import { loadContributions } from './account';
import { askBackend, failedWith, mayHaveWorked } from './request';

type Kinds = { launches: { form: LaunchForm; post: Launch }; hazards: { form: HazardForm; post: Hazard } };
export type KindName = keyof Kinds;
export type FormOf<Name extends KindName> = Kinds[Name]['form'];
export type PostOf<Name extends KindName> = Kinds[Name]['post'];

/** A post is a launch or a hazard. This is all that differs between the two. */
export type PostKind<Name extends KindName = KindName> = { name: Name; routes: PostRoutes; photosMax: number };

export const LAUNCHES: PostKind<'launches'> = { name: 'launches', routes: LAUNCH_ROUTES, photosMax: LAUNCH_PHOTOS_MAX };
export const HAZARDS: PostKind<'hazards'> = { name: 'hazards', routes: HAZARD_ROUTES, photosMax: HAZARD_PHOTOS_MAX };

/** `kept` are the server's photo URLs; `added` are stripped files on the phone. */
export type DraftPhotos = { kept: string[]; added: string[] };

/** With a `base`, the version of the post that the form shows, it is an edit. Without, the key makes every retry one post. */
type Draft<Fields> = { base?: PostOf<KindName>; idempotencyKey: string; fields: Fields; photos: DraftPhotos };

export function photoUrlsOf(post: PostOf<KindName>): string[] {
  if ('photoUrls' in post) return post.photoUrls;
  return post.photoUrl === null ? [] : [post.photoUrl];
}

let lastStamp: SaveStamp | undefined;

/**
 * Saves share a writer until one is answered. The server keeps the latest of them, in whatever order they arrive, and
 * lets each replace the last without a conflict.
 */
function nextStamp(): SaveStamp {
  const { writer, sequence } = lastStamp ?? { writer: randomUUID(), sequence: 0 };
  lastStamp = { writer, sequence: sequence + 1 };
  return lastStamp;
}

/** Null for a post that is deleted, hidden or expired. */
export function loadPost<Name extends KindName>(kind: PostKind<Name>, id: string): Promise<PostOf<Name> | null>;
export async function loadPost({ routes }: PostKind, id: string): Promise<PostOf<KindName> | null> {
  try {
    return await askBackend(routes.get, { id });
  } catch (error) {
    if (failedWith(error, 'not_found')) return null;
    throw error;
  }
}

/** One of the user's own posts, even a hidden or expired one. Undefined once it is deleted. */
export async function loadOwnPost<Name extends KindName>(
  kind: PostKind<Name>,
  token: string,
  id: string,
): Promise<PostOf<Name> | undefined> {
  const own: PostOf<Name>[] = (await loadContributions(token))[kind.name];
  return own.find((post) => post.id === id);
}

export function savePost<Name extends KindName>(
  kind: PostKind<Name>,
  token: string,
  draft: Draft<FormOf<Name>>,
  cancel: AbortSignal,
): Promise<PostOf<Name>>;
export async function savePost(
  { routes }: PostKind,
  token: string,
  draft: Draft<FormOf<KindName>>,
  cancel: AbortSignal,
): Promise<PostOf<KindName>> {
  const { base, idempotencyKey } = draft;
  const fields = { ...draft.fields, stamp: nextStamp(), deviceId: await deviceId() };
  const edit = { version: base?.version, keepPhotoUrls: draft.photos.kept };
  const photos = await Promise.all(draft.photos.added.map(photoBlob));
  const saved = await (base === undefined
    ? askBackend(routes.create, { token, upload: { data: { ...fields, idempotencyKey }, photos } }, cancel)
    : askBackend(routes.edit, { id: base.id, token, upload: { data: { ...fields, ...edit }, photos } }, cancel));
  lastStamp = undefined;
  return saved;
}

/** Succeeds if the post is gone, even when the reply to this try or an earlier one was lost. */
export async function deletePost(kind: PostKind, token: string, id: string): Promise<void> {
  const isGone = (): Promise<boolean> =>
    loadOwnPost(kind, token, id).then(
      (post) => post === undefined,
      () => false,
    );
  try {
    await askBackend(kind.routes.delete, { id, token });
  } catch (error) {
    if (failedWith(error, 'not_found') || (mayHaveWorked(error) && (await isGone()))) return;
    throw error;
  }
}

export async function flagPost(
  { routes }: PostKind,
  token: string,
  id: string,
  reason: FlagReason,
): Promise<FlagReply> {
  return askBackend(routes.flag, { id, token, body: { reason, deviceId: await deviceId() } });
}

export async function confirmHazard(token: string, id: string): Promise<ConfirmReply> {
  return askBackend(ROUTES.confirmHazard, { id, token, body: { deviceId: await deviceId() } });
}
