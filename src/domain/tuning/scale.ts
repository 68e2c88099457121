import { areCentsEqual, OCTAVE_CENTS } from './cents';
import { computeFlooredModulo } from '../math';

/** The pitches of a scale. A Tuning and a TuningTable both satisfy this type. */
export interface Scale {
  /** Cents of degrees 1..N; the last one is the period. Degree 0 is at 0 cents. */
  degreeCents: readonly number[];
}

export function getStepCount({ degreeCents }: Scale): number {
  'worklet';
  return degreeCents.length;
}

/** May be zero or negative. */
export function getPeriodCents({ degreeCents }: Scale): number {
  'worklet';
  return degreeCents[degreeCents.length - 1] ?? 0;
}

/** The degree of a signed step, in [0, stepCount). */
export function getStepDegree(scale: Scale, step: number): number {
  'worklet';
  return computeFlooredModulo(step, getStepCount(scale));
}

/** Cents of a signed step above step 0. */
export function computeStepCents(scale: Scale, step: number): number {
  'worklet';
  const periodIndex = Math.floor(step / getStepCount(scale));
  return periodIndex * getPeriodCents(scale) + (scale.degreeCents[getStepDegree(scale, step) - 1] ?? 0);
}

/** The step whose pitch is nearest to `cents`. The degrees need not be sorted. */
export function findNearestStep(scale: Scale, cents: number): number {
  'worklet';
  const stepCount = getStepCount(scale);
  const periodCents = getPeriodCents(scale);
  let nearestStep = 0;
  let nearestDistance = Infinity;
  for (let degree = 0; degree < stepCount; degree++) {
    const offsetCents = cents - computeStepCents(scale, degree);
    const periodIndex = periodCents === 0 ? 0 : Math.round(offsetCents / periodCents);
    const distance = Math.abs(offsetCents - periodIndex * periodCents);
    if (distance < nearestDistance) {
      nearestStep = degree + periodIndex * stepCount;
      nearestDistance = distance;
    }
  }
  return nearestStep;
}

/** Position of `cents` within the scale's period, in [0, 1). A scale with no period uses the octave. */
export function computePeriodFraction(scale: Scale, cents: number): number {
  return computeFlooredModulo(cents / (getPeriodCents(scale) || OCTAVE_CENTS), 1);
}

export function isOctaveScale(scale: Scale): boolean {
  return areCentsEqual(getPeriodCents(scale), OCTAVE_CENTS);
}

export function isEqualDivision(scale: Scale): boolean {
  const stepCents = getPeriodCents(scale) / getStepCount(scale);
  return scale.degreeCents.every((cents, index) => areCentsEqual(cents, (index + 1) * stepCents));
}

export function areScalesEqual(first: Scale, second: Scale): boolean {
  return (
    getStepCount(first) === getStepCount(second) &&
    first.degreeCents.every((cents, index) => areCentsEqual(cents, computeStepCents(second, index + 1)))
  );
}
