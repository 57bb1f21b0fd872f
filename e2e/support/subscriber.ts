import { expect } from '@playwright/test';

/** Buys a plan through the Paywall, and returns to Home. */
export async function subscribe(page, plan = 'monthly') {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByTestId('settings.subscription').click();
  await page.getByTestId(`paywall.${plan}`).click();
  await page.getByTestId('checkout.confirm').click();
  await page.getByRole('tab', { name: 'Home' }).click();
  await expect(page.getByTestId('home.place')).toBeVisible();
}

export async function searchFor(page, query, label) {
  await page.getByTestId('home.place').click();
  await page.getByLabel('City or zip code').fill(query);
  await page.getByTestId('search.suggestion').filter({ hasText: label }).first().click();
}

export function savedPlaces(page) {
  return page.evaluate(() =>
    Object.entries(localStorage).flatMap(([key, text]) => (key.startsWith('saved-places/') ? JSON.parse(text) : [])),
  );
}

/** Waits until the place on show is saved with every source. */
export function expectSaved(page, count = 1) {
  const whole = async () =>
    (await savedPlaces(page)).filter(
      ({ sources }) => sources.tides && sources.water && sources.thermometer && sources.station,
    ).length;
  return expect.poll(whole).toBe(count);
}
