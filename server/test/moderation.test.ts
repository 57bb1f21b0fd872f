import assert from 'node:assert/strict';
import { it } from 'node:test';

import { ROUTES } from '@paddling/contract';

import { MODERATION } from '../src/moderation/paths';
import { HOUR_MS } from '../src/time';
import { postForm, signInAsModerator } from './support/moderator';
import { MODERATOR } from './support/server';
import { assertRefused, hide, jpeg, onEachDatabase } from './support/suite';

const headings = (page) => [...page.matchAll(/<h2>(.*?)<\/h2>/g)].map(([, heading]) => heading);

onEachDatabase('moderation', (world) => {
  it('queues only flagged items: hazards first, and hidden before visible', async () => {
    const [owner, flagger] = [await world.a.signIn(), await world.a.signIn()];
    await owner.launches.create({ name: 'Unflagged' });
    await flagger.launches.flag((await owner.launches.create({ name: 'Doubted' })).body.id, { reason: 'gone' });
    await hide(world.a, 'launches', (await owner.launches.create({ name: 'Buried' })).body.id);
    await flagger.hazards.flag((await owner.hazards.create()).body.id);

    const page = await (await signInAsModerator(world.b)).page();
    assert.deepEqual(headings(page), ['Hazard: strainer', 'Launch: Buried', 'Launch: Doubted']);
    assert.match(page, /Flags: gone/);
  });

  it('shows markup in a name, a note or a description as text', async () => {
    const owner = await world.a.signIn("o'neil&co@example.com");
    const markup = `"><script>alert(1)</script><img src=x>`;
    await owner.launches.flag((await owner.launches.create({ name: markup, notes: markup })).body.id);
    await owner.hazards.flag((await owner.hazards.create({ description: markup })).body.id);

    const page = await (await signInAsModerator(world.a)).page();
    assert.equal(page.split('&quot;&gt;&lt;script&gt;alert(1)&lt;/script&gt;&lt;img src=x&gt;').length - 1, 3);
    assert.doesNotMatch(page, /<script|<img|o'neil/);
  });

  it('shows a hidden photo to the moderator alone, and removes it with its item', async () => {
    const owner = await world.a.signIn();
    const { id } = (await owner.hazards.create({}, [await jpeg()])).body;
    await hide(world.a, 'hazards', id);
    const moderator = await signInAsModerator(world.a);
    const [, path] = /<img src="([^"]+)"/.exec(await moderator.page());

    assert.equal(
      (await world.a.guest.get(path, { cookie: moderator.cookie })).headers.get('content-type'),
      'image/jpeg',
    );
    assert.equal((await owner.get(path)).status, 401);
    assert.equal((await moderator.decide('remove', 'hazard', id)).status, 303);
    assert.match(await moderator.page(), /Nothing is flagged/);
    assert.deepEqual(await world.a.photoFiles(), []);
    assert.equal((await owner.hazards.create()).status, 201);
    assert.equal((await moderator.decide('remove', 'hazard', id)).status, 404);
  });

  it('keeps a hidden item queued after its flaggers delete their accounts', async () => {
    const { id } = (await (await world.a.signIn()).hazards.create()).body;
    for (const flagger of await hide(world.a, 'hazards', id)) await flagger.send(ROUTES.deleteAccount);
    const moderator = await signInAsModerator(world.a);

    assert.deepEqual(headings(await moderator.page()), ['Hazard: strainer']);
    await moderator.decide('restore', 'hazard', id);
    assert.deepEqual(headings(await moderator.page()), []);
    assert.equal((await world.a.guest.hazards.search()).body.hazards.length, 1);
  });

  it('lets in nobody but the listed emails', async () => {
    const email = 'pat@example.com';
    await postForm(world.a, MODERATION.requestCode, { email });
    assert.deepEqual(world.a.mails, []);

    await world.a.guest.send(ROUTES.requestCode, { json: { email } });
    const { headers } = await postForm(world.a, MODERATION.signIn, { email, code: world.a.codeFor(email) });
    const appToken = (await world.a.signIn(MODERATOR)).token;
    const { id } = (await (await world.a.signIn()).launches.create()).body;
    for (const cookie of ['', headers.get('set-cookie')?.split(';')[0] ?? '', `moderation=${appToken}`]) {
      assert.deepEqual(headings(String((await world.a.guest.get(MODERATION.queue.path, { cookie })).body)), [
        'Sign in',
      ]);
      const decision = await postForm(
        world.a,
        MODERATION.decide,
        { verdict: 'remove', kind: 'launch', id },
        { cookie },
      );
      assert.equal(decision.status, 401);
    }
  });

  it('refuses a decision from another site or without the form token', async () => {
    const { id } = (await (await world.a.signIn()).launches.create()).body;
    const { cookie, setCookie, formToken } = await signInAsModerator(world.a);
    const form = { verdict: 'remove', kind: 'launch', id, formToken };
    const attempts = [
      [{ ...form, formToken: 'guessed' }, {}],
      [form, { 'sec-fetch-site': 'cross-site' }],
      [form, { 'sec-fetch-site': 'same-site' }],
      [form, { 'sec-fetch-site': '', origin: 'https://elsewhere.example' }],
      [form, { 'sec-fetch-site': '', origin: 'null' }],
    ];

    for (const [fields, headers] of attempts) {
      assert.equal((await postForm(world.a, MODERATION.decide, fields, { cookie, ...headers })).status, 403);
    }
    assert.equal((await world.a.guest.launches.get(id)).status, 200);
    assert.match(setCookie, /Path=\/moderation; HttpOnly; SameSite=Strict/);
    assert.equal((await postForm(world.a, MODERATION.decide, form, { cookie, 'sec-fetch-site': '' })).status, 303);
    assertRefused(await world.a.guest.launches.get(id), 'not_found');
  });

  it('asks again after a wrong code, and ends a session at sign-out or after 12 hours', async () => {
    const wrong = await postForm(world.a, MODERATION.signIn, { email: MODERATOR, code: '12' });
    assert.match(String(wrong.body), /Enter the 6-digit code[^]*name="code"/);

    const [leaving, staying] = [await signInAsModerator(world.a), await signInAsModerator(world.a)];
    await postForm(world.a, MODERATION.signOut, { formToken: leaving.formToken }, { cookie: leaving.cookie });
    assert.deepEqual([headings(await leaving.page()), headings(await staying.page())], [['Sign in'], []]);
    await world.advanceClock(12 * HOUR_MS);
    assert.deepEqual(headings(await staying.page()), ['Sign in']);
  });
});
