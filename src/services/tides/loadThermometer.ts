import * as v from 'valibot';

import { nearestFirst } from '../../lib/geo/nearest';
import type { Point } from '../../lib/geo/point';
import type { StationList } from '../../lib/tides/stationList';
import { isFreshReading, READING_FRESH_HOURS } from '../../lib/water/report';
import { poolThermometers, THERMOMETER_REACH_MI, type ThermometerReading } from '../../lib/water/temperature';
import { type Access, readReply } from '../http';
import { decimalText, readable } from '../replyParts';
import type { StoredValue } from '../storedValue';
import { getStationData, gmtTime, isStationRefusal } from './dataApi';
import { loadStations } from './stations';

// Outside these, the sensor is faulty or out of the water.
const MIN_TEMP_F = 23;
const MAX_TEMP_F = 110;
// Any other error from NOAA leaves it unknown whether the station has a reading.
const NO_SENSOR = /no data was found/i;

const replySchema = v.object({ data: v.array(v.object({ t: gmtTime, v: v.unknown(), f: v.optional(v.unknown()) })) });
const goodRowSchema = v.object({
  t: v.number(),
  v: v.pipe(decimalText, v.minValue(MIN_TEMP_F), v.maxValue(MAX_TEMP_F)),
  // NOAA's quality flags, all 0 when the reading is good.
  f: v.nullish(v.pipe(v.string(), v.regex(/^[0,\s]*$/))),
});

/** The station's good readings: none when it has no working sensor. */
async function loadRows(
  access: Access,
  station: string,
  signal: AbortSignal,
): Promise<{ tempF: number; time: number }[]> {
  try {
    // NOAA's `date=latest` looks back only 18 minutes, which misses a station that is late.
    const request = { product: 'water_temperature', range: String(READING_FRESH_HOURS), station };
    const reply = await getStationData(access, request, signal);
    return readable(goodRowSchema, readReply(replySchema, reply).data).map((row) => ({ tempF: row.v, time: row.t }));
  } catch (error) {
    if (isStationRefusal(error) && NO_SENSOR.test(error.body)) return [];
    throw error;
  }
}

/**
 * The newest fresh reading of each NOAA station in reach, nearest first. All are asked at once, since the coldest counts.
 * `report` gets the readings so far as each comes, so that they stand if another station fails or never answers.
 */
export async function loadThermometers(
  access: Access,
  point: Point,
  now: number,
  signal: AbortSignal,
  stationList: StoredValue<StationList>,
  report: (partial: ThermometerReading[]) => void,
): Promise<ThermometerReading[]> {
  const stations = await loadStations(access, 'watertemp', now, signal, stationList);
  let readings: ThermometerReading[] = [];
  const asked = nearestFirst(stations, point, THERMOMETER_REACH_MI).map(async ({ id, name, lat, lon, miles }) => {
    const rows = (await loadRows(access, id, signal)).filter((row) => isFreshReading(row, now));
    if (rows.length === 0) return;
    readings = poolThermometers(
      [readings, rows.map((row) => ({ id, point: { lat, lon }, miles, name, ...row }))],
      point,
    );
    report(readings);
  });
  // Every station has its turn before one's failure is thrown.
  await Promise.allSettled(asked);
  await Promise.all(asked);
  return readings;
}
