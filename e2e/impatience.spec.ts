import { pathTo, ROUTES } from '@paddling/contract';

import { RAMP } from '../fixtures/scenarios';
import { DAY_MS } from '../src/lib/time/span';
import { BACKEND_URL } from '../src/services/addresses';
import { MORNING } from './support/badge';
import { inspect } from './support/inspect';
import { expect, openOwnPosts, test } from './support/paddler';
import { gate } from './support/sources';
import { searchFor, subscribe } from './support/subscriber';

/** Holds the app's writes back until the gate is opened. */
async function holdWrites(context) {
  const held = gate();
  await context.route(`${BACKEND_URL}/**`, async (route) => {
    if (route.request().method() !== 'GET' && !route.request().url().endsWith('/search')) await held.opened;
    await route.fallback();
  });
  return held;
}

test('a deletion cannot be canceled, shows its failure, and is found to have worked after a lost reply', async ({
  page,
  context,
  app,
  backend,
  paddler,
}) => {
  await openOwnPosts({ app, backend, paddler });
  await paddler.tap(/^Mill race/);
  await paddler.tap('Delete');
  const held = gate();
  await context.route(`${BACKEND_URL}/**`, (route) => held.opened.then(() => route.abort()), { times: 1 });
  await paddler.confirm();
  await expect(paddler.button('Cancel')).toBeDisabled();
  await paddler.tap('Close');
  held.open();
  await expect(page.getByTestId('confirm.sheet')).toContainText('This may have been deleted. No connection');

  const [{ id }] = await backend.query('select id from launches');
  backend.spoil({ path: pathTo(ROUTES.deleteLaunch, id) }, 'lose-reply');
  await paddler.confirm();
  await expect(page.getByTestId('toast')).toContainText('Launch deleted');
  await expect(page.getByTestId('launch.screen')).toHaveCount(0);

  // With no way to check, the screen finds out once the dialog is closed.
  await paddler.tap(/^Strainer/);
  await paddler.tap('Delete');
  const [hazard] = await backend.query('select id from hazards');
  const lost = [{ path: pathTo(ROUTES.deleteHazard, hazard.id) }, ROUTES.contributions];
  for (const route of lost) backend.spoil(route, 'lose-reply');
  await paddler.confirm();
  await expect(page.getByTestId('confirm.sheet')).toContainText('This may have been deleted');
  for (const route of lost) backend.spoil(route);
  await paddler.tap('Cancel');
  await expect(paddler.heading('This report is no longer listed')).toBeVisible();
});

test('a save goes on after its form is left, and its result is shown', async ({
  page,
  context,
  app,
  backend,
  paddler,
}) => {
  await openOwnPosts({ app, backend, paddler });
  await paddler.tap(/^Strainer/);
  const saveAndLeave = async (description) => {
    await paddler.tap('Edit');
    await paddler.field('Description').fill(description);
    const held = await holdWrites(context);
    await paddler.tap('Save hazard');
    await expect(paddler.button('Save hazard')).toBeDisabled();
    await app.back();
    await expect(paddler.heading('Still saving')).toBeVisible();
    await paddler.confirm();
    await expect(paddler.field('Description')).toHaveCount(0);
    held.open();
  };
  await saveAndLeave('Changed in a hurry');
  await expect(page.getByTestId('hazard.screen')).toContainText('Changed in a hurry');

  const [{ id }] = await backend.query('select id from hazards');
  backend.spoil({ path: pathTo(ROUTES.editHazard, id) }, 'drop');
  await saveAndLeave('This never arrives');
  await expect(page.getByTestId('toast')).toContainText('may have been saved. Check My Contributions');
});

test('a form opened before the first fix gets its pin when the fix comes, unless one was typed', async ({
  page,
  app,
  paddler,
}) => {
  await page.addInitScript(() => {
    const find = navigator.geolocation.getCurrentPosition.bind(navigator.geolocation);
    const allowed = new Promise((resolve) => (window.giveFix = resolve));
    navigator.geolocation.getCurrentPosition = (...args) => void allowed.then(() => find(...args));
  });
  await app.open();
  await app.tab('Hazards');
  await paddler.tap('Add hazard');
  await paddler.signIn();
  await expect(paddler.field('Coordinates')).toHaveValue('');
  await page.evaluate(() => window.giveFix());
  await expect(paddler.field('Coordinates')).toHaveValue('39.77000, -86.16000');
  await expect(page.getByRole('img', { name: 'Position' })).toBeVisible();
  await app.back();
  await expect(page.getByTestId('hazards.form')).toHaveCount(0);

  await page.reload();
  await app.tab('Hazards');
  await paddler.tap('Add hazard');
  await paddler.field('Coordinates').fill('44.9, -93.2');
  await page.evaluate(() => window.giveFix());
  await expect(page.getByTestId('nearby.results')).toBeAttached();
  await expect(paddler.field('Coordinates')).toHaveValue('44.9, -93.2');
});

test('with a place chosen, a new pin starts where the phone is now', async ({ page, app, sources, paddler }) => {
  // The browser would repeat its last fix for two minutes, by a clock that a test cannot move.
  await page.addInitScript(() => {
    const find = navigator.geolocation.getCurrentPosition.bind(navigator.geolocation);
    navigator.geolocation.getCurrentPosition = (found, failed, options) =>
      find(found, failed, { ...options, maximumAge: 0 });
  });
  await app.open();
  await subscribe(page);
  sources.scene = RAMP;
  await searchFor(page, 'seattle', 'Seattle, WA');
  await expect(page.getByTestId('page.caption')).toContainText('Seattle, WA');
  await app.moveTo({ lat: 40.1, lon: -85.7 });
  await app.tab('Hazards');
  await paddler.tap('Add hazard');
  await paddler.signIn();
  await expect(paddler.field('Coordinates')).toHaveValue('40.10000, -85.70000');
});

test('Settings signs in and out, and the toast lets a tap through', async ({ page, app, paddler }) => {
  await app.open();
  await app.tab('Settings');
  await paddler.tap(/^Sign in/);
  await paddler.signIn();
  await app.back();
  await paddler.tap(/^Sign out/);
  const isHit = await page.getByText('Signed out.', { exact: true }).evaluate((words) => {
    const { x, y, width, height } = words.getBoundingClientRect();
    return document.elementFromPoint(x + width / 2, y + height / 2).closest('[data-testid=toast]') !== null;
  });
  expect(isHit).toBe(false);
  await expect(paddler.button(/^Sign in/)).toBeVisible();
});

test('a subscription that ends on Location Search says why the search has gone', async ({ page, app, paddler }) => {
  await app.open({ time: MORNING });
  await subscribe(page);
  await page.getByTestId('home.place').click();
  await page.clock.setSystemTime(Date.parse(MORNING) + 31 * DAY_MS);
  await page.clock.fastForward('01:00');
  await expect(paddler.heading('Your subscription has ended')).toBeVisible();
  await inspect(page, 'search-expired');
  await paddler.tap('See plans');
  await page.getByTestId('paywall.monthly').click();
  await page.getByTestId('checkout.confirm').click();
  await expect(paddler.field('City or zip code')).toBeVisible();
});
