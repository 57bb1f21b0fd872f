import { RAMP, SCENARIOS } from '../fixtures/scenarios';
import { expect, test } from './support/app';
import { expectBadge, holdClock, MORNING } from './support/badge';
import { inspect, screenshot } from './support/inspect';

test('the gauge shows its name, distance, age and readings', async ({ page, app }) => {
  await app.open({ scene: RAMP, time: MORNING });
  const card = page.getByTestId('water.card');
  await expect(card).toContainText('Temp 65°F · Level 4.37 ft, steady · pH 7.8 · Oxygen 9.4 mg/L · Turbidity 3.1 FNU');
  await expect(card).toContainText('SAMPLE RIVER AT SEATTLE, WA, 2 mi away, 25 min ago. Provisional');
  await expect(page.getByTestId('badge.card')).not.toContainText('cold shock');
});

test('there is no card where no gauge reports, and the temperature is said to be unknown', async ({ page, app }) => {
  await app.open({ scene: SCENARIOS['no-gauge'], time: MORNING });
  await expect(page.getByTestId('tides.row')).toHaveCount(2);
  await expect(page.getByTestId('weather.water')).toContainText('UnknownMay be cold');
  await expect(page.getByTestId('water.card')).toHaveCount(0);
});

test('cold water is a caution that leaves the color alone, and the badge still fits a small phone', async ({
  page,
  app,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.open({ scene: SCENARIOS['cold-water'], time: MORNING });
  await expect(page.getByTestId('badge.card')).toContainText('Water 48°F: cold shock can kill');
  await expectBadge(page, 'Green', 'Wind up to 6 mph');
  await expect(page.getByTestId('badge.card')).toBeInViewport({ ratio: 1 });
  await inspect(page, 'home-cold-water');
});

test("USGS's limit fails the water card alone, and its retry recovers", async ({ page, app, sources }) => {
  await app.open({ scene: SCENARIOS['water-limited'], time: MORNING });
  await expect(page.getByTestId('water.card')).toContainText('Unavailable, retry');
  await expectBadge(page, 'Green', 'Wind up to 6 mph');
  await expect(page.getByTestId('badge.gap')).toHaveText([
    'The river could not be checked',
    'Water temperature could not be checked',
  ]);
  await expect(page.getByTestId('tides.row')).toHaveCount(2);
  sources.scene = RAMP;
  await page.getByTestId('water.retry').click();
  await expect(page.getByTestId('water.readings')).toContainText('Temp 65°F');
});

test('a river that could not be checked is said to be so, and one retry finds that it is up', async ({
  page,
  app,
  sources,
}) => {
  await page.setViewportSize({ width: 390, height: 1400 });
  await app.open({ scene: { ...SCENARIOS['river-up'], ...SCENARIOS['river-unchecked'] }, time: MORNING });
  await expect(page.getByTestId('badge.gap')).toHaveText('The river could not be checked');
  await expect(page.getByTestId('water.readings')).toContainText(/Level [\d.]+\sft ·/);
  await holdClock(page);
  await screenshot(page, 'home-river-unchecked.light');
  sources.scene = SCENARIOS['river-up'];
  await page.getByTestId('water.card').getByText('Unavailable, retry').click();
  await page.clock.resume();
  await expect(page.getByTestId('badge.caution')).toHaveText('River up 3 ft and rising: expect fast water and debris');
  await expect(page.getByTestId('water.readings')).toContainText(/Level [\d.]+\sft, rising/);
  await expect(page.getByTestId('badge.gap')).toHaveCount(0);
});

test('failed names, stations and thermometers each keep a row with its retry, and the gauge its readings', async ({
  page,
  app,
}) => {
  await page.setViewportSize({ width: 390, height: 1500 });
  const faults = { gaugeNames: 'down', stations: 'down', thermometer: 'down' };
  await app.open({ scene: { ...RAMP, faults }, time: MORNING });
  await expect(page.getByTestId('water.readings')).toContainText('Temp 65°F');
  for (const row of ['water.card', 'weather.measured', 'thermometer.card']) {
    await expect(page.getByTestId(row)).toContainText('Unavailable, retry');
  }
  await screenshot(page, 'home-readings-failed.light');
});

test('metric units and knots reach the badge, the weather, tides and water', async ({ page, app }) => {
  await app.open({ scene: { ...SCENARIOS.gust, gauge: { tempC: 9 } }, time: MORNING });
  await app.tab('Settings');
  await page.getByRole('radio', { name: 'Metric' }).click();
  await page.getByRole('radio', { name: 'Knots' }).click();
  await app.tab('Home');
  await expectBadge(page, 'Red', 'Gusts 19 kn');
  await expect(page.getByTestId('badge.card')).toContainText('Water 9°C: cold shock can kill');
  await expect(page.getByTestId('water.card')).toContainText('Temp 9°C · Level 1.33 m');
  await expect(page.getByTestId('tides.row').first()).toContainText('3.42 m');
  await expect(page.getByTestId('home.screen')).not.toContainText(/mph|°F|\d\s?(ft|mi\b)/);
  await page.getByTestId('tides.card').click();
  await expect(page.getByTestId('tides.station')).toContainText('1.5 km away');
  await expect(page.getByTestId('tides.screen')).not.toContainText(/\d ft/);
});

for (const [name, level, reason, testId, text] of [
  ['windy-water', 'Red', 'Wind 16 mph', 'badge.timing', /, on the water$/],
  ['water-forecast-down', 'Yellow', 'Wind on the water unavailable', 'badge.retry', 'Retry'],
  ['waves', 'Green', 'Wind up to 6 mph', 'badge.caution', 'Waves up to 4 ft, rest of today'],
  [
    'offshore-wind',
    'Green',
    'Wind up to 6 mph',
    'badge.caution',
    'West wind can push you away from the shore, rest of today',
  ],
  ['cold-lake', 'Green', 'Wind up to 6 mph', 'weather.water', /45 °F3\.\d mi away/],
  ['iced-lake-gauge', 'Green', 'Wind up to 6 mph', 'water.readings', /Surface elevation \(ice\)/],
  ['afloat', 'Red', 'Severe Thunderstorm Warning', 'badge.timing', 'Red now until 11 am'],
  ['measured-gusts', 'Red', 'Gusts 28 mph', 'badge.timing', 'Red now, as measured at Sample Airport'],
]) {
  test(`${name} is ${level}, and says why`, async ({ page, app }) => {
    await app.open({ scene: SCENARIOS[name], time: MORNING });
    await expectBadge(page, level, reason);
    await expect(page.getByTestId(testId)).toContainText(text);
    await expect(page.getByTestId('hours.card')).toBeVisible();
    await screenshot(page, `home-${name}.light`);
  });
}
