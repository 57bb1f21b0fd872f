import { execFile } from 'node:child_process';
import path from 'node:path';

import { answer } from '../../fixtures/answer';
import { RAMP, SCENARIOS } from '../../fixtures/scenarios';
import { standIn } from '../../fixtures/standIn';
import { listen } from '../../scripts/lib/listen';

/** Runs `npm run badge` against a stand-in of its own. */
async function badge(scene, args, settings = {}) {
  const asked = [];
  const now = Date.now();
  const replying = standIn((url) => answer(scene, url, now));
  const server = await listen((request, response) => {
    asked.push({ url: request.url, agent: request.headers['user-agent'] });
    replying(request, response);
  });
  const env = {
    ...process.env,
    ...settings,
    npm_config_update_notifier: 'false',
    EXPO_PUBLIC_NWS_URL: server.url,
    EXPO_PUBLIC_TIDES_URL: server.url,
    EXPO_PUBLIC_WATER_URL: server.url,
  };
  const options = { env, cwd: path.resolve(__dirname, '../..') };
  const result = await new Promise((resolve) =>
    execFile('npm', ['run', '--silent', 'badge', '--', ...args], options, (error, stdout, stderr) =>
      resolve({ code: error?.code ?? 0, stdout, stderr }),
    ),
  );
  await server.close();
  return { ...result, asked };
}

const HERE = ['47.603', '-122.33'];

test.concurrent('it prints the badge, its rules and each outcome, and names itself to NWS', async () => {
  const { code, stdout, asked } = await badge(SCENARIOS['small-craft'], HERE);
  expect(stdout).toMatch(/^Sample data, not real conditions\nRed: Small Craft Advisory\nRed now.*\n/);
  expect(stdout).toMatch(/Advisory: Small Craft Advisory · Puget Sound.*Rules that passed\n +Wind 6 mph/s);
  expect(stdout).toMatch(/forecast +ok\n +advisories +ok\n +otherSide +ok\n +station +ok/);
  expect(asked.filter(({ agent }) => !agent.startsWith('PaddlingConditions/'))).toEqual([]);
  expect(code).toBe(0);
});

test.concurrent.each([
  ['windy-water', /Red: Wind 16 mph\n.*, on the water\n/],
  ['water-forecast-down', /Yellow: Wind on the water unavailable.*otherSide +refused/s],
  ['waves', /Waves up to 4 ft.*Waves 4 ft/s],
  ['cautions', /Water 45°F: cold shock .*\nWest wind can push you away from the shore.*Water temperature from NOAA/s],
  ['iced-lake-gauge', /Surface elevation \(ice\)/],
  ['river-up', /River up 3 ft and rising: expect.*River level from USGS.*River up 3 ft, at.*Level [\d.]+ ft, rising/s],
  ['no-gauge', /Temperature unknown/],
])('it reports the scenario %s', async (name, expected) => {
  const { lat, lon } = SCENARIOS[name].place;
  expect((await badge(SCENARIOS[name], [String(lat), String(lon)])).stdout).toMatch(expected);
});

test.concurrent('a source that fails is named, and fails the command', async () => {
  const { code, stdout } = await badge(SCENARIOS['advisories-down'], HERE);
  expect(stdout).toMatch(/Yellow: Advisories unavailable.*advisories +refused/s);
  expect(code).toBe(1);
});

test.concurrent("the machine's time zone changes neither the color nor the times", async () => {
  const zones = ['Pacific/Guam', 'Asia/Kolkata'];
  const runs = await Promise.all(zones.map((TZ) => badge(SCENARIOS['windy-afternoon'], HERE, { TZ })));
  const [guam, india] = runs.map(({ stdout }) => stdout.split('\n').slice(1, 3));
  expect(guam).toEqual(['Red: Gusts 25 mph', expect.stringMatching(/^Red from (\d+ [ap]m|noon|midnight)/)]);
  expect(india).toEqual(guam);
});

test.concurrent.each([[['47.603,', '-122.33']], [[' 47.603001,\u00a0−122.330004 ']]])(
  'it reads %j as pasted from a map',
  async (args) => {
    const { stdout, asked } = await badge(RAMP, args);
    expect(stdout).toContain('Green: Wind up to 6 mph');
    expect(asked.map(({ url }) => url)).toContain('/points/47.603,-122.33');
  },
);

test.concurrent.each([[[]], [['-122.33', '47.603']], [['47,603', '-122,33']]])(
  'it refuses %j with its usage, and asks nothing',
  async (args) => {
    expect(await badge(RAMP, args)).toEqual({
      code: 2,
      stdout: '',
      stderr: expect.stringMatching(/^Usage/),
      asked: [],
    });
  },
);
