import { ruleTexts, uncheckedTexts } from '../../../src/features/badge/explanation';
import { betterText, reasonText, timingText } from '../../../src/features/badge/phrases';
import { spoken } from '../../../src/features/badge/summary';
import { judgeDay } from '../../../src/lib/badge/day';
import { isBetter } from '../../../src/lib/badge/level';
import { bestStretch } from '../../../src/lib/badge/timing';
import { wallClock } from '../../../src/lib/time/zone';
import { US_UNITS } from '../../../src/lib/units/convert';
import { readingsFor } from '../../../src/lib/weather/readings';
import {
  advisory,
  at,
  badge,
  card,
  forecastOf,
  GREEN,
  loaded,
  localOf,
  NO_WIND,
  NOW,
  outlook,
  SEATTLE,
  spell,
} from '../../support/badge';

const place = (lat, lon, zone) => ({ point: { lat, lon }, zone });
const MIAMI = place(25.82, -80.28, 'America/New_York');
const GUAM = place(13.45, 144.75, 'Pacific/Guam');
const FAIRBANKS = place(64.84, -147.72, 'America/Anchorage');
const UTQIAGVIK = place(71.29, -156.79, 'America/Anchorage');
const GALE = { windMph: 30, gustMph: 45 };
const range = (first, last) => Array.from({ length: last - first + 1 }, (_, index) => first + index);

describe('thresholds', () => {
  test.each([
    [{ windMph: 0, gustMph: 0 }, 'Green: Wind up to 0 mph'],
    [{ windMph: 9 }, 'Green: Wind up to 9 mph'],
    [{ windMph: 10 }, 'Yellow: Wind 10 mph'],
    [{ windMph: 14 }, 'Yellow: Wind 14 mph'],
    [{ windMph: 15 }, 'Red: Wind 15 mph'],
    [{ gustMph: 14 }, GREEN],
    [{ gustMph: 15 }, 'Yellow: Gusts 15 mph'],
    [{ gustMph: 19 }, 'Yellow: Gusts 19 mph'],
    [{ gustMph: 20 }, 'Red: Gusts 20 mph'],
    [{ tempF: 110 }, GREEN],
    [{ tempF: 55 }, GREEN],
    [{ tempF: 54 }, 'Yellow: Air 54°F'],
    [{ tempF: 40 }, 'Yellow: Air 40°F'],
    [{ tempF: 39 }, 'Red: Air 39°F'],
    [{ tempF: 0 }, 'Red: Air 0°F'],
    [{ precipPct: 49 }, GREEN],
    [{ precipPct: 50 }, 'Yellow: Precipitation 50%'],
    [{ precipPct: 100 }, 'Yellow: Precipitation 100%'],
  ])('%j is %s', (weather, expected) => {
    expect(badge({ weather })).toBe(expected);
  });

  // Seattle's clear noon is 6.48 at sea level, 7.45 at 2.5 km and 7.57 at 2.8 km.
  test.each([
    [2.5, GREEN],
    [2.8, 'Yellow: UV 8'],
    [null, 'Yellow: UV 8'],
  ])('UV is rounded before it is compared: at %s km it is %s', (elevationKm, expected) => {
    expect(badge({ weather: { skyPct: 0 }, grid: { elevationKm } })).toBe(expected);
  });

  test('UV is taken at the highest sun of each hour, and is never Red', () => {
    const given = { place: MIAMI, now: Date.parse('2027-06-21T10:00-04:00'), weather: { skyPct: 0 } };
    // On the hour from 11 am: 7.6, 10.0, 11.4, then 11.5 at solar noon, 11.2, 9.6, 7.0, 4.1, 1.8, 0.4.
    expect(outlook(given).today.hours.map(({ readings }) => readings.uv)).toEqual([
      8, 10, 11, 11, 11, 10, 7, 4, 2, 0, 0,
    ]);
    expect(badge(given)).toBe('Yellow: UV 11');
  });

  test('the units change the words and not the colour', () => {
    const metric = { system: 'metric', windInKnots: false };
    expect(badge({ weather: { windMph: 15 }, units: metric })).toBe('Red: Wind 24 km/h');
    expect(badge({ weather: { windMph: 15 }, units: { ...metric, windInKnots: true } })).toBe('Red: Wind 13 kn');
    expect(badge({ weather: { tempF: 40 }, units: metric })).toBe('Yellow: Air 4°C');
  });

  test('no verdict is neither better nor worse than a colour', () => {
    expect([isBetter(null, 'red'), isBetter('green', null), isBetter('green', 'red')]).toEqual([false, false, true]);
  });
});

