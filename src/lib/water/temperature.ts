import * as v from 'valibot';

import { type Gauge, isFreshReading, type WaterReport } from './report';

export const THERMOMETER_REACH_MI = 15;
// Less than NOAA's, since a river changes over a shorter way than the sea.
export const GAUGE_TEMP_REACH_MI = 10;
export const COLD_BELOW_F = 60;

/** The latest reading of a NOAA station, as it was sent. */
export const thermometerReadingSchema = v.object({
  id: v.string(),
  name: v.string(),
  miles: v.number(),
  tempF: v.number(),
  time: v.number(),
});

export type ThermometerReading = v.InferOutput<typeof thermometerReadingSchema>;
export type WaterTemp = { tempF: number; miles: number; time: number; name: string | null; source: 'usgs' | 'noaa' };

function gaugeTemps({ name, miles, readings }: Gauge): WaterTemp[] {
  // A site of unknown type may be a well, whose temperature says nothing of the water that one paddles on.
  if (name === null || miles > GAUGE_TEMP_REACH_MI) return [];
  return readings
    .filter(({ parameter }) => parameter === 'temp')
    .map(({ value, time }) => ({ tempF: value, miles, time, name, source: 'usgs' }));
}

function thermometerTemps({ tempF, miles, time, name }: ThermometerReading): WaterTemp[] {
  return miles > THERMOMETER_REACH_MI ? [] : [{ tempF, miles, time, name, source: 'noaa' }];
}

/**
 * The nearest fresh reading of either source, and the nearest cold one, which may lie behind a warm one.
 * Temperatures are rounded first, so that the number judged is the number shown.
 */
export function waterTemperature(
  gauges: WaterReport | null,
  thermometer: ThermometerReading | null,
  gaugesAsOf: number,
  thermometerAsOf = gaugesAsOf,
): { nearest: WaterTemp | null; cold: WaterTemp | null } {
  const temps = [
    ...(gauges?.gauges.flatMap(gaugeTemps) ?? []).filter((temp) => isFreshReading(temp, gaugesAsOf)),
    ...(thermometer ? thermometerTemps(thermometer) : []).filter((temp) => isFreshReading(temp, thermometerAsOf)),
  ]
    .map((temp) => ({ ...temp, tempF: Math.round(temp.tempF) }))
    .sort((a, b) => a.miles - b.miles);
  return { nearest: temps[0] ?? null, cold: temps.find(({ tempF }) => tempF < COLD_BELOW_F) ?? null };
}
