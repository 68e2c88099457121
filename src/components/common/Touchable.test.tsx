import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { fireGesture } from '@dev/testing/gestures';

import { Touchable } from './Touchable';

afterEach(() => jest.restoreAllMocks());

function renderOnAndroid() {
  jest.replaceProperty(Platform, 'OS', 'android');
  const onPress = jest.fn();
  render(
    <Touchable label="Load" testID="button" onPress={onPress}>
      {null}
    </Touchable>,
  );
  return onPress;
}

const fireTouchStart = (touchCount) =>
  fireEvent(screen.getByTestId('button'), 'touchStart', {
    nativeEvent: { touches: Array(touchCount).fill({}) },
  });

/** The first finger reaches both the responder system and the gesture. */
function tapWithFirstFinger() {
  fireTouchStart(1);
  fireEvent.press(screen.getByTestId('button'));
  fireGesture('button-tap');
}

/** A later finger reaches only the gesture. */
const tapWithSecondFinger = () => fireGesture('button-tap');

test('a second finger presses the button', () => {
  const onPress = renderOnAndroid();
  tapWithSecondFinger();
  expect(onPress).toHaveBeenCalledTimes(1);
});

test('a first finger presses the button once', () => {
  const onPress = renderOnAndroid();
  tapWithFirstFinger();
  expect(onPress).toHaveBeenCalledTimes(1);
});

test('a second finger presses the button after a first finger has', () => {
  const onPress = renderOnAndroid();
  tapWithFirstFinger();
  tapWithSecondFinger();
  expect(onPress).toHaveBeenCalledTimes(2);
});

test('a first finger whose press a scroll view has taken does not press the button', () => {
  const onPress = renderOnAndroid();
  fireTouchStart(1);
  fireGesture('button-tap');
  expect(onPress).not.toHaveBeenCalled();
});

test('a later finger that Android reports to the button but is elsewhere does not block the next tap', () => {
  const onPress = renderOnAndroid();
  fireTouchStart(2);
  tapWithSecondFinger();
  expect(onPress).toHaveBeenCalledTimes(1);
});

test('a failed tap does not press the button', () => {
  const onPress = renderOnAndroid();
  act(() =>
    fireGestureHandler(getByGestureTestId('button-tap'), [{ state: State.BEGAN }, { state: State.FAILED }]),
  );
  expect(onPress).not.toHaveBeenCalled();
});
