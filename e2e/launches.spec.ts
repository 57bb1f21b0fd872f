import { OSM_CREDIT, ROUTES } from '@paddling/contract';

import { pointAt } from '../src/lib/geo/point';
import { HOME_POINT } from './support/app';
import { inspect } from './support/inspect';
import { expect, madeUpPhoto, milesAway, test } from './support/paddler';

// Near the corner of its cell, where rounding moves it most.
const EXACT = { lat: 39.77491, lon: -86.15511 };

test('acceptance 10: a second search is served from a cache that names nobody', async ({
  page,
  app,
  backend,
  paddler,
  stranger,
}) => {
  await stranger.launches.create({ ...milesAway(2), name: 'Riverside ramp' });
  await app.open({ at: EXACT });
  await app.tab('Hazards');
  await paddler.tap(/^Sign in/);
  await paddler.signIn();
  await app.back();
  expect(await backend.searchCache()).toEqual([]);

  const served = () => backend.calls(ROUTES.searchLaunches).map(({ reply }) => reply && JSON.parse(reply).cached);
  await app.tab('Launches');
  await expect(paddler.button('Riverside ramp')).toBeVisible();
  await app.tab('Hazards');
  await app.tab('Launches');
  await expect.poll(served).toEqual([false, true]);

  for (const { body, headers } of [...backend.calls(ROUTES.searchLaunches), ...backend.calls(ROUTES.searchHazards)]) {
    expect(JSON.parse(body)).toEqual({ lat: 39.77, lon: -86.16, radiusMi: 10 });
    expect(headers.authorization ?? headers.cookie).toBeUndefined();
  }
  const [record, ...others] = await backend.searchCache();
  expect(others).toEqual([]);
  expect(record).toEqual({
    cell_key: '39.77,-86.16',
    radius_mi: 10,
    results: expect.anything(),
    expires_at: expect.anything(),
  });
  const users = await backend.query('select id, email, device_hash from users');
  for (const secret of [...users.flatMap(Object.values).filter(Boolean), stranger.deviceId]) {
    expect(JSON.stringify(record)).not.toContain(secret);
  }
  expect(await page.evaluate(() => JSON.stringify(localStorage) + location.href)).not.toMatch(/39\.77|86\.1[56]/);
});

test('the radius is measured from the true position, and filters narrow the list', async ({
  page,
  app,
  paddler,
  stranger,
}) => {
  const add = (name, miles, bearing, amenities) =>
    stranger.launches.create({ ...pointAt(EXACT, miles, bearing), name, amenities });
  await add('Just inside', 9.95, 40, ['ramp']);
  await add('Just outside', 10.05, 220, ['ramp']);
  await add('Town dock', 1, 0, ['dock', 'ramp']);
  await app.open({ at: EXACT });
  await app.tab('Launches');
  await paddler.choose('List');
  const rows = page.getByTestId('launch.row');
  await expect(rows).toHaveText([/Town dock1 mi · Lake · Ramp, Dock/, /Just inside/]);

  await paddler.tap('10 mi');
  await paddler.choose('25 mi');
  await expect(rows).toHaveCount(3);
  await paddler.tick('Ramp');
  await paddler.tick('Dock');
  await expect(rows).toHaveText([/Town dock/]);
  await paddler.tick('Rental');
  await paddler.tap('Show results');
  await expect(paddler.button('25 mi, 3 filters')).toBeVisible();
  await paddler.tap('Clear filters');
  await expect(rows).toHaveCount(3);

  await app.tab('Settings');
  await page.getByRole('radio', { name: /Metric/ }).click();
  await app.tab('Launches');
  await expect(rows.first()).toContainText('1.6 km');
  await expect(page.getByText('3 launches within 40.2 km')).toBeVisible();
});

test('a launch lists the hazards within a mile, and they and its photo can be loaded again after a failure', async ({
  page,
  app,
  backend,
  paddler,
  stranger,
}) => {
  const launch = { ...HOME_POINT, name: 'Mill race', notes: '<b>Steep</b> bank' };
  const { photoUrls } = (await stranger.launches.create(launch, [(await madeUpPhoto()).buffer])).body;
  backend.spoil({ path: photoUrls[0] }, 'drop');
  await stranger.hazards.create({ ...milesAway(0.9), type: 'dam' });
  await stranger.hazards.create({ ...milesAway(1.2), type: 'current' });
  backend.spoil(ROUTES.searchHazards, 'drop');
  await app.open();
  await app.tab('Launches');
  await paddler.tap('Mill race');
  await expect(page.getByText('<b>Steep</b> bank')).toBeVisible();
  await expect(page.getByRole('alert')).toContainText('Hazards could not be loaded, so there may be some here.');
  await expect(page.getByText('No reports')).toHaveCount(0);

  backend.spoil(ROUTES.searchHazards);
  await paddler.tap('Retry');
  await expect(page.getByTestId('hazard.row')).toHaveText([/Dam · 0.9 mi.*Unverified/s]);
  await expect(page.getByText('A missing hazard marker does not mean an area is safe')).toBeVisible();

  await paddler.button('Retry photo 1').scrollIntoViewIfNeeded();
  await inspect(page, 'community/photo-failed');
  backend.spoil({ path: photoUrls[0] });
  await paddler.tap('Retry photo 1');
  await expect(page.getByTestId('photo').locator('img')).toHaveJSProperty('naturalWidth', 400);
});

