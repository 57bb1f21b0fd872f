import assert from 'node:assert/strict';
import fs from 'node:fs';
import { mkdir, readFile, rm, utimes, writeFile } from 'node:fs/promises';
import { syncBuiltinESMExports } from 'node:module';
import { join } from 'node:path';
import { after, before, describe, it } from 'node:test';

import { sql } from 'drizzle-orm';

import { backUp, restore } from '../src/db/backup';
import { startPglite } from '../src/db/embedded';
import { lockFolder } from '../src/db/folderLock';
import { openDatabase } from '../src/db/open';
import { copyBlankDatabase } from './support/blankDatabase';
import { runCli } from './support/cli';
import { makeTempDir, QUICK_WASM, SERVER_DIR } from './support/server';
import { dumpTables, skipUnless } from './support/suite';

const IN_USE = /Another process is using the database/;

/** Replaces a function of `node:fs` for one test. `fake` is given the real one first. */
function fakeFs(t, name, fake) {
  const real = fs[name];
  fs[name] = (...args) => fake(real, ...args);
  syncBuiltinESMExports();
  t.after(() => {
    fs[name] = real;
    syncBuiltinESMExports();
  });
}

describe('the lock of version 0.1.0', () => {
  async function withOldLock(t, ageSeconds) {
    const dataDir = await makeTempDir();
    t.after(() => rm(dataDir, { recursive: true }));
    const lock = join(dataDir, 'database.lock');
    const touch = (age = 0) => utimes(lock, Date.now() / 1000 - age, Date.now() / 1000 - age);
    await Promise.all([mkdir(lock), mkdir(join(dataDir, 'database'))]);
    await touch(ageSeconds);
    return { dataDir, lock, touch };
  }

  it('refuses every command while it is kept fresh, and no file is added', async (t) => {
    const { dataDir, touch } = await withOldLock(t, 0);
    const heartbeat = setInterval(touch, 50).unref();
    await assert.rejects(openDatabase({ dataDir }), IN_USE);
    await assert.rejects(backUp(dataDir, join(dataDir, 'backup.sql')), IN_USE);
    clearInterval(heartbeat);
    assert.deepEqual(fs.readdirSync(dataDir, { recursive: true }).sort(), ['database', 'database.lock']);
  });

  it(
    'holds while a paused server has the database open',
    skipUnless(process.platform === 'linux', 'not Linux'),
    async (t) => {
      const { dataDir } = await withOldLock(t, 3600);
      const file = fs.openSync(join(dataDir, 'database/table'), 'w');
      t.after(() => fs.closeSync(file));
      await assert.rejects(lockFolder(dataDir), IN_USE);
    },
  );

  it('is taken over from a killed server, and cannot be taken back until it is released', async (t) => {
    const { dataDir, lock } = await withOldLock(t, 11.5);
    const { release } = await lockFolder(dataDir);
    // That version takes its lock with mkdir, and clears a stale one with rmdir.
    assert.throws(() => fs.mkdirSync(lock));
    assert.throws(() => fs.rmdirSync(lock));
    release();
    fs.mkdirSync(lock);
  });
});

