import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { after, before, beforeEach, describe } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';

import { ERROR_STATUS, errorReplySchema } from '@paddling/contract';
import sharp from 'sharp';
import * as v from 'valibot';

import { hasPostgres, startPostgres } from './postgres';
import { SERVER_DIR, startTestServer } from './server';

export const RECORDED_PHOTOS = join(SERVER_DIR, '../../shared/recordings/photos');

// With NO_SKIPS=1 nothing is skipped, so whatever is missing fails the test.
export const skipUnless = (present, reason) => ({ skip: !present && process.env.NO_SKIPS !== '1' && reason });
export const needsPostgres = skipUnless(hasPostgres, 'PostgreSQL is not installed');
export const needsRecordings = skipUnless(existsSync(RECORDED_PHOTOS), '../shared is missing');

export const ENGINES = [
  { name: 'PGlite', options: {}, start: async () => ({ url: '', stop: async () => {} }) },
  { name: 'PostgreSQL', options: needsPostgres, start: startPostgres },
];

/** PostgreSQL where it is installed, because PGlite runs one transaction at a time and so hides races. */
export const MAIN_ENGINE = ENGINES[needsPostgres.skip ? 0 : 1];

const world = {
  instances: () => [...new Set([world.b, world.a])],
  /** Alternates between the instances. */
  either: (index) => (index % 2 === 0 ? world.a : world.b),
  advanceClock: (ms) => Promise.all(world.instances().map((server) => server.advanceClock(ms))),
};
let database;
let suitesLeft = 0;

/**
 * A suite that starts each test with empty tables. All such suites share their servers: `a` and `b` are two processes
 * with one database and one photo folder. PGlite takes one process, so there they are the same.
 */
export function describeApi(title, define) {
  suitesLeft += 1;
  describe(title, () => {
    before(async () => {
      if (database) return;
      database = await MAIN_ENGINE.start();
      world.a = await startTestServer({ DATABASE_URL: database.url, SWEEP_INTERVAL_MS: '300' });
      world.b = database.url
        ? await startTestServer({ DATABASE_URL: database.url, DATA_DIR: world.a.dataDir })
        : world.a;
    });
    beforeEach(async () => {
      for (const server of world.instances()) await server.reset();
    });
    after(async () => {
      suitesLeft -= 1;
      if (suitesLeft > 0) return;
      const finished = database;
      database = undefined;
      for (const server of world.instances()) await server.stop();
      await finished.stop();
    });
    define(world);
  });
}

export function assertRefused(response, code) {
  assert.deepEqual([response.status, response.body.error?.code], [ERROR_STATUS[code], code]);
  return v.parse(errorReplySchema, response.body).error;
}

export const times = (count, make) => Promise.all(Array.from({ length: count }, (_, index) => make(index)));
export const countStatus = (responses, status) => responses.filter((response) => response.status === status).length;

export async function eventually(condition) {
  for (let tries = 0; !(await condition()); tries += 1) {
    assert.ok(tries < 400, `Never came true: ${condition}`);
    await sleep(25);
  }
}

export const picture = (background = 'teal', width = 64, height = 48) =>
  sharp({ create: { width, height, channels: 3, background } });
export const jpeg = (background) => picture(background).jpeg().toBuffer();

/** Every row of every table that has any, by table. */
export async function dumpTables(server) {
  const tables = await server.query(`select tablename from pg_tables where schemaname = 'public'`);
  const entries = await Promise.all(
    tables.map(async ({ tablename }) => [
      tablename,
      await server.query(`select * from ${tablename} t order by t::text`),
    ]),
  );
  return Object.fromEntries(entries.filter(([, rows]) => rows.length > 0));
}

/** Three strangers flag an item. */
export async function hide(server, kind, id) {
  const flaggers = await times(3, () => server.signIn());
  for (const flagger of flaggers) assert.equal((await flagger[kind].flag(id)).status, 200);
  return flaggers;
}
