import { createTestRecording } from '@dev/testing/testTakes';

import { createNoteTracker } from './noteTracker';
import { createRollBars, ROLL_COLUMN_COUNT, ROLL_ROW_COUNT } from './pianoRoll';
import { createTakeName, describeTake, joinRecordingScript } from './take';
import { encodeNoteOn, encodeTuning } from '../engine/messages';
import { MessageType } from '../engine/protocol';
import { decodeScript } from '../engine/script';
import { getBuiltInTuning } from '../tuning/builtInTunings';
import { computeTuningTable } from '../tuning/pitch';

const C3_HZ = 440 * 2 ** (-21 / 12);

const getPeriodFractions = ({ summary }) => summary.bars.map(([, , , periodFraction]) => periodFraction);

test('a bar spans its note, with the lowest pitch in the first row and the highest in the last', () => {
  const { summary } = createTestRecording(
    [
      [0, 0, 1],
      [18, 2, 3],
    ],
    4,
  );
  expect(summary.bars).toEqual([
    [0, 0, ROLL_COLUMN_COUNT / 4, 0],
    [ROLL_ROW_COUNT - 1, ROLL_COLUMN_COUNT / 2, (3 * ROLL_COLUMN_COUNT) / 4, 0.5],
  ]);
});

test('a note that is still held reaches the end of the roll', () => {
  const note = { startSeconds: 0, endSeconds: Infinity, pitchCents: 0, periodFraction: 0 };
  const [[, , endColumn]] = createRollBars([note], 4);
  expect(endColumn).toBe(ROLL_COLUMN_COUNT);
});

test('a repeated note has its own bar', () => {
  expect(
    createTestRecording(
      [
        [0, 0, 1],
        [0, 1, 2],
      ],
      2,
    ).summary.bars,
  ).toHaveLength(2);
});

test('a note is colored by the tuning in which it was played', () => {
  const message = encodeTuning(computeTuningTable(getBuiltInTuning('24-edo'), 440));
  const recording = createTestRecording(
    [
      [6, 0, 1],
      [6, 2, 3],
    ],
    3,
    { events: [{ timeSeconds: 1.5, message }] },
  );
  expect(getPeriodFractions(recording)).toEqual([6 / 12, 6 / 24]);
});

test.each([
  ['an initial bend', [300, 0, 0, 0]],
  ['an absolute frequency', [0, 0, 0, C3_HZ * 2 ** 0.25]],
])('%s applies to the next note only', (_, payload) => {
  const events = [{ timeSeconds: 0, message: [MessageType.prepareNote, ...payload] }];
  expect(
    getPeriodFractions(
      createTestRecording(
        [
          [0, 0, 1],
          [0, 1, 2],
        ],
        2,
        { events },
      ),
    ),
  ).toEqual([0.25, 0]);
});

describe('a bent note', () => {
  const recordBend = (bendCents) =>
    createTestRecording([[0, 0, 4]], 4, {
      events: [{ timeSeconds: 1, message: [MessageType.noteBend, 0, bendCents, 0] }],
    });

  test('continues at its new pitch', () => {
    expect(recordBend(1800).summary.bars).toEqual([
      [0, 0, ROLL_COLUMN_COUNT / 4, 0],
      [ROLL_ROW_COUNT - 1, ROLL_COLUMN_COUNT / 4, ROLL_COLUMN_COUNT, 0.5],
    ]);
  });

  test('counts as one note', () => {
    expect(recordBend(1800).summary.noteCount).toBe(1);
  });

  test('stays one bar under a light vibrato', () => {
    expect(recordBend(20).summary.bars).toHaveLength(1);
  });
});

test('a glide within one column ends at its last pitch', () => {
  const events = [100, 200, 300].map((bendCents, index) => ({
    timeSeconds: 100 + index / 100,
    message: [MessageType.noteBend, 0, bendCents, 0],
  }));
  expect(getPeriodFractions(createTestRecording([[0, 0, 200]], 200, { events }))).toEqual([0, 0.25]);
});

test('a wide vibrato has at most one segment per column', () => {
  const tracker = createNoteTracker();
  tracker.addEvent({
    timeSeconds: 0,
    message: encodeTuning(computeTuningTable(getBuiltInTuning('12-tet'), 440)),
  });
  tracker.addEvent({ timeSeconds: 240, message: encodeNoteOn(0, 0, 1) });
  for (let index = 0; index < 1000; index++)
    tracker.addEvent({
      timeSeconds: 240 + index / 100,
      message: [MessageType.noteBend, 0, 100 * (index % 2), 0],
    });
  // After 240 s, a column spans at least 1 s.
  expect(tracker.segments.length).toBeLessThanOrEqual(10);
});

describe('a take of 20,000 notes', () => {
  const notes = Array.from({ length: 20000 }, (_, index) => [
    (index * 7) % 12,
    index * 0.03,
    index * 0.03 + 0.02,
  ]);
  const recording = createTestRecording(notes, 600);

  test('has at most one bar per cell', () => {
    expect(recording.summary.bars.length).toBeLessThanOrEqual(12 * ROLL_COLUMN_COUNT);
  });

  test('keeps every note in its script', () => {
    const noteOns = decodeScript(joinRecordingScript(recording)).filter(
      ({ message }) => message[0] === MessageType.noteOn,
    );
    expect(noteOns.map(({ message }) => message[2])).toEqual(notes.map(([step]) => step));
  });

  test('is described by its duration and note count', () => {
    expect(describeTake(recording)).toBe('10:00 · 20,000 notes');
  });
});

test.each([
  [[], 'Take 1'],
  [['Take 9', 'Intro', 'Take 2'], 'Take 10'],
  [['Take 5 (best)'], 'Take 1'],
])('after %j the next take is named %s', (existingNames, expectedName) => {
  expect(createTakeName(existingNames)).toBe(expectedName);
});
