import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json';

import { RAMP, SCENARIOS } from '../fixtures/scenarios';
import { expect, test } from './support/app';
import { expectBadge, MORNING } from './support/badge';
import { inspect, screenshot } from './support/inspect';
import { expectSaved, subscribe } from './support/subscriber';

const [TICK, BOLT] = ['check-circle', 'flash'].map((name) => String.fromCodePoint(glyphs[name]));

test('a calm day is Green, with the weather, the sun and the line to verify', async ({ page, app }) => {
  await page.setViewportSize({ width: 390, height: 1500 });
  await app.open({ scene: SCENARIOS.calm, time: MORNING });
  await expectBadge(page, 'Green', 'Wind up to 6 mph');
  await expect(page.getByTestId('badge.timing')).toHaveText('Rest of today');
  // The phone is in New York; every time is Seattle's.
  await expect(page.getByTestId('page.caption')).toHaveText('Near Seattle, WA · Checked 9:10 am');
  await expect(page.getByTestId('weather.wind')).toContainText('6 mphFrom SWGusts 9');
  await expect(page.getByTestId('weather.air')).toContainText(/68 °FOvercastUV \d \(est\.\)/);
  await expect(page.getByTestId('weather.water')).toContainText(/65 °F2 mi awayWaves 1 ft/);
  await expect(page.getByTestId('weather.measured')).toContainText(
    'Measured: wind 5 mphSample Airport, 3 mi away, 20 min ago',
  );
  await expect(page.getByTestId('sun.golden')).toHaveText('Golden hour: 5:36 to 6:36 am, and 7:36 to 8:36 pm');
  await expect(page.getByTestId('sun.left')).toHaveText(/^Daylight remaining: 11 h 2\d min$/);
  await expect(page.getByTestId('home.verify')).toContainText(
    /^Wear a life jacket.*Weather Service and the Coast Guard/,
  );
  await expect(page.getByTestId('badge.card')).toContainText(TICK);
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
  await expect(page.getByTestId('badge.timing')).toHaveText('Red from 1 pm');
  await expect(page.getByTestId('badge.window')).toHaveText('Green now until 1 pm');
  await expect(page.getByTestId('badge.ashore')).toHaveText('Be ashore by 1 pm');
  await expect(page.getByTestId('hours.bar.green')).toHaveCount(4);
  await expect(page.getByTestId('hours.bar.red')).toHaveCount(8);
  await expect(page.getByTestId('hours.card')).toBeInViewport({ ratio: 1 });
  await expect(page.getByTestId('hours.card')).toHaveAccessibleName(
    'Hours: Green now until 1 pm; Red from 1 pm. Wind up to 14 mph, gusts up to 25 mph.',
  );
  await inspect(page, 'home-windy-afternoon');

  await page.getByTestId('hours.card').click();
  await expect(page.getByTestId('day.window')).toHaveText('Green now until 1 pm');
  await expect(page.getByTestId('day.hour')).toHaveCount(12);
  await expect(page.getByTestId('day.hour').nth(4)).toHaveAccessibleName(
    '1 pm: Red, Gusts. Wind 14 mph from the SW, gusts 25 mph, air 68°F, rain 10%',
  );
  await inspect(page, 'day');
  await app.back();

  await page.getByRole('button', { name: 'Red: Gusts 25 mph; Red from 1 pm.' }).click();
  await expect(page.getByTestId('why.key')).toHaveCount(3);
  await expect(page.getByTestId('why.fired')).toContainText([
    'Gusts 25 mphPast the Red limit from 1 pmYellow from 15 mph, Red from 20 mph.',
    'Wind 14 mphPast the Yellow limit from 1 pm',
  ]);
  await expect(page.getByTestId('why.passed')).toContainText('No advisories · Air 68°F');
  await expect(page.getByTestId('why.unchecked').last()).toHaveText('Currents');
  await inspect(page, 'why');
  await page.getByRole('button', { name: 'Close' }).click();
  await expect(page.getByTestId('why.sheet')).toHaveCount(0);
});

