import { answer } from '../../../fixtures/answer';
import { json } from '../../../fixtures/reply';
import { INLAND, RAMP } from '../../../fixtures/scenarios';
import { levelWord, advisoryHours, reasonText } from '../../../src/features/badge/phrases';
import { summarize } from '../../../src/features/badge/summary';
import { highAndLow, judgeDay } from '../../../src/lib/badge/day';
import { alertLevel, advisoriesFrom } from '../../../src/lib/badge/advisories';
import { windowOf } from '../../../src/lib/badge/timing';
import { HOUR_MS } from '../../../src/lib/time/span';
import { US_UNITS } from '../../../src/lib/units/convert';
import { valuesDuring } from '../../../src/lib/weather/forecast';
import { parseAlerts } from '../../../src/services/nws/parse/alerts';
import { parseGrid } from '../../../src/services/nws/parse/grid';
import { parseSite } from '../../../src/services/nws/parse/site';
import { parseObservations, parseStations } from '../../../src/services/nws/parse/stations';
import { GREEN, heldAlert, localOf, UNCHECKED } from '../../support/badge';
import { alertsFor, NATIONAL, RECORDED, recording, replay, repliesOf } from '../../support/recordings';
import { hasShared } from '../../support/shared';
import { expectedWindow } from '../../support/windowOracle';
import { onFakeClock, worldOf } from '../../support/world';

