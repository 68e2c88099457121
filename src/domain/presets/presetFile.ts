// One JSON format holds a single preset or a backup of the whole library.
import type { LibraryPreset } from './preset';
import { toTuningSource } from './storedTuning';
import type { TuningSource } from '../tuning/tuning';

export const PRESET_FILE_FORMAT = 'microtonal-synthesizer-presets';
export const PRESET_FILE_VERSION = 1;
export const PRESET_FILE_MIME_TYPE = 'application/json';
export const MAX_PRESET_FILE_MEGABYTES = 100;
export const MAX_PRESET_FILE_BYTE_COUNT = MAX_PRESET_FILE_MEGABYTES * 1_000_000;

export type FilePreset = Omit<LibraryPreset, 'isFactory'>;

export interface PresetFileContent {
  presets: FilePreset[];
  tunings: TuningSource[];
  favoriteFactoryIds: string[];
}

function toFilePreset({
  id,
  name,
  tags,
  isFavorite,
  createdAt,
  updatedAt,
  trashedAt,
  tuning,
  patch,
}: FilePreset): FilePreset {
  return { id, name, tags, isFavorite, createdAt, updatedAt, trashedAt, tuning, patch };
}

export function formatPresetFile({ presets, tunings, favoriteFactoryIds }: PresetFileContent): string {
  const file = {
    format: PRESET_FILE_FORMAT,
    version: PRESET_FILE_VERSION,
    presets: presets.map(toFilePreset),
    tunings: tunings.map(toTuningSource),
    favoriteFactoryIds,
  };
  // A single preset is indented for people to read; a backup stays compact.
  return JSON.stringify(file, null, presets.length === 1 ? 2 : 0);
}
