import { describeSound } from '@/domain/anatomy/describeSound';
import { computeHoldSeconds, createPhraseScript } from '@/domain/anatomy/phrase';
import { rankCards } from '@/domain/anatomy/ranking';
import { measureMaxMomentaryLufs } from '@/domain/audio/loudness';
import { FACTORY_PRESETS } from '@/domain/presets/factoryPresets';
import { loadWasmModule } from '@dev/engine/nodeEngine';
import { renderAudio } from '@dev/engine/offlineRender';
import { createAnatomyInput, createPresetInput } from '@dev/testing/anatomyInputs';

import { measureMatchGainDb, measureScores } from './measurement';

const wasm = loadWasmModule();
const renderer = { renderAudio: async (request) => renderAudio(wasm, request) };

function renderPhrase(input, card, variant) {
  const script = createPhraseScript(input, variant, card);
  return renderAudio(wasm, {
    script,
    quality: 'liveSafe',
    lengthSeconds: computeHoldSeconds(input.patch),
    tailSeconds: 0,
  });
}

async function measureRanking(params, ruleIds) {
  const input = createAnatomyInput({ params });
  const cards = describeSound(input).cards.filter(({ ruleId }) => ruleIds.includes(ruleId));
  return rankCards(cards, await measureScores(renderer, input, cards, new AbortController().signal));
}

test('a closed filter ranks above a faint reverb', async () => {
  const params = { filterCutoffHz: 400, reverbEnabled: 1, reverbMix: 0.02 };
  expect(await measureRanking(params, ['filter', 'reverb'])).toEqual(['filter', 'reverb']);
});

test('a strong reverb ranks above a nearly open filter', async () => {
  const params = { filterCutoffHz: 14000, reverbEnabled: 1, reverbMix: 0.6 };
  expect(await measureRanking(params, ['filter', 'reverb'])).toEqual(['reverb', 'filter']);
});

test('an aborted measurement renders no further part', async () => {
  const input = createPresetInput(FACTORY_PRESETS[0]);
  const controller = new AbortController();
  const spiedRenderer = { renderAudio: jest.fn(renderer.renderAudio) };
  const scores = measureScores(spiedRenderer, input, describeSound(input).cards, controller.signal);
  controller.abort();
  expect([await scores, spiedRenderer.renderAudio.mock.calls.length]).toEqual([null, 1]);
});

test.each([
  ['filter', { filterCutoffHz: 70, masterGainDb: 12 }],
  ['osc1', { osc2Level: 0.1, osc2Octave: 1 }],
  ['env1', { env1DecaySeconds: 0.1, env1SustainLevel: 0 }],
  ['arp', { arpEnabled: 1 }],
])('without %s, the phrase is as loud as with it to within 0.5 dB', async (ruleId, params) => {
  const input = createAnatomyInput({ params });
  const card = describeSound(input).cards.find((candidate) => candidate.ruleId === ruleId);
  const gainDb = await measureMatchGainDb(renderer, input, card);
  expect(measureMaxMomentaryLufs(renderPhrase(input, card, { ...card.bypass, gainDb }))).toBeCloseTo(
    measureMaxMomentaryLufs(renderPhrase(input, card, {})),
    0,
  );
});

test('every Hear without of the first preset changes the phrase', () => {
  const input = createPresetInput(FACTORY_PRESETS[0]);
  const unchangedCards = describeSound(input).cards.filter((card) => {
    if (!card.bypass) return false;
    const [full, bypassed] = [{}, card.bypass].map((variant) => renderPhrase(input, card, variant).left);
    return full.every((sample, index) => Math.abs(sample - bypassed[index]) < 1e-4);
  });
  expect(unchangedCards.map(({ title }) => title)).toEqual([]);
});
