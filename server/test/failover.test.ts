import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { ROUTES } from '@paddling/contract';
import { sql } from 'drizzle-orm';

import { ADVISORY_LOCKS, openDatabase } from '../src/db/open';
import { startPostgres } from './support/postgres';
import { startProxy } from './support/proxy';
import { startTestServer } from './support/server';
import { countStatus, needsPostgres, times } from './support/suite';

describe("when PostgreSQL's connections go silent", { ...needsPostgres, concurrency: 2 }, () => {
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
