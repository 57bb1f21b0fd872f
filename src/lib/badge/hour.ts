import type { Point } from '../geo/point';
import { overlaps, type Span } from '../time/span';
import type { ColdWater } from '../water/report';
import type { Forecast, StationWind } from '../weather/model';
import { type Readings, readingsFor } from '../weather/readings';
import { type Level, worstLevel } from './level';
import { levelFor, type Measure } from './limits';
import type { Notice } from './notices';

/** What could not be checked, in the order in which it is named. Each holds the badge to Yellow at best. */
export const GAPS = ['noAdvisories', 'noGust', 'noAir', 'oldForecast', 'vagueLocation'] as const;
export type Gap = (typeof GAPS)[number];

export type MeasureFinding = { factor: Measure; level: Level; value: number; isMeasured: boolean };
export type AdvisoryFinding = { factor: 'advisory'; level: Level; notice: Notice };
export type Finding = MeasureFinding | AdvisoryFinding | { factor: Gap; level: Level };

/** Everything that the rules look at. */
export type Evidence = {
  now: number;
  point: Point;
  zone: string;
  forecast: Forecast;
  notices: Notice[];
  station: StationWind | null;
  /** For a caution only. */
  coldWater: ColdWater | null;
  /** Those that hold for every hour. */
  gaps: Gap[];
};

export type Hour = Span & { readings: Readings; findings: Finding[]; level: Level | null };

function measure(factor: Measure, value: number | null, isMeasured = false): MeasureFinding[] {
  return value === null ? [] : [{ factor, level: levelFor(factor, value), value, isMeasured }];
}

/** A station can raise the hour, and never stands in for a missing forecast. */
function measuredWind(station: StationWind | null): Finding[] {
  if (station === null) return [];
  const findings = [...measure('wind', station.windMph, true), ...measure('gust', station.gustMph, true)];
  return findings.filter(({ level }) => level !== 'green');
}

/** Without the sustained wind there is no verdict, unless a wind or gust that is known is Red. */
export function verdictOn(findings: Finding[], isWindKnown: boolean): Level | null {
  if (isWindKnown) return worstLevel(findings.map(({ level }) => level));
  const isBlowing = findings.some(({ factor, level }) => level === 'red' && (factor === 'wind' || factor === 'gust'));
  return isBlowing ? 'red' : null;
}

/** The one judge of an hour, for Home, the strip and Forecast alike. */
export function judgeHour(span: Span, evidence: Evidence, solarNoon: number): Hour {
  const readings = readingsFor(span, evidence.forecast, evidence.point, solarNoon);
  const gaps = [...evidence.gaps];
  if (readings.gustMph === null) gaps.push('noGust');
  if (readings.tempF === null) gaps.push('noAir');
  const findings: Finding[] = [
    ...evidence.notices
      .filter((notice) => overlaps(notice, span))
      .map((notice): Finding => ({ factor: 'advisory', level: notice.level, notice })),
    ...measure('wind', readings.windMph),
    ...measure('gust', readings.gustMph),
    ...(span.start === evidence.now ? measuredWind(evidence.station) : []),
    ...measure('air', readings.tempF),
    ...measure('precipitation', readings.precipPct),
    ...measure('uv', readings.uv),
    ...gaps.map((factor): Finding => ({ factor, level: 'yellow' })),
  ];
  return { ...span, readings, findings, level: verdictOn(findings, readings.windMph !== null) };
}
