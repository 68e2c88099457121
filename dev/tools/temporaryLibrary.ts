// better-sqlite3 is native code, so this works under `node --jitless`, which resembles Hermes.
import '../testing/registerSqlLoader';

import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import Sqlite from 'better-sqlite3';
import { drizzle } from 'drizzle-orm/better-sqlite3';

import { createLibrary, type Library } from '@/session/library';

const directory = mkdtempSync(path.join(tmpdir(), 'library-benchmark-'));
process.on('exit', () => rmSync(directory, { recursive: true }));

/** Opens a new connection to a database file that is deleted when the process exits. */
export function openTemporaryLibrary(): Library {
  return createLibrary({
    open: () => drizzle(new Sqlite(path.join(directory, 'library.db'))),
    notifyWrite: () => {},
    subscribeToExternalWrites: () => () => {},
  });
}
