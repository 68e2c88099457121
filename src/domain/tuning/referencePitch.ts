import { REFERENCE_PITCH_RANGE_HZ } from './pitch';
import { defineContinuous } from '../patch/parameterDefinition';
import { parseValue } from '../patch/parseValue';

export const REFERENCE_PITCH_PRESETS = [
  { frequencyHz: 415, name: 'Baroque' },
  { frequencyHz: 432, name: 'Verdi' },
  { frequencyHz: 440, name: 'Standard' },
  { frequencyHz: 442, name: 'Orchestra' },
  { frequencyHz: 466, name: 'Chorton' },
] as const;

/** Unbounded, because a typed reference pitch is clamped and not refused. */
const ANY_FREQUENCY = defineContinuous('hertz', 0, Infinity, 0);
const FINE_REPEAT_COUNT = 20;
const COARSE_STEP_HZ = 0.5;

/** Reads `415.3`, `415,3` or `A = 415.3 Hz`, without clamping. Null if `text` is not a frequency. */
export function parseReferencePitchHz(text: string): number | null {
  const result = parseValue(ANY_FREQUENCY, text.replace(/^\s*a\s*=?/i, ''));
  return 'value' in result ? result.value : null;
}

/** A held button speeds up, so that the whole range takes seconds to cross. */
export function getReferenceStepHz(repeatCount: number): number {
  return repeatCount > FINE_REPEAT_COUNT ? COARSE_STEP_HZ : REFERENCE_PITCH_RANGE_HZ.step;
}
