import { advisoryHours } from '../../../src/features/badge/phrases';
import { advisoriesOnCard } from '../../../src/features/badge/summary';
import { noteReply, noteWholeCheck, poolAlerts } from '../../../src/lib/badge/feed';
import { alertLevel, advisoriesFrom } from '../../../src/lib/badge/advisories';
import { pointAt } from '../../../src/lib/geo/point';
import { alertOf, at, badge, card, GREEN, heldAlert, localOf, NOW, outlook, SEATTLE } from '../../support/badge';

const feed = (listed, water = null) => listed.map((each) => heldAlert(each, { water }));
const SMALL_CRAFT = 'Small Craft Advisory';
const chips = (...listed) => advisoriesFrom(feed(listed), SEATTLE.point, NOW);
const details = (...listed) => chips(...listed).map((advisory) => advisoryHours(advisory, localOf()));
const window = (from, until, overrides) => alertOf(SMALL_CRAFT, { start: at(from), ends: at(until), ...overrides });

describe('by name', () => {
  test.each([
    [
      'red',
      [
        SMALL_CRAFT,
        'Brisk Wind Advisory',
        'Lake Wind Advisory',
        'Tsunami Advisory',
        'Evacuation Immediate',
        'SMALL CRAFT ADVISORY',
      ],
    ],
    ['red', ['Gale Warning', 'Tornado Warning', 'Special Marine Warning', 'Never Heard Of Warning']],
    ['yellow', ['Red Flag Warning', 'Freeze Warning', 'Extreme Heat Warning', 'Avalanche Warning']],
    ['yellow', ['Tornado Watch', 'Wind Advisory', 'Never Heard Of', 'Warning Siren Outage', 'Test Of Nerve']],
    [null, ['Child Abduction Emergency', 'Blue Alert', '911 Telephone Outage', 'Administrative Message', 'Test']],
  ])('%s: %j', (level, events) => {
    expect(events.map((event) => alertLevel(alertOf(event)))).toEqual(events.map(() => level));
  });

  test('an ignored one has no chip and no color', () => {
    expect(chips(alertOf('Blue Alert'))).toEqual([]);
    expect(badge({ listed: [alertOf('Blue Alert')] })).toBe(GREEN);
  });
});

