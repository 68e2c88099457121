import type { ComponentType } from 'react';

import type { PageName } from '@/screens/navigation';

export const PAGE_SCREENS: Partial<Record<PageName, ComponentType>> = {
  // Settings

  // Export
};
