// Drives the real controller through random days against a changing world. STAYS_TRUE_RUNS sets how many.
import fc from 'fast-check';

import { problem } from '../../fixtures/nws';
import { RAMP } from '../../fixtures/scenarios';
import { milesBetween } from '../../src/lib/geo/point';
import { MINUTE_MS } from '../../src/lib/time/span';
import { NOW } from '../support/badge';
import { onFakeClock, worldOf } from '../support/world';

const RUNS = Number(process.env.STAYS_TRUE_RUNS ?? 150);
const RANK = { Green: 0, Yellow: 1, Red: 2 };
const PARTS = ['points', 'grid', 'waterGrid', 'alerts', 'marineAlerts', 'stations'];
const FAULTS = {
  refuse: problem(403, 'Forbidden'),
  down: problem(500, 'Problem'),
  hang: { delayMs: 60_000 },
  cut: 'abort',
};
// The shoreline is at -122.34: two spots on the ramp, a boat, a ramp 1.4 mi along, and a town 20 mi inland.
const SPOTS = [
  { lat: 47.603, lon: -122.33 },
  { lat: 47.603, lon: -122.336 },
  { lat: 47.603, lon: -122.355 },
  { lat: 47.583, lon: -122.336 },
  { lat: 47.53, lon: -121.9 },
];

const CONDITIONS = [
  {},
  { alerts: [{ event: 'Severe Thunderstorm Warning', on: 'land' }] },
  { alerts: [{ event: 'Small Craft Advisory', on: 'water' }] },
  { weather: () => ({ windMph: 12 }) },
  { waterWeather: () => ({ gustMph: 25 }) },
  { station: { windMph: 10, gustMph: 28, minutesOld: 5 } },
];

const step = (type, value) => fc.record({ type: fc.constant(type), value });
const anyOf = (...values) => fc.constantFrom(...values);
const conditions = fc.oneof(fc.constant(0), fc.nat(CONDITIONS.length - 1));
const steps = fc.array(
  fc.oneof(
    step('world', conditions),
    step(
      'fail',
      fc.tuple(
        fc.oneof(fc.constant(PARTS), fc.subarray(PARTS, { minLength: 1, maxLength: 2 })),
        anyOf(...Object.keys(FAULTS)),
      ),
    ),
    step('recover', fc.constant(null)),
    step('retry', anyOf('forecast', 'advisories')),
    step('move', fc.nat(SPOTS.length - 1)),
    step('fix', anyOf('noFix', 'noFix', null)),
    step('online', fc.boolean()),
    step('sleep', anyOf(1, 5, 14, 16, 40, 70)),
    step('jump', anyOf(-240, -10, 10, 240)),
    step('wait', anyOf(100, 700, 7_000, 11_000)),
    step(
      'wait',
      anyOf(1, 4, 13, 40).map((minutes) => minutes * MINUTE_MS),
    ),
  ),
  { minLength: 3, maxLength: 14, size: 'max' },
);
const story = fc.record({
  steps,
  ending: conditions,
  isSubscriber: fc.boolean(),
  perHost: anyOf(5, Infinity),
  delays: fc.array(fc.integer({ min: 1, max: 600 }), { minLength: 7, maxLength: 7 }),
});

onFakeClock();

async function play({ steps: played, ending, isSubscriber, perHost, delays }, tally) {
  jest.clearAllTimers();
  jest.setSystemTime(NOW);
  let [sent, sleptMs, isAsleep, isOnline, failing] = [0, 0, false, true, [[], 'down']];
  // Unlike the phone's clock, this never jumps.
  const trueTime = () => performance.now() + sleptMs;
  const goodReplies = [];
  const violations = [];
  const world = worldOf(RAMP, {
    perHost,
    isSubscriber,
    watches: false,
    fixDelayMs: delays[0],
    override: ({ part }) => {
      if (!isOnline) return 'abort';
      if (failing[0].includes(part)) return FAULTS[failing[1]];
      const delayMs = delays[sent++ % delays.length];
      const reply = { part, near: world.point, clock: Date.now(), time: trueTime() };
      setTimeout(() => goodReplies.push(reply), delayMs);
      return { delayMs };
    },
  });

  /** From the network's own record, not the controller's. */
  function watchForGreen() {
    if (isAsleep || !world.badge().startsWith('Green')) return;
    const isSaved = world.outlook().saved !== null;
    tally[isSaved ? 'savedGreens' : 'greens'] += 1;
    const isFresh = ({ time, clock }) =>
      trueTime() - time <= (isSaved ? 60 : 15) * MINUTE_MS ||
      (isSaved && Math.abs(Date.now() - clock) <= 60 * MINUTE_MS);
    const { point } = world.state().fix;
    const passed = goodReplies
      .filter((reply) => isFresh(reply) && milesBetween(reply.near, point) < 2)
      .map(({ part }) => part);
    const isInland = point.lon > -122;
    const needed = [
      'grid',
      'alerts',
      ...(isInland ? [] : ['waterGrid']),
      ...(isInland || world.view().site.isMarine ? [] : ['marineAlerts']),
    ];
    violations.push(...needed.filter((part) => !passed.includes(part)));
  }
  world.controller.store.subscribe(watchForGreen);

  const act = {
    world: (index) => void (world.scene = { ...RAMP, ...CONDITIONS[index] }),
    fail: (how) => void (failing = how),
    recover: () => void (failing = [[], 'down']),
    retry: (source) => world.controller.retry(source),
    move: (index) => world.moveTo(SPOTS[index]),
    fix: (trouble) => void (world.problem = trouble),
    online: (value) => world.controller.setOnline((isOnline = value)),
    jump: (minutes) => jest.setSystemTime(Date.now() + minutes * MINUTE_MS),
    wait: async (ms) => {
      for (let left = ms; left > 0; left -= 20_000) {
        await world.pass(Math.min(left, 20_000));
        watchForGreen();
      }
    },
    sleep: (minutes) => {
      world.controller.setActive(false);
      isAsleep = true;
      sleptMs += minutes * MINUTE_MS;
      act.jump(minutes);
      world.controller.setActive(true);
      isAsleep = false;
    },
  };
  await world.load();
  for (const { type, value } of played) {
    await act[type](value);
    await act.wait(50);
  }
  expect(violations).toEqual([]);

  // All is mended at once, with nothing to tell the app but the user's retry.
  [isOnline, world.problem] = [true, null];
  act.recover();
  act.world(ending);
  // A retry within a second of a reload's start is taken for a double tap, and joins it.
  await act.wait(1_001);
  const retried = async () => {
    act.retry('forecast');
    return world.settle();
  };
  const [once, twice] = [await retried(), await retried()];
  world.stop();
  const fresh = await worldOf(world.scene, { point: world.point, watches: false }).load();
  expect(RANK[once.split(':')[0]]).toBeGreaterThanOrEqual(RANK[fresh.split(':')[0]]);
  expect([twice, violations]).toEqual([fresh, []]);
}

test(
  'Green rests on fresh checks, one retry is no better than a fresh start, and two are the same',
  async () => {
    const tally = { greens: 0, savedGreens: 0 };
    await fc.assert(
      fc.asyncProperty(story, (each) => play(each, tally)),
      { seed: 10, numRuns: RUNS },
    );
    expect(Math.min(tally.greens, tally.savedGreens)).toBeGreaterThan(RUNS);
  },
  RUNS * 4000,
);
