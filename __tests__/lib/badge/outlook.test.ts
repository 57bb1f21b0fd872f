import { judgeDay } from '../../../src/lib/badge/day';
import { pointAt } from '../../../src/lib/geo/point';
import { EMPTY_SLOT } from '../../../src/lib/loading/slot';
import { HOUR_MS, MINUTE_MS } from '../../../src/lib/time/span';
import {
  advisoriesOf,
  advisory,
  at,
  badge,
  card,
  forecastOf,
  GREEN,
  loaded,
  NO_WIND,
  NOW,
  outlook,
  SEATTLE,
  UNCHECKED,
} from '../../support/badge';

const YELLOW = { windMph: 12 };
const RED = { gustMph: 25 };
const DOWN = 'Insufficient data: The National Weather Service forecast is down';
const smallCraft = [advisory('Small Craft Advisory')];
const ago = (minutes, ms = 0) => NOW - minutes * MINUTE_MS - ms;
const both = (slot) => ({ forecast: slot, advisories: slot });
const failed = (failure) => ({ ...EMPTY_SLOT, failure, pending: false });

describe('a first load', () => {
  test.each([
    ['nothing', { slots: both(EMPTY_SLOT) }, 'checking'],
    ['a Red advisory, before the wind', { listed: smallCraft, slots: { forecast: EMPTY_SLOT } }, 'checking'],
    ['a calm grid', { slots: { advisories: EMPTY_SLOT } }, 'checking'],
    ['a Yellow grid', { weather: YELLOW, slots: { advisories: EMPTY_SLOT } }, 'checking'],
    ['a Red grid', { weather: RED, slots: { advisories: EMPTY_SLOT } }, 'Red: Gusts 25 mph'],
    ['a grid without wind', { weather: { windMph: null }, slots: { advisories: EMPTY_SLOT } }, NO_WIND],
    ['all but the station and the water', { sources: { station: EMPTY_SLOT, water: EMPTY_SLOT } }, GREEN],
  ])('with %s in', (_name, given, expected) => {
    expect(badge(given)).toBe(expected);
  });

  test('an early Red says that more is coming, and no hour or later day is Green yet', () => {
    const given = { listed: [advisory('Gale Warning', { ends: at(10) })], slots: { advisories: { pending: true } } };
    const { today, evidence, isEarly } = outlook(given);
    expect([isEarly, today.hours.at(-1).level, judgeDay(evidence, 1).level]).toEqual([true, 'yellow', 'yellow']);
    expect(today.gaps).toEqual(['noAdvisories']);
    expect(card(given).gaps).toEqual(['Still checking for more']);
  });

  test('chips show while the badge waits', () => {
    const listed = [advisory('Heat Advisory')];
    const waiting = { state: 'checking', notices: [{ event: 'Heat Advisory' }] };
    expect(outlook({ listed, slots: { forecast: EMPTY_SLOT } })).toMatchObject(waiting);
    expect(outlook({ listed, slots: { advisories: { pending: true } } })).toMatchObject(waiting);
  });

  test('once all is in, the badge is final, and dated from its forecast', () => {
    const shown = outlook({ slots: { forecast: { loadedAt: ago(5) } } });
    expect(shown).toMatchObject({ state: 'judged', isEarly: false, savedBecause: null, checkedAt: ago(5) });
  });
});

describe('no forecast', () => {
  test.each([
    ['refused', DOWN],
    ['timeout', 'Insufficient data: The National Weather Service did not answer in time'],
    ['noGrid', 'Insufficient data: The National Weather Service has no forecast for this spot'],
    ['outsideCoverage', 'Insufficient data: Outside National Weather Service coverage'],
  ])('%s is grey, with its cause', (failure, expected) => {
    expect(badge({ slots: { forecast: failed(failure) } })).toBe(expected);
  });

  test('a failed reload is grey for a free user, and its retry is neutral', () => {
    expect(badge({ slots: { forecast: { failure: 'refused' } } })).toBe(DOWN);
    expect(badge({ slots: { forecast: { failure: 'refused', pending: true } } })).toBe('checking');
  });

  test('a grid with no site to give its time zone is grey', () => {
    expect(outlook({ sources: { site: null } })).toMatchObject({ state: 'noForecast', cause: 'malformed' });
  });

  test.each([
    [NOW - 18 * HOUR_MS, GREEN],
    [NOW - 18 * HOUR_MS - 1, 'Insufficient data: The latest forecast was issued 18 h ago'],
    [NOW - 72 * HOUR_MS, 'Insufficient data: The latest forecast was issued 3 days ago'],
    [NOW + 3 * HOUR_MS, GREEN],
    [NOW + 3 * HOUR_MS + 1, "Insufficient data: Your phone's date or time looks wrong"],
  ])('a calm grid issued at %i is %s', (issuedAt, expected) => {
    expect(badge({ grid: { issuedAt } })).toBe(expected);
  });

  test.each([
    ['down', { slots: { forecast: failed('refused') } }],
    ['old', { grid: { issuedAt: at(-30) } }],
    ['without wind', { weather: { windMph: null } }],
  ])('when the forecast is %s, the grey card names each Red advisory', (_name, given) => {
    const listed = [...smallCraft, advisory('Heat Advisory'), advisory('Gale Warning', { start: at(50) })];
    expect(card({ ...given, listed })).toMatchObject({
      word: 'Insufficient data',
      warnings: ['Small Craft Advisory', 'Gale Warning'],
    });
  });
});

