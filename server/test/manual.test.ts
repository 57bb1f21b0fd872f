// Follows docs/server.md as an operator would, running its commands as they are written.
import assert from 'node:assert/strict';
import { execFileSync, spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { after, before, describe, it } from 'node:test';

import { ROUTES } from '@paddling/contract';

import { openDatabase } from '../src/db/open';
import { launches as launchTable } from '../src/db/schema';
import { readOsmFile } from '../src/osm/file';
import { planImport } from '../src/osm/plan';
import { copyBlankDatabase } from './support/blankDatabase';
import { runCli, serveCli } from './support/cli';
import { signIn } from './support/client';
import { startMailbox } from './support/mailbox';
import { COMMANDS, runBlock } from './support/manual';
import { makeTempDir, MODERATOR, QUICK_WASM, SERVER_DIR } from './support/server';
import { ENGINES, jpeg, skipUnless } from './support/suite';

const needsOsmium = skipUnless(spawnSync('osmium', ['--version']).status === 0, 'osmium is not installed');

const {
  Install: [pack, install],
  Start: [serve],
  'Import launches': [filter, importLaunches, exportLaunches],
  PostgreSQL: postgresBackup,
  'The embedded database': [backUpEmbedded, restoreEmbedded, restoreOldBackup],
  Photos: [backUpPhotos, restorePhotos],
} = COMMANDS;

// A ramp, a take-out, a private ramp, a café, and a ramp that is mapped as a relation. In osmium's own text format.
const REGION = `
n1 Tleisure=slipway x-122.33 y47.61
n2 Tcanoe=portage;egress x-122.34 y47.61
n3 Tleisure=slipway,access=private x-122.35 y47.61
n4 Tamenity=cafe x-122.36 y47.61
n5 x-122.3700 y47.6100
n6 x-122.3701 y47.6100
n7 x-122.3701 y47.6101
w1 Nn5,n6,n7,n5
r1 Ttype=multipolygon,leisure=slipway Mw1@outer
`;
const RAMP = {
  type: 'Feature',
  id: 'n1',
  properties: { leisure: 'slipway' },
  geometry: { type: 'Point', coordinates: [-122.33, 47.61] },
};

/** With the checkout's versions npm finds every dependency in its cache, and still installs only the declared ones. */
async function pinVersions(folder) {
  const readRoot = async (name) => JSON.parse(await readFile(join(SERVER_DIR, '..', name), 'utf8'));
  const [lock, { overrides }] = [await readRoot('package-lock.json'), await readRoot('package.json')];
  const packages = Object.entries(lock.packages).filter(
    ([path, { link }]) => path.startsWith('node_modules/') && !link,
  );
  await writeFile(
    join(folder, 'package-lock.json'),
    JSON.stringify({ lockfileVersion: 3, packages: { '': {}, ...Object.fromEntries(packages) } }),
  );
  await writeFile(join(folder, 'package.json'), JSON.stringify({ overrides }));
}

describe("the operator's manual", () => {
  let folder, mailbox, required;
  const installed = () => ({ command: ['sh', '-c', `exec ${serve}`], cwd: folder });

  before(async () => {
    [folder, mailbox] = [await makeTempDir(), await startMailbox()];
    required = {
      SMTP_URL: mailbox.url,
      MAIL_FROM: 'codes@example.com',
      SECRET: 's'.repeat(32),
      OPERATOR_CONTACT: 'us',
      MODERATOR_EMAILS: MODERATOR,
      TRUSTED_PROXIES: 'none',
    };
    const npm = {
      ...process.env,
      npm_config_offline: 'true',
      npm_config_audit: 'false',
      npm_config_pack_destination: folder,
    };
    await runBlock(pack, join(SERVER_DIR, '..'), npm);
    await pinVersions(folder);
    await runBlock(install, folder, npm);
    // The installed command finds `node` on the PATH, which is the only way to give it this flag.
    await writeFile(join(folder, 'node'), `#!/bin/sh\nexec '${process.execPath}' ${QUICK_WASM} "$@"`, { mode: 0o755 });
  });
  after(() => Promise.all([mailbox.stop(), rm(folder, { recursive: true, force: true })]));

  it('has no commands but those that are run here', () => {
    assert.equal(Object.values(COMMANDS).flat().length, 13);
  });

  it('installs no development tool, and a command that defaults to production', async () => {
    for (const absent of ['tsx', 'zipcodes', '@paddling/contract']) {
      assert.ok(!existsSync(join(folder, 'node_modules', absent)));
    }
    const { status, stderr } = await runCli([], { NODE_ENV: '' }, installed());
    assert.deepEqual([status, stderr.match(/\w+(?=: is required)/g)], [1, Object.keys(required)]);
  });

  it('cuts the launches out of an extract, relations too', needsOsmium, async () => {
    execFileSync('osmium', ['cat', '--input-format=opl', '-o', 'region.osm.pbf'], { cwd: folder, input: REGION });
    await runBlock(filter, folder);
    const { launches, skipped } = planImport(await readOsmFile(join(folder, 'launches.geojson')), 'river');
    assert.deepEqual([launches.map(({ osmId }) => osmId), skipped.closed], [['node/1', 'node/2', 'relation/1'], 1]);
  });

  for (const engine of ENGINES) {
    it(`imports, serves, backs up and restores with default folders (${engine.name})`, engine.options, async (t) => {
      const [first, second] = [await engine.start(), await engine.start()];
      const [backUp, restore] = first.url ? postgresBackup : [backUpEmbedded, restoreEmbedded];
      const on = ({ url }) => ({ ...required, DATABASE_URL: url, PATH: `${folder}:${process.env.PATH}` });
      const loseData = () => rm(join(folder, '.data'), { recursive: true, force: true });
      let server;
      t.after(async () => {
        await server?.stop();
        await Promise.all([first.stop(), second.stop(), loseData()]);
      });

      if (!first.url) await copyBlankDatabase(SERVER_DIR, join(folder, '.data/database'));
      await writeFile(join(folder, 'launches.geojson'), JSON.stringify(RAMP));
      await runBlock(importLaunches, folder, on(first));
      server = await serveCli(on(first), installed());
      const owner = await signIn(server.url, mailbox, 'pat@example.com');
      const launch = (await owner.launches.create({}, [await jpeg()])).body;
      const photo = (await owner.get(launch.photoUrls[0])).body;
      const found = (await owner.launches.search()).body.launches;
      const { places } = (await owner.send(ROUTES.searchPlaces, { json: { query: ' mayaguez ' } })).body;
      assert.doesNotMatch(server.output.stderr, /mayag/i);
      assert.deepEqual([found.map(({ source }) => source), places[0].label], [['osm', 'community'], 'Mayagüez, PR']);
      if (first.url) assert.match(await runBlock(exportLaunches, folder, on(first)), /^osm_id,.*\nnode\/1,47.61,.*\n$/);
      else assert.equal((await server.stop()).status, 0);

      await runBlock(backUp + backUpPhotos, folder, on(first));
      await server.stop();
      await loseData();
      await runBlock(restore + restorePhotos, folder, on(second));

      server = await serveCli(on(second), installed());
      assert.deepEqual((await owner.on(server).contributions()).body.launches, [launch]);
      assert.deepEqual((await server.guest.get(launch.photoUrls[0])).body, photo);
      assert.deepEqual((await server.guest.launches.search()).body, {
        launches: found,
        truncated: false,
        cached: false,
      });
      if (first.url) return;

      // Version 0.2.0 backed up with this command.
      await server.stop();
      await runBlock('tar -czf database.tar.gz -C .data/database . && rm -r .data/database', folder);
      await runBlock(restoreOldBackup, folder);
      const { db, close } = await openDatabase({ dataDir: join(folder, '.data') });
      assert.equal(await db.$count(launchTable).finally(close), 2);
    });
  }
});
