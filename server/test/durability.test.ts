import assert from 'node:assert/strict';
import fs from 'node:fs';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { after, before, describe, it } from 'node:test';

import { ROUTES } from '@paddling/contract';
import { sql } from 'drizzle-orm';

import { ADVISORY_LOCKS, openDatabase } from '../src/db/open';
import { runCli } from './support/cli';
import { startPostgres } from './support/postgres';
import { startProxy } from './support/proxy';
import { makeTempDir, startTestServer } from './support/server';
import { countStatus, needsPostgres, times } from './support/suite';

describe('the embedded database', () => {
  let dataDir;
  before(async () => (dataDir = await makeTempDir()));
  after(() => rm(dataDir, { recursive: true, force: true }));

  it('stays locked while its server is paused, however long ago that was, and not once it is killed', async (t) => {
    const servers = [await startTestServer({ DATA_DIR: dataDir })];
    t.after(() => Promise.all(servers.map((server) => server.kill())));
    const { id } = (await (await servers[0].signIn()).launches.create()).body;

    process.kill(servers[0].pid, 'SIGSTOP');
    for (const name of fs.readdirSync(dataDir)) fs.utimesSync(join(dataDir, name), 0, 0);
    const { status, stderr } = await runCli(['serve'], { DATA_DIR: dataDir });
    assert.deepEqual([status, stderr.split(' in ')[0]], [1, 'Another process is using the database']);

    await servers[0].kill();
    servers.push(await startTestServer({ DATA_DIR: dataDir }));
    assert.equal((await servers[1].guest.launches.get(id)).status, 200);
  });
});

describe("when PostgreSQL's connections go silent", needsPostgres, () => {
  const POOL_SIZE = 10;

  async function startBehindProxy(t, start) {
    const database = await startPostgres();
    const proxy = await startProxy(database.url);
    const started = await start(proxy.url);
    t.after(() => (started.stop ?? started.close)().then(proxy.stop).then(database.stop));
    return [started, proxy];
  }

  it('fails the requests that were caught, and serves the next', { timeout: 120_000 }, async (t) => {
    const [server, proxy] = await startBehindProxy(t, (DATABASE_URL) => startTestServer({ DATABASE_URL }));
    const user = await server.signIn();
    await times(POOL_SIZE, () => server.query('select pg_sleep(0.5)'));

    proxy.silence();
    assert.equal(countStatus(await times(POOL_SIZE, () => server.guest.send(ROUTES.health)), 500), POOL_SIZE);
    assert.equal((await server.guest.send(ROUTES.health)).status, 200);
    assert.equal((await user.launches.create()).status, 201);
  });

  it('gets back every connection, and the lock that a lost transaction held', { timeout: 120_000 }, async (t) => {
    const [{ db }, proxy] = await startBehindProxy(t, (databaseUrl) => openDatabase({ databaseUrl }, () => {}));
    const lock = (tx) => tx.execute(sql`select pg_advisory_xact_lock(${ADVISORY_LOCKS.community})`);
    const fillPool = () => times(POOL_SIZE, () => db.transaction((tx) => tx.execute(sql`select pg_sleep(0.5)`)));
    await fillPool();

    const holder = db.transaction(async (tx) => {
      await lock(tx);
      proxy.silence();
      await times(POOL_SIZE - 1, () => assert.rejects(db.transaction(lock)));
    });
    await assert.rejects(holder, /Failed query/);
    await db.transaction(lock);
    await fillPool();
    assert.deepEqual([db.$client.totalCount, db.$client.idleCount], [POOL_SIZE, POOL_SIZE]);
  });
});
