// What the rules know about a patch: its values after modulation, for a note on step 0 at medium velocity.
import { DEFAULT_VELOCITY } from '../../engine/script';
import { computeEnvelopePeakHz } from '../../graphs/filter';
import { SOURCE_DESCRIPTIONS } from '../../patch/labels';
import { FILTER_TYPE_OPTIONS, VOICE_MODE_OPTIONS } from '../../patch/parameterOptions';
import type { ParameterId } from '../../patch/parameters';
import type { ModulationSource, ParameterValues, Patch } from '../../patch/patch';
import { getRoutes, type Route } from '../../patch/routes';
import { computeRootFrequencyHz } from '../../tuning/pitch';
import type { Tuning } from '../../tuning/tuning';
import type { Variant } from '../card';
import {
  computeEnvelopeLevel,
  computeRange,
  computeValues,
  getRestingSources,
  isEnvelope,
  isLfo,
  type Range,
  type RoutedPatch,
} from './modulation';
import { applyFilter, computeBrightnessHz, estimateSourceSpectrum, type Band } from './spectrum';
import { computeGateSeconds } from './timing';

export interface AnatomyInput {
  patch: Patch;
  tuning: Tuning;
  referencePitchHz: number;
  maxVoices: number;
}

/** One instant of a held note, with the LFOs at 0. */
interface Moment {
  params: ParameterValues;
  filterEnvelopeLevel: number;
  /** Proportional to the energy of the span that the instant stands for. */
  weight: number;
}

export interface SoundModel extends AnatomyInput, RoutedPatch {
  rootHz: number;
  /** With the macros and a medium velocity applied, and the envelopes and LFOs at 0. */
  params: ParameterValues;
  /** As `params`, with the envelopes where they are shortly after the attack. */
  typicalParams: ParameterValues;
  moments: Moment[];
  /** What enters the filter under `typicalParams`. */
  sourceSpectrum: Band[];
}

/** The first second after the attack, in spans that grow as an envelope slows down. */
const SPANS_AFTER_ATTACK = [
  { centerSeconds: 0.02, lengthSeconds: 0.04 },
  { centerSeconds: 0.08, lengthSeconds: 0.1 },
  { centerSeconds: 0.25, lengthSeconds: 0.3 },
  { centerSeconds: 0.7, lengthSeconds: 0.56 },
];
const FILTER_VELOCITY_OCTAVE_COUNT = 4;
const SHARP_PEAK_RESONANCE = 0.75;
const LADDER_OSCILLATION_RESONANCE = 0.9;

function createMoments(patch: RoutedPatch, params: ParameterValues): Moment[] {
  const attackSeconds = params.env1AttackSeconds;
  const spans = [
    { centerSeconds: -0.3 * attackSeconds, lengthSeconds: 0.6 * attackSeconds },
    ...SPANS_AFTER_ATTACK,
  ];
  return spans.map(({ centerSeconds, lengthSeconds }) => {
    const seconds = Math.min(attackSeconds + centerSeconds, computeGateSeconds(params) / 2);
    const [env1, env2, env3] = (['env1', 'env2', 'env3'] as const).map((envelope) =>
      computeEnvelopeLevel(params, envelope, seconds),
    );
    return {
      params: computeValues(patch, { ...getRestingSources(params), env1, env2, env3 }),
      filterEnvelopeLevel: env2,
      weight: lengthSeconds * env1 ** 2,
    };
  });
}

export function createSoundModel(input: AnatomyInput): SoundModel {
  const patch = { storedParams: input.patch.params, routes: getRoutes(input.patch) };
  const rootHz = computeRootFrequencyHz(input.tuning, input.referencePitchHz);
  const params = computeValues(patch, getRestingSources(patch.storedParams));
  const moments = createMoments(patch, params);
  const typicalParams = moments[2].params;
  const sourceSpectrum = estimateSourceSpectrum(typicalParams, rootHz);
  return { ...input, ...patch, rootHz, params, typicalParams, moments, sourceSpectrum };
}

