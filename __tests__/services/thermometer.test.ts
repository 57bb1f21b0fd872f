import * as v from 'valibot';

import { answer } from '../../fixtures/answer';
import { pointAt } from '../../src/lib/geo/point';
import { HOUR_MS } from '../../src/lib/time/span';
import { thermometerReadingSchema, waterTemperature } from '../../src/lib/water/temperature';
import { SourceError } from '../../src/services/http';
import { loadThermometer } from '../../src/services/tides/loadThermometer';
import { loopbackSource } from '../support/loopback';

const NOW = Date.parse('2027-05-08T00:00Z');
const BEACH = { lat: 41.911, lon: -87.623 };
const NO_SENSOR = { error: { message: 'No data was found. This product may not be offered at this station' } };

const noaa = loopbackSource();
let kept;
const listing = { read: async () => kept, write: async (value) => void (kept = value), remove: async () => {} };
const load = () => loadThermometer(noaa.access, BEACH, NOW, new AbortController().signal, listing);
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

test('gives the nearest reading as plain JSON, keeps the listing, and sends NOAA no position', async () => {
  serve({ 2: latest(), 5: latest({ v: '70' }) });
  const reading = await load();
  expect(reading).toEqual({
    id: '2',
    name: 'Crib 2',
    miles: expect.closeTo(2),
    tempF: 45.3,
    time: Date.parse('2027-05-07T23:54Z'),
  });
  expect(v.parse(thermometerReadingSchema, JSON.parse(JSON.stringify(reading)))).toEqual(reading);
  await load();
  expect(noaa.asked.map(({ searchParams }) => searchParams.get('station'))).toEqual([null, '2', '2']);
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
  expect((await load()).id).toBe('14.9');
  kept = null;
  serve({ 1: reply, 15.1: latest() });
  expect(await load()).toBeNull();
});

test.each([
  ['a 500', { status: 500, body: NO_SENSOR }],
  ["the gateway's refusal", { status: 403, body: { message: 'Forbidden' } }],
  ['a web page', { body: '<html>' }],
  ['another shape', { body: { data: [{ time: 1 }] } }],
])('%s, for a reading or for the listing, is a failure and never "none"', async (_name, reply) => {
  serve({ 1: reply });
  await expect(load()).rejects.toBeInstanceOf(SourceError);
  kept = null;
  noaa.answer = () => reply;
  await expect(load()).rejects.toBeInstanceOf(SourceError);
});

test("the stand-in, which insists on °F and GMT, gives its scene's reading", async () => {
  noaa.answer = (url) => answer({ place: BEACH, thermometer: { tempF: 45 } }, url, NOW);
  expect(await load()).toMatchObject({ name: 'Sample Harbor, Lake Michigan', tempF: 45 });
  noaa.answer = (url) => answer({ place: BEACH }, url, NOW);
  expect(await load()).toBeNull();
});

describe('the water temperature from both sources', () => {
  const gauge = (value, miles, time = NOW) => ({
    gauges: [{ id: 'USGS-1', name: 'CREEK', miles, readings: [{ parameter: 'temp', value, time }] }],
  });
  const crib = (tempF, miles, time = NOW) => ({ id: '1', name: 'Crib', miles, tempF, time });
  const STALE = NOW - 6 * HOUR_MS - 1;

  test.each([
    ['neither', null, null, null, null],
    ['the nearer of two warm', gauge(70, 3), crib(65, 2), 'noaa 65', null],
    ['the nearer of two cold', gauge(50, 1), crib(45, 2), 'usgs 50', 'usgs 50'],
    ['a cold lake behind a warm creek', gauge(70, 1), crib(45, 15), 'usgs 70', 'noaa 45'],
    ['a cold river behind a warm bay', gauge(50, 10), crib(70, 1), 'noaa 70', 'usgs 50'],
    ['both out of reach', gauge(50, 10.1), crib(45, 15.1), null, null],
    ['both stale', gauge(50, 1, STALE), crib(45, 1, STALE), null, null],
    ['59.5, which shows as 60', null, crib(59.5, 1), 'noaa 60', null],
    ['59.49, which shows as 59', null, crib(59.49, 1), 'noaa 59', 'noaa 59'],
  ])('%s', (_name, gauges, thermometer, ...expected) => {
    const { nearest, cold } = waterTemperature(gauges, thermometer, NOW);
    expect([nearest, cold].map((temp) => temp && `${temp.source} ${temp.tempF}`)).toEqual(expected);
  });
});
