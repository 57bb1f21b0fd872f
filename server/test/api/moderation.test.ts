import assert from 'node:assert/strict';
import { it } from 'node:test';

import { ROUTES } from '@paddling/contract';

import { MODERATION } from '../../src/moderation/paths';
import { HOUR_MS, MINUTE_MS } from '../../src/time';
import { postForm, signInAsModerator } from '../support/moderator';
import { MODERATOR } from '../support/server';
import { assertRefused, describeApi, eventually, hide, jpeg, times } from '../support/suite';

const headings = (page) => [...page.matchAll(/<h2>(.*?)<\/h2>/g)].map(([, heading]) => heading);

describeApi('moderation', (world) => {
  it('queues only flagged posts: hazards first, and hidden before visible', async () => {
    const [owner, flagger] = [await world.a.signIn(), await world.a.signIn()];
    await owner.launches.create({ name: 'Unflagged' });
    await flagger.launches.flag((await owner.launches.create({ name: 'Doubted' })).body.id, { reason: 'gone' });
    await hide(world.a, 'launches', (await owner.launches.create({ name: 'Buried' })).body.id);
    await flagger.hazards.flag((await owner.hazards.create()).body.id);

    const page = await (await signInAsModerator(world.b)).page();
    assert.deepEqual(headings(page), ['Hazard: strainer', 'Launch: Buried', 'Launch: Doubted']);
  });

  it('shows dates, reasons in words and confirmations', async () => {
    const [owner, other] = await times(2, () => world.a.signIn());
    const { id } = (await owner.hazards.create()).body;
    await other.hazards.confirm(id);
    await other.hazards.flag(id, { reason: 'spam' });
    await other.hazards.flag(id, { reason: 'gone' });
    await world.a.query(
      `update hazards set created_at = '2026-03-04 15:06Z', counted_at = '2026-03-05 09:00Z', confirmed_at = '2026-03-07 10:00Z'`,
    );
    await world.a.query(`update flags set created_at = '2026-03-06 00:30Z'`);

    const page = (await (await signInAsModerator(world.a)).page()).replace(/\s+/g, ' ');
    assert.match(page, /Posted Mar 4, 2026, 3:06 PM UTC/);
    assert.match(page, /1 confirmation, last Mar 5, 2026, 9:00 AM UTC · Renewed by its author Mar 7/);
    assert.match(page, /1 flag<.*<li>No longer there · Mar 6, 2026, 12:30 AM UTC</);
  });

  it('asks before it removes, bans or lifts a ban, and says what was done', async () => {
    const owner = await world.a.signIn('pat@example.com');
    const { id } = (await owner.launches.create({ name: 'Peña 🛶' })).body;
    const moderator = await signInAsModerator(world.a);
    const question = async (route, fields) => headings(String((await moderator.submit(route, fields)).body))[0];

    assert.equal(await question(MODERATION.decide, { verdict: 'remove', kind: 'launch', id }), 'Remove this launch?');
    assert.equal(
      await question(MODERATION.decide, { verdict: 'ban', kind: 'launch', id }),
      'Remove this launch and ban pat@example.com?',
    );
    assert.equal((await owner.launches.edit(id, { name: 'Peña 🛶' })).status, 200);
    assert.equal(
      await moderator.noticeAfter(await moderator.decide('ban', 'launch', id)),
      'Removed “Launch: Peña 🛶” and banned pat@example.com.',
    );

    const [ban] = await moderator.bans();
    assert.equal(await question(MODERATION.liftBan, { id: ban }), 'Lift the ban on pat@example.com?');
    assert.equal((await postForm(world.a, MODERATION.liftBan, { id: ban, confirmed: 'yes' })).status, 401);
    assert.equal((await owner.get(MODERATION.bans.path)).status, 401);
    assertRefused(await owner.launches.create(), 'banned');
    assert.equal(await moderator.noticeAfter(await moderator.liftBan(ban)), 'Lifted the ban on pat@example.com.');
    assert.equal((await owner.launches.create()).status, 201);
    assert.match(await moderator.noticeAfter(await moderator.liftBan(ban)), /already been lifted/);
  });

  it('lifts the ban of a deleted account, and no other ban with it', async () => {
    const [leaver, stayer] = await times(2, () => world.a.signIn());
    const moderator = await signInAsModerator(world.a);
    for (const spammer of [stayer, leaver])
      await moderator.decide('ban', 'launch', (await spammer.launches.create()).body.id);
    await leaver.send(ROUTES.deleteAccount);
    assert.deepEqual(headings(await moderator.page(MODERATION.bans)), [
      'Ban on a deleted account',
      `Ban on ${stayer.email}`,
    ]);

    await moderator.liftBan((await moderator.bans())[0]);
    assert.equal((await (await world.a.signIn(leaver.email, leaver.deviceId)).launches.create()).status, 201);
    assertRefused(await stayer.launches.create(), 'banned');
  });

  it('queues a second report on a restored post, without counting it', async () => {
    const { id } = (await (await world.a.signIn()).hazards.create()).body;
    const flaggers = await hide(world.a, 'hazards', id);
    const moderator = await signInAsModerator(world.a);
    await moderator.decide('restore', 'hazard', id);
    for (const flagger of flaggers) await flagger.hazards.flag(id, { reason: 'gone' });

    assert.match(await moderator.page(), /Still visible[^]*3 flags[^]*No longer there.*Reported again after a review/);
    assert.equal((await world.a.guest.hazards.get(id)).body.flags, 0);
  });

  it('restores only the text that the moderator was shown, and removes any', async () => {
    const [owner, moderator] = [await world.a.signIn(), await signInAsModerator(world.a)];
    const { id } = (await owner.launches.create()).body;
    await hide(world.a, 'launches', id);
    const versionShown = async () => /name="version" value="(\d+)"/.exec(await moderator.page())[1];
    const decide = async (verdict, version) =>
      moderator.noticeAfter(
        await moderator.submit(MODERATION.decide, { verdict, kind: 'launch', id, version, confirmed: 'yes' }),
      );
    const first = await versionShown();
    await owner.launches.edit(id, { name: 'Buy pills' });

    assert.match(await decide('restore', first), /^Nothing was done: “Launch: Buy pills” has been edited/);
    assert.match(await moderator.page(), /Hidden<.*3 flags/);
    assert.match(await decide('restore', await versionShown()), /^Restored/);
    assert.match(await decide('remove', first), /^Removed/);
  });

  it('mails the moderators once when a hazard is hidden, even if mail is down at the time', async () => {
    const alerts = () =>
      world.instances().flatMap(({ mails }) => mails.filter(({ raw }) => raw.includes('Hidden by flags')));
    const isDone = async () => (await world.a.query('select from hazards where alert_due_at is not null')).length === 0;
    const owner = await world.a.signIn();
    await hide(world.a, 'launches', (await owner.launches.create()).body.id);
    const flaggers = await hide(world.a, 'hazards', (await owner.hazards.create({ type: 'dam' })).body.id);
    await eventually(isDone);
    assert.deepEqual(
      alerts().map(({ to }) => to),
      [[MODERATOR]],
    );
    assert.match(alerts()[0].raw, /Hidden by flags: dam\./);

    for (const server of world.instances()) server.failMail('451 4.3.0 Try later');
    const { id } = (await owner.hazards.create()).body;
    for (const flagger of flaggers) assert.equal((await flagger.hazards.flag(id)).status, 200);
    await eventually(() => world.instances().some((server) => server.log().includes('moderator alert failed')));
    for (const server of world.instances()) server.failMail();
    await world.advanceClock(2 * MINUTE_MS);
    await eventually(isDone);
    assert.equal(alerts().length, 2);
  });

  it('cannot be locked by strangers who ask for codes or guess them', async () => {
    const email = MODERATOR;
    await postForm(world.a, MODERATION.requestCode, { email });
    const code = world.a.codeFor(email);
    await times(12, () => postForm(world.a, MODERATION.requestCode, { email }));
    assert.equal(world.a.mails.length, 5);
    await times(12, async (n) => {
      await world.a.guest.send(ROUTES.requestCode, { json: { email } });
      await world.a.guest.send(ROUTES.signIn, { json: { email, code: '000000' } });
      assert.equal((await postForm(world.a, MODERATION.signIn, { email, code: `${n}` })).status, 400);
    });

    const signIn = async (typed) => (await postForm(world.b, MODERATION.signIn, { email, code: typed })).status;
    assert.equal(await signIn(world.a.codeFor(email)), 400, "The app's code opens no moderation");
    await world.advanceClock(59 * MINUTE_MS);
    assert.deepEqual([await signIn(` ${code}\n`), await signIn(code)], [303, 400]);

    await postForm(world.a, MODERATION.requestCode, { email });
    await world.advanceClock(HOUR_MS);
    assert.equal(await signIn(world.a.codeFor(email)), 400);
    assert.match(await (await signInAsModerator(world.a)).page(), /Nothing is flagged/);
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

  it('shows a hidden photo to the moderator alone, and removes it with its post', async () => {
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
    assert.match(await moderator.noticeAfter(await moderator.decide('remove', 'hazard', id)), /already been removed/);
  });

  it('keeps a hidden post queued after its flaggers delete their accounts', async () => {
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
    const form = { verdict: 'remove', kind: 'launch', id, formToken, confirmed: 'yes' };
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
    assert.match(String(wrong.body), /That code is wrong[^]*name="code"/);

    const [leaving, staying] = [await signInAsModerator(world.a), await signInAsModerator(world.a)];
    await postForm(world.a, MODERATION.signOut, { formToken: leaving.formToken }, { cookie: leaving.cookie });
    assert.deepEqual([headings(await leaving.page()), headings(await staying.page())], [['Sign in'], []]);
    await world.advanceClock(12 * HOUR_MS);
    assert.deepEqual(headings(await staying.page()), ['Sign in']);
  });
});
