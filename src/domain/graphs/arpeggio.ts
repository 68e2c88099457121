// The arpeggio of an example chord as a piano roll.
import { getRandomLevel } from './oscillator';
import { createLinePath, getBipolarY, getInset, type Picture } from './path';
import type { Size } from '../geometry';
import { ARP_MODE_OPTIONS } from '../patch/parameterOptions';
import type { ParameterValues } from '../patch/patch';

/** The notes of a triad, numbered upward, in the order in which the example plays them. */
const PLAYED_ORDER = [1, 0, 2];
/** Full swing delays every second step by this fraction of a step. */
const MAX_SWING_FRACTION = 0.5;
const MIN_STEP_WIDTH = 5;
const MAX_STEP_COUNT = 16;

export const ARPEGGIO_IDS = ['arpMode', 'arpOctaveCount', 'arpGate', 'arpSwing'] as const;
export type ArpeggioValues = Pick<ParameterValues, (typeof ARPEGGIO_IDS)[number]>;

/** Like the engine, never returns the note of the previous step. */
function getRandomNote(stepIndex: number, noteCount: number): number {
  if (stepIndex < 0) return 0;
  const distance = 1 + Math.floor(Math.abs(getRandomLevel(stepIndex)) * (noteCount - 1));
  return (getRandomNote(stepIndex - 1, noteCount) + distance) % noteCount;
}

/** Returns the note of step `stepIndex`, numbered upward through all octaves. */
export function getArpeggioNote({ arpMode, arpOctaveCount }: ArpeggioValues, stepIndex: number): number {
  const noteCount = PLAYED_ORDER.length * arpOctaveCount;
  const position = stepIndex % noteCount;
  switch (ARP_MODE_OPTIONS[arpMode].id) {
    case 'up':
      return position;
    case 'down':
      return noteCount - 1 - position;
    case 'upDown':
      return noteCount - 1 - Math.abs((stepIndex % (2 * noteCount - 2)) - (noteCount - 1));
    case 'asPlayed':
      return position - (position % PLAYED_ORDER.length) + PLAYED_ORDER[position % PLAYED_ORDER.length];
    case 'random':
      return getRandomNote(stepIndex, noteCount);
  }
}

/** A bar for each note, and a line that joins them as the reference. */
export function createArpeggioPicture(values: ArpeggioValues, size: Size): Picture {
  const inset = getInset(size);
  // An even count ends on the grid, whatever the swing.
  const stepCount = Math.min(MAX_STEP_COUNT, 2 * Math.floor((size.width / 2 - inset) / MIN_STEP_WIDTH));
  const highestNote = PLAYED_ORDER.length * values.arpOctaveCount - 1;
  const getOnsetX = (stepIndex: number): number =>
    inset +
    ((size.width - 2 * inset) * (stepIndex + (stepIndex % 2) * MAX_SWING_FRACTION * values.arpSwing)) /
      stepCount;
  const onsets = Array.from({ length: stepCount }, (_, stepIndex) => ({
    x: getOnsetX(stepIndex),
    y: getBipolarY(0.8 * ((2 * getArpeggioNote(values, stepIndex)) / highestNote - 1), size),
  }));
  const bars = onsets.map(({ x, y }, stepIndex) => [
    { x, y },
    { x: x + values.arpGate * (getOnsetX(stepIndex + 1) - x), y },
  ]);
  return {
    path: bars.map(createLinePath).join(''),
    referencePath: createLinePath(bars.flat()),
    strokeWidth: 4,
  };
}
