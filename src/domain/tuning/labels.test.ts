import { getBuiltInTuning } from './builtInTunings';
import { formatKeyName, formatStepName, getStepKind } from './labels';
import { formatScale } from './scala/formatScale';
import { generateEqualDivision, OCTAVE } from './scaleGenerators';
import { createValidTuning } from './tuning';

function createScale(pitches, kbmText = null) {
  return createValidTuning({
    id: 'test',
    name: 'Test',
    sclText: formatScale('', pitches),
    kbmText,
    sourceFile: null,
  });
}
const createEdo = (stepCount, kbmText) => createScale(generateEqualDivision(stepCount, OCTAVE), kbmText);

test('an imported copy of a built-in scale takes its labels', () => {
  expect(createEdo(19).labels).toEqual(getBuiltInTuning('19-edo').labels);
});

test('degrees near distinct piano notes take their names', () => {
  expect(createScale(['9/8', '5/4', '3/2', '7/4', '2/1']).labels).toEqual(['C', 'D', 'E', 'G', 'B♭']);
});

test('an equal division with a usable fifth is named along its chain of fifths', () => {
  expect(createEdo(17).labels.join(' ')).toBe('C D♭ C♯ D E♭ D♯ E F G♭ F♯ G A♭ G♯ A B♭ A♯ B');
});

test.each([13, 72, 256])('%i-EDO, which short names cannot cover, is numbered', (stepCount) => {
  expect(createEdo(stepCount).labels).toEqual(Array.from({ length: stepCount }, (_, degree) => `${degree}`));
});

test('no two degrees of any equal division share a label', () => {
  for (let stepCount = 1; stepCount <= 256; stepCount++) {
    expect(new Set(createEdo(stepCount).labels).size).toBe(stepCount);
  }
});

test('a scale that its mapping roots on A is numbered', () => {
  expect(createEdo(12, '0\n0\n127\n69\n69\n440\n0').labels[0]).toBe('0');
});

test('a step name carries its period, below C3 too', () => {
  const tuning = getBuiltInTuning('31-edo');
  expect([-31, -3, 0, 41].map((step) => formatStepName(tuning, step))).toEqual(['C2', 'B2', 'C3', 'E4']);
});

test('a step is a natural, an accidental or other', () => {
  const tuning = getBuiltInTuning('31-edo');
  expect([0, 1, 2].map((step) => getStepKind(tuning, step))).toEqual(['natural', 'other', 'accidental']);
});

test('MIDI key 69 is A4', () => {
  expect(formatKeyName(69)).toBe('A4');
});
