import type { Point } from '../geo/point';
import { estimateUv } from '../sun/uv';
import { HOUR_MS, nextHour, overlaps, type Span } from '../time/span';
import type { WaterTemp } from '../water/temperature';
import { type Forecast, type LayerName, type StationWind, valuesDuring } from '../weather/model';
import type { Notice } from './notices';
import { type Gap, isWorse, type Level, levelFor, type Measure, MEASURES, RULES, worstLevel } from './rules';

/** One of NWS's grid cells. */
export type Cell = { side: 'land' | 'water'; forecast: Forecast };

/** Everything that the rules and cautions look at. */
export type Evidence = {
  now: number;
  point: Point;
  zone: string;
  own: Cell;
  /** The cell across the shoreline. It lends any layer that `own` lacks, and when near, its wind counts too. */
  other: (Cell & { isNear: boolean }) | null;
  notices: Notice[];
  station: StationWind | null;
  coldWater: WaterTemp | null;
  /** Null where the map shows no water that is wide enough to tell. */
  isOffshoreWind: ((windFromDeg: number) => boolean) | null;
  /** Those that hold for every hour. */
  gaps: Gap[];
};

export type MeasureFinding = {
  kind: 'measure';
  level: Level;
  measure: Measure;
  value: number;
  origin: Cell['side'] | 'station' | 'advisory';
};
export type AdvisoryFinding = { kind: 'advisory'; level: Level; notice: Notice };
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

export function worstOf(findings: Finding[], measure: Measure): MeasureFinding | undefined {
  let worst: MeasureFinding | undefined;
  for (const finding of findings) {
    if (finding.kind !== 'measure' || finding.measure !== measure) continue;
    if (worst === undefined || isWorse(measure, finding.value, worst.value)) worst = finding;
  }
  return worst;
}

export function cellWith(layer: LayerName, { own, other }: Evidence): Cell {
  return own.forecast[layer].length === 0 && other !== null ? other : own;
}

/** The phone's own cell, and the other if it is near. */
export function nearCells({ own, other }: Evidence): Cell[] {
  return other?.isNear ? [own, other] : [own];
}

/** The worst value in an hour, or null unless the whole hour is forecast. */
function read({ forecast }: Cell, layer: LayerName, hour: Span, worse: 'higher' | 'lower' = 'higher'): number | null {
  if (!forecast[layer].some(({ start, end }) => start <= hour.start && end >= hour.end)) return null;
  return (worse === 'higher' ? Math.max : Math.min)(...valuesDuring(forecast[layer], hour));
}

function finding(measure: Measure, value: number | null, origin: MeasureFinding['origin']): MeasureFinding[] {
  return value === null ? [] : [{ kind: 'measure', level: levelFor(measure, value), measure, value, origin }];
}

/** Wind that is not in the grid. It can raise an hour, and never stands in for a missing forecast. */
function reportedWind(hour: Span, { station, notices, now }: Evidence): Finding[] {
  const isSoon = hour.start < nextHour(now) + HOUR_MS;
  const measured =
    station !== null && isSoon
      ? [...finding('wind', station.windMph, 'station'), ...finding('gust', station.gustMph, 'station')]
      : [];
  const announced = notices
    .flatMap(({ gusts }) => gusts.filter((gust) => overlaps(gust, hour)))
    .flatMap(({ mph }) => finding('gust', mph, 'advisory'));
  return [...measured, ...announced].filter(({ level }) => level !== 'green');
}

/** Without the sustained wind there is no verdict, unless a wind or gust that is known is Red. */
export function verdictOn(findings: Finding[], missing: Measure[]): Level | null {
  if (missing.every((measure) => RULES[measure].ifMissing !== 'grey')) {
    return worstLevel(findings.map(({ level }) => level));
  }
  return findings.some((each) => each.level === 'red' && isSpeed(each)) ? 'red' : null;
}

export function isSpeed(each: Finding): each is MeasureFinding & { measure: 'wind' | 'gust' } {
  return each.kind === 'measure' && RULES[each.measure].unit === 'speed';
}

/** The one judge of an hour, for every screen. */
export function judgeHour(hour: Span, evidence: Evidence, solarNoon: number): Hour {
  const { own, other, point, notices } = evidence;
  const skyPct = read(cellWith('skyPct', evidence), 'skyPct', hour, 'lower');
  const highestSun = Math.max(hour.start, Math.min(hour.end, solarNoon));
  const uv = Math.round(estimateUv(highestSun, point, { skyPct, elevationKm: own.forecast.elevationKm }));

  const findings: Finding[] = notices
    .filter((notice) => overlaps(notice, hour))
    .map((notice) => ({ kind: 'advisory', level: notice.level, notice }));
  const gaps = [...evidence.gaps];
  const missing: Measure[] = [];
  for (const measure of MEASURES) {
    const { layer, worse, ifMissing, unit } = RULES[measure];
    if (layer === null) {
      findings.push(...finding(measure, uv, own.side));
      continue;
    }
    const cell = cellWith(layer, evidence);
    const value = read(cell, layer, hour, worse);
    findings.push(...finding(measure, value, cell.side));
    if (value === null) missing.push(measure);
    if (value === null && ifMissing === 'yellow') gaps.push(measure);
    if (unit === 'speed' && other?.isNear && other.forecast[layer].length > 0) {
      const across = read(other, layer, hour, worse);
      findings.push(...finding(measure, across, other.side));
      if (across === null) gaps.push(other.side === 'water' ? 'waterWind' : 'shoreWind');
    }
  }
  findings.push(
    ...reportedWind(hour, evidence),
    ...gaps.map((gap): Finding => ({ kind: 'gap', level: 'yellow', gap })),
  );

  const cells = other === null ? [own] : [own, other];
  const windiest = cells.find(({ side }) => side === worstOf(findings, 'wind')?.origin);
  // A land cell gives a wave height of zero, even on the waterfront.
  const water = cells.find(({ side }) => side === 'water');
  return {
    ...hour,
    level: verdictOn(findings, missing),
    findings,
    missing,
    windFromDeg:
      (windiest && read(windiest, 'windFromDeg', hour)) ?? read(cellWith('windFromDeg', evidence), 'windFromDeg', hour),
    skyPct,
    waveFt: water === undefined ? null : read(water, 'waveFt', hour),
  };
}
