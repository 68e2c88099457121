// The messages that control the engine. This file generates the engine's protocol header.
//
// A message is a list of float64 words: its type, then its payload. A command is a message with
// three payload words, which a worklet can send as plain numbers. Takes store messages, so the
// numbers below are permanent.

export const MessageType = {
  /** noteId, step, velocity in [0, 1]. */
  noteOn: 1,
  /** noteId. */
  noteOff: 2,
  /** noteId, cents added to the tuned pitch. */
  noteBend: 3,
  /** noteId, value in [0, 1]. */
  notePressure: 4,
  /** noteId, value in [0, 1]. */
  noteSlide: 5,
  /** Value in [0, 1]. */
  modWheel: 6,
  /** Parameter address, value in the parameter's unit. */
  setParameter: 7,
  /** SettingId, value. */
  setSetting: 8,
  /** Ends every note, latched ones included, and clears the effect tails. */
  stopAllSound: 9,
  /** MIDI source index. Releases that source's notes, sustained ones included. */
  releaseMidiSource: 10,
  /** 1 starts a recording, 0 stops it. A recorded script starts with the former and ends with the latter. */
  setRecording: 11,
  /** Releases every note, latched and sustained ones included. */
  releaseAllNotes: 12,
  /** Source index, MIDI 1.0 bytes. */
  midiBytes: 32,
  /** Source index, Universal MIDI Packet words. */
  midiWords: 33,
  /** Parameter count, (address, value) pairs, then routes as in setRoutes. Applied in one step. */
  setPatch: 34,
  /** For each route: source index, destination address, offset, amount. */
  setRoutes: 35,
  /** Root frequency in Hz, step count N, cents of degrees 1..N, step of each of the 128 MIDI keys (NaN if unmapped). */
  setTuning: 36,
  /**
   * Gain in dB, bit mask of muted route indices, 1 to round pitches to 12-TET, then (address, value)
   * pairs. Changes only what is heard: stored values, saved state and the host see none of it.
   */
  setOverrides: 37,
  /**
   * Scripts only. Initial bend in cents, pressure, slide, and absolute frequency in Hz (0 to follow the
   * tuning) of the next noteOn.
   */
  prepareNote: 38,
  /**
   * Scripts only. The arpeggiator's random state, 1 if it is running, its pattern index, its step index
   * and the beats until that step, then the sound generator's state as unsigned 32-bit words.
   */
  setFreeRunningState: 39,
} as const;

export const SettingId = {
  qualityMode: 1,
  maxVoices: 2,
  mpeEnabled: 3,
  bendRangeSemitones: 4,
  keyMapping: 5,
  hold: 6,
  /** While it is 1, a preset from the host's menu leaves the tuning unchanged. */
  keepTuning: 7,
} as const;

/** A setting's value is the index in its list. */
export const QUALITY_MODES = ['liveSafe', 'studio', 'offlineHQ'] as const;
export const KEY_MAPPINGS = ['stepPerKey', 'nearestPitch', 'channelPerPeriod'] as const;
export type QualityMode = (typeof QUALITY_MODES)[number];
export type KeyMapping = (typeof KEY_MAPPINGS)[number];

export const Limit = {
  maxVoiceCount: 16,
  maxStepCount: 256,
  midiKeyCount: 128,
  midiSourceCount: 16,
  maxBendRangeSemitones: 96,
  maxTakeSeconds: 600,
  maxTailSeconds: 10,
  exportSampleRateHz: 48000,
  /** TypeScript chooses note ids below this value; the engine's own notes use the ids from it upward. */
  firstEngineNoteId: 2 ** 24,
} as const;
