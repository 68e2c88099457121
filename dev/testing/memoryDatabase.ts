import { drizzle } from 'drizzle-orm/sql-js';
import type { Database as Connection } from 'sql.js';
import initSqlJs from 'sql.js';

import type { DatabaseAccess } from '@/services/services';

export interface MemoryDatabase extends DatabaseAccess {
  connection: Connection;
}

/** An in-memory database that starts empty, or from the bytes of a file. */
export async function createMemoryDatabase(bytes?: Uint8Array): Promise<MemoryDatabase> {
  const { Database } = await initSqlJs();
  const connection = new Database(bytes && Uint8Array.from(bytes));
  return {
    connection,
    open: () => drizzle(connection),
    notifyWrite: () => {},
    subscribeToExternalWrites: () => () => {},
  };
}
