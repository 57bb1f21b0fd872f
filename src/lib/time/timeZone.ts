// The only module that touches Intl. Everything else works with instants.
import { DAY_MS, MINUTE_MS, type Span } from './span';

type WallClock = { year: number; month: number; day: number; hour: number; minute: number };

const STYLES = {
  parts: { year: 'numeric', month: 'numeric', day: 'numeric', hour: 'numeric', minute: 'numeric', hour12: false },
  date: { weekday: 'short', month: 'short', day: 'numeric' },
  weekday: { weekday: 'short' },
  zoneName: { timeZoneName: 'short' },
  fullDate: { month: 'short', day: 'numeric', year: 'numeric' },
} as const;

// Making a formatter costs about a hundred times as much as using one.
const formatters = new Map<string, Intl.DateTimeFormat>();

function formatter(style: keyof typeof STYLES, timeZone: string): Intl.DateTimeFormat {
  const key = `${style} ${timeZone}`;
  const found = formatters.get(key) ?? new Intl.DateTimeFormat('en-US', { ...STYLES[style], timeZone });
  formatters.set(key, found);
  return found;
}

export function phoneTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

export function isTimeZone(timeZone: string): boolean {
  try {
    formatter('parts', timeZone);
    return true;
  } catch {
    return false;
  }
}

/** An iPhone set to 12-hour time may ignore `hour12: false` and add AM or PM. Some engines call midnight 24. */
function hourOfDay(hour: number, dayPeriod: string | undefined): number {
  if (dayPeriod === undefined) return hour % 24;
  return (hour % 12) + (/^p/i.test(dayPeriod) ? 12 : 0);
}

function readOffset(instant: number, timeZone: string): number {
  const parts = formatter('parts', timeZone).formatToParts(instant);
  const read = (type: string): number => Number(parts.find((part) => part.type === type)?.value);
  const hour = hourOfDay(read('hour'), parts.find((part) => part.type === 'dayPeriod')?.value);
  return Date.UTC(read('year'), read('month') - 1, read('day'), hour, read('minute')) - instant;
}

// Asking Intl is slow, and clocks change only on a quarter hour.
const QUARTER_HOUR_MS = 15 * MINUTE_MS;
const MOST_OFFSETS = 2000;
const offsets = new Map<string, number>();

/** How far the zone's clocks are ahead of UTC. */
function offsetAt(instant: number, timeZone: string): number {
  const quarter = Math.floor(instant / QUARTER_HOUR_MS) * QUARTER_HOUR_MS;
  const key = `${quarter} ${timeZone}`;
  const found = offsets.get(key) ?? readOffset(quarter, timeZone);
  if (offsets.size >= MOST_OFFSETS) offsets.clear();
  offsets.set(key, found);
  return found;
}

export function wallClock(instant: number, timeZone: string): WallClock {
  const wall = new Date(instant + offsetAt(instant, timeZone));
  return {
    year: wall.getUTCFullYear(),
    month: wall.getUTCMonth() + 1,
    day: wall.getUTCDate(),
    hour: wall.getUTCHours(),
    minute: wall.getUTCMinutes(),
  };
}

/** "Fri, Jan 8". */
export function dateLabel(instant: number, timeZone: string): string {
  return formatter('date', timeZone).format(instant);
}

/** "Fri". */
export function weekdayLabel(instant: number, timeZone: string): string {
  return formatter('weekday', timeZone).format(instant);
}

/** "GMT+10", "GMT-3:30". */
function gmtLabel(offset: number): string {
  if (offset === 0) return 'GMT';
  const minutes = Math.abs(offset) / MINUTE_MS;
  return `GMT${offset > 0 ? '+' : '-'}${Math.floor(minutes / 60)}${minutes % 60 === 0 ? '' : `:${minutes % 60}`}`;
}

/** "PDT", or null where the zone's clock reads the same as the phone's. */
export function foreignZoneLabel(instant: number, timeZone: string): string | null {
  const offset = offsetAt(instant, timeZone);
  if (offset === offsetAt(instant, phoneTimeZone())) return null;
  const parts = formatter('zoneName', timeZone).formatToParts(instant);
  const name = parts.find(({ type }) => type === 'timeZoneName')?.value ?? 'GMT';
  // On iOS, Hermes cuts a name such as "GMT+10" down to "GMT".
  return name === 'GMT' ? gmtLabel(offset) : name;
}

/** "Jan 8, 2027". */
export function fullDateLabel(instant: number, timeZone: string): string {
  return formatter('fullDate', timeZone).format(instant);
}

function dayNumber(instant: number, timeZone: string): number {
  return Math.floor((instant + offsetAt(instant, timeZone)) / DAY_MS);
}

function midnight(day: number, timeZone: string): number {
  const wall = day * DAY_MS;
  // The offset is looked up twice, since the first guess can land on the other side of a clock change.
  return wall - offsetAt(wall - offsetAt(wall, timeZone), timeZone);
}

/** Midnight to midnight in `zone`: 23 or 25 hours when the clocks change. */
export function localDay(instant: number, timeZone: string, daysAhead = 0): Span {
  const day = dayNumber(instant, timeZone) + daysAhead;
  return { start: midnight(day, timeZone), end: midnight(day + 1, timeZone) };
}

export function daysBetween(from: number, to: number, timeZone: string): number {
  return dayNumber(to, timeZone) - dayNumber(from, timeZone);
}
