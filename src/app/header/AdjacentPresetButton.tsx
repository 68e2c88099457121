import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/common/IconButton';
import { useInstrument } from '@/session/instrument';
import { findAdjacentPreset } from '@/session/presetBrowsing';
import { selectSound } from '@/session/sessionState';

interface AdjacentPresetButtonProps {
  offset: -1 | 1;
  hasBackground?: boolean;
}

export function AdjacentPresetButton({ offset, hasBackground }: AdjacentPresetButtonProps): ReactElement {
  const { library, session } = useInstrument();
  const handlePress = (): void => {
    const preset = findAdjacentPreset(library, selectSound(session.store.getState()).presetId, offset);
    if (preset) session.actions.loadPreset(preset);
  };
  return offset < 0 ? (
    <IconButton
      label="Previous sound"
      icon={ChevronLeft}
      hasBackground={hasBackground}
      testID="previous-preset"
      onPress={handlePress}
    />
  ) : (
    <IconButton
      label="Next sound"
      icon={ChevronRight}
      hasBackground={hasBackground}
      testID="next-preset"
      onPress={handlePress}
    />
  );
}
