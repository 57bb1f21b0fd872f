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
} from '@paddling/contract';

import { deviceId } from '../deviceId';
import { photoBlob } from '../photos/files';
import { askBackend, failedWith } from './request';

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

/** With an `id` it is an edit. Without, the key makes every retry of one form the same post. */
type Draft<Fields> = { id?: string; idempotencyKey: string; fields: Fields; photos: DraftPhotos };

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
  const { id, idempotencyKey } = draft;
  const fields = { ...draft.fields, deviceId: await deviceId() };
  const photos = await Promise.all(draft.photos.added.map(photoBlob));
  if (id === undefined) {
    return askBackend(routes.create, { token, upload: { data: { ...fields, idempotencyKey }, photos } }, cancel);
  }
  const data = { ...fields, keepPhotoUrls: draft.photos.kept };
  return askBackend(routes.edit, { id, token, upload: { data, photos } }, cancel);
}

export async function deletePost({ routes }: PostKind, token: string, id: string): Promise<void> {
  try {
    await askBackend(routes.delete, { id, token });
  } catch (error) {
    // An earlier try got through, and its reply was lost.
    if (!failedWith(error, 'not_found')) throw error;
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
