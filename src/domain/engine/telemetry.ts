// Layout of the Float32Array that the engine fills on request. It generates the engine's copy.
import { Limit } from './protocol';
import { PARAMETERS } from '../patch/parameters';
import { MODULATION_SOURCES } from '../patch/patch';

export const MAX_REPORTED_NOTE_COUNT = 32;

export const TELEMETRY_FIELD_LENGTHS = {
  /** Sounding notes × unison. */
  voiceCount: 1,
  /** Below the maxVoices setting while Live Safe reduces it. */
  voiceLimit: 1,
  /** The host's tempo if it supplies one, otherwise the tempoBpm parameter. */
  tempoBpm: 1,
  /** Duration of the current recording, or -1 while not recording. */
  recordingSeconds: 1,
  /** Position of take playback, or -1 while none is playing. */
  playbackSeconds: 1,
  /** Notes that are held by a finger, a MIDI key, the sustain pedal or Hold, oldest first. */
  heldNoteCount: 1,
  heldNoteSteps: MAX_REPORTED_NOTE_COUNT,
  heldNoteBendCents: MAX_REPORTED_NOTE_COUNT,
  /** Messages received from each MIDI source, modulo 65536. */
  midiMessageCounts: Limit.midiSourceCount,
  /** Phase in [0, 1) of each LFO of the newest note. */
  lfoPhases: 2,
  /** Value of each modulation source for the newest note. */
  sourceValues: MODULATION_SOURCES.length,
  /** Normalized value of each parameter after modulation, for the newest note. */
  modulatedValues: PARAMETERS.length,
  /** Recent mono output that starts at a rising zero crossing. */
  scope: 256,
} as const;

export type TelemetryField = keyof typeof TELEMETRY_FIELD_LENGTHS;

function computeLayout(): { offsets: Record<TelemetryField, number>; length: number } {
  const offsets: Record<string, number> = {};
  let length = 0;
  for (const [field, fieldLength] of Object.entries(TELEMETRY_FIELD_LENGTHS)) {
    offsets[field] = length;
    length += fieldLength;
  }
  return { offsets, length };
}

export const { offsets: TELEMETRY_OFFSETS, length: TELEMETRY_LENGTH } = computeLayout();

export function getTelemetryField(telemetry: Float32Array, field: TelemetryField): Float32Array {
  const offset = TELEMETRY_OFFSETS[field];
  return telemetry.subarray(offset, offset + TELEMETRY_FIELD_LENGTHS[field]);
}
