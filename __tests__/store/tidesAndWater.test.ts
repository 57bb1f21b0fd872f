import { answer } from '../../fixtures/answer';
import { RAMP, SCENARIOS } from '../../fixtures/scenarios';
import { pointAt } from '../../src/lib/geo/point';
import { MINUTE_MS } from '../../src/lib/time/span';
import { createLoader } from '../../src/store/conditions/loader';
import { SOURCES } from '../../src/store/conditions/state';
import { loopbackSource } from '../support/loopback';

const sources = loopbackSource();
let scene, now, loader;

const failed = () => SOURCES.filter((source) => loader.store.getState()[source].failure !== null);
const readingsAsked = () => sources.asked.filter(({ pathname }) => pathname.includes('latest-continuous')).length;

async function loadAfter(minutes, point = RAMP.place) {
  now += minutes * MINUTE_MS;
  await loader.load(point);
}

beforeEach(() => {
  scene = RAMP;
  now = Date.parse('2027-05-12T16:10:00Z');
  sources.answer = (url) => answer(scene, url, now);
  loader = createLoader(sources.access, () => now);
});

describe.each([
  ['tideStations', ['tides']],
  ['tides', ['tides']],
  ['water', ['water']],
  ['gaugeNames', []],
])('%s', (part, failing) => {
  test.each(['down', 'html', 'truncated', 'empty', 'wrongShape'])(
    'when %s, takes no other source with it',
    async (fault) => {
      scene = { ...RAMP, faults: { [part]: fault } };
      await loadAfter(0);
      expect(failed()).toEqual(failing);
    },
  );
});

test('the last good tides outlast an error from NOAA', async () => {
  await loadAfter(0);
  const { value } = loader.store.getState().tides;
  scene = SCENARIOS['tides-refused'];
  await loadAfter(10);
  expect(loader.store.getState().tides).toMatchObject({ value, failure: 'refused' });
  expect(value.tides).not.toEqual([]);
});

test('tides are not asked for a place that has been left', async () => {
  await Promise.all([loader.load({ lat: 37.8, lon: -122.4 }), loader.load(RAMP.place)]);
  expect(sources.asked.flatMap((url) => url.searchParams.get('station') ?? [])).toEqual(['9000001']);
});

test('water readings are reused for 15 minutes, at the same place only', async () => {
  await loadAfter(0);
  await loadAfter(14);
  expect(readingsAsked()).toBe(1);
  expect(loader.store.getState().water.pending).toBe(false);
  await loadAfter(2);
  expect(readingsAsked()).toBe(2);
  await loadAfter(1, pointAt(RAMP.place, 2, 90));
  expect(readingsAsked()).toBe(3);
});

test('after a 429, USGS is left alone for an hour, wherever the user goes, unless they retry', async () => {
  scene = SCENARIOS['water-limited'];
  await loadAfter(0);
  await loadAfter(10);
  await loadAfter(40, pointAt(RAMP.place, 2, 90));
  expect([readingsAsked(), failed()]).toEqual([1, ['water']]);
  await loader.retry('water');
  expect(readingsAsked()).toBe(2);
  scene = RAMP;
  await loadAfter(61);
  expect([readingsAsked(), failed()]).toEqual([3, []]);
});

test('any other failure of USGS is asked again at the next reload', async () => {
  scene = SCENARIOS['water-down'];
  await loadAfter(0);
  scene = RAMP;
  await loadAfter(1);
  expect(failed()).toEqual([]);
});
