// The New tuning form: typed text in, a .scl text or an error per field out.

import { formatCount } from '../formatCount';
import { areCentsEqual, formatCents, OCTAVE_CENTS } from './cents';
import { describePitchError, quoteText } from './scala/describeScalaError';
import { formatScale } from './scala/formatScale';
import { parsePitch, type Pitch } from './scala/parsePitch';
import { formatCentsNotation, generateEqualDivision, generateHarmonicSegment } from './scaleGenerators';
import { Limit } from '../engine/protocol';

export type DraftKind = 'equal' | 'harmonics' | 'typed';
export type DraftField = 'stepCount' | 'period' | 'firstHarmonic' | 'lastHarmonic' | 'pitches';

/** The text of every field. Only the fields of `kind` are read. */
export type TuningDraft = { kind: DraftKind } & Record<DraftField, string>;

export interface DraftScale {
  sclText: string;
  suggestedName: string;
}

export interface DraftError {
  field: DraftField;
  /** In the user's words. */
  message: string;
}

export const INITIAL_DRAFT: TuningDraft = {
  kind: 'equal',
  stepCount: '17',
  period: '2/1',
  firstHarmonic: '6',
  lastHarmonic: '12',
  pitches: '9/8\n5/4\n3/2\n7/4\n2/1',
};

export const MAX_HARMONIC = 1024;
/** A larger whole number is more likely cents without a point than a ratio. */
const MAX_BARE_RATIO = 16;
const MAX_PERIOD_NOTATION_LENGTH = 12;

function parseWholeNumber(text: string, min: number, max: number): number | null {
  const value = /^\d+$/.test(text.trim()) ? Number(text) : NaN;
  return value >= min && value <= max ? value : null;
}

/** Joins a value that was typed with spaces: `3 / 2`, `700 cents`. */
function joinValueParts(text: string): string {
  return text
    .replace(/[ \t]+/g, ' ')
    .replace(/ ?([/\\]) ?/g, '$1')
    .replace(/ (?=¢|c\b|cents?\b)/gi, '');
}

/** Rewrites the typed forms that Scala lacks: `701,955`, `700¢` and `7\12` (steps of an octave). */
function convertToScalaNotation(word: string): string {
  const value = word.replace('−', '-').replace(/^(-?\d+),(?=\d)/, '$1.');
  const cents = /^(-?\d+\.?\d*)(?:¢|c|cents?)$/i.exec(value);
  if (cents) return cents[1].includes('.') ? cents[1] : `${cents[1]}.0`;
  const steps = /^(-?\d+)\\([1-9]\d*)$/.exec(value);
  return steps ? formatCentsNotation((OCTAVE_CENTS * Number(steps[1])) / Number(steps[2])) : value;
}

/** Returns the pitch, or the error in the user's words. Unlike in a file, no text may follow it. */
function parseTypedPitch(word: string): Pitch | string {
  if (/^\d+$/.test(word) && Number(word) > MAX_BARE_RATIO) {
    return `${quoteText(word)} could be cents or a ratio. Add .0 for cents, or /1 for a ratio.`;
  }
  const notation = convertToScalaNotation(word);
  const pitch = parsePitch(notation);
  if ('code' in pitch) return describePitchError({ ...pitch, text: word });
  return pitch.notation === notation
    ? pitch
    : describePitchError({ code: 'invalid_pitch', cause: 'notANumber', text: word });
}

function buildEqualDivision(draft: TuningDraft): DraftScale | DraftError {
  const stepCount = parseWholeNumber(draft.stepCount, 1, Limit.maxStepCount);
  if (stepCount === null) {
    return { field: 'stepCount', message: `Enter a whole number from 1 to ${Limit.maxStepCount}.` };
  }
  const periodText = joinValueParts(draft.period.trim());
  if (periodText === '')
    return { field: 'period', message: 'Enter a ratio such as 2/1, or cents such as 1200.0.' };
  const period = parseTypedPitch(periodText);
  if (typeof period === 'string') return { field: 'period', message: period };
  if (period.cents <= 0) return { field: 'period', message: 'The period must be above 1/1, or 0 cents.' };

  const isOctave = areCentsEqual(period.cents, OCTAVE_CENTS);
  const isShortRatio = !period.notation.includes('.') && period.notation.length <= MAX_PERIOD_NOTATION_LENGTH;
  const periodName = isShortRatio ? period.notation : formatCents(period.cents);
  const description = `${formatCount(stepCount, 'equal division')} of ${isOctave ? 'the octave' : periodName}`;
  return {
    sclText: formatScale(description, generateEqualDivision(stepCount, period)),
    suggestedName: isOctave ? `${stepCount}-EDO` : `${stepCount}-ED ${periodName}`,
  };
}

function buildHarmonicSegment(draft: TuningDraft): DraftScale | DraftError {
  const first = parseWholeNumber(draft.firstHarmonic, 1, MAX_HARMONIC);
  if (first === null)
    return { field: 'firstHarmonic', message: `Enter a whole number from 1 to ${MAX_HARMONIC}.` };
  const maxLast = first + Limit.maxStepCount;
  const last = parseWholeNumber(draft.lastHarmonic, first + 1, maxLast);
  if (last === null)
    return { field: 'lastHarmonic', message: `Enter a whole number from ${first + 1} to ${maxLast}.` };
  return {
    sclText: formatScale(`Harmonics ${first} to ${last}`, generateHarmonicSegment(first, last)),
    suggestedName: `Harmonics ${first}–${last}`,
  };
}

function buildTypedScale(draft: TuningDraft): DraftScale | DraftError {
  const pitches: Pitch[] = [];
  for (const [lineIndex, line] of draft.pitches.split(/\r\n?|\n/).entries()) {
    const [values] = line.split('!', 1);
    for (const word of joinValueParts(values)
      .split(/,?[\s;]+|,$/)
      .filter(Boolean)) {
      const pitch = parseTypedPitch(word);
      if (typeof pitch === 'string')
        return { field: 'pitches', message: `On line ${lineIndex + 1}, ${pitch}` };
      // Degree 0 is implicit in a scale, so a typed 1/1 at the start would double it.
      if (pitches.length > 0 || pitch.cents !== 0) pitches.push(pitch);
      if (pitches.length > Limit.maxStepCount) {
        return { field: 'pitches', message: `A tuning can have at most ${Limit.maxStepCount} pitches.` };
      }
    }
  }
  if (pitches.length === 0) return { field: 'pitches', message: 'Enter at least one pitch above 1/1.' };
  return {
    sclText: formatScale(
      '',
      pitches.map(({ notation }) => notation),
    ),
    suggestedName: `My ${pitches.length}-note scale`,
  };
}

export function buildDraftScale(draft: TuningDraft): DraftScale | DraftError {
  switch (draft.kind) {
    case 'equal':
      return buildEqualDivision(draft);
    case 'harmonics':
      return buildHarmonicSegment(draft);
    case 'typed':
      return buildTypedScale(draft);
  }
}

/** Whether any field differs from its initial text. Choosing another kind is not an edit. */
export function isDraftEdited(draft: TuningDraft): boolean {
  return Object.entries(INITIAL_DRAFT).some(
    ([key, text]) => key !== 'kind' && draft[key as DraftField] !== text,
  );
}
