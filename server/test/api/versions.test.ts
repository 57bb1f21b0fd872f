import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { it } from 'node:test';

import { ROUTES } from '@paddling/contract';

import { signInAsModerator } from '../support/moderator';
import { assertRefused, describeApi, jpeg } from '../support/suite';

/** Stamps saves as one run of the app does. */
function phone() {
  const writer = randomUUID();
  return (sequence) => ({ stamp: { writer, sequence } });
}

const ORDERS = [
  [1, 2, 3],
  [1, 3, 2],
  [2, 1, 3],
  [2, 3, 1],
  [3, 1, 2],
  [3, 2, 1],
];

describeApi('versions', (world) => {
  it("keeps a phone's last save, in whatever order its saves arrive", async () => {
    const [owner, photo] = [await world.a.signIn(), await jpeg()];
    // The first and the last have the same text, so that content alone cannot tell them apart.
    const texts = { 1: 'Portage on the RIGHT bank', 2: 'Portage on the LEFT bank', 3: 'Portage on the RIGHT bank' };
    const photos = { 1: [], 2: [photo], 3: [] };
    for (const order of ORDERS) {
      const [stamped, idempotencyKey] = [phone(), randomUUID()];
      let saved;
      for (const n of order) {
        saved = await owner.hazards.create({ idempotencyKey, description: texts[n], ...stamped(n) }, photos[n]);
      }
      assert.deepEqual([saved.body.description, saved.body.photoUrl], [texts[3], null], `Creates in order ${order}`);

      const { id, version } = saved.body;
      for (const n of order) {
        saved = await owner.hazards.edit(id, { version, description: `${texts[n]}!`, ...stamped(3 + n) }, photos[n]);
      }
      assert.deepEqual(
        [saved.body.description, saved.body.photoUrl],
        [`${texts[3]}!`, null],
        `Edits in order ${order}`,
      );
    }
    assert.equal((await owner.contributions()).body.hazards.length, ORDERS.length);
    assert.deepEqual(await world.a.photoFiles(), []);
  });

  it("refuses a save from an older version, and keeps the other device's notes and photos", async () => {
    const [owner, stamped, idempotencyKey] = [await world.a.signIn(), phone(), randomUUID()];
    const { id, version } = (await owner.launches.create({ idempotencyKey, ...stamped(1) })).body;
    const tablet = owner.on(world.b, randomUUID());
    const newer = (await tablet.launches.edit(id, { version, notes: 'Gate shuts', ...phone()(1) }, [await jpeg()]))
      .body;

    const stale = { name: 'Renamed', ...stamped(2) };
    for (const refused of [
      await owner.launches.edit(id, { ...stale, version }),
      await owner.launches.edit(id, { version }),
      await owner.launches.create({ ...stale, idempotencyKey }),
    ]) {
      assert.match(assertRefused(refused, 'conflict').message, /changed elsewhere since you opened it/);
    }
    // A retry that corrects nothing has nothing to overwrite.
    assert.deepEqual((await owner.launches.create({ idempotencyKey, ...stamped(3) })).body, newer);
    assert.equal((await world.a.photoFiles()).length, 1);

    assert.equal((await owner.launches.edit(id, { ...stale, version: newer.version })).body.version, 3);
    assert.equal((await tablet.launches.edit(id, { name: 'With no version' })).body.version, 4);
    assertRefused(await owner.launches.edit(id, { version: 3, ...stamped(4) }), 'conflict');
  });

  it('does not bring back a post that its owner or a moderator deleted', async () => {
    const [owner, moderator] = [await world.a.signIn(), await signInAsModerator(world.a)];
    for (const remove of [(id) => owner.hazards.delete(id), (id) => moderator.decide('remove', 'hazard', id)]) {
      const idempotencyKey = randomUUID();
      await remove((await owner.hazards.create({ idempotencyKey })).body.id);
      const late = await owner.on(world.b).hazards.create({ idempotencyKey });
      assert.match(assertRefused(late, 'not_found').message, /since been deleted/);
    }
    assert.deepEqual((await owner.contributions()).body.hazards, []);
    await owner.send(ROUTES.deleteAccount);
    assert.deepEqual(await world.a.query('select from deleted_posts'), []);
  });
});
