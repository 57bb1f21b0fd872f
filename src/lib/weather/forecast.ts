// What the app keeps of NWS's forecast grids.
import * as v from 'valibot';

import { pointSchema } from '../geo/point';
import { HOUR_MS, overlaps, type Span } from '../time/span';

const span = { start: v.number(), end: v.number() };

const LAYER_NAMES = [
  'windMph',
  'gustMph',
  'windFromDeg',
  'tempF',
  'highF',
  'lowF',
  'skyPct',
  'precipPct',
  'visibilityMi',
  'waveFt',
] as const;
export type LayerName = (typeof LAYER_NAMES)[number];

// Optional, so that a forecast saved before a layer was added still opens.
const layerSchema = v.optional(v.array(v.object({ ...span, value: v.number() })), []);
export type Layer = v.InferOutput<typeof layerSchema>;

/** Values are already rounded as they are judged and shown. A missing one has no entry. */
export const forecastSchema = v.object({
  /** The grid's path at NWS. Null in a snapshot from before version 3. */
  cell: v.optional(v.nullable(v.string()), null),
  issuedAt: v.number(),
  elevationKm: v.nullable(v.number()),
  ...v.entriesFromList(LAYER_NAMES, layerSchema),
  /** `chance` is NWS's word for how likely, such as "slight_chance". */
  thunder: v.array(v.object({ ...span, chance: v.optional(v.nullable(v.string()), null) })),
  fog: v.array(v.object(span)),
});
export type Forecast = v.InferOutput<typeof forecastSchema>;

// NWS's cache has been known to answer 200 with a forecast that is days old.
const MAX_AGE_MS = 18 * HOUR_MS;

export function isOutdated({ issuedAt }: Forecast, now: number): boolean {
  return now - issuedAt > MAX_AGE_MS;
}

export function valuesDuring(layer: Layer, during: Span): number[] {
  return layer.filter((entry) => overlaps(entry, during)).map(({ value }) => value);
}

/** The far side of the shoreline: the water from land, and the land from afloat. */
export const otherSideSchema = v.object({
  /** The nearest point found there. */
  point: pointSchema,
  /** From the place's anchor to the shoreline on the way to `point`. */
  shoreMi: v.number(),
  /** The nearest point there whose grid cell is not the place's own, if one was found. */
  cellPoint: v.nullable(pointSchema),
  /** That cell's grid, or null if NWS has none. */
  forecast: v.nullable(forecastSchema),
});
export type OtherSide = v.InferOutput<typeof otherSideSchema>;

/** Within this of the shoreline, each hour takes the worse wind of the two sides. */
export const NEAR_SHORE_MI = 1;
