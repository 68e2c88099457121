import { act, fireEvent, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { StyleSheet } from 'react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';
import { create } from 'zustand';

import { MessageType } from '@/domain/engine/protocol';
import { TELEMETRY_OFFSETS } from '@/domain/engine/telemetry';
import { findBuiltInTuning } from '@/domain/tuning/builtInTunings';
import { VisibilityContext } from '@/session/useTelemetry';
import { fireLayout, renderWithInstrument } from '@dev/testing/renderWithInstrument';
import { createTestInstrument } from '@dev/testing/testInstrument';
import { createTestServices } from '@dev/testing/testServices';

import { Keyboard } from './Keyboard';

const { noteOn, noteOff } = MessageType;
const SIZE = { width: 380, height: 300 };

afterEach(() => jest.useRealTimers());

const advanceTime = (durationMs = 100) => act(() => jest.advanceTimersByTimeAsync(durationMs));

async function renderKeyboard(props = {}) {
  const services = await createTestServices();
  const instrument = createTestInstrument(services);
  const useHost = create(() => ({ isVisible: true, mountKey: 0 }));
  const onRender = jest.fn();
  function Host() {
    const { isVisible, mountKey } = useHost();
    return (
      <VisibilityContext value={isVisible}>
        <Profiler id="keyboard" onRender={onRender}>
          <Keyboard key={mountKey} testID="keyboard" {...props} />
        </Profiler>
      </VisibilityContext>
    );
  }
  jest.useFakeTimers();
  renderWithInstrument(<Host />, instrument);
  fireLayout('keyboard', SIZE);
  await advanceTime();
  return {
    telemetry: services.engine.telemetry,
    actions: instrument.session.actions,
    onRender,
    listNoteMessages: () => services.engine.messages.filter(([type]) => type === noteOn || type === noteOff),
    async update(change) {
      act(change);
      await advanceTime();
    },
    hide: () => useHost.setState({ isVisible: false }),
    remount: () => useHost.setState({ mountKey: 1 }),
  };
}

/** Calls a touch callback of the keyboard's gesture, for one finger on the key of `step`. */
async function fireTouch(callbackName, step) {
  const { left, top, width, height } = StyleSheet.flatten(
    screen.getByTestId(`keyboard-key-${step}`).props.style,
  );
  const changedTouches = [{ id: 0, x: left + width / 2, y: top + height * 0.8 }];
  getByGestureTestId('keyboard-gesture').handlers[callbackName](
    { changedTouches, numberOfTouches: 0 },
    { fail() {} },
  );
  await advanceTime();
}

const isLit = (step) =>
  getAnimatedStyle(screen.getByTestId(`keyboard-key-${step}-light`, { includeHiddenElements: true }))
    .opacity === 1;

function expectOneFinishedNote(messages, step) {
  expect(messages).toEqual([
    [noteOn, expect.any(Number), step, expect.any(Number)],
    [noteOff, messages[0][1], 0, 0],
  ]);
}

test('a key lights while it is pressed, with no React render', async () => {
  const { onRender } = await renderKeyboard();
  onRender.mockClear();
  await fireTouch('onTouchesDown', 4);
  const wasLit = isLit(4);
  await fireTouch('onTouchesUp', 4);
  expect([wasLit, isLit(4)]).toEqual([true, false]);
  expect(onRender).not.toHaveBeenCalled();
});

test('a note that the engine holds lights the key of its bent pitch, with no React render', async () => {
  const { telemetry, onRender } = await renderKeyboard();
  onRender.mockClear();
  telemetry[TELEMETRY_OFFSETS.heldNoteCount] = 1;
  telemetry[TELEMETRY_OFFSETS.heldNoteSteps] = 5;
  telemetry[TELEMETRY_OFFSETS.heldNoteBendCents] = 190;
  await advanceTime();
  expect([isLit(5), isLit(7)]).toEqual([false, true]);
  expect(onRender).not.toHaveBeenCalled();
});

test('a cancelled touch is a note-off', async () => {
  const { listNoteMessages } = await renderKeyboard();
  await fireTouch('onTouchesDown', 4);
  await fireTouch('onTouchesCancelled', 4);
  expectOneFinishedNote(listNoteMessages(), 4);
});

test.each(['hide', 'remount'])('%s ends the note under a finger', async (changeName) => {
  const keyboard = await renderKeyboard();
  await fireTouch('onTouchesDown', 4);
  await keyboard.update(keyboard[changeName]);
  expectOneFinishedNote(keyboard.listNoteMessages(), 4);
});

test.each([
  ['tuning', (actions) => actions.setTuning(findBuiltInTuning('19-edo'))],
  ['layout', (actions) => actions.updateKeyboard({ layout: 'steps' })],
  ['octave', (actions) => actions.updateKeyboard({ periodShift: 1 })],
])('a finger keeps its note through a change of %s, until it lifts', async (_, change) => {
  const { actions, update, listNoteMessages } = await renderKeyboard();
  await fireTouch('onTouchesDown', 4);
  await update(() => change(actions));
  expect(listNoteMessages()).toHaveLength(1);
  await fireTouch('onTouchesUp', 12);
  expectOneFinishedNote(listNoteMessages(), 4);
});

test('a second keyboard does not reuse the note ids of the first', async () => {
  const { update, remount, listNoteMessages } = await renderKeyboard();
  await fireTouch('onTouchesDown', 0);
  await update(remount);
  await update(() => fireLayout('keyboard', SIZE));
  await fireTouch('onTouchesDown', 0);
  const noteIds = listNoteMessages().flatMap(([type, noteId]) => (type === noteOn ? [noteId] : []));
  expect(new Set(noteIds).size).toBe(2);
});

test('a screen reader plays a key by its spoken name', async () => {
  const { listNoteMessages } = await renderKeyboard();
  fireEvent(screen.getByRole('button', { name: 'F sharp 3' }), 'accessibilityTap');
  await advanceTime(1000);
  expectOneFinishedNote(listNoteMessages(), 6);
});

describe('selection mode', () => {
  test('the selected steps are lit', async () => {
    await renderKeyboard({ selection: { steps: [7], onTapStep() {} } });
    expect([isLit(0), isLit(7)]).toEqual([false, true]);
  });

  test('a tap reports its step, and a cancelled touch does not', async () => {
    const onTapStep = jest.fn();
    await renderKeyboard({ selection: { steps: [], onTapStep } });
    await fireTouch('onTouchesDown', 2);
    await fireTouch('onTouchesCancelled', 2);
    await fireTouch('onTouchesDown', 4);
    await fireTouch('onTouchesUp', 4);
    expect(onTapStep.mock.calls).toEqual([[4]]);
  });
});
