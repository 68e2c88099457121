import type { Page } from '@playwright/test';

import { FACTORY_PRESETS } from '@/domain/presets/factoryPresets';
import { getBuiltInTuning } from '@/domain/tuning/builtInTunings';

import { createPluginState } from './pluginState';
import type { ScreenState } from './screenState';
import { tap } from '../testing/previewDriver';
import { reportVoiceLimit } from '../testing/voiceLimit';

const reduceVoiceLimit = (page: Page): Promise<void> => reportVoiceLimit(page, 6);

export const SHELL_STATES: ScreenState[] = [
  { name: 'header-menu', isFirstLaunch: true, prepare: (page) => tap(page, 'header-menu') },
  {
    name: 'header-live-safe',
    editSession: (actions) => actions.loadPreset(FACTORY_PRESETS[0]),
    prepare: reduceVoiceLimit,
  },
  createPluginState({ name: 'live-safe', prepare: reduceVoiceLimit }),
  {
    name: 'header-long-tuning',
    editSession: (actions) => {
      actions.loadPreset(FACTORY_PRESETS[0]);
      actions.setTuning(getBuiltInTuning('meantone'));
    },
  },
  {
    name: 'save-sheet',
    isFirstLaunch: true,
    prepare: (page) => tap(page, 'save'),
  },
  {
    name: 'header-missing-sound',
    editSession: (actions) => actions.loadPreset({ ...FACTORY_PRESETS[0], id: 'absent', isFactory: false }),
  },
  {
    name: 'save-sheet-error',
    prepare: async (page) => {
      await tap(page, 'save');
      await page.getByTestId('prompt-input').fill('');
      await tap(page, 'sheet-confirm');
      await page.getByTestId('prompt-input').focus();
    },
  },
];
