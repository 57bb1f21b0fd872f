import { canRetry, advisoriesOnCard } from '../../../src/features/badge/summary';
import { judgeDay } from '../../../src/lib/badge/day';
import { pointAt } from '../../../src/lib/geo/point';
import { statusOf } from '../../../src/lib/loading/slot';
import { MINUTE_MS } from '../../../src/lib/time/span';
import {
  alertReportOf,
  alertOf,
  at,
  AWAITED,
  badge,
  card,
  DOWN,
  failed,
  GREEN,
  LATE,
  loaded,
  NO_WIND,
  NOW,
  otherSideOf,
  outlook,
  REFUSED,
  SEATTLE,
  spell,
  UNCHECKED,
} from '../../support/badge';

const YELLOW = { windMph: 12 };
const RED = { gustMph: 25 };
const NO_WATER_WIND = 'Yellow: Wind on the water unavailable';
const smallCraft = [alertOf('Small Craft Advisory')];
const ago = (minutes, ms = 0) => NOW - minutes * MINUTE_MS - ms;
const all = (slot) => ({ forecast: slot, otherSide: slot, advisories: slot });
const fixAt = (miles, bearing) => ({ fix: { point: pointAt(SEATTLE.point, miles, bearing), isVague: false } });

describe('how a source stands', () => {
  const good = loaded('value', ago(5));
  const unreachable = { ...good, failure: { cause: 'unreachable' } };

  test.each([
    ['never loaded', AWAITED, {}, { state: 'loading' }],
    ['partly loaded', { ...AWAITED, value: 'part' }, {}, { state: 'loading' }],
    ['loaded', good, {}, { state: 'live', value: 'value', loadedAt: ago(5) }],
    ['loaded as nothing', loaded(null), {}, { state: 'live', value: null }],
    ['reloading', { ...good, pending: true }, {}, { state: 'live' }],
    ['failed', { ...good, ...REFUSED }, {}, { state: 'failed', ...REFUSED }],
    ['failed, and being retried', { ...good, ...REFUSED, pending: true }, {}, { state: 'failed' }],
    [
      'failed, for a subscriber',
      { ...good, ...REFUSED },
      { isSubscriber: true },
      { state: 'saved', because: 'sourceDown' },
    ],
    ['failed with nothing saved', failed('refused'), { isSubscriber: true }, { state: 'failed' }],
    [
      'offline',
      { ...good, pending: true },
      { isOffline: true },
      { state: 'failed', failure: { cause: 'unreachable' } },
    ],
    [
      'offline, for a subscriber',
      good,
      { isOffline: true, isSubscriber: true },
      { state: 'saved', because: 'offline' },
    ],
    ['out of reach alone', unreachable, {}, { state: 'failed' }],
    ['reconnecting', { ...unreachable, pending: true }, {}, { state: 'loading' }],
    [
      'reconnecting, for a subscriber',
      { ...unreachable, pending: true },
      { isSubscriber: true },
      { state: 'saved', because: 'offline' },
    ],
  ])('%s', (_name, slot, viewer, expected) => {
    expect(statusOf(slot, { now: NOW, isOffline: false, isSubscriber: false, ...viewer })).toMatchObject(expected);
  });
});

