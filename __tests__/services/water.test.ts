import fc from 'fast-check';
import * as v from 'valibot';

import { gaugeText, readingText } from '../../src/features/water/wording';
import { pointAt } from '../../src/lib/geo/point';
import { HOUR_MS } from '../../src/lib/time/span';
import { US_UNITS } from '../../src/lib/units/convert';
import { nearestGauge, poolGauges, waterReportSchema } from '../../src/lib/water/report';
import { waterTemperature } from '../../src/lib/water/temperature';
import { loadWater } from '../../src/services/water/loadWater';
import { loopbackSource } from '../support/loopback';
import { hasShared, sharedText } from '../support/shared';
import { CODES, collection, isNames, NOW, RAMP, sensor, sessionOn, site } from '../support/usgs';

const usgs = loopbackSource();
const load = (point = RAMP, now = NOW, report = () => {}) => loadWater(sessionOn(usgs, { point, now }), report);
const tempOf = (report, now = NOW) => waterTemperature(report, [], now, now);
const captionOf = (gauge, now = NOW) => gaugeText(gauge, { now, timeZone: 'America/Chicago', units: US_UNITS });
const valuesOf = (gauge) => Object.fromEntries(gauge.readings.map(({ parameter, value }) => [parameter, value]));

function serve(readings, names = collection([site('USGS-1', 'WHITE RIVER')])) {
  usgs.answer = (url) => (isNames(url) ? names : readings);
}

/** What is reported by a load whose names fail. */
async function loadUnnamed(point = RAMP, now = NOW) {
  const report = jest.fn();
  await expect(load(point, now, report)).rejects.toHaveProperty('failure');
  expect(report).toHaveBeenCalledTimes(1);
  return report.mock.calls[0][0];
}

async function gaugeFrom(...features) {
  serve(collection(features));
  return nearestGauge(await load(), NOW);
}

test('gives the nearest gauge with all five readings, as plain JSON', async () => {
  const own = [
    sensor('turbidity', '12.5'),
    sensor('ph', '7.9'),
    sensor('do', '9.4'),
    sensor('gage', '3.20'),
    sensor('temp', '10.0'),
  ];
  serve(collection([sensor('gage', '9', { id: 'USGS-2', miles: 3 }), ...own]));
  const report = await load();
  const gauge = nearestGauge(report, NOW);
  expect(gauge).toMatchObject({ name: 'WHITE RIVER', miles: expect.closeTo(2) });
  expect(valuesOf(gauge)).toEqual({ temp: 50, gage: 3.2, ph: 7.9, do: 9.4, turbidity: 12.5 });
  expect(v.parse(waterReportSchema, JSON.parse(JSON.stringify(report)))).toEqual(report);
});

test('the box asked for holds everything within 25 mi', async () => {
  serve(collection([]));
  const place = fc.record({
    lat: fc.integer({ min: -15_000, max: 71_000 }),
    lon: fc.integer({ min: -170_000, max: 170_000 }),
  });
  await fc.assert(
    fc.asyncProperty(place, fc.nat(359), async ({ lat, lon }, bearing) => {
      const point = { lat: lat / 1000, lon: lon / 1000 };
      await load(point);
      const [west, south, east, north] = usgs.asked.at(-1).searchParams.get('bbox').split(',').map(Number);
      const edge = pointAt(point, 25, bearing);
      return edge.lon > west && edge.lon < east && edge.lat > south && edge.lat < north;
    }),
    { seed: 1, numRuns: 50 },
  );
});

test('where none reports within 25 mi there is no gauge, and no call for names', async () => {
  expect(await gaugeFrom()).toBeNull();
  expect(await gaugeFrom(sensor('gage', '1', { miles: 25.1, bearing: 45 }))).toBeNull();
  expect(usgs.asked.filter(isNames)).toEqual([]);
  expect(await gaugeFrom(sensor('gage', '1', { miles: 24.9 }))).not.toBeNull();
});

