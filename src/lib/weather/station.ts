// Wind as NWS's stations measure it.
import * as v from 'valibot';

import { levelFor, RULES } from '../badge/rules';
import type { Point } from '../geo/point';
import { instrumentFields, newestOfEach, withinReach } from '../loading/measurements';
import { MINUTE_MS } from '../time/span';
import { METERS_PER_FOOT } from '../units/convert';

export const stationSchema = v.object({
  ...instrumentFields,
  name: v.string(),
  elevationKm: v.optional(v.nullable(v.number()), null),
});
export type Station = v.InferOutput<typeof stationSchema>;

/** A station's worst wind and gust in the 20 minutes up to `time`, its newest reading with wind. */
export const stationWindSchema = v.object({
  ...stationSchema.entries,
  time: v.number(),
  windMph: v.nullable(v.number()),
  gustMph: v.nullable(v.number()),
});
export type StationWind = v.InferOutput<typeof stationWindSchema>;

export const STATION_RANGE_MI = 10;
const MAX_AGE_MS = 90 * MINUTE_MS;
const MAX_HEIGHT_APART_KM = METERS_PER_FOOT; // 1,000 ft
const WINDOW_MS = 20 * MINUTE_MS;

/** A reading dated far ahead is not current either, or it would never grow old. */
const isCurrent = ({ time }: StationWind, now: number): boolean => Math.abs(now - time) < MAX_AGE_MS;

/** A summit's wind says nothing of the valley's. True if either elevation is unknown. */
export function isAtHeightOf({ elevationKm }: Station, cellKm: number | null): boolean {
  return elevationKm === null || cellKm === null || Math.abs(elevationKm - cellKm) <= MAX_HEIGHT_APART_KM;
}

/** One station's readings as one, or null if none is current. A lull between gusts must not hide them. */
export function recentWorst(readings: StationWind[], now: number): StationWind | null {
  const [newest] = readings.filter((each) => isCurrent(each, now)).sort((a, b) => b.time - a.time);
  if (newest === undefined) return null;
  const recent = readings.filter(({ time }) => time <= newest.time && newest.time - time <= WINDOW_MS);
  const worst = (speed: 'windMph' | 'gustMph'): number | null => {
    const values = recent.flatMap((each) => each[speed] ?? []);
    return values.length === 0 ? null : Math.max(...values);
  };
  return { ...newest, windMph: worst('windMph'), gustMph: worst('gustMph') };
}

/** Joins lists, oldest first, into what holds at `point`: the newest wind of each station in range. */
export function poolStations(lists: StationWind[][], point: Point): StationWind[] {
  return withinReach(newestOfEach(lists.flat()), point, STATION_RANGE_MI);
}

/** By color, then by the larger fraction of a Red limit. */
function severity({ windMph, gustMph }: StationWind): number {
  const [wind, gust] = [windMph ?? 0, gustMph ?? 0];
  const isPastGreen = levelFor('wind', wind) !== 'green' || levelFor('gust', gust) !== 'green';
  return Number(isPastGreen) + Math.max(wind / RULES.wind.red, gust / RULES.gust.red);
}

/** The worst counts, since the nearest station is often in a sheltered yard. A tie goes to the nearer. */
export function worstStation(stations: StationWind[], cellKm: number | null, now: number): StationWind | null {
  const counted = stations.filter((each) => isCurrent(each, now) && isAtHeightOf(each, cellKm));
  return counted.sort((a, b) => severity(b) - severity(a) || a.miles - b.miles)[0] ?? null;
}
