import { INLAND, RAMP, SCENARIOS } from '../fixtures/scenarios';
import { expect, test } from './support/app';
import { CALM, expectBadge, MORNING, watchBadge } from './support/badge';
import { inspect, screenshot } from './support/inspect';
import { gate } from './support/sources';

const NEXT_TIDES = ['High 1 pm · 11.2 ft', 'Low 7:12 pm · −1.4 ft'];

const rowsIn = (page, testId) => page.getByTestId(testId).getByTestId('tides.row');
const isStationList = (url) => url.searchParams.get('type') === 'tidepredictions';
const isNoaa = (url) => url.hostname.includes('noaa');

test('acceptance 1: a fresh install shows a badge with its reason, and the tide, sun and UV cards', async ({
  page,
  app,
}) => {
  await app.open({ scene: RAMP, time: MORNING });
  await expectBadge(page, ...CALM);
  await expect(rowsIn(page, 'tides.card')).toHaveText(NEXT_TIDES);
  await expect(page.getByTestId('sun.card')).toContainText('Sunrise 5:36 am');
  await expect(page.getByTestId('weather.card')).toContainText(/UV \d+ \(est\.\)/);
  await page.getByTestId('water.card').scrollIntoViewIfNeeded();
  await inspect(page, 'home-tides-water');
});

test('acceptance 11: with tides answering 500, that card says "Unavailable, retry" and the others render', async ({
  page,
  app,
  sources,
}) => {
  await app.open({ scene: SCENARIOS['tides-down'], time: MORNING });
  await expect(page.getByTestId('tides.card')).toContainText('Unavailable, retry');
  await expectBadge(page, ...CALM);
  await expect(page.getByTestId('weather.wind')).toContainText('6 mph');
  await expect(page.getByTestId('water.readings')).toContainText('Temp 65°F');
  await expect(page.getByTestId('sun.card')).toContainText('Sunset 8:36 pm');
  await expect(page.getByText('Unavailable, retry')).toHaveCount(1);
  await page.getByTestId('water.card').scrollIntoViewIfNeeded();
  await inspect(page, 'home-tides-down');

  sources.scene = RAMP;
  sources.requests.length = 0;
  await page.getByTestId('tides.retry').click();
  await expect(rowsIn(page, 'tides.card')).toHaveText(NEXT_TIDES);
  expect(sources.requests.filter((url) => !isNoaa(url))).toEqual([]);
});

test("Tides lists today and tomorrow in the place's time, not the phone's", async ({ page, app }) => {
  await app.open({ scene: RAMP, time: MORNING });
  await page.getByRole('button', { name: 'Tide rising' }).click();
  await expect(page.getByTestId('tides.station')).toHaveText('Tide stationSample Pier, Elliott Bay1 mi away');
  await expect(page.getByTestId('tides.day')).toHaveText([
    /^Today.*High 12:36 am9.8 ft.*Low 6:48 am4.1 ft.*High 1 pm11.2 ft.*Low 7:12 pm−1.4 ft$/,
    /^Tomorrow.*High 1:24 am.*Low 7:36 am.*High 1:48 pm.*Low 8 pm−1.4 ft$/,
  ]);
  await inspect(page, 'tides');
});

test('the next tide moves on as each one passes', async ({ page, app }) => {
  await app.open({ scene: RAMP, time: '2027-05-12T19:59:00Z' });
  await expect(rowsIn(page, 'tides.card')).toHaveText(NEXT_TIDES);
  await page.clock.fastForward('02:00');
  await expect(rowsIn(page, 'tides.card')).toHaveText([/Low 7:12 pm/, /High 1:24 am tomorrow/]);
  await expect(page.getByTestId('tides.card')).toContainText('Tide falling');
});

test('inland there is no tide station nearby', async ({ page, app }) => {
  await app.open({ scene: INLAND, time: MORNING });
  await page.getByRole('button', { name: 'No tide station nearby' }).click();
  await expect(page.getByRole('heading', { name: 'No tide station nearby' })).toBeVisible();
  await inspect(page, 'tides-none');
});

