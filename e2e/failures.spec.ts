import { nwsPart, problem } from '../fixtures/nws';
import { RAMP, SCENARIOS } from '../fixtures/scenarios';
import { expect, test } from './support/app';
import { expectBadge, holdClock, MORNING, settled, watchBadge } from './support/badge';
import { inspect, screenshot } from './support/inspect';
import { gate } from './support/sources';

const GRAY = 'Insufficient data';
const SMALL_CRAFT = SCENARIOS['small-craft'];

const holdBack = (part, held) => (url) => (nwsPart(url) === part ? held.opened : undefined);
const asked = (sources, part) => sources.requests.filter((url) => nwsPart(url) === part).length;

test('Green waits for a slow advisory, and never flashes before it', async ({ page, app, sources }) => {
  const held = gate();
  sources.override = holdBack('marineAlerts', held);
  const words = await watchBadge(page);
  await app.open({ scene: SMALL_CRAFT });
  await expect.poll(() => asked(sources, 'stations')).toBe(2);
  await expect(page.getByTestId('badge.card')).toHaveText('Checking conditions');
  held.open();
  await expectBadge(page, 'Red', 'Small Craft Advisory');
  expect(await words()).toEqual(['Red']);
});

test('Red does not wait for the advisories, but the hours do', async ({ page, app, sources }) => {
  const held = gate();
  sources.override = holdBack('alerts', held);
  await app.open({ scene: SCENARIOS['windy-afternoon'], time: MORNING });
  await expectBadge(page, 'Red', 'Gusts 25 mph');
  await expect(page.getByTestId('badge.gap')).toHaveText('Still checking for more');
  await expect(page.getByTestId('hours.card')).toHaveCount(0);
  await screenshot(page, 'home-early-red.light');
  held.open();
  await expect(page.getByTestId('hours.card')).toBeVisible();
});

test('the loading card passes the checks of access', async ({ page, app, sources }) => {
  sources.override = () => gate().opened;
  await app.open({ time: MORNING });
  await expect(page.getByTestId('badge.card')).toHaveText('Checking conditions');
  await inspect(page, 'home-loading');
});

test('a Red stays through a failure of its grid, with what failed and a retry', async ({ page, app, sources }) => {
  await app.open({ scene: SCENARIOS.gust, time: MORNING });
  await settled(page);
  await expectBadge(page, 'Red', 'Gusts 22 mph');
  sources.scene = { ...RAMP, faults: { grid: 'html' } };
  await page.getByTestId('home.refresh').click();
  await expect(page.getByTestId('badge.gap')).toContainText('Forecast unavailable');
  await expectBadge(page, 'Red', 'Gusts 22 mph');
  await inspect(page, 'home-held-red');

  await holdClock(page);
  sources.scene = RAMP;
  await page.getByTestId('badge.retry').click();
  await expectBadge(page, 'Green', 'Wind up to 6 mph');
});

test('advisories that are down hold a calm day to Yellow, and the card has a retry', async ({ page, app, sources }) => {
  await app.open({ scene: SCENARIOS['advisories-down'], time: MORNING });
  await expectBadge(page, 'Yellow', 'Advisories unavailable');
  await expect(page.getByTestId('advisories.retry')).toContainText('Unavailable, retry');
  await inspect(page, 'home-advisories-down');

  await holdClock(page);
  sources.scene = RAMP;
  await page.getByTestId('badge.retry').click();
  await expectBadge(page, 'Green', 'Wind up to 6 mph');
});

test('what was not checked shows even when another reason leads', async ({ page, app }) => {
  const weather = () => ({ windMph: 16, gustMph: null, tempF: null, precipPct: null, skyPct: null });
  await app.open({ scene: { ...RAMP, weather, faults: { marineAlerts: 'down' } }, time: MORNING });
  await expectBadge(page, 'Red', 'Wind 16 mph');
  await expect(page.getByTestId('badge.gap')).toHaveText([
    'Advisories unavailable',
    'Gusts unavailable',
    'Temperature unavailable',
  ]);
  await expect(page.getByTestId('weather.wind')).toContainText('Gusts –');
  await inspect(page, 'home-gaps');
  await page.getByTestId('badge.level').click();
  await expect(page.getByTestId('why.passed')).not.toContainText(/Gusts|advisories/);
  await expect(page.getByTestId('why.unchecked')).toContainText([
    'Advisories',
    'Gusts',
    'Temperature',
    'Precipitation',
    'Cloud',
  ]);
  await inspect(page, 'why-gaps');
});

