import { useState } from 'react';

import type { PickedFile } from '@/services/services';
import { useServices } from '@/session/instrument';

import { useToast } from './Toast';

interface FilePicker {
  openPicker: () => Promise<void>;
  /** True while `onFiles` runs. */
  isReading: boolean;
}

/** `onFiles` receives at least one file; it is not called if the picker is cancelled. */
export function useFilePicker(onFiles: (files: PickedFile[]) => Promise<unknown>): FilePicker {
  const { files } = useServices();
  const showToast = useToast();
  const [isReading, setIsReading] = useState(false);

  const openPicker = async (): Promise<void> => {
    try {
      const pickedFiles = await files.pickFiles();
      if (pickedFiles.length === 0) return;
      setIsReading(true);
      await onFiles(pickedFiles);
    } catch (error) {
      console.warn('Picking or reading files failed', error);
      showToast({ isError: true, message: 'Those files couldn’t be opened. Try again.' });
    } finally {
      setIsReading(false);
    }
  };
  return { openPicker, isReading };
}