test('the station listing waits for the badge, and is fetched once', async ({ page, app, sources }) => {
  const grid = gate();
  sources.override = (url) => (url.pathname.startsWith('/gridpoints') ? grid.opened : undefined);
  await page.clock.install({ time: MORNING });
  await page.clock.pauseAt(Date.parse(MORNING) + 60_000);
  sources.now = Date.parse(MORNING);
  await app.open({ scene: RAMP });
  await expect.poll(() => sources.requests.some((url) => url.pathname.startsWith('/gridpoints'))).toBe(true);
  await expect(page.getByTestId('tides.card')).toContainText('Loading tides');
  expect(sources.requests.filter(({ search }) => search.includes('predictions'))).toEqual([]);
  grid.open();
  await expect(page.getByTestId('badge.level')).toBeVisible();
  // Less than the 3 s after which the listing would be asked for anyway.
  await page.clock.runFor(1_000);
  await expect(rowsIn(page, 'tides.card')).toHaveText(NEXT_TIDES);

  await page.clock.resume();
  await page.reload();
  await expect(rowsIn(page, 'tides.card')).toHaveText(NEXT_TIDES);
  expect(sources.requests.filter(isStationList)).toHaveLength(1);
});

test('slow tides and water hold nothing up, and give up after 10 s', async ({ page, app, sources }) => {
  const badgeWords = await watchBadge(page);
  sources.override = (url) => (url.hostname === 'api.weather.gov' ? undefined : gate().opened);
  await app.open({ scene: RAMP, time: MORNING });
  await expectBadge(page, ...CALM);
  await expect(page.getByTestId('tides.card')).toContainText('Loading tides');
  await expect(page.getByTestId('water.card')).toContainText('Looking for a gauge');
  await expect.poll(() => sources.requests.some(isStationList)).toBe(true);
  await page.getByTestId('water.card').scrollIntoViewIfNeeded();
  await screenshot(page, 'home-tides-loading.light');
  await page.clock.fastForward(10_000);
  await expect(page.getByText('Unavailable, retry')).toHaveCount(3, { timeout: 2000 });
  expect(await badgeWords()).toEqual(['Green']);
});

test("with NWS down, tides, water and sun show in the phone's time, and say so", async ({ page, app }) => {
  const label = "Times are in your phone's time zone";
  await app.open({ scene: SCENARIOS['nws-down'], time: MORNING });
  await expect(page.getByTestId('badge.level')).toHaveText('Insufficient data');
  await expect(rowsIn(page, 'tides.card')).toHaveText([/High 4 pm/, /Low 10:12 pm/]);
  await expect(page.getByTestId('tides.card')).toContainText(label);
  await expect(page.getByTestId('water.readings')).toContainText('Temp 65°F');
  await expect(page.getByTestId('sun.card')).toContainText('Sunrise 8:36 am');
  await expect(page.getByTestId('sun.card')).toContainText(label);
  await page.getByTestId('tides.card').click();
  await expect(page.getByTestId('tides.station')).toContainText(label);
});

test('Tides shows no values offline, then an error, and recovers', async ({ page, context, app, sources }) => {
  const screen = page.getByTestId('tides.screen');
  await app.open({ scene: RAMP, time: MORNING });
  await page.getByRole('button', { name: 'Tide rising' }).click();
  await context.setOffline(true);
  await expect(screen).toContainText('No connection');
  await expect(rowsIn(page, 'tides.screen')).toHaveCount(0);
  await inspect(page, 'tides-offline');

  sources.scene = SCENARIOS['tides-refused'];
  await context.setOffline(false);
  await expect(screen).toContainText('Unavailable, retry');
  await inspect(page, 'tides-error');

  sources.scene = RAMP;
  await screen.getByTestId('tides.retry').click();
  await expect(rowsIn(page, 'tides.screen')).toHaveCount(8);
});

for (const textScale of [1, 2]) {
  test(`tides and water fit a small phone at ${textScale}× text`, async ({ page, app }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await app.open({ scene: RAMP, time: '2027-05-13T02:30:00Z', textScale });
    await page.getByTestId('water.readings').scrollIntoViewIfNeeded();
    await inspect(page, `home-water-small-${textScale}x`);
    await rowsIn(page, 'tides.card').last().scrollIntoViewIfNeeded();
    await inspect(page, `home-tides-small-${textScale}x`);
    await page.getByTestId('tides.card').click();
    await rowsIn(page, 'tides.screen').first().scrollIntoViewIfNeeded();
    await inspect(page, `tides-small-${textScale}x`);
  });
}
