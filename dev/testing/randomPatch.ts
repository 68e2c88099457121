import fc from 'fast-check';

import {
  isModulationDestination,
  PARAMETERS,
  type Parameter,
  type ParameterId,
} from '@/domain/patch/parameters';
import { denormalizeValue } from '@/domain/patch/parameterValue';
import { createPatch, MODULATION_SOURCES, type Patch } from '@/domain/patch/patch';

/** Limits that keep a render short, and most patches audible and clear of the limiter. */
const NORMALIZED_RANGES: Partial<Record<ParameterId, [min: number, max: number]>> = {
  env1AttackSeconds: [0, 0.75],
  masterGainDb: [0.3, 0.9],
  osc1Semitones: [0.375, 0.625],
  osc2Semitones: [0.375, 0.75],
};

function createFractionArbitrary(min: number, max: number): fc.Arbitrary<number> {
  return fc.noBias(fc.integer({ min: 0, max: 100 })).map((percent) => min + ((max - min) * percent) / 100);
}

/** Each parameter keeps its default half of the time. */
function createValueArbitrary(parameter: Parameter): fc.Arbitrary<number> {
  const [min, max] = NORMALIZED_RANGES[parameter.id] ?? [0, 1];
  return fc.oneof(
    fc.constant(parameter.default),
    createFractionArbitrary(min, max).map((fraction) => denormalizeValue(parameter, fraction)),
  );
}

/** Returns the same patches for the same `seed`. */
export function createRandomPatches(patchCount: number, seed: number): Patch[] {
  const destination = fc.constantFrom(...PARAMETERS.filter(isModulationDestination).map(({ id }) => id));
  const amount = createFractionArbitrary(-0.4, 0.4);
  const target = fc.record({ paramId: destination, min: fc.constant(0), max: amount });
  const description = fc.record({
    params: fc.record(
      Object.fromEntries(PARAMETERS.map((parameter) => [parameter.id, createValueArbitrary(parameter)])),
    ),
    modSlots: fc.array(fc.record({ source: fc.constantFrom(...MODULATION_SOURCES), destination, amount }), {
      maxLength: 5,
    }),
    macros: fc.array(fc.record({ name: fc.constant('Shape'), targets: fc.array(target, { maxLength: 2 }) }), {
      maxLength: 2,
    }),
  });
  return fc.sample(fc.noBias(description), { numRuns: patchCount, seed }).map(createPatch);
}
