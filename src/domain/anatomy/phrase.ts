// The phrase on which parts are measured and auditioned: three notes that enter in turn and end together.
import type { AnatomyCard, Gesture, Variant } from './card';
import {
  DEFAULT_ENGINE_SETTINGS,
  encodeNoteOff,
  encodeNoteOn,
  encodeOverrides,
  NO_OVERRIDES,
  type Message,
} from '../engine/messages';
import { MessageType } from '../engine/protocol';
import {
  createSetupEvents,
  DEFAULT_VELOCITY,
  encodeScript,
  type Script,
  type ScriptEvent,
} from '../engine/script';
import { clamp } from '../math';
import type { Patch } from '../patch/patch';
import { getRoutes } from '../patch/routes';
import { convertRatioToCents } from '../tuning/cents';
import { computeTuningTable } from '../tuning/pitch';
import { findNearestStep, type Scale } from '../tuning/scale';
import { computeValue, getRestingSources } from './model/modulation';
import type { AnatomyInput } from './model/soundModel';

export type PhraseOptions = Pick<AnatomyCard, 'gesture' | 'auditionSteps'>;

/** The silence after the notes, in which releases, echoes and reverb are heard. */
export const PHRASE_REST_SECONDS = 0.8;
const NOTE_SPACING_SECONDS = 0.3;
const MIN_HOLD_SECONDS = 1.4;
const MAX_HOLD_SECONDS = 4;
const GESTURE_EVENT_COUNT = 24;
const RISING_VELOCITIES = [0.3, 0.65, 1];

/** The root, and the steps nearest to a fifth and to a major tenth. */
export function choosePhraseSteps(scale: Scale): number[] {
  return [0, ...[3 / 2, 5 / 2].map((ratio) => findNearestStep(scale, convertRatioToCents(ratio)))];
}

/** The time at which the notes are released, which leaves room for the attack. */
export function computeHoldSeconds(patch: Patch): number {
  const routedPatch = { storedParams: patch.params, routes: getRoutes(patch) };
  const attackSeconds = computeValue(routedPatch, 'env1AttackSeconds', getRestingSources(patch.params));
  return clamp(attackSeconds + 1, MIN_HOLD_SECONDS, MAX_HOLD_SECONDS);
}

export function computePhraseSeconds(patch: Patch): number {
  return computeHoldSeconds(patch) + PHRASE_REST_SECONDS;
}

function encodeGesture(gesture: Exclude<Gesture, 'velocity'>, noteIds: number[], value: number): Message[] {
  if (gesture === 'modwheel') return [[MessageType.modWheel, value, 0, 0]];
  const type = gesture === 'pressure' ? MessageType.notePressure : MessageType.noteSlide;
  return noteIds.map((noteId) => [type, noteId, value, 0]);
}

function createPhraseEvents(
  input: AnatomyInput,
  { gesture, auditionSteps }: PhraseOptions,
  repeatIndex: number,
): ScriptEvent[] {
  const steps = auditionSteps ?? choosePhraseSteps(input.tuning);
  const holdSeconds = computeHoldSeconds(input.patch);
  const noteIds = steps.map((_, index) => repeatIndex * steps.length + index);
  const events = steps.flatMap((step, index) => [
    {
      timeSeconds: index * NOTE_SPACING_SECONDS,
      message: encodeNoteOn(
        noteIds[index],
        step,
        gesture === 'velocity' ? RISING_VELOCITIES[index] : DEFAULT_VELOCITY,
      ),
    },
    { timeSeconds: holdSeconds, message: encodeNoteOff(noteIds[index]) },
  ]);
  if (gesture && gesture !== 'velocity') {
    for (let index = 0; index < GESTURE_EVENT_COUNT; index++) {
      const fraction = index / GESTURE_EVENT_COUNT;
      const messages = encodeGesture(gesture, noteIds, Math.min(1, 1.5 * fraction));
      events.push(...messages.map((message) => ({ timeSeconds: fraction * holdSeconds, message })));
    }
  }
  const startSeconds = repeatIndex * computePhraseSeconds(input.patch);
  return events.map(({ timeSeconds, message }) => ({ timeSeconds: startSeconds + timeSeconds, message }));
}

export function encodeVariant(variant: Variant): Message {
  return encodeOverrides({ ...NO_OVERRIDES, ...variant });
}

/** Returns a script that loads the sound under `variant`, and plays the phrase `repeatCount` times. */
export function createPhraseScript(
  input: AnatomyInput,
  variant: Variant,
  options: PhraseOptions = {},
  repeatCount: number = 1,
): Script {
  const { patch, tuning, referencePitchHz, maxVoices } = input;
  return encodeScript([
    ...createSetupEvents(patch, computeTuningTable(tuning, referencePitchHz), {
      ...DEFAULT_ENGINE_SETTINGS,
      maxVoices,
    }),
    { timeSeconds: 0, message: encodeVariant(variant) },
    ...Array.from({ length: repeatCount }, (_, index) => createPhraseEvents(input, options, index)).flat(),
  ]);
}
