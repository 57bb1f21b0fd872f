import { test as base, expect } from '@playwright/test';
import sirv from 'sirv';

import { INLAND } from '../../fixtures/scenarios';
import { listen } from '../../scripts/lib/listen';
import { interceptSources } from './sources';

export const HOME_POINT = { lat: INLAND.place.lat, lon: INLAND.place.lon };

export const test = base.extend({
  site: [
    async ({}, provide) => {
      const site = await listen(sirv('dist/web', { dev: true }));
      await provide(site);
      await site.close();
    },
    { scope: 'worker' },
  ],

  sources: async ({ context }, provide) => provide(await interceptSources(context)),

  app: async ({ page, context, site, sources }, provide) => {
    const crashes = [];
    page.on('pageerror', (error) => crashes.push(error.message));
    const moveTo = ({ lat, lon, accuracy = 20 }) => context.setGeolocation({ latitude: lat, longitude: lon, accuracy });
    const setOffline = (isOffline) => {
      sources.override = isOffline ? () => 'abort' : undefined;
      return context.setOffline(isOffline);
    };
    await provide({
      moveTo,
      setOffline,
      /** Starts the app again with no connection. A phone has its code on board, so the page is served by hand. */
      async reopenOffline() {
        await context.route(`${site.url}/**`, async (route) => route.fulfill({ response: await route.fetch() }));
        await setOffline(true);
        await page.reload();
        // Chromium forgets that it is offline when a page loads.
        await context.setOffline(false);
        await context.setOffline(true);
      },
      /** Opens a fresh install and accepts the safety statement. `at: null` refuses location; `time` sets the clock. */
      async open({ scene = sources.scene, at = scene.place, time = undefined, textScale = 1 } = {}) {
        sources.scene = scene;
        if (time !== undefined) {
          sources.now = new Date(time).getTime();
          await context.clock.install({ time: sources.now });
        }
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
