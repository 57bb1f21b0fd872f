import * as v from 'valibot';

import { HOUR_MS, isRecent } from '../time/span';

export const GAUGE_REACH_MI = 25;
export const READING_FRESH_HOURS = 6;
const COLD_WATER_REACH_MI = 10;
const COLD_WATER_BELOW_F = 60;

/** In °F, feet, pH, mg/L and FNU. */
export const PARAMETERS = ['temp', 'gage', 'ph', 'do', 'turbidity'] as const;

const readingSchema = v.object({
  parameter: v.picklist(PARAMETERS),
  value: v.number(),
  time: v.number(),
  isProvisional: v.boolean(),
});

const gaugeSchema = v.object({
  id: v.string(),
  /** Null when USGS gave the readings but not the names. */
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
export type ColdWater = { tempF: number; miles: number };

export function isFresh({ time }: WaterReading, now: number): boolean {
  return isRecent(time, now, READING_FRESH_HOURS * HOUR_MS);
}

function reporting({ gauges }: WaterReport, now: number): Gauge[] {
  return gauges
    .map((gauge) => ({ ...gauge, readings: gauge.readings.filter((reading) => isFresh(reading, now)) }))
    .filter(({ readings }) => readings.length > 0);
}

/** The nearest gauge with fresh readings, and only those readings. */
export function nearestGauge(report: WaterReport, now: number): Gauge | null {
  return reporting(report, now)[0] ?? null;
}

/** The nearest fresh reading of cold water. It is rounded first, so that the number judged is the number shown. */
export function coldWater(report: WaterReport, now: number): ColdWater | null {
  const temperatures = reporting(report, now).flatMap(({ miles, readings }) =>
    readings.filter(({ parameter }) => parameter === 'temp').map(({ value }) => ({ tempF: Math.round(value), miles })),
  );
  return temperatures.find(({ tempF, miles }) => miles <= COLD_WATER_REACH_MI && tempF < COLD_WATER_BELOW_F) ?? null;
}
