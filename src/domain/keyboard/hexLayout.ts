// Fits a hexagonal lattice into the keyboard, as one horizontal band or as a stack of bands.
import { computeScrollIndex, type Key, type KeyboardGeometry, type LayoutRequest } from './geometry';
import { createRange, findBest, listDivisors } from '../arrays';
import { createColumnLattice, createLetterLattice, listHexagonCorners, type HexLattice } from './hexLattice';
import { clamp } from '../math';

const MIN_KEY_WIDTH = 30;
const IDEAL_KEY_WIDTH = 50;
const MAX_ROW_COUNT = 16;
/** Hexagons stretch along one axis, by at most this factor, into space that would be left empty. */
const MAX_STRETCH = 1.3;

/** One band of a lattice, with its bounding box in key widths. */
interface Band {
  lattice: HexLattice;
  bandCount: number;
  left: number;
  top: number;
  width: number;
  height: number;
}

function measureBand(lattice: HexLattice, bandCount: number, octaveCount: number): Band {
  const corners = listHexagonCorners(lattice.rotationRadians);
  const halfWidth = Math.max(...corners.map(({ x }) => x));
  const halfHeight = Math.max(...corners.map(({ y }) => y));
  const xValues = lattice.centers.map(({ x }) => x);
  const yValues = lattice.centers.map(({ y }) => y);
  const left = Math.min(...xValues) - halfWidth;
  const top = Math.min(...yValues) - halfHeight;
  const right = Math.max(...xValues) + halfWidth + (octaveCount / bandCount - 1) * lattice.octaveWidth;
  return {
    lattice,
    bandCount,
    left,
    top,
    width: right - left,
    height: Math.max(...yValues) + halfHeight - top,
  };
}

function arrangeKeys(request: LayoutRequest, band: Band, regularKeyWidth: number): KeyboardGeometry {
  const { scale, octaveCount, width, height, scrollFraction } = request;
  const { lattice, bandCount } = band;
  const stretch = (fittingLength: number): number =>
    clamp(fittingLength, regularKeyWidth, regularKeyWidth * MAX_STRETCH);
  const bandHeight = height / bandCount;
  const keyWidth = stretch(width / band.width);
  const keyHeight = stretch(bandHeight / band.height);

  const tolerance = 1e-6;
  const overflow = band.width * keyWidth - width;
  const scrollPositionCount = overflow > tolerance ? Math.ceil(overflow / keyWidth) + 1 : 1;
  const scrollX =
    scrollPositionCount > 1
      ? (overflow * computeScrollIndex(scrollFraction, scrollPositionCount)) / (scrollPositionCount - 1)
      : overflow / 2;
  const bandMargin = (bandHeight - band.height * keyHeight) / 2;
  const octavesPerBand = octaveCount / bandCount;

  const keys = createRange(scale.stepCount * octaveCount).map((step): Key => {
    const octave = Math.floor(step / scale.stepCount);
    const center = lattice.centers[step % scale.stepCount];
    const bandY = height - (Math.floor(octave / octavesPerBand) + 1) * bandHeight + bandMargin;
    return {
      step,
      shape: 'hexagon',
      x: (center.x + (octave % octavesPerBand) * lattice.octaveWidth - band.left - 0.5) * keyWidth - scrollX,
      y: (center.y - band.top - 0.5) * keyHeight + bandY,
      width: keyWidth,
      height: keyHeight,
    };
  });

  return {
    layout: 'hex',
    keys: keys.filter(({ x }) => x >= -tolerance && x + keyWidth <= width + tolerance),
    hexagonRotationRadians: lattice.rotationRadians,
    glideAxis: {
      originX: 0,
      anchorSpacing: lattice.octaveWidth * keyWidth,
      anchorSteps: [0, scale.stepCount],
    },
    scrollPositionCount,
    keySizeRatio: regularKeyWidth / IDEAL_KEY_WIDTH,
  };
}

/** Shows every key if one of `lattices` allows it, and otherwise scrolls a single band. */
function fitLattices(request: LayoutRequest, lattices: readonly HexLattice[]): KeyboardGeometry | null {
  const { octaveCount, width, height } = request;
  const bands = lattices.flatMap((lattice) =>
    listDivisors(octaveCount).map((bandCount) => measureBand(lattice, bandCount, octaveCount)),
  );
  const computeKeyWidth = (band: Band): number =>
    Math.min(width / band.width, height / band.bandCount / band.height);
  const largestBand = findBest(bands, computeKeyWidth);
  if (computeKeyWidth(largestBand) >= MIN_KEY_WIDTH)
    return arrangeKeys(request, largestBand, computeKeyWidth(largestBand));

  const scrolledBands = bands.filter((band) => band.bandCount === 1 && height / band.height >= MIN_KEY_WIDTH);
  if (scrolledBands.length === 0) return null;
  const shortestBand = findBest(scrolledBands, (band) => -band.width);
  return arrangeKeys(request, shortestBand, Math.min(IDEAL_KEY_WIDTH, height / shortestBand.height));
}

/** Null if `request.height` is too low for one row of keys. */
export function createHexGeometry(request: LayoutRequest): KeyboardGeometry | null {
  const { scale } = request;
  const letterLattice = createLetterLattice(scale);
  const maxRowCount = Math.min(MAX_ROW_COUNT, Math.ceil(scale.stepCount / 2));
  return (
    (letterLattice && fitLattices(request, [letterLattice])) ??
    fitLattices(
      request,
      createRange(maxRowCount).map((index) => createColumnLattice(scale.stepCount, index + 1)),
    )
  );
}