// Worked out from the raw grids by a separate program with its own sun, without advisories or stations. `days` are the
// recorded day and the next seven; `later` is today's badge some hours on. Each comment has the worst of the judged
// hours: wind and gust in km/h, air in °C, precipitation in percent, and UV.
const EXPECTED = {
  'tuscaloosa-2024-02-23': {
    days: [
      'Red: Gusts 21 mph', // 22.2, 33.3, 19.4, 0, 4.3
      'Red: Gusts 23 mph', // 22.2, 37.0, 6.7, 0, 5.2
      'Red: Air 36°F', // 13.0, 22.2, 2.2, 0, 5.3
      'Red: Gusts 23 mph', // 20.4, 37.0, 8.9, 3, 5.4
      'Red: Gusts 29 mph', // 25.9, 46.3, 15.0, 6, 4.0
      'Red: Gusts 26 mph', // 24.1, 42.6, 17.8, 48, 4.0
      'Yellow: Gusts 18 mph', // 16.7, 29.6, 7.8, 24, 5.0
      'Red: Gusts 20 mph', // 14.8, 31.5, 8.3, 49, 3.9
    ],
    later: [
      [3, 'Red: Gusts 21 mph'], // 22.2, 33.3, 17.2, 0, 0.3
      [6, 'Yellow: Gusts 16 mph'], // 13.0, 25.9, 10.6, 0, 0.0
      [9, 'Yellow: Air 50°F'], // 11.1, 20.4, 10.0, 0, 0.0
      [15, 'Red: Gusts 23 mph'], // 22.2, 37.0, 6.7, 0, 5.2
    ],
  },
  'cedar-rapids-2024-05-21': {
    days: [
      'Red: Gusts 38 mph', // 40.7, 61.1, 22.8, 77, 5.0
      'Red: Gusts 22 mph', // 22.2, 35.2, 11.1, 6, 7.9
      'Yellow: Air 53°F', // 9.3, 18.5, 11.7, 12, 7.9
      'Yellow: Gusts 18 mph', // 16.7, 29.6, 16.7, 62, 5.8
      'Green: Wind up to 7 mph', // 11.1, 20.4, 13.3, 45, 7.1
      'Yellow: Gusts 16 mph', // 13.0, 25.9, 13.9, 45, 5.8
      'Yellow: Gusts 16 mph', // 13.0, 25.9, 14.4, 31, 7.1
      'Red: Gusts 20 mph', // 16.7, 31.5, 13.9, 30, 7.1, wind ends
    ],
    later: [
      [3, 'Red: Gusts 38 mph'], // 37.0, 61.1, 22.8, 77, 1.3
      [6, 'Red: Gusts 35 mph'], // 35.2, 55.6, 16.1, 66, 0.0
      [9, 'Red: Gusts 30 mph'], // 29.6, 48.2, 14.4, 4, 0.0
      [15, 'Red: Gusts 22 mph'], // 22.2, 35.2, 11.1, 6, 7.9
    ],
  },
  'taunton-2026-07-15': {
    days: [
      'Red: Gusts 21 mph', // 14.8, 33.3, 27.2, 14, 3.3
      'Red: Gusts 23 mph', // 18.5, 37.0, 18.9, 2, 8.8
      'Yellow: Gusts 15 mph', // 11.1, 24.1, 16.7, 0, 8.8
      'Red: Gusts 23 mph', // 18.5, 37.0, 17.2, 63, 6.4
      'Red: Gusts 20 mph', // 16.7, 31.5, 20.6, 80, 7.2
      'Yellow: UV 9', // 11.1, 20.4, 16.7, 4, 8.7
      'Yellow: Gusts 18 mph', // 14.8, 29.6, 18.3, 50, 6.3
      'Yellow: Gusts 18 mph', // 14.8, 29.6, 19.4, 48, 6.3
    ],
    later: [
      [3, 'Yellow: Gusts 15 mph'], // 11.1, 24.1, 23.9, 6, 0.2
      [6, 'Green: Wind up to 3 mph'], // 5.6, 14.8, 21.1, 3, 0.0
      [9, 'Red: Gusts 23 mph'], // 18.5, 37.0, 18.9, 2, 8.8
      [15, 'Red: Gusts 23 mph'], // 18.5, 37.0, 20.0, 2, 8.8
    ],
  },
  'seattle-2026-03-04': {
    days: [
      'Yellow: Precipitation 91%', // 9.3, 14.8, none, 91, 0.9
      'Yellow: Air 46°F', // 7.4, 13.0, 7.8, 59, 1.9
      'Yellow: Air 45°F', // 13.0, 22.2, 7.2, 88, 0.8
      'Red: Gusts 20 mph', // 18.5, 31.5, 10.0, 66, 1.9
      'Red: Gusts 22 mph', // 20.4, 35.2, 9.4, 92, 0.9
      'Red: Air 39°F', // 11.1, 20.4, 3.9, 84, 1.2
      'Red: Air 37°F', // 13.0, 20.4, 2.8, 86, 1.2
      'Red: Gusts 21 mph', // 20.4, 33.3, 3.3, 90, 0.9
    ],
    later: [
      [3, 'Yellow: Precipitation 61%'], // 7.4, 11.1, none, 61, 0.0
      [6, 'Yellow: Air 50°F'], // 7.4, 13.0, 10.0, 38, 0.0
      [9, 'Yellow: Air 50°F'], // 7.4, 13.0, 10.0, 47, 0.0
      [15, 'Yellow: Air 46°F'], // 7.4, 13.0, 7.8, 59, 1.9
    ],
  },
  'berkeley-2026-03-04': {
    days: [
      'Red: Gusts 26 mph', // 25.9, 42.6, 0.0, 0, 3.8
      'Red: Gusts 22 mph', // 22.2, 35.2, 7.8, 0, 4.4
      'Red: Gusts 23 mph', // 20.4, 37.0, 10.0, 0, 4.5
      'Red: Gusts 24 mph', // 22.2, 38.9, 12.8, 0, 4.6
      'Yellow: Air 52°F', // 9.3, 16.7, 11.1, 0, 4.6
      'Yellow: Gusts 17 mph', // 16.7, 27.8, 11.7, 0, 4.2
      'Yellow: Gusts 16 mph', // 16.7, 25.9, 10.6, 0, 4.2
      'Yellow: Gusts 16 mph', // 14.8, 25.9, 10.6, 3, 4.8
    ],
    later: [
      [3, 'Red: Gusts 26 mph'], // 25.9, 42.6, 0.0, 0, 0.5
      [6, 'Red: Gusts 26 mph'], // 25.9, 42.6, 0.0, 0, 0.0
      [9, 'Red: Gusts 23 mph'], // 22.2, 37.0, 0.0, 0, 0.0
      [15, 'Red: Gusts 22 mph'], // 22.2, 35.2, 7.8, 0, 4.4
    ],
  },
  'minneapolis-2024-01-11': {
    days: [
      'Red: Air 15°F', // 16.7, 24.1, -9.4, 0, 1.0
      'Red: Gusts 29 mph', // 27.8, 46.3, -11.7, 90, 0.3
      'Red: Gusts 29 mph', // 31.5, 46.3, -13.9, 35, 0.8
      'Red: Gusts 28 mph', // 29.6, 44.4, -21.1, 2, 0.8
      'Red: Gusts 23 mph', // 24.1, 37.0, -22.8, 2, 0.8
      'Red: Gusts 21 mph', // 22.2, 33.3, -21.7, 6, 0.9
      'Red: Gusts 22 mph', // 22.2, 35.2, -16.1, 3, 0.9
      'Red: Gusts 20 mph', // 22.2, 31.5, -15.0, 11, 0.9
    ],
    later: [
      [3, 'Red: Air 16°F'], // 16.7, 22.2, -8.9, 0, 0.5
      [6, 'Red: Air 12°F'], // 13.0, 18.5, -11.1, 15, 0.0
      [9, 'Red: Air 12°F'], // 11.1, 16.7, -11.1, 15, 0.0
      [15, 'Red: Gusts 29 mph'], // 27.8, 46.3, -11.7, 90, 0.3
    ],
  },
  'florida-gulf-2022-02-04': {
    days: [
      'Yellow: Gusts 15 mph', // 14.8, 24.1, 18.9, 1, 0.0
      'Yellow: Precipitation 87%', // 13.0, 22.2, 15.6, 87, 3.6
      'Red: Air 39°F', // 18.5, 27.8, 3.9, 5, 4.4
      'Red: Air 39°F', // 7.4, 16.7, 3.9, 5, 3.7
      'Yellow: Air 42°F', // 9.3, 18.5, 5.6, 16, 3.7
      'Yellow: Air 40°F', // 9.3, 18.5, 4.4, 14, 3.8
      'Yellow: Air 40°F', // 5.6, 14.8, 4.4, 21, 4.7
      'Red: Air 39°F', // 7.4, 16.7, 3.9, 13, 5.3
    ],
    later: [
      [3, 'Yellow: Gusts 15 mph'], // 14.8, 24.1, 15.6, 87, 3.6
      [6, 'Yellow: Precipitation 87%'], // 13.0, 22.2, 15.6, 87, 3.6
      [9, 'Yellow: Precipitation 87%'], // 13.0, 22.2, 15.6, 87, 3.6
      [15, 'Yellow: Precipitation 71%'], // 13.0, 22.2, 15.6, 71, 3.5
    ],
  },
};

