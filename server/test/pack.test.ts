import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { it } from 'node:test';
import { promisify } from 'node:util';

import { ROUTES } from '@paddling/contract';

import { runCli, serveCli } from './support/cli';
import { clientFor } from './support/client';
import { startMailbox } from './support/mailbox';
import { makeTempDir, SERVER_DIR } from './support/server';
import { jpeg } from './support/suite';

const npm = (cwd, ...args) => promisify(execFile)('npm', [...args, '--offline', '--no-audit', '--no-fund'], { cwd });

it('packs, installs in an empty folder and runs there in production', async (t) => {
  const [folder, mailbox] = [await makeTempDir(), await startMailbox()];
  let server;
  t.after(async () => {
    await Promise.all([server?.stop(), mailbox.stop()]);
    await rm(folder, { recursive: true, force: true });
  });

  const [{ filename }] = JSON.parse((await npm(SERVER_DIR, 'pack', '--json', '--pack-destination', folder)).stdout);
  // With the checkout's versions npm finds every dependency in its cache, and still installs only the declared ones.
  const lock = JSON.parse(await readFile(join(SERVER_DIR, '../package-lock.json'), 'utf8'));
  const packages = Object.entries(lock.packages).filter(
    ([path, { link }]) => path.startsWith('node_modules/') && !link,
  );
  const { overrides } = JSON.parse(await readFile(join(SERVER_DIR, '../package.json'), 'utf8'));
  await writeFile(
    join(folder, 'package-lock.json'),
    JSON.stringify({ lockfileVersion: 3, packages: { '': {}, ...Object.fromEntries(packages) } }),
  );
  await writeFile(join(folder, 'package.json'), JSON.stringify({ overrides }));
  await npm(folder, 'install', '--prefix', folder, `./${filename}`);
  for (const absent of ['tsx', 'zipcodes', '@paddling/contract'])
    assert.ok(!existsSync(join(folder, 'node_modules', absent)));

  const packed = { command: [join(folder, 'node_modules/.bin/paddling-server')], cwd: folder };
  const geometry = { type: 'Point', coordinates: [-122.33, 47.61] };
  await writeFile(
    join(folder, 'ramp.geojson'),
    JSON.stringify({ type: 'Feature', id: 'n1', properties: { leisure: 'slipway' }, geometry }),
  );
  assert.match((await runCli(['import-osm', 'ramp.geojson', '--water-type', 'bay'], {}, packed)).stdout, /Added 1,/);

  const settings = {
    SMTP_URL: mailbox.url,
    MAIL_FROM: 'codes@example.com',
    SECRET: 's'.repeat(32),
    OPERATOR_CONTACT: 'us',
    MODERATOR_EMAILS: 'moderator@example.com',
    TRUSTED_PROXIES: 'none',
  };
  server = await serveCli(settings, packed);
  const { guest } = server;
  const email = 'pat@example.com';
  await guest.send(ROUTES.requestCode, { json: { email } });
  const session = await guest.send(ROUTES.signIn, { json: { email, code: mailbox.codeFor(email) } });
  const { photoUrls } = (await clientFor(server.url, session.body).launches.create({}, [await jpeg()])).body;

  assert.equal((await guest.get(photoUrls[0])).status, 200);
  assert.deepEqual(
    (await guest.launches.search()).body.launches.map(({ source }) => source),
    ['osm', 'community'],
  );
  assert.equal(
    (await guest.send(ROUTES.searchPlaces, { json: { query: 'mayaguez' } })).body.places[0].label,
    'Mayagüez, PR',
  );
  assert.equal((await server.stop()).status, 0);
});
