import { summarize, summarizeDay } from '../../../src/features/badge/summary';
import { isEvening, judgeDay } from '../../../src/lib/badge/day';
import { alertOf, at, AWAITED, card, failed, inWords, localOf, outlook, spell } from '../../support/badge';

const GALE = { windMph: 30, gustMph: 45 };
const BREEZE = { windMph: 12 };
const COLD = { tempF: 30 };
const GUSTS = { gustMph: 25 };
const UTQIAGVIK = { point: { lat: 71.29, lon: -156.79 }, timeZone: 'America/Anchorage' };
const smallCraft = (from, until) => alertOf('Small Craft Advisory', { start: at(from), ends: at(until) });

function tomorrow(given) {
  const { evidence } = outlook(given);
  return inWords(summarizeDay(judgeDay(evidence, 1), evidence, localOf(given)));
}

describe('the timing', () => {
  test.each([
    [{}, 'Rest of today'],
    [GALE, 'Red now, for the rest of today'],
    [spell(0, 15, GALE), 'Red now until 3 pm'],
    [spell(0, 15, BREEZE), 'Yellow now until 3 pm'],
    [spell(13, 30, GALE), 'Red from 1 pm'],
    [spell(13, 21, GALE), 'Red from 1 pm until 9 pm'],
    [spell(12, 14, GALE), 'Red from noon until 2 pm'],
    [[spell(0, 11, GALE), spell(17, 19, GALE)], 'Red now until 11 am, and 5 to 7 pm'],
    [[spell(0, 11, GALE), spell(16, 30, GALE)], 'Red now until 11 am, and from 4 pm'],
    [[spell(11, 13, GALE), spell(17, 19, GALE)], 'Red 11 am to 1 pm, and 5 to 7 pm'],
    [[spell(0, 10, GALE), spell(12, 13, GALE), spell(17, 19, GALE)], 'Red now until 10 am, and at times from noon'],
    [[{ gustMph: 17 }, spell(13, 15, GUSTS)], 'Red from 1 pm until 3 pm'],
    [[spell(0, 10, COLD), spell(12, 30, GUSTS)], 'Red now until 10 am (cold), and from noon (gusts)'],
    [[spell(0, 12, COLD), spell(12, 17, GUSTS)], 'Red now until 5 pm (cold at first)'],
    [[COLD, spell(13, 15, GUSTS)], 'Red now, for the rest of today (cold)'],
    [[COLD, spell(0, 15, GUSTS)], 'Red now, for the rest of today'],
    [[spell(11, 13, GALE), spell(13, 14, { windMph: null })], 'Red from 11 am until at least 1 pm'],
    [[spell(11, 13, GUSTS), spell(13, 14, { gustMph: null })], 'Red from 11 am until at least 1 pm'],
    [[spell(18, 21, BREEZE), spell(21, 22, GALE)], 'Yellow from 6 pm'],
    [
      [spell(0, 11, { gustMph: null }), spell(18, 30, BREEZE)],
      'Yellow now until 11 am (missing data), and from 6 pm (wind)',
    ],
    [spell(18, 30, { gustMph: null }), 'Yellow from 6 pm'],
  ])('of %j reads "%s"', (weather, expected) => {
    expect(card({ weather }).timing).toBe(expected);
  });

  test('is of the color, whatever the reason', () => {
    expect(card({ weather: { gustMph: 28 }, listed: [smallCraft(16, 40)] })).toMatchObject({
      reason: 'Small Craft Advisory',
      timing: 'Red now, for the rest of today (gusts)',
    });
    const gale = alertOf('Gale Warning', { severity: 'Moderate', start: at(17), ends: at(40) });
    expect(card({ listed: [smallCraft(6, 12), gale] }).timing).toBe(
      'Red now until noon (another advisory), and from 5 pm (advisory)',
    );
    expect(card({ listed: [smallCraft(13.5, 15.5)] }).timing).toBe('Red from 1 pm until 4 pm');
  });

  test.each([
    [{ otherSide: spell(12, 14, GUSTS) }, 'Red from noon until 2 pm, on the water'],
    [
      { otherSide: spell(12, 14, { gustMph: 30 }), weather: spell(17, 19, GUSTS) },
      'Red noon to 2 pm (on the water), and 5 to 7 pm',
    ],
    [
      { otherSide: spell(12, 30, GUSTS), weather: spell(0, 10, COLD) },
      'Red now until 10 am (cold), and from noon (gusts on the water)',
    ],
    [
      { otherSide: spell(12, 30, GUSTS), weather: spell(0, 12, COLD) },
      'Red now, for the rest of today (cold at first)',
    ],
  ])('says "on the water" only of a spell that is the water\'s: %#', (given, expected) => {
    expect(card(given).timing).toBe(expected);
  });

  test('of a Red night claims no more than the judged hours', () => {
    expect(card({ now: at(23, 30), weather: GALE }).timing).toBe('Red now until at least 2 am');
  });

  test('of a Green night says how far it was judged', () => {
    expect([at(21, 30), at(23, 30)].map((now) => card({ now }).timing)).toEqual(['Until midnight', 'Until 2 am']);
  });

  test('of a later day never says "now"', () => {
    expect(tomorrow({ weather: GALE }).timing).toBe('Red all day');
    expect(tomorrow({ weather: [spell(24, 31, GALE), spell(40, 50, GALE)] }).timing).toBe(
      'Red until 7 am, and from 4 pm',
    );
  });

  test('is absent from a gray day', () => {
    expect(card({ weather: spell(12, 13, { windMph: null }) })).toMatchObject({ timing: null, window: null });
  });
});

