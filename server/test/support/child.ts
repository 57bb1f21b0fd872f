// The real server in a process of its own, with a channel through which a test reads its tables and moves its clock.
import { sql } from 'drizzle-orm';

import { buildGazetteer } from '../../src/places/gazetteer';
import { readPlaceData } from '../../src/places/source';
import { startServer } from '../../src/server';
import { readSettings } from '../../src/settings';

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

process.on('message', async ({ id, query, advanceMs }) => {
  aheadMs += advanceMs ?? 0;
  try {
    process.send({ id, rows: query ? (await server.db.execute(sql.raw(query))).rows : [] });
  } catch (error) {
    process.send({ id, error: String(error.cause ?? error) });
  }
});
// Also fires when the test dies, so no server is left behind.
process.on('disconnect', () => server.stop());
process.send({ port: server.port });
