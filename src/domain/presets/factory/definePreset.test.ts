import { definePreset } from './definePreset';

const { patch } = definePreset({
  slug: 'example',
  name: 'Example',
  tags: ['Pad'],
  params: { filterCutoffHz: 200, reverbMix: 0.3 },
  envelopes: { env2: [0.1, 0.2, 0.3, 0.4] },
  modSlots: [['slide', 'filterCutoffHz', 2000]],
  macros: [
    { name: 'Space', position: 0.25, targets: { reverbMix: 0.9 } },
    { name: 'B', position: 0, targets: {} },
    { name: 'C', position: 0, targets: {} },
    { name: 'D', position: 0, targets: {} },
  ],
});

test('an envelope lists attack, decay, sustain and release', () => {
  expect(patch.params).toMatchObject({
    env2AttackSeconds: 0.1,
    env2DecaySeconds: 0.2,
    env2SustainLevel: 0.3,
    env2ReleaseSeconds: 0.4,
  });
});

test('a slot that spans one of the three decades of the cutoff has an amount of a third', () => {
  expect(patch.modSlots[0]).toEqual({ source: 'slide', destination: 'filterCutoffHz', amount: 0.333 });
});

test('a macro has an offset of 0 at its position and reaches its target at 1', () => {
  expect(patch.params.macro1).toBe(0.25);
  expect(patch.macros[0].targets).toEqual([{ paramId: 'reverbMix', min: -0.2, max: 0.6 }]);
});
