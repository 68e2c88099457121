// From touches to engine commands. Every function is a worklet and returns the new list of touches.
import { findKeyAt, getKeyCenter, type Key, type KeyboardGeometry } from './geometry';
import { moveGlide, settleGlide, startGlide, type Glide } from './glide';
import { MessageType } from '../engine/protocol';
import type { Point } from '../geometry';
import { clamp } from '../math';
import { computeStepCents, type Scale } from '../tuning/scale';

export type TouchMode = 'glide' | 'retrigger';

export interface TouchContext {
  geometry: KeyboardGeometry;
  /** Added to the step of each key. */
  firstStep: number;
  scale: Scale;
  touchMode: TouchMode;
  sendCommand: (type: number, first: number, second: number, third: number) => void;
  createNoteId: () => number;
}

export interface Pointer extends Point {
  id: number;
}

export interface Touch {
  pointerId: number;
  isStylus: boolean;
  noteId: number;
  step: number;
  origin: Point;
  glide: Glide;
  /** Upward distance from `origin`, past the dead zone, as a fraction of the full travel. In [-1, 1]. */
  lift: number;
}

export const MIN_VELOCITY = 0.3;
export const VERTICAL_DEAD_ZONE = 8;
export const VERTICAL_TRAVEL = 72;

/** The lower a key is touched, the louder it plays. */
function computeVelocity(key: Key, y: number): number {
  'worklet';
  return MIN_VELOCITY + (1 - MIN_VELOCITY) * clamp((y - key.y) / key.height, 0, 1);
}

function startNote(context: TouchContext, key: Key, pointer: Pointer, isStylus: boolean): Touch {
  'worklet';
  const noteId = context.createNoteId();
  const step = context.firstStep + key.step;
  context.sendCommand(MessageType.noteOn, noteId, step, computeVelocity(key, pointer.y));
  const origin = { x: pointer.x, y: pointer.y };
  return {
    pointerId: pointer.id,
    isStylus,
    noteId,
    step,
    origin,
    glide: startGlide(getKeyCenter(key).x),
    lift: 0,
  };
}

function applyGlide(context: TouchContext, touch: Touch, glide: Glide): Touch {
  'worklet';
  if (glide === touch.glide) return touch;
  if (glide.offsetSteps !== touch.glide.offsetSteps) {
    const position = touch.step + glide.offsetSteps;
    const lowerStep = Math.floor(position);
    const lowerCents = computeStepCents(context.scale, lowerStep);
    const upperCents = computeStepCents(context.scale, lowerStep + 1);
    const cents = lowerCents + (position - lowerStep) * (upperCents - lowerCents);
    context.sendCommand(
      MessageType.noteBend,
      touch.noteId,
      cents - computeStepCents(context.scale, touch.step),
      0,
    );
  }
  return { ...touch, glide };
}

/** Moving up raises slide. Moving down raises pressure, unless a stylus supplies it. */
function applyVerticalMovement(context: TouchContext, touch: Touch, y: number): Touch {
  'worklet';
  const distance = touch.origin.y - y;
  const lift = Math.sign(distance) * clamp((Math.abs(distance) - VERTICAL_DEAD_ZONE) / VERTICAL_TRAVEL, 0, 1);
  if (lift === touch.lift) return touch;
  if (lift > 0 || touch.lift > 0) {
    context.sendCommand(MessageType.noteSlide, touch.noteId, Math.max(0, lift), 0);
  }
  if (!touch.isStylus && (lift < 0 || touch.lift < 0)) {
    context.sendCommand(MessageType.notePressure, touch.noteId, Math.max(0, -lift), 0);
  }
  return { ...touch, lift };
}

function moveTouch(context: TouchContext, touch: Touch, pointer: Pointer): Touch {
  'worklet';
  if (context.touchMode === 'glide') {
    const glide = moveGlide(touch.glide, context.geometry.glideAxis, pointer.x - touch.origin.x);
    return applyVerticalMovement(context, applyGlide(context, touch, glide), pointer.y);
  }
  const key = findKeyAt(context.geometry.keys, pointer);
  if (!key || context.firstStep + key.step === touch.step) {
    return applyVerticalMovement(context, touch, pointer.y);
  }
  // The new note starts first, so that a legato sound connects the two.
  const nextTouch = startNote(context, key, pointer, touch.isStylus);
  context.sendCommand(MessageType.noteOff, touch.noteId, 0, 0);
  return nextTouch;
}

/** The step that `touch` is nearest to. */
export function getSoundingStep(touch: Touch): number {
  'worklet';
  return touch.step + Math.round(touch.glide.offsetSteps);
}

/** Ends the notes of lifted or cancelled pointers. A note ends in tune, because Hold may latch it. */
export function releasePointers(
  context: TouchContext,
  touches: readonly Touch[],
  pointerIds: readonly number[],
): Touch[] {
  'worklet';
  for (const touch of touches) {
    if (pointerIds.includes(touch.pointerId)) {
      applyGlide(context, touch, settleGlide(touch.glide, Infinity));
      context.sendCommand(MessageType.noteOff, touch.noteId, 0, 0);
    }
  }
  return touches.filter((touch) => !pointerIds.includes(touch.pointerId));
}

export function releaseAllPointers(context: TouchContext, touches: readonly Touch[]): Touch[] {
  'worklet';
  return releasePointers(
    context,
    touches,
    touches.map(({ pointerId }) => pointerId),
  );
}

export function pressPointers(
  context: TouchContext,
  touches: readonly Touch[],
  pointers: readonly Pointer[],
  isStylus: boolean,
): Touch[] {
  'worklet';
  // The system reuses pointer ids, so a touch with the same id has ended without an event.
  const nextTouches = releasePointers(
    context,
    touches,
    pointers.map(({ id }) => id),
  );
  for (const pointer of pointers) {
    const key = findKeyAt(context.geometry.keys, pointer);
    if (key) nextTouches.push(startNote(context, key, pointer, isStylus));
  }
  return nextTouches;
}

export function movePointers(
  context: TouchContext,
  touches: readonly Touch[],
  pointers: readonly Pointer[],
): Touch[] {
  'worklet';
  return touches.map((touch) => {
    const pointer = pointers.find(({ id }) => id === touch.pointerId);
    return pointer ? moveTouch(context, touch, pointer) : touch;
  });
}

export function settleTouches(context: TouchContext, touches: readonly Touch[], elapsedMs: number): Touch[] {
  'worklet';
  return touches.map((touch) => applyGlide(context, touch, settleGlide(touch.glide, elapsedMs)));
}

export function sendStylusPressure(context: TouchContext, touches: readonly Touch[], pressure: number): void {
  'worklet';
  for (const touch of touches) {
    if (touch.isStylus) context.sendCommand(MessageType.notePressure, touch.noteId, clamp(pressure, 0, 1), 0);
  }
}
