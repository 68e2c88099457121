// Converts a Standard MIDI File to the script events that feed it to the engine's MIDI input.
import { parseMidi, type MidiData, type MidiEvent, type MidiHeader } from 'midi-file';

import { encodeMidiBytes } from '@/domain/engine/messages';
import type { ScriptEvent } from '@/domain/engine/script';

export const MAX_MIDI_FILE_BYTE_COUNT = 16 * 1024 * 1024;

const SOURCE_INDEX = 0;
const DEFAULT_MICROSECONDS_PER_BEAT = 500_000;
const BEND_CENTER = 0x2000;
const MAX_DATA_BYTE = 0x7f;
/** The SMPTE rate that a file states as 29. */
const DROP_FRAME_RATE = 30_000 / 1001;

function parseMidiFile(bytes: Uint8Array): MidiData {
  if (bytes.length > MAX_MIDI_FILE_BYTE_COUNT) {
    throw new RangeError(`MIDI file has byteCount=${bytes.length}, above ${MAX_MIDI_FILE_BYTE_COUNT}`);
  }
  if (String.fromCharCode(...bytes.subarray(0, 4)) !== 'MThd') {
    throw new Error('not a Standard MIDI File: it does not start with "MThd"');
  }
  try {
    return parseMidi(bytes);
  } catch (cause) {
    // midi-file throws strings.
    throw new Error(`malformed MIDI file: ${String(cause)}`, { cause });
  }
}

function validateMidiData({ header, tracks }: MidiData): void {
  if (header.format > 1) throw new Error(`MIDI file has format=${header.format}; expected 0 or 1`);
  if (!(header.ticksPerBeat ?? header.ticksPerFrame)) throw new Error('MIDI file has no time division');
  if (tracks.length < header.numTracks) {
    throw new Error(`MIDI file is truncated: trackCount=${tracks.length}, expected ${header.numTracks}`);
  }
}

function computeSecondsPerTick(header: MidiHeader, microsecondsPerBeat: number): number {
  const { ticksPerBeat, framesPerSecond = 0, ticksPerFrame = 0 } = header;
  if (ticksPerBeat) return microsecondsPerBeat / 1e6 / ticksPerBeat;
  return 1 / ((framesPerSecond === 29 ? DROP_FRAME_RATE : framesPerSecond) * ticksPerFrame);
}

/** Simultaneous events keep the order of their tracks. */
function mergeTracks(tracks: MidiEvent[][]): { tick: number; event: MidiEvent }[] {
  return tracks
    .flatMap((track) => {
      let tick = 0;
      return track.map((event) => ({ tick: (tick += event.deltaTime), event }));
    })
    .sort((first, second) => first.tick - second.tick);
}

/** Returns null for an event that the engine has no use for. */
function encodeChannelEvent(event: MidiEvent): number[] | null {
  switch (event.type) {
    case 'noteOff':
      return [0x80 | event.channel, event.noteNumber, event.velocity];
    case 'noteOn':
      return [0x90 | event.channel, event.noteNumber, event.velocity];
    case 'noteAftertouch':
      return [0xa0 | event.channel, event.noteNumber, event.amount];
    case 'controller':
      return [0xb0 | event.channel, event.controllerType, event.value];
    case 'channelAftertouch':
      return [0xd0 | event.channel, event.amount];
    case 'pitchBend': {
      const value = event.value + BEND_CENTER;
      return [0xe0 | event.channel, value & MAX_DATA_BYTE, value >> 7];
    }
    default:
      return null;
  }
}

/** Returns the channel messages of a format 0 or 1 file in time order. Throws if the file is invalid. */
export function readMidiFileEvents(bytes: Uint8Array): ScriptEvent[] {
  const data = parseMidiFile(bytes);
  validateMidiData(data);

  const events: ScriptEvent[] = [];
  let tempo = { tick: 0, timeSeconds: 0, microsecondsPerBeat: DEFAULT_MICROSECONDS_PER_BEAT };
  for (const { tick, event } of mergeTracks(data.tracks)) {
    const timeSeconds =
      tempo.timeSeconds + (tick - tempo.tick) * computeSecondsPerTick(data.header, tempo.microsecondsPerBeat);
    if (event.type === 'setTempo')
      tempo = { tick, timeSeconds, microsecondsPerBeat: event.microsecondsPerBeat };
    const midiBytes = encodeChannelEvent(event);
    if (!midiBytes) continue;
    // midi-file reads past the end of a truncated track as undefined.
    if (!(timeSeconds >= 0 && midiBytes.slice(1).every((byte) => byte <= MAX_DATA_BYTE))) {
      throw new Error(`malformed MIDI file: invalid ${event.type} event at tick=${tick}`);
    }
    events.push({ timeSeconds, message: encodeMidiBytes(SOURCE_INDEX, midiBytes) });
  }
  return events;
}
