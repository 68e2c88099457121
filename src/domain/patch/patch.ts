import { mapParameters, type ParameterId } from './parameters';
import { getOptionValue } from './parameterValue';

/** The engine and stored takes refer to a source by its index, so this list is append-only. */
export const MODULATION_SOURCES = [
  'env1',
  'env2',
  'env3',
  'lfo1',
  'lfo2',
  'velocity',
  'modwheel',
  'pressure',
  'slide',
  'macro1',
  'macro2',
  'macro3',
  'macro4',
] as const;
export type ModulationSource = (typeof MODULATION_SOURCES)[number];

export const MACRO_IDS = ['macro1', 'macro2', 'macro3', 'macro4'] as const;
export const MODULATION_SLOT_COUNT = 8;
export const MAX_MACRO_TARGET_COUNT = 4;
export const MAX_MACRO_NAME_LENGTH = 12;

export type ParameterValues = Record<ParameterId, number>;

/** Adds amount × source to the destination's normalized value. `amount` is in [-1, 1]. */
export interface ModSlot {
  source: ModulationSource;
  destination: ParameterId | null;
  amount: number;
}

/** `min` and `max` are the normalized offsets, in [-1, 1], at macro values 0 and 1. */
export interface MacroTarget {
  paramId: ParameterId;
  min: number;
  max: number;
}

export interface Macro {
  name: string;
  targets: MacroTarget[];
}

export interface Patch {
  params: ParameterValues;
  modSlots: ModSlot[];
  macros: Macro[];
}

/** A patch as its differences from the init patch. A choice parameter takes an option id. */
export interface PatchDescription {
  params?: Partial<Record<ParameterId, number | string>>;
  modSlots?: ModSlot[];
  macros?: Macro[];
}

export function createPatch({ params = {}, modSlots = [], macros = [] }: PatchDescription = {}): Patch {
  return {
    params: mapParameters((parameter) => {
      const value = params[parameter.id] ?? parameter.default;
      return typeof value === 'string' ? getOptionValue(parameter.id, value) : value;
    }),
    modSlots: Array.from(
      { length: MODULATION_SLOT_COUNT },
      (_, index) => modSlots[index] ?? { source: 'lfo1', destination: null, amount: 0 },
    ),
    macros: MACRO_IDS.map((_, index) => macros[index] ?? { name: `Macro ${index + 1}`, targets: [] }),
  };
}

/** Returns -1 if every slot has a destination. */
export function findEmptySlotIndex({ modSlots }: Patch): number {
  return modSlots.findIndex(({ destination }) => destination === null);
}
