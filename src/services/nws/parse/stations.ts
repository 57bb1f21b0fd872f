import * as v from 'valibot';

import { milesBetween, type Point } from '../../../lib/geo/point';
import type { Station, StationWind } from '../../../lib/weather/station';
import { readReply } from '../../http';
import { readable } from '../../replyParts';
import { convert, elevationSchema, featuresSchema, instantSchema, MPH, nameSchema, orNull } from './values';

const stationSchema = v.object({
  geometry: v.object({ coordinates: v.tuple([v.number(), v.number()]) }),
  properties: v.object({ stationIdentifier: nameSchema, name: nameSchema, elevation: elevationSchema }),
});

/** Nearest first. */
export function parseStations(reply: unknown, from: Point): Station[] {
  return readable(stationSchema, readReply(featuresSchema, reply).features)
    .map(({ geometry, properties }) => {
      const [lon, lat] = geometry.coordinates;
      const { stationIdentifier: id, name, elevation: elevationKm } = properties;
      return { id, name, elevationKm, point: { lat, lon }, miles: milesBetween(from, { lat, lon }) };
    })
    .sort((a, b) => a.miles - b.miles);
}

// NWS's quality flags for a rejected and a bad value.
const REJECTED: unknown[] = ['X', 'B'];
// A value flagged as questioned counts, since a station can only raise the color, unless it is of hurricane force.
const QUESTIONED = { flag: 'Q', doubtedFromMph: 75 };
// A METAR's wind group, such as 24007G22KT.
const METAR_WIND = /\s(?:\d{3}|VRB)(\d{2,3})(?:G(\d{2,3}))?KT\b/;

const speedSchema = orNull(
  v.object({ unitCode: v.string(), value: v.number(), qualityControl: v.optional(v.unknown()) }),
);

const observationSchema = v.object({
  properties: v.object({
    timestamp: instantSchema,
    windSpeed: speedSchema,
    windGust: speedSchema,
    rawMessage: orNull(v.string()),
  }),
});

/** NWS sometimes leaves a speed null that the station's raw report holds. */
function toMph(speed: v.InferOutput<typeof speedSchema>, metarKnots: string | undefined): number | null {
  if (speed === null) return convert(Number(metarKnots), 'wmoUnit:kt', MPH);
  const mph = convert(speed.value, speed.unitCode, MPH);
  const isDoubted = speed.qualityControl === QUESTIONED.flag && Number(mph) >= QUESTIONED.doubtedFromMph;
  return isDoubted || REJECTED.includes(speed.qualityControl) ? null : mph;
}

/** Leaves out the readings that hold no wind at all, which is not a calm. */
export function parseObservations(reply: unknown, station: Station): StationWind[] {
  return readable(observationSchema, readReply(featuresSchema, reply).features)
    .map(({ properties: { timestamp, windSpeed, windGust, rawMessage } }) => {
      const [, windKnots, gustKnots] = METAR_WIND.exec(String(rawMessage)) ?? [];
      const speeds = { windMph: toMph(windSpeed, windKnots), gustMph: toMph(windGust, gustKnots) };
      return { ...station, time: timestamp, ...speeds };
    })
    .filter(({ windMph, gustMph }) => windMph !== null || gustMph !== null);
}
