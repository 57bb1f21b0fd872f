import { reasonText } from '../../../src/features/badge/phrases';
import { summarizeDay } from '../../../src/features/badge/summary';
import { highAndLow, judgeDay } from '../../../src/lib/badge/day';
import { judgeHour, worstOf } from '../../../src/lib/badge/hour';
import { isBetter, MEASURES } from '../../../src/lib/badge/rules';
import { wallClock } from '../../../src/lib/time/timeZone';
import { US_UNITS } from '../../../src/lib/units/convert';
import {
  alertOf,
  at,
  badge,
  card,
  GREEN,
  alertReportOf,
  localOf,
  NO_WIND,
  NOW,
  outlook,
  SEATTLE,
  spell,
} from '../../support/badge';

const place = (lat, lon, timeZone) => ({ point: { lat, lon }, timeZone });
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
    expect(outlook(given).today.hours.map(({ findings }) => worstOf(findings, 'uv').value)).toEqual([
      8, 10, 11, 11, 11, 10, 7, 4, 2, 0, 0,
    ]);
    expect(badge(given)).toBe('Yellow: UV 11');
  });

  test('the units change the words and not the color', () => {
    const metric = { system: 'metric', windInKnots: false };
    expect(badge({ weather: { windMph: 15 }, units: metric })).toBe('Red: Wind 24 km/h');
    expect(badge({ weather: { windMph: 15 }, units: { ...metric, windInKnots: true } })).toBe('Red: Wind 13 kn');
    expect(badge({ weather: { tempF: 40 }, units: metric })).toBe('Yellow: Air 4°C');
  });

  test.each([
    [{ gustMph: 19 }, 'Yellow: Gusts 16 kn'],
    [{ gustMph: 20 }, 'Red: Gusts 17 kn'],
    [{ tempF: 39 }, 'Red: Air 3°C'],
  ])('in knots and Celsius, %j is %s, on its own side of the limit', (weather, expected) => {
    expect(badge({ weather, units: { system: 'metric', windInKnots: true } })).toBe(expected);
  });

  test('no verdict is neither better nor worse than a color', () => {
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

  test('is an advisory before any weather of its color, and never one of a milder color', () => {
    expect(badge({ weather: GALE, listed: [alertOf('Small Craft Advisory')] })).toBe('Red: Small Craft Advisory');
    expect(badge({ weather: { tempF: 39 }, listed: [alertOf('Wind Advisory')] })).toBe('Red: Air 39°F');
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
    judgeDay(outlook(given).evidence, daysAhead).hours.map(
      ({ start }) => wallClock(start, localOf(given).timeZone).hour,
    );
  const on = (time, where = SEATTLE) => ({ now: Date.parse(time), place: where });

  test.each([
    ['in the morning: to the hour of sunset', { now: at(9, 10) }, range(9, 20)],
    ['at night: without a gap, through the daylight', { now: at(1, 30) }, range(1, 20)],
    ['a minute before sunset: this hour and the next two', { now: at(20, 35) }, [20, 21, 22]],
    ['at sunset: on to midnight', { now: at(20, 36) }, range(20, 23)],
    ['late: the next two cross midnight', { now: at(23, 59) }, [23, 0, 1]],
    ['when the clocks go forward', on('2027-03-14T00:30-08:00'), [0, 1, ...range(3, 19)]],
    ['when the clocks go back', on('2027-11-07T00:30-07:00'), [0, 1, ...range(1, 16)]],
    ['on the evening of the 25-hour day', on('2027-11-07T17:30-08:00'), range(17, 23)],
    ['on the evening of the 23-hour day', on('2027-03-14T19:30-07:00'), range(19, 23)],
    ['on Guam, where it is tomorrow', on('2027-05-12T21:10Z', GUAM), range(7, 18)],
    ['on Attu, past 180°', on('2027-05-12T01:10-09:00', place(52.84, 173.18, 'America/Adak')), range(1, 23)],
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

  test('at 2 am, a blow before dawn is Red', () => {
    expect(card({ now: at(2), weather: spell(4, 5, GALE) })).toMatchObject({
      level: 'red',
      timing: 'Red from 4 am until 5 am',
    });
    expect(
      badge({
        now: Date.parse('2027-01-06T02:00-08:00'),
        weather: {
          gustMph: 35,
          start: Date.parse('2027-01-06T05:00-08:00'),
          end: Date.parse('2027-01-06T07:00-08:00'),
        },
      }),
    ).toBe('Red: Gusts 35 mph');
  });

  test('a later day has its own color, reason and timing', () => {
    const { evidence } = outlook({ weather: spell(24, 36, { windMph: 12 }), station: { gustMph: 40 } });
    const [tomorrow, after] = [1, 2].map((ahead) => judgeDay(evidence, ahead));
    expect([tomorrow.level, reasonText(tomorrow.reason, US_UNITS)]).toEqual(['yellow', 'Wind 12 mph']);
    expect(summarizeDay(tomorrow, evidence, localOf()).timing).toBe('Yellow until noon');
    expect(summarizeDay(after, evidence, localOf())).toMatchObject({ level: 'green', timing: 'All day' });
  });
});

describe('an hour of the grid', () => {
  const hour = { start: at(10), end: at(11) };
  const read = (layers) => {
    const judged = judgeHour(hour, outlook({ grid: layers }).evidence, at(13));
    return { ...judged, ...Object.fromEntries(MEASURES.map((each) => [each, worstOf(judged.findings, each)?.value])) };
  };

  test('takes the worst of entries that overlap it', () => {
    const two = [
      { start: at(9), end: at(12), value: 20 },
      { start: at(10, 30), end: at(11), value: 60 },
    ];
    expect(read({ windMph: two, gustMph: two, precipPct: two, tempF: two, skyPct: two })).toMatchObject({
      wind: 60,
      gust: 60,
      precipitation: 60,
      air: 20,
      skyPct: 20,
      windFromDeg: 230,
    });
  });

  test.each([
    [at(10, 1), at(12)],
    [at(9), at(10, 59)],
  ])('is missing unless all of it is forecast', (start, end) => {
    expect(read({ windMph: [{ start, end, value: 3 }] })).toMatchObject({ wind: undefined, missing: ['wind'] });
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
    expect(card({ slots: { advisories: { value: { ...alertReportOf(), lacksMarineZone: true } } } })).toMatchObject({
      word: 'Green',
      gaps: ['No marine forecast covers the water here'],
    });
  });

  test('an hour without wind has no color of its own, and a gray day no reason', () => {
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
    [{ gustMph: 25, time: NOW - 90 * 60_000 + 1 }, 'Red: Gusts 25 mph'],
    [{ gustMph: 25, time: NOW - 90 * 60_000 }, GREEN],
    [{ gustMph: 25, time: at(9, 15) }, 'Red: Gusts 25 mph'],
    [{ gustMph: 25, time: at(48) }, GREEN],
  ])('%j gives %s', (station, expected) => {
    expect(badge({ station })).toBe(expected);
  });

  test('raises this hour and the next, is said to be measured, and is promised no end and no window', () => {
    const given = { now: at(8, 56), station: { gustMph: 28 } };
    expect(
      outlook(given)
        .today.hours.slice(0, 3)
        .map(({ level }) => level),
    ).toEqual(['red', 'red', 'green']);
    expect(card(given)).toMatchObject({ reason: 'Gusts 28 mph', timing: 'Red now, as measured at Pier', window: null });
  });

  test('is named when a stronger forecast is the reason', () => {
    expect(card({ station: { gustMph: 28 }, weather: spell(13, 15, GALE) }).timing).toBe(
      'Red now, as measured at Pier, and 1 to 3 pm',
    );
  });

  test('takes the window away when it is Red and the forecast is not, and only then', () => {
    const station = { windMph: 12 };
    expect(card({ station, weather: spell(15, 30, GALE) })).toMatchObject({
      timing: 'Red from 3 pm',
      window: 'Green 11 am to 3 pm',
    });
    expect(card({ station, weather: [spell(9, 11, { windMph: 11 }), spell(15, 30, GALE)] }).window).toBe(
      'Green 11 am to 3 pm',
    );
    expect(card({ station: { gustMph: 25 }, weather: spell(9, 11, { windMph: null }) })).toMatchObject({
      level: 'red',
      window: null,
    });
    expect(card({ weather: [spell(9, 11, { windMph: null }), spell(15, 30, GALE)] }).window).toBe(
      'Green 11 am to 3 pm',
    );
  });

  test('never lowers the color, nor stands in for the forecast', () => {
    const station = { windMph: 0, gustMph: 0 };
    expect(badge({ station, weather: spell(9, 10, GALE) })).toBe('Red: Gusts 45 mph');
    expect(badge({ station, weather: spell(9, 10, { windMph: null }) })).toBe(NO_WIND);
    expect(badge({ station, weather: spell(9, 10, { gustMph: null }) })).toBe('Yellow: Gusts unavailable');
  });
});

describe("the day's high and low", () => {
  const daily = {
    highF: [
      { start: at(7), end: at(20), value: 76 },
      { start: at(31), end: at(44), value: 90 },
    ],
    lowF: [
      { start: at(-5), end: at(9), value: 50 },
      { start: at(19), end: at(33), value: 30 },
      { start: at(-29), end: at(0), value: 20 },
    ],
  };
  const figures = (given, ahead = 0) => {
    const { evidence } = outlook(given);
    return highAndLow(judgeDay(evidence, ahead), evidence);
  };

  test('come from the daily layers too when the hours start late, and only then', () => {
    expect(figures({ now: at(22), grid: daily })).toEqual({ highF: 76, lowF: 50 });
    expect(figures({ now: at(2), grid: daily, weather: spell(23, 24, { tempF: 9 }) })).toEqual({ highF: 68, lowF: 9 });
    expect(figures({ now: at(22), grid: daily }, 1)).toEqual({ highF: 68, lowF: 68 });
  });

  test('are missing without any temperature', () => {
    expect(figures({ weather: { tempF: null } })).toEqual({ highF: null, lowF: null });
  });
});
