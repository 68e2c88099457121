// The app and the plug-in share one database file. It keeps SQLite's default rollback journal,
// which holds no lock while idle, and every write is a short immediate transaction.
// Query with all() or values(): drizzle's get() can leave a statement active, holding a read lock.
import { sql } from 'drizzle-orm';

import type { Database } from '@/services/services';

import { migrate, readSchemaVersion, SCHEMA_VERSION } from './migrate';
import { seed } from './seed';

const BUSY_TIMEOUT_MS = 5000;

export type OpenResult = { status: 'ready'; database: Database } | { status: 'unreadable' | 'newerVersion' };

export function runTransaction<Result>(
  database: Database,
  mutate: (transaction: Database) => Result,
): Result {
  return database.transaction(mutate, { behavior: 'immediate' });
}

/** Opens, migrates and seeds the database. Unless the status is `ready`, the file is unchanged. */
export function openDatabase(openConnection: () => Database): OpenResult {
  try {
    const database = openConnection();
    database.values(sql.raw(`pragma busy_timeout = ${BUSY_TIMEOUT_MS}`));
    return runTransaction(database, (transaction): OpenResult => {
      if (readSchemaVersion(transaction) > SCHEMA_VERSION) return { status: 'newerVersion' };
      migrate(transaction);
      seed(transaction);
      return { status: 'ready', database };
    });
  } catch (error) {
    console.warn('Opening the database failed', error);
    return { status: 'unreadable' };
  }
}