test("another's launch can be reported but not changed, and the third report hides it", async ({
  page,
  app,
  backend,
  paddler,
  stranger,
}) => {
  const { body: launch } = await stranger.launches.create({ ...HOME_POINT, name: 'Private drive' });
  for (const other of [await backend.signIn(), await backend.signIn()]) await other.launches.flag(launch.id);
  await app.open();
  await app.tab('Launches');
  await paddler.tap('Private drive');
  await paddler.tap('Report issue');
  await paddler.signIn();
  await expect(page.getByTestId('launch.screen').getByText(/^(Edit|Delete)$/)).toHaveCount(0);
  await paddler.choose('Spam or abuse');
  await paddler.tap('Send report');
  await expect(paddler.heading('No launches within 10 mi')).toBeVisible();
  expect(await backend.query(`select 1 from flags where reason = 'spam'`)).toHaveLength(1);
});

test('an imported launch is credited, and one deleted meanwhile says so', async ({
  page,
  app,
  backend,
  paddler,
  stranger,
}) => {
  await stranger.launches.create({ ...HOME_POINT, name: 'Slipway' });
  const { body: doomed } = await stranger.launches.create({ ...milesAway(6), name: 'Old ford' });
  await backend.query(`update launches set source = 'osm' where name = 'Slipway'`);
  await app.open();
  await app.tab('Launches');
  await expect(page.getByTestId('nearby.summary')).toContainText(OSM_CREDIT.text);
  await paddler.tap('Slipway');
  await expect(page.getByTestId('launch.screen')).toContainText(OSM_CREDIT.text);
  await app.back();
  await expect.poll(() => backend.calls(ROUTES.searchLaunches)[1]?.reply).toBeDefined();

  await stranger.launches.delete(doomed.id);
  await paddler.tap('Old ford');
  await paddler.tap('See other launches');
  await expect(page.getByTestId('nearby.summary')).toContainText('1 launch within');
});

test('with no launches the map stays, and a wider radius is offered', async ({ page, app, paddler, stranger }) => {
  await stranger.launches.create({ ...milesAway(20), name: 'Far ramp' });
  await app.open();
  await app.tab('Launches');
  await expect(paddler.heading('No launches within 10 mi')).toBeVisible();
  await expect(page.getByTestId('map.view')).toBeVisible();
  await paddler.tap('Search within 25 mi');
  await expect(paddler.button('Far ramp')).toBeVisible();

  await app.tab('Hazards');
  await paddler.tap('Search within 25 mi');
  await expect(paddler.heading('No reports within 25 mi')).toBeVisible();
  await expect(paddler.button(/^Search within/)).toHaveCount(0);
});

test('"Conditions here" opens the Paywall for a free user, and the launch\'s own badge for a subscriber', async ({
  page,
  app,
  paddler,
  stranger,
}) => {
  await stranger.launches.create({ lat: 39.87, lon: -86.14, name: 'Broad Ripple ramp' });
  await app.open();
  await app.tab('Launches');
  await paddler.tap('Broad Ripple ramp');
  await paddler.tap('Conditions here');
  await page.getByTestId('paywall.monthly').click();
  await page.getByTestId('checkout.confirm').click();

  const asked = page.waitForRequest(/\/points\/39\.87,-86\.14/);
  await paddler.tap('Conditions here');
  await asked;
  await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
  await expect(page.getByTestId('home.place')).toContainText('Broad Ripple ramp');
  await expect(page.getByTestId('launch.screen')).toHaveCount(0);
});

test('a slow or offline search shows an error with retry, and no old pins', async ({
  page,
  context,
  app,
  backend,
  paddler,
  stranger,
}) => {
  await stranger.launches.create(HOME_POINT);
  await page.clock.install();
  backend.spoil(ROUTES.searchLaunches, 'hang');
  await app.open();
  await app.tab('Launches');
  await expect.poll(() => backend.calls(ROUTES.searchLaunches).length).toBe(1);
  await page.clock.fastForward(10_000);
  await expect(page.getByRole('alert')).toContainText('The server took too long to answer');

  backend.spoil(ROUTES.searchLaunches);
  await paddler.tap('Retry');
  await expect(paddler.button(/^Cedar Street ramp/)).toBeVisible();

  await context.setOffline(true);
  await expect(page.getByRole('alert')).toContainText('No connection');
  await expect(paddler.button(/^Cedar Street ramp/)).toHaveCount(0);
  await context.setOffline(false);
  await expect(paddler.button(/^Cedar Street ramp/)).toBeVisible();
});