describe('the reason', () => {
  test.each([
    [{ windMph: 18, gustMph: 23 }, 'Red: Wind 18 mph'],
    [{ windMph: 18, gustMph: 24 }, 'Red: Gusts 24 mph'],
    [{ windMph: 18, gustMph: 25 }, 'Red: Gusts 25 mph'],
    [{ windMph: 14, gustMph: 15 }, 'Yellow: Wind 14 mph'],
    [{ windMph: 15, tempF: 10 }, 'Red: Wind 15 mph'],
    [{ windMph: 14, gustMph: 19, tempF: 39 }, 'Red: Air 39°F'],
    [{ gustMph: 15, tempF: 40 }, 'Yellow: Gusts 15 mph'],
    [{ tempF: 54, precipPct: 100 }, 'Yellow: Air 54°F'],
    [{ precipPct: 50, skyPct: 0 }, 'Yellow: Precipitation 50%'],
    [{ skyPct: 0, gustMph: null }, 'Yellow: UV 8'],
  ])('for %j is %s', (weather, expected) => {
    expect(badge({ weather, grid: { elevationKm: 4 } })).toBe(expected);
  });

  test('is an advisory before any weather of its colour, and never one of a milder colour', () => {
    expect(badge({ weather: GALE, listed: [advisory('Small Craft Advisory')] })).toBe('Red: Small Craft Advisory');
    expect(badge({ weather: { tempF: 39 }, listed: [advisory('Wind Advisory')] })).toBe('Red: Air 39°F');
  });

  test('gives the worst value of the judged hours', () => {
    const spells = (name, ...values) => values.map((value, index) => spell(10 + index, 11 + index, { [name]: value }));
    expect(badge({ weather: spells('gustMph', 21, 27, 23) })).toBe('Red: Gusts 27 mph');
    expect(badge({ weather: spells('tempF', 38, 31, 36) })).toBe('Red: Air 31°F');
    expect(badge({ weather: spells('windMph', 7, 9, 8) })).toBe('Green: Wind up to 9 mph');
  });
});

