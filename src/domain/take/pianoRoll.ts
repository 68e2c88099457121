// A piano roll is a grid of fixed size, so its size is bounded however many notes a take has.
// Stored takes depend on the grid's dimensions.

export const ROLL_COLUMN_COUNT = 240;
export const ROLL_ROW_COUNT = 32;
/** A narrower pitch range is centered, so that a small interval does not span the whole height. */
const MIN_RANGE_CENTS = 1200;
/** Bounds the number of colors, each of which is drawn as one path. */
const FRACTION_DIGIT_COUNT = 2;

/** A note, or the part of a bent note that stays near one pitch. */
export interface NoteSegment {
  startSeconds: number;
  /** Infinity while the note is held. */
  endSeconds: number;
  /** Above any origin that is common to all notes. */
  pitchCents: number;
  /** Position of the pitch in its tuning's period, in [0, 1). It determines the color. */
  periodFraction: number;
}

/** Row 0 is the lowest pitch; `endColumn` is exclusive. */
export type RollBar = [row: number, startColumn: number, endColumn: number, periodFraction: number];

/** `segments` must be in order of their start. Those that share a cell merge into the earlier one's bar. */
export function createRollBars(segments: readonly NoteSegment[], durationSeconds: number): RollBar[] {
  const minCents = segments.reduce((min, { pitchCents }) => Math.min(min, pitchCents), Infinity);
  const maxCents = segments.reduce((max, { pitchCents }) => Math.max(max, pitchCents), -Infinity);
  const rangeCents = Math.max(maxCents - minCents, MIN_RANGE_CENTS);
  const bottomCents = (minCents + maxCents - rangeCents) / 2;
  const computeColumn = (seconds: number): number =>
    durationSeconds > 0 ? Math.round(Math.min(seconds / durationSeconds, 1) * ROLL_COLUMN_COUNT) : 0;

  const bars: RollBar[] = [];
  const lastBarByRow = new Map<number, RollBar>();
  for (const { startSeconds, endSeconds, pitchCents, periodFraction } of segments) {
    const row = Math.round(((pitchCents - bottomCents) / rangeCents) * (ROLL_ROW_COUNT - 1));
    const startColumn = Math.min(computeColumn(startSeconds), ROLL_COLUMN_COUNT - 1);
    const endColumn = Math.max(computeColumn(endSeconds), startColumn + 1);
    const lastBar = lastBarByRow.get(row);
    if (lastBar !== undefined && startColumn < lastBar[2]) {
      lastBar[2] = Math.max(lastBar[2], endColumn);
    } else {
      const bar: RollBar = [
        row,
        startColumn,
        endColumn,
        Number(periodFraction.toFixed(FRACTION_DIGIT_COUNT)),
      ];
      bars.push(bar);
      lastBarByRow.set(row, bar);
    }
  }
  return bars;
}
