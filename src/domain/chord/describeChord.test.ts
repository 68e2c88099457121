import { describeChord } from './describeChord';
import { findBuiltInTuning } from '../tuning/builtInTunings';

const describeSteps = (tuningId, steps) => describeChord(findBuiltInTuning(tuningId), 440, steps);

test.each([
  ['31-edo', [0, 10, 18, 25], '4 : 5 : 6 : 7', 'C E G A♯ · within 6¢ of pure'],
  ['12-tet', [0, 4, 7], '4 : 5 : 6', 'C E G · within 16¢ of pure'],
  ['12-tet', [9, 12, 16], '10 : 12 : 15', 'A C E · within 16¢ of pure'],
  ['12-tet', [0, 4, 7, 11], '8 : 10 : 12 : 15', 'C E G B · within 16¢ of pure'],
  ['12-tet', [0, 7], '2 : 3', 'C G · 2¢ from pure'],
  ['12-tet', [-12, 12], '1 : 4', 'C C · pure'],
  ['just-5-limit', [0, 4, 7], '4 : 5 : 6', 'C E G · pure'],
  ['just-5-limit', [0, 1], '15 : 16', 'C D♭ · pure'],
  ['pythagorean', [0, 4], '4 : 5', 'C E · 22¢ from pure'],
  ['24-edo', [0, 11], '8 : 11', 'C F↑ · 1¢ from pure'],
  ['bohlen-pierce', [0, 6, 10], '3 : 5 : 7', 'C G A · within 7¢ of pure'],
  ['harmonics-8-16', [0, 3, 5], '8 : 11 : 13', '8 11 13 · pure'],
])('%s steps %j read as %s', (tuningId, steps, title, detail) => {
  expect(describeSteps(tuningId, steps)).toEqual({ title, detail });
});

test('the order and repetition of steps do not matter', () => {
  expect(describeSteps('12-tet', [7, 0, 4, 7]).title).toBe('4 : 5 : 6');
});

test('a single note shows its name and frequency', () => {
  expect(describeSteps('12-tet', [21])).toEqual({ title: 'A4', detail: '440 Hz' });
});

test('a cluster that is near no simple ratio shows only its names', () => {
  expect(describeSteps('31-edo', [0, 1, 2])).toEqual({ title: 'C C↑ C♯', detail: 'No simple ratio' });
});

test('no steps have no description', () => {
  expect(describeSteps('12-tet', [])).toBeNull();
});
