import { ROLL_COLUMN_COUNT, type NoteSegment } from './pianoRoll';
import { MessageType } from '../engine/protocol';
import type { ScriptEvent } from '../engine/script';
import { convertRatioToCents } from '../tuning/cents';
import { computePeriodFraction, computeStepCents, type Scale } from '../tuning/scale';

export interface NoteTracker {
  /** In order of their start. */
  segments: readonly NoteSegment[];
  getNoteCount: () => number;
  addEvent: (event: ScriptEvent) => void;
}

interface HeldNote {
  /** Above the tuning's root. */
  unbentCents: number;
  /** The bend that `segment` shows. */
  bendCents: number;
  segment: NoteSegment;
}

/** A smaller change of bend starts no segment, so that a light vibrato is drawn as one bar. */
const MIN_SEGMENT_BEND_CENTS = 30;
const UNPREPARED_NOTE = { bendCents: 0, frequencyHz: 0 };

/** Collects the notes of a recorded script, in which a tuning precedes the first note. */
export function createNoteTracker(): NoteTracker {
  const segments: NoteSegment[] = [];
  const heldNoteById = new Map<number, HeldNote>();
  let noteCount = 0;
  let rootFrequencyHz = 1;
  let scale: Scale = { degreeCents: [] };
  let preparedNote = UNPREPARED_NOTE;

  function endNote(endSeconds: number, noteId: number): void {
    const note = heldNoteById.get(noteId);
    if (note !== undefined) note.segment.endSeconds = endSeconds;
    heldNoteById.delete(noteId);
  }

  function computePitch(cents: number): Pick<NoteSegment, 'pitchCents' | 'periodFraction'> {
    return {
      pitchCents: convertRatioToCents(rootFrequencyHz) + cents,
      periodFraction: computePeriodFraction(scale, cents),
    };
  }

  function startSegment(startSeconds: number, noteId: number, unbentCents: number, bendCents: number): void {
    endNote(startSeconds, noteId);
    const segment = { startSeconds, endSeconds: Infinity, ...computePitch(unbentCents + bendCents) };
    segments.push(segment);
    heldNoteById.set(noteId, { unbentCents, bendCents, segment });
  }

  function startNote(startSeconds: number, noteId: number, step: number): void {
    const { bendCents, frequencyHz } = preparedNote;
    preparedNote = UNPREPARED_NOTE;
    const unbentCents =
      frequencyHz > 0 ? convertRatioToCents(frequencyHz / rootFrequencyHz) : computeStepCents(scale, step);
    noteCount++;
    startSegment(startSeconds, noteId, unbentCents, bendCents);
  }

  function bendNote(timeSeconds: number, noteId: number, bendCents: number): void {
    const note = heldNoteById.get(noteId);
    if (note === undefined || Math.abs(bendCents - note.bendCents) < MIN_SEGMENT_BEND_CENTS) return;
    if (timeSeconds - note.segment.startSeconds >= timeSeconds / ROLL_COLUMN_COUNT) {
      return startSegment(timeSeconds, noteId, note.unbentCents, bendCents);
    }
    // A segment narrower than a column takes the new pitch, which bounds the segment count under vibrato.
    Object.assign(note.segment, computePitch(note.unbentCents + bendCents));
    note.bendCents = bendCents;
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
      case MessageType.noteOn:
        startNote(timeSeconds, message[1], message[2]);
        break;
      case MessageType.noteBend:
        bendNote(timeSeconds, message[1], message[2]);
        break;
      case MessageType.noteOff:
        endNote(timeSeconds, message[1]);
        break;
    }
  }

  return { segments, getNoteCount: () => noteCount, addEvent };
}
