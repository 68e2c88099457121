// Turns steps and MIDI keys into frequencies.
//
// Step 0 is a root of the scale near C3 in every tuning. A .kbm may put the root anywhere, so its
// steps are renumbered by whole periods; the frequency of each key is unaffected.

import { convertCentsToRatio, convertRatioToCents, SEMITONE_CENTS } from './cents';
import { findMappedStep, type KeyboardMapping } from './keyboardMapping';
import { computeStepCents, getPeriodCents, getStepCount, isOctaveScale, type Scale } from './scale';
import type { TuningTable } from '../engine/messages';
import { Limit } from '../engine/protocol';
import { clamp } from '../math';

/** The part of a Tuning that determines pitch. */
export interface MappedScale extends Scale {
  mapping: KeyboardMapping | null;
}

export const DEFAULT_REFERENCE_PITCH_HZ = 440;
export const REFERENCE_PITCH_RANGE_HZ = { min: 415, max: 466, step: 0.1 } as const;
/** The MIDI key of C3, which plays step 0 unless a .kbm says otherwise. */
export const ROOT_KEY = 48;

const A4_KEY = 69;
const A_DEGREE = 9;
const A4_ABOVE_C3_CENTS = (A4_KEY - ROOT_KEY) * SEMITONE_CENTS;
/** C3 in 12-TET at A440. */
export const STANDARD_C3_HZ = DEFAULT_REFERENCE_PITCH_HZ / convertCentsToRatio(A4_ABOVE_C3_CENTS);
/** Renumbering by a smaller period would take too many steps to reach C3. */
const MIN_RENUMBERED_PERIOD_CENTS = 10;

/** Clamps to the reference range and rounds to its 0.1 Hz step. */
export function clampReferencePitchHz(referencePitchHz: number): number {
  if (Number.isNaN(referencePitchHz)) return DEFAULT_REFERENCE_PITCH_HZ;
  const { min, max } = REFERENCE_PITCH_RANGE_HZ;
  return Number(clamp(referencePitchHz, min, max).toFixed(1));
}

/** Whether degree 9 is A and sounds at the reference pitch. */
export function hasReferenceDegree(scale: Scale): boolean {
  return getStepCount(scale) === 12 && isOctaveScale(scale);
}

/** The frequency of step 0 under `mapping`, and the number to add to the steps of the .kbm. */
export function locateMappedRoot(
  scale: Scale,
  mapping: KeyboardMapping,
): { rootFrequencyHz: number; stepOffset: number } {
  const stepCount = getStepCount(scale);
  const periodCents = getPeriodCents(scale);
  const referenceStep = findMappedStep(mapping, stepCount, mapping.referenceKey) ?? 0;
  const rootAboveC3Cents =
    convertRatioToCents(mapping.referenceFrequencyHz / STANDARD_C3_HZ) -
    computeStepCents(scale, referenceStep);
  const periodCount =
    Math.abs(periodCents) < MIN_RENUMBERED_PERIOD_CENTS ? 0 : Math.round(rootAboveC3Cents / periodCents);
  return {
    rootFrequencyHz: STANDARD_C3_HZ * convertCentsToRatio(rootAboveC3Cents - periodCount * periodCents),
    stepOffset: periodCount * stepCount,
  };
}

/** The frequency of step 0. A .kbm overrides `referencePitchHz`. */
export function computeRootFrequencyHz(tuning: MappedScale, referencePitchHz: number): number {
  if (tuning.mapping) return locateMappedRoot(tuning, tuning.mapping).rootFrequencyHz;
  const referenceCents = hasReferenceDegree(tuning)
    ? computeStepCents(tuning, A_DEGREE + getStepCount(tuning))
    : A4_ABOVE_C3_CENTS;
  return referencePitchHz / convertCentsToRatio(referenceCents);
}

/** The step that a MIDI key plays; null if the key is silent. */
export function findKeyStep(tuning: MappedScale, key: number): number | null {
  const { mapping } = tuning;
  if (!mapping) return key - ROOT_KEY;
  if (key < mapping.firstKey || key > mapping.lastKey) return null;
  const step = findMappedStep(mapping, getStepCount(tuning), key);
  return step === null ? null : step + locateMappedRoot(tuning, mapping).stepOffset;
}

export function computeTuningTable(tuning: MappedScale, referencePitchHz: number): TuningTable {
  return {
    rootFrequencyHz: computeRootFrequencyHz(tuning, referencePitchHz),
    degreeCents: tuning.degreeCents,
    keySteps: Array.from({ length: Limit.midiKeyCount }, (_, key) => findKeyStep(tuning, key)),
  };
}

export function computeFrequencyHz(table: TuningTable, step: number): number {
  'worklet';
  return table.rootFrequencyHz * convertCentsToRatio(computeStepCents(table, step));
}

/** The frequency of each of the 128 MIDI keys; null for a silent key. */
export function computeKeyFrequenciesHz(table: TuningTable): (number | null)[] {
  return table.keySteps.map((step) => (step === null ? null : computeFrequencyHz(table, step)));
}

/** At most two decimals: `130.81 Hz`, `132 Hz`. */
export function formatFrequencyHz(frequencyHz: number): string {
  return `${Number(frequencyHz.toFixed(2))} Hz`;
}

/** `A440` or `A415.3`; with a .kbm, its own reference frequency, such as `256 Hz`. */
export function formatReferenceLabel({ mapping }: MappedScale, referencePitchHz: number): string {
  return mapping
    ? formatFrequencyHz(mapping.referenceFrequencyHz)
    : `A${Number(referencePitchHz.toFixed(1))}`;
}

/** `31-EDO · A440` */
export function formatTuningLabel(tuning: MappedScale & { name: string }, referencePitchHz: number): string {
  return `${tuning.name} · ${formatReferenceLabel(tuning, referencePitchHz)}`;
}