describe('the judged hours', () => {
  const hoursOf = (given, daysAhead = 0) =>
    judgeDay(outlook(given).evidence, daysAhead).hours.map(({ start }) => wallClock(start, localOf(given).zone).hour);
  const on = (time, where = SEATTLE) => ({ now: Date.parse(time), place: where });

  test.each([
    ['in the morning: to the hour of sunset', { now: at(9, 10) }, range(9, 20)],
    ['at night: this hour, the next two, and the daylight', { now: at(1, 30) }, [1, 2, 3, ...range(5, 20)]],
    ['a minute before sunset: this hour and the next two', { now: at(20, 35) }, [20, 21, 22]],
    ['at sunset: on to midnight', { now: at(20, 36) }, range(20, 23)],
    ['late: the next two cross midnight', { now: at(23, 59) }, [23, 0, 1]],
    ['when the clocks go forward', on('2027-03-14T00:30-08:00'), [0, 1, 3, ...range(7, 19)]],
    ['when the clocks go back', on('2027-11-07T00:30-07:00'), [0, 1, 1, ...range(7, 16)]],
    ['on the evening of the 25-hour day', on('2027-11-07T17:30-08:00'), range(17, 23)],
    ['on the evening of the 23-hour day', on('2027-03-14T19:30-07:00'), range(19, 23)],
    ['on Guam, where it is tomorrow', on('2027-05-12T21:10Z', GUAM), range(7, 18)],
    [
      'on Attu, past 180°',
      on('2027-05-12T01:10-09:00', place(52.84, 173.18, 'America/Adak')),
      [1, 2, 3, ...range(7, 23)],
    ],
    ['in Samoa', on('2027-05-12T09:10-11:00', place(-14.28, -170.7, 'Pacific/Pago_Pago')), range(9, 18)],
    ['in polar night', on('2027-01-06T09:10-09:00', UTQIAGVIK), range(9, 23)],
    ['in polar day', on('2027-06-21T00:10-08:00', UTQIAGVIK), range(0, 23)],
    ['in Fairbanks in June', on('2027-06-21T12:10-08:00', FAIRBANKS), range(12, 23)],
  ])('%s', (_name, given, expected) => {
    expect(hoursOf(given)).toEqual(expected);
  });

  test.each([
    ['its daylight', { now: NOW }, range(5, 20)],
    ['its daylight, across a clock change', on('2027-03-13T23:30-08:00'), range(7, 19)],
    ['all hours, in polar night', on('2027-01-06T09:10-09:00', UTQIAGVIK), range(0, 23)],
    // The sun of the day before sets at 0:48, and rises again at 2:58.
    ['light left from the day before too', on('2027-06-20T12:10-08:00', FAIRBANKS), [0, ...range(2, 23)]],
  ])('a later day is judged on %s', (_name, given, expected) => {
    expect(hoursOf(given, 1)).toEqual(expected);
  });

  test.each([
    ['has ended', spell(6, 9, GALE), GREEN],
    ['is in this hour', spell(9, 10, GALE), 'Red: Gusts 45 mph'],
    ['is in the hour of sunset', spell(20, 21, GALE), 'Red: Gusts 45 mph'],
    ['starts after dark', spell(21, 30, GALE), GREEN],
  ])('a blow that %s', (_name, weather, expected) => {
    expect(badge({ weather })).toBe(expected);
  });

  test('a dark hour between the judged ones neither colours the day nor greys it', () => {
    expect(badge({ now: at(1, 30), weather: spell(4, 5, GALE) })).toBe(GREEN);
    expect(badge({ now: at(1, 30), weather: spell(4, 5, { windMph: null }) })).toBe(GREEN);
  });

  test('a later day has its own colour, reason and timing', () => {
    const { evidence } = outlook({ weather: spell(24, 36, { windMph: 12 }), station: { gustMph: 40 } });
    const [tomorrow, after] = [1, 2].map((ahead) => judgeDay(evidence, ahead));
    expect([tomorrow.level, reasonText(tomorrow, US_UNITS)]).toEqual(['yellow', 'Wind 12 mph']);
    expect(timingText(tomorrow.reason, tomorrow, localOf())).toBe('Until noon');
    expect([after.level, timingText(after.reason, after, localOf())]).toEqual(['green', 'All day']);
  });
});

describe('an hour of the grid', () => {
  const hour = { start: at(10), end: at(11) };
  const read = (layers) => readingsFor(hour, forecastOf({}, NOW, layers), SEATTLE.point, at(13));

  test('takes the worst of entries that overlap it', () => {
    const two = [
      { start: at(9), end: at(12), value: 20 },
      { start: at(10, 30), end: at(11), value: 60 },
    ];
    expect(read({ windMph: two, gustMph: two, precipPct: two, tempF: two, skyPct: two })).toMatchObject({
      windMph: 60,
      gustMph: 60,
      precipPct: 60,
      tempF: 20,
      skyPct: 20,
      windFromDeg: 230,
    });
  });

  test.each([
    [at(10, 1), at(12)],
    [at(9), at(10, 59)],
  ])('is missing unless all of it is forecast', (start, end) => {
    expect(read({ windMph: [{ start, end, value: 3 }] }).windMph).toBeNull();
  });
});

