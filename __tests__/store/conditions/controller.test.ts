// When the controller loads, and what it shows meanwhile.
import { problem } from '../../../fixtures/nws';
import { INLAND, RAMP, SCENARIOS } from '../../../fixtures/scenarios';
import { pointAt } from '../../../src/lib/geo/point';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../src/lib/time/span';
import { isBusy } from '../../../src/store/conditions/state';
import { DOWN, GREEN, LATE, NOW, UNCHECKED } from '../../support/badge';
import { onFakeClock, worldOf } from '../../support/world';

const STORM = { event: 'Severe Thunderstorm Warning', on: 'land' };
const RED_ASHORE = 'Red: Severe Thunderstorm Warning';
const RED_AT_SEA = 'Red: Small Craft Advisory';
const GUSTS = 'Red: Gusts 22 mph';
const { weather: gusty } = SCENARIOS.gust;
const refusing =
  (status) =>
  ({ part }) =>
    part && problem(status, 'Problem');
const north = (miles, from = RAMP.place) => pointAt(from, miles, 0);
const healthy = () => undefined;

/** When each reload began, in seconds from the start. Each asks once for the user's own alerts. */
const reloadTimes = (world) => world.asked('alerts').map(({ sentAt }) => (sentAt - NOW) / SECOND_MS);

async function opened(scene = RAMP, settings = {}) {
  const world = worldOf(scene, settings);
  await world.load();
  return world;
}

onFakeClock();

describe('one retry checks everything', () => {
  const retries = {
    refresh: (world) => world.controller.reload(true),
    'the forecast': (world) => world.controller.retry('forecast'),
    'the advisories': (world) => world.controller.retry('advisories'),
  };

  describe.each(Object.entries(retries))('of %s', (_name, retry) => {
    test.each([
      ['a warning issued while the grid was down', { faults: { grid: 'down' } }, { alerts: [STORM] }, RED_ASHORE],
      [
        'gusts measured while /points was down',
        { ...SCENARIOS['measured-gusts'], faults: { points: 'down' } },
        {},
        'Red: Gusts 28 mph',
      ],
      [
        'an advisory while all of NWS was down',
        { ...SCENARIOS['small-craft'], ...SCENARIOS['nws-down'] },
        {},
        RED_AT_SEA,
      ],
    ])('finds %s', async (_case, before, after, expected) => {
      const world = await opened({ ...RAMP, ...before });
      world.scene = { ...world.scene, faults: {}, ...after };
      void retry(world);
      expect([await world.settle(), world.searches.at(-1)]).toEqual([expected, true]);
      expect(Date.now() - NOW).toBeLessThan(5 * SECOND_MS);
    });
  });

  test('any number of taps during a reload make one more, which begins when it ends', async () => {
    const world = await opened(INLAND, { latency: () => 200 });
    const startedAt = Date.now();
    world.start();
    for (let tap = 0; tap < 3; tap += 1) void world.controller.reload(true);
    await world.settle();
    expect(world.asked('grid').map(({ sentAt }) => sentAt - startedAt)).toEqual([0, 200]);
  });

  test.each([
    ['a station', ({ part }) => part === 'stations'],
    ['the river', ({ url }) => url.searchParams.has('time_series_id')],
    ['a thermometer', ({ url }) => url.search.includes('water_temperature')],
  ])('it is busy until %s is in, though the badge is not held up', async (_name, isSlow) => {
    const world = worldOf(RAMP, { latency: (request) => (isSlow(request) ? 2_000 : 0) });
    world.start();
    expect([await world.pass(1_000), isBusy(world.state())]).toEqual([GREEN, true]);
    await world.pass(4_000);
    expect(isBusy(world.state())).toBe(false);
  });

  test('a reload is busy, and its promise open, until the verdict is in', async () => {
    const world = await opened(INLAND, { latency: ({ part }) => (part === 'grid' ? 500 : 0) });
    const ended = jest.fn();
    void world.controller.reload(true).then(ended);
    await world.pass(499);
    expect([ended.mock.calls.length, isBusy(world.state())]).toEqual([0, true]);
    await world.pass(1);
    expect([ended.mock.calls.length, isBusy(world.state())]).toEqual([1, false]);
  });
});

