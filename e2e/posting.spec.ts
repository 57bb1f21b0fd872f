import { readFileSync } from 'node:fs';

import { pathTo, PHOTO_PART, ROUTES } from '@paddling/contract';
import sharp from 'sharp';

import { hasShared, sharedPath } from '../__tests__/support/shared';
import { readCoordinates } from '../src/lib/geo/coordinateText';
import { milesBetween } from '../src/lib/geo/point';
import { HOME_POINT } from './support/app';
import { inspect } from './support/inspect';
import { EMAIL, expect, madeUpPhoto, test } from './support/paddler';

async function photosIn({ headers, body }) {
  const form = await new Response(body, { headers: { 'content-type': headers['content-type'] } }).formData();
  return Promise.all(form.getAll(PHOTO_PART).map(async (file) => Buffer.from(await file.arrayBuffer())));
}

/** The mean difference of two pictures' gray thumbnails, out of 255. */
async function difference(...pictures) {
  const [a, b] = await Promise.all(
    pictures.map((picture) => picture.resize(24, 24, { fit: 'fill' }).greyscale().raw().toBuffer()),
  );
  return a.reduce((sum, value, index) => sum + Math.abs(value - b[index]), 0) / a.length;
}

test.beforeEach(async ({ app, paddler }) => {
  await app.open();
  await app.tab('Launches');
  await paddler.tap('Add launch');
  await paddler.signIn();
});

test('acceptance 8: a launch with photos appears on the map, and deleting it removes them', async ({
  page,
  app,
  backend,
  paddler,
}) => {
  test.skip(!hasShared, 'The recorded photos are not here.');
  const files = ['iphone-4-gps', 'sony-hx5v-gps', 'canon-sx60-rotated'].map((name) =>
    sharedPath(`recordings/photos/${name}.jpg`),
  );
  await paddler.describeLaunch('Broad Ripple ramp');
  await paddler.addPhotos(files);
  await paddler.tap('Save launch');
  await expect(paddler.heading('Broad Ripple ramp')).toBeVisible();
  await expect(page.getByTestId('photo')).toHaveCount(3);

  // The bytes as they left the app, before the server could strip them too.
  const uploaded = await photosIn(backend.calls(ROUTES.createLaunch)[0]);
  expect(uploaded).toHaveLength(3);
  for (const [index, bytes] of uploaded.entries()) {
    const original = readFileSync(files[index]);
    expect((await sharp(original).metadata()).exif).toBeDefined();
    const { format, exif, xmp, iptc, orientation } = await sharp(bytes).metadata();
    expect({ format, exif, xmp, iptc, orientation }).toEqual({ format: 'jpeg' });
    expect(await difference(sharp(bytes), sharp(original).autoOrient())).toBeLessThan(8);
  }
  expect(await sharp(uploaded[2]).metadata()).toMatchObject({ width: 1200, height: 1600 });
  expect(await backend.photoFiles()).toHaveLength(3);

  await app.back();
  await page.getByTestId('map.view').getByRole('button', { name: 'Broad Ripple ramp' }).click();
  await paddler.tap('Delete');
  await paddler.confirm();
  await expect(paddler.heading('No launches within 10 mi')).toBeVisible();
  await expect(paddler.button('Broad Ripple ramp')).toHaveCount(0);
  expect(await backend.photoFiles()).toEqual([]);
});

test('acceptance 9: the 11th post in a day is refused with a limit message', async ({
  page,
  app,
  backend,
  paddler,
}) => {
  const samePerson = await backend.signIn(EMAIL);
  for (let post = 0; post < 10; post++) expect((await samePerson.launches.create()).status).toBe(201);
  await app.back();
  await app.tab('Hazards');
  await paddler.tap('Add hazard');
  await paddler.describeHazard('Sycamore down below the bridge');
  await paddler.tap('Save hazard');
  await expect(page.getByRole('alert')).toContainText('limit of 10 posts in 24 hours');
  await expect(paddler.field('Description')).toHaveValue('Sycamore down below the bridge');
  expect(await backend.query('select id from hazards')).toEqual([]);
});

