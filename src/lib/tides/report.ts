import * as v from 'valibot';

import { localDay } from '../time/timeZone';

export const TIDE_STATION_REACH_MI = 50;

const tideSchema = v.object({ time: v.number(), heightFt: v.number(), type: v.picklist(['H', 'L']) });

/** `station` is null where there is none in reach. `tides` are in time order, and complete up to `until`. */
export const tideReportSchema = v.object({
  station: v.nullable(v.object({ id: v.string(), name: v.string(), miles: v.number() })),
  tides: v.array(tideSchema),
  until: v.number(),
});

export type Tide = v.InferOutput<typeof tideSchema>;
export type TideReport = v.InferOutput<typeof tideReportSchema>;
type TideDay = { start: number; tides: Tide[]; isWhole: boolean };

/** The next high and the next low, the sooner first. A saved report may have run out of either. */
export function nextTides({ tides }: TideReport, now: number): Tide[] {
  const coming = tides.filter(({ time }) => time >= now);
  return coming.filter((tide) => tide === coming.find(({ type }) => type === tide.type));
}

/** Today and tomorrow in `zone`. */
export function tideDays({ tides, until }: TideReport, now: number, timeZone: string): TideDay[] {
  return [0, 1].map((daysAhead) => {
    const { start, end } = localDay(now, timeZone, daysAhead);
    return { start, tides: tides.filter(({ time }) => time >= start && time < end), isWhole: end <= until };
  });
}
