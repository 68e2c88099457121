import type { Page } from '@playwright/test';

import { FACTORY_PRESETS } from '@/domain/presets/factoryPresets';
import type { SessionActions } from '@/session/sessionStore';

import { PLUGIN_SIZES, type ScreenState } from './screenState';
import { tap } from '../testing/previewDriver';

function loadFirstPreset(actions: SessionActions): void {
  actions.loadPreset(FACTORY_PRESETS[0]);
}

async function openAnatomy(page: Page): Promise<void> {
  await tap(page, 'tab-anatomy');
  await page.getByTestId('anatomy-ranked').waitFor();
}

function defineState(
  name: string,
  editSession?: ScreenState['editSession'],
  finish?: (page: Page) => Promise<void>,
): ScreenState {
  return {
    name: `anatomy-${name}`,
    editSession,
    prepare: async (page) => {
      await openAnatomy(page);
      await finish?.(page);
    },
  };
}

export const ANATOMY_STATES: ScreenState[] = [
  defineState('preset', loadFirstPreset),
  defineState('new-sound'),
  defineState('controls', loadFirstPreset, (page) =>
    page.getByText('Change it as you play').evaluate((heading) => heading.scrollIntoView()),
  ),
  defineState('glossary', undefined, (page) =>
    page.getByTestId('anatomy-ranked').evaluate((note) => note.scrollIntoView()),
  ),
  defineState('hear-without', loadFirstPreset, async (page) => {
    await page.getByTestId('hear-without-osc1').hover();
    await page.mouse.down();
  }),
  defineState('diagnoses', (actions) =>
    actions.setParameters({ filterCutoffHz: 30, unisonDetuneCents: 40, unisonSpread: 1 }),
  ),
  {
    name: 'anatomy-silent',
    editSession: (actions) => actions.setParameter('osc1Level', 0),
    prepare: (page) => tap(page, 'tab-anatomy'),
  },
  {
    name: 'anatomy-plugin',
    path: '/?plugin',
    sizes: PLUGIN_SIZES,
    prepare: async (page) => {
      await tap(page, 'header-menu', 'next-preset', 'sheet-close');
      await openAnatomy(page);
    },
  },
];
