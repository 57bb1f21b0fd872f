import type { Point } from '../geo/point';
import { isAfterSunset, lightAround, sunOn } from '../sun/daylight';
import { HOUR_MS, nextHour, overlaps, type Span, splitIntoHours } from '../time/span';
import { localDay, wallClock } from '../time/timeZone';
import { valuesDuring } from '../weather/forecast';
import { type Evidence, type Finding, type Hour, isSpeed, judgeHour, verdictOn, worstOf } from './hour';
import { byPriority } from './advisories';
import { cellWith } from './readers';
import { type Gap, GAPS, type Level, type Measure, MEASURES, RULES } from './rules';

export type Day = {
  daysAhead: number;
  /** Midnight to midnight. */
  date: Span;
  /** From the start of the first judged hour to the end of the last. */
  span: Span;
  /** The judged hours. Today's first starts now. */
  hours: Hour[];
  /** The hour that follows them, which tells whether the day's color ends with them. */
  hourAfter: Hour;
  /** When the sun is up, on this day and its neighbors. */
  light: Span[];
  /** It is today, and the sun has set or does not rise. */
  isNight: boolean;
  findings: Finding[];
  /** Null when there is too little wind data for a verdict. */
  level: Level | null;
  reason: Finding | undefined;
  gaps: Gap[];
  /** The measures that the forecast leaves out for some hour. */
  missing: Measure[];
};

// A trip that starts now lasts into the next hours, so they are judged even after dark.
const NEXT_HOURS = 2;

/** Today: from now to the last daylight, or after sunset to midnight. A later day: its daylight, or all of it if it has none. */
export function judgedHours(date: Span, point: Point, now: number): Span[] {
  const light = lightAround(date, point);
  const hours = splitIntoHours(date);
  const lit = hours.filter((hour) => light.some((span) => overlaps(span, hour)));
  if (now < date.start) return lit.length > 0 ? lit : hours;
  const lastLight = isAfterSunset(date, point, now) ? date.end : Math.max(...lit.map(({ end }) => end));
  return splitIntoHours({ start: now, end: Math.max(lastLight, nextHour(now) + NEXT_HOURS * HOUR_MS) });
}

/** Every rule that has a color, each once and at its worst, in the order in which they are given as the reason. */
export function causesOf(level: Level | null, findings: Finding[]): Finding[] {
  const fired = findings.filter((finding) => finding.level === level && level !== 'green');
  const advisories = fired
    .filter((each) => each.kind === 'advisory')
    .sort((a, b) => byPriority(a.advisory, b.advisory));
  const measures = MEASURES.flatMap((measure) => worstOf(fired, measure) ?? []);
  // Speeds go by their fraction of the Red limit. They are reversed first, so that a tie goes to the gust.
  const speeds = measures
    .filter(isSpeed)
    .reverse()
    .sort((a, b) => b.value * RULES[a.measure].red - a.value * RULES[b.measure].red);
  const gaps = GAPS.flatMap((gap) => fired.filter((each) => each.kind === 'gap' && each.gap === gap));
  const causes = [...advisories, ...speeds, ...measures, ...gaps];
  return causes.filter((cause, index) => causes.findIndex((each) => isSameRule(each, cause)) === index);
}

/** Whether two findings are of one measure, one kind of advisory or one gap. */
export function isSameRule(a: Finding, b: Finding): boolean {
  if (a.kind === 'measure') return b.kind === 'measure' && a.measure === b.measure;
  if (a.kind === 'advisory') return b.kind === 'advisory' && a.advisory.event === b.advisory.event;
  return b.kind === 'gap' && a.gap === b.gap;
}

/** The first rule that has the color, at its worst. Green is explained by its strongest wind. */
export function reasonFor(level: Level | null, findings: Finding[]): Finding | undefined {
  return level === 'green' ? worstOf(findings, 'wind') : causesOf(level, findings)[0];
}

/** A day takes the color of its worst judged hour. */
export function judgeDay(evidence: Evidence, daysAhead: number): Day {
  const { now, timeZone, point } = evidence;
  const date = localDay(now, timeZone, daysAhead);
  const light = lightAround(date, point);
  const { solarNoon } = sunOn(date, point);
  const hours = judgedHours(date, point, now).map((hour) => judgeHour(hour, evidence, solarNoon));
  const span = { start: Math.min(...hours.map(({ start }) => start)), end: Math.max(...hours.map(({ end }) => end)) };
  const hourAfter = judgeHour({ start: span.end, end: span.end + HOUR_MS }, evidence, solarNoon);
  const findings = hours.flatMap((hour) => hour.findings);
  const missing = MEASURES.filter((measure) => hours.some((hour) => hour.missing.includes(measure)));
  const level = verdictOn(findings, missing);
  const gaps = GAPS.filter((gap) => findings.some((each) => each.kind === 'gap' && each.gap === gap));
  const reason = reasonFor(level, findings);
  const isNight = daysAhead === 0 && isAfterSunset(date, point, now);
  return { daysAhead, date, span, hours, hourAfter, light, isNight, findings, level, reason, gaps, missing };
}

/** For the whole date. Late in the day the hourly layer has lost its earlier hours, so the daily layers fill in. */
export function highAndLow({ date }: Day, evidence: Evidence): { highF: number | null; lowF: number | null } {
  const { tempF, highF, lowF } = cellWith('tempF', evidence).forecast;
  const startsLate = tempF.every(({ start }) => start > date.start);
  // A day's high runs into its evening, and its low into its morning, so each belongs to the date on which it ends.
  const daily = [...highF, ...lowF].filter(({ end }) => startsLate && end > date.start && end <= date.end);
  const values = [...valuesDuring(tempF, date), ...daily.map(({ value }) => value)].sort((a, b) => a - b);
  return { highF: values.at(-1) ?? null, lowF: values[0] ?? null };
}

const EVENING = { fromHour: 18, beforeSunsetMs: 2 * HOUR_MS };

/** Whether people are now planning for tomorrow: from two hours before sunset, or from 6 pm if that is earlier. */
export function isEvening({ date }: Day, { now, timeZone, point }: Evidence): boolean {
  const sunset = sunOn(date, point).sunset ?? Infinity;
  return now >= sunset - EVENING.beforeSunsetMs || wallClock(now, timeZone).hour >= EVENING.fromHour;
}
