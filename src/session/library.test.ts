import { mkdtempSync, readFileSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import Sqlite from 'better-sqlite3';
import { drizzle } from 'drizzle-orm/better-sqlite3';

import { createRange } from '@/domain/arrays';
import { MessageType } from '@/domain/engine/protocol';
import { decodeScript } from '@/domain/engine/script';
import { FACTORY_PRESETS } from '@/domain/presets/factoryPresets';
import { readSchemaVersion } from '@/storage/migrate';
import { findPreset, insertPreset, listPresetIds, setFavorite } from '@/storage/presets';
import { listTakes, readTakeScript } from '@/storage/takes';
import { listUserTunings } from '@/storage/tunings';
import { createMemoryDatabase } from '@dev/testing/memoryDatabase';
import { createUserPreset, USER_TUNING } from '@dev/testing/testPresets';

import { createLibrary } from './library';
import { findAdjacentPreset, searchPresetIds } from './presetBrowsing';
import { readSession } from './sessionPersistence';

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));

async function createLibraryWith(...presets) {
  const access = await createMemoryDatabase();
  const library = createLibrary(access);
  library.write((database) => presets.forEach((preset) => insertPreset(database, preset, 0)));
  return { access, library };
}

async function createNewerDatabaseBytes() {
  const { access } = await createLibraryWith(createUserPreset('Future'));
  access.connection.run('pragma user_version = 999');
  return access.connection.export();
}

describe.each([
  ['unreadable', async () => new Uint8Array(8192).fill(7)],
  ['newerVersion', createNewerDatabaseBytes],
])('a database with status %s', (status, createBytes) => {
  test('is reported', async () => {
    expect(createLibrary(await createMemoryDatabase(await createBytes())).status).toBe(status);
  });

  test('is left untouched', async () => {
    const bytes = await createBytes();
    const filePath = path.join(mkdtempSync(path.join(tmpdir(), 'library-')), 'library.db');
    writeFileSync(filePath, bytes);
    const library = createLibrary({ open: () => drizzle(new Sqlite(filePath)) });
    library.write((database) => insertPreset(database, createUserPreset('New'), 0));
    expect(Buffer.compare(readFileSync(filePath), bytes)).toBe(0);
  });

  test('still offers the factory presets', async () => {
    const library = createLibrary(await createMemoryDatabase(await createBytes()));
    expect(searchPresetIds(library, 'factory')).toHaveLength(FACTORY_PRESETS.length);
  });
});

describe('a write that fills the storage', () => {
  async function fillStorage() {
    const { access, library } = await createLibraryWith(createUserPreset('Stored'));
    access.connection.run('pragma max_page_count = 1');
    const isWritten = library.write((database) => {
      for (let index = 0; index < 100; index++) insertPreset(database, createUserPreset(`New ${index}`), 0);
    });
    return { library, isWritten };
  }

  test('is reported', async () => {
    const { library, isWritten } = await fillStorage();
    expect([isWritten, library.store.getState().writeFailureCount]).toEqual([false, 1]);
  });

  test('leaves the stored presets as they were', async () => {
    const { library } = await fillStorage();
    expect(searchPresetIds(library, 'user')).toEqual(['user-Stored']);
  });
});

test('a factory favorite survives an update that replaces the factory rows', async () => {
  const { access, library } = await createLibraryWith();
  const { id, name } = FACTORY_PRESETS[0];
  library.write((database) => setFavorite(database, id, true));
  access.connection.run(
    "update presets set name = 'Old'; update properties set value = 'old' where key = 'seed'",
  );
  expect(createLibrary(access).read((database) => findPreset(database, id))).toMatchObject({
    name,
    isFavorite: true,
  });
});

test('the next preset after the last factory one is the first of the user', async () => {
  const { library } = await createLibraryWith(createUserPreset('Mine'));
  expect(findAdjacentPreset(library, searchPresetIds(library, 'factory').at(-1), 1).name).toBe('Mine');
});

test('a damaged session row yields the first-launch session', async () => {
  const { access, library } = await createLibraryWith();
  access.connection.run(`insert into properties values ('session', '{"version":1')`);
  expect(readSession(library).slots.A.name).toBe(FACTORY_PRESETS[0].name);
});

async function openFixtureLibrary(version) {
  return createLibrary(
    await createMemoryDatabase(readFileSync(`${__dirname}/fixtures/library-v${version}.db`)),
  );
}

// The version 2 fixture is the version 1 one, migrated, with one more take.
describe.each([1, 2])('a version %d database', (version) => {
  const openFixture = () => openFixtureLibrary(version);

  test('opens with its presets', async () => {
    const preset = (await openFixture()).read((database) => findPreset(database, 'user-Café Pad'));
    expect(preset).toMatchObject({
      name: 'Café Pad',
      tags: ['Pad', 'warm'],
      isFavorite: true,
      tuning: { ...USER_TUNING, referencePitchHz: 432 },
      patch: {
        params: { filterCutoffHz: 800 },
        modSlots: expect.arrayContaining([{ source: 'lfo2', destination: 'osc1Pan', amount: -0.5 }]),
      },
    });
  });

  test('opens with its trash', async () => {
    expect((await openFixture()).read((database) => listPresetIds(database, 'trash'))).toEqual(['user-Old']);
  });

  test('opens with its tunings', async () => {
    expect((await openFixture()).read(listUserTunings)).toMatchObject([USER_TUNING]);
  });

  test('opens with its takes', async () => {
    const script = (await openFixture()).read((database) =>
      readTakeScript(database, listTakes(database)[0].id),
    );
    expect(decodeScript(script)).toContainEqual({ timeSeconds: 1, message: [MessageType.noteOff, 0, 0, 0] });
  });

  test('opens with its session', async () => {
    expect(readSession(await openFixture())).toMatchObject({
      activeSlot: 'B',
      slots: { B: { name: 'Café Pad', isModified: true, patch: { params: { filterCutoffHz: 900 } } } },
      tuning: { name: 'Triad' },
      referencePitchHz: 432,
      settings: { maxVoices: 8 },
    });
  });
});

test('a version 2 take opens with the notes of its batch and of its end', async () => {
  const script = (await openFixtureLibrary(2)).read((database) => readTakeScript(database, 'take-v2'));
  const noteOns = decodeScript(script).filter(({ message }) => message[0] === MessageType.noteOn);
  expect(noteOns.map(({ timeSeconds }) => timeSeconds)).toEqual(createRange(600).map((index) => index / 10));
});

test('a migrated database has the version that makes the first release refuse it', async () => {
  expect((await openFixtureLibrary(1)).read(readSchemaVersion)).toBeGreaterThan(1);
});