test.each([
  ['-999999', {}],
  ['-9999', {}],
  ['Ice', {}],
  ['Eqp', {}],
  ['', {}],
  [null, { qualifier: ['ICE'] }],
  ['4.2', { qualifier: ['DISCONTINUED'] }],
  ['4.2', { minutesOld: 6 * 60 + 1 }],
])('%j with %j is no reading', async (value, extra) => {
  expect(await gaugeFrom(...Object.keys(CODES).map((parameter) => sensor(parameter, value, extra)))).toBeNull();
});

test('zero and negative readings are real, beside a no-data marker or an unknown qualifier', async () => {
  const gauge = await gaugeFrom(
    sensor('temp', '-999999', { minutesOld: 5 }),
    sensor('gage', '-0.26', { qualifier: ['NEWWORD'] }),
    sensor('temp', '0.0'),
  );
  expect(valuesOf(gauge)).toEqual({ temp: 32, gage: -0.26 });
});

test('of two sensors for one parameter, the newer counts', async () => {
  const sensors = [
    sensor('gage', '1', { minutesOld: 50 }),
    sensor('gage', '2', { minutesOld: 5 }),
    sensor('gage', '3'),
  ];
  expect(valuesOf(await gaugeFrom(...sensors))).toEqual({ gage: 2 });
});

test.each([
  ['temp', '20', '9', 48.2],
  ['gage', '2', '3', 3],
])('of two %s sensors at one time, the order of the rows does not decide', async (parameter, a, b, value) => {
  const rows = [sensor(parameter, a, { time_series_id: 'a' }), sensor(parameter, b, { time_series_id: 'b' })];
  for (const order of [rows, rows.toReversed()]) {
    expect(valuesOf(await gaugeFrom(...order))).toEqual({ [parameter]: expect.closeTo(value) });
  }
});

test('code 00011 is a temperature that is already in °F', async () => {
  expect(valuesOf(await gaugeFrom(sensor('temp', '48.2', { parameter_code: '00011' })))).toEqual({ temp: 48.2 });
  expect(usgs.asked[0].searchParams.get('parameter_code').split(',')).toContain('00011');
});

test.each(['00062', '62614', '62615', '62619', '62620'])(
  "a lake or estuary's gauge, code %s, is a surface elevation",
  async (code) => {
    const gauge = await gaugeFrom(
      sensor('gage', '3.2', { id: 'USGS-2', miles: 13.8 }),
      sensor('elevation', '891.40', { miles: 0.3, parameter_code: code }),
    );
    expect(usgs.asked[0].searchParams.get('parameter_code').split(',')).toContain(code);
    expect(gauge.readings.map((reading) => readingText(reading, US_UNITS))).toEqual(['Surface elevation 891.4 ft']);
    expect(readingText(gauge.readings[0], { system: 'metric' })).toBe('Surface elevation 271.7 m');
    expect(captionOf(gauge)).toMatch(/0.3 mi away.*Surface elevation .* above sea level/);
  },
);

test('a height raised by ice is marked, and stays so when saved', async () => {
  serve(collection([sensor('gage', '9.80', { qualifier: ['ICE'] }), sensor('temp', '0.1')]));
  const gauge = nearestGauge(v.parse(waterReportSchema, JSON.parse(JSON.stringify(await load()))), NOW);
  expect(gauge.readings.map((reading) => readingText(reading, US_UNITS))).toEqual(['Temp 32°F', 'Level (ice) 9.8 ft']);
  expect(captionOf(gauge)).toContain('Ice at the gauge');
  expect(captionOf(await gaugeFrom(sensor('gage', '9.80')))).not.toContain('Ice');
});

test('two agencies that share a number stay two gauges', async () => {
  serve(
    collection([sensor('gage', '1', { id: 'USGS-02054530', miles: 4 }), sensor('temp', '5', { id: 'VA087-02054530' })]),
    collection([site('USGS-02054530', 'FEDERAL'), site('VA087-02054530', 'STATE')]),
  );
  const { gauges } = await load();
  expect(gauges.map((gauge) => [gauge.name, valuesOf(gauge)])).toEqual([
    ['STATE', { temp: 41 }],
    ['FEDERAL', { gage: 1 }],
  ]);
});

