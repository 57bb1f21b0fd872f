import * as v from 'valibot';

import { isTimeZone } from '../../../lib/time/zone';
import type { MarineZone, Site } from '../../../lib/weather/model';
import { readReply } from '../../http';
import { Name, orNull } from './values';

// Only the path of the link is kept, so that a reply cannot send the app to another host.
const GridPath = v.pipe(
  v.string(),
  v.transform((link) => /\/gridpoints\/\w+\/\d+,\d+$/.exec(link)?.[0]),
  v.string(),
);

const Points = v.object({
  properties: v.object({
    timeZone: v.pipe(v.string(), v.check(isTimeZone)),
    forecastGridData: v.nullable(GridPath),
    type: orNull(v.string()),
    county: orNull(v.string()),
    relativeLocation: orNull(v.object({ properties: v.object({ city: Name, state: Name }) })),
  }),
});

export function parseSite(reply: unknown): Site {
  const { timeZone, forecastGridData, type, county, relativeLocation } = readReply(Points, reply).properties;
  return {
    name: relativeLocation && `${relativeLocation.properties.city}, ${relativeLocation.properties.state}`,
    zone: timeZone,
    gridPath: forecastGridData,
    // Older replies have no type, and there a marine point is one with no county.
    isMarine: type === null ? county === null : type !== 'land',
  };
}

const Zones = v.object({
  features: v.array(
    v.object({ properties: v.object({ id: v.pipe(v.string(), v.regex(/^[A-Z]{3}\d{3}$/)), name: orNull(Name) }) }),
  ),
});

export function parseZones(reply: unknown): MarineZone[] {
  return readReply(Zones, reply).features.map(({ properties: { id, name } }) => ({ id, name: name ?? id }));
}
