import type { RollBar } from './pianoRoll';
import { joinScripts, type Script } from '../engine/script';
import { findNameError } from '../name';
import { MAX_NAME_LENGTH } from '../presets/preset';

/** What a list shows of a take, so that it never reads a script. It is stored as JSON. */
export interface TakeSummary {
  /** The sound and the tuning of the first note. */
  soundName: string;
  tuningName: string;
  noteCount: number;
  bars: RollBar[];
}

export interface Take {
  id: string;
  name: string;
  /** Milliseconds since the Unix epoch. */
  createdAt: number;
  durationSeconds: number;
  summary: TakeSummary;
}

/** A take with its script. It gets its name when it is first stored. */
export interface Recording extends Omit<Take, 'name'> {
  /** The start of the script. A later recording of the same take only appends to this list. */
  scriptBatches: readonly Script[];
  /** The events after the last batch. */
  scriptEnd: Script;
}

export function joinRecordingScript({ scriptBatches, scriptEnd }: Recording): Script {
  return joinScripts([...scriptBatches, scriptEnd]);
}

/** Returns "Take N", with N above the number of every such name in `existingNames`. */
export function createTakeName(existingNames: readonly string[]): string {
  const numbers = existingNames.map((name) => Number(/^Take (\d{1,9})$/.exec(name)?.[1] ?? 0));
  return `Take ${Math.max(0, ...numbers) + 1}`;
}

/** Returns the user's explanation of why a normalized name is invalid, or null. */
export function getTakeNameError(name: string): string | null {
  return findNameError(name, 'take', MAX_NAME_LENGTH);
}

/** Whole minutes and seconds: `0:42`, `10:00`. */
export function formatClockTime(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(Math.floor(seconds % 60)).padStart(2, '0')}`;
}

/** `0:42 · 86 notes`. The duration is rounded up, as the export's default length is. */
export function describeTake({ durationSeconds, summary: { noteCount } }: Take): string {
  const notes = noteCount === 1 ? '1 note' : `${noteCount.toLocaleString('en-US')} notes`;
  return `${formatClockTime(Math.ceil(durationSeconds))} · ${notes}`;
}
