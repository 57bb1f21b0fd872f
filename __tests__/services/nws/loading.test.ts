// Through the real loader, on made-up replies.
import { problem } from '../../../fixtures/nws';
import { alertFeature } from '../../../fixtures/nws/alerts';
import { hoursFromNow } from '../../../fixtures/nws/grid';
import { json } from '../../../fixtures/reply';
import { INLAND, RAMP, SCENARIOS } from '../../../fixtures/scenarios';
import { judgeDay } from '../../../src/lib/badge/day';
import { milesBetween, pointAt } from '../../../src/lib/geo/point';
import { MINUTE_MS } from '../../../src/lib/time/span';
import { GREEN, NO_WIND, NOW, UNCHECKED } from '../../support/badge';
import { onFakeClock, worldOf } from '../../support/world';

const SMALL_CRAFT = { event: 'Small Craft Advisory', on: 'water' };
const STORM = { event: 'Severe Thunderstorm Warning', on: 'land' };
const RED_AT_SEA = 'Red: Small Craft Advisory';
const RED_ASHORE = 'Red: Severe Thunderstorm Warning';
const DOWN = 'Insufficient data: The National Weather Service forecast is down';
const LATE = 'Insufficient data: The National Weather Service did not answer in time';
const ABROAD = problem(400, 'InvalidParameter', 'Parameter "point" is invalid: out of bounds');
const gusty = () => ({ gustMph: 22 });
const west = (miles) => pointAt(RAMP.place, miles, 270);
const AFLOAT = { ...RAMP, place: { ...RAMP.place, ...west(0.7) } };

const badgeIn = (scene, settings) => worldOf(scene, settings).load();
const pointOf = ({ url }) => {
  const [lat, lon] = url.searchParams.get('point').split(',').map(Number);
  return { lat, lon };
};

/** Gives `reply` to the first requests for a part. */
function firstOf(spoiled, count, reply) {
  let left = count;
  return ({ part }) => (part === spoiled && left-- > 0 ? reply : undefined);
}

onFakeClock();

describe('both sides of the shoreline', () => {
  test.each([
    ['a ramp hears of the water', RAMP, SMALL_CRAFT, RED_AT_SEA],
    ['a ramp hears of the land', RAMP, STORM, RED_ASHORE],
    ['a boat hears of the water', AFLOAT, SMALL_CRAFT, RED_AT_SEA],
    ['a boat hears of the land', AFLOAT, STORM, RED_ASHORE],
    ['the interior hears of the land', INLAND, STORM, RED_ASHORE],
  ])('%s', async (_name, scene, alert, expected) => {
    expect(await badgeIn({ ...scene, alerts: [alert] })).toBe(expected);
  });

  test('a paddler who has launched from the ramp, and is still within a mile of it, hears of the land', async () => {
    const world = worldOf(RAMP);
    await world.load();
    expect(await world.load({ alerts: [STORM] }, west(0.7))).toBe(RED_ASHORE);
  });

  test('one who has landed from a creek too narrow for the probes hears of the water', async () => {
    const waterAt = (point) => (milesBetween(point, RAMP.place) < 0.1 ? { id: 'PZZ135', name: 'Creek' } : undefined);
    const world = worldOf({ ...RAMP, waterAt });
    await world.load();
    expect(await world.load({ alerts: [SMALL_CRAFT] }, west(0.2))).toBe(RED_AT_SEA);
  });

  test('in the interior there are no probes, and a short walk adds no request', async () => {
    const world = worldOf(INLAND);
    await world.load();
    expect(world.asked('zones')).toEqual([]);
    await world.load({}, pointAt(INLAND.place, 0.5, 0));
    expect(world.asked('alerts')).toHaveLength(1);
  });

  test('a boat asks at the nearest probe on land, passing over one abroad', async () => {
    const override = (request) => (request.part === 'alerts' && pointOf(request).lat > 47.605 ? ABROAD : undefined);
    const world = worldOf({ ...AFLOAT, alerts: [STORM] }, { override });
    expect(await world.load()).toBe(RED_ASHORE);
    expect(world.state().advisories.failure).toBeNull();
    const miles = world.asked('alerts').map((request) => milesBetween(AFLOAT.place, pointOf(request)));
    expect(miles).toEqual([0, 1, 1].map((each) => expect.closeTo(each, 1)));
  });

  test('a boat whose land feed fails is not checked', async () => {
    const isAshore = (request) => request.part === 'alerts' && !RAMP.waterAt(pointOf(request));
    const override = (request) => (isAshore(request) ? problem(403, 'Forbidden') : undefined);
    expect(await badgeIn(AFLOAT, { override })).toBe(UNCHECKED);
  });

  test('where the first probes find no zone, more are asked, and then the card says that there is none', async () => {
    const world = worldOf({ place: RAMP.place });
    expect(await world.load()).toBe(GREEN);
    expect(world.asked('zones').length).toBeGreaterThanOrEqual(24);
    expect(world.state().advisories.value.lacksMarineZone).toBe(true);
  });

  test.each([RAMP, AFLOAT, INLAND])(
    'nothing is said of zones where one is found, or none expected: %#',
    async (scene) => {
      const world = worldOf(scene);
      await world.load();
      expect(world.state().advisories.value.lacksMarineZone).toBe(false);
    },
  );

  test('a failed probe means not checked, and it alone is asked again', async () => {
    const world = worldOf(RAMP, { override: firstOf('zones', 1, problem(429, 'TooManyRequests')) });
    expect(await world.load()).toBe(UNCHECKED);
    const [failed] = world.asked('zones');
    world.requests = [];
    void world.loader.retry('advisories');
    expect(await world.settle()).toBe(GREEN);
    expect(world.asked('zones').map(({ url }) => url.href)).toEqual([failed.url.href]);
    expect(world.asked('grid')).toEqual([]);
  });

  test.each(['zones', 'alerts'])('a Red advisory shows at once while one request for %s hangs', async (part) => {
    const world = worldOf(SCENARIOS['small-craft'], { override: firstOf(part, 1, { delayMs: 60_000 }) });
    await world.load();
    expect([world.shown, world.shownAt]).toEqual([['checking', RED_AT_SEA], NOW]);
  });

  test('no point is sent with more than four decimals', async () => {
    const world = worldOf(AFLOAT);
    await world.load();
    expect(world.requests.filter(({ url }) => /\.\d{5}/.test(url.href))).toEqual([]);
  });
});