describe('a first load', () => {
  test.each([
    ['nothing', { slots: all(AWAITED) }, 'checking'],
    ['a Red advisory, before the wind', { listed: smallCraft, slots: { forecast: AWAITED } }, 'checking'],
    ['a calm grid', { slots: { advisories: AWAITED } }, 'checking'],
    ['a calm grid and no advisories', { slots: { otherSide: AWAITED } }, 'checking'],
    ['all but a far cell', { otherSide: {}, shoreMi: 2, slots: { otherSide: { pending: true } } }, 'checking'],
    ['a Yellow grid', { weather: YELLOW, slots: { advisories: AWAITED } }, 'checking'],
    ['a Red grid', { weather: RED, slots: { advisories: AWAITED, otherSide: AWAITED } }, 'Red: Gusts 25 mph'],
    ['a grid without wind', { weather: { windMph: null }, slots: { otherSide: AWAITED } }, 'checking'],
    ['all but the station and the water', { slots: { station: AWAITED, water: AWAITED, tides: AWAITED } }, GREEN],
  ])('with %s in', (_name, given, expected) => {
    expect(badge(given)).toBe(expected);
  });

  test('an early Red says that more is coming, offers no retry, and no hour or later day is Green yet', () => {
    const given = { weather: spell(9, 10, RED), slots: { advisories: AWAITED } };
    const { today, evidence } = outlook(given);
    expect([today.hours.at(-1).level, judgeDay(evidence, 1).level]).toEqual(['yellow', 'yellow']);
    expect([card(given).gaps, canRetry(outlook(given))]).toEqual([['Still checking for more'], false]);
  });

  test('advisories show while the badge waits', () => {
    const listed = [alertOf('Heat Advisory')];
    const waiting = { state: 'checking', advisories: [{ event: 'Heat Advisory' }] };
    expect(outlook({ listed, slots: { forecast: AWAITED } })).toMatchObject(waiting);
    expect(outlook({ listed, slots: { advisories: { pending: true } } })).toMatchObject(waiting);
  });

  test.each(['forecast', 'advisories', 'otherSide'])(
    '"Checked" is the time of the %s when that is the oldest',
    (source) => {
      expect(outlook({ otherSide: {}, slots: { [source]: { loadedAt: ago(5) } } })).toMatchObject({
        saved: null,
        checkedAt: ago(5),
      });
    },
  );
});

describe('no forecast', () => {
  test.each([
    ['refused', DOWN, true],
    ['timeout', LATE, true],
    ['noGrid', 'Insufficient data: The National Weather Service has no forecast for this spot', true],
    ['outsideCoverage', 'Insufficient data: Outside National Weather Service coverage', false],
  ])('%s is gray, with its cause', (cause, expected, hasRetry) => {
    const given = { slots: { forecast: failed(cause), advisories: AWAITED } };
    expect([badge(given), canRetry(outlook(given))]).toEqual([expected, hasRetry]);
  });

  test('a failed reload is gray for a free user, and stays so while it is retried', () => {
    expect(badge({ slots: { forecast: REFUSED } })).toBe(DOWN);
    expect(badge({ slots: { forecast: { ...REFUSED, pending: true } } })).toBe(DOWN);
  });

  test.each([
    ['down', { slots: { forecast: failed('refused') } }],
    ['without wind', { weather: { windMph: null } }],
  ])('when the forecast is %s, the gray card names each Red advisory', (_name, given) => {
    const shown = outlook({ ...given, listed: [...smallCraft, alertOf('Gale Warning', { start: at(50) })] });
    expect(advisoriesOnCard(shown, NOW).map(({ event }) => event)).toEqual(['Small Craft Advisory', 'Gale Warning']);
    expect(canRetry(shown)).toBe(true);
  });
});

describe('advisories not checked', () => {
  test.each([
    ['at all', { slots: { advisories: failed('timeout') } }, UNCHECKED],
    ['since a good check a moment ago', { slots: { advisories: REFUSED } }, UNCHECKED],
    [
      'since a good check a moment ago, for a subscriber',
      { isSubscriber: true, slots: { advisories: REFUSED } },
      UNCHECKED,
    ],
    ['but seen before', { listed: smallCraft, slots: { advisories: REFUSED } }, 'Red: Small Craft Advisory'],
  ])('%s', (_name, given, expected) => {
    expect([badge(given), canRetry(outlook(given))]).toEqual([expected, true]);
  });

  test.each([YELLOW, RED])('is said when %j leads', (weather) => {
    expect(card({ weather, slots: { advisories: failed('refused') } }).gaps).toEqual(['Advisories unavailable']);
  });
});

