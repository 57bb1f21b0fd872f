import * as v from 'valibot';

import { DAY_MS, HOUR_MS, type Span } from '../../../lib/time/span';
import type { Forecast, Layer, LayerName } from '../../../lib/weather/forecast';
import { readReply } from '../../http';
import { readable } from '../../replyParts';
import {
  BEARING,
  convert,
  elevationSchema,
  FAHRENHEIT,
  instantSchema,
  MPH,
  orNull,
  outlineSchema,
  PERCENT,
  type Quantity,
  VISIBILITY_MI,
  WAVE_FT,
} from './values';

const DURATION = /^P(?:(\d+)D)?(?:T(\d+)H)?$/;
// Real layers hold under 200.
const MAX_ENTRIES = 2000;

const durationSchema = v.pipe(
  v.string(),
  v.transform((text) => {
    const [, days = 0, hours = 0] = DURATION.exec(text) ?? [];
    return Number(days) * DAY_MS + Number(hours) * HOUR_MS;
  }),
  v.gtValue(0),
);

/** "2024-02-23T12:00:00+00:00/P1DT23H" */
const intervalSchema = v.pipe(
  v.string(),
  v.transform((text) => text.split('/')),
  v.strictTuple([instantSchema, durationSchema]),
  v.transform(([start, length]): Span => ({ start, end: start + length })),
);

const entriesSchema = v.pipe(v.array(v.unknown()), v.maxLength(MAX_ENTRIES));
const numberLayerSchema = orNull(v.object({ uom: v.string(), values: entriesSchema }));
const numberEntrySchema = v.object({ validTime: v.string(), value: v.number() });
const weatherEntrySchema = v.object({
  validTime: intervalSchema,
  value: v.array(v.object({ weather: orNull(v.string()), coverage: orNull(v.string()) })),
});

const gridSchema = v.object({
  properties: v.looseObject({
    updateTime: instantSchema,
    elevation: elevationSchema,
    weather: orNull(v.object({ values: entriesSchema })),
  }),
});

/** A grid's layers share most of their intervals, and reading those is most of the work, so each is read once. */
function layerReader(): (sent: unknown, quantity: Quantity) => Layer {
  const spans = new Map<string, Span | undefined>();
  return (sent, quantity) => {
    const layer = v.parse(numberLayerSchema, sent);
    if (layer === null) return [];
    return readable(numberEntrySchema, layer.values).flatMap((entry) => {
      const span = spans.get(entry.validTime) ?? readable(intervalSchema, [entry.validTime])[0];
      spans.set(entry.validTime, span);
      const value = convert(entry.value, layer.uom, quantity);
      return span === undefined || value === null ? [] : [{ start: span.start, end: span.end, value }];
    });
  };
}

/** The rings of the cell's outline, if the reply has one. */
export function parseCellOutline(reply: unknown): number[][][] | null {
  return readReply(v.object({ geometry: outlineSchema }), reply).geometry;
}

export function parseGrid(reply: unknown, cell: string | null = null): Forecast {
  const grid = readReply(gridSchema, reply).properties;
  const toLayer = layerReader();
  const layers: Record<LayerName, Layer> = {
    windMph: toLayer(grid.windSpeed, MPH),
    gustMph: toLayer(grid.windGust, MPH),
    windFromDeg: toLayer(grid.windDirection, BEARING),
    tempF: toLayer(grid.temperature, FAHRENHEIT),
    highF: toLayer(grid.maxTemperature, FAHRENHEIT),
    lowF: toLayer(grid.minTemperature, FAHRENHEIT),
    skyPct: toLayer(grid.skyCover, PERCENT),
    precipPct: toLayer(grid.probabilityOfPrecipitation, PERCENT),
    visibilityMi: toLayer(grid.visibility, VISIBILITY_MI),
    waveFt: toLayer(grid.waveHeight, WAVE_FT),
  };
  const entries = grid.weather === null ? [] : readable(weatherEntrySchema, grid.weather.values);
  const spansOf = (word: string): Forecast['thunder'] =>
    entries.flatMap(({ validTime, value }) =>
      value
        .filter(({ weather }) => weather?.includes(word))
        .map(({ coverage }) => ({ ...validTime, chance: coverage })),
    );
  return {
    cell,
    issuedAt: grid.updateTime,
    elevationKm: grid.elevation,
    ...layers,
    // Some offices send zero all week in place of a wave forecast, even under a gale.
    waveFt: layers.waveFt.some(({ value }) => value > 0) ? layers.waveFt : [],
    thunder: spansOf('thunder'),
    fog: spansOf('fog').map(({ start, end }) => ({ start, end })),
  };
}
