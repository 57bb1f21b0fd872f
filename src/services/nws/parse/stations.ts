import * as v from 'valibot';

import { milesBetween, type Point } from '../../../lib/geo/point';
import type { StationWind } from '../../../lib/weather/model';
import { readReply } from '../../http';
import { readable } from '../../replyParts';
import { convert, Features, Instant, MPH, Name, orNull } from './values';

export type Station = { id: string; name: string; miles: number };

const Listed = v.object({
  geometry: v.object({ coordinates: v.tuple([v.number(), v.number()]) }),
  properties: v.object({ stationIdentifier: Name, name: Name }),
});

/** Nearest first. */
export function parseStations(reply: unknown, from: Point): Station[] {
  return readable(Listed, readReply(Features, reply).features)
    .map(({ geometry, properties }) => {
      const [lon, lat] = geometry.coordinates;
      return { id: properties.stationIdentifier, name: properties.name, miles: milesBetween(from, { lat, lon }) };
    })
    .sort((a, b) => a.miles - b.miles);
}

// MADIS's marks for a rejected and a bad value. A questioned one is kept, since a station can only raise the colour.
const REJECTED: unknown[] = ['X', 'B'];

const Speed = orNull(
  v.pipe(
    v.object({ unitCode: v.string(), value: v.number(), qualityControl: v.optional(v.unknown()) }),
    v.transform(({ unitCode, value, qualityControl }) =>
      REJECTED.includes(qualityControl) ? null : convert(value, unitCode, MPH),
    ),
  ),
);

const Observation = v.object({ properties: v.object({ timestamp: Instant, windSpeed: Speed, windGust: Speed }) });

/** Null where the station reported no wind at all, which is not a calm. */
export function parseObservation(reply: unknown, { name, miles }: Station): StationWind | null {
  const { timestamp, windSpeed, windGust } = readReply(Observation, reply).properties;
  if (windSpeed === null && windGust === null) return null;
  return { name, miles, measuredAt: timestamp, windMph: windSpeed, gustMph: windGust };
}
