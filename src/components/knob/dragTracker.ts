// Turns a finger's translation into a normalized value. The first movement selects the axis;
// moving away from that axis selects fine adjustment.
import { clamp } from '@/domain/math';
import type { Precision } from '@/domain/patch/adjustValue';

export interface Translation {
  translationX: number;
  translationY: number;
}

export interface Drag extends Translation {
  axis: 'x' | 'y' | null;
  normalizedValue: number;
  precision: Precision;
}

/** Distance from the axis, in points, beyond which a drag is fine. */
export const FINE_DISTANCE = 70;
const FINE_SENSITIVITY = 0.1;
const AXIS_SELECTION_DISTANCE = 10;

export function startDrag(normalizedValue: number, { translationX, translationY }: Translation): Drag {
  return { axis: null, normalizedValue, precision: 'coarse', translationX, translationY };
}

/** `travel` is the distance in points that crosses the whole range. Up and right increase the value. */
export function moveDrag(drag: Drag, { translationX, translationY }: Translation, travel: number): Drag {
  const axis = drag.axis ?? (Math.abs(translationX) > Math.abs(translationY) ? 'x' : 'y');
  const distance = axis === 'x' ? translationX - drag.translationX : drag.translationY - translationY;
  const precision = Math.abs(axis === 'x' ? translationY : translationX) > FINE_DISTANCE ? 'fine' : 'coarse';
  const change = (distance / travel) * (precision === 'fine' ? FINE_SENSITIVITY : 1);
  return {
    axis: Math.hypot(translationX, translationY) >= AXIS_SELECTION_DISTANCE ? axis : drag.axis,
    normalizedValue: clamp(drag.normalizedValue + change, 0, 1),
    precision,
    translationX,
    translationY,
  };
}
