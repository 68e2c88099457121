import { getModulationRanges } from './modulationRange';
import { createPatch } from './patch';

test('an LFO moves a value to both sides, scaled by its depth', () => {
  const patch = createPatch({
    params: { lfo1Depth: 0.5 },
    modSlots: [{ source: 'lfo1', destination: 'osc1Pan', amount: 0.4 }],
  });
  expect(getModulationRanges(patch, 'osc1Pan')).toMatchObject([
    { kind: 'lfo', minOffset: -0.2, maxOffset: 0.2 },
  ]);
});

test('an inverted macro target has its offsets in ascending order', () => {
  const patch = createPatch({
    macros: [{ name: 'Dark', targets: [{ paramId: 'osc1Pan', min: 0.25, max: -0.5 }] }],
  });
  expect(getModulationRanges(patch, 'osc1Pan')).toMatchObject([{ minOffset: -0.5, maxOffset: 0.25 }]);
});

test("the filter's envelope amount is a range of the cutoff", () => {
  const [range] = getModulationRanges(createPatch({ params: { filterEnvOctaves: 2 } }), 'filterCutoffHz');
  expect(range.maxOffset).toBeCloseTo(2 / Math.log2(1000), 9);
});

test('a slot with no amount has no range', () => {
  const patch = createPatch({ modSlots: [{ source: 'env3', destination: 'osc1Pan', amount: 0 }] });
  expect(getModulationRanges(patch, 'osc1Pan')).toEqual([]);
});

test('the widest range comes first', () => {
  const patch = createPatch({
    modSlots: [
      { source: 'env3', destination: 'osc1Pan', amount: 0.1 },
      { source: 'slide', destination: 'osc1Pan', amount: -0.6 },
    ],
  });
  expect(getModulationRanges(patch, 'osc1Pan').map(({ source }) => source)).toEqual(['slide', 'env3']);
});
