import { nwsPart } from '../fixtures/nws';
import { INLAND, RAMP, SCENARIOS } from '../fixtures/scenarios';
import { expect, test } from './support/app';
import { CALM, expectBadge, MORNING, watchBadge } from './support/badge';
import { inspect } from './support/inspect';
import { gate } from './support/sources';
import { expectSaved, savedPlaces, subscribe } from './support/subscriber';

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
  await expect(page.getByTestId('stale.banner')).toHaveText('Showing data from 09:10 PDT (offline)');
  await expectBadge(page, ...CALM);
  await expect(page.getByTestId('badge.card')).toBeInViewport({ ratio: 1 });
  await expect(page.getByTestId('tides.row')).toHaveCount(2);
  await expect(page.getByTestId('water.gauge')).toBeVisible();
  await expect(page.getByTestId('advisories.card')).toContainText('No advisories when last checked');
  await inspect(page, 'home-saved');

  for (const [card, screen, row, count] of [
    ['weather.card', 'forecast.screen', 'forecast.day', 7],
    ['tides.card', 'tides.screen', 'tides.day', 2],
  ]) {
    await page.getByTestId(card).click();
    await expect(page.getByTestId(screen).getByTestId('stale.banner')).toHaveText(
      'Showing data from 09:10 PDT (offline)',
    );
    await expect(page.getByTestId(row)).toHaveCount(count);
    await inspect(page, `${screen}-saved`);
    await app.back();
  }
});

test('a Green saved in the morning is Yellow by the afternoon, and its week and gauge are there the next day', async ({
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
  await expectBadge(page, 'Yellow', 'Advisories unavailable');
  await expect(page.getByTestId('water.gauge')).toContainText('1 day ago');
  await expect(page.getByTestId('stale.banner')).toHaveText('Showing data from Wed, May 12, 09:10 PDT (offline)');
  await expect(page.getByTestId('tides.row')).toHaveCount(2);
  await inspect(page, 'home-saved-next-day');
  await page.getByTestId('home.forecast').click();
  await expect(page.getByTestId('forecast.day')).toHaveCount(7);
});

test('sources that are down overwrite nothing, and a saved advisory still counts', async ({ page, app, sources }) => {
  await saveAPlace(page, app, SCENARIOS['small-craft']);
  const [before] = await savedPlaces(page);
  const faults = { grid: 'down', alerts: 'down', marineAlerts: 'html', stations: 'down', tides: 'down', water: 'down' };
  sources.scene = { ...RAMP, faults };
  await page.clock.setSystemTime(hoursOn(2));
  await page.reload();
  await expect(page.getByTestId('stale.banner')).toHaveText('Showing data from 09:10 PDT (source unavailable)');
  await expectBadge(page, 'Red', 'Small Craft Advisory');
  await expect(page.getByTestId('tides.retry')).toBeVisible();
  await expect(page.getByTestId('tides.row')).toHaveCount(2);
  await page.setViewportSize({ width: 390, height: 1900 });
  await inspect(page, 'home-saved-sources-down');
  const kept = ({ sources: { forecast, advisories, tides, water } }) => ({ forecast, advisories, tides, water });
  expect((await savedPlaces(page)).map(kept)).toEqual([kept(before)]);

  // A slow retry stays in the one card, and shows that it is trying.
  const held = gate();
  Object.assign(sources, {
    scene: { ...RAMP, faults: { grid: 'down' } },
    override: (url) => (nwsPart(url) ? undefined : held.opened),
  });
  await page.getByTestId('tides.retry').click();
  await expect(page.getByTestId('tides.card')).toHaveText(/High 1 pm.*Showing data from 09:10.*Loading tides/);
  held.open();
  await expect(page.getByTestId('tides.saved')).toHaveCount(0);
});

test('offline, a mile on or with no fix, the saved place stands in, and its advisory is dated', async ({
  page,
  context,
  app,
}) => {
  await saveAPlace(page, app, SCENARIOS['small-craft']);
  await app.setOffline(true);
  await app.moveTo({ ...RAMP.place, lat: RAMP.place.lat + 1.2 / 69 });
  await expect(page.getByTestId('stale.place')).toHaveText('Saved for Seattle, WA, 1.2 mi away');
  await expectBadge(page, 'Red', 'Small Craft Advisory');
  await inspect(page, 'home-saved-elsewhere');

  await context.clearPermissions();
  await page.clock.setSystemTime(hoursOn(7));
  await app.reopenOffline();
  await expect(page.getByTestId('stale.place')).toHaveText('Saved for Seattle, WA. There is no location fix.');
  await page.getByTestId('badge.advisory').click();
  await expect(page.getByTestId('advisory.screen').getByTestId('stale.banner')).toHaveText(
    'Showing data from 09:10 PDT (offline)',
  );
  await inspect(page, 'advisory-saved');
});

test('with the forecast down, Tides shows the same saved place as Home, under the banner', async ({
  page,
  app,
  sources,
}) => {
  await saveAPlace(page, app);
  sources.scene = { ...RAMP, place: { ...RAMP.place, city: 'Edmonds' }, faults: { grid: 'html' } };
  await app.moveTo({ ...RAMP.place, lat: RAMP.place.lat + 14 / 69 });
  await expect(page.getByTestId('stale.place')).toHaveText('Saved for Seattle, WA, 14 mi away');
  const station = /.*(?=,)/.exec(
    await page
      .getByTestId('tides.card')
      .getByText(/\smi away$/)
      .textContent(),
  )[0];
  await page.getByTestId('tides.card').click();
  await expect(page.getByTestId('tides.screen').getByTestId('stale.place')).toHaveText(
    'Saved for Seattle, WA, 14 mi away',
  );
  await expect(page.getByTestId('tides.station')).toContainText(station);
  await inspect(page, 'tides-saved-elsewhere');
});

test('a journey takes one slot, a stay takes another, and each is reachable offline', async ({
  page,
  app,
  sources,
}) => {
  await saveAPlace(page, app, INLAND);
  const names = async () => (await savedPlaces(page)).map(({ site }) => site.name).sort();
  async function arriveAt(town, miles) {
    sources.scene = { place: { ...INLAND.place, city: town }, weather: () => ({ windMph: 15 + miles }) };
    await app.moveTo(north(miles));
    await expect.poll(names).toContain(`${town}, IN`);
  }
  await page.clock.fastForward('16:00');
  for (const miles of [5, 7, 11, 13]) await arriveAt(`Mile ${miles}`, miles);
  expect(await names()).toEqual(['Indianapolis, IN', 'Mile 13, IN']);

  await app.setOffline(true);
  await app.moveTo(north(40));
  await expect(page.getByTestId('badge.card')).toContainText('No connection');
  await page.getByTestId('home.place').click();
  await inspect(page, 'search-saved');
  await page.getByRole('button', { name: 'Near Indianapolis, IN' }).click();
  await expectBadge(page, ...CALM);
});