test('a Small Craft Advisory beside a ramp is Red, and its name opens the whole text', async ({ page, app }) => {
  await app.open({ scene: SCENARIOS['small-craft'], time: MORNING });
  await expectBadge(page, 'Red', 'Small Craft Advisory');
  await expect(page.getByTestId('badge.advisory')).toContainText('Puget Sound and Hood Canal');
  await expect(page.getByTestId('badge.card').getByText('Small Craft Advisory')).toHaveCount(1);
  await inspect(page, 'home-small-craft');

  await page.getByTestId('badge.advisory').click();
  await expect(page.getByTestId('advisory.severity')).toHaveText('Minor');
  await expect(page.getByTestId('advisory.starts')).toHaveText('From 8 am');
  await expect(page.getByTestId('advisory.ends')).toHaveText('Until 3 pm tomorrow');
  await expect(page.getByTestId('advisory.text')).toContainText(
    /wrapped at a fixed width.*Nowhere real.*real advisories/s,
  );
  await inspect(page, 'advisory');
});

test('three cautions lead a Green card and take its tick, and an hour with thunder has the bolt in place of one', async ({
  page,
  app,
}) => {
  await app.open({ scene: SCENARIOS.cautions, time: '2027-05-12T14:00:00Z' });
  await expectBadge(page, 'Green', 'Wind up to 8 mph');
  await expect(page.getByTestId('badge.window')).toHaveText('Best now until 2 pm, and from 6 pm');
  await expect(page.getByTestId('badge.caution')).toHaveText([
    'Chance of thunderstorms, 2 to 6 pm',
    'Water 45°F: cold shock can kill. Wear a wetsuit or drysuit',
    'West wind can push you away from the shore, rest of today',
  ]);
  await expect(page.getByTestId('badge.count')).toHaveText('3 cautions');
  await expect(page.getByTestId('badge.caution').first()).toHaveCSS('font-size', '22px');
  await expect(page.getByTestId('badge.card')).not.toContainText(TICK);
  await expect(page.getByTestId('hours.bar.green').filter({ hasText: BOLT })).toHaveCount(4);
  await expect(page.getByTestId('hours.bar.green').filter({ hasText: TICK })).toHaveCount(8);
  await inspect(page, 'home-cautions');
  await page.getByTestId('hours.card').click();
  await expect(page.getByTestId('day.hour').filter({ hasText: BOLT })).toHaveCount(4);
  await expect(page.getByTestId('day.hour').filter({ hasText: TICK })).toHaveCount(8);
  await inspect(page, 'day-cautions');
});

test('a statement without an end has the same one on the card and in its detail, and its gusts are Red', async ({
  page,
  app,
}) => {
  const wire = { ends: null, expires: '2027-05-12T09:45:00-07:00', parameters: { maxWindGust: ['50 MPH'] } };
  await app.open({
    scene: { ...RAMP, alerts: [{ event: 'Special Weather Statement', on: 'land', wire }] },
    time: MORNING,
  });
  await expectBadge(page, 'Red', 'Gusts 50 mph');
  await expect(page.getByTestId('badge.advisory')).toContainText('Until 9:45 am');
  await page.getByTestId('badge.advisory').click();
  await expect(page.getByTestId('advisory.ends')).toHaveText('Until 9:45 am');
});

test("a flood still to come is Red now, with NWS's own start in its detail, and a far marine warning is elsewhere", async ({
  page,
  app,
}) => {
  const outline = [
    [48.2, -122.6],
    [48.3, -122.6],
    [48.3, -122.5],
  ].map(([lat, lon]) => ({ lat, lon }));
  const alerts = [
    { event: 'Flood Warning', on: 'land', from: 9, until: 30 },
    { event: 'Special Marine Warning', on: 'water', until: 2, outline },
  ];
  await app.open({ scene: { ...RAMP, alerts }, time: MORNING });
  await expectBadge(page, 'Red', 'Flood Warning');
  await expect(page.getByTestId('badge.advisory')).toContainText([
    'Read the advisoryUntil 3 pm tomorrow',
    'Special Marine WarningElsewhere on this water',
  ]);
  await screenshot(page, 'home-flood.light');
  await page.getByTestId('badge.advisory').first().click();
  await expect(page.getByTestId('advisory.starts')).toHaveText('From 6 pm');
  await expect(page.getByTestId('advisory.counts')).toContainText('It counts already');
  await screenshot(page, 'advisory-flood.light');
  await app.back();
  await page.getByTestId('badge.advisory').last().click();
  await expect(page.getByTestId('advisory.where')).toHaveText('Elsewhere on this water, so it is Yellow here');
});

