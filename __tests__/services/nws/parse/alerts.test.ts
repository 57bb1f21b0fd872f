// Made-up messages: no Cancel, Test or expiry message has been recorded.
import { parseAlerts } from '../../../../src/services/nws/parse/alerts';

const time = (clock) => `2027-05-12T${clock}:00-07:00`;
const instant = (clock) => Date.parse(time(clock));
const message = (overrides) => ({
  properties: {
    id: 'a',
    status: 'Actual',
    messageType: 'Alert',
    urgency: 'Expected',
    severity: 'Minor',
    event: 'Small Craft Advisory',
    effective: time('03:00'),
    onset: time('13:00'),
    expires: time('05:45'),
    ends: time('20:00'),
    headline: 'Headline',
    description: 'Description',
    instruction: 'Instruction',
    references: [],
    parameters: {},
    ...overrides,
  },
});
const parse = (...overrides) => parseAlerts({ features: overrides.map(message) });
const coded = (...actions) => ({
  parameters: { VTEC: actions.map((action, index) => `/O.${action}.KOKX.SC.Y.010${index}.000000T0000Z-270513T0300Z/`) },
});
const NOTHING = { live: [], replacedIds: [], cancellations: [], isWhole: true };

test('an empty list is a whole reply with nothing in force', () => {
  expect(parse()).toEqual(NOTHING);
});

test('a message covers its onset to its end, whenever it expires', () => {
  const alert = {
    id: 'a',
    hazardIds: ['KOKX.SC.Y.0100'],
    codes: ['SC.Y'],
    outline: null,
    areaIds: [],
    areaNames: [],
    sentAt: null,
    gustMph: null,
    event: 'Small Craft Advisory',
    severity: 'Minor',
    start: instant('13:00'),
    ends: instant('20:00'),
    expires: instant('05:45'),
    headline: 'Headline',
    description: 'Description',
    instruction: 'Instruction',
  };
  expect(parse(coded('NEW'))).toEqual({ ...NOTHING, live: [alert] });
});

test.each([
  [{ onset: null }, { start: instant('03:00') }],
  [{ effective: undefined }, { start: instant('13:00') }],
  [
    { ends: null, expires: undefined },
    { ends: null, expires: null },
  ],
  [{ ends: time('13:00') }, { ends: null }],
  [{ ends: time('12:00'), ...coded('CON') }, { ends: null }],
  [
    { severity: null, headline: null, instruction: 4 },
    { severity: 'Unknown', headline: null, instruction: null },
  ],
  [{ event: '  Small  Craft\nAdvisory ' }, { event: 'Small Craft Advisory' }],
  [{ references: 'none', parameters: null, messageType: null, urgency: 3 }, { id: 'a' }],
])('with %j it is still in force', (overrides, expected) => {
  expect(parse(overrides)).toMatchObject({ live: [expected], replacedIds: [], isWhole: true });
});

test.each([{ parameters: null, references: null }, { parameters: { VTEC: ['not a code'] } }])(
  'with %j it names no hazard and replaces nothing, so it cannot take another advisory down',
  (overrides) => {
    const { live, cancellations, replacedIds } = parse(overrides);
    expect([live[0].hazardIds, cancellations, replacedIds]).toStrictEqual([[], [], []]);
  },
);

test.each(['Test', 'Exercise', 'System', 'Draft'])('a status of %s is ignored, with all that it says', (status) => {
  expect(parse({ status, event: 'Tsunami Warning', references: [{ identifier: 'b' }], ...coded('CAN') })).toEqual(
    NOTHING,
  );
});

test.each([
  { messageType: 'Cancel' },
  { messageType: 'Cancel', ...coded('CON') },
  { urgency: 'Past' },
  coded('CAN'),
  coded('UPG'),
  { ends: time('13:00'), ...coded('EXP') },
  { ends: time('12:55'), ...coded('EXP') },
])('%j is withdrawn', (overrides) => {
  expect(parse(overrides)).toMatchObject({ live: [], isWhole: true });
});

test.each([
  { messageType: 'Update' },
  { urgency: 'Past', ...coded('EXP') },
  { ends: null, ...coded('EXP') },
  coded('UPG', 'NEW'),
])('%j is in force', (overrides) => {
  expect(parse(overrides).live).toHaveLength(1);
});

test('a reply names the messages that it replaces, and a message cannot replace itself', () => {
  const references = [{ identifier: 'old' }, { identifier: 'a' }];
  expect(parse({ references }, { id: 'b', references: null })).toMatchObject({
    replacedIds: ['old'],
    cancellations: [],
  });
});

test('a cancellation names its messages, hazard, zones and time, and replaces nothing beyond them', () => {
  const expiredReferences = [`nws,older,${time('01:00')} nws,oldest,${time('00:00')} junk`];
  const parameters = { ...coded('CAN').parameters, expiredReferences };
  const sent = { references: [{ identifier: 'old' }], parameters, geocode: { UGC: ['ANZ338'] }, sent: time('04:00') };
  expect(parse(sent, { messageType: 'Cancel', parameters: null })).toEqual({
    ...NOTHING,
    cancellations: [
      {
        alertIds: ['old', 'older', 'oldest'],
        hazardIds: ['KOKX.SC.Y.0100'],
        areaIds: ['ANZ338'],
        sentAt: instant('04:00'),
      },
      { alertIds: [], hazardIds: [], areaIds: [], sentAt: null },
    ],
  });
});

test.each([
  [['50 MPH'], 50],
  [['Up to 40mph', '60 MPH'], 60],
  [['40 KTS'], 46],
  [['45mph'], 45],
  [['34 Knots'], 39],
  [['strong', '900 MPH'], null],
  ['50 MPH and not a list', null],
])('a maxWindGust of %j is %s mph', (maxWindGust, gustMph) => {
  expect(parse({ parameters: { maxWindGust } }).live[0].gustMph).toBe(gustMph);
});

test.each([
  ['Sandy Hook; New York Harbor', ['Sandy Hook', 'New York Harbor']],
  ['Sandy Hook; out 20 nm; New York Harbor', []],
])('the areas "%s" are named only if they line up with the zones', (areaDesc, areaNames) => {
  const areaIds = ['ANZ355', 'ANZ338'];
  expect(parse({ areaDesc, geocode: { UGC: areaIds } }).live).toMatchObject([{ areaIds, areaNames }]);
});

test.each([
  { status: undefined },
  { status: 'Live' },
  { id: null },
  { event: ' ' },
  { event: 7 },
  { onset: null, effective: null },
  { onset: 'tomorrow' },
  { ends: '2027-05-12T20:00:00' },
  { expires: 0 },
])('%j is unreadable, and the readable ones still count', (overrides) => {
  expect(parse(overrides, { id: 'b' })).toMatchObject({ live: [{ id: 'b' }], isWhole: false });
});

test.each([null, 'alert', {}, { properties: null }])('an entry of %j is unreadable', (entry) => {
  expect(parseAlerts({ features: [entry] })).toEqual({ ...NOTHING, isWhole: false });
});

test.each([null, [], {}, { features: null }, { features: {} }, { title: 'Unexpected Problem' }])(
  '%j is not an empty list',
  (reply) => {
    expect(() => parseAlerts(reply)).toThrow('malformed');
  },
);