test('wells and springs are passed over', async () => {
  const types = ['GW', 'SP', 'GW-TH', 'ST-TS', 'LK', 'ES', 'OC-CO'];
  serve(
    collection(types.map((id, index) => sensor('temp', '12', { id, miles: index + 1 }))),
    collection(types.map((type) => site(type, type, type))),
  );
  expect((await load()).gauges.map(({ name }) => name)).toEqual(['ST-TS', 'LK', 'ES', 'OC-CO']);
});

test("a later page is read from USGS's own host, whatever its link names", async () => {
  const first = collection(
    [sensor('gage', '1', { id: 'USGS-2', miles: 9 })],
    [{ rel: 'next', href: 'http://127.0.0.1:1/x?cursor=2' }],
  );
  usgs.answer = (url) => {
    if (isNames(url)) return collection([site('USGS-1', 'WHITE RIVER')]);
    return url.searchParams.has('cursor') ? collection([sensor('gage', '2')]) : first;
  };
  expect(nearestGauge(await load(), NOW).id).toBe('USGS-1');
});

test('pages without end are refused', async () => {
  serve(collection([], [{ rel: 'next', href: '?cursor=again' }]));
  await expect(load()).rejects.toMatchObject({ failure: 'malformed' });
  expect(usgs.asked).toHaveLength(5);
});

test.each([
  ['a 429', { status: 429, body: {} }, 'refused'],
  ['a 500', { status: 500, body: '' }, 'refused'],
  ['a web page', { body: '<html>' }, 'malformed'],
  ['unreadable features', collection([{ properties: {} }]), 'malformed'],
])('%s for the readings fails, and is not asked again', async (_name, reply, failure) => {
  serve(reply);
  await expect(load()).rejects.toMatchObject({ failure });
  expect(usgs.asked).toHaveLength(1);
});

test.each([
  ['a 429', { status: 429, body: {} }],
  ['a web page', { body: '<html>' }],
  ['no site at all', collection([])],
  ['silence', null],
])('after %s for the names, the readings stand and the load fails', async (_name, names) => {
  serve(collection([sensor('gage', '3.2')]), names);
  expect(nearestGauge(await loadUnnamed(), NOW)).toMatchObject({
    id: 'USGS-1',
    name: null,
    readings: [{ value: 3.2 }],
  });
  expect(usgs.asked).toHaveLength(2);
});

test('a saved report loses each reading as it goes stale', async () => {
  serve(collection([sensor('temp', '5', { minutesOld: 300 }), sensor('gage', '1', { id: 'USGS-2', miles: 5 })]));
  const report = await load();
  const later = (hours) => [
    nearestGauge(report, NOW + hours * HOUR_MS)?.id,
    tempOf(report, NOW + hours * HOUR_MS)?.tempF,
  ];
  expect([later(0), later(2), later(7)]).toEqual([
    ['USGS-1', 41],
    ['USGS-2', undefined],
    [undefined, undefined],
  ]);
});

test('as of the time it was loaded, a saved report keeps its gauge and tells its true age', async () => {
  expect(captionOf(await gaugeFrom(sensor('gage', '1')), NOW + 72 * HOUR_MS)).toContain('2 mi away, 3 days ago');
});

