import { act, fireEvent, screen } from '@testing-library/react-native';

import { getBuiltInTuning } from '@/domain/tuning/builtInTunings';
import { fireLayout, renderWithInstrument } from '@dev/testing/renderWithInstrument';
import { createTestInstrument } from '@dev/testing/testInstrument';
import { createTestServices } from '@dev/testing/testServices';

import { SaveButton } from './SaveButton';
import { Header } from '../standalone/Header';

afterEach(() => jest.useRealTimers());

test('saving a sound with an empty name is refused beside the field', async () => {
  renderWithInstrument(<SaveButton />, createTestInstrument(await createTestServices()));
  fireEvent.press(screen.getByTestId('save'));
  fireEvent.changeText(screen.getByTestId('prompt-input'), '   ');
  fireEvent.press(screen.getByTestId('sheet-confirm'));
  expect(screen.getByText('Give the sound a name.')).toBeVisible();
});

test('a typed name outlasts a rotation', async () => {
  const header = <Header menuItems={[]} onPressName={jest.fn()} onPressTuning={jest.fn()} />;
  const instrument = createTestInstrument(await createTestServices());
  jest.useFakeTimers();
  renderWithInstrument(header, instrument);
  fireEvent.press(screen.getByTestId('save'));
  fireEvent.changeText(screen.getByTestId('prompt-input'), 'Mine');
  fireLayout('layout-root', { width: 852, height: 393 });
  expect(screen.getByTestId('prompt-input')).toHaveDisplayValue('Mine');
});

test('a save that replaces the tuning of a preset names the new tuning', async () => {
  const instrument = createTestInstrument(await createTestServices());
  renderWithInstrument(<SaveButton />, instrument);
  fireEvent.press(screen.getByTestId('save'));
  fireEvent.press(screen.getByTestId('sheet-confirm'));
  act(() => instrument.session.actions.setTuning(getBuiltInTuning('19-edo')));
  fireEvent.press(screen.getByTestId('save'));
  expect(screen.getByText('Saved “New sound” in 19-EDO · A440')).toBeOnTheScreen();
});
