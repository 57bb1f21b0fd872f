// What launches and hazards have in common.
import * as v from 'valibot';

import { deviceIdSchema, idSchema, photoUrlSchema } from './fields';

export const SEARCH_RADII_MI = [5, 10, 25] as const;
export type SearchRadiusMi = (typeof SEARCH_RADII_MI)[number];
export const DEFAULT_RADIUS_MI: SearchRadiusMi = 10;

/** A create or edit is multipart/form-data: one text part holding JSON, and one file part for each new photo. */
export const DATA_PART = 'data';
export const PHOTO_PART = 'photo';

const countSchema = v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(2 ** 31 - 1));

/** A post starts at version 1, and each save adds one. Earlier releases have no versions. */
export const versionSchema = v.optional(countSchema);

/** Orders one client's saves. `writer` is a UUID that the client makes, and `sequence` rises with each save. */
const saveStampSchema = v.object({ writer: v.pipe(idSchema, v.toLowerCase()), sequence: countSchema });
export type SaveStamp = v.InferOutput<typeof saveStampSchema>;

const saveEntries = { deviceId: deviceIdSchema, stamp: v.optional(saveStampSchema) };

export const createEntries = {
  ...saveEntries,
  /** A UUID made when the form opens. Sending it again saves over the same post and is not a new post. */
  idempotencyKey: idSchema,
};

export const editEntries = {
  ...saveEntries,
  /** The version that the edit was made from. Without it, the edit replaces whatever is there. */
  version: versionSchema,
  /** The post's photos to keep, in order. New photos follow them; the rest are deleted. */
  keepPhotoUrls: v.array(photoUrlSchema),
};

export const FLAG_REASONS = ['inaccurate', 'gone', 'spam', 'other'] as const;
export type FlagReason = (typeof FLAG_REASONS)[number];

export const flagRequestSchema = v.object({
  deviceId: deviceIdSchema,
  reason: v.optional(v.picklist(FLAG_REASONS, 'Choose a reason.'), 'other'),
});

/** `hidden` is true when the post is now hidden. */
export const flagReplySchema = v.object({ hidden: v.boolean() });
export type FlagReply = v.InferOutput<typeof flagReplySchema>;
