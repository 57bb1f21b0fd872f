import { DAY_MS, HOUR_MS, MINUTE_MS, type Span } from '../lib/time/span';
import { dateLabel, daysBetween, foreignZoneLabel, wallClock, weekdayLabel } from '../lib/time/timeZone';
import { type Amount, distanceIn, temperatureIn, type UnitName, type Units } from '../lib/units/convert';
import { t } from './index';

/** What wording needs to know of its reader. */
export type Local = { now: number; timeZone: string; units: Units };

export function formatAmount({ value, unit }: Amount<UnitName | null>): string {
  if (unit === null) return formatNumber(value);
  const symbol = t(`unit.${unit}`);
  return `${formatNumber(value)}${/^[°%]/.test(symbol) ? '' : ' '}${symbol}`;
}

/** With a true minus sign, which a hyphen-sized dash would hide in sunlight. */
export function formatNumber(value: number): string {
  return String(value).replace('-', '−');
}

export const formatTemperature = (tempF: number, units: Units): string => formatAmount(temperatureIn(tempF, units));
export const formatDistance = (miles: number, units: Units): string => formatAmount(distanceIn(miles, units));

/** "3 pm" or "3:05 pm". */
export function formatClock(instant: number, timeZone: string): string {
  const { hour, minute } = wallClock(instant, timeZone);
  const minutes = minute === 0 ? '' : `:${String(minute).padStart(2, '0')}`;
  return t(hour < 12 ? 'time.am' : 'time.pm', { time: `${hour % 12 || 12}${minutes}` });
}

/** As `formatClock`, for the middle of a sentence, where "12 am" is easily misread. */
export function formatClockInWords(instant: number, timeZone: string): string {
  const { hour, minute } = wallClock(instant, timeZone);
  if (minute !== 0 || hour % 12 !== 0) return formatClock(instant, timeZone);
  return t(hour === 0 ? 'time.midnight' : 'time.noon');
}

/** "2 to 6 pm", "7 am to noon". */
export function formatRange({ start, end }: Span, timeZone: string): string {
  const [from, to] = [formatClockInWords(start, timeZone), formatClockInWords(end, timeZone)];
  const [figure = from, half] = from.split(' ');
  const isSameHalf = half !== undefined && to.endsWith(half) && end - start < DAY_MS / 2;
  return t('time.range', { from: isSameHalf ? figure : from, to });
}

/** "Today", "Tomorrow" or "Fri, Jan 8"; when `isShort`, "Fri". */
export function formatDay(instant: number, now: number, timeZone: string, isShort = false): string {
  const ahead = daysBetween(now, instant, timeZone);
  if (ahead === 0) return t('time.today');
  return ahead === 1 ? t('time.tomorrow') : (isShort ? weekdayLabel : dateLabel)(instant, timeZone);
}

/** For the middle of a sentence: "3 pm", "3 pm tomorrow" or "3 pm on Fri, Jan 8". */
export function formatClockAndDay(instant: number, now: number, timeZone: string): string {
  const time = formatClockInWords(instant, timeZone);
  // People speak of a midnight as the end of the day before.
  const isMidnight = time === t('time.midnight');
  const onDay = isMidnight ? instant - MINUTE_MS : instant;
  const ahead = daysBetween(now, onDay, timeZone);
  if (ahead === 0) return time;
  const when = ahead === 1 ? 'Tomorrow' : 'OnDay';
  return t(`time.${isMidnight ? 'midnight' : 'time'}${when}`, { time, day: dateLabel(onDay, timeZone) });
}

/** "14:05", after the date when it is not today, and before the zone when it is not the phone's. */
export function formatStamp(instant: number, now: number, timeZone: string): string {
  const { hour, minute } = wallClock(instant, timeZone);
  const clock = [hour, minute].map((part) => String(part).padStart(2, '0')).join(':');
  const time = [clock, foreignZoneLabel(instant, timeZone)].filter(Boolean).join(' ');
  return daysBetween(instant, now, timeZone) === 0
    ? time
    : t('time.dayAndTime', { day: dateLabel(instant, timeZone), time });
}

export function formatDuration(ms: number): string {
  const hours = Math.floor(ms / HOUR_MS);
  const minutes = Math.floor((ms % HOUR_MS) / MINUTE_MS);
  return t(hours === 0 ? 'time.minutes' : 'time.hoursMinutes', { hours, minutes });
}

export function formatAge(instant: number, now: number): string {
  const age = now - instant;
  if (age < MINUTE_MS) return t('time.justNow');
  if (age < 2 * HOUR_MS) return t('time.minutesAgo', { count: Math.floor(age / MINUTE_MS) });
  if (age < DAY_MS) return t('time.hoursAgo', { count: Math.floor(age / HOUR_MS) });
  return t('time.daysAgo', { count: Math.floor(age / DAY_MS) });
}

const FIGURE_AND_UNIT = /\d (?=(?:[ap]m|mph|km\/h|kn|mi|km|ft|m|h|min|mg\/L|FNU)\b)/g;
const HOUR_RANGE = /\d to \d/g;
const DATE = /\b[A-Z][a-z]{2}, [A-Z][a-z]{2} \d/g;

/** For drawing: no time, date or figure in the text can break across lines. */
export function unbroken(text: string): string {
  return [FIGURE_AND_UNIT, HOUR_RANGE, DATE].reduce(
    (joined, pattern) => joined.replace(pattern, (match) => match.replace(/ /g, '\u00a0')),
    text,
  );
}
