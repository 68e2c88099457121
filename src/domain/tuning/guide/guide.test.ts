import { BUILT_IN_GUIDES } from './builtInGuides';
import { DIVISION_CHOICES } from './divisionChoices';
import { describeKeyboard, listTuningFacts } from './facts';
import { chooseRatios, compareInterval } from './intervals';
import { BUILT_IN_TUNINGS, getBuiltInTuning } from '../builtInTunings';
import { getStepLabel } from '../labels';
import { createValidTuning } from '../tuning';

const listLabels = (tuningId, steps) =>
  steps.map((step) => getStepLabel(getBuiltInTuning(tuningId), step)).join(' ');
const listFactValues = (tuningId) =>
  listTuningFacts(getBuiltInTuning(tuningId), 440).map(({ value }) => value);

test('compares the major third of 31-EDO with the pure and the 12-TET one', () => {
  expect(compareInterval(getBuiltInTuning('31-edo'), '5/4')).toMatchObject({
    step: 10,
    pureCents: expect.closeTo(386.3137, 3),
    tunedCents: expect.closeTo((10 * 1200) / 31, 3),
    equalTemperedCents: 400,
  });
});

test('chooses the ratios that a scale contains', () => {
  expect(chooseRatios({ degreeCents: [386.3, 702, 1200] })).toEqual(['5/4', '3/2', '2/1']);
});

test('chooses three ratios for a scale that is near none', () => {
  expect(chooseRatios({ degreeCents: [0] })).toHaveLength(3);
});

test('states the steps, step size, period and C3 of an equal division', () => {
  expect(listFactValues('bohlen-pierce')).toEqual(['13', '146.3¢', '1901.96¢', '130.81 Hz']);
});

test('states the range of step sizes of an unequal tuning', () => {
  expect(listFactValues('just-5-limit')).toEqual(['12', '71–133¢', '1200¢', '132 Hz']);
});

test('says how many keys an octave takes', () => {
  expect(describeKeyboard(getBuiltInTuning('31-edo'))).toContain('an octave takes 31 keys');
});

test('says how many keys a mapping leaves silent', () => {
  const tuning = createValidTuning({ ...getBuiltInTuning('12-tet'), kbmText: '0\n48\n72\n60\n69\n440\n0' });
  expect(describeKeyboard(tuning)).toContain('103 of the 128 keys silent');
});

test('calls the Japanese and slendro values idealized', () => {
  const idealizedIds = BUILT_IN_TUNINGS.map(({ id }) => id).filter((id) =>
    BUILT_IN_GUIDES[id].caveat?.includes('idealized'),
  );
  expect(idealizedIds).toEqual(['hirajoshi', 'miyako-bushi', 'ritsu', 'ryukyu', 'slendro']);
});

test.each([
  ['pythagorean', 'C G G♯ E♭'],
  ['19-edo', 'C E♭ G C C♯ D♭ D'],
  ['22-edo', 'C E↓ G C E G'],
  ['24-edo', 'C D E↓ F G A B↓ C'],
  ['31-edo', 'C E G A♯ C E G B♭'],
  ['bohlen-pierce', 'C G A C F H'],
  ['slendro', '2 1 2 6 3 5 3 2'],
])('the example of %s plays the notes that its text names', (tuningId, labels) => {
  expect(listLabels(tuningId, BUILT_IN_GUIDES[tuningId].examplePhrase.flat())).toBe(labels);
});

test.each(DIVISION_CHOICES)('the triad of $tuningId is C major', ({ tuningId, triadSteps }) => {
  expect(listLabels(tuningId, triadSteps)).toBe('C E G');
});
