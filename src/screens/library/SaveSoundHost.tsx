import { createContext, use, useMemo, useState, type ReactElement, type ReactNode } from 'react';

import { useToast } from '@/components/common/Toast';
import type { LibraryPreset } from '@/domain/presets/preset';
import { formatTuningLabel } from '@/domain/tuning/pitch';
import { isSameVersion } from '@/domain/tuning/tuning';
import { useInstrument } from '@/session/instrument';
import { getPreset } from '@/session/presetBrowsing';
import { overwritePreset, saveNewPreset, suggestPresetName } from '@/session/presetSaving';
import { selectSound, type Snapshot } from '@/session/sessionState';

import { SaveSheet } from './SaveSheet';

interface SaveSound {
  /** Overwrites the user's own preset; asks for a name in every other case. */
  save: () => void;
  saveAs: () => void;
}

interface SavePrompt {
  suggestedName: string;
  sourcePreset: LibraryPreset | null;
}

const SaveSoundContext = createContext<SaveSound | null>(null);

export function useSaveSound(): SaveSound {
  const saveSound = use(SaveSoundContext);
  if (saveSound === null) throw new Error('useSaveSound requires a SaveSoundHost ancestor');
  return saveSound;
}

/** Names a replaced tuning, since Keep tuning or the other slot can change it with no modified dot. */
function describeOverwrite(
  { name, tuning: storedTuning }: LibraryPreset,
  { tuning, referencePitchHz }: Snapshot,
): string {
  const isRetuned =
    storedTuning !== null &&
    (!isSameVersion(storedTuning, tuning) || storedTuning.referencePitchHz !== referencePitchHz);
  return isRetuned ? `Saved “${name}” in ${formatTuningLabel(tuning, referencePitchHz)}` : `Saved “${name}”`;
}

/** Owns the one save sheet, so that a typed name outlasts a new layout of the button that opened it. */
export function SaveSoundHost({ children }: { children: ReactNode }): ReactElement {
  const instrument = useInstrument();
  const showToast = useToast();
  const [prompt, setPrompt] = useState<SavePrompt | null>(null);

  const saveSound = useMemo((): SaveSound => {
    const { library, session } = instrument;
    const findSourcePreset = (): LibraryPreset | null => {
      const { presetId } = selectSound(session.store.getState());
      return presetId === null ? null : getPreset(library, presetId);
    };
    const saveAs = (): void => {
      const { name } = selectSound(session.store.getState());
      setPrompt({ suggestedName: suggestPresetName(library, name), sourcePreset: findSourcePreset() });
    };
    const save = (): void => {
      const preset = findSourcePreset();
      if (preset === null || preset.isFactory || preset.trashedAt !== null) saveAs();
      else if (overwritePreset(instrument, preset))
        showToast({ message: describeOverwrite(preset, session.store.getState()) });
    };
    return { save, saveAs };
  }, [instrument, showToast]);

  const saveNamedSound = (name: string, includesTuning: boolean): boolean => {
    const isSaved = saveNewPreset(
      instrument,
      { name, tags: prompt?.sourcePreset?.tags ?? [] },
      includesTuning,
    );
    if (isSaved) showToast({ message: `Saved “${name}”` });
    return isSaved;
  };

  return (
    <SaveSoundContext value={saveSound}>
      {children}
      {prompt && (
        <SaveSheet
          initialName={prompt.suggestedName}
          hint={
            prompt.sourcePreset?.isFactory
              ? 'Factory sounds stay as they are. This saves your own copy.'
              : undefined
          }
          onSave={saveNamedSound}
          onClose={() => setPrompt(null)}
        />
      )}
    </SaveSoundContext>
  );
}
