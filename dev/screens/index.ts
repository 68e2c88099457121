import { ANATOMY_STATES } from './anatomy';
import { EDIT_STATES } from './edit';
import { EXPORT_STATES } from './export';
import { LIBRARY_STATES } from './library';
import { PLAY_STATES } from './play';
import { PLUGIN_STATES } from './plugin';
import type { ScreenState } from './screenState';
import { SETTINGS_STATES } from './settings';
import { SHELL_STATES } from './shell';
import { TUNING_STATES } from './tuning';

export const SCREEN_STATES: ScreenState[] = [
  ...SHELL_STATES,
  ...PLUGIN_STATES,
  ...PLAY_STATES,
  ...TUNING_STATES,
  ...LIBRARY_STATES,
  ...SETTINGS_STATES,
  ...EXPORT_STATES,
  ...EDIT_STATES,
  ...ANATOMY_STATES,
];
