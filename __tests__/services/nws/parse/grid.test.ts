import { parseGrid } from '../../../../src/services/nws/parse/grid';

const HOUR_MS = 3_600_000;
const NOON = '2027-05-12T12:00:00+00:00';
const START = Date.parse(NOON);
const KMH = 'wmoUnit:km_h-1';
const grid = (layers) => parseGrid({ properties: { updateTime: NOON, ...layers } });
const entry = (value, validTime = `${NOON}/PT1H`) => ({ validTime, value });
const wind = (...values) => grid({ windSpeed: { uom: KMH, values } }).windMph;

describe('values are converted and rounded once; an impossible one is missing', () => {
  const NAMES = {
    windSpeed: 'windMph',
    windGust: 'gustMph',
    windDirection: 'windFromDeg',
    temperature: 'tempF',
    skyCover: 'skyPct',
    probabilityOfPrecipitation: 'precipPct',
    visibility: 'visibilityMi',
    waveHeight: 'waveFt',
    maxTemperature: 'highF',
    minTemperature: 'lowF',
  };

  // Each pair is a value as sent and as kept. 8, 9, 12, 13, 16 and 17 kt lie on either side of the limits.
  test.each([
    ['windSpeed', 'km_h-1', [14.816, 9, 16.668, 10, 22.224, 14, 24.076, 15, 23.33, 14, 23.34, 15]],
    ['windGust', 'km_h-1', [22.224, 14, 24.076, 15, 29.632, 18, 31.484, 20, 31.38, 19, 31.39, 20]],
    ['windSpeed', 'km_h-1', [0, 0, -0.1, null, 402.336, 250, 402.4, null, null, null, '12', null]],
    ['windSpeed', 'm_s-1', [6.4, 14, 6.5, 15]],
    ['windSpeed', 'kt', [12, 14, 13, 15]],
    ['windSpeed', 'furlong', [0, null, 5, null]],
    ['windSpeed', 'degC', [5, null]],
    ['temperature', 'degC', [4.1, 39, 4.2, 40, 12.4, 54, 12.5, 55, -17.9, 0, null, null, 100, null, 200, null]],
    ['temperature', 'degF', [-80, -80, -80.1, null, 135, 135, 135.1, null]],
    ['probabilityOfPrecipitation', 'percent', [49.4, 49, 49.5, 50, 0, 0, 100, 100, 101, null, -1, null]],
    ['waveHeight', 'm', [0.9144, 3, 0.6096, 2, -1, null]],
    ['maxTemperature', 'degC', [24.444, 76]],
    ['minTemperature', 'degC', [3.889, 39]],
    ['skyCover', 'percent', [25, 25]],
    ['windDirection', 'degree_(angle)', [0, 0, 360, 360, 361, null]],
    ['visibility', 'm', [1609.344, 1, 804.672, 0.5, 16093.44, 10, -1, null]],
  ])('%s in %s: %j', (layer, unit, pairs) => {
    const kept = (value) => grid({ [layer]: { uom: `wmoUnit:${unit}`, values: [entry(value)] } })[NAMES[layer]];
    for (let index = 0; index < pairs.length; index += 2) {
      const value = pairs[index + 1];
      expect(kept(pairs[index])).toEqual(value === null ? [] : [{ start: START, end: START + HOUR_MS, value }]);
    }
  });

  test.each([
    [{ unitCode: 'wmoUnit:m', value: 1897.4 }, 1.897],
    [{ unitCode: 'wmoUnit:m', value: -70 }, -0.07],
    [{ unitCode: 'wmoUnit:m', value: -9999 }, null],
    [{ unitCode: 'wmoUnit:m', value: null }, null],
    [{ unitCode: 'wmoUnit:ft', value: 10 }, null],
    [undefined, null],
  ])('elevation %j is %s km', (elevation, km) => {
    expect(grid({ elevation }).elevationKm).toBe(km);
  });
});

describe('intervals', () => {
  test.each([
    ['PT1H', 1],
    ['PT13H', 13],
    ['P7D', 168],
    ['P10D', 240],
    ['P1DT23H', 47],
  ])('%s lasts %i hours', (duration, hours) => {
    expect(wind(entry(0, `${NOON}/${duration}`))).toEqual([{ start: START, end: START + hours * HOUR_MS, value: 0 }]);
  });

  test.each(['2027-05-12T05:00:00-07:00', '2027-05-12T12:00:00Z', '2027-05-12T12:00:00.000Z'])('%s is read', (time) => {
    expect(wind(entry(0, `${time}/PT1H`))[0].start).toBe(START);
  });

  test.each([
    NOON,
    `${NOON}/`,
    `${NOON}/PT0H`,
    `${NOON}/PT1H30M`,
    `${NOON}/-PT1H`,
    `${NOON}/PT1H/PT1H`,
    '2027-05-12T12:00:00/PT1H',
    '2027-13-12T12:00:00Z/PT1H',
    '+002027-05-12T12:00:00Z/PT1H',
    '2027-05-12T12:00:00Z\0/PT1H',
    12,
    null,
  ])('%j is dropped, and its neighbor kept', (validTime) => {
    expect(wind(entry(0, validTime), entry(16.668))).toMatchObject([{ value: 10 }]);
  });
});

describe('layers', () => {
  test.each([undefined, null, 'calm', { values: [] }, { values: [entry(5)] }, { uom: KMH }, { uom: KMH, values: {} }])(
    '%j is missing, and not calm',
    (layer) => {
      expect(grid({ windSpeed: layer, weather: layer })).toMatchObject({ windMph: [], thunder: [], fog: [] });
    },
  );

  test('one far longer than any real one is missing', () => {
    expect(wind(...Array(2001).fill(entry(5)))).toEqual([]);
  });

  test('thunder and fog are found among the kinds of weather', () => {
    const kinds = (hour, ...names) =>
      entry(
        names.map((weather) => ({ weather, coverage: 'chance' })),
        `2027-05-12T${hour}:00:00+00:00/PT1H`,
      );
    const values = [
      kinds(12, null, 'rain_showers', 'thunderstorms'),
      kinds(13, 'freezing_fog'),
      kinds(14, null),
      kinds(15),
    ];
    expect(grid({ weather: { values } })).toMatchObject({
      issuedAt: START,
      thunder: [{ start: START, end: START + HOUR_MS, chance: 'chance' }],
      fog: [{ start: START + HOUR_MS, end: START + 2 * HOUR_MS }],
    });
  });
});

test.each([null, [], { title: 'Unexpected Problem' }, { properties: {} }, { properties: { updateTime: 'today' } }])(
  '%j is not a grid',
  (reply) => {
    expect(() => parseGrid(reply)).toThrow('malformed');
  },
);
