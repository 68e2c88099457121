import { useOpenSheet } from '@/components/common/Overlay';
import { useToast } from '@/components/common/Toast';
import type { LibraryPreset } from '@/domain/presets/preset';
import { formatTuningLabel } from '@/domain/tuning/pitch';
import { isSameVersion } from '@/domain/tuning/tuning';
import { useInstrument } from '@/session/instrument';
import { getPreset } from '@/session/presetBrowsing';
import { overwritePreset, saveNewPreset, suggestPresetName } from '@/session/presetSaving';
import { selectSound, type Snapshot } from '@/session/sessionState';

import { SaveSheet } from './SaveSheet';

const FACTORY_HINT = 'Factory sounds stay as they are. This saves your own copy.';

interface SaveSound {
  /** Overwrites the user's own preset; asks for a name in every other case. */
  save: () => void;
  saveAs: () => void;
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

export function useSaveSound(): SaveSound {
  const instrument = useInstrument();
  const { library, session } = instrument;
  const showToast = useToast();
  const openSheet = useOpenSheet();

  function findSourcePreset(): LibraryPreset | null {
    const { presetId } = selectSound(session.store.getState());
    return presetId === null ? null : getPreset(library, presetId);
  }

  function saveAs(): void {
    const sourcePreset = findSourcePreset();
    const saveNamedSound = (name: string, includesTuning: boolean): boolean => {
      const isSaved = saveNewPreset(instrument, { name, tags: sourcePreset?.tags ?? [] }, includesTuning);
      if (isSaved) showToast({ message: `Saved “${name}”` });
      return isSaved;
    };
    openSheet((close) => (
      <SaveSheet
        initialName={suggestPresetName(library, selectSound(session.store.getState()).name)}
        hint={sourcePreset?.isFactory ? FACTORY_HINT : undefined}
        onSave={saveNamedSound}
        onClose={close}
      />
    ));
  }

  function save(): void {
    const preset = findSourcePreset();
    if (preset === null || preset.isFactory || preset.trashedAt !== null) saveAs();
    else if (overwritePreset(instrument, preset))
      showToast({ message: describeOverwrite(preset, session.store.getState()) });
  }

  return { save, saveAs };
}
