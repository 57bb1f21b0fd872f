// What version 0.1.0 stored and answered is in release-0.1.0, whose record.ts says how it was made.
import assert from 'node:assert/strict';
import { cp, readdir, readFile, rm } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { it } from 'node:test';

import { PGlite } from '@electric-sql/pglite';
import pg from 'pg';

import replies from './release-0.1.0/replies.json';
import { clientFor } from './support/client';
import { signInAsModerator } from './support/moderator';
import { makeTempDir, SERVER_DIR, startTestServer } from './support/server';
import { ENGINES, jpeg } from './support/suite';

const RELEASE = join(SERVER_DIR, 'test/release-0.1.0');
// A PGlite that is built on a later PostgreSQL cannot open the release's folder.
const EMBEDDED_POSTGRES_VERSION = '19';

async function restore(dataDir, url) {
  await cp(join(RELEASE, 'photos'), join(dataDir, 'photos'), { recursive: true });
  const dump = await readFile(join(RELEASE, 'database.sql'), 'utf8');
  if (url) {
    const pool = new pg.Pool({ connectionString: url });
    return pool.query(dump).finally(() => pool.end());
  }
  const embedded = await PGlite.create(join(dataDir, 'database'));
  await embedded.exec(dump).finally(() => embedded.close());
  assert.equal((await readFile(join(dataDir, 'database/PG_VERSION'), 'utf8')).trim(), EMBEDDED_POSTGRES_VERSION);
}

/** A later version may add fields. */
function assertStillSays(posts, recorded) {
  const fields = Object.keys(recorded[0]);
  assert.deepEqual(JSON.parse(JSON.stringify(posts, fields)), recorded);
}

for (const engine of ENGINES) {
  it(`opens what version 0.1.0 stored, with its photos and sessions (${engine.name})`, engine.options, async (t) => {
    const [DATA_DIR, database] = [await makeTempDir(), await engine.start()];
    let server;
    t.after(async () => {
      await server?.stop();
      await Promise.all([database.stop(), rm(DATA_DIR, { recursive: true })]);
    });
    await restore(DATA_DIR, database.url);
    const CLOCK_AHEAD_MS = `${Date.parse(replies.recordedAt) - Date.now()}`;
    server = await startTestServer({ DATA_DIR, DATABASE_URL: database.url, CLOCK_AHEAD_MS });
    const owner = clientFor(server.url, replies.session);

    const { launches, hazards } = (await owner.contributions()).body;
    assertStillSays(launches, replies.contributions.launches);
    assertStillSays(hazards, replies.contributions.hazards);
    assertStillSays((await server.guest.hazards.search()).body.hazards, replies.hazards);
    // The release cached the search of 10 miles, and not that of 25.
    for (const radiusMi of [10, 25]) {
      assertStillSays((await server.guest.launches.search(undefined, radiusMi)).body.launches, replies.launches);
    }
    assert.match(await (await signInAsModerator(server)).page(), /Hidden ramp/);

    const [, { id, photoUrls }] = launches;
    const allUrls = [...photoUrls, hazards[0].photoUrl];
    assert.deepEqual(allUrls.map((url) => basename(url)).sort(), (await readdir(join(RELEASE, 'photos'))).sort());
    for (const url of allUrls) assert.deepEqual((await server.guest.get(url)).body, await readFile(join(RELEASE, url)));

    const edited = await owner.launches.edit(id, { keepPhotoUrls: photoUrls }, [await jpeg()]);
    assert.deepEqual(edited.body.photoUrls.slice(0, -1), photoUrls);
  });
}
