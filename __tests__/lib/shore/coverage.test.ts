// Follows the loader's questions with NWS's zone outlines as the answers, and counts what they find.
import { surveyPlan } from '../../../src/lib/shore/plan';
import { marineZones, regionOf } from '../../support/marineZones';
import { hasShared } from '../../support/shared';

// SHORE_POINTS=20 takes that many points for each zone, holds them to the targets, and prints the figures.
const IS_FULL = process.env.SHORE_POINTS !== undefined;
const POINTS_PER_ZONE = Number(process.env.SHORE_POINTS ?? 2);
// The aim was tuned on seed 1.
const SEED = Number(process.env.SHORE_SEED ?? 7);
const TIMEOUT_MS = POINTS_PER_ZONE * 60_000;
// The place's own /points, alerts and grid.
const OWN_REQUESTS = 3;
const MOST_ZONES = 3;

const percent = (visits, name) => (100 * visits.filter((visit) => visit[name]).length) / visits.length;
const mean = (visits) => visits.reduce((sum, { requests }) => sum + requests, 0) / visits.length;
const median = (visits) => visits.map(({ requests }) => requests).sort((a, b) => a - b)[visits.length >> 1];

/** A small sample may fall short by three standard errors. */
function expectAtLeast(visits, name, target) {
  const slack = IS_FULL ? 0 : 3 * Math.sqrt((target * (100 - target)) / visits.length);
  expect([name, percent(visits, name) >= target - slack || percent(visits, name)]).toEqual([name, true]);
}

function print(title, visits, names) {
  const shares = names.map((name) => `${name} ${percent(visits, name).toFixed(2)}%`);
  const requests = `requests: median ${median(visits)}, mean ${mean(visits).toFixed(2)}`;
  if (IS_FULL) process.stdout.write(`${title}, ${visits.length} points: ${[...shares, requests].join(', ')}\n`);
}

(hasShared ? describe : describe.skip)("against NWS's marine zones", () => {
  let map;
  beforeAll(() => void (map = marineZones()));

  function fromLand(point) {
    const plan = surveyPlan(point);
    const marineOf = (probes) =>
      probes.flatMap(({ point: at, shoreMi }) =>
        map
          .zonesAt(at)
          .slice(0, 1)
          .map((zone) => ({ zone, shoreMi })),
      );
    const wider = marineOf(plan.first).length > 0 ? [] : plan.wider();
    const marine = marineOf([...plan.first, ...wider]).sort((a, b) => a.shoreMi - b.shoreMi);
    const zones = [...new Set(marine.map(({ zone }) => zone))].slice(0, MOST_ZONES);
    return {
      plan,
      zones,
      requests: OWN_REQUESTS + plan.first.length + wider.length + zones.length + Math.min(1, zones.length),
      twoTrips: wider.length === 0,
      someZone: zones.length > 0,
      foundOrSaid: zones.length > 0 || plan.expectsZone,
      usesWaterWind: marine[0]?.shoreMi <= 1,
    };
  }

  test(
    'from land within a mile of a zone, the nearest zone is found in two round trips',
    () => {
      const visits = map.shorePoints(POINTS_PER_ZONE, SEED).map(({ point, zone: sampled }) => {
        const visit = fromLand(point);
        const { zone } = map.nearestZone(point);
        const [nearestZone, sampledZone] = [zone, sampled].map((each) => visit.zones.includes(each));
        return { ...visit, nearestZone, sampledZone, region: regionOf(zone), type: map.typeAt(point) };
      });
      const names = ['twoTrips', 'someZone', 'nearestZone', 'sampledZone', 'foundOrSaid', 'usesWaterWind'];
      const regions = [...new Set(visits.map(({ region }) => region))].sort();
      const inRegion = (name) => visits.filter(({ region }) => region === name);
      print('Shore', visits, names);
      print(
        'Shore, but for those abroad',
        visits.filter(({ type }) => type === 'land'),
        names,
      );
      for (const name of regions) print(name, inRegion(name), names);

      expect(regions).toEqual(['alaska', 'atlantic', 'gulf', 'islands', 'lakes', 'pacific']);
      expect(visits.length).toBeGreaterThan(360 * POINTS_PER_ZONE);
      expect(median(visits)).toBeLessThanOrEqual(10);
      expectAtLeast(visits, 'twoTrips', 95);
      expectAtLeast(visits, 'someZone', 99.5);
      expectAtLeast(visits, 'nearestZone', 98.5);
      expectAtLeast(visits, 'foundOrSaid', 99.9);
      expectAtLeast(visits, 'usesWaterWind', 97);
      // The Gulf misses its target of 98, as docs/water-map.md says; this keeps it from getting worse.
      for (const name of regions) expectAtLeast(inRegion(name), 'nearestZone', name === 'gulf' ? 97 : 98);
    },
    TIMEOUT_MS,
  );

  test(
    'from 5 to 65 mi inland a badge takes at most 7 requests on average',
    () => {
      const visits = map
        .landPoints(POINTS_PER_ZONE * 500, SEED)
        .map(fromLand)
        .filter(({ plan }) => plan.seaMi >= 5 && plan.seaMi <= 65);
      print('Inland', visits, ['twoTrips']);
      expect(visits.length).toBeGreaterThan(50 * POINTS_PER_ZONE);
      expect(mean(visits)).toBeLessThanOrEqual(7);
    },
    TIMEOUT_MS,
  );

  test(
    'afloat within a mile of land, land is found, mostly by a first probe',
    () => {
      const isLand = ({ point }) => map.typeAt(point) === 'land';
      const visits = map.afloatPoints(Math.ceil(POINTS_PER_ZONE / 2), SEED).map(({ point }) => {
        const { first, ashore } = surveyPlan(point);
        const twoTrips = first.some(isLand);
        const inTurn = twoTrips ? [] : ashore();
        const tried = inTurn.findIndex(isLand) + 1 || inTurn.length;
        const findsLand = twoTrips || inTurn.some(isLand);
        return { twoTrips, findsLand, requests: OWN_REQUESTS + first.length + tried + (findsLand ? 2 : 0) };
      });
      print('Afloat', visits, ['twoTrips', 'findsLand']);
      expect(visits.length).toBeGreaterThan(150 * POINTS_PER_ZONE);
      expectAtLeast(visits, 'findsLand', 99);
      expectAtLeast(visits, 'twoTrips', 85);
    },
    TIMEOUT_MS,
  );
});
