// A second process on a shared database file. Arguments: file, id prefix, write count, and
// the index of the write in which it is killed, if any. It reports "ready" and starts on any message.
import './registerSqlLoader';

import Sqlite from 'better-sqlite3';
import { sql } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/better-sqlite3';

import { createLibrary } from '@/session/library';
import { insertPreset } from '@/storage/presets';

import { createUserPreset } from './testPresets';

const [filePath, idPrefix, writeCount, killedIndex] = process.argv.slice(2);

async function writePresets(): Promise<void> {
  const library = createLibrary({
    // As expo-sqlite, the connection starts with no busy timeout.
    open: () => drizzle(new Sqlite(filePath, { timeout: 0 })),
    notifyWrite: () => {},
    subscribeToExternalWrites: () => () => {},
  });
  for (let index = 0; index < Number(writeCount); index++) {
    library.write((database) => {
      // With a one-page cache, the uncommitted row reaches the file and the journal must undo it.
      if (index === Number(killedIndex)) database.run(sql`pragma cache_size = 1`);
      insertPreset(database, createUserPreset(`${idPrefix} ${index}`), 0);
      if (index === Number(killedIndex)) process.kill(process.pid, 'SIGKILL');
    });
    // SQLite's lock is not fair: a writer that never pauses would starve the other.
    await new Promise((resolve) => setTimeout(resolve, 1));
  }
  process.disconnect();
}

process.once('message', writePresets);
process.send?.('ready');
