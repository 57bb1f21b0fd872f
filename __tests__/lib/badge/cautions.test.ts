import { explain } from '../../../src/features/badge/explanation';
import { spoken, spokenInFull, summarize, summarizeDay } from '../../../src/features/badge/summary';
import { judgeDay } from '../../../src/lib/badge/day';
import { viewOf } from '../../../src/store/conditions/view';
import { advisory, at, card, failed, inWords, localOf, NOW, outlook, spell, stateOf } from '../../support/badge';

const UTQIAGVIK = { point: { lat: 71.29, lon: -156.79 }, zone: 'America/Anchorage' };
const INDIANAPOLIS = { point: { lat: 39.77, lon: -86.16 }, zone: 'America/Los_Angeles' };
// Elliott Bay lies to the west.
const OFFSHORE = { windFromDeg: 90 };
const gauge = { id: 'A', name: 'Creek', miles: 4, readings: [{ parameter: 'temp', value: 48, time: NOW }] };
const COLD = { water: { value: { gauges: [gauge] } } };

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
    ['thunder after the judged hours', { weather: spell(21, 30, { thunder: 'likely' }) }, []],
    [
      'thunder over the water',
      { across: spell(11, 14, { thunder: 'isolated' }) },
      ['Isolated thunderstorms, 11 am to 2 pm'],
    ],
    ['thunder over water 2 mi off', { across: { thunder: 'isolated' }, shoreMi: 2 }, []],
    [
      'fog',
      { weather: [spell(2, 3, { fog: true }), spell(7, 10, { fog: true })] },
      ['Fog or low visibility, now until 10 am'],
    ],
    ['fog on the water alone', { across: spell(7, 10, { fog: true }) }, ['Fog or low visibility, now until 10 am']],
    ['fog that has lifted', { weather: spell(7, 9, { fog: true }) }, []],
    [
      'visibility under a mile',
      { weather: spell(12, 13, { visibilityMi: 0.99 }) },
      ['Fog or low visibility, noon to 1 pm'],
    ],
    ['visibility of a mile', { weather: { visibilityMi: 1 } }, []],
    ['cold water', { slots: COLD }, ['Water 48°F: dress for immersion']],
    [
      'wind off the shore',
      { weather: spell(10, 14, { ...OFFSHORE, windMph: 5 }) },
      ['Wind blows away from the shore, 10 am to 2 pm'],
    ],
    ['a breath off the shore', { weather: { ...OFFSHORE, windMph: 4 } }, []],
    [
      "the water's stronger wind off the shore",
      { across: { ...OFFSHORE, windMph: 8 } },
      ['Wind blows away from the shore, rest of today'],
    ],
    ['wind of no known direction', { weather: { windFromDeg: null } }, []],
    ['that wind far from any water', { place: INDIANAPOLIS, weather: OFFSHORE }, []],
    [
      'waves',
      { across: [spell(12, 15, { waveFt: 3 }), spell(13, 14, { waveFt: 5 })] },
      ['Waves up to 5 ft, noon to 3 pm'],
    ],
    ['waves under 3 ft', { across: { waveFt: 2 } }, []],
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

  test('a screen reader hears the verdict as one sentence, and a day that is one button in full', () => {
    const summary = summarize(outlook({ weather: { windMph: 20, gustMph: null, fog: true } }), localOf());
    const verdict = 'Red: Wind 20 mph; Red now, for the rest of today.';
    expect([spoken(summary), spokenInFull(summary)]).toEqual([
      verdict,
      `${verdict} Gusts unavailable. Fog or low visibility, rest of today.`,
    ]);
  });
});

describe('Why', () => {
  function why(given) {
    const view = viewOf(stateOf(given));
    return explain(view.outlook, view.waterTemp, localOf(given));
  }

  test('gives the rules that fired first, the worst leading, each with its value, hours and limit', () => {
    const weather = [spell(13, 30, { gustMph: 25 }), spell(0, 11, { tempF: 50 })];
    const { fired, passed } = why({ weather, listed: [advisory('Heat Advisory', { start: at(12), ends: at(19) })] });
    expect(fired.map(({ title, when, limit }) => [title, when, limit])).toEqual([
      ['Gusts 25 mph', 'Red from 1 pm', 'Yellow from 15 mph, Red from 20 mph.'],
      ['Heat Advisory', 'Yellow · From noon until 7 pm', expect.stringContaining('Small Craft Advisory')],
      ['Air 50°F', 'Yellow now until 11 am', 'Yellow under 55°F, Red under 40°F.'],
    ]);
    expect(passed).toEqual(['Wind 6 mph', 'Precipitation 10%', 'UV 2']);
  });

  test("says when a wind is the water's, or was measured, and names each source once", () => {
    const { fired, sources } = why({ across: { windMph: 16 }, station: { gustMph: 16 }, slots: COLD });
    expect(fired.map(({ when }) => when)).toEqual([
      'Red now, for the rest of today, on the water',
      'Yellow now, as measured at Pier',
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
      'No current wind reading within 10 mi',
      'Waves: there is no forecast of them here',
      'Wind off the shore: the map shows no open water within 1 mi',
      'Water temperature: nothing nearby reports it',
      'Current and river level',
    ]);
  });

  test('with everything checked, still says what is never judged', () => {
    const { passed, unchecked } = why({ across: {}, station: { windMph: 3 }, slots: COLD });
    expect([passed[0], unchecked]).toEqual(['No advisories', ['Current and river level']]);
  });
});
