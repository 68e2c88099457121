import { addMacroTarget, applyOffset, computeOffset } from './macroTargets';

const createMacro = (ids = []) => ({
  name: 'Bright',
  targets: ids.map((paramId) => ({ paramId, min: 0, max: 1 })),
});

test.each([
  [20000, -0.5],
  [100, 0.5],
])('a new target moves a cutoff of %d Hz by %d', (cutoffHz, expectedOffset) => {
  const macro = createMacro();
  addMacroTarget(macro, 'filterCutoffHz', cutoffHz);
  expect(macro.targets).toEqual([{ paramId: 'filterCutoffHz', min: 0, max: expectedOffset }]);
});

test('a macro takes no fifth target', () => {
  const macro = createMacro(['osc1Pan', 'osc2Pan', 'fmAmount', 'ringAmount']);
  addMacroTarget(macro, 'reverbMix', 0);
  expect(macro.targets).toHaveLength(4);
});

test('a macro takes a parameter once', () => {
  const macro = createMacro(['osc1Pan']);
  addMacroTarget(macro, 'osc1Pan', 0);
  expect(macro).toEqual(createMacro(['osc1Pan']));
});

test('a decade of the cutoff is an offset of one third', () => {
  expect(computeOffset('filterCutoffHz', 200, 2000)).toBeCloseTo(1 / 3, 9);
});

test('an offset beyond the range gives the end of the range', () => {
  expect(applyOffset('filterCutoffHz', 2000, 1)).toBe(20000);
});
