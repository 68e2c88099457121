// One picture per effect, from the definitions in docs/effects.md.
import { clamp } from '../math';
import { createResponsePath } from './filter';
import { computeSine, getRandomLevel } from './oscillator';
import { createLinePath, createSignalPath, getBipolarY, getInset, samplePoints, type Picture } from './path';
import type { Size } from '../geometry';
import { DELAY_DIVISION_OPTIONS } from '../patch/parameterOptions';
import { PARAMETER_BY_ID, type ParameterId } from '../patch/parameters';
import type { ParameterValues } from '../patch/patch';

/** The gain that the drive's amount spans. */
export const DRIVE_RANGE_DB = 36;

type Values<Prefix extends string> = Pick<ParameterValues, Extract<ParameterId, `${Prefix}${string}`>>;

/** The peak level of one voice, −18 dBFS. */
export const VOICE_LEVEL = 0.125;
const DRIVE_UNITY_LEVEL = 0.1;
const PHASER_CENTER_HZ = 800;
const PHASER_MAX_SWEEP_OCTAVES = 2.5;
const PHASER_STAGE_COUNT = 6;
const CHORUS_WINDOW_SECONDS = 3;
const CHORUS_MAX_EXCURSION_SECONDS = 0.006;
const CHORUS_MAX_DETUNE_RATIO = 2 ** (30 / 1200) - 1;
const MAX_SYNCED_DELAY_SECONDS = 6;
const DELAY_MIN_WINDOW_SECONDS = 2;
const DELAY_RANGE_DB = 48;
const REVERB_MIN_WINDOW_SECONDS = 3;
const COMPRESSOR_KNEE_DB = 6;
const COMPRESSOR_MAKEUP_REFERENCE_DB = -12;
/** Level axes run from this many decibels below full scale. */
const LEVEL_RANGE_DB = 60;

function saturateLevel(level: number): number {
  const x = clamp(level, -3, 3);
  return (x * (27 + x * x)) / (27 + 9 * x * x);
}

/** Returns the output for one sample, before the tone filter. */
export function computeDriveOutput({ driveAmount, driveMix }: Values<'drive'>, level: number): number {
  const gain = 2 * 10 ** ((DRIVE_RANGE_DB * driveAmount) / 20);
  const wetLevel =
    (DRIVE_UNITY_LEVEL * saturateLevel(gain * level)) / saturateLevel(gain * DRIVE_UNITY_LEVEL);
  return level + driveMix * (wetLevel - level);
}

/** Two cycles of a sine, before and after the clipper. */
function createDrivePicture(values: Values<'drive'>, size: Size): Picture {
  return {
    path: createSignalPath(
      (fraction) => computeDriveOutput(values, VOICE_LEVEL * computeSine(2 * fraction)) / VOICE_LEVEL,
      size,
    ),
    referencePath: createSignalPath((fraction) => computeSine(2 * fraction), size),
  };
}

/** Returns the gain of the analog prototype while the sweep is at `sweepHz`. */
export function computePhaserGain(
  { phaserFeedback: feedback, phaserMix: mix }: Values<'phaser'>,
  sweepHz: number,
  frequencyHz: number,
): number {
  const phaseRadians = -2 * PHASER_STAGE_COUNT * Math.atan(frequencyHz / sweepHz);
  const [dryGain, wetGain] = [1 - mix, mix * (1 + feedback)];
  // dry + wet × A / (1 − feedback × A) for the all-pass response A, over a common denominator.
  const getMagnitude = (constant: number, factor: number): number =>
    Math.hypot(constant + factor * Math.cos(phaseRadians), factor * Math.sin(phaseRadians));
  const gain = getMagnitude(dryGain, wetGain - dryGain * feedback) / getMagnitude(1, -feedback);
  return gain / Math.sqrt(dryGain ** 2 + wetGain ** 2 / (1 - feedback ** 2));
}

