import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderWithInstrument } from '@dev/testing/renderWithInstrument';
import { createTestInstrument } from '@dev/testing/testInstrument';
import { createTestServices } from '@dev/testing/testServices';

import { DOUBLE_TAP_INTERVAL_MS, ExportStatus } from './ExportStatus';

const REQUEST = { script: new Float64Array(), quality: 'studio', lengthSeconds: 42, tailSeconds: 3 };
const NAMES = { soundName: 'Pad', tuningName: '12-TET' };

afterEach(() => jest.useRealTimers());

test('storage that runs out during a render is explained', async () => {
  const services = await createTestServices();
  services.standalone.wavExporter.startExport = () => ({
    result: Promise.resolve({ status: 'storageFull' }),
  });
  const instrument = createTestInstrument(services);
  renderWithInstrument(<ExportStatus startButton={null} />, instrument);
  await act(() => instrument.takeControllers.exporter.startExport(REQUEST, NAMES));
  expect(screen.getByTestId('export-error')).toHaveTextContent(/Storage ran out.*13\.0 MB file was deleted/);
});

test('Cancel ignores the second tap of a double tap on Export WAV', async () => {
  const services = await createTestServices();
  const cancel = jest.fn();
  services.standalone.wavExporter.startExport = () => ({
    result: new Promise(() => {}),
    getProgress: () => 0,
    cancel,
  });
  const instrument = createTestInstrument(services);
  jest.useFakeTimers();
  renderWithInstrument(<ExportStatus startButton={null} />, instrument);
  await act(async () => void instrument.takeControllers.exporter.startExport(REQUEST, NAMES));
  fireEvent.press(screen.getByTestId('export-cancel'));
  expect(cancel).not.toHaveBeenCalled();
  act(() => jest.advanceTimersByTime(DOUBLE_TAP_INTERVAL_MS));
  fireEvent.press(screen.getByTestId('export-cancel'));
  expect(cancel).toHaveBeenCalled();
});
