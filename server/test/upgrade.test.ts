// What each release stored and answered is in release-<version>. support/recordRelease.ts made those folders.
import assert from 'node:assert/strict';
import { cp, readdir, readFile, rm } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { it } from 'node:test';

import { PGlite } from '@electric-sql/pglite';
import pg from 'pg';

import { keyedHash } from '../src/hashing';
import { readSettings } from '../src/settings';
import { copyBlankDatabase } from './support/blankDatabase';
import { clientFor } from './support/client';
import { signInAsModerator } from './support/moderator';
import { makeTempDir, SERVER_DIR, startTestServer } from './support/server';
import { ENGINES, jpeg } from './support/suite';

// A PGlite that is built on a later PostgreSQL cannot open the release's folder.
const EMBEDDED_POSTGRES_VERSION = '19';

const mailboxHash = (email) => keyedHash(readSettings({}).secret)('mailbox', email);
// Version 0.2.0 took me.com and icloud.com for two mailboxes.
const BAN_OF_AN_ALIAS = `
  insert into public.users (email, created_at) values ('sam@me.com', now());
  insert into public.bans (mailbox_hash, device_hashes, created_at) values ('${mailboxHash('sam@me.com')}', '{}', now());`;

async function restore(release, dataDir, url, extraRows) {
  await cp(join(release, 'photos'), join(dataDir, 'photos'), { recursive: true });
  const dump = (await readFile(join(release, 'database.sql'), 'utf8')) + extraRows;
  if (url) {
    const pool = new pg.Pool({ connectionString: url });
    return pool.query(dump).finally(() => pool.end());
  }
  await copyBlankDatabase(SERVER_DIR, join(dataDir, 'database'));
  const embedded = await PGlite.create(join(dataDir, 'database'));
  await embedded.exec(dump).finally(() => embedded.close());
  assert.equal((await readFile(join(dataDir, 'database/PG_VERSION'), 'utf8')).trim(), EMBEDDED_POSTGRES_VERSION);
}

/** A later version may add fields, and posts at one spot come in any order. */
function assertStillSays(posts, recorded) {
  const fields = Object.keys(recorded[0]);
  assert.deepEqual(new Set(JSON.parse(JSON.stringify(posts, fields))), new Set(recorded));
}

for (const [version, engine] of ['0.1.0', '0.2.0'].flatMap((each) => ENGINES.map((one) => [each, one]))) {
  it(
    `opens what version ${version} stored, with its photos and sessions (${engine.name})`,
    engine.options,
    async (t) => {
      const release = join(SERVER_DIR, `test/release-${version}`);
      const replies = JSON.parse(await readFile(join(release, 'replies.json'), 'utf8'));
      const [DATA_DIR, database] = [await makeTempDir(), await engine.start()];
      let server;
      t.after(async () => {
        await server?.stop();
        await Promise.all([database.stop(), rm(DATA_DIR, { recursive: true })]);
      });
      await restore(release, DATA_DIR, database.url, version === '0.2.0' ? BAN_OF_AN_ALIAS : '');
      const CLOCK_AHEAD_MS = `${Date.parse(replies.recordedAt) - Date.now()}`;
      server = await startTestServer({ DATA_DIR, DATABASE_URL: database.url, CLOCK_AHEAD_MS });
      const owner = clientFor(server.url, replies.session);

      const bans = await server.query('select mailbox_hash from bans');
      assert.deepEqual(bans, version === '0.2.0' ? [{ mailbox_hash: mailboxHash('sam@icloud.com') }] : []);

      const { launches, hazards } = (await owner.contributions()).body;
      assertStillSays(launches, replies.contributions.launches);
      assertStillSays(hazards, replies.contributions.hazards);
      for (const { description, lastCountedAt, lastConfirmedAt, createdAt } of hazards) {
        assert.equal(lastCountedAt, description === 'Renewed by its owner' ? createdAt : lastConfirmedAt);
      }
      assertStillSays((await server.guest.hazards.search()).body.hazards, replies.hazards);
      // The release cached the search of 10 miles, and not that of 25.
      for (const radiusMi of [10, 25]) {
        assertStillSays((await server.guest.launches.search(undefined, radiusMi)).body.launches, replies.launches);
      }
      assert.match(await (await signInAsModerator(server)).page(), /Hidden ramp/);

      const [, { id, photoUrls }] = launches;
      const allUrls = [...photoUrls, hazards.at(-1).photoUrl];
      assert.deepEqual(allUrls.map((url) => basename(url)).sort(), (await readdir(join(release, 'photos'))).sort());
      for (const url of allUrls)
        assert.deepEqual((await server.guest.get(url)).body, await readFile(join(release, url)));

      const edited = await owner.launches.edit(id, { keepPhotoUrls: photoUrls, version: launches[1].version }, [
        await jpeg(),
      ]);
      assert.deepEqual(edited.body.photoUrls.slice(0, -1), photoUrls);
    },
  );
}
