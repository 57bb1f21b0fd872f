import { AMENITIES } from '@paddling/contract';

import { inspect } from './support/inspect';
import { EMAIL, madeUpPhoto, milesAway, test } from './support/paddler';

const LONG_NAME = 'Wapahani Nature Preserve canoe and kayak access, north bank';
const PHONES = [
  { name: '320', viewport: { width: 320, height: 568 }, textScale: 1 },
  { name: '320-large', viewport: { width: 320, height: 568 }, textScale: 2 },
  // What fits the small phone fits this one, so it runs only for its pictures.
  ...(process.env.SCREENSHOTS === '1' ? [{ name: '390', viewport: { width: 390, height: 844 }, textScale: 1 }] : []),
];

for (const { name, viewport, textScale } of PHONES) {
  test.describe(`on a ${name} phone`, () => {
    test.use({ viewport });
    test.slow();
    const looker = (page) => async (state, shown) => {
      await shown.scrollIntoViewIfNeeded();
      await inspect(page, `community/${name}/${state}`);
    };

    test('the browsing screens fit and pass axe', async ({ page, context, app, paddler, stranger }) => {
      const look = looker(page);
      await app.open({ textScale });
      await app.tab('Launches');
      await look('launches-empty', paddler.heading('No launches within 10 mi'));
      await app.tab('Hazards');
      await look('hazards-empty', paddler.heading('No reports within 10 mi'));

      const { buffer } = await madeUpPhoto();
      await stranger.launches.create(
        { ...milesAway(2), name: LONG_NAME, amenities: AMENITIES, notes: 'Gate shuts at dusk.' },
        [buffer],
      );
      await stranger.launches.create(milesAway(8, 320));
      await stranger.hazards.create({ ...milesAway(2.5), type: 'current' }, [buffer]);
      await stranger.hazards.create({
        ...milesAway(7, 200),
        type: 'dam',
        description: 'Low-head dam. Portage river left.',
      });
      await app.tab('Launches');
      await look('launches-map', paddler.button(LONG_NAME));
      await paddler.tap('10 mi');
      await look('launches-options', paddler.heading('Search options'));
      await paddler.tap('Show results');
      await paddler.choose('List');
      await look('launches-list', paddler.button(/^Wapahani/));
      await paddler.tap(/^Wapahani/);
      await look('launch-top', paddler.heading(LONG_NAME));
      await look('launch-end', paddler.button('Report issue'));
      await app.back();

      await app.tab('Hazards');
      await look('hazards-map', paddler.button(/^Dam/));
      await paddler.choose('List');
      await look('hazards-list', paddler.button(/^Dangerous/));
      await paddler.tap(/^Dangerous/);
      await look('hazard', paddler.heading('Dangerous current'));
      await app.back();
      await context.setOffline(true);
      await look('hazards-offline', paddler.button('Retry'));
      await app.tab('Launches');
      await look('launches-offline', paddler.button('Retry'));
    });

    test('the posting screens fit and pass axe', async ({ page, context, app, backend, paddler, stranger }) => {
      const look = looker(page);
      await stranger.hazards.create(milesAway(0.5));
      await app.open({ textScale });
      await app.tab('Launches');
      await paddler.tap(/^Sign in/);
      await look('sign-in', paddler.field('Email'));
      await paddler.field('Email').fill(EMAIL);
      await paddler.tap('Email me a code');
      await look('sign-in-code', paddler.field('Code'));
      await paddler.field('Code').fill(backend.codeFor(EMAIL));
      await paddler.tap('Sign in');
      await look('contributions-empty', paddler.heading('Nothing added yet'));

      await paddler.tap('Add hazard');
      await paddler.tap('Save hazard');
      await look('hazard-form-errors', page.getByTestId('form.problem'));
      await app.back();
      await paddler.tap('Add launch');
      await look('launch-form', page.getByRole('img', { name: 'Position' }));
      await paddler.describeLaunch('Mill race');
      await paddler.addPhotos(await Promise.all(['teal', 'olive', 'gray'].map(madeUpPhoto)));
      await context.setOffline(true);
      await paddler.tap('Save launch');
      await look('launch-form-offline', page.getByTestId('form.problem'));
      await context.setOffline(false);
      await paddler.tap('Save launch');
      await paddler.tap(/^Strainer/);
      await paddler.tap('Flag this report');
      await look('flag', paddler.button('Send report'));
      await paddler.tap('Close');
      await app.back();
      await app.back();
      await look('contributions', paddler.button(/^Mill race/));
      await paddler.tap(/^Delete account/);
      await look('delete-account', page.getByTestId('confirm.yes'));
    });
  });
}
