import { writeMidi } from 'midi-file';

import { MessageType } from '@/domain/engine/protocol';

import { MAX_MIDI_FILE_BYTE_COUNT, readMidiFileEvents } from './midiFile';

function createFile(tracks, header = {}) {
  return Uint8Array.from(
    writeMidi({ header: { format: 1, numTracks: tracks.length, ticksPerBeat: 480, ...header }, tracks }),
  );
}

const createNoteOn = (deltaTime, noteNumber = 60) => ({
  type: 'noteOn',
  deltaTime,
  channel: 0,
  noteNumber,
  velocity: 100,
});
const createTempo = (deltaTime, microsecondsPerBeat) => ({
  type: 'setTempo',
  deltaTime,
  microsecondsPerBeat,
});
const readTimes = (file) => readMidiFileEvents(file).map((event) => event.timeSeconds);

test('a file with no tempo plays at 120 BPM', () => {
  expect(readTimes(createFile([[createNoteOn(960)]]))).toEqual([expect.closeTo(1, 9)]);
});

test('a tempo change in one track applies to the other tracks from its tick', () => {
  const file = createFile([
    [createTempo(0, 1_000_000), createTempo(480, 250_000)],
    [createNoteOn(240), createNoteOn(720)],
  ]);
  expect(readTimes(file)).toEqual([expect.closeTo(0.5, 9), expect.closeTo(1.25, 9)]);
});

test('an SMPTE time division ignores the tempo', () => {
  const file = createFile([[createTempo(0, 1_000_000), createNoteOn(500)]], {
    ticksPerBeat: undefined,
    framesPerSecond: 25,
    ticksPerFrame: 40,
  });
  expect(readTimes(file)).toEqual([expect.closeTo(0.5, 9)]);
});

test('tracks are merged in time order', () => {
  const file = createFile([[createNoteOn(100, 61)], [createNoteOn(0, 60), createNoteOn(200, 62)]]);
  expect(readMidiFileEvents(file).map((event) => event.message[3])).toEqual([60, 61, 62]);
});

test.each([
  [{ type: 'noteOff', noteNumber: 60, velocity: 64 }, [0x82, 60, 64]],
  [{ type: 'noteOn', noteNumber: 60, velocity: 100 }, [0x92, 60, 100]],
  [{ type: 'noteAftertouch', noteNumber: 60, amount: 5 }, [0xa2, 60, 5]],
  [{ type: 'controller', controllerType: 64, value: 127 }, [0xb2, 64, 127]],
  [{ type: 'channelAftertouch', amount: 9 }, [0xd2, 9]],
  [{ type: 'pitchBend', value: 2049 }, [0xe2, 0x01, 0x50]],
])('%j becomes its MIDI 1.0 bytes', (event, expectedBytes) => {
  const [{ message }] = readMidiFileEvents(createFile([[{ ...event, deltaTime: 0, channel: 2 }]]));
  expect(message).toEqual([MessageType.midiBytes, 0, ...expectedBytes]);
});

const HEADER_BYTE_COUNT = 14;

test.each([
  ['an empty file', new Uint8Array(), /not a Standard MIDI File/],
  ['an oversized file', new Uint8Array(MAX_MIDI_FILE_BYTE_COUNT + 1), /byteCount=16777217/],
  ['format 2', createFile([[createNoteOn(0)]], { format: 2 }), /format=2/],
  [
    'a missing track',
    createFile([[createNoteOn(0)]]).slice(0, HEADER_BYTE_COUNT),
    /trackCount=0, expected 1/,
  ],
  ['a truncated event', createFile([[createNoteOn(7)]]).slice(0, -1), /invalid noteOn event at tick=7/],
  [
    'a wrong chunk type',
    createFile([[createNoteOn(0)]]).fill(0x58, HEADER_BYTE_COUNT, HEADER_BYTE_COUNT + 4),
    /malformed MIDI file: .*MTrk/,
  ],
])('%s is refused with its cause', (_name, file, expectedMessage) => {
  expect(() => readMidiFileEvents(file)).toThrow(expectedMessage);
});
