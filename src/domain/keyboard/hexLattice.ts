// A generalized Bosanquet lattice. Moving along one axis adds `largeStep` steps and along the other,
// 60 degrees clockwise, `smallStep`, so an interval has one shape everywhere. The lattice is rotated
// until the octave is horizontal. Lengths are in key widths.
import { createRange } from '../arrays';
import { computeLetterIntervals, type KeyboardScale } from './keyboardScale';
import type { Point } from '../geometry';
import { computeGreatestCommonDivisor } from '../math';

export interface HexLattice {
  /** Center of each step of the first octave. */
  centers: Point[];
  octaveWidth: number;
  rotationRadians: number;
}

/** largeCount × largeStep + smallCount × smallStep is one octave. The two steps are coprime. */
interface Generators {
  largeStep: number;
  smallStep: number;
  largeCount: number;
  smallCount: number;
}

const ROW_SPACING = Math.sqrt(3) / 2;

/** `spinePath` lists the lattice cells, as (large, small) counts, that the band of keys is centered on. */
function createLattice(generators: Generators, spinePath: [number, number][]): HexLattice {
  const { largeStep, smallStep, largeCount, smallCount } = generators;
  const stepCount = largeCount * largeStep + smallCount * smallStep;
  const octave = { x: largeCount + smallCount / 2, y: smallCount * ROW_SPACING };
  const octaveWidth = Math.hypot(octave.x, octave.y);

  // A cell's level is an integer proportional to its y. Cells of one step are stepCount levels apart.
  const computeLevel = (large: number, small: number): number => largeCount * small - smallCount * large;
  const spineLevels = spinePath.map(([large, small]) => computeLevel(large, small));
  const middleLevel = (Math.min(...spineLevels) + Math.max(...spineLevels)) / 2;

  const centers = createRange(stepCount).map((step) => {
    let small = createRange(largeStep).findIndex((count) => (step - count * smallStep) % largeStep === 0);
    let large = (step - small * smallStep) / largeStep;
    const shiftCount = Math.round((computeLevel(large, small) - middleLevel) / stepCount);
    large += shiftCount * smallStep;
    small -= shiftCount * largeStep;
    return {
      x: ((large + small / 2) * octave.x + small * ROW_SPACING * octave.y) / octaveWidth,
      y: (computeLevel(large, small) * ROW_SPACING) / octaveWidth,
    };
  });
  return { centers, octaveWidth, rotationRadians: -Math.atan2(octave.y, octave.x) };
}

/** The lattice in which the lettered keys are adjacent. Null unless they have two coprime intervals. */
export function createLetterLattice(scale: KeyboardScale): HexLattice | null {
  const intervals = computeLetterIntervals(scale);
  const [largeStep, smallStep, ...otherSteps] = [...new Set(intervals)].sort((left, right) => right - left);
  if (smallStep === undefined || otherSteps.length > 0) return null;
  if (computeGreatestCommonDivisor(largeStep, smallStep) !== 1) return null;

  const countLarge = (length: number): number =>
    intervals.slice(0, length).filter((interval) => interval === largeStep).length;
  const largeCount = countLarge(intervals.length);
  return createLattice(
    { largeStep, smallStep, largeCount, smallCount: intervals.length - largeCount },
    intervals.map((_, index) => [countLarge(index), index - countLarge(index)]),
  );
}

/** A lattice for any scale, in which columns of about `rowCount` keys ascend by single steps. */
export function createColumnLattice(stepCount: number, rowCount: number): HexLattice {
  const columnCount = Math.ceil(stepCount / rowCount);
  const smallCount = columnCount * rowCount - stepCount;
  return createLattice(
    { largeStep: rowCount, smallStep: rowCount - 1, largeCount: columnCount - smallCount, smallCount },
    [[0, 0]],
  );
}

/** Corners of a hexagon of width 1, around the origin. */
export function listHexagonCorners(rotationRadians: number): Point[] {
  return createRange(6).map((index) => {
    const angle = rotationRadians + ((index + 0.5) * Math.PI) / 3;
    return { x: Math.cos(angle) / Math.sqrt(3), y: Math.sin(angle) / Math.sqrt(3) };
  });
}
