import { HOUR_MS, overlaps, type Span } from '../time/span';
import type { River } from '../water/river';
import { valuesDuring } from '../weather/forecast';
import type { Day } from './day';
import { type Evidence, type Hour, worstOf } from './hour';
import { nearCells } from './readers';
import { type Spell, spellsOf } from './spells';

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

/** Said beside a day's color, and never a change to it. */
export type Caution =
  | { kind: 'thunder'; spells: Spell[]; chance: (typeof THUNDER_CHANCES)[number] | 'definite' }
  | { kind: 'river'; river: River; upFt: number }
  | { kind: 'coldWater'; tempF: number }
  | { kind: 'offshoreWind' | 'fog'; spells: Spell[] }
  | { kind: 'waves'; spells: Spell[]; waveFt: number }
  /** `from` is null once it is dark, and `until` is null unless the sun is yet to rise today. */
  | { kind: 'dark'; from: number | null; until: number | null };

const LOW_VISIBILITY_MI = 1;
const LOW_VISIBILITY_EVENTS = ['dense fog advisory', 'dense smoke advisory'];
const OFFSHORE_FROM_MPH = 5;
const WAVES_FROM_FT = 3;
const DARK_SOON_MS = 2 * HOUR_MS;

/** NWS's word for each forecast of thunder in a time. */
function thunderIn(span: Span, evidence: Evidence): (string | null)[] {
  return nearCells(evidence)
    .flatMap(({ forecast }) => forecast.thunder.filter((each) => overlaps(each, span)))
    .map(({ chance }) => chance);
}

export function hasThunder(span: Span, evidence: Evidence): boolean {
  return thunderIn(span, evidence).length > 0;
}

/** Fog, or anything else that hides a paddler from boats: low visibility, or an advisory for dense fog or smoke. */
export function hasFog(span: Span, evidence: Evidence): boolean {
  return (
    evidence.advisories.some(
      (each) => overlaps(each, span) && LOW_VISIBILITY_EVENTS.includes(each.event.toLowerCase()),
    ) ||
    nearCells(evidence).some(
      ({ forecast: { fog, visibilityMi } }) =>
        fog.some((each) => overlaps(each, span)) ||
        valuesDuring(visibilityMi, span).some((miles) => miles < LOW_VISIBILITY_MI),
    )
  );
}

function blowsOffshore({ findings, windFromDeg }: Hour, { isOffshoreWind }: Evidence): boolean | null {
  const wind = worstOf(findings, 'wind');
  if (wind === undefined || isOffshoreWind === null) return null;
  return wind.value >= OFFSHORE_FROM_MPH && (windFromDeg === null ? null : isOffshoreWind(windFromDeg));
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

/** The gravest first. */
export function cautionsFor(day: Day, evidence: Evidence): Caution[] {
  const { coldWater, river, now } = evidence;
  // An hour that the forecast does not reach is not known to be clear.
  const whenForecast = (has: typeof hasFog): Spell[] =>
    spellsOf(day, (hour) => has(hour, evidence) || (hour.level === null ? null : false));
  const ranks = day.hours
    .flatMap((hour) => thunderIn(hour, evidence))
    .map((word) => THUNDER_CHANCES.findIndex((each) => each === word));
  // Any other word, or none, is taken at its worst.
  const chance = (ranks.includes(-1) ? undefined : THUNDER_CHANCES[Math.max(...ranks)]) ?? 'definite';
  const cautions: (Caution | null)[] = [
    { kind: 'thunder', spells: whenForecast(hasThunder), chance },
    day.daysAhead === 0 && river?.upFt ? { kind: 'river', river, upFt: river.upFt } : null,
    coldWater && { kind: 'coldWater', tempF: coldWater.tempF },
    { kind: 'offshoreWind', spells: spellsOf(day, (hour) => blowsOffshore(hour, evidence)) },
    { kind: 'fog', spells: whenForecast(hasFog) },
    {
      kind: 'waves',
      spells: spellsOf(day, ({ waveFt }) => (waveFt === null ? null : waveFt >= WAVES_FROM_FT)),
      waveFt: Math.max(...day.hours.map((hour) => hour.waveFt ?? 0)),
    },
    ...darkness(day, now),
  ];
  return cautions.filter((each) => each !== null).filter((each) => !('spells' in each) || each.spells.length > 0);
}

/** Whether a caution takes the tick from a Green day. Every day ends in darkness, so that counts only once it has come. */
export function isCounted(caution: Caution): boolean {
  return caution.kind !== 'dark' || caution.from === null;
}
