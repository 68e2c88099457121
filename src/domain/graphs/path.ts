// SVG path data. The origin is at the top left, and y increases downward.

import type { Point, Size } from '../geometry';

export interface Picture {
  path: string;
  /** What the path is compared with, such as the unprocessed signal. */
  referencePath?: string;
  strokeWidth?: number;
  /** Shades the area between the path and the bottom edge. */
  isFilled?: boolean;
}

/** Returns `segmentCount` + 1 points for a fraction that runs from 0 to 1. */
export function samplePoints(segmentCount: number, getPoint: (fraction: number) => Point): Point[] {
  return Array.from({ length: segmentCount + 1 }, (_, index) => getPoint(index / segmentCount));
}

function formatPoint({ x, y }: Point): string {
  return `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
}

export function createLinePath(points: readonly Point[]): string {
  return `M${points.map(formatPoint).join('L')}`;
}

/** Closes `linePath` along the bottom edge, between the x coordinates of its first and last points. */
export function createAreaPath(linePath: string, { height }: Size): string {
  const startX = Number.parseFloat(linePath.slice(1));
  return `${linePath}V${height}H${startX}Z`;
}

/** Returns the distance that a graph keeps from its edges, which shrinks for a thumbnail. */
export function getInset({ width, height }: Size): number {
  return Math.min(14, 0.14 * Math.min(width, height));
}

/** Maps a level in [-1, 1] to a y coordinate. */
export function getBipolarY(level: number, size: Size): number {
  return size.height / 2 - level * (size.height / 2 - getInset(size));
}

/** Just below 1, so that a signal that jumps at the end of a cycle has no jump at the right edge. */
const LAST_FRACTION = 1 - 1e-6;

/** Plots `getLevel`, which maps [0, 1] to [-1, 1], across the whole width. */
export function createSignalPath(getLevel: (fraction: number) => number, size: Size): string {
  return createLinePath(
    samplePoints(Math.ceil(size.width), (fraction) => ({
      x: fraction * size.width,
      y: getBipolarY(getLevel(fraction * LAST_FRACTION), size),
    })),
  );
}

/** Returns the point at `angleDegrees`, measured clockwise from the top, on a circle around (center, center). */
export function getCirclePoint(center: number, radius: number, angleDegrees: number): Point {
  const angleRadians = (angleDegrees * Math.PI) / 180;
  return { x: center + radius * Math.sin(angleRadians), y: center - radius * Math.cos(angleRadians) };
}

/** Returns the arc between two angles, given in either order. */
export function createArcPath(
  center: number,
  radius: number,
  firstDegrees: number,
  secondDegrees: number,
): string {
  const start = getCirclePoint(center, radius, Math.min(firstDegrees, secondDegrees));
  const end = getCirclePoint(center, radius, Math.max(firstDegrees, secondDegrees));
  const largeArcFlag = Math.abs(secondDegrees - firstDegrees) > 180 ? 1 : 0;
  return `M${start.x} ${start.y}A${radius} ${radius} 0 ${largeArcFlag} 1 ${end.x} ${end.y}`;
}
