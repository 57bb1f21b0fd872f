import { RECORDED, replay, repliesOf } from '../__tests__/support/recordings';
import { hasShared } from '../__tests__/support/shared';
import { HOUR_MS } from '../src/lib/time/span';
import { expect, test } from './support/app';
import { expectBadge, watchBadge } from './support/badge';
import { inspect } from './support/inspect';

test.skip(!hasShared, 'The recordings are not beside this clone');

// Every place is far from the phone's own zone.
test.use({ timezoneId: 'Pacific/Guam' });

async function openRecording({ app, sources }, folder, { hoursLater = 0, changes = {}, gauge, textScale } = {}) {
  const { time, place } = RECORDED[folder];
  const replies = { ...repliesOf(folder), ...changes };
  sources.override = (url) => (url.hostname === 'api.weather.gov' ? replay(replies, url) : undefined);
  const now = time + hoursLater * HOUR_MS;
  // A grid's later days are read as if it had just been issued.
  if (hoursLater > 16) replies.grid.properties.updateTime = new Date(now - HOUR_MS).toISOString();
  await app.open({ scene: { place: { city: 'Sample', state: 'US', ...place }, gauge }, time: now, textScale });
}

// The raw figures behind these are beside the same cases in __tests__/services/nws/recordings.test.ts.
const AT_RECORDED_TIME = [
  ['tuscaloosa-2024-02-23', 'Red', 'Gusts 21 mph', /^Near Tuscaloosa, AL · Checked 1(:\d\d)?\spm$/],
  ['cedar-rapids-2024-05-21', 'Red', 'Gusts 38 mph', /^Near Cedar Rapids, IA · Checked 2(:\d\d)?\spm$/],
  ['taunton-2026-07-15', 'Red', 'Gusts 21 mph', /^Near Norton Center, MA · Checked 4(:\d\d)?\spm$/],
  ['seattle-2026-03-04', 'Yellow', 'Precipitation 91%', /^Near Seattle, WA · Checked 2(:\d\d)?\spm$/],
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
  await expect(page.getByTestId('tomorrow.card')).toContainText(/Red: Gusts 23\smph.*Green 5:2\d\sto\s11\sam/);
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

/** How many lines a word of some text is drawn on. */
const lineCountOf = (text, word) =>
  text.evaluate(({ firstChild }, word) => {
    const [range, start] = [new Range(), firstChild.data.indexOf(word)];
    range.setStart(firstChild, start);
    range.setEnd(firstChild, start + word.length);
    return range.getClientRects().length;
  }, word);

const NO_ALERTS = { alerts: { features: [] } };
const COLD_AND_UP = { tempC: 9, upFt: 3, trend: 'rising' };

for (const [name, size, textScale] of [
  ['small', { width: 320, height: 568 }, 1],
  ['large-text', { width: 390, height: 844 }, 2],
]) {
  test(`Cedar Rapids before dawn is Green with four cautions, and the gravest is in view: ${name}`, async ({
    page,
    app,
    sources,
  }) => {
    await page.setViewportSize(size);
    await openRecording({ app, sources }, 'cedar-rapids-2024-05-21', {
      hoursLater: 86,
      changes: NO_ALERTS,
      gauge: COLD_AND_UP,
      textScale,
    });
    await expect(page.getByTestId('badge.count')).toHaveText('4 cautions');
    await expect(page.getByTestId('badge.caution')).toContainText(['thunderstorms', 'River up', 'Water 48°F', 'Dark']);
    await expect(page.getByTestId('badge.caution').first()).toBeInViewport({ ratio: 1 });
    expect(await lineCountOf(page.getByTestId('badge.caution').first(), 'thunderstorms')).toBe(1);
    await inspect(page, `home-recorded-four-cautions-${name}`);
  });
}
