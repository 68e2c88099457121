// Plays the preview's keyboards with several fingers, through Chromium's touch emulation.
import type { Page } from '@playwright/test';

import type { Point } from '@/domain/geometry';
import { formatScale } from '@/domain/tuning/scala/formatScale';
import { generateEqualDivision, OCTAVE } from '@/domain/tuning/scaleGenerators';
import { createValidTuning, type Tuning } from '@/domain/tuning/tuning';

const MOVE_EVENT_COUNT = 8;

/** A finger is identified by the step that it pressed. */
export interface Fingers {
  /** Puts one finger on each of `steps`, all in one event. */
  press: (...steps: number[]) => Promise<void>;
  release: (...steps: number[]) => Promise<void>;
  tap: (...steps: number[]) => Promise<void>;
  drag: (step: number, target: Point) => Promise<void>;
  cancel: () => Promise<void>;
}

/** A point of the key that no other key covers. */
export async function findKeyPoint(
  page: Page,
  step: number,
  keyboardId: string = 'keyboard',
): Promise<Point> {
  const box = await page.getByTestId(`${keyboardId}-key-${step}`).boundingBox();
  if (!box) throw new Error(`The key of step=${step} is not visible in keyboardId=${keyboardId}`);
  return { x: box.x + box.width / 2, y: box.y + box.height * 0.8 };
}

export async function createFingers(page: Page, keyboardId: string = 'keyboard'): Promise<Fingers> {
  const devTools = await page.context().newCDPSession(page);
  const touchPointByStep = new Map<number, Point & { id: number }>();
  let nextId = 0;
  const dispatchAll = async (type: 'touchStart' | 'touchMove' | 'touchCancel'): Promise<void> => {
    await devTools.send('Input.dispatchTouchEvent', { type, touchPoints: [...touchPointByStep.values()] });
  };

  const fingers: Fingers = {
    async press(...steps) {
      for (const step of steps) {
        touchPointByStep.set(step, { id: nextId++, ...(await findKeyPoint(page, step, keyboardId)) });
      }
      await dispatchAll('touchStart');
    },
    async release(...steps) {
      const touchPoints = steps.flatMap((step) => touchPointByStep.get(step) ?? []);
      for (const step of steps) touchPointByStep.delete(step);
      await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints });
    },
    async tap(...steps) {
      await fingers.press(...steps);
      await fingers.release(...steps);
    },
    async drag(step, target) {
      const touchPoint = touchPointByStep.get(step);
      if (!touchPoint) throw new Error(`No finger pressed step=${step}`);
      for (let remainingCount = MOVE_EVENT_COUNT; remainingCount > 0; remainingCount--) {
        touchPoint.x += (target.x - touchPoint.x) / remainingCount;
        touchPoint.y += (target.y - touchPoint.y) / remainingCount;
        await dispatchAll('touchMove');
      }
    },
    async cancel() {
      touchPointByStep.clear();
      await dispatchAll('touchCancel');
    },
  };
  return fingers;
}

/** An equal division of the octave, as if the user had imported it. */
export function createEqualTuning(stepCount: number): Tuning {
  const name = `${stepCount}-EDO`;
  const sclText = formatScale(name, generateEqualDivision(stepCount, OCTAVE));
  return createValidTuning({ id: `equal-${stepCount}`, name, sclText, kbmText: null, sourceFile: null });
}
