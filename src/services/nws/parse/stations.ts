import * as v from 'valibot';

import { milesBetween, type Point } from '../../../lib/geo/point';
import type { Station, StationWind } from '../../../lib/weather/station';
import { readReply } from '../../http';
import { readable } from '../../replyParts';
import { convert, featuresSchema, instantSchema, MPH, nameSchema, orNull } from './values';

const stationSchema = v.object({
  geometry: v.object({ coordinates: v.tuple([v.number(), v.number()]) }),
  properties: v.object({ stationIdentifier: nameSchema, name: nameSchema }),
});

/** Nearest first. */
export function parseStations(reply: unknown, from: Point): Station[] {
  return readable(stationSchema, readReply(featuresSchema, reply).features)
    .map(({ geometry, properties }) => {
      const [lon, lat] = geometry.coordinates;
      return { id: properties.stationIdentifier, name: properties.name, miles: milesBetween(from, { lat, lon }) };
    })
    .sort((a, b) => a.miles - b.miles);
}

// MADIS's marks for a rejected and a bad value. A questioned one is kept, since a station can only raise the color.
const REJECTED: unknown[] = ['X', 'B'];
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
  return REJECTED.includes(speed.qualityControl) ? null : convert(speed.value, speed.unitCode, MPH);
}

/** Newest first, without the readings that hold no wind at all, which is not a calm. */
export function parseObservations(reply: unknown, { name, miles }: Station): StationWind[] {
  return readable(observationSchema, readReply(featuresSchema, reply).features)
    .map(({ properties: { timestamp, windSpeed, windGust, rawMessage } }) => {
      const [, windKnots, gustKnots] = METAR_WIND.exec(String(rawMessage)) ?? [];
      const speeds = { windMph: toMph(windSpeed, windKnots), gustMph: toMph(windGust, gustKnots) };
      return { name, miles, measuredAt: timestamp, ...speeds };
    })
    .filter(({ windMph, gustMph }) => windMph !== null || gustMph !== null)
    .sort((a, b) => b.measuredAt - a.measuredAt);
}
