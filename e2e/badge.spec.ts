import { RAMP, SCENARIOS } from '../fixtures/scenarios';
import { expect, test } from './support/app';
import { expectBadge, MORNING } from './support/badge';
import { inspect } from './support/inspect';

test('a calm day is Green, with the weather, the sun and the line to verify', async ({ page, app }) => {
  await page.setViewportSize({ width: 390, height: 1500 });
  await app.open({ scene: SCENARIOS.calm, time: MORNING });
  await expectBadge(page, 'Green', 'Wind up to 6 mph');
  await expect(page.getByTestId('badge.timing')).toHaveText('Rest of today');
  // The phone is in New York; every time is Seattle's.
  await expect(page.getByTestId('badge.footer')).toHaveText('Near Seattle, WA · Checked 9:10 am');
  await expect(page.getByTestId('weather.card')).toContainText(
    /Wind6mph.*Gusts9mph.*FromSW.*Air68°F.*UV\destimate.*Overcast/,
  );
  await expect(page.getByTestId('weather.measured')).toHaveText(
    'Measured: wind 5 mphSample Airport, 3 mi away, 20 min ago',
  );
  await expect(page.getByTestId('sun.golden')).toHaveText(
    /^Golden hour: 5:3\d am to 6:3\d am, and 7:3\d pm to 8:3\d pm$/,
  );
  await expect(page.getByTestId('sun.left')).toHaveText(/^Daylight remaining: 11 h 2\d min$/);
  await expect(page.getByTestId('home.verify')).toContainText('National Weather Service and the Coast Guard');
  await expect(page.getByTestId('sample.mark')).toHaveCount(0);
  await inspect(page, 'home-green');
});

test('acceptance 2: a 22 mph gust is Red, with the reason "Gusts 22 mph"', async ({ page, app }) => {
  await app.open({ scene: SCENARIOS.gust });
  await expectBadge(page, 'Red', 'Gusts 22 mph');
  await inspect(page, 'home-red');
});

test('a calm morning before a windy afternoon is Red, and says when and why', async ({ page, app }) => {
  const weather = (ahead) => (ahead >= 4 ? { windMph: 14, gustMph: 25 } : {});
  await app.open({ scene: { ...RAMP, weather }, time: MORNING });
  await expectBadge(page, 'Red', 'Gusts 25 mph');
  await expect(page.getByTestId('badge.timing')).toHaveText('From 1 pm');
  await expect(page.getByTestId('hours.better')).toHaveText('Green until 1 pm');
  await expect(page.getByTestId('hours.cell')).toHaveCount(12);
  await expect(page.getByRole('img', { name: '1 pm: Red. Wind 14 mph, gusts 25 mph' })).toBeVisible();
  await inspect(page, 'home-windy-afternoon');

  await page.getByRole('button', { name: 'Red: Gusts 25 mph; From 1 pm; Near Seattle, WA · Checked 9:10 am.' }).click();
  await expect(page.getByTestId('why.gust')).toContainText(
    'Gusts: 25 mphRed · From 1 pmYellow from 15 mph, Red from 20 mph. National Weather Service forecast',
  );
  await expect(page.getByTestId('why.wind')).toContainText('Sustained wind: 14 mphYellow · From 1 pm');
  await expect(page.getByTestId('why.air')).toContainText('Yellow at 54°F or less, Red under 40°F');
  await expect(page.getByTestId('why.sheet')).toContainText('Waves, current, river level');
  await inspect(page, 'why');
  await page.getByRole('button', { name: 'Close' }).click();
  await expect(page.getByTestId('why.sheet')).toHaveCount(0);
});

test('a Small Craft Advisory beside a ramp is Red, and its chip opens the whole text', async ({ page, app }) => {
  await app.open({ scene: SCENARIOS['small-craft'], time: MORNING });
  await expectBadge(page, 'Red', 'Small Craft Advisory');
  await expect(page.getByTestId('advisory.chip')).toContainText('Puget Sound and Hood Canal');
  await inspect(page, 'home-small-craft');

  await page.getByTestId('advisory.chip').click();
  await expect(page.getByTestId('advisory.severity')).toHaveText('Minor');
  await expect(page.getByTestId('advisory.starts')).toHaveText('Today, 8 am');
  await expect(page.getByTestId('advisory.ends')).toHaveText('Tomorrow, 3 pm');
  await expect(page.getByTestId('advisory.text')).toContainText(
    /wrapped at a fixed width.*Nowhere real.*real advisories/s,
  );
  await inspect(page, 'advisory');
});

test('measured wind raises the present hour, and names its station', async ({ page, app }) => {
  await app.open({ scene: { ...RAMP, station: { windMph: 9, gustMph: 25, minutesOld: 40 } }, time: MORNING });
  await expectBadge(page, 'Red', 'Gusts 25 mph');
  await expect(page.getByTestId('badge.timing')).toHaveText('Now until 10 am');
  await page.getByTestId('badge.level').click();
  await expect(page.getByTestId('why.gust')).toContainText('Measured at Sample Airport');
});

test('after sunset it warns of the dark and gives tomorrow', async ({ page, app }) => {
  const weather = (ahead) => (ahead > 6 ? { windMph: 12 } : {});
  await app.open({ scene: { ...RAMP, weather }, time: '2027-05-13T04:10:00Z' });
  await expectBadge(page, 'Green', 'Wind up to 6 mph');
  await expect(page.getByTestId('badge.caution')).toHaveText('It is dark: you need a white light');
  await expect(page.getByTestId('hours.tomorrow')).toHaveText('Tomorrow: Yellow. Wind 12 mph');
  await inspect(page, 'home-night');
});

test('polar night has words in place of sun times', async ({ page, app }) => {
  const place = { lat: 71.29, lon: -156.79, city: 'Utqiagvik', state: 'AK', zone: 'America/Anchorage' };
  await app.open({ scene: { place, weather: () => ({ tempF: -12 }) }, time: '2027-01-06T21:00:00Z' });
  await expectBadge(page, 'Red', 'Air −12°F');
  await expect(page.getByTestId('sun.card')).toContainText(/The sun does not rise today.*Daylight remaining: 0 min/);
  await expect(page.getByTestId('sun.golden')).toHaveCount(0);
  await page.getByTestId('sun.card').scrollIntoViewIfNeeded();
  await inspect(page, 'home-polar-night');
});

test('Forecast agrees with Home on today', async ({ page, app }) => {
  const weather = (ahead) => [{ windMph: 12 }, {}, { gustMph: 30, tempF: 50 }][Math.floor((ahead + 9) / 24)];
  await app.open({ scene: { ...RAMP, weather }, time: MORNING });
  await expectBadge(page, 'Yellow', 'Wind 12 mph');
  await inspect(page, 'home-yellow');
  await page.getByTestId('weather.card').click();
  await expect(page.getByTestId('forecast.level')).toHaveText(['Yellow', 'Green', 'Red']);
  await expect(page.getByTestId('forecast.reason')).toHaveText(['Wind 12 mph', 'Wind up to 6 mph', 'Gusts 30 mph']);
  await expect(page.getByTestId('forecast.day').last()).toContainText(/Fri, May 14.*Precip.10%High50°FLow50°F/);
  await inspect(page, 'forecast');
});
