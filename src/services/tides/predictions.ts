import * as v from 'valibot';

import type { Tide } from '../../lib/tides/report';
import { DAY_MS, HOUR_MS, type Span } from '../../lib/time/span';
import { type Access, readReply } from '../http';
import { decimalText } from '../replyParts';
import { getStationData, gmtTime } from './dataApi';

const RANGE_HOURS = 120;
// The greatest range on Earth is 53 ft.
const MAX_HEIGHT_FT = 100;

// One bad row fails the reply, since a table with a hole in it would name the wrong next tide.
const rowSchema = v.object({
  t: gmtTime,
  v: v.pipe(decimalText, v.minValue(-MAX_HEIGHT_FT), v.maxValue(MAX_HEIGHT_FT)),
  type: v.picklist(['H', 'L']),
});
const replySchema = v.object({ predictions: v.pipe(v.array(rowSchema), v.nonEmpty()) });

/** From yesterday in GMT, which holds the whole of today and tomorrow in every zone. */
export function predictionSpan(now: number): Span {
  const start = (Math.floor(now / DAY_MS) - 1) * DAY_MS;
  return { start, end: start + RANGE_HOURS * HOUR_MS };
}

export async function loadPredictions(access: Access, id: string, now: number, signal: AbortSignal): Promise<Tide[]> {
  const request = {
    product: 'predictions',
    // Subordinate stations offer nothing else.
    interval: 'hilo',
    datum: 'MLLW',
    station: id,
    begin_date: new Date(predictionSpan(now).start).toISOString().slice(0, 10).replaceAll('-', ''),
    range: String(RANGE_HOURS),
  };
  const reply = await getStationData(access, request, signal);
  return readReply(replySchema, reply)
    .predictions.map((row) => ({ time: row.t, heightFt: row.v, type: row.type }))
    .sort((a, b) => a.time - b.time);
}
