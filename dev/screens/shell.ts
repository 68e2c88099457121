import type { Page } from '@playwright/test';

import { PLUGIN_SIZES, type ScreenState } from './screenState';
import { tap } from '../testing/previewDriver';
import { reportVoiceLimit } from '../testing/voiceLimit';

const reduceVoiceLimit = (page: Page): Promise<void> => reportVoiceLimit(page, 6);

export const SHELL_STATES: ScreenState[] = [
  { name: 'header-menu', isFirstLaunch: true, prepare: (page) => tap(page, 'header-menu') },
  { name: 'header-live-safe', isFirstLaunch: true, prepare: reduceVoiceLimit },
  { name: 'plugin-live-safe', path: '/?plugin', sizes: PLUGIN_SIZES, prepare: reduceVoiceLimit },
  {
    name: 'save-sheet',
    isFirstLaunch: true,
    prepare: (page) => tap(page, 'save'),
  },
];