describe('pooled reports', () => {
  const DOWN = { status: 500, body: '' };
  const reportOf = (...sensors) => (serve(collection(sensors)), load());
  const shown = (...reports) => valuesOf(nearestGauge(poolGauges(reports, RAMP), NOW));

  test('an older reading replaces nothing, an equal stamp does, and a missing one is kept', async () => {
    const held = await reportOf(sensor('temp', '5'), sensor('gage', '1'), sensor('ph', '7'), sensor('do', '9'));
    const later = await reportOf(
      sensor('temp', '0', { minutesOld: 30 }),
      sensor('gage', '0.5'),
      sensor('ph', '8', { minutesOld: 5 }),
    );
    expect(shown(held, later, await reportOf())).toEqual({ temp: 41, gage: 0.5, ph: 8, do: 9 });
  });

  test("cold water is ended by its own sensor, and not by the site's other one", async () => {
    const cold = await reportOf(sensor('temp', '5'));
    const other = await reportOf(sensor('temp', '20', { minutesOld: 5, time_series_id: 'other' }));
    expect([shown(cold, other), shown(other, cold)]).toEqual([{ temp: 41 }, { temp: 41 }]);
    expect(shown(cold, await reportOf(sensor('temp', '20', { minutesOld: 5 })))).toEqual({ temp: 68 });
  });

  test('after a move, distances are measured again and what is out of reach goes', async () => {
    const held = await reportOf(sensor('temp', '5'), sensor('gage', '1', { id: 'USGS-2', miles: 20, bearing: 180 }));
    const after = (miles) => poolGauges([held], pointAt(RAMP, miles, 0));
    expect(after(11).gauges).toMatchObject([{ id: 'USGS-1', miles: expect.closeTo(9) }]);
    expect([tempOf(after(11))?.tempF, tempOf(after(13))]).toEqual([41, null]);
  });

  test('a gauge at 46 °F gives its caution once its name has come, and keeps it when the names fail again', async () => {
    const readings = collection([sensor('temp', '7.8')]);
    serve(readings, DOWN);
    const unnamed = await loadUnnamed();
    serve(readings);
    expect(tempOf(unnamed)).toBeNull();
    const pooled = poolGauges([unnamed, await load(), unnamed], RAMP);
    expect(tempOf(pooled)).toMatchObject({ name: 'WHITE RIVER', tempF: expect.closeTo(46.04) });
  });

  test('a site that proves to be a well goes, and does not return when the names fail again', async () => {
    serve(collection([sensor('temp', '11')]), DOWN);
    const unnamed = await loadUnnamed();
    serve(collection([sensor('temp', '11')]), collection([site('USGS-1', 'WELL 7', 'GW')]));
    const saved = v.parse(waterReportSchema, JSON.parse(JSON.stringify(poolGauges([unnamed, await load()], RAMP))));
    expect([saved.gauges, poolGauges([saved, unnamed], RAMP).gauges]).toEqual([[], []]);
    expect(poolGauges([saved], pointAt(RAMP, 30, 90)).wells).toEqual([]);
  });

  test('what the release saved opens whole, and gives way to a newer reading', async () => {
    const { value } = require('../store/conditions/format2.json').sources.water;
    const saved = v.parse(waterReportSchema, value);
    expect(poolGauges([saved], RAMP)).toMatchObject(value);
    const [{ id, readings }] = value.gauges;
    const now = readings[0].time + HOUR_MS;
    serve(collection([sensor('temp', '25', { id, time: new Date(now).toISOString() })]), collection([site(id, 'A')]));
    const pooled = poolGauges([saved, await load(RAMP, now)], RAMP);
    expect(valuesOf(nearestGauge(pooled, now))).toMatchObject({ temp: 77, gage: 4.37 });
  });
});

