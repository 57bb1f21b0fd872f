import { MODERATOR } from '../server/test/support/server';
import { screenshot } from './support/inspect';
import { expect, madeUpPhoto, test } from './support/paddler';

test('a double click decides one post at most, and a ban can be lifted', async ({ page, backend, paddler }) => {
  const flagger = await backend.signIn();
  for (const name of ['first', 'second', 'third']) {
    const author = await backend.signIn(`${name}@example.com`);
    const { id } = (await author.hazards.create({}, [(await madeUpPhoto()).buffer])).body;
    await flagger.hazards.flag(id, { reason: 'spam' });
  }
  const look = async (name) => {
    for (const colorScheme of ['dark', 'light']) {
      await page.emulateMedia({ colorScheme });
      await screenshot(page, `moderation/${name}.${colorScheme}`);
    }
  };
  /** Clicks `name`, and checks that a second click could not press `under` as the next page opens. */
  const doubleClick = async (name, under) => {
    await Promise.all([page.waitForEvent('domcontentloaded'), paddler.tap(name)]);
    const isHit = await paddler
      .button(under)
      .first()
      .evaluate((button) => {
        // Back to the moment when the page opened, however slow the machine.
        button.style.animationPlayState = 'paused';
        button.style.animationName = 'none';
        button.getBoundingClientRect();
        button.style.animationName = '';
        button.scrollIntoView({ block: 'center' });
        const { x, y, width, height } = button.getBoundingClientRect();
        const hit = document.elementFromPoint(x + width / 2, y + height / 2) === button;
        button.style.animationPlayState = '';
        scrollTo(0, 0);
        return hit;
      });
    expect(isHit).toBe(false);
  };

  await page.goto(`${backend.url}/moderation`);
  await page.getByLabel("Moderator's email").fill(MODERATOR);
  await paddler.tap('Email me a code');
  await paddler.field('Code').waitFor();
  await paddler.field('Code').fill(backend.codeFor(MODERATOR));
  await paddler.tap('Sign in');

  await doubleClick('Remove and ban', 'Yes, remove and ban');
  await expect(paddler.heading('Remove this hazard and ban first@example.com?')).toBeVisible();
  await look('confirm');
  expect(await backend.query('select 1 from hazards')).toHaveLength(3);
  await doubleClick('Yes, remove and ban', 'Keep');
  await expect(page.getByRole('status')).toHaveText('Removed “Hazard: strainer” and banned first@example.com.');
  await look('queue');
  expect(await backend.query('select 1 from hazards')).toHaveLength(2);
  await page.reload();
  await expect(page.getByRole('status')).toHaveCount(0);

  await page.getByRole('link', { name: 'See bans' }).click();
  await look('bans');
  await paddler.tap('Lift ban');
  await paddler.tap('Yes, lift the ban');
  await expect(page.getByRole('status')).toHaveText('Lifted the ban on first@example.com.');
  expect(await backend.query('select 1 from users where banned')).toEqual([]);
});
