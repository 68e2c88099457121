import { clamp } from '../math';
import { OCTAVE_CENTS } from '../tuning/cents';
import { getPeriodCents, getStepCount, type Scale } from '../tuning/scale';

const SHIFT_RANGE_CENTS = 3 * OCTAVE_CENTS;
/** Bounds the range of a very short period. */
const MAX_PERIOD_SHIFT = 72;

/** How many periods a keyboard can shift in each direction: about three octaves. */
export function computeMaxPeriodShift(scale: Scale): number {
  return clamp(Math.round(SHIFT_RANGE_CENTS / Math.abs(getPeriodCents(scale))), 1, MAX_PERIOD_SHIFT);
}

/** `periodShift` may have been chosen in another tuning. */
export function clampPeriodShift(scale: Scale, periodShift: number): number {
  const maxPeriodShift = computeMaxPeriodShift(scale);
  return clamp(periodShift, -maxPeriodShift, maxPeriodShift);
}

/** The step of a keyboard's lowest key. */
export function computeFirstStep(scale: Scale, periodShift: number): number {
  return clampPeriodShift(scale, periodShift) * getStepCount(scale);
}