const withRecordings = hasShared ? describe : describe.skip;

onFakeClock();

async function replayed(folder, changes = {}, hoursLater = 0) {
  const { time, place } = RECORDED[folder];
  jest.setSystemTime(time + hoursLater * HOUR_MS);
  const replies = { ...repliesOf(folder), ...changes };
  const world = worldOf({ place }, { override: ({ url }) => replay(replies, url), watches: false });
  await world.load();
  return world;
}

const localTo = (world) => localOf({ now: Date.now(), place: world.scene.place });
const chipsOf = (world) =>
  world.outlook().advisories.map((advisory) => `${advisory.event}: ${advisoryHours(advisory, localTo(world))}`);

withRecordings.each(Object.entries(EXPECTED))('the grid of %s', (folder, { days, later }) => {
  const GRID_ALONE = { alerts: { features: [] }, stations: { features: [] } };

  test('gives its badge at the recorded time, with all else that was recorded then', async () => {
    expect((await replayed(folder)).badge()).toBe(days[0]);
  });

  test('gives each later day its color', async () => {
    const { evidence } = (await replayed(folder, GRID_ALONE)).outlook();
    const judged = days.map((_, ahead) => judgeDay(evidence, ahead));
    expect(judged.map((day) => `${levelWord(day.level)}: ${reasonText(day.reason, US_UNITS)}`)).toEqual(days);
  });

  test.each(later)('%i hours on is %s', async (hours, expected) => {
    expect((await replayed(folder, GRID_ALONE, hours)).badge()).toBe(expected);
  });

  test.each([0, 15])(
    'has on every day the window that is worked out apart from the app, %i hours on',
    async (hours) => {
      const { evidence } = (await replayed(folder, GRID_ALONE, hours)).outlook();
      const { properties } = repliesOf(folder).grid;
      for (let ahead = 0; ahead < days.length; ahead += 1) {
        const window = windowOf(judgeDay(evidence, ahead), evidence);
        const expected = expectedWindow(properties, RECORDED[folder].place, evidence.now, ahead);
        // The two suns may differ by a minute or two.
        const near = (instant) => expect.closeTo(instant / 240_000, 0);
        expect([
          ahead,
          window?.kind,
          window?.spans.flatMap(({ start, end }) => [start / 240_000, end / 240_000]),
        ]).toEqual([ahead, expected?.kind, expected?.spans.flat().map(near)]);
      }
    },
  );

  test('is too old after 19 hours', async () => {
    expect((await replayed(folder, GRID_ALONE, 19)).outlook().failure.cause).toBe('outdated');
  });
});

