import { pathTo, ROUTES } from '@paddling/contract';

import { HOME_POINT } from './support/app';
import { inspect } from './support/inspect';
import { expect, madeUpPhoto, milesAway, test } from './support/paddler';

test('a report shows its type, age and "unverified", and is confirmed once a day', async ({
  page,
  app,
  backend,
  paddler,
  stranger,
}) => {
  await stranger.hazards.create({ ...milesAway(3), type: 'dam', description: `Low head${'\n.'.repeat(200)}` });
  await backend.query(`update hazards set created_at = now() - interval '3 days 1 hour'`);
  await app.open();
  await app.tab('Hazards');
  await expect(page.getByText('A missing hazard marker does not mean an area is safe')).toBeVisible();
  await expect(paddler.button('Dam · Unverified · Reported 3 days ago')).toHaveText('Dam3 days ago');
  await paddler.choose('List');
  expect((await page.getByTestId('hazard.row').boundingBox()).height).toBeLessThan(130);
  await paddler.tap(/^Dam · 3 mi/);

  // A guest who backs out of signing in confirms nothing, then or later.
  await paddler.tap('Still there');
  await paddler.field('Email').waitFor();
  await app.back();
  await paddler.tap('Flag this report');
  await paddler.signIn();
  await paddler.choose('No longer there');
  await paddler.tap('Send report');
  await expect(page.getByTestId('toast')).toContainText('A moderator will see');
  expect(await backend.query('select reason, confirmations from flags, hazards')).toEqual([
    { reason: 'gone', confirmations: 0 },
  ]);

  await paddler.tap('Still there');
  await expect(page.getByTestId('hazard.screen')).toContainText('Confirmed just now');
  await paddler.tap('Still there');
  await expect(page.getByTestId('toast')).toContainText('already confirmed');
  await app.back();
  await expect(page.getByTestId('hazard.row')).toContainText('Confirmed just now');
});

test('a hazard is added with a photo, edited and deleted', async ({ page, app, backend, paddler }) => {
  await app.open();
  await app.tab('Hazards');
  await expect(page.getByText('There may be hazards that nobody has reported.')).toBeVisible();
  await paddler.tap('Add hazard');
  await paddler.signIn();
  await paddler.describeHazard('Tree across the left channel');
  await paddler.addPhotos(await madeUpPhoto());
  await paddler.tap('Save hazard');
  await expect(paddler.heading('Strainer')).toBeVisible();
  expect(await backend.query('select lat, lon from hazards')).toEqual([HOME_POINT]);

  await paddler.tap('Edit');
  expect(await backend.photoFiles()).toHaveLength(1);
  await paddler.choose('Dam');
  await paddler.tap('Remove photo 1');
  await paddler.tap('Save hazard');
  await expect(paddler.heading('Dam')).toBeVisible();
  expect(await backend.photoFiles()).toEqual([]);

  await paddler.tap('Delete');
  await paddler.confirm();
  await expect(paddler.heading('No reports within 10 mi')).toBeVisible();
});

test('an open report follows the server: edited, out of reach, then hidden', async ({
  page,
  app,
  backend,
  paddler,
  stranger,
}) => {
  const { id } = (await stranger.hazards.create(milesAway(100 / 5280))).body;
  const getHazard = { path: pathTo(ROUTES.getHazard, id) };
  await app.open();
  await app.tab('Hazards');
  await paddler.choose('List');
  await expect(page.getByTestId('hazard.row')).toContainText('Strainer · 100 ft');
  await stranger.hazards.edit(id, { ...HOME_POINT, type: 'dam' });
  await paddler.tap(/^Strainer/);
  await expect(paddler.heading('Dam')).toBeVisible();

  backend.spoil(getHazard, 'drop');
  await paddler.tap('Refresh');
  await expect(page.getByRole('alert')).toContainText('This may have changed or been removed. No connection');
  await expect(paddler.heading('Dam')).toBeVisible();
  await inspect(page, 'community/hazard-out-of-date');

  backend.spoil(getHazard);
  await backend.query('update hazards set hidden = true');
  await paddler.tap('Retry');
  await expect(page.getByTestId('hazard.screen')).toContainText(/no longer listed.*may still be there/);
  await inspect(page, 'community/hazard-gone');
  await paddler.tap('See other reports');
  await expect(paddler.heading('No reports within 10 mi')).toBeVisible();

  await stranger.hazards.create(HOME_POINT);
  await paddler.tap('Refresh');
  await expect(page.getByTestId('hazard.row')).toHaveCount(1);
});

test('with location refused there is no search, and a position can still be typed', async ({
  page,
  app,
  backend,
  paddler,
}) => {
  await app.open({ at: null });
  await app.tab('Hazards');
  await expect(paddler.heading('Location permission is off')).toBeVisible();
  expect(backend.calls()).toEqual([]);
  await paddler.tap('Add hazard');
  await paddler.signIn();
  await paddler.describeHazard('Seen on last weekend’s trip');
  await paddler.tap('Save hazard');
  await expect(page.getByText('Enter latitude, then longitude')).toBeVisible();
  await paddler.field('Coordinates').fill('44.9 -93.2');
  await paddler.field('Coordinates').blur();
  await expect(page.getByRole('img', { name: 'Position' })).toBeVisible();
  await paddler.tap('Save hazard');
  await expect(paddler.heading('Strainer')).toBeVisible();
});
