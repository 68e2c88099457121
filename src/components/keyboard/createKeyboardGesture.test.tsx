// Runs the keyboard's worklets in isolation, as a phone does.
import { PointerType } from 'react-native-gesture-handler';
import { makeMutable } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { MessageType } from '@/domain/engine/protocol';
import { getKeyCenter, KEYBOARD_LAYOUTS } from '@/domain/keyboard/geometry';
import { planKeyboard } from '@/domain/keyboard/keyboardPlan';
import { createKeyboardScale } from '@/domain/keyboard/keyboardScale';
import { settleTouches } from '@/domain/keyboard/touchModel';
import { DEFAULT_TUNING } from '@/domain/tuning/builtInTunings';
import { copyToUiRuntime } from '@dev/testing/uiRuntime';

import { createKeyboardGesture } from './createKeyboardGesture';

const { noteOn, noteOff, noteBend, noteSlide, notePressure } = MessageType;
const SIZE = { width: 760, height: 300 };
const STATE_MANAGER = { fail() {} };

function createIsolatedKeyboard(layout = 'piano', touchMode = 'glide') {
  const plan = planKeyboard(createKeyboardScale(DEFAULT_TUNING), SIZE, {
    layout,
    octaveCount: 2,
    isMini: false,
  });
  const geometry = plan.createGeometry(0);
  const sendCommand = jest.fn();
  const createNoteId = () => 1;
  const context = { geometry, firstStep: 0, scale: DEFAULT_TUNING, touchMode, sendCommand, createNoteId };
  const touches = makeMutable([]);
  const [keys, stylus] = createKeyboardGesture({ context, touches, testID: 'keys' }).toGestureArray();
  const isolated = copyToUiRuntime({ keys: keys.handlers, stylus: stylus.handlers, context, settleTouches }, [
    sendCommand,
    createNoteId,
    scheduleOnRN,
  ]);
  const start = getKeyCenter(geometry.keys[0]);

  return {
    fireTouch(callbackName, { deltaX = 0, deltaY = 0, pointerType = PointerType.TOUCH } = {}) {
      const changedTouches = [{ id: 0, x: start.x + deltaX, y: start.y + deltaY }];
      isolated.keys[callbackName]({ changedTouches, pointerType, numberOfTouches: 0 }, STATE_MANAGER);
    },
    fireStylusPressure: (pressure) => isolated.stylus.onUpdate({ stylusData: { pressure } }),
    settleGlides: () => isolated.settleTouches(isolated.context, touches.get(), 1000),
    listCommandTypes: () => sendCommand.mock.calls.map(([type]) => type),
  };
}

test.each(KEYBOARD_LAYOUTS)('a tap on the %s layout starts and ends a note', (layout) => {
  const keyboard = createIsolatedKeyboard(layout);
  keyboard.fireTouch('onTouchesDown');
  keyboard.fireTouch('onTouchesUp');
  expect(keyboard.listCommandTypes()).toEqual([noteOn, noteOff]);
});

test.each([
  ['glide', [noteOn, noteBend, noteSlide]],
  ['retrigger', [noteOn, noteOn, noteOff]],
])('a drag in %s mode sends its commands', (touchMode, expectedTypes) => {
  const keyboard = createIsolatedKeyboard('piano', touchMode);
  keyboard.fireTouch('onTouchesDown');
  keyboard.fireTouch('onTouchesMove', { deltaX: 120, deltaY: -20 });
  expect(keyboard.listCommandTypes()).toEqual(expectedTypes);
});

test('a resting finger settles on a step', () => {
  const keyboard = createIsolatedKeyboard();
  keyboard.fireTouch('onTouchesDown');
  keyboard.fireTouch('onTouchesMove', { deltaX: 30 });
  keyboard.settleGlides();
  expect(keyboard.listCommandTypes()).toEqual([noteOn, noteBend, noteBend]);
});

test.each(['onTouchesCancelled', 'onFinalize'])('%s ends the note', (callbackName) => {
  const keyboard = createIsolatedKeyboard();
  keyboard.fireTouch('onTouchesDown');
  keyboard.fireTouch(callbackName);
  expect(keyboard.listCommandTypes()).toEqual([noteOn, noteOff]);
});

test('a stylus sends pressure', () => {
  const keyboard = createIsolatedKeyboard();
  keyboard.fireTouch('onTouchesDown', { pointerType: PointerType.STYLUS });
  keyboard.fireStylusPressure(0.5);
  expect(keyboard.listCommandTypes()).toEqual([noteOn, notePressure]);
});

test('a worklet that calls an ordinary function throws in isolation', () => {
  const getValue = () => 1;
  const worklet = () => {
    'worklet';
    return getValue();
  };
  expect(copyToUiRuntime(worklet, [])).toThrow('root.getValue is not a worklet');
});
