// Preset queries that still offer the factory sounds when the database is unavailable.
import { computeFlooredModulo } from '@/domain/math';
import { FACTORY_PRESETS } from '@/domain/presets/factoryPresets';
import { getPresetSearchText, type LibraryPreset, type PresetFilter } from '@/domain/presets/preset';
import { getSearchTerms } from '@/domain/searchText';
import { findPreset, listPresetIds } from '@/storage/presets';

import type { Library } from './library';

function listBundledPresetIds(query: string): string[] {
  const terms = getSearchTerms(query);
  return FACTORY_PRESETS.filter((preset) =>
    terms.every((term) => getPresetSearchText(preset).includes(term)),
  ).map(({ id }) => id);
}

function findBundledPreset(id: string): LibraryPreset | null {
  const preset = FACTORY_PRESETS.find((candidate) => candidate.id === id);
  return preset ? { ...preset, isFavorite: false, createdAt: 0, updatedAt: 0, trashedAt: null } : null;
}

export function searchPresetIds(library: Library, filter: PresetFilter, query: string = ''): string[] {
  const ids = library.read((database) => listPresetIds(database, filter, query), null);
  return ids ?? (filter === 'factory' ? listBundledPresetIds(query) : []);
}

export function getPreset(library: Library, id: string): LibraryPreset | null {
  return library.read((database) => findPreset(database, id), null) ?? findBundledPreset(id);
}

/** Steps through the factory sounds, then the user's, and wraps around. */
export function findAdjacentPreset(
  library: Library,
  presetId: string | null,
  offset: -1 | 1,
): LibraryPreset | null {
  const ids = [...searchPresetIds(library, 'factory'), ...searchPresetIds(library, 'user')];
  const index = presetId === null ? -1 : ids.indexOf(presetId);
  const adjacentIndex = index < 0 ? Math.min(offset, 0) : index + offset;
  return getPreset(library, ids[computeFlooredModulo(adjacentIndex, ids.length)]);
}
