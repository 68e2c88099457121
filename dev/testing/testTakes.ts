import { encodeNoteOff, encodeNoteOn, encodeRecording } from '@/domain/engine/messages';
import { createSetupEvents, DEFAULT_VELOCITY, type ScriptEvent } from '@/domain/engine/script';
import { createPatch } from '@/domain/patch/patch';
import type { Recording } from '@/domain/take/take';
import { createTakeDraft } from '@/domain/take/takeDraft';
import { DEFAULT_TUNING } from '@/domain/tuning/builtInTunings';
import { computeTuningTable, DEFAULT_REFERENCE_PITCH_HZ } from '@/domain/tuning/pitch';
import type { Tuning } from '@/domain/tuning/tuning';

export type TestNote = [step: number, startSeconds: number, endSeconds: number];

interface TestRecordingOptions {
  id?: string;
  createdAt?: number;
  soundName?: string;
  tuning?: Tuning;
  /** Further events. Note ids are indices into `notes`. */
  events?: readonly ScriptEvent[];
}

/** A take of `notes`, of which there must be at least one, on the init patch. */
export function createTestRecording(
  notes: readonly TestNote[],
  durationSeconds: number,
  {
    id = 'take',
    createdAt = 0,
    soundName = 'New sound',
    tuning = DEFAULT_TUNING,
    events = [],
  }: TestRecordingOptions = {},
): Recording {
  const draft = createTakeDraft(id, createdAt, () => ({ soundName, tuningName: tuning.name }));
  const allEvents = [
    { timeSeconds: 0, message: encodeRecording(true) },
    ...createSetupEvents(createPatch(), computeTuningTable(tuning, DEFAULT_REFERENCE_PITCH_HZ)),
    ...events,
    ...notes.flatMap(([step, startSeconds, endSeconds], noteId) => [
      { timeSeconds: startSeconds, message: encodeNoteOn(noteId, step, DEFAULT_VELOCITY) },
      { timeSeconds: endSeconds, message: encodeNoteOff(noteId) },
    ]),
  ];
  allEvents.sort((first, second) => first.timeSeconds - second.timeSeconds).forEach(draft.addEvent);
  return draft.createRecording(durationSeconds)!;
}
