import { findNameError, normalizeName } from '../name';

const MAX_TUNING_NAME_LENGTH = 60;

const UNTITLED_NAME = 'Untitled tuning';

/** The file name without its Scala extension. Mail and chat apps often append `.txt` to it. */
export function getFileStem(fileName: string): string {
  return fileName.replace(/(\.(scl|kbm))?(\.txt)?$/i, '');
}

export function deriveTuningName(fileName: string): string {
  const characters = [...normalizeName(getFileStem(fileName))];
  return characters.slice(0, MAX_TUNING_NAME_LENGTH).join('') || UNTITLED_NAME;
}

/** The error to show beside a name field, or null if `name` is valid. */
export function validateTuningName(name: string): string | null {
  return findNameError(normalizeName(name), 'tuning', MAX_TUNING_NAME_LENGTH);
}