describe('during a hang', () => {
  test.each([
    ['grid', LATE],
    ['marineAlerts', UNCHECKED],
  ])('of the %s, tapping refresh every 7 s gives "%s" after 10 s, and it stays', async (part, expected) => {
    const world = await opened();
    world.start({ faults: { [part]: 'slow' } });
    const badges = [];
    for (let second = 1; second <= 30; second += 1) {
      badges.push(await world.pass(SECOND_MS));
      if (second % 7 === 0) void world.controller.reload(true);
    }
    expect(badges).toEqual([...Array(9).fill(GREEN), ...Array(21).fill(expected)]);
  });

  test('a tap does not put off a slow reply, which shows while the newer one is awaited', async () => {
    const world = worldOf(INLAND, { latency: ({ part }) => (part === 'grid' ? 6_000 : 0) });
    world.start();
    await world.pass(5_000);
    world.start();
    expect([await world.pass(1_000), isBusy(world.state())]).toEqual([GREEN, true]);
  });

  test('a tap after the source has recovered is answered as soon as the hang ends', async () => {
    const world = worldOf(SCENARIOS.slow);
    world.start();
    await world.pass(2_000);
    world.start({ faults: {} });
    expect([await world.pass(20_000), world.shownAt - NOW]).toEqual([GREEN, 10_000]);
  });

  test("an earlier reload's result stays up whole while a newer one brings a calmer grid first", async () => {
    const world = await opened(INLAND);
    world.latency = () => 2_000;
    world.start({ weather: () => ({ windMph: 12 }) });
    await world.pass(1_500);
    world.latency = ({ part }) => (part === 'grid' ? 1_000 : 4_000);
    world.start({ weather: undefined });
    expect([await world.pass(1_500), await world.settle()]).toEqual(['Yellow: Wind 12 mph', GREEN]);
  });

  test('a calmer grid waits for the advisories, and a failure that it mends is not brought back', async () => {
    const world = await opened({ ...RAMP, weather: gusty });
    world.latency = ({ part }) => (part === 'marineAlerts' ? 500 : 0);
    await world.load({ weather: undefined, alerts: [{ event: 'Dense Fog Advisory', on: 'water' }] });
    expect(world.shown).toEqual([GUSTS, 'Yellow: Dense Fog Advisory']);
  });

  test('a reply that comes after its own time limit changes nothing', async () => {
    const world = worldOf(
      { ...RAMP, alerts: [STORM] },
      { override: ({ part }) => (part === 'alerts' ? { delayMs: 11_000, isDeaf: true } : undefined) },
    );
    await world.load();
    expect(await world.pass(2_000)).toBe(UNCHECKED);
  });

  test('a check that fails takes the Green down at once', async () => {
    const world = await opened();
    world.start({ faults: { grid: 'slow', marineAlerts: 'html' } });
    expect(await world.pass(0)).toBe(UNCHECKED);
  });

  test('a late reply of an earlier reload cannot take back what a newer one has settled', async () => {
    const world = await opened();
    world.latency = ({ part }) => (part === 'alerts' ? 5_000 : 0);
    world.start({ alerts: [{ ...STORM, wire: { event: null } }] });
    await world.pass(2_000);
    world.latency = () => 0;
    await world.load({ alerts: [] });
    expect(await world.pass(4_000)).toBe(GREEN);
  });
});

