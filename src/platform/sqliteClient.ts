import type { SQLiteDatabase, SQLiteStatement } from 'expo-sqlite';

function finalizeStatement(statement: SQLiteStatement): void {
  try {
    statement.finalizeSync();
  } catch {
    // SQLite frees the statement and repeats the error of its execution, which was already thrown.
  }
}

/**
 * Returns a client for Drizzle, which only calls prepareSync. Neither Drizzle nor expo-sqlite finalizes
 * a statement, so each would stay in memory with a copy of its parameters, such as a whole take.
 * A statement is valid until the current task ends: do not keep the result of Drizzle's prepare().
 */
export function createFinalizingClient(connection: Pick<SQLiteDatabase, 'prepareSync'>): SQLiteDatabase {
  const prepareSync = (source: string): SQLiteStatement => {
    const statement = connection.prepareSync(source);
    queueMicrotask(() => finalizeStatement(statement));
    return statement;
  };
  return { prepareSync } as SQLiteDatabase;
}
