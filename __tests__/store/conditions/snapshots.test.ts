import * as v from 'valibot';

import { INLAND, RAMP, SCENARIOS } from '../../../fixtures/scenarios';
import { judgeDay } from '../../../src/lib/badge/day';
import { pointAt } from '../../../src/lib/geo/point';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../src/lib/time/span';
import { snapshotFileSchema } from '../../../src/store/snapshotMigration';
import { newestPlaces } from '../../../src/store/conditions/snapshots';
import { DOWN, GREEN, NOW, UNCHECKED } from '../../support/badge';
import { onFakeClock, worldOf } from '../../support/world';
import VERSION_1 from './format1.json';
import VERSION_2 from './format2.json';

const ELSEWHERE = 'Yellow: Saved for another place';
const north = (miles, from = INLAND.place) => pointAt(from, miles, 0);
const reread = (saved) => v.parse(snapshotFileSchema, JSON.stringify(saved));
const migrated = ({ zone, ...site }) => ({ ...site, timeZone: zone });
const cutOff = () => 'abort';

async function subscriberAt(scene) {
  const world = worldOf(scene, { isSubscriber: true });
  await world.load();
  return world;
}

/** A new process with only these files, and no connection unless the settings say otherwise. */
async function reopened(snapshots, scene, settings = {}) {
  const world = worldOf(scene, { override: cutOff, ...settings });
  world.controller.setSnapshots(snapshots.map(reread));
  await world.load();
  await world.pass(0);
  return world;
}

async function savedOf(scene) {
  const world = await subscriberAt(scene);
  world.stop();
  return world.state().snapshots;
}

onFakeClock();

describe('a file that version 0.1.0 wrote', () => {
  beforeEach(() => jest.setSystemTime(VERSION_1.savedAt));

  test('opens whole', async () => {
    const { name, anchor, savedAt, site, forecast, station, tides, water, advisories } = VERSION_1;
    const [{ advisory: alert }] = advisories.value.feeds.PZZ135.seen;
    const heldAlerts = [
      { alert, water: 'Puget Sound and Hood Canal', absentSince: null, listedAt: savedAt, listedNear: anchor },
    ];
    expect(reread(VERSION_1)).toMatchObject({
      ...{ version: 3, name, anchor, savedAt, site: migrated(site) },
      sources: {
        forecast,
        station: {
          loadedAt: savedAt,
          value: [{ name: station.value.name, time: station.value.measuredAt, windMph: 5 }],
        },
        tides,
        water,
        advisories: { loadedAt: savedAt, value: { heldAlerts, lacksMarineZone: false, hasUnreadable: false } },
      },
    });
    const world = await reopened([VERSION_1], RAMP);
    expect(world.view()).toMatchObject({
      gauge: { id: 'USGS-00000001' },
      outlook: { advisories: [{ event: 'Small Craft Advisory' }] },
    });
  });

  test.each([
    ['beside marine water', {}, 'Yellow: Wind on the water unavailable'],
    ['away from it', { facts: { shore: { zones: [] } } }, GREEN],
    [
      'afloat',
      { facts: { shore: { zones: [] } }, site: { ...VERSION_1.site, isMarine: true } },
      'Yellow: Forecast for the shore unavailable',
    ],
    [
      'before the shore was surveyed, or the advisories and tides loaded',
      { facts: { shore: null }, advisories: { value: null, loadedAt: null }, tides: { value: null, loadedAt: null } },
      UNCHECKED,
    ],
  ])('%s is judged on what it holds', async (_name, change, expected) => {
    expect((await reopened([{ ...VERSION_1, ...change }], RAMP)).badge()).toBe(expected);
  });
});

