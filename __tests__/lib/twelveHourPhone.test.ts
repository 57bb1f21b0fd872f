import { HOUR_MS, MINUTE_MS } from '../../src/lib/time/span';

const RealFormat = Intl.DateTimeFormat;
const ZONE = 'America/Chicago';
const MIDNIGHT = Date.parse('2027-01-06T06:00Z');

/** The time module on a phone whose own setting overrides the hours asked for, and which may reword "AM" and "PM". */
function zoneModuleWith(hourCycle, reword = (text) => text) {
  jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, options) => {
    const real = new RealFormat(locale, { ...options, hour12: undefined, hourCycle });
    const reworded = (part) => (part.type === 'dayPeriod' ? { ...part, value: reword(part.value) } : part);
    return { formatToParts: (instant) => real.formatToParts(instant).map(reworded) };
  });
  jest.resetModules();
  return jest.requireActual('../../src/lib/time/timeZone');
}

afterEach(() => jest.restoreAllMocks());

test.each([
  ['12 AM to 11 PM', 'h12'],
  ['12 a.m. to 11 p.m.', 'h12', (text) => `${text[0].toLowerCase()}.m.`],
  ['0 AM to 11 PM', 'h11'],
  ['0 to 23', 'h23'],
  ['24, then 1 to 23', 'h24'],
])('a phone that counts hours as %s moves no hour and no day', (_name, ...setting) => {
  const { wallClock, localDay } = zoneModuleWith(...setting);
  for (let hour = 0; hour < 24; hour++) {
    const instant = MIDNIGHT + hour * HOUR_MS + 5 * MINUTE_MS;
    expect(wallClock(instant, ZONE)).toEqual({ year: 2027, month: 1, day: 6, hour, minute: 5 });
    expect(localDay(instant, ZONE)).toEqual({ start: MIDNIGHT, end: MIDNIGHT + 24 * HOUR_MS });
  }
});
