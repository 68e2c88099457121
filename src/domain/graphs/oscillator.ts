// Waveforms as docs/sound-engine.md defines them, without band limiting.
import FFT from 'fft.js';

import { computeFlooredModulo } from '../math';
import { createLinePath, createSignalPath, getInset, samplePoints } from './path';
import type { Size } from '../geometry';
import { WAVEFORM_OPTIONS } from '../patch/parameterOptions';
import type { ParameterValues } from '../patch/patch';
import {
  computeWavetableHarmonics,
  WAVETABLE_FAMILIES,
  WAVETABLE_FRAME_COUNT,
  type WavetableFamily,
} from '../patch/wavetables';

/** Maps a phase in cycles to a level. */
export type Waveform = (phase: number) => number;

const TABLE_LENGTH = 512;
const TABLE_FFT = new FFT(TABLE_LENGTH);
const MAX_FM_INDEX = 8;
const DISPLAYED_CYCLE_COUNT = 2;
/** Fractions of the graph by which the last frame of a wavetable stack is offset from the first. */
const STACK_DEPTH = { x: 0.22, y: 0.5 };
const STACK_AMPLITUDE = 0.16;

export function computeSine(phase: number): number {
  return Math.sin(2 * Math.PI * phase);
}

export function computeTriangle(phase: number): number {
  return 1 - 4 * Math.abs(computeFlooredModulo(phase + 0.25, 1) - 0.5);
}

/** A fixed pseudo-random value in [-1, 1] for each integer, so that a picture of randomness stays still. */
export function getRandomLevel(index: number): number {
  return 2 * computeFlooredModulo(Math.sin((index + 3) * 12.9898) * 43758.5453, 1) - 1;
}

/** `waveform` is the value of a waveform parameter. Returns undefined for an analog waveform. */
export function findWavetableFamily(waveform: number): WavetableFamily | undefined {
  return WAVETABLE_FAMILIES.find((family) => family === WAVEFORM_OPTIONS[waveform].id);
}

function createWavetableWaveform(family: WavetableFamily, position: number): Waveform {
  const amplitudes = [0, ...computeWavetableHarmonics(family, position)];
  const transform: number[] = TABLE_FFT.createComplexArray();
  TABLE_FFT.realTransform(
    transform,
    Array.from({ length: TABLE_LENGTH }, (_, index) => amplitudes[index] ?? 0),
  );
  TABLE_FFT.completeSpectrum(transform);
  // The imaginary part of a real sequence's transform is the negated sum of its sines.
  return (phase) => {
    const position = (phase - Math.floor(phase)) * TABLE_LENGTH;
    const index = Math.floor(position);
    const current = transform[2 * (index % TABLE_LENGTH) + 1];
    const next = transform[2 * ((index + 1) % TABLE_LENGTH) + 1];
    return -current - (position - index) * (next - current);
  };
}

/** `waveform` is the value of a waveform parameter. */
export function createWaveform(waveform: number, position: number): Waveform {
  const family = findWavetableFamily(waveform);
  if (family) return createWavetableWaveform(family, position);
  const pulseWidth = 0.5 - 0.45 * position;
  switch (WAVEFORM_OPTIONS[waveform].id) {
    case 'sine':
      return computeSine;
    case 'triangle':
      return computeTriangle;
    case 'pulse':
      return (phase) => (computeFlooredModulo(phase, 1) < pulseWidth ? 2 : 0) - 2 * pulseWidth;
    default:
      return (phase) => 2 * computeFlooredModulo(phase + 0.5, 1) - 1;
  }
}

/** Plots a few cycles, scaled down if they exceed ±1. */
export function createWaveformPath(waveform: Waveform, size: Size): string {
  const getLevel = (fraction: number): number => waveform(fraction * DISPLAYED_CYCLE_COUNT);
  const magnitudes = Array.from({ length: TABLE_LENGTH }, (_, index) =>
    Math.abs(getLevel(index / TABLE_LENGTH)),
  );
  const peak = Math.max(1, ...magnitudes);
  return createSignalPath((fraction) => getLevel(fraction) / peak, size);
}

/** Plots one cycle at the depth that `position` has in the stack of a wavetable's frames. */
export function createStackedFramePath(family: WavetableFamily, position: number, size: Size): string {
  const waveform = createWavetableWaveform(family, position);
  const inset = getInset(size);
  const innerWidth = size.width - 2 * inset;
  const centerY = size.height * (0.5 + STACK_DEPTH.y * (0.5 - position));
  return createLinePath(
    samplePoints(Math.ceil(innerWidth / 1.5), (phase) => ({
      x: inset + innerWidth * (STACK_DEPTH.x * position + (1 - STACK_DEPTH.x) * phase),
      y: centerY - size.height * STACK_AMPLITUDE * waveform(phase),
    })),
  );
}

export function createWavetableStackPath(family: WavetableFamily, size: Size): string {
  return Array.from({ length: WAVETABLE_FRAME_COUNT }, (_, frameIndex) =>
    createStackedFramePath(family, frameIndex / (WAVETABLE_FRAME_COUNT - 1), size),
  ).join('');
}

export const SOURCE_MIX_IDS = [
  'osc1Waveform',
  'osc1Position',
  'osc1Octave',
  'osc1Semitones',
  'osc1FineCents',
  'osc1Level',
  'osc2Waveform',
  'osc2Position',
  'osc2Octave',
  'osc2Semitones',
  'osc2FineCents',
  'osc2Level',
  'fmAmount',
  'ringAmount',
  'syncEnabled',
  'noiseLevel',
] as const;
export type SourceMixValues = Pick<ParameterValues, (typeof SOURCE_MIX_IDS)[number]>;

function getOctaveOffset(values: SourceMixValues, oscillator: 'osc1' | 'osc2'): number {
  return (
    values[`${oscillator}Octave`] +
    values[`${oscillator}Semitones`] / 12 +
    values[`${oscillator}FineCents`] / 1200
  );
}

/** Returns both oscillators after FM, ring modulation and sync, plus noise, over the phase of oscillator 1. */
export function createSourceMix(values: SourceMixValues): Waveform {
  const firstWaveform = createWaveform(values.osc1Waveform, values.osc1Position);
  const secondWaveform = createWaveform(values.osc2Waveform, values.osc2Position);
  const frequencyRatio = 2 ** (getOctaveOffset(values, 'osc2') - getOctaveOffset(values, 'osc1'));
  const { osc1Level, osc2Level, noiseLevel, ringAmount, syncEnabled } = values;
  const fmCycles = (MAX_FM_INDEX * values.fmAmount) / (2 * Math.PI);
  return (phase) => {
    const second = secondWaveform(frequencyRatio * (syncEnabled ? phase % 1 : phase));
    const first = firstWaveform(phase + fmCycles * second);
    const ringGain = 1 - ringAmount + ringAmount * second;
    const noise = noiseLevel === 0 ? 0 : noiseLevel * getRandomLevel(Math.round(phase * TABLE_LENGTH));
    return osc1Level * first * ringGain + osc2Level * second + noise;
  };
}
