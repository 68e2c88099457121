import { countSoundingNotes, toggleStep } from './heldNotes';
import { getOptionValue } from '../patch/parameterValue';
import { createPatch } from '../patch/patch';

test('a second tap removes a step', () => {
  expect(toggleStep([0, 4, 7], 4)).toEqual([0, 7]);
});

test('a seventeenth step replaces the oldest', () => {
  const steps = Array.from({ length: 17 }, (_, step) => step);
  expect(toggleStep(steps.slice(0, 16), 16)).toEqual(steps.slice(1));
});

test.each([
  ['a polyphonic sound', {}, 3],
  ['unison 7', { unisonVoiceCount: 7 }, 2],
  ['a monophonic sound', { voiceMode: getOptionValue('voiceMode', 'mono') }, 1],
  ['an arpeggio', { unisonVoiceCount: 7, arpEnabled: 1 }, 3],
])('the audible count of three held notes with %s', (_, params, expectedCount) => {
  expect(countSoundingNotes(3, { ...createPatch().params, ...params }, 16)).toBe(expectedCount);
});