describe('missing weather', () => {
  test.each([
    ['all wind', { windMph: null }, NO_WIND],
    ['one hour of wind', spell(20, 21, { windMph: null }), NO_WIND],
    ['wind, on a Yellow day', [{ gustMph: 19 }, spell(12, 13, { windMph: null })], NO_WIND],
    ['wind, on a day that is Red for cold', [{ tempF: 20 }, spell(12, 13, { windMph: null })], NO_WIND],
    ['wind, beside a Red gust', { windMph: null, gustMph: 20 }, 'Red: Gusts 20 mph'],
    ['wind, beside a Red wind', [{ windMph: null }, spell(15, 16, { windMph: 15 })], 'Red: Wind 15 mph'],
    ['one hour of gusts', spell(20, 21, { gustMph: null }), 'Yellow: Gusts unavailable'],
    ['one hour of air', spell(20, 21, { tempF: null }), 'Yellow: Temperature unavailable'],
    ['air, and then gusts', [{ tempF: null }, spell(20, 21, { gustMph: null })], 'Yellow: Gusts unavailable'],
    ['precipitation and cloud', { precipPct: null, skyPct: null }, GREEN],
  ])('without %s', (_name, weather, expected) => {
    expect(badge({ weather })).toBe(expected);
  });

  test('without cloud, UV assumes a clear sky', () => {
    expect(badge({ place: MIAMI, now: Date.parse('2027-06-21T14:00Z'), weather: { skyPct: null } })).toBe(
      'Yellow: UV 11',
    );
  });

  test('what was not checked is said once, even when another reason leads', () => {
    expect(card({ weather: GALE }).gaps).toEqual([]);
    expect(card({ weather: { gustMph: null, tempF: null } }).gaps).toEqual(['Temperature unavailable']);
    expect(card({ weather: { windMph: 20, gustMph: null } }).gaps).toEqual(['Gusts unavailable']);
    expect(card({ weather: { windMph: null, gustMph: 30 } }).gaps).toEqual(['Wind unavailable for some hours']);
    expect(card({ lacksMarineZone: true })).toMatchObject({
      word: 'Green',
      gaps: ['No marine forecast zone found here'],
    });
  });

  test('an hour without wind has no colour of its own, and a grey day no reason', () => {
    const { today } = outlook({ weather: [spell(10, 11, { windMph: null }), spell(11, 12, { windMph: 12 })] });
    expect(today.hours.slice(0, 3).map(({ level }) => level)).toEqual(['green', null, 'yellow']);
    expect(today.reason).toBeUndefined();
  });
});

describe('measured wind', () => {
  test.each([
    [{ windMph: 9, gustMph: 14 }, GREEN],
    [{ windMph: 10 }, 'Yellow: Wind 10 mph'],
    [{ windMph: 9, gustMph: 25 }, 'Red: Gusts 25 mph'],
    [{ gustMph: 25, measuredAt: NOW - 90 * 60_000 + 1 }, 'Red: Gusts 25 mph'],
    [{ gustMph: 25, measuredAt: NOW - 90 * 60_000 }, GREEN],
    [{ gustMph: 25, measuredAt: at(9, 15) }, 'Red: Gusts 25 mph'],
    [{ gustMph: 25, measuredAt: at(48) }, GREEN],
  ])('%j gives %s', (station, expected) => {
    expect(badge({ station })).toBe(expected);
  });

  test('raises this hour alone', () => {
    expect(card({ station: { windMph: 18 } }).timing).toBe('Now until 10 am');
  });

  test('never lowers the colour, nor stands in for the forecast', () => {
    const station = { windMph: 0, gustMph: 0 };
    expect(badge({ station, weather: spell(9, 10, GALE) })).toBe('Red: Gusts 45 mph');
    expect(badge({ station, weather: spell(9, 10, { windMph: null }) })).toBe(NO_WIND);
    expect(badge({ station, weather: spell(9, 10, { gustMph: null }) })).toBe('Yellow: Gusts unavailable');
  });
});