withRecordings('recorded days', () => {
  test('Taunton at 6 am is Red from noon, and Green until 11', async () => {
    const world = await replayed('taunton-2026-07-15', { alerts: { features: [] } }, 14);
    expect(summarize(world.outlook(), localTo(world))).toMatchObject({
      timing: 'Red from noon until 7 pm',
      window: { text: 'Green now until 11 am' },
    });
  });

  test("Florida's high at 10:30 pm is the day's 76 °F", async () => {
    const { today, evidence } = (await replayed('florida-gulf-2022-02-04', {}, 0.25)).outlook();
    expect(highAndLow(today, evidence).highF).toBe(76);
  });

  test.each([
    // Gusts of 42.6 km/h, and 2.13 m.
    ['off-n-california-2021-07-06', /^Red: (Wind|Gusts) 2\d mph$/, 7],
    // 9.26 km/h, and 0.61 m.
    ['off-san-diego-ca-2021-06-18', /^Green: Wind up to 6 mph$/, 2],
  ])('the marine cell %s, beside a calm ramp, gives its wind and waves', async (name, badge, waveFt) => {
    const grid = recording(`marine-cells-2021/${name}.json`);
    jest.setSystemTime(Date.parse(grid.properties.updateTime) + 4 * HOUR_MS);
    const world = worldOf(
      { ...RAMP, weather: () => ({ windMph: 2 }) },
      { override: ({ part }) => (part === 'waterGrid' ? json(grid) : undefined) },
    );
    expect(await world.load()).toMatch(badge);
    expect([world.outlook().today.reason.origin, world.outlook().today.hours[0].waveFt]).toEqual(['water', waveFt]);
  });
});

withRecordings("against NWS's own hourly forecast", () => {
  function compare(folder, layer, read) {
    const { time } = RECORDED[folder];
    const forecast = parseGrid(recording(`${folder}/gridpoint.json`, time));
    const { periods } = recording(`${folder}/hourly.json`, time).properties;
    const spanOf = ({ startTime, endTime }) => ({ start: Date.parse(startTime), end: Date.parse(endTime) });
    expect(periods).toHaveLength(156);
    expect(periods.map((period) => valuesDuring(forecast[layer], spanOf(period)))).toEqual(periods.map(read));
  }

  test.each(['taunton-2026-07-15', 'seattle-2026-03-04', 'berkeley-2026-03-04'])('wind agrees in %s', (folder) => {
    compare(folder, 'windMph', ({ windSpeed }) => [parseInt(windSpeed, 10)]);
  });

  test('air agrees in Taunton', () => {
    compare('taunton-2026-07-15', 'tempF', ({ temperature }) => [temperature]);
  });
});

