// The real server in a process of its own, with a channel through which a test reads its tables and moves its clock.
import { sql } from 'drizzle-orm';

import { withWriteLock } from '../../src/db/locks';
import { buildGazetteer } from '../../src/places/gazetteer';
import { readPlaceData } from '../../src/places/source';
import { startServer } from '../../src/server';
import { readSettings } from '../../src/settings';

const EMPTY_TABLES = sql.raw(`do $$ declare name text; begin
  for name in select tablename from pg_tables where schemaname = 'public' loop execute 'delete from ' || name; end loop;
end $$`);

let aheadMs = Number(process.env.CLOCK_AHEAD_MS ?? 0);
let gazetteer;

const server = await startServer(readSettings(process.env), {
  now: () => new Date(Date.now() + aheadMs),
  // Built on first use, since most tests never search for a place.
  gazetteer: (query) => (gazetteer ??= buildGazetteer(readPlaceData()))(query),
  terminal: process.stdout,
  log: process.stderr,
  sweepIntervalMs: Number(process.env.SWEEP_INTERVAL_MS) || undefined,
});

process.on('message', async ({ id, query, advanceMs = 0, reset }) => {
  aheadMs = reset ? 0 : aheadMs + advanceMs;
  try {
    // Under the write lock, so that it cannot deadlock with a sweep.
    if (reset) await withWriteLock(server.db, (tx) => tx.execute(EMPTY_TABLES));
    process.send({ id, rows: query ? (await server.db.execute(sql.raw(query))).rows : [] });
  } catch (error) {
    process.send({ id, error: String(error.cause ?? error) });
  }
});
// Also fires when the test dies, so no server is left behind.
process.on('disconnect', () => server.stop());
process.send({ port: server.port });
