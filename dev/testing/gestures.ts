// Gestures for component tests. Each takes the test id that its gesture was given.
import { act } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

/** A finger's distance from its starting point. */
export type Offset = readonly [translationX: number, translationY: number];

/** Each event has its own act(), so that React renders between events as it does on a device. */
export async function fireDrag(
  gestureTestId: string,
  offsets: readonly Offset[],
  { isReleased = true } = {},
): Promise<void> {
  const { handlerTag } = getByGestureTestId(gestureTestId);
  const emit = (eventName: string, event: object): Promise<void> =>
    act(async () =>
      DeviceEventEmitter.emit(eventName, { handlerTag, translationX: 0, translationY: 0, ...event }),
    );

  await emit('onGestureHandlerStateChange', { oldState: State.UNDETERMINED, state: State.BEGAN });
  await emit('onGestureHandlerStateChange', { oldState: State.BEGAN, state: State.ACTIVE });
  for (const [translationX, translationY] of offsets) {
    await emit('onGestureHandlerEvent', { state: State.ACTIVE, translationX, translationY });
  }
  if (isReleased) await emit('onGestureHandlerStateChange', { oldState: State.ACTIVE, state: State.END });
}

/** Completes a tap or a long press. */
export function fireGesture(gestureTestId: string): void {
  act(() => fireGestureHandler(getByGestureTestId(gestureTestId)));
}
