import { computeFlooredModulo } from '../math';

/** The content of a .kbm file. */
export interface KeyboardMapping {
  /** Keys in one repetition of the map. 0 maps consecutive keys to consecutive degrees. */
  size: number;
  firstKey: number;
  lastKey: number;
  /** The key that plays the first entry. */
  middleKey: number;
  referenceKey: number;
  referenceFrequencyHz: number;
  /** Degrees between two repetitions of the map. 0 stands for the scale's step count. */
  formalOctave: number;
  /** Scale degrees; null is a silent key, and so is a missing entry. */
  entries: readonly (number | null)[];
}

/** The step of `key` above the scale's root, ignoring the first..last range; null if it is unmapped. */
export function findMappedStep(mapping: KeyboardMapping, stepCount: number, key: number): number | null {
  const keyOffset = key - mapping.middleKey;
  if (mapping.size === 0) return keyOffset;
  const degree = mapping.entries[computeFlooredModulo(keyOffset, mapping.size)] ?? null;
  if (degree === null) return null;
  return degree + Math.floor(keyOffset / mapping.size) * (mapping.formalOctave || stepCount);
}
