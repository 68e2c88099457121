// The values that parameters take under modulation, as the engine's matrix computes them.
import { DEFAULT_VELOCITY } from '../../engine/script';
import { computeRemainingLevel, getEnvelopeValues, type EnvelopeId } from '../../graphs/envelope';
import { applyOffset } from '../../patch/macroTargets';
import type { ParameterId } from '../../patch/parameters';
import type { ModulationSource, ParameterValues } from '../../patch/patch';
import type { Route } from '../../patch/routes';
import type { LfoId } from '../card';

export interface Range {
  min: number;
  max: number;
}

export type SourceValues = Partial<Record<ModulationSource, number>>;

export interface RoutedPatch {
  /** The values that the patch stores. */
  storedParams: ParameterValues;
  routes: readonly Route[];
}

export function isLfo(source: ModulationSource): source is LfoId {
  return source === 'lfo1' || source === 'lfo2';
}

export function isEnvelope(source: ModulationSource): source is EnvelopeId {
  return source === 'env1' || source === 'env2' || source === 'env3';
}

/** The macros where they stand, a medium velocity, and every other source at 0. */
export function getRestingSources({ macro1, macro2, macro3, macro4 }: ParameterValues): SourceValues {
  return { macro1, macro2, macro3, macro4, velocity: DEFAULT_VELOCITY };
}

/** Returns the lowest and highest value of `id` while each source stays within `getLimits(source)`. */
export function computeRange(
  { storedParams, routes }: RoutedPatch,
  id: ParameterId,
  getLimits: (source: ModulationSource) => Range,
): Range {
  let minOffset = 0;
  let maxOffset = 0;
  for (const { source, destination, offset, amount } of routes) {
    if (destination !== id) continue;
    const { min, max } = getLimits(source);
    minOffset += offset + Math.min(amount * min, amount * max);
    maxOffset += offset + Math.max(amount * min, amount * max);
  }
  // A round trip through the normalized range would move a stored value by its rounding error.
  const getValue = (offset: number): number =>
    offset === 0 ? storedParams[id] : applyOffset(id, storedParams[id], offset);
  return { min: getValue(minOffset), max: getValue(maxOffset) };
}

/** Returns the value of `id` for the given sources. A source that is left out is 0. */
export function computeValue(patch: RoutedPatch, id: ParameterId, sources: SourceValues): number {
  return computeRange(patch, id, (source) => ({ min: sources[source] ?? 0, max: sources[source] ?? 0 })).min;
}

export function computeValues(patch: RoutedPatch, sources: SourceValues): ParameterValues {
  const params = { ...patch.storedParams };
  for (const { destination } of patch.routes) params[destination] = computeValue(patch, destination, sources);
  return params;
}

/** Returns the level of `envelope` when a note has been held for `seconds`. */
export function computeEnvelopeLevel(params: ParameterValues, envelope: EnvelopeId, seconds: number): number {
  const { attackSeconds, decaySeconds, sustainLevel } = getEnvelopeValues(params, envelope);
  if (seconds < attackSeconds) return seconds / attackSeconds;
  const progress = Math.min(1, (seconds - attackSeconds) / decaySeconds);
  return sustainLevel + (1 - sustainLevel) * computeRemainingLevel(progress);
}
