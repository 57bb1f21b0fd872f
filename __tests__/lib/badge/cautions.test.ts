import { summarizeCard } from '../../../src/features/badge/cardSummary';
import { explain } from '../../../src/features/badge/explanation';
import { spoken, spokenInFull, summarize, summarizeDay } from '../../../src/features/badge/summary';
import { readingText } from '../../../src/features/water/wording';
import { judgeDay } from '../../../src/lib/badge/day';
import { viewOf } from '../../../src/store/conditions/view';
import {
  alertOf,
  at,
  AWAITED,
  card,
  failed,
  inWords,
  localOf,
  NOW,
  outlook,
  REFUSED,
  spell,
  stateOf,
} from '../../support/badge';

const UTQIAGVIK = { point: { lat: 71.29, lon: -156.79 }, timeZone: 'America/Anchorage' };
const INDIANAPOLIS = { point: { lat: 39.77, lon: -86.16 }, timeZone: 'America/Los_Angeles' };
// Elliott Bay lies to the west.
const OFFSHORE = { windFromDeg: 90 };
const gauge = { id: 'A', name: 'Creek', miles: 4, readings: [{ parameter: 'temp', value: 48, time: NOW }] };
const COLD = { water: { value: { gauges: [gauge] } } };
const COLD_AT_DUSK = {
  water: { value: { gauges: [{ ...gauge, readings: [{ ...gauge.readings[0], time: at(19) }] }] } },
};
const COLD_WATER = 'Water 48°F: cold shock can kill. Wear a wetsuit or drysuit';
const RIVER = { name: 'Green River', miles: 4, time: NOW, upFt: 3.2, trend: 'rising' };

