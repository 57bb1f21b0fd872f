// The real controller on real shores, five requests at a time, with NWS's zone outlines answering for /points.
import { answer } from '../../../fixtures/answer';
import { problem } from '../../../fixtures/nws';
import { alertFeature } from '../../../fixtures/nws/alerts';
import { json } from '../../../fixtures/reply';
import { INLAND } from '../../../fixtures/scenarios';
import { surveyPlan } from '../../../src/lib/shore/plan';
import { NOW } from '../../support/badge';
import { gridCellAt, marineZones, regionOf } from '../../support/marineZones';
import { hasShared } from '../../support/shared';
import { onFakeClock, worldOf } from '../../support/world';

// SHORE_POINTS=20 takes that many points for each zone, holds them to the targets, and prints the figures.
const IS_FULL = process.env.SHORE_POINTS !== undefined;
const POINTS_PER_ZONE = Number(process.env.SHORE_POINTS ?? 1);
// The aim was tuned on seeds 1 and 2.
const SEED = Number(process.env.SHORE_SEED ?? 9);
const TIMEOUT_MS = POINTS_PER_ZONE * 300_000;
const TRIP_MS = 200;

const percent = (visits, name) => (100 * visits.filter((visit) => visit[name]).length) / visits.length;
const mean = (visits) => visits.reduce((sum, { requests }) => sum + requests, 0) / visits.length;
const median = (visits) => visits.map(({ requests }) => requests).sort((a, b) => a - b)[visits.length >> 1];

/** A small sample may fall short by three standard errors. */
function expectAtLeast(visits, name, target) {
  const slack = IS_FULL ? 0 : 3 * Math.sqrt((target * (100 - target)) / visits.length);
  expect([name, percent(visits, name) >= target - slack || percent(visits, name)]).toEqual([name, true]);
}

function expectAtMost(visits, name, target) {
  expectAtLeast(
    visits.map((visit) => ({ [`not ${name}`]: !visit[name] })),
    `not ${name}`,
    100 - target,
  );
}

function print(title, visits, names) {
  const shares = names.map((name) => `${name} ${percent(visits, name).toFixed(2)}%`);
  const requests = `requests: median ${median(visits)}, mean ${mean(visits).toFixed(2)}`;
  if (IS_FULL) process.stdout.write(`${title}, ${visits.length} points: ${[...shares, requests].join(', ')}\n`);
}