describe('a failed check', () => {
  test.each([403, 429, 500])('of status %i heals by itself in 5 s', async (status) => {
    const world = await opened(RAMP, { override: refusing(status) });
    world.override = healthy;
    expect([await world.pass(4_999), await world.pass(1)]).toEqual([DOWN, GREEN]);
  });

  test.each([
    ['advisories', 'marineAlerts', SCENARIOS['small-craft'], RED_AT_SEA],
    ["water's wind", 'waterGrid', SCENARIOS['windy-water'], 'Red: Wind 16 mph'],
    ['station', 'stations', SCENARIOS['measured-gusts'], 'Red: Gusts 28 mph'],
  ])('of the %s alone heals too', async (_name, part, scene, expected) => {
    const world = await opened({ ...scene, faults: { [part]: 'html' } });
    world.scene = scene;
    expect(await world.pass(5_000)).toBe(expected);
  });

  test('is tried less and less often, never raises a dialog, and starts afresh after a success or a tap', async () => {
    const world = await opened(INLAND, { override: refusing(403) });
    await world.pass(11 * MINUTE_MS);
    expect(reloadTimes(world)).toEqual([0, 5, 15, 35, 75, 155, 315, 635]);
    expect(world.searches).toEqual([true, ...Array(7).fill(false)]);
    await world.load();
    await world.pass(6_000);
    expect(reloadTimes(world)).toEqual([660, 665]);
    world.override = healthy;
    await world.pass(9_000);
    world.override = refusing(403);
    world.requests = [];
    void world.controller.reload();
    await world.pass(6_000);
    expect(reloadTimes(world)).toEqual([675, 680]);
  });

  test('of a station is tried alone, less and less often, and only once it has failed', async () => {
    const override = ({ part }) => (part === 'stations' ? { ...problem(403, 'Problem'), delayMs: 1_000 } : undefined);
    const world = await opened(INLAND, { override });
    await world.pass(40_000);
    const times = world.asked('stations').map(({ sentAt }) => (sentAt - NOW) / SECOND_MS);
    expect([times, reloadTimes(world), world.searches]).toEqual([[0, 6, 17, 38], [0], [true]]);
  });

  test('of the badge is tried after 5 s, however long a station has been failing', async () => {
    const world = await opened({ ...INLAND, faults: { stations: 'html' } });
    await world.pass(9 * MINUTE_MS);
    world.scene = { ...INLAND, faults: { stations: 'html', alerts: 'html' } };
    await world.pass(MINUTE_MS + 6_000);
    expect(reloadTimes(world)).toEqual([0, 600, 605]);
  });

  test.each([
    ['a place abroad', ({ part }) => part && problem(404, 'InvalidPoint')],
    ['tides and gauges', ({ part }) => (part ? undefined : problem(500, 'Problem'))],
    [
      'a station that NWS no longer has',
      ({ url }) => (url.pathname.endsWith('/observations') ? problem(404, 'NotFound') : undefined),
    ],
  ])('is not hurried for %s', async (_name, override) => {
    const world = await opened(INLAND, { override });
    await world.pass(5 * MINUTE_MS);
    expect(reloadTimes(world)).toEqual([0]);
  });

  test('of an NWS that answers 500 to everything sends at most 30 requests, cold or not', async () => {
    const cold = await opened(RAMP, { override: refusing(500) });
    expect(cold.requests).toHaveLength(15);
    cold.stop();

    let zone = 100;
    const waterAt = (point) => RAMP.waterAt(point) && { id: `PZZ${zone++}`, name: 'Sound' };
    const stations = ['A', 'B', 'C'].map((id) => ({
      geometry: { coordinates: [-122.33, 47.6] },
      properties: { stationIdentifier: id, name: id },
    }));
    const override = ({ url }) =>
      url.pathname.endsWith('/stations') ? { body: JSON.stringify({ features: stations }) } : undefined;
    const world = await opened({ ...RAMP, waterAt }, { override });
    world.override = refusing(500);
    await world.load({}, north(0.2));
    const questions = new Set(world.requests.map(({ url }) => url.href)).size;
    expect([questions > 8, world.requests.length, questions <= 15]).toEqual([true, questions + 15, true]);
  });
});

