// Seven long keys per octave. The steps between two of them are raised keys, stacked in ascending order.
import { computeScrollIndex, type Key, type KeyboardGeometry, type LayoutRequest } from './geometry';
import { createRange, findBest, listDivisors } from '../arrays';
import { computeLetterIntervals, type KeyboardScale } from './keyboardScale';

const NATURAL_COUNT = 7;
const MIN_NATURAL_WIDTH = 34;
const SCROLLED_NATURAL_WIDTH = 40;
const IDEAL_NATURAL_WIDTH = 48;
const IDEAL_ROW_HEIGHT = 140;
const IDEAL_TARGET_HEIGHT = 44;
/** Lower split keys are used only where even a single row has no more room. */
const MIN_RAISED_HEIGHT = 28;
const MIN_SINGLE_ROW_RAISED_HEIGHT = 23;
const MAX_SPLIT_COUNT = 5;

/** Raised keys, as fractions of a long key's width and height. */
const WHOLE_RAISED_SIZE = { width: 0.72, height: 0.6 };
const SPLIT_RAISED_SIZE = { width: 0.84, height: 0.67 };
/** Split keys that are lower than IDEAL_TARGET_HEIGHT grow into the long key, up to this fraction. */
const MAX_SPLIT_HEIGHT = 0.76;
const ROW_END_RAISED_WIDTH = 0.56;

/** The raised key above each natural of a meantone keyboard, whose most used triads are in tune. */
const REDUCED_RAISED_LABELS = ['C♯', 'E♭', null, 'F♯', 'G♯', 'B♭', null];

/** For each natural, the steps of the raised keys above it. */
type Gaps = number[][];

function listGaps(scale: KeyboardScale): Gaps {
  return computeLetterIntervals(scale).map((interval, index) =>
    createRange(interval - 1).map((offset) => scale.letterSteps[index] + offset + 1),
  );
}

/** Keeps one key in each whole tone, which gives the twelve familiar keys. */
function reduceGaps(gaps: Gaps, scale: KeyboardScale): Gaps {
  return gaps.map((steps, index) => {
    const label = REDUCED_RAISED_LABELS[index];
    if (label === null || steps.length === 0) return [];
    return [steps.find((step) => scale.labels[step] === label) ?? steps[Math.floor(steps.length / 2)]];
  });
}

function countSplits(gaps: Gaps): number {
  return Math.max(1, ...gaps.map((steps) => steps.length));
}

/** The height of one raised key in a row of `rowHeight`. */
function computeRaisedHeight(gaps: Gaps, rowHeight: number): number {
  const splitCount = countSplits(gaps);
  if (splitCount === 1) return rowHeight * WHOLE_RAISED_SIZE.height;
  const maxStackHeight = Math.min(rowHeight * MAX_SPLIT_HEIGHT, rowHeight - IDEAL_TARGET_HEIGHT);
  const grownHeight = Math.min(IDEAL_TARGET_HEIGHT, maxStackHeight / splitCount);
  return Math.max(grownHeight, (rowHeight * SPLIT_RAISED_SIZE.height) / splitCount);
}

export function supportsPianoLayout(scale: KeyboardScale): boolean {
  return scale.hasSevenNaturals && countSplits(listGaps(scale)) <= MAX_SPLIT_COUNT;
}

function arrangeKeys(request: LayoutRequest, gaps: Gaps): KeyboardGeometry {
  const { scale, octaveCount, width, height, scrollFraction } = request;
  const computeKeySizeRatio = (rowCount: number): number =>
    Math.min(
      (width * rowCount) / (octaveCount * NATURAL_COUNT * IDEAL_NATURAL_WIDTH),
      height / rowCount / IDEAL_ROW_HEIGHT,
    );
  const rowCounts = listDivisors(octaveCount).filter(
    (count) => count === 1 || computeRaisedHeight(gaps, height / count) >= MIN_RAISED_HEIGHT,
  );
  const rowCount = findBest(rowCounts, computeKeySizeRatio);
  const rowHeight = height / rowCount;

  const naturalsPerRow = (octaveCount * NATURAL_COUNT) / rowCount;
  const visibleCount =
    width / naturalsPerRow >= MIN_NATURAL_WIDTH
      ? naturalsPerRow
      : Math.max(1, Math.floor(width / SCROLLED_NATURAL_WIDTH));
  const scrollPositionCount = naturalsPerRow - visibleCount + 1;
  const firstNatural = computeScrollIndex(scrollFraction, scrollPositionCount);
  const naturalWidth = width / visibleCount;

  const raisedSize = countSplits(gaps) > 1 ? SPLIT_RAISED_SIZE : WHOLE_RAISED_SIZE;
  const raisedHeight = computeRaisedHeight(gaps, rowHeight);
  const longKeys: Key[] = [];
  const raisedKeys: Key[] = [];
  for (const row of createRange(rowCount)) {
    const y = height - (row + 1) * rowHeight;
    for (const column of createRange(visibleCount)) {
      const natural = row * naturalsPerRow + firstNatural + column;
      const octaveStep = Math.floor(natural / NATURAL_COUNT) * scale.stepCount;
      const step = octaveStep + scale.letterSteps[natural % NATURAL_COUNT];
      const x = column * naturalWidth;
      longKeys.push({ step, shape: 'long', x, y, width: naturalWidth, height: rowHeight });

      const isRowEnd = column === visibleCount - 1;
      const raisedWidth = naturalWidth * (isRowEnd ? ROW_END_RAISED_WIDTH : raisedSize.width);
      const gap = gaps[natural % NATURAL_COUNT];
      raisedKeys.push(
        ...gap.map((degree, index): Key => ({
          step: octaveStep + degree,
          shape: 'raised',
          x: x + naturalWidth - (isRowEnd ? raisedWidth : raisedWidth / 2),
          y: y + (gap.length - 1 - index) * raisedHeight,
          width: raisedWidth,
          height: raisedHeight,
        })),
      );
    }
  }

  return {
    layout: 'piano',
    keys: [...longKeys, ...raisedKeys],
    hexagonRotationRadians: 0,
    glideAxis: {
      originX: (0.5 - firstNatural) * naturalWidth,
      anchorSpacing: naturalWidth,
      anchorSteps: [...scale.letterSteps, scale.stepCount],
    },
    scrollPositionCount,
    keySizeRatio: computeKeySizeRatio(rowCount),
  };
}

/** Null if the scale has no piano layout, or if `request.height` is too low for its raised keys. */
export function createPianoGeometry(request: LayoutRequest): KeyboardGeometry | null {
  if (!supportsPianoLayout(request.scale)) return null;
  const gaps = listGaps(request.scale);
  const hasRoom = computeRaisedHeight(gaps, request.height) >= MIN_SINGLE_ROW_RAISED_HEIGHT;
  return hasRoom ? arrangeKeys(request, gaps) : null;
}

/** A piano of at most twelve keys per octave, for a height at which the split keys do not fit. */
export function createReducedPianoGeometry(request: LayoutRequest): KeyboardGeometry | null {
  if (!supportsPianoLayout(request.scale) || request.height < IDEAL_TARGET_HEIGHT) return null;
  return arrangeKeys(request, reduceGaps(listGaps(request.scale), request.scale));
}
