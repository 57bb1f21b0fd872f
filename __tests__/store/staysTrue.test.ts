// Drives the real controller through random days, and checks what the screens read against the world's own record.
// STAYS_TRUE_RUNS sets how many days, and STAYS_TRUE_SEED which.
import fc from 'fast-check';

import { RAMP } from '../../fixtures/scenarios';
import { MINUTE_MS } from '../../src/lib/time/span';
import { NOW } from '../support/badge';
import { DANGERS, FAULTS, placeOf, SPOTS, trueWorld } from '../support/trueWorld';
import { onFakeClock, worldOf } from '../support/world';

const RUNS = Number(process.env.STAYS_TRUE_RUNS ?? 50);
const SEED = Number(process.env.STAYS_TRUE_SEED ?? 10);
const TIMED_RELOAD_MS = 10 * MINUTE_MS + 15_000;

const step = (type, value = fc.constant(null)) => fc.record({ type: fc.constant(type), value });
const anyOf = (...values) => fc.constantFrom(...values);
const danger = anyOf(null, ...Object.keys(DANGERS));
const fault = anyOf(...Object.keys(FAULTS)).chain((name) => {
  const { spoils } = FAULTS[name];
  return fc.record({
    name: fc.constant(name),
    on: fc.oneof(fc.constant(spoils), fc.subarray(spoils, { minLength: 1, maxLength: 2 })),
  });
});
const steps = fc.array(
  fc.oneof(
    { arbitrary: step('change', danger), weight: 2 },
    { arbitrary: step('fail', fc.tuple(fault, anyOf(0, 1, 2, 3))), weight: 5 },
    step('recover'),
    step('moveCell'),
    step('tap', anyOf(1, 3)),
    step('move', fc.nat(SPOTS.length - 1)),
    step('oldFix', fc.nat(SPOTS.length - 1)),
    step('loseFix', anyOf(1, 3, 11)),
    step('goOffline', anyOf(0, 1, 8, 70)),
    step('sleep', anyOf(1, 5, 13, 16, 70)),
    step('setClock', anyOf(-240, -10, 0, 10, 240)),
    step('wait', anyOf(700, 7_000, 11_000, MINUTE_MS, 4 * MINUTE_MS, 13 * MINUTE_MS)),
  ),
  { minLength: 3, maxLength: 12, size: 'max' },
);
const story = fc.record({
  opening: fc.record({ danger, fault: fc.option(fault, { freq: 2 }), spot: fc.nat(SPOTS.length - 1) }),
  steps,
  isSubscriber: fc.boolean(),
  perHost: anyOf(5, Infinity),
  delays: fc.array(fc.integer({ min: 1, max: 600 }), { minLength: 7, maxLength: 7 }),
});

const scripted = (opening, ...played) => ({
  opening: { danger: null, fault: null, spot: 0, ...opening },
  steps: played.map(([type, value]) => ({ type, value })),
  isSubscriber: false,
  perHost: 5,
  delays: [200],
});
// Chance seldom pairs a danger with the fault that hides it, so every pair is played first.
const PAIRS = Object.entries(DANGERS).flatMap(([name, { sentIn }]) =>
  Object.entries(FAULTS).flatMap(([faultName, { spoils }]) => {
    if (faultName === 'invalidPoint') return scripted({ danger: name, fault: { name: faultName, on: ['probes'] } });
    const failing = ['fail', [{ name: faultName, on: [sentIn] }, 3]];
    const spots = spoils.includes(sentIn) ? [0, ...(sentIn === 'waterGrid' ? [2] : [])] : [];
    return spots.map((spot) => scripted({ danger: name, spot }, failing));
  }),
);
const slowFeed = ['fail', [{ name: 'slow', on: ['waterAlerts'] }, 2]];
const EXAMPLES = [...PAIRS, scripted({}, slowFeed, ['change', 'landWarning'], ['tap', 1], ['wait', MINUTE_MS])];

onFakeClock();