describe('faults that other clients have had', () => {
  test('the raw grid alone is asked for, and /points again after its 404', async () => {
    const world = worldOf(SCENARIOS.gust, { override: firstOf('grid', 1, problem(404, 'NotFound')) });
    expect(await world.load()).toBe('Red: Gusts 22 mph');
    expect(world.asked('points')).toHaveLength(2);
    expect(world.asked('grid').map(({ url }) => url.pathname)).toEqual(Array(2).fill('/gridpoints/TST/10,20'));
  });

  test('a grid that stays 404 is grey, without a loop', async () => {
    const world = worldOf(RAMP, { override: firstOf('grid', 99, problem(404, 'MarineForecastNotSupported')) });
    expect([await world.load(), world.asked('grid').length]).toEqual([DOWN, 2]);
  });

  test.each([
    ['a warning past `expires`', { alerts: [{ ...STORM, wire: { expires: hoursFromNow(NOW, -8) } }] }, RED_ASHORE],
    ['a tsunami test', { alerts: [{ event: 'Tsunami Warning', on: 'land', wire: { status: 'Test' } }] }, GREEN],
    [
      'null readings',
      { weather: () => ({ windMph: null, tempF: null }), station: { windMph: null, gustMph: null, minutesOld: 5 } },
      NO_WIND,
    ],
    [
      'a fresh reply with an old forecast',
      { forecastAgeHours: 72 },
      'Insufficient data: The latest forecast was issued 3 days ago',
    ],
    ['a first period that has ended', { weather: (ahead) => (ahead < 0 ? {} : gusty()) }, 'Red: Gusts 22 mph'],
    ['a blow in that period alone', { weather: (ahead) => (ahead < 0 ? gusty() : {}) }, GREEN],
  ])('%s', async (_name, scene, expected) => {
    expect(await badgeIn({ ...RAMP, ...scene })).toBe(expected);
  });

  test('one advisory sent twice is one chip', async () => {
    const world = worldOf({ ...RAMP, alerts: [-1, 2].map((from) => ({ event: 'Wind Advisory', on: 'land', from })) });
    await world.load();
    expect(world.outlook().notices).toMatchObject([{ event: 'Wind Advisory', messages: [{}, {}] }]);
  });

  test.each([
    ['gustMph', 'yellow'],
    ['windMph', null],
  ])('where %s ends a day early, that day is %s', async (layer, level) => {
    const world = worldOf({ ...RAMP, weather: (ahead) => (ahead > 14 ? { [layer]: null } : {}) });
    expect(await world.load()).toBe(GREEN);
    expect(judgeDay(world.outlook().evidence, 1).level).toBe(level);
  });
});

