import { clamp } from '../math';
import { OCTAVE_CENTS } from '../tuning/cents';
import { getStepKind, hasNoteNames, type DegreeKind, type LabeledScale } from '../tuning/labels';
import { getPeriodCents, getStepCount } from '../tuning/scale';

/** A tuning as the layouts need it. An "octave" is the unit of a keyboard's span, usually one period. */
export interface KeyboardScale {
  /** Steps in one octave of the keyboard. */
  stepCount: number;
  /** Kind of each of those steps. */
  kinds: readonly DegreeKind[];
  /** Label of each step of one period. */
  labels: readonly string[];
  /** Steps that are named by a bare letter, ascending. */
  letterSteps: readonly number[];
  /** True if the letters are C to B. */
  hasSevenNaturals: boolean;
}

const LETTER_PATTERN = /^[A-Z]$/;
const MAJOR_SCALE_SEMITONES = [0, 2, 4, 5, 7, 9, 11];
const SEMITONE_COUNT = 12;
const MAX_REPEATED_STEP_COUNT = 24;

/** A short period, such as one step of 88 cents, is repeated so that an octave still has enough keys. */
function countPeriodsPerOctave(scale: LabeledScale): number {
  const maxPeriodCount = Math.max(1, Math.floor(MAX_REPEATED_STEP_COUNT / getStepCount(scale)));
  return clamp(Math.round(OCTAVE_CENTS / Math.abs(getPeriodCents(scale))), 1, maxPeriodCount);
}

/** For a scale without letters: the piano's pattern, stretched over `stepCount` steps for orientation. */
function computeStretchedKinds(stepCount: number): DegreeKind[] {
  if (stepCount < SEMITONE_COUNT) return Array<DegreeKind>(stepCount).fill('natural');
  const kinds = Array<DegreeKind>(stepCount).fill('other');
  for (let semitone = 0; semitone < SEMITONE_COUNT; semitone++) {
    const step = Math.round((semitone * stepCount) / SEMITONE_COUNT);
    kinds[step] = MAJOR_SCALE_SEMITONES.includes(semitone) ? 'natural' : 'accidental';
  }
  return kinds;
}

export function createKeyboardScale(scale: LabeledScale): KeyboardScale {
  const { labels } = scale;
  const periodCount = countPeriodsPerOctave(scale);
  const letterSteps = labels.flatMap((label, step) => (LETTER_PATTERN.test(label) ? [step] : []));
  const periodKinds = hasNoteNames(scale)
    ? labels.map((_, step) => getStepKind(scale, step))
    : computeStretchedKinds(labels.length);
  return {
    stepCount: labels.length * periodCount,
    kinds: Array.from({ length: periodCount }, () => periodKinds).flat(),
    labels,
    letterSteps,
    hasSevenNaturals: letterSteps.map((step) => labels[step]).join('') === 'CDEFGAB',
  };
}

/** Distance in steps from each letter to the next one. */
export function computeLetterIntervals({ letterSteps, stepCount }: KeyboardScale): number[] {
  return letterSteps.map((step, index) => (letterSteps[index + 1] ?? stepCount) - step);
}
