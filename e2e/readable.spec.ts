import { RAMP, SCENARIOS } from '../fixtures/scenarios';
import { expect, test } from './support/app';
import { expectBadge, MORNING } from './support/badge';
import { inspect, screenshot } from './support/inspect';

const SMALL = { width: 320, height: 568 };
const DUSK = '2027-05-13T02:10:00Z';

// About as much as a card ever has to say.
const CROWDED = {
  ...RAMP,
  weather: () => ({ windMph: 8, kind: 'thunderstorms', gustMph: null }),
  alerts: [
    { event: 'Severe Thunderstorm Warning', on: 'land', from: 1, until: 2 },
    { event: 'Gale Warning', on: 'water', from: 8 },
  ],
};

test('the whole card is in view on a small phone, clear of the ad and the tabs', async ({ page, app }) => {
  await page.setViewportSize(SMALL);
  await app.open({ scene: CROWDED, time: DUSK });
  await expectBadge(page, 'Red', 'Severe Thunderstorm Warning');
  await expect(page.getByTestId('badge.caution')).toContainText([
    'Thunderstorms',
    'Gale Warning from 3 am',
    'Dark after',
  ]);
  await expect(page.getByTestId('badge.gap')).toHaveText('Gusts unavailable');
  await expect(page.getByTestId('badge.card')).toBeInViewport({ ratio: 1 });
  await inspect(page, 'home-crowded-small');
});

for (const [name, viewport, textScale] of [
  ['small', SMALL, 1],
  ['small-large-text', SMALL, 2],
  ['large-text', { width: 390, height: 844 }, 2],
  ['tablet', { width: 1024, height: 1366 }, 1],
]) {
  test(`Home, Why, Advisory and Forecast are whole and usable: ${name}`, async ({ page, app }) => {
    await page.setViewportSize(viewport);
    await app.open({ scene: SCENARIOS['small-craft'], time: MORNING, textScale });
    await expectBadge(page, 'Red', 'Small Craft Advisory');
    await expect(page.getByTestId('badge.reason')).toHaveCSS('font-size', `${22 * textScale}px`);
    await expect(page.getByTestId('hours.card')).toBeVisible();
    await inspect(page, `home-${name}`);

    await page.getByTestId('badge.level').click();
    await inspect(page, `why-${name}`);
    await page.getByRole('button', { name: 'Close' }).click();

    await page.getByTestId('advisory.chip').click();
    await inspect(page, `advisory-${name}`);
    await app.back();

    await page.getByTestId('weather.card').scrollIntoViewIfNeeded();
    await screenshot(page, `home-readings-${name}.light`);
    await page.getByTestId('weather.card').click();
    await inspect(page, `forecast-${name}`);
  });
}
