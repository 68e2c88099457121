import { sql } from 'drizzle-orm';

import { loadWasmModule } from '@dev/engine/nodeEngine';
import { renderAudio } from '@dev/engine/offlineRender';
import { measurePitchHz } from '@dev/testing/audioAnalysis';
import { createMemoryDatabase } from '@dev/testing/memoryDatabase';
import { createTestRecording } from '@dev/testing/testTakes';

import { openDatabase } from './database';
import takeRow from './fixtures/take-v1.json';
import { takeBatches, takes } from './schema';
import { deleteTake, listTakes, readTakeScript, saveTake } from './takes';

const C3_HZ = 440 * 2 ** (-21 / 12);

const createDatabase = async () => openDatabase((await createMemoryDatabase()).open).database;

test('a script is stored exactly, the NaN of an unmapped key included', async () => {
  const database = await createDatabase();
  const script = Float64Array.of(9, 1 / 3, NaN, -0).subarray(1);
  saveTake(database, { ...createTestRecording([[0, 0, 1]], 1), scriptEnd: script });
  expect([...readTakeScript(database, 'take')]).toEqual([1 / 3, NaN, -0]);
});

describe('a take with a checkpoint', () => {
  const createRecording = (batchValues, endValue) => ({
    ...createTestRecording([[0, 0, 1]], 1),
    scriptBatches: batchValues.map((value) => Float64Array.of(value)),
    scriptEnd: Float64Array.of(endValue),
  });

  async function storeCheckpoint() {
    const database = await createDatabase();
    saveTake(database, createRecording([1, 2], -1));
    return database;
  }

  test('gains the new batches and a new end', async () => {
    const database = await storeCheckpoint();
    saveTake(database, createRecording([1, 2, 3], -2));
    expect([...readTakeScript(database, 'take')]).toEqual([1, 2, 3, -2]);
  });

  test('does not write the stored batches again', async () => {
    const database = await storeCheckpoint();
    saveTake(database, createRecording([0, 0], -1));
    expect([...readTakeScript(database, 'take')]).toEqual([1, 2, -1]);
  });

  test('is deleted with its batches', async () => {
    const database = await storeCheckpoint();
    deleteTake(database, 'take');
    expect(database.select().from(takeBatches).all()).toEqual([]);
  });
});

// The row was recorded by the engine: a sine plays step 7 of 12-TET for 1 s, then step 11 of 19-EDO
// bent by 50 cents for 1 s. Every later version must read it unchanged.
describe('a version 1 take', () => {
  async function openFixture() {
    const database = await createDatabase();
    database
      .insert(takes)
      .values({ ...takeRow, script: sql`${takeRow.script}` })
      .run();
    return database;
  }

  test('is listed with its summary', async () => {
    expect(listTakes(await openFixture())).toMatchObject([
      { name: 'Take 1', durationSeconds: 2, summary: { tuningName: '12-TET', noteCount: 2 } },
    ]);
  });

  test('renders the pitches that were played', async () => {
    const script = readTakeScript(await openFixture(), takeRow.id);
    const { left } = renderAudio(loadWasmModule(), {
      script,
      quality: 'offlineHQ',
      lengthSeconds: 2,
      tailSeconds: 0,
    });
    expect(measurePitchHz(left.subarray(0, 48000))).toBeCloseTo(C3_HZ * 2 ** (7 / 12), 1);
    expect(measurePitchHz(left.subarray(48000))).toBeCloseTo(C3_HZ * 2 ** (11 / 19 + 50 / 1200), 1);
  });
});
