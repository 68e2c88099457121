import { createSpectrumAnalyzer } from '@/domain/audio/spectrum';
import { Limit } from '@/domain/engine/protocol';

const PEAK_RADIUS_BIN_COUNT = 4;

export function measureRms(samples: Float32Array): number {
  return Math.sqrt(samples.reduce((sum, sample) => sum + sample * sample, 0) / samples.length);
}

/** Returns the frequencies, ascending, of the partials within `rangeDb` of the strongest, in 48 kHz audio. */
export function findPartialsHz(samples: Float32Array, rangeDb: number = 30): number[] {
  const length = 2 ** Math.floor(Math.log2(samples.length));
  const power = createSpectrumAnalyzer(length)(samples.subarray(-length));
  const minPower = power.reduce((max, value) => Math.max(max, value)) * 10 ** (-rangeDb / 10);
  const partialsHz: number[] = [];
  for (let bin = PEAK_RADIUS_BIN_COUNT; bin < power.length - 1; bin++) {
    const neighbors = power.subarray(bin - PEAK_RADIUS_BIN_COUNT, bin + PEAK_RADIUS_BIN_COUNT + 1);
    if (power[bin] <= minPower || neighbors.some((value) => value > power[bin])) continue;
    // The vertex of a parabola through three log-power values.
    const [below, peak, above] = [power[bin - 1], power[bin], power[bin + 1]].map(Math.log);
    partialsHz.push(
      ((bin + (below - above) / (2 * (below - 2 * peak + above))) * Limit.exportSampleRateHz) / length,
    );
  }
  return partialsHz;
}

/** The lowest strong partial; NaN for silence. */
export function measurePitchHz(samples: Float32Array): number {
  return findPartialsHz(samples)[0] ?? NaN;
}
