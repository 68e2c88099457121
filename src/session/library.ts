import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Database, DatabaseAccess } from '@/services/services';
import { openDatabase, runTransaction, type OpenResult } from '@/storage/database';

export interface LibraryState {
  /** Increases whenever the stored rows may have changed. */
  revision: number;
  /** Increases on each failed write. The shell tells the user. */
  writeFailureCount: number;
}

/** The database, with failures contained. Pass it the functions of src/storage/. */
export interface Library {
  status: OpenResult['status'];
  store: StoreApi<LibraryState>;
  /** Returns `fallback` if the database is unavailable or the query fails. */
  read: <Result>(query: (database: Database) => Result, fallback: Result) => Result;
  /** Runs `mutate` in one transaction. Returns false, with nothing changed, if it fails. */
  write: (mutate: (database: Database) => void) => boolean;
  /** As write, for rows that no list shows: nothing is refreshed or reported. */
  writeSilently: (mutate: (database: Database) => void) => boolean;
  refresh: () => void;
}

export function createLibrary(access: DatabaseAccess): Library {
  const opened = openDatabase(access.open);
  const store = createStore<LibraryState>(() => ({ revision: 0, writeFailureCount: 0 }));

  function read<Result>(query: (database: Database) => Result, fallback: Result): Result {
    if (opened.status !== 'ready') return fallback;
    try {
      return query(opened.database);
    } catch (error) {
      console.warn('Database query failed', error);
      return fallback;
    }
  }

  function writeSilently(mutate: (database: Database) => void): boolean {
    return read((database) => {
      runTransaction(database, mutate);
      access.notifyWrite();
      return true;
    }, false);
  }

  function refresh(): void {
    store.setState(({ revision }) => ({ revision: revision + 1 }));
  }

  function write(mutate: (database: Database) => void): boolean {
    const isWritten = writeSilently(mutate);
    if (isWritten) refresh();
    else store.setState(({ writeFailureCount }) => ({ writeFailureCount: writeFailureCount + 1 }));
    return isWritten;
  }

  return { status: opened.status, store, read, write, writeSilently, refresh };
}