/** The range through which the envelopes and LFOs move `id` when the player only holds a key. */
export function getRange(model: SoundModel, id: ParameterId): Range {
  const restingSources = getRestingSources(model.params);
  return computeRange(model, id, (source) => {
    if (isEnvelope(source)) return { min: 0, max: 1 };
    if (!isLfo(source)) return { min: restingSources[source] ?? 0, max: restingSources[source] ?? 0 };
    const depth = Math.max(...model.moments.map(({ params }) => params[`${source}Depth`]));
    return { min: -depth, max: depth };
  });
}

export function getSourceLimits(source: ModulationSource): Range {
  return { min: isLfo(source) ? -1 : 0, max: 1 };
}

/** A range that `id` cannot leave, whatever the player does with the macros and by touch. */
export function getReach(model: RoutedPatch, id: ParameterId): Range {
  return computeRange(model, id, getSourceLimits);
}

/** The names of the macros and gestures that raise `id`. */
export function findRaisingSources({ routes }: SoundModel, id: ParameterId): ModulationSource[] {
  return routes
    .filter(({ destination, amount }) => destination === id && amount > 0)
    .map(({ source }) => source)
    .filter((source) => ['macro', 'touch'].includes(SOURCE_DESCRIPTIONS[source].kind));
}

export function findRouteIndices({ routes }: RoutedPatch, isMatch: (route: Route) => boolean): number[] {
  return routes.flatMap((route, index) => (isMatch(route) ? [index] : []));
}

/** The index in `patch.modSlots` of the route at `routeIndex`; undefined for a macro's target. */
export function findSlotIndex({ patch }: SoundModel, routeIndex: number): number | undefined {
  return patch.modSlots.flatMap(({ destination }, index) => (destination === null ? [] : [index]))[
    routeIndex
  ];
}

/** The variant in which `params` have fixed values, which no route moves. */
export function fixParameters(model: RoutedPatch, params: Partial<ParameterValues>): Variant {
  return { params, mutedRouteIndices: findRouteIndices(model, ({ destination }) => destination in params) };
}

export function computeCutoffHz(params: ParameterValues, filterEnvelopeLevel: number): number {
  const velocityOctaves = params.filterVelocityAmount * FILTER_VELOCITY_OCTAVE_COUNT * (DEFAULT_VELOCITY - 1);
  return computeEnvelopePeakHz(
    params.filterCutoffHz,
    params.filterEnvOctaves * filterEnvelopeLevel + velocityOctaves,
  );
}

/** Estimates the brightness of a held note after the filter, with the filter parameters in `changes` fixed. */
export function estimateBrightnessHz(model: SoundModel, changes: Partial<ParameterValues> = {}): number {
  const bands = model.moments.flatMap((moment) => {
    const params = { ...moment.params, ...changes };
    const cutoffHz = computeCutoffHz(params, moment.filterEnvelopeLevel);
    const filter = { type: params.filterType, cutoffHz, resonance: params.filterResonance };
    return applyFilter(model.sourceSpectrum, filter).map(({ frequencyHz, power }) => ({
      frequencyHz,
      power: power * moment.weight,
    }));
  });
  return computeBrightnessHz(bands);
}

export type FilterShape = 'lowpass' | 'highpass' | 'bandpass' | 'notch';

export function getFilterShape({ filterType }: ParameterValues): FilterShape {
  const { id } = FILTER_TYPE_OPTIONS[filterType];
  return id === 'highpass' || id === 'bandpass' || id === 'notch' ? id : 'lowpass';
}

export function isFilterOscillating(model: SoundModel): boolean {
  return (
    FILTER_TYPE_OPTIONS[model.params.filterType].id === 'ladder' &&
    getRange(model, 'filterResonance').max > LADDER_OSCILLATION_RESONANCE
  );
}

/** A sharp resonant peak is narrower than the bands of the spectrum estimate, which can then be far off. */
export function isBrightnessUncertain(model: SoundModel): boolean {
  return getRange(model, 'filterResonance').max >= SHARP_PEAK_RESONANCE;
}

export function isPolyphonic({ voiceMode }: ParameterValues): boolean {
  return VOICE_MODE_OPTIONS[voiceMode].id === 'poly';
}
