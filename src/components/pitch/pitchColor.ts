import { formatHex } from 'culori';

import { computeFlooredModulo } from '@/domain/math';
import { OCTAVE_CENTS } from '@/domain/tuning/cents';
import { computeStepCents, getPeriodCents, type Scale } from '@/domain/tuning/scale';

const PITCH_LIGHTNESS = 0.78;
const PITCH_CHROMA = 0.13;
const ROOT_HUE_DEGREES = 70;

/** Position of `cents` within the scale's period, in [0, 1). A scale with no period uses the octave. */
export function computePeriodFraction(scale: Scale, cents: number): number {
  return computeFlooredModulo(cents / (getPeriodCents(scale) || OCTAVE_CENTS), 1);
}

/** The color, as `#rrggbb`, of a pitch `cents` above step 0. Its hue follows the position in the period. */
export function computePitchColor(scale: Scale, cents: number): string {
  const hueDegrees = ROOT_HUE_DEGREES + 360 * computePeriodFraction(scale, cents);
  return formatHex({ mode: 'oklch', l: PITCH_LIGHTNESS, c: PITCH_CHROMA, h: hueDegrees });
}

export function computeStepColor(scale: Scale, step: number): string {
  return computePitchColor(scale, computeStepCents(scale, step));
}
