import { ROUTES } from '@paddling/contract';

import { MINUTE_MS } from '../src/lib/time/span';
import { expect, madeUpPhoto, openOwnPosts, test } from './support/paddler';

/** Taps a control twice, or `spot` if given, with the clock stopped, so that it is a double tap on any machine. */
async function doubleTap(page, control, spot) {
  await control.hover();
  const { x, y, width, height } = spot ?? (await control.boundingBox());
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + MINUTE_MS);
  await page.mouse.click(x + width / 2, y + height / 2);
  await page.mouse.click(x + width / 2 + 10, y + height / 2);
  await page.clock.resume();
}

test('the second half of a double tap presses nothing that the first put under the finger', async ({
  page,
  app,
  backend,
  paddler,
}) => {
  await page.clock.install();
  await openOwnPosts({ app, backend, paddler });

  await test.step('a sheet that opens', async () => {
    await doubleTap(page, paddler.button(/^Delete account/));
    await expect(page.getByTestId('confirm.sheet')).toBeVisible();
    await paddler.tap('Cancel');
    expect(backend.calls(ROUTES.deleteAccount)).toEqual([]);
  });

  await test.step('a sheet that closes', async () => {
    const row = await paddler.button(/^Mill race/).boundingBox();
    await paddler.tap(/^Delete account/);
    await doubleTap(page, paddler.button('Cancel'), row);
    await paddler.button(/^Mill race/).hover();
    await expect(page.getByTestId('launch.screen')).toHaveCount(0);
  });

  await test.step("a new screen, with the form's map under the finger", async () => {
    await doubleTap(page, paddler.button(/^Mill race/));
    await doubleTap(page, paddler.button('Edit'));
    await paddler.choose('Bay');
    await expect(paddler.field('Coordinates')).toHaveValue('39.77000, -86.16000');
  });

  await test.step('a photo that takes the place of the one removed', async () => {
    await paddler.addPhotos(await Promise.all(['red', 'green', 'blue'].map(madeUpPhoto)));
    await expect(page.getByTestId('photo')).toHaveCount(3);
    await doubleTap(page, paddler.button('Remove photo 1'));
    await paddler.tap('Save launch');
    await expect(page.getByTestId('launch.screen').getByTestId('photo')).toHaveCount(2);
  });
});