describe('the fix', () => {
  async function lost() {
    const world = await opened();
    world.problem = 'noFix';
    await world.pass(10 * MINUTE_MS);
    world.scene = SCENARIOS.gust;
    return world;
  }

  test.each([3, 30])('lost for 10 and %i minutes, then found by a retry, brings a reload', async (minutes) => {
    const world = await lost();
    expect([await world.pass(minutes * MINUTE_MS), world.watchers.size]).toEqual(['no place', 0]);
    world.problem = null;
    expect([await world.load(), world.watchers.size]).toEqual([GUSTS, 1]);
  });

  test('is looked for every 12 s while it is lost', async () => {
    const world = await lost();
    await world.pass(10 * MINUTE_MS);
    world.problem = null;
    expect(await world.pass(12_000)).toBe(GUSTS);
  });

  test("found for another screen's sake brings the reload too", async () => {
    const world = await lost();
    world.problem = null;
    void world.controller.locate();
    expect([await world.settle(), world.searches.at(-1)]).toEqual([GUSTS, false]);
  });

  test('that is refused is not asked for again by a timer', async () => {
    const world = await opened(RAMP, { problem: 'denied' });
    await world.pass(5 * MINUTE_MS);
    expect([world.searches, world.requests, world.state().locationProblem]).toEqual([[true], [], 'denied']);
  });

  test('may be found before the start, when nothing is sent or watched', async () => {
    const world = worldOf(RAMP);
    await world.controller.locate();
    world.controller.setActive(true);
    world.controller.setOnline(false);
    world.controller.setOnline(true);
    expect([await world.pass(0), world.requests, world.watchers.size, world.searches]).toEqual([
      'checking',
      [],
      0,
      [false],
    ]);
    expect([await world.load(), world.asked('grid').length]).toEqual([GREEN, 1]);
  });

  test('that is not found before the start is not looked for again until then', async () => {
    const world = worldOf(RAMP, { problem: 'noFix' });
    await world.controller.locate();
    world.controller.retry('tides');
    await world.pass(MINUTE_MS);
    expect(world.searches).toEqual([false]);
  });

  test.each([
    ['denied', true, [false, true]],
    ['denied', false, [false]],
    ['noFix', true, [false]],
  ])('a search that ends in %s, joined by the user (%s), makes the searches %j', async (ending, isByUser, expected) => {
    const world = worldOf(RAMP, { problem: ending, fixDelayMs: 100 });
    void world.controller.locate();
    void world.controller.locate(isByUser);
    await world.pass(300);
    expect(world.searches).toEqual(expected);
  });

  test.each([
    ['denied', true, null],
    ['denied', false, 'denied'],
    ['noFix', true, 'noFix'],
  ])(
    "while %s is retried by the user (%s), the prompt says %s, so as not to sit behind the system's dialog",
    async (ending, isByUser, said) => {
      const world = await opened(RAMP, { problem: ending, fixDelayMs: 100 });
      void world.controller.reload(isByUser);
      expect(world.state()).toMatchObject({ isLocating: true, locationProblem: said });
    },
  );

  test('that is only approximate is Yellow, also after a move', async () => {
    const world = await opened(RAMP, { isCoarse: true });
    world.moveTo(north(0.3));
    expect(await world.settle()).toBe('Yellow: Location is approximate');
  });

  test('that is slow does not hold up a refresh', async () => {
    const world = await opened();
    world.fixDelayMs = 9_000;
    world.start({ weather: gusty });
    expect(await world.pass(0)).toBe(GUSTS);
  });

  test.each([
    [0.2, 1],
    [0.3, 2],
  ])('that a refresh finds %s mi on makes %i loads', async (miles, loads) => {
    const world = await opened(INLAND, { latency: () => 200 });
    world.point = north(miles, INLAND.place);
    await world.load();
    expect(world.asked('grid')).toHaveLength(loads);
  });
});

describe('a move', () => {
  test('under a mile sends nothing, and one of a mile drops the Green at once', async () => {
    const world = await opened(INLAND, { latency: () => 200 });
    world.requests = [];
    world.moveTo(north(0.9, INLAND.place));
    expect([await world.pass(0), world.requests]).toEqual([GREEN, []]);
    world.moveTo(north(1.1, INLAND.place));
    expect([world.badge(), await world.settle()]).toEqual(['checking', GREEN]);
  });

  test.each([
    [1.4, RED_AT_SEA],
    [2.9, RED_AT_SEA],
    [3.1, UNCHECKED],
  ])('of %s mi along the same water, with the marine feed down, is %s', async (miles, expected) => {
    const world = await opened(SCENARIOS['small-craft']);
    world.scene = { ...RAMP, faults: { marineAlerts: 'down' } };
    world.moveTo(north(-miles, { ...RAMP.place, lon: -122.331 }));
    expect(await world.settle()).toBe(expected);
  });

  test('away from an advisory clears it at a good check five minutes after the first', async () => {
    const world = await opened({ ...INLAND, alerts: [STORM] });
    world.scene = INLAND;
    world.moveTo(north(2, INLAND.place));
    expect([await world.settle(), await world.load(), await world.pass(10 * MINUTE_MS)]).toEqual([
      RED_ASHORE,
      RED_ASHORE,
      GREEN,
    ]);
  });

  test('is not undone by anything still coming for the old place', async () => {
    const world = worldOf(SCENARIOS.gust, { override: () => ({ delayMs: 300, isDeaf: true }) });
    world.start();
    await world.pass(100);
    Object.assign(world, { scene: INLAND, override: healthy, requests: [] });
    world.moveTo(INLAND.place);
    expect([await world.pass(2_000), world.view().site.name, world.asked('grid').length]).toEqual([
      GREEN,
      'Indianapolis, IN',
      1,
    ]);
  });

  test("frees the slots of the old place's requests", async () => {
    const world = worldOf(RAMP, { perHost: 5, latency: () => 9_000 });
    world.start();
    await world.pass(100);
    world.latency = () => 0;
    world.scene = { ...INLAND, weather: gusty };
    world.moveTo(INLAND.place);
    expect(await world.pass(0)).toBe(GUSTS);
  });
});

