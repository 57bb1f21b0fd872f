import type { Point } from '../geo/point';
import { isAfterSunset, lightAround } from '../sun/daylight';
import { HOUR_MS, nextHour, overlaps, type Span, splitIntoHours } from '../time/span';

// A trip that starts now lasts into these, light or dark.
const NEXT_HOURS = 2;

/** What is left of this hour, the next two and today's later daylight; after sunset, on to midnight. */
export function hoursLeftToday(day: Span, point: Point, now: number): Span[] {
  const light = lightAround(day, point);
  const isSunDone = isAfterSunset(day, point, now);
  const soon = nextHour(now) + NEXT_HOURS * HOUR_MS;
  return splitIntoHours({ start: now, end: Math.max(day.end, soon) }).filter(
    (hour) => hour.start < soon || isSunDone || light.some((span) => overlaps(span, hour)),
  );
}

/** A later day's daylight, or all of a day that has none. */
export function hoursOfDay(day: Span, point: Point): Span[] {
  const light = lightAround(day, point);
  const hours = splitIntoHours(day);
  const lit = hours.filter((hour) => light.some((span) => overlaps(span, hour)));
  return lit.length > 0 ? lit : hours;
}
