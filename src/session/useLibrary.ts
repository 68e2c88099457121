import { useCallback, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import type { Database } from '@/services/services';

import { useInstrument } from './instrument';
import type { Library } from './library';
import { useIsVisible } from './useTelemetry';

export function useLibrary(): Library {
  return useInstrument().library;
}

/** Runs `select` again after a write, once the component is visible, and when `select` changes: keep it stable. */
export function useLibrarySelector<Result>(select: (library: Library) => Result): Result {
  const library = useLibrary();
  const latestRevision = useStore(library.store, (state) => state.revision);
  const [revision, setRevision] = useState(latestRevision);
  if (useIsVisible() && revision !== latestRevision) setRevision(latestRevision);
  return useMemo(() => ({ revision, result: select(library) }), [library, select, revision]).result;
}

/** As useLibrarySelector, for a function of src/storage/. Keep `query` and `fallback` stable. */
export function useLibraryQuery<Result>(query: (database: Database) => Result, fallback: Result): Result {
  return useLibrarySelector(useCallback((library) => library.read(query, fallback), [query, fallback]));
}
