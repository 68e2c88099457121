import { APP_SIZES, KEYBOARD_SIZES, type ScreenState } from './screenState';
import { tap } from '../testing/previewDriver';

export const SHELL_STATES: ScreenState[] = [
  { name: 'header-menu', isFirstLaunch: true, prepare: (page) => tap(page, 'header-menu') },
  {
    name: 'save-sheet',
    sizes: [...APP_SIZES, ...KEYBOARD_SIZES],
    isFirstLaunch: true,
    prepare: (page) => tap(page, 'save'),
  },
];
