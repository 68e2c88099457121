import { act, fireEvent, screen } from '@testing-library/react-native';

import { useTakes } from '@/session/useTakes';
import { saveTake } from '@/storage/takes';
import { renderWithInstrument } from '@dev/testing/renderWithInstrument';
import { createTestInstrument } from '@dev/testing/testInstrument';
import { createTestServices } from '@dev/testing/testServices';
import { createTestRecording } from '@dev/testing/testTakes';

import { TakeCard } from './TakeCard';

function NewestTakeCard() {
  return <TakeCard take={useTakes()[0]} lengthSeconds={1} />;
}

async function renderNewestTake() {
  const { library, takeControllers, ...instrument } = createTestInstrument(await createTestServices());
  const storeTake = (id, createdAt) =>
    library.write((database) => saveTake(database, createTestRecording([[0, 0, 1]], 1, { id, createdAt })));
  storeTake('older', 1);
  renderWithInstrument(<NewestTakeCard />, { ...instrument, library, takeControllers });
  return { recorder: takeControllers.recorder, storeNewerTake: () => act(() => void storeTake('newer', 2)) };
}

test('a deletion is not confirmed for a take that replaced the one it was asked for', async () => {
  const { storeNewerTake } = await renderNewestTake();
  fireEvent.press(screen.getByTestId('take-menu'));
  fireEvent.press(screen.getByTestId('menu-delete'));
  await screen.findByText('Delete this take?');
  storeNewerTake();
  expect(screen.queryByText('Delete this take?')).toBeNull();
});

test('the checkpoint of the take that is being recorded is not listed', async () => {
  const { recorder, storeNewerTake } = await renderNewestTake();
  act(() => recorder.store.setState({ draftId: 'newer' }));
  storeNewerTake();
  expect(screen.getByTestId('take-name')).toHaveTextContent('Take 1');
});