test('each bad field is named beside it, and so is a save with no connection', async ({
  page,
  context,
  backend,
  paddler,
}) => {
  await paddler.field('Name').fill('No water type');
  await paddler.tap('Save launch');
  await expect(page.getByTestId('form.problem')).toContainText('Not saved yet');
  await expect(paddler.button('Save launch')).toBeInViewport({ ratio: 1 });

  await paddler.field('Coordinates').fill('139.7, -86.1');
  await paddler.field('Name').fill(' a ');
  await paddler.field('Notes').fill('x'.repeat(501));
  await paddler.tap('Save launch');
  await expect(page.getByRole('alert')).toHaveText([
    /Enter latitude, then longitude/,
    'Use at least 3 characters.',
    'Choose a water type.',
    'Use at most 500 characters.',
    /Not saved yet/,
  ]);
  expect(backend.calls(ROUTES.createLaunch)).toEqual([]);

  await paddler.field('Coordinates').fill('47.61, 122.34');
  await paddler.describeLaunch('  Café   landing ');
  await paddler.field('Notes').fill('');
  await paddler.tap('Save launch');
  await expect(page.getByRole('alert')).toHaveText([/outside the US.*minus sign: try 47.61, -122.34/, /Not saved yet/]);
  await expect(paddler.field('Coordinates')).toBeFocused();
  await inspect(page, 'community/launch-form-abroad');

  await paddler.field('Coordinates').fill('39.8° N, 86.2° W');
  await expect(page.getByRole('alert')).toHaveCount(0);
  await context.setOffline(true);
  await paddler.tap('Save launch');
  await expect(page.getByTestId('form.problem')).toContainText('Not saved. No connection');
  await context.setOffline(false);
  await paddler.tap('Save launch');
  await expect(paddler.heading('Café landing')).toBeVisible();
  expect(await backend.query('select lat, lon from launches')).toEqual([{ lat: 39.8, lon: -86.2 }]);
});

test('the pin starts at the phone and can be dragged, after which leaving asks first', async ({
  page,
  app,
  paddler,
}) => {
  await app.back();
  await paddler.tap('Add launch');
  await expect(paddler.field('Coordinates')).toHaveValue('39.77000, -86.16000');
  await page.getByTestId('launches.form').getByTestId('map.view').hover();
  const pin = page.getByRole('img', { name: 'Position' });
  const { x, y, width, height } = await pin.boundingBox();
  await page.mouse.move(x + width / 2, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + 60, y + height / 2 - 40, { steps: 4 });
  await page.mouse.up();
  expect((await pin.boundingBox()).x).toBeCloseTo(x + 60, -1);
  await app.back();
  await paddler.tap('Cancel');
  const dragged = readCoordinates(await paddler.field('Coordinates').inputValue());
  expect(dragged.lat).toBeGreaterThan(HOME_POINT.lat);
  expect(dragged.lon).toBeGreaterThan(HOME_POINT.lon);
  expect(milesBetween(dragged, HOME_POINT)).toBeLessThan(0.2);
  await app.back();
  await paddler.tap('Discard');
  await expect(page.getByTestId('launches.form')).toHaveCount(0);
});