describe('a chosen place', () => {
  const CHOSEN = { name: 'Next door', point: north(0.1) };

  test('is loaded at its own point, without the phone being followed or asked for', async () => {
    const world = await opened();
    Object.assign(world, { requests: [], searches: [], problem: 'noFix' });
    world.controller.choose(CHOSEN);
    await world.load();
    expect(world.view()).toMatchObject({ place: CHOSEN, outlook: { evidence: { point: CHOSEN.point } } });
    expect([world.state().loaded.anchor, world.watchers.size, world.searches]).toEqual([CHOSEN.point, 0, []]);
  });

  test('leaves the last fix for a new pin', async () => {
    const world = await opened();
    world.controller.choose(CHOSEN);
    expect(world.state().fix.point).toEqual(world.point);
  });

  test('heals by itself, with no fix', async () => {
    const world = worldOf(RAMP, { override: refusing(403) });
    world.controller.choose(CHOSEN);
    await world.load();
    world.override = healthy;
    expect(await world.pass(5_000)).toBe(GREEN);
  });

  test.each([true, false])(
    'when it is given up, by the user (%s) or not, the phone is found afresh',
    async (isByUser) => {
      const world = await opened();
      world.controller.choose(CHOSEN);
      await world.settle();
      Object.assign(world, { searches: [], fixDelayMs: 100 });
      world.controller.choose(null, isByUser || undefined);
      expect([world.badge(), await world.settle(), world.searches]).toEqual(['no place', GREEN, [isByUser]]);
      world.controller.choose(null);
      expect(world.badge()).toBe(GREEN);
    },
  );
});

