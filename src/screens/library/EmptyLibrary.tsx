import AudioWaveform from 'lucide-react-native/icons/audio-waveform';
import SearchX from 'lucide-react-native/icons/search-x';
import Star from 'lucide-react-native/icons/star';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import type { PresetFilter } from '@/domain/presets/preset';
import { selectSound } from '@/session/sessionState';
import { useSession } from '@/session/useSession';

import { useSaveSound } from './useSaveSound';

function NoUserSounds(): ReactElement {
  const name = useSession((state) => selectSound(state).name);
  const { saveAs } = useSaveSound();
  return (
    <EmptyState
      icon={AudioWaveform}
      title="Save your first sound"
      message="Change any factory sound and save it. It will be waiting here."
    >
      <Button label={`Save “${name}”`} variant="primary" testID="save-first-sound" onPress={saveAs} />
    </EmptyState>
  );
}

interface EmptyLibraryProps {
  filter: PresetFilter;
  query: string;
  onClearQuery: () => void;
}

export function EmptyLibrary({ filter, query, onClearQuery }: EmptyLibraryProps): ReactElement {
  if (query.trim() !== '') {
    return (
      <EmptyState
        icon={SearchX}
        isTopAligned
        title="No sounds found"
        message={`No name or tag in this list matches “${query.trim()}”.`}
      >
        <Button label="Clear search" variant="primary" testID="clear-search" onPress={onClearQuery} />
      </EmptyState>
    );
  }
  if (filter === 'trash')
    return (
      <EmptyState
        icon={Trash2}
        title="Trash is empty"
        message="Sounds that you delete wait here until you empty it."
      />
    );
  if (filter === 'favorites')
    return (
      <EmptyState
        icon={Star}
        title="No favorites yet"
        message="Tap the star beside a sound to keep it here."
      />
    );
  return <NoUserSounds />;
}
