// Turns a finger's horizontal movement into a pitch offset in fractional steps.
import type { GlideAxis } from './geometry';
import { computeFlooredModulo } from '../math';

export const GLIDE_DEAD_ZONE = 10;
/** Once a glide has begun, smaller movements count as rest. */
const JITTER_DISTANCE = 1;
/** Over about this distance, the pitch returns from a settled step to the position under the finger. */
const CATCH_UP_DISTANCE = 12;
const SETTLE_DELAY_MS = 60;
const SETTLE_TIME_CONSTANT_MS = 30;
const SETTLED_TOLERANCE_STEPS = 0.005;

export interface Glide {
  /** Center of the touched key. Movement is applied from there, so one key width reaches the next key. */
  keyX: number;
  /** The distance from touch-down that `offsetSteps` reflects. */
  distance: number;
  offsetSteps: number;
  /** Time since the last movement; null while the finger has not left the dead zone. */
  restMs: number | null;
}

function computeAxisPosition({ originX, anchorSpacing, anchorSteps }: GlideAxis, x: number): number {
  'worklet';
  const anchorCount = anchorSteps.length - 1;
  const position = (x - originX) / anchorSpacing;
  const anchor = Math.floor(position);
  const index = computeFlooredModulo(anchor, anchorCount);
  const repetitionStep = Math.floor(anchor / anchorCount) * anchorSteps[anchorCount];
  return (
    repetitionStep + anchorSteps[index] + (position - anchor) * (anchorSteps[index + 1] - anchorSteps[index])
  );
}

export function startGlide(keyX: number): Glide {
  'worklet';
  return { keyX, distance: 0, offsetSteps: 0, restMs: null };
}

/** `distance` is the finger's horizontal distance from touch-down. The offset is continuous in it. */
export function moveGlide(glide: Glide, axis: GlideAxis, distance: number): Glide {
  'worklet';
  const isInDeadZone = glide.restMs === null;
  if (Math.abs(distance - glide.distance) <= (isInDeadZone ? GLIDE_DEAD_ZONE : JITTER_DISTANCE)) return glide;

  const previousDistance = isInDeadZone ? Math.sign(distance) * GLIDE_DEAD_ZONE : glide.distance;
  const keyPosition = computeAxisPosition(axis, glide.keyX);
  const previousFingerSteps = computeAxisPosition(axis, glide.keyX + previousDistance) - keyPosition;
  const fingerSteps = computeAxisPosition(axis, glide.keyX + distance) - keyPosition;
  const decay = Math.exp(-Math.abs(distance - previousDistance) / CATCH_UP_DISTANCE);
  const offsetSteps = fingerSteps + (glide.offsetSteps - previousFingerSteps) * decay;
  return { keyX: glide.keyX, distance, offsetSteps, restMs: 0 };
}

export function isGlideSettled({ offsetSteps }: Glide): boolean {
  'worklet';
  return Number.isInteger(offsetSteps);
}

/** Advances time. A resting finger's offset approaches the nearest whole step and then equals it. */
export function settleGlide(glide: Glide, elapsedMs: number): Glide {
  'worklet';
  if (isGlideSettled(glide)) return glide;
  const restMs = (glide.restMs ?? 0) + elapsedMs;
  if (restMs < SETTLE_DELAY_MS) return { ...glide, restMs };
  const targetSteps = Math.round(glide.offsetSteps);
  const errorSteps = (glide.offsetSteps - targetSteps) * Math.exp(-elapsedMs / SETTLE_TIME_CONSTANT_MS);
  const isSettled = Math.abs(errorSteps) < SETTLED_TOLERANCE_STEPS;
  return { ...glide, restMs, offsetSteps: isSettled ? targetSteps : targetSteps + errorSteps };
}
