// rowsAt0001.json is what version 0.1.0 stored, through its own routes, with the development secret.
import assert from 'node:assert/strict';
import { cp, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { after, before, describe, it } from 'node:test';

import { PGlite } from '@electric-sql/pglite';
import { drizzle as onPostgres } from 'drizzle-orm/node-postgres';
import { migrate as migratePostgres } from 'drizzle-orm/node-postgres/migrator';
import { drizzle as onPglite } from 'drizzle-orm/pglite';
import { migrate as migratePglite } from 'drizzle-orm/pglite/migrator';

import { MODERATION } from '../src/moderation/paths';
import { signInAsModerator } from './support/moderator';
import stored from './support/rowsAt0001.json';
import { makeTempDir, SERVER_DIR, startTestServer } from './support/server';
import { assertRefused, MAIN_ENGINE } from './support/suite';

const [dam] = stored.hazards.filter(({ type }) => type === 'dam');

/** Makes the tables of 0.1.0 and fills them, with every time moved up to the present. */
async function storeAsReleased(dir, url) {
  const migrationsFolder = join(dir, 'migrations');
  const journalFile = join(migrationsFolder, 'meta/_journal.json');
  await cp(join(SERVER_DIR, 'migrations'), migrationsFolder, { recursive: true });
  const journal = JSON.parse(await readFile(journalFile, 'utf8'));
  await writeFile(journalFile, JSON.stringify({ ...journal, entries: journal.entries.slice(0, 2) }));

  const db = url ? onPostgres(url) : onPglite(await PGlite.create(join(dir, 'database')));
  await (url ? migratePostgres : migratePglite)(db, { migrationsFolder });
  const ageMs = Date.now() - Date.parse(dam.created_at) - 60_000;
  const renewed = (key, value) =>
    key.endsWith('_at') && value ? new Date(Date.parse(value) + ageMs).toISOString() : value;
  for (const [table, rows] of Object.entries(stored)) {
    const insert = `insert into ${table} select * from json_populate_recordset(null::${table}, $1::text::json)`;
    await db.$client.query(insert, [JSON.stringify(rows, renewed)]);
  }
  await (url ? db.$client.end() : db.$client.close());
}

describe('a database at migration 0001', () => {
  let dir, database, server;
  before(async () => {
    [dir, database] = [await makeTempDir(), await MAIN_ENGINE.start()];
    await storeAsReleased(dir, database.url);
    server = await startTestServer({ DATA_DIR: dir, DATABASE_URL: database.url });
  });
  after(async () => {
    await server?.stop();
    await database?.stop();
    await rm(dir, { recursive: true, force: true });
  });

  it('keeps every row and value', async () => {
    const comparable = (rows, columns) => rows.map((row) => JSON.stringify(row, columns)).sort();
    for (const table of Object.keys(stored).filter((name) => name !== 'banned_devices')) {
      const columns = Object.keys(stored[table][0]).filter((column) => !column.endsWith('_at'));
      assert.deepEqual(
        comparable(await server.query(`select * from ${table}`), columns),
        comparable(stored[table], columns),
      );
    }
  });

  it("holds its reviewed flags and the day's counts against other addresses of the same mailbox", async () => {
    await (await server.signIn('pat+2@example.com')).hazards.flag(dam.id);
    assert.equal((await server.guest.hazards.get(dam.id)).body.flags, 0);
    assert.equal((await (await server.signIn('kim+2@example.com')).hazards.confirm(dam.id)).body.counted, false);
    assertRefused(await (await server.signIn('busy+2@example.com')).hazards.create(), 'post_limit');
  });

  it('keeps its confirmations until small moves add up, and lets a post in China be put right', async () => {
    const owner = await server.signIn('owner@example.com');
    const moved = async (miles) => (await owner.hazards.edit(dam.id, { type: 'dam', lat: dam.lat + miles / 69 })).body;
    assert.deepEqual([(await moved(0.2)).confirmations, (await moved(0.4)).confirmations], [1, 0]);

    const [abroad] = (await owner.contributions()).body.launches;
    assert.equal((await owner.launches.edit(abroad.id, { lon: -abroad.lon })).body.lon, -122.34);
  });

  it('keeps each ban with its own devices, and lifts them one at a time', async () => {
    const moderator = await signInAsModerator(server);
    const post = async (email, device) => (await (await server.signIn(email, device)).launches.create()).status;
    const statuses = async () => [
      await post('spammer+2@example.com'),
      await post(undefined, 'tablet-of-spammer'),
      await post(undefined, 'device-of-leaver'),
      await post(undefined, 'tablet-of-leaver'),
    ];
    assert.match(
      await moderator.page(MODERATION.bans),
      /a deleted account[^]*2 devices[^]*spammer@example.com[^]*2 devices/,
    );
    const [ofLeaver, ofSpammer] = await moderator.bans();

    assert.deepEqual(await statuses(), [403, 403, 403, 403]);
    await moderator.liftBan(ofSpammer);
    assert.deepEqual(await statuses(), [201, 201, 403, 403]);
    assert.equal(await post('spammer@example.com', 'device-of-spammer'), 201);
    await moderator.liftBan(ofLeaver);
    assert.deepEqual(await statuses(), [201, 201, 201, 201]);
  });
});
