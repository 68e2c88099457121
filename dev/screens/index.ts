import { EDIT_STATES } from './edit';
import type { ScreenState } from './screenState';
import { SHELL_STATES } from './shell';

export const SCREEN_STATES: ScreenState[] = [...SHELL_STATES, ...EDIT_STATES];
