#!/usr/bin/env node
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { WATER_TYPES } from '@paddling/contract';
import * as v from 'valibot';

import { codeOf, OperatorError } from './failures';
import { readSettings, readStorageSettings } from './settings';

// build.ts defines it.
declare const PACKED: true | undefined;
const DEFAULT_MODE = typeof PACKED === 'undefined' ? 'development' : 'production';

const USAGE = `Usage:
  paddling-server serve
  paddling-server import-osm <file> --water-type ${WATER_TYPES.join('|')}
  paddling-server backup <file>
  paddling-server restore <file>

Settings come from the environment: see docs/server.md.`;

// npm runs scripts from the package's folder, and says in INIT_CWD where the user was.
const pathOf = (file: string): string => resolve(process.env.INIT_CWD ?? '', file);

// Each command loads only its own modules, so that an import does not wait for the place data.
async function serve(): Promise<void> {
  const settings = readSettings(process.env, DEFAULT_MODE);
  const [{ startServer }, { buildGazetteer }, { readPlaceData }] = await Promise.all([
    import('./server'),
    import('./places/gazetteer'),
    import('./places/source'),
  ]);
  const { port, stop } = await startServer(settings, {
    now: () => new Date(),
    gazetteer: buildGazetteer(readPlaceData()),
    terminal: process.stdout,
    log: process.stderr,
  });
  // The listeners stay on, since npm and a terminal can each send the same signal.
  const signaled = new Promise((done) => process.on('SIGINT', done).on('SIGTERM', done));
  console.log(`Paddling Conditions server listening on port ${port}`);
  await signaled;
  await stop();
}

async function importFile(file: string, waterType = ''): Promise<void> {
  const chosen = waterType.trim().toLowerCase();
  if (!v.is(v.picklist(WATER_TYPES), chosen)) {
    throw new OperatorError(`--water-type must be one of ${WATER_TYPES.join(', ')}. OpenStreetMap does not say which.`);
  }
  const { importOsm } = await import('./osm/command');
  console.log(await importOsm(readStorageSettings(process.env), pathOf(file), chosen, new Date()));
}

async function backUpOrRestore(command: 'backup' | 'restore', file: string): Promise<void> {
  const { dataDir, databaseUrl } = readStorageSettings(process.env);
  if (databaseUrl) throw new OperatorError('DATABASE_URL is set. For PostgreSQL, use pg_dump and pg_restore.');
  const { backUp, restore } = await import('./db/backup');
  await (command === 'backup' ? backUp : restore)(dataDir, pathOf(file));
}

async function run(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { 'water-type': { type: 'string' }, help: { type: 'boolean', short: 'h' } },
  });
  const [command, file, ...extra] = positionals;
  if (values.help) return console.log(USAGE);
  if (command === 'serve' && !file) return serve();
  if (!file || extra.length > 0) throw new OperatorError(USAGE);
  if (command === 'import-osm') return importFile(file, values['water-type']);
  if (command === 'backup' || command === 'restore') return backUpOrRestore(command, file);
  throw new OperatorError(USAGE);
}

try {
  await run();
} catch (error) {
  const expected = error instanceof OperatorError || codeOf(error)?.startsWith('ERR_PARSE_ARGS');
  console.error(expected && error instanceof Error ? error.message : error);
  process.exit(1);
}
