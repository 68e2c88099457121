// One-finger gestures on the center of an element, through Chromium's touch emulation.
import type { Page } from '@playwright/test';

import type { Point } from '@/domain/geometry';

const MOVE_EVENT_COUNT = 10;

interface Finger {
  press: () => Promise<unknown>;
  moveBy: (offset: Point) => Promise<unknown>;
  release: () => Promise<unknown>;
}

async function createFinger(page: Page, testId: string): Promise<Finger> {
  await page.getByTestId(testId).scrollIntoViewIfNeeded();
  const box = await page.getByTestId(testId).boundingBox();
  if (!box) throw new Error(`The element with testId=${testId} is not visible`);
  const devTools = await page.context().newCDPSession(page);
  const getPoints = ({ x, y }: Point): Point[] => [
    { x: box.x + box.width / 2 + x, y: box.y + box.height / 2 + y },
  ];
  return {
    press: () =>
      devTools.send('Input.dispatchTouchEvent', {
        type: 'touchStart',
        touchPoints: getPoints({ x: 0, y: 0 }),
      }),
    moveBy: (offset) =>
      devTools.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: getPoints(offset) }),
    release: () => devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] }),
  };
}

export async function dragFrom(page: Page, testId: string, { x, y }: Point): Promise<void> {
  const finger = await createFinger(page, testId);
  const moveTo = (index: number): Promise<unknown> =>
    finger.moveBy({ x: (x * index) / MOVE_EVENT_COUNT, y: (y * index) / MOVE_EVENT_COUNT });
  // The first events are sent together, so that a slow machine does not turn the drag into a long press.
  await Promise.all([finger.press(), moveTo(1), moveTo(2)]);
  for (let index = 3; index <= MOVE_EVENT_COUNT; index++) await moveTo(index);
  await finger.release();
}

export async function doubleTap(page: Page, testId: string): Promise<void> {
  const finger = await createFinger(page, testId);
  await Promise.all([finger.press(), finger.release(), finger.press(), finger.release()]);
}

/** Holds the mouse button until `resultTestId` appears. Emulated touch would end in a click on whatever has opened. */
export async function longPress(page: Page, testId: string, resultTestId: string): Promise<void> {
  await page.getByTestId(testId).hover();
  await page.mouse.down();
  await page.getByTestId(resultTestId).waitFor();
  await page.mouse.up();
}
