import { fireEvent, screen } from '@testing-library/react-native';

import { renderWithInstrument } from '@dev/testing/renderWithInstrument';
import { createTestInstrument } from '@dev/testing/testInstrument';
import { createTestServices } from '@dev/testing/testServices';

import { SaveButton } from './SaveButton';

test('saving a sound with an empty name is refused beside the field', async () => {
  renderWithInstrument(<SaveButton />, createTestInstrument(await createTestServices()));
  fireEvent.press(screen.getByTestId('save'));
  fireEvent.changeText(screen.getByTestId('prompt-input'), '   ');
  fireEvent.press(screen.getByTestId('sheet-confirm'));
  expect(screen.getByText('Give the sound a name.')).toBeVisible();
});
