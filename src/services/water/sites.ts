import * as v from 'valibot';

import { type Access, getJson, readReply } from '../http';
import { readRows } from '../replyParts';

export type GaugeSite = { name: string; isSurface: boolean };

export const MAX_SITES = 100;

// Streams, lakes, estuaries and the ocean, with their subtypes. Wells and springs say nothing of a paddler's water.
const SURFACE_TYPE = /^(ST|LK|ES|OC)(-|$)/;

const propertiesSchema = v.object({ monitoring_location_name: v.nullable(v.string()), site_type_code: v.string() });
const featureSchema = v.object({ id: v.string(), properties: propertiesSchema });
const replySchema = v.object({ features: v.array(v.unknown()) });

/** Names and kinds, by whole id: two agencies can share a number. */
export async function loadSites(access: Access, ids: string[], signal: AbortSignal): Promise<Map<string, GaugeSite>> {
  const query = [
    'f=json',
    `id=${ids.map(encodeURIComponent).join()}`,
    `properties=${Object.keys(propertiesSchema.entries).join()}`,
    'skipGeometry=true',
    `limit=${MAX_SITES}`,
  ].join('&');
  const reply = await getJson(
    access,
    `${access.urls.water}/ogcapi/v1/collections/monitoring-locations/items?${query}`,
    signal,
  );
  return new Map(
    readRows(featureSchema, readReply(replySchema, reply).features).map(({ id, properties }) => [
      id,
      { name: properties.monitoring_location_name ?? id, isSurface: SURFACE_TYPE.test(properties.site_type_code) },
    ]),
  );
}
