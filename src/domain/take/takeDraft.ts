import { createNoteTracker } from './noteTracker';
import { createRollBars } from './pianoRoll';
import type { Recording, TakeSummary } from './take';
import { encodeRecording } from '../engine/messages';
import { encodeScript, type Script, type ScriptEvent } from '../engine/script';

/** Events are packed in batches, because a long MPE take has several hundred thousand. */
const BATCH_EVENT_COUNT = 1024;

export type SoundNames = Pick<TakeSummary, 'soundName' | 'tuningName'>;

/** A take that is being recorded. */
export interface TakeDraft {
  /** Takes every event but the final setRecording(0). */
  addEvent: (event: ScriptEvent) => void;
  /** Returns the take so far, ended at `endSeconds` or at its last event if that is later. Null without notes. */
  createRecording: (endSeconds: number) => Recording | null;
}

/** `getSoundNames` is called at the first note. */
export function createTakeDraft(id: string, createdAt: number, getSoundNames: () => SoundNames): TakeDraft {
  const noteTracker = createNoteTracker();
  const batches: Script[] = [];
  const unpackedEvents: ScriptEvent[] = [];
  let lastEventSeconds = 0;
  let soundNames: SoundNames | null = null;

  function addEvent(event: ScriptEvent): void {
    lastEventSeconds = event.timeSeconds;
    noteTracker.addEvent(event);
    if (noteTracker.getNoteCount() > 0) soundNames ??= getSoundNames();
    unpackedEvents.push(event);
    if (unpackedEvents.length === BATCH_EVENT_COUNT) batches.push(encodeScript(unpackedEvents.splice(0)));
  }

  function createRecording(endSeconds: number): Recording | null {
    if (soundNames === null) return null;
    const durationSeconds = Math.max(endSeconds, lastEventSeconds);
    const endEvent = { timeSeconds: durationSeconds, message: encodeRecording(false) };
    return {
      id,
      createdAt,
      durationSeconds,
      summary: {
        ...soundNames,
        noteCount: noteTracker.getNoteCount(),
        bars: createRollBars(noteTracker.segments, durationSeconds),
      },
      scriptBatches: [...batches],
      scriptEnd: encodeScript([...unpackedEvents, endEvent]),
    };
  }

  return { addEvent, createRecording };
}
