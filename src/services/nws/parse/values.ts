import * as v from 'valibot';

import {
  celsiusToFahrenheit,
  KM_PER_MILE,
  KM_PER_NAUTICAL_MILE,
  METERS_PER_FOOT,
  roundTo,
} from '../../../lib/units/convert';

/** A time with its offset. Without one it would be read in the phone's time zone. */
export const instantSchema = v.pipe(
  v.string(),
  v.regex(/^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(\.\d+)?(Z|[+-]\d\d:\d\d)$/),
  v.transform(Date.parse),
  v.finite(),
);

export const nameSchema = v.pipe(
  v.string(),
  v.transform((text) => text.trim().replace(/\s+/g, ' ')),
  v.nonEmpty(),
);

/** For a field that the verdict does not need: null if it is absent or unreadable. */
export function orNull<T>(schema: v.GenericSchema<unknown, T>): v.GenericSchema<unknown, T | null> {
  return v.fallback(v.nullish(schema, null), null);
}

export const featuresSchema = v.object({ features: v.array(v.unknown()) });

export type Quantity = { from: Map<string, (value: number) => number>; min: number; max: number; decimals: number };

function quantity(
  min: number,
  max: number,
  decimals: number,
  from: Record<string, (value: number) => number>,
): Quantity {
  return {
    min,
    max,
    decimals,
    from: new Map(Object.entries(from).map(([unit, convert]) => [`wmoUnit:${unit}`, convert])),
  };
}

export const MPH = quantity(0, 250, 0, {
  'km_h-1': (kmh) => kmh / KM_PER_MILE,
  'm_s-1': (metersPerSecond) => (metersPerSecond * 3.6) / KM_PER_MILE,
  mph: Number,
  kt: (knots) => (knots * KM_PER_NAUTICAL_MILE) / KM_PER_MILE,
});
export const FAHRENHEIT = quantity(-80, 135, 0, { degC: celsiusToFahrenheit, degF: Number });
export const PERCENT = quantity(0, 100, 0, { percent: Number });
export const BEARING = quantity(0, 360, 0, { 'degree_(angle)': Number });
export const VISIBILITY_MI = quantity(0, Infinity, 2, { m: (meters) => meters / 1000 / KM_PER_MILE });
export const WAVE_FT = quantity(0, 100, 0, { m: (meters) => meters / METERS_PER_FOOT });
const ELEVATION_KM = quantity(-0.1, 7, 3, { m: (meters) => meters / 1000 });

// Rounds away floating-point error, so that a value at the very edge of its range counts.
const EXACT_DECIMALS = 9;

/** Converted and rounded once. An unknown unit or an impossible value is missing, never zero. */
export function convert(value: number, unit: string, { from, min, max, decimals }: Quantity): number | null {
  const exact = roundTo(from.get(unit)?.(value) ?? NaN, EXACT_DECIMALS);
  return exact >= min && exact <= max ? roundTo(exact, decimals) : null;
}

/** In kilometers. */
export const elevationSchema = orNull(
  v.pipe(
    v.object({ unitCode: v.string(), value: v.number() }),
    v.transform(({ unitCode, value }) => convert(value, unitCode, ELEVATION_KM)),
  ),
);

const ringsSchema = v.pipe(v.array(v.array(v.tuple([v.number(), v.number()]))), v.nonEmpty());

/** A GeoJSON polygon's rings, or those of all of a multipolygon's parts. */
export const outlineSchema = orNull(
  v.pipe(
    v.object({
      coordinates: v.union([
        ringsSchema,
        v.pipe(
          v.array(ringsSchema),
          v.transform((parts) => parts.flat()),
        ),
      ]),
    }),
    v.transform(({ coordinates }): number[][][] => coordinates),
  ),
);
