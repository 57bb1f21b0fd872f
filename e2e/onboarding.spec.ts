import { expect, test } from './support/app';
import { inspect } from './support/inspect';

test('the safety statement shows on first launch only', async ({ page, site, app }) => {
  await page.goto(site.url);
  for (const words of ['reference only', 'not a navigation aid', 'not a safety system', 'fitted life jacket']) {
    await expect(page.getByText(words)).toBeVisible();
  }
  await expect(page.getByText('A missing hazard marker does not mean an area is safe')).toBeVisible();
  await inspect(page, 'onboarding');

  await app.open();
  await page.reload();
  await expect(page.getByTestId('home.screen')).toBeVisible();
  await expect(page.getByRole('button', { name: 'I understand' })).toHaveCount(0);
});

test('a refused permission is named, with a way to Settings', async ({ page, app }) => {
  await app.open({ at: null });
  await expect(page.getByText('Location permission is off')).toBeVisible();
  await inspect(page, 'home-denied');
  await page.getByRole('button', { name: 'Open Settings' }).click();
  await expect(page.getByText('Allow location in your device or browser settings')).toBeVisible();
});
