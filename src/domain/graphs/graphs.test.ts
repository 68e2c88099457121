import fc from 'fast-check';

import { createArpeggioPicture, getArpeggioNote } from './arpeggio';
import { computeDelaySeconds, createEffectPicture } from './effects';
import { createEnvelopePath, getEnvelopeValues } from './envelope';
import { createFilterPath, getFilterValues } from './filter';
import { createGlidePath } from './glide';
import { createLfoPath } from './lfo';
import { createSourceMix, createWaveformPath } from './oscillator';
import { computeNoteLimit, createUnisonPath, getUnisonCopies, getUnisonValues } from './unison';
import { mapParameters, PARAMETERS } from '../patch/parameters';
import { denormalizeValue } from '../patch/parameterValue';
import { createPatch } from '../patch/patch';

const EFFECTS = ['drive', 'phaser', 'chorus', 'delay', 'reverb', 'compressor', 'limiter'];
const PATH_FUNCTIONS = {
  'source mix': (params, size) => createWaveformPath(createSourceMix(params), size),
  unison: (params, size) => createUnisonPath(getUnisonValues(params), size),
  filter: (params, size) => createFilterPath(getFilterValues(params), size),
  envelope: (params, size) => createEnvelopePath(getEnvelopeValues(params, 'env1'), size),
  LFO: (params, size) => createLfoPath({ waveform: params.lfo1Waveform, depth: params.lfo1Depth }, size),
  glide: (params, size) => createGlidePath(params.glideSeconds, size),
  arpeggio: (params, size) => createArpeggioPicture(params, size).path,
  ...Object.fromEntries(
    EFFECTS.map((effect) => [effect, (params, size) => createEffectPicture(effect, params, size).path]),
  ),
};

const normalizedValueArbitrary = fc.oneof(
  fc.constantFrom(0, 1),
  fc.nat(100).map((percent) => percent / 100),
);
const paramsArbitrary = fc
  .array(normalizedValueArbitrary, { minLength: PARAMETERS.length, maxLength: PARAMETERS.length })
  .map((values) => mapParameters((parameter, index) => denormalizeValue(parameter, values[index])));
const sizeArbitrary = fc.constantFrom(
  { width: 40, height: 28 },
  { width: 72, height: 64 },
  { width: 337, height: 104 },
);

test.each(Object.keys(PATH_FUNCTIONS))('the %s graph stays within its size for any values', (name) => {
  fc.assert(
    fc.property(paramsArbitrary, sizeArbitrary, (params, size) => {
      const points = PATH_FUNCTIONS[name](params, size)
        .slice(1)
        .split(/[ML]/)
        .map((point) => point.split(' ').map(Number));
      expect(points.filter(([x, y]) => !(x >= 0 && x <= size.width && y >= 0 && y <= size.height))).toEqual(
        [],
      );
    }),
    { seed: 1, numRuns: 20 },
  );
});

test.each([
  [14, 7, 2],
  [16, 3, 5],
  [4, 7, 1],
])('%d voices with unison %d sound %d notes', (maxVoices, unisonVoiceCount, expectedNoteCount) => {
  expect(computeNoteLimit(maxVoices, unisonVoiceCount)).toBe(expectedNoteCount);
});

test.each([
  [2, [1, 0.5]],
  [3, [0.5, 1, 0.5]],
  [4, [0.5, 1, 1, 0.5]],
])('the blend weights the outer copies of %d', (voiceCount, expectedWeights) => {
  expect(
    getUnisonCopies({ voiceCount, detuneCents: 10, spread: 1, blend: 0.5 }).map(({ weight }) => weight),
  ).toEqual(expectedWeights);
});

test.each([
  ['up', [0, 1, 2, 0, 1, 2]],
  ['down', [2, 1, 0, 2, 1, 0]],
  ['upDown', [0, 1, 2, 1, 0, 1]],
])('the %s arpeggio of three notes plays %j', (arpMode, expectedNotes) => {
  const { params } = createPatch({ params: { arpMode } });
  expect(expectedNotes.map((_, stepIndex) => getArpeggioNote(params, stepIndex))).toEqual(expectedNotes);
});

test('the random arpeggio never repeats a note at once', () => {
  const { params } = createPatch({ params: { arpMode: 'random' } });
  const notes = Array.from({ length: 16 }, (_, stepIndex) => getArpeggioNote(params, stepIndex));
  expect(notes.filter((note, stepIndex) => note === notes[stepIndex - 1])).toEqual([]);
});

test('a dotted eighth delay at 100 BPM lasts 450 ms', () => {
  const { params } = createPatch({ params: { delayDivision: '1/8d', tempoBpm: 100 } });
  expect(computeDelaySeconds(params)).toBeCloseTo(0.45, 9);
});