describe('a file that version 0.2.0 wrote', () => {
  beforeEach(() => jest.setSystemTime(VERSION_2.savedAt));

  test('opens whole', () => {
    const { version: _version, facts, sources, ...rest } = VERSION_2;
    const { station, thermometer, advisories, ...unchanged } = sources;
    const { listings, ...flags } = advisories.value;
    const { measuredAt, ...wind } = station.value;
    const heldAlerts = listings.map(({ advisory: alert, wasAbsent, ...heldAlert }) => ({
      ...heldAlert,
      alert,
      absentSince: wasAbsent ? heldAlert.listedAt : null,
    }));
    expect(heldAlerts.map(({ absentSince }) => absentSince === null).sort()).toEqual([false, true]);
    expect(reread(VERSION_2)).toMatchObject({
      ...rest,
      site: migrated(rest.site),
      facts: { sites: Object.fromEntries(Object.entries(facts.sites).map(([key, site]) => [key, migrated(site)])) },
      sources: {
        ...unchanged,
        station: { ...station, value: [{ ...wind, time: measuredAt }] },
        thermometer: { ...thermometer, value: [thermometer.value] },
        advisories: { ...advisories, value: { ...flags, heldAlerts } },
      },
    });
  });

  test('is judged on all that it holds, and makes a cold start one round trip', async () => {
    const offline = await reopened([VERSION_2], RAMP);
    expect([offline.badge(), offline.outlook().today.gaps]).toEqual(['Red: Small Craft Advisory', []]);
    expect(offline.view()).toMatchObject({
      station: { gustMph: 17 },
      waterTemp: { tempF: 52 },
      gauge: { miles: expect.closeTo(2) },
    });
    const online = await reopened([VERSION_2], RAMP, { override: () => undefined });
    expect([online.outlook().saved, online.outlook().today.gaps, online.asked('points')]).toEqual([null, [], []]);
  });
});

describe('a snapshot', () => {
  test('keeps every source through its file', async () => {
    const [saved] = await savedOf({
      ...SCENARIOS.waves,
      thermometer: { tempF: 45 },
      alerts: SCENARIOS['small-craft'].alerts,
    });
    expect(reread(saved)).toEqual(saved);
    const { evidence, today } = (await reopened([saved], RAMP)).outlook();
    expect([
      today.hours[0].waveFt,
      evidence.coldWater.tempF,
      evidence.advisories.length,
      evidence.station.name,
    ]).toEqual([4, 45, 1, 'Sample Airport']);
  });

  test('is never taken for a free user, and is taken at once when they subscribe', async () => {
    const world = worldOf(RAMP);
    await world.load();
    expect(world.state().snapshots).toBeNull();
    world.controller.setSnapshots([]);
    expect(world.state().snapshots).toHaveLength(1);
  });

  test('is not written again until something in it changes', async () => {
    const world = await subscriberAt(RAMP);
    const before = world.state().snapshots;
    await world.pass(MINUTE_MS);
    world.latency = () => 100;
    world.start();
    expect(world.state().snapshots).toBe(before);
    await world.settle();
    expect(world.state().snapshots[0].savedAt).toBe(NOW + MINUTE_MS);
    world.controller.choose({ name: 'Home', point: before[0].anchor });
    world.start();
    expect(world.state().snapshots[0].name).toBe('Home');
  });

  test('holds only what has loaded', async () => {
    const [{ sources }] = await savedOf({
      ...SCENARIOS['tides-down'],
      faults: { tides: 'down', alerts: 'down', marineAlerts: 'down' },
    });
    expect(Object.keys(sources).sort()).toEqual(['forecast', 'otherSide', 'river', 'station', 'thermometer', 'water']);
  });

  test('takes new advisories beside a forecast without wind', async () => {
    const world = await subscriberAt(RAMP);
    await world.load({ ...SCENARIOS['no-wind'], alerts: SCENARIOS['small-craft'].alerts });
    expect(world.state().snapshots[0].sources.advisories.value.heldAlerts).toHaveLength(1);
  });

  test('makes a cold start one round trip, with no saved Green meanwhile', async () => {
    const world = await reopened(await savedOf(RAMP), SCENARIOS['small-craft'], {
      override: () => undefined,
      latency: () => 200,
    });
    expect([world.asked('points'), world.shown, world.shownAt - NOW]).toEqual([
      [],
      ['checking', 'Red: Small Craft Advisory'],
      200,
    ]);
  });

  test.each([
    ['without wind', SCENARIOS['no-wind']],
    ['down', { faults: { grid: 'down', tides: 'down' } }],
  ])('is neither replaced nor begun by a forecast that is %s', async (_name, change) => {
    const world = await subscriberAt(RAMP);
    const [{ sources }] = world.state().snapshots;
    await world.pass(MINUTE_MS);
    await world.load(change);
    expect(world.state().snapshots).toMatchObject([{ savedAt: NOW, sources: { forecast: sources.forecast } }]);
    expect(await savedOf({ ...RAMP, ...change })).toEqual([]);
  });

  test('of a forecast whose advisories never loaded is not Green', async () => {
    expect((await reopened(await savedOf(SCENARIOS['advisories-down']), RAMP)).badge()).toBe(UNCHECKED);
  });
});

