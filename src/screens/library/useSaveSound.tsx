import { useState, type ReactElement } from 'react';

import { useToast } from '@/components/common/Toast';
import { useInstrument } from '@/session/instrument';
import { overwritePreset, saveNewPreset, suggestPresetName } from '@/session/presetSaving';
import { selectSound } from '@/session/sessionState';

import { SaveSheet } from './SaveSheet';
import { useCurrentPreset } from './useCurrentPreset';

interface SaveSound {
  /** Overwrites the user's own preset; asks for a name in every other case. */
  save: () => void;
  saveAs: () => void;
  /** Render this. */
  saveSheet: ReactElement | null;
}

export function useSaveSound(): SaveSound {
  const instrument = useInstrument();
  const { preset } = useCurrentPreset();
  const showToast = useToast();
  const [suggestedName, setSuggestedName] = useState<string | null>(null);

  const reportResult = (isSaved: boolean, name: string): boolean => {
    if (isSaved) showToast({ message: `Saved “${name}”` });
    return isSaved;
  };
  const saveAs = (): void => {
    setSuggestedName(
      suggestPresetName(instrument.library, selectSound(instrument.session.store.getState()).name),
    );
  };
  const save = (): void => {
    if (preset === null || preset.isFactory || preset.trashedAt !== null) saveAs();
    else reportResult(overwritePreset(instrument, preset), preset.name);
  };

  const saveSheet =
    suggestedName === null ? null : (
      <SaveSheet
        initialName={suggestedName}
        hint={preset?.isFactory ? 'Factory sounds stay as they are. This saves your own copy.' : undefined}
        onSave={(name, includesTuning) =>
          reportResult(saveNewPreset(instrument, { name, tags: preset?.tags ?? [] }, includesTuning), name)
        }
        onClose={() => setSuggestedName(null)}
      />
    );
  return { save, saveAs, saveSheet };
}
