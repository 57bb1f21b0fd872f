import fc from 'fast-check';
import * as v from 'valibot';

import { nearestFirst } from '../../src/lib/geo/nearest';
import { milesBetween, pointAt } from '../../src/lib/geo/point';
import { nextTides, tideDays, tideReportSchema } from '../../src/lib/tides/report';
import { DAY_MS } from '../../src/lib/time/span';
import { localDay, wallClock } from '../../src/lib/time/timeZone';
import { loadTides } from '../../src/services/tides/loadTides';
import { predictionSpan } from '../../src/services/tides/predictions';
import { loopbackSource } from '../support/loopback';
import { hasShared, sharedText } from '../support/shared';

const NOW = Date.parse('2026-09-15T02:00Z');
const PACIFIC = 'America/Los_Angeles';
const GATE = { id: '9414290', name: 'Golden Gate', lat: 37.8063, lng: -122.4659, type: 'R' };
const PIER = { id: 'TWC0001', name: 'Pier, North End', lat: 37.81, lng: -122.41, type: 'S' };
const CRISSY_FIELD = { lat: 37.805, lon: -122.46 };
const NO_DATA = { error: { message: 'No Predictions data was found. Please make sure the Datum input is valid.' } };
const row = (t, height, type) => ({ t, v: height, type });
const PREDICTIONS = [
  row('2026-09-14 21:00', '5.5', 'H'),
  row('2026-09-15 03:34', '0.563', 'L'),
  row('2026-09-15 10:00', '4.5', 'H'),
  row('2026-09-16 04:00', '-0.25', 'L'),
  row('2026-09-16 11:00', '4', 'H'),
];

const noaa = loopbackSource();
let kept;
const stationList = { read: async () => kept, write: async (value) => void (kept = value), remove: async () => {} };
const isStationList = (url) => url.pathname.endsWith('/stations.json');
const stationsAsked = () => noaa.asked.flatMap((url) => url.searchParams.get('station') ?? []);
const load = (point = CRISSY_FIELD, now = NOW, stored = stationList) =>
  loadTides(noaa.access, point, now, new AbortController().signal, stored);

function serve({
  stations = [PIER, GATE],
  list = { body: { stations } },
  predict = () => ({ body: { predictions: PREDICTIONS } }),
} = {}) {
  noaa.answer = (url) => (isStationList(url) ? list : predict(url.searchParams));
}

beforeEach(() => {
  kept = null;
  serve();
});

test("gives the nearest station's tides as plain JSON, and sends NOAA no position", async () => {
  const report = await load();
  expect(report.station).toEqual({ id: '9414290', name: 'Golden Gate', miles: expect.closeTo(0.33, 1) });
  expect(report.tides[3]).toEqual({ time: Date.parse('2026-09-16T04:00Z'), heightFt: -0.25, type: 'L' });
  expect(v.parse(tideReportSchema, JSON.parse(JSON.stringify(report)))).toEqual(report);
  expect(Object.fromEntries(noaa.asked[1].searchParams)).toMatchObject({
    units: 'english',
    time_zone: 'gmt',
    begin_date: '20260914',
    range: '120',
  });
  expect(noaa.asked.join()).not.toMatch(/37\.8|122\./);
});

test('the next tide does not roll over early when GMT is already on the next day', async () => {
  const [low, high] = nextTides(await load(), NOW);
  expect([low.type, wallClock(low.time, PACIFIC)]).toEqual([
    'L',
    { year: 2026, month: 9, day: 14, hour: 20, minute: 34 },
  ]);
  expect(high).toMatchObject({ type: 'H', heightFt: 4.5 });
});

test("days are the place's own, and a saved report says where it runs out", async () => {
  const report = await load();
  const heights = (now) => tideDays(report, now, PACIFIC).map(({ tides }) => tides.map(({ heightFt }) => heightFt));
  expect(heights(NOW)).toEqual([
    [5.5, 0.563],
    [4.5, -0.25],
  ]);
  expect(heights(NOW + DAY_MS)).toEqual([[4.5, -0.25], [4]]);
  expect(tideDays(report, NOW + 3 * DAY_MS, PACIFIC).map(({ isWhole }) => isWhole)).toEqual([true, false]);
  expect(nextTides(report, NOW + 3 * DAY_MS)).toEqual([]);
});

