import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { it } from 'node:test';

import { contributionsSchema, hazardSchema, launchSchema, ROUTES } from '@paddling/contract';
import * as v from 'valibot';

import { DAY_MS, HOUR_MS } from '../../src/time';
import { SEATTLE } from '../support/client';
import { assertRefused, countStatus, describeApi, dumpTables, hide, jpeg, times } from '../support/suite';

const KINDS = [
  { kind: 'launches', schema: launchSchema, textField: 'notes' },
  { kind: 'hazards', schema: hazardSchema, textField: 'description' },
];

describeApi('launches and hazards', (world) => {
  for (const { kind, schema, textField } of KINDS) {
    const found = async () => (await world.b.guest[kind].search()).body[kind].map(({ id }) => id);

    it(`${kind}: an owner adds, edits and deletes one with a photo`, async () => {
      const owner = await world.a.signIn();
      const created = await owner[kind].create({}, [await jpeg()]);
      assert.equal(created.status, 201);
      // Parsing drops unknown keys, so this also shows that the reply has none.
      assert.deepEqual(v.parse(schema, created.body), created.body);
      const { id } = created.body;
      const url = created.body.photoUrl ?? created.body.photoUrls[0];
      assert.deepEqual(await found(), [id]);
      assert.equal((await world.b.guest.get(url)).headers.get('content-type'), 'image/jpeg');

      const edited = await owner[kind].edit(id, { [textField]: 'Changed since spring', keepPhotoUrls: [url] });
      assert.equal(edited.body[textField], 'Changed since spring');
      assert.deepEqual(v.parse(contributionsSchema, (await owner.contributions()).body)[kind], [edited.body]);
      assert.equal((await world.a.photoFiles()).length, 1);

      assert.equal((await owner[kind].delete(id)).status, 204);
      assert.deepEqual(await found(), []);
      assert.deepEqual(await world.a.photoFiles(), []);
      assertRefused(await world.b.guest.get(url), 'not_found');
      assertRefused(await owner[kind].delete(id), 'not_found');
    });

    it(`${kind}: another user can neither edit nor delete one`, async () => {
      const [owner, other] = await times(2, () => world.a.signIn());
      const { body } = await owner[kind].create({}, [await jpeg()]);
      const stored = await dumpTables(world.a);

      assertRefused(await other[kind].edit(body.id, { [textField]: 'Vandalized text' }, [await jpeg()]), 'forbidden');
      assertRefused(await other[kind].delete(body.id), 'forbidden');
      assert.deepEqual(await dumpTables(world.a), stored);
      assert.equal((await world.a.photoFiles()).length, 1);
      assert.deepEqual((await other.contributions()).body, { launches: [], hazards: [] });
    });

    it(`${kind}: a double tap makes one post with one photo, counted once`, async () => {
      const owner = await world.a.signIn();
      const [idempotencyKey, photo] = [randomUUID(), await jpeg()];
      const replies = await times(6, (n) => owner.on(world.either(n))[kind].create({ idempotencyKey }, [photo]));

      assert.deepEqual([countStatus(replies, 201), countStatus(replies, 200)], [1, 5]);
      for (const { body } of replies) assert.deepEqual(body, replies[0].body);
      assert.equal((await world.a.photoFiles()).length, 1);
      assert.equal((await world.a.query('select from recent_actions')).length, 1);
    });

    it(`${kind}: a retry with corrections saves them to the same post`, async () => {
      const [owner, other] = await times(2, () => world.a.signIn());
      const idempotencyKey = randomUUID();
      const first = await owner[kind].create({ idempotencyKey }, [await jpeg()]);
      const retry = await owner[kind].create({ idempotencyKey, [textField]: 'Corrected wording' }, [await jpeg('red')]);

      assert.deepEqual([retry.body.id, retry.body[textField]], [first.body.id, 'Corrected wording']);
      assert.equal((await world.a.photoFiles()).length, 1);
      assert.notEqual((await other[kind].create({ idempotencyKey })).body.id, first.body.id);
    });

    it(`${kind}: no public reply names the owner or the device`, async () => {
      const owner = await world.a.signIn();
      const created = await owner[kind].create();
      const replies = [created, await world.a.guest[kind].search(), await world.a.guest[kind].get(created.body.id)];
      const [user] = await world.a.query('select * from users');
      const sent = JSON.stringify(replies.map(({ body }) => body));

      assert.ok(sent.includes(created.body.id));
      for (const secret of [user.id, user.email, user.device_hash, owner.deviceId]) assert.ok(!sent.includes(secret));
    });
  }

  it('refuses a guest and a made-up token on every route that writes', async () => {
    const open = ['requestCode', 'signIn', 'searchLaunches', 'searchHazards', 'searchPlaces'];
    const guarded = Object.entries(ROUTES).filter(([name, { method }]) => method !== 'GET' && !open.includes(name));
    const owner = await world.a.signIn();
    const [launch, hazard] = [await owner.launches.create(), await owner.hazards.create()];
    const stored = await dumpTables(world.a);

    assert.equal(guarded.length, 11);
    for (const route of [...guarded.map(([, each]) => each), ROUTES.contributions]) {
      const { id } = (route.path.includes('hazards') ? hazard : launch).body;
      for (const headers of [{}, { authorization: 'Bearer made-up' }]) {
        assertRefused(await world.a.guest.send(route, { id, headers }), 'signed_out');
      }
    }
    assert.deepEqual(await dumpTables(world.a), stored);
  });

  it('names each bad field, and keeps neither the post nor its photo', async () => {
    const owner = await world.a.signIn();
    const bad = { name: '  ab  ', notes: 'x'.repeat(501), waterType: 'pool', amenities: ['spa'], lat: 91, lon: '1' };
    const { fields } = assertRefused(await owner.launches.create(bad, [await jpeg()]), 'invalid');

    assert.deepEqual(Object.keys(fields).sort(), Object.keys(bad).sort());
    assert.equal(fields.name, 'Use at least 3 characters.');
    assert.deepEqual(assertRefused(await owner.hazards.create({ description: 'Too short' }), 'invalid').fields, {
      description: 'Use at least 10 characters.',
    });
    assert.deepEqual((await owner.contributions()).body, { launches: [], hazards: [] });
    assert.deepEqual(await world.a.photoFiles(), []);
  });

  it('stores text as typed, less stray spaces and unprintable characters', async () => {
    const owner = await world.a.signIn();
    const notes = `'); drop table launches; --\n<b>100% "calm"</b> \\ 🛶`;
    const { body } = await owner.launches.create({
      name: '\ufeff  Pen\u0303a \t Blanca\u0000 \ud83d',
      notes: notes.replace('\n', '\r\n'),
      amenities: ['fee', 'parking', 'fee'],
      source: 'osm',
      hidden: true,
    });
    const stored = (await world.b.guest.launches.get(body.id)).body;

    assert.deepEqual(
      [stored.name, stored.notes, stored.amenities, stored.source],
      ['Peña Blanca', notes, ['parking', 'fee'], 'community'],
    );
  });

  it('counts no invisible character, and keeps one blank line in a row', async () => {
    const owner = await world.a.signIn();
    for (const name of ['\u200b\u200b\u200b', '\u200d \u2060 \u3164\u2800', 'a\u200d\ufe0f\u200d']) {
      assert.equal(
        assertRefused(await owner.launches.create({ name }), 'invalid').fields.name,
        'Use at least 3 characters.',
      );
    }
    // A joiner and a variation selector make this one emoji.
    const rower = '\u{1f6a3}\u200d\u2640\ufe0f';
    const notes = `Gate\n${' \u200b\r\n'.repeat(400)}shuts\n  at dusk`;
    const { body } = await owner.launches.create({ name: `Mi\u00adll\u200b \u200d race ${rower}`, notes });
    assert.deepEqual([body.name, body.notes], [`Mill race ${rower}`, 'Gate\n\nshuts\n  at dusk']);
  });

  it('answers not_found for an unknown or malformed ID', async () => {
    const user = await world.a.signIn();
    for (const id of [randomUUID(), "1' or '1'='1"]) {
      assertRefused(await user.launches.get(id), 'not_found');
      assertRefused(await user.launches.edit(id), 'not_found');
      assertRefused(await user.hazards.flag(id), 'not_found');
      assertRefused(await user.hazards.confirm(id), 'not_found');
    }
  });

  it('counts "still there" once a user a day', async () => {
    const [owner, other] = await times(2, () => world.a.signIn());
    const { id } = (await owner.hazards.create()).body;

    const replies = await times(6, (n) => other.on(world.either(n)).hazards.confirm(id));
    assert.equal(replies.filter(({ body }) => body.counted).length, 1);
    assert.equal(
      (await (await world.a.signIn(other.email.replace('@', '+2@'))).hazards.confirm(id)).body.counted,
      false,
    );
    assert.equal((await (await world.a.signIn(undefined, other.deviceId)).hazards.confirm(id)).body.counted, false);
    await world.advanceClock(23 * HOUR_MS);
    assert.equal((await other.hazards.confirm(id)).body.counted, false);
    await world.advanceClock(HOUR_MS);
    // As the first release of the app sends it, with no body.
    assert.equal((await other.send(ROUTES.confirmHazard, { id })).body.hazard.confirmations, 2);
  });

  it('renews a hazard for its owner, under any address, and adds no count', async () => {
    const owner = await world.a.signIn();
    const { id } = (await owner.hazards.create()).body;
    const { lastCountedAt } = (await (await world.a.signIn()).hazards.confirm(id)).body.hazard;
    let lastConfirmedAt = lastCountedAt;
    for (const samePerson of [
      owner,
      await world.a.signIn(owner.email.replace('@', '+2@')),
      await world.a.signIn(undefined, owner.deviceId),
    ]) {
      await world.advanceClock(DAY_MS);
      const { hazard, counted } = (await samePerson.hazards.confirm(id)).body;
      assert.deepEqual([counted, hazard.confirmations, hazard.lastConfirmedAt > lastConfirmedAt], [true, 1, true]);
      assert.equal(hazard.lastCountedAt, lastCountedAt);
      lastConfirmedAt = hazard.lastConfirmedAt;
    }
  });

  it('clears the count, and not the expiry, when a hazard changes type or strays a quarter mile', async () => {
    const [owner, other] = await times(2, () => world.a.signIn());
    const north = (miles) => ({ lat: SEATTLE.lat + miles / 69.09 });
    const idempotencyKey = randomUUID();
    const { id } = (await owner.hazards.create({ idempotencyKey })).body;
    const countAfter = async (fields) => (await owner.hazards.edit(id, fields)).body.confirmations;

    const { lastConfirmedAt } = (await other.hazards.confirm(id)).body.hazard;
    assert.equal(await countAfter({ ...north(0.24), description: 'Now with better words' }), 1);
    assert.equal(await countAfter(north(0.26)), 0);
    const moved = (await other.hazards.get(id)).body;
    assert.deepEqual([moved.lastConfirmedAt, moved.lastCountedAt], [lastConfirmedAt, lastConfirmedAt]);

    assert.equal((await other.hazards.confirm(id)).body.hazard.confirmations, 1);
    assert.equal(await countAfter(north(0.5)), 1);
    assert.equal(await countAfter({ ...north(0.26), type: 'dam' }), 0);

    await other.hazards.confirm(id);
    assert.equal((await owner.hazards.create({ idempotencyKey, type: 'dam', ...north(6) })).body.confirmations, 0);
  });

  it('serves a hazard by its ID only while it is current', async () => {
    const owner = await world.a.signIn();
    const [edited, hidden, deleted] = await times(3, async () => (await owner.hazards.create()).body.id);
    const { body } = await owner.hazards.edit(edited, { type: 'dam' });
    await hide(world.a, 'hazards', hidden);
    await owner.hazards.delete(deleted);

    assert.deepEqual((await world.b.guest.hazards.get(edited)).body, body);
    for (const id of [hidden, deleted, 'nonsense']) assertRefused(await owner.hazards.get(id), 'not_found');
    await world.advanceClock(90 * DAY_MS);
    assertRefused(await world.b.guest.hazards.get(edited), 'not_found');
  });

  it('refuses to add or move a post outside the US, and counts no post for it', async () => {
    const owner = await world.a.signIn();
    for (const { kind } of KINDS) {
      const { id } = (await owner[kind].create()).body;
      const china = { lat: 47.61, lon: 122.34 };
      for (const refused of [await owner[kind].create(china), await owner[kind].edit(id, china)]) {
        assert.match(assertRefused(refused, 'invalid').fields.lon, /missing its minus sign: try 47.61, -122.34/);
      }
    }
    assert.equal((await world.a.query('select from recent_actions')).length, 2);
  });

  it('expires a hazard 90 days after its last confirmation, whatever the edits', async () => {
    const owner = await world.a.signIn();
    const { id, createdAt, lastConfirmedAt } = (await owner.hazards.create()).body;
    const shown = async () => (await world.b.guest.hazards.search()).body.hazards.length;
    assert.equal(lastConfirmedAt, createdAt);

    await world.advanceClock(60 * DAY_MS);
    await owner.hazards.confirm(id);
    await world.advanceClock(90 * DAY_MS - HOUR_MS);
    await owner.hazards.edit(id);
    assert.equal(await shown(), 1);

    await world.advanceClock(HOUR_MS);
    assert.equal(await shown(), 0);
    assert.equal((await owner.contributions()).body.hazards[0].status, 'expired');
    await owner.hazards.confirm(id);
    assert.equal(await shown(), 1);
  });
});
