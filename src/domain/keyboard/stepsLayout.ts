// Rows of equal keys that ascend left to right, then bottom to top.
import { computeScrollIndex, type Key, type KeyboardGeometry, type LayoutRequest } from './geometry';
import { createRange, findBest, listDivisors } from '../arrays';
import type { Size } from '../geometry';

const MIN_KEY_SIZE: Size = { width: 30, height: 36 };
const SCROLLED_KEY_SIZE: Size = { width: 42, height: 42 };
const IDEAL_KEY_SIZE: Size = { width: 48, height: 72 };

/** A group is one octave in several rows, or one row of whole octaves, so a degree keeps its column. */
interface Grid {
  columnCount: number;
  rowsPerGroup: number;
  groupCount: number;
}

function computeKeySize({ columnCount, rowsPerGroup, groupCount }: Grid, { width, height }: Size): Size {
  return { width: width / columnCount, height: height / (rowsPerGroup * groupCount) };
}

function computeSizeRatio(size: Size, referenceSize: Size): number {
  return Math.min(size.width / referenceSize.width, size.height / referenceSize.height);
}

function listFittingGrids(request: LayoutRequest): Grid[] {
  const { scale, octaveCount, height } = request;
  const maxRowCount = Math.floor(height / MIN_KEY_SIZE.height);
  return listDivisors(octaveCount)
    .reverse()
    .flatMap((groupCount) =>
      createRange(Math.floor(maxRowCount / groupCount)).map((rowIndex) => {
        const stepsPerGroup = (scale.stepCount * octaveCount) / groupCount;
        const columnCount = Math.ceil(stepsPerGroup / (rowIndex + 1));
        return { columnCount, rowsPerGroup: Math.ceil(stepsPerGroup / columnCount), groupCount };
      }),
    )
    .filter((grid) => grid.groupCount === octaveCount || grid.rowsPerGroup === 1)
    .filter((grid) => computeSizeRatio(computeKeySize(grid, request), MIN_KEY_SIZE) >= 1);
}

function arrangeKeys(grid: Grid, size: Size, firstStep: number, visibleCount: number): Key[] {
  const { width, height } = computeKeySize(grid, size);
  const stepsPerGroup = visibleCount / grid.groupCount;
  return createRange(visibleCount).map((index) => {
    const indexInGroup = index % stepsPerGroup;
    const row =
      Math.floor(index / stepsPerGroup) * grid.rowsPerGroup + Math.floor(indexInGroup / grid.columnCount);
    const x = (indexInGroup % grid.columnCount) * width;
    return { step: firstStep + index, shape: 'long', x, y: size.height - (row + 1) * height, width, height };
  });
}

function createGeometry(keys: Key[], scrollPositionCount: number): KeyboardGeometry {
  return {
    layout: 'steps',
    keys,
    hexagonRotationRadians: 0,
    glideAxis: { originX: 0, anchorSpacing: keys[0].width, anchorSteps: [0, 1] },
    scrollPositionCount,
    keySizeRatio: computeSizeRatio(keys[0], IDEAL_KEY_SIZE),
  };
}

/** Shows a window of consecutive steps, which scrolls by one row, or by one key if it has a single row. */
function createScrolledGeometry(request: LayoutRequest, keyCount: number): KeyboardGeometry {
  const columnCount = Math.max(1, Math.floor(request.width / SCROLLED_KEY_SIZE.width));
  const rowCount = Math.max(1, Math.floor(request.height / SCROLLED_KEY_SIZE.height));
  const stride = rowCount === 1 ? 1 : columnCount;
  const windowLength = columnCount * rowCount;
  const scrollPositionCount = Math.max(0, Math.ceil((keyCount - windowLength) / stride)) + 1;
  const firstStep = computeScrollIndex(request.scrollFraction, scrollPositionCount) * stride;
  const grid = { columnCount, rowsPerGroup: rowCount, groupCount: 1 };
  const keys = arrangeKeys(grid, request, firstStep, Math.min(windowLength, keyCount - firstStep));
  return createGeometry(keys, scrollPositionCount);
}

export function createStepsGeometry(request: LayoutRequest): KeyboardGeometry {
  const keyCount = request.scale.stepCount * request.octaveCount;
  const grids = listFittingGrids(request);
  if (grids.length === 0) return createScrolledGeometry(request, keyCount);

  const grid = findBest(grids, (candidate) =>
    computeSizeRatio(computeKeySize(candidate, request), IDEAL_KEY_SIZE),
  );
  return createGeometry(arrangeKeys(grid, request, 0, keyCount), 1);
}
