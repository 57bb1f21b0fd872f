import { execFile } from 'node:child_process';
import path from 'node:path';

import { answer } from '../../fixtures/answer';
import { problem } from '../../fixtures/nws';
import { BEACH, INLAND, RAMP } from '../../fixtures/scenarios';
import { standIn } from '../../fixtures/standIn';
import { listen } from '../../scripts/lib/listen';

const PAUSE_MS = 100;
const LAND = ['42.331,-83.046', '13.475,144.75', '39.77,-86.16'];

// Every shore at once. At Detroit and on Guam, all but the place itself is water.
function waterAt(point) {
  if (point.lon < -122) return point.lon < -122.34 ? RAMP.waterAt(point) : undefined;
  if (point.lat > 43) return BEACH.waterAt(point);
  return LAND.includes(`${point.lat},${point.lon}`) ? undefined : { id: 'LCZ423', name: 'Sample water' };
}

const WORLD = {
  ...RAMP,
  waterAt,
  thermometer: { tempF: 50 },
  alerts: [
    { event: 'Small Craft Advisory', on: 'water', wire: { parameters: { VTEC: ['/O.NEW.KSEW.SC.Y.0001./'] } } },
    { event: 'Special Marine Warning', on: 'water', outline: [RAMP.place] },
    { event: 'Flood Warning', on: 'land' },
  ],
};

function healthy(scene, url) {
  if (url.pathname === '/points/42.29,-83.02') return problem(404, 'InvalidPoint');
  const href = url.href
    .replace(/area=.*/, 'zone=PZZ135')
    .replace(/event=.*/, 'point=39.77,-86.16')
    .replace('8533941', '9000002');
  const isInland = url.searchParams.get('bbox')?.startsWith('-86');
  const reply = answer(isInland ? { ...scene, ...INLAND } : scene, new URL(href), Date.now());
  const outline = JSON.stringify({ coordinates: [[0, 0.01].map((step) => [-86.16, 39.77 + step])] });
  return url.pathname.endsWith('/10,20')
    ? { ...reply, body: reply.body.replace('{', `{"geometry":${outline},`) }
    : reply;
}

async function checkLive(replyTo) {
  const server = await listen(standIn(replyTo));
  const addresses = Object.fromEntries(
    ['NWS', 'TIDES', 'WATER'].map((name) => [`EXPO_PUBLIC_${name}_URL`, server.url]),
  );
  const env = { ...process.env, ...addresses, CHECK_PAUSE_MS: String(PAUSE_MS), npm_config_update_notifier: 'false' };
  const [error, stdout] = await new Promise((resolve) =>
    execFile('npm', ['run', '--silent', 'check:live'], { env, cwd: path.resolve(__dirname, '../..') }, (...result) =>
      resolve(result),
    ),
  );
  await server.close();
  const lines = (mark) => stdout.split('\n').filter((line) => line.startsWith(mark));
  return { code: error?.code ?? 0, stdout, lines };
}

test.concurrent('against a stand-in that behaves as assumed, every line holds and says what came back', async () => {
  const { code, stdout, lines } = await checkLive((url) => healthy(WORLD, url));
  expect([lines('FAIL'), lines('n/a'), lines('ok').length, code]).toEqual([[], [], 43, 0]);
  expect(stdout).toMatch(/^These are not the official addresses/);
  expect(stdout).toContain('Afloat off Seattle: /points calls it marine, and names its zone: marine, PZZ135');
});

test.concurrent('each assumption that a stand-in breaks is named, and fails the command', async () => {
  const scene = {
    ...WORLD,
    alerts: [],
    waterWeather: () => ({ gustMph: null }),
    faults: { gaugeNames: 'down', tides: 'down' },
  };
  const { code, lines } = await checkLive((url) =>
    url.pathname.includes('42.29') ? problem(500, 'Problem') : healthy(scene, url),
  );
  const failed = lines('FAIL').join('\n');
  for (const expected of [
    /Guam: the marine cell has wind and gusts: 1 wind, 0 gust/,
    /every source answers a load, .*: water refused, river refused, tides refused/,
    /USGS gives a stream gauge's past week .*: none/,
    /USGS gives fresh readings, .*: unnamed/,
    /A point abroad is a 404 InvalidPoint: refused 500/,
    /A subordinate tide station .*: refused 500/,
  ]) {
    expect(failed).toMatch(expected);
  }
  expect([lines('n/a').filter((line) => line.includes('arine alert')).length, code]).toEqual([2, 1]);
});
