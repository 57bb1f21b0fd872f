import fc from 'fast-check';
import { getPosition } from 'suncalc';

import { summarize, summarizeDay } from '../../src/features/badge/summary';
import { judgeDay } from '../../src/lib/badge/day';
import { levelFor, MEASURES, RULES, shownAmount } from '../../src/lib/badge/rules';
import { windowOf } from '../../src/lib/badge/timing';
import { HOUR_MS, MINUTE_MS, nextHour, overlaps } from '../../src/lib/time/span';
import { SYSTEMS } from '../../src/lib/units/convert';
import { alertOf, AWAITED, localOf, outlook, SEATTLE } from '../support/badge';

const RANK = { green: 0, yellow: 1, red: 2 };
const PLACES = [
  SEATTLE,
  { point: { lat: 25.82, lon: -80.28 }, timeZone: 'America/New_York' },
  { point: { lat: 13.45, lon: 144.75 }, timeZone: 'Pacific/Guam' },
  { point: { lat: 71.29, lon: -156.79 }, timeZone: 'America/Anchorage' },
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
    thunder: fc.constantFrom('chance', null, null),
    fog: fc.constantFrom(true, false, false),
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
    return alertOf(each.event, { id: String(index), start, ends: each.hasEnd ? end : null, expires: start });
  });
  return { place, now, listed, weather: spells.map((each) => ({ ...each.values, ...spanOf(now, each.hours) })) };
}

/** Today's color and tomorrow's. */
function levels(inputs) {
  const { state, today, evidence } = outlook(inputs);
  return state === 'judged' ? [today.level, judgeDay(evidence, 1).level] : [null, null];
}

function expectNoBetter(after, before) {
  const [was, is] = [levels(before), levels(after)];
  is.forEach((level, index) => expect(RANK[level]).toBeGreaterThanOrEqual(RANK[was[index]]));
}

const check = (...property) => fc.assert(fc.property(...property), { seed: 3, numRuns: 200 });

test('the days drawn for these properties are of every color', () => {
  const drawn = fc.sample(day, { seed: 3, numRuns: 200 }).map((each) => levels(given(each))[0]);
  for (const level of Object.keys(RANK)) expect(drawn.filter((each) => each === level).length).toBeGreaterThan(30);
});

test('worse weather never improves the color', () => {
  const WORSE = { windMph: 1, gustMph: 1, precipPct: 1, tempF: -1, skyPct: -1 };
  check(day, hours, fc.constantFrom(...Object.keys(WORSE)), whole(1, 10), (drawn, when, name, step) => {
    const before = given(drawn);
    const { start, end } = spanOf(drawn.now, when);
    const layer = outlook(before).evidence.own.forecast[name].map((entry) =>
      entry.start >= start && entry.end <= end ? { ...entry, value: entry.value + WORSE[name] * step } : entry,
    );
    expectNoBetter({ ...before, grid: { [name]: layer } }, before);
  });
});

test('one more advisory never improves the color', () => {
  check(day, alert, (drawn, extra) =>
    expectNoBetter(given({ ...drawn, alerts: [extra, ...drawn.alerts] }), given(drawn)),
  );
});

test('measured wind never improves the color', () => {
  check(day, whole(0, 20), whole(0, 25), (drawn, windMph, gustMph) =>
    expectNoBetter({ ...given(drawn), station: { windMph, gustMph } }, given(drawn)),
  );
});

describe('removing data never turns Yellow or Red to Green', () => {
  function expectNoNewGreen(after, before) {
    const was = levels(before);
    expect(levels(after).filter((level, index) => level === 'green' && was[index] !== 'green')).toEqual([]);
  }

  // Precipitation is left out: without it, the color stands on the other rules.
  test.each(['windMph', 'gustMph', 'tempF', 'skyPct'])('from some or all hours of %s', (name) => {
    check(day, fc.oneof(hours, fc.constant({ from: -3, length: 72 })), (drawn, when) => {
      const removed = { hours: when, values: { [name]: null } };
      expectNoNewGreen(given({ ...drawn, spells: [...drawn.spells, removed] }), given(drawn));
    });
  });

  test('as a whole source, however it went missing, for anyone', () => {
    const missing = fc.record({ failure: fc.constantFrom(null, { cause: 'timeout' }), pending: fc.boolean() });
    const source = fc.constantFrom('forecast', 'advisories', 'otherSide');
    check(day, source, missing, fc.tuple(fc.boolean(), fc.boolean()), (drawn, name, slot, [isSubscriber, isOnline]) => {
      const slots = { [name]: { ...AWAITED, ...slot } };
      expect(levels({ ...given(drawn), otherSide: {}, isSubscriber, state: { isOnline }, slots })).not.toContain(
        'green',
      );
    });
  });
});

