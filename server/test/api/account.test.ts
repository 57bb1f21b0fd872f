import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { it } from 'node:test';

import { ROUTES } from '@paddling/contract';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/time';
import { assertRefused, countStatus, describeApi, dumpTables, eventually, jpeg, times } from '../support/suite';

const EMAIL = "pat.o'brien+kayak@example.com";
const otherThan = (code) => String((Number(code) + 1) % 1e6).padStart(6, '0');

describeApi('accounts', (world) => {
  const askForCode = (email = EMAIL, server = world.a) => server.guest.send(ROUTES.requestCode, { json: { email } });
  const tryCode = (code, email = EMAIL, server = world.b) =>
    server.guest.send(ROUTES.signIn, { json: { email, code } });
  const freshCode = () => askForCode().then(() => world.a.codeFor(EMAIL));

  it('mails a code that is in no reply and no table, and signs in with it', async () => {
    const asked = await askForCode();
    const code = world.a.codeFor(EMAIL);
    assert.deepEqual([asked.status, asked.body.length], [204, 0]);
    assert.deepEqual(
      world.a.mails.map(({ to }) => to),
      [[EMAIL]],
    );
    const beforeSignIn = JSON.stringify(await dumpTables(world.a));
    assert.ok(beforeSignIn.includes('code_hash') && !beforeSignIn.includes(code) && !beforeSignIn.includes(EMAIL));

    const { body } = await tryCode(` ${code.slice(0, 3)} ${code.slice(3)}\n`);
    assert.equal(body.email, EMAIL);
    assert.ok(!JSON.stringify(await dumpTables(world.a)).includes(body.token));
    assert.equal(
      (await world.a.guest.send(ROUTES.contributions, { headers: { authorization: `Bearer ${body.token}` } })).status,
      200,
    );
  });

  it('takes an email in any case and with stray spaces as one account', async () => {
    await (await world.a.signIn('pat@example.com')).launches.create();
    const again = await world.a.signIn('\u00a0 Pat@Example.COM ');
    assert.equal((await again.contributions()).body.launches.length, 1);
  });

  it('mails nothing to text that is not one address', async () => {
    const two = ['a@example.com,b@example.com', 'a@example.com\r\nBcc: b@example.com'];
    for (const email of ['', 'pat', 'pat@example', ...two, `${'a'.repeat(250)}@example.com`, null]) {
      assert.ok(assertRefused(await askForCode(email), 'invalid').fields.email);
    }
    assert.deepEqual(world.a.mails, []);
  });

  it('takes a code once, however many try it at once, and only for its address', async () => {
    const code = await freshCode();
    assertRefused(await tryCode(code, 'other@example.com'), 'bad_code');
    const replies = await times(4, (n) => tryCode(code, EMAIL, world.either(n)));
    assert.deepEqual([countStatus(replies, 200), countStatus(replies, 400)], [1, 3]);
  });

  it('takes a used code again only with the key that used it, as after a lost reply', async () => {
    const [code, key] = [await freshCode(), randomUUID()];
    const attempt = async (idempotencyKey, typed = code) =>
      (await world.b.guest.send(ROUTES.signIn, { json: { email: EMAIL, code: typed, idempotencyKey } })).status;
    assert.deepEqual([await attempt(key, otherThan(code)), await attempt(key)], [400, 200]);
    assert.deepEqual(
      [await attempt(randomUUID()), await attempt(), await attempt(key, otherThan(code))],
      [400, 400, 400],
    );
    assert.deepEqual([await attempt(key), await attempt(key)], [200, 200]);
    await world.advanceClock(10 * MINUTE_MS);
    assert.equal(await attempt(key), 400);
  });

  it('allows five guesses', async () => {
    for (const [wrongGuesses, status] of [
      [4, 200],
      [5, 400],
    ]) {
      const code = await freshCode();
      await times(wrongGuesses, (n) => tryCode(otherThan(code), EMAIL, world.either(n)));
      assert.equal((await tryCode(code)).status, status);
    }
  });

  it('lets a code lapse after ten minutes, or when a new one is sent', async () => {
    const [replaced, current] = [await freshCode(), await freshCode()];
    assertRefused(await tryCode(replaced), 'bad_code');
    await world.advanceClock(9 * MINUTE_MS);
    assert.equal((await tryCode(current)).status, 200);

    const late = await freshCode();
    await world.advanceClock(10 * MINUTE_MS);
    assertRefused(await tryCode(late), 'bad_code');
  });

  it('mails an address five codes an hour, across instances', async () => {
    const replies = await times(12, (n) => askForCode(EMAIL, world.either(n)));
    assert.equal(countStatus(replies, 204), 5);
    assert.ok(assertRefused(await askForCode(), 'rate_limited').retryAfterSeconds > 3000);
    assert.equal((await askForCode('other@example.com')).status, 204);
    await world.advanceClock(HOUR_MS);
    assert.equal((await askForCode()).status, 204);
  });

  it('says so when the mail server refuses, and does not log the address', async () => {
    assert.match(assertRefused(await askForCode('pat@refused.example'), 'mail_failed').message, /Check the address/);
    await eventually(() => world.a.log().includes('mail failed'));
    assert.ok(!world.a.log().includes('refused.example'));
  });

  it('blames neither the address nor the user while mail is down', async () => {
    const code = await freshCode();
    for (const reply of ['421 4.3.2 Shutting down', '451 4.3.0 Try later', '550 5.7.1 Relaying denied']) {
      world.a.failMail(reply);
      for (const refused of await times(3, () => askForCode())) {
        assert.match(assertRefused(refused, 'mail_failed').message, /Our email is not working/);
      }
    }
    assert.equal((await tryCode(code)).status, 200);
    world.a.failMail();
    assert.equal(countStatus(await times(6, () => askForCode()), 204), 4);
  });

  it('ends one session at sign-out, and every session after 180 days', async () => {
    const [phone, tablet] = [await world.a.signIn(EMAIL), await world.a.signIn(EMAIL)];
    assert.equal((await phone.send(ROUTES.signOut)).status, 204);
    assertRefused(await phone.on(world.b).contributions(), 'signed_out');
    await world.advanceClock(179 * DAY_MS);
    assert.equal((await tablet.contributions()).status, 200);
    await world.advanceClock(DAY_MS);
    assertRefused(await tablet.contributions(), 'signed_out');
  });

  it("deletes an account's every record and photo, leaving only hashes for one day", async () => {
    const neighbor = await world.a.signIn();
    const theirs = (await neighbor.hazards.create({}, [await jpeg()])).body;
    const leaver = await world.a.signIn(EMAIL);
    await leaver.launches.create({}, [await jpeg(), await jpeg()]);
    await leaver.hazards.create({}, [await jpeg()]);
    await leaver.hazards.flag(theirs.id);
    await leaver.hazards.confirm(theirs.id);
    assert.equal((await world.b.guest.launches.search()).body.launches.length, 1);

    assert.equal((await leaver.send(ROUTES.deleteAccount)).status, 204);
    assertRefused(await leaver.contributions(), 'signed_out');
    assert.deepEqual((await world.b.guest.launches.search()).body.launches, []);
    assert.deepEqual(
      (await world.b.guest.hazards.search()).body.hazards.map(({ id, flags }) => [id, flags]),
      [[theirs.id, 0]],
    );
    assert.equal((await world.a.photoFiles()).length, 1);

    await neighbor.send(ROUTES.deleteAccount);
    const left = await dumpTables(world.a);
    assert.deepEqual(Object.keys(left).sort(), ['launch_search_cache', 'recent_actions', 'sign_in_codes']);
    assert.deepEqual(
      left.recent_actions.map(({ user_id: userId }) => userId),
      Array(4).fill(null),
    );
    for (const secret of [leaver.deviceId, 'example.com']) assert.ok(!JSON.stringify(left).includes(secret));
    await world.advanceClock(DAY_MS);
    await eventually(async () => Object.keys(await dumpTables(world.a)).length === 0);
  });

  it('leaves nothing of saves that race the deletion of their account', async () => {
    const [leaver, photo] = [await world.a.signIn(), await jpeg()];
    const saves = times(8, (n) => leaver.on(world.either(n)).launches.create({}, [photo]));
    await leaver.launches.create();
    await leaver.on(world.b).send(ROUTES.deleteAccount);

    const replies = await saves;
    assert.equal(countStatus(replies, 201) + countStatus(replies, 401), 8);
    assert.deepEqual(await world.a.query('select id from launches'), []);
    assert.deepEqual(await world.a.photoFiles(), []);
  });
});
