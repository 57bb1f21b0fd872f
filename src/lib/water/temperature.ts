import * as v from 'valibot';

import type { Point } from '../geo/point';
import { instrumentFields, newestOfEach, withinReach } from '../loading/measurements';
import { type Gauge, isFreshReading, readingOf, type WaterReport } from './report';

export const THERMOMETER_REACH_MI = 15;
// Less than NOAA's, since a river changes over a shorter way than the sea.
export const GAUGE_TEMP_REACH_MI = 10;
const COLD_BELOW_F = 60;

/** The latest reading of a NOAA station, as it was sent. */
export const thermometerReadingSchema = v.object({
  ...instrumentFields,
  name: v.string(),
  tempF: v.number(),
  time: v.number(),
});

export type ThermometerReading = v.InferOutput<typeof thermometerReadingSchema>;
export type WaterTemp = { tempF: number; miles: number; time: number; name: string | null; source: 'usgs' | 'noaa' };

/** Joins lists, oldest first, into what holds at `point`: the newest reading of each station within reach. */
export function poolThermometers(lists: ThermometerReading[][], point: Point): ThermometerReading[] {
  return withinReach(newestOfEach(lists.flat()), point, THERMOMETER_REACH_MI);
}

/** Rounded first, so that the number judged is the number shown. */
export function isCold({ tempF }: WaterTemp): boolean {
  return Math.round(tempF) < COLD_BELOW_F;
}

function gaugeTemp({ name, miles, readings }: Gauge, asOf: number): WaterTemp[] {
  const reading = readingOf(readings, 'temp', asOf);
  // A site of unknown type may be a well, whose temperature says nothing of the water that one paddles on.
  if (reading === undefined || name === null || miles > GAUGE_TEMP_REACH_MI) return [];
  return [{ tempF: reading.value, miles, time: reading.time, name, source: 'usgs' }];
}

function thermometerTemp({ tempF, miles, time, name }: ThermometerReading, asOf: number): WaterTemp[] {
  if (!isFreshReading({ time }, asOf) || miles > THERMOMETER_REACH_MI) return [];
  return [{ tempF, miles, time, name, source: 'noaa' }];
}

/** The one figure for the water: the coldest fresh reading of either source if that is cold, or else the nearest. */
export function waterTemperature(
  gauges: WaterReport | null,
  thermometers: ThermometerReading[],
  gaugesAsOf: number,
  thermometersAsOf: number,
): WaterTemp | null {
  const temps = [
    ...(gauges?.gauges ?? []).flatMap((gauge) => gaugeTemp(gauge, gaugesAsOf)),
    ...thermometers.flatMap((thermometer) => thermometerTemp(thermometer, thermometersAsOf)),
  ].sort((a, b) => a.miles - b.miles);
  return temps.filter(isCold).sort((a, b) => a.tempF - b.tempF)[0] ?? temps[0] ?? null;
}
