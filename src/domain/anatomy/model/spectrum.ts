// An estimate of the spectrum that enters the filter: the transform of about 50 ms of both oscillators, without
// unison. Oscillator 2 is retuned to a whole number of cycles, so that the transform needs no window.
import FFT from 'fft.js';

import { Limit } from '../../engine/protocol';
import { createFilterResponse, type FilterValues } from '../../graphs/filter';
import { createSourceMix } from '../../graphs/oscillator';
import type { ParameterValues } from '../../patch/patch';
import { convertCentsToRatio, convertRatioToCents, OCTAVE_CENTS, SEMITONE_CENTS } from '../../tuning/cents';
import type { OscillatorId } from '../card';

export interface Band {
  frequencyHz: number;
  /** Mean square. */
  power: number;
}

const MIN_AUDIBLE_HZ = 20;
const MAX_AUDIBLE_HZ = 20000;
const BANDS_PER_OCTAVE = 4;
const BAND_COUNT = 40;
const SAMPLE_COUNT = 2048;
const BIN_SPACING_HZ = 20;
/** A slower oscillator 1 counts as this fast, since its one cycle would lower the sample rate too far. */
const MIN_SAMPLED_HZ = 10;
const NOISE_POWER_PER_HZ = 1 / 3 / 24000;
/** The filter's drive leaves this amplitude unchanged. */
const DRIVE_UNITY_AMPLITUDE = 0.6;
/** Computing its twiddle factors takes as long as a transform. */
const SPECTRUM_FFT = new FFT(SAMPLE_COUNT);

export function getTranspositionCents(params: ParameterValues, oscillator: OscillatorId): number {
  return (
    params[`${oscillator}Octave`] * OCTAVE_CENTS +
    params[`${oscillator}Semitones`] * SEMITONE_CENTS +
    params[`${oscillator}FineCents`]
  );
}

export function sumPower(bands: readonly Band[]): number {
  return bands.reduce((sum, { power }) => sum + power, 0);
}

export function createNoiseBands(level: number): Band[] {
  const bandRatio = 2 ** (1 / BANDS_PER_OCTAVE);
  return Array.from({ length: BAND_COUNT }, (_, index) => {
    const lowHz = MIN_AUDIBLE_HZ * bandRatio ** index;
    const power = level ** 2 * NOISE_POWER_PER_HZ * lowHz * (bandRatio - 1);
    return { frequencyHz: lowHz * Math.sqrt(bandRatio), power };
  });
}

/** Samples `cycleCount` cycles of oscillator 1 through the filter's drive. */
function sampleOscillators(params: ParameterValues, cycleCount: number): Float64Array {
  const getLevel = createSourceMix({ ...params, noiseLevel: 0 });
  const strength = params.filterDrive * (2 + 10 * params.filterDrive);
  const gain = Math.hypot(1, DRIVE_UNITY_AMPLITUDE * strength);
  const samples = new Float64Array(SAMPLE_COUNT);
  for (let index = 0; index < SAMPLE_COUNT; index++) {
    const level = getLevel((index * cycleCount) / SAMPLE_COUNT);
    const scaledLevel = strength * level;
    samples[index] = (gain * level) / Math.sqrt(1 + scaledLevel * scaledLevel);
  }
  return samples;
}

function computeSinc(radians: number): number {
  return Math.sin(radians) / radians;
}

/** Adds the spectrum of `samples` to `noiseBands`. Each band moves to the mean frequency of its power. */
function addSampledSpectrum(
  noiseBands: readonly Band[],
  samples: Float64Array,
  binSpacingHz: number,
): Band[] {
  const transform = new Float64Array(2 * SAMPLE_COUNT);
  SPECTRUM_FFT.realTransform(transform, samples);
  const findFirstBin = (bandIndex: number): number => {
    const lowHz = Math.min(MIN_AUDIBLE_HZ * 2 ** (bandIndex / BANDS_PER_OCTAVE), MAX_AUDIBLE_HZ);
    return Math.min(Math.ceil(lowHz / binSpacingHz), SAMPLE_COUNT / 2);
  };
  return noiseBands.map((noise, bandIndex) => {
    let power = noise.power;
    let moment = noise.power * noise.frequencyHz;
    const endBin = findFirstBin(bandIndex + 1);
    for (let bin = findFirstBin(bandIndex); bin < endBin; bin++) {
      // The sinc takes out the power that aliasing adds to a waveform with jumps.
      const scale = computeSinc((Math.PI * bin) / SAMPLE_COUNT) / SAMPLE_COUNT;
      const real = scale * transform[2 * bin];
      const imaginary = scale * transform[2 * bin + 1];
      const binPower = 2 * (real * real + imaginary * imaginary);
      power += binPower;
      moment += binPower * bin * binSpacingHz;
    }
    return { frequencyHz: moment / power, power };
  });
}

function countCycles(frequencyHz: number, binSpacingHz: number): number {
  return Math.max(1, Math.round(frequencyHz / binSpacingHz));
}

/** Returns the spectrum of both oscillators and the noise for a note at `noteHz`. */
export function estimateSourceSpectrum(params: ParameterValues, noteHz: number): Band[] {
  const computeHz = (oscillator: OscillatorId): number =>
    noteHz * convertCentsToRatio(getTranspositionCents(params, oscillator));
  const firstHz = Math.max(MIN_SAMPLED_HZ, computeHz('osc1'));
  const secondHz = computeHz('osc2');
  // With sync, the waveform repeats with each cycle of oscillator 1.
  const cycleCount = params.syncEnabled ? 1 : countCycles(firstHz, BIN_SPACING_HZ);
  const binSpacingHz = firstHz / cycleCount;
  const frequencyRatio = params.syncEnabled
    ? secondHz / firstHz
    : countCycles(secondHz, binSpacingHz) / cycleCount;
  const retuningCents = convertRatioToCents((frequencyRatio * computeHz('osc1')) / secondHz);
  const samples = sampleOscillators(
    { ...params, osc2FineCents: params.osc2FineCents + retuningCents },
    cycleCount,
  );
  const bands = addSampledSpectrum(createNoiseBands(params.noiseLevel), samples, binSpacingHz);
  return bands.filter(({ power }) => power > 0);
}

export function applyPowerGain(
  bands: readonly Band[],
  getPowerGain: (frequencyHz: number) => number,
): Band[] {
  return bands.map(({ frequencyHz, power }) => ({ frequencyHz, power: power * getPowerGain(frequencyHz) }));
}

export function applyFilter(bands: readonly Band[], filter: FilterValues): Band[] {
  const getGain = createFilterResponse(filter);
  return applyPowerGain(bands, (frequencyHz) => getGain(frequencyHz) ** 2);
}

/** The RMS frequency, as the energy of the first difference of the samples gives it; 0 for silence. */
export function computeBrightnessHz(bands: readonly Band[]): number {
  const getWeight = (frequencyHz: number): number =>
    (frequencyHz * computeSinc((Math.PI * frequencyHz) / Limit.exportSampleRateHz)) ** 2;
  const moment = sumPower(applyPowerGain(bands, getWeight));
  return moment === 0 ? 0 : Math.sqrt(moment / sumPower(bands));
}
