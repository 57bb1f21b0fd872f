import { type Amount, temperatureIn, type UnitName, type Units, windIn } from '../units/convert';
import { ESTIMATED_UV, fromBothSides, fromOwnCell, type Reader, type Worse } from './readers';

export type Level = 'green' | 'yellow' | 'red';

const RANK = { green: 0, yellow: 1, red: 2 };

/** False if either has no verdict (null), since that cannot be compared with a color. */
export function isBetter(a: Level | null, b: Level | null): boolean {
  return a !== null && b !== null && RANK[a] < RANK[b];
}

export function worstLevel(levels: Level[]): Level {
  return levels.reduce((worst, level) => (isBetter(worst, level) ? level : worst), 'green');
}

type Rule = Reader & {
  /** A color starts at its limit where higher is worse, and just under it where lower is. */
  worse: Worse;
  yellow: number;
  red: number | null;
  /** What an hour is when its reader finds no value. */
  ifMissing: 'gray' | 'yellow' | 'unchanged';
  /** Of the speeds, the one nearest its Red limit is the reason. */
  unit: 'speed' | 'temperature' | 'percent' | 'index';
};

/** The measured rules, in the order in which they are given as the reason. Advisories come before them, and gaps after. */
export const RULES = {
  wind: { ...fromBothSides('windMph'), worse: 'higher', yellow: 10, red: 15, ifMissing: 'gray', unit: 'speed' },
  gust: { ...fromBothSides('gustMph'), worse: 'higher', yellow: 15, red: 20, ifMissing: 'yellow', unit: 'speed' },
  air: { ...fromOwnCell('tempF'), worse: 'lower', yellow: 55, red: 40, ifMissing: 'yellow', unit: 'temperature' },
  precipitation: {
    ...fromOwnCell('precipPct'),
    worse: 'higher',
    yellow: 50,
    red: null,
    ifMissing: 'unchanged',
    unit: 'percent',
  },
  uv: { ...ESTIMATED_UV, worse: 'higher', yellow: 8, red: null, ifMissing: 'unchanged', unit: 'index' },
} as const satisfies Record<string, Rule>;

export type Measure = keyof typeof RULES;
export const MEASURES = Object.keys(RULES) as Measure[];

/** Why the data may not be for where the user is. */
const PLACE_GAPS = ['elsewhere', 'noFix', 'approximate'] as const;
export type PlaceGap = (typeof PLACE_GAPS)[number];

/** What can go unchecked, in the order in which it is named. Each holds the badge to Yellow at best. */
export const GAPS = [
  'advisories',
  ...MEASURES,
  'forecast',
  'waterWind',
  'shoreWind',
  'oldForecast',
  ...PLACE_GAPS,
  'checking',
] as const;
export type Gap = (typeof GAPS)[number];

export function isPlaceGap(gap: Gap): gap is PlaceGap {
  return PLACE_GAPS.some((each) => each === gap);
}

export function isWorse(measure: Measure, a: number, b: number): boolean {
  return RULES[measure].worse === 'higher' ? a > b : a < b;
}

export function levelFor(measure: Measure, value: number): Level {
  const { worse, yellow, red } = RULES[measure];
  const isPast = (limit: number): boolean => (worse === 'higher' ? value >= limit : value < limit);
  if (red !== null && isPast(red)) return 'red';
  return isPast(yellow) ? 'yellow' : 'green';
}

const CONVERSIONS = {
  speed: windIn,
  temperature: temperatureIn,
  percent: (value) => ({ value, unit: 'percent' }),
  index: (value) => ({ value, unit: null }),
} satisfies Record<Rule['unit'], (value: number, units: Units) => Amount<UnitName | null>>;

/** A value in the user's units. Both 19 and 20 mph round to 17 kn, so one under a limit is kept under it. */
export function shownAmount(measure: Measure, value: number, units: Units): Amount<UnitName | null> {
  const { unit, yellow, red } = RULES[measure];
  const convert = (each: number): Amount<UnitName | null> => CONVERSIONS[unit](each, units);
  const ceilings = [yellow, red].flatMap((limit) => (limit !== null && value < limit ? convert(limit).value - 1 : []));
  const amount = convert(value);
  return { ...amount, value: Math.min(amount.value, ...ceilings) };
}

export function isMeasure(gap: Gap): gap is Measure {
  return gap in RULES;
}
