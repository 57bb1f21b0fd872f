// Bad news is dropped only on newer word that says so, or when it runs out. Through the real controller.
import { answer } from '../../../fixtures/answer';
import { problem } from '../../../fixtures/nws';
import { json } from '../../../fixtures/reply';
import { AFLOAT, INLAND, RAMP, SCENARIOS } from '../../../fixtures/scenarios';
import { canRetry } from '../../../src/features/badge/summary';
import { pointAt } from '../../../src/lib/geo/point';
import { HOUR_MS, MINUTE_MS } from '../../../src/lib/time/span';
import { DOWN, GREEN, NO_WIND, NOW } from '../../support/badge';
import { onFakeClock, worldOf } from '../../support/world';

const TORNADO = { event: 'Tornado Warning', on: 'land' };
const WARNED = 'Red: Tornado Warning';
const GUSTS = 'Red: Gusts 22 mph';
const WINDY_WATER = 'Red: Wind 16 mph';
const { weather: gusty } = SCENARIOS.gust;
const healthy = () => undefined;
const north = (miles, from = RAMP.place) => pointAt(from, miles, 0);
const spoiling =
  (spoiled, reply) =>
  ({ part }) =>
    part === spoiled ? reply : undefined;
const INVALID_POINT = problem(404, 'InvalidPoint');
const isProbe = ({ part, url }) => part === 'points' && !url.pathname.endsWith('/47.603,-122.33');

async function opened(scene, settings) {
  const world = worldOf(scene, settings);
  await world.load();
  return world;
}

onFakeClock();

