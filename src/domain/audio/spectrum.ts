import FFT from 'fft.js';

/** Four-term Blackman-Harris: side lobes at -92 dB. */
function computeWindow(length: number): Float64Array {
  return Float64Array.from({ length }, (_, index) => {
    const phase = (2 * Math.PI * index) / length;
    return (
      0.35875 - 0.48829 * Math.cos(phase) + 0.14128 * Math.cos(2 * phase) - 0.01168 * Math.cos(3 * phase)
    );
  });
}

/** Returns a function from `length` samples, a power of two, to the windowed power of bins 0..length/2 - 1. */
export function createSpectrumAnalyzer(length: number): (samples: ArrayLike<number>) => Float64Array {
  const fft = new FFT(length);
  const window = computeWindow(length);
  const input = new Float64Array(length);
  const output = new Float64Array(2 * length);
  return (samples) => {
    for (let index = 0; index < length; index++) input[index] = samples[index] * window[index];
    fft.realTransform(output, input);
    const power = new Float64Array(length / 2);
    for (let bin = 0; bin < power.length; bin++) power[bin] = output[2 * bin] ** 2 + output[2 * bin + 1] ** 2;
    return power;
  };
}
