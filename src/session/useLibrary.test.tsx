import { act, renderHook } from '@testing-library/react-native';

import { createTestInstrument } from '@dev/testing/testInstrument';
import { createTestServices } from '@dev/testing/testServices';

import { InstrumentContext } from './instrument';
import { useLibrarySelector } from './useLibrary';
import { VisibilityContext } from './useTelemetry';

test('a hidden screen repeats its query only when it is shown again', async () => {
  const instrument = createTestInstrument(await createTestServices());
  const select = jest.fn();
  let isVisible = false;
  const { rerender } = renderHook(() => useLibrarySelector(select), {
    wrapper: ({ children }) => (
      <InstrumentContext value={instrument}>
        <VisibilityContext value={isVisible}>{children}</VisibilityContext>
      </InstrumentContext>
    ),
  });
  select.mockClear();

  act(instrument.library.refresh);
  expect(select).not.toHaveBeenCalled();
  isVisible = true;
  rerender(undefined);
  expect(select).toHaveBeenCalled();
});
