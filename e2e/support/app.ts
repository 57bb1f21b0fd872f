import { test as base, expect } from '@playwright/test';
import sirv from 'sirv';

import { listen } from '../../scripts/lib/listen';

export const HOME_POINT = { lat: 39.77, lon: -86.16 };

export const test = base.extend({
  site: [
    async ({}, provide) => {
      const site = await listen(sirv('dist/web', { dev: true }));
      await provide(site);
      await site.close();
    },
    { scope: 'worker' },
  ],

  app: async ({ page, context, site }, provide) => {
    const crashes = [];
    page.on('pageerror', (error) => crashes.push(error.message));
    const moveTo = ({ lat, lon, accuracy = 20 }) => context.setGeolocation({ latitude: lat, longitude: lon, accuracy });
    await provide({
      moveTo,
      /** Opens a fresh install and accepts the safety statement. `at: null` refuses location. */
      async open({ at = HOME_POINT, textScale = 1 } = {}) {
        await context.grantPermissions(at ? ['geolocation'] : []);
        if (at) await moveTo(at);
        const devtools = await context.newCDPSession(page);
        await devtools.send('Page.setFontSizes', { fontSizes: { standard: 16 * textScale } });
        await page.goto(site.url);
        await page.getByRole('button', { name: 'I understand' }).click();
      },
      tab: (name) => page.getByRole('tab', { name }).click(),
      back: () => page.getByRole('button', { name: 'Back' }).click(),
    });
    expect(crashes).toEqual([]);
  },
});

export { expect };
