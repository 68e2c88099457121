// Unison copies as docs/sound-engine.md defines them.
import { createLinePath, getInset } from './path';
import type { Size } from '../geometry';
import type { ParameterValues } from '../patch/patch';

const MAX_DETUNE_CENTS = 100;
/** Fraction of the graph's height by which a copy that is panned fully moves up or down. */
const PAN_DISTANCE = 0.14;

export interface UnisonValues {
  voiceCount: number;
  detuneCents: number;
  spread: number;
  blend: number;
}

export interface UnisonCopy {
  detuneCents: number;
  pan: number;
  /** Relative to the center copy. */
  weight: number;
}

/** Returns the copies from the flattest to the sharpest. */
export function getUnisonCopies({ voiceCount, detuneCents, spread, blend }: UnisonValues): UnisonCopy[] {
  return Array.from({ length: voiceCount }, (_, index) => {
    const coordinate = voiceCount === 1 ? 0 : (2 * index) / (voiceCount - 1) - 1;
    const pairIndex = Math.min(index, voiceCount - 1 - index);
    const isCenter = voiceCount === 2 ? index === 0 : pairIndex === Math.floor((voiceCount - 1) / 2);
    return {
      detuneCents: detuneCents * coordinate * (0.6 + 0.4 * Math.abs(coordinate)),
      pan: spread * coordinate * (pairIndex % 2 === 0 ? 1 : -1),
      weight: isCenter ? 1 : blend,
    };
  });
}

/** Returns how many notes can sound together. */
export function computeNoteLimit(maxVoices: number, unisonVoiceCount: number): number {
  return Math.max(1, Math.floor(maxVoices / unisonVoiceCount));
}

/** A bar per copy: pitch is horizontal, stereo position vertical with left at the top, and weight is length. */
export function createUnisonPath(values: UnisonValues, size: Size): string {
  const inset = getInset(size);
  // The width follows the cube root of the detune, so that a few cents are visible in a thumbnail.
  const halfWidth = (size.width / 2 - inset) * Math.cbrt(values.detuneCents / MAX_DETUNE_CENTS);
  return getUnisonCopies({ ...values, detuneCents: 1 })
    .map(({ detuneCents, pan, weight }) => {
      const x = size.width / 2 + halfWidth * detuneCents;
      const centerY = size.height * (0.5 + PAN_DISTANCE * pan);
      const halfLength = weight * (size.height * (0.5 - PAN_DISTANCE) - inset);
      return createLinePath([
        { x, y: centerY - halfLength },
        { x, y: centerY + halfLength },
      ]);
    })
    .join('');
}

export function getUnisonValues(params: ParameterValues): UnisonValues {
  return {
    voiceCount: params.unisonVoiceCount,
    detuneCents: params.unisonDetuneCents,
    spread: params.unisonSpread,
    blend: params.unisonBlend,
  };
}
