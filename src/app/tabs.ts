import Disc3 from 'lucide-react-native/icons/disc-3';
import Library from 'lucide-react-native/icons/library';
import Piano from 'lucide-react-native/icons/piano';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ComponentType } from 'react';

import type { IconGlyph } from '@/components/common/Icon';
import { AnatomyScreen } from '@/screens/anatomy/AnatomyScreen';
import { EditScreen } from '@/screens/edit/EditScreen';
import { LibraryScreen } from '@/screens/library/LibraryScreen';
import type { TabName } from '@/screens/navigation';
import { PlayScreen } from '@/screens/play/PlayScreen';
import { TuningScreen } from '@/screens/tuning/TuningScreen';

export const TAB_SCREENS: Record<TabName, ComponentType> = {
  Play: PlayScreen,
  Edit: EditScreen,
  Library: LibraryScreen,
  Tuning: TuningScreen,
  Anatomy: AnatomyScreen,
};

export const TAB_ICONS: Record<TabName, IconGlyph> = {
  Play: Piano,
  Edit: SlidersHorizontal,
  Library,
  Tuning: Disc3,
  Anatomy: ScanSearch,
};

export const TAB_NAMES = Object.keys(TAB_SCREENS) as TabName[];