describe('timing', () => {
  test.each([
    [{}, 'Rest of today'],
    [GALE, 'Rest of today'],
    [spell(0, 15, GALE), 'Now until 3 pm'],
    [spell(13, 30, GALE), 'From 1 pm'],
    [spell(12, 14, GALE), 'From noon until 2 pm'],
    [[spell(0, 11, GALE), spell(16, 21, GALE)], 'Now until 11 am, and from 4 pm'],
    [[{ gustMph: 17 }, spell(13, 15, { gustMph: 25 })], 'From 1 pm until 3 pm'],
    [[{ tempF: 30 }, spell(13, 15, { gustMph: 25 })], 'From 1 pm until 3 pm'],
    [spell(18, 30, { gustMph: null }), 'From 6 pm'],
  ])('of %j reads "%s"', (weather, expected) => {
    expect(card({ weather }).timing).toBe(expected);
  });

  test('runs through the dark hours between the judged ones, and leaves out a blow that is all in them', () => {
    expect(card({ now: at(0, 30), weather: spell(0, 4, GALE) }).timing).toBe('Now until 4 am');
    expect(card({ now: at(0, 30), weather: [spell(3, 4, GALE), spell(13, 30, GALE)] }).timing).toBe('From 1 pm');
  });
});

describe('the best stretch', () => {
  function best(weather, now = NOW) {
    const stretch = bestStretch(outlook({ weather, now }).today);
    return stretch && betterText(stretch, SEATTLE.zone);
  }

  test.each([
    [{}, null],
    [GALE, null],
    [spell(12, 13, { windMph: null }), null],
    [spell(12, 30, GALE), 'Green until noon'],
    [spell(11, 14, GALE), 'Green from 2 pm'],
    [spell(17, 19, GALE), 'Green until 5 pm'],
    [spell(14, 16, GALE), 'Green until 2 pm'],
    [[{ windMph: 12 }, spell(12, 30, GALE)], 'Yellow until noon'],
    [[spell(10, 11, { windMph: 12 }), spell(12, 30, GALE)], 'Yellow or better until noon'],
    [[{ windMph: 12 }, spell(13, 15, { windMph: 5 })], 'Green from 1 pm until 3 pm'],
    [[spell(10, 11, { windMph: null }), spell(14, 30, GALE)], 'Green from 11 am until 2 pm'],
  ])('of %j is %s', (weather, expected) => {
    expect(best(weather)).toBe(expected);
  });

  test('is measured in judged hours', () => {
    expect(best(spell(5, 17, GALE), at(0, 30))).toBe('Green from 5 pm');
  });
});

