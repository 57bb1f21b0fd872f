export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** From `start` up to but not including `end`, in epoch milliseconds. */
export type Span = { start: number; end: number };

export function overlaps(a: Span, b: Span): boolean {
  return a.start < b.end && b.start < a.end;
}

/** A time far in the future is not recent either: the phone's clock has been set back since. */
export function isRecent(instant: number | null, now: number, maxAgeMs: number): boolean {
  return instant !== null && Math.abs(now - instant) <= maxAgeMs;
}

/** The span cut at each whole hour. Every US zone is a whole number of hours from UTC. */
export function splitIntoHours({ start, end }: Span): Span[] {
  const hours: Span[] = [];
  for (let from = start; from < end; from = nextHour(from)) hours.push({ start: from, end: nextHour(from) });
  return hours;
}

export function nextHour(instant: number): number {
  return (Math.floor(instant / HOUR_MS) + 1) * HOUR_MS;
}

export function middleOf({ start, end }: Span): number {
  return (start + end) / 2;
}
