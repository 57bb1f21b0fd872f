// Through the real controller, on made-up replies.
import { answer } from '../../../fixtures/answer';
import { problem } from '../../../fixtures/nws';
import { alertFeature } from '../../../fixtures/nws/alerts';
import { hoursFromNow } from '../../../fixtures/nws/grid';
import { json } from '../../../fixtures/reply';
import { AFLOAT, INLAND, RAMP, SCENARIOS } from '../../../fixtures/scenarios';
import { judgeDay } from '../../../src/lib/badge/day';
import { milesBetween, pointAt } from '../../../src/lib/geo/point';
import { surveyPlan } from '../../../src/lib/shore/plan';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../src/lib/time/span';
import { DOWN, GREEN, LATE, NO_WIND, NOW, UNCHECKED } from '../../support/badge';
import { onFakeClock, worldOf } from '../../support/world';

const SMALL_CRAFT = { event: 'Small Craft Advisory', on: 'water' };
const STORM = { event: 'Severe Thunderstorm Warning', on: 'land' };
const RED_AT_SEA = 'Red: Small Craft Advisory';
const RED_ASHORE = 'Red: Severe Thunderstorm Warning';
const NO_WATER_WIND = 'Yellow: Wind on the water unavailable';
const ABROAD = problem(404, 'InvalidPoint');
const gusty = () => ({ gustMph: 22 });
const west = (miles) => pointAt(RAMP.place, miles, 270);

const badgeIn = (scene, settings) => worldOf(scene, settings).load();
const pointOf = ({ url }) => {
  const [lat, lon] = (url.searchParams.get('point') ?? url.pathname.slice('/points/'.length)).split(',').map(Number);
  return { lat, lon };
};

const isProbe = (request, place = RAMP.place) =>
  request.part === 'points' && milesBetween(place, pointOf(request)) > 0.01;
const partOf = (request) => (isProbe(request) ? 'probe' : request.part);
const askedFor = (world, part) => world.requests.filter((request) => partOf(request) === part);

