import { fork } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import Sqlite from 'better-sqlite3';

const WRITE_COUNT = 1000;
const TIMEOUT_MS = 180000;

let directory;
let filePath;

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'library-'));
  filePath = path.join(directory, 'library.db');
});
afterEach(() => rmSync(directory, { recursive: true }));

async function runWriters(pluginKilledIndex = -1) {
  const startWriter = (idPrefix, killedIndex) =>
    fork('dev/testing/presetWriterProcess.ts', [filePath, idPrefix, WRITE_COUNT, killedIndex].map(String), {
      execArgv: ['--import', 'tsx'],
    });
  const writers = [startWriter('app', -1), startWriter('plugin', pluginKilledIndex)];
  await Promise.all(writers.map((writer) => once(writer, 'message')));
  for (const writer of writers) writer.send('start');
  await Promise.all(writers.map((writer) => once(writer, 'exit')));
}

function inspectDatabase() {
  const connection = new Sqlite(filePath);
  const countRows = (prefix) =>
    connection
      .prepare('select count(*) from presets where is_factory = 0 and name like ?')
      .pluck()
      .get(`${prefix} %`);
  const result = {
    integrity: connection.pragma('integrity_check', { simple: true }),
    appCount: countRows('app'),
    pluginCount: countRows('plugin'),
  };
  connection.close();
  return result;
}

test(
  'two processes that start together on an empty database lose no write',
  async () => {
    await runWriters();
    expect(inspectDatabase()).toEqual({ integrity: 'ok', appCount: WRITE_COUNT, pluginCount: WRITE_COUNT });
  },
  TIMEOUT_MS,
);

test(
  'a process that is killed in a transaction loses no committed write of either process',
  async () => {
    await runWriters(WRITE_COUNT / 2);
    expect(inspectDatabase()).toEqual({
      integrity: 'ok',
      appCount: WRITE_COUNT,
      pluginCount: WRITE_COUNT / 2,
    });
  },
  TIMEOUT_MS,
);
