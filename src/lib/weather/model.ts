// What the app keeps of NWS's replies. Schemas rather than types, since saved snapshots are read back through them.
import * as v from 'valibot';

import { MEASURES, RULES } from '../badge/rules';
import { pointSchema } from '../geo/point';
import { MINUTE_MS, overlaps, type Span } from '../time/span';

const maybeNumber = v.nullable(v.number());
const maybeText = v.nullable(v.string());
const span = { start: v.number(), end: v.number() };

/** What `/points` says of a point. */
export const siteSchema = v.object({
  name: maybeText,
  /** The time zone. */
  zone: v.string(),
  gridPath: maybeText,
  isMarine: v.boolean(),
  /** NWS's ids for the areas that hold it: its forecast zone, then on land its county. */
  areaIds: v.optional(v.array(v.string()), []),
});
export type Site = v.InferOutput<typeof siteSchema>;

/** Every rule's layer, and those that are only shown or cautioned about. */
const LAYER_NAMES = [
  ...MEASURES.flatMap((measure) => RULES[measure].layer ?? []),
  ...(['windFromDeg', 'skyPct', 'visibilityMi', 'waveFt', 'highF', 'lowF'] as const),
];
export type LayerName = (typeof LAYER_NAMES)[number];

// Optional, so that a forecast saved before a layer was added still opens.
const layerSchema = v.optional(v.array(v.object({ ...span, value: v.number() })), []);
export type Layer = v.InferOutput<typeof layerSchema>;

/** Values are already rounded as they are judged and shown. A missing one has no entry. */
export const forecastSchema = v.object({
  issuedAt: v.number(),
  elevationKm: maybeNumber,
  ...v.entriesFromList(LAYER_NAMES, layerSchema),
  /** `chance` is NWS's word for how likely, such as "slight_chance". */
  thunder: v.array(v.object({ ...span, chance: v.optional(maybeText, null) })),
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

export const advisorySchema = v.object({
  id: v.string(),
  /** Names that NWS keeps for one hazard from message to message. */
  hazardIds: v.array(v.string()),
  areaIds: v.optional(v.array(v.string()), []),
  event: v.string(),
  severity: v.string(),
  sentAt: v.optional(maybeNumber, null),
  start: v.number(),
  ends: maybeNumber,
  expires: maybeNumber,
  gustMph: v.optional(maybeNumber, null),
  headline: maybeText,
  description: maybeText,
  instruction: maybeText,
});
export type Advisory = v.InferOutput<typeof advisorySchema>;

/** An advisory as one feed last listed it. A feed is one question put to `/alerts/active`. */
const listingSchema = v.object({
  advisory: advisorySchema,
  feed: v.string(),
  /** The name of the marine zone that it was listed for. */
  water: maybeText,
  listedAt: v.number(),
  /** Where the user was then. */
  listedNear: pointSchema,
  /** The last whole check did not list it. */
  wasAbsent: v.boolean(),
});
export type Listing = v.InferOutput<typeof listingSchema>;

export const UNCHECKED_SEA_MI = { from: 5, to: 50 };

export const advisoriesSchema = v.object({
  listings: v.array(listingSchema),
  /** A reply since the last whole check held an entry that could not be read, and so could be anything. */
  hasUnreadable: v.boolean(),
  /** No marine zone was found where one was expected. */
  lacksMarineZone: v.boolean(),
  /** No marine zone was found, and the sea or a Great Lake is within `UNCHECKED_SEA_MI`. */
  isSeaUnchecked: v.boolean(),
});
export type Advisories = v.InferOutput<typeof advisoriesSchema>;

export const NO_ADVISORIES: Advisories = {
  listings: [],
  hasUnreadable: false,
  lacksMarineZone: false,
  isSeaUnchecked: false,
};

const stationSchema = v.object({ id: v.string(), name: v.string(), miles: v.number() });
export type Station = v.InferOutput<typeof stationSchema>;

/** NWS's answers about a place that seldom change. Remembering them makes a reload one round trip. */
export const placeFactsSchema = v.object({
  learnedAt: v.number(),
  /** By the point asked about; null for a point abroad. */
  sites: v.record(v.string(), v.nullable(siteSchema)),
  stations: v.nullable(v.array(stationSchema)),
});
export type PlaceFacts = v.InferOutput<typeof placeFactsSchema>;

export const noFacts = (now: number): PlaceFacts => ({ learnedAt: now, sites: {}, stations: null });

export const stationWindSchema = v.object({
  name: v.string(),
  miles: v.number(),
  measuredAt: v.number(),
  windMph: maybeNumber,
  gustMph: maybeNumber,
});
export type StationWind = v.InferOutput<typeof stationWindSchema>;

export const STATION_RANGE_MI = 10;
const STATION_MAX_AGE_MS = 90 * MINUTE_MS;

/** A reading dated far ahead is not current either, or it would never grow old. */
export function isCurrentWind({ measuredAt }: StationWind, now: number): boolean {
  return Math.abs(now - measuredAt) < STATION_MAX_AGE_MS;
}
