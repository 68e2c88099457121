import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { Take } from '@/domain/take/take';
import { listTakes } from '@/storage/takes';

import { useInstrument, type TakeControllers } from './instrument';
import type { RecorderState } from './takeRecorder';
import { useLibraryQuery } from './useLibrary';

const NO_TAKES: Take[] = [];

export function useTakeControllers(): TakeControllers {
  const { takeControllers } = useInstrument();
  if (takeControllers === null) throw new Error('useTakeControllers is unavailable in the plug-in');
  return takeControllers;
}

export function useRecorderState<Value>(selector: (state: RecorderState) => Value): Value {
  return useStore(useTakeControllers().recorder.store, selector);
}

/** Newest first. Takes whose write failed are included, so that they can still be played and exported. */
export function useTakes(): Take[] {
  const storedTakes = useLibraryQuery(listTakes, NO_TAKES);
  const unsavedRecordings = useRecorderState((state) => state.unsavedRecordings);
  const draftId = useRecorderState((state) => state.draftId);
  return useMemo(
    () => [
      ...unsavedRecordings.map((recording) => ({ ...recording, name: 'Unsaved take' })),
      // The checkpoint of a take that is unsaved, or is still being recorded, is not listed.
      ...storedTakes.filter(
        (take) => take.id !== draftId && !unsavedRecordings.some(({ id }) => id === take.id),
      ),
    ],
    [storedTakes, unsavedRecordings, draftId],
  );
}