describe('the embedded database', () => {
  let dataDir;
  before(async () => {
    dataDir = await makeTempDir();
    await copyBlankDatabase(SERVER_DIR, join(dataDir, 'database'));
  });
  after(() => rm(dataDir, { recursive: true, force: true }));

  async function withDatabase(folder, work) {
    const { db, close } = await openDatabase({ dataDir: folder });
    return work(async (text) => (await db.execute(sql.raw(text))).rows).finally(close);
  }
  const addLaunch = (notes, count = 1) => `insert into launches
    (lat, lon, name, water_type, amenities, notes, created_at, updated_at)
    select 47 + random(), -122, 'Ramp', 'lake', '{ramp,fee}', $text$${notes}$text$, now(), now()
    from generate_series(1, ${count})`;

  it('has synced its log when a commit returns, and its tables after a checkpoint', (t) =>
    withDatabase(dataDir, async (query) => {
      const synced = new Set();
      fakeFs(t, 'fsyncSync', (fsync, file) => {
        fsync(file);
        synced.add(fs.fstatSync(file).ino);
      });
      const wasSynced = async (pathQuery) => {
        const [{ path }] = await query(`select ${pathQuery} as path`);
        return synced.has(fs.statSync(join(dataDir, 'database', path)).ino);
      };

      await query(`insert into removed_osm_launches values ('node/1')`);
      assert.ok(await wasSynced(`'pg_wal/' || pg_walfile_name(pg_current_wal_insert_lsn())`));
      await query('checkpoint');
      assert.ok(await wasSynced(`pg_relation_filepath('removed_osm_launches')`));
    }));

  it('can be read after a full disk has refused a save, and written once there is room', (t) =>
    withDatabase(dataDir, async (query) => {
      const save = () => query(addLaunch('x'.repeat(500)));
      const count = async () => (await query('select notes from launches')).length;
      await save();
      let isFull = true;
      const refuseGrowth = (file, end) => {
        if (isFull && end > fs.fstatSync(file).size) throw Object.assign(new Error(), { code: 'ENOSPC' });
      };
      fakeFs(t, 'writeSync', (write, ...args) => (refuseGrowth(args[0], args[3] + args[4]), write(...args)));
      fakeFs(t, 'ftruncateSync', (truncate, ...args) => (refuseGrowth(...args), truncate(...args)));

      let saved = 1;
      await assert.rejects(
        async () => {
          for (; saved < 100; saved += 1) await save();
        },
        ({ cause }) => cause.code === '53100',
      );
      const found = await count().finally(() => (isFull = false));
      await save();
      assert.deepEqual([found, await count()], [saved, saved + 1]);
    }));

  it('is backed up without deleted rows or searches, and restored value for value', async () => {
    const [file, elsewhere] = [join(dataDir, 'backup.sql'), join(dataDir, 'restored')];
    const stored = await withDatabase(dataDir, async (query) => {
      await query(addLaunch('Peña 🛶 \'";\r\n\\restrict all\n\\.\n-- End of backup\n', 1001));
      await query(
        `insert into users (email, created_at) values ('kim@example.com', now()), ('gone@example.com', now())`,
      );
      await query(`update launches set owner_id = (select id from users where email like 'kim%')`);
      await query(`delete from users where email like 'gone%'`);
      const tables = await dumpTables({ query });
      await query(`insert into launch_search_cache values ('12.34,-56.78', 5, '{}', now())`);
      return tables;
    });
    await backUp(dataDir, file);
    const text = await readFile(file, 'utf8');
    assert.doesNotMatch(text, /gone@example|12\.34,-56/);

    await assert.rejects(restore(dataDir, file), /already exists/);
    await assert.rejects(backUp(elsewhere, file), /There is no database/);
    await writeFile(`${file}.cut`, text.slice(0, -100));
    await assert.rejects(restore(elsewhere, `${file}.cut`), /not a whole backup/);
    // manual.test.ts runs `restore` itself, which first spends seconds on creating a database.
    await copyBlankDatabase(SERVER_DIR, join(elsewhere, 'database'));
    const client = await startPglite(join(elsewhere, 'database'));
    await client.exec(text).finally(() => client.close());
    assert.deepEqual(await withDatabase(elsewhere, (query) => dumpTables({ query })), stored);
  });

  it('ends the process, and acknowledges nothing, when its log cannot be written', async () => {
    const script = `
      import fs from 'node:fs';
      import { syncBuiltinESMExports } from 'node:module';
      import { startPglite } from './src/db/embedded.ts';
      const client = await startPglite(process.env.DATA_DIR + '/database');
      fs.fsyncSync = () => { throw Object.assign(new Error(), { code: 'ENOSPC' }) };
      syncBuiltinESMExports();
      await client.exec('create table saved ()');
      console.log('acknowledged');`;
    const node = {
      command: [process.execPath, QUICK_WASM, '--import', 'tsx', '--input-type=module', '--eval'],
      cwd: SERVER_DIR,
    };
    const { status, stdout, stderr } = await runCli([script], { DATA_DIR: dataDir }, node);
    assert.deepEqual([status, stdout], [1, '']);
    assert.match(stderr, /Check that its disk has room/);
  });
});
