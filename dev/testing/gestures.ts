// Gestures for component tests. Each takes the test id that its gesture was given.
import { act } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

/** A finger's distance from its starting point. */
export type Offset = readonly [translationX: number, translationY: number];

/** Each event has its own act(), so that React renders between events as it does on a device. */
function fireEvent(gestureTestId: string, eventName: string, event: object): Promise<void> {
  const { handlerTag } = getByGestureTestId(gestureTestId);
  return act(async () =>
    DeviceEventEmitter.emit(eventName, { handlerTag, translationX: 0, translationY: 0, ...event }),
  );
}

function fireStateChange(gestureTestId: string, oldState: State, state: State): Promise<void> {
  return fireEvent(gestureTestId, 'onGestureHandlerStateChange', { oldState, state });
}

/** Moves the finger of a drag that has started. */
export async function fireMoves(gestureTestId: string, offsets: readonly Offset[]): Promise<void> {
  for (const [translationX, translationY] of offsets) {
    await fireEvent(gestureTestId, 'onGestureHandlerEvent', {
      state: State.ACTIVE,
      translationX,
      translationY,
    });
  }
}

export async function fireDrag(
  gestureTestId: string,
  offsets: readonly Offset[],
  { isReleased = true } = {},
): Promise<void> {
  await fireStateChange(gestureTestId, State.UNDETERMINED, State.BEGAN);
  await fireStateChange(gestureTestId, State.BEGAN, State.ACTIVE);
  await fireMoves(gestureTestId, offsets);
  if (isReleased) await fireStateChange(gestureTestId, State.ACTIVE, State.END);
}

/** Completes a tap or a long press. */
export function fireGesture(gestureTestId: string): void {
  act(() => fireGestureHandler(getByGestureTestId(gestureTestId)));
}
