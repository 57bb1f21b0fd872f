import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { it } from 'node:test';

import { ROUTES } from '@paddling/contract';

import { keyedHash } from '../../src/hashing';
import { readSettings } from '../../src/settings';
import { DAY_MS, HOUR_MS } from '../../src/time';
import { signInAsModerator } from '../support/moderator';
import { assertRefused, countStatus, describeApi, eventually, hide, jpeg, times } from '../support/suite';

describeApi('anti-spam', (world) => {
  it('takes 10 of 24 posts that arrive at once, and keeps only their photos', async () => {
    const [owner, photo] = [await world.a.signIn(), await jpeg()];
    const replies = await times(24, (n) =>
      owner.on(world.either(n), randomUUID())[n % 3 ? 'launches' : 'hazards'].create({}, [photo]),
    );

    assert.deepEqual([countStatus(replies, 201), countStatus(replies, 429)], [10, 14]);
    const { launches, hazards } = (await owner.contributions()).body;
    assert.equal(launches.length + hazards.length, 10);
    assert.equal((await world.a.photoFiles()).length, 10);
  });

  it('takes 10 of 24 posts from many accounts on one device', async () => {
    const deviceId = randomUUID();
    const accounts = await times(24, () => world.a.signIn(undefined, deviceId));
    const replies = await times(24, (n) => accounts[n].on(world.either(n)).hazards.create());

    assert.deepEqual([countStatus(replies, 201), countStatus(replies, 429)], [10, 14]);
  });

  it('refuses the 11th post even after deletions, until the oldest is a day old', async () => {
    const owner = await world.a.signIn();
    const first = { idempotencyKey: randomUUID() };
    const kept = (await owner.launches.create(first)).body;
    await world.advanceClock(20 * HOUR_MS);
    await times(9, async () => owner.hazards.delete((await owner.hazards.create()).body.id));

    const refused = await owner.hazards.create();
    const { message, retryAfterSeconds } = assertRefused(refused, 'post_limit');
    assert.equal(message, 'You have reached the limit of 10 posts in 24 hours. Try again in 4 h.');
    assert.equal(refused.headers.get('retry-after'), String(retryAfterSeconds));
    assert.equal((await owner.launches.create(first)).status, 200);
    assert.equal((await owner.launches.edit(kept.id)).status, 200);

    await world.advanceClock(4 * HOUR_MS);
    assert.equal((await owner.hazards.create()).status, 201);
    assertRefused(await owner.hazards.create(), 'post_limit');
  });

  it('keeps the count of a device and of a mailbox when its account is deleted and made again', async () => {
    const owner = await world.a.signIn();
    await times(10, () => owner.launches.create());
    await owner.send(ROUTES.deleteAccount);

    assertRefused(await (await world.b.signIn(undefined, owner.deviceId)).launches.create(), 'post_limit');
    assertRefused(await (await world.b.signIn(owner.email)).launches.create(), 'post_limit');
  });

  it('keeps a banned device banned under a new account, and a banned account on a new device', async () => {
    const spammer = await world.a.signIn();
    const tablet = spammer.on(world.a, randomUUID());
    const spam = (await spammer.launches.create()).body;
    const hazard = (await tablet.hazards.create()).body;
    await (await signInAsModerator(world.b)).decide('ban', 'launch', spam.id);

    assertRefused(await spammer.on(world.b, randomUUID()).launches.create(), 'banned');
    assertRefused(await spammer.hazards.edit(hazard.id), 'banned');
    assertRefused(await spammer.hazards.confirm(hazard.id), 'banned');
    assert.equal((await spammer.send(ROUTES.deleteAccount)).status, 204);

    const neighbor = await world.a.signIn();
    const [honest, dam] = [(await neighbor.launches.create()).body, (await neighbor.hazards.create()).body];
    for (const { deviceId } of [spammer, tablet]) {
      const reborn = await world.a.signIn(undefined, deviceId);
      assertRefused(await reborn.hazards.create({}, [await jpeg()]), 'banned');
      assertRefused(await reborn.launches.flag(honest.id), 'banned');
      assertRefused(await reborn.hazards.confirm(dam.id), 'banned');
    }
    assertRefused(await (await world.a.signIn(spammer.email.replace('@', '+2@'))).hazards.create(), 'banned');
    assert.deepEqual(await world.a.photoFiles(), []);
  });

  for (const [kind, one] of [
    ['launches', 'launch'],
    ['hazards', 'hazard'],
  ]) {
    const shown = async () => (await world.b.guest[kind].search()).body[kind].length;

    it(`${kind}: three flags at once hide one and its photo, and an edit does not bring it back`, async () => {
      const owner = await world.a.signIn();
      const { id, photoUrl, photoUrls } = (await owner[kind].create({}, [await jpeg()])).body;
      const url = photoUrl ?? photoUrls[0];
      assert.equal(await shown(), 1);

      const flaggers = await times(3, () => world.a.signIn());
      const replies = await times(3, (n) => flaggers[n].on(world.either(n))[kind].flag(id));
      assert.equal(replies.filter(({ body }) => body.hidden).length, 1);
      assert.equal((await owner[kind].edit(id, { keepPhotoUrls: [url] })).body.status, 'hidden');

      assert.equal(await shown(), 0);
      assertRefused(await owner.get(url), 'not_found');
      assertRefused(await (kind === 'launches' ? owner.launches.get(id) : owner.hazards.confirm(id)), 'not_found');
      assertRefused(await flaggers[0][kind].edit(id), 'not_found');
      assert.equal((await owner.contributions()).body[kind][0].status, 'hidden');
    });

    it(`${kind}: one person on many devices, or many accounts on one device, count once`, async () => {
      const { id } = (await (await world.a.signIn())[kind].create()).body;
      const roamer = await world.a.signIn();
      const sharedDevice = randomUUID();
      const puppets = await times(4, () => world.a.signIn(undefined, sharedDevice));
      const replies = await times(8, (n) =>
        (n < 4 ? puppets[n].on(world.either(n)) : roamer.on(world.either(n), randomUUID()))[kind].flag(id),
      );

      assert.equal(countStatus(replies, 200), 8);
      assert.equal(await shown(), 1);
      assert.equal((await (await world.a.signIn())[kind].flag(id)).body.hidden, true);
    });

    it(`${kind}: after a restore the same people cannot hide it again, and three others can`, async () => {
      const { id } = (await (await world.a.signIn())[kind].create()).body;
      const flaggers = await hide(world.a, kind, id);
      assert.equal(await shown(), 0);
      await (await signInAsModerator(world.a)).decide('restore', one, id);

      for (const flagger of flaggers) {
        await flagger.on(world.b, randomUUID())[kind].flag(id);
        await (await world.a.signIn(undefined, flagger.deviceId))[kind].flag(id);
      }
      await times(2, async () => (await world.a.signIn())[kind].flag(id));
      assert.equal(await shown(), 1);
      await (await world.a.signIn())[kind].flag(id);
      assert.equal(await shown(), 0);
    });
  }

  for (const aliases of [
    ['pat+1@example.com', 'pat+2@example.com', 'Pat@example.com'],
    ['p.at@gmail.com', 'pa.t+x@gmail.com', 'pat@googlemail.com'],
    ['pat@icloud.com', 'pat+x@me.com', 'pat@mac.com'],
    ['p.at@proton.me', 'p_at@protonmail.com', 'pat@pm.me'],
    ['pat@fastmail.com', 'a@pat.fastmail.com', 'b@pat.fastmail.com'],
  ]) {
    it(`counts one flag for ${aliases.join(', ')}`, async () => {
      const { id } = (await (await world.a.signIn()).hazards.create()).body;
      for (const email of aliases) await (await world.a.signIn(email)).hazards.flag(id);
      assert.equal((await world.b.guest.hazards.get(id)).body.flags, 1);

      await (await world.a.signIn('p.at@example.com')).hazards.flag(id);
      assert.equal((await world.b.guest.hazards.get(id)).body.flags, 2);
    });
  }

  it('keeps a ban that version 0.2.0 stored for a deleted account under an alias', async () => {
    const stored = keyedHash(readSettings({}).secret)('mailbox', 'pat@me.com');
    await world.a.query(`insert into bans (mailbox_hash, device_hashes, created_at) values ('${stored}', '{}', now())`);
    for (const email of ['pat@mac.com', 'pat@me.com']) {
      assertRefused(await (await world.a.signIn(email)).hazards.create(), 'banned');
    }
  });

  for (const when of ['before', 'after']) {
    it(`remembers for 90 days who hid a restored hazard, if they delete their accounts ${when} the review`, async () => {
      const { id } = (await (await world.a.signIn()).hazards.create()).body;
      const flaggers = await hide(world.a, 'hazards', id);
      const leave = () => times(3, (n) => flaggers[n].send(ROUTES.deleteAccount));
      const flagCount = async () => (await world.a.query('select from flags')).length;
      if (when === 'before') await leave();
      await (await signInAsModerator(world.a)).decide('restore', 'hazard', id);
      if (when === 'after') await leave();

      await world.advanceClock(89 * DAY_MS);
      for (const { email } of flaggers) {
        const reborn = await world.a.signIn(email);
        assert.deepEqual((await reborn.hazards.flag(id)).body, { hidden: false });
        await reborn.send(ROUTES.deleteAccount);
      }
      assert.equal(await flagCount(), 3);
      await world.advanceClock(DAY_MS);
      await eventually(async () => (await flagCount()) === 0);
    });
  }

  it('takes 20 of 30 flags that arrive at once', async () => {
    const owners = await times(3, () => world.a.signIn());
    const posts = await times(30, (n) => owners[n % 3].launches.create());
    const flagger = await world.a.signIn();
    const replies = await times(30, (n) => flagger.on(world.either(n)).launches.flag(posts[n].body.id));

    assert.equal(countStatus(replies, 200), 20);
    for (const reply of replies.filter(({ status }) => status !== 200)) assertRefused(reply, 'flag_limit');
    assert.equal((await flagger.launches.create()).status, 201);

    await flagger.send(ROUTES.deleteAccount);
    for (const reborn of [
      await world.a.signIn(flagger.email.replace('@', '+2@')),
      await world.a.signIn(undefined, flagger.deviceId),
    ]) {
      assertRefused(await reborn.launches.flag(posts[0].body.id), 'flag_limit');
    }
  });
});
