// What the app keeps of NWS's forecast grids.
import * as v from 'valibot';

import { pointSchema } from '../geo/point';
import { overlaps, type Span } from '../time/span';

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
  issuedAt: v.number(),
  elevationKm: v.nullable(v.number()),
  ...v.entriesFromList(LAYER_NAMES, layerSchema),
  /** `chance` is NWS's word for how likely, such as "slight_chance". */
  thunder: v.array(v.object({ ...span, chance: v.optional(v.nullable(v.string()), null) })),
  fog: v.array(v.object(span)),
});
export type Forecast = v.InferOutput<typeof forecastSchema>;

export function valuesDuring(layer: Layer, during: Span): number[] {
  return layer.filter((entry) => overlaps(entry, during)).map(({ value }) => value);
}

/** The nearest grid cell across the shoreline: the water's from land, and the land's from afloat. */
export const otherSideSchema = v.object({
  point: pointSchema,
  /** From the place's anchor to the shoreline on the way there. */
  shoreMi: v.number(),
  /** Null where NWS has no grid for it. */
  forecast: v.nullable(forecastSchema),
});
export type OtherSide = v.InferOutput<typeof otherSideSchema>;