describe('time', () => {
  test('brings a reload within ten minutes, and the present moves on each minute', async () => {
    const world = await opened(INLAND);
    await world.pass(20.5 * MINUTE_MS);
    expect([reloadTimes(world), world.state().now]).toEqual([[0, 600, 1200], NOW + 20 * MINUTE_MS]);
  });

  test('moves on as each minute turns, and not in between', async () => {
    jest.setSystemTime(NOW + 20_000);
    const world = await opened(INLAND);
    await world.pass(10_000);
    await world.load();
    expect(world.state().now).toBe(NOW + 20_000);
    await world.pass(30_000);
    expect(world.state().now).toBe(NOW + MINUTE_MS);
  });

  test('away is counted from leaving, however often the phone says that it is in the background', async () => {
    const world = await opened(RAMP, { fixDelayMs: 100 });
    for (const minutes of [0, 1.5, 3]) {
      jest.setSystemTime(NOW + minutes * MINUTE_MS);
      world.controller.setActive(minutes === 3);
    }
    expect(world.badge()).toBe('checking');
  });

  test('in the background brings no reload and no healing, and a return brings one', async () => {
    const world = await opened(INLAND, { override: refusing(403) });
    world.controller.setActive(false);
    await world.pass(HOUR_MS);
    expect(world.state().now).toBe(NOW + HOUR_MS);
    world.controller.setActive(true);
    await world.settle();
    expect(reloadTimes(world)).toEqual([0, 3600]);
  });

  test.each([
    [1, [GREEN]],
    [5, ['checking', GREEN]],
  ])('after %i minutes away, with a slow fix, shows %j', async (minutes, expected) => {
    const world = await opened(RAMP, { fixDelayMs: 100 });
    await world.pass(90 * SECOND_MS - 100);
    world.controller.setActive(false);
    jest.setSystemTime(Date.now() + minutes * 100 * SECOND_MS);
    world.shown = [];
    world.controller.setActive(true);
    await world.settle();
    expect(world.shown).toEqual(expected);
  });

  test('after a sleep, a move that the phone reports ends the doubt', async () => {
    const world = await opened();
    world.controller.setActive(false);
    jest.setSystemTime(NOW + HOUR_MS);
    Object.assign(world, { fixDelayMs: 14_000, scene: SCENARIOS.gust });
    world.controller.setActive(true);
    world.moveTo(north(0.1));
    expect(await world.pass(0)).toBe(GUSTS);
  });

  test.each([5, -1.5, -5])('that jumps by %s minutes brings a reload at the next minute', async (minutes) => {
    const world = await opened();
    world.scene = { ...SCENARIOS.gust, forecastAgeHours: 0 };
    jest.setSystemTime(NOW + minutes * MINUTE_MS);
    expect(await world.pass(MINUTE_MS)).toBe(GUSTS);
  });

  test('that is set back does not make an old Green look fresh, nor lose an advisory', async () => {
    const world = await opened(
      { ...RAMP, alerts: [{ event: 'Gale Warning', on: 'water', from: 40, until: 50 }] },
      { latency: () => 100 },
    );
    world.controller.choose({ name: 'Ramp', point: world.point });
    world.controller.setActive(false);
    await world.pass(20 * MINUTE_MS);
    jest.setSystemTime(NOW + 5 * MINUTE_MS);
    world.controller.setActive(true);
    expect([world.outlook(), world.state().now]).toMatchObject([
      { state: 'checking', advisories: [{}] },
      NOW + 5 * MINUTE_MS,
    ]);
    expect(await world.settle()).toBe(GREEN);
  });

  test('stops with the controller', async () => {
    const world = await opened(RAMP, { override: refusing(403) });
    world.controller.setActive(false);
    world.stop();
    expect([jest.getTimerCount(), world.watchers.size, world.state().loaded]).toEqual([0, 0, null]);
    world.controller.start();
    await world.settle();
    world.override = healthy;
    expect(await world.pass(20_000)).toBe(GREEN);
  });
});

describe('the connection', () => {
  test('that carries nothing is offline, is tried every 12 s, and comes back without a gray or a Green between', async () => {
    const world = await opened();
    world.override = () => 'abort';
    expect([await world.load(), await world.pass(10 * MINUTE_MS)]).toEqual(['offline', 'offline']);
    Object.assign(world, { override: healthy, scene: SCENARIOS['small-craft'], latency: () => 100, shown: [] });
    await world.pass(13_000);
    expect(world.shown.filter((badge) => badge !== 'offline')).toEqual(['checking', RED_AT_SEA]);
  });

  test('that reaches all but NWS is not offline', async () => {
    const world = await opened(RAMP, { override: ({ part }) => part && 'abort' });
    expect(await world.pass(0)).toBe('Insufficient data: The National Weather Service cannot be reached');
  });

  test('that is certainly lost stays lost, though a reply was on its way', async () => {
    const world = await opened(RAMP, { isOfflineCertain: true, latency: () => 100 });
    world.start();
    await world.pass(50);
    world.controller.setOnline(false);
    expect([world.view().sources.tides.pending, await world.settle()]).toEqual([false, 'offline']);
  });

  test('that failed at the last place says nothing of this one', async () => {
    const world = worldOf(RAMP, { override: ({ part }) => (part ? 'abort' : { delayMs: 9_000 }) });
    world.start();
    await world.pass(100);
    Object.assign(world, { scene: INLAND, override: healthy, latency: () => 500 });
    world.moveTo(INLAND.place);
    expect(await world.pass(100)).toBe('checking');
  });

  test('that only times out is not offline', async () => {
    const world = await opened(RAMP, { latency: () => 60_000 });
    expect(await world.pass(0)).toBe(LATE);
  });

  test.each([
    [false, GREEN, true],
    [true, 'offline', false],
  ])(
    'where the phone is certain (%s) that it is lost, a retry gives %s',
    async (isOfflineCertain, expected, isSent) => {
      const world = await opened(RAMP, { isOfflineCertain });
      world.controller.setOnline(false);
      expect(world.badge()).toBe('offline');
      expect([await world.load(), world.requests.length > 0]).toEqual([expected, isSent]);
    },
  );

  test('that returns brings a reload, and word that it is still there does not', async () => {
    const world = await opened(RAMP, { isOfflineCertain: true, latency: () => 100 });
    world.scene = SCENARIOS.gust;
    world.controller.setOnline(true);
    expect(await world.settle()).toBe(GREEN);
    world.controller.setOnline(false);
    await world.load();
    world.controller.setOnline(true);
    expect([world.badge(), await world.settle()]).toEqual(['checking', GUSTS]);
  });
});

