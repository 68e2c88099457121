import type { Page } from '@playwright/test';

import { getOptionValue } from '@/domain/patch/parameterValue';
import { createPatch } from '@/domain/patch/patch';
import { CARD_IDS, createRows, type CardId } from '@/screens/edit/cardLayout';
import type { SessionActions } from '@/session/sessionStore';

import { createPluginState } from './pluginState';
import { APP_SIZES, PLUGIN_SIZES, type ScreenState, type SizeName } from './screenState';
import { createFingers } from '../testing/keyboardDriver';
import { tap } from '../testing/previewDriver';

const COLUMN_COUNT_BY_SIZE: Partial<Record<SizeName, number>> = {
  tablet: 2,
  'tablet-landscape': 3,
  'plugin-strip': 2,
};

const BUSY_PATCH = createPatch({
  params: {
    ...{ osc1Waveform: 'glass', osc1Position: 0.4, osc1FineCents: 3 },
    ...{ osc2Waveform: 'pulse', osc2Position: 0.3, osc2Level: 0.3, osc2Semitones: 7.02 },
    ...{ unisonVoiceCount: 5, unisonDetuneCents: 14, fmAmount: 0.05 },
    ...{ filterCutoffHz: 1200, filterResonance: 0.42, filterEnvOctaves: 1.5, filterKeyTracking: 0.5 },
    ...{ env1AttackSeconds: 0.42, env1DecaySeconds: 1.1, env1SustainLevel: 0.62, env1ReleaseSeconds: 2.4 },
    ...{
      lfo1RateHz: 0.35,
      lfo1FadeInSeconds: 0.8,
      glideSeconds: 0.08,
      masterGainDb: 4,
      limiterCeilingDb: -6,
    },
    ...{
      driveEnabled: 1,
      driveAmount: 0.6,
      phaserEnabled: 1,
      chorusEnabled: 1,
      reverbEnabled: 1,
      compressorEnabled: 1,
    },
    ...{ delayEnabled: 1, delayDivision: '1/8', delayFeedback: 0.6, delayPingPong: 1 },
    ...{ arpEnabled: 1, arpMode: 'upDown', arpOctaveCount: 2, macro1: 0.62, macro2: 0.35 },
  },
  modSlots: [
    { source: 'lfo1', destination: 'osc1Position', amount: 0.25 },
    { source: 'env3', destination: 'fmAmount', amount: 0.4 },
    { source: 'modwheel', destination: 'compressorThresholdDb', amount: -1 },
    { source: 'macro1', destination: 'filterResonance', amount: -0.3 },
  ],
  macros: [
    {
      name: 'Bright',
      targets: [
        { paramId: 'filterCutoffHz', min: 0, max: 0.1 },
        { paramId: 'reverbDamping', min: 0.1, max: -0.4 },
      ],
    },
    { name: 'Motion', targets: [] },
    { name: 'Space', targets: [] },
    { name: 'Wow & warble', targets: [] },
  ],
});

function loadBusyPatch(actions: SessionActions): void {
  actions.editPatch((patch) => void Object.assign(patch, BUSY_PATCH));
}

function defineState(name: string, testIds: string[], finish?: (page: Page) => Promise<void>): ScreenState {
  return {
    name: `edit-${name}`,
    editSession: loadBusyPatch,
    prepare: async (page) => {
      await tap(page, 'tab-edit', ...testIds);
      await finish?.(page);
    },
  };
}

async function scrollToCard(page: Page, cardId: CardId): Promise<void> {
  await page.getByTestId('card-output').waitFor(); // The cards mount row by row.
  await page.getByTestId(`card-${cardId}`).evaluate((card) => card.scrollIntoView());
}

/** A wide size shows a row of cards at once, so it is captured for the first card of each row only. */
function getCardSizes(cardId: CardId, sizeNames: readonly SizeName[]): SizeName[] {
  return sizeNames.filter((sizeName) =>
    createRows(COLUMN_COUNT_BY_SIZE[sizeName] ?? 1).some((row) => row[0] === cardId),
  );
}

function defineCardState(cardId: CardId, sizeNames: readonly SizeName[]): ScreenState {
  return {
    ...defineState(`card-${cardId}`, [], (page) => scrollToCard(page, cardId)),
    sizes: getCardSizes(cardId, sizeNames),
  };
}

const SHEET_STATES: ScreenState[] = [
  defineState('sheet-waveform', ['picker-osc1Waveform']),
  defineState('sheet-filter-type', ['picker-filterType']),
  defineState('sheet-lfo-shape', ['picker-lfo1Waveform']),
  defineState('sheet-arp-order', ['picker-arpMode']),
  defineState('sheet-division', ['knob-lfo1Division-value']),
  defineState('sheet-value', ['knob-filterCutoffHz-value']),
  defineState('sheet-value-error', ['knob-filterCutoffHz-value'], async (page) => {
    await page.getByTestId('value-input').fill('30k');
    await page.getByTestId('value-input').press('Enter');
    await page.getByTestId('value-input').focus();
  }),
  defineState('sheet-macro', ['knob-filterCutoffHz-value', 'assign-macro']),
  defineState('sheet-macro-name', ['macro-rename']),
  defineState('sheet-source', ['slot-0-source']),
  defineState('sheet-destination', ['slot-0-destination']),
];

const GO_TO_CONTROL_STATE: ScreenState = {
  name: 'edit-go-to-control',
  editSession: loadBusyPatch,
  prepare: (page) => tap(page, 'tab-anatomy', 'go-to-control-filter'),
};

export const EDIT_STATES: ScreenState[] = [
  { name: 'edit-new-sound', prepare: (page) => tap(page, 'tab-edit') },
  {
    name: 'edit-unconnected',
    prepare: async (page) => {
      await tap(page, 'tab-edit', 'envelope-tab-env2');
      await scrollToCard(page, 'envelope');
    },
  },
  {
    name: 'edit-random-lfo',
    editSession: (actions) =>
      actions.setParameter('lfo1Waveform', getOptionValue('lfo1Waveform', 'sampleAndHold')),
    prepare: async (page) => {
      await tap(page, 'tab-edit');
      await scrollToCard(page, 'lfo');
      await (await createFingers(page, 'mini-keyboard')).press(0);
    },
  },
  {
    name: 'edit-no-macro-targets',
    prepare: async (page) => {
      await tap(page, 'tab-edit');
      await scrollToCard(page, 'macros');
    },
  },
  ...CARD_IDS.map((cardId) => defineCardState(cardId, APP_SIZES)),
  ...SHEET_STATES,
  GO_TO_CONTROL_STATE,
  ...CARD_IDS.map((cardId) => createPluginState(defineCardState(cardId, PLUGIN_SIZES))),
  createPluginState(
    defineState('unconnected', ['slot-0-destination', 'slot-remove', 'envelope-tab-env3'], (page) =>
      scrollToCard(page, 'envelope'),
    ),
  ),
  ...[...SHEET_STATES, GO_TO_CONTROL_STATE].map(createPluginState),
];
