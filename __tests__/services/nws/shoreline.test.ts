import { answer } from '../../../fixtures/answer';
import { alertFeature } from '../../../fixtures/nws/alerts';
import { json } from '../../../fixtures/reply';
import { INLAND } from '../../../fixtures/scenarios';
import { NOW } from '../../support/badge';
import { marineZones } from '../../support/marineZones';
import { hasShared } from '../../support/shared';
import { onFakeClock, worldOf } from '../../support/world';

// SHORE_POINTS=20 takes a larger sample for each zone, and prints its figures.
const POINTS_PER_ZONE = Number(process.env.SHORE_POINTS ?? 3);
const SEED = 7;
const SMALL_CRAFT = 'Red: Small Craft Advisory';

(hasShared ? describe : describe.skip)("against NWS's marine zones", () => {
  const calmGrid = answer(INLAND, new URL('http://nws.invalid/gridpoints/TST/10,20'), NOW);
  const advisory = alertFeature({ event: 'Small Craft Advisory', on: 'water' }, NOW);
  let map;
  beforeAll(() => void (map = marineZones()));
  onFakeClock();

  /** The advisory is for one zone alone, so finding a neighbouring zone does not count. */
  async function visit(point, zoneId) {
    const override = ({ part, url: { searchParams } }) => {
      if (part === 'grid') return calmGrid;
      if (part === 'marineAlerts') return json({ features: searchParams.get('zone') === zoneId ? [advisory] : [] });
      if (part !== 'zones') return undefined;
      const [lat, lon] = searchParams.get('point').split(',').map(Number);
      return json({ features: map.zonesAt({ lat, lon }).map(({ id, name }) => ({ properties: { id, name } })) });
    };
    const world = worldOf({ place: { ...INLAND.place, ...point }, station: null }, { override, watches: false });
    const isRed = (await world.load()) === SMALL_CRAFT;
    const { lacksMarineZone } = world.state().advisories.value;
    return {
      zoneId,
      isRed,
      lacksMarineZone,
      probes: world.asked('zones').length,
      feeds: world.asked('marineAlerts').length,
    };
  }

  test.each([
    ['Cleveland', 41.5, -81.7, 'LEZ146'],
    ["Seattle's waterfront", 47.603, -122.33, 'PZZ135'],
    ['Berkeley, 2 mi from the bay', 37.869, -122.27, 'PZZ530'],
    ['Charleston', 32.77, -79.93, 'AMZ330'],
    ['Washington, on the tidal Potomac', 38.903, -77.063, 'ANZ535'],
    ["Lake Okeechobee's west shore, the furthest from the sea", 26.935, -81.107, 'AMZ610'],
  ])('a Small Craft Advisory is heard at %s', async (_name, lat, lon, zoneId) => {
    expect(await visit({ lat, lon }, zoneId)).toMatchObject({ isRed: true });
  });

  test(
    'a Small Craft Advisory turns the badge Red at 98% or more of land points within a mile of its zone',
    async () => {
      const visits = [];
      for (const { point, zone } of map.shorePoints(POINTS_PER_ZONE, SEED)) visits.push(await visit(point, zone.id));
      if (process.env.SHORE_POINTS) console.log(figuresOf(visits));
      const areas = [...new Set(visits.map(({ zoneId }) => zoneId.slice(0, 2)))];
      expect(areas.sort().join(' ')).toBe('AM AN GM LC LE LH LM LO LS PH PK PM PS PZ SL');
      expect(visits.length).toBeGreaterThan(400 * POINTS_PER_ZONE * 0.9);
      expect(visits.filter(({ isRed }) => isRed).length / visits.length).toBeGreaterThanOrEqual(0.98);
    },
    POINTS_PER_ZONE * 60_000,
  );
});

function figuresOf(visits) {
  const share = (some, test) => `${some.filter(test).length}/${some.length}`;
  const mean = (name) => (visits.reduce((sum, each) => sum + each[name], 0) / visits.length).toFixed(2);
  const regions = { atlantic: /^A/, gulf: /^G/, lakes: /^[LS]/, pacific: /^PZ/, alaska: /^PK/, islands: /^P[HMS]/ };
  const redIn = (ids) =>
    share(
      visits.filter(({ zoneId }) => ids.test(zoneId)),
      ({ isRed }) => isRed,
    );
  const misses = visits.filter(({ isRed }) => !isRed);
  return {
    red: redIn(/./),
    ...Object.fromEntries(Object.entries(regions).map(([name, ids]) => [name, redIn(ids)])),
    zones: new Set(visits.map(({ zoneId }) => zoneId)).size,
    missesWithAnotherZone: share(misses, ({ feeds }) => feeds > 0),
    missesThatSaySo: share(misses, ({ lacksMarineZone }) => lacksMarineZone),
    withTwelveProbes: share(visits, ({ probes }) => probes === 12),
    meanProbes: mean('probes'),
    meanZoneFeeds: mean('feeds'),
  };
}
