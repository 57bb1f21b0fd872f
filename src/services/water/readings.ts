import { latSchema, lonSchema } from '@paddling/contract';
import * as v from 'valibot';

import { type Point, pointAt } from '../../lib/geo/point';
import { celsiusToFahrenheit } from '../../lib/units/convert';
import { GAUGE_REACH_MI, type Parameter, READING_FRESH_HOURS, type WaterReading } from '../../lib/water/report';
import { type Height, PAST_DAYS } from '../../lib/water/river';
import { type Access, SourceError } from '../http';
import { decimalText, readRows } from '../replyParts';
import { getPage } from './collection';

export type SensorReading = Point & { siteId: string; reading: WaterReading };

type Sensor = { parameter: Parameter; min: number; max: number; convert?: (value: number) => number };

// Even a gage height may be measured from sea level, and the Salton Sea lies below that.
const HEIGHT_RANGE = { min: -300, max: 15_000 };
const GAGE: Sensor = { parameter: 'gage', ...HEIGHT_RANGE };

// By USGS's code, in its units. A value outside the range is a fault or a no-data marker, such as -999999.
const SENSORS = new Map<string, Sensor>([
  ['00010', { parameter: 'temp', min: -5, max: 100, convert: celsiusToFahrenheit }],
  ['00011', { parameter: 'temp', min: 23, max: 212 }],
  ['00065', GAGE],
  // Reservoirs; then lakes and estuaries, each above two survey datums.
  ['00062', { parameter: 'elevation', ...HEIGHT_RANGE }],
  ['62614', { parameter: 'elevation', ...HEIGHT_RANGE }],
  ['62615', { parameter: 'elevation', ...HEIGHT_RANGE }],
  ['62619', { parameter: 'elevation', ...HEIGHT_RANGE }],
  ['62620', { parameter: 'elevation', ...HEIGHT_RANGE }],
  ['00300', { parameter: 'do', min: 0, max: 50 }],
  ['00400', { parameter: 'ph', min: 0, max: 14 }],
  ['63680', { parameter: 'turbidity', min: 0, max: 50_000 }],
]);

// A number that carries one of these is not a measurement. Any other qualifier is tolerated.
const OUT_OF_SERVICE = ['DISCONTINUED', 'EQUIP', 'MAINT', 'UNAVAIL'];
const PAGE_SIZE = 1000;
const MAX_PAGES = 5;
// Enough for a reading every minute.
const WEEK_PAGE_SIZE = 11_000;

const measurementSchema = v.object({
  time: v.pipe(v.string(), v.isoTimestamp(), v.transform(Date.parse), v.finite()),
  value: v.nullable(v.string()),
  qualifier: v.nullish(v.array(v.string()), []),
});
const latestSchema = v.object({
  ...measurementSchema.entries,
  time_series_id: v.nullish(v.string()),
  monitoring_location_id: v.string(),
  parameter_code: v.string(),
  approval_status: v.nullish(v.string()),
});
const latestRowSchema = v.object({
  geometry: v.object({ coordinates: v.tuple([lonSchema, latSchema]) }),
  properties: latestSchema,
});
const weekRowSchema = v.object({ properties: measurementSchema });

function usableValue({ value, qualifier }: v.InferOutput<typeof measurementSchema>, sensor: Sensor): number | null {
  const { success, output } = v.safeParse(decimalText, value);
  if (!success || output < sensor.min || output > sensor.max) return null;
  if (qualifier.some((word) => OUT_OF_SERVICE.includes(word))) return null;
  return sensor.convert?.(output) ?? output;
}

function usableReading({ geometry, properties }: v.InferOutput<typeof latestRowSchema>): SensorReading[] {
  const sensor = SENSORS.get(properties.parameter_code);
  const value = sensor ? usableValue(properties, sensor) : null;
  if (sensor === undefined || value === null) return [];
  const [lon, lat] = geometry.coordinates;
  const reading = {
    parameter: sensor.parameter,
    value,
    time: properties.time,
    isProvisional: properties.approval_status !== 'Approved',
    ...(properties.time_series_id && { seriesId: properties.time_series_id }),
    ...(properties.qualifier.includes('ICE') && { isIceAffected: true }),
  };
  return [{ siteId: properties.monitoring_location_id, lat, lon, reading }];
}

/** West, south, east, north, rounded so that its center is not the user's exact position. */
function boxAround(point: Point): string {
  // The extra mile covers the rounding.
  const edge = (bearingDeg: number): Point => pointAt(point, GAUGE_REACH_MI + 1, bearingDeg);
  return [edge(270).lon, edge(180).lat, edge(90).lon, edge(0).lat].map((degrees) => degrees.toFixed(2)).join();
}

/** The latest usable value of each sensor around `point`, from every page. */
export async function loadReadings(access: Access, point: Point, signal: AbortSignal): Promise<SensorReading[]> {
  let query = [
    'f=json',
    `bbox=${boxAround(point)}`,
    `parameter_code=${[...SENSORS.keys()].join()}`,
    `time=PT${READING_FRESH_HOURS}H`,
    `limit=${PAGE_SIZE}`,
    `properties=${Object.keys(latestSchema.entries).join()}`,
  ].join('&');
  let features: unknown[] = [];
  for (let pages = 0; pages < MAX_PAGES; pages++) {
    const page = await getPage(access, 'latest-continuous', query, signal);
    features = features.concat(page.features);
    if (page.nextQuery === undefined) return readRows(latestRowSchema, features).flatMap(usableReading);
    query = page.nextQuery;
  }
  throw new SourceError('malformed');
}

/** The past week's heights from a sensor that has just reported, without those affected by ice. */
export async function loadWeek(access: Access, seriesId: string, signal: AbortSignal): Promise<Height[]> {
  const query = [
    'f=json',
    `time_series_id=${encodeURIComponent(seriesId)}`,
    `time=P${PAST_DAYS}D`,
    'skipGeometry=true',
    `properties=${Object.keys(measurementSchema.entries).join()}`,
    `limit=${WEEK_PAGE_SIZE}`,
  ].join('&');
  const { features, nextQuery } = await getPage(access, 'continuous', query, signal);
  // Either way the newest heights are missing, since rows come oldest first.
  if (features.length === 0 || nextQuery !== undefined) throw new SourceError('malformed');
  return readRows(weekRowSchema, features).flatMap(({ properties }) => {
    const feet = usableValue(properties, GAGE);
    return feet === null || properties.qualifier.includes('ICE') ? [] : [{ time: properties.time, feet }];
  });
}
