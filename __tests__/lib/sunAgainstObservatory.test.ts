import { daylightLeftMs, goldenHours, sunOn } from '../../src/lib/sun/daylight';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/lib/time/span';
import { localDay, wallClock } from '../../src/lib/time/timeZone';
import { hasShared, sharedJson, sharedText } from '../support/shared';

const sunAt = (iso, point, timeZone) => sunOn(localDay(Date.parse(iso), timeZone), point);

test("just after local midnight, the times are the new day's", () => {
  const timeZone = 'America/Los_Angeles';
  const { sunrise, sunset } = sunAt('2027-06-21T07:30Z', { lat: 47.6, lon: -122.3 }, timeZone);
  expect(wallClock(sunrise, timeZone)).toMatchObject({ day: 21, hour: 5, minute: 11 });
  expect(wallClock(sunset, timeZone)).toMatchObject({ day: 21, hour: 21 });
});

test('polar night has no times, no golden hour and no daylight left', () => {
  const sun = sunAt('2027-01-06T21:00Z', { lat: 71.29, lon: -156.79 }, 'America/Anchorage');
  expect(sun).toMatchObject({ sunrise: null, sunset: null, daylight: null });
  expect(goldenHours(sun)).toEqual({ morning: null, evening: null });
  expect(daylightLeftMs(sun, Date.parse('2027-01-06T21:00Z'))).toBe(0);
});

/** Minutes from an observatory time to the nearest such event that the app gives on the local days around it. */
function minutesOff(instant, event, point) {
  const midnight = Math.floor(instant / DAY_MS) * DAY_MS - Math.round(point.lon / 15) * HOUR_MS;
  const ours = [-1, 0, 1].map((days) => {
    const start = midnight + days * DAY_MS;
    return sunOn({ start, end: start + DAY_MS }, point)[event] ?? Infinity;
  });
  return Math.min(...ours.map((time) => Math.abs(time - instant))) / MINUTE_MS;
}

(hasShared ? describe : describe.skip)('against the US Naval Observatory', () => {
  test('every sunrise and sunset of a Florida year is within a minute', () => {
    const rows = sharedText('recordings/sun/usno-2019-29N-81W.txt').match(/^\d\d {2}.*/gm);
    const errors = rows.flatMap((row) =>
      // Each month takes 11 columns: "hhmm hhmm  ".
      [...row.matchAll(/(\d\d)(\d\d)/g)].map(({ 1: hour, 2: minute, index }) => {
        const instant = Date.UTC(2019, Math.floor((index - 4) / 11), Number(row.slice(0, 2)), hour, minute);
        return minutesOff(instant, (index - 4) % 11 === 0 ? 'sunrise' : 'sunset', { lat: 29, lon: -81 });
      }),
    );
    expect(errors).toHaveLength(730);
    expect(Math.max(...errors)).toBeLessThanOrEqual(1);
  });

  const worldDays = () => {
    const { locations, times } = sharedJson('recordings/sun/usno-2026-world.json');
    return locations.flatMap(({ name, lat, lng }) =>
      Object.entries(times[name]).map(([date, { sundata }]) => ({ name, date, point: { lat, lon: lng }, sundata })),
    );
  };

  test('so is every one at 14 places from Svalbard to Antarctica', () => {
    const events = { Rise: 'sunrise', Set: 'sunset' };
    const errors = worldDays().flatMap(({ name, date, point, sundata }) =>
      sundata
        .filter(({ phen }) => phen in events)
        .map(({ phen, time }) => ({
          name,
          date,
          off: minutesOff(Date.parse(`${date}T${time}Z`), events[phen], point),
        })),
    );
    expect(errors).toHaveLength(302);
    expect(errors.filter(({ off }) => off > 1)).toEqual([]);
  });

  test.each([
    ['below', false],
    ['above', true],
  ])('where the sun stays %s the horizon, the app agrees', (side, isLight) => {
    const days = worldDays().filter(({ sundata }) => sundata[0].phen === `Object continuously ${side} the Horizon`);
    expect(days.length).toBeGreaterThan(5);
    for (const { date, point } of days) {
      const { sunrise, sunset, daylight } = sunAt(`${date}T12:00Z`, point, 'UTC');
      expect([sunrise, sunset, daylight !== null]).toEqual([null, null, isLight]);
    }
  });
});