describe('the other side of the shoreline', () => {
  test.each([
    [
      'a windy lake beside a calm ramp',
      { otherSide: { windMph: 16 } },
      'Red: Wind 16 mph',
      'Red now, for the rest of today, on the water',
    ],
    ['its gusts', { otherSide: spell(12, 14, RED) }, 'Red: Gusts 25 mph', 'Red from noon until 2 pm, on the water'],
    [
      'a little more wind there',
      { otherSide: { windMph: 9 } },
      'Green: Wind up to 9 mph',
      'Rest of today, on the water',
    ],
    ['the same wind there', { otherSide: {} }, GREEN, 'Rest of today'],
    ['a calm there', { weather: YELLOW, otherSide: {} }, 'Yellow: Wind 12 mph', 'Yellow now, for the rest of today'],
    ['cold and rain there', { otherSide: { tempF: 30, precipPct: 90 } }, GREEN, 'Rest of today'],
    ['a mile from the shore', { otherSide: RED, shoreMi: 1 }, 'Red: Gusts 25 mph', expect.any(String)],
    ['further from it', { otherSide: RED, shoreMi: 1.01 }, GREEN, 'Rest of today'],
    [
      'having walked toward it',
      { otherSide: RED, shoreMi: 1.5, state: fixAt(0.6, 270) },
      'Red: Gusts 25 mph',
      expect.any(String),
    ],
    ['having walked along it', { otherSide: RED, shoreMi: 1.5, state: fixAt(0.6, 0) }, GREEN, 'Rest of today'],
    [
      'having walked away from it',
      { otherSide: RED, shoreMi: 0.9, state: fixAt(0.6, 90) },
      'Red: Gusts 25 mph',
      expect.any(String),
    ],
    [
      'afloat, with wind ashore',
      { isAfloat: true, otherSide: RED },
      'Red: Gusts 25 mph',
      'Red now, for the rest of today',
    ],
    [
      'afloat, with wind there',
      { isAfloat: true, weather: RED, otherSide: {} },
      'Red: Gusts 25 mph',
      'Red now, for the rest of today, on the water',
    ],
    [
      'afloat, with the air from the land',
      { isAfloat: true, weather: { tempF: null }, otherSide: { tempF: 38 }, shoreMi: 2 },
      'Red: Air 38°F',
      expect.any(String),
    ],
    ['afloat and cold', { isAfloat: true, weather: { tempF: 38 } }, 'Red: Air 38°F', 'Red now, for the rest of today'],
  ])('%s', (_name, given, expected, timing) => {
    expect([badge(given), card(given).timing]).toEqual([expected, timing]);
  });

  test.each([
    ['was never found', { slots: { otherSide: failed('refused') } }, NO_WATER_WIND],
    ['fails', { otherSide: {}, slots: { otherSide: REFUSED } }, NO_WATER_WIND],
    ['fails after a Red', { otherSide: RED, slots: { otherSide: REFUSED } }, 'Red: Gusts 25 mph'],
    [
      'fails 2 mi off',
      { otherSide: {}, shoreMi: 2, weather: { precipPct: null }, slots: { otherSide: REFUSED } },
      GREEN,
    ],
    [
      'fails where there is none',
      { weather: { tempF: null }, slots: { otherSide: REFUSED } },
      'Yellow: Temperature unavailable',
    ],
    [
      'fails, and lent the air',
      { isAfloat: true, weather: { tempF: null }, otherSide: {}, shoreMi: 2, slots: { otherSide: REFUSED } },
      'Yellow: Forecast for the shore unavailable',
    ],
    ['lacks one hour of wind', { otherSide: spell(12, 13, { windMph: null }) }, NO_WATER_WIND],
    [
      'is the land, and lacks one hour of wind',
      { isAfloat: true, otherSide: spell(12, 13, { windMph: null }) },
      'Yellow: Forecast for the shore unavailable',
    ],
    ['has the hour that this side lacks', { weather: spell(12, 13, { windMph: null }), otherSide: {} }, NO_WIND],
  ])('when it %s', (_name, given, expected) => {
    expect(badge(given)).toBe(expected);
  });

  test.each([
    ['has no grid', { otherSide: null }, true],
    ['has no wind in its grid', { otherSide: { windMph: null, gustMph: null } }, true],
    ['is under the boat, and has no wind', { isAfloat: true, weather: { windMph: null }, otherSide: {} }, true],
    ['has wind', { otherSide: {} }, false],
    ['is under the boat, and has wind', { isAfloat: true }, false],
    ['is 2 mi off', { otherSide: null, shoreMi: 2 }, false],
    ['is nowhere near', {}, false],
  ])('where the water %s, the color stands', (_name, given, lacksWaterWind) => {
    expect(outlook(given)).toMatchObject({ today: { level: 'green', gaps: [] }, lacksWaterWind });
  });

  test('a grid that failed is not said to be absent', () => {
    expect(outlook({ slots: { otherSide: { ...failed('refused'), value: otherSideOf(null) } } }).lacksWaterWind).toBe(
      false,
    );
  });
});

