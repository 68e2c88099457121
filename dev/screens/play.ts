import type { Page } from '@playwright/test';

import type { BuiltInTuningId } from '@/domain/tuning/builtInScales';
import { getBuiltInTuning } from '@/domain/tuning/builtInTunings';
import type { KeyboardPreferences } from '@/session/sessionState';

import { createPluginState } from './pluginState';
import type { ScreenState } from './screenState';
import { createEqualTuning, createFingers } from '../testing/keyboardDriver';
import { pickFiles, tap } from '../testing/previewDriver';

const MACRO_NAMES = ['Bright', 'Motion', 'Space', 'Grit'];
const HARMONIC_SEVENTH_STEPS = [0, 10, 18, 25];

/** `tuning` is a built-in tuning's id, or a number of equal divisions. */
function setUpKeyboard(
  tuning: BuiltInTuningId | number,
  keyboard: Partial<KeyboardPreferences> = {},
): ScreenState['editSession'] {
  return (actions) => {
    actions.setTuning(typeof tuning === 'number' ? createEqualTuning(tuning) : getBuiltInTuning(tuning));
    actions.updateKeyboard(keyboard);
    actions.setParameters({ macro1: 0.62, macro2: 0.35, macro3: 0.78, macro4: 0.1, filterCutoffHz: 900 });
    actions.editPatch(({ macros }) => macros.forEach((macro, index) => (macro.name = MACRO_NAMES[index])));
  };
}

function holdSteps(...steps: number[]): (page: Page) => Promise<void> {
  return async (page) => {
    await tap(page, 'hold');
    await (await createFingers(page)).tap(...steps);
  };
}

/** A plug-in does not read the app's session, so its tuning is imported. */
function createPluginTuningState(stepCount: number): ScreenState {
  const { name, sclText } = createEqualTuning(stepCount);
  const prepare = async (page: Page): Promise<void> => {
    await tap(page, 'tab-tuning');
    await pickFiles(page, 'import-tuning', [{ name: `${name}.scl`, content: sclText }]);
    await page.getByTestId('toast').waitFor();
    await tap(page, 'tab-play');
    await holdSteps(0, 2)(page);
    await page.getByTestId('toast').waitFor({ state: 'hidden' });
  };
  return createPluginState({ name: `play-${stepCount}`, prepare });
}

export const PLAY_STATES: ScreenState[] = [
  ...[5, 12, 13, 31, 72, 256].map(createPluginTuningState),
  { name: 'play-first-launch', isFirstLaunch: true },
  { name: 'play-5', editSession: setUpKeyboard('hirajoshi'), prepare: holdSteps(0, 3) },
  { name: 'play-12', editSession: setUpKeyboard('12-tet'), prepare: holdSteps(3) },
  { name: 'play-13', editSession: setUpKeyboard('bohlen-pierce'), prepare: holdSteps(0, 6, 10) },
  { name: 'play-31', editSession: setUpKeyboard('31-edo'), prepare: holdSteps(...HARMONIC_SEVENTH_STEPS) },
  {
    name: 'play-31-hex',
    editSession: setUpKeyboard('31-edo', { layout: 'hex' }),
    prepare: holdSteps(...HARMONIC_SEVENTH_STEPS),
  },
  { name: 'play-31-steps', editSession: setUpKeyboard('31-edo', { layout: 'steps' }) },
  { name: 'play-31-four-octaves', editSession: setUpKeyboard('31-edo', { periodCount: 4 }) },
  { name: 'play-72', editSession: setUpKeyboard(72) },
  { name: 'play-256', editSession: setUpKeyboard(256) },
  {
    name: 'play-options',
    editSession: setUpKeyboard('bohlen-pierce'),
    prepare: (page) => tap(page, 'keyboard-options'),
  },
  {
    name: 'mini-keyboard-31',
    editSession: setUpKeyboard('31-edo'),
    prepare: (page) => tap(page, 'tab-tuning'),
  },
  { name: 'mini-keyboard-72', editSession: setUpKeyboard(72), prepare: (page) => tap(page, 'tab-tuning') },
  { name: 'mini-keyboard-collapsed', prepare: (page) => tap(page, 'tab-tuning', 'mini-keyboard-toggle') },
];
