import fc from 'fast-check';

import {
  FEDERAL_RULES,
  secondaryMark,
  sourcesOf,
  STATE_CODES,
  STATE_RULES,
  TOPICS,
} from '../../src/lib/boatingRules/book';
import { pickAfterMove, settleState, whereaboutsOf } from '../../src/lib/boatingRules/settleState';
import { statesByDistance } from '../../src/lib/boatingRules/stateOutlines';

const at = (lat, lon) => ({ lat, lon });
const CINCINNATI_BANK = at(39.11, -84.51);
const COLUMBUS = at(39.96, -83);
const LOUISVILLE_NORTH_BANK = at(38.29, -85.74);
const LEXINGTON = at(38.04, -84.5);
const LONDON = at(51.5, -0.12);

// Model-labeled from the addresses. Any other site is secondary.
const LAW_SITES =
  /^https?:\/\/([\w.]+\.)?(justia\.com|casetext\.com|lexbuild\.dev|lexace\.ai|lawstack\.com|self-law\.org|courtgpt\.ai|legiplex\.com|public\.law|elaws\.us|ecolregs\.com|github\.com\/UniCourt|(flsenate|ilga|sdlegislature|delcode\.delaware|legis\.wisconsin|legislature\.maine|revisor\.mn|townhall\.virginia)\.gov|mainelegislature\.org|(rilin\.state\.ri|legis\.state\.tx)\.us)\//;
const AGENCY_SITES =
  /^https?:\/\/([\w.]+\.)?((fwp\.mt|gfp\.sd|outdoornebraska|mpdc\.dc|wgfd\.wyo|emnrd\.nm|mass|pa)\.gov|dnr\.state\.mn\.us|ncwildlife\.org|wvdnr\.org|issuu\.com\/utahrecreation|nxtbook\.com\/nxtbooks\/nysparks|turley\.com\/CTBoat)\//;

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

  test("every address has the basis of its site, so that no newspaper passes for the law or the state's agency", () => {
    const basisOf = (url) => (LAW_SITES.test(url) && 'law') || (AGENCY_SITES.test(url) && 'agency') || 'secondary';
    const sources = rules.flatMap((rule) => [rule, ...(rule.moreSources ?? [])]);
    expect(sources.filter(({ source, basis }) => basis !== basisOf(source)).map(({ source }) => source)).toEqual([]);
  });

  test('a rule is marked if any of its pages is secondary, as one of unknown basis is', () => {
    const markOf = (basis, ...more) => secondaryMark({ basis, moreSources: more.map((each) => ({ basis: each })) });
    expect([
      markOf('law'),
      markOf('agency', 'law'),
      markOf('blog', 'law'),
      markOf('law', 'agency', 'secondary'),
    ]).toEqual([null, null, 'secondary', 'partlySecondary']);
    expect(secondaryMark(STATE_RULES.WA.lights)).toBe('secondary');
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
    expect(settleState(whereaboutsOf(point), null, null)).toEqual({ code, how });
  });

  test.each([
    ['London', LONDON],
    ['the North Pole', at(90, 0)],
    ['the far side of the globe from Indiana', at(39.77, 93.84)],
  ])('%s has none, whatever was found before', (_name, point) => {
    expect(settleState(whereaboutsOf(point), null, 'IN')).toBeNull();
  });

  test('without a fix, a pick or else the last state stands', () => {
    expect(settleState(null, null, 'OH')).toEqual({ code: 'OH', how: 'last' });
    expect(settleState(null, { code: 'KY', pickedIn: 'OH' }, 'OH')).toEqual({ code: 'KY', how: 'byHand' });
    expect(settleState(null, null, null)).toBeNull();
  });
});

describe('a state picked by hand', () => {
  const kentucky = { code: 'KY', pickedIn: 'OH' };
  const alaska = { code: 'AK', pickedIn: 'OH' };

  test.each([
    ['on the border river', kentucky, CINCINNATI_BANK],
    ['anywhere in the state where it was picked', kentucky, COLUMBUS],
    ["along the picked state's border, in a third state", kentucky, LOUISVILLE_NORTH_BANK],
    ['however far off it is', alaska, COLUMBUS],
    ['just across a border river', alaska, at(39.07, -84.51)],
    ['far out on a lake, where both shores are distant', { code: 'MI', pickedIn: 'IL' }, at(43.03, -87.1)],
    ['abroad, if it was picked abroad', { code: 'ME', pickedIn: null }, LONDON],
  ])('holds %s', (_name, pick, point) => {
    expect(settleState(whereaboutsOf(point), pick, null)).toEqual({ code: pick.code, how: 'byHand' });
    expect(pickAfterMove(pick, whereaboutsOf(point))).toBe(pick);
  });

  test.each([
    ['in another state', alaska, at(39.77, -86.16), 'IN'],
    ['well inside the picked state, so that it does not follow the user home', kentucky, LEXINGTON, 'KY'],
    ['on coming back from abroad', { code: 'ME', pickedIn: null }, COLUMBUS, 'OH'],
  ])('lapses %s', (_name, pick, point, code) => {
    expect(settleState(whereaboutsOf(point), pick, null)).toEqual({ code, how: 'inside' });
    expect(pickAfterMove(pick, whereaboutsOf(point))).toBeNull();
  });

  test('without a fix counts as picked at the first fix', () => {
    expect(pickAfterMove({ code: 'AK' }, whereaboutsOf(COLUMBUS))).toEqual(alaska);
  });

  test('always holds where it was picked', () => {
    const points = fc.record({ lat: fc.integer({ min: 20, max: 55 }), lon: fc.integer({ min: -130, max: -60 }) });
    fc.assert(
      fc.property(points, fc.constantFrom(...STATE_CODES), (point, code) => {
        const here = whereaboutsOf(point);
        expect(settleState(here, pickAfterMove({ code }, here), null)).toEqual({ code, how: 'byHand' });
      }),
      { seed: 1, numRuns: 30 },
    );
  });
});