describe('by time', () => {
  test.each([
    ['has just ended', { ends: NOW }, GREEN],
    ['ends in a minute', { ends: at(9, 11) }, `Red: ${SMALL_CRAFT}`],
    ['is past `expires` but not `ends`', { expires: at(5, 45), ends: at(20) }, `Red: ${SMALL_CRAFT}`],
    ['has no end, and is past `expires`', { expires: at(7), ends: null }, `Red: ${SMALL_CRAFT}`],
    ['starts in the last judged hour', { start: at(20, 59) }, `Red: ${SMALL_CRAFT}`],
    ['starts after it', { start: at(21) }, GREEN],
  ])('one that %s', (_name, times, expected) => {
    expect(badge({ listed: [alertOf(SMALL_CRAFT, times)] })).toBe(expected);
  });

  test.each([
    ['Flood Warning', 'Red: Flood Warning'],
    ['Flood Advisory', 'Yellow: Flood Advisory'],
    ['Coastal Flood Warning', GREEN],
    ['Flood Watch', GREEN],
  ])('a %s whose onset is tomorrow gives %s', (event, expected) => {
    expect(badge({ listed: [alertOf(event, { start: at(30) })] })).toBe(expected);
  });

  test('it colors only the hours that it overlaps', () => {
    const { today } = outlook({ listed: [window(10.5, 12)] });
    expect(today.hours.slice(0, 4).map(({ level }) => level)).toEqual(['green', 'red', 'red', 'green']);
  });

  test.each([
    ['Red', 'Flood Warning', { expires: at(12) }, Infinity, false],
    ['Yellow', 'Air Quality Alert', { expires: at(17) }, at(17), true],
    ['Yellow, and past `expires`', 'Air Quality Alert', { expires: at(8) }, at(10, 10), false],
    ['Yellow, and without `expires`', 'Air Quality Alert', { expires: null }, at(10, 10), false],
    ['Yellow, and expires before it starts', 'Air Quality Alert', { start: at(15), expires: at(12) }, at(16), false],
  ])('with no end: %s', (_name, event, times, end, isEndKnown) => {
    expect(chips(alertOf(event, { ends: null, ...times }))).toMatchObject([{ end, isEndKnown }]);
  });

  test('each has its own hours, and goes when it ends', () => {
    expect(details(window(6, 20), window(30, 40), window(2, 3))).toEqual([
      'Until 8 pm',
      'From 6 am tomorrow until 4 pm tomorrow',
    ]);
    expect(details(window(6, 24), window(36, 48))).toEqual([
      'Until midnight',
      'From noon tomorrow until midnight tomorrow night',
    ]);
    expect(details(window(60, 0, { ends: null }))).toEqual(['From noon on Fri, May 14']);
    expect(details(alertOf('Flood Warning', { ends: null }))).toEqual(['Until further notice']);
    expect(details(alertOf(SMALL_CRAFT, { ends: NOW }))).toEqual([]);
  });

  test.each([
    ['absent from the last check', { expires: at(9) }, { absentSince: NOW }, []],
    ['last listed an hour ago', { expires: at(8) }, { listedAt: at(8, 10) }, [at(10, 10)]],
    ['last listed longer ago', { expires: at(9) }, { listedAt: at(8, 9) }, []],
    ['just expiring, and still listed', { expires: NOW }, {}, [at(10, 10)]],
    ['expiring as it starts', { start: at(15), expires: at(15) }, { absentSince: NOW }, [at(16)]],
    ['absent, and without `expires`', { expires: null }, { absentSince: NOW, listedAt: at(9) }, [at(10)]],
  ])('a Yellow one with no end that is %s', (_name, times, seen, ends) => {
    const listed = heldAlert(alertOf('Air Quality Alert', { ends: null, ...times }), seen);
    expect(advisoriesFrom([listed], SEATTLE.point, NOW).map(({ end }) => end)).toEqual(ends);
  });

  test('a statement ends when it expires, and its gusts are Red in its hours alone', () => {
    const statement = alertOf('Special Weather Statement', { ends: null, expires: at(13, 45), gustMph: 50 });
    const longer = alertOf('Special Weather Statement', { id: 'longer', start: at(5), ends: at(17) });
    expect(advisoryHours(outlook({ now: at(13, 10), listed: [statement] }).advisories[0], localOf())).toBe(
      'Until 1:45 pm',
    );
    expect(card({ now: at(13, 10), listed: [statement, longer] })).toMatchObject({
      reason: 'Gusts 50 mph',
      timing: 'Red now until 2 pm',
    });
  });

  test('the card names those in force or due in 12 hours, those that color today, and when gray every Red one', () => {
    const later = (event, hour, minute) => alertOf(event, { start: at(hour, minute) });
    const listed = [later('A Watch', 21, 10), later('B Watch', 21, 11), later('C Warning', 40)];
    const named = (given) => advisoriesOnCard(outlook(given), given.now ?? NOW).map(({ event }) => event);
    expect(named({ listed })).toEqual(['A Watch']);
    expect(named({ listed, weather: { windMph: null } })).toEqual(['C Warning', 'A Watch']);
    expect(named({ listed: [later('D Watch', 19)], now: at(2) })).toEqual(['D Watch']);
  });
});

