// The filter's magnitude response as docs/sound-engine.md defines it, on logarithmic axes.
import { clamp } from '../math';
import { createLinePath, getInset, samplePoints } from './path';
import type { Point, Size } from '../geometry';
import { FILTER_TYPE_OPTIONS } from '../patch/parameterOptions';
import { PARAMETER_BY_ID } from '../patch/parameters';
import type { ParameterValues } from '../patch/patch';

const SAMPLE_RATE_HZ = 48000;
const AXIS_MIN_HZ = 16;
const AXIS_MAX_HZ = SAMPLE_RATE_HZ / 2;
const AXIS_MIN_DB = -36;
const AXIS_MAX_DB = 20;
/** The ladder oscillates from a feedback of 4, where its linear response has no finite peak. */
const MAX_LADDER_FEEDBACK = 3.8;
const MIN_EFFECTIVE_CUTOFF_HZ = 10;

export interface FilterValues {
  /** The value of the filterType parameter. */
  type: number;
  cutoffHz: number;
  resonance: number;
}

/** Returns |s² + s / q + 1| at s = j × ratio. */
function computePolePairMagnitude(ratio: number, q: number): number {
  return Math.hypot(1 - ratio * ratio, ratio / q);
}

function computeLadderGain(ratio: number, resonance: number): number {
  const feedback = Math.min(4.4 * resonance, MAX_LADDER_FEEDBACK);
  const squaredRatio = ratio * ratio;
  const real = 1 - 6 * squaredRatio + squaredRatio * squaredRatio + feedback;
  return (1 + feedback / 2) / Math.hypot(real, 4 * ratio * (1 - squaredRatio));
}

/** Returns the linear gain as a function of the prewarped ratio of a frequency to the cutoff. */
function createPrototypeResponse(type: number, resonance: number): (ratio: number) => number {
  const q = Math.SQRT1_2 * 2 ** (4.8 * resonance);
  switch (FILTER_TYPE_OPTIONS[type].id) {
    case 'lowpass12':
      return (ratio) => 1 / computePolePairMagnitude(ratio, q) / (1 + resonance);
    case 'lowpass24': {
      const secondQ = 1.3066 * 2 ** (4 * resonance);
      return (ratio) =>
        1 /
        computePolePairMagnitude(ratio, 0.5412) /
        computePolePairMagnitude(ratio, secondQ) /
        (1 + resonance);
    }
    case 'ladder':
      return (ratio) => computeLadderGain(ratio, resonance);
    case 'highpass':
      return (ratio) => (ratio * ratio) / computePolePairMagnitude(ratio, q) / (1 + resonance);
    case 'bandpass':
      return (ratio) => (Math.sqrt(Math.SQRT2 / q) * ratio) / computePolePairMagnitude(ratio, q);
    case 'notch': {
      const notchQ = 0.5 * 2 ** (3 * resonance);
      return (ratio) => Math.abs(1 - ratio * ratio) / computePolePairMagnitude(ratio, notchQ);
    }
  }
}

function prewarpFrequency(frequencyHz: number): number {
  return Math.tan((Math.PI * frequencyHz) / SAMPLE_RATE_HZ);
}

/** Returns the linear gain as a function of frequency. */
export function createFilterResponse({
  type,
  cutoffHz,
  resonance,
}: FilterValues): (frequencyHz: number) => number {
  const getGain = createPrototypeResponse(type, resonance);
  const warpedCutoff = prewarpFrequency(cutoffHz);
  return (frequencyHz) => getGain(prewarpFrequency(frequencyHz) / warpedCutoff);
}

/** Returns the cutoff at the peak of the filter envelope. */
export function computeEnvelopePeakHz(cutoffHz: number, envOctaves: number): number {
  return clamp(cutoffHz * 2 ** envOctaves, MIN_EFFECTIVE_CUTOFF_HZ, PARAMETER_BY_ID.filterCutoffHz.max);
}

export function getFrequencyX(frequencyHz: number, { width }: Size): number {
  return (width * Math.log(frequencyHz / AXIS_MIN_HZ)) / Math.log(AXIS_MAX_HZ / AXIS_MIN_HZ);
}

function getGainY(gain: number, size: Size): number {
  const gainDb = clamp(20 * Math.log10(gain), AXIS_MIN_DB, AXIS_MAX_DB);
  const top = getInset(size);
  return top + ((size.height - top) * (AXIS_MAX_DB - gainDb)) / (AXIS_MAX_DB - AXIS_MIN_DB);
}

/** Plots a linear gain over frequency. A narrow peak or notch at `exactFrequencyHz` is drawn to its tip. */
export function createResponsePath(
  getGain: (frequencyHz: number) => number,
  size: Size,
  exactFrequencyHz: number = AXIS_MIN_HZ,
): string {
  const getPoint = (frequencyHz: number): Point => ({
    x: getFrequencyX(frequencyHz, size),
    y: getGainY(getGain(frequencyHz), size),
  });
  const points = samplePoints(Math.ceil(size.width / 2), (fraction) =>
    getPoint(AXIS_MIN_HZ * (AXIS_MAX_HZ / AXIS_MIN_HZ) ** fraction),
  );
  return createLinePath([...points, getPoint(exactFrequencyHz)].sort((first, second) => first.x - second.x));
}

export function createFilterPath(values: FilterValues, size: Size): string {
  return createResponsePath(createFilterResponse(values), size, values.cutoffHz);
}

/** The handle lies on the curve at the cutoff. In a notch, which has no gain there, it rises with the resonance. */
export function getFilterHandlePoint(values: FilterValues, size: Size): Point {
  const isNotch = FILTER_TYPE_OPTIONS[values.type].id === 'notch';
  const gain = isNotch ? 16 ** (values.resonance - 1) : createFilterResponse(values)(values.cutoffHz);
  return { x: getFrequencyX(values.cutoffHz, size), y: getGainY(gain, size) };
}

export function getFilterValues(params: ParameterValues): FilterValues {
  return { type: params.filterType, cutoffHz: params.filterCutoffHz, resonance: params.filterResonance };
}
