import fc from 'fast-check';

import { FEDERAL_RULES, isSecondary, sourcesOf, STATE_CODES, STATE_RULES, TOPICS } from '../../src/lib/rules/book';
import { settleState } from '../../src/lib/rules/settleState';
import { statesByDistance } from '../../src/lib/rules/stateOutlines';

const at = (lat, lon) => ({ lat, lon });
const CINCINNATI_BANK = at(39.11, -84.51);
const COLUMBUS = at(39.96, -83);

describe('the rule book', () => {
  const stateRules = STATE_CODES.flatMap((code) => TOPICS.map((topic) => STATE_RULES[code][topic]));
  const rules = [...FEDERAL_RULES, ...stateRules.filter((rule) => rule !== null)];

  test('each rule has words, a known basis and web addresses for its sources', () => {
    for (const rule of rules) {
      expect(rule.text).toMatch(/\w/);
      expect(['law', 'agency', 'secondary']).toContain(rule.basis);
      for (const url of sourcesOf(rule)) expect(new URL(url).protocol).toMatch(/^https?:$/);
      expect(new Set(sourcesOf(rule)).size).toBe(sourcesOf(rule).length);
    }
  });

  test('all 56 states and territories have rules and an outline', () => {
    expect(STATE_CODES).toHaveLength(56);
    expect(
      statesByDistance(COLUMBUS)
        .map(({ code }) => code)
        .sort(),
    ).toEqual([...STATE_CODES].sort());
  });

  test('a basis that is not known counts as secondary', () => {
    const bases = ['law', 'agency', 'secondary', 'blog'];
    expect(bases.map((basis) => isSecondary({ ...rules[0], basis }))).toEqual([false, false, true, true]);
  });
});

describe('finding the state', () => {
  test.each([
    ['Indianapolis', at(39.77, -86.16), 'IN', 'inside'],
    ['the National Mall', at(38.89, -77.02), 'DC', 'inside'],
    ['Marquette, on the Upper Peninsula', at(46.5, -87.45), 'MI', 'inside'],
    ['Attu, east of the date line', at(52.9, 172.9), 'AK', 'inside'],
    ['Honolulu', at(21.32, -157.83), 'HI', 'inside'],
    ['Caguas', at(18.23, -66.04), 'PR', 'inside'],
    ['St. Croix', at(17.73, -64.78), 'VI', 'inside'],
    ['Guam', at(13.45, 144.76), 'GU', 'inside'],
    ['Saipan', at(15.19, 145.74), 'MP', 'inside'],
    ['the middle of Chesapeake Bay', at(38.5, -76.42), 'MD', 'nearest'],
    ['Lake Michigan, off Milwaukee', at(43.03, -87.6), 'WI', 'nearest'],
    ['the middle of Lake Superior', at(47.6, -87), 'MI', 'nearest'],
    ['the sea off Pago Pago', at(-14.4, -170.65), 'AS', 'nearest'],
    ['Tijuana', at(32.48, -117), 'CA', 'nearest'],
  ])('%s', (_name, point, code, how) => {
    expect(settleState(point, null)).toEqual({ code, how });
  });

  test.each([
    ['London', at(51.5, -0.12)],
    ['the North Pole', at(90, 0)],
    ['the far side of the globe from Indiana', at(39.77, 93.84)],
  ])('%s has none, whatever was found before', (_name, point) => {
    expect(settleState(point, { code: 'IN', byHand: false })).toBeNull();
  });

  test('without a fix, the last state stands', () => {
    expect(settleState(null, { code: 'OH', byHand: false })).toEqual({ code: 'OH', how: 'last' });
    expect(settleState(null, { code: 'KY', byHand: true })).toEqual({ code: 'KY', how: 'byHand' });
    expect(settleState(null, null)).toBeNull();
  });

  test('a state that was only found never outweighs the fix', () => {
    const points = fc.record({ lat: fc.integer({ min: 20, max: 55 }), lon: fc.integer({ min: -130, max: -60 }) });
    fc.assert(
      fc.property(points, fc.constantFrom(...STATE_CODES), (point, code) => {
        expect(settleState(point, { code, byHand: false })).toEqual(settleState(point, null));
      }),
      { seed: 1, numRuns: 30 },
    );
  });
});

describe('a correction', () => {
  const kentucky = { code: 'KY', byHand: true };

  test('holds along the border river, also after a restart', () => {
    expect(settleState(CINCINNATI_BANK, null).code).toBe('OH');
    expect(settleState(CINCINNATI_BANK, kentucky)).toEqual({ code: 'KY', how: 'byHand' });
    expect(settleState(at(38.76, -82.99), kentucky)).toEqual({ code: 'KY', how: 'byHand' });
  });

  test('holds far out on a lake, where both shores are distant', () => {
    expect(settleState(at(43.03, -87.1), { code: 'MI', byHand: true }).how).toBe('byHand');
  });

  test('lapses inland, even in the state that it corrected', () => {
    expect(settleState(COLUMBUS, { ...kentucky, pickedAt: CINCINNATI_BANK })).toEqual({ code: 'OH', how: 'inside' });
  });

  test('to a far state holds only where it was made', () => {
    const alaska = { code: 'AK', byHand: true, pickedAt: COLUMBUS };
    expect(settleState(COLUMBUS, alaska).code).toBe('AK');
    expect(settleState(CINCINNATI_BANK, alaska).code).toBe('OH');
  });
});
