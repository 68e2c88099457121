import { formatHex } from 'culori';

import { computePeriodFraction, computeStepCents, type Scale } from '@/domain/tuning/scale';

const PITCH_LIGHTNESS = 0.78;
const PITCH_CHROMA = 0.13;
const ROOT_HUE_DEGREES = 70;

/** The color, as `#rrggbb`, of the position `periodFraction` in a period. */
export function computePeriodColor(periodFraction: number): string {
  const hueDegrees = ROOT_HUE_DEGREES + 360 * periodFraction;
  return formatHex({ mode: 'oklch', l: PITCH_LIGHTNESS, c: PITCH_CHROMA, h: hueDegrees });
}

/** The color of a pitch `cents` above step 0. Its hue follows the position in the period. */
export function computePitchColor(scale: Scale, cents: number): string {
  return computePeriodColor(computePeriodFraction(scale, cents));
}

export function computeStepColor(scale: Scale, step: number): string {
  return computePitchColor(scale, computeStepCents(scale, step));
}