describe('among several', () => {
  const events = (...listed) => chips(...listed).map(({ event }) => event);

  test('Red leads, then the highest severity, then the earliest, then the name', () => {
    const listed = [
      alertOf('Z Warning', { severity: 'Extreme', start: at(8) }),
      alertOf('Y Warning', { severity: 'Severe' }),
      alertOf('X Warning', { severity: 'Moderate' }),
      alertOf('W Warning', { start: at(5) }),
      alertOf('U Warning', { id: 'b' }),
      alertOf('V Warning', { id: 'a' }),
      alertOf('T Warning', { severity: 'Unknown', start: at(1) }),
      alertOf('Tornado Watch', { severity: 'Extreme', start: at(0) }),
    ];
    const expected = listed.map(({ event }) => event);
    expect([events(...listed), events(...listed.toReversed())]).toEqual([expected, expected]);
  });

  test('the reason is the leading one of the judged hours, though it starts later', () => {
    const gale = alertOf('Gale Warning', { severity: 'Moderate', start: at(15) });
    const storm = alertOf('Storm Warning', { severity: 'Severe', start: at(40) });
    expect(badge({ listed: [alertOf(SMALL_CRAFT), gale, storm] })).toBe('Red: Gale Warning');
  });

  test('overlapping messages make one chip, with the whole time and the highest severity', () => {
    const listed = [window(8, 12, { severity: 'Severe' }), window(6, 14), window(13, 18), window(15, 16)];
    const [chip, ...others] = chips(...listed);
    expect(others).toEqual([]);
    expect(chip).toMatchObject({ start: at(6), end: at(18), isEndKnown: true, severity: 'Severe', waters: [] });
    expect(chip.alerts.map(({ start }) => start)).toEqual([at(6), at(8), at(13), at(15)]);
  });

  test('a chip has no known end if the message that runs longest has none', () => {
    expect(chips(window(6, 14), window(8, 0, { ends: null }))).toMatchObject([{ end: Infinity, isEndKnown: false }]);
  });

  test('a separate time or another event keeps its own chip', () => {
    expect(events(window(6, 12), window(12, 18), alertOf('Heat Advisory'))).toEqual([
      SMALL_CRAFT,
      SMALL_CRAFT,
      'Heat Advisory',
    ]);
  });

  test('one message in several feeds is one chip that names each water, in any order of arrival', () => {
    const [a, b] = [window(6, 20, { id: 'a' }), window(6, 20, { id: 'b' })];
    const feeds = [feed([b, a], 'Sandy Hook'), feed([b]), feed([a], 'New York Harbor'), feed([b], 'Sandy Hook')].flat();
    const advisories = advisoriesFrom(feeds, SEATTLE.point, NOW);
    expect(advisories).toMatchObject([{ alerts: [a, b] }]);
    expect(advisoryHours(advisories[0], localOf())).toBe('New York Harbor · Sandy Hook · Until 8 pm');
    expect(advisoriesFrom(feeds.toReversed(), SEATTLE.point, NOW)).toEqual(advisories);
    expect(advisoriesFrom([...feed([a], 'Sandy Hook'), ...feed([b], 'Hudson')], SEATTLE.point, NOW)[0].waters).toEqual([
      'Hudson',
      'Sandy Hook',
    ]);
  });
});

