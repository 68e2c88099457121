import { computeKWeightingPowerGain, measureMaxMomentaryLufs, SILENCE_LUFS } from './loudness';

function createSine(frequencyHz: number, seconds: number) {
  return Float32Array.from({ length: seconds * 48000 }, (_, index) =>
    Math.sin((2 * Math.PI * frequencyHz * index) / 48000),
  );
}

test('a full-scale 997 Hz sine in one channel measures -3.01 LUFS', () => {
  const audio = { left: createSine(997, 1), right: new Float32Array(48000) };
  expect(measureMaxMomentaryLufs(audio)).toBeCloseTo(-3.01, 1);
});

test('the high shelf adds 4 dB at 10 kHz', () => {
  const samples = createSine(10000, 1);
  expect(measureMaxMomentaryLufs({ left: samples, right: samples })).toBeCloseTo(4.04 - 0.691, 1);
});

test('a 100 ms burst measures 6 dB below the sustained tone', () => {
  const samples = createSine(997, 0.1);
  expect(measureMaxMomentaryLufs({ left: samples, right: samples })).toBeCloseTo(-6.02, 1);
});

test.each([
  [997, 0.691],
  [10000, 4.04],
])('the K-weighting at %d Hz is %d dB', (frequencyHz, gainDb) => {
  expect(10 * Math.log10(computeKWeightingPowerGain(frequencyHz))).toBeCloseTo(gainDb, 1);
});

test('silence measures SILENCE_LUFS', () => {
  expect(measureMaxMomentaryLufs({ left: [0, 0], right: [0, 0] })).toBe(SILENCE_LUFS);
});
