import { sql } from 'drizzle-orm';

import { ADVISORY_LOCKS, type Db } from './open';

function locked<Result>(db: Db, lockFunction: string, work: (tx: Db) => Promise<Result>): Promise<Result> {
  return db.transaction(async (tx) => {
    await tx.execute(sql.raw(`select ${lockFunction}(${ADVISORY_LOCKS.community})`));
    return work(tx);
  });
}

/**
 * Changes to community data run one at a time across all instances. That keeps limits, flag counts, retries and the
 * search cache free of races. Do slow work, such as encoding photos, beforehand.
 */
export function withWriteLock<Result>(db: Db, work: (tx: Db) => Promise<Result>): Promise<Result> {
  return locked(db, 'pg_advisory_xact_lock', work);
}

/** A shared lock: it excludes only writers, so what it reads is still true when it commits. */
export function withReadLock<Result>(db: Db, work: (tx: Db) => Promise<Result>): Promise<Result> {
  return locked(db, 'pg_advisory_xact_lock_shared', work);
}
