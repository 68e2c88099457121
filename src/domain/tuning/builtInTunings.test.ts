import { getBuiltInTuning } from './builtInTunings';

test('a summary does not change the .scl text that presets of release 1.0.0 embed', () => {
  expect(getBuiltInTuning('24-edo')).toMatchObject({
    description: 'The piano plus quarter tones',
    sclText: expect.stringContaining('Quarter tones between the usual notes'),
  });
});