describe('cautions', () => {
  const DARK = 'It is dark: show a white light';
  const calmAt = (time) => ({ place: UTQIAGVIK, now: Date.parse(time), weather: { windMph: 4 } });

  test.each([
    ['nothing', {}, []],
    [
      'thunder',
      { weather: [spell(2, 8, { thunder: 'likely' }), spell(14, 18, { thunder: 'chance' })] },
      ['Chance of thunderstorms, 2 to 6 pm'],
    ],
    [
      'thunder that builds',
      { weather: [spell(9, 11, { thunder: 'slight_chance' }), spell(11, 12, { thunder: 'likely' })] },
      ['Thunderstorms likely, now until noon'],
    ],
    [
      'thunder with an unknown word',
      { weather: [{ thunder: 'chance' }, spell(11, 12, { thunder: 'frequent' })] },
      ['Thunderstorms, rest of today'],
    ],
    [
      'two spells of thunder',
      { weather: [spell(9, 11, { thunder: 'chance' }), spell(17, 30, { thunder: 'chance' })] },
      ['Chance of thunderstorms, now until 11 am, and from 5 pm'],
    ],
    ['thunder after the judged hours', { weather: spell(21, 30, { thunder: 'likely' }) }, []],
    [
      'thunder over the water',
      { otherSide: spell(11, 14, { thunder: 'isolated' }) },
      ['Isolated thunderstorms, 11 am to 2 pm'],
    ],
    ['thunder over water 2 mi off', { otherSide: { thunder: 'isolated' }, shoreMi: 2 }, []],
    [
      'fog',
      { weather: [spell(2, 3, { fog: true }), spell(7, 10, { fog: true })] },
      ['Fog or low visibility, now until 10 am'],
    ],
    ['fog on the water alone', { otherSide: spell(7, 10, { fog: true }) }, ['Fog or low visibility, now until 10 am']],
    ['fog that has lifted', { weather: spell(7, 9, { fog: true }) }, []],
    [
      'visibility under a mile',
      { weather: spell(12, 13, { visibilityMi: 0.99 }) },
      ['Fog or low visibility, noon to 1 pm'],
    ],
    ['visibility of a mile', { weather: { visibilityMi: 1 } }, []],
    ['cold water', { slots: COLD }, [COLD_WATER]],
    [
      'wind off the shore',
      { weather: spell(10, 14, { ...OFFSHORE, windMph: 5 }) },
      ['East wind can push you away from the shore, 10 am to 2 pm'],
    ],
    [
      'wind off the shore that shifts',
      { weather: [spell(10, 12, OFFSHORE), spell(12, 14, { windFromDeg: 60 })] },
      ['Wind can push you away from the shore, 10 am to 2 pm'],
    ],
    ['a breath off the shore', { weather: { ...OFFSHORE, windMph: 4 } }, []],
    [
      "the water's stronger wind off the shore",
      { otherSide: { ...OFFSHORE, windMph: 8 } },
      ['East wind can push you away from the shore, rest of today'],
    ],
    ['wind of no known direction', { weather: { windFromDeg: null } }, []],
    ['that wind far from any water', { place: INDIANAPOLIS, weather: OFFSHORE }, []],
    [
      'waves',
      { otherSide: [spell(12, 15, { waveFt: 3 }), spell(13, 14, { waveFt: 5 })] },
      ['Waves up to 5 ft, noon to 3 pm'],
    ],
    ['waves under 3 ft', { otherSide: { waveFt: 2 } }, []],
    ['waves under the boat', { isAfloat: true, weather: { waveFt: 3 } }, ['Waves up to 3 ft, rest of today']],
    ["a land cell's waves", { weather: { waveFt: 9 } }, []],
    ['a minute before sunrise', { now: at(5, 35) }, ['Dark until 5:36 am: show a white light']],
    ['sunrise', { now: at(5, 36) }, []],
    ['over two hours of light left', { now: at(18, 35) }, []],
    ['two hours of light left', { now: at(18, 36) }, ['Dark after 8:36 pm: show a white light']],
    ['sunset', { now: at(20, 36) }, [DARK]],
    ['polar night', calmAt('2027-01-06T13:30-09:00'), [DARK]],
    ['the midnight sun', calmAt('2027-06-21T01:30-08:00'), []],
  ])('for %s, which leaves the day Green', (_name, given, cautions) => {
    expect(card(given)).toMatchObject({ word: 'Green', cautions });
  });

  test.each([
    [{ now: at(22), weather: spell(38, 40, { thunder: 'chance' }) }, ['Chance of thunderstorms, 2 to 4 pm']],
    [{ weather: { fog: true } }, ['Fog or low visibility, all day']],
    [calmAt('2027-01-06T13:30-09:00'), ['Dark all day: show a white light']],
  ])('a later day has its own: %#', (given, cautions) => {
    const { evidence } = outlook(given);
    expect(inWords(summarizeDay(judgeDay(evidence, 1), evidence, localOf(given))).cautions).toEqual(cautions);
  });

  test.each(['Dense Fog Advisory', 'Dense Smoke Advisory'])('a %s is one', (event) => {
    expect(card({ listed: [alertOf(event, { ends: at(13) })] }).cautions).toEqual([
      'Fog or low visibility, now until 1 pm',
    ]);
  });

  function withRiver(river, given = {}, daysAhead = 0) {
    const slots = { ...given.slots, river: { value: [{ ...RIVER, time: given.now ?? NOW, ...river }] } };
    const { evidence } = outlook({ ...given, slots });
    return summarizeDay(judgeDay(evidence, daysAhead), evidence, localOf(given));
  }

  test.each([
    [{}, {}, ['River up 3 ft and rising: expect fast water and debris']],
    [{ trend: 'falling' }, {}, ['River up 3 ft and falling: expect fast water and debris']],
    [{ trend: 'steady' }, {}, ['River up 3 ft: expect fast water and debris']],
    [{ trend: null }, { units: { system: 'metric' } }, ['River up 1 m: expect fast water and debris']],
    [{ upFt: null }, {}, []],
  ])('for a river %j', (river, given, cautions) => {
    expect(inWords(withRiver(river, given))).toMatchObject({ word: 'Green', cautions });
  });

  test("a river that is up names its gauge, and is not taken for tomorrow's", () => {
    expect(withRiver({}).cautions[0].note).toBe('At Green River, 4 mi away');
    expect(withRiver({}, {}, 1).cautions).toEqual([]);
  });

  test('come gravest first', () => {
    const weather = { ...OFFSHORE, thunder: 'chance', fog: true };
    const { cautions } = withRiver({}, { now: at(19), weather, otherSide: { waveFt: 4 }, slots: COLD_AT_DUSK });
    expect(cautions.map(({ kind }) => kind).join()).toBe('thunder,river,coldWater,offshoreWind,fog,waves,dark');
  });

  test.each([
    [
      { now: at(19), weather: spell(20, 21, { thunder: 'chance' }), slots: COLD_AT_DUSK },
      `Green, 2 cautions: Chance of thunderstorms, 8 to 9 pm; ${COLD_WATER}; Wind up to 6 mph; Rest of today.`,
    ],
    [{ now: at(19) }, 'Green: Wind up to 6 mph; Rest of today.'],
    [{ now: at(21) }, `Green, 1 caution: ${DARK}; Wind up to 6 mph; Until midnight.`],
    [{ weather: { windMph: 12 }, slots: COLD }, 'Yellow: Wind 12 mph; Yellow now, for the rest of today.'],
  ])('lead a Green card and are counted, but for darkness still to come: %#', (given, expected) => {
    expect(spoken(summarize(outlook(given), localOf(given)))).toBe(expected);
  });

  test('that need no forecast show without one', () => {
    const given = { now: at(19), listed: [alertOf('Dense Fog Advisory', { ends: at(21) })] };
    const view = viewOf(
      stateOf({
        ...given,
        slots: { ...COLD_AT_DUSK, river: { value: [{ ...RIVER, time: at(19) }] }, forecast: failed('refused') },
      }),
    );
    expect(inWords(summarizeCard(view, localOf(given)))).toMatchObject({
      word: 'Insufficient data',
      cautions: [
        'River up 3 ft and rising: expect fast water and debris',
        COLD_WATER,
        'Fog or low visibility, now until at least 9 pm',
        'Dark after 8:36 pm: show a white light',
      ],
    });
  });

  test.each(['us', 'metric'])("cold water has the gauge's own figure in %s units", (system) => {
    const units = { system };
    for (let tenths = 0; tenths < 150; tenths += 1) {
      const reading = { parameter: 'temp', value: 32 + 0.18 * tenths, time: NOW };
      const slots = { water: { value: { gauges: [{ ...gauge, readings: [reading] }] } } };
      const figure = readingText(reading, units).replace('Temp', 'Water');
      expect(card({ units, slots }).cautions[0].split(':')[0]).toBe(figure);
    }
  });

  test('a screen reader hears the verdict as one sentence, and a day that is one button in full', () => {
    const summary = summarize(outlook({ weather: { windMph: 20, gustMph: null, fog: true } }), localOf());
    const verdict = 'Red: Wind 20 mph; Red now, for the rest of today.';
    expect([spoken(summary), spokenInFull(summary)]).toEqual([
      verdict,
      `${verdict} Gusts unavailable. Fog or low visibility, rest of today.`,
    ]);
  });
});

