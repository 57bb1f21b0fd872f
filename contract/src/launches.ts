import * as v from 'valibot';

import {
  cellEntries,
  idSchema,
  instantSchema,
  latSchema,
  launchNameSchema,
  launchNotesSchema,
  lonSchema,
  photoUrlSchema,
} from './fields';
import { createEntries, editEntries, SEARCH_RADII_MI, versionSchema } from './posts';

export const WATER_TYPES = ['river', 'lake', 'coast', 'bay'] as const;
export type WaterType = (typeof WATER_TYPES)[number];

export const AMENITIES = ['parking', 'restroom', 'ramp', 'dock', 'rental', 'fee'] as const;
export type Amenity = (typeof AMENITIES)[number];

const LAUNCH_SOURCES = ['community', 'osm'] as const;
/** Wherever an `osm` launch is shown, so is this credit. */
export const OSM_CREDIT = { text: '© OpenStreetMap contributors', url: 'https://www.openstreetmap.org/copyright' };

const LAUNCH_STATUSES = ['active', 'hidden'] as const;

/** The Add and Edit Launch form. */
export const launchFormSchema = v.object({
  lat: latSchema,
  lon: lonSchema,
  name: launchNameSchema,
  waterType: v.picklist(WATER_TYPES, 'Choose a water type.'),
  amenities: v.pipe(
    v.array(v.picklist(AMENITIES, 'Choose from the listed amenities.')),
    v.transform((chosen) => AMENITIES.filter((amenity) => chosen.includes(amenity))),
  ),
  notes: launchNotesSchema,
});
export type LaunchForm = v.InferOutput<typeof launchFormSchema>;

export const launchCreateSchema = v.object({ ...launchFormSchema.entries, ...createEntries });

export const launchEditSchema = v.object({ ...launchFormSchema.entries, ...editEntries });

/** What a map pin or list row needs. */
export const launchSummarySchema = v.object({
  id: idSchema,
  lat: latSchema,
  lon: lonSchema,
  name: v.string(),
  waterType: v.picklist(WATER_TYPES),
  amenities: v.array(v.picklist(AMENITIES)),
  source: v.picklist(LAUNCH_SOURCES),
});
export type LaunchSummary = v.InferOutput<typeof launchSummarySchema>;

export const launchSchema = v.object({
  ...launchSummarySchema.entries,
  notes: v.string(),
  photoUrls: v.array(photoUrlSchema),
  /** Only its owner ever receives a hidden launch. Its photos are listed but not served. */
  status: v.picklist(LAUNCH_STATUSES),
  createdAt: instantSchema,
  updatedAt: instantSchema,
  version: versionSchema,
});
export type Launch = v.InferOutput<typeof launchSchema>;

export const launchSearchRequestSchema = v.object({
  ...cellEntries,
  radiusMi: v.picklist(SEARCH_RADII_MI, 'Choose 5, 10 or 25 miles.'),
});
export type LaunchSearchRequest = v.InferOutput<typeof launchSearchRequestSchema>;

export const launchSearchReplySchema = v.object({
  /** Nearest to the rounded point first, out to the radius plus CELL_MARGIN_MI. */
  launches: v.array(launchSummarySchema),
  /** True when more than SEARCH_RESULTS_MAX matched and the farthest were left out. Tell the user. */
  truncated: v.boolean(),
  cached: v.boolean(),
});
export type LaunchSearchReply = v.InferOutput<typeof launchSearchReplySchema>;
