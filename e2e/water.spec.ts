import { RAMP, SCENARIOS } from '../fixtures/scenarios';
import { expect, test } from './support/app';
import { expectBadge, MORNING } from './support/badge';
import { inspect } from './support/inspect';

test('the gauge shows its name, distance, age and readings', async ({ page, app }) => {
  await app.open({ scene: RAMP, time: MORNING });
  const card = page.getByTestId('water.card');
  await expect(card).toContainText('Temp65°FGage4.37ftpH7.8Oxygen9.4mg/LTurbidity3.1FNU');
  await expect(card).toContainText('SAMPLE RIVER AT SEATTLE, WA, 2 mi away, 25 min ago. Provisional');
  await expect(page.getByTestId('badge.card')).not.toContainText('Cold water');
});

test('there is no card where no gauge reports', async ({ page, app }) => {
  await app.open({ scene: SCENARIOS['no-gauge'], time: MORNING });
  await expect(page.getByTestId('tides.row')).toHaveCount(2);
  await expect(page.getByTestId('water.card')).toHaveCount(0);
});

test('cold water is a caution that leaves the color alone, and the badge still fits a small phone', async ({
  page,
  app,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.open({ scene: SCENARIOS['cold-water'], time: MORNING });
  await expect(page.getByTestId('badge.card')).toContainText('Cold water: 48°F at a gauge 2 mi away');
  await expectBadge(page, 'Green', 'Wind up to 6 mph');
  await expect(page.getByTestId('badge.card')).toBeInViewport({ ratio: 1 });
  await inspect(page, 'home-cold-water');
});

test("USGS's limit fails the water card alone, and its retry recovers", async ({ page, app, sources }) => {
  await app.open({ scene: SCENARIOS['water-limited'], time: MORNING });
  await expect(page.getByTestId('water.card')).toContainText('Unavailable, retry');
  await expectBadge(page, 'Green', 'Wind up to 6 mph');
  await expect(page.getByTestId('tides.row')).toHaveCount(2);
  sources.scene = RAMP;
  await page.getByTestId('water.retry').click();
  await expect(page.getByTestId('water.temp')).toHaveText('Temp65°F');
});

test('metric units and knots reach the badge, the weather, tides and water', async ({ page, app }) => {
  await app.open({ scene: { ...SCENARIOS.gust, gauge: { tempC: 9 } }, time: MORNING });
  await app.tab('Settings');
  await page.getByRole('radio', { name: 'Metric' }).click();
  await page.getByRole('radio', { name: 'Knots' }).click();
  await app.tab('Home');
  await expectBadge(page, 'Red', 'Gusts 19 kn');
  await expect(page.getByTestId('badge.card')).toContainText('Cold water: 9°C at a gauge 3.2 km away');
  await expect(page.getByTestId('water.card')).toContainText('Temp9°CGage1.33m');
  await expect(page.getByTestId('tides.row').first()).toContainText('3.42 m');
  await expect(page.getByTestId('home.screen')).not.toContainText(/mph|°F|\d ?(ft|mi\b)/);
  await page.getByTestId('tides.card').click();
  await expect(page.getByTestId('tides.station')).toContainText('1.5 km away');
  await expect(page.getByTestId('tides.screen')).not.toContainText(/\d ft/);
});
