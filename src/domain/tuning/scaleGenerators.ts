// Each generator returns the notations of degrees 1..N as a .scl file holds them.

import { OCTAVE_CENTS } from './cents';
import { computeGreatestCommonDivisor } from '../math';
import type { Pitch } from './scala/parsePitch';

export const OCTAVE: Pitch = { cents: OCTAVE_CENTS, notation: '2/1' };

const CENTS_DECIMAL_COUNT = 6;

export function formatCentsNotation(cents: number): string {
  return cents.toFixed(CENTS_DECIMAL_COUNT);
}

export function generateEqualDivision(stepCount: number, period: Pitch): string[] {
  const innerDegrees = Array.from({ length: stepCount - 1 }, (_, index) =>
    formatCentsNotation(((index + 1) * period.cents) / stepCount),
  );
  return [...innerDegrees, period.notation];
}

/** The harmonics above `firstHarmonic` up to `lastHarmonic`, as reduced ratios to the first. */
export function generateHarmonicSegment(firstHarmonic: number, lastHarmonic: number): string[] {
  return Array.from({ length: lastHarmonic - firstHarmonic }, (_, index) => {
    const harmonic = firstHarmonic + index + 1;
    const divisor = computeGreatestCommonDivisor(harmonic, firstHarmonic);
    return `${harmonic / divisor}/${firstHarmonic / divisor}`;
  });
}