describe.each([
  ['points', DOWN, LATE],
  ['grid', DOWN, LATE],
  ['alerts', UNCHECKED, UNCHECKED],
  ['marineAlerts', UNCHECKED, UNCHECKED],
])('a request for %s', (part, refused, late) => {
  test.each([
    [500, 2, GREEN, 3],
    [503, 3, refused, 3],
    [429, 1, refused, 1],
    [403, 1, refused, 1],
  ])('that gets a %i, %i times, gives %s after %i tries', async (status, count, expected, tries) => {
    const world = worldOf(RAMP, { override: firstOf(part, count, problem(status, 'UnexpectedProblem')) });
    expect([await world.load(), world.asked(part).length]).toEqual([expected, tries]);
  });

  test('may take just under 10 s', async () => {
    expect(await badgeIn(RAMP, { override: firstOf(part, 1, { delayMs: 9_999 }) })).toBe(GREEN);
  });

  test.each([
    ['its headers', { delayMs: 10_001 }],
    ['its body', { delayMs: 6_000, bodyDelayMs: 6_000 }],
    ['its retries', { ...problem(500, 'UnexpectedProblem'), delayMs: 4_000 }],
  ])('is given up at 10 s for %s, with nothing shown before', async (_name, reply) => {
    const world = worldOf(RAMP, { override: firstOf(part, 9, reply) });
    await world.load();
    expect([world.shown, world.shownAt - NOW]).toEqual([['checking', late], 10_000]);
  });
});

test("the probes and their zone's alerts share one 10 s", async () => {
  const latency = ({ part }) => (part === 'zones' || part === 'marineAlerts' ? 6_000 : 0);
  const world = worldOf(RAMP, { latency });
  expect([await world.load(), world.shownAt - NOW]).toEqual([UNCHECKED, 10_000]);
});

describe('a feed over several loads', () => {
  const SEEN = { ...RAMP, alerts: [SMALL_CRAFT] };
  const { id } = alertFeature(SMALL_CRAFT, NOW);
  const replacing = (wire) => ({ ...SMALL_CRAFT, from: -2, wire: { references: [{ identifier: id }], ...wire } });

  async function after(...changes) {
    const world = worldOf(SEEN);
    const badges = [await world.load()];
    for (const change of changes) badges.push(await world.load({ faults: {}, alerts: [], ...change }));
    return badges.slice(1);
  }

  test('keeps an advisory through one absence, and drops it at the second', async () => {
    expect(await after({}, SEEN, {}, {})).toEqual([RED_AT_SEA, RED_AT_SEA, RED_AT_SEA, GREEN]);
  });

  test.each(['down', 'slow', 'html', 'empty', 'wrongShape'])('never drops it for a reply that is %s', async (fault) => {
    const failing = { faults: { marineAlerts: fault } };
    expect(await after(failing, failing, failing, {})).toEqual(Array(4).fill(RED_AT_SEA));
  });

  test('drops it at once when it is cancelled or replaced', async () => {
    expect(await after({ alerts: [replacing({ messageType: 'Cancel' })] })).toEqual([GREEN]);
    expect(await after({ alerts: [replacing({ event: 'Gale Watch' })] })).toEqual(['Yellow: Gale Watch']);
  });

  test('with an unreadable entry is not checked, and the readable ones count', async () => {
    const unreadable = { ...STORM, wire: { event: null } };
    expect(await badgeIn({ ...RAMP, alerts: [unreadable] })).toBe(UNCHECKED);
    expect(await badgeIn({ ...RAMP, alerts: [unreadable, STORM] })).toBe(RED_ASHORE);
  });
});

describe('a late reply', () => {
  test('from an earlier refresh never replaces a newer one', async () => {
    const world = worldOf(RAMP, { latency: () => 3_000 });
    await world.load();
    world.start();
    await jest.advanceTimersByTimeAsync(100);
    world.latency = () => 0;
    await world.load({ weather: gusty });
    expect(world.shown).toEqual([GREEN, 'Red: Gusts 22 mph']);
  });

  test('for an earlier place is dropped', async () => {
    const world = worldOf({ ...RAMP, alerts: [STORM] }, { latency: () => 3_000 });
    world.start();
    await jest.advanceTimersByTimeAsync(3_100);
    world.latency = () => 0;
    await world.load({ ...INLAND, alerts: [], weather: () => ({ windMph: 11 }) }, INLAND.place);
    expect(world.shown).toEqual(['checking', 'Yellow: Wind 11 mph']);
    expect([world.state().site.name, world.outlook().notices]).toEqual(['Indianapolis, IN', []]);
  });

  test('from a station never delays the badge, and may raise it', async () => {
    const scene = { ...RAMP, station: { windMph: 16, gustMph: null, minutesOld: 10 } };
    const world = worldOf(scene, { latency: ({ part }) => (part === 'stations' ? 4_000 : 0) });
    await world.load();
    expect(world.shown).toEqual(['checking', GREEN, 'Red: Wind 16 mph']);
  });
});

