import { randomUUID } from 'node:crypto';

import { createPatch } from '@/domain/patch/patch';
import { FACTORY_PRESETS } from '@/domain/presets/factoryPresets';
import { parsePresetFile } from '@/domain/presets/parsePresetFile';
import { formatPresetFile } from '@/domain/presets/presetFile';
import { createMemoryDatabase } from '@dev/testing/memoryDatabase';
import { createUserPreset, USER_TUNING } from '@dev/testing/testPresets';

import { openDatabase } from './database';
import {
  findPreset,
  insertPreset,
  listUserPresets,
  setFavorite,
  setTrashedAt,
  updatePreset,
} from './presets';
import { importContent, readBackup } from './transfer';
import { insertTuning } from './tunings';

const createDatabase = async () => openDatabase((await createMemoryDatabase()).open).database;
const passThroughFile = (content) => parsePresetFile(Buffer.from(formatPresetFile(content)));

async function createFilledDatabase() {
  const database = await createDatabase();
  insertTuning(database, USER_TUNING);
  insertPreset(
    database,
    createUserPreset('Pad', { tags: ['warm'], tuning: { ...USER_TUNING, referencePitchHz: 432 } }),
    1000,
  );
  insertPreset(database, createUserPreset('Trashed'), 2000);
  setTrashedAt(database, 'user-Trashed', 3000);
  setFavorite(database, 'user-Pad', true);
  setFavorite(database, FACTORY_PRESETS[0].id, true);
  return database;
}

test('a backup restores the whole library on a new device', async () => {
  const backup = readBackup(await createFilledDatabase());
  const database = await createDatabase();
  importContent(database, passThroughFile(backup), randomUUID);
  expect(readBackup(database)).toEqual(backup);
});

test('restoring a backup into its own library adds nothing', async () => {
  const database = await createFilledDatabase();
  expect(importContent(database, passThroughFile(readBackup(database)), randomUUID)).toEqual({
    presetCount: 0,
    tuningCount: 0,
  });
});

test('a backup whose keys were reordered adds nothing to its own library', async () => {
  const database = await createFilledDatabase();
  insertPreset(database, createUserPreset('Routed', { patch: FACTORY_PRESETS[0].patch }), 0);
  const reverseKeys = (_, value) =>
    value?.constructor === Object ? Object.fromEntries(Object.entries(value).reverse()) : value;
  const text = JSON.stringify(JSON.parse(formatPresetFile(readBackup(database))), reverseKeys);
  expect(importContent(database, parsePresetFile(Buffer.from(text)), randomUUID).presetCount).toBe(0);
});

test('a backup does not replace a preset that was changed since', async () => {
  const database = await createFilledDatabase();
  const backup = passThroughFile(readBackup(database));
  updatePreset(database, 'user-Pad', { patch: createPatch({ params: { filterCutoffHz: 500 } }) }, 4000);
  importContent(database, backup, randomUUID);
  const versions = listUserPresets(database).filter(({ name }) => name === 'Pad');
  expect(new Set(versions.map(({ patch }) => patch.params.filterCutoffHz))).toEqual(new Set([500, 20000]));
});

test('every factory preset can be shared and imported as a user preset', async () => {
  const database = await createDatabase();
  const presets = FACTORY_PRESETS.map(({ id }) => findPreset(database, id));
  importContent(database, passThroughFile({ presets, tunings: [], favoriteFactoryIds: [] }), randomUUID);
  const getPatchesByName = (list) => Object.fromEntries(list.map(({ name, patch }) => [name, patch]));
  expect(getPatchesByName(listUserPresets(database))).toEqual(getPatchesByName(FACTORY_PRESETS));
});
