// Importing arktype is slow on Hermes, so start-up code must not import this file.
import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { type, type ArkErrors } from 'arktype';

import { getNameError, getTagsError } from './preset';
import { normalizeName } from '../name';
import {
  PRESET_FILE_FORMAT,
  PRESET_FILE_VERSION,
  type FilePreset,
  type PresetFileContent,
} from './presetFile';
import { restoreTuning } from './storedTuning';
import { patchSchema } from '../patch/patchSchema';
import { REFERENCE_PITCH_RANGE_HZ } from '../tuning/pitch';
import type { TuningSource } from '../tuning/tuning';

export const tuningSourceSchema = type({
  id: 'string > 0',
  name: 'string > 0',
  sclText: 'string',
  kbmText: 'string | null',
  sourceFile: 'string | null',
});

export const referencePitchSchema = type.number
  .atLeast(REFERENCE_PITCH_RANGE_HZ.min)
  .atMost(REFERENCE_PITCH_RANGE_HZ.max);

const timeSchema = type('number.safe & number.integer >= 0');

const presetSchema = type({
  id: 'string > 0',
  name: type.string.pipe(normalizeName),
  tags: type.string.pipe(normalizeName).array(),
  isFavorite: 'boolean',
  createdAt: timeSchema,
  updatedAt: timeSchema,
  trashedAt: timeSchema.or('null'),
  tuning: tuningSourceSchema.and({ referencePitchHz: referencePitchSchema }).or('null'),
  patch: patchSchema,
  '+': 'delete',
});

const formatSchema = type({ format: type.unit(PRESET_FILE_FORMAT) });
const newerVersionSchema = type({ version: type.number.moreThan(PRESET_FILE_VERSION) });
const contentSchema = type({
  version: 'number.integer >= 1',
  presets: 'unknown[]',
  tunings: tuningSourceSchema.array(),
  favoriteFactoryIds: 'string[]',
});

/** Its message is in the user's words. */
export class PresetFileError extends Error {}

function describeFirstError(errors: ArkErrors): string {
  return `${errors[0].message.slice(0, 200)}.`;
}

function parseJson(bytes: Uint8Array): unknown {
  let text: string;
  try {
    text = new TextDecoder(getBOMEncoding(bytes) ?? 'utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new PresetFileError('This isn’t a preset file, or it was saved in an encoding other than UTF-8.');
  }
  try {
    return JSON.parse(text);
  } catch {
    throw new PresetFileError(
      text.includes(PRESET_FILE_FORMAT)
        ? 'This preset file is cut short or damaged: it isn’t valid JSON.'
        : 'This isn’t a preset file.',
    );
  }
}

function getTuningError(tuning: TuningSource | null): string | null {
  return tuning === null || restoreTuning(tuning) !== null ? null : `The tuning “${tuning.name}” is damaged.`;
}

function parsePreset(data: unknown, index: number): FilePreset {
  const preset = presetSchema(data);
  if (preset instanceof type.errors)
    throw new PresetFileError(`Sound ${index + 1} is damaged: ${describeFirstError(preset)}`);
  const error = getNameError(preset.name) ?? getTagsError(preset.tags) ?? getTuningError(preset.tuning);
  if (error !== null) throw new PresetFileError(`Sound ${index + 1} can’t be used. ${error}`);
  return preset;
}

/** Throws a PresetFileError that names the first fault. */
export function parsePresetFile(bytes: Uint8Array): PresetFileContent {
  const data = parseJson(bytes);
  if (!formatSchema.allows(data)) throw new PresetFileError('This isn’t a preset file.');
  if (newerVersionSchema.allows(data))
    throw new PresetFileError('A newer version of the app made this file. Update the app to open it.');

  const content = contentSchema(data);
  if (content instanceof type.errors)
    throw new PresetFileError(`This preset file is damaged: ${describeFirstError(content)}`);
  const { presets, tunings, favoriteFactoryIds } = content;
  const tuningError = tunings.map(getTuningError).find((error) => error !== null);
  if (tuningError !== undefined) throw new PresetFileError(tuningError);
  return { presets: presets.map(parsePreset), tunings, favoriteFactoryIds };
}
