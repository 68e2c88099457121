import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

import { TELEMETRY_OFFSETS } from '@/domain/engine/telemetry';
import { PARAMETER_INDEX_BY_ID } from '@/domain/patch/parameters';
import { createPatch } from '@/domain/patch/patch';
import { selectPatch } from '@/session/sessionState';
import { fireDrag, fireGesture, fireMoves } from '@dev/testing/gestures';
import { renderWithInstrument } from '@dev/testing/renderWithInstrument';
import { createTestInstrument } from '@dev/testing/testInstrument';
import { createTestServices } from '@dev/testing/testServices';

import { ParameterKnob } from './ParameterKnob';

async function renderKnob(id, description) {
  const services = {
    ...(await createTestServices()),
    haptics: { playDetent: jest.fn(), playImpact: jest.fn() },
  };
  const instrument = createTestInstrument(services);
  const { store, actions } = instrument.session;
  actions.editPatch((patch) => void Object.assign(patch, createPatch(description)));
  renderWithInstrument(<ParameterKnob id={id} testID="knob" />, instrument);
  const getPatch = () => selectPatch(store.getState());
  return { services, actions, getPatch, getValue: () => getPatch().params[id] };
}

function runAction(testId, actionName) {
  fireEvent(screen.getByTestId(testId), 'accessibilityAction', { nativeEvent: { actionName } });
}

function typeValue(text) {
  fireEvent.changeText(screen.getByTestId('value-input'), text);
  fireEvent(screen.getByTestId('value-input'), 'submitEditing');
}

test('a drag changes the value and its text', async () => {
  await renderKnob('filterResonance');
  await fireDrag('knob-pan', [
    [0, -50],
    [0, -84],
  ]);
  expect(screen.getByTestId('knob-value')).toHaveTextContent('42%');
});

test('each drag is one undo step', async () => {
  const { actions, getValue } = await renderKnob('filterResonance');
  await fireDrag('knob-pan', [
    [0, -20],
    [0, -40],
  ]);
  await fireDrag('knob-pan', [
    [0, -20],
    [0, -40],
    [0, -60],
  ]);
  act(() => actions.undo());
  expect(getValue()).toBe(0.2);
});

test('a drag that outlasts a drag on another control adds one more undo step, not one per move', async () => {
  const { actions, getValue } = await renderKnob('filterResonance');
  await fireDrag('knob-pan', [[0, -20]], { isReleased: false });
  act(() => actions.endGesture());
  await fireMoves('knob-pan', [
    [0, -40],
    [0, -60],
  ]);
  act(() => actions.undo());
  expect(getValue()).toBe(0.1);
});

test('a knob that unmounts during a drag ends its undo step', async () => {
  const { actions, getValue } = await renderKnob('filterResonance');
  await fireDrag('knob-pan', [[0, -40]], { isReleased: false });
  screen.unmount();
  actions.setParameter('filterResonance', 1);
  actions.undo();
  expect(getValue()).toBe(0.2);
});

test('each semitone that a drag reaches is one haptic detent', async () => {
  const { services } = await renderKnob('osc1Semitones');
  await fireDrag('knob-pan', [
    [0, -2],
    [0, -8],
    [0, -10],
    [0, -16],
  ]);
  expect(services.haptics.playDetent).toHaveBeenCalledTimes(2);
});

test('a double tap restores the default', async () => {
  const { getValue } = await renderKnob('filterCutoffHz', { params: { filterCutoffHz: 500 } });
  fireGesture('knob-double-tap');
  expect(getValue()).toBe(20000);
});

test('a screen reader adjusts the value and hears it in its unit', async () => {
  await renderKnob('osc1Semitones');
  runAction('knob', 'increment');
  expect(screen.getByRole('adjustable', { name: 'Osc 1 semitones' })).toHaveAccessibilityValue({
    text: '+1 st',
  });
});

test('a macro knob has the name of its macro', async () => {
  await renderKnob('macro1', { macros: [{ name: 'Bright', targets: [] }] });
  expect(screen.getByRole('adjustable', { name: 'Bright' })).toHaveTextContent(/^Bright/);
});

describe('the value sheet', () => {
  test('applies a typed value', async () => {
    const { getValue } = await renderKnob('filterCutoffHz');
    runAction('knob', 'activate');
    typeValue('1,2k');
    expect(getValue()).toBe(1200);
  });

  test('keeps a value that is out of range, and names the range', async () => {
    await renderKnob('filterCutoffHz');
    runAction('knob', 'activate');
    typeValue('30k');
    expect(screen.getByTestId('value-input')).toHaveDisplayValue('30k');
    expect(screen.getByText('Enter a value from 20.0 Hz to 20.0 kHz.')).toBeOnTheScreen();
  });

  test('steps semitones by one cent', async () => {
    const { getValue } = await renderKnob('osc1Semitones', { params: { osc1Semitones: 7 } });
    runAction('knob', 'activate');
    fireEvent.press(screen.getByTestId('value-increase'));
    expect(getValue()).toBe(7.01);
  });

  test('lists the options of a choice', async () => {
    await renderKnob('arpDivision');
    runAction('knob', 'activate');
    fireEvent.press(screen.getByText('1/8 triplet'));
    expect(screen.getByTestId('knob-value')).toHaveTextContent('1/8 triplet');
  });
});

describe('a long press', () => {
  test('assigns the knob to a macro with a range', async () => {
    const { getPatch } = await renderKnob('filterCutoffHz', { params: { filterCutoffHz: 200 } });
    fireGesture('knob-long-press');
    fireEvent.press(screen.getByTestId('assign-macro2'));
    fireEvent.press(screen.getByTestId('macro2-max-value'));
    typeValue('2k');
    expect(getPatch().macros[1].targets).toEqual([
      { paramId: 'filterCutoffHz', min: 0, max: expect.closeTo(1 / 3, 9) },
    ]);
  });

  test('does not offer a macro that has four other targets', async () => {
    const targets = ['osc1Pan', 'osc2Pan', 'fmAmount', 'ringAmount'].map((paramId) => ({
      paramId,
      min: 0,
      max: 1,
    }));
    await renderKnob('filterCutoffHz', { macros: [{ name: 'Full', targets }] });
    fireGesture('knob-long-press');
    expect(screen.getByTestId('assign-macro1')).toBeDisabled();
  });

  test('opens the value of a parameter that no macro can move', async () => {
    await renderKnob('osc1Octave');
    fireGesture('knob-long-press');
    expect(screen.getByTestId('value-sheet')).toBeOnTheScreen();
  });
});

describe('a modulated knob', () => {
  const description = { modSlots: [{ source: 'lfo1', destination: 'osc1Pan', amount: 0.3 }] };

  test('has a ring of the kind of its source', async () => {
    await renderKnob('osc1Pan', description);
    expect(screen.getByTestId('modulation-ring-lfo')).toBeOnTheScreen();
  });

  test('shows the live value that the engine reports', async () => {
    const { services } = await renderKnob('osc1Pan', description);
    services.engine.telemetry[TELEMETRY_OFFSETS.voiceCount] = 1;
    services.engine.telemetry[TELEMETRY_OFFSETS.modulatedValues + PARAMETER_INDEX_BY_ID.osc1Pan] = 0.75;
    await waitFor(() =>
      expect(getAnimatedStyle(screen.getByTestId('live-value-osc1Pan'))).toMatchObject({
        opacity: 1,
        transform: [{ rotate: '67.5deg' }],
      }),
    );
  });
});
