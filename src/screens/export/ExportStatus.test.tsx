import { act, screen } from '@testing-library/react-native';

import { renderWithInstrument } from '@dev/testing/renderWithInstrument';
import { createTestInstrument } from '@dev/testing/testInstrument';
import { createTestServices } from '@dev/testing/testServices';

import { ExportStatus } from './ExportStatus';

const REQUEST = { script: new Float64Array(), quality: 'studio', lengthSeconds: 42, tailSeconds: 3 };

test('storage that runs out during a render is explained', async () => {
  const services = await createTestServices();
  services.standalone.wavExporter.startExport = () => ({
    result: Promise.resolve({ status: 'storageFull' }),
  });
  const instrument = createTestInstrument(services);
  renderWithInstrument(<ExportStatus startButton={null} />, instrument);
  await act(() =>
    instrument.takeControllers.exporter.startExport(REQUEST, { soundName: 'Pad', tuningName: '12-TET' }),
  );
  expect(screen.getByTestId('export-error')).toHaveTextContent(/Storage ran out.*13\.0 MB file was deleted/);
});
