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
  await app.open({ scene: { place: { city: 'Sample', state: 'US', ...place } }, time: time + hoursLater * HOUR_MS });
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
    await expect(page.getByTestId('page.caption')).toHaveText(footer);
    expect(await words()).toEqual([level]);
  });
}

test('Cedar Rapids shows its Tornado Watch, its thunder and the next two days', async ({ page, app, sources }) => {
  await openRecording({ app, sources }, 'cedar-rapids-2024-05-21');
  await expect(page.getByTestId('badge.advisory')).toContainText(['Tornado Watch', 'Flood Watch']);
  await expect(page.getByTestId('advisory.chip')).toContainText(['Flood Watch']);
  await expect(page.getByTestId('badge.window')).toHaveCount(0);
  await expect(page.getByTestId('badge.caution')).toContainText(['Occasional thunderstorms']);
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await inspect(page, 'home-recorded-cedar-rapids');
  await page.getByTestId('weather.card').click();
  await expect(page.getByTestId('forecast.level')).toHaveText(['Red', 'Red', 'Yellow']);
  await expect(page.getByTestId('forecast.reason')).toHaveText(['Gusts 38 mph', 'Gusts 22 mph', 'Flood Watch']);
  await inspect(page, 'forecast-recorded-cedar-rapids');
});

test("Taunton's evening is Green on its grid alone, with a Red tomorrow", async ({ page, app, sources }) => {
  await openRecording({ app, sources }, 'taunton-2026-07-15', { hoursLater: 6, changes: { alerts: { features: [] } } });
  await expectBadge(page, 'Green', 'Wind up to 3 mph');
  await expect(page.getByTestId('tomorrow.card')).toContainText(/Red: Gusts 23\smph.*Green 5:2\d to 11\sam/);
  await expect(page.getByTestId('hours.card')).toHaveCount(0);
  await inspect(page, 'home-recorded-taunton-night');
  await page.getByTestId('tomorrow.card').click();
  await expect(page.getByTestId('day.hour')).toHaveCount(16);
  await inspect(page, 'day-recorded-taunton');
});

test('Taunton at 6 am is Red, and says to go now', async ({ page, app, sources }) => {
  await openRecording({ app, sources }, 'taunton-2026-07-15', {
    hoursLater: 14,
    changes: { alerts: { features: [] } },
  });
  await expectBadge(page, 'Red', 'Gusts 23 mph');
  await expect(page.getByTestId('badge.timing')).toHaveText('Red from noon until 7 pm');
  await expect(page.getByTestId('badge.window')).toHaveText('Green now until 11 am');
  await expect(page.getByTestId('hours.card')).toBeInViewport({ ratio: 1 });
  await inspect(page, 'home-recorded-taunton');
  await page.getByTestId('badge.level').click();
  await inspect(page, 'why-recorded-taunton');
});

test("Tuscaloosa's cold dawn says that cold is why", async ({ page, app, sources }) => {
  await openRecording({ app, sources }, 'tuscaloosa-2024-02-23');
  await page.getByTestId('home.forecast').click();
  await page.getByTestId('forecast.day').last().click();
  await expect(page.getByTestId('day.hour').first()).toHaveAccessibleName(/^6 am: Red, Cold\. Wind \d mph/);
  await inspect(page, 'day-recorded-tuscaloosa');
});

test("Seattle's impossible 200 °C is a missing temperature", async ({ page, app, sources }) => {
  await openRecording({ app, sources }, 'seattle-2026-03-04');
  await expect(page.getByTestId('badge.card')).toContainText('Temperature unavailable');
  await expect(page.getByTestId('weather.card')).toContainText(/6 mph.*Air–/);
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await inspect(page, 'home-recorded-seattle');
});
