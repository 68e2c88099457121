// What the Tone controls of the drive and the delay do to a spectrum, as docs/effects.md defines them.
import { applyPowerGain, type Band } from './spectrum';
import type { ParameterValues } from '../../patch/patch';

export function computeToneHz(tone: number): number {
  return 500 * 40 ** tone;
}

function computeTonePowerGain(tone: number, frequencyHz: number): number {
  return 1 / (1 + (frequencyHz / computeToneHz(tone)) ** 2);
}

/** Leaves out the harmonics that the clipper adds. */
export function applyDriveTone(bands: readonly Band[], params: ParameterValues): readonly Band[] {
  const { driveEnabled, driveMix, driveTone } = params;
  if (!driveEnabled) return bands;
  return applyPowerGain(bands, (frequencyHz) => {
    const wetPowerGain = computeTonePowerGain(driveTone, frequencyHz);
    // |1 − mix + mix × H|², where the real part of a one-pole response H equals |H|².
    return (1 - driveMix) ** 2 + driveMix * (2 - driveMix) * wetPowerGain;
  });
}

/** Adds the echoes, each of which has passed the tone filter once more, to the direct sound. */
export function applyDelayTone(bands: readonly Band[], params: ParameterValues): readonly Band[] {
  const { delayEnabled, delayMix, delayTone, delayFeedback } = params;
  if (!delayEnabled) return bands;
  const wetFraction = Math.sin((delayMix * Math.PI) / 2) ** 2;
  return applyPowerGain(bands, (frequencyHz) => {
    const echoPowerGain = computeTonePowerGain(delayTone, frequencyHz);
    return 1 - wetFraction + (wetFraction * echoPowerGain) / (1 - delayFeedback ** 2 * echoPowerGain);
  });
}