describe('advisories not checked', () => {
  test.each([
    ['at all', { slots: { advisories: failed('timeout') } }, UNCHECKED],
    ['since a good check a moment ago', { slots: { advisories: { failure: 'refused' } } }, UNCHECKED],
    [
      'but seen before',
      { listed: smallCraft, slots: { advisories: { failure: 'refused' } } },
      'Red: Small Craft Advisory',
    ],
    ['and being retried', { slots: { advisories: { failure: 'refused', pending: true } } }, 'checking'],
  ])('%s', (_name, given, expected) => {
    expect(badge(given)).toBe(expected);
  });

  test.each([YELLOW, RED])('is said when %j leads', (weather) => {
    expect(card({ weather, slots: { advisories: failed('refused') } }).gaps).toEqual(['Advisories unavailable']);
  });
});

describe('the place', () => {
  const away = (miles) => ({ viewer: { point: pointAt(SEATTLE.point, miles, 90) } });

  test.each([
    [{ viewer: { accuracyMi: 3 } }, GREEN],
    [{ viewer: { accuracyMi: 3.01 } }, 'Yellow: Location is approximate'],
    [{ viewer: { accuracyMi: 50 }, weather: RED }, 'Red: Gusts 25 mph'],
    [away(0.99), GREEN],
  ])('%j gives %s', (given, expected) => {
    expect(badge(given)).toBe(expected);
  });

  test.each([away(1.01), { viewer: { isPointInDoubt: true } }, { sources: { anchor: null } }])(
    'nothing from elsewhere is shown: %j',
    (given) => {
      expect(outlook({ ...given, listed: smallCraft })).toEqual({ state: 'checking', notices: [] });
    },
  );
});

describe('a reload', () => {
  /** The new grid is in, and the advisories are awaited. */
  function reloading(before, weather, { age = 10, ...given } = {}) {
    const old = { forecast: loaded(forecastOf(before), ago(age)), advisories: loaded(advisoriesOf(), ago(age)) };
    const slots = { advisories: { loadedAt: ago(age), pending: true } };
    return { weather, slots, sources: { beforeReload: old }, ...given };
  }

  test.each([
    [{}, { windMph: 8 }, GREEN],
    [{}, YELLOW, 'checking'],
    [{}, RED, 'Red: Gusts 25 mph'],
    [{}, { windMph: null }, NO_WIND],
    [YELLOW, {}, 'Yellow: Wind 12 mph'],
    [RED, {}, 'Red: Gusts 25 mph'],
    [RED, YELLOW, 'Red: Gusts 25 mph'],
    [{ windMph: null }, {}, 'checking'],
  ])('from %j to %j shows %s until the advisories are in', (before, weather, expected) => {
    expect(badge(reloading(before, weather))).toBe(expected);
  });

  test('hides a Green or Yellow that is over 15 minutes old', () => {
    expect(badge(reloading({}, {}, { age: 15 }))).toBe(GREEN);
    expect(badge(reloading({}, {}, { age: 15.001 }))).toBe('checking');
    expect(badge(reloading(YELLOW, YELLOW, { age: 16 }))).toBe('checking');
  });

  test('gives an old Red the new value', () => {
    expect(badge(reloading(RED, { gustMph: 30 }, { age: 16 }))).toBe('Red: Gusts 30 mph');
  });

  test('does not bring back a failure that it has mended', () => {
    const beforeReload = { forecast: failed('refused'), advisories: loaded(advisoriesOf()) };
    expect(badge(reloading({}, {}, { sources: { beforeReload } }))).toBe('checking');
  });

  test.each([
    ['grid', { forecast: { pending: true } }],
    ['grid, from 16 minutes ago', { forecast: { loadedAt: ago(16) } }],
    ['advisories, from 16 minutes ago', { advisories: { loadedAt: ago(16) } }],
    ['sources, dated by a clock since set back', both({ loadedAt: ago(-16) })],
  ])('is not Green or grey on the old %s alone', (_name, slots) => {
    expect(badge({ slots })).toBe('checking');
    if (slots.forecast) expect(badge({ slots, weather: { windMph: null } })).toBe('checking');
  });
});