test("the card says when only the land's wind is judged", () => {
  expect([card({ otherSide: null }).gaps, card({ otherSide: {} }).gaps]).toEqual([
    ['Only the wind on land is judged here'],
    [],
  ]);
});

describe('Why', () => {
  function why(given) {
    const view = viewOf(stateOf(given));
    return explain(view.outlook, view, localOf(given));
  }

  test('gives the rules that fired first, the worst leading, each with its value, hours and limit', () => {
    const weather = [spell(13, 30, { gustMph: 25 }), spell(0, 11, { tempF: 50 })];
    const { fired, passed } = why({ weather, listed: [alertOf('Heat Advisory', { start: at(12), ends: at(19) })] });
    expect(fired.map(({ title, when, limit }) => [title, when, limit])).toEqual([
      ['Gusts 25 mph', 'Past the Red limit from 1 pm', 'Yellow from 15 mph, Red from 20 mph.'],
      ['Heat Advisory', 'From noon until 7 pm', expect.stringMatching(/^Yellow/)],
      ['Air 50°F', 'Past the Yellow limit now until 11 am', 'Yellow under 55°F, Red under 40°F.'],
    ]);
    expect(passed).toEqual(['Wind 6 mph', 'Precipitation 10%', 'UV 2']);
  });

  test("says when a wind is the water's, or was measured, and names each source once", () => {
    const { fired, sources } = why({ otherSide: { windMph: 16 }, station: { gustMph: 16 }, slots: COLD });
    expect(fired.map(({ when }) => when)).toEqual([
      'Past the Red limit now, for the rest of today, on the water',
      'Past the Yellow limit now, as measured at Pier',
    ]);
    expect(sources).toEqual([
      'National Weather Service forecast for the land, issued 60 min ago',
      'National Weather Service forecast for the water, issued 60 min ago',
      'National Weather Service advisories, checked just now',
      'Wind measured at Pier, 2 mi away, just now',
      'Water temperature from USGS at Creek, 4 mi away, just now',
      expect.stringMatching(/^UV is estimated/),
    ]);
  });

  test('never passes a rule that was not checked for every hour', () => {
    const weather = spell(15, 16, { gustMph: null, precipPct: null, skyPct: null });
    const { passed, unchecked, sources } = why({
      place: INDIANAPOLIS,
      weather,
      slots: { advisories: failed('refused') },
    });
    expect(passed.map((line) => line.split(' ')[0])).toEqual(['Wind', 'Air', 'UV']);
    expect(sources.join()).not.toContain('advisories');
    expect(unchecked).toEqual([
      'Advisories unavailable',
      'Gusts unavailable',
      'Precipitation chance unavailable',
      'Cloud cover unavailable, so UV assumes a clear sky',
      'Measured wind: no station within 10 mi reports it',
      'Waves: there is no forecast of them here',
      'Wind off the shore: the map shows no open water within 1 mi',
      'Water temperature: nothing nearby reports it',
      'The river: no stream gauge nearby has a week of readings',
      'Currents',
    ]);
  });

  test('with everything checked, names the river and still says what is never judged', () => {
    const slots = { ...COLD, river: { value: [{ ...RIVER, upFt: null }] } };
    const { passed, sources, unchecked } = why({ otherSide: { waveFt: 1 }, station: { windMph: 3 }, slots });
    expect(sources).toContain('River level from USGS at Green River, 4 mi away, just now');
    expect([passed[0], unchecked]).toEqual([
      'No advisories',
      ['A river that has been high all week, and routine dam releases', 'Currents'],
    ]);
  });

  test.each([
    ['failed', failed('refused'), false, 'could not be checked'],
    ['failed, for a subscriber', REFUSED, true, 'could not be checked'],
    ['is awaited', AWAITED, false, 'not checked yet'],
  ])('never says "none here" of a source that %s', (_name, slot, isSubscriber, words) => {
    const slots = Object.fromEntries(
      ['station', 'otherSide', 'water', 'thermometer', 'river'].map((name) => [name, slot]),
    );
    const { unchecked } = why({ weather: { gustMph: 30 }, slots, isSubscriber });
    const subjects = [
      'Measured wind',
      'Waves',
      'Water temperature from USGS',
      'Water temperature from NOAA',
      'The river',
    ];
    expect(unchecked.slice(-6, -1)).toEqual(subjects.map((subject) => `${subject} ${words}`));
  });

  test('says why a warning is only Yellow when it is drawn elsewhere on this water', () => {
    const outline = [
      [
        [-122.6, 48.2],
        [-122.6, 48.3],
        [-122.5, 48.3],
      ],
    ];
    const [rule] = why({ listed: [alertOf('Special Marine Warning', { ends: at(11), outline })] }).fired;
    expect(rule).toMatchObject({
      when: 'Elsewhere on this water · Until 11 am',
      limit: 'Yellow, since it is drawn for another part of this water.',
    });
  });
});

