import * as v from 'valibot';

import {
  cellEntries,
  deviceIdSchema,
  hazardDescriptionSchema,
  idSchema,
  instantSchema,
  latSchema,
  lonSchema,
  photoUrlSchema,
} from './fields';
import { createEntries, editEntries, SEARCH_RADII_MI, versionSchema } from './posts';

export const HAZARD_TYPES = ['dam', 'strainer', 'current', 'other'] as const;
export type HazardType = (typeof HAZARD_TYPES)[number];

const HAZARD_STATUSES = ['active', 'expired', 'hidden'] as const;

/** The radius of the hazard list on a launch's page. */
export const NEAR_LAUNCH_RADIUS_MI = 1;

/** The Add and Edit Hazard form. */
export const hazardFormSchema = v.object({
  lat: latSchema,
  lon: lonSchema,
  type: v.picklist(HAZARD_TYPES, 'Choose a hazard type.'),
  description: hazardDescriptionSchema,
});
export type HazardForm = v.InferOutput<typeof hazardFormSchema>;

export const hazardCreateSchema = v.object({ ...hazardFormSchema.entries, ...createEntries });

export const hazardEditSchema = v.object({ ...hazardFormSchema.entries, ...editEntries });

export const hazardSchema = v.object({
  id: idSchema,
  lat: latSchema,
  lon: lonSchema,
  type: v.picklist(HAZARD_TYPES),
  description: v.string(),
  photoUrl: v.nullable(photoUrlSchema),
  /** How many times someone other than its owner has said "still there", since it last changed type or place. */
  confirmations: v.number(),
  /** The latest "still there", the owner's included. Equal to `createdAt` until the first. */
  lastConfirmedAt: instantSchema,
  /** The same, leaving out the owner's. Earlier releases do not send it. */
  lastCountedAt: v.optional(instantSchema),
  /** Flags that count toward hiding it. */
  flags: v.number(),
  /** Only its owner ever receives an expired or hidden hazard. */
  status: v.picklist(HAZARD_STATUSES),
  createdAt: instantSchema,
  version: versionSchema,
});
export type Hazard = v.InferOutput<typeof hazardSchema>;

export const hazardSearchRequestSchema = v.object({
  ...cellEntries,
  radiusMi: v.picklist([NEAR_LAUNCH_RADIUS_MI, ...SEARCH_RADII_MI], 'Choose 1, 5, 10 or 25 miles.'),
});
export type HazardSearchRequest = v.InferOutput<typeof hazardSearchRequestSchema>;

export const hazardSearchReplySchema = v.object({
  /** Active hazards, nearest to the rounded point first, out to the radius plus CELL_MARGIN_MI. */
  hazards: v.array(hazardSchema),
  /** True when more than SEARCH_RESULTS_MAX matched and the farthest were left out. Tell the user. */
  truncated: v.boolean(),
});
export type HazardSearchReply = v.InferOutput<typeof hazardSearchReplySchema>;

/** The first release of the app sends no body. */
export const confirmRequestSchema = v.optional(v.object({ deviceId: v.optional(deviceIdSchema) }), {});

/** `counted` is false, and nothing changed, when this person had already confirmed the hazard in the last 24 hours. */
export const confirmReplySchema = v.object({ hazard: hazardSchema, counted: v.boolean() });
export type ConfirmReply = v.InferOutput<typeof confirmReplySchema>;