/** The notches at the two ends of the sweep. */
function createPhaserPicture(values: Values<'phaser'>, size: Size): Picture {
  const createPath = (direction: number): string => {
    const sweepHz = PHASER_CENTER_HZ * 2 ** (direction * PHASER_MAX_SWEEP_OCTAVES * values.phaserDepth);
    return createResponsePath((frequencyHz) => computePhaserGain(values, sweepHz, frequencyHz), size);
  };
  return { path: createPath(-1), referencePath: createPath(1), isFilled: true };
}

/** The pitch of each delayed copy over time: the left pair, and the right pair as the reference. */
function createChorusPicture({ chorusRateHz, chorusDepth }: Values<'chorus'>, size: Size): Picture {
  const detuneRatio =
    chorusDepth *
    Math.min(CHORUS_MAX_EXCURSION_SECONDS * 2 * Math.PI * chorusRateHz, CHORUS_MAX_DETUNE_RATIO);
  // The square root keeps a detune of a few cents visible.
  const amplitude = Math.sqrt(detuneRatio / CHORUS_MAX_DETUNE_RATIO);
  const createPath = (tapPhases: number[]): string =>
    tapPhases
      .map((tapPhase) =>
        createSignalPath(
          (fraction) => amplitude * computeSine(fraction * CHORUS_WINDOW_SECONDS * chorusRateHz + tapPhase),
          size,
        ),
      )
      .join('');
  return { path: createPath([0, 0.5]), referencePath: createPath([0.25, 0.75]) };
}

/** Returns the time between echoes, which follows the tempo if the delay has a division. */
export function computeDelaySeconds(values: Values<'delay' | 'tempo'>): number {
  const { beatCount } = DELAY_DIVISION_OPTIONS[values.delayDivision];
  if (beatCount === 0) return values.delayTimeSeconds;
  return clamp(
    (beatCount * 60) / values.tempoBpm,
    PARAMETER_BY_ID.delayTimeSeconds.min,
    MAX_SYNCED_DELAY_SECONDS,
  );
}

/** Maps a linear gain to [0, 1] on a decibel axis. */
function getLevelFraction(gain: number, rangeDb: number): number {
  return clamp(1 + (20 * Math.log10(gain)) / rangeDb, 0, 1);
}

/** A vertical line from `leftLevel` above the center to `rightLevel` below it, at a fraction of the time axis. */
function createStereoBar(fraction: number, leftLevel: number, rightLevel: number, size: Size): string {
  const inset = getInset(size);
  const x = inset + fraction * (size.width - 2 * inset);
  return createLinePath([
    { x, y: getBipolarY(leftLevel, size) },
    { x, y: getBipolarY(-rightLevel, size) },
  ]);
}

/** Returns the left and right gain of an echo of a centered sound, before the tone filter. */
export function computeEchoGains(values: Values<'delay'>, echoIndex: number): [number, number] {
  const gain = Math.sin((values.delayMix * Math.PI) / 2) * values.delayFeedback ** echoIndex;
  if (!values.delayPingPong) return [gain, gain];
  return echoIndex % 2 === 0 ? [Math.SQRT2 * gain, 0] : [0, Math.SQRT2 * gain];
}

/** The dry sound and each echo, with the left channel above the right. */
function createDelayPicture(values: Values<'delay' | 'tempo'>, size: Size): Picture {
  const delaySeconds = computeDelaySeconds(values);
  const spacing = delaySeconds / Math.max(DELAY_MIN_WINDOW_SECONDS, 2 * delaySeconds);
  const dryLevel = getLevelFraction(Math.cos((values.delayMix * Math.PI) / 2), DELAY_RANGE_DB);
  const echoes = Array.from({ length: Math.floor(1 / spacing) }, (_, echoIndex) => {
    const [left, right] = computeEchoGains(values, echoIndex).map((gain) =>
      getLevelFraction(gain, DELAY_RANGE_DB),
    );
    return left + right === 0 ? '' : createStereoBar((echoIndex + 1) * spacing, left, right, size);
  });
  return {
    path: createStereoBar(0, dryLevel, dryLevel, size) + echoes.join(''),
    referencePath: createSignalPath(() => 0, size),
    strokeWidth: clamp((spacing * size.width) / 2, 1, 4),
  };
}

