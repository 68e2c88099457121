import { countCodePoints, findNameError, normalizeName } from '../name';
import type { Patch } from '../patch/patch';
import { foldText } from '../searchText';
import type { TuningSource } from '../tuning/tuning';

export const FACTORY_ID_PREFIX = 'factory-';
export const MAX_NAME_LENGTH = 40;
export const MAX_TAG_COUNT = 12;
export const MAX_TAG_LENGTH = 24;

export interface PresetTuning extends TuningSource {
  referencePitchHz: number;
}

export interface Preset {
  id: string;
  name: string;
  isFactory: boolean;
  tags: string[];
  patch: Patch;
  /** A copy, so that the preset sounds the same after its tuning is changed or deleted. */
  tuning: PresetTuning | null;
}

/** Times are milliseconds since the Unix epoch. */
export interface LibraryPreset extends Preset {
  isFavorite: boolean;
  createdAt: number;
  updatedAt: number;
  trashedAt: number | null;
}

export const PRESET_FILTERS = ['factory', 'user', 'favorites', 'trash'] as const;
export type PresetFilter = (typeof PRESET_FILTERS)[number];

/** Returns the user's explanation of why a normalized name is invalid, or null. */
export function getNameError(name: string): string | null {
  return findNameError(name, 'sound', MAX_NAME_LENGTH);
}

/** Appends `suffix`, and shortens `name` if the result would be too long. */
export function appendNameSuffix(name: string, suffix: string): string {
  return (
    [...name]
      .slice(0, MAX_NAME_LENGTH - suffix.length)
      .join('')
      .trimEnd() + suffix
  );
}

/** Splits comma-separated text into tags, without repeats. */
export function parseTags(text: string): string[] {
  const tags = text
    .split(/[,，、]/)
    .map(normalizeName)
    .filter((tag) => tag !== '');
  const foldedTags = tags.map(foldText);
  return tags.filter((_, index) => foldedTags.indexOf(foldedTags[index]) === index);
}

export function getTagsError(tags: readonly string[]): string | null {
  if (tags.length > MAX_TAG_COUNT) return `Use at most ${MAX_TAG_COUNT} tags. This has ${tags.length}.`;
  const isTooLong = tags.some((tag) => countCodePoints(tag) > MAX_TAG_LENGTH);
  return isTooLong ? `Keep each tag to ${MAX_TAG_LENGTH} characters, with commas between them.` : null;
}

/** The tags and the tuning's name: what a row shows below the name, and what search also matches. */
export function getPresetKeywords({ tags, tuning }: Preset): string[] {
  // The tuning follows the category, so that a narrow row truncates the other tags first.
  return tuning ? [...tags.slice(0, 1), tuning.name, ...tags.slice(1)] : tags;
}

export function getPresetSearchText(preset: Preset): string {
  return foldText([preset.name, ...getPresetKeywords(preset)].join('\n'));
}
