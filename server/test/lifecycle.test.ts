import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { readdir, rm, utimes, writeFile } from 'node:fs/promises';
import { request } from 'node:http';
import { join } from 'node:path';
import { after, before, describe, it } from 'node:test';

import { ROUTES } from '@paddling/contract';

import { startServer } from '../src/server';
import { readSettings } from '../src/settings';
import { HOUR_MS } from '../src/time';
import { copyBlankDatabase } from './support/blankDatabase';
import { serveCli } from './support/cli';
import { freePort, startPostgres } from './support/postgres';
import { BARE_ENV, makeTempDir, SERVER_DIR, startTestServer } from './support/server';
import { eventually, jpeg, needsPostgres, times } from './support/suite';

/** For a start that should fail, which needs no process of its own. */
const startHere = (settings) => startServer(readSettings({ ...BARE_ENV, ...settings }), { log: process.stderr });

describe('starting and stopping', () => {
  let root;
  const newDir = () => join(root, randomUUID());
  before(async () => (root = await makeTempDir()));
  after(() => rm(root, { recursive: true, force: true }));

  it('has all that it acknowledged after being killed mid-write', async (t) => {
    const servers = [];
    t.after(() => Promise.all(servers.map((server) => server.stop())));
    const settings = { DATA_DIR: newDir(), SWEEP_INTERVAL_MS: '500' };
    await copyBlankDatabase(SERVER_DIR, join(settings.DATA_DIR, 'database'));
    const doomed = (servers[0] = await startTestServer(settings));
    const [owners, photo] = [await times(4, () => doomed.signIn()), await jpeg()];

    const acknowledged = [];
    const writers = Promise.allSettled(
      owners.map(async (owner) => {
        for (let post = 0; post < 10; post += 1) {
          acknowledged.push((await owner.launches.create({}, [photo, photo])).body);
          if (acknowledged.length === 10) await doomed.kill();
        }
      }),
    );
    assert.ok((await writers).some(({ status }) => status === 'rejected'));
    // As if the kill had come just after an upload's file was created.
    await writeFile(join(settings.DATA_DIR, 'photos', `${randomUUID()}.upload`), '');

    const revived = (servers[1] = await startTestServer(settings));
    const stored = (await times(4, (n) => owners[n].on(revived).contributions())).flatMap(({ body }) => body.launches);
    for (const launch of acknowledged)
      assert.deepEqual(
        stored.find(({ id }) => id === launch.id),
        launch,
      );
    for (const { photoUrls } of stored) {
      assert.deepEqual(await times(2, async (n) => (await revived.guest.get(photoUrls[n])).status), [200, 200]);
    }
    await revived.advanceClock(HOUR_MS);
    await eventually(async () => (await revived.photoFiles()).length === stored.length * 2);
  });

  it('starts with no set-up, keeps its folder locked even while paused, and finishes a request before it stops', async (t) => {
    const DATA_DIR = newDir();
    const server = await serveCli({ DATA_DIR });
    t.after(server.stop);

    process.kill(server.pid, 'SIGSTOP');
    for (const name of await readdir(DATA_DIR)) await utimes(join(DATA_DIR, name), 0, 0);
    const second = startHere({ DATA_DIR }).finally(() => process.kill(server.pid, 'SIGCONT'));
    await assert.rejects(second, /Another process is using the database/);

    const unused = newDir();
    await assert.rejects(
      startHere({ DATA_DIR: unused, PORT: new URL(server.url).port }),
      /Cannot listen on .*EADDRINUSE/,
    );
    assert.ok(!existsSync(unused));

    const headers = { 'content-type': 'application/json', expect: '100-continue' };
    const slow = request(server.url + ROUTES.requestCode.path, { method: 'POST', headers });
    await once(slow, 'continue');
    const stopped = server.stop();
    await eventually(() =>
      server.guest.send(ROUTES.health).then(
        ({ status }) => status !== 200,
        () => true,
      ),
    );
    const [{ statusCode }] = await once(slow.end('{"email":"pat@example.com"}'), 'response');

    const { status, stdout, stderr } = await stopped;
    assert.deepEqual([statusCode, status], [204, 0]);
    assert.match(stdout, /Mail to pat@example.com[^]*Your code is \d{6}/);
    assert.doesNotMatch(stderr, /Your code/);
  });

  it('migrates once when instances start together, and outlives lost connections', needsPostgres, async (t) => {
    const database = await startPostgres();
    const servers = await times(2, () => startTestServer({ DATABASE_URL: database.url }));
    t.after(() => Promise.all(servers.map((server) => server.stop())).then(database.stop));

    // Opens a connection to lose.
    await servers[1].guest.send(ROUTES.health);
    await servers[0].query(`select pg_terminate_backend(pid) from pg_stat_activity
      where pid <> pg_backend_pid() and datname = current_database()`);
    await eventually(() => servers[1].log().includes('database connection lost'));
    for (const server of servers) await eventually(async () => (await server.guest.send(ROUTES.health)).status === 200);
  });

  it('says why it cannot reach the database, without the password', async () => {
    const DATABASE_URL = `postgres://paddler:hunter2@127.0.0.1:${await freePort()}/paddling`;
    await assert.rejects(startHere({ DATABASE_URL, DATA_DIR: newDir() }), {
      message: /^Cannot connect to DATABASE_URL: connect ECONNREFUSED [\d.:]+$/,
    });
  });
});

describe('settings', () => {
  it('default to loopback in development, and take blanks as unset', () => {
    const settings = readSettings({ PORT: '', SMTP_URL: ' ', MODERATOR_EMAILS: ' A@Example.com, b@example.com,' });
    assert.deepEqual(
      [settings.host, settings.port, settings.smtpUrl, settings.moderatorEmails],
      ['127.0.0.1', 8787, undefined, ['a@example.com', 'b@example.com']],
    );
  });

  it('take a list of proxies or the word none, and no list that names nothing', () => {
    const proxies = (TRUSTED_PROXIES) => readSettings({ TRUSTED_PROXIES }).trustedProxies;
    assert.deepEqual([proxies(' None '), proxies('10.0.0.0/8, ::1')], [[], ['10.0.0.0/8', '::1']]);
    for (const bad of [',', 'none, 10.0.0.1', '10.0.0.0/33', '0.0.0.0/0'])
      assert.throws(() => proxies(bad), /TRUSTED_PROXIES/);
    assert.throws(() => readSettings({ MODERATOR_EMAILS: ' , ' }), /MODERATOR_EMAILS/);
  });

  it('name each bad one and never repeat its value', () => {
    const bad = {
      DATABASE_URL: 'mysql://hunter2@localhost',
      NODE_ENV: 'hunter2',
      PORT: '70000',
      SMTP_URL: 'hunter2',
      MAIL_FROM: 'hunter2',
      SECRET: 'hunter2',
      MODERATOR_EMAILS: 'hunter2',
      TRUSTED_PROXIES: 'hunter2',
      RATE_LIMIT_FACTOR: '0',
      SEARCH_CACHE_MB: 'hunter2',
      LOG_LEVEL: 'trace',
    };
    assert.throws(
      () => readSettings(bad),
      ({ message }) => {
        assert.deepEqual(message.match(/(?<=^ {2})\w+/gm), Object.keys(bad));
        return !message.includes('hunter2');
      },
    );
  });
});