describe('the place', () => {
  const vague = { fix: { point: SEATTLE.point, isVague: true } };

  test.each([
    [{ state: vague }, 'Yellow: Location is approximate'],
    [{ state: { isCoarse: true } }, 'Yellow: Location is approximate'],
    [{ state: vague, weather: RED }, 'Red: Gusts 25 mph'],
    [
      { state: { ...vague, isCoarse: true, isFixInDoubt: true, chosen: { name: 'Here', point: SEATTLE.point } } },
      GREEN,
    ],
    [{ state: fixAt(0.99, 90) }, GREEN],
  ])('%j gives %s', (given, expected) => {
    expect([badge(given), canRetry(outlook(given))]).toEqual([expected, false]);
  });

  test.each([fixAt(1.01, 90), { isFixInDoubt: true }, { loaded: null }])(
    'nothing from elsewhere is shown: %j',
    (state) => {
      expect(outlook({ state, listed: smallCraft })).toEqual({ state: 'checking', advisories: [] });
    },
  );
});

describe('a reload', () => {
  /** The new grid is in, and the advisories are awaited. */
  function reloading(before, weather, age = 10, old = {}) {
    const slots = { otherSide: { loadedAt: ago(age) }, advisories: { loadedAt: ago(age) } };
    const shown = { weather: before, slots: { ...slots, ...old } };
    return { weather, shown, slots: { ...slots, advisories: { loadedAt: ago(age), pending: true } } };
  }

  test.each([
    [{}, { windMph: 8 }, GREEN],
    [{}, YELLOW, 'Yellow: Wind 12 mph'],
    [{}, { gustMph: null }, 'Yellow: Gusts unavailable'],
    [{}, RED, 'Red: Gusts 25 mph'],
    [{}, { windMph: null }, NO_WIND],
    [YELLOW, {}, 'Yellow: Wind 12 mph'],
    [RED, {}, 'Red: Gusts 25 mph'],
    [RED, YELLOW, 'Red: Gusts 25 mph'],
    [RED, { gustMph: 30 }, 'Red: Gusts 25 mph'],
    [spell(15, 16, RED), { gustMph: 30 }, 'Red: Gusts 30 mph'],
    [{ windMph: null }, {}, NO_WIND],
    [{ windMph: null }, { windMph: null }, NO_WIND],
  ])('from %j to %j shows %s until the advisories are in', (before, weather, expected) => {
    expect(badge(reloading(before, weather))).toBe(expected);
  });

  test('shows a new Red advisory or caution at once, though the color is the same', () => {
    expect(badge({ ...reloading(RED, RED), listed: smallCraft })).toBe('Red: Small Craft Advisory');
    const given = reloading({}, {});
    const thermometer = { value: [{ id: '1', name: 'Pier', miles: 1, tempF: 45, time: NOW }] };
    expect(card({ ...given, slots: { ...given.slots, thermometer } }).cautions).toEqual([
      expect.stringMatching(/^Water 45/),
    ]);
  });

  test('hides a Green or Yellow that will be over 15 minutes old before the minute is out', () => {
    expect(badge(reloading({}, {}, 14))).toBe(GREEN);
    expect(badge(reloading({}, {}, 14.001))).toBe('checking');
    expect(badge(reloading(YELLOW, YELLOW, 16))).toBe('checking');
  });

  test('keeps a gray card until the advisories are in, and nothing that was judged for an earlier minute', () => {
    expect(badge(reloading({}, {}, 1, { forecast: failed('refused') }))).toBe(DOWN);
    expect(badge({ ...reloading(YELLOW, {}), now: at(9, 11) })).toBe('checking');
  });

  test.each([
    ['grid, from before an interruption', { forecast: { needsCheck: true } }],
    ['advisories, from before one', { advisories: { needsCheck: true } }],
    ['grid, from 16 minutes ago', { forecast: { loadedAt: ago(16) } }],
    ['advisories, from 16 minutes ago', { advisories: { loadedAt: ago(16) } }],
    ['water, from 16 minutes ago', { otherSide: { loadedAt: ago(16) } }],
    ['sources, dated by a clock since set back', all({ loadedAt: ago(-1) })],
  ])('is not Green or gray on the old %s alone', (_name, slots) => {
    expect(badge({ slots, otherSide: {} })).toBe('checking');
    expect(badge({ slots, otherSide: { windMph: null }, weather: { windMph: null } })).toBe('checking');
  });

  test("keeps a subscriber's saved badge up, under its banner, unless the new grid is worse", () => {
    const old = { loadedAt: ago(40), ...REFUSED };
    const shown = { isSubscriber: true, slots: all(old) };
    const given = { isSubscriber: true, shown, slots: { advisories: { ...old, pending: true } } };
    expect(outlook(given)).toMatchObject({ today: { level: 'green' }, saved: { loadedAt: ago(40) } });
    expect(badge({ ...given, weather: YELLOW })).toBe('Yellow: Wind 12 mph');
  });
});

