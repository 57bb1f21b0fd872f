// What NOAA's tide predictions and water temperatures have in common.
import * as v from 'valibot';

import { type Access, getJson, SourceError } from '../http';

const errorSchema = v.object({ error: v.object({ message: v.string() }) });

/** NOAA sends the GMT that was asked for with no zone mark. */
export const gmtTime = v.pipe(
  v.string(),
  v.regex(/^\d{4}-\d\d-\d\d \d\d:\d\d$/),
  v.transform((text) => Date.parse(`${text.replace(' ', 'T')}:00Z`)),
  v.finite(),
);

/** Whether NOAA itself turned the station down, as against its gateway or the network failing. */
export function isStationRefusal(error: unknown): error is SourceError {
  return error instanceof SourceError && error.failure === 'refused' && [200, 400].includes(error.status);
}

/** One product of one station, in US units and GMT. NOAA can send an error with status 200; that is a refusal too. */
export async function getStationData(
  access: Access,
  request: { product: string; station: string } & Record<string, string>,
  signal: AbortSignal,
): Promise<unknown> {
  const query = new URLSearchParams({
    ...request,
    units: 'english',
    time_zone: 'gmt',
    format: 'json',
    application: 'PaddlingConditions',
  });
  const reply = await getJson(access, `${access.urls.tides}/api/prod/datagetter?${query}`, signal);
  if (v.is(errorSchema, reply)) throw new SourceError('refused', 200, reply.error.message);
  return reply;
}
