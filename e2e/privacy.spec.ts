import { ROUTES } from '@paddling/contract';

import { RAMP, SCENARIOS } from '../fixtures/scenarios';
import { expect, test } from './support/backend';
import { expectBadge, MORNING } from './support/badge';
import { SOURCE_HOSTS } from './support/sources';

test("a free user's visit reaches no host but the sources, and leaves no trace of the place", async ({
  page,
  context,
  site,
  app,
  backend,
}) => {
  const requests = [];
  const said = [];
  context.on('request', (request) => requests.push(request));
  page.on('console', (message) => said.push(message.text()));
  const origins = () => [...new Set(requests.map((request) => new URL(request.url()).origin))].sort();

  // An odd position, which no public listing holds.
  await app.open({ scene: SCENARIOS['small-craft'], at: { lat: 47.60371, lon: -122.33149 }, time: MORNING });
  await expectBadge(page, 'Red', 'Small Craft Advisory');
  await expect(page.getByTestId('tides.row')).toHaveCount(2);
  await page.getByTestId('badge.level').click();
  await page.getByRole('button', { name: 'Close' }).click();
  for (const card of ['badge.advisory', 'hours.card', 'weather.card', 'tides.card']) {
    await page.getByTestId(card).click();
    await app.back();
  }
  await page.getByTestId('home.refresh').click();
  await app.tab('Rules');
  await expect(page.getByText('Washington rules')).toBeVisible();
  await app.tab('Settings');
  expect(origins()).toEqual([site.url, ...SOURCE_HOSTS.map((host) => `https://${host}`)].sort());

  // The backend hears of the user only on its own tabs, and then only a rounded position.
  await app.tab('Launches');
  await expect(page.getByText(/No launches/)).toBeVisible();
  const searches = backend.calls(ROUTES.searchLaunches).map(({ body }) => JSON.parse(body));
  expect(searches).toEqual([{ lat: 47.6, lon: -122.33, radiusMi: 10 }]);

  await page.waitForFunction(() => localStorage.getItem('rulesState')?.includes('WA'));
  const { cookies, origins: stored } = await context.storageState({ indexedDB: true });
  const { tideStations, thermometerStations, ...rest } = Object.fromEntries(
    stored[0].localStorage.map(({ name, value }) => [name.split(' ')[0], JSON.parse(value).value]),
  );
  expect(rest).toEqual({
    preferences: { acceptedSafety: true, units: { system: 'us', windInKnots: false } },
    rulesState: { last: 'WA', picks: { phone: null, searched: null } },
  });
  expect(Object.keys(tideStations).sort()).toEqual(['loadedAt', 'stations']);
  expect(JSON.stringify([tideStations, thermometerStations])).not.toMatch(/47\.6037|122\.331[45]|miles/);
  expect([cookies, stored.length, stored[0].indexedDB]).toEqual([[], 1, []]);
  expect(await page.evaluate(async () => [sessionStorage.length, await caches.keys(), location.href])).toEqual([
    0,
    [],
    `${site.url}/`,
  ]);
  expect(said.join('\n')).not.toMatch(new RegExp(`47\\.6|122\\.3|${RAMP.place.city}|mph|Small Craft`));
});
