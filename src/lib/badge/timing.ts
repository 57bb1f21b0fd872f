// When a day has its color, and when to go instead.
import { HOUR_MS, overlaps, type Span } from '../time/span';
import { hasFog, hasThunder } from './cautions';
import type { Day } from './day';
import { type Evidence, type Finding, type Hour, isSpeed, type MeasureFinding, worstOf } from './hour';
import { isBetter, type Level, RULES } from './rules';
import { type Spell, spellsOf } from './spells';

export const isMeasured = (finding: Finding): boolean => finding.kind === 'measure' && finding.origin === 'station';

/** Whether an hour has `level`. Null where it is worse, or where the data that is missing could make it so. */
function matches(found: Level | null, level: Level, isUnsure: boolean): boolean | null {
  if (found === level) return true;
  return isBetter(found, level) && !isUnsure ? false : null;
}

/** The spells in which the bars have a color. */
export function colorSpells(day: Day, level: Level): Spell[] {
  const lacksRedRule = ({ missing }: Hour): boolean => missing.some((measure) => RULES[measure].red !== null);
  return spellsOf(day, (hour) => matches(hour.level, level, lacksRedRule(hour)));
}

/** The spells in which one rule is past the limit that `finding` is past. */
export function ruleSpells(day: Day, { measure, level }: MeasureFinding): Spell[] {
  return spellsOf(day, ({ findings, missing }) =>
    matches(worstOf(findings, measure)?.level ?? null, level, missing.includes(measure)),
  );
}

export type GoWindow = {
  /** The color of its worst hour, or 'best' for the hours that are clear of thunder and fog on a day of one color. */
  kind: 'green' | 'yellow' | 'best';
  spans: (Span & { endsAtSunset: boolean })[];
  /** The end of the first span, if Red or thunder follows it at once. */
  ashoreBy: number | null;
};

type Run = GoWindow['spans'][number] & { endsInDanger: boolean };

const MIN_RUN_MS = 2 * HOUR_MS;
const MIN_RUN_FROM_NOW_MS = HOUR_MS;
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

/** A station measures a Red wind in an hour for which none is forecast, so the later hours cannot be trusted either. */
function isForecastBeaten({ hours }: Day): boolean {
  return hours.some(({ findings }) => {
    const redWinds = findings.filter((each) => each.level === 'red' && isSpeed(each));
    return redWinds.length > 0 && redWinds.every(isMeasured);
  });
}

/** The daylight in which to go, or null if there is none to offer. */
export function windowOf(day: Day, evidence: Evidence): GoWindow | null {
  const isClear = (hour: Hour): boolean => !hasThunder(hour, evidence) && !hasFog(hour, evidence);
  const isDanger = (hour: Hour): boolean =>
    hasThunder(hour, evidence) || hour.findings.some(({ level }) => level === 'red');
  const isClearAllDay = day.hours.every(isClear);
  if (day.level === null || day.gaps.includes('checking') || isForecastBeaten(day)) return null;
  if (day.level === 'green' && isClearAllDay) return null;

  const light = joined(day.light);
  const runsBetterThan = (level: Level): Run[] =>
    spellsOf(day, (hour) => isBetter(hour.level, level) && isClear(hour))
      .flatMap((spell) =>
        light
          .filter((lit) => overlaps(lit, spell))
          .map((lit) => ({
            start: Math.max(spell.start, lit.start),
            end: Math.min(spell.end, lit.end),
            endsAtSunset: lit.end <= spell.end,
            endsInDanger: spell.end <= lit.end && isDanger(spell.next),
          })),
      )
      .filter((run) => lengthOf(run) >= (run.start === evidence.now ? MIN_RUN_FROM_NOW_MS : MIN_RUN_MS));
  const offer = (kind: GoWindow['kind'], runs: Run[]): GoWindow | null =>
    runs[0] ? { kind, spans: runs.slice(0, MOST_RUNS), ashoreBy: runs[0].endsInDanger ? runs[0].end : null } : null;

  const green = runsBetterThan('yellow');
  if (green.length > 0) return offer(day.level === 'green' ? 'best' : 'green', green);
  const notRed = runsBetterThan('red');
  if (day.level === 'red') return offer('yellow', notRed.sort((a, b) => lengthOf(b) - lengthOf(a)).slice(0, 1));
  return isClearAllDay ? null : offer('best', notRed);
}
