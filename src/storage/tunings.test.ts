import { createMemoryDatabase } from '@dev/testing/memoryDatabase';
import { USER_TUNING } from '@dev/testing/testPresets';

import { openDatabase } from './database';
import { createUserTuningsQuery, insertTuning, updateTuning } from './tunings';

let database;

beforeEach(async () => {
  database = openDatabase((await createMemoryDatabase()).open).database;
  insertTuning(database, USER_TUNING);
});

test('the query reuses an unchanged tuning', () => {
  const listTunings = createUserTuningsQuery();
  expect(listTunings(database)[0]).toBe(listTunings(database)[0]);
});

test('the query follows a changed tuning', () => {
  const listTunings = createUserTuningsQuery();
  listTunings(database);
  updateTuning(database, { ...USER_TUNING, name: 'Chord' });
  expect(listTunings(database)[0].name).toBe('Chord');
});
