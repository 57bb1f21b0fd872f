import { ROUTES } from '@paddling/contract';

import { HOME_POINT } from './support/app';
import { inspect } from './support/inspect';
import { EMAIL, expect, madeUpPhoto, test } from './support/paddler';

test.beforeEach(async ({ app, paddler }) => {
  await app.open();
  await app.tab('Launches');
  await paddler.tap(/^Sign in/);
});

test('sign-in names each mistake, forgives case and spaces, and lasts until sign-out', async ({
  page,
  app,
  backend,
  paddler,
}) => {
  for (const [email, message] of [
    ['pat@example', 'Enter an email address'],
    ['pat@refused.example', 'The code could not be sent'],
  ]) {
    await paddler.field('Email').fill(email);
    await paddler.tap('Email me a code');
    await expect(page.getByRole('alert')).toContainText(message);
  }
  await paddler.field('Email').fill(' Pat@Example.COM ');
  await paddler.tap('Email me a code');
  await paddler.field('Code').waitFor();
  await paddler.field('Code').fill(backend.codeFor(EMAIL) === '000000' ? '111111' : '000000');
  await paddler.tap('Sign in');
  await expect(page.getByRole('alert')).toContainText('That code is wrong or has expired');
  await paddler.tap('Send a new code');
  await expect(page.getByTestId('toast')).toContainText('A new code is on its way');
  await paddler.field('Code').fill(backend.codeFor(EMAIL).replace(/^.../, '$& '));
  await paddler.tap('Sign in');
  await expect(paddler.heading('Nothing added yet')).toBeVisible();

  await page.reload();
  await app.tab('Launches');
  await paddler.tap(/^My Contributions/);
  await paddler.tap(/^Sign out/);
  await expect(paddler.heading('You are signed out')).toBeVisible();
  await expect.poll(() => backend.query('select 1 from sessions')).toEqual([]);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(EMAIL);
});

test('the last code works after five mails, and again after a lost reply', async ({ page, backend, paddler }) => {
  for (let mail = 0; mail < 5; mail += 1) await backend.guest.send(ROUTES.requestCode, { json: { email: EMAIL } });
  await paddler.field('Email').fill(EMAIL);
  await paddler.tap('Email me a code');
  await expect(page.getByRole('alert')).toContainText('Enter the last one');
  await inspect(page, 'sign-in-too-many');
  await paddler.tap('I already have a code');
  await paddler.field('Code').fill(backend.codeFor(EMAIL));
  await paddler.tap('Send a new code');
  await expect(page.getByRole('alert')).toContainText('Enter the last one');

  backend.spoil(ROUTES.signIn, 'lose-reply');
  await paddler.tap('Sign in');
  await expect(page.getByRole('alert')).toContainText('No connection');
  await inspect(page, 'sign-in-lost-reply');
  backend.spoil(ROUTES.signIn);
  await paddler.tap('Sign in');
  await expect(paddler.heading('Nothing added yet')).toBeVisible();
});

test('hidden and expired posts stay open to their owner, and to no later user', async ({
  page,
  app,
  backend,
  paddler,
}) => {
  const owner = await backend.signIn(EMAIL);
  await owner.launches.create({ name: 'Disputed bank' });
  await owner.hazards.create();
  await backend.query('update launches set hidden = true');
  await backend.query(`update hazards set created_at = now() - interval '91 days'`);
  await paddler.signIn();

  await paddler.tap(/^Disputed bank.*Hidden until a moderator/);
  await paddler.tap('Edit');
  await paddler.field('Name').fill('Public bank');
  await paddler.tap('Save launch');
  await expect(paddler.heading('Public bank')).toBeVisible();
  await expect(page.getByTestId('launch.screen')).toContainText('Hidden until a moderator');
  await app.back();
  await paddler.tap(/^Strainer.*Expired/);
  await paddler.tap('Still there');
  await expect(page.getByTestId('hazard.screen')).not.toContainText('Expired');
  await app.back();

  await paddler.tap(/^Sign out/);
  await paddler.tap('Sign in');
  await paddler.signIn('sam@example.com');
  await expect(paddler.heading('Nothing added yet')).toBeVisible();
});

test('deleting the account removes its posts and photos, and a failure is shown', async ({
  page,
  app,
  backend,
  paddler,
}) => {
  const owner = await backend.signIn(EMAIL);
  await owner.launches.create(HOME_POINT, [(await madeUpPhoto()).buffer]);
  await paddler.signIn();
  await paddler.tap(/^Delete account/);
  backend.spoil(ROUTES.deleteAccount, 'drop');
  await paddler.confirm();
  await expect(page.getByRole('alert')).toContainText('may or may not have been deleted. No connection');

  backend.spoil(ROUTES.deleteAccount);
  await paddler.confirm();
  await expect(paddler.heading('You are signed out')).toBeVisible();
  expect([await backend.query('select 1 from users'), await backend.photoFiles()]).toEqual([[], []]);
  await app.back();
  await expect(paddler.heading('No launches within 10 mi')).toBeVisible();
});

test('a deletion whose reply is lost is found to have worked', async ({ page, backend, paddler }) => {
  await paddler.signIn();
  await paddler.tap(/^Delete account/);
  backend.spoil(ROUTES.deleteAccount, 'lose-reply');
  await paddler.confirm();
  await expect(page.getByTestId('toast')).toHaveText('Your account was deleted.');
  expect(await backend.query('select 1 from users')).toEqual([]);
});

test('a session that has merely ended does not pass for a deleted account', async ({ page, backend, paddler }) => {
  await paddler.signIn();
  await expect(paddler.heading('Nothing added yet')).toBeVisible();
  await paddler.tap(/^Delete account/);
  await backend.query('delete from sessions');
  backend.spoil(ROUTES.deleteAccount, 'drop');
  await paddler.confirm();
  await expect(page.getByTestId('toast')).toContainText('Your session has ended');
});
