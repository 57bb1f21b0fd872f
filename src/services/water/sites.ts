import * as v from 'valibot';

import { type Access, SourceError } from '../http';
import { readRows } from '../replyParts';
import { getPage } from './collection';

export type GaugeSite = { name: string; isSurface: boolean; isStream: boolean };

export const MAX_SITES = 100;

// Streams, lakes, estuaries and the ocean, with their subtypes. Wells and springs say nothing of a paddler's water.
const SURFACE_TYPE = /^(ST|LK|ES|OC)(-|$)/;
const STREAM_TYPE = /^ST(-|$)/;

const propertiesSchema = v.object({ monitoring_location_name: v.nullable(v.string()), site_type_code: v.string() });
const featureSchema = v.object({ id: v.string(), properties: propertiesSchema });

/** Names and kinds, by whole id: two agencies can share a number. */
export async function loadSites(access: Access, ids: string[], signal: AbortSignal): Promise<Map<string, GaugeSite>> {
  const query = [
    'f=json',
    `id=${ids.map(encodeURIComponent).join()}`,
    `properties=${Object.keys(propertiesSchema.entries).join()}`,
    'skipGeometry=true',
    `limit=${MAX_SITES}`,
  ].join('&');
  const { features } = await getPage(access, 'monitoring-locations', query, signal);
  // These sites have just reported, so USGS knows them.
  if (features.length === 0) throw new SourceError('malformed');
  return new Map(
    readRows(featureSchema, features).map(
      ({ id, properties: { monitoring_location_name: name, site_type_code: type } }) => [
        id,
        { name: name ?? id, isSurface: SURFACE_TYPE.test(type), isStream: STREAM_TYPE.test(type) },
      ],
    ),
  );
}
