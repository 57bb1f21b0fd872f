import * as v from 'valibot';

import { answer } from '../../fixtures/answer';
import { SCENARIOS } from '../../fixtures/scenarios';
import { weekReply } from '../../fixtures/water';
import { HOUR_MS, MINUTE_MS } from '../../src/lib/time/span';
import { riverSchema } from '../../src/lib/water/river';
import { loadRiver } from '../../src/services/water/loadRiver';
import { loadWater } from '../../src/services/water/loadWater';
import { waterQuota } from '../../src/services/water/quota';
import { loadWeek } from '../../src/services/water/readings';
import { loopbackSource } from '../support/loopback';
import { countingTrips } from '../support/roundTrips';
import { hasShared, sharedJson } from '../support/shared';
import { collection, isNames, NOW, sensor, sessionOn, site } from '../support/usgs';

const DOWN = { status: 500, body: '' };
const LIMITED = { status: 429, body: {} };
const USUAL_WEEK = weekReply({}, NOW);
const HIGH = '7.37';

const usgs = loopbackSource();
const load = (seaMi = Infinity) => loadRiver(sessionOn(usgs), seaMi);
const loadBoth = (session) => Promise.allSettled([loadWater(session, () => {}), loadRiver(session, Infinity)]);
const seriesOf = (url) => url.searchParams.get('time_series_id');
const rowsOf = ({ body }) => JSON.parse(body).features;
const play = (scene) => void (usgs.answer = (url) => answer(scene, url, NOW));

/** A site's id is also its type. */
function serve(sensors, { week = () => USUAL_WEEK, names } = {}) {
  const sites = sensors.map(({ properties: { monitoring_location_id: id } }) => site(id, `The ${id}`, id));
  usgs.answer = (url) => {
    if (isNames(url)) return names ?? collection(sites);
    return seriesOf(url) ? week(seriesOf(url)) : collection(sensors);
  };
}

test('the gauges and a river that is up take three requests, in two round trips', async () => {
  play(SCENARIOS['river-up']);
  const { access, trips } = countingTrips(usgs.access);
  const [water, { value: rivers }] = await loadBoth(sessionOn({ access }));
  expect(trips).toEqual([1, 2, 2]);
  expect(rivers).toMatchObject([{ id: water.value.gauges[0].id, miles: expect.closeTo(2), upFt: 3, trend: 'rising' }]);
  expect(v.parse(v.array(riverSchema), JSON.parse(JSON.stringify(rivers)))).toEqual(rivers);
});

test.each(['rising', 'falling', 'steady'])('a river can be %s without being up', async (trend) => {
  play({ ...SCENARIOS.inland, gauge: { trend } });
  expect(await load()).toMatchObject([{ upFt: null, trend }]);
});

test('when the week fails, the gauges still load', async () => {
  play(SCENARIOS['river-unchecked']);
  expect(await loadBoth(sessionOn(usgs))).toMatchObject([{ status: 'fulfilled' }, { status: 'rejected' }]);
});

test.each([
  [9.9, 1.1, 1],
  [10.1, 1.1, 0],
  [2.9, 1, 1],
  [3.1, 1, 0],
])('a stream %d mi off, with the sea %d mi off, gives %d', async (miles, seaMi, count) => {
  serve([sensor('gage', HIGH, { id: 'ST', miles })]);
  expect(await load(seaMi)).toHaveLength(count);
  expect(usgs.asked.filter(seriesOf)).toHaveLength(count);
});

test('sites that are not streams, or have no fresh height free of ice, are passed over', async () => {
  const others = [
    sensor('gage', HIGH, { id: 'ST-CA', miles: 1, qualifier: ['ICE'] }),
    sensor('gage', HIGH, { id: 'ST-DCH', miles: 1, minutesOld: 361 }),
    sensor('temp', '9', { id: 'ST', miles: 1 }),
    sensor('gage', HIGH, { id: 'LK', miles: 2 }),
  ];
  const week = (series) => (series === 'ST-TS/gage' ? USUAL_WEEK : DOWN);
  serve([...others, sensor('gage', HIGH, { id: 'ST-TS', miles: 4 })], { week });
  expect(await load()).toMatchObject([{ name: 'The ST-TS', upFt: 3 }]);
  serve(others, { week });
  expect(await load()).toEqual([]);
});

test('the latest reading counts when the week lags behind it', async () => {
  serve([sensor('gage', HIGH, { id: 'ST', minutesOld: 5 })], { week: () => weekReply({}, NOW - 12 * HOUR_MS) });
  expect(await load()).toMatchObject([{ time: NOW - 5 * MINUTE_MS, upFt: 3, trend: null }]);
});

test.each([{ qualifier: ['ICE'] }, { qualifier: ['EQUIP'] }, { value: '-999999' }, { value: null }])(
  'days with %j are left out, which here leaves too little history',
  async (spoiled) => {
    const rows = rowsOf(USUAL_WEEK).map(({ properties }, hour) => ({
      properties: { ...properties, ...(hour < 100 && spoiled) },
    }));
    serve([sensor('gage', HIGH, { id: 'ST' })], { week: () => collection(rows) });
    expect(await load()).toEqual([]);
  },
);

test.each([
  ['the names fail', {}, { names: DOWN }],
  ['the names and the week fail', {}, { names: DOWN, week: () => DOWN }],
  ['the names leave its gauge out', {}, { names: collection([site('USGS-2', 'ANOTHER')]) }],
  ['the week is empty', {}, { week: () => collection([]) }],
  ['the week is cut short', {}, { week: () => collection(rowsOf(USUAL_WEEK), [{ rel: 'next', href: '?cursor=2' }]) }],
  ["the week's rows are unreadable", {}, { week: () => collection([{ properties: {} }]) }],
  ['the sensor has no id', { time_series_id: null }, {}],
])('the river is unchecked, and never "not up", when %s', async (_name, properties, replies) => {
  serve([sensor('gage', HIGH, { id: 'ST', ...properties })], replies);
  await expect(load()).rejects.toHaveProperty('failure');
});

test.each(['latest-continuous', 'monitoring-locations', 'continuous'])(
  'after a 429 from %s, nothing is sent for an hour',
  async (name) => {
    const quota = waterQuota();
    usgs.answer = (url) => (url.pathname.includes(`/${name}/`) ? LIMITED : answer(SCENARIOS.inland, url, NOW));
    await loadBoth(sessionOn(usgs, { quota }));
    const { access, trips } = countingTrips(usgs.access);
    const refused = { reason: { status: 429 } };
    expect(await loadBoth(sessionOn({ access }, { quota, now: NOW + HOUR_MS }))).toMatchObject([refused, refused]);
    expect(trips).toEqual([]);
    await loadBoth(sessionOn({ access }, { quota, now: NOW + HOUR_MS + 1 }));
    expect(trips[0]).toBe(1);
  },
);

(hasShared ? test : test.skip)("the Croton's recorded rows are read, unless their next link stands", async () => {
  const body = sharedJson('recordings/water/croton-continuous-limit3.json');
  const week = () => loadWeek(usgs.access, 'series', new AbortController().signal);
  usgs.answer = () => ({ body });
  await expect(week()).rejects.toMatchObject({ failure: 'malformed' });
  usgs.answer = () => collection(body.features);
  expect((await week()).at(-1)).toEqual({ time: Date.parse('2026-11-01T00:30Z'), feet: 166 });
});
