import { latSchema, lonSchema } from '@paddling/contract';
import * as v from 'valibot';

import { type Point, pointAt } from '../../lib/geo/point';
import { celsiusToFahrenheit } from '../../lib/units/convert';
import { GAUGE_REACH_MI, type Parameter, READING_FRESH_HOURS, type WaterReading } from '../../lib/water/report';
import { type Access, getJson, readReply, SourceError } from '../http';
import { decimalText, readRows } from '../replyParts';

export type SensorReading = Point & { siteId: string; reading: WaterReading };

// Even a gage height may be measured from sea level, and the Salton Sea lies below that.
const HEIGHT_RANGE = { min: -300, max: 15_000 };

// By USGS's code, in its units. A value outside the range is a fault or a no-data marker, such as -999999.
const SENSORS = new Map<string, { parameter: Parameter; min: number; max: number }>([
  ['00010', { parameter: 'temp', min: -5, max: 100 }],
  ['00065', { parameter: 'gage', ...HEIGHT_RANGE }],
  // Lakes, then estuaries, each above two survey datums.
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

const propertiesSchema = v.object({
  monitoring_location_id: v.string(),
  parameter_code: v.string(),
  time: v.pipe(v.string(), v.isoTimestamp(), v.transform(Date.parse), v.finite()),
  value: v.nullable(v.string()),
  approval_status: v.nullish(v.string()),
  qualifier: v.nullish(v.array(v.string()), []),
});
const featureSchema = v.object({
  geometry: v.object({ coordinates: v.tuple([lonSchema, latSchema]) }),
  properties: propertiesSchema,
});
const pageSchema = v.object({
  features: v.array(v.unknown()),
  links: v.optional(v.array(v.object({ rel: v.optional(v.string()), href: v.string() })), []),
});

function usableReading({ geometry, properties }: v.InferOutput<typeof featureSchema>): SensorReading[] {
  const sensor = SENSORS.get(properties.parameter_code);
  const { success, output } = v.safeParse(decimalText, properties.value);
  if (sensor === undefined || !success || output < sensor.min || output > sensor.max) return [];
  if (properties.qualifier.some((word) => OUT_OF_SERVICE.includes(word))) return [];
  const [lon, lat] = geometry.coordinates;
  const reading = {
    parameter: sensor.parameter,
    value: sensor.parameter === 'temp' ? celsiusToFahrenheit(output) : output,
    time: properties.time,
    isProvisional: properties.approval_status !== 'Approved',
    ...(properties.qualifier.includes('ICE') && { isIceAffected: true }),
  };
  return [{ siteId: properties.monitoring_location_id, lat, lon, reading }];
}

/** West, south, east, north, rounded so that its centre is not the user's exact position. */
function boxAround(point: Point): string {
  // The extra mile covers the rounding.
  const edge = (bearingDeg: number): Point => pointAt(point, GAUGE_REACH_MI + 1, bearingDeg);
  return [edge(270).lon, edge(180).lat, edge(90).lon, edge(0).lat].map((degrees) => degrees.toFixed(2)).join();
}

/** The latest usable value of each sensor around `point`, from every page. */
export async function loadReadings(access: Access, point: Point, signal: AbortSignal): Promise<SensorReading[]> {
  const endpoint = `${access.urls.water}/ogcapi/v1/collections/latest-continuous/items`;
  let query = [
    '?f=json',
    `bbox=${boxAround(point)}`,
    `parameter_code=${[...SENSORS.keys()].join()}`,
    `time=PT${READING_FRESH_HOURS}H`,
    `limit=${PAGE_SIZE}`,
    `properties=${Object.keys(propertiesSchema.entries).join()}`,
  ].join('&');
  let features: unknown[] = [];
  for (let pages = 0; pages < MAX_PAGES; pages++) {
    const page = readReply(pageSchema, await getJson(access, `${endpoint}${query}`, signal));
    features = features.concat(page.features);
    const next = page.links.find(({ rel }) => rel === 'next');
    if (next === undefined) return readRows(featureSchema, features).flatMap(usableReading);
    // Only the link's query is followed, so that no reply can send the position to another host.
    query = next.href.replace(/^[^?]*/, '');
  }
  throw new SourceError('malformed');
}