describe('a Green card says what could not be checked', () => {
  const DOWN = failed('refused');
  const WARM = { value: { gauges: [{ ...gauge, readings: [{ parameter: 'temp', value: 70, time: NOW }] }] } };
  const [NO_RIVER, NO_TEMP] = ['The river could not be checked', 'Water temperature could not be checked'];

  test.each([
    ['nothing reports', {}, []],
    ['USGS is down', { water: DOWN, river: DOWN }, [NO_RIVER, NO_TEMP]],
    ["only the river's week failed", { water: WARM, river: DOWN }, [NO_RIVER]],
    ['a warm reading is held through a failure', { water: { ...WARM, ...REFUSED } }, [NO_TEMP]],
    [
      'a warm gauge, and NOAA down',
      { water: WARM, thermometer: DOWN },
      ['Water temperature could only partly be checked'],
    ],
    ['the cautions are held', { water: { ...COLD.water, ...REFUSED }, river: { value: [RIVER], ...REFUSED } }, []],
    ['the replies are on their way', { water: AWAITED, river: AWAITED }, []],
    ['USGS waits for a drive to stop', { river: { ...AWAITED, pending: false } }, ['The river not checked yet']],
  ])('when %s', (_name, slots, gaps) => {
    expect(summarizeCard(viewOf(stateOf({ slots })), localOf())).toMatchObject({ level: 'green', gaps });
  });

  test('and a Yellow one leaves it to Why', () => {
    const view = viewOf(stateOf({ weather: { windMph: 12 }, slots: { water: DOWN, river: DOWN } }));
    expect(summarizeCard(view, localOf()).gaps).toEqual([]);
  });
});
