import * as v from 'valibot';

import { answer } from '../../fixtures/answer';
import { pointAt } from '../../src/lib/geo/point';
import { HOUR_MS } from '../../src/lib/time/span';
import { isCold, poolThermometers, thermometerReadingSchema, waterTemperature } from '../../src/lib/water/temperature';
import { SourceError } from '../../src/services/http';
import { loadThermometers } from '../../src/services/tides/loadThermometer';
import { loopbackSource } from '../support/loopback';
import { countingTrips } from '../support/roundTrips';
import { hasShared, sharedText } from '../support/shared';

const NOW = Date.parse('2027-05-08T00:00Z');
const BEACH = { lat: 41.911, lon: -87.623 };
const NO_SENSOR = { error: { message: 'No data was found. This product may not be offered at this station' } };

const noaa = loopbackSource();
let kept;
const stationList = { read: async () => kept, write: async (value) => void (kept = value), remove: async () => {} };
const load = ({ access = noaa.access, now = NOW, signal = new AbortController().signal, report = () => {} } = {}) =>
  loadThermometers(access, BEACH, now, signal, stationList, report);
const latest = (row) => ({ body: { data: [{ t: '2027-05-07 23:54', v: '45.3', f: '0,0,0', ...row }] } });

/** `replies` is keyed by a station's distance in miles, which is also its id. */
function serve(replies) {
  const stations = Object.keys(replies).map((id) => {
    const { lat, lon } = pointAt(BEACH, Number(id), 90);
    return { id, name: `Crib ${id}`, lat, lng: lon };
  });
  noaa.answer = ({ searchParams }) =>
    searchParams.get('type') === 'watertemp'
      ? { body: { stations: stations.toReversed() } }
      : replies[searchParams.get('station')];
}

beforeEach(() => void (kept = null));

test("gives each station's reading as plain JSON, keeps the listing, and sends NOAA no position", async () => {
  serve({ 2: latest(), 5: latest({ v: '70' }) });
  const [reading, farther] = await load();
  expect(farther).toMatchObject({ id: '5', tempF: 70 });
  expect(reading).toEqual({
    id: '2',
    point: pointAt(BEACH, 2, 90),
    name: 'Crib 2',
    miles: expect.closeTo(2),
    tempF: 45.3,
    time: Date.parse('2027-05-07T23:54Z'),
  });
  expect(v.parse(thermometerReadingSchema, JSON.parse(JSON.stringify(reading)))).toEqual(reading);
  await load();
  expect(noaa.asked.map(({ searchParams }) => searchParams.get('station')).sort()).toEqual(['2', '2', '5', '5', null]);
  expect(noaa.asked.join()).not.toMatch(/41\.9|87\.6/);
});

test.each([
  ['no sensor', { body: NO_SENSOR }],
  ['no sensor, with status 400', { status: 400, body: NO_SENSOR }],
  ['no rows', { body: { data: [] } }],
  ['an empty value', latest({ v: '' })],
  ['a no-data marker', latest({ v: '-999' })],
  ['a quality flag', latest({ f: '0,0,1' })],
  ['a reading over six hours old', latest({ t: '2027-05-07 17:59' })],
])('a station with %s is passed over', async (_name, reply) => {
  serve({ 1: reply, 2: reply, 14.9: latest() });
  expect(await load()).toMatchObject([{ id: '14.9' }]);
  kept = null;
  serve({ 1: reply, 15.1: latest() });
  expect(await load()).toEqual([]);
});

test.each([
  ['a 500', { status: 500, body: NO_SENSOR }],
  ["the gateway's refusal", { status: 403, body: { message: 'Forbidden' } }],
  ['an error that is not about the sensor', { body: { error: { message: 'Wrong Date' } } }],
  ['a web page', { body: '<html>' }],
  ['another shape', { body: { data: [{ time: 1 }] } }],
])('%s, for a reading or for the listing, is a failure and never "none"', async (_name, reply) => {
  serve({ 1: reply });
  await expect(load()).rejects.toBeInstanceOf(SourceError);
  kept = null;
  noaa.answer = () => reply;
  await expect(load()).rejects.toBeInstanceOf(SourceError);
});

test('the stand-in, which insists on °F and GMT, gives a reading from 40 minutes ago', async () => {
  noaa.answer = (url) => answer({ place: BEACH, thermometer: { tempF: 45, minutesOld: 40 } }, url, NOW);
  expect(await load()).toMatchObject([
    { name: 'Sample Harbor, Lake Michigan', tempF: 45, time: Date.parse('2027-05-07T23:20Z') },
  ]);
  noaa.answer = (url) => answer({ place: BEACH }, url, NOW);
  expect(await load()).toEqual([]);
});

