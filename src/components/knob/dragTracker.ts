import { clamp } from '@/domain/math';
import type { Precision } from '@/domain/patch/adjustValue';

export interface Translation {
  translationX: number;
  translationY: number;
}

/** Distance from the axis, in points, beyond which a drag is fine. */
const FINE_DISTANCE = 70;
const FINE_SENSITIVITY = 0.1;
const AXIS_SELECTION_DISTANCE = 10;

/**
 * Turns a finger's translation into a normalized value; up and right increase it. The first movement
 * selects the axis, and moving away from that axis selects fine adjustment.
 */
export class DragTracker {
  normalizedValue = 0;
  precision: Precision = 'coarse';
  private selectedAxis: 'x' | 'y' | null = null;
  private previous: Translation = { translationX: 0, translationY: 0 };

  start(normalizedValue: number, translation: Translation): void {
    this.normalizedValue = normalizedValue;
    this.precision = 'coarse';
    this.selectedAxis = null;
    this.previous = translation;
  }

  /** `travel` is the distance in points that crosses the range. Returns false if the finger has not moved. */
  move(translation: Translation, travel: number): boolean {
    const { translationX, translationY } = translation;
    const deltaX = translationX - this.previous.translationX;
    const deltaY = translationY - this.previous.translationY;
    this.previous = translation;

    const axis = this.selectedAxis ?? (Math.abs(translationX) > Math.abs(translationY) ? 'x' : 'y');
    if (Math.hypot(translationX, translationY) >= AXIS_SELECTION_DISTANCE) this.selectedAxis = axis;
    this.precision = Math.abs(axis === 'x' ? translationY : translationX) > FINE_DISTANCE ? 'fine' : 'coarse';

    const sensitivity = this.precision === 'fine' ? FINE_SENSITIVITY : 1;
    const change = (sensitivity * (axis === 'x' ? deltaX : -deltaY)) / travel;
    this.normalizedValue = clamp(this.normalizedValue + change, 0, 1);
    return deltaX !== 0 || deltaY !== 0;
  }
}
