// What the cards assert, checked against audio from the real engine.
import { loadWasmModule } from '@dev/engine/nodeEngine';
import { checkClaim, checkClaims, measureNoteLufs } from '@dev/testing/anatomyClaims';
import { createAnatomyInput, createPresetInput } from '@dev/testing/anatomyInputs';
import { createRandomPatches } from '@dev/testing/randomPatch';

import { describeSound } from './describeSound';
import { createSoundModel, estimateBrightnessHz } from './model/soundModel';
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
  { kind: 'noEffect', subject: {}, baseline: { params: { env1AttackSeconds: 0.03 } } },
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
  ['quiet-envelope', { env1AttackSeconds: 2, arpEnabled: 1, voiceMode: 'mono' }],
  [
    'quiet-envelope',
    { arpEnabled: 1, arpDivision: '1/32', arpGate: 0.05, env1ReleaseSeconds: 0.001, masterGainDb: -10 },
  ],
  ['quiet-filter', { osc1Octave: -2, filterCutoffHz: 20 }],
  ['quiet-sources', { osc1Level: 0, osc2Level: 1, osc2Waveform: 'pulse', osc2Octave: -2, syncEnabled: 1 }],
  [
    'quiet-drive',
    {
      osc1Waveform: 'sine',
      osc1Octave: 3,
      osc1Semitones: 36,
      driveEnabled: 1,
      driveTone: 0,
      masterGainDb: -6,
    },
  ],
])('%s is diagnosed for %j, which renders at least 15 dB below the init patch', (ruleId, params) => {
  const input = createAnatomyInput({ params });
  expect(describeSound(input).diagnoses[0].ruleId).toBe(ruleId);
  expect(measureNoteLufs(wasm, input)).toBeLessThan(measureNoteLufs(wasm, createAnatomyInput()) - 15);
});

test.each([
  ['compressorRatio', { compressorEnabled: 1, compressorRatio: 1, compressorThresholdDb: -50 }],
  ['macro1', { macro1: 0.7 }],
  ['tempoBpm', { tempoBpm: 90, delayDivision: '1/4' }],
])('%s is the remedy for %j, which has no effect on the audio', (parameterId, params) => {
  const input = createAnatomyInput({ params });
  expect(describeSound(input).diagnoses).toMatchObject([{ target: { parameterId } }]);
  expect(findFalseClaims(input)).toEqual([]);
});

test.each([
  { voiceMode: 'legato', arpEnabled: 1, arpGate: 1, env1AttackSeconds: 2 },
  { osc1Waveform: 'triangle', osc1Octave: -3, fmAmount: 0.83, filterCutoffHz: 420 },
])('%j renders above -40 LUFS, and has no diagnosis', (params) => {
  const input = createAnatomyInput({ params });
  expect(measureNoteLufs(wasm, input)).toBeGreaterThan(-40);
  expect(describeSound(input).diagnoses).toEqual([]);
});

test.each([
  ['FM by a sawtooth', { osc1Waveform: 'sine', osc2Octave: -1, fmAmount: 0.8 }],
  ['only dull echoes', { delayEnabled: 1, delayTimeSeconds: 0.014, delayMix: 0.99, delayTone: 0.2 }],
  ['an echo after 3 s', { delayEnabled: 1, delayDivision: '1/4', tempoBpm: 20 }],
  [
    'an arpeggio whose releases open the filter',
    { arpEnabled: 1, env1ReleaseSeconds: 4, filterEnvOctaves: -8 },
  ],
  [
    'unison below a filter that passes only noise',
    { unisonVoiceCount: 3, osc1Waveform: 'sine', osc1Octave: 3, noiseLevel: 0.5, filterCutoffHz: 100 },
  ],
])('the claims about %s are true', (_, params) => {
  expect(findFalseClaims(createAnatomyInput({ params }))).toEqual([]);
});

test.each([
  ['FM of a low note', { osc1Waveform: 'sine', osc1Octave: -3, osc2Waveform: 'triangle', fmAmount: 0.3 }],
  ['ring modulation of two sawtooths', { osc1Octave: -2, osc2Semitones: 1, ringAmount: 0.63 }],
  [
    'a filter that closes after the onset',
    { noiseLevel: 0.5, filterEnvOctaves: -6.7, env2AttackSeconds: 0.1 },
  ],
])('the estimated brightness of %s is within half an octave of the rendered one', (_, params) => {
  const input = createAnatomyInput({ params });
  const renderedHz = checkClaim(wasm, input, { kind: 'bright' }).measured;
  expect(Math.abs(Math.log2(estimateBrightnessHz(createSoundModel(input)) / renderedHz))).toBeLessThan(0.5);
});
