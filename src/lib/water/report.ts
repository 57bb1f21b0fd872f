import * as v from 'valibot';

import type { Point } from '../geo/point';
import { instrumentFields, withinReach } from '../loading/measurements';
import { HOUR_MS, isRecent } from '../time/span';

export const GAUGE_REACH_MI = 25;
export const READING_FRESH_HOURS = 6;

/** In °F, feet, feet, pH, mg/L and FNU. Lakes and estuaries give their surface's elevation in place of a gage height. */
const PARAMETERS = ['temp', 'gage', 'elevation', 'ph', 'do', 'turbidity'] as const;

const readingSchema = v.object({
  parameter: v.picklist(PARAMETERS),
  /** USGS's id for the sensor, since a site can have two for one parameter. Older snapshots have none. */
  seriesId: v.optional(v.string()),
  value: v.number(),
  time: v.number(),
  isProvisional: v.boolean(),
  /** Present only when USGS says so. Ice can raise a height by several feet. */
  isIceAffected: v.optional(v.boolean()),
});

const gaugeSchema = v.object({
  ...instrumentFields,
  /** Null when USGS did not describe the site, so that its type is unknown too: it may be a well. */
  name: v.nullable(v.string()),
  readings: v.array(readingSchema),
});

export const waterReportSchema = v.object({
  /** Nearest first. More than one is kept, since the nearest often has no thermometer. */
  gauges: v.array(gaugeSchema),
  /** Sites that proved to be wells, springs or the like, so that they never show as gauges of unknown type. */
  wells: v.optional(v.array(v.object(instrumentFields))),
});

export type Parameter = (typeof PARAMETERS)[number];
export type WaterReading = v.InferOutput<typeof readingSchema>;
export type Gauge = v.InferOutput<typeof gaugeSchema>;
export type WaterReport = v.InferOutput<typeof waterReportSchema>;

export function isFreshReading({ time }: { time: number }, now: number): boolean {
  return isRecent(time, now, READING_FRESH_HOURS * HOUR_MS);
}

function isSameSensor(a: WaterReading, b: WaterReading): boolean {
  return a.parameter === b.parameter && (!a.seriesId || !b.seriesId || a.seriesId === b.seriesId);
}

function poolGauge(held: Gauge, later: Gauge): Gauge {
  const news = later.readings.filter(
    (each) => !held.readings.some((old) => isSameSensor(old, each) && old.time > each.time),
  );
  const kept = held.readings.filter((old) => !news.some((each) => isSameSensor(old, each)));
  return { ...later, name: later.name ?? held.name, point: later.point ?? held.point, readings: [...kept, ...news] };
}

/** Joins reports, oldest first, into what holds at `point`: the newest reading of each sensor within reach. */
export function poolGauges(reports: WaterReport[], point: Point): WaterReport {
  const wells = new Map(reports.flatMap((report) => report.wells ?? []).map((well) => [well.id, well]));
  const gauges = new Map<string, Gauge>();
  for (const gauge of reports.flatMap((report) => report.gauges).filter(({ id }) => !wells.has(id))) {
    const held = gauges.get(gauge.id);
    gauges.set(gauge.id, held ? poolGauge(held, gauge) : gauge);
  }
  return {
    gauges: withinReach([...gauges.values()], point, GAUGE_REACH_MI),
    wells: withinReach([...wells.values()], point, GAUGE_REACH_MI),
  };
}

/** Of two thermometers, the colder counts. Of two other sensors, the newer, and then the higher. */
function bySensorThatCounts(a: WaterReading, b: WaterReading): number {
  return (a.parameter === 'temp' ? a.value - b.value : 0) || b.time - a.time || b.value - a.value;
}

/** The reading that stands for a site's `parameter`, of those that were fresh at `asOf`. */
export function readingOf(readings: WaterReading[], parameter: Parameter, asOf: number): WaterReading | undefined {
  return readings
    .filter((each) => each.parameter === parameter && isFreshReading(each, asOf))
    .sort(bySensorThatCounts)[0];
}

/**
 * The nearest gauge with readings that were fresh at `asOf`, and one of those for each parameter.
 * For a saved report, pass the time it was loaded, and it stays readable however old it is.
 */
export function nearestGauge({ gauges }: WaterReport, asOf: number): Gauge | null {
  for (const gauge of gauges) {
    const readings = PARAMETERS.flatMap((parameter) => readingOf(gauge.readings, parameter, asOf) ?? []);
    if (readings.length > 0) return { ...gauge, readings };
  }
  return null;
}
