import { getBuiltInTuning } from './builtInTunings';
import {
  clampReferencePitchHz,
  computeFrequencyHz,
  computeKeyFrequenciesHz,
  computeTuningTable,
  findKeyStep,
  formatReferenceLabel,
} from './pitch';
import { parseReferencePitchHz } from './referencePitch';
import { findNearestStep } from './scale';
import { createValidTuning } from './tuning';

const applyMapping = (tuningId, ...fields) =>
  createValidTuning({ ...getBuiltInTuning(tuningId), id: 'mapped', kbmText: fields.join('\n') });
const computeKeys = (tuning, referencePitchHz = 440) =>
  computeKeyFrequenciesHz(computeTuningTable(tuning, referencePitchHz));

test('key 69 sounds at the reference in an unequal 12-step tuning', () => {
  expect(computeKeys(getBuiltInTuning('just-5-limit'), 415.3)[69]).toBeCloseTo(415.3, 9);
});

test('key 48 is step 0 in a tuning with no octave', () => {
  expect(findKeyStep(getBuiltInTuning('bohlen-pierce'), 48)).toBe(0);
});

describe('with a mapping', () => {
  test('its frequency overrides the reference pitch and is not clamped', () => {
    expect(computeKeys(applyMapping('12-tet', 0, 0, 127, 60, 69, 500, 0), 415)[69]).toBeCloseTo(500, 9);
  });

  test('keys outside the first..last range are silent', () => {
    const keys = computeKeys(applyMapping('12-tet', 0, 48, 72, 60, 69, 440, 0));
    expect([47, 48, 72, 73].map((key) => keys[key] !== null)).toEqual([false, true, true, false]);
  });

  test('missing entries are silent', () => {
    expect(findKeyStep(applyMapping('12-tet', 3, 0, 127, 60, 60, 256, 0, 0, 1), 62)).toBeNull();
  });

  test('the map repeats by its formal octave', () => {
    const keys = computeKeys(applyMapping('12-tet', 2, 0, 127, 60, 60, 200, 7, 0, 4));
    expect(keys[62]).toBeCloseTo(200 * 2 ** (7 / 12), 9);
  });

  test('step 0 is the root nearest to C3', () => {
    const table = computeTuningTable(applyMapping('12-tet', 0, 0, 127, 0, 0, 8, 0), 440);
    expect(computeFrequencyHz(table, 0)).toBeCloseTo(128, 9);
  });

  test('the reference label is its frequency', () => {
    expect(formatReferenceLabel(applyMapping('12-tet', 0, 0, 127, 60, 60, '256.0', 0), 440)).toBe('256 Hz');
  });
});

test.each([
  [470, 466],
  [400, 415],
  [415.2999, 415.3],
  [NaN, 440],
])('the reference pitch %d becomes %d', (input, expected) => {
  expect(clampReferencePitchHz(input)).toBe(expected);
});

test.each([
  ['415.3', 415.3],
  ['415,3', 415.3],
  [' A = 442 Hz ', 442],
  ['470', 470],
  ['', null],
  ['4,1,5', null],
  ['high', null],
])('the typed reference "%s" reads as %s', (text, expected) => {
  expect(parseReferencePitchHz(text)).toBe(expected);
});

test.each([
  ['below step 0', [500, 700, 1200], -480, -1],
  ['among unsorted degrees', [700, 300, 1200], 1490, 5],
  ['with a negative period', [-100, -200], -390, 4],
  ['with a zero period', [700, 0], 5000, 1],
])('finds the nearest step %s', (_, degreeCents, cents, step) => {
  expect(findNearestStep({ degreeCents }, cents)).toBe(step);
});
