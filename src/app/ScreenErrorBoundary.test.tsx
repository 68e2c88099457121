import { fireEvent, screen } from '@testing-library/react-native';

import { Text } from '@/components/common/Text';
import { renderWithInstrument } from '@dev/testing/renderWithInstrument';
import { createTestInstrument } from '@dev/testing/testInstrument';
import { createTestServices } from '@dev/testing/testServices';

import { ScreenErrorBoundary } from './ScreenErrorBoundary';

afterEach(() => jest.restoreAllMocks());

test('a screen that has thrown is shown after Try again', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const Screen = jest.fn().mockImplementation(() => {
    throw new Error('Render failed');
  });
  const boundary = (
    <ScreenErrorBoundary>
      <Screen />
    </ScreenErrorBoundary>
  );
  renderWithInstrument(boundary, createTestInstrument(await createTestServices()));
  Screen.mockReturnValue(<Text>Content</Text>);
  fireEvent.press(screen.getByText('Try again'));
  expect(screen.getByText('Content')).toBeOnTheScreen();
});
