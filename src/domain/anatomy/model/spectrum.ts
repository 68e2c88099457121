// An estimate of the spectrum that enters the filter: the transform of about 50 ms of both oscillators, without
// unison. Oscillator 2 is retuned to a whole number of cycles, so that the transform needs no window.
import FFT from 'fft.js';

import { createRange } from '../../arrays';
import { Limit } from '../../engine/protocol';
import { computeFilterGain, type FilterValues } from '../../graphs/filter';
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

export function getTranspositionCents(params: ParameterValues, oscillator: OscillatorId): number {
  return (
    params[`${oscillator}Octave`] * OCTAVE_CENTS +
    params[`${oscillator}Semitones`] * SEMITONE_CENTS +
    params[`${oscillator}FineCents`]
  );
}

/** Sums the audible `partials` in quarter-octave bands, each at its mean frequency. */
function mergeIntoBands(partials: readonly Band[]): Band[] {
  const powers = new Float64Array(BAND_COUNT);
  const moments = new Float64Array(BAND_COUNT);
  for (const { frequencyHz, power } of partials) {
    if (frequencyHz < MIN_AUDIBLE_HZ || frequencyHz >= MAX_AUDIBLE_HZ) continue;
    const index = Math.floor(BANDS_PER_OCTAVE * Math.log2(frequencyHz / MIN_AUDIBLE_HZ));
    powers[index] += power;
    moments[index] += power * frequencyHz;
  }
  return Array.from(powers, (power, index) => ({ frequencyHz: moments[index] / power, power })).filter(
    ({ power }) => power > 0,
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
function sampleOscillators(params: ParameterValues, cycleCount: number): number[] {
  const getLevel = createSourceMix({ ...params, noiseLevel: 0 });
  const strength = params.filterDrive * (2 + 10 * params.filterDrive);
  const gain = Math.hypot(1, DRIVE_UNITY_AMPLITUDE * strength);
  return createRange(SAMPLE_COUNT).map((index) => {
    const level = getLevel((index * cycleCount) / SAMPLE_COUNT);
    return (gain * level) / Math.sqrt(1 + (strength * level) ** 2);
  });
}

function computeSinc(radians: number): number {
  return Math.sin(radians) / radians;
}

function computePartials(samples: number[], binSpacingHz: number): Band[] {
  const transform = new Float64Array(2 * SAMPLE_COUNT);
  new FFT(SAMPLE_COUNT).realTransform(transform, samples);
  const partials: Band[] = [];
  for (let bin = 1; bin < SAMPLE_COUNT / 2; bin++) {
    const power = (2 * (transform[2 * bin] ** 2 + transform[2 * bin + 1] ** 2)) / SAMPLE_COUNT ** 2;
    // Takes out the power that aliasing adds to a waveform with jumps.
    const correction = computeSinc((Math.PI * bin) / SAMPLE_COUNT) ** 2;
    partials.push({ frequencyHz: bin * binSpacingHz, power: power * correction });
  }
  return partials;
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
  return mergeIntoBands([...computePartials(samples, binSpacingHz), ...createNoiseBands(params.noiseLevel)]);
}

export function applyPowerGain(
  bands: readonly Band[],
  getPowerGain: (frequencyHz: number) => number,
): Band[] {
  return bands.map(({ frequencyHz, power }) => ({ frequencyHz, power: power * getPowerGain(frequencyHz) }));
}

export function applyFilter(bands: readonly Band[], filter: FilterValues): Band[] {
  return applyPowerGain(bands, (frequencyHz) => computeFilterGain(filter, frequencyHz) ** 2);
}

/** The RMS frequency, as the energy of the first difference of the samples gives it; 0 for silence. */
export function computeBrightnessHz(bands: readonly Band[]): number {
  const getWeight = (frequencyHz: number): number =>
    (frequencyHz * computeSinc((Math.PI * frequencyHz) / Limit.exportSampleRateHz)) ** 2;
  const moment = sumPower(applyPowerGain(bands, getWeight));
  return moment === 0 ? 0 : Math.sqrt(moment / sumPower(bands));
}
