import { createPluginState } from './pluginState';
import type { ScreenState } from './screenState';
import { tap } from '../testing/previewDriver';

function defineState(name: string, testIds: string[]): ScreenState {
  return createPluginState({
    name,
    prepare: (page) => tap(page, 'header-menu', 'next-preset', 'sheet-close', ...testIds),
  });
}

export const PLUGIN_STATES: ScreenState[] = [
  defineState('play', []),
  defineState('edit', ['tab-edit', 'chip-filter']),
  defineState('library', ['tab-library']),
  defineState('tuning', ['tab-tuning']),
  defineState('anatomy', ['tab-anatomy']),
  defineState('new-tuning', ['tab-tuning', 'new-tuning']),
  defineState('save', ['header-menu', 'menu-save']),
  defineState('toast', ['header-menu', 'menu-copy-slot']),
  defineState('menu', ['header-menu']),
  defineState('settings', ['header-menu', 'menu-settings']),
];
