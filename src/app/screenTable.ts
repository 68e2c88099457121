import type { ComponentType } from 'react';

import { MiniKeyboard } from '@/components/keyboard/MiniKeyboard';
import { AnatomyScreen } from '@/screens/anatomy/AnatomyScreen';
import { EditScreen } from '@/screens/edit/EditScreen';
import { LibraryScreen } from '@/screens/library/LibraryScreen';
import type { TabName } from '@/screens/navigation';
import { PlayScreen } from '@/screens/play/PlayScreen';
import { TuningScreen } from '@/screens/tuning/TuningScreen';

// Register each screen on its own line, when it works.
export const TAB_SCREENS: Partial<Record<TabName, ComponentType>> = {
  Play: PlayScreen,

  Edit: EditScreen,

  Library: LibraryScreen,

  Tuning: TuningScreen,

  Anatomy: AnatomyScreen,
};

/** Shown below every tab but Play. */
export const MINI_KEYBOARD: ComponentType | null = MiniKeyboard;
