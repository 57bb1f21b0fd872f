import sharp from 'sharp';

import { RAMP, SCENARIOS } from '../fixtures/scenarios';
import { expect, test } from './support/app';
import { expectBadge, MORNING, settled } from './support/badge';
import { inspect, screenshot } from './support/inspect';

const SMALL = { width: 320, height: 568 };
const UTQIAGVIK = { lat: 71.29, lon: -156.79, city: 'Utqiagvik', state: 'AK', timeZone: 'America/Anchorage' };
const breezy = (ahead) => ({
  windMph: Math.round(8 - 6 * Math.cos(ahead / 4)),
  gustMph: Math.round(14 - 9 * Math.cos(ahead / 4)),
  windFromDeg: 180 + (ahead % 24) * 6,
});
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

test('on a small phone the verdict of a crowded card is wholly in view, clear of the ad and the tabs', async ({
  page,
  app,
}) => {
  await page.setViewportSize(SMALL);
  await app.open({ scene: CROWDED, time: DUSK });
  await expectBadge(page, 'Red', 'Severe Thunderstorm Warning');
  await expect(page.getByTestId('badge.advisory')).toContainText(['Read the advisory', 'Gale Warning']);
  await expect(page.getByTestId('badge.caution')).toContainText(['Chance of thunderstorms', 'Dark after']);
  await expect(page.getByTestId('badge.gap')).toHaveText('Gusts unavailable');
  await expect(page.getByRole('button', { name: /^Red: Severe/ })).toBeInViewport({ ratio: 1 });
  await inspect(page, 'home-crowded-small');
});

for (const [name, scene, time, bars] of [
  ['24 hours of daylight', { place: UTQIAGVIK, weather: breezy }, '2027-06-21T00:10-08:00', 24],
  ['the small hours', { ...RAMP, weather: breezy }, '2027-05-12T02:10-07:00', 19],
]) {
  test(`the bars of ${name} all fit a small phone`, async ({ page, app }) => {
    await page.setViewportSize(SMALL);
    await app.open({ scene, time });
    await expect(page.getByTestId(/^hours\.bar\./)).toHaveCount(bars);
    await page.getByTestId('hours.card').scrollIntoViewIfNeeded();
    await expect(page.getByTestId(/^hours\.bar\./).last()).toBeInViewport({ ratio: 1 });
    await inspect(page, `home-bars-${bars}`);
  });
}

test('washed out as by sunlight, each verdict keeps a contrast of 3', async ({ page, app, sources }) => {
  await app.open({ time: MORNING });
  // Glare adds the same light to every color: here, a quarter of white.
  await page.addStyleTag({
    content: 'html::after { content: ""; position: fixed; inset: 0; background: #ffffff40; pointer-events: none }',
  });
  for (const [windMph, level] of [
    [6, 'Green'],
    [12, 'Yellow'],
    [20, 'Red'],
  ]) {
    sources.scene = { ...sources.scene, weather: (ahead) => ({ windMph: ahead > 1 ? windMph : 6 }) };
    await page.getByTestId('home.refresh').click();
    await expect(page.getByTestId('badge.level')).toHaveText(level);
    await settled(page);
    const pixels = await sharp(await page.getByTestId('badge.level').screenshot())
      .greyscale()
      .toBuffer()
      .then((gray) => sharp(gray).stats());
    const { min, max } = pixels.channels[0];
    expect(((max / 255) ** 2.2 + 0.05) / ((min / 255) ** 2.2 + 0.05), level).toBeGreaterThanOrEqual(3);
    await screenshot(page, `home-glare-${level}.light`);
  }
});

for (const [name, viewport, textScale] of [
  ['small', SMALL, 1],
  ['small-large-text', SMALL, 2],
  ['large-text', { width: 390, height: 844 }, 2],
  ['tablet', { width: 1024, height: 1366 }, 1],
]) {
  test(`Home, Why, Advisory, the hours and Forecast are whole and usable: ${name}`, async ({ page, app }) => {
    await page.setViewportSize(viewport);
    await app.open({ scene: { ...SCENARIOS['small-craft'], weather: breezy }, time: MORNING, textScale });
    await expectBadge(page, 'Red', 'Small Craft Advisory');
    await expect(page.getByTestId('badge.reason')).toHaveCSS('font-size', `${22 * textScale}px`);
    await expect(page.getByTestId('hours.card')).toBeVisible();
    await inspect(page, `home-${name}`);

    await page.getByTestId('badge.level').click();
    await inspect(page, `why-${name}`);
    await page.getByRole('button', { name: 'Close' }).click();

    await page.getByTestId('badge.advisory').click();
    await inspect(page, `advisory-${name}`);
    await app.back();

    await page.getByTestId('hours.card').scrollIntoViewIfNeeded();
    await screenshot(page, `home-bars-${name}.light`);
    await page.getByTestId('hours.card').click();
    await inspect(page, `day-${name}`);
    await app.back();

    await page.getByTestId('weather.card').scrollIntoViewIfNeeded();
    await screenshot(page, `home-readings-${name}.light`);
    await page.getByTestId('weather.card').click();
    await inspect(page, `forecast-${name}`);
  });
}
