import { nwsPart } from '../fixtures/nws';
import { INLAND, RAMP, SCENARIOS } from '../fixtures/scenarios';
import { expect, test } from './support/app';
import { expectBadge, MORNING, watchBadge } from './support/badge';
import { inspect } from './support/inspect';
import { gate } from './support/sources';
import { expectSaved, savedPlaces, subscribe } from './support/subscriber';

const CALM = ['Green', 'Wind up to 6 mph'];
const hoursOn = (hours) => Date.parse(MORNING) + hours * 3_600_000;
const north = (miles) => ({ lat: INLAND.place.lat + miles / 69, lon: INLAND.place.lon });

async function saveAPlace(page, app, scene = RAMP) {
  await app.open({ scene, time: MORNING });
  await subscribe(page);
  await expectSaved(page);
}

test('acceptance 5: offline, a subscriber sees the saved data under a stale banner', async ({ page, app }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await saveAPlace(page, app);
  await page.clock.setSystemTime(hoursOn(0.5));
  await app.reopenOffline();
  await expect(page.getByTestId('stale.banner')).toHaveText('Showing data from 09:10 (offline)');
  await expectBadge(page, ...CALM);
  await expect(page.getByTestId('badge.card')).toBeInViewport({ ratio: 1 });
  await expect(page.getByTestId('tides.row')).toHaveCount(2);
  await expect(page.getByTestId('water.gauge')).toBeVisible();
  await expect(page.getByTestId('advisories.card')).toContainText('None when last checked');
  await inspect(page, 'home-saved');

  for (const [card, screen, row, count] of [
    ['weather.card', 'forecast.screen', 'forecast.day', 7],
    ['tides.card', 'tides.screen', 'tides.day', 2],
  ]) {
    await page.getByTestId(card).click();
    await expect(page.getByTestId(screen).getByTestId('stale.banner')).toHaveText('Showing data from 09:10 (offline)');
    await expect(page.getByTestId(row)).toHaveCount(count);
    await inspect(page, `${screen}-saved`);
    await app.back();
  }
});

test('a Green saved in the morning is Yellow by the afternoon, and grey once its forecast has run out', async ({
  page,
  app,
}) => {
  const words = await watchBadge(page);
  await saveAPlace(page, app);
  await page.clock.setSystemTime(hoursOn(5));
  await app.reopenOffline();
  await expectBadge(page, 'Yellow', 'Advisories unavailable');
  expect(await words()).toEqual(['Yellow']);
  await inspect(page, 'home-saved-old');

  await page.clock.setSystemTime(hoursOn(24));
  await page.reload();
  await expectBadge(page, 'Insufficient data', 'The latest forecast was issued 1 day ago');
  await expect(page.getByTestId('stale.banner')).toHaveText('Showing data from Wed, May 12, 09:10 (offline)');
  await expect(page.getByTestId('tides.row')).toHaveCount(2);
  await inspect(page, 'home-saved-run-out');
});

test('sources that are down overwrite nothing, and a saved advisory still counts', async ({ page, app, sources }) => {
  await saveAPlace(page, app, SCENARIOS['small-craft']);
  const [before] = await savedPlaces(page);
  const faults = { grid: 'down', alerts: 'down', marineAlerts: 'html', stations: 'down', tides: 'down', water: 'down' };
  sources.scene = { ...RAMP, faults };
  await page.clock.setSystemTime(hoursOn(2));
  await page.reload();
  await expect(page.getByTestId('stale.banner').first()).toHaveText('Showing data from 09:10 (source unavailable)');
  await expectBadge(page, 'Red', 'Small Craft Advisory');
  await expect(page.getByTestId('tides.retry')).toBeVisible();
  await expect(page.getByTestId('tides.row')).toHaveCount(2);
  await page.setViewportSize({ width: 390, height: 1900 });
  await inspect(page, 'home-saved-sources-down');
  expect(await savedPlaces(page)).toEqual([before]);
});

test('a cold start at a saved place takes one round trip, and shows no saved Green meanwhile', async ({
  page,
  app,
  sources,
}) => {
  await saveAPlace(page, app);
  const held = gate();
  Object.assign(sources, { scene: SCENARIOS['small-craft'], override: () => held.opened, requests: [] });
  const words = await watchBadge(page);
  await page.reload();
  await expect
    .poll(() => sources.requests.map(nwsPart))
    .toEqual(expect.arrayContaining(['grid', 'alerts', 'marineAlerts']));
  held.open();
  await expectBadge(page, 'Red', 'Small Craft Advisory');
  expect(await words()).toEqual(['Red']);
  expect(sources.requests.map(nwsPart).filter((part) => part === 'points' || part === 'zones')).toEqual([]);
});

test('drift keeps one place, ten are kept, and each is reachable offline but passes for no other', async ({
  page,
  app,
  sources,
}) => {
  await saveAPlace(page, app, INLAND);
  await app.moveTo(north(0.6));
  await page.reload();
  await expectBadge(page, ...CALM);
  await page.clock.runFor(1000);
  await expectSaved(page, 1);

  for (let place = 1; place <= 10; place += 1) {
    sources.scene = { place: { ...INLAND.place, city: `Town ${place}` }, weather: () => ({ windMph: 15 + place }) };
    await app.moveTo(north(5 * place));
    await expect
      .poll(async () => (await savedPlaces(page)).map(({ site }) => site.name))
      .toContain(`Town ${place}, IN`);
  }
  expect(await savedPlaces(page)).toHaveLength(10);

  await app.moveTo(north(0));
  await app.reopenOffline();
  await expect(page.getByTestId('badge.card')).toContainText('No connection');
  await page.getByTestId('home.place').click();
  await expect(page.getByTestId('search.saved')).toHaveCount(10);
  await inspect(page, 'search-saved');
  await page.getByRole('button', { name: 'Near Town 3, IN' }).click();
  await expectBadge(page, 'Red', 'Wind 18 mph');
});
