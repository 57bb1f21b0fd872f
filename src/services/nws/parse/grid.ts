import * as v from 'valibot';

import { DAY_MS, HOUR_MS, type Span } from '../../../lib/time/span';
import type { Forecast, Layer } from '../../../lib/weather/model';
import { readReply } from '../../http';
import { readable } from '../../replyParts';
import {
  BEARING,
  convert,
  ELEVATION_KM,
  FAHRENHEIT,
  Instant,
  MPH,
  orNull,
  PERCENT,
  type Quantity,
  VISIBILITY_MI,
} from './values';

const DURATION = /^P(?:(\d+)D)?(?:T(\d+)H)?$/;
// Real layers hold under 200.
const MAX_ENTRIES = 2000;

const Duration = v.pipe(
  v.string(),
  v.transform((text) => {
    const [, days = 0, hours = 0] = DURATION.exec(text) ?? [];
    return Number(days) * DAY_MS + Number(hours) * HOUR_MS;
  }),
  v.gtValue(0),
);

/** "2024-02-23T12:00:00+00:00/P1DT23H" */
const Interval = v.pipe(
  v.string(),
  v.transform((text) => text.split('/')),
  v.strictTuple([Instant, Duration]),
  v.transform(([start, length]): Span => ({ start, end: start + length })),
);

const Entries = v.pipe(v.array(v.unknown()), v.maxLength(MAX_ENTRIES));
const NumberLayer = orNull(v.object({ uom: v.string(), values: Entries }));
const NumberEntry = v.object({ validTime: Interval, value: v.number() });
const WeatherEntry = v.object({ validTime: Interval, value: v.array(v.object({ weather: orNull(v.string()) })) });

const Grid = v.object({
  properties: v.object({
    updateTime: Instant,
    elevation: orNull(v.object({ unitCode: v.string(), value: v.number() })),
    windSpeed: NumberLayer,
    windGust: NumberLayer,
    windDirection: NumberLayer,
    temperature: NumberLayer,
    skyCover: NumberLayer,
    probabilityOfPrecipitation: NumberLayer,
    visibility: NumberLayer,
    weather: orNull(v.object({ values: Entries })),
  }),
});

function toLayer(layer: v.InferOutput<typeof NumberLayer>, quantity: Quantity): Layer {
  if (layer === null) return [];
  return readable(NumberEntry, layer.values).flatMap((entry) => {
    const value = convert(entry.value, layer.uom, quantity);
    return value === null ? [] : [{ ...entry.validTime, value }];
  });
}

export function parseGrid(reply: unknown): Forecast {
  const grid = readReply(Grid, reply).properties;
  const weather = grid.weather === null ? [] : readable(WeatherEntry, grid.weather.values);
  const spansOf = (word: string): Span[] =>
    weather.filter(({ value }) => value.some((kind) => kind.weather?.includes(word))).map(({ validTime }) => validTime);
  return {
    issuedAt: grid.updateTime,
    elevationKm: grid.elevation && convert(grid.elevation.value, grid.elevation.unitCode, ELEVATION_KM),
    windMph: toLayer(grid.windSpeed, MPH),
    gustMph: toLayer(grid.windGust, MPH),
    windFromDeg: toLayer(grid.windDirection, BEARING),
    tempF: toLayer(grid.temperature, FAHRENHEIT),
    skyPct: toLayer(grid.skyCover, PERCENT),
    precipPct: toLayer(grid.probabilityOfPrecipitation, PERCENT),
    visibilityMi: toLayer(grid.visibility, VISIBILITY_MI),
    thunder: spansOf('thunder'),
    fog: spansOf('fog'),
  };
}