withRecordings('recorded alerts', () => {
  test('all 396 of the nation parse, and all are in force but the two cancellations', () => {
    const reply = recording(NATIONAL.file, NATIONAL.time);
    const { live, isWhole } = parseAlerts(reply);
    const withdrawn = reply.features.filter(({ properties }) => !live.some(({ id }) => id === properties.id));
    expect([reply.features.length, live.length, isWhole]).toEqual([396, 394, true]);
    expect(withdrawn.map(({ properties }) => properties.event)).toEqual(['Heat Advisory', 'Extreme Heat Warning']);
  });

  test('every Small Craft Advisory is Red until it ends, though many are past `expires`', () => {
    const { live } = parseAlerts(recording(NATIONAL.file, NATIONAL.time));
    const smallCraft = live.filter(({ event }) => event === 'Small Craft Advisory');
    expect(smallCraft).toHaveLength(71);
    expect(smallCraft.some(({ expires }) => expires < NATIONAL.time)).toBe(true);
    for (const each of smallCraft) {
      expect(advisoriesFrom([heldAlert(each)], RAMP.place, NATIONAL.time)).toMatchObject([
        { level: 'red', end: each.ends },
      ]);
    }
  });

  test('each of the 111 event names has its color', () => {
    const warnings = `Ashfall, Blizzard, Blowing Dust, Civil Danger, Coastal Flood, Dust Storm, Earthquake, Extreme Cold,
      Extreme Wind, Fire, Flash Flood, Flood, Gale, Hazardous Materials, Hazardous Seas, Heavy Freezing Spray, High Surf,
      High Wind, Hurricane Force Wind, Hurricane, Ice Storm, Lake Effect Snow, Lakeshore Flood, Law Enforcement,
      Nuclear Power Plant, Radiological Hazard, Severe Thunderstorm, Shelter In Place, Snow Squall, Special Marine,
      Storm Surge, Storm, Tornado, Tropical Storm, Tsunami, Typhoon, Volcano, Winter Storm`;
    const red = [
      ...warnings.split(/,\s+/).map((name) => `${name} Warning`),
      ...[
        'Brisk Wind Advisory',
        'Evacuation Immediate',
        'Lake Wind Advisory',
        'Small Craft Advisory',
        'Tsunami Advisory',
      ],
    ];
    const ignored = [
      '911 Telephone Outage',
      'Administrative Message',
      'Blue Alert',
      'Child Abduction Emergency',
      'Test',
    ];
    const { eventTypes } = recording('alert-types.json');
    const named = (level) => eventTypes.filter((event) => alertLevel({ event, codes: [] }) === level).sort();
    expect([eventTypes.length, named('red'), named(null), named('yellow').length]).toEqual([
      111,
      red.sort(),
      ignored,
      63,
    ]);
  });

  test('Cedar Rapids has its Tornado Watch, two Flood Watches apart in time, and a caution for thunder', async () => {
    const world = await replayed('cedar-rapids-2024-05-21');
    expect(chipsOf(world)).toEqual([
      'Tornado Watch: Until 9 pm',
      'Flood Watch: Until 9 pm',
      expect.stringMatching(/^Flood Watch: From 3:43 pm on Thu, May 23 until /),
    ]);
    expect(summarize(world.outlook(), localTo(world)).cautions).toMatchObject([
      { kind: 'thunder', text: expect.stringMatching(/^Occasional thunderstorms, /) },
    ]);
  });

  test("Taunton's three Air Quality Alerts make one chip, and turn its Green evening Yellow", async () => {
    const world = await replayed('taunton-2026-07-15', {}, 6);
    expect(chipsOf(world)).toEqual(['Air Quality Alert: Until midnight']);
    expect(world.badge()).toBe('Yellow: Air Quality Alert');
  });

  test.each([
    ['Cibolo Creek', '9da585fbda.005.1', /^Until .* on Sun, Jul 19$/],
    ['the Nueces', '9da585fbda.007.1', /^Until further notice$/],
  ])('the Flood Warning for %s is Red from when it was sent, over a day before its onset', async (_name, id, hours) => {
    const features = recording(NATIONAL.file, NATIONAL.time).features.filter(({ properties }) =>
      properties.id.endsWith(id),
    );
    expect(Date.parse(features[0].properties.onset)).toBeGreaterThan(NATIONAL.time + 24 * HOUR_MS);
    jest.setSystemTime(NATIONAL.time);
    const world = worldOf(INLAND, { override: ({ part }) => (part === 'alerts' ? json({ features }) : undefined) });
    expect(await world.load()).toBe('Red: Flood Warning');
    const { today, advisories } = world.outlook();
    expect(today.hours.filter(({ level }) => level !== 'red')).toEqual([]);
    expect(advisoryHours(advisories[0], localTo(world))).toMatch(hours);
  });

  test.each([
    ['WIC011', GREEN],
    ['WIC053', 'Red: Severe Thunderstorm Warning'],
  ])('a warning that is canceled for one county and goes on in others leaves %s %s', async (county, expected) => {
    const { features } = recording('alerts-cancel/alerts.json');
    const update = features.at(-1).properties;
    // The first message was not recorded, so it is made up from its update.
    const [{ identifier: id, sent }] = update.references;
    const first = {
      ...update,
      id,
      sent,
      onset: sent,
      references: [],
      geocode: { UGC: ['WIC011', ...update.geocode.UGC] },
    };
    let listed = [{ properties: first }];
    const override = (request) => {
      if (request.part === 'alerts') return json({ features: listed });
      return request.part === 'points'
        ? { body: answer(INLAND, request.url, 0).body.replace('TSC001', county) }
        : undefined;
    };
    jest.setSystemTime(Date.parse('2026-09-02T07:48Z'));
    const world = worldOf(INLAND, { override });
    expect(await world.load()).toBe('Red: Severe Thunderstorm Warning');
    listed = features.filter(
      ({ properties }) => properties.status === 'Test' || properties.geocode.UGC.includes(county),
    );
    expect([await world.load(), world.outlook().advisories.flatMap(({ alerts }) => alerts).length]).toEqual([
      expected,
      expected === GREEN ? 0 : 1,
    ]);
  });

  test('a Special Marine Warning off Galveston is Red under its outline, and Yellow from a ramp far away', async () => {
    const { live } = parseAlerts(recording(NATIONAL.file, NATIONAL.time));
    const warning = live.find(({ id }) => id.endsWith('37d9e1a424.001.1'));
    const [lon, lat] = warning.outline[0][0];
    const levelAt = (point) => advisoriesFrom([heldAlert(warning)], point, NATIONAL.time)[0].level;
    expect(
      [
        { lat, lon },
        { lat: lat + 1, lon },
      ].map(levelAt),
    ).toEqual(['red', 'yellow']);
  });

  const marine = (timeZone) => () => recording(`marine-2026-11-08/alerts-zone-${timeZone}.json`);
  const inland = (file) => () => recording(file);
  const national = (timeZone) => () => alertsFor({ ...NATIONAL, areas: [timeZone] });
  const SMALL_CRAFT = 'Red: Small Craft Advisory';

  // Each is laid over a made-up calm day in Seattle.
  test.each([
    ['New York Harbor, a day past `expires`', marine('ANZ338'), '2026-11-09T22:59Z', SMALL_CRAFT],
    ['New York Harbor, at its end', marine('ANZ338'), '2026-11-09T23:00Z', GREEN],
    ['Lake Erie', marine('LEZ146'), '2026-11-08T14:22Z', SMALL_CRAFT],
    ['San Francisco Bay, two hours ahead', national('PZZ530'), '2026-07-15T20:00Z', SMALL_CRAFT],
    ['Lake Huron, with smoke', national('LHZ346'), '2026-07-15T20:00Z', SMALL_CRAFT],
    ['Seattle', inland('alerts-point/seattle-2026-08-05.json'), '2026-08-05T21:17Z', 'Yellow: Heat Advisory'],
    [
      'Siskiyou, past `expires`',
      inland('alerts-point/siskiyou-2026-08-05.json'),
      '2026-08-06T20:00Z',
      'Yellow: Heat Advisory',
    ],
    ['New York, with none', inland('new-york-2026-01-20/alerts-point.json'), '2026-01-20T18:51Z', GREEN],
    ['Anchorage, with none', inland('anchorage-2026-01-20/alerts-point.json'), '2026-01-20T18:51Z', GREEN],
  ])('%s', async (_name, read, time, expected) => {
    jest.setSystemTime(Date.parse(time));
    const world = worldOf(RAMP, { override: ({ part }) => (part === 'marineAlerts' ? json(read()) : undefined) });
    expect(await world.load()).toBe(expected);
  });
});

