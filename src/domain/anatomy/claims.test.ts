// What the cards assert, checked against audio from the real engine.
import { loadWasmModule } from '@dev/engine/nodeEngine';
import { checkClaim, checkClaims, measureNoteLufs } from '@dev/testing/anatomyClaims';
import { createAnatomyInput, createPresetInput } from '@dev/testing/anatomyInputs';
import { createRandomPatches } from '@dev/testing/randomPatch';

import { describeSound } from './describeSound';
import { FACTORY_PRESETS } from '../presets/factoryPresets';

const RANDOM_PATCH_COUNT = 60;
const SEED = 1;

const wasm = loadWasmModule();
const randomInputs = createRandomPatches(RANDOM_PATCH_COUNT, SEED).map((patch) => createAnatomyInput(patch));

function findFalseClaims(input) {
  return checkClaims(wasm, input).flatMap(({ isTrue, description }) => (isTrue ? [] : [description]));
}

function getClaimKinds(input) {
  const { summary, diagnoses, cards } = describeSound(input);
  return [summary, ...diagnoses, ...cards].flatMap(({ claims = [] }) => claims.map(({ kind }) => kind));
}

test.each(FACTORY_PRESETS)('the claims about $name are true', (preset) => {
  expect(findFalseClaims(createPresetInput(preset))).toEqual([]);
});

test.each(randomInputs.map((input, index) => ({ input, index })))(
  'the claims about random patch $index are true',
  ({ input }) => {
    expect(findFalseClaims(input)).toEqual([]);
  },
);

test.each(['darker', 'brighter', 'wider', 'slower', 'longer', 'shorter'])(
  'the check rejects %s for two equal sounds',
  (kind) => {
    const input = createAnatomyInput({ params: { unisonVoiceCount: 3 } });
    expect(checkClaim(wasm, input, { kind, subject: {}, baseline: {} }).isTrue).toBe(false);
  },
);

test.each([
  { kind: 'silent' },
  { kind: 'quiet' },
  { kind: 'dark' },
  { kind: 'wide' },
  { kind: 'noEffect', subject: {}, baseline: { params: { filterCutoffHz: 5000 } } },
])('the check rejects $kind for the init patch', (claim) => {
  expect(checkClaim(wasm, createAnatomyInput(), claim).isTrue).toBe(false);
});

test('the presets and random patches make every kind of claim about audible sound', () => {
  const kinds = [...FACTORY_PRESETS.map(createPresetInput), ...randomInputs].flatMap(getClaimKinds);
  expect(kinds).toEqual(
    expect.arrayContaining([
      'darker',
      'brighter',
      'wider',
      'slower',
      'longer',
      'shorter',
      'noEffect',
      'quiet',
      'dark',
      'bright',
      'wide',
    ]),
  );
});

test.each(
  [...FACTORY_PRESETS.map(createPresetInput), ...randomInputs]
    .map((input, index) => ({ input, index }))
    .filter(({ index }) => index % 6 === 0),
)('sound $index with its sources off is called silent only if it renders silence', ({ input }) => {
  const { params, modSlots } = input.patch;
  const mutedInput = createAnatomyInput({
    params: { ...params, osc1Level: 0, osc2Level: 0, noiseLevel: 0 },
    modSlots,
  });
  const isCalledSilent = getClaimKinds(mutedInput).includes('silent');
  expect(isCalledSilent).toBe(measureNoteLufs(wasm, mutedInput) < -100);
});

test.each([
  ['quiet-filter', { filterCutoffHz: 25 }],
  ['quiet-filter', { filterCutoffHz: 1000, filterEnvOctaves: -6 }],
  ['quiet-filter', { osc1Waveform: 'sine', filterType: 'highpass', filterCutoffHz: 4000 }],
  ['quiet-filter', { osc1Waveform: 'sine', filterType: 'notch', filterCutoffHz: 130.8 }],
  ['quiet-volume', { masterGainDb: -40 }],
  ['quiet-sources', { osc1Level: 0.02 }],
  ['quiet-sources', { osc1Waveform: 'sine', osc1Octave: -3, osc1Semitones: -12 }],
  ['quiet-envelope', { env1AttackSeconds: 10, arpEnabled: 1 }],
  ['quiet-envelope', { env1AttackSeconds: 0.001, env1DecaySeconds: 0.001, env1SustainLevel: 0 }],
])('%s is diagnosed for %j, which renders at least 15 dB below the init patch', (ruleId, params) => {
  const input = createAnatomyInput({ params });
  expect(describeSound(input).diagnoses[0].ruleId).toBe(ruleId);
  expect(measureNoteLufs(wasm, input)).toBeLessThan(measureNoteLufs(wasm, createAnatomyInput()) - 15);
});

test.each([
  ['compressorRatio', { compressorEnabled: 1, compressorRatio: 1, compressorThresholdDb: -50 }],
  ['macro1', { macro1: 0.7 }],
])('%s is the remedy for %j, which has no effect on the audio', (parameterId, params) => {
  const input = createAnatomyInput({ params });
  expect(describeSound(input).diagnoses).toMatchObject([{ target: { parameterId } }]);
  expect(findFalseClaims(input)).toEqual([]);
});
