import * as v from 'valibot';

import type { Point } from '../geo/point';
import { instrumentFields, newestOfEach, withinReach } from '../loading/measurements';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time/span';
import { roundTo } from '../units/convert';
import { isFreshReading } from './report';

export const PAST_DAYS = 7;
const MIN_DAYS = 5;
const UP_FROM_FT = 1;
const TREND_FROM_FT = 0.05;
// Where the reading of an hour before is missing, one a little older serves.
const TREND_WITHIN_MS = 90 * MINUTE_MS;

const REACH_MI = 10;
// Beside the sea or a Great Lake, a distant creek is not the paddler's water.
const SEASIDE_REACH_MI = 3;
const SEASIDE_MI = 1;

/** A stream gauge's newest height, compared with its own past week. */
export const riverSchema = v.object({
  ...instrumentFields,
  name: v.string(),
  time: v.number(),
  /** How far the river is up, or null unless that is enough for a caution. */
  upFt: v.nullable(v.number()),
  /** Null without a reading from an hour before. */
  trend: v.nullable(v.picklist(['rising', 'falling', 'steady'])),
});
export type River = v.InferOutput<typeof riverSchema>;
export type Height = { time: number; feet: number };

/** How far off a stream gauge may be, when the sea or a Great Lake is `seaMi` away. */
export function riverReachMi(seaMi: number): number {
  return seaMi <= SEASIDE_MI ? SEASIDE_REACH_MI : REACH_MI;
}

/** Without the error of binary fractions, in which 4.35 - 4.3 is under 0.05. */
const feetAbove = (a: number, b: number): number => roundTo(a - b, 6);

function median(values: number[]): number {
  const sorted = [...values].sort((a, b) => a - b);
  const middle = (sorted.length - 1) / 2;
  return ((sorted[Math.floor(middle)] ?? NaN) + (sorted[Math.ceil(middle)] ?? NaN)) / 2;
}

/** The high and low of each 24 hours that has a reading, counted back from `end`. */
function dailyRanges(heights: Height[], end: number): { high: number; low: number }[] {
  const days = new Map<number, { high: number; low: number }>();
  for (const { time, feet } of heights) {
    const day = Math.floor((end - time) / DAY_MS);
    const { high = feet, low = feet } = days.get(day) ?? {};
    if (day < PAST_DAYS) days.set(day, { high: Math.max(high, feet), low: Math.min(low, feet) });
  }
  return [...days.values()];
}

function trendOf(newest: Height, newestFirst: Height[]): River['trend'] {
  const before = newestFirst.find(({ time }) => newest.time - time >= HOUR_MS);
  if (before === undefined || newest.time - before.time > TREND_WITHIN_MS) return null;
  const change = feetAbove(newest.feet, before.feet);
  if (Math.abs(change) < TREND_FROM_FT) return 'steady';
  return change > 0 ? 'rising' : 'falling';
}

/**
 * Compares the newest of a gauge's heights with the lowest daily high of its week, or gives null for too few days.
 * The rise must also exceed the usual daily swing, which keeps tides and daily dam releases quiet.
 */
export function judgeRiver(heights: Height[]): Pick<River, 'time' | 'upFt' | 'trend'> | null {
  const newestFirst = [...heights].sort((a, b) => b.time - a.time || b.feet - a.feet);
  const [newest] = newestFirst;
  if (newest === undefined) return null;
  const days = dailyRanges(heights, newest.time);
  if (days.length < MIN_DAYS) return null;
  const upFt = feetAbove(newest.feet, Math.min(...days.map(({ high }) => high)));
  const isUp = feetAbove(upFt, median(days.map(({ high, low }) => high - low))) >= UP_FROM_FT;
  return { time: newest.time, upFt: isUp ? upFt : null, trend: trendOf(newest, newestFirst) };
}

/** Joins lists, oldest first, into what holds at `point`: the newest word on each gauge within reach. */
export function poolRivers(lists: River[][], point: Point, seaMi: number): River[] {
  return withinReach(newestOfEach(lists.flat()), point, riverReachMi(seaMi));
}

/** The nearest river that was up at `asOf`. */
export function riverUp(rivers: River[], asOf: number): River | null {
  const up = rivers.filter((river) => river.upFt !== null && isFreshReading(river, asOf));
  return up.sort((a, b) => a.miles - b.miles)[0] ?? null;
}

export function trendAt(gaugeId: string, rivers: River[], asOf: number): River['trend'] {
  return rivers.find((river) => river.id === gaugeId && isFreshReading(river, asOf))?.trend ?? null;
}