describe('offline', () => {
  test('a saved Green lasts an hour, and the week is readable the next morning and after', async () => {
    const saved = await savedOf(RAMP);
    const after = async (ms) => {
      jest.setSystemTime(NOW + ms);
      const world = await reopened(saved, RAMP);
      const view = world.view();
      world.stop();
      return view;
    };
    expect((await after(59 * MINUTE_MS)).outlook.today.level).toBe('green');
    expect((await after(61 * MINUTE_MS)).outlook.today.level).toBe('yellow');
    expect((await after(-2 * MINUTE_MS)).outlook.today.level).toBe('yellow');
    const { outlook, gauge, waterTemp } = await after(2 * DAY_MS);
    expect([outlook.saved, gauge.readings.length, waterTemp.tempF]).toEqual([
      { loadedAt: NOW, because: 'offline' },
      5,
      expect.closeTo(65.3),
    ]);
    expect([4, 6].map((ahead) => judgeDay(outlook.evidence, ahead).level)).toEqual(['yellow', null]);
  });

  test.each([
    [0.9, GREEN, null],
    [1.2, ELSEWHERE, { miles: expect.closeTo(1.2) }],
    [24.9, ELSEWHERE, { miles: expect.closeTo(24.9) }],
    [25.1, 'offline', null],
  ])('%s mi from where it was saved is %s', async (miles, expected, savedElsewhere) => {
    const world = await subscriberAt(INLAND);
    world.override = cutOff;
    await world.load({}, north(miles));
    expect([await world.pass(0), world.view().savedElsewhere]).toEqual([expected, savedElsewhere]);
  });

  test('the nearest saved place stands in, named, with its advisories, tides and gauge', async () => {
    const far = { ...(await savedOf({ place: { ...RAMP.place, ...north(20, RAMP.place) } }))[0], savedAt: NOW + 1 };
    const [near] = await savedOf(SCENARIOS['small-craft']);
    const world = await reopened([far, { ...near, name: 'The ramp' }], {
      place: { ...RAMP.place, ...north(-5, RAMP.place) },
    });
    expect(world.badge()).toBe('Red: Small Craft Advisory');
    expect(world.view()).toMatchObject({
      place: { name: 'The ramp' },
      gauge: {},
      sources: { tides: { state: 'saved' } },
      outlook: { evidence: { point: near.anchor } },
    });
  });

  test('with no fix the latest stands in, at best Yellow; online, the prompt shows', async () => {
    const saved = [...(await savedOf(RAMP)), ...(await savedOf({ ...INLAND, weather: SCENARIOS.gust.weather }))];
    const world = await reopened(saved, INLAND, { problem: 'noFix' });
    expect(world.badge()).toBe('no place');
    world.controller.setOnline(false);
    expect([world.badge(), world.view().savedElsewhere, world.view().site.name]).toEqual([
      'Yellow: Location is unknown',
      { miles: null },
      'Seattle, WA',
    ]);
  });

  test("a chosen place under a mile from a saved one takes that one's color, and says so", async () => {
    const world = await reopened(await savedOf(INLAND), INLAND);
    world.controller.choose({ name: 'Next door', point: north(0.5) });
    expect([await world.settle(), world.view().savedElsewhere]).toEqual([GREEN, { miles: expect.closeTo(0.5) }]);
  });
});

