import { ROUTES } from '@paddling/contract';

import { INLAND, RAMP } from '../fixtures/scenarios';
import { expect, test } from './support/backend';
import { expectBadge, MORNING } from './support/badge';
import { inspect } from './support/inspect';
import { expectSaved, savedPlaces, searchFor, subscribe } from './support/subscriber';

const CALM = ['Green', 'Wind up to 6 mph'];
const DAY_MS = 86_400_000;

test('acceptance 3: a free Forecast has 3 days and a locked row that opens the Paywall', async ({ page, app }) => {
  await app.open({ time: MORNING });
  await expectBadge(page, ...CALM);
  await expect(page.getByTestId('home.place')).toHaveCount(0);
  // The card is a button only once it has loaded, a moment after the badge.
  await page.getByTestId('weather.card').and(page.getByRole('button')).click();
  await expect(page.getByTestId('forecast.day')).toHaveCount(3);
  await page.getByTestId('forecast.locked').click();
  await expect(page.getByTestId('paywall.screen')).toContainText(
    /nothing is charged.*7-day free trial.*a month.*Restore purchases/,
  );
  await inspect(page, 'paywall');

  await page.getByRole('button', { name: 'Start 7-day free trial' }).click();
  await expect(page.getByTestId('checkout.sheet')).toContainText(
    '$19.99 a yearFree for 7 days. The first charge is on May 19, 2027.',
  );
  await inspect(page, 'paywall-checkout');
  await page.getByTestId('checkout.confirm').click();
  await expect(page.getByTestId('forecast.day')).toHaveCount(7);
  await expect(page.getByTestId('forecast.locked')).toHaveCount(0);
});

test('acceptance 4: a searched zip code applies on Home, Forecast and Tides, with 7 days', async ({
  page,
  app,
  sources,
}) => {
  await app.open({ scene: INLAND, time: MORNING });
  await subscribe(page);
  await expect(page.getByTestId('page.caption')).toHaveText('Near Indianapolis, IN · Checked 12:10 pm');

  await page.getByTestId('home.place').click();
  await page.getByLabel('City or zip code').fill(' 98101-1234 ');
  await expect(page.getByTestId('search.suggestion').first()).toContainText('Seattle, WA 98101');
  await inspect(page, 'search');
  sources.scene = { ...RAMP, weather: () => ({ windMph: 11 }) };
  await page.getByTestId('search.suggestion').first().click();

  await expectBadge(page, 'Yellow', 'Wind 11 mph');
  await expect(page.getByTestId('page.caption')).toHaveText(/^Seattle, WA 98101 · Checked 9:1\d\sam$/);
  expect(sources.requests.findLast(({ searchParams }) => searchParams.has('point')).search).toMatch(/47\.6\d*,-122\.3/);
  await inspect(page, 'home-subscriber');
  await page.getByTestId('weather.card').click();
  await expect(page.getByTestId('forecast.screen')).toContainText('Seattle, WA 98101');
  await expect(page.getByTestId('forecast.day')).toHaveCount(7);
  await app.back();
  await page.getByTestId('tides.card').click();
  await expect(page.getByTestId('tides.station')).toContainText('Seattle, WA 98101');
  await app.back();
  await app.tab('Launches');
  await expect(page.getByTestId('launches.screen')).toContainText('Seattle, WA 98101');
  await app.tab('Rules');
  await expect(page.getByTestId('rules.screen')).toContainText('Washington');

  await app.tab('Home');
  sources.scene = INLAND;
  await page.getByTestId('home.place').click();
  await page.getByRole('button', { name: 'Use my location' }).click();
  await expect(page.getByTestId('page.caption')).toContainText('Near Indianapolis, IN');
});

test('acceptance 7: ads are on Home and Launch Points only, and nowhere after a purchase', async ({ page, app }) => {
  const banner = page.getByTestId('ad.banner');
  const tour = async (onAdScreens) => {
    for (const [name, count] of Object.entries({
      Launches: onAdScreens,
      Hazards: 0,
      Rules: 0,
      Settings: 0,
      Home: onAdScreens,
    })) {
      await app.tab(name);
      await expect(page.getByRole('tab', { name, selected: true })).toBeVisible();
      await expect(banner).toHaveCount(count);
    }
    await page.getByTestId('tides.card').click();
    await expect(page.getByTestId('tides.station')).toBeVisible();
    await expect(banner).toHaveCount(0);
    await app.back();
  };
  await app.open({ scene: RAMP });
  await expect(page.getByTestId('tides.row')).toHaveCount(2);
  await tour(1);
  await subscribe(page);
  await tour(0);

  // Not for a moment at start either, even where only billing knows of the subscription.
  await page.addInitScript(() => {
    const note = () => (window.sawAd ||= document.querySelector('[data-testid="ad.banner"]') !== null);
    new MutationObserver(note).observe(document, { subtree: true, childList: true });
  });
  for (const forgotten of ['nothing', 'entitlement']) {
    await page.evaluate((key) => localStorage.removeItem(key), forgotten);
    await page.reload();
    await expect(page.getByTestId('badge.level')).toBeVisible();
    expect(await page.evaluate(() => window.sawAd)).toBe(false);
  }
});

