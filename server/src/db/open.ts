import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';

import { MIGRATIONS_DIR } from '../paths';
import type { StorageSettings } from '../settings';
import { openPostgres } from './postgres';

/** The database, or a transaction in it. */
export type Db = PgDatabase<PgQueryResultHKT>;
type Database = { db: Db; close: () => Promise<void> };

export const ADVISORY_LOCKS = { migration: 71_001, community: 71_002 };

const OPTIONS = { casing: 'snake_case', migrationsFolder: MIGRATIONS_DIR } as const;

/** Opens PostgreSQL, or else the embedded database, and brings its tables up to date. */
export async function openDatabase(
  { databaseUrl, dataDir }: StorageSettings,
  onLostConnection: (error: Error) => void,
): Promise<Database> {
  if (databaseUrl) {
    return openPostgres(databaseUrl, { ...OPTIONS, migrationLock: ADVISORY_LOCKS.migration, onLostConnection });
  }
  // Imported here, so that a server on PostgreSQL never loads it.
  const { openEmbedded } = await import('./embedded');
  return openEmbedded(dataDir, OPTIONS);
}
