// Importing arktype is slow on Hermes, so start-up code must not import this file.
import { type } from 'arktype';

import {
  isModulationDestination,
  isParameterId,
  PARAMETER_BY_ID,
  PARAMETERS,
  type Parameter,
  type ParameterId,
} from './parameters';
import {
  createPatch,
  MACRO_IDS,
  MAX_MACRO_TARGET_COUNT,
  MODULATION_SLOT_COUNT,
  MODULATION_SOURCES,
} from './patch';

function createValueSchema({ kind, min, max }: Parameter) {
  return (kind === 'continuous' ? type.number : type('number.integer')).atLeast(min).atMost(max);
}

const paramsSchema = type
  .raw(Object.fromEntries(PARAMETERS.map((parameter) => [`${parameter.id}?`, createValueSchema(parameter)])))
  .as<Record<string, number>>()
  .onUndeclaredKey('reject');

const destinationSchema = type.string.narrow(
  (id, context): id is ParameterId =>
    (isParameterId(id) && isModulationDestination(PARAMETER_BY_ID[id])) ||
    context.mustBe('a control that can be modulated'),
);
const offsetSchema = type('-1 <= number <= 1');

const modSlotSchema = type({
  source: type.enumerated(...MODULATION_SOURCES),
  destination: destinationSchema.or('null'),
  amount: offsetSchema,
});

const macroSchema = type({
  name: 'string <= 100',
  targets: type({ paramId: destinationSchema, min: offsetSchema, max: offsetSchema })
    .array()
    .atMostLength(MAX_MACRO_TARGET_COUNT),
});

/** Yields a complete Patch: parameters, slots and macros that are missing take their defaults. */
export const patchSchema = type({
  params: paramsSchema,
  modSlots: modSlotSchema.array().atMostLength(MODULATION_SLOT_COUNT),
  macros: macroSchema.array().atMostLength(MACRO_IDS.length),
}).pipe((description) => createPatch(description));
