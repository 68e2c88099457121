import {
  computeKeyFrame,
  computeWavetableHarmonics,
  WAVETABLE_FAMILIES,
  WAVETABLE_FRAME_COUNT,
} from './wavetables';

const POSITIONS = Array.from({ length: 29 }, (_, index) => index / 28);

describe.each(WAVETABLE_FAMILIES)('%s wavetable', (family) => {
  test('keeps its level within 3 dB across the morph', () => {
    const levels = POSITIONS.map((position) => Math.hypot(...computeWavetableHarmonics(family, position)));
    expect(Math.max(...levels) / Math.min(...levels)).toBeLessThan(Math.SQRT2);
  });

  test('has an audible fundamental in phase with the analog waveforms', () => {
    const fundamentals = POSITIONS.map((position) => computeWavetableHarmonics(family, position)[0]);
    expect(Math.min(...fundamentals)).toBeGreaterThan(0.2);
  });

  test('ends on its last key frame', () => {
    const expected = computeKeyFrame(family, WAVETABLE_FRAME_COUNT - 1);
    computeWavetableHarmonics(family, 1).forEach((amplitude, index) =>
      expect(amplitude).toBeCloseTo(expected[index], 9),
    );
  });
});