async function play({ opening, steps: played, isSubscriber, perHost, delays }, tally) {
  jest.clearAllTimers();
  jest.setSystemTime(NOW);
  let [clockErrorMs, isAsleep, isOnline, wasCutOff] = [0, false, true, false];
  const now = () => Date.now() - clockErrorMs;
  const truth = Object.assign(trueWorld(now), { danger: opening.danger, fault: opening.fault });
  /** The count of requests when each thing last happened. */
  const since = { change: 0, move: 0, leavingTheArea: 0, interruption: 0 };
  /** The phone's last word of where it is. A move that it did not report is not the app's fault. */
  let place = null;
  const violations = new Set();
  const app = worldOf(RAMP, {
    point: SPOTS[opening.spot],
    perHost,
    isSubscriber,
    watches: false,
    fixDelayMs: delays[0],
    override: (request) => {
      if (!isOnline) return 'abort';
      const reply = request.part ? truth.reply(request, place) : {};
      return reply === 'abort' ? reply : { ...reply, delayMs: reply.delayMs ?? delays[truth.asked % delays.length] };
    },
  });

  function watch() {
    const { fix, locationProblem } = app.state();
    const shown = app.badge();
    const reported = fix && placeOf(fix.point);
    if (reported !== null && reported !== place) {
      if (reported !== placeOf(app.point)) violations.add('An old position was taken for the present one');
      if ([place, reported].includes('town')) since.leavingTheArea = truth.asked;
      [place, since.move] = [reported, truth.asked];
    }
    const isCutOff = shown === 'offline' || locationProblem !== null;
    if (isCutOff && !wasCutOff) since.interruption = truth.asked;
    wasCutOff = isCutOff;
    if (isAsleep) return;

    const from = (subject) => Math.max(since.change, /grid/i.test(subject) ? since.move : since.leavingTheArea);
    const isKnown = clockErrorMs === 0 && truth.isRedAt(place) && truth.isDangerKnown(from);
    if (isKnown && truth.fault !== null) tally.held += 1;
    if (!shown.startsWith('Green')) return;
    if (isKnown) violations.add(`Green after ${truth.danger} was sent`);
    const isSaved = app.outlook().saved !== null;
    tally[isSaved ? 'savedGreens' : 'greens'] += 1;
    // A saved badge has only the phone's clock to go by.
    if (isSaved && since.clock !== undefined) return;
    const fresh = truth.told.filter(
      ({ sentAt, order, place: about }) =>
        about === place &&
        now() - sentAt <= (isSaved ? 60 : 15) * MINUTE_MS &&
        (isSaved || order >= since.interruption),
    );
    for (const subject of place === 'boat' ? ['waterGrid', 'waterAlerts'] : ['grid', 'landAlerts']) {
      if (!fresh.some((reply) => reply.subject === subject)) violations.add(`Green without a fresh ${subject}`);
    }
  }
  app.controller.store.subscribe(watch);

  const act = {
    change: (next) => {
      truth.change(next);
      since.change = truth.asked;
    },
    fail: ([how, taps]) => {
      truth.fault = how;
      return act.tap(taps);
    },
    recover: () => void (truth.fault = null),
    moveCell: truth.moveCell,
    tap: async (times) => {
      for (let tap = 0; tap < times; tap += 1) {
        void app.controller.reload(true);
        await act.wait(1_300);
      }
    },
    move: (index) => app.moveTo(SPOTS[index]),
    oldFix: (index) => app.watchers.forEach((on) => on({ point: SPOTS[index], time: Date.now() - 180 * MINUTE_MS })),
    loseFix: async (minutes) => {
      app.problem = 'noFix';
      await act.wait(minutes * MINUTE_MS);
      await act.tap(1);
      app.problem = null;
    },
    goOffline: async (minutes) => {
      app.controller.setOnline((isOnline = false));
      await act.wait(minutes * MINUTE_MS + 700);
      app.controller.setOnline((isOnline = true));
    },
    sleep: (minutes) => {
      app.controller.setActive(false);
      isAsleep = true;
      jest.setSystemTime(Date.now() + minutes * MINUTE_MS);
      if (minutes > 2) since.interruption = truth.asked;
      app.controller.setActive(true);
      isAsleep = false;
    },
    setClock: async (minutes) => {
      if (minutes * MINUTE_MS === clockErrorMs) return;
      jest.setSystemTime(now() + minutes * MINUTE_MS);
      clockErrorMs = minutes * MINUTE_MS;
      // The app sees the new time at the next turn of a minute.
      since.change = since.clock = Infinity;
      await act.wait(MINUTE_MS);
      since.change = truth.asked;
    },
    wait: async (ms) => {
      for (let left = ms; left > 0; left -= 30_000) {
        await app.pass(Math.min(left, 30_000));
        watch();
      }
    },
  };
  app.start();
  await act.wait(2_000);
  for (const { type, value } of played) {
    await act[type](value);
    await act.wait(50);
  }

  // From here on NWS is well, and the user does nothing.
  act.recover();
  await act.setClock(0);
  await act.wait(TIMED_RELOAD_MS + MINUTE_MS);
  if (truth.isRedAt(place) && !app.badge().startsWith('Red')) violations.add(`${truth.danger} is never found`);
  // An advisory runs out at the second check without it.
  act.change(null);
  await act.wait(2 * TIMED_RELOAD_MS);
  if (!app.badge().startsWith('Green')) violations.add(`Stuck at ${app.badge()}`);
  app.stop();
  expect([...violations]).toEqual([]);
}

test(
  'bad news is never followed by Green, Green rests on fresh checks, and the badge is never stuck',
  async () => {
    const tally = { greens: 0, savedGreens: 0, held: 0 };
    await fc.assert(
      fc.asyncProperty(story, (each) => play(each, tally)),
      { seed: SEED, numRuns: EXAMPLES.length + RUNS, examples: EXAMPLES.map((each) => [each]) },
    );
    expect(Math.min(...Object.values(tally))).toBeGreaterThan(RUNS / 2);
  },
  (EXAMPLES.length + RUNS) * 4000,
);
