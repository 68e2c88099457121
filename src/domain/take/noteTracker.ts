import type { RollNote } from './pianoRoll';
import { MessageType } from '../engine/protocol';
import type { ScriptEvent } from '../engine/script';
import { convertRatioToCents } from '../tuning/cents';
import { computePeriodFraction, computeStepCents, type Scale } from '../tuning/scale';

export interface NoteTracker {
  /** In order of their start, each at the pitch that it started with. */
  notes: readonly RollNote[];
  addEvent: (event: ScriptEvent) => void;
}

const UNPREPARED_NOTE = { bendCents: 0, frequencyHz: 0 };

/** Collects the notes of a recorded script, in which a tuning precedes the first note. */
export function createNoteTracker(): NoteTracker {
  const notes: RollNote[] = [];
  const heldNoteById = new Map<number, RollNote>();
  let rootFrequencyHz = 1;
  let scale: Scale = { degreeCents: [] };
  let preparedNote = UNPREPARED_NOTE;

  function startNote(startSeconds: number, noteId: number, step: number): void {
    const { bendCents, frequencyHz } = preparedNote;
    preparedNote = UNPREPARED_NOTE;
    const unbentCents =
      frequencyHz > 0 ? convertRatioToCents(frequencyHz / rootFrequencyHz) : computeStepCents(scale, step);
    const note = {
      startSeconds,
      endSeconds: Infinity,
      pitchCents: convertRatioToCents(rootFrequencyHz) + unbentCents + bendCents,
      periodFraction: computePeriodFraction(scale, unbentCents + bendCents),
    };
    notes.push(note);
    heldNoteById.set(noteId, note);
  }

  function endNote(endSeconds: number, noteId: number): void {
    const note = heldNoteById.get(noteId);
    if (note !== undefined) note.endSeconds = endSeconds;
    heldNoteById.delete(noteId);
  }

  function addEvent({ timeSeconds, message }: ScriptEvent): void {
    switch (message[0]) {
      case MessageType.setTuning: {
        const [, rootHz, stepCount, ...words] = message;
        rootFrequencyHz = rootHz;
        scale = { degreeCents: words.slice(0, stepCount) };
        break;
      }
      case MessageType.prepareNote: {
        const [, bendCents, , , frequencyHz] = message;
        preparedNote = { bendCents, frequencyHz };
        break;
      }
      case MessageType.noteOn: {
        const [, noteId, step] = message;
        startNote(timeSeconds, noteId, step);
        break;
      }
      case MessageType.noteOff:
        endNote(timeSeconds, message[1]);
        break;
    }
  }

  return { notes, addEvent };
}
