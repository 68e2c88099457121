// The user's wording of each parser error.

import { replaceControlCharacters } from './lines';
import { MAPPING_HEADER_FIELD_COUNT } from './parseMapping';
import type { MappingError, MappingField, PitchError, PitchErrorCause, ScaleError } from './scalaError';
import { Limit } from '../../engine/protocol';

const MAX_QUOTE_LENGTH = 24;

const PITCH_ERROR_TEXTS: Record<PitchErrorCause, string> = {
  notANumber: 'is not a pitch. Write a ratio such as 3/2, or cents with a point such as 701.955.',
  decimalComma: 'has a comma. Write cents with a point, such as 701.955, and one pitch on each line.',
  stepNotation: 'counts equal steps, which Scala files can’t. Write it in cents, such as 700.0.',
  malformedRatio: 'is not a valid ratio. Write two whole numbers with one slash, such as 3/2.',
  malformedNumber: 'is not a plain number. Write a ratio such as 3/2, or cents such as 701.955.',
  outOfRange: 'is more than 100 octaves from the first note.',
};

const MAPPING_FIELD_TEXTS: Record<MappingField, string> = {
  size: 'the size of the map, such as 12',
  firstKey: 'the first key, from 0 to 127',
  lastKey: 'the last key, at or above the first',
  middleKey: 'the key where the map starts, such as 60',
  referenceKey: 'the reference key, such as 69',
  formalOctave: 'the degree at which the map repeats, such as 12',
};

/** Shortens `text` and replaces control characters, since a binary file may have been picked. */
export function quoteText(text: string): string {
  const excerpt = text.length > MAX_QUOTE_LENGTH ? `${text.slice(0, MAX_QUOTE_LENGTH)}…` : text;
  return `“${replaceControlCharacters(excerpt)}”`;
}

export function describePitchError(error: PitchError): string {
  const problem =
    error.code === 'invalid_pitch'
      ? PITCH_ERROR_TEXTS[error.cause]
      : 'is not a positive ratio. Both numbers must be above zero.';
  return `${quoteText(error.text)} ${problem}`;
}

export function describeScalaError(error: ScaleError | MappingError): string {
  const { lineNumber } = error;
  switch (error.code) {
    case 'missing_count':
      return `This file ends at line ${lineNumber}, before it says how many notes the scale has.`;
    case 'invalid_count':
      return `Line ${lineNumber} should give the number of notes, but it reads ${quoteText(error.text)}. A scale starts with one line of description, then that number.`;
    case 'count_out_of_range':
      return `Line ${lineNumber} gives ${quoteText(error.text)} as the number of notes. A scale can have 1 to ${Limit.maxStepCount}.`;
    case 'count_mismatch': {
      const noun = error.declaredCount === 1 ? 'note' : 'notes';
      return `This scale says it has ${error.declaredCount} ${noun} (line ${lineNumber}), but it lists ${error.pitchCount}.`;
    }
    case 'invalid_pitch':
    case 'non_positive_ratio':
      return `On line ${lineNumber}, ${describePitchError(error)}`;
    case 'incomplete_header':
      return `This mapping ends at line ${lineNumber}, after ${error.fieldCount} of the ${MAPPING_HEADER_FIELD_COUNT} values that it must start with.`;
    case 'invalid_header':
      return `Line ${lineNumber} should give ${MAPPING_FIELD_TEXTS[error.field]}, but it reads ${quoteText(error.text)}.`;
    case 'invalid_frequency':
      return `Line ${lineNumber} should give a frequency above zero, written with a point such as 440.0, but it reads ${quoteText(error.text)}.`;
    case 'invalid_entry':
      return error.text === ''
        ? `Line ${lineNumber} is blank, and the map is short of keys. Write a degree there, or x for a silent key.`
        : `Line ${lineNumber} should give a degree, or x for a silent key, but it reads ${quoteText(error.text)}.`;
    case 'unmapped_reference_key':
      return `The reference key is ${error.referenceKey} (line ${lineNumber}), but the map leaves that key silent.`;
  }
}
