// What the guide card says about any tuning, computed from its pitches and its mapping.

import { roundToSemitone } from './intervals';
import { formatCount } from '../../formatCount';
import { formatCents, formatCentsOffset } from '../cents';
import { listPitchNotations } from '../exportTuning';
import type { KeyboardMapping } from '../keyboardMapping';
import { formatKeyName, getStepLabel, hasNoteNames } from '../labels';
import {
  computeRootFrequencyHz,
  computeTuningTable,
  DEFAULT_REFERENCE_PITCH_HZ,
  formatFrequencyHz,
  hasReferenceDegree,
  type MappedScale,
} from '../pitch';
import {
  computeStepCents,
  getPeriodCents,
  getStepCount,
  isEqualDivision,
  isOctaveScale,
  type Scale,
} from '../scale';
import type { Tuning } from '../tuningType';

export interface TuningFact {
  id: 'steps' | 'step-size' | 'period' | 'root';
  label: string;
  value: string;
}

export interface StepFacts {
  step: number;
  label: string;
  /** Present if the .scl text gives the step as a short ratio. */
  ratio?: string;
  centsText: string;
  /** Distance from the nearest 12-TET interval. */
  offsetText: string;
}

const MAX_RATIO_LENGTH = 15;

export function formatStepCount(stepCount: number): string {
  return formatCount(stepCount, 'step');
}

function formatStepSize(scale: Scale): string {
  if (isEqualDivision(scale)) return formatCents(getPeriodCents(scale) / getStepCount(scale));
  const sizes = scale.degreeCents.map((cents, degree) => Math.round(cents - computeStepCents(scale, degree)));
  const smallest = Math.min(...sizes);
  const largest = Math.max(...sizes);
  if (smallest === largest) return `about ${formatCents(largest)}`;
  return smallest < 0
    ? `${formatCents(smallest)} to ${formatCents(largest)}`
    : `${smallest}–${formatCents(largest)}`;
}

export function listTuningFacts(tuning: MappedScale, referencePitchHz: number): TuningFact[] {
  return [
    { id: 'steps', label: 'Steps', value: String(getStepCount(tuning)) },
    { id: 'step-size', label: 'Step size', value: formatStepSize(tuning) },
    { id: 'period', label: 'Period', value: formatCents(getPeriodCents(tuning)) },
    {
      id: 'root',
      label: tuning.mapping ? 'Step 0' : 'C3',
      value: formatFrequencyHz(computeRootFrequencyHz(tuning, referencePitchHz)),
    },
  ];
}

/** Steps 1..N. */
export function listStepFacts(tuning: Tuning): StepFacts[] {
  return listPitchNotations(tuning).map((notation, index) => {
    const step = index + 1;
    const cents = computeStepCents(tuning, step);
    const isPeriod = step === getStepCount(tuning);
    return {
      step,
      label: isPeriod && !hasNoteNames(tuning) ? 'Period' : getStepLabel(tuning, step),
      ratio: notation.includes('/') && notation.length <= MAX_RATIO_LENGTH ? notation : undefined,
      centsText: `${cents.toFixed(1)}¢`.replace('-', '−'),
      offsetText: formatCentsOffset(cents - roundToSemitone(cents)),
    };
  });
}

function describeMapping(tuning: Scale, mapping: KeyboardMapping): string {
  const { referenceKey, referenceFrequencyHz, size } = mapping;
  const { keySteps } = computeTuningTable(
    { degreeCents: tuning.degreeCents, mapping },
    DEFAULT_REFERENCE_PITCH_HZ,
  );
  const silentKeyCount = keySteps.filter((step) => step === null).length;
  return [
    `The .kbm file tunes MIDI key ${referenceKey} (${formatKeyName(referenceKey)}) to ${formatFrequencyHz(referenceFrequencyHz)}, so the reference pitch has no effect.`,
    size === 0
      ? 'Each MIDI key moves one step.'
      : `Its pattern repeats every ${size === 1 ? 'key' : `${size} keys`}.`,
    ...(silentKeyCount > 0 ? [`It leaves ${silentKeyCount} of the ${keySteps.length} keys silent.`] : []),
    'The keys on screen play every step.',
  ].join(' ');
}

/** Says where the scale starts on a MIDI keyboard and how pitch changes from key to key. */
export function describeKeyboard(tuning: MappedScale): string {
  if (tuning.mapping) return describeMapping(tuning, tuning.mapping);
  if (hasReferenceDegree(tuning)) {
    return 'C3 is step 0, and an octave takes the usual 12 keys. The A key sounds at the reference pitch, and the other notes are tuned around it.';
  }
  const stepCount = getStepCount(tuning);
  const keyCountText = formatCount(stepCount, 'key');
  const repetition = isOctaveScale(tuning)
    ? `so an octave takes ${keyCountText}`
    : `and the scale repeats after ${keyCountText}, at ${formatCents(getPeriodCents(tuning))} instead of an octave`;
  return `C3 is step 0 and keeps its usual pitch. Each MIDI key, black or white, moves one step, ${repetition}.`;
}
