import {
  computeTakeLengthSeconds,
  computeWavByteCount,
  createWavFileName,
  formatMegabytes,
  LENGTH_RANGE_SECONDS,
  parseSeconds,
} from './exportFormat';

test('42 s with a 3 s tail is 13.0 MB', () => {
  expect(formatMegabytes(computeWavByteCount(42, 3))).toBe('13.0\u00a0MB');
});

test.each([
  [0.2, 1],
  [41.01, 42],
  [600, 600],
])('a take of %f s has a default length of %i s', (durationSeconds, expectedSeconds) => {
  expect(computeTakeLengthSeconds(durationSeconds)).toBe(expectedSeconds);
});

test.each([
  ['1', 1],
  ['600', 600],
  [' 2,5 s', 2.5],
  ['1:30', 90],
  ['１２', 12],
])('the length %j is %f s', (text, expectedSeconds) => {
  expect(parseSeconds(text, LENGTH_RANGE_SECONDS)).toBe(expectedSeconds);
});

test.each(['', '0.9', '601', '-5', '1e2', 'five'])('the length %j is refused', (text) => {
  expect(parseSeconds(text, LENGTH_RANGE_SECONDS)).toBeNull();
});

test('reserved characters of the sound and the tuning are replaced in the file name', () => {
  const names = { soundName: '../琴: 50%', tuningName: '1/4-comma' };
  expect(createWavFileName(names, new Set())).toBe('-琴- 50- - 1-4-comma.wav');
});

test('a file name that is in use gets the next free number', () => {
  const existingNames = new Set(['Pad - 19-EDO.wav', 'Pad - 19-EDO 2.wav']);
  expect(createWavFileName({ soundName: 'Pad', tuningName: '19-EDO' }, existingNames)).toBe(
    'Pad - 19-EDO 3.wav',
  );
});
