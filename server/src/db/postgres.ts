import { Socket } from 'node:net';

import type { DrizzleConfig } from 'drizzle-orm';
import type { MigrationConfig } from 'drizzle-orm/migrator';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';

import { codeOf, OperatorError } from '../failures';
import { SECOND_MS } from '../time';

type Options = DrizzleConfig & MigrationConfig & { migrationLock: number; onLostConnection: (error: Error) => void };

const CONNECT_TIMEOUT_MS = 10 * SECOND_MS;
// PostgreSQL ends a statement or an idle transaction after this long, so a lost instance cannot keep a lock.
const WORK_TIMEOUT_MS = 6 * SECOND_MS;
const IDLE_CONNECTION_MS = 5 * SECOND_MS;
// Longer than both, so a connection that is silent for this long is dead, as after a failover.
const SILENCE_TIMEOUT_MS = 7 * SECOND_MS;

/** On a connection of its own with no time limits, since a migration may be slow. */
async function migrateInTurn(connectionString: string, options: Options): Promise<void> {
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: CONNECT_TIMEOUT_MS, keepAlive: true });
  client.on('error', options.onLostConnection);
  await client.connect().catch((error: Error) => {
    throw new OperatorError(`Cannot connect to DATABASE_URL: ${error.message || codeOf(error)}`);
  });
  try {
    // Instances that start together take turns. Ending the connection frees the lock.
    await client.query('select pg_advisory_lock($1)', [options.migrationLock]);
    await migrate(drizzle(client), options);
  } finally {
    await client.end();
  }
}

function dropWhenSilent({ connection: { stream } }: pg.Client): void {
  if (!(stream instanceof Socket)) return;
  stream.setTimeout(SILENCE_TIMEOUT_MS, () =>
    stream.destroy(Object.assign(new Error('The database went silent.'), { code: 'ETIMEDOUT' })),
  );
}

/** Replaces Drizzle's `transaction`, which leaks its connection when `begin` fails and so would exhaust the pool. */
function transactionsOn(pool: pg.Pool, config: DrizzleConfig): NodePgDatabase['transaction'] {
  const databases = new WeakMap<pg.PoolClient, NodePgDatabase>();
  return async (work, transactionConfig) => {
    const client = await pool.connect();
    const db = databases.get(client) ?? drizzle(client, config);
    databases.set(client, db);
    return db.transaction(work, transactionConfig).finally(() => client.release());
  };
}

export async function openPostgres(
  connectionString: string,
  options: Options,
): Promise<{ db: NodePgDatabase; close: () => Promise<void> }> {
  await migrateInTurn(connectionString, options);
  const pool = new pg.Pool({
    connectionString,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    idleTimeoutMillis: IDLE_CONNECTION_MS,
    statement_timeout: WORK_TIMEOUT_MS,
    idle_in_transaction_session_timeout: WORK_TIMEOUT_MS,
  });
  // An error event with no listener would end the process. The pool covers idle connections only.
  pool.on('error', options.onLostConnection).on('connect', (client) => {
    client.on('error', options.onLostConnection);
    dropWhenSilent(client);
  });

  const db = drizzle(pool, options);
  db.transaction = transactionsOn(pool, options);
  return { db, close: () => pool.end() };
}
