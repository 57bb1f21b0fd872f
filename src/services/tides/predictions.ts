import * as v from 'valibot';

import type { Tide } from '../../lib/tides/report';
import { DAY_MS, HOUR_MS, type Span } from '../../lib/time/span';
import { type Access, getJson, readReply, SourceError } from '../http';
import { decimalText } from '../replyParts';

const RANGE_HOURS = 120;
// The greatest range on Earth is 53 ft.
const MAX_HEIGHT_FT = 100;

// NOAA sends the GMT that was asked for with no zone mark.
const gmtTime = v.pipe(
  v.string(),
  v.regex(/^\d{4}-\d\d-\d\d \d\d:\d\d$/),
  v.transform((text) => Date.parse(`${text.replace(' ', 'T')}:00Z`)),
  v.finite(),
);

// One bad row fails the reply, since a table with a hole in it would name the wrong next tide.
const rowSchema = v.object({
  t: gmtTime,
  v: v.pipe(decimalText, v.minValue(-MAX_HEIGHT_FT), v.maxValue(MAX_HEIGHT_FT)),
  type: v.picklist(['H', 'L']),
});
const replySchema = v.object({ predictions: v.pipe(v.array(rowSchema), v.nonEmpty()) });
const errorSchema = v.object({ error: v.object({ message: v.string() }) });

/** From yesterday in GMT, which holds the whole of today and tomorrow in every zone. */
export function predictionSpan(now: number): Span {
  const start = (Math.floor(now / DAY_MS) - 1) * DAY_MS;
  return { start, end: start + RANGE_HOURS * HOUR_MS };
}

/** Whether NOAA itself turned the station down, as against its gateway or the network failing. */
export function isStationRefusal(error: unknown): boolean {
  return error instanceof SourceError && error.failure === 'refused' && [200, 400].includes(error.status);
}

export async function loadPredictions(access: Access, id: string, now: number, signal: AbortSignal): Promise<Tide[]> {
  const query = new URLSearchParams({
    product: 'predictions',
    // Subordinate stations offer nothing else.
    interval: 'hilo',
    datum: 'MLLW',
    units: 'english',
    time_zone: 'gmt',
    format: 'json',
    station: id,
    begin_date: new Date(predictionSpan(now).start).toISOString().slice(0, 10).replaceAll('-', ''),
    range: String(RANGE_HOURS),
    application: 'PaddlingConditions',
  });
  const reply = await getJson(access, `${access.urls.tides}/api/prod/datagetter?${query}`, signal);
  if (v.is(errorSchema, reply)) throw new SourceError('refused', 200);
  return readReply(replySchema, reply)
    .predictions.map((row) => ({ time: row.t, heightFt: row.v, type: row.type }))
    .sort((a, b) => a.time - b.time);
}
