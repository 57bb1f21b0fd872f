import { expect, test } from './support/app';
import { inspect } from './support/inspect';

test('units are remembered', async ({ page, app }) => {
  const chosen = page.getByRole('radio', { checked: true });
  await app.open();
  await app.tab('Settings');
  await expect(chosen).toHaveText(['US', 'mph']);
  await page.getByRole('radio', { name: 'Metric' }).click();
  await expect(chosen).toHaveText(['Metric', 'km/h']);
  await page.getByRole('radio', { name: 'Knots' }).click();
  await page.reload();
  await app.tab('Settings');
  await expect(chosen).toHaveText(['Metric', 'Knots']);
});

test("the privacy policy opens at the backend's address", async ({ page, context, app }) => {
  await context.route('**/privacy', (route) => route.fulfill({ body: 'The policy' }));
  await app.open();
  await app.tab('Settings');
  const opened = context.waitForEvent('page');
  await page.getByRole('button', { name: 'Privacy policy' }).click();
  await expect(await opened).toHaveURL('http://localhost:8787/privacy');
});

for (const [size, viewport, textScale] of [
  ['', { width: 390, height: 844 }, 1],
  ['-small-1x', { width: 320, height: 568 }, 1],
  ['-small-2x', { width: 320, height: 568 }, 2],
]) {
  test(`Settings leads to the safety statement and the credits, ${viewport.width} wide at ${textScale}× text`, async ({
    page,
    app,
  }) => {
    await page.setViewportSize(viewport);
    await app.open({ textScale });
    await app.tab('Settings');
    await inspect(page, `settings${size}`);

    await page.getByRole('button', { name: 'Safety statement' }).click();
    await expect(page.getByTestId('safety.screen')).toContainText('not a navigation aid');
    await inspect(page, `safety${size}`);
    await app.back();

    await page.getByRole('button', { name: 'Data credits' }).click();
    for (const name of [
      'National Weather Service',
      'NOAA',
      'Geological Survey',
      'OpenStreetMap',
      'GeoNames',
      'Census',
    ]) {
      await expect(page.getByTestId('credits.screen')).toContainText(name);
    }
    await inspect(page, `credits${size}`);
  });
}