describe('with a cell across the shoreline', () => {
  const withWater = (drawn, spells) => ({ ...given(drawn), otherSide: given({ ...drawn, spells }).weather });
  const spells = fc.array(fc.record({ hours, values }), { maxLength: 2 });

  test('it never improves the color, nor does a worse forecast for it', () => {
    check(day, spells, whole(1, 10), (drawn, water, step) => {
      const worse = water.map((each) => {
        const { windMph, gustMph } = each.values;
        const raised = {
          ...(windMph !== undefined && { windMph: windMph + step }),
          ...(gustMph !== undefined && { gustMph: gustMph + step }),
        };
        return { ...each, values: { ...each.values, ...raised } };
      });
      expectNoBetter(withWater(drawn, water), given(drawn));
      expectNoBetter(withWater(drawn, worse), withWater(drawn, water));
    });
  });

  test('its failure never leaves a Green, whatever it last said', () => {
    check(day, spells, (drawn, water) => {
      expect(
        levels({ ...withWater(drawn, water), slots: { otherSide: { failure: { cause: 'refused' } } } }),
      ).not.toContain('green');
    });
  });
});

describe('a window', () => {
  const aDay = fc.tuple(day, whole(0, 1), fc.constantFrom(6, 6, 12)).map(([drawn, ahead, windMph]) => {
    const inputs = given(drawn);
    const { evidence } = outlook({ ...inputs, weather: [{ windMph }, ...inputs.weather] });
    const judged = judgeDay(evidence, ahead);
    const { thunder, fog } = evidence.own.forecast;
    const isClear = (hour) => ![...thunder, ...fog].some((each) => overlaps(each, hour));
    // The sun's upper edge, with a minute's slack for rounding.
    const isLit = (instant) =>
      getPosition(new Date(instant), drawn.place.point.lat, drawn.place.point.lon).altitude > -1.2;
    return { judged, evidence, window: windowOf(judged, evidence), isClear, isLit };
  });

  test('is drawn of every kind', () => {
    const kinds = fc.sample(aDay, { seed: 3, numRuns: 200 }).map(({ window }) => window?.kind);
    expect(new Set(kinds)).toEqual(new Set([undefined, 'green', 'yellow', 'best']));
  });

  test('never holds a worse hour than it names, nor thunder, fog or darkness', () => {
    check(aDay, ({ judged, window, isClear, isLit }) => {
      for (const span of window?.spans ?? []) {
        const inside = judged.hours.filter((hour) => overlaps(hour, span));
        const worst = RANK[window.kind === 'best' ? judged.level : window.kind];
        expect(inside.filter((hour) => RANK[hour.level] > worst || !isClear(hour))).toEqual([]);
        expect([inside[0].start <= span.start, inside.at(-1).end >= span.end]).toEqual([true, true]);
        expect([span.start, ...inside.slice(1).map(({ start }) => start), span.end].every(isLit)).toBe(true);
      }
    });
  });

  test('is Green whenever two clear Green hours of full daylight run together', () => {
    check(aDay, ({ judged: { hours: each, level, light }, window, isClear }) => {
      const isGood = (hour) =>
        hour?.level === 'green' &&
        isClear(hour) &&
        hour.end - hour.start === HOUR_MS &&
        light.some(({ start, end }) => start <= hour.start && hour.end <= end);
      if (level !== 'green' && each.some((hour, index) => isGood(hour) && isGood(each[index + 1])))
        expect(window.kind).toBe('green');
    });
  });
});

test("the card, the day's summary and its hours always agree", () => {
  check(day, (drawn) => {
    const shown = outlook(given(drawn));
    const [local, today] = [localOf(drawn), judgeDay(shown.evidence, 0)];
    expect(summarizeDay(today, shown.evidence, local)).toEqual(summarize(shown, local));
    expect(Math.max(...today.hours.map(({ level }) => RANK[level]))).toBe(RANK[summarize(shown, local).level]);
  });
});

test.each(SYSTEMS.flatMap((system) => [true, false].map((windInKnots) => ({ system, windInKnots }))))(
  "in %j, every value shown lies on its own color's side of the limits shown",
  (units) => {
    for (const measure of MEASURES) {
      const { worse, yellow, red } = RULES[measure];
      const shown = (value) => shownAmount(measure, value, units).value;
      for (let value = 0; value <= 100; value += 1) {
        const isPast = (limit) => limit !== null && shown(value) >= shown(limit) === (worse === 'higher');
        const read = ['green', 'yellow', 'red'][Number(isPast(yellow)) + Number(isPast(red))];
        expect([measure, value, read]).toEqual([measure, value, levelFor(measure, value)]);
      }
    }
  },
);
