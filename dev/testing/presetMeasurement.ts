// The renders and measurements on which the factory presets are leveled and tested.
import { createSpectrumAnalyzer } from '@/domain/audio/spectrum';
import type { Preset } from '@/domain/presets/preset';
import { DEFAULT_TUNING, findBuiltInTuning } from '@/domain/tuning/builtInTunings';
import { convertRatioToCents } from '@/domain/tuning/cents';
import { findNearestStep, isOctaveScale } from '@/domain/tuning/scale';
import type { Tuning } from '@/domain/tuning/tuning';
import type { StereoAudio } from '@/services/synthEngine';

import { renderPatch, type RenderOptions } from './renderPatch';
import type { WasmModule } from '../engine/wasmModule';

export const TARGET_LOUDNESS_LUFS = -18;

const CHORD_LENGTH_SECONDS = 2;
const MAJOR_TRIAD_RATIOS = [1, 5 / 4, 3 / 2];
const BOHLEN_PIERCE_TRIAD_RATIOS = [1, 5 / 3, 7 / 3];

const WINDOW_LENGTH = 4096;

export function getPresetTuning({ tuning }: Preset): Tuning {
  return (tuning && findBuiltInTuning(tuning.id)) ?? DEFAULT_TUNING;
}

/** Holds the steps nearest to 4:5:6 (3:5:7 without an octave) on step 0 of the preset's tuning. */
export function renderPresetChord(
  wasm: WasmModule,
  preset: Preset,
  options: RenderOptions = {},
): StereoAudio {
  const tuning = getPresetTuning(preset);
  const ratios = isOctaveScale(tuning) ? MAJOR_TRIAD_RATIOS : BOHLEN_PIERCE_TRIAD_RATIOS;
  const steps = ratios.map((ratio) => findNearestStep(tuning, convertRatioToCents(ratio)));
  return renderPatch(wasm, preset.patch, { tuning, steps, lengthSeconds: CHORD_LENGTH_SECONDS, ...options });
}

export function measurePeakDb({ left, right }: StereoAudio): number {
  let peak = 0;
  for (let index = 0; index < left.length; index++)
    peak = Math.max(peak, Math.abs(left[index]), Math.abs(right[index]));
  return 20 * Math.log10(peak);
}

/** Returns the square root of each bin's magnitude, for consecutive windows of both channels, with unit norm. */
export function computeSpectrogram({ left, right }: StereoAudio): Float64Array {
  const analyze = createSpectrumAnalyzer(WINDOW_LENGTH);
  const binCount = WINDOW_LENGTH / 2;
  const windowCount = Math.floor(left.length / WINDOW_LENGTH);
  const values = new Float64Array(2 * windowCount * binCount);
  let offset = 0;
  let sumOfSquares = 0;
  for (const samples of [left, right]) {
    for (let index = 0; index < windowCount; index++) {
      const powers = analyze(samples.subarray(index * WINDOW_LENGTH));
      for (let bin = 0; bin < binCount; bin++) {
        const magnitude = Math.sqrt(powers[bin]);
        values[offset++] = Math.sqrt(magnitude);
        sumOfSquares += magnitude;
      }
    }
  }
  const norm = Math.sqrt(sumOfSquares);
  return values.map((value) => value / norm);
}

/** 0 for sounds that differ only in level, and √2 for sounds that share no partial. */
export function computeSpectralDistance(first: Float64Array, second: Float64Array): number {
  let sumOfSquares = 0;
  for (let index = 0; index < first.length; index++) {
    const difference = first[index] - second[index];
    sumOfSquares += difference * difference;
  }
  return Math.sqrt(sumOfSquares);
}