/** Gives `reply` to the first requests for a part. */
function firstOf(spoiled, count, reply) {
  let left = count;
  return (request) => (partOf(request) === spoiled && left-- > 0 ? reply : undefined);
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
    expect(world.asked('points')).toHaveLength(1);
    await world.load({}, pointAt(INLAND.place, 0.5, 0));
    expect(world.asked('alerts')).toHaveLength(1);
  });

  test('a boat tries points until one is land, passing over one abroad, and asks for its alerts and grid', async () => {
    const [first] = surveyPlan(AFLOAT.place).first.filter(({ point }) => !RAMP.waterAt(point));
    const override = (request) =>
      request.part === 'points' && milesBetween(first.point, pointOf(request)) < 0.01 ? ABROAD : undefined;
    const world = worldOf({ ...AFLOAT, alerts: [STORM] }, { override });
    expect(await world.load()).toBe(RED_ASHORE);
    expect(world.slots().advisories.failure).toBeNull();
    expect(['alerts', 'grid', 'waterGrid'].map((part) => world.asked(part).length)).toEqual([2, 1, 1]);
    const onLand = world.asked('points').filter((request) => !RAMP.waterAt(pointOf(request)));
    expect(new Set(onLand.map(({ url }) => url.href)).size).toBe(2);
  });

  test("a boat's own advisory names its water, which is not asked about twice", async () => {
    const world = worldOf({ ...AFLOAT, alerts: [SMALL_CRAFT] }, { latency: () => 100 });
    await world.load();
    expect([world.outlook().advisories[0].waters, world.asked('marineAlerts')]).toEqual([
      ['Puget Sound and Hood Canal'],
      [],
    ]);
  });

  test('a boat whose land feed fails is not checked', async () => {
    const isAshore = (request) => request.part === 'alerts' && !RAMP.waterAt(pointOf(request));
    const override = (request) => (isAshore(request) ? problem(403, 'Forbidden') : undefined);
    expect(await badgeIn(AFLOAT, { override })).toBe(UNCHECKED);
  });

  test('where the first probes find no zone, more are asked, and then the card says that there is none', async () => {
    const world = worldOf({ place: RAMP.place });
    expect(await world.load()).toBe(GREEN);
    expect(askedFor(world, 'probe').length).toBeGreaterThan(3);
    expect(world.outlook()).toMatchObject({ lacksMarineZone: true, isSeaUnchecked: false });
  });

  test('a nearer water that is another zone is heard too', async () => {
    const [creek] = surveyPlan(RAMP.place).nearer();
    const waterAt = (point) =>
      milesBetween(point, creek.point) < 0.01 ? { id: 'PZZ999', name: 'Creek' } : RAMP.waterAt(point);
    const world = worldOf({ place: RAMP.place, waterAt });
    await world.load();
    expect(world.asked('marineAlerts').map(({ url }) => url.search)).toEqual(['?zone=PZZ135', '?zone=PZZ999']);
  });

  test('water that only the further probes find counts in full', async () => {
    const { first } = surveyPlan(RAMP.place);
    const waterAt = (point) =>
      first.some((probe) => milesBetween(probe.point, point) < 0.01) ? undefined : RAMP.waterAt(point);
    const world = worldOf({ ...SCENARIOS['windy-water'], waterAt });
    expect(await world.load()).toBe('Red: Wind 16 mph');
    expect(await world.load({ alerts: [SMALL_CRAFT] })).toBe(RED_AT_SEA);
  });

  test.each([
    ['a ramp', RAMP, false],
    ['a boat', AFLOAT, false],
    ['the interior', INLAND, false],
    ['Orlando', { place: { ...INLAND.place, lat: 28.54, lon: -81.38 } }, true],
  ])('%s does not lack a zone, and is told of an unchecked sea: %s', async (_name, scene, isSeaUnchecked) => {
    const world = worldOf(scene);
    await world.load();
    expect(world.outlook()).toMatchObject({ lacksMarineZone: false, isSeaUnchecked });
  });

  test('a failed probe means not checked, and those that answered are not asked again', async () => {
    const world = worldOf(RAMP, { override: firstOf('probe', 1, problem(429, 'TooManyRequests')) });
    expect(await world.load()).toBe(UNCHECKED);
    const [failed, ...answered] = askedFor(world, 'probe').map(({ url }) => url.href);
    expect(await world.load()).toBe(GREEN);
    const again = world.asked('points').map(({ url }) => url.href);
    expect([again[0], again.filter((href) => answered.includes(href))]).toEqual([failed, []]);
  });

  test("when every probe fails, no more are sent, and the water's wind is unchecked too", async () => {
    const world = worldOf(RAMP, { override: firstOf('probe', 99, problem(429, 'TooManyRequests')) });
    await world.load();
    expect([world.outlook().today.gaps, askedFor(world, 'probe').length]).toEqual([['advisories', 'waterWind'], 3]);
  });

  test('water whose zone cannot be read is not checked', async () => {
    const nameless = json({ properties: { type: 'marine', timeZone: RAMP.place.timeZone, forecastGridData: null } });
    expect(await badgeIn(RAMP, { override: firstOf('probe', 1, nameless) })).toBe(UNCHECKED);
  });

  test.each(['probe', 'alerts'])('a Red advisory shows at once while one request for %s hangs', async (part) => {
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

describe("the water's forecast", () => {
  const marinePoints = (properties) => (request) =>
    request.part === 'points' && RAMP.waterAt(pointOf(request))
      ? json({
          properties: {
            type: 'marine',
            timeZone: RAMP.place.timeZone,
            forecastZone: '/zones/forecast/PZZ135',
            ...properties,
          },
        })
      : undefined;

  test.each([
    ['a windy lake beside a calm ramp', SCENARIOS['windy-water'], 'Red: Wind 16 mph'],
    [
      'a boat beside a windy shore',
      { ...AFLOAT, weather: gusty, waterWeather: () => ({ gustMph: 9 }) },
      'Red: Gusts 22 mph',
    ],
    ['a boat whose cell has no air', { ...AFLOAT, waterWeather: () => ({ tempF: null }) }, GREEN],
    [
      'a boat whose shore is down',
      { ...AFLOAT, faults: { grid: 'down' } },
      'Yellow: Forecast for the shore unavailable',
    ],
  ])('%s', async (_name, scene, expected) => {
    expect(await badgeIn(scene)).toBe(expected);
  });

  test('that is over 18 hours old is unavailable', async () => {
    const old = json({ properties: { updateTime: hoursFromNow(NOW, -19) } });
    expect(await badgeIn(RAMP, { override: firstOf('waterGrid', 1, old) })).toBe(NO_WATER_WIND);
  });

  test('that fails keeps the Red that it last gave', async () => {
    const world = worldOf(SCENARIOS['windy-water']);
    await world.load();
    expect(await world.load({ faults: { waterGrid: 'down' } })).toBe('Red: Wind 16 mph');
  });

  test.each([
    ['a null link', marinePoints({ forecastGridData: null })],
    ['a second 404', firstOf('waterGrid', 99, problem(404, 'NotFound'))],
  ])('with %s leaves the color standing, and Why says so', async (_name, override) => {
    const world = worldOf(RAMP, { override });
    expect([await world.load(), world.outlook().lacksWaterWind]).toEqual([GREEN, true]);
  });

  test('is taken from a further cell where the nearest has no grid', async () => {
    const [nearest] = surveyPlan(RAMP.place).first.toSorted((a, b) => a.shoreMi - b.shoreMi);
    const gridless = marinePoints({ forecastGridData: null });
    const override = (request) =>
      request.part === 'points' && milesBetween(nearest.point, pointOf(request)) < 0.01 ? gridless(request) : undefined;
    expect(await badgeIn(SCENARIOS['windy-water'], { override })).toBe('Red: Wind 16 mph');
  });
});

describe('faults that other clients have had', () => {
  test('the raw grid alone is asked for, and /points again after its 404', async () => {
    const world = worldOf(SCENARIOS.gust, { override: firstOf('grid', 1, problem(404, 'NotFound')) });
    expect(await world.load()).toBe('Red: Gusts 22 mph');
    expect(askedFor(world, 'points')).toHaveLength(2);
    expect(world.asked('grid').map(({ url }) => url.pathname)).toEqual(Array(2).fill('/gridpoints/TST/10,20'));
  });

  test('a grid that stays 404 is gray, without a loop', async () => {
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
    ['a forecast 18 hours old', { forecastAgeHours: 18 }, GREEN],
    ['one a little older', { forecastAgeHours: 18.1 }, expect.stringMatching(/issued 18 h ago$/)],
    ['one dated 3 hours ahead', { forecastAgeHours: -3 }, GREEN],
    ['one further ahead', { forecastAgeHours: -3.1 }, "Insufficient data: Your phone's date or time looks wrong"],
    ['a Lake Wind Advisory', { alerts: [{ event: 'Lake Wind Advisory', on: 'land' }] }, 'Red: Lake Wind Advisory'],
    [
      'a gust in the raw report alone',
      { station: { windMph: 8, gustMph: null, minutesOld: 15, metar: 'KTST 151755Z 24007G22KT 10SM' } },
      'Red: Gusts 25 mph',
    ],
    ['a newest reading with no wind', { station: { windMph: 25, gustMph: null, minutesOld: 10 } }, 'Red: Wind 25 mph'],
    [
      'a statement of gusts',
      {
        alerts: [
          {
            event: 'Special Weather Statement',
            on: 'land',
            wire: { ends: null, parameters: { maxWindGust: ['50 MPH'] } },
          },
        ],
      },
      'Red: Gusts 50 mph',
    ],
    ['a first period that has ended', { weather: (ahead) => (ahead < 0 ? {} : gusty()) }, 'Red: Gusts 22 mph'],
    ['a blow in that period alone', { weather: (ahead) => (ahead < 0 ? gusty() : {}) }, GREEN],
  ])('%s', async (_name, scene, expected) => {
    expect(await badgeIn({ ...RAMP, ...scene })).toEqual(expected);
  });

  test.each([
    ['LW.Y', 'NEW', 'Red: Lake Chop Statement'],
    ['SC.Y', 'CON', 'Red: Lake Chop Statement'],
    ['MF.Y', 'NEW', 'Yellow: Lake Chop Statement'],
  ])('an unknown name with the code %s (%s) is %s', async (code, action, expected) => {
    const VTEC = [
      '/O.CAN.KSEW.BW.Y.0007.000000T0000Z-270513T0300Z/',
      `/O.${action}.KSEW.${code}.0001.270512T1500Z-270513T0300Z/`,
    ];
    expect(
      await badgeIn({
        ...RAMP,
        alerts: [{ event: 'Lake Chop Statement', on: 'land', wire: { parameters: { VTEC } } }],
      }),
    ).toBe(expected);
  });

  test.each([
    [35, 'water', 'Yellow', true],
    [9.9, 'water', 'Red', false],
    [35, 'land', 'Red', false],
  ])('a warning drawn %s mi away on the %s is %s, with its gusts', async (miles, on, word, isElsewhere) => {
    const corner = west(miles);
    const outline = [corner, pointAt(corner, 5, 300), pointAt(corner, 5, 240), corner];
    const alert = { event: 'Special Marine Warning', on, outline, wire: { parameters: { maxWindGust: ['40 KTS'] } } };
    const world = worldOf({ ...RAMP, alerts: [alert] });
    expect([await world.load(), world.outlook().advisories]).toMatchObject([
      `${word}: Special Marine Warning`,
      [{ isElsewhere }],
    ]);
  });

  test.each([
    ["another river's", 'other', 'Red: Flood Warning'],
    ['its own', 'ours', GREEN],
  ])('a Flood Warning beside %s cancellation, with the same number', async (_name, identifier, expected) => {
    const wire = (action, hour) => ({
      sent: hoursFromNow(NOW, hour),
      parameters: { VTEC: [`/O.${action}.KSEW.FL.W.0030.000000T0000Z-270514T0300Z/`] },
    });
    const live = { event: 'Flood Warning', on: 'land', wire: { ...wire('CON', -3), id: 'ours' } };
    const canceled = { ...live, wire: { ...wire('CAN', -1), references: [{ identifier }] } };
    const world = worldOf({ ...INLAND, alerts: [live, canceled] });
    expect([await world.load(), await world.load({ alerts: [canceled] })]).toEqual([expected, expected]);
  });

  test('one advisory sent twice is one chip', async () => {
    const world = worldOf({ ...RAMP, alerts: [-1, 2].map((from) => ({ event: 'Wind Advisory', on: 'land', from })) });
    await world.load();
    expect(world.outlook().advisories).toMatchObject([{ event: 'Wind Advisory', alerts: [{}, {}] }]);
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
  ['waterGrid', NO_WATER_WIND, NO_WATER_WIND],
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
    expect([await world.load(), askedFor(world, part).length]).toEqual([expected, tries]);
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
  const latency = ({ part }) => (part === 'points' || part === 'marineAlerts' ? 6_000 : 0);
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

  test('keeps an advisory until it is absent from two checks five minutes apart', async () => {
    const world = worldOf(SEEN);
    await world.load();
    const checked = async (minutes, alerts = []) => {
      await world.pass(minutes * MINUTE_MS);
      return world.load({ alerts });
    };
    const badges = [await checked(0), await checked(4, SEEN.alerts), await checked(2), await checked(4.99)];
    expect([...badges, await checked(0.01)]).toEqual([...Array(4).fill(RED_AT_SEA), GREEN]);
  });

  test.each(['down', 'slow', 'html', 'empty', 'wrongShape'])('never drops it for a reply that is %s', async (fault) => {
    const failing = { faults: { marineAlerts: fault } };
    expect(await after(failing, failing, failing, {})).toEqual(Array(4).fill(RED_AT_SEA));
  });

  test('drops it at once when it is canceled or replaced', async () => {
    expect(await after({ alerts: [replacing({ messageType: 'Cancel' })] })).toEqual([GREEN]);
    expect(await after({ alerts: [replacing({ event: 'Gale Watch' })] })).toEqual(['Yellow: Gale Watch']);
  });

  test.each([RAMP, AFLOAT])(
    'drops it when it is canceled for our zone, though it is still listed: %#',
    async (scene) => {
      const wire = (action, UGC, hour) => ({
        parameters: { VTEC: [`/O.${action}.KSEW.SC.Y.0100.000000T0000Z-270513T0300Z/`] },
        geocode: { UGC },
        sent: hoursFromNow(NOW, hour),
      });
      const canceledFor = (zone) => [
        { ...SMALL_CRAFT, wire: wire('NEW', ['PZZ135', 'PZZ134'], -3) },
        { ...SMALL_CRAFT, from: -2, wire: wire('CAN', [zone], -1) },
      ];
      const latency = ({ part }) => (part === 'points' ? 300 : 100);
      expect(await badgeIn({ ...scene, alerts: canceledFor('PZZ135') }, { latency })).toBe(GREEN);
      expect(await badgeIn({ ...scene, alerts: canceledFor('PZZ134') }, { latency })).toBe(RED_AT_SEA);
    },
  );

  test('names a warning in the gray card when /points is down or hangs', async () => {
    for (const [reply, named] of [
      [problem(403, 'Forbidden'), [STORM, SMALL_CRAFT]],
      [{ delayMs: 60_000 }, [STORM]],
    ]) {
      const world = worldOf(
        { ...RAMP, alerts: [STORM, SMALL_CRAFT] },
        { override: firstOf('points', 9, reply), latency: ({ part }) => (part === 'points' ? 0 : 500) },
      );
      await world.load();
      expect(world.outlook().advisories.map(({ event }) => event)).toEqual(named.map(({ event }) => event));
    }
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
    await jest.advanceTimersByTimeAsync(1_100);
    world.latency = () => 0;
    await world.load({ weather: gusty });
    await world.pass(5_000);
    expect(world.shown).toEqual([GREEN, 'Red: Gusts 22 mph']);
  });

  test('for an earlier place is dropped', async () => {
    const world = worldOf({ ...RAMP, alerts: [STORM] }, { latency: () => 3_000 });
    world.start();
    await jest.advanceTimersByTimeAsync(3_100);
    world.latency = () => 0;
    await world.load({ ...INLAND, alerts: [], weather: () => ({ windMph: 11 }) }, INLAND.place);
    expect(world.shown).toEqual(['checking', 'Yellow: Wind 11 mph']);
    expect([world.view().site.name, world.outlook().advisories]).toEqual(['Indianapolis, IN', []]);
  });

  test('from a station never delays the badge, and may raise it', async () => {
    const scene = { ...RAMP, station: { windMph: 16, gustMph: null, minutesOld: 10 } };
    const world = worldOf(scene, { latency: ({ part }) => (part === 'stations' ? 4_000 : 0) });
    await world.load();
    expect(world.shown).toEqual(['checking', GREEN, 'Red: Wind 16 mph']);
  });
});

describe('measured wind', () => {
  const reads = (name, miles, windMph, gustMph = null, { elevationFt, minutesOld = 5, flag } = {}) => ({
    name,
    miles,
    elevationFt,
    observations: [{ windMph, gustMph, minutesOld, flag }],
  });
  const silent = (count) =>
    Array.from({ length: count }, (_, index) => reads('Old', 1 + index / 10, 50, null, { minutesOld: 91 }));
  const gale = reads('Airport', 2.5, 24, 35);
  const lull = (minutesOld) => ({
    ...reads('Pier', 2),
    observations: [
      { windMph: 9, gustMph: null, minutesOld: 5 },
      { windMph: 13, gustMph: 25, minutesOld },
    ],
  });
  const GALE = 'Red: Gusts 35 mph';

  test.each([
    ['a calm yard nearer than a gale', [reads('Yard', 2, 0), gale], GALE, 2],
    ['three silent stations, then a gale', [...silent(3), gale], GALE, 4],
    ['five', [...silent(5), gale], GALE, 6],
    ['six', [...silent(6), gale], GREEN, 6],
    ['three calm ones, then a gale', [1, 1.5, 2].map((miles) => reads('Yard', miles, 0)).concat(gale), GREEN, 3],
    ['a gale past 10 mi', [{ ...gale, miles: 10.1 }], GREEN, 0],
    [
      'a Yellow wind beside a Green gust that is nearer its limit',
      [reads('A', 1, 3, 14), reads('B', 2, 10)],
      'Yellow: Wind 10 mph',
      2,
    ],
    ['gusts 20 minutes before a lull', [lull(25)], 'Red: Gusts 25 mph', 1],
    ['gusts 21 minutes before one', [lull(26)], GREEN, 1],
    ['a summit', [reads('Summit', 6, 40, null, { elevationFt: 6000 })], GREEN, 0],
    ['a hill', [reads('Hill', 6, 40, null, { elevationFt: 1030 })], 'Red: Wind 40 mph', 1],
    ['a questioned gust of 140', [reads('Pier', 2, 3, 140, { flag: 'Q' })], GREEN, 1],
    ['a questioned gust of 74', [reads('Pier', 2, 3, 74, { flag: 'Q' })], 'Red: Gusts 74 mph', 1],
  ])('from %s', async (_name, stations, expected, asked) => {
    const world = worldOf({ ...RAMP, stations });
    expect([await world.load(), world.asked('stations').length - 1]).toEqual([expected, asked]);
  });

  test.each([
    ['fails', problem(403, 'Forbidden')],
    ['hangs', { delayMs: 60_000 }],
  ])("counts though another station %s, and is not swapped for that one's calm", async (_name, reply) => {
    const spoiling =
      (id) =>
      ({ url }) =>
        url.pathname.includes(id) ? reply : undefined;
    const world = worldOf({ ...RAMP, stations: [reads('Yard', 2, 0), gale] }, { override: spoiling('TST0') });
    expect(await world.load()).toBe(GALE);
    world.override = spoiling('TST1');
    expect([await world.load(), world.view().sources.station.state]).toEqual([GALE, 'failed']);
  });

  test('from a summit, read while the grid was down, does not count once the grid is in', async () => {
    const world = worldOf({ ...RAMP, stations: [reads('Summit', 6, 40, null, { elevationFt: 6000 })] });
    await world.load({ faults: { grid: 'down' } });
    expect([world.view().station.name, await world.load({ faults: {} })]).toEqual(['Summit', GREEN]);
  });
});

describe("the water's own cell", () => {
  const probes = surveyPlan(RAMP.place)
    .first.filter(({ point }) => RAMP.waterAt(point))
    .toSorted((a, b) => a.shoreMi - b.shoreMi);
  const inLandsCell = (isInIt) => (request) => {
    if (request.part !== 'points' || !isInIt(pointOf(request))) return undefined;
    return { body: answer(RAMP, request.url, NOW).body.replaceAll('/TST/9,20', '/TST/10,20') };
  };

  test("is the next marine point's where the nearest lies in the land's, and the shore is still the nearest's", async () => {
    const override = inLandsCell((point) => milesBetween(point, probes[0].point) < 0.01);
    const world = worldOf(SCENARIOS['windy-water'], { override });
    expect([await world.load(), world.asked('grid').length]).toEqual(['Red: Wind 16 mph', 1]);
    expect(world.slots().otherSide.value).toMatchObject({ ...probes[0], cellPoint: probes[1].point });
  });

  test("is not the land's asked twice, and the card is told that only the land is judged", async () => {
    const world = worldOf(RAMP, { override: inLandsCell(() => true) });
    expect([await world.load(), world.asked('grid').length]).toEqual([GREEN, 1]);
    expect(world.outlook()).toMatchObject({ lacksWaterWind: true, evidence: { otherSide: null } });
  });
});

describe('what is remembered of a place', () => {
  test('is asked again after a day, and after a mile', async () => {
    const world = worldOf(INLAND);
    const pointsAsked = async (ms, miles) => {
      jest.setSystemTime(NOW + ms);
      world.point = pointAt(INLAND.place, miles, 0);
      await world.load();
      return world.asked('points').length;
    };
    expect([await pointsAsked(0, 0), await pointsAsked(DAY_MS - HOUR_MS, 0.9)]).toEqual([1, 0]);
    expect([await pointsAsked(DAY_MS + MINUTE_MS, 0.9), await pointsAsked(DAY_MS + HOUR_MS, 1.1)]).toEqual([1, 1]);
  });

  test('does not include that it has no grid, which may pass', async () => {
    const gridless = json({ properties: { type: 'land', timeZone: RAMP.place.timeZone, forecastGridData: null } });
    const world = worldOf(RAMP, { override: firstOf('points', 1, gridless) });
    expect([await world.load(), await world.load()]).toEqual([
      expect.stringContaining('no forecast for this spot'),
      GREEN,
    ]);
  });
});

describe('requests in sequence', () => {
  const TRIP_MS = 200;

  async function tripsToBadge(world, weather) {
    const startedAt = Date.now();
    expect(await world.load({ weather })).toMatch(/^Green/);
    return (world.shownAt - startedAt) / TRIP_MS;
  }

  describe.each([5, Infinity])('at %s to a host', (perHost) => {
    test.each([
      ['inland', INLAND, 3],
      ['at a ramp', RAMP, 9],
      ['afloat', AFLOAT, 8],
    ])('%s are two when cold, and one on refresh', async (_name, scene, requests) => {
      const world = worldOf(scene, { latency: () => TRIP_MS, perHost });
      expect(await tripsToBadge(world)).toBe(2);
      expect(world.requests.length - world.asked('stations').length).toBeLessThanOrEqual(requests);
      expect(await tripsToBadge(world, () => ({ windMph: 7 }))).toBe(1);
      expect(world.asked('points')).toEqual([]);
    });
  });

  test('at five to a host, probes that hang do not keep the grid from showing Red', async () => {
    const latency = (request) => (isProbe(request) ? 60_000 : TRIP_MS);
    const world = worldOf(SCENARIOS.gust, { latency, perHost: 5 });
    await world.load();
    expect([world.shown, world.shownAt - NOW]).toEqual([['checking', 'Red: Gusts 22 mph'], 2 * TRIP_MS]);
  });

  test('at five to a host, a zone for every probe still takes two trips, since stations wait their turn', async () => {
    const ids = new Map();
    const waterAt = (point) => {
      if (!surveyPlan(RAMP.place).first.some((probe) => milesBetween(probe.point, point) < 0.01)) return undefined;
      if (!ids.has(point.lat + point.lon)) ids.set(point.lat + point.lon, `PZZ${100 + ids.size}`);
      return { id: ids.get(point.lat + point.lon), name: 'Sound' };
    };
    const world = worldOf({ ...RAMP, waterAt }, { latency: () => TRIP_MS, perHost: 5 });
    expect([await tripsToBadge(world), world.asked('marineAlerts').length, world.asked('points').length]).toEqual([
      2, 3, 4,
    ]);
    expect(await tripsToBadge(world, () => ({ windMph: 7 }))).toBeLessThanOrEqual(2);
    const together = world.requests.map(({ sentAt }) => world.requests.filter((each) => each.sentAt === sentAt).length);
    expect(Math.max(...together)).toBe(5);
  });
});