test('measured wind passes over a nearer station whose reading is old, and never asks one past 10 mi', async () => {
  const listed = (stationIdentifier, miles) => {
    const { lat, lon } = west(miles);
    return { geometry: { coordinates: [lon, lat] }, properties: { stationIdentifier, name: stationIdentifier } };
  };
  const old = { timestamp: hoursFromNow(NOW, -2), windSpeed: { unitCode: 'wmoUnit:km_h-1', value: 90 } };
  const override = ({ url: { pathname } }) => {
    if (pathname.endsWith('/stations'))
      return json({ features: [listed('FAR', 10.1), listed('NEXT', 9.9), listed('OLD', 1)] });
    return pathname.includes('/OLD/') ? json({ properties: old }) : undefined;
  };
  const world = worldOf(RAMP, { override });
  expect(await world.load()).toBe(GREEN);
  expect(world.outlook().evidence.station.name).toBe('NEXT');
  expect(world.requests.filter(({ url }) => url.pathname.includes('FAR'))).toEqual([]);
});

describe('a reload', () => {
  test.each([
    [14, [GREEN]],
    [16, ['checking', GREEN]],
  ])('%i minutes after a Green shows %j', async (minutes, expected) => {
    const world = worldOf(RAMP, { latency: () => 200 });
    await world.load();
    jest.setSystemTime(NOW + minutes * MINUTE_MS);
    await world.load();
    expect(world.shown).toEqual(expected);
  });

  test.each([
    [false, 'offline', 'offline'],
    [true, GREEN, UNCHECKED],
  ])(
    'that cannot connect, keeping saved data or not (%s), is %s and in an hour %s',
    async (keepsSaved, soon, later) => {
      const world = worldOf(RAMP, { viewer: { keepsSaved } });
      await world.load();
      world.override = () => 'abort';
      expect(await world.load()).toBe(soon);
      jest.setSystemTime(NOW + 61 * MINUTE_MS);
      expect(await world.load()).toBe(later);
      world.override = () => undefined;
      expect(await world.load({ alerts: [SMALL_CRAFT] })).toBe(RED_AT_SEA);
      expect(world.shown).not.toContain(GREEN);
    },
  );
});

describe('requests in sequence', () => {
  const TRIP_MS = 200;

  async function tripsToBadge(world, weather) {
    const startedAt = Date.now();
    expect(await world.load({ weather })).toMatch(/^Green/);
    return (world.shownAt - startedAt) / TRIP_MS;
  }

  test.each([
    ['inland', INLAND],
    ['at a ramp', RAMP],
    ['afloat', AFLOAT],
  ])('%s are two when cold, and one on refresh', async (_name, scene) => {
    const world = worldOf(scene, { latency: () => TRIP_MS });
    expect(await tripsToBadge(world)).toBe(2);
    expect(await tripsToBadge(world, () => ({ windMph: 7 }))).toBe(1);
    expect([...world.asked('points'), ...world.asked('zones')]).toEqual([]);
  });

  test('at five to a host, probes that hang do not keep the grid from showing Red', async () => {
    const latency = ({ part }) => (part === 'alerts' ? TRIP_MS / 2 : TRIP_MS);
    const world = worldOf({ ...SCENARIOS.gust, faults: { zones: 'slow' } }, { latency, perHost: 5 });
    await world.load();
    expect([world.shown, world.shownAt - NOW]).toEqual([['checking', 'Red: Gusts 22 mph'], 2 * TRIP_MS]);
  });

  test('at five to a host, the point, its advisories and the grid go ahead of the probes, and stations last', async () => {
    const world = worldOf(RAMP, { latency: () => TRIP_MS, perHost: 5 });
    expect(await tripsToBadge(world)).toBe(4);
    const trips = (part) => world.asked(part).map(({ sentAt }) => (sentAt - NOW) / TRIP_MS);
    expect([trips('points'), trips('alerts'), trips('grid')]).toEqual([[0], [0], [1]]);
    expect(Math.min(...trips('stations'))).toBeGreaterThanOrEqual(Math.max(...trips('zones')));
    const together = world.requests.map(({ sentAt }) => world.requests.filter((each) => each.sentAt === sentAt).length);
    expect(Math.max(...together)).toBe(5);
  });
});
