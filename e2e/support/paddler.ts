import sharp from 'sharp';

import { pointAt } from '../../src/lib/geo/point';
import { HOME_POINT } from './app';
import { test as base, expect } from './backend';

export const EMAIL = 'pat@example.com';

export const milesAway = (miles, bearingDeg = 90) => pointAt(HOME_POINT, miles, bearingDeg);

export async function madeUpPhoto(background = 'teal') {
  const buffer = await sharp({ create: { width: 400, height: 300, channels: 3, background } })
    .jpeg()
    .toBuffer();
  return { name: `${background}.jpg`, mimeType: 'image/jpeg', buffer };
}

/** What a person does on the community screens. Queries go by role, which leaves out the screens underneath. */
export function paddlerOn(page, backend) {
  const button = (name) => page.getByRole('button', { name, exact: typeof name === 'string' });
  const field = (name) => page.getByRole('textbox', { name, exact: true });
  const choose = (name) => page.getByRole('radio', { name, exact: true }).click();
  return {
    button,
    field,
    choose,
    tap: (name) => button(name).first().click(),
    tick: (name) => page.getByRole('checkbox', { name }).click(),
    confirm: () => page.getByTestId('confirm.yes').click(),
    heading: (name) => page.getByRole('heading', { name, exact: true }),
    /** From the Sign-in screen. */
    async signIn(email = EMAIL) {
      await field('Email').fill(email);
      await button('Email me a code').click();
      await field('Code').waitFor();
      await field('Code').fill(backend.codeFor(email));
      await button('Sign in').click();
      await expect(page.getByTestId('signIn.screen')).toHaveCount(0);
    },
    async addPhotos(files) {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button('Add photo').click()]);
      await chooser.setFiles(files);
    },
    async describeLaunch(name) {
      await field('Name').fill(name);
      await choose('River');
    },
    async describeHazard(description) {
      await choose('Strainer');
      await field('Description').fill(description);
    },
  };
}

/** Opens My Contributions, signed in as the owner of a launch and a hazard. */
export async function openOwnPosts({ app, backend, paddler }) {
  const owner = await backend.signIn(EMAIL);
  await owner.launches.create({ ...HOME_POINT, name: 'Mill race' });
  await owner.hazards.create(milesAway(3));
  await app.open();
  await app.tab('Launches');
  await paddler.tap(/^Sign in/);
  await paddler.signIn();
}

export const test = base.extend({
  paddler: ({ page, backend }, provide) => provide(paddlerOn(page, backend)),
  /** Another user, who posts straight to the server. */
  stranger: async ({ backend }, provide) => provide(await backend.signIn()),
});

export { expect };
