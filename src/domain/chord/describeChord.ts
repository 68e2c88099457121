import { findSimpleRatio } from './simpleRatio';
import { formatStepName, getStepLabel } from '../tuning/labels';
import { computeFrequencyHz, computeTuningTable, formatFrequencyHz } from '../tuning/pitch';
import { computeStepCents } from '../tuning/scale';
import type { Tuning } from '../tuning/tuningType';

export interface ChordDescription {
  /** The ratio of a chord, or the name of a single note. */
  title: string;
  detail: string;
}

/** An error that rounds to 0 cents. */
const PURE_ERROR_CENTS = 0.5;

function describePurity(errorCents: number, noteCount: number): string {
  if (errorCents < PURE_ERROR_CENTS) return 'pure';
  const distance = `${Math.round(errorCents)}¢`;
  return noteCount === 2 ? `${distance} from pure` : `within ${distance} of pure`;
}

/** `steps` may be in any order and may repeat. Returns null if it is empty. */
export function describeChord(
  tuning: Tuning,
  referencePitchHz: number,
  steps: readonly number[],
): ChordDescription | null {
  const stepByCents = new Map(steps.map((step) => [computeStepCents(tuning, step), step]));
  const notes = [...stepByCents].sort(([firstCents], [secondCents]) => firstCents - secondCents);
  if (notes.length === 0) return null;
  if (notes.length === 1) {
    const [[, step]] = notes;
    const frequencyHz = computeFrequencyHz(computeTuningTable(tuning, referencePitchHz), step);
    return { title: formatStepName(tuning, step), detail: formatFrequencyHz(frequencyHz) };
  }

  const names = notes.map(([, step]) => getStepLabel(tuning, step)).join(' ');
  const ratio = findSimpleRatio(notes.map(([cents]) => cents));
  if (!ratio) return { title: names, detail: 'No simple ratio' };
  return {
    title: ratio.terms.join(' : '),
    detail: `${names} · ${describePurity(ratio.errorCents, notes.length)}`,
  };
}
