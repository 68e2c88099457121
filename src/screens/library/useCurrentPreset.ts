import { useCallback } from 'react';

import type { LibraryPreset } from '@/domain/presets/preset';
import { getPreset } from '@/session/presetBrowsing';
import { selectSound } from '@/session/sessionState';
import { useLibrarySelector } from '@/session/useLibrary';
import { useSession } from '@/session/useSession';

export function usePreset(id: string | null): LibraryPreset | null {
  return useLibrarySelector(useCallback((library) => (id === null ? null : getPreset(library, id)), [id]));
}

/** The preset that the active sound came from. It is missing if the library no longer holds it. */
export function useCurrentPreset(): { preset: LibraryPreset | null; isMissing: boolean } {
  const presetId = useSession((state) => selectSound(state).presetId);
  const preset = usePreset(presetId);
  return { preset, isMissing: presetId !== null && preset === null };
}