(hasShared ? describe : describe.skip)("against NWS's marine zones", () => {
  const calmGrid = answer(INLAND, new URL('http://nws.invalid/gridpoints/TST/10,20'), NOW);
  // A Yellow one, since Red does not wait for the other replies.
  const alert = json({ features: [alertFeature({ event: 'Dense Fog Advisory', on: 'water' }, NOW)] });
  let map;
  beforeAll(() => void (map = marineZones()));
  onFakeClock();

  /** The advisory is for one zone alone, so finding a neighboring zone does not count. */
  async function visit(point, zoneId) {
    // Rounding to four decimals must not move the place itself across a shoreline.
    const exact = (at) => (Math.hypot(at.lat - point.lat, at.lon - point.lon) < 0.0001 ? point : at);
    const override = ({ part, url }) => {
      const { pathname, searchParams } = url;
      if (part === 'grid' || part === 'waterGrid') return calmGrid;
      if (part === 'marineAlerts' && searchParams.get('zone') === zoneId) return alert;
      if (part !== 'points')
        return ['alerts', 'marineAlerts'].includes(part) ? json({ features: [] }) : { status: 404, body: '' };
      const [lat, lon] = pathname.slice('/points/'.length).split(',').map(Number);
      const at = exact({ lat, lon });
      if (at !== point && map.typeAt(at) === 'abroad') return problem(404, 'InvalidPoint');
      const reply = answer(scene, url, NOW);
      return { ...reply, body: reply.body.replaceAll(/TST\/\d+,\d+/g, `TST/${gridCellAt(at)}`) };
    };
    const scene = { place: { ...INLAND.place, ...point }, waterAt: (at) => map.zonesAt(exact(at))[0] };
    const world = worldOf(scene, { override, perHost: 5, latency: () => TRIP_MS });
    const startedAt = Date.now();
    await world.load();
    const { today, advisories, lacksMarineZone, lacksWaterWind, evidence } = world.outlook();
    const shownMs = world.shownAt - startedAt;
    world.stop();
    const someZone = world.asked('marineAlerts').length > 0;
    return {
      gaps: today.gaps,
      requests: world.requests.length - world.asked('stations').length,
      twoTrips: shownMs <= 2 * TRIP_MS,
      someZone,
      nearestZone: advisories.length === 1,
      foundOrSaid: someZone || lacksMarineZone,
      usesWaterWind: evidence.otherSide?.isNear === true,
      hasOnlyLandsCell: lacksWaterWind,
      speaksOfMarine: lacksMarineZone,
      findsLand: world.asked('alerts').length === 2,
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
    ['San Juan', 18.443, -66.06, 'AMZ712'],
    ['Guam', 13.475, 144.75, 'PMZ151'],
    ['Pago Pago', -14.275, -170.703, 'PSZ154'],
  ])('the marine advisory is heard at %s, with every check passed', async (_name, lat, lon, zoneId) => {
    expect(map.nearestZone({ lat, lon }).zone.id).toBe(zoneId);
    expect(await visit({ lat, lon }, zoneId)).toMatchObject({ nearestZone: true, gaps: [] });
  });

  test(
    'from land within a mile of a zone, the nearest zone is found in two round trips',
    async () => {
      const visits = [];
      for (const { point } of map.shorePoints(POINTS_PER_ZONE, SEED)) {
        const { zone } = map.nearestZone(point);
        visits.push({ ...(await visit(point, zone.id)), region: regionOf(zone) });
      }
      const names = ['twoTrips', 'someZone', 'nearestZone', 'foundOrSaid', 'usesWaterWind', 'hasOnlyLandsCell'];
      const regions = [...new Set(visits.map(({ region }) => region))].sort();
      const inRegion = (name) => visits.filter(({ region }) => region === name);
      print('Shore', visits, names);
      for (const name of regions) print(name, inRegion(name), names);

      expect(regions).toEqual(['alaska', 'atlantic', 'gulf', 'islands', 'lakes', 'pacific']);
      expect(visits.length).toBeGreaterThan(360 * POINTS_PER_ZONE);
      expect(median(visits)).toBeLessThanOrEqual(10);
      expectAtLeast(visits, 'twoTrips', 95);
      expectAtLeast(visits, 'someZone', 99.5);
      expectAtLeast(visits, 'nearestZone', 98.5);
      expectAtLeast(visits, 'foundOrSaid', 99.75);
      expectAtLeast(visits, 'usesWaterWind', 92);
      expectAtMost(visits, 'hasOnlyLandsCell', 5);
      for (const name of regions) expectAtLeast(inRegion(name), 'nearestZone', 97.5);
    },
    TIMEOUT_MS,
  );

  test(
    'from 5 to 65 mi inland a badge takes at most 7 requests on average',
    async () => {
      const isInBand = (point) => surveyPlan(point).seaMi >= 5 && surveyPlan(point).seaMi <= 65;
      const visits = [];
      for (const point of map.landPoints(POINTS_PER_ZONE * 500, SEED).filter(isInBand)) visits.push(await visit(point));
      print('Inland', visits, ['twoTrips']);
      expect(visits.length).toBeGreaterThan(50 * POINTS_PER_ZONE);
      expect(mean(visits)).toBeLessThanOrEqual(7);
    },
    TIMEOUT_MS,
  );

  test(
    'from 3 to 15 mi inland, with no zone in 3 mi, the card seldom speaks of marine forecasts',
    async () => {
      const isInBand = (point) =>
        surveyPlan(point).seaMi > 3 && surveyPlan(point).seaMi <= 15 && map.nearestZone(point).miles > 3;
      const visits = [];
      for (const point of map.landPoints(POINTS_PER_ZONE * 1500, SEED).filter(isInBand))
        visits.push(await visit(point));
      print('Near the sea', visits, ['speaksOfMarine']);
      expect(visits.length).toBeGreaterThan(20 * POINTS_PER_ZONE);
      expectAtMost(visits, 'speaksOfMarine', 12);
    },
    TIMEOUT_MS,
  );

  test(
    'afloat within a mile of land, land is found, mostly in two round trips',
    async () => {
      const visits = [];
      for (const { point } of map.afloatPoints(Math.ceil(POINTS_PER_ZONE / 4), SEED)) visits.push(await visit(point));
      print('Afloat', visits, ['twoTrips', 'findsLand']);
      expect(visits.length).toBeGreaterThan(75 * POINTS_PER_ZONE);
      expectAtLeast(visits, 'findsLand', 99);
      expectAtLeast(visits, 'twoTrips', 85);
    },
    TIMEOUT_MS,
  );
});
