import { sunOn } from '../sun/daylight';
import { type Span, splitIntoHours } from '../time/span';
import { localDay } from '../time/zone';
import { type Evidence, type Finding, type Gap, GAPS, type Hour, judgeHour, verdictOn } from './hour';
import { hoursLeftToday, hoursOfDay } from './judgedHours';
import type { Level } from './level';
import { reasonFor } from './reason';

export type Day = {
  /** Midnight to midnight. */
  date: Span;
  /** From the start of the first judged hour to the end of the last. */
  window: Span;
  /** The judged hours. */
  hours: Hour[];
  /** Those and any dark hours between them, so that a time such as "until 5 am" never skips one. */
  timeline: Hour[];
  findings: Finding[];
  /** Null when there is too little wind data for a verdict. */
  level: Level | null;
  reason: Finding | undefined;
  gaps: Gap[];
  isWindKnown: boolean;
};

/** A day takes the colour of its worst judged hour. */
export function judgeDay(evidence: Evidence, daysAhead: number): Day {
  const { now, zone, point } = evidence;
  const date = localDay(now, zone, daysAhead);
  const spans = daysAhead === 0 ? hoursLeftToday(date, point, now) : hoursOfDay(date, point);
  const starts = spans.map(({ start }) => start);
  const window = { start: Math.min(...starts), end: Math.max(...spans.map(({ end }) => end)) };
  const { solarNoon } = sunOn(date, point);
  const timeline = splitIntoHours(window).map((span) => judgeHour(span, evidence, solarNoon));
  const hours = timeline.filter(({ start }) => starts.includes(start));
  const findings = hours.flatMap((hour) => hour.findings);
  const isWindKnown = hours.every(({ readings }) => readings.windMph !== null);
  const level = verdictOn(findings, isWindKnown);
  const gaps = GAPS.filter((gap) => findings.some(({ factor }) => factor === gap));
  const reason = level === null ? undefined : reasonFor(level, findings);
  return { date, window, hours, timeline, findings, level, reason, gaps, isWindKnown };
}