/** The tail in decibels, as reflections that a larger room spreads apart. The reference is the decay at 5 kHz. */
function createReverbPicture(
  { reverbSize, reverbDecaySeconds, reverbDamping, reverbMix }: Values<'reverb'>,
  size: Size,
): Picture {
  const wetLevel = getLevelFraction(Math.sin((reverbMix * Math.PI) / 2), LEVEL_RANGE_DB);
  const decayFraction = reverbDecaySeconds / Math.max(REVERB_MIN_WINDOW_SECONDS, reverbDecaySeconds);
  const spacing = (3.5 + 4 * reverbSize) / size.width;
  const reflections = Array.from(
    { length: Math.floor((wetLevel * decayFraction) / spacing) + 1 },
    (_, index) => {
      const level = wetLevel - (index * spacing) / decayFraction;
      const getChannelLevel = (channel: number): number =>
        level * (0.8 + 0.2 * getRandomLevel(2 * index + channel));
      return createStereoBar(index * spacing, getChannelLevel(0), getChannelLevel(1), size);
    },
  );
  const trebleEndFraction = (wetLevel * decayFraction) / 2 ** (3 * reverbDamping);
  return {
    path: reflections.join(''),
    referencePath: createStereoBar(trebleEndFraction, 1, 1, size) + createSignalPath(() => 0, size),
  };
}

/** Output level over input level, against the line of no change. */
function createTransferPicture(getOutputDb: (inputDb: number) => number, size: Size): Picture {
  const top = getInset(size);
  const createPath = (getDb: (inputDb: number) => number): string =>
    createLinePath(
      samplePoints(LEVEL_RANGE_DB, (fraction) => ({
        x: fraction * size.width,
        y: top + (size.height - top) * clamp(-getDb((fraction - 1) * LEVEL_RANGE_DB) / LEVEL_RANGE_DB, 0, 1),
      })),
    );
  return { path: createPath(getOutputDb), referencePath: createPath((inputDb) => inputDb), isFilled: true };
}

/** Returns the settled output level, makeup gain included. */
export function computeCompressorOutputDb(
  { compressorThresholdDb, compressorRatio }: Values<'compressor'>,
  inputDb: number,
): number {
  const computeReductionDb = (levelDb: number): number => {
    const excessDb = levelDb - compressorThresholdDb;
    const kneeDb = Math.max(0, excessDb + COMPRESSOR_KNEE_DB / 2);
    return (
      (1 - 1 / compressorRatio) *
      (kneeDb >= COMPRESSOR_KNEE_DB ? excessDb : kneeDb ** 2 / (2 * COMPRESSOR_KNEE_DB))
    );
  };
  return inputDb - computeReductionDb(inputDb) + computeReductionDb(COMPRESSOR_MAKEUP_REFERENCE_DB) / 2;
}

function createCompressorPicture(values: Values<'compressor'>, size: Size): Picture {
  return createTransferPicture((inputDb) => computeCompressorOutputDb(values, inputDb), size);
}

function createLimiterPicture(
  { masterGainDb, limiterCeilingDb }: Values<'master' | 'limiter'>,
  size: Size,
): Picture {
  return createTransferPicture((inputDb) => Math.min(inputDb + masterGainDb, limiterCeilingDb), size);
}

const EFFECT_PICTURES = {
  drive: createDrivePicture,
  phaser: createPhaserPicture,
  chorus: createChorusPicture,
  delay: createDelayPicture,
  reverb: createReverbPicture,
  compressor: createCompressorPicture,
  limiter: createLimiterPicture,
};

export type EffectId = keyof typeof EFFECT_PICTURES;

export function createEffectPicture(effect: EffectId, params: ParameterValues, size: Size): Picture {
  return EFFECT_PICTURES[effect](params, size);
}
