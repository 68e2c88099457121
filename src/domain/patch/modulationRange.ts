import { SOURCE_DESCRIPTIONS, type SourceKind } from './labels';
import { findMacroTarget } from './macroTargets';
import { PARAMETER_BY_ID, type ParameterId } from './parameters';
import type { ModulationSource, Patch } from './patch';
import { getRoutes, type Route } from './routes';

/** The offsets to a normalized value between which one source moves it. */
export interface ModulationRange {
  source: ModulationSource;
  kind: SourceKind;
  minOffset: number;
  maxOffset: number;
}

/** Octaves between the lowest and the highest cutoff. */
export const CUTOFF_OCTAVE_COUNT = Math.log2(
  PARAMETER_BY_ID.filterCutoffHz.max / PARAMETER_BY_ID.filterCutoffHz.min,
);

function getSourceLimits(source: ModulationSource, { params }: Patch): [number, number] {
  if (source !== 'lfo1' && source !== 'lfo2') return [0, 1];
  const depth = params[`${source}Depth`];
  return [-depth, depth];
}

/** The filter's envelope amount acts like a route from envelope 2 to the cutoff. */
function getFilterEnvelopeRoute({ params }: Patch): Route {
  const amount = params.filterEnvOctaves / CUTOFF_OCTAVE_COUNT;
  return { source: 'env2', destination: 'filterCutoffHz', offset: 0, amount };
}

function hasRoute({ modSlots, macros }: Patch, id: ParameterId): boolean {
  return (
    modSlots.some(({ destination }) => destination === id) ||
    macros.some((macro) => findMacroTarget(macro, id))
  );
}

/** Returns the range of each source that moves parameter `id`, the widest first. */
export function getModulationRanges(patch: Patch, id: ParameterId): ModulationRange[] {
  // Every knob asks after every edit, and most have no route.
  if (id !== 'filterCutoffHz' && !hasRoute(patch, id)) return [];
  return [...getRoutes(patch), getFilterEnvelopeRoute(patch)]
    .filter(({ destination }) => destination === id)
    .map(({ source, offset, amount }) => {
      const offsets = getSourceLimits(source, patch).map((sourceValue) => offset + amount * sourceValue);
      const { kind } = SOURCE_DESCRIPTIONS[source];
      return { source, kind, minOffset: Math.min(...offsets), maxOffset: Math.max(...offsets) };
    })
    .filter(({ minOffset, maxOffset }) => minOffset !== 0 || maxOffset !== 0)
    .sort((first, second) => second.maxOffset - second.minOffset - (first.maxOffset - first.minOffset));
}