test('the hours asked for hold all of today and tomorrow in every US zone', () => {
  const zones = fc.constantFrom('Pacific/Guam', 'Pacific/Pago_Pago', 'America/Adak', PACIFIC, 'America/Puerto_Rico');
  fc.assert(
    fc.property(fc.integer({ min: NOW, max: NOW + 400 * DAY_MS }), zones, (now, timeZone) => {
      const { start, end } = predictionSpan(now);
      return start <= localDay(now, timeZone).start && end >= localDay(now, timeZone, 1).end;
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('a subordinate station, which offers only highs and lows on MLLW, answers', async () => {
  const isHighLow = (query) => query.get('interval') === 'hilo' && query.get('datum') === 'MLLW';
  serve({
    stations: [PIER],
    predict: (query) => ({ body: isHighLow(query) ? { predictions: PREDICTIONS } : NO_DATA }),
  });
  expect((await load()).tides).toHaveLength(5);
});

test('there is no station only beyond 50 mi', async () => {
  const west = (miles) => pointAt({ lat: GATE.lat, lon: GATE.lng }, miles, 270);
  expect((await load(west(49.9))).station.id).toBe(GATE.id);
  expect(await load(west(50.1))).toMatchObject({ station: null, tides: [] });
});

describe('an error from NOAA', () => {
  test.each([200, 400])('with status %i falls to the next nearest station', async (status) => {
    serve({
      predict: (query) =>
        query.get('station') === GATE.id ? { status, body: NO_DATA } : { body: { predictions: PREDICTIONS } },
    });
    expect((await load()).station.name).toBe(PIER.name);
  });

  test('for every station fails after two, and a later load recovers', async () => {
    serve({ stations: [GATE, PIER, { ...PIER, id: '3', lng: -122.3 }], predict: () => ({ body: NO_DATA }) });
    await expect(load()).rejects.toMatchObject({ failure: 'refused' });
    expect(stationsAsked()).toEqual([GATE.id, PIER.id]);
    serve();
    expect((await load()).station.id).toBe(GATE.id);
  });

  test.each([
    ['a 500', { status: 500, body: NO_DATA }, 'refused'],
    ["the gateway's refusal", { status: 403, body: { message: 'Forbidden' } }, 'refused'],
    ['a web page', { body: '<html>' }, 'malformed'],
    ['an empty table', { body: { predictions: [] } }, 'malformed'],
    ['a blank height', { body: { predictions: [row('2026-09-15 03:34', '', 'L')] } }, 'malformed'],
    ['a no-data height', { body: { predictions: [row('2026-09-15 03:34', '-99999', 'L')] } }, 'malformed'],
    ['an impossible time', { body: { predictions: [row('2026-13-15 03:34', '1', 'L')] } }, 'malformed'],
  ])('such as %s fails at once', async (_name, reply, failure) => {
    serve({ predict: () => reply });
    await expect(load()).rejects.toMatchObject({ failure });
    expect(stationsAsked()).toEqual([GATE.id]);
  });
});

describe('the station listing', () => {
  const FAR = { id: '1', name: 'Far Point', lat: 44, lng: -68 };

  test('is stored whole, and not asked for again within 30 days', async () => {
    serve({ stations: [FAR, GATE, { id: 'broken' }] });
    await load();
    expect(kept.stations.map(({ id }) => id)).toEqual([FAR.id, GATE.id]);
    await load(CRISSY_FIELD, NOW + 29 * DAY_MS);
    expect(noaa.asked.filter(isStationList)).toHaveLength(1);
  });

  test('is renewed after that', async () => {
    await load();
    serve({ stations: [FAR, GATE] });
    const renewed = await new Promise((write) => {
      void load(CRISSY_FIELD, NOW + 31 * DAY_MS, { ...stationList, write: async (value) => write(value) });
    });
    expect(renewed).toMatchObject({ loadedAt: NOW + 31 * DAY_MS, stations: [{ id: FAR.id }, { id: GATE.id }] });
  });

  test('goes on serving when its renewal fails', async () => {
    await load();
    serve({ list: { status: 504, body: '' } });
    expect((await load(CRISSY_FIELD, NOW + 90 * DAY_MS)).station.id).toBe(GATE.id);
    expect(kept.loadedAt).toBe(NOW);
  });

  test('need not be storable', async () => {
    const full = { ...stationList, write: () => Promise.reject(new Error('Disk full')) };
    expect((await load(CRISSY_FIELD, NOW, full)).station.id).toBe(GATE.id);
  });

  test.each([
    ['down', { status: 500, body: '' }],
    ['empty', { body: { count: 0, stations: [] } }],
    ['mostly unreadable', { body: { stations: [FAR, { ...GATE, lat: null }, { ...PIER, lng: 'west' }] } }],
  ])('when %s is a failure, never "no station"', async (_name, list) => {
    serve({ list });
    await expect(load()).rejects.toHaveProperty('failure');
    expect(kept).toBeNull();
  });
});

test('the quick search for what is near agrees with measuring everything', () => {
  const degrees = (min, max) => fc.integer({ min: min * 100, max: max * 100 }).map((n) => n / 100);
  const point = fc.record({ lat: degrees(51, 53), lon: fc.oneof(degrees(179, 180), degrees(-180, -179)) });
  fc.assert(
    fc.property(point, fc.array(point, { minLength: 20, maxLength: 40 }), (from, places) => {
      const measured = places.map((place) => milesBetween(from, place)).filter((miles) => miles <= 50);
      expect(nearestFirst(places, from, 50).map(({ miles }) => miles)).toEqual(measured.sort((a, b) => a - b));
    }),
    { seed: 1 },
  );
});

(hasShared ? describe : describe.skip)('recorded replies', () => {
  test.each([
    ['hilo-9414290-feet-gmt.json', 8, 0, '2026-09-15T03:34Z', 0.563],
    ['hilo-8454000-metric-gmt.json', 12, 9, '2026-09-16T08:59Z', 0.15],
    ['hilo-8444351-subordinate-metric-gmt.json', 16, 15, '2026-10-26T22:09Z', -0.255],
    ['hilo-wire-format-metric.json', 8, 5, '2026-08-25T09:49Z', -0.028],
  ])('%s', async (file, count, index, time, heightFt) => {
    serve({ predict: () => ({ body: sharedText(`recordings/tides/${file}`) }) });
    const { tides } = await load();
    expect(tides).toHaveLength(count);
    expect(tides[index]).toEqual({ time: Date.parse(time), heightFt, type: 'L' });
  });

  test.each([
    ['error-great-lakes.json', 400],
    ['error-no-mllw.json', 200],
    ['error-with-http-200.yml', 200],
  ])('%s is a refusal', async (file, status) => {
    const [body] = sharedText(`recordings/tides/${file}`).match(/\s*\{.*\}\s*/s);
    serve({ predict: () => ({ status, body }) });
    await expect(load()).rejects.toMatchObject({ failure: 'refused' });
    expect(stationsAsked()).toHaveLength(2);
  });

  test("NOAA's full listing gives the right station, and none on the Great Lakes", async () => {
    const rows = sharedText('data/tide-stations.csv').matchAll(/^(\w+),"?(.*?)"?,\w*,(-?[\d.]+),(-?[\d.]+),/gm);
    serve({ stations: [...rows].map(([, id, name, lat, lng]) => ({ id, name, lat: +lat, lng: +lng })) });
    expect((await load()).station.id).toBe('9414290');
    expect(kept.stations).toHaveLength(3452);
    expect((await load({ lat: 40.7, lon: -74.015 })).station.id).toBe('8518750');
    expect((await load({ lat: 41.88, lon: -87.6 })).station).toBeNull();
  });
});
