import { foreignZoneLabel } from '../../src/lib/time/timeZone';

const { formatToParts } = Intl.DateTimeFormat.prototype;

// What Hermes does on iOS (facebook/hermes#1601): a zone with no abbreviation is named "GMT", without its offset.
jest.spyOn(Intl.DateTimeFormat.prototype, 'formatToParts').mockImplementation(function (instant) {
  return formatToParts.call(this, instant).map((part) => ({ ...part, value: part.value.replace(/^GMT.*/, 'GMT') }));
});

test.each([
  ['Pacific/Guam', 'GMT+10'],
  ['Pacific/Pago_Pago', 'GMT-11'],
  ['Pacific/Marquesas', 'GMT-9:30'],
  ['Pacific/Honolulu', 'HST'],
])('%s is %s on an iPhone', (timeZone, label) => {
  expect(foreignZoneLabel(Date.parse('2027-05-12T16:00:00Z'), timeZone)).toBe(label);
});
