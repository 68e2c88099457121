import type { ParameterId } from './parameters';
import {
  MACRO_IDS,
  MAX_MACRO_TARGET_COUNT,
  MODULATION_SLOT_COUNT,
  type ModulationSource,
  type Patch,
} from './patch';

export const MAX_ROUTE_COUNT = MODULATION_SLOT_COUNT + MACRO_IDS.length * MAX_MACRO_TARGET_COUNT;

/** A matrix slot or a macro target: adds offset + amount × source to the destination's normalized value. */
export interface Route {
  source: ModulationSource;
  destination: ParameterId;
  offset: number;
  amount: number;
}

/** Returns the assigned matrix slots, followed by the targets of each macro. */
export function getRoutes({ modSlots, macros }: Pick<Patch, 'modSlots' | 'macros'>): Route[] {
  const slotRoutes = modSlots.flatMap(({ source, destination, amount }) =>
    destination === null ? [] : [{ source, destination, offset: 0, amount }],
  );
  const macroRoutes = MACRO_IDS.flatMap((source, index) =>
    macros[index].targets.map(({ paramId, min, max }) => ({
      source,
      destination: paramId,
      offset: min,
      amount: max - min,
    })),
  );
  return [...slotRoutes, ...macroRoutes];
}
