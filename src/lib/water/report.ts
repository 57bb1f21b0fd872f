import * as v from 'valibot';

import { HOUR_MS, isRecent } from '../time/span';

export const GAUGE_REACH_MI = 25;
export const READING_FRESH_HOURS = 6;

/** In °F, feet, feet, pH, mg/L and FNU. Lakes and estuaries give their surface's elevation in place of a gage height. */
export const PARAMETERS = ['temp', 'gage', 'elevation', 'ph', 'do', 'turbidity'] as const;

const readingSchema = v.object({
  parameter: v.picklist(PARAMETERS),
  value: v.number(),
  time: v.number(),
  isProvisional: v.boolean(),
  /** Present only when USGS says so. Ice can raise a height by several feet. */
  isIceAffected: v.optional(v.boolean()),
});

const gaugeSchema = v.object({
  id: v.string(),
  /** Null when USGS did not describe the site, so that its type is unknown too: it may be a well. */
  name: v.nullable(v.string()),
  miles: v.number(),
  readings: v.array(readingSchema),
});

/** Nearest first. More than one is kept, since the nearest often has no thermometer. */
export const waterReportSchema = v.object({ gauges: v.array(gaugeSchema) });

export type Parameter = (typeof PARAMETERS)[number];
export type WaterReading = v.InferOutput<typeof readingSchema>;
export type Gauge = v.InferOutput<typeof gaugeSchema>;
export type WaterReport = v.InferOutput<typeof waterReportSchema>;

export function isFreshReading({ time }: { time: number }, now: number): boolean {
  return isRecent(time, now, READING_FRESH_HOURS * HOUR_MS);
}

function reporting({ gauges }: WaterReport, now: number): Gauge[] {
  return gauges
    .map((gauge) => ({ ...gauge, readings: gauge.readings.filter((reading) => isFreshReading(reading, now)) }))
    .filter(({ readings }) => readings.length > 0);
}

/**
 * The nearest gauge whose readings were fresh at `asOf`, with only those readings.
 * For a saved report, pass the time it was loaded, and it stays readable however old it is.
 */
export function nearestGauge(report: WaterReport, asOf: number): Gauge | null {
  return reporting(report, asOf)[0] ?? null;
}
