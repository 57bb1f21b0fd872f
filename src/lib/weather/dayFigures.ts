import type { Day } from '../badge/day';
import type { Measure } from '../badge/limits';
import { worstOf } from '../badge/reason';
import type { Forecast } from './model';
import { valuesDuring } from './readings';

type DayFigures = Record<'highF' | 'lowF' | 'windMph' | 'gustMph' | 'precipPct', number | null>;

/** High and low are for the whole date. The rest are the worst of the judged hours, as the badge saw them. */
export function figuresFor(day: Day, forecast: Forecast): DayFigures {
  const temperatures = valuesDuring(forecast.tempF, day.date).sort((a, b) => a - b);
  const worst = (measure: Measure): number | null => worstOf(day.findings, measure)?.value ?? null;
  return {
    highF: temperatures.at(-1) ?? null,
    lowF: temperatures[0] ?? null,
    windMph: worst('wind'),
    gustMph: worst('gust'),
    precipPct: worst('precipitation'),
  };
}
