import * as v from 'valibot';

import { nearestFirst } from '../../lib/geo/nearest';
import type { Point } from '../../lib/geo/point';
import type { StationListing } from '../../lib/tides/listing';
import { isFreshReading } from '../../lib/water/report';
import { THERMOMETER_REACH_MI, type ThermometerReading } from '../../lib/water/temperature';
import { type Access, readReply } from '../http';
import { decimalText, readable } from '../replyParts';
import type { StoredValue } from '../storedValue';
import { getStationData, gmtTime, isStationRefusal } from './dataApi';
import { loadStations } from './stations';

// Outside these, the sensor is faulty or out of the water.
const MIN_TEMP_F = 23;
const MAX_TEMP_F = 110;

const replySchema = v.object({ data: v.array(v.object({ t: gmtTime, v: v.unknown(), f: v.optional(v.unknown()) })) });
const goodRowSchema = v.object({
  t: v.number(),
  v: v.pipe(decimalText, v.minValue(MIN_TEMP_F), v.maxValue(MAX_TEMP_F)),
  // NOAA's quality flags, all 0 when the reading is good.
  f: v.nullish(v.pipe(v.string(), v.regex(/^[0,\s]*$/))),
});

/** The station's good readings: none when it has no working sensor. */
async function loadLatest(
  access: Access,
  station: string,
  signal: AbortSignal,
): Promise<{ tempF: number; time: number }[]> {
  try {
    const reply = await getStationData(access, { product: 'water_temperature', date: 'latest', station }, signal);
    return readable(goodRowSchema, readReply(replySchema, reply).data).map((row) => ({ tempF: row.v, time: row.t }));
  } catch (error) {
    if (isStationRefusal(error)) return [];
    throw error;
  }
}

/** The nearest fresh water temperature of NOAA's, or null if none in reach has one. A failure is a `SourceError`. */
export async function loadThermometer(
  access: Access,
  point: Point,
  now: number,
  signal: AbortSignal,
  listing: StoredValue<StationListing>,
): Promise<ThermometerReading | null> {
  const stations = await loadStations(access, 'watertemp', now, signal, listing);
  for (const { id, name, miles } of nearestFirst(stations, point, THERMOMETER_REACH_MI)) {
    const reading = (await loadLatest(access, id, signal)).find((latest) => isFreshReading(latest, now));
    if (reading !== undefined) return { id, name, miles, ...reading };
  }
  return null;
}
