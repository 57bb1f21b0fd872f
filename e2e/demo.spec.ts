import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { expect, test } from '@playwright/test';

import { listen } from '../scripts/lib/listen';
import { expectBadge } from './support/badge';
import { inspect } from './support/inspect';

test('the demo shows each named scenario over real HTTP, marked as sample data, with no location', async ({ page }) => {
  test.setTimeout(600_000);
  const free = await listen(() => {});
  await free.close();
  const folder = mkdtempSync(path.join(tmpdir(), 'paddling-demo-'));
  const env = { ...process.env, DEMO_PORT: '0', PORT: new URL(free.url).port, DATA_DIR: folder };
  const demo = spawn(process.execPath, ['--import', 'tsx', 'scripts/demo.ts', 'gust'], { env });
  try {
    let output = '';
    for (const stream of [demo.stdout, demo.stderr]) stream.on('data', (chunk) => (output += chunk));
    await expect.poll(() => output, { timeout: 480_000 }).toContain('listening on port');
    const [url] = /http:\/\/127[\d.:]+/.exec(output);

    await page.goto(url);
    await page.getByRole('button', { name: 'I understand' }).click();
    await expectBadge(page, 'Red', 'Gusts 22 mph');
    await expect(page.getByText('Sample data, not real conditions')).toBeVisible();
    await inspect(page, 'demo');
    await page.getByRole('tab', { name: 'Launches' }).click();
    await expect(page.getByText(/No launches/)).toBeVisible();

    for (const [name, level, reason] of [
      ['calm', 'Green', 'Wind up to 6 mph'],
      ['windy-afternoon', 'Red', 'Gusts 25 mph'],
      ['small-craft', 'Red', 'Small Craft Advisory'],
      ['advisories-down', 'Yellow', 'Advisories unavailable'],
      ['no-wind', 'Insufficient data', /No wind forecast/],
      ['slow', 'Insufficient data', /did not answer in time/],
    ]) {
      await page.goto(`${url}/?scenario=${name}`);
      await expectBadge(page, level, reason);
    }
    await page.goto(`${url}/?scenario=hurricane`);
    await expect(page.getByText(/No scenario is called "hurricane". Choose from: calm/)).toBeVisible();
  } finally {
    if (demo.kill()) await once(demo, 'exit');
    rmSync(folder, { recursive: true, force: true, maxRetries: 10 });
  }
});

test('the release build holds the real addresses and no scenario', () => {
  const folder = 'dist/web/_expo/static/js/web';
  const code = readdirSync(folder)
    .map((name) => readFileSync(path.join(folder, name), 'utf8'))
    .join('');
  expect(code).toContain('https://api.weather.gov');
  expect(/Sample Airport|windy-afternoon|gridpoints\/TST|["']\/sources["']/.exec(code)?.[0]).toBeUndefined();
});
