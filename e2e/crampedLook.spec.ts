import { LAUNCH_NAME_MAX, LAUNCH_NOTES_MAX, ROUTES } from '@paddling/contract';

import { RAMP } from '../fixtures/scenarios';
import { HOME_POINT } from './support/app';
import { expectBadge, MORNING } from './support/badge';
import { inspect } from './support/inspect';
import { expect, test } from './support/paddler';
import { searchFor, subscribe } from './support/subscriber';

const LONG_EMAIL = 'alexandria.featherstonehaugh@paddlers.example.com';

test.use({ viewport: { width: 320, height: 568 } });

for (const textScale of [1, 2]) {
  test.describe(`on a small phone at ${textScale}× text`, () => {
    test.slow();
    const looker = (page) => async (state, shown) => {
      await shown.scrollIntoViewIfNeeded();
      await inspect(page, `cramped/${state}-${textScale}x`);
    };

    test('metric readings, a long place name and the states with no data fit', async ({ page, app, paddler }) => {
      const look = looker(page);
      await app.open({ scene: { ...RAMP, weather: () => ({ windMph: 12 }) }, time: MORNING, textScale });
      await app.tab('Settings');
      await paddler.choose('Metric');
      await app.tab('Home');
      await expectBadge(page, 'Yellow', 'Wind 19 km/h');
      await look('home-metric', page.getByTestId('badge.level'));
      await page.getByTestId('weather.card').click();
      await look('forecast-locked', page.getByTestId('forecast.locked'));
      await app.setOffline(true);
      await look('forecast-offline', paddler.button('Retry'));
      await app.back();
      await look('home-offline', paddler.button('Retry'));
      await app.setOffline(false);
      await subscribe(page);
      await searchFor(page, '98043', 'Mountlake Terrace');
      await expect(page.getByTestId('page.caption')).toContainText('Mountlake Terrace');
      await look('home-place', page.getByTestId('home.place'));
      await app.tab('Launches');
      await look('launches-place', paddler.heading(/^No launches within 16.1 km of Mountlake/));

      await page.evaluate(() => localStorage.clear());
      await page.reload();
      await look('onboarding', paddler.heading('Paddling Conditions'));
    });

    test('the longest names, and posts that failed or have gone, fit', async ({ page, app, backend, paddler }) => {
      const look = looker(page);
      const name = 'W'.repeat(LAUNCH_NAME_MAX);
      const notes = 'https://parks.example.com/'.padEnd(LAUNCH_NOTES_MAX, 'x');
      const owner = await backend.signIn(LONG_EMAIL);
      const { body: launch } = await owner.launches.create({ ...HOME_POINT, name, notes });
      await app.open({ textScale });
      await app.tab('Settings');
      await paddler.tap(/^Sign in/);
      backend.spoil(ROUTES.contributions, 'drop');
      await paddler.signIn(LONG_EMAIL);
      await look('contributions-error', paddler.button('Retry'));
      backend.spoil(ROUTES.contributions);
      await paddler.tap('Retry');
      await look('contributions-long', paddler.button(/^WWW/));
      await paddler.tap(/^WWW/);
      await look('launch-long', paddler.heading(name));
      await paddler.tap('Edit');
      await paddler.field('Name').fill('Mill race');
      await look('launch-form-long', paddler.field('Coordinates'));
      await app.back();
      await look('discard', paddler.heading('Discard your changes?'));
      await paddler.confirm();
      await app.back();
      await app.back();
      await look('settings-signed-in', paddler.button(/^Sign out/));

      await app.tab('Launches');
      await paddler.button(name).waitFor();
      await owner.launches.delete(launch.id);
      await paddler.tap(name);
      await look('launch-gone', paddler.heading('This launch is no longer listed'));
    });
  });
}
