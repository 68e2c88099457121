// How a drag, a stepper and a screen reader change a value: step sizes and detents.
import type { ParameterRange, Unit } from './parameterDefinition';
import { constrainValue, denormalizeValue, normalizeValue } from './parameterValue';

export type Precision = 'coarse' | 'fine';

/** For a logarithmic range these are lower bounds: its step is one unit of the third significant digit. */
const STEPS_BY_UNIT: Record<Unit, Record<Precision, number>> = {
  none: { coarse: 1, fine: 1 },
  percent: { coarse: 0.01, fine: 0.001 },
  level: { coarse: 0.01, fine: 0.01 },
  pan: { coarse: 0.01, fine: 0.01 },
  hertz: { coarse: 0.01, fine: 0.01 },
  seconds: { coarse: 0.001, fine: 0.001 },
  decibels: { coarse: 0.5, fine: 0.1 },
  cents: { coarse: 1, fine: 0.1 },
  semitones: { coarse: 1, fine: 0.01 },
  octaves: { coarse: 0.1, fine: 0.01 },
  ratio: { coarse: 0.1, fine: 0.1 },
  bpm: { coarse: 1, fine: 0.1 },
};

/** Normalized distance within which a coarse drag snaps to zero. */
const ZERO_DETENT_RADIUS = 0.02;
const SCREEN_READER_NORMALIZED_STEP = 0.05;

function getStep(range: ParameterRange, value: number, precision: Precision): number {
  if (range.kind !== 'continuous') return 1;
  const step = STEPS_BY_UNIT[range.unit][precision];
  if (range.logarithmicOffset === null) return step;
  return Math.max(step, 10 ** (Math.floor(Math.log10(value)) - 2));
}

function roundToStep(range: ParameterRange, value: number, precision: Precision): number {
  const step = getStep(range, value, precision);
  // toFixed removes the binary rounding error of the product, and a negative zero.
  return constrainValue(range, Number((Math.round(value / step) * step).toFixed(6)));
}

/** True if every coarse step of the range is a detent. */
export function isStepped(range: ParameterRange): boolean {
  return range.kind !== 'continuous' || range.unit === 'semitones';
}

function hasZeroDetent(range: ParameterRange): boolean {
  return range.min < 0 && range.max > 0 && !isStepped(range);
}

/** Returns the value for a control that has been dragged to `normalizedValue`. */
export function getDraggedValue(
  range: ParameterRange,
  normalizedValue: number,
  precision: Precision,
): number {
  const isInZeroDetent =
    precision === 'coarse' &&
    hasZeroDetent(range) &&
    Math.abs(normalizedValue - normalizeValue(range, 0)) <= ZERO_DETENT_RADIUS;
  return isInZeroDetent ? 0 : roundToStep(range, denormalizeValue(range, normalizedValue), precision);
}

/** True if a drag that arrives at `value` gives haptic feedback. */
export function isDetent(range: ParameterRange, value: number): boolean {
  if (value === range.min || value === range.max) return true;
  return isStepped(range) ? Number.isInteger(value) : hasZeroDetent(range) && value === 0;
}

/** Returns the next value in `direction` at the finest displayed precision. */
export function getFineStepValue(range: ParameterRange, value: number, direction: 1 | -1): number {
  // Below a power of ten the step is ten times smaller: 1.00 kHz is followed by 999 Hz.
  const step = getStep(range, value * (1 + direction * 1e-6), 'fine');
  return roundToStep(range, value + direction * step, 'fine');
}

/** Returns the next value in `direction` for a screen reader, which crosses the range in about 20 steps. */
export function getCoarseStepValue(range: ParameterRange, value: number, direction: 1 | -1): number {
  if (isStepped(range)) return constrainValue(range, Math.round(value) + direction);
  const normalizedValue = normalizeValue(range, value) + direction * SCREEN_READER_NORMALIZED_STEP;
  const nextValue = getDraggedValue(range, normalizedValue, 'coarse');
  return nextValue === value ? getFineStepValue(range, value, direction) : nextValue;
}
