import { sunOn } from '../../src/lib/sun/daylight';
import { estimateUv } from '../../src/lib/sun/uv';
import { DAY_MS } from '../../src/lib/time/span';
import { hasShared, sharedText } from '../support/shared';

const CITIES = ['ANC', 'BOS', 'DEN', 'HNL', 'LAX', 'MIA', 'MSY', 'ORD', 'SEA', 'TJS'];
const YELLOW_FROM = 8;

// The files give the share of UV that passed the cloud, not the cover: this is a cover for each of the app's steps.
const SKIES = [
  { passesPct: 100, skyPct: 0 },
  { passesPct: 89, skyPct: 40 },
  { passesPct: 73, skyPct: 70 },
  { passesPct: 31, skyPct: 100 },
];

function cityDays(code) {
  const place = new RegExp(`([\\d.]+) +([\\d.]+) +(\\d+) ${code}`);
  const [, east, fromSouthPole, meters] = sharedText('recordings/uv/nws-cities.lst').match(place);
  const point = { lat: fromSouthPole - 90, lon: east - 360 };
  const rows = sharedText(`recordings/uv/nws-${code}-2007.dat`).matchAll(/ (\d{4})(\d\d)(\d\d).{6}(.{6})(.{6})/g);
  return [...rows].map(([, year, month, day, issued, passesPct]) => {
    const start = Date.UTC(year, month - 1, day) - (point.lon / 360) * DAY_MS;
    const [{ skyPct }] = [...SKIES].sort(
      (a, b) => Math.abs(a.passesPct - passesPct) - Math.abs(b.passesPct - passesPct),
    );
    const noon = sunOn({ start, end: start + DAY_MS }, point).solarNoon;
    return { point, noon, skyPct, elevationKm: meters / 1000, issued: Number(issued) };
  });
}

/** The app's noon UV less the National Weather Service's own forecast, over ten cities in 2007. */
function uvError({ knowsCloud }) {
  const days = CITIES.flatMap(cityDays).map(({ point, noon, skyPct, elevationKm, issued }) => {
    const estimate = estimateUv(noon, point, { skyPct: knowsCloud ? skyPct : null, elevationKm });
    const [isHigh, wasHigh] = [estimate, issued].map((uv) => Math.round(uv) >= YELLOW_FROM);
    return { error: estimate - issued, isHigh, wasHigh };
  });
  const mean = (rows, measure) => rows.reduce((sum, row) => sum + measure(row), 0) / rows.length;
  return {
    days: days.length,
    bias: mean(days, ({ error }) => error),
    meanError: mean(days, ({ error }) => Math.abs(error)),
    worst: Math.max(...days.map(({ error }) => Math.abs(error))),
    otherSidePct: 100 * mean(days, ({ isHigh, wasHigh }) => isHigh !== wasHigh),
    missedPct:
      100 *
      mean(
        days.filter(({ wasHigh }) => wasHigh),
        ({ isHigh }) => !isHigh,
      ),
  };
}

test('Miami at noon on a clear midsummer day is 11.5', () => {
  const clear = { skyPct: 0, elevationKm: 0 };
  expect(estimateUv(Date.parse('2027-06-21T17:23Z'), { lat: 25.82, lon: -80.28 }, clear)).toBeCloseTo(11.5, 1);
});

// docs/measurements.md quotes the mean error with the cloud known.
(hasShared ? test : test.skip).each([
  [true, { bias: -0.05, meanError: 0.44, worst: 2.57, otherSidePct: 3.72, missedPct: 4.37 }],
  [false, { bias: 0.51, meanError: 0.87, worst: 10.49, otherSidePct: 8.62, missedPct: 2.94 }],
])('the error against NWS forecasts is as documented (cloud known: %s)', (knowsCloud, documented) => {
  const close = Object.entries(documented).map(([name, figure]) => [name, expect.closeTo(figure, 2)]);
  expect(uvError({ knowsCloud })).toEqual({ days: 3550, ...Object.fromEntries(close) });
});