test('reopened offline after its saved advisory has ended, Home says so', async ({ page, app }) => {
  await app.open({ scene: { ...RAMP, alerts: [{ event: 'Gale Warning', on: 'water', until: 2 }] }, time: MORNING });
  await subscribe(page);
  await expectSaved(page);
  await page.clock.setSystemTime('2027-05-12T13:00-07:00');
  await app.reopenOffline();
  await expect(page.getByTestId('advisories.card')).toContainText('The saved advisories have ended');
  await page.getByTestId('advisories.card').scrollIntoViewIfNeeded();
  await screenshot(page, 'home-saved-ended.light');
});

test('in the evening tomorrow shows beside today, and left open overnight it becomes today', async ({
  page,
  app,
  sources,
}) => {
  const weather = (ahead) => (ahead >= 17 && ahead < 20 ? { gustMph: 24, kind: 'thunderstorms' } : {});
  await app.open({ scene: { ...RAMP, weather }, time: '2027-05-12T19:00-07:00' });
  await expect(page.getByTestId('hours.card')).toBeVisible();
  await expect(page.getByTestId('tomorrow.window')).toHaveText('Green 5:35 am to noon, and from 3 pm');
  await expect(page.getByTestId('tomorrow.caution')).toHaveText('Chance of thunderstorms, noon to 3 pm');
  await page.getByTestId('tomorrow.card').scrollIntoViewIfNeeded();
  await inspect(page, 'home-evening');
  await page.getByTestId('tomorrow.card').click();
  await expect(page.getByRole('heading', { name: 'Tomorrow' })).toBeVisible();

  Object.assign(sources, { scene: RAMP, now: Date.parse('2027-05-13T05:00-07:00') });
  await page.clock.fastForward('10:00:00');
  await expect(page.getByRole('heading', { name: 'Today' })).toBeVisible();
  await expect(page.getByTestId('day.timing')).toHaveText('Rest of today');
  await app.back();
  await expect(page.getByTestId('sun.left')).toHaveText(/^Time until sunset: 15 h/);
});

test('after sunset it warns of the dark and gives tomorrow', async ({ page, app }) => {
  const weather = (ahead) => (ahead > 6 ? { windMph: 12 } : {});
  await app.open({ scene: { ...RAMP, weather }, time: '2027-05-13T04:10:00Z' });
  await expectBadge(page, 'Green', 'Wind up to 6 mph');
  await expect(page.getByRole('heading', { name: 'Tonight' })).toBeVisible();
  await expect(page.getByTestId('badge.caution')).toHaveText('It is dark: show a white light');
  await expect(page.getByTestId('tomorrow.card')).toContainText('Yellow: Wind 12 mph');
  await expect(page.getByTestId('hours.card')).toHaveCount(0);
  await inspect(page, 'home-night');
});

test('polar night has words in place of sun times', async ({ page, app }) => {
  const place = { lat: 71.29, lon: -156.79, city: 'Utqiagvik', state: 'AK', timeZone: 'America/Anchorage' };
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
  // The wind is over the gusts of 9, so it is the bar's figure.
  await expect(page.getByTestId('hours.bar.yellow').first()).toContainText('12');
  await inspect(page, 'home-yellow');
  await page.getByTestId('weather.card').click();
  await expect(page.getByTestId('forecast.level')).toHaveText(['Yellow', 'Green', 'Red']);
  await expect(page.getByTestId('forecast.reason')).toHaveText(['Wind 12 mph', 'Wind up to 6 mph', 'Gusts 30 mph']);
  await expect(page.getByTestId('forecast.day').last()).toContainText(/Fri.*50° \/ 50° · wind 6, gusts 30 · rain 10%/);
  await inspect(page, 'forecast');
});
