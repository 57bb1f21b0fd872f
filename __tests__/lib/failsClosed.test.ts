import fc from 'fast-check';

import { levelWord } from '../../src/features/badge/phrases';
import { judgeDay } from '../../src/lib/badge/day';
import { EMPTY_SLOT } from '../../src/lib/loading/slot';
import { HOUR_MS, MINUTE_MS, nextHour } from '../../src/lib/time/span';
import { SYSTEMS } from '../../src/lib/units/convert';
import { advisory, card, outlook, SEATTLE } from '../support/badge';

const RANK = { green: 0, yellow: 1, red: 2 };
const PLACES = [
  SEATTLE,
  { point: { lat: 25.82, lon: -80.28 }, zone: 'America/New_York' },
  { point: { lat: 13.45, lon: 144.75 }, zone: 'Pacific/Guam' },
  { point: { lat: 71.29, lon: -156.79 }, zone: 'America/Anchorage' },
];
const EVENTS = ['Small Craft Advisory', 'Gale Warning', 'Heat Advisory', 'Freeze Warning', 'Blue Alert', 'New Name'];

const whole = (min, max) => fc.noBias(fc.integer({ min, max }));
const hours = fc.record({ from: whole(-3, 30), length: whole(1, 8) });
const values = fc.record(
  {
    windMph: whole(0, 17),
    gustMph: whole(0, 22),
    tempF: whole(36, 80),
    precipPct: whole(0, 60),
    skyPct: whole(0, 100),
  },
  { requiredKeys: [] },
);
const alert = fc.record({ event: fc.constantFrom(...EVENTS), hours, hasEnd: fc.boolean() });
const day = fc.record({
  place: fc.constantFrom(...PLACES),
  now: whole(0, 365 * 24 * 60).map((minute) => Date.UTC(2027, 0, 1) + minute * MINUTE_MS),
  spells: fc.array(fc.record({ hours, values }), { maxLength: 3 }),
  alerts: fc.array(alert, { maxLength: 2 }),
});

function spanOf(now, { from, length }) {
  const start = nextHour(now) + from * HOUR_MS;
  return { start, end: start + length * HOUR_MS };
}

function given({ place, now, spells, alerts }) {
  const listed = alerts.map((each, index) => {
    const { start, end } = spanOf(now, each.hours);
    return advisory(each.event, { id: String(index), start, ends: each.hasEnd ? end : null, expires: start });
  });
  return { place, now, listed, weather: spells.map((each) => ({ ...each.values, ...spanOf(now, each.hours) })) };
}

/** Today's colour and tomorrow's. */
function levels(inputs) {
  const { state, today, evidence } = outlook(inputs);
  return state === 'judged' ? [today.level, judgeDay(evidence, 1).level] : [null, null];
}

function expectNoBetter(after, before) {
  const [was, is] = [levels(before), levels(after)];
  is.forEach((level, index) => expect(RANK[level]).toBeGreaterThanOrEqual(RANK[was[index]]));
}

const check = (...property) => fc.assert(fc.property(...property), { seed: 3, numRuns: 200 });

test('the days drawn for these properties are of every colour', () => {
  const drawn = fc.sample(day, { seed: 3, numRuns: 200 }).map((each) => levels(given(each))[0]);
  for (const level of Object.keys(RANK)) expect(drawn.filter((each) => each === level).length).toBeGreaterThan(30);
});

test('worse weather never improves the colour', () => {
  const WORSE = { windMph: 1, gustMph: 1, precipPct: 1, tempF: -1, skyPct: -1 };
  check(day, hours, fc.constantFrom(...Object.keys(WORSE)), whole(1, 10), (drawn, when, name, step) => {
    const before = given(drawn);
    const { start, end } = spanOf(drawn.now, when);
    const layer = outlook(before).evidence.forecast[name].map((entry) =>
      entry.start >= start && entry.end <= end ? { ...entry, value: entry.value + WORSE[name] * step } : entry,
    );
    expectNoBetter({ ...before, grid: { [name]: layer } }, before);
  });
});

test('one more advisory never improves the colour', () => {
  check(day, alert, (drawn, extra) =>
    expectNoBetter(given({ ...drawn, alerts: [extra, ...drawn.alerts] }), given(drawn)),
  );
});

test('measured wind never improves the colour', () => {
  check(day, whole(0, 20), whole(0, 25), (drawn, windMph, gustMph) =>
    expectNoBetter({ ...given(drawn), station: { windMph, gustMph } }, given(drawn)),
  );
});

describe('removing data never turns Yellow or Red to Green', () => {
  function expectNoNewGreen(after, before) {
    const was = levels(before);
    expect(levels(after).filter((level, index) => level === 'green' && was[index] !== 'green')).toEqual([]);
  }

  // Precipitation is left out: without it, the colour stands on the other rules.
  test.each(['windMph', 'gustMph', 'tempF', 'skyPct'])('from some or all hours of %s', (name) => {
    check(day, fc.oneof(hours, fc.constant({ from: -3, length: 72 })), (drawn, when) => {
      const removed = { hours: when, values: { [name]: null } };
      expectNoNewGreen(given({ ...drawn, spells: [...drawn.spells, removed] }), given(drawn));
    });
  });

  test('as a whole source, however it went missing, for anyone', () => {
    const missing = fc.record({ failure: fc.constantFrom(null, 'timeout', 'malformed'), pending: fc.boolean() });
    const viewer = fc.record({ keepsSaved: fc.boolean(), isOnline: fc.boolean() });
    check(day, fc.constantFrom('forecast', 'advisories'), missing, viewer, (drawn, source, slot, who) => {
      expect(levels({ ...given(drawn), viewer: who, slots: { [source]: { ...EMPTY_SLOT, ...slot } } })).not.toContain(
        'green',
      );
    });
  });
});

test('the units never change the colour', () => {
  check(day, fc.record({ system: fc.constantFrom(...SYSTEMS), windInKnots: fc.boolean() }), (drawn, units) => {
    expect(card({ ...given(drawn), units }).word).toBe(levelWord(levels(given(drawn))[0]));
  });
});
