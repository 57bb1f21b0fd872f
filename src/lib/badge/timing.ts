import type { Span } from '../time/span';
import type { Day } from './day';
import type { Finding, Hour } from './hour';
import { isBetter, type Level, worstLevel } from './level';

/** Part of a day's judged time. A null end of it is open: from now, or for the rest of the day. */
export type Stretch = { from: number | null; until: number | null };

export type BetterStretch = Stretch & { level: Level; isMixed: boolean };

/** Unbroken runs of hours that pass the test, each with the judged hours that it holds. */
function runs(day: Day, test: (hour: Hour) => boolean): (Span & { all: Hour[]; judged: Hour[] })[] {
  const found: (Span & { all: Hour[] })[] = [];
  for (const hour of day.timeline.filter(test)) {
    const last = found.at(-1);
    if (last?.end === hour.start) Object.assign(last, { end: hour.end, all: [...last.all, hour] });
    else found.push({ start: hour.start, end: hour.end, all: [hour] });
  }
  return found
    .map((run) => ({ ...run, judged: run.all.filter((hour) => day.hours.includes(hour)) }))
    .filter(({ judged }) => judged.length > 0);
}

function within({ window }: Day, { start, end }: Span): Stretch {
  return { from: start > window.start ? start : null, until: end < window.end ? end : null };
}

/** To the minute, and joined where one takes over from another, so that no end is given while the colour goes on. */
function advisorySpans(level: Level, { findings }: Day): Span[] {
  const notices = findings.flatMap((each) => (each.factor === 'advisory' && each.level === level ? each.notice : []));
  const spans: Span[] = [];
  for (const { start, end } of notices.sort((a, b) => a.start - b.start)) {
    const last = spans.at(-1);
    if (last !== undefined && start <= last.end) last.end = Math.max(last.end, end);
    else spans.push({ start, end });
  }
  return spans;
}

/** When a finding's factor has its colour. */
export function timingOf(finding: Finding, day: Day): Stretch[] {
  const holds = ({ findings }: Hour): boolean =>
    findings.some(({ factor, level }) => factor === finding.factor && level === finding.level);
  const spans = finding.factor === 'advisory' ? advisorySpans(finding.level, day) : runs(day, holds);
  return spans.map((span) => within(day, span));
}

/** The longest run that is better than the day; of equals, the earliest. */
export function bestStretch(day: Day): BetterStretch | null {
  const [best] = runs(day, ({ level }) => isBetter(level, day.level)).sort((a, b) => b.judged.length - a.judged.length);
  if (best === undefined) return null;
  const levels = best.all.flatMap(({ level }) => level ?? []);
  return { ...within(day, best), level: worstLevel(levels), isMixed: new Set(levels).size > 1 };
}
