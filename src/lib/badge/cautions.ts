import { HOUR_MS, overlaps, type Span } from '../time/span';
import type { WaterTemp } from '../water/temperature';
import { valuesDuring } from '../weather/forecast';
import type { Day } from './day';
import { type Evidence, type Hour, worstOf } from './hour';
import { nearCells } from './readers';

/** NWS's words for how likely thunderstorms are, from the least. */
const THUNDER_CHANCES = [
  'isolated',
  'slight_chance',
  'scattered',
  'chance',
  'numerous',
  'likely',
  'occasional',
] as const;

/** Said beside a day's color, and never a change to it. `hours` runs from the first such judged hour to the last. */
export type Caution =
  | { kind: 'thunder'; hours: Span; chance: (typeof THUNDER_CHANCES)[number] | 'definite' }
  | { kind: 'fog' | 'offshoreWind'; hours: Span }
  | { kind: 'waves'; hours: Span; waveFt: number }
  | ({ kind: 'coldWater' } & WaterTemp)
  | { kind: 'dark'; from: number | null; until: number | null };

const LOW_VISIBILITY_MI = 1;
const OFFSHORE_FROM_MPH = 5;
const WAVES_FROM_FT = 3;
const DARK_SOON_MS = 2 * HOUR_MS;

/** NWS's word for each forecast of thunder in a time. */
export function thunderIn(span: Span, evidence: Evidence): (string | null)[] {
  return nearCells(evidence)
    .flatMap(({ forecast }) => forecast.thunder.filter((each) => overlaps(each, span)))
    .map(({ chance }) => chance);
}

export function hasFog(span: Span, evidence: Evidence): boolean {
  return nearCells(evidence).some(
    ({ forecast: { fog, visibilityMi } }) =>
      fog.some((each) => overlaps(each, span)) ||
      valuesDuring(visibilityMi, span).some((miles) => miles < LOW_VISIBILITY_MI),
  );
}

function darkness({ light, span, date, daysAhead }: Day, now: number): Caution[] {
  const lightAt = (instant: number): Span | undefined =>
    light.find(({ start, end }) => start <= instant && instant < end);
  if (daysAhead > 0) return light.some((lit) => overlaps(lit, span)) ? [] : [{ kind: 'dark', from: null, until: null }];
  const current = lightAt(now);
  if (current === undefined) {
    const sunrise = light.find(({ start }) => start > now && start < date.end)?.start;
    return [{ kind: 'dark', from: null, until: sunrise ?? null }];
  }
  const setsSoon = current.end - now <= DARK_SOON_MS && lightAt(current.end) === undefined;
  return setsSoon ? [{ kind: 'dark', from: current.end, until: null }] : [];
}

export function cautionsFor(day: Day, evidence: Evidence): Caution[] {
  const { coldWater, isOffshoreWind, now } = evidence;
  const during = (test: (hour: Hour) => boolean, caution: (hours: Span) => Caution): Caution[] => {
    const found = day.hours.filter(test);
    const [first, last] = [found[0], found.at(-1)];
    return first && last ? [caution({ start: first.start, end: last.end })] : [];
  };
  const thunder = (hours: Span): Caution => {
    const ranks = thunderIn(hours, evidence).map((word) => THUNDER_CHANCES.findIndex((each) => each === word));
    // Any other word, or none, is taken at its worst.
    const chance = ranks.includes(-1) ? undefined : THUNDER_CHANCES[Math.max(...ranks)];
    return { kind: 'thunder', hours, chance: chance ?? 'definite' };
  };
  const blowsOffshore = ({ findings, windFromDeg }: Hour): boolean =>
    (worstOf(findings, 'wind')?.value ?? 0) >= OFFSHORE_FROM_MPH &&
    windFromDeg !== null &&
    !!isOffshoreWind?.(windFromDeg);
  const waveFt = Math.max(...day.hours.map((hour) => hour.waveFt ?? 0));
  return [
    ...during((hour) => thunderIn(hour, evidence).length > 0, thunder),
    ...during(
      (hour) => hasFog(hour, evidence),
      (hours) => ({ kind: 'fog', hours }),
    ),
    ...(coldWater === null ? [] : [{ kind: 'coldWater' as const, ...coldWater }]),
    ...during(blowsOffshore, (hours) => ({ kind: 'offshoreWind', hours })),
    ...during(
      (hour) => (hour.waveFt ?? 0) >= WAVES_FROM_FT,
      (hours) => ({ kind: 'waves', hours, waveFt }),
    ),
    ...darkness(day, now),
  ];
}
