// What the app keeps of NWS's replies. Schemas rather than types, since saved snapshots are read back through them.
import * as v from 'valibot';

const maybeNumber = v.nullable(v.number());
const maybeText = v.nullable(v.string());
const span = { start: v.number(), end: v.number() };

export const PointSchema = v.object({ lat: v.number(), lon: v.number() });

export const SiteSchema = v.object({ name: maybeText, zone: v.string(), gridPath: maybeText, isMarine: v.boolean() });
export type Site = v.InferOutput<typeof SiteSchema>;

const LayerSchema = v.array(v.object({ ...span, value: v.number() }));
export type Layer = v.InferOutput<typeof LayerSchema>;

/** Values are already rounded as they are judged and shown. A missing one has no entry. */
export const ForecastSchema = v.object({
  issuedAt: v.number(),
  elevationKm: maybeNumber,
  windMph: LayerSchema,
  gustMph: LayerSchema,
  windFromDeg: LayerSchema,
  tempF: LayerSchema,
  skyPct: LayerSchema,
  precipPct: LayerSchema,
  visibilityMi: LayerSchema,
  thunder: v.array(v.object(span)),
  fog: v.array(v.object(span)),
});
export type Forecast = v.InferOutput<typeof ForecastSchema>;

export const AdvisorySchema = v.object({
  id: v.string(),
  /** Names that NWS keeps for one hazard from message to message. */
  hazardIds: v.array(v.string()),
  event: v.string(),
  severity: v.string(),
  start: v.number(),
  ends: maybeNumber,
  expires: maybeNumber,
  headline: maybeText,
  description: maybeText,
  instruction: maybeText,
});
export type Advisory = v.InferOutput<typeof AdvisorySchema>;

/** One question put to `/alerts/active`, and what it has been seen to hold. */
const FeedSchema = v.object({
  query: v.string(),
  water: maybeText,
  seen: v.array(v.object({ advisory: AdvisorySchema, wasAbsent: v.boolean() })),
});
export type Feed = v.InferOutput<typeof FeedSchema>;

export const AdvisoriesSchema = v.object({ feeds: v.record(v.string(), FeedSchema), lacksMarineZone: v.boolean() });
export type Advisories = v.InferOutput<typeof AdvisoriesSchema>;

const MarineZoneSchema = v.object({ id: v.string(), name: v.string() });
export type MarineZone = v.InferOutput<typeof MarineZoneSchema>;

/** What lies around a place: its marine zones, and points on land, nearest first. */
export const ShoreSchema = v.object({
  zones: v.array(MarineZoneSchema),
  land: v.array(PointSchema),
  isClose: v.boolean(),
});
export type Shore = v.InferOutput<typeof ShoreSchema>;

/** What NWS has said of a place that seldom changes. */
export const PlaceFactsSchema = v.object({
  learnedAt: v.number(),
  site: v.nullable(SiteSchema),
  shore: v.nullable(ShoreSchema),
});
export type PlaceFacts = v.InferOutput<typeof PlaceFactsSchema>;

export const StationWindSchema = v.object({
  name: v.string(),
  miles: v.number(),
  measuredAt: v.number(),
  windMph: maybeNumber,
  gustMph: maybeNumber,
});
export type StationWind = v.InferOutput<typeof StationWindSchema>;