describe('the window', () => {
  const THUNDER = { thunder: 'chance' };

  test.each([
    ['a Green day', {}, null],
    ['a gale all day', GALE, null],
    ['a breeze all day', BREEZE, null],
    ['a windy afternoon', spell(12, 30, GALE), 'Green now until noon'],
    ['a Yellow afternoon', spell(12, 30, BREEZE), 'Green now until noon'],
    ['a run with 50 minutes left', spell(10, 30, GALE), null],
    ['a calm on each side', spell(11, 17, GALE), 'Green now until 11 am, and from 5 pm'],
    ['three calms', [spell(11, 12, GALE), spell(14, 15, GALE)], 'Green now until 11 am, and noon to 2 pm'],
    ['a lull of two hours', [BREEZE, spell(13, 15, { windMph: 5 })], 'Green 1 to 3 pm'],
    ['a lull of one hour', [BREEZE, spell(13, 14, { windMph: 5 })], null],
    ['a calm of under two hours before sunset', spell(0, 19, GALE), null],
    [
      'a Green run inside a longer Yellow one',
      [BREEZE, spell(10, 12, { windMph: 5 }), spell(18, 30, GALE)],
      'Green 10 am to noon',
    ],
    ['Yellow runs alone, the longest', [BREEZE, spell(12, 13, GALE), spell(17, 30, GALE)], 'Yellow 1 to 5 pm'],
    [
      'Yellow runs of one length, the earliest',
      [BREEZE, spell(9, 10, GALE), spell(12, 13, GALE), spell(15, 30, GALE)],
      'Yellow 10 am to noon',
    ],
    ['a short Yellow run that starts now', [BREEZE, spell(11, 30, GALE)], 'Yellow now until 11 am'],
    ['thunder in the calm', [spell(9, 12, THUNDER), spell(12, 30, GALE)], null],
    ['fog that lifts', [spell(0, 11, { fog: true }), spell(14, 30, GALE)], 'Green 11 am to 2 pm'],
    ['low visibility', [spell(0, 11, { visibilityMi: 0.5 }), spell(14, 30, GALE)], 'Green 11 am to 2 pm'],
    ['a Green day with thunder', spell(14, 30, THUNDER), 'Best now until 2 pm'],
    ['a Green day that is all thunder', THUNDER, null],
    ['a breezy day with afternoon storms', [BREEZE, spell(14, 18, THUNDER)], 'Best now until 2 pm, and from 6 pm'],
    ['the same with a Green run', [spell(12, 30, BREEZE), spell(14, 18, THUNDER)], 'Green now until noon'],
  ])('of %s', (_name, weather, expected) => {
    expect(card({ weather }).window).toBe(expected);
  });

  test('that starts now needs an hour left', () => {
    const windowAt = (now) => card({ now, weather: spell(11, 30, GALE) }).window;
    expect([at(10), at(10, 1), at(10, 55)].map(windowAt)).toEqual(['Green now until 11 am', null, null]);
  });

  test.each([
    ['Red', spell(12, 30, GALE), 'Be ashore by noon'],
    ['thunder', spell(14, 30, THUNDER), 'Be ashore by 2 pm'],
    ['Red, and is Yellow itself', [BREEZE, spell(15, 30, GALE)], 'Be ashore by 3 pm'],
    ['Yellow', [spell(12, 13, BREEZE), spell(13, 30, GALE)], null],
    ['fog', spell(14, 30, { fog: true }), null],
    ['sunset', [spell(0, 12, GALE), spell(21, 30, GALE)], null],
    ['Yellow, though the second ends in Red', [spell(11, 12, BREEZE), spell(15, 30, GALE)], null],
  ])('whose first run ends in %s', (_name, weather, ashore) => {
    expect(summarize(outlook({ weather }), localOf()).window.ashore).toBe(ashore);
  });

  test.each(['Dense Fog Advisory', 'Dense Smoke Advisory'])('keeps clear of a %s', (event) => {
    const listed = [alertOf(event, { ends: at(13) })];
    expect(card({ listed, weather: [BREEZE, spell(17, 30, GALE)] }).window).toBe('Yellow 1 to 5 pm');
  });

  test('keeps between sunrise and sunset', () => {
    expect(card({ now: at(2), weather: spell(11, 30, GALE) }).window).toBe('Green 5:36 to 11 am');
    expect(card({ now: at(19, 10), weather: spell(21, 30, GALE) }).window).toBe('Green now until sunset');
    expect(card({ now: at(20, 10), weather: spell(21, 30, GALE) }).window).toBeNull();
    expect(tomorrow({ weather: spell(24, 42, GALE) }).window).toBe('Green from 6 pm');
  });

  test('runs on through midnight while the sun does not set, and is absent while it does not rise', () => {
    const gale = (time) => ({ ...GALE, start: Date.parse(time), end: Infinity });
    const given = {
      place: UTQIAGVIK,
      now: Date.parse('2027-06-21T00:10-08:00'),
      weather: gale('2027-06-21T06:00-08:00'),
    };
    expect(card(given).window).toBe('Green now until 6 am');
    expect(
      card({ place: UTQIAGVIK, now: Date.parse('2027-01-06T09:10-09:00'), weather: gale('2027-01-06T18:00-09:00') })
        .window,
    ).toBeNull();
  });

  test('is never Green while a check has failed, and absent while one has yet to pass', () => {
    const weather = spell(13, 30, GALE);
    expect(card({ weather, slots: { advisories: failed('refused') } }).window).toBe('Yellow now until 1 pm');
    expect(card({ weather, slots: { advisories: AWAITED } })).toMatchObject({ level: 'red', window: null });
  });
});

