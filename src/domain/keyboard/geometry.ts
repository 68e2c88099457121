// What every layout produces. Lengths are in points, from the keyboard's top left corner.
import type { KeyboardScale } from './keyboardScale';
import type { Point, Size } from '../geometry';

export const KEYBOARD_LAYOUTS = ['piano', 'hex', 'steps'] as const;
export type KeyboardLayout = (typeof KEYBOARD_LAYOUTS)[number];

/** A hexagon's rectangle bounds its inscribed ellipse. */
export interface Key extends Point, Size {
  /** Relative to the keyboard's first step. */
  step: number;
  /** A `raised` key lies on top of `long` keys, as on a piano. */
  shape: 'long' | 'raised' | 'hexagon';
}

/** Maps x to a fractional step: evenly spaced anchors, repeating after the last one. */
export interface GlideAxis {
  originX: number;
  anchorSpacing: number;
  /** Ascending from 0. The last entry is the first anchor of the next repetition. */
  anchorSteps: readonly number[];
}

export interface KeyboardGeometry {
  layout: KeyboardLayout;
  /** The visible keys, back to front. */
  keys: readonly Key[];
  hexagonRotationRadians: number;
  glideAxis: GlideAxis;
  /** 1 if every key is visible. */
  scrollPositionCount: number;
  /** Key size as a fraction of the layout's ideal size. At 1 or more, there is room for a wider span. */
  keySizeRatio: number;
}

export interface LayoutRequest extends Size {
  scale: KeyboardScale;
  octaveCount: number;
  /** In [0, 1]. Has no effect if every key is visible. */
  scrollFraction: number;
}

/** A touch this many key widths from a hexagon's center still hits it, which covers the ragged edges. */
const HEXAGON_REACH = 0.8;

export function getKeyCenter(key: Key): Point {
  'worklet';
  return { x: key.x + key.width / 2, y: key.y + key.height / 2 };
}

export function findKeyAt(keys: readonly Key[], { x, y }: Point): Key | null {
  'worklet';
  let foundKey: Key | null = null;
  let shortestDistance = HEXAGON_REACH;
  for (const key of keys) {
    if (key.shape === 'hexagon') {
      const center = getKeyCenter(key);
      const distance = Math.hypot((x - center.x) / key.width, (y - center.y) / key.height);
      if (distance < shortestDistance) {
        shortestDistance = distance;
        foundKey = key;
      }
    } else if (x >= key.x && x <= key.x + key.width && y >= key.y && y <= key.y + key.height) {
      foundKey = key;
    }
  }
  return foundKey;
}

export function computeScrollIndex(scrollFraction: number, scrollPositionCount: number): number {
  'worklet';
  return Math.round(scrollFraction * (scrollPositionCount - 1));
}
