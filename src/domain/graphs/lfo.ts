// LFO shapes as docs/sound-engine.md defines them. The random shapes show example values.
import { computeSine, computeTriangle, getRandomLevel } from './oscillator';
import { createSignalPath } from './path';
import type { Size } from '../geometry';
import { LFO_WAVEFORM_OPTIONS } from '../patch/parameterOptions';

export interface LfoValues {
  /** The value of an LFO's waveform parameter. */
  waveform: number;
  depth: number;
}

export function isRandomWaveform(waveform: number): boolean {
  const { id } = LFO_WAVEFORM_OPTIONS[waveform];
  return id === 'sampleAndHold' || id === 'smoothRandom';
}

/** A random shape needs several cycles to be recognized. */
export function getDisplayedCycleCount(waveform: number): number {
  return isRandomWaveform(waveform) ? 8 : 2;
}

/** Returns the level in [-1, 1] after `elapsedCycles`. */
export function computeLfoLevel(waveform: number, elapsedCycles: number): number {
  const cycleIndex = Math.floor(elapsedCycles);
  const phase = elapsedCycles - cycleIndex;
  switch (LFO_WAVEFORM_OPTIONS[waveform].id) {
    case 'sine':
      return computeSine(phase);
    case 'triangle':
      return computeTriangle(phase);
    case 'rampUp':
      return 2 * phase - 1;
    case 'rampDown':
      return 1 - 2 * phase;
    case 'square':
      return phase < 0.5 ? 1 : -1;
    case 'sampleAndHold':
      return getRandomLevel(cycleIndex);
    case 'smoothRandom': {
      const previousLevel = getRandomLevel(cycleIndex - 1);
      return previousLevel + (getRandomLevel(cycleIndex) - previousLevel) * phase * phase * (3 - 2 * phase);
    }
  }
}

export function createLfoPath({ waveform, depth }: LfoValues, size: Size): string {
  const cycleCount = getDisplayedCycleCount(waveform);
  return createSignalPath((fraction) => depth * computeLfoLevel(waveform, fraction * cycleCount), size);
}
