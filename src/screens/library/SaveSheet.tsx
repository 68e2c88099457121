import { useState, type ReactElement } from 'react';

import { PromptSheet } from '@/components/common/PromptSheet';
import { SettingRow } from '@/components/common/SettingRow';
import { Toggle } from '@/components/common/Toggle';
import { normalizeName } from '@/domain/name';
import { getNameError } from '@/domain/presets/preset';
import { formatTuningLabel } from '@/domain/tuning/pitch';
import { useSession } from '@/session/useSession';

interface SaveSheetProps {
  initialName: string;
  hint: string | undefined;
  /** Returns false if the write failed. */
  onSave: (name: string, includesTuning: boolean) => boolean;
  onClose: () => void;
}

export function SaveSheet({ initialName, hint, onSave, onClose }: SaveSheetProps): ReactElement {
  const [includesTuning, setIncludesTuning] = useState(true);
  const tuningLabel = useSession(({ tuning, referencePitchHz }) =>
    formatTuningLabel(tuning, referencePitchHz),
  );

  const handleSubmit = (text: string): string | null => {
    const name = normalizeName(text);
    return (
      getNameError(name) ?? (onSave(name, includesTuning) ? null : 'Not saved. Your sound is still here.')
    );
  };

  return (
    <PromptSheet
      title="Save sound"
      label="Name"
      hint={hint}
      initialValue={initialName}
      confirmLabel="Save"
      autoCapitalize="words"
      testID="save-sheet"
      onSubmit={handleSubmit}
      onClose={onClose}
    >
      <SettingRow
        label="Save the tuning with it"
        description={includesTuning ? tuningLabel : 'It will play in whichever tuning is in use.'}
      >
        <Toggle
          label="Save the tuning with it"
          value={includesTuning}
          testID="save-tuning"
          onChange={setIncludesTuning}
        />
      </SettingRow>
    </PromptSheet>
  );
}