describe('cautions', () => {
  const THUNDER = 'Thunderstorms in the forecast';
  const FOG = 'Fog or low visibility in the forecast';
  const DARK = 'It is dark: you need a white light';
  const later = (event, start) => ({ listed: [advisory(event, { start })] });
  const gauge = { id: 'A', name: null, miles: 4, readings: [{ parameter: 'temp', value: 48, time: NOW }] };

  test.each([
    ['nothing', {}, []],
    [
      'thunder in the judged hours',
      { weather: [spell(2, 8, { thunder: 1 }), spell(20, 21, { thunder: 1 })] },
      [THUNDER],
    ],
    ['thunder after them', { weather: spell(21, 30, { thunder: true }) }, []],
    ['fog', { weather: spell(7, 10, { fog: true }) }, [FOG]],
    ['fog that has lifted', { weather: spell(7, 9, { fog: true }) }, []],
    ['visibility under a mile', { weather: spell(12, 13, { visibilityMi: 0.99 }) }, [FOG]],
    ['visibility of a mile', { weather: { visibilityMi: 1 } }, []],
    ['cold water', { sources: { water: loaded({ gauges: [gauge] }) } }, ['Cold water: 48°F at a gauge 4 mi away']],
    ['a minute before sunrise', { now: at(5, 35) }, [DARK]],
    ['sunrise', { now: at(5, 36) }, []],
    ['over two hours of light left', { now: at(18, 35) }, []],
    ['two hours of light left', { now: at(18, 36) }, ['Dark after 8:36 pm: you need a white light']],
    ['sunset', { now: at(20, 36) }, [DARK]],
    ['polar night', { place: UTQIAGVIK, now: Date.parse('2027-01-06T13:30-09:00') }, [DARK]],
    ['the midnight sun', { place: UTQIAGVIK, now: Date.parse('2027-06-21T01:30-08:00') }, []],
    ['a Red advisory 12 hours off', later('Gale Warning', at(21, 10)), ['Gale Warning from 9:10 pm']],
    ['a Red advisory further off', later('Gale Warning', at(21, 11)), []],
    ['a Yellow advisory after the judged hours', later('Wind Advisory', at(21)), []],
  ])('for %s, which leaves the day Green', (_name, given, cautions) => {
    expect(card(given)).toMatchObject({ word: 'Green', cautions });
  });

  test('a more severe advisory later in the night does not hide one that starts sooner', () => {
    const gale = advisory('Gale Warning', { start: at(28), severity: 'Moderate' });
    expect(card({ now: at(17), listed: [advisory('Small Craft Advisory', { start: at(21) }), gale] }).cautions).toEqual(
      ['Gale Warning from 4 am', 'Small Craft Advisory from 9 pm'],
    );
  });

  test('an advisory in the judged hours is the reason, and not a caution as well', () => {
    expect(card(later('Gale Warning', at(20)))).toMatchObject({ word: 'Red', cautions: [] });
  });

  test('a screen reader hears them in one sentence with the rest', () => {
    expect(spoken(card({ weather: { windMph: 20, gustMph: null, thunder: true } }), 'Checked 9:10 am')).toBe(
      `Red: Wind 20 mph; Rest of today; Gusts unavailable; ${THUNDER}; Checked 9:10 am.`,
    );
  });
});

describe('Why', () => {
  const rules = (given) => ruleTexts(outlook(given), localOf(given));

  test('gives each rule its colour, value and hours', () => {
    const weather = [spell(13, 30, { gustMph: 25 }), spell(0, 11, { tempF: 50 })];
    const given = { weather, listed: [advisory('Heat Advisory', { start: at(12) })] };
    expect(rules(given).map(({ level, title, when }) => [level, title, when])).toEqual([
      ['yellow', 'Advisories: Heat Advisory', 'From noon'],
      ['green', 'Sustained wind: 6 mph', 'Rest of today'],
      ['red', 'Gusts: 25 mph', 'From 1 pm'],
      ['yellow', 'Air temperature: 50°F', 'Now until 11 am'],
      ['green', 'Precipitation chance: 10%', 'Rest of today'],
      ['green', 'UV index: 2', 'Rest of today'],
    ]);
  });

  test('names the station only for a value that it measured', () => {
    const sources = (station) => rules({ station }).map(({ source }) => source.startsWith('Measured at Pier'));
    expect(sources({ windMph: 16 })).toEqual([false, true, false, false, false, false]);
    expect(sources({ gustMph: 16 })).toEqual([false, false, true, false, false, false]);
  });

  test('never calls a rule Green that was not checked for every hour', () => {
    const weather = spell(15, 16, { gustMph: null, precipPct: null, skyPct: null });
    const given = { weather, slots: { advisories: { failure: 'refused' } } };
    expect(rules(given).map(({ level }) => level)).toEqual([null, 'green', null, 'green', null, 'green']);
    expect(uncheckedTexts(outlook(given), false, localOf())).toEqual([
      'Advisories unavailable',
      'Gusts unavailable',
      'Precipitation chance unavailable for some or all hours',
      'Cloud cover unavailable, so UV assumes a clear sky',
      'No current wind reading within 10 mi',
    ]);
  });
});
