import type { Point } from '../geo/point';
import { HOUR_MS, nextHour, overlaps, type Span } from '../time/span';
import type { River } from '../water/river';
import type { WaterTemp } from '../water/temperature';
import type { StationWind } from '../weather/station';
import type { Advisory } from './advisories';
import { type Cell, type Cells, cellWith, fromWater, readCell, skyCover } from './readers';
import { type Gap, isWorse, type Level, levelFor, type Measure, MEASURES, RULES, worstLevel } from './rules';

/** Everything that the rules and cautions look at. */
export type Evidence = Cells & {
  now: number;
  point: Point;
  timeZone: string;
  advisories: Advisory[];
  /** The station whose wind is worst. */
  station: StationWind | null;
  coldWater: WaterTemp | null;
  /** The nearest river that is up. */
  river: River | null;
  /** Null where the map shows no water that is wide enough to tell. */
  isOffshoreWind: ((windFromDeg: number) => boolean) | null;
  /** The failed or unfinished checks that apply to every hour. */
  gaps: Gap[];
};

export type MeasureFinding = {
  kind: 'measure';
  level: Level;
  measure: Measure;
  value: number;
  origin: Cell['side'] | 'station' | 'advisory';
};
export type AdvisoryFinding = { kind: 'advisory'; level: Level; advisory: Advisory };
export type Finding = MeasureFinding | AdvisoryFinding | { kind: 'gap'; level: Level; gap: Gap };

export type Hour = Span & {
  /** Null when there is too little wind data for a verdict. */
  level: Level | null;
  findings: Finding[];
  /** The measures that the forecast leaves out. */
  missing: Measure[];
  windFromDeg: number | null;
  skyPct: number | null;
  waveFt: number | null;
};

const WAVES = fromWater('waveFt');

/** The gap for a cell across the shoreline that could not be checked. */
export function gapOn(side: Cell['side']): Gap {
  return side === 'water' ? 'waterWind' : 'shoreWind';
}

export function worstOf(findings: Finding[], measure: Measure): MeasureFinding | undefined {
  let worst: MeasureFinding | undefined;
  for (const finding of findings) {
    if (finding.kind !== 'measure' || finding.measure !== measure) continue;
    if (worst === undefined || isWorse(measure, finding.value, worst.value)) worst = finding;
  }
  return worst;
}

function finding(measure: Measure, value: number | null, origin: MeasureFinding['origin']): MeasureFinding[] {
  return value === null ? [] : [{ kind: 'measure', level: levelFor(measure, value), measure, value, origin }];
}

/** Wind that is not in the grid. It can raise an hour, and never replaces a missing forecast. */
function reportedWind(hour: Span, { station, advisories, now }: Evidence): Finding[] {
  const isSoon = hour.start < nextHour(now) + HOUR_MS;
  const measured =
    station !== null && isSoon
      ? [...finding('wind', station.windMph, 'station'), ...finding('gust', station.gustMph, 'station')]
      : [];
  const announced = advisories
    .flatMap(({ gusts }) => gusts.filter((gust) => overlaps(gust, hour)))
    .flatMap(({ mph }) => finding('gust', mph, 'advisory'));
  return [...measured, ...announced].filter(({ level }) => level !== 'green');
}

/** Without the sustained wind there is no verdict, unless a wind or gust that is known is Red. */
export function verdictOn(findings: Finding[], missing: Measure[]): Level | null {
  if (missing.every((measure) => RULES[measure].ifMissing !== 'gray')) {
    return worstLevel(findings.map(({ level }) => level));
  }
  return findings.some((each) => each.level === 'red' && isSpeed(each)) ? 'red' : null;
}

export function isSpeed(each: Finding): each is MeasureFinding & { measure: 'wind' | 'gust' } {
  return each.kind === 'measure' && RULES[each.measure].unit === 'speed';
}

/** Gives an hour its color. Every screen uses this. */
export function judgeHour(hour: Span, evidence: Evidence, solarNoon: number): Hour {
  const { own, otherSide, point, advisories } = evidence;
  const place = { own, otherSide, point, solarNoon };
  const findings: Finding[] = advisories
    .filter((advisory) => overlaps(advisory, hour))
    .map((advisory) => ({ kind: 'advisory', level: advisory.level, advisory }));
  const gaps = [...evidence.gaps];
  const missing: Measure[] = [];
  for (const measure of MEASURES) {
    const { read, worse, ifMissing } = RULES[measure];
    const readings = read(hour, place, worse);
    findings.push(...readings.flatMap(({ value, side }) => finding(measure, value, side)));
    const [first, second] = readings;
    if (first?.value === null) missing.push(measure);
    if (first?.value === null && ifMissing === 'yellow') gaps.push(measure);
    if (second?.value === null) gaps.push(gapOn(second.side));
  }
  findings.push(
    ...reportedWind(hour, evidence),
    ...gaps.map((gap): Finding => ({ kind: 'gap', level: 'yellow', gap })),
  );

  const windiest = [own, otherSide].find((cell) => cell?.side === worstOf(findings, 'wind')?.origin);
  const direction = (cell: Cell): number | null => readCell(cell, 'windFromDeg', hour).value;
  return {
    ...hour,
    level: verdictOn(findings, missing),
    findings,
    missing,
    windFromDeg: (windiest && direction(windiest)) ?? direction(cellWith('windFromDeg', place)),
    skyPct: skyCover(hour, place),
    waveFt: WAVES.read(hour, place, 'higher')[0]?.value ?? null,
  };
}