describe('a measured wind', () => {
  const AFTERNOON = spell(15, 30, GALE);

  test.each([
    ['is the reason', { gustMph: 28 }, {}, { timing: 'Red now, as measured at Pier', window: null, measured: null }],
    [
      'is Red before a stronger forecast',
      { gustMph: 28 },
      AFTERNOON,
      {
        timing: 'Red now, as measured at Pier, and from 3 pm',
        window: null,
        measured: 'Measured at Pier: gusts 28 mph',
      },
    ],
    [
      'is Red where the forecast is too',
      { windMph: 18, gustMph: 28 },
      spell(0, 14, GUSTS),
      {
        timing: 'Red now until at least 2 pm',
        window: 'Green from 2 pm',
        measured: 'Measured at Pier: wind 18 mph, gusts 28 mph',
      },
    ],
    ['is Red where only the cold was', { gustMph: 28 }, spell(0, 14, COLD), { window: null }],
    [
      'is Yellow',
      { windMph: 10 },
      AFTERNOON,
      { timing: 'Red from 3 pm', window: 'Green 11 am to 3 pm', measured: 'Measured at Pier: wind 10 mph' },
    ],
    ['is Yellow in Red hours', { windMph: 10 }, GALE, { measured: null }],
    ['is calm', { windMph: 9 }, AFTERNOON, { window: 'Green now until 3 pm', measured: null }],
  ])('that %s', (_name, station, weather, expected) => {
    expect(card({ station, weather })).toMatchObject(expected);
  });
});

test.each([
  ['2027-05-12T17:59-07:00', false],
  ['2027-05-12T18:00-07:00', true],
  // The sun sets at 4:34 pm.
  ['2027-01-06T14:33-08:00', false],
  ['2027-01-06T14:34-08:00', true],
  ['2027-01-07T00:01-08:00', false],
])('at %s, tomorrow shows: %s', (time, expected) => {
  const { today, evidence } = outlook({ now: Date.parse(time) });
  expect(isEvening(today, evidence)).toBe(expected);
});

test('where the sun does not set, tomorrow shows from 6 pm', () => {
  const shows = (time) => {
    const { today, evidence } = outlook({ place: UTQIAGVIK, now: Date.parse(time) });
    return isEvening(today, evidence);
  };
  expect(['2027-06-21T17:00-08:00', '2027-06-21T18:00-08:00'].map(shows)).toEqual([false, true]);
});
