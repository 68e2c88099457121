import { FACTORY_PRESETS } from '@/domain/presets/factoryPresets';
import { createMemoryDatabase } from '@dev/testing/memoryDatabase';
import { createUserPreset, USER_TUNING } from '@dev/testing/testPresets';

import { openDatabase } from './database';
import {
  deleteTrashedPreset,
  emptyTrash,
  findPreset,
  insertPreset,
  listFavoriteIds,
  listPresetIds,
  setFavorite,
  setTrashedAt,
  updatePreset,
} from './presets';
import { deleteTuning, findTuning, insertTuning, updateTuning } from './tunings';

async function createDatabase(...presets) {
  const { database } = openDatabase((await createMemoryDatabase()).open);
  for (const preset of presets) insertPreset(database, preset, 1000);
  return database;
}

describe('search', () => {
  const names = ['Café Noir', '100% Wet', 'snake_case', `It's "big"`, '🎹 Keys', '幅'.repeat(40), 'Plain'];

  test.each([
    ['CAFE', 'Café Noir'],
    ['cafe\u0301', 'Café Noir'],
    ['noir café', 'Café Noir'],
    ['%', '100% Wet'],
    ['_', 'snake_case'],
    [`'s "`, `It's "big"`],
    ['🎹', '🎹 Keys'],
    ['幅幅', '幅'.repeat(40)],
  ])('%s finds only %s', async (query, name) => {
    const database = await createDatabase(...names.map((presetName) => createUserPreset(presetName)));
    expect(listPresetIds(database, 'user', query).map((id) => findPreset(database, id).name)).toEqual([name]);
  });

  test('matches tags', async () => {
    const database = await createDatabase(
      createUserPreset('One', { tags: ['Pad'] }),
      createUserPreset('Two'),
    );
    expect(listPresetIds(database, 'user', 'pad')).toEqual(['user-One']);
  });

  test('follows a rename', async () => {
    const database = await createDatabase(createUserPreset('One'));
    updatePreset(database, 'user-One', { name: 'Uno' }, 2000);
    expect(listPresetIds(database, 'user', 'uno')).toEqual(['user-One']);
  });
});

test('presets are sorted by name, ignoring case and accents', async () => {
  const database = await createDatabase(...['Zed', 'élan', 'apple'].map((name) => createUserPreset(name)));
  expect(listPresetIds(database, 'user')).toEqual(['user-apple', 'user-élan', 'user-Zed']);
});

describe('trash', () => {
  async function createDatabaseWithTrashedFavorite() {
    const database = await createDatabase(createUserPreset('Kept'), createUserPreset('Trashed'));
    setFavorite(database, 'user-Trashed', true);
    setTrashedAt(database, 'user-Trashed', 2000);
    return database;
  }

  test('a trashed preset is listed only there', async () => {
    const database = await createDatabaseWithTrashedFavorite();
    const lists = ['user', 'favorites', 'trash'].map((filter) => listPresetIds(database, filter));
    expect(lists).toEqual([['user-Kept'], [], ['user-Trashed']]);
  });

  test('a restored preset is still a favorite', async () => {
    const database = await createDatabaseWithTrashedFavorite();
    setTrashedAt(database, 'user-Trashed', null);
    expect(listPresetIds(database, 'favorites')).toEqual(['user-Trashed']);
  });

  test('emptying it deletes only trashed presets and their favorites', async () => {
    const database = await createDatabaseWithTrashedFavorite();
    emptyTrash(database);
    expect([
      listPresetIds(database, 'user'),
      listPresetIds(database, 'trash'),
      listFavoriteIds(database),
    ]).toEqual([['user-Kept'], [], []]);
  });

  test('a preset outside it cannot be deleted for good', async () => {
    const database = await createDatabaseWithTrashedFavorite();
    deleteTrashedPreset(database, 'user-Kept');
    expect(findPreset(database, 'user-Kept')).not.toBeNull();
  });
});

describe('read-only rows', () => {
  const factoryId = FACTORY_PRESETS[0].id;

  test('a factory preset cannot be updated', async () => {
    const database = await createDatabase();
    expect(() => updatePreset(database, factoryId, { name: 'Mine' }, 2000)).toThrow('not a user preset');
  });

  test('a factory preset cannot be trashed', async () => {
    const database = await createDatabase();
    setTrashedAt(database, factoryId, 2000);
    expect(listPresetIds(database, 'trash')).toEqual([]);
  });

  test('a built-in tuning cannot be deleted', async () => {
    const database = await createDatabase();
    deleteTuning(database, '31-edo');
    expect(findTuning(database, '31-edo').degreeCents).toHaveLength(31);
  });
});

describe('a preset with a user tuning', () => {
  const tuning = { ...USER_TUNING, referencePitchHz: 432 };

  async function createDatabaseWithTuning() {
    const database = await createDatabase(createUserPreset('Tuned', { tuning }));
    insertTuning(database, USER_TUNING);
    return database;
  }

  test('keeps the tuning after it is deleted', async () => {
    const database = await createDatabaseWithTuning();
    deleteTuning(database, USER_TUNING.id);
    expect(findPreset(database, 'user-Tuned').tuning).toEqual(tuning);
  });

  test("follows the tuning's name", async () => {
    const database = await createDatabaseWithTuning();
    updateTuning(database, { ...USER_TUNING, name: 'Chord' });
    expect(findPreset(database, 'user-Tuned').tuning).toEqual({ ...tuning, name: 'Chord' });
  });
});
