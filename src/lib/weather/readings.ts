import type { Point } from '../geo/point';
import { estimateUv } from '../sun/uv';
import { MINUTE_MS, overlaps, type Span } from '../time/span';
import type { Forecast, Layer, StationWind } from './model';

export type Readings = {
  windMph: number | null;
  gustMph: number | null;
  windFromDeg: number | null;
  tempF: number | null;
  skyPct: number | null;
  precipPct: number | null;
  uv: number;
};

export const STATION_RANGE_MI = 10;
const STATION_MAX_AGE_MS = 90 * MINUTE_MS;

export function valuesDuring(layer: Layer, span: Span): number[] {
  return layer.filter((entry) => overlaps(entry, span)).map(({ value }) => value);
}

/** The worst value in an hour, or null unless the whole hour is forecast. */
function during(layer: Layer, hour: Span, worst: (...values: number[]) => number): number | null {
  const isCovered = layer.some(({ start, end }) => start <= hour.start && end >= hour.end);
  return isCovered ? worst(...valuesDuring(layer, hour)) : null;
}

export function readingsFor(hour: Span, forecast: Forecast, point: Point, solarNoon: number): Readings {
  const skyPct = during(forecast.skyPct, hour, Math.min);
  const highestSun = Math.max(hour.start, Math.min(hour.end, solarNoon));
  return {
    windMph: during(forecast.windMph, hour, Math.max),
    gustMph: during(forecast.gustMph, hour, Math.max),
    windFromDeg: during(forecast.windFromDeg, hour, Math.max),
    tempF: during(forecast.tempF, hour, Math.min),
    skyPct,
    precipPct: during(forecast.precipPct, hour, Math.max),
    uv: Math.round(estimateUv(highestSun, point, { skyPct, elevationKm: forecast.elevationKm })),
  };
}

/** A reading dated far ahead would otherwise never grow old. */
export function isCurrentWind(station: StationWind | null, now: number): station is StationWind {
  return station !== null && Math.abs(now - station.measuredAt) < STATION_MAX_AGE_MS;
}