describe('choosing among the saves, offline', () => {
  const sceneAt = (miles, change) => ({ ...change, place: { ...INLAND.place, ...north(miles) } });
  const RED = { weather: SCENARIOS.gust.weather };
  const ADVISORY = { alerts: [{ event: 'Small Craft Advisory', on: 'land', until: 6 }] };

  /** Each save is `[name, miles north, hours ago, scene]`. Gives the badge and the place on show at mile 0. */
  async function shownWith(...saves) {
    const files = [];
    for (const [name, miles, hoursAgo, change] of saves) {
      jest.setSystemTime(NOW - hoursAgo * HOUR_MS);
      files.push({ ...(await savedOf(sceneAt(miles, change)))[0], name });
    }
    jest.setSystemTime(NOW);
    const world = await reopened(newestPlaces(files), INLAND);
    return [world.badge(), world.view().savedElsewhere ? world.view().place.name : 'here'];
  }

  test.each([
    [
      "Thursday's here, and a Red this morning at home",
      [
        ['launch', 0, 45],
        ['home', 2.6, 0.5, ADVISORY],
      ],
      'Red: Small Craft Advisory',
      'home',
    ],
    [
      'one here that has run out',
      [
        ['launch', 0, 8 * 24],
        ['home', 2.6, 0.5],
      ],
      ELSEWHERE,
      'home',
    ],
    [
      'an old Red here, and a newer calm',
      [
        ['launch', 0, 45, RED],
        ['home', 2.6, 0.5],
      ],
      'Red: Gusts 22 mph',
      'here',
    ],
    [
      'a Red 20 mi off that is 13 hours newer',
      [
        ['near', 2, 14],
        ['far', 20, 1, RED],
      ],
      'Red: Gusts 22 mph',
      'far',
    ],
    [
      'one that is 12 hours newer',
      [
        ['near', 2, 13],
        ['far', 20, 1, RED],
      ],
      UNCHECKED,
      'near',
    ],
    [
      'two that are newer',
      [
        ['near', 2, 20],
        ['next', 9, 0.5],
        ['far', 20, 0.1, RED],
      ],
      ELSEWHERE,
      'next',
    ],
    [
      'an advisory saved 4.9 mi off',
      [
        ['launch', 0, 0.2],
        ['home', 4.9, 0.5, ADVISORY],
      ],
      'Red: Small Craft Advisory',
      'here',
    ],
    [
      'an advisory saved 5.1 mi off',
      [
        ['launch', 0, 0.2],
        ['home', 5.1, 0.5, ADVISORY],
      ],
      GREEN,
      'here',
    ],
    ['only one that has run out', [['launch', 0, 8 * 24]], expect.stringMatching(/^Insufficient data/), 'here'],
  ])('%s', async (_name, saves, badge, place) => {
    expect(await shownWith(...saves)).toEqual([badge, place]);
  });
});

test("a gauge that has long been down does not hide a live thermometer's cold water", async () => {
  const world = await subscriberAt(RAMP);
  jest.setSystemTime(NOW + 7 * HOUR_MS);
  await world.load({ faults: { water: 'down' }, thermometer: { tempF: 45 } });
  expect([world.view().gauge.id, world.outlook().evidence.coldWater.tempF]).toEqual(['USGS-00000001', 45]);
});