test('a canceled or failed purchase changes nothing, and says so', async ({ page, app }) => {
  await app.open();
  await app.tab('Settings');
  await page.getByTestId('settings.subscription').click();
  await page.getByRole('button', { name: 'Restore purchases' }).click();
  await expect(page.getByText('No subscription was found to restore.')).toBeVisible();

  await page.getByTestId('paywall.monthly').click();
  await expect(page.getByTestId('checkout.sheet')).toContainText('The first charge is today.');
  await page.getByRole('button', { name: 'Cancel' }).click();
  await expect(page.getByText('Purchase canceled.')).toBeVisible();

  await app.setOffline(true);
  await page.getByTestId('paywall.annual').click();
  await page.getByTestId('checkout.confirm').click();
  await expect(page.getByText('That did not go through')).toBeVisible();
  await expect(page.getByTestId('paywall.current')).toHaveCount(0);
  await inspect(page, 'paywall-failed');
});

test('expiry with the app open and offline reverts to free; places are locked, then deleted online', async ({
  page,
  app,
  sources,
}) => {
  await app.open({ scene: INLAND, time: MORNING });
  await expectBadge(page, ...CALM);
  await subscribe(page);
  await expectSaved(page);
  sources.scene = RAMP;
  await searchFor(page, 'seattle', 'Seattle, WA');
  await expectSaved(page, 2);

  await app.setOffline(true);
  await expect(page.getByTestId('stale.banner')).toBeVisible();
  await page.clock.setSystemTime(Date.parse(MORNING) + 31 * DAY_MS);
  await page.clock.fastForward('01:00');
  await expect(page.getByTestId('home.place')).toHaveCount(0);
  await expect(page.getByTestId('badge.card')).toContainText('No connection');
  await expect(page.getByTestId('ad.banner')).toBeVisible();
  expect(await savedPlaces(page)).toHaveLength(2);

  Object.assign(sources, { scene: INLAND, now: Date.parse(MORNING) + 31 * DAY_MS });
  await app.setOffline(false);
  await expect(page.getByTestId('page.caption')).toContainText('Near Indianapolis, IN');
  await expect.poll(() => savedPlaces(page)).toEqual([]);
  expect(await page.evaluate(() => localStorage.getItem('chosenPlace'))).toBeNull();
});

test('the trial is given once, and a test subscription can be ended', async ({ page, app }) => {
  await app.open({ time: MORNING });
  await subscribe(page, 'annual');
  await app.tab('Settings');
  await page.getByTestId('settings.subscription').click();
  await expect(page.getByTestId('paywall.current')).toContainText('Free trial until May 19, 2027');
  await page.getByRole('button', { name: 'Restore purchases' }).click();
  await expect(page.getByText('Your subscription is restored.')).toBeVisible();
  await inspect(page, 'paywall-subscribed');
  await page.getByRole('button', { name: 'End test subscription' }).click();
  await page.getByTestId('confirm.yes').click();
  await expect(page.getByTestId('paywall.annual')).toHaveText('Subscribe annually');
});

test('namesakes are told apart, typos are forgiven, and a slow reply leaves no old suggestions up', async ({
  page,
  app,
  backend,
}) => {
  await app.open();
  await subscribe(page);
  await page.getByTestId('home.place').click();
  const field = page.getByLabel('City or zip code');
  const suggestions = page.getByTestId('search.suggestion');
  await field.fill('Seatle');
  await expect(suggestions.first()).toContainText('Seattle, WA');
  await field.fill('Oakdale, NY');
  await expect(suggestions).toContainText(['Oakdale, NY (Suffolk County)', 'Oakdale, NY (Columbia County)']);
  await inspect(page, 'search-namesakes');

  backend.spoil(ROUTES.searchPlaces, 'hang');
  await field.fill('Geneva, OH');
  await expect(page.getByText('Searching')).toBeVisible();
  await expect(suggestions).toHaveCount(0);
  await inspect(page, 'search-loading');

  backend.spoil(ROUTES.searchPlaces, undefined);
  await field.fill('Oakdale NY');
  await field.press('Enter');
  await expect(page.getByTestId('home.place')).toContainText('Oakdale, NY (Suffolk County)');
  await page.setViewportSize({ width: 320, height: 568 });
  await inspect(page, 'home-namesake-small');
});

test('search works with location refused, and has empty and offline states', async ({ page, app, sources }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.open({ at: null, textScale: 2 });
  await app.tab('Settings');
  await page.getByTestId('settings.subscription').click();
  await inspect(page, 'paywall-small-large-text');
  await app.back();
  await subscribe(page);
  await page.getByRole('button', { name: 'Search for a place' }).click();
  const field = page.getByLabel('City or zip code');
  await field.fill('qqqqq');
  await expect(page.getByText('No place found')).toBeVisible();
  await inspect(page, 'search-empty-small-large-text');

  for (const [typed, label] of [
    ['02134', 'MA 02134'],
    ['st pete fl', 'Petersburg, FL'],
    ['Saint Paul, Minnesota', 'Paul, MN'],
    ["coeur d'alene", 'Alene, ID'],
    ['mayaguez', 'ez, PR'],
  ]) {
    await field.fill(typed);
    await expect(page.getByTestId('search.suggestion').first()).toContainText(label);
  }
  await page.context().route('**/v1/places/search', (route) => route.abort(), { times: 1 });
  await field.fill('Mayagüez');
  await page.getByRole('button', { name: 'Retry' }).click();
  sources.scene = { place: { lat: 18.2, lon: -67.14, city: 'Mayagüez', state: 'PR', timeZone: 'America/Puerto_Rico' } };
  await page.getByTestId('search.suggestion').first().click();
  await expectBadge(page, ...CALM);
});
