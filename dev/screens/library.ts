import { createPatch } from '@/domain/patch/patch';
import { FACTORY_PRESETS } from '@/domain/presets/factoryPresets';
import type { Preset } from '@/domain/presets/preset';
import type { Database } from '@/services/services';
import { insertPreset, setFavorite, setTrashedAt } from '@/storage/presets';

import type { ScreenState } from './screenState';
import { pickFiles, tap } from '../testing/previewDriver';

const USER_PRESETS: Preset[] = [
  'Soft Keys',
  '“100% Wet” 🎹',
  '幅'.repeat(40),
  'W'.repeat(40),
  'Old Drone',
].map((name, index) => ({
  id: `user-${index}`,
  name,
  isFactory: false,
  tags: index === 0 ? ['Keys', 'soft'] : [],
  patch: createPatch({ params: { env1SustainLevel: index / 5 } }),
  tuning: FACTORY_PRESETS[0].tuning,
}));

function addUserPresets(database: Database): void {
  for (const preset of USER_PRESETS) insertPreset(database, preset, 0);
  setFavorite(database, 'user-0', true);
  setTrashedAt(database, 'user-4', 1);
}

function defineState(name: string, testIds: string[], setup: Partial<ScreenState> = {}): ScreenState {
  return { name: `library-${name}`, prepare: (page) => tap(page, ...testIds), ...setup };
}

const WITH_USER_PRESETS = { editLibrary: addUserPresets };

export const LIBRARY_STATES: ScreenState[] = [
  defineState('factory', ['tab-library'], {
    editSession: (actions) => actions.loadPreset(FACTORY_PRESETS[0]),
  }),
  defineState('picker', ['sound-name-button']),
  defineState('user-empty', ['tab-library', 'filter-user']),
  defineState('favorites-empty', ['tab-library', 'filter-favorites']),
  defineState('trash-empty', ['tab-library', 'filter-trash']),
  defineState('long-names', ['tab-library'], {
    ...WITH_USER_PRESETS,
    editSession: (actions) => actions.loadPreset(USER_PRESETS[2]),
  }),
  defineState('trash', ['tab-library', 'filter-trash'], WITH_USER_PRESETS),
  defineState('empty-trash-confirmation', ['tab-library', 'filter-trash', 'empty-trash'], WITH_USER_PRESETS),
  defineState('menu', ['tab-library', 'filter-favorites', 'preset-menu'], WITH_USER_PRESETS),
  defineState('tags', ['tab-library', 'filter-favorites', 'preset-menu', 'menu-tags'], WITH_USER_PRESETS),
  defineState(
    'deleted-toast',
    ['tab-library', 'filter-favorites', 'preset-menu', 'menu-delete'],
    WITH_USER_PRESETS,
  ),
  defineState('unreadable', ['tab-library'], { databaseBytes: new Uint8Array(4096).fill(7) }),
  {
    name: 'library-search',
    prepare: async (page) => {
      await tap(page, 'tab-library');
      await page.getByTestId('preset-search').fill('pad');
    },
  },
  {
    name: 'library-no-results',
    prepare: async (page) => {
      await tap(page, 'tab-library');
      await page.getByTestId('preset-search').fill('theremin');
    },
  },
  {
    name: 'library-import-failure',
    prepare: async (page) => {
      await tap(page, 'tab-library');
      await pickFiles(page, 'import-presets', [{ name: 'notes.json', content: '{}' }]);
      await page.getByTestId('preset-import-failure').waitFor();
    },
  },
];
