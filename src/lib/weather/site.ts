// What NWS says about a place, apart from its weather.
import * as v from 'valibot';

import { stationSchema } from './station';

/** What `/points` says of a point. */
export const siteSchema = v.object({
  name: v.nullable(v.string()),
  /** The time zone. */
  timeZone: v.string(),
  gridPath: v.nullable(v.string()),
  isMarine: v.boolean(),
  /** NWS's ids for the areas that hold it: its forecast zone, then on land its county. */
  areaIds: v.optional(v.array(v.string()), []),
});
export type Site = v.InferOutput<typeof siteSchema>;

/** NWS's answers about a place that seldom change. Remembering them makes a reload one round trip. */
export const placeFactsSchema = v.object({
  learnedAt: v.number(),
  /** By the point asked about. */
  sites: v.record(v.string(), siteSchema),
  /** Those in range, nearest first. */
  stations: v.nullable(v.array(stationSchema)),
});
export type PlaceFacts = v.InferOutput<typeof placeFactsSchema>;

export const noFacts = (now: number): PlaceFacts => ({ learnedAt: now, sites: {}, stations: null });
