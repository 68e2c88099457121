import type { ComponentType } from 'react';

import type { PageName } from '@/screens/navigation';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';

export const PAGE_SCREENS: Partial<Record<PageName, ComponentType>> = {
  Settings: SettingsScreen,

  // Export
};
