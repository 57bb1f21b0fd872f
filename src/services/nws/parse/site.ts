import * as v from 'valibot';

import { isTimeZone } from '../../../lib/time/timeZone';
import type { Site } from '../../../lib/weather/site';
import { readReply } from '../../http';
import { nameSchema, orNull } from './values';

/** Only the end of a link is kept, so that a reply cannot send the app to another host. */
function linkEndSchema(pattern: RegExp): v.GenericSchema<unknown, string> {
  return v.pipe(
    v.string(),
    v.transform((link) => pattern.exec(link)?.[1]),
    v.string(),
  );
}

const areaLinkSchema = orNull(linkEndSchema(/\/([A-Z]{3}\d{3})$/));

const pointsSchema = v.object({
  properties: v.object({
    timeZone: v.pipe(v.string(), v.check(isTimeZone)),
    forecastGridData: v.nullable(linkEndSchema(/(\/gridpoints\/\w+\/\d+,\d+)$/)),
    type: orNull(v.string()),
    forecastZone: areaLinkSchema,
    county: areaLinkSchema,
    relativeLocation: orNull(v.object({ properties: v.object({ city: nameSchema, state: nameSchema }) })),
  }),
});

export function parseSite(reply: unknown): Site {
  const { timeZone, forecastGridData, type, forecastZone, county, relativeLocation } = readReply(
    pointsSchema,
    reply,
  ).properties;
  // Older replies have no type, and there a marine point is one with no county.
  const isMarine = type === null ? county === null : type !== 'land';
  return {
    name: relativeLocation && `${relativeLocation.properties.city}, ${relativeLocation.properties.state}`,
    timeZone,
    gridPath: forecastGridData,
    isMarine,
    areaIds: [forecastZone, county].filter((id) => id !== null),
  };
}
