import { sql } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/expo-sqlite/driver';

import { createFinalizingClient } from './sqliteClient';

/** Runs Drizzle's real driver over statements that record their calls. */
function createRecordingDatabase({ finalizeError = null } = {}) {
  const calls = [];
  const prepareSync = (source) => ({
    executeSync() {
      calls.push(`execute ${source}`);
      return { changes: 0, lastInsertRowId: 0 };
    },
    finalizeSync() {
      calls.push(`finalize ${source}`);
      if (finalizeError) throw finalizeError;
    },
  });
  return { calls, database: drizzle(createFinalizingClient({ prepareSync })) };
}

const waitForNextTask = () => new Promise((resolve) => setTimeout(resolve));

test('every statement of a transaction is finalized after it has run', async () => {
  const { calls, database } = createRecordingDatabase();
  database.transaction((transaction) => transaction.run(sql`delete from takes`));
  await waitForNextTask();
  const sources = ['begin', 'delete from takes', 'commit'];
  expect(calls).toEqual([
    ...sources.map((source) => `execute ${source}`),
    ...sources.map((source) => `finalize ${source}`),
  ]);
});

test('an error from finalizing is not thrown', async () => {
  const { calls, database } = createRecordingDatabase({
    finalizeError: new Error('database or disk is full'),
  });
  database.run(sql`vacuum`);
  await waitForNextTask();
  expect(calls).toContain('finalize vacuum');
});
