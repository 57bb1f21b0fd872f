import { RECORDED, replay, repliesOf } from '../__tests__/support/recordings';
import { hasShared } from '../__tests__/support/shared';
import { HOUR_MS } from '../src/lib/time/span';
import { expect, test } from './support/app';
import { expectBadge, watchBadge } from './support/badge';
import { inspect } from './support/inspect';

test.skip(!hasShared, 'The recordings are not beside this clone');

// Every place is far from the phone's own zone.
test.use({ timezoneId: 'Pacific/Guam' });

async function openRecording({ app, sources }, folder, { hoursLater = 0, changes = {} } = {}) {
  const { time, place } = RECORDED[folder];
  const replies = { ...repliesOf(folder), ...changes };
  sources.override = (url) => (url.hostname === 'api.weather.gov' ? replay(replies, url) : undefined);
  await app.open({ scene: { place }, time: time + hoursLater * HOUR_MS });
}

// The raw figures behind these are beside the same cases in __tests__/services/nws/recordings.test.ts.
const AT_RECORDED_TIME = [
  ['tuscaloosa-2024-02-23', 'Red', 'Gusts 21 mph', /^Near Tuscaloosa, AL · Checked 1(:\d\d)? pm$/],
  ['cedar-rapids-2024-05-21', 'Red', 'Gusts 38 mph', /^Near Cedar Rapids, IA · Checked 2(:\d\d)? pm$/],
  ['taunton-2026-07-15', 'Red', 'Gusts 21 mph', /^Near Norton Center, MA · Checked 4(:\d\d)? pm$/],
  ['seattle-2026-03-04', 'Yellow', 'Precipitation 91%', /^Near Seattle, WA · Checked 2(:\d\d)? pm$/],
];

for (const [folder, level, reason, footer] of AT_RECORDED_TIME) {
  test(`${folder} is ${level} at its recorded time, and never anything else`, async ({ page, app, sources }) => {
    const words = await watchBadge(page);
    await openRecording({ app, sources }, folder);
    await expectBadge(page, level, reason);
    await expect(page.getByTestId('badge.footer')).toHaveText(footer);
    expect(await words()).toEqual([level]);
  });
}

test('Cedar Rapids shows its Tornado Watch, its thunder and the next two days', async ({ page, app, sources }) => {
  await openRecording({ app, sources }, 'cedar-rapids-2024-05-21');
  await expect(page.getByTestId('advisory.chip')).toContainText(['Tornado Watch', 'Flood Watch', 'Flood Watch']);
  await expect(page.getByTestId('badge.caution')).toContainText(['Thunderstorms in the forecast']);
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await inspect(page, 'home-recorded-cedar-rapids');
  await page.getByTestId('weather.card').click();
  await expect(page.getByTestId('forecast.level')).toHaveText(['Red', 'Red', 'Yellow']);
  await expect(page.getByTestId('forecast.reason')).toHaveText(['Gusts 38 mph', 'Gusts 22 mph', 'Flood Watch']);
});

test("Taunton's evening is Green on its grid alone, with a Red tomorrow", async ({ page, app, sources }) => {
  await openRecording({ app, sources }, 'taunton-2026-07-15', { hoursLater: 6, changes: { alerts: { features: [] } } });
  await expectBadge(page, 'Green', 'Wind up to 3 mph');
  await expect(page.getByTestId('hours.tomorrow')).toHaveText('Tomorrow: Red. Gusts 23 mph');
});

test("Seattle's impossible 200 °C is a missing temperature", async ({ page, app, sources }) => {
  await openRecording({ app, sources }, 'seattle-2026-03-04');
  await expect(page.getByTestId('badge.card')).toContainText('Temperature unavailable');
  await expect(page.getByTestId('weather.card')).toContainText(/Wind6mph.*Air[–—]/);
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await inspect(page, 'home-recorded-seattle');
});
