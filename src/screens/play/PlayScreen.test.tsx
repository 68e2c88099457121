import { act, fireEvent, screen } from '@testing-library/react-native';

import { TELEMETRY_OFFSETS } from '@/domain/engine/telemetry';
import { findBuiltInTuning } from '@/domain/tuning/builtInTunings';
import { fireLayout, renderWithInstrument } from '@dev/testing/renderWithInstrument';
import { createTestInstrument } from '@dev/testing/testInstrument';
import { createTestServices } from '@dev/testing/testServices';

import { HINT_DURATION_MS, HINTS } from './GestureHints';
import { PlayScreen } from './PlayScreen';

afterEach(() => jest.useRealTimers());

const advanceTime = (durationMs = 50) => act(() => jest.advanceTimersByTimeAsync(durationMs));

async function renderPlay(size = { width: 393, height: 640 }) {
  const services = await createTestServices();
  const instrument = createTestInstrument(services);
  jest.useFakeTimers();
  renderWithInstrument(<PlayScreen />, instrument, size);
  fireLayout('play-screen', size);
  return { telemetry: services.engine.telemetry, ...instrument.session };
}

test('the badge shows a voice limit that Live Safe has reduced', async () => {
  const { telemetry } = await renderPlay();
  telemetry[TELEMETRY_OFFSETS.voiceLimit] = 6;
  await advanceTime();
  expect(screen.getByTestId('voice-badge')).toHaveTextContent('Live Safe: 6/16');
});

test('the gesture hints appear one at a time, and are then remembered as seen', async () => {
  const { store } = await renderPlay();
  for (const { text } of HINTS) {
    expect(screen.getByText(text)).toBeOnTheScreen();
    await advanceTime(HINT_DURATION_MS);
  }
  expect(screen.queryByTestId('gesture-hints')).toBeNull();
  expect(store.getState().keyboard.hasSeenGestureHints).toBe(true);
});

test('skipping the gesture hints remembers them as seen', async () => {
  const { store } = await renderPlay();
  fireEvent.press(screen.getByTestId('skip-hints'));
  expect(store.getState().keyboard.hasSeenGestureHints).toBe(true);
});

test('octave shift stops three octaves below C3', async () => {
  await renderPlay();
  for (let tapCount = 0; tapCount < 5; tapCount++) fireEvent.press(screen.getByTestId('octave-decrease'));
  expect(screen.getByTestId('octave-value')).toHaveTextContent('C0');
});

test('Piano cannot be chosen for a tuning without seven naturals', async () => {
  const { actions } = await renderPlay();
  act(() => actions.setTuning(findBuiltInTuning('hirajoshi')));
  fireEvent.press(screen.getByTestId('keyboard-options'));
  expect(screen.getByTestId('keyboard-layout-piano')).toBeDisabled();
});

test('a small plug-in window shows the macros on request', async () => {
  await renderPlay({ width: 375, height: 220 });
  expect(screen.queryByTestId('knob-macro1')).toBeNull();
  fireEvent.press(screen.getByTestId('show-macros'));
  expect(screen.getByTestId('knob-macro1')).toBeOnTheScreen();
});
