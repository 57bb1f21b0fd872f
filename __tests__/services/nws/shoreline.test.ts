// The real controller on real shores, five requests at a time, with NWS's zone outlines answering for /points.
import { answer } from '../../../fixtures/answer';
import { problem } from '../../../fixtures/nws';
import { alertFeature } from '../../../fixtures/nws/alerts';
import { json } from '../../../fixtures/reply';
import { INLAND } from '../../../fixtures/scenarios';
import { NOW } from '../../support/badge';
import { marineZones, regionOf } from '../../support/marineZones';
import { hasShared } from '../../support/shared';
import { onFakeClock, worldOf } from '../../support/world';

// SHORE_POINTS=20 takes a larger sample for each zone, and prints its figures.
const POINTS_PER_ZONE = Number(process.env.SHORE_POINTS ?? 1);
const SEED = Number(process.env.SHORE_SEED ?? 7);
const TRIP_MS = 200;

(hasShared ? describe : describe.skip)("against NWS's marine zones", () => {
  const calmGrid = answer(INLAND, new URL('http://nws.invalid/gridpoints/TST/10,20'), NOW);
  // A Yellow one, since Red does not wait for the other replies.
  const advisory = json({ features: [alertFeature({ event: 'Dense Fog Advisory', on: 'water' }, NOW)] });
  let map;
  beforeAll(() => void (map = marineZones()));
  onFakeClock();

  /** The advisory is for one zone alone, so finding a neighboring zone does not count. */
  async function visit(point, zoneId) {
    const override = ({ part, url: { pathname, searchParams } }) => {
      if (part === 'grid' || part === 'waterGrid') return calmGrid;
      if (part === 'marineAlerts' && searchParams.get('zone') === zoneId) return advisory;
      if (part === undefined) return { status: 404, body: '' };
      const [lat, lon] = pathname.slice('/points/'.length).split(',').map(Number);
      const isProbe = part === 'points' && Math.hypot(lat - point.lat, lon - point.lon) > 0.0001;
      return isProbe && map.typeAt({ lat, lon }) === 'abroad' ? problem(404, 'InvalidPoint') : undefined;
    };
    // The sampled points are on land, which rounding to four decimals must not undo.
    const waterAt = (at) =>
      Math.hypot(at.lat - point.lat, at.lon - point.lon) > 0.0001 ? map.zonesAt(at)[0] : undefined;
    const scene = { place: { ...INLAND.place, ...point }, waterAt, station: null };
    const world = worldOf(scene, { override, perHost: 5, latency: () => TRIP_MS });
    const startedAt = Date.now();
    await world.load();
    const { today, notices, lacksMarineZone } = world.outlook();
    const trips = (world.shownAt - startedAt) / TRIP_MS;
    const hasZone = world.asked('marineAlerts').length > 0;
    const requests = world.requests.length - world.asked('stations').length;
    world.stop();
    return {
      zoneId,
      isHeard: notices.length === 1,
      hasZone,
      isSilent: !hasZone && !lacksMarineZone,
      gaps: today.gaps,
      trips,
      requests,
    };
  }

  test.each([
    ['Cleveland', 41.5, -81.7, 'LEZ146'],
    ["Seattle's waterfront", 47.603, -122.33, 'PZZ135'],
    ['Berkeley, 2 mi from the bay', 37.869, -122.27, 'PZZ530'],
    ['Charleston', 32.77, -79.93, 'AMZ330'],
    ['Washington, on the tidal Potomac', 38.903, -77.063, 'ANZ535'],
    ["Lake Okeechobee's west shore, the furthest from the sea", 26.935, -81.107, 'AMZ610'],
    ['Detroit, across from Canada', 42.331, -83.046, 'LCZ423'],
    ['Imperial Beach, by Mexico', 32.55, -117.115, 'PZZ740'],
    ['Point Roberts', 48.978, -123.065, 'PZZ133'],
    ['San Juan', 18.455, -66.075, 'AMZ712'],
    ['Guam', 13.475, 144.75, 'PMZ151'],
    ['Pago Pago', -14.275, -170.703, 'PSZ154'],
  ])('the marine advisory is heard at %s, with every check passed', async (_name, lat, lon, zoneId) => {
    expect(map.nearestZone({ lat, lon }).zone.id).toBe(zoneId);
    expect(await visit({ lat, lon }, zoneId)).toMatchObject({ isHeard: true, gaps: [] });
  });

  test(
    "within a mile of a zone, the nearest zone's advisory is heard, in two round trips and ten requests",
    async () => {
      const visits = [];
      for (const { point } of map.shorePoints(POINTS_PER_ZONE, SEED)) {
        const { zone } = map.nearestZone(point);
        visits.push({ ...(await visit(point, zone.id)), region: regionOf(zone) });
      }
      const percent = (test, some = visits) => (100 * some.filter(test).length) / some.length;
      const heardIn = (name) =>
        percent(
          ({ isHeard }) => isHeard,
          visits.filter(({ region }) => region === name),
        );
      const figures = {
        points: visits.length,
        someZone: percent(({ hasZone }) => hasZone),
        nearestZone: percent(({ isHeard }) => isHeard),
        silent: percent(({ isSilent }) => isSilent),
        twoTrips: percent(({ trips }) => trips <= 2),
        medianRequests: visits.map(({ requests }) => requests).sort((a, b) => a - b)[visits.length >> 1],
        regions: Object.fromEntries(
          [...new Set(visits.map(({ region }) => region))].map((name) => [name, heardIn(name)]),
        ),
      };
      if (process.env.SHORE_POINTS) console.log(figures);
      // Loose enough for the small sample. The test of the aim holds a large one to the targets.
      expect(figures.points).toBeGreaterThan(360 * POINTS_PER_ZONE);
      expect(figures.nearestZone).toBeGreaterThanOrEqual(97);
      expect(figures.twoTrips).toBeGreaterThanOrEqual(93);
      expect(figures.medianRequests).toBeLessThanOrEqual(10);
    },
    POINTS_PER_ZONE * 120_000,
  );
});