test('a lost reply and a canceled save that arrives late leave one launch, as last saved', async ({
  page,
  backend,
  paddler,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await paddler.describeLaunch('Gravel bar');
  await paddler.addPhotos([await madeUpPhoto()]);
  backend.spoil(ROUTES.createLaunch, 'lose-reply');
  await paddler.tap('Save launch');
  await expect(page.getByRole('alert')).toContainText('This may have been saved. No connection');
  await expect(paddler.button('Save launch')).toBeInViewport({ ratio: 1 });
  await inspect(page, 'community/launch-form-unanswered');
  await paddler.tap('Back');
  await expect(page.getByTestId('confirm.sheet')).toContainText(/may have been saved.*check My Contributions/);
  await paddler.tap('Cancel');
  await expect(paddler.field('Name')).toHaveValue('Gravel bar');

  backend.spoil(ROUTES.createLaunch, 'hang');
  await paddler.field('Name').fill('Gravel bar LEFT');
  await paddler.tap('Save launch');
  await expect(paddler.button('Cancel saving')).toBeInViewport({ ratio: 1 });
  await inspect(page, 'community/launch-form-saving');
  await paddler.tap('Cancel saving');
  await expect(page.getByRole('alert')).toContainText('This may have been saved. You stopped it');
  const { headers, body } = backend.calls(ROUTES.createLaunch).at(-1);

  backend.spoil(ROUTES.createLaunch);
  await paddler.tap('Remove photo 1');
  await paddler.field('Name').fill('Gravel bar RIGHT');
  await paddler.button('Save launch').evaluate((button) => [button.click(), button.click()]);
  await expect(paddler.heading('Gravel bar RIGHT')).toBeVisible();

  // As a proxy that had kept the canceled request would deliver it.
  const late = { body, headers: { authorization: headers.authorization, 'content-type': headers['content-type'] } };
  expect((await backend.guest.send(ROUTES.createLaunch, late)).status).toBe(200);
  expect(await backend.query('select name from launches')).toEqual([{ name: 'Gravel bar RIGHT' }]);
  await expect.poll(backend.photoFiles).toEqual([]);
});

test("an edit from a screen left open keeps another device's work, and the user's", async ({
  page,
  backend,
  paddler,
}) => {
  await paddler.describeLaunch('Mill race');
  await paddler.tap('Save launch');
  await paddler.tap('Edit');
  const [{ id }] = await backend.query('select id from launches');
  const fromTablet = { lat: 39.8, lon: -86.2, name: 'Mill pond', waterType: 'river', notes: 'Gate shuts at dusk' };
  await (await backend.signIn(EMAIL)).launches.edit(id, fromTablet, [(await madeUpPhoto()).buffer]);

  await paddler.field('Name').fill('Mill race east');
  await paddler.tap('Save launch');
  await expect(page.getByRole('alert')).toContainText(/Not saved.*changed elsewhere.*would replace this: “Mill pond”/);
  await expect(paddler.field('Notes')).toHaveValue('Gate shuts at dusk');
  await expect(paddler.field('Coordinates')).toHaveValue('39.80000, -86.20000');
  await inspect(page, 'community/launch-form-conflict');
  await paddler.tap('Back');
  await paddler.tap('Cancel');

  // The first try goes through unanswered, which must not make the second a conflict.
  const edit = { path: pathTo(ROUTES.editLaunch, id) };
  backend.spoil(edit, 'lose-reply');
  await paddler.tap('Save launch');
  await expect(page.getByRole('alert')).toContainText('This may have been saved');
  backend.spoil(edit);
  await paddler.tap('Save launch');
  await expect(page.getByTestId('launch.screen')).toContainText(/Mill race east.*Ramp.*Gate shuts at dusk/s);
  expect(await backend.photoFiles()).toHaveLength(1);
});

test('a session that ends mid-form loses nothing', async ({ page, backend, paddler }) => {
  await paddler.describeLaunch('Long write-up');
  await paddler.addPhotos([await madeUpPhoto()]);
  await backend.query('delete from sessions');
  await paddler.tap('Save launch');
  await expect(page.getByTestId('form.problem')).toContainText('Your session has ended');
  await paddler.tap('Sign in to save');
  await paddler.signIn();
  await expect(paddler.heading('Long write-up')).toBeVisible();
  expect(await backend.photoFiles()).toHaveLength(1);
});

test('four photos are the most, a transparent one turns white, and an edit swaps them', async ({
  page,
  app,
  backend,
  paddler,
}) => {
  await paddler.describeLaunch('Boathouse');
  await paddler.addPhotos([{ name: 'broken.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('not a picture') }]);
  await expect(page.getByRole('alert')).toContainText('A photo could not be read');
  const clear = await sharp({ create: { width: 40, height: 30, channels: 4, background: '#0000' } })
    .png()
    .toBuffer();
  const opaque = await Promise.all(['red', 'green', 'teal', 'gold'].map(madeUpPhoto));
  await paddler.addPhotos([{ name: 'clear.png', mimeType: 'image/png', buffer: clear }, ...opaque]);
  await expect(page.getByRole('alert')).toContainText('no room for all');
  await expect(paddler.button('Add photo')).toHaveCount(0);
  await paddler.tap('Save launch');

  await paddler.tap('Edit');
  const before = await backend.photoFiles();
  const leastBlue = await Promise.all(before.map(async (file) => (await sharp(file).stats()).channels[2].min));
  expect(leastBlue.map((value) => value === 255).sort()).toEqual([false, false, false, true]);
  await paddler.tap('Remove photo 1');
  await paddler.tap('Remove photo 1');
  await paddler.addPhotos([await madeUpPhoto()]);
  await paddler.field('Name').fill('Boathouse dock');
  await paddler.tick('Dock');
  await paddler.tap('Save launch');
  await expect(paddler.heading('Boathouse dock')).toBeVisible();
  await expect(page.getByTestId('photo')).toHaveCount(3);
  expect((await backend.photoFiles()).map((file) => before.includes(file)).sort()).toEqual([false, true, true]);
  await app.back();
  await paddler.choose('List');
  await expect(page.getByTestId('launch.row')).toHaveText([/Boathouse dock.*River · Dock/]);
});
