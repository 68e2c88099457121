import { createTestServices } from '@dev/testing/testServices';

import { startInstrument } from './startInstrument';

test('a launch deletes the exports that an earlier one left', async () => {
  const services = await createTestServices();
  const deleteExports = jest.spyOn(services.standalone.wavExporter, 'deleteExports');
  startInstrument(services);
  expect(deleteExports).toHaveBeenCalledTimes(1);
});