describe('a feed that flickers', () => {
  const message = (id, overrides) => ({
    ...alertOf('Gale Warning', { id, hazardIds: ['GL.1', 'GL.2'], areaIds: ['A', 'B'], ...overrides }),
    areaNames: [],
  });
  const gale = message('gale');
  const reply = (overrides) => ({ live: [], replacedIds: [], cancellations: [], isWhole: true, ...overrides });
  const cancel = (overrides) => ({ alertIds: [], hazardIds: ['GL.2'], areaIds: ['A'], sentAt: at(4), ...overrides });
  const FEED = { name: 'A', areaIds: ['A'], marineZone: 'A' };
  const note = (heldAlerts, each, feedOverrides, listedAt = NOW) =>
    noteReply(heldAlerts, { ...FEED, ...feedOverrides }, each, { listedAt, listedNear: SEATTLE.point });
  const ids = (heldAlerts) => heldAlerts.map((each) => each.alert.id);
  const seen = note([], reply({ live: [gale] }));

  test('drops an advisory that is absent from two whole checks five minutes apart', () => {
    const absent = (heldAlerts, minutes = 0) => noteWholeCheck(heldAlerts, () => true, at(9, 10 + minutes));
    expect([4.99, 5].map((minutes) => ids(absent(absent(absent(seen), 3), minutes)))).toEqual([['gale'], []]);
    expect(ids(absent(note(absent(seen), reply({ live: [gale] })), 9))).toEqual(['gale']);
    expect(noteWholeCheck(seen, () => false, NOW)).toEqual(seen);
  });

  test.each([
    ['absent', {}, ['gale']],
    ['listed again, and twice over', { live: [gale, gale] }, ['gale']],
    ['replaced by id', { live: [message('new', { hazardIds: [] })], replacedIds: ['gale'] }, ['new']],
    ['replaced, though still listed', { live: [gale], replacedIds: ['gale'] }, []],
    ['continued by a new message', { live: [message('new', { hazardIds: ['GL.2'] })] }, ['new']],
    [
      'absent, with news of others',
      { live: [message('new', { hazardIds: ['SC.1'] })], replacedIds: ['other'] },
      ['gale', 'new'],
    ],
    [
      'absent from a stale list with an earlier message',
      { live: [message('old', { sentAt: at(2) })] },
      ['gale', 'old'],
    ],
    ['absent from a stale list with an earlier cancellation', { cancellations: [cancel({ sentAt: at(2) })] }, ['gale']],
    ['canceled by its hazard', { cancellations: [cancel({ sentAt: null })] }, []],
    ['canceled, and still listed', { live: [gale], cancellations: [cancel()] }, []],
    [
      'canceled by id, and still listed',
      { live: [gale], cancellations: [cancel({ hazardIds: [], alertIds: ['gale'] })] },
      [],
    ],
    [
      'canceled with no zones named',
      { live: [gale], cancellations: [cancel({ areaIds: [] }), cancel({ areaIds: ['B'] })] },
      [],
    ],
    ['canceled for the next zone only', { live: [gale], cancellations: [cancel({ areaIds: ['B'] })] }, ['gale']],
    [
      'listed beside the cancellation of another hazard',
      { live: [gale], cancellations: [cancel({ hazardIds: ['SC.1'] })] },
      ['gale'],
    ],
    [
      'sent together with the cancellation',
      { live: [gale], cancellations: [cancel({ sentAt: gale.sentAt })] },
      ['gale'],
    ],
    ['listed beside an undated cancellation', { live: [gale], cancellations: [cancel({ sentAt: null })] }, ['gale']],
    [
      'undated, and listed beside a cancellation',
      { live: [message('gale', { sentAt: null })], cancellations: [cancel()] },
      ['gale'],
    ],
  ])('%s', (_name, next, expected) => {
    expect(ids(note(seen, reply(next)))).toEqual(expected);
  });

  test.each([
    ['are not yet known', null, ['A'], ['A', 'B'], ['gale']],
    ['are not yet known', null, ['A', 'B'], ['A', 'B'], []],
    ['are not among its own', ['C'], ['A'], ['A', 'B'], []],
    ['are not among its own', ['C'], ['D'], ['A', 'B'], ['gale']],
    ['are not among its own', ['C'], ['D'], [], []],
    ['are both its own', ['A', 'B'], ['A'], ['A', 'B'], ['gale']],
  ])(
    "where the feed's areas %s (%j), a cancellation for %j of a message for %j leaves %j",
    (_name, asked, canceled, areaIds, expected) => {
      const both = reply({ live: [message('gale', { areaIds })], cancellations: [cancel({ areaIds: canceled })] });
      expect(ids(note([], both, { areaIds: asked }))).toEqual(expected);
    },
  );

  test("another feed's reply takes it down only by canceling all of it", () => {
    const after = (next) => note(seen, reply(next), { name: 'B', areaIds: ['B'] }).map((each) => each.feed);
    expect(after({ live: [gale] })).toEqual(['A', 'B']);
    expect(after({ replacedIds: ['gale'], cancellations: [cancel({ areaIds: ['B'] })] })).toEqual(['A']);
    expect(after({ cancellations: [cancel({ areaIds: ['A', 'B'], sentAt: at(2) })] })).toEqual(['A']);
    expect(after({ cancellations: [cancel({ areaIds: ['A', 'B'] })] })).toEqual([]);
  });

  test("names the feed's own water", () => {
    const named = reply({ live: [{ ...gale, areaNames: ['Harbor', 'Sound'] }] });
    expect(['A', 'B', null].map((marineZone) => note([], named, { marineZone })[0].water)).toEqual([
      'Harbor',
      'Sound',
      null,
    ]);
  });

  test('keeps an advisory to its end, and one with no end for good', () => {
    const both = reply({ live: [gale, message('flood', { ends: null })] });
    expect([gale.ends - 1, gale.ends].map((now) => ids(note([], both, {}, now)))).toEqual([
      ['gale', 'flood'],
      ['flood'],
    ]);
  });

  test('carries it 3 mi from where it was last listed', () => {
    const carried = (miles) =>
      poolAlerts({ heldAlerts: seen }, [{ heldAlerts: seen }], pointAt(SEATTLE.point, miles, 0));
    expect([2.99, 3.01].map((miles) => ids(carried(miles).heldAlerts))).toEqual([['gale'], []]);
  });
});
