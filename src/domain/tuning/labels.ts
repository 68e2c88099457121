// Names the degrees of any scale: note names where they are truthful, otherwise degree numbers.

import { convertRatioToCents, OCTAVE_CENTS, SEMITONE_CENTS } from './cents';
import { locateMappedRoot, ROOT_KEY, STANDARD_C3_HZ, type MappedScale } from './pitch';
import {
  computeStepCents,
  getStepCount,
  getStepDegree,
  isEqualDivision,
  isOctaveScale,
  type Scale,
} from './scale';
import { computeFlooredModulo } from '../math';

export interface LabeledScale extends Scale {
  /** Labels of degrees 0..N-1. */
  labels: readonly string[];
}

/** `natural` has no sign (a number counts as one), `accidental` has ♯ or ♭, `other` has an arrow. */
export type DegreeKind = 'natural' | 'accidental' | 'other';

const SEMITONE_NAMES = ['C', 'C♯', 'D', 'E♭', 'E', 'F', 'F♯', 'G', 'A♭', 'A', 'B♭', 'B'];
const ROOT_PERIOD_NUMBER = 3;
/** A degree further than this from its 12-TET note does not take that note's name. */
const MAX_NAMING_ERROR_CENTS = 45;
const MAX_ARROW_COUNT = 2;
/** Each name with its distance from C in fifths, in order of preference. */
const FIFTH_CHAIN = Object.entries({
  ...{ C: 0, G: 1, D: 2, A: 3, E: 4, B: 5, F: -1 },
  ...{ 'F♯': 6, 'B♭': -2, 'C♯': 7, 'E♭': -3, 'G♯': 8, 'A♭': -4, 'D♯': 9, 'D♭': -5, 'A♯': 10, 'G♭': -6 },
});

function listDegrees(scale: Scale): number[] {
  return scale.degreeCents.map((_, degree) => degree);
}

/** Names for a scale whose degrees ascend through distinct 12-TET notes. */
function createSemitoneNames(scale: Scale): string[] | null {
  const names: string[] = [];
  let previousSemitone = -1;
  for (const degree of listDegrees(scale)) {
    const cents = computeStepCents(scale, degree);
    const semitone = Math.round(cents / SEMITONE_CENTS);
    const name = SEMITONE_NAMES[semitone];
    const isNear = Math.abs(cents - semitone * SEMITONE_CENTS) <= MAX_NAMING_ERROR_CENTS;
    if (name === undefined || !isNear || semitone <= previousSemitone) return null;
    names.push(name);
    previousSemitone = semitone;
  }
  return names;
}

/** Ups-and-downs notation for an equal division whose fifth generates a major scale. */
function createChainNames(scale: Scale): string[] | null {
  const stepCount = getStepCount(scale);
  const fifthStepCount = Math.round(stepCount * Math.log2(3 / 2));
  const isDiatonic = 7 * fifthStepCount > 4 * stepCount && 5 * fifthStepCount < 3 * stepCount;
  if (!isDiatonic || !isEqualDivision(scale)) return null;

  const namesByDegree = new Map<number, string>();
  for (let arrowCount = 0; arrowCount <= MAX_ARROW_COUNT; arrowCount++) {
    for (const [name, fifthCount] of FIFTH_CHAIN) {
      for (const direction of [1, -1]) {
        const degree = getStepDegree(scale, fifthCount * fifthStepCount + direction * arrowCount);
        const arrows = (direction > 0 ? '↑' : '↓').repeat(arrowCount);
        if (!namesByDegree.has(degree)) namesByDegree.set(degree, name + arrows);
      }
    }
  }
  if (namesByDegree.size < stepCount) return null;
  return listDegrees(scale).map((degree) => namesByDegree.get(degree) ?? '');
}

/** Whether step 0 sounds as a C. Only a .kbm can move it elsewhere. */
export function isRootedOnC(tuning: MappedScale): boolean {
  if (!tuning.mapping) return true;
  const { rootFrequencyHz } = locateMappedRoot(tuning, tuning.mapping);
  return Math.abs(convertRatioToCents(rootFrequencyHz / STANDARD_C3_HZ)) <= SEMITONE_CENTS / 2;
}

export function createLabels(tuning: MappedScale): string[] {
  const canUseNames = isOctaveScale(tuning) && isRootedOnC(tuning);
  const names = canUseNames ? (createSemitoneNames(tuning) ?? createChainNames(tuning)) : null;
  return names ?? listDegrees(tuning).map(String);
}

export function hasNoteNames({ labels }: LabeledScale): boolean {
  return labels[0] === 'C';
}

/** The label of a step's degree: `E♭`, or `17` in a numbered scale. */
export function getStepLabel(scale: LabeledScale, step: number): string {
  return scale.labels[getStepDegree(scale, step)] ?? '';
}

/** The label with its period's number, where step 0 is in period 3: `E♭4`, or `17·4` in a numbered scale. */
export function formatStepName(scale: LabeledScale, step: number): string {
  const periodNumber = ROOT_PERIOD_NUMBER + Math.floor(step / getStepCount(scale));
  return `${getStepLabel(scale, step)}${hasNoteNames(scale) ? '' : '·'}${periodNumber}`.replace('-', '−');
}

export function getStepKind(scale: LabeledScale, step: number): DegreeKind {
  const label = getStepLabel(scale, step);
  if (/[↑↓]/.test(label)) return 'other';
  return /[♯♭]/.test(label) ? 'accidental' : 'natural';
}

/** The name of a MIDI key on an ordinary keyboard: 60 is `C4`. */
export function formatKeyName(key: number): string {
  const semitoneCount = OCTAVE_CENTS / SEMITONE_CENTS;
  const octaveNumber = ROOT_PERIOD_NUMBER + Math.floor((key - ROOT_KEY) / semitoneCount);
  return `${SEMITONE_NAMES[computeFlooredModulo(key, semitoneCount)]}${octaveNumber}`.replace('-', '−');
}
