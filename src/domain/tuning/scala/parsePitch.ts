import { NUMBER_CONTINUATION } from './lines';
import type { PitchError, PitchErrorCause } from './scalaError';
import { OCTAVE_CENTS } from '../cents';

export interface Pitch {
  cents: number;
  /** The value as written, without spaces or trailing text: `3/2`, `2` or `701.955`. */
  notation: string;
}

/** 100 octaves. The bound keeps every root frequency finite and above zero. */
export const MAX_PITCH_CENTS = 120_000;

const CENTS = /^[+-]?(?:\d+\.\d*|\.\d+)/;
const RATIO = /^([+-]?\d+)(?:\s*\/\s*([+-]?\d+))?/;
const SIGNIFICANT_DIGIT_COUNT = 20;

/** log2 of a positive integer of any length; Number() overflows above 308 digits. */
function computeIntegerLog2(integerText: string): number {
  const digits = integerText.replace(/^\+?0*/, '');
  const leadingDigits = digits.slice(0, SIGNIFICANT_DIGIT_COUNT);
  return Math.log2(Number(leadingDigits)) + (digits.length - leadingDigits.length) * Math.log2(10);
}

function classifyContinuation(continuation: string): PitchErrorCause {
  const separator = continuation.trimStart().charAt(0);
  if (separator === ',') return 'decimalComma';
  if (separator === '\\') return 'stepNotation';
  return separator === '/' || separator === ':' ? 'malformedRatio' : 'malformedNumber';
}

/** Reads the leading value of a trimmed line: cents if it has a point, otherwise a ratio. */
export function parsePitch(text: string): Pitch | PitchError {
  const match = CENTS.exec(text) ?? RATIO.exec(text);
  if (!match) return { code: 'invalid_pitch', text, cause: 'notANumber' };

  const [value, numerator, denominator = '1'] = match;
  const rest = text.slice(value.length);
  if (NUMBER_CONTINUATION.test(rest) || rest.startsWith('/')) {
    return { code: 'invalid_pitch', text, cause: classifyContinuation(rest) };
  }
  if (numerator !== undefined && (Number(numerator) <= 0 || Number(denominator) <= 0)) {
    return { code: 'non_positive_ratio', text };
  }

  const cents =
    numerator === undefined
      ? Number(value)
      : OCTAVE_CENTS * (computeIntegerLog2(numerator) - computeIntegerLog2(denominator));
  if (Math.abs(cents) > MAX_PITCH_CENTS) return { code: 'invalid_pitch', text, cause: 'outOfRange' };
  // Adding 0 turns -0 into 0, which survives JSON.
  return { cents: cents + 0, notation: value.replace(/\s/g, '') };
}
