import { Gesture, PointerType, type ComposedGesture } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import {
  movePointers,
  pressPointers,
  releaseAllPointers,
  releasePointers,
  sendStylusPressure,
  type Touch,
  type TouchContext,
} from '@/domain/keyboard/touchModel';

interface KeyboardGestureOptions {
  context: TouchContext;
  touches: SharedValue<Touch[]>;
  /** Called on the JavaScript thread with the step of each key that is released without being cancelled. */
  onTapStep?: (step: number) => void;
  testID: string;
}

/** Every callback is a worklet, so a touch reaches the engine without the JavaScript thread. */
export function createKeyboardGesture({
  context,
  touches,
  onTapStep,
  testID,
}: KeyboardGestureOptions): ComposedGesture {
  // This gesture never activates: on Android an active one takes every later touch from the buttons.
  const keys = Gesture.Manual()
    .withTestId(testID)
    .onTouchesDown(({ changedTouches, pointerType }) => {
      'worklet';
      touches.set(pressPointers(context, touches.get(), changedTouches, pointerType === PointerType.STYLUS));
    })
    .onTouchesMove(({ changedTouches }) => {
      'worklet';
      touches.set(movePointers(context, touches.get(), changedTouches));
    })
    .onTouchesUp(({ changedTouches, numberOfTouches }, stateManager) => {
      'worklet';
      const pointerIds = changedTouches.map(({ id }) => id);
      for (const { pointerId, step } of touches.get()) {
        if (onTapStep && pointerIds.includes(pointerId)) scheduleOnRN(onTapStep, step);
      }
      touches.set(releasePointers(context, touches.get(), pointerIds));
      if (numberOfTouches === 0) stateManager.fail();
    })
    .onTouchesCancelled((_, stateManager) => {
      'worklet';
      // Every platform cancels all of a gesture's pointers together.
      touches.set(releaseAllPointers(context, touches.get()));
      stateManager.fail();
    })
    .onFinalize(() => {
      'worklet';
      touches.set(releaseAllPointers(context, touches.get()));
    });

  // Only a pan reports a stylus's pressure.
  const stylus = Gesture.Pan()
    .manualActivation(true)
    .onTouchesMove(({ pointerType }, stateManager) => {
      'worklet';
      if (pointerType === PointerType.STYLUS) stateManager.activate();
    })
    .onUpdate(({ stylusData }) => {
      'worklet';
      if (stylusData) sendStylusPressure(context, touches.get(), stylusData.pressure);
    });

  return Gesture.Simultaneous(keys, stylus);
}