test('no wind is gray', async ({ page, app }) => {
  await app.open({ scene: SCENARIOS['no-wind'], time: MORNING });
  await expectBadge(page, GRAY, 'No wind forecast for some or all hours');
  await inspect(page, 'home-no-wind');
});

test('a forecast that is down is gray, names a Red advisory, and recovers on retry', async ({ page, app, sources }) => {
  await app.open({ scene: { ...SMALL_CRAFT, faults: { grid: 'down' } }, time: MORNING });
  await expectBadge(page, GRAY, 'The National Weather Service forecast is down');
  await expect(page.getByTestId('badge.advisory')).toContainText(/Small Craft Advisory.*Until 3\spm tomorrow/);
  await inspect(page, 'home-forecast-down');

  await holdClock(page);
  sources.scene = SMALL_CRAFT;
  await page.getByTestId('badge.retry').click();
  await expectBadge(page, 'Red', 'Small Craft Advisory');
});

test('a place abroad is outside coverage', async ({ page, app, sources }) => {
  const outOfBounds = problem(400, 'InvalidParameter', 'Parameter "point" is invalid: out of bounds');
  sources.override = (url) => ({ points: problem(404, 'InvalidPoint'), alerts: outOfBounds })[nwsPart(url)];
  await app.open({ at: { lat: 51.5, lon: -0.13 } });
  await expectBadge(page, GRAY, 'Outside National Weather Service coverage');
  await expect(page.getByTestId('sun.card')).toContainText("your phone's time zone");
  await inspect(page, 'home-abroad');
});

test('a shore with no marine zone says so', async ({ page, app }) => {
  await app.open({ scene: { place: RAMP.place }, time: MORNING });
  await expectBadge(page, 'Green', 'Wind up to 6 mph');
  await expect(page.getByTestId('badge.gap')).toHaveText('No marine forecast covers the water here');
  await inspect(page, 'home-no-marine-zone');
});

test('a vague fix is at best Yellow, until a precise one comes', async ({ page, app }) => {
  await app.open({ scene: RAMP, at: { ...RAMP.place, accuracy: 5000 }, time: MORNING });
  await expectBadge(page, 'Yellow', 'Location is approximate');
  await expect(page.getByRole('button', { name: 'Allow precise location' })).toBeVisible();
  await inspect(page, 'home-approximate');
  await app.moveTo(RAMP.place);
  await expectBadge(page, 'Green', 'Wind up to 6 mph');
});

test('no fix in 15 s is named', async ({ page, app }) => {
  await page.addInitScript(() => (navigator.geolocation.getCurrentPosition = () => undefined));
  await app.open({ time: MORNING });
  await expect(page.getByTestId('location.finding')).toBeVisible();
  await page.clock.fastForward(15_000);
  await expect(page.getByText('No location fix')).toBeVisible();
  await inspect(page, 'home-no-fix');
});

test('location that is off is named', async ({ page, app }) => {
  await page.addInitScript(() => delete Navigator.prototype.geolocation);
  await app.open();
  await expect(page.getByText('Location services are off')).toBeVisible();
  await inspect(page, 'home-location-off');
});

test('acceptance 6: a free user offline sees "No connection" and no values', async ({ page, context, app }) => {
  await app.open({ scene: RAMP, time: MORNING });
  await expectBadge(page, 'Green', 'Wind up to 6 mph');

  await app.reopenOffline();
  await expect(page.getByTestId('badge.card')).toContainText('No connection');
  await expect(page.getByTestId('badge.level')).toHaveCount(0);
  expect(await page.getByTestId('home.screen').textContent()).not.toMatch(/\d/);
  await inspect(page, 'home-offline');

  await app.setOffline(false);
  await expectBadge(page, 'Green', 'Wind up to 6 mph');
  await context.setOffline(true);
  await expect(page.getByTestId('badge.card')).toContainText('No connection');
});