describe('with NWS down', () => {
  test("a saved place stands in with its own water's wind, and its own wind off the shore", async () => {
    const world = await subscriberAt(SCENARIOS['windy-water']);
    await world.pass(MINUTE_MS);
    await world.load(
      { faults: { grid: 'down' }, waterWeather: undefined, gauge: { tempC: 9 } },
      north(-1.4, RAMP.place),
    );
    expect([world.badge(), world.view().waterTemp.tempF]).toEqual(['Red: Wind 16 mph', expect.closeTo(48.2)]);
    world.problem = 'noFix';
    await world.load();
    world.controller.setOnline(false);
    expect(world.outlook().evidence.isOffshoreWind(90)).toBe(true);
  });

  test("a calm save next door does not hide the wind that this place's water has just been given", async () => {
    const world = await subscriberAt(RAMP);
    world.scene = { ...SCENARIOS['windy-water'], faults: { grid: 'down' } };
    world.controller.choose({ name: 'Next door', point: north(0.1, RAMP.place) });
    expect([await world.settle(), world.view().savedElsewhere]).toEqual([
      'Red: Wind 16 mph',
      { miles: expect.closeTo(0.1) },
    ]);
  });

  test.each([
    ['older', { forecastAgeHours: 17 }],
    ['without wind', { waterWeather: () => ({ windMph: null, gustMph: null }) }],
  ])('a water grid that is %s does not hide the Red of a save next door', async (_name, change) => {
    const world = await subscriberAt(SCENARIOS['windy-water']);
    world.scene = { ...RAMP, ...change, faults: { grid: 'down' } };
    world.controller.choose({ name: 'Next door', point: north(0.1, RAMP.place) });
    expect(await world.settle()).toBe('Red: Wind 16 mph');
  });

  test('a saved place whose advisories never loaded stands in after a move', async () => {
    const world = await subscriberAt({ ...INLAND, faults: { alerts: 'down' } });
    await world.load({ faults: { points: 'down', grid: 'down', alerts: 'down' } });
    world.moveTo(north(1.5));
    expect([await world.settle(), world.outlook().advisories]).toEqual([UNCHECKED, []]);
  });

  test('a saved badge stays up through a move, and gives way when NWS is back', async () => {
    const world = await subscriberAt(INLAND);
    await world.load({ faults: { points: 'down', grid: 'down' } });
    expect(world.outlook().saved.because).toBe('sourceDown');
    world.shown = [];
    world.moveTo(north(1.5));
    await world.settle();
    expect(world.shown.filter((badge) => badge !== 'checking')).toEqual([ELSEWHERE]);
    world.latency = () => 100;
    world.start({ faults: {} });
    expect([await world.pass(50), await world.settle(), world.view().savedElsewhere]).toEqual([ELSEWHERE, GREEN, null]);
  });

  test("a saved place stands in beside this place's own live advisories, and shows its own tides", async () => {
    const world = await subscriberAt({ ...INLAND, alerts: [{ event: 'Heat Advisory', on: 'land' }] });
    await world.load({ faults: { grid: 'down' }, alerts: [{ event: 'Tornado Warning', on: 'land' }] }, north(10));
    expect(world.outlook().advisories.map(({ event }) => event)).toEqual(['Tornado Warning', 'Heat Advisory']);
    expect(world.view()).toMatchObject({
      place: { point: { lat: INLAND.place.lat } },
      sources: { tides: { state: 'saved', loadedAt: NOW } },
    });
  });

  test.each([
    [{ status: 404, body: 'InvalidPoint' }, /Outside/],
    [{ status: 200, body: '{"properties":{"type":"land","timeZone":"UTC","forecastGridData":null}}' }, /no forecast/],
  ])('nothing stands in where NWS answers that it has no forecast: %#', async (reply, expected) => {
    const world = await subscriberAt(INLAND);
    world.override = ({ part }) => (part === 'points' ? reply : undefined);
    expect(await world.load({}, north(10))).toMatch(expected);
  });

  test('a free user sees nothing of where they were', async () => {
    const world = worldOf(INLAND);
    await world.load();
    expect(await world.load({ faults: { grid: 'down' } }, north(2))).toBe(DOWN);
  });
});

describe('the ten slots', () => {
  const names = (world) => world.state().snapshots.map(({ name }) => name);

  test('searched places outlast a journey of 13 mi on GPS, which takes one slot', async () => {
    const world = await subscriberAt(INLAND);
    for (const name of ['A', 'B', 'C']) {
      await world.pass(1_000);
      world.controller.choose({ name, point: north(100 + name.charCodeAt(0)) });
      await world.settle();
    }
    world.controller.choose(null);
    for (let step = 1; step <= 12; step += 1) {
      await world.pass(MINUTE_MS);
      await world.load({}, north(1.1 * step));
    }
    expect(names(world)).toEqual([null, 'C', 'B', 'A']);
  });

  test.each([
    [2.9, HOUR_MS, 1],
    [3.1, 14 * MINUTE_MS, 1],
    [3.1, 16 * MINUTE_MS, 2],
  ])('a GPS place %s mi from the last, %i ms after that was first saved, makes %i', async (miles, ms, count) => {
    const world = await subscriberAt(INLAND);
    await world.pass(ms);
    await world.load({}, north(miles));
    expect(names(world)).toHaveLength(count);
  });

  test('a searched place replaces no GPS one, and keeps its name when the phone arrives there', async () => {
    const world = await subscriberAt(INLAND);
    await world.pass(1_000);
    world.controller.choose({ name: 'A', point: north(2) });
    await world.settle();
    world.point = north(2.1);
    world.controller.choose(null);
    await world.load();
    expect(names(world)).toEqual(['A', null]);
    await world.pass(1_000);
    await world.load({}, north(3.5));
    expect(names(world)).toEqual([null, 'A']);
  });

  test('the oldest of eleven goes, and a place counts once, at its newest', () => {
    const at = (lat, savedAt, lon = 0) => ({ anchor: { lat, lon }, savedAt });
    const eleven = Array.from({ length: 11 }, (_, index) => at(index, index));
    expect(newestPlaces(eleven).map(({ savedAt }) => savedAt)).toEqual([10, 9, 8, 7, 6, 5, 4, 3, 2, 1]);
    expect(newestPlaces([at(1, 1), at(1, 3), at(1, 2, 5)])).toEqual([at(1, 3), at(1, 2, 5)]);
  });
});
