import { noticeDetail, unwrap } from '../../../src/features/advisories/wording';
import { advisoryLevel } from '../../../src/lib/badge/advisoryLevel';
import { absorbReply } from '../../../src/lib/badge/feed';
import { noticesFrom } from '../../../src/lib/badge/notices';
import { advisory, at, badge, card, feed, GREEN, localOf, NOW, outlook } from '../../support/badge';

const SMALL_CRAFT = 'Small Craft Advisory';
const chips = (...listed) => noticesFrom([feed(listed)], NOW);
const details = (...listed) => chips(...listed).map((notice) => noticeDetail(notice, localOf()));
const window = (from, until, overrides) => advisory(SMALL_CRAFT, { start: at(from), ends: at(until), ...overrides });

describe('by name', () => {
  test.each([
    ['red', [SMALL_CRAFT, 'Brisk Wind Advisory', 'Tsunami Advisory', 'Evacuation Immediate', 'SMALL CRAFT ADVISORY']],
    ['red', ['Gale Warning', 'Tornado Warning', 'Special Marine Warning', 'Never Heard Of Warning']],
    ['yellow', ['Red Flag Warning', 'Freeze Warning', 'Extreme Heat Warning', 'Avalanche Warning']],
    ['yellow', ['Tornado Watch', 'Lake Wind Advisory', 'Never Heard Of', 'Warning Siren Outage', 'Test Of Nerve']],
    [null, ['Child Abduction Emergency', 'Blue Alert', '911 Telephone Outage', 'Administrative Message', 'Test']],
  ])('%s: %j', (level, events) => {
    expect(events.map(advisoryLevel)).toEqual(events.map(() => level));
  });

  test('an ignored one has no chip and no colour', () => {
    expect(chips(advisory('Blue Alert'))).toEqual([]);
    expect(badge({ listed: [advisory('Blue Alert')] })).toBe(GREEN);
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
    expect(badge({ listed: [advisory(SMALL_CRAFT, times)] })).toBe(expected);
  });

  test('it colours only the hours that it overlaps', () => {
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
    expect(chips(advisory(event, { ends: null, ...times }))).toMatchObject([{ end, isEndKnown }]);
  });

  test('a chip gives the end, or the start if that is to come, and goes when it ends', () => {
    expect(details(window(6, 20), window(30, 40), window(2, 3))).toEqual(['Until 8 pm', 'From 6 am tomorrow']);
    expect(details(advisory('Flood Warning', { ends: null }))).toEqual(['Until further notice']);
    expect(details(advisory(SMALL_CRAFT, { ends: NOW }))).toEqual([]);
  });

  test.each([
    [[window(6, 15)], 'Now until 3 pm'],
    [[window(13.5, 40)], 'From 1:30 pm'],
    [[window(6, 21)], 'Rest of today'],
    [[window(6, 14), window(14, 40)], 'Rest of today'],
    [
      [window(6, 11), window(14, 16, { severity: 'Severe' }), window(30, 40)],
      'Now until 11 am, and from 2 pm until 4 pm',
    ],
    [[window(6, 11), advisory('Heat Advisory')], 'Now until 11 am'],
    [[window(6, 17), window(12, 14, { event: 'Gale Warning', severity: 'Severe' })], 'Now until 5 pm'],
    [
      [window(10.5, 10.75, { event: 'Tornado Warning', severity: 'Extreme' }), window(10, 10.25)],
      'From 10 am until 10:15 am, and from 10:30 am until 10:45 am',
    ],
  ])('the timing line covers every advisory of the leading colour in the judged hours: %#', (listed, timing) => {
    expect(card({ listed }).timing).toBe(timing);
  });
});

