/** Why a pitch line was refused. */
export type PitchErrorCause =
  'notANumber' | 'decimalComma' | 'stepNotation' | 'malformedRatio' | 'malformedNumber' | 'outOfRange';

export type MappingField = 'size' | 'firstKey' | 'lastKey' | 'middleKey' | 'referenceKey' | 'formalOctave';

export type PitchError =
  | { code: 'invalid_pitch'; text: string; cause: PitchErrorCause }
  | { code: 'non_positive_ratio'; text: string };

/** Line numbers start at 1. */
export type ScaleError = { lineNumber: number } & (
  | PitchError
  | { code: 'missing_count' }
  | { code: 'invalid_count'; text: string }
  | { code: 'count_out_of_range'; text: string }
  | { code: 'count_mismatch'; declaredCount: number; pitchCount: number }
);

export type MappingError = { lineNumber: number } & (
  | { code: 'incomplete_header'; fieldCount: number }
  | { code: 'invalid_header'; field: MappingField; text: string }
  | { code: 'invalid_frequency'; text: string }
  /** `text` is empty for a blank line. */
  | { code: 'invalid_entry'; text: string }
  | { code: 'unmapped_reference_key'; referenceKey: number }
);

export type ScalaError = (ScaleError & { format: 'scl' }) | (MappingError & { format: 'kbm' });
