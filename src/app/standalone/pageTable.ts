import type { ComponentType } from 'react';

import { ExportScreen } from '@/screens/export/ExportScreen';
import type { PageName } from '@/screens/navigation';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';

export const PAGE_SCREENS: Record<PageName, ComponentType> = {
  Settings: SettingsScreen,
  Export: ExportScreen,
};
