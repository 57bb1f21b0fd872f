import fc from 'fast-check';

import { milesBetween, pointAt } from '../../../src/lib/geo/point';
import { offshoreWindAt } from '../../../src/lib/shore/offshoreWind';
import { surveyPlan } from '../../../src/lib/shore/plan';

const planAt = (lat, lon) => surveyPlan({ lat, lon });
const everyProbe = (plan) => [...plan.first, ...plan.wider(), ...plan.ashore()];
const pointsOf = (probes) => probes.map(({ point }) => point);

test.each([
  ['Indianapolis', 39.77, -86.16],
  ['Lake Tahoe', 38.945, -119.977],
  ['the Hudson at Albany', 42.65, -73.747],
  ['Yuma, whose nearest sea is Mexican', 32.69, -114.63],
  ['Paris', 48.86, 2.35],
  ['the North Pole', 90, 0],
  ['a place that is not a number', NaN, NaN],
])('nothing is asked at %s', (_name, lat, lon) => {
  const plan = planAt(lat, lon);
  expect(plan).toMatchObject({ first: [], seaMi: Infinity, expectsZone: false });
  expect(plan.wider()).toEqual([]);
});

test.each([
  ['Washington, on the tidal Potomac', 38.875, -77.022],
  ['Pahokee, on Okeechobee', 26.823, -80.665],
  ['New Orleans, on Pontchartrain', 30.025, -90.085],
  ['Titusville, on the Indian River lagoon', 28.612, -80.808],
  ['Port Mansfield, on Laguna Madre', 26.555, -97.43],
  ['San Juan', 18.465, -66.11],
  ['Charlotte Amalie', 18.342, -64.932],
  ['Christiansted', 17.745, -64.703],
  ['Hagåtña', 13.474, 144.75],
  ['Saipan', 15.21, 145.72],
  ['Pago Pago', -14.275, -170.703],
  ['Honolulu', 21.28, -157.828],
  ['Adak', 51.87, -176.64],
  ['Shemya, past 180°', 52.715, 174.11],
  ['Utqiaġvik', 71.29, -156.78],
])('%s gets three probes, and expects a zone', (_name, lat, lon) => {
  const { first, expectsZone } = planAt(lat, lon);
  expect([first.length, expectsZone]).toEqual([3, true]);
  expect(first[0].shoreMi).toBeLessThanOrEqual(1);
});

test.each([
  ['Ogdensburg, on the St. Lawrence', 44.7, -75.49],
  ['Massena, on the St. Lawrence', 44.955, -74.925],
])('%s gets three probes too, though the map does not join its water to the lake', (_name, lat, lon) => {
  const { first, expectsZone } = planAt(lat, lon);
  expect([first.length, first[0].shoreMi <= 1, expectsZone]).toEqual([3, true, false]);
});

describe('by a border, the aimed probes stay in the US', () => {
  const aimed = (lat, lon) => pointsOf([...planAt(lat, lon).first, ...planAt(lat, lon).ashore()]);

  test.each([
    // Each line runs along the far bank or the border itself.
    ['Detroit', 42.329, -83.044, ({ lat, lon }) => lat > 42.319 + (lon + 83.04) * 0.3],
    ['afloat off Detroit', 42.3255, -83.04, ({ lat, lon }) => lat > 42.319 + (lon + 83.04) * 0.3],
    ["San Diego's Border Field", 32.537, -117.12, ({ lat, lon }) => lat > 32.5343 + (lon + 117.124) * 0.09],
    ['Point Roberts', 48.998, -123.08, ({ lat }) => lat < 49.0025],
  ])('%s', (_name, lat, lon, isInUs) => {
    expect(planAt(lat, lon).first).toHaveLength(3);
    expect(aimed(lat, lon).filter((point) => !isInUs(point))).toEqual([]);
  });
});

test('the map has no seam at 180°', () => {
  for (const lon of [179.995, 180, -180, -179.995]) {
    const plan = planAt(51.9, lon);
    expect(plan.seaMi).toBe(0);
    expect(new Set(pointsOf(plan.wider()).map((point) => Math.sign(point.lon)))).toEqual(new Set([1, -1]));
  }
});

describe("going east from San Francisco's Ocean Beach, whose waterline is at 122.511° W", () => {
  const inland = (miles) => surveyPlan(pointAt({ lat: 37.755, lon: -122.511 }, miles, 90));

  test.each([0.3, 0.9, 1.6, 2.5])('at %s mi the distances are right, and never too long', (miles) => {
    const { first, seaMi } = inland(miles);
    const { shoreMi } = first.find(({ point }) => point.lon < -122.511);
    expect(Math.abs(seaMi - miles)).toBeLessThan(0.2);
    expect(shoreMi).toBeLessThanOrEqual(miles);
    expect(shoreMi).toBeGreaterThan(miles - 0.5);
  });

  test('half a mile out, a first probe is on the land, and so are those to try next', () => {
    const { first, ashore } = inland(-0.5);
    const land = first.filter(({ point }) => point.lon > -122.51);
    expect(land).toHaveLength(1);
    expect(land[0].shoreMi).toBeLessThanOrEqual(0.5);
    expect(ashore().map(({ point }) => point.lon > -122.51)).toEqual([true, true, true, true, true]);
    expect(pointsOf(ashore())).not.toContainEqual(land[0].point);
  });

  test('ten miles out there is no land to try', () => {
    expect(inland(-10).ashore()).toEqual([]);
  });
});

test.each([
  ['Orlando', 28.54, -81.38, 30, 45],
  ['Oak Park, by Chicago', 41.885, -87.8, 7.5, 10],
  ['Pasadena', 34.15, -118.14, 19, 24],
])('%s is inland: at most three probes, and no zone expected', (_name, lat, lon, least, most) => {
  const plan = planAt(lat, lon);
  expect(plan.seaMi).toBeGreaterThan(least);
  expect(plan.seaMi).toBeLessThan(most);
  expect(plan.expectsZone).toBe(false);
  expect(plan.first.length + plan.wider().length).toBeLessThanOrEqual(3);
});

test('anywhere, probes are near, distinct and fit to send, and asking twice gives the same', () => {
  const within = (min, max) => fc.noBias(fc.integer({ min: min * 1e5, max: max * 1e5 })).map((step) => step / 1e5);
  const place = fc.oneof(
    fc.record({ lat: within(37, 39.5), lon: within(-77, -75.5) }),
    fc.record({ lat: within(51, 53), lon: fc.oneof(within(179, 180), within(-180, -176)) }),
    fc.record({ lat: within(-90, 90), lon: within(-180, 180) }),
  );
  const property = fc.property(place, (at) => {
    const plan = surveyPlan(at);
    const probes = everyProbe(plan);
    expect(everyProbe(plan)).toEqual(probes);
    expect(plan.first.length).toBeLessThanOrEqual(3);
    const asked = pointsOf([...plan.first, ...plan.wider()]).map(({ lat, lon }) => `${lat},${lon}`);
    expect(new Set(asked).size).toBe(asked.length);
    const isUnfit = ({ point, shoreMi }) =>
      !/^-?\d+(\.\d{1,4})?,-?\d+(\.\d{1,4})?$/.test(`${point.lat},${point.lon}`) ||
      Math.abs(point.lon) > 180 ||
      !(shoreMi >= 0 && shoreMi <= milesBetween(at, point) && milesBetween(at, point) < 3.05);
    expect(probes.filter(isUnfit)).toEqual([]);
    expect(() => offshoreWindAt(at)?.(90)).not.toThrow();
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});