describe('cold water', () => {
  test('is not read from a site that the names leave out', async () => {
    serve(collection([sensor('temp', '11')]), collection([site('USGS-2', 'ANOTHER')]));
    const report = await load();
    expect(tempOf(report)).toBeNull();
    expect(captionOf(nearestGauge(report, NOW))).toContain('It may be a well');
  });

  test('is read from the colder of two sensors, though the warmer is newer', async () => {
    serve(collection([sensor('temp', '20', { minutesOld: 5, time_series_id: 'top' }), sensor('temp', '5')]));
    expect(tempOf(await load()).tempF).toBe(41);
  });

  test('is read from a stream that has no name', async () => {
    serve(collection([sensor('temp', '5')]), collection([site('USGS-1', null)]));
    expect(tempOf(await load(), NOW)).toMatchObject({ tempF: 41, name: 'USGS-1' });
  });

  test('is found behind any number of nearer gauges without a thermometer', async () => {
    const nearer = Array.from({ length: 200 }, (_, index) => sensor('gage', '1', { id: `USGS-9${index}` }));
    serve(collection([...nearer, sensor('temp', '5', { miles: 8 })]));
    expect(tempOf(await load(), NOW)).toMatchObject({ tempF: 41, miles: expect.closeTo(8) });
  });
});

(hasShared ? describe : describe.skip)('recorded replies', () => {
  const recorded = (file, status = 200) => ({ status, body: sharedText(`recordings/water/${file}.json`) });
  const summary = ({ gauges }) => gauges.map((gauge) => [gauge.name, valuesOf(gauge)]);

  test('Charleston', async () => {
    serve(recorded('carolina-latest'), recorded('carolina-locations'));
    expect(summary(await load({ lat: 32.78, lon: -79.93 }, Date.parse('2026-10-03T20:50Z')))).toEqual([
      ['COOPER R AT FILBIN CREEK AT NORTH CHARLESTON, SC', { gage: 14 }],
      ['COOPER R AT MOBAY NR N CHARLESTON, SC', { gage: 10.75 }],
    ]);
  });

  test('Denver, whose nearest working gauge is on the second page', async () => {
    usgs.answer = (url) =>
      recorded(isNames(url) ? 'denver-locations' : `denver-latest-page${url.searchParams.has('cursor') ? 2 : 1}`);
    expect(summary(await load({ lat: 39.76, lon: -105.03 }, Date.parse('2026-10-13T22:10Z')))).toEqual([
      ['LITTLE DRY CREEK AT WESTMINSTER, CO', { gage: 7.23 }],
      ['SAND CREEK AT MOUTH NR COMMERCE CITY,CO', { gage: 8.91 }],
      ['SAND CRK ABV BURLINGTON DITCH NR COMMERCE CITY, CO', { gage: 3.63 }],
      ['BIG DRY CREEK BELOW C-470 AT HIGHLANDS RANCH, CO', { gage: 1.63 }],
    ]);
  });

  test('Pennsylvania, with a 404 for the names', async () => {
    const now = Date.parse('2026-10-13T19:45Z');
    serve(recorded('pennsylvania-latest-temperature'), recorded('error-404', 404));
    const report = await loadUnnamed({ lat: 41, lon: -77.5 }, now);
    expect(summary(report)).toEqual([[null, { temp: expect.closeTo(56.84), gage: 2.64 }]]);
    expect(tempOf(report, now)).toBeNull();
  });

  test('the Bronx River, with all five readings', async () => {
    const now = Date.parse('2026-11-08T14:30Z');
    serve(recorded('bronx-river-latest'), collection([site('USGS-01302020', 'BRONX RIVER')]));
    const report = await load({ lat: 40.85, lon: -73.88 }, now);
    expect(nearestGauge(report, now).readings.map((reading) => readingText(reading, US_UNITS))).toEqual([
      'Temp 56°F',
      'Level 0.6 ft',
      'pH 7.4',
      'Oxygen 5.7 mg/L',
      'Turbidity 2.1 FNU',
    ]);
    expect(tempOf(report, now)).toMatchObject({ name: 'BRONX RIVER', tempF: expect.closeTo(55.76) });
  });

  test('every field asked for is one that USGS lists', async () => {
    await gaugeFrom(sensor('gage', '1'));
    const listed = sharedText('recordings/water/queryable-fields-v0.json');
    const fields = usgs.asked.flatMap((url) => url.searchParams.get('properties').split(','));
    expect(fields.filter((field) => !listed.includes(`"${field}"`))).toEqual([]);
  });
});