describe('a grid', () => {
  test('that is older replaces nothing and is a good check, and one with the same stamp replaces', async () => {
    const world = await opened({ ...SCENARIOS.gust, forecastAgeHours: 0.2 });
    for (const forecastAgeHours of [17, 72]) {
      expect([await world.load({ weather: undefined, forecastAgeHours }), world.outlook().today.gaps]).toEqual([
        GUSTS,
        [],
      ]);
    }
    expect(await world.load({ forecastAgeHours: 0.2 })).toBe(GREEN);
  });

  const nullLink = (request) =>
    request.part === 'points'
      ? { body: answer(RAMP, request.url, NOW).body.replace(/"forecastGridData":"[^"]*"/, '"forecastGridData":null') }
      : spoiling('waterGrid', problem(404, 'NotFound'))(request);
  const thenInvalid = (part) => (request) =>
    request.part === 'points' ? INVALID_POINT : spoiling(part, problem(404, 'NotFound'))(request);
  const windless = { waterWeather: () => ({ windMph: null, gustMph: null }) };
  const afloat = { ...SCENARIOS['windy-water'], ...AFLOAT };

  describe.each([false, true])('that gave a Red (subscriber: %s)', (isSubscriber) => {
    test.each([
      ["the water's, then answers 404", SCENARIOS['windy-water'], {}, spoiling('waterGrid', problem(404, 'NotFound'))],
      ["the water's, then has a null link", SCENARIOS['windy-water'], {}, nullLink],
      ["the water's, then is said to be abroad", SCENARIOS['windy-water'], {}, thenInvalid('waterGrid')],
      ["the water's, then has no wind", SCENARIOS['windy-water'], windless, healthy],
      ['afloat, then has no wind', afloat, windless, healthy],
      ['afloat, then is down', afloat, { faults: { waterGrid: 'down' } }, healthy],
      ['afloat, then is said to be abroad', afloat, {}, thenInvalid('waterGrid')],
    ])('%s, keeps it with a retry, and heals', async (_name, scene, change, override) => {
      const world = await opened(scene, { isSubscriber });
      world.override = override;
      await world.load(change);
      expect([await world.load(), canRetry(world.outlook())]).toEqual([WINDY_WATER, true]);
      expect(JSON.stringify(world.state().snapshots)).toMatch(isSubscriber ? '"value":16' : 'null');
      Object.assign(world, { override: healthy, scene: { ...RAMP, place: scene.place } });
      expect(await world.pass(5_000)).toBe(GREEN);
    });
  });

  test.each([
    ['its own', SCENARIOS.gust, 'grid', GUSTS, ['forecast'], DOWN],
    ["the water's", SCENARIOS['windy-water'], 'waterGrid', WINDY_WATER, ['waterWind'], 'Green: Wind up to 5 mph'],
  ])('%s that stays 404 keeps its Red until it is 18 hours old', async (_name, scene, part, red, gaps, after) => {
    const world = await opened({ ...scene, forecastAgeHours: 17.5 });
    world.override = spoiling(part, problem(404, 'NotFound'));
    await world.load({ forecastAgeHours: 1 });
    expect([await world.pass(29 * MINUTE_MS), world.outlook().today.gaps]).toEqual([red, gaps]);
    await world.pass(2 * MINUTE_MS);
    expect(await world.load()).toBe(after);
  });

  test('that was calm and then has no wind is gray', async () => {
    expect(await (await opened(AFLOAT)).load(windless)).toBe(NO_WIND);
  });

  test('that loses its gusts keeps those that were Red', async () => {
    const world = await opened({ ...RAMP, waterWeather: gusty });
    expect(await world.load({ waterWeather: () => ({ gustMph: null }) })).toBe(GUSTS);
    expect(await world.load({ waterWeather: undefined })).toBe(GREEN);
  });

  describe('whose remembered cell', () => {
    /** The old cell is calm, and drawn `miles` away. `/points` now names `cell`. */
    const movedTo =
      (miles, cell) =>
      ({ part, url }) => {
        const { body } = answer(INLAND, url, Date.now());
        if (part === 'points') return { body: body.replaceAll('10,20', cell) };
        const { lat, lon } = north(miles, INLAND.place);
        const geometry = {
          type: 'Polygon',
          coordinates: [
            [
              [lon, lat],
              [lon + 0.03, lat],
              [lon, lat + 0.02],
              [lon, lat],
            ],
          ],
        };
        return url.pathname.endsWith('/10,20') ? json({ ...JSON.parse(body), geometry }) : undefined;
      };

    test.each([
      ['is now 11 mi off', 11, '10,27', 1, GUSTS, 1, 2],
      ['is now 11 mi off, and the true cell was issued earlier', 11, '10,27', 5, GUSTS, 1, 2],
      ['is 2.9 mi off', 2.9, '10,27', 1, GREEN, 0, 1],
      ['is 11 mi off, and is named again', 11, '10,20', 1, GREEN, 1, 1],
    ])('%s', async (_name, miles, cell, forecastAgeHours, ...expected) => {
      const world = await opened(INLAND);
      world.override = movedTo(miles, cell);
      const badge = await world.load({ weather: gusty, forecastAgeHours });
      expect([badge, world.asked('points').length, world.asked('grid').length]).toEqual(expected);
    });
  });
});

describe('an advisory', () => {
  test('issued between taps, while the marine feed is slow, is never followed by Green', async () => {
    const world = await opened(RAMP, { latency: ({ part }) => (part === 'marineAlerts' ? 6_000 : 0) });
    for (const alerts of [[], [], [TORNADO]]) {
      world.start({ alerts });
      await world.pass(1_500);
    }
    await world.pass(9 * MINUTE_MS);
    expect(world.shown).toEqual([GREEN, WARNED]);
  });

  test('behind probes that answer InvalidPoint once is found by a refresh', async () => {
    const world = await opened(SCENARIOS['small-craft'], {
      override: (request) => (isProbe(request) ? INVALID_POINT : undefined),
    });
    world.override = healthy;
    expect(await world.load()).toBe('Red: Small Craft Advisory');
  });

  test('is not taken for absent while such probes keep its zone from being asked', async () => {
    const world = await opened(SCENARIOS['small-craft']);
    world.override = ({ part, url }) =>
      part === 'points' && !url.pathname.endsWith(',-122.33') ? INVALID_POINT : undefined;
    world.moveTo(north(-1.4));
    expect([await world.pass(25 * MINUTE_MS), world.asked('marineAlerts').length]).toEqual([
      'Red: Small Craft Advisory',
      1,
    ]);
  });
});

describe('a reading', () => {
  const DOWN_ALL = { stations: 'down', water: 'down', thermometer: 'down' };
  const SCENE = { ...SCENARIOS['measured-gusts'], ...INLAND, waterAt: undefined, gauge: { tempC: 9, upFt: 3 } };
  const held = (world) => ['station', 'waterTemp', 'river'].filter((name) => world.view()[name] !== null);

  test('outlasts a move and a failure while it is in reach, at its new distance', async () => {
    const world = await opened(SCENE);
    world.scene = { ...SCENE, faults: DOWN_ALL };
    world.moveTo(pointAt(INLAND.place, 1.1, 45));
    expect([await world.settle(), held(world)]).toEqual(['Red: Gusts 28 mph', ['station', 'waterTemp', 'river']]);
    expect([world.shown.slice(-2), world.view().station.miles]).toEqual([
      ['checking', 'Red: Gusts 28 mph'],
      expect.closeTo(1.9),
    ]);
    world.moveTo(pointAt(INLAND.place, 13.1, 45));
    expect([await world.settle(), held(world)]).toEqual([GREEN, []]);
  });

  test('is not replaced by an older one, nor by none, until it is stale', async () => {
    const world = await opened(SCENE);
    await world.pass(20 * MINUTE_MS);
    await world.load({ station: { windMph: 2, gustMph: null, minutesOld: 60 }, gauge: { tempC: 20, minutesOld: 120 } });
    expect([world.badge(), world.view().waterTemp.tempF]).toEqual(['Red: Gusts 28 mph', expect.closeTo(48.2)]);
    await world.load({ stations: [], gauge: null });
    await world.pass(70 * MINUTE_MS);
    expect(held(world)).toEqual(['station', 'waterTemp', 'river']);
    expect([await world.pass(10 * MINUTE_MS), held(world)]).toEqual([GREEN, ['waterTemp', 'river']]);
  });

  test.each([
    ['a refresh', (world) => void world.controller.reload(true)],
    ['its own retry', (world) => world.controller.retry('water')],
  ])("whose site's name failed shows with a retry, and has its caution after %s", async (_name, retry) => {
    const world = await opened({ ...INLAND, gauge: { tempC: 7.8 }, faults: { gaugeNames: 'down' } });
    expect(world.view()).toMatchObject({
      gauge: { name: null },
      waterTemp: null,
      sources: { water: { state: 'failed' } },
    });
    world.scene = { ...world.scene, faults: {} };
    retry(world);
    await world.settle();
    expect([world.outlook().evidence.coldWater.tempF, world.view().sources.river.state]).toEqual([
      expect.closeTo(46, 0),
      'live',
    ]);
  });
});

describe('an old Green does not come back', () => {
  const sleep = (world, minutes) => {
    world.controller.setActive(false);
    jest.setSystemTime(Date.now() + minutes * MINUTE_MS);
  };
  const interruptions = {
    'no connection': [(world) => world.controller.setOnline(false), (world) => world.controller.setOnline(true)],
    'a location prompt': [
      (world) => Object.assign(world, { problem: 'off' }).load(),
      (world) => Object.assign(world, { problem: null }).controller.locate(),
    ],
    '13 minutes away': [(world) => sleep(world, 13), (world) => world.controller.setActive(true)],
    'a sleep at a chosen place': [
      async (world) => {
        world.controller.choose({ name: 'Ramp', point: world.point });
        sleep(world, 3);
      },
      (world) => world.controller.setActive(true),
    ],
  };

  test.each(Object.entries(interruptions))('after %s', async (_name, [begin, end]) => {
    const world = await opened(RAMP, { latency: () => 200 });
    await begin(world);
    Object.assign(world, { scene: { ...RAMP, alerts: [TORNADO] }, shown: [] });
    void end(world);
    await world.pass(1_000);
    expect(world.shown.filter((badge) => badge !== 'offline')).toEqual(['checking', WARNED]);
  });

  test('from a reload that began before the connection was lost', async () => {
    const world = await opened(RAMP, { latency: () => 3_000 });
    world.start();
    await world.pass(100);
    world.controller.setOnline(false);
    world.scene = { ...RAMP, alerts: [TORNADO] };
    world.controller.setOnline(true);
    await world.settle();
    expect(world.shown).toEqual([GREEN, 'offline', 'checking', WARNED]);
  });

  test("but a subscriber's saved one stays under its banner until the live one is whole", async () => {
    const world = await opened(RAMP, { isSubscriber: true, latency: ({ part }) => (part === 'grid' ? 100 : 500) });
    world.controller.setOnline(false);
    world.shown = [];
    world.controller.setOnline(true);
    await world.pass(300);
    expect(world.outlook().saved).not.toBeNull();
    await world.settle();
    expect([world.shown, world.outlook().saved]).toEqual([[GREEN], null]);
  });
});

describe('a position', () => {
  test.each([
    [2.1, false, false],
    [1.9, false, true],
    [9.9, true, true],
    [10.1, true, false],
  ])('from the watcher that is %s minutes old (approximate: %s) is taken: %s', async (minutes, isCoarse, isTaken) => {
    const world = await opened(RAMP, { isCoarse });
    world.controller.setActive(false);
    jest.setSystemTime(NOW + 3 * HOUR_MS);
    for (const onFix of world.watchers) onFix({ point: INLAND.place, time: Date.now() - minutes * MINUTE_MS });
    await world.settle();
    expect(world.state().fix.point.lat).toBe(isTaken ? INLAND.place.lat : RAMP.place.lat);
  });

  test('that is recent outlasts a search that times out, and an older one does not', async () => {
    const world = await opened({ ...RAMP, alerts: [TORNADO] });
    await world.pass(5 * MINUTE_MS);
    world.fixDelayMs = 15_000;
    world.start();
    await world.pass(14_000);
    world.moveTo(north(0.1));
    world.problem = 'noFix';
    expect(await world.settle()).toBe(WARNED);
    await world.pass(2 * MINUTE_MS);
    expect(await world.load()).toBe('no place');
  });
});

test('bodies that never settle give up their five slots after 10 s', async () => {
  const world = await opened(RAMP, { perHost: 5 });
  world.override = ({ part }) => part && { bodyDelayMs: 24 * HOUR_MS, isDeaf: true };
  await world.load();
  world.override = healthy;
  expect(await world.load({ weather: gusty })).toBe(GUSTS);
});
