import { expect, test } from './support/app';
import { inspect } from './support/inspect';

const CINCINNATI = { lat: 39.11, lon: -84.51 };
const COLUMBUS = { lat: 39.96, lon: -83 };
const INDIANAPOLIS = { lat: 39.77, lon: -86.16 };

const stateOf = (page) => page.getByTestId('rules.state');
const storedState = (page) => page.evaluate(() => JSON.parse(localStorage.getItem('rulesState'))?.value);

async function pick(page, name) {
  await page.getByRole('button', { name: /^(Change|Choose a) state$/ }).click();
  await page.getByRole('radio', { name, exact: true }).click();
}

async function reopenRules(page, app) {
  await page.reload();
  await app.tab('Rules');
}

test("shows the state's rules and the federal gear, each with its source", async ({ page, context, app }) => {
  await app.open();
  await app.tab('Rules');
  await expect(stateOf(page)).toHaveText('Indiana');
  await expect(page.getByText('written by an AI model and are not legal advice')).toBeVisible();
  await expect(page.getByTestId('rules.pfd')).toContainText('Children under 13 must wear one');
  await expect(page.getByTestId('rules.lights')).toContainText('From a secondary source');
  await expect(page.getByTestId('rules.registration')).toContainText('need no registration');
  await inspect(page, 'rules');
  await page.getByText('A whistle will do').scrollIntoViewIfNeeded();
  await inspect(page, 'rules-federal');

  await context.route('https://www.psupa.com/**', (route) => route.fulfill({ body: 'The source' }));
  const opened = context.waitForEvent('page');
  await page.getByRole('link', { name: 'Source: psupa.com' }).click();
  await expect(await opened).toHaveURL('https://www.psupa.com/sup-laws/indiana-sup-laws/');
});

test('a rule that is not confirmed points to the agency', async ({ page, app }) => {
  await app.open({ at: { lat: 38.5, lon: -76.42 } });
  await app.tab('Rules');
  await expect(stateOf(page)).toHaveText('Maryland');
  await expect(page.getByTestId('rules.how')).toContainText('The nearest state');
  const lights = page.getByTestId('rules.lights');
  await expect(lights).toContainText('Not confirmed');
  await expect(lights.getByRole('link', { name: /^Maryland/ })).toBeVisible();
  await lights.scrollIntoViewIfNeeded();
  await inspect(page, 'rules-not-confirmed');

  await pick(page, 'Guam');
  await expect(lights).toContainText('Ask the boating agency of Guam');
  await expect(lights.getByRole('link')).toHaveCount(0);
});

test('a pick outlasts a restart, however far off, and lapses in another state', async ({ page, app }) => {
  await app.open({ at: CINCINNATI });
  await app.tab('Rules');
  await expect(stateOf(page)).toHaveText('Ohio');
  await pick(page, 'Alaska');
  await expect.poll(() => storedState(page)).toMatchObject({ picks: { phone: { code: 'AK', pickedIn: 'OH' } } });
  await app.moveTo(COLUMBUS);
  await reopenRules(page, app);
  await expect(page.getByRole('button', { name: 'Use your location' })).toBeVisible();
  await expect(stateOf(page)).toHaveText('Alaska');

  await app.moveTo(INDIANAPOLIS);
  await reopenRules(page, app);
  await expect(stateOf(page)).toHaveText('Indiana');
  await expect.poll(() => storedState(page)).toEqual({ last: 'IN', picks: { phone: null, searched: null } });
});

test('offline and without a fix, Rules shows the state where Home was last used', async ({ page, context, app }) => {
  await app.open({ at: { lat: 47.6, lon: -122.3 } });
  await app.tab('Rules');
  await expect(stateOf(page)).toHaveText('Washington');
  await expect(page.getByTestId('rules.lights')).toContainText('From a secondary source');
  await app.moveTo({ lat: 25.77, lon: -80.2 });
  await page.reload();
  await expect.poll(() => storedState(page)).toMatchObject({ last: 'FL' });

  await context.clearPermissions();
  await context.grantPermissions([]);
  await app.reopenOffline();
  await app.tab('Rules');
  await expect(stateOf(page)).toHaveText('Florida');
  await expect(page.getByTestId('rules.how')).toContainText('Your last known state');
  await inspect(page, 'rules-offline');
});

test('a rule that rests partly on a secondary source says so', async ({ page, app }) => {
  await app.open({ at: { lat: 38.04, lon: -84.5 } });
  await app.tab('Rules');
  await expect(page.getByTestId('rules.pfd')).toContainText('Partly from a secondary source');
  await expect(page.getByTestId('rules.registration')).not.toContainText('secondary');
  await inspect(page, 'rules-partly-secondary');
});

for (const [name, at, words] of [
  ['denied', null, 'Location permission is off'],
  ['abroad', { lat: 51.5, lon: -0.12 }, 'No US state nearby'],
]) {
  test(`with no state (${name}), federal rules show and a state can be chosen`, async ({ page, app }) => {
    await app.open({ at });
    await app.tab('Rules');
    await expect(page.getByRole('heading', { name: words })).toBeVisible();
    await expect(page.getByText('A whistle will do')).toBeVisible();
    await inspect(page, `rules-${name}`);
    await pick(page, 'Maine');
    await expect(page.getByRole('heading', { name: 'Maine rules' })).toBeVisible();
  });
}

for (const textScale of [1, 2]) {
  test(`Rules fits a small phone at ${textScale}× text`, async ({ page, app }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await app.open({ at: { lat: 42.3, lon: -71.8 }, textScale });
    await app.tab('Rules');
    await expect(stateOf(page)).toHaveText('Massachusetts');
    await inspect(page, `rules-small-${textScale}x`);
    await page.getByRole('button', { name: 'Change state' }).click();
    await inspect(page, `rules-picker-small-${textScale}x`);
  });
}