test.each([{ isOnline: false }, { isUnreachable: true }])('a free user with %j sees nothing', (state) => {
  expect(outlook({ state, listed: smallCraft })).toEqual({ state: 'offline', advisories: [] });
});

describe.each([
  ['offline', { isOnline: false }, {}],
  ['sourceDown', {}, REFUSED],
])("a subscriber's saved view: %s", (because, state, slot) => {
  const saved = (loadedAt, given = {}) => ({
    otherSide: {},
    ...given,
    state,
    isSubscriber: true,
    slots: Object.fromEntries(Object.keys(all()).map((name) => [name, { ...slot, loadedAt, ...given.slots?.[name] }])),
  });

  test('stays Green within the hour, marked as saved', () => {
    const shown = outlook(saved(ago(59)));
    expect(shown).toMatchObject({
      saved: { because, loadedAt: ago(59) },
      checkedAt: ago(59),
      today: { level: 'green' },
    });
    expect(canRetry(shown)).toBe(because === 'sourceDown');
  });

  test.each([
    ['advisories', UNCHECKED],
    ['otherSide', NO_WATER_WIND],
  ])('is Yellow if its %s had failed when its forecast last loaded, or had never passed', (source, expected) => {
    expect(badge(saved(ago(10), { slots: { [source]: { loadedAt: ago(20) } } }))).toBe(expected);
    expect(badge(saved(ago(10), { slots: { [source]: { loadedAt: null } } }))).toBe(expected);
  });

  test('is Yellow if an entry has been unreadable since', () => {
    expect(
      badge(saved(ago(1), { slots: { advisories: { value: { ...alertReportOf(), hasUnreadable: true } } } })),
    ).toBe(UNCHECKED);
  });

  test('is Yellow after that, and says so once', () => {
    const given = saved(ago(59, 1));
    expect(card(given)).toMatchObject({ reason: 'Advisories unavailable', gaps: ['Forecast not updated'] });
    expect(outlook(given).advisoriesCheckedAt).toBe(ago(59, 1));
    expect(badge(saved(ago(61), { slots: { advisories: { loadedAt: NOW } } }))).toBe('Yellow: Forecast not updated');
  });

  test('is judged again for the present, however old its forecast, and its advisories still count', () => {
    const listed = [alertOf('Gale Warning', { start: at(22) })];
    expect(badge(saved(NOW, { listed, now: at(9, 30) }))).toBe(GREEN);
    expect(badge(saved(NOW, { listed, now: at(20, 10) }))).toBe('Red: Gale Warning');
    expect(badge(saved(at(-40), { grid: { issuedAt: at(-41) }, weather: RED }))).toBe('Red: Gusts 25 mph');
  });
});

describe('a subscriber', () => {
  test('with nothing saved is told so, like anyone', () => {
    expect(badge({ isSubscriber: true, state: { isOnline: false }, slots: all(AWAITED) })).toBe('offline');
    expect(badge({ isSubscriber: true, slots: { forecast: failed('refused') } })).toBe(DOWN);
  });

  test('who is offline does not wait for a reload that cannot end well', () => {
    expect(
      badge({ isSubscriber: true, state: { isOnline: false }, slots: all({ loadedAt: ago(30), pending: true }) }),
    ).toBe(GREEN);
  });

  test('waits for advisories that are still coming when the grid fails', () => {
    expect(badge({ isSubscriber: true, slots: { forecast: REFUSED, advisories: { pending: true } } })).toBe('checking');
  });
});
