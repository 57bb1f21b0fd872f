// What is common to the readings of stations, gauges and thermometers.
import * as v from 'valibot';

import { milesBetween, type Point, pointSchema } from '../geo/point';

/** Where an instrument stands. */
export const instrumentFields = {
  id: v.string(),
  /** Null in a snapshot from before version 3, which has only the distance. */
  point: v.optional(v.nullable(pointSchema), null),
  /** From the user, when they last moved or reloaded. */
  miles: v.number(),
};
export type Instrument = { id: string; point: Point | null; miles: number };

/** Those within `reachMi` of `from`, nearest first, with their distances measured again. */
export function withinReach<T extends Instrument>(instruments: T[], from: Point, reachMi: number): T[] {
  return instruments
    .map((each) => (each.point === null ? each : { ...each, miles: milesBetween(from, each.point) }))
    .filter(({ miles }) => miles <= reachMi)
    .sort((a, b) => a.miles - b.miles || a.id.localeCompare(b.id));
}

/** Each instrument's newest reading. Of two with the same time, the later in the list is kept. */
export function newestOfEach<T extends Instrument & { time: number }>(readings: T[]): T[] {
  const oldestFirst = [...readings].sort((a, b) => a.time - b.time);
  return [...new Map(oldestFirst.map((each) => [each.id, each])).values()];
}
