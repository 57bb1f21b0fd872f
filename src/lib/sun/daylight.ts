import { getTimes } from 'suncalc';

import type { Point } from '../geo/point';
import { DAY_MS, HOUR_MS, middleOf, MINUTE_MS, type Span } from '../time/span';

type SunDay = {
  /** Null in polar day and night. A sunset can fall after midnight. */
  sunrise: number | null;
  sunset: number | null;
  solarNoon: number;
  /** Null in polar night. */
  daylight: Span | null;
};

const GOLDEN_MS = HOUR_MS;

// Whole minutes, so that the time shown is the time at which the badge changes.
function toMinute(date: Date | null): number | null {
  return date && Math.round(date.getTime() / MINUTE_MS) * MINUTE_MS;
}

/** The sun on a calendar day. */
export function sunOn(day: Span, { lat, lon }: Point): SunDay {
  // From the middle of the day, since near midnight suncalc answers for a neighboring one.
  const times = getTimes(new Date(middleOf(day)), lat, lon);
  const [sunrise, sunset, solarNoon] = [toMinute(times.sunrise), toMinute(times.sunset), times.solarNoon.getTime()];
  const isDark = sunrise === null && sunset === null && !times.alwaysUp;
  // Where the sun stays up, a little over half a day each way, so that one day's light joins the next.
  const half = DAY_MS / 2 + MINUTE_MS;
  const daylight = isDark ? null : { start: sunrise ?? solarNoon - half, end: sunset ?? solarNoon + half };
  return { sunrise, sunset, solarNoon, daylight };
}

/** All light that can fall on a day: its own, and in the far north some of its neighbors'. */
export function lightAround(day: Span, point: Point): Span[] {
  return [-DAY_MS, 0, DAY_MS].flatMap(
    (shift) => sunOn({ start: day.start + shift, end: day.end + shift }, point).daylight ?? [],
  );
}

/** Polar night counts as after sunset all day. */
export function isAfterSunset(day: Span, point: Point, now: number): boolean {
  return now >= (sunOn(day, point).daylight?.end ?? day.start);
}

export function goldenHours({ sunrise, sunset }: SunDay): { morning: Span | null; evening: Span | null } {
  return {
    morning: sunrise === null ? null : { start: sunrise, end: sunrise + GOLDEN_MS },
    evening: sunset === null ? null : { start: sunset - GOLDEN_MS, end: sunset },
  };
}

/** Sunset less now, floored at zero. Null while the sun does not set. */
export function daylightLeftMs({ sunset, daylight }: SunDay, now: number): number | null {
  if (daylight === null) return 0;
  return sunset === null ? null : Math.max(0, sunset - now);
}
