// A script is a time-ordered list of messages: the format of takes and of every offline render.
// Each event is stored as float64 words: time in seconds, message length, message.
import {
  DEFAULT_ENGINE_SETTINGS,
  encodeNoteOff,
  encodeNoteOn,
  encodePatch,
  encodeSettings,
  encodeTuning,
  type EngineSettings,
  type Message,
  type TuningTable,
} from './messages';
import type { Patch } from '../patch/patch';

export interface ScriptEvent {
  timeSeconds: number;
  message: Message;
}

export type Script = Float64Array;

const EVENT_HEADER_LENGTH = 2;

export const DEFAULT_VELOCITY = 100 / 127;

/** Sorts `events` by time; simultaneous events keep their order. */
export function encodeScript(events: readonly ScriptEvent[]): Script {
  const sortedEvents = [...events].sort((first, second) => first.timeSeconds - second.timeSeconds);
  return Float64Array.from(
    sortedEvents.flatMap(({ timeSeconds, message }) => [timeSeconds, message.length, ...message]),
  );
}

export function decodeScript(script: Script): ScriptEvent[] {
  const events: ScriptEvent[] = [];
  let offset = 0;
  while (offset < script.length) {
    const start = offset + EVENT_HEADER_LENGTH;
    const end = start + script[offset + 1];
    if (!(end > start && end <= script.length)) {
      throw new RangeError(`event at offset=${offset} has invalid length=${script[offset + 1]}`);
    }
    events.push({ timeSeconds: script[offset], message: Array.from(script.subarray(start, end)) });
    offset = end;
  }
  return events;
}

export function joinScripts(scripts: readonly Script[]): Script {
  const joinedScript = new Float64Array(scripts.reduce((sum, { length }) => sum + length, 0));
  let offset = 0;
  for (const script of scripts) {
    joinedScript.set(script, offset);
    offset += script.length;
  }
  return joinedScript;
}

/** Returns the events at time 0 that load a sound. */
export function createSetupEvents(
  patch: Patch,
  tuningTable: TuningTable,
  settings: EngineSettings = DEFAULT_ENGINE_SETTINGS,
): ScriptEvent[] {
  const messages = [...encodeSettings(settings), encodeTuning(tuningTable), encodePatch(patch)];
  return messages.map((message) => ({ timeSeconds: 0, message }));
}

/** Returns the events that start `steps` together at time 0 and release them after `lengthSeconds`. */
export function createChordEvents(
  steps: readonly number[],
  lengthSeconds: number,
  velocity: number = DEFAULT_VELOCITY,
): ScriptEvent[] {
  return steps.flatMap((step, noteId) => [
    { timeSeconds: 0, message: encodeNoteOn(noteId, step, velocity) },
    { timeSeconds: lengthSeconds, message: encodeNoteOff(noteId) },
  ]);
}
