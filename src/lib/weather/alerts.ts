// What the app keeps of NWS's alerts.
import * as v from 'valibot';

import { pointSchema } from '../geo/point';

/** One message from NWS. */
export const alertSchema = v.object({
  id: v.string(),
  /** Names that NWS keeps for one hazard from one alert to the next. */
  hazardIds: v.array(v.string()),
  /** The VTEC codes of the hazards that it says are in force, such as "SC.Y". */
  codes: v.optional(v.array(v.string()), []),
  areaIds: v.optional(v.array(v.string()), []),
  /** The polygon that it was drawn for, as rings of [lon, lat]. Kept only for a marine zone's. */
  outline: v.optional(v.nullable(v.array(v.array(v.array(v.number())))), null),
  event: v.string(),
  severity: v.string(),
  sentAt: v.optional(v.nullable(v.number()), null),
  start: v.number(),
  ends: v.nullable(v.number()),
  expires: v.nullable(v.number()),
  gustMph: v.optional(v.nullable(v.number()), null),
  headline: v.nullable(v.string()),
  description: v.nullable(v.string()),
  instruction: v.nullable(v.string()),
});
export type Alert = v.InferOutput<typeof alertSchema>;

/** An alert as one feed last listed it. A feed is one query of `/alerts/active`, by point or by zone. */
const heldAlertSchema = v.object({
  alert: alertSchema,
  feed: v.string(),
  /** The name of the marine zone that it was listed for. */
  water: v.nullable(v.string()),
  listedAt: v.number(),
  /** Where the user was then. */
  listedNear: pointSchema,
  /** The time of the first complete check since then that did not list it. */
  absentSince: v.nullable(v.number()),
});
export type HeldAlert = v.InferOutput<typeof heldAlertSchema>;

export const UNCHECKED_SEA_MI = { from: 3, to: 50 };

export const alertReportSchema = v.object({
  heldAlerts: v.array(heldAlertSchema),
  /** A reply since the last whole check held an entry that could not be read, and so could be anything. */
  hasUnreadable: v.boolean(),
  /** No marine zone was found, though the sea is within 3 mi, or water joined to it within 1. */
  lacksMarineZone: v.boolean(),
  /** No marine zone was found, and the sea or a Great Lake is within `UNCHECKED_SEA_MI`. */
  isSeaUnchecked: v.boolean(),
});
export type AlertReport = v.InferOutput<typeof alertReportSchema>;

export const NO_ALERTS: AlertReport = {
  heldAlerts: [],
  hasUnreadable: false,
  lacksMarineZone: false,
  isSeaUnchecked: false,
};
