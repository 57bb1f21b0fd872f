import {
  type ConfirmReply,
  confirmReplySchema,
  DATA_PART,
  type FlagReason,
  type FlagReply,
  flagReplySchema,
  type Hazard,
  HAZARD_PHOTOS_MAX,
  hazardSchema,
  type Launch,
  LAUNCH_PHOTOS_MAX,
  launchSchema,
  PHOTO_PART,
  type Route,
  ROUTES,
} from '@paddling/contract';
import type * as v from 'valibot';

import { deviceId } from '../deviceId';
import { photoBlob } from '../photos/files';
import { askBackend, failedWith, NO_REPLY } from './request';

/** All that differs between posting a launch and posting a hazard. */
export type PostKind<Item = unknown> = Record<'create' | 'edit' | 'remove' | 'flag', Route> & {
  name: 'launches' | 'hazards';
  schema: v.GenericSchema<unknown, Item>;
  photosMax: number;
};

export const LAUNCHES: PostKind<Launch> = {
  name: 'launches',
  schema: launchSchema,
  photosMax: LAUNCH_PHOTOS_MAX,
  create: ROUTES.createLaunch,
  edit: ROUTES.editLaunch,
  remove: ROUTES.deleteLaunch,
  flag: ROUTES.flagLaunch,
};

export const HAZARDS: PostKind<Hazard> = {
  name: 'hazards',
  schema: hazardSchema,
  photosMax: HAZARD_PHOTOS_MAX,
  create: ROUTES.createHazard,
  edit: ROUTES.editHazard,
  remove: ROUTES.deleteHazard,
  flag: ROUTES.flagHazard,
};

/** `kept` are the server's photo URLs; `added` are stripped files on the phone. */
export type DraftPhotos = { kept: string[]; added: string[] };

/** With an `id` it is an edit. Without, the key makes every retry of one form the same post. */
type Draft = { id?: string; idempotencyKey: string; fields: object; photos: DraftPhotos };

export async function savePost<Item>(kind: PostKind<Item>, token: string, draft: Draft): Promise<Item> {
  const { id, idempotencyKey, fields, photos } = draft;
  const [route, extra] =
    id === undefined ? [kind.create, { idempotencyKey }] : [kind.edit, { keepPhotoUrls: photos.kept }];
  const form = new FormData();
  form.append(DATA_PART, JSON.stringify({ ...fields, ...extra, deviceId: await deviceId() }));
  for (const uri of photos.added) form.append(PHOTO_PART, await photoBlob(uri));
  return askBackend(route, kind.schema, { id, token, form });
}

export async function deletePost(kind: PostKind, token: string, id: string): Promise<void> {
  try {
    await askBackend(kind.remove, NO_REPLY, { id, token });
  } catch (error) {
    // An earlier try got through, and its reply was lost.
    if (!failedWith(error, 'not_found')) throw error;
  }
}

export async function flagPost(kind: PostKind, token: string, id: string, reason: FlagReason): Promise<FlagReply> {
  return askBackend(kind.flag, flagReplySchema, { id, token, json: { reason, deviceId: await deviceId() } });
}

export function confirmHazard(token: string, id: string): Promise<ConfirmReply> {
  return askBackend(ROUTES.confirmHazard, confirmReplySchema, { id, token });
}
