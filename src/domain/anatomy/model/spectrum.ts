// An estimate of the spectrum that enters the filter. It is exact for plain oscillators, and approximate
// for FM, ring modulation and sync.
import { computeFilterGain, type FilterValues } from '../../graphs/filter';
import { findWavetableFamily } from '../../graphs/oscillator';
import { WAVEFORM_OPTIONS } from '../../patch/parameterOptions';
import type { ParameterValues } from '../../patch/patch';
import { computeWavetableHarmonics, WAVETABLE_HARMONIC_COUNT } from '../../patch/wavetables';
import { convertCentsToRatio, OCTAVE_CENTS, SEMITONE_CENTS } from '../../tuning/cents';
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
const MAX_FM_INDEX = 8;
/** Quantiles of a sine's value: where a frequency-modulated partial spends its time. */
const FM_DEVIATION_FRACTIONS = [-0.95, -0.6, 0, 0.6, 0.95];
const NOISE_POWER_PER_HZ = 1 / 3 / 24000;
/** The share of a synced oscillator's power that its resets spread like a sawtooth. */
const SYNC_RESET_POWER_FRACTION = 0.15;

export function getTranspositionCents(params: ParameterValues, oscillator: OscillatorId): number {
  return (
    params[`${oscillator}Octave`] * OCTAVE_CENTS +
    params[`${oscillator}Semitones`] * SEMITONE_CENTS +
    params[`${oscillator}FineCents`]
  );
}

function computeAnalogAmplitude(waveformId: string, position: number, harmonic: number): number {
  switch (waveformId) {
    case 'sine':
      return harmonic === 1 ? 1 : 0;
    case 'triangle':
      return ((harmonic % 2) * 8) / (Math.PI * harmonic) ** 2;
    case 'pulse':
      return (4 * Math.sin(Math.PI * harmonic * (0.5 - 0.45 * position))) / (Math.PI * harmonic);
    default:
      return 2 / (Math.PI * harmonic);
  }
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

function computeWaveformBands(waveform: number, position: number, frequencyHz: number): Band[] {
  const family = findWavetableFamily(waveform);
  const amplitudes = family
    ? computeWavetableHarmonics(family, position)
    : Array.from({ length: WAVETABLE_HARMONIC_COUNT }, (_, index) =>
        computeAnalogAmplitude(WAVEFORM_OPTIONS[waveform].id, position, index + 1),
      );
  return mergeIntoBands(
    amplitudes.map((amplitude, index) => ({
      frequencyHz: (index + 1) * frequencyHz,
      power: amplitude ** 2 / 2,
    })),
  );
}

function scalePower(bands: readonly Band[], factor: number): Band[] {
  return bands.map(({ frequencyHz, power }) => ({ frequencyHz, power: power * factor }));
}

export function sumPower(bands: readonly Band[]): number {
  return bands.reduce((sum, { power }) => sum + power, 0);
}

/** Splits each band evenly among the offsets that `getOffsetsHz` returns for it. */
function spreadBands(bands: readonly Band[], getOffsetsHz: (frequencyHz: number) => number[]): Band[] {
  return bands.flatMap(({ frequencyHz, power }) =>
    getOffsetsHz(frequencyHz).map((offsetHz, _, offsets) => ({
      frequencyHz: Math.abs(frequencyHz + offsetHz),
      power: power / offsets.length,
    })),
  );
}

function createNoiseBands(level: number): Band[] {
  const bandRatio = 2 ** (1 / BANDS_PER_OCTAVE);
  return Array.from({ length: BAND_COUNT }, (_, index) => {
    const lowHz = MIN_AUDIBLE_HZ * bandRatio ** index;
    const power = level ** 2 * NOISE_POWER_PER_HZ * lowHz * (bandRatio - 1);
    return { frequencyHz: lowHz * Math.sqrt(bandRatio), power };
  });
}

/** Returns the spectrum of both oscillators and the noise for a note at `noteHz`. */
export function estimateSourceSpectrum(params: ParameterValues, noteHz: number): Band[] {
  const { osc1Level, osc2Level, fmAmount, ringAmount } = params;
  const firstHz = noteHz * convertCentsToRatio(getTranspositionCents(params, 'osc1'));
  const secondHz = noteHz * convertCentsToRatio(getTranspositionCents(params, 'osc2'));
  let first = computeWaveformBands(params.osc1Waveform, params.osc1Position, firstHz);
  let second = osc2Level > 0 ? computeWaveformBands(params.osc2Waveform, params.osc2Position, secondHz) : [];
  if (params.syncEnabled && osc2Level > 0) {
    const sawtooth = WAVEFORM_OPTIONS.findIndex(({ id }) => id === 'sawtooth');
    second = [
      ...second,
      ...scalePower(computeWaveformBands(sawtooth, 0, firstHz), SYNC_RESET_POWER_FRACTION),
    ];
  }
  if (fmAmount > 0) {
    first = spreadBands(first, (frequencyHz) => {
      const index = (MAX_FM_INDEX * fmAmount * frequencyHz) / firstHz;
      return FM_DEVIATION_FRACTIONS.map((fraction) => Math.round(fraction * index) * secondHz);
    });
  }
  if (ringAmount > 0) {
    const sidebands = spreadBands(first, () => [-secondHz, secondHz]);
    first = [...scalePower(first, (1 - ringAmount) ** 2), ...scalePower(sidebands, ringAmount ** 2 / 2)];
  }
  return mergeIntoBands([
    ...scalePower(first, osc1Level ** 2),
    ...scalePower(second, osc2Level ** 2),
    ...createNoiseBands(params.noiseLevel),
  ]);
}

export function applyFilter(bands: readonly Band[], filter: FilterValues): Band[] {
  return bands.map(({ frequencyHz, power }) => ({
    frequencyHz,
    power: power * computeFilterGain(filter, frequencyHz) ** 2,
  }));
}

/** The root of the power-weighted mean squared frequency; 0 for silence. */
export function computeBrightnessHz(bands: readonly Band[]): number {
  const moment = bands.reduce((sum, { frequencyHz, power }) => sum + power * frequencyHz ** 2, 0);
  return moment === 0 ? 0 : Math.sqrt(moment / sumPower(bands));
}