describe('offline', () => {
  test.each([{ viewer: { isOnline: false } }, { sources: { isUnreachable: true } }])(
    'free: %j shows nothing',
    (given) => {
      expect(outlook({ ...given, listed: smallCraft })).toEqual({ state: 'offline', notices: [] });
    },
  );
});

describe.each([
  ['offline', { isOnline: false }, {}],
  ['sourceDown', {}, { failure: 'refused' }],
])("a subscriber's saved view: %s", (savedBecause, viewer, slot) => {
  const saved = (loadedAt, given = {}) => ({
    ...given,
    viewer: { ...viewer, keepsSaved: true, ...given.viewer },
    slots: {
      forecast: { ...slot, loadedAt, ...given.slots?.forecast },
      advisories: { ...slot, loadedAt, ...given.slots?.advisories },
    },
  });

  test('stays Green for 60 minutes, marked as saved', () => {
    expect(outlook(saved(ago(60)))).toMatchObject({ savedBecause, checkedAt: ago(60), today: { level: 'green' } });
  });

  test('is Yellow if its advisories had failed when its forecast last loaded', () => {
    const given = saved(ago(10), { slots: { advisories: { loadedAt: ago(20) } } });
    expect(card(given)).toMatchObject({ level: 'yellow', reason: 'Advisories unavailable' });
  });

  test('is Yellow after 60 minutes', () => {
    expect(card(saved(ago(60, 1)))).toMatchObject({ reason: 'Advisories unavailable', gaps: ['Forecast not updated'] });
    expect(badge(saved(ago(61), { slots: { advisories: { loadedAt: NOW } } }))).toBe('Yellow: Forecast not updated');
  });

  test('is Yellow at once if the advisories were never checked in full', () => {
    expect(badge(saved(ago(1), { slots: { advisories: { loadedAt: null } } }))).toBe(UNCHECKED);
  });

  test('is judged again for the present, and its advisories still count', () => {
    const listed = [advisory('Gale Warning', { start: at(22) })];
    expect(badge(saved(NOW, { listed, now: at(9, 30) }))).toBe(GREEN);
    expect(badge(saved(NOW, { listed, now: at(20, 10) }))).toBe('Red: Gale Warning');
  });

  test('is grey once the forecast is 18 hours old', () => {
    expect(outlook(saved(at(-9), { grid: { issuedAt: at(-10) } }))).toMatchObject({ cause: 'outdated' });
  });

  test('is not shown for another place', () => {
    const { state } = outlook(saved(NOW, { viewer: { point: pointAt(SEATTLE.point, 2, 0) } }));
    expect(state).toBe(savedBecause === 'offline' ? 'offline' : 'checking');
  });
});

describe('a subscriber', () => {
  const viewer = { keepsSaved: true };
  const offline = { ...viewer, isOnline: false };

  test('with nothing saved is told so, like anyone', () => {
    expect(badge({ viewer: offline, slots: both(EMPTY_SLOT) })).toBe('offline');
    expect(badge({ viewer, slots: { forecast: failed('refused') } })).toBe(DOWN);
  });

  test('who is offline does not wait for a reload that cannot end well', () => {
    const slots = both({ loadedAt: ago(30), pending: true });
    expect(badge({ viewer: offline, slots })).toBe(GREEN);
    expect(outlook({ viewer: offline, slots, grid: { issuedAt: at(-10) } }).state).toBe('noForecast');
  });

  test('who is online sees no saved view while the forecast is good, or is being asked for again', () => {
    expect(outlook({ viewer }).savedBecause).toBeNull();
    expect(badge({ viewer, slots: { advisories: { failure: 'refused' } } })).toBe(UNCHECKED);
    expect(badge({ viewer, slots: { forecast: { failure: 'refused', pending: true } } })).toBe('checking');
  });

  test('is not shown a saved Green once the grid is back and the advisories are awaited', () => {
    const old = (value) => ({ ...loaded(value, ago(40)), failure: 'refused' });
    const beforeReload = { forecast: old(forecastOf()), advisories: old(advisoriesOf()) };
    const slots = { advisories: { loadedAt: ago(40), pending: true } };
    expect(badge({ viewer, slots, sources: { beforeReload } })).toBe('checking');
  });

  test('waits for advisories that are still coming when the grid fails', () => {
    expect(badge({ viewer, slots: { forecast: { failure: 'refused' }, advisories: { pending: true } } })).toBe(
      'checking',
    );
  });
});
