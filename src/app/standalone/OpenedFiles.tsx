import { useEffect, useEffectEvent } from 'react';

import { useLibraryTransfer } from '@/screens/library/useLibraryTransfer';
import { useTuningImport } from '@/screens/tuning/useTuningImport';
import type { PickedFile, StandaloneServices } from '@/services/services';

/** Imports each file that another app opens in this one. */
export function OpenedFiles({ services }: { services: StandaloneServices }): null {
  const importTunings = useTuningImport();
  const { importFiles: importPresets } = useLibraryTransfer();
  const handleFile = useEffectEvent((file: PickedFile) => {
    const importFiles = /\.json(\.txt)?$/i.test(file.name) ? importPresets : importTunings;
    void importFiles([file]);
  });
  useEffect(() => services.subscribeToOpenedFiles((file) => handleFile(file)), [services]);
  return null;
}
