// When a day has its color, and when to go instead.
import { HOUR_MS, overlaps, type Span } from '../time/span';
import { hasFog, thunderIn } from './cautions';
import { type Day, isRaisedByStation, reasonFor } from './day';
import { type Evidence, type Finding, type Hour, verdictOn } from './hour';
import { isBetter, type Level } from './rules';

export type Timing = {
  /** Null from the first judged hour. */
  from: number | null;
  /** Null unless the hour after is known to be better. */
  until: number | null;
  /** Every judged hour from `from` on has the color. */
  isUnbroken: boolean;
  /** The station's reading that gives the day its color, to which no end can be promised. */
  measured: Finding | undefined;
};

/** From the first judged hour in which some of the findings have a color to the last. By default that is all of them. */
export function timingOf(day: Day, level: Level, counts: (finding: Finding) => boolean = () => true): Timing {
  const { hours, hourAfter, span, findings } = day;
  const hasColor = (hour: Hour): boolean => hour.findings.some((each) => each.level === level && counts(each));
  const colored = hours.map(hasColor);
  const [first, last] = [colored.indexOf(true), colored.lastIndexOf(true)];
  const fromStation = findings.filter((each) => each.kind === 'measure' && each.origin === 'station' && counts(each));
  const measured = reasonFor(level, fromStation);
  const next = hours[last + 1] ?? hourAfter;
  const nextLevel = verdictOn(next.findings.filter(counts), next.missing);
  const start = hours[first]?.start ?? span.start;
  return {
    from: start > span.start ? start : null,
    until: measured === undefined && isBetter(nextLevel, level) ? (hours[last]?.end ?? null) : null,
    isUnbroken: colored.slice(first).every(Boolean),
    measured,
  };
}

/** `kind` is the color of its hours, or 'best' for the hours of a Green day that are clear of thunder and fog. */
export type GoWindow = { kind: 'green' | 'yellow' | 'best'; spans: (Span & { endsAtSunset: boolean })[] };

const MIN_RUN_MS = 2 * HOUR_MS;
const MOST_RUNS = 2;

const lengthOf = ({ start, end }: Span): number => end - start;

/** Joins spans that touch or overlap. They must be in order of their starts. */
function joined(spans: Span[]): Span[] {
  const runs: Span[] = [];
  for (const { start, end } of spans) {
    const last = runs.at(-1);
    if (last !== undefined && start <= last.end) last.end = Math.max(last.end, end);
    else runs.push({ start, end });
  }
  return runs;
}

/** The daylight in which to go, or null if there is none to offer. */
export function windowOf(day: Day, evidence: Evidence): GoWindow | null {
  const isClear = (hour: Hour): boolean => thunderIn(hour, evidence).length === 0 && !hasFog(hour, evidence);
  if (day.level === null || day.gaps.includes('checking') || isRaisedByStation(day)) return null;
  if (day.level === 'green' && day.hours.every(isClear)) return null;

  const light = joined(day.light);
  const runsBetterThan = (level: Level): GoWindow['spans'] =>
    joined(day.hours.filter((hour) => isBetter(hour.level, level) && isClear(hour))).flatMap((run) =>
      light
        .filter((lit) => overlaps(lit, run))
        .map((lit) => ({
          start: Math.max(run.start, lit.start),
          end: Math.min(run.end, lit.end),
          endsAtSunset: lit.end <= run.end,
        })),
    );

  const green = runsBetterThan('yellow').filter((run) => run.start === evidence.now || lengthOf(run) >= MIN_RUN_MS);
  if (green.length > 0) return { kind: day.level === 'green' ? 'best' : 'green', spans: green.slice(0, MOST_RUNS) };
  const [longest] = runsBetterThan('red').sort((a, b) => lengthOf(b) - lengthOf(a));
  if (day.level !== 'red' || longest === undefined || lengthOf(longest) < MIN_RUN_MS) return null;
  return { kind: 'yellow', spans: [longest] };
}
