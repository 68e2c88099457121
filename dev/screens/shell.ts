import type { ScreenState } from './screenState';
import { tap } from '../testing/previewDriver';

export const SHELL_STATES: ScreenState[] = [
  { name: 'header-menu', isFirstLaunch: true, prepare: (page) => tap(page, 'header-menu') },
  { name: 'save-sheet', isFirstLaunch: true, prepare: (page) => tap(page, 'save') },
];
