export const SYSTEMS = ['us', 'metric'] as const;

export type Units = { system: (typeof SYSTEMS)[number]; windInKnots: boolean };
export type UnitName = 'mph' | 'kmh' | 'knots' | 'fahrenheit' | 'celsius' | 'mi' | 'km' | 'ft' | 'm' | 'percent';
export type Amount<U = UnitName> = { value: number; unit: U };

export const US_UNITS: Units = { system: 'us', windInKnots: false };

export const KM_PER_MILE = 1.609344;
export const KM_PER_NAUTICAL_MILE = 1.852;
export const METERS_PER_FOOT = 0.3048;

export function celsiusToFahrenheit(celsius: number): number {
  return celsius * 1.8 + 32;
}

export function roundTo(value: number, decimals: number): number {
  // Adding zero turns -0 into 0.
  return Math.round(value * 10 ** decimals) / 10 ** decimals + 0;
}

export function windIn(mph: number, units: Units): Amount {
  if (units.windInKnots) return { value: roundTo((mph * KM_PER_MILE) / KM_PER_NAUTICAL_MILE, 0), unit: 'knots' };
  if (units.system === 'metric') return { value: roundTo(mph * KM_PER_MILE, 0), unit: 'kmh' };
  return { value: roundTo(mph, 0), unit: 'mph' };
}

export function temperatureIn(tempF: number, units: Units): Amount {
  if (units.system === 'metric') return { value: roundTo((tempF - 32) / 1.8, 0), unit: 'celsius' };
  return { value: roundTo(tempF, 0), unit: 'fahrenheit' };
}

export function distanceIn(miles: number, units: Units): Amount {
  if (units.system === 'metric') return { value: roundTo(miles * KM_PER_MILE, 1), unit: 'km' };
  return { value: roundTo(miles, 1), unit: 'mi' };
}

export function heightIn(feet: number, units: Units, decimals: number): Amount {
  if (units.system === 'metric')
    return { value: roundTo(feet * METERS_PER_FOOT, Math.min(decimals + 1, 2)), unit: 'm' };
  return { value: roundTo(feet, decimals), unit: 'ft' };
}
