import { nwsPart } from '../fixtures/nws';
import { INLAND, RAMP } from '../fixtures/scenarios';
import { expect, test } from './support/app';
import { CALM, expectBadge, holdClock, MORNING, settled, watchBadge } from './support/badge';
import { gate } from './support/sources';

const GUSTY = { ...INLAND, weather: () => ({ gustMph: 24 }) };

const setVisibility = (page, state) =>
  page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, state);

test('the badge is judged again when an hour ends, with no request', async ({ page, app, sources }) => {
  const weather = (ahead) => (ahead <= 0 ? { gustMph: 24 } : {});
  await app.open({ scene: { ...INLAND, weather }, time: '2027-05-12T16:55:00Z' });
  await expectBadge(page, 'Red', 'Gusts 24 mph');
  await expect(page.getByTestId('weather.measured')).toBeVisible();
  await settled(page);
  sources.requests.length = 0;
  await page.clock.runFor('05:00');
  await expectBadge(page, ...CALM);
  expect(sources.requests.filter(nwsPart)).toEqual([]);
});

test('on return, an old Green is hidden until the reload is in', async ({ page, app, sources }) => {
  await app.open({ time: MORNING });
  await expectBadge(page, ...CALM);
  await setVisibility(page, 'hidden');
  const held = gate();
  Object.assign(sources, { scene: GUSTY, override: () => held.opened });
  await page.clock.fastForward('16:00');
  await setVisibility(page, 'visible');
  await expect(page.getByTestId('badge.card')).toHaveText('Checking conditions');
  held.open();
  await expectBadge(page, 'Red', 'Gusts 24 mph');
});

test('a permission given in Settings is picked up on return', async ({ page, context, app }) => {
  await app.open({ at: null });
  await expect(page.getByText('Location permission is off')).toBeVisible();
  await setVisibility(page, 'hidden');
  await context.grantPermissions(['geolocation']);
  await app.moveTo(INLAND.place);
  await setVisibility(page, 'visible');
  await expectBadge(page, ...CALM);
});

for (const retry of ['badge.retry', 'forecast.retry']) {
  test(`${retry} after the grid has failed finds a warning that was issued meanwhile`, async ({
    page,
    app,
    sources,
  }) => {
    const words = await watchBadge(page);
    await app.open({ scene: { ...RAMP, faults: { grid: 'html' } }, time: MORNING });
    await expect(page.getByTestId('advisories.card')).toContainText('No advisories');
    await holdClock(page);
    sources.scene = { ...RAMP, alerts: [{ event: 'Severe Thunderstorm Warning', on: 'land' }] };
    await page.getByTestId(retry).click();
    await expectBadge(page, 'Red', 'Severe Thunderstorm Warning');
    expect(await words()).toEqual(['Insufficient data', 'Red']);
  });
}

test('Why stays open through a move of a mile', async ({ page, app, sources }) => {
  await app.open({ time: MORNING });
  await expectBadge(page, ...CALM);
  await page.getByTestId('badge.level').click();
  const sheet = await page.getByTestId('why.sheet').elementHandle();
  const held = gate();
  Object.assign(sources, { scene: GUSTY, override: () => held.opened });
  await app.moveTo({ ...INLAND.place, lat: INLAND.place.lat + 0.02 });
  await expect(page.getByTestId('why.sheet')).toContainText('Checking conditions');
  held.open();
  await expect(page.getByTestId('why.fired')).toContainText('Gusts 24 mph');
  expect(await sheet.evaluate((element) => element.isConnected)).toBe(true);
});

test('no bar stays Green after the badge has turned Red, even for a frame', async ({ page, app, sources }) => {
  await app.open({ time: MORNING });
  await expect(page.getByTestId('hours.bar.green').first()).toBeVisible();
  await page.evaluate(() => {
    window.disagreements = 0;
    const find = (id) => document.querySelector(`[data-testid="${id}"]`);
    new MutationObserver(() => {
      if (find('badge.level')?.textContent === 'Red' && find('hours.bar.green')) window.disagreements += 1;
    }).observe(document, { subtree: true, childList: true, characterData: true, attributes: true });
  });
  sources.scene = GUSTY;
  await page.getByTestId('home.refresh').click();
  await expect(page.getByTestId('hours.bar.red').first()).toBeVisible();
  expect(await page.evaluate(() => window.disagreements)).toBe(0);
});
