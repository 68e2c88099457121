import { PARAMETERS } from '@/domain/patch/parameters';
import { FACTORY_ID_PREFIX } from '@/domain/presets/preset';
import type { FilePreset, PresetFileContent } from '@/domain/presets/presetFile';
import { restoreTuning } from '@/domain/presets/storedTuning';
import { computeContentKey, type TuningSource } from '@/domain/tuning/tuning';
import type { Database } from '@/services/services';

import {
  findPreset,
  insertPreset,
  listFavoriteIds,
  listPresetIds,
  listUserPresets,
  setFavorite,
} from './presets';
import { findTuning, insertTuning, listUserTunings } from './tunings';

export interface ImportCounts {
  presetCount: number;
  tuningCount: number;
}

export function readBackup(database: Database): PresetFileContent {
  const factoryIds = listPresetIds(database, 'factory');
  return {
    presets: listUserPresets(database),
    tunings: listUserTunings(database),
    favoriteFactoryIds: listFavoriteIds(database).filter((id) => factoryIds.includes(id)),
  };
}

/** Built from arrays, so that the order of a file's keys does not affect it. */
function computePresetKey({ name, tags, patch, tuning, trashedAt }: FilePreset): string {
  const patchFields = [
    PARAMETERS.map(({ id }) => patch.params[id]),
    patch.modSlots.map(({ source, destination, amount }) => [source, destination, amount]),
    patch.macros.map((macro) => [
      macro.name,
      macro.targets.map(({ paramId, min, max }) => [paramId, min, max]),
    ]),
  ];
  const tuningFields = tuning && [tuning.sclText, tuning.kbmText, tuning.referencePitchHz];
  return JSON.stringify([name, tags, patchFields, tuningFields, trashedAt === null]);
}

function importPresets(database: Database, presets: readonly FilePreset[], createUuid: () => string): number {
  const existingKeys = new Set(listUserPresets(database).map(computePresetKey));
  const newPresets = presets.filter((preset) => !existingKeys.has(computePresetKey(preset)));
  for (const preset of newPresets) {
    // A future factory preset may take any id with the factory prefix.
    const isIdFree = !preset.id.startsWith(FACTORY_ID_PREFIX) && findPreset(database, preset.id) === null;
    const id = isIdFree ? preset.id : createUuid();
    insertPreset(database, { ...preset, id, isFactory: false }, preset.createdAt);
    if (preset.isFavorite) setFavorite(database, id, true);
  }
  return newPresets.length;
}

function importTunings(
  database: Database,
  sources: readonly TuningSource[],
  createUuid: () => string,
): number {
  const existingKeys = new Set(listUserTunings(database).map(computeContentKey));
  const newTunings = sources
    .flatMap((source) => restoreTuning(source) ?? [])
    .filter((tuning) => !tuning.isBuiltIn && !existingKeys.has(computeContentKey(tuning)));
  for (const tuning of newTunings) {
    insertTuning(database, {
      ...tuning,
      id: findTuning(database, tuning.id) === null ? tuning.id : createUuid(),
    });
  }
  return newTunings.length;
}

/** Adds what the library lacks, and returns how much that was. It never changes or replaces a stored row. */
export function importContent(
  database: Database,
  content: PresetFileContent,
  createUuid: () => string,
): ImportCounts {
  for (const id of content.favoriteFactoryIds) setFavorite(database, id, true);
  return {
    presetCount: importPresets(database, content.presets, createUuid),
    tuningCount: importTunings(database, content.tunings, createUuid),
  };
}
