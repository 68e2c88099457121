import { getCoarseStepValue, getDraggedValue, getFineStepValue, isDetent } from './adjustValue';
import { PARAMETER_BY_ID, PARAMETERS } from './parameters';

const { osc1Semitones, osc1FineCents, filterCutoffHz } = PARAMETER_BY_ID;

test('a coarse drag snaps semitones to an integer', () => {
  expect(getDraggedValue(osc1Semitones, (48 + 7.3) / 96, 'coarse')).toBe(7);
});

test('a fine drag sets semitones to the cent', () => {
  expect(getDraggedValue(osc1Semitones, (48 + 7.02) / 96, 'fine')).toBe(7.02);
});

test('a coarse drag near the center of a bipolar range snaps to zero', () => {
  expect(getDraggedValue(osc1FineCents, 0.51, 'coarse')).toBe(0);
});

test('a fine drag reaches the values next to zero', () => {
  expect(getDraggedValue(osc1FineCents, 0.51, 'fine')).toBe(2);
});

test('a dragged frequency has three significant digits', () => {
  expect(getDraggedValue(filterCutoffHz, 0.5, 'coarse')).toBe(632);
});

test.each([
  ['osc1Semitones', 7, true],
  ['osc1Semitones', 7.02, false],
  ['osc1FineCents', 0, true],
  ['osc1FineCents', 7, false],
  ['filterCutoffHz', 20000, true],
])('%s=%d is a detent: %s', (id, value, expected) => {
  expect(isDetent(PARAMETER_BY_ID[id], value)).toBe(expected);
});

test.each([
  [1000, 1, 1010],
  [1000, -1, 999],
  [20000, 1, 20000],
])('a fine step from %d Hz in direction %d gives %d Hz', (value, direction, expectedValue) => {
  expect(getFineStepValue(filterCutoffHz, value, direction)).toBe(expectedValue);
});

test('coarse steps take every parameter from its minimum to its maximum', () => {
  const stuckParameters = PARAMETERS.filter((parameter) => {
    let value = parameter.min;
    for (let stepIndex = 0; stepIndex < 96; stepIndex++) value = getCoarseStepValue(parameter, value, 1);
    return value !== parameter.max;
  });
  expect(stuckParameters).toEqual([]);
});
