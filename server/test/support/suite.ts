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

/**
 * Runs the tests on each database, emptied before each one. On PostgreSQL `a` and `b` are two processes that share it
 * and a photo folder. PGlite has one process, so there they are the same.
 */
export function onEachDatabase(title, define, settings = {}) {
  for (const engine of ENGINES) {
    describe(`${title} (${engine.name})`, engine.options, () => {
      const world = {
        instances: () => [...new Set([world.a, world.b])].filter(Boolean),
        /** Alternates between the instances. */
        either: (index) => (index % 2 === 0 ? world.a : world.b),
        advanceClock: (ms) => Promise.all(world.instances().map((server) => server.advanceClock(ms))),
      };
      let database;
      before(async () => {
        database = await engine.start();
        const shared = { ...settings, DATABASE_URL: database.url };
        world.a = await startTestServer(shared);
        world.b = database.url ? await startTestServer({ ...shared, DATA_DIR: world.a.dataDir }) : world.a;
      });
      beforeEach(() => world.a.reset());
      after(async () => {
        for (const server of world.instances().reverse()) await server.stop();
        await database?.stop();
      });
      define(world, engine);
    });
  }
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