describe('tides and water', () => {
  const failed = (world) => Object.keys(world.slots()).filter((source) => world.slots()[source].failure !== null);
  const asked = (world, words) => world.otherRequests.filter(({ url }) => url.href.includes(words));
  const READINGS = 'latest-continuous';

  describe.each([
    ['tideStations', ['tides']],
    ['tides', ['tides']],
    ['thermometer', ['thermometer']],
    ['water', ['water', 'river']],
    ['gaugeNames', ['water', 'river']],
    ['gaugeWeek', ['river']],
  ])('%s', (part, failing) => {
    test.each(['down', 'html', 'truncated', 'empty', 'wrongShape'])(
      'when %s, takes no other source with it',
      async (fault) => {
        const world = await opened({ ...RAMP, faults: { [part]: fault } });
        expect([failed(world), world.badge()]).toEqual([failing, GREEN]);
      },
    );
  });

  test.each([
    [500, 500],
    [9_000, 3_000],
  ])(
    'beside a grid that takes %i ms, the cautions are asked at once, and the tides after %i',
    async (gridMs, waitMs) => {
      const world = await opened(RAMP, { latency: ({ part }) => (part === 'grid' ? gridMs : 0) });
      const sentAfter = (words) => asked(world, words)[0].sentAt - NOW;
      expect([READINGS, 'type=watertemp', 'type=tidepredictions'].map(sentAfter)).toEqual([0, 0, waitMs]);
    },
  );

  test('show while the grid hangs', async () => {
    const world = worldOf(SCENARIOS.slow);
    world.start();
    expect([await world.pass(3_100), world.view().sources.tides.state, world.view().gauge.miles]).toEqual([
      'checking',
      'live',
      expect.closeTo(2),
    ]);
  });

  test('coming in leave the outlook as it was, so that the badge is not drawn again', async () => {
    const world = await opened(SCENARIOS['water-down']);
    const before = world.outlook();
    world.scene = RAMP;
    world.controller.retry('water');
    await world.settle();
    expect([world.outlook() === before, world.view().gauge.id]).toEqual([true, 'USGS-00000001']);
  });

  test('do not wait for a station', async () => {
    const world = await opened({ ...RAMP, faults: { stations: 'slow' } });
    expect(asked(world, 'type=tidepredictions')[0].sentAt).toBe(NOW);
  });

  test('have a retry that asks nothing else, shows that it is trying, and is not doubled', async () => {
    const world = await opened(SCENARIOS['tides-refused']);
    Object.assign(world, { scene: RAMP, requests: [], otherRequests: [], latency: () => 1_500 });
    world.controller.retry('tides');
    world.controller.retry('tides');
    expect([world.view().sources.tides.pending, isBusy(world.state())]).toEqual([true, false]);
    await world.settle();
    expect(world.view().sources.tides.pending).toBe(false);
    expect([failed(world), world.requests, asked(world, 'tidepredictions').length]).toEqual([[], [], 1]);
  });

  test('that are still on their way are not asked again by a reload', async () => {
    const world = worldOf({ ...RAMP, faults: { tides: 'slow' } });
    world.start();
    await world.pass(2_000);
    await world.load();
    expect(asked(world, 'product=predictions')).toHaveLength(1);
  });

  test('are not asked for a place that has been left', async () => {
    const world = worldOf({ place: { ...RAMP.place, lat: 37.8, lon: -122.4 } }, { latency: () => 100 });
    world.start();
    await world.pass(50);
    await world.load(RAMP, RAMP.place);
    expect(asked(world, 'product=predictions').map(({ url }) => url.searchParams.get('station'))).toEqual(['9000001']);
  });

  test('readings are reused for 15 minutes at the same place, unless they failed; tides are not', async () => {
    const world = await opened(SCENARIOS['water-down']);
    await world.load({ faults: {} });
    await world.pass(11 * MINUTE_MS);
    expect(
      [READINGS, 'product=water_temperature', 'product=predictions'].map((words) => asked(world, words).length),
    ).toEqual([2, 1, 3]);
    await world.pass(10 * MINUTE_MS);
    await world.load({}, pointAt(RAMP.place, 2, 90));
    expect(asked(world, READINGS)).toHaveLength(4);
  });

  test('readings that fail after a good load are asked again at once', async () => {
    const world = await opened();
    world.scene = SCENARIOS['water-down'];
    world.controller.retry('water');
    await world.settle();
    await world.load({ faults: {} });
    expect(failed(world)).toEqual([]);
  });

  test('cold water and the river come with the badge, in two round trips at five requests a host', async () => {
    const scenes = [
      { ...RAMP, gauge: { tempC: 9, upFt: 3 } },
      { ...SCENARIOS['cold-lake'], gauge: { tempC: 20, upFt: 3 } },
    ];
    for (const scene of scenes) {
      const world = worldOf(scene, { perHost: 5, latency: () => 200 });
      world.start();
      expect(await world.pass(400)).toBe(GREEN);
      expect(world.outlook().evidence).toMatchObject({ coldWater: {}, river: { upFt: expect.closeTo(3) } });
      world.stop();
    }
  });

  describe('on a drive', () => {
    async function driven(mph, minutes) {
      const world = await opened(INLAND, { watches: false });
      for (let step = 1; step <= minutes * 2; step += 1) {
        await world.pass(30_000);
        const place = { ...INLAND.place, ...north((step * mph * 1.01) / 120, INLAND.place) };
        world.scene = { place };
        world.moveTo(place);
      }
      return world;
    }
    const toUsgs = (world) => asked(world, '/ogcapi/').length;

    test.each([25, 60])(
      'at %i mph, USGS is asked at the start, after the first mile, and 90 s after stopping',
      async (mph) => {
        const world = await driven(mph, 30);
        await world.pass(89_000);
        expect([toUsgs(world), world.view().sources.water.state, isBusy(world.state())]).toEqual([6, 'loading', false]);
        await world.pass(1_000);
        expect([toUsgs(world), world.view().sources.river.state]).toEqual([9, 'live']);
      },
    );

    test("the user's refresh asks it at once", async () => {
      const world = await driven(60, 5);
      await world.load();
      expect([toUsgs(world), world.view().sources.water.state]).toEqual([9, 'live']);
    });
  });

  test('after a 429, USGS is left alone for an hour, wherever the user goes, unless they retry', async () => {
    const world = await opened(SCENARIOS['water-limited']);
    await world.pass(40 * MINUTE_MS);
    await world.load({}, pointAt(RAMP.place, 2, 90));
    expect([asked(world, READINGS).length, failed(world)]).toEqual([1, ['water', 'river']]);
    world.controller.retry('water');
    await world.settle();
    world.scene = RAMP;
    await world.pass(71 * MINUTE_MS);
    expect([asked(world, READINGS).length, failed(world)]).toEqual([3, []]);
  });

  test.each([
    [SCENARIOS['cold-lake'], { tempF: 45, source: 'noaa' }],
    [SCENARIOS['cold-water'], { tempF: expect.closeTo(48.2), source: 'usgs' }],
    [SCENARIOS['no-gauge'], null],
  ])("the water's temperature reaches the view and the cautions: %#", async (scene, expected) => {
    const world = await opened(scene);
    const reading = expected && expect.objectContaining(expected);
    expect([world.view().waterTemp, world.outlook().evidence.coldWater]).toEqual([reading, reading]);
  });
});
