// Wind as NWS's stations measure it.
import * as v from 'valibot';

import { MINUTE_MS } from '../time/span';

export const stationSchema = v.object({ id: v.string(), name: v.string(), miles: v.number() });
export type Station = v.InferOutput<typeof stationSchema>;

export const stationWindSchema = v.object({
  name: v.string(),
  miles: v.number(),
  measuredAt: v.number(),
  windMph: v.nullable(v.number()),
  gustMph: v.nullable(v.number()),
});
export type StationWind = v.InferOutput<typeof stationWindSchema>;

export const STATION_RANGE_MI = 10;
const STATION_MAX_AGE_MS = 90 * MINUTE_MS;

/** A reading dated far ahead is not current either, or it would never grow old. */
export function isCurrentWind({ measuredAt }: StationWind, now: number): boolean {
  return Math.abs(now - measuredAt) < STATION_MAX_AGE_MS;
}