test('the newest good row counts, in any order', async () => {
  const data = [
    { t: '2027-05-07 23:42', v: '44.0', f: '0,0,0' },
    { t: '2027-05-07 23:48', v: '45.0', f: '0,0,0' },
    { t: '2027-05-07 23:54', v: '80.0', f: '0,1,0' },
  ];
  for (const rows of [data, data.toReversed()]) {
    serve({ 1: { body: { data: rows } } });
    expect(await load()).toMatchObject([{ tempF: 45 }]);
  }
});

test('a cold load takes two round trips, though the nearest stations have no sensor', async () => {
  serve({ 1: { body: NO_SENSOR }, 2: { body: NO_SENSOR }, 3: latest() });
  const { access, trips } = countingTrips(noaa.access);
  expect(await load({ access })).toMatchObject([{ id: '3' }]);
  expect(trips).toEqual([1, 2, 2, 2]);
});

test('when one station fails, the others are reported and the load fails', async () => {
  serve({ 1: { status: 500, body: '' }, 2: latest() });
  const report = jest.fn();
  await expect(load({ report })).rejects.toMatchObject({ status: 500 });
  expect(report.mock.lastCall[0]).toMatchObject([{ id: '2', tempF: 45.3 }]);
});

test('a station that never answers does not hold back the others', async () => {
  serve({ 1: null, 2: latest() });
  const giveUp = new AbortController();
  const report = jest.fn(() => giveUp.abort());
  await expect(load({ report, signal: giveUp.signal })).rejects.toMatchObject({ failure: 'timeout' });
  expect(report.mock.lastCall[0]).toMatchObject([{ id: '2' }]);
});

test('pooled readings keep the newest of each station, while it is in reach', async () => {
  serve({ 1: latest(), 9: latest() });
  const held = await load();
  serve({ 1: latest({ t: '2027-05-07 23:00', v: '70' }), 9: { body: NO_SENSOR } });
  const lists = [held, await load()];
  expect(poolThermometers(lists, BEACH)).toEqual(held);
  expect(poolThermometers(lists, pointAt(BEACH, 20, 90))).toMatchObject([{ id: '9', miles: expect.closeTo(11, 1) }]);
});

test('the reading that the release saved opens whole', () => {
  const { value } = require('../store/conditions/format2.json').sources.thermometer;
  expect(poolThermometers([[v.parse(thermometerReadingSchema, value)]], BEACH)).toMatchObject([value]);
});

(hasShared ? test : test.skip)("the Battery's recorded rows are read, and their °C never pass as °F", async () => {
  const now = Date.parse('2026-11-08T00:34Z');
  const body = sharedText('recordings/tides/water-temperature-metric.json');
  serve({ 1: { body } });
  expect(await load({ now })).toEqual([]);
  serve({ 1: { body: body.replaceAll('15.9', '60.6') } });
  expect(await load({ now })).toMatchObject([{ tempF: 60.6, time: Date.parse('2026-11-07T23:54Z') }]);
});

describe('the water temperature from both sources', () => {
  const gauge = (value, miles, time = NOW) => ({
    gauges: [{ id: 'USGS-1', name: 'CREEK', miles, readings: [{ parameter: 'temp', value, time }] }],
  });
  const crib = (tempF, miles, time = NOW) => [{ id: '1', name: 'Crib', miles, tempF, time }];
  const STALE = NOW - 6 * HOUR_MS - 1;

  test.each([
    ['neither', null, [], null],
    ['the nearer of two warm', gauge(65, 3), crib(70, 2), 'noaa 70'],
    ['the colder of two cold', gauge(50, 1), crib(45, 2), 'noaa 45 cold'],
    ['the nearer of two equally cold', gauge(45, 3), crib(45, 2), 'noaa 45 cold'],
    ['a cold lake behind a warm creek', gauge(70, 1), crib(45, 15), 'noaa 45 cold'],
    ['a cold river behind a warm bay', gauge(50, 10), crib(70, 1), 'usgs 50 cold'],
    ['both out of reach', gauge(50, 10.1), crib(45, 15.1), null],
    ['both stale', gauge(50, 1, STALE), crib(45, 1, STALE), null],
    ['59.5, which shows as 60', null, crib(59.5, 1), 'noaa 59.5'],
    ['59.49, which shows as 59', null, crib(59.49, 1), 'noaa 59.49 cold'],
  ])('%s', (_name, gauges, thermometers, expected) => {
    const temp = waterTemperature(gauges, thermometers, NOW, NOW);
    expect(temp && `${temp.source} ${temp.tempF}${isCold(temp) ? ' cold' : ''}`).toBe(expected);
  });

  test('each source is judged as of its own time', () => {
    const both = [gauge(50, 1, STALE), crib(45, 1, STALE)];
    expect(waterTemperature(...both, STALE, NOW).source).toBe('usgs');
    expect(waterTemperature(...both, NOW, STALE).source).toBe('noaa');
  });
});