describe('among several', () => {
  const events = (...listed) => chips(...listed).map(({ event }) => event);

  test('Red leads, then the highest severity, then the earliest, then the name', () => {
    const listed = [
      advisory('Z Warning', { severity: 'Extreme', start: at(8) }),
      advisory('Y Warning', { severity: 'Severe' }),
      advisory('X Warning', { severity: 'Moderate' }),
      advisory('W Warning', { start: at(5) }),
      advisory('U Warning', { id: 'b' }),
      advisory('V Warning', { id: 'a' }),
      advisory('T Warning', { severity: 'Unknown', start: at(1) }),
      advisory('Tornado Watch', { severity: 'Extreme', start: at(0) }),
    ];
    const expected = listed.map(({ event }) => event);
    expect([events(...listed), events(...listed.toReversed())]).toEqual([expected, expected]);
  });

  test('the reason is the leading one of the judged hours, though it starts later', () => {
    const gale = advisory('Gale Warning', { severity: 'Moderate', start: at(15) });
    const storm = advisory('Storm Warning', { severity: 'Severe', start: at(40) });
    expect(badge({ listed: [advisory(SMALL_CRAFT), gale, storm] })).toBe('Red: Gale Warning');
  });

  test('overlapping messages make one chip, with the whole time and the highest severity', () => {
    const listed = [window(8, 12, { severity: 'Severe' }), window(6, 14), window(13, 18), window(15, 16)];
    const [chip, ...others] = chips(...listed);
    expect(others).toEqual([]);
    expect(chip).toMatchObject({ start: at(6), end: at(18), isEndKnown: true, severity: 'Severe', waters: [] });
    expect(chip.messages.map(({ start }) => start)).toEqual([at(6), at(8), at(13), at(15)]);
  });

  test('a chip has no known end if the message that runs longest has none', () => {
    expect(chips(window(6, 14), window(8, 0, { ends: null }))).toMatchObject([{ end: Infinity, isEndKnown: false }]);
  });

  test('a separate time or another event keeps its own chip', () => {
    expect(events(window(6, 12), window(12, 18), advisory('Heat Advisory'))).toEqual([
      SMALL_CRAFT,
      SMALL_CRAFT,
      'Heat Advisory',
    ]);
  });

  test('one message in several feeds is one chip that names each water, in any order of arrival', () => {
    const [a, b] = [window(6, 20, { id: 'a' }), window(6, 20, { id: 'b' })];
    const feeds = [feed([b, a], 'Sandy Hook'), feed([b]), feed([a], 'New York Harbor'), feed([b], 'Sandy Hook')];
    const notices = noticesFrom(feeds, NOW);
    expect(notices).toMatchObject([{ messages: [a, b] }]);
    expect(noticeDetail(notices[0], localOf())).toBe('New York Harbor · Sandy Hook · Until 8 pm');
    expect(noticesFrom(feeds.toReversed(), NOW)).toEqual(notices);
    expect(noticesFrom([feed([a], 'Sandy Hook'), feed([b], 'Hudson')], NOW)[0].waters).toEqual([
      'Hudson',
      'Sandy Hook',
    ]);
  });
});

describe('a feed that flickers', () => {
  const gale = advisory('Gale Warning', { id: 'gale', hazardIds: ['GL.W.1', 'GL.W.2'] });
  const reply = (overrides) => ({ live: [], replacedIds: [], hazardIds: [], isWhole: true, ...overrides });
  const [listed, absent, unreadable] = [reply({ live: [gale] }), reply(), reply({ isWhole: false })];
  const after = (replies, now = NOW) =>
    replies.reduce((seen, each) => absorbReply(seen, each, now), []).map((each) => each.advisory.id);

  test.each([
    ['absent once', [listed, absent], ['gale']],
    ['absent twice in a row', [listed, absent, absent], []],
    ['absent twice, but not in a row', [listed, absent, listed, absent], ['gale']],
    ['absent from replies that were not whole', [listed, absent, unreadable, unreadable, absent], ['gale']],
    ['listed again, and twice over', [listed, reply({ live: [gale, gale] })], ['gale']],
    ['replaced by id', [listed, reply({ live: [advisory('x', { id: 'new' })], replacedIds: ['gale'] })], ['new']],
    ['replaced within one reply', [reply({ live: [gale], replacedIds: ['gale'] })], []],
    ['withdrawn by its hazard code', [listed, reply({ hazardIds: ['GL.W.2'] })], []],
    ['absent, with news of others', [listed, reply({ hazardIds: ['SC.Y.1'], replacedIds: ['other'] })], ['gale']],
  ])('%s', (_name, replies, expected) => {
    expect(after(replies)).toEqual(expected);
  });

  test('keeps an advisory to its end, and one with no end for good', () => {
    const both = reply({ live: [gale, advisory('Flood Warning', { id: 'flood', ends: null })] });
    expect([after([both], gale.ends - 1), after([both], gale.ends)]).toEqual([['gale', 'flood'], ['flood']]);
  });
});

test('hard-wrapped text is joined, and keeps its paragraphs and items', () => {
  expect(unwrap('* WHAT...Winds 20\nto 25 kt.\n\n* WHERE...Here.\n- One\n')).toBe(
    '* WHAT...Winds 20 to 25 kt.\n\n* WHERE...Here.\n- One',
  );
});
