import { fireEvent, screen } from '@testing-library/react-native';

import { fireLayout, renderWithInstrument } from '@dev/testing/renderWithInstrument';
import { createTestInstrument } from '@dev/testing/testInstrument';
import { createTestServices } from '@dev/testing/testServices';

import { Sheet } from './Sheet';

test.each([
  [200, 0, false],
  [500, 0, true],
  [500, 300, false],
])(
  'with content of height %d in a viewport of 200 at y=%d, the scroll cue is shown: %s',
  async (contentHeight, y, isShown) => {
    const sheet = (
      <Sheet title="Options" onClose={jest.fn()}>
        {null}
      </Sheet>
    );
    renderWithInstrument(sheet, createTestInstrument(await createTestServices()));
    fireLayout('sheet-content', { width: 393, height: 200 });
    const content = screen.getByTestId('sheet-content');
    fireEvent(content, 'contentSizeChange', 393, contentHeight);
    fireEvent.scroll(content, { nativeEvent: { contentOffset: { y } } });
    expect(screen.queryByTestId('sheet-scroll-cue') !== null).toBe(isShown);
  },
);
