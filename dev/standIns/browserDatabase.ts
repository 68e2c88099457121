import { Buffer } from 'buffer';

import { drizzle } from 'drizzle-orm/sql-js';
import initSqlJs from 'sql.js';

import type { DatabaseAccess } from '@/services/services';

import { DATABASE_FILE_NAME } from './databaseFileName';

/** sql.js, saved to the origin private file system after each write. */
export async function createBrowserDatabase(): Promise<DatabaseAccess> {
  // Without a global Buffer, Drizzle's sql.js driver decodes every blob as text.
  globalThis.Buffer ??= Buffer;
  const { Database } = await initSqlJs({ locateFile: () => '/generated/sql-wasm.wasm' });
  const directory = await navigator.storage.getDirectory();
  const fileHandle = await directory.getFileHandle(DATABASE_FILE_NAME, { create: true });
  const connection = new Database(new Uint8Array(await (await fileHandle.getFile()).arrayBuffer()));

  async function saveFile(): Promise<void> {
    const stream = await fileHandle.createWritable();
    await stream.write(connection.export() as Uint8Array<ArrayBuffer>);
    await stream.close();
  }

  return {
    open: () => drizzle(connection),
    notifyWrite: () => void navigator.locks.request(DATABASE_FILE_NAME, saveFile),
    subscribeToExternalWrites: () => () => {},
  };
}
