import type { Level } from './level';

/** Each limit is the first value to have that colour: upward, except for air, which worsens downward. */
export const LIMITS = {
  wind: { yellow: 10, red: 15 },
  gust: { yellow: 15, red: 20 },
  air: { yellow: 54, red: 39 },
  precipitation: { yellow: 50, red: Infinity },
  uv: { yellow: 8, red: Infinity },
} as const;

export type Measure = keyof typeof LIMITS;

/** Larger is worse, whatever the measure. */
export function harshness(measure: Measure, value: number): number {
  return measure === 'air' ? -value : value;
}

export function levelFor(measure: Measure, value: number): Level {
  const isUnder = (limit: number): boolean => harshness(measure, value) < harshness(measure, limit);
  if (isUnder(LIMITS[measure].yellow)) return 'green';
  return isUnder(LIMITS[measure].red) ? 'yellow' : 'red';
}
