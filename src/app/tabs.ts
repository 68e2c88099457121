import Disc3 from 'lucide-react-native/icons/disc-3';
import Library from 'lucide-react-native/icons/library';
import Piano from 'lucide-react-native/icons/piano';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';

import type { IconGlyph } from '@/components/common/Icon';
import type { TabName } from '@/screens/navigation';

import { TAB_SCREENS } from './screenTable';

export const TAB_ICONS: Record<TabName, IconGlyph> = {
  Play: Piano,
  Edit: SlidersHorizontal,
  Library,
  Tuning: Disc3,
  Anatomy: ScanSearch,
};

export const TAB_NAMES = Object.keys(TAB_SCREENS) as TabName[];