withRecordings('recorded places', () => {
  test.each([
    ['anchorage-2026-01-20/points.json', 'Point MacKenzie, AK', 'America/Anchorage', '/gridpoints/AER/143,236', false],
    ['new-york-2026-01-20/points.json', 'Hoboken, NJ', 'America/New_York', '/gridpoints/OKX/33,35', false],
    ['florida-gulf-2022-02-04/points.json', 'Sumatra, FL', 'America/New_York', '/gridpoints/TAE/58,65', false],
    ['tuscaloosa-2024-02-23/points.json', 'Tuscaloosa, AL', 'America/Chicago', '/gridpoints/BMX/32,69', false],
    ['marine-2026-11-08/points-battery.json', 'New York, NY', 'America/New_York', '/gridpoints/OKX/33,41', true],
    ['marine-cells-2026/points-lake-erie.json', 'Cleveland, OH', 'America/New_York', '/gridpoints/CLE/82,67', true],
    ['marine-2026-11-08/points-offshore.json', 'East Quogue, NY', 'America/New_York', null, true],
  ])('%s', (file, name, timeZone, gridPath, isMarine) => {
    expect(parseSite(recording(file))).toMatchObject({ name, timeZone, gridPath, isMarine });
    expect(parseSite(recording(file)).areaIds).toHaveLength(isMarine ? 1 : 2);
  });

  test.each([
    ['san-francisco-bay', '2026-11-25T16:05Z', 35, null],
    ['lake-huron', '2026-11-24T17:49Z', 35, 7],
  ])('the marine cell of %s', async (name, time, gustMph, waveFt) => {
    jest.setSystemTime(Date.parse(time));
    const grid = json(recording(`marine-cells-2026/gridpoint-${name}.json`));
    const world = worldOf(RAMP, { override: ({ part }) => (part === 'waterGrid' ? grid : undefined) });
    await world.load();
    const { evidence, today } = world.outlook();
    const highest = (layer) =>
      evidence.otherSide.forecast[layer].map(({ value }) => value).sort((a, b) => b - a)[0] ?? null;
    expect([highest('gustMph'), highest('waveFt'), today.hours[0].waveFt === null]).toEqual([
      gustMph,
      waveFt,
      waveFt === null,
    ]);
  });

  test('the Battery is on water, and its chip names the harbor', async () => {
    jest.setSystemTime(Date.parse('2026-11-08T14:22:15Z'));
    const files = {
      points: 'points-battery',
      alerts: 'alerts-zone-ANZ338',
    };
    const override = ({ part, url }) =>
      (files[part] &&
        url.href.endsWith('40.7033,-74.017') &&
        json(recording(`marine-2026-11-08/${files[part]}.json`))) ||
      undefined;
    const world = worldOf({ place: { lat: 40.7033, lon: -74.017, timeZone: 'America/New_York' } }, { override });
    expect(await world.load()).toBe('Red: Small Craft Advisory');
    expect(chipsOf(world)).toEqual(['Small Craft Advisory: New York Harbor · Until 6 pm tomorrow']);
  });

  test.each([
    ['points', 'errors/points-404-london.json', 'Insufficient data: Outside National Weather Service coverage'],
    [
      'points',
      'marine-2026-11-08/points-offshore.json',
      'Insufficient data: The National Weather Service has no forecast for this spot',
    ],
    ['grid', 'errors/500-unexpected-problem.json', 'Insufficient data: The National Weather Service forecast is down'],
    ['alerts', 'errors/500-unexpected-problem.json', UNCHECKED],
    ['alerts', 'errors/alerts-400-out-of-bounds.json', UNCHECKED],
  ])('%s answered with %s', async (spoiled, file, expected) => {
    const body = recording(file);
    const world = worldOf(RAMP, { override: ({ part }) => (part === spoiled ? json(body, body.status) : undefined) });
    expect(await world.load()).toBe(expected);
  });
});

withRecordings('recorded stations', () => {
  test.each([
    // 10.224 and 19.044 km/h, beside a station that reads 0.
    ['berkeley-2026-03-04', { name: 'Berkeley Lab', windMph: 6, gustMph: 12, miles: expect.closeTo(1.3, 1) }],
    // Its wind is null, and its raw report says 13 kt.
    ['tuscaloosa-2024-02-23', { windMph: 15, gustMph: null }],
    // Boeing Field is nearer, and reads 6.
    ['seattle-2026-03-04', { name: 'Renton Municipal Airport', windMph: 7, gustMph: null }],
  ])('%s is measured at its windiest station', async (folder, expected) => {
    expect((await replayed(folder)).outlook().evidence.station).toMatchObject(expected);
  });

  test.each([
    ['taunton-2026-07-15', 'its nearest is 10.7 mi away'],
    ['cedar-rapids-2024-05-21', 'its reading is 94 minutes old'],
  ])('%s has none, since %s', async (folder) => {
    expect((await replayed(folder)).slots().station).toMatchObject({ value: [], failure: null });
  });

  test('Central Park reads 9 mph with gusts of 25, and Anchorage a true calm', () => {
    const [park, ...others] = parseStations(recording('new-york-2026-01-20/stations.json'), {
      lat: 40.7128,
      lon: -74.006,
    });
    const read = (file) => parseObservations({ features: [recording(file)] }, park)[0];
    expect([park.id, others.length]).toEqual(['KNYC', 40]);
    expect(read('new-york-2026-01-20/observation-latest-KNYC.json')).toMatchObject({ windMph: 9, gustMph: 25 });
    expect(read('anchorage-2026-01-20/observation-latest-PAMR.json')).toMatchObject({ windMph: 0, gustMph: null });
  });
});
