// What the rules know about a patch: its values after modulation, for a note on step 0 at medium velocity.
import { DEFAULT_VELOCITY } from '../../engine/script';
import { computeRemainingLevel, type EnvelopeId } from '../../graphs/envelope';
import { computeEnvelopePeakHz, createFilterResponse } from '../../graphs/filter';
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
import {
  applyPowerGain,
  computeBrightnessHz,
  createNoiseBands,
  estimateSourceSpectrum,
  sumPower,
  type Band,
} from './spectrum';
import { computeArpStepSeconds, computeGateSeconds } from './timing';
import { applyDelayTone, applyDriveTone } from './tone';

export interface AnatomyInput {
  patch: Patch;
  tuning: Tuning;
  referencePitchHz: number;
  maxVoices: number;
  /** The patch's tempo is a host's, and so not a setting of the user. */
  isTempoFromHost?: boolean;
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
  onset: Moment;
  moments: Moment[];
  /** What enters the filter under `typicalParams`. */
  sourceSpectrum: Band[];
  /** As `sourceSpectrum`, with each level at the highest value that the envelopes and LFOs give it. */
  loudestSpectrum: Band[];
}

export const SOURCE_LEVEL_IDS = ['osc1Level', 'osc2Level', 'noiseLevel'] as const;

/** The 1.4 s after the attack, in spans that grow as an envelope slows down. */
const SPANS_AFTER_ATTACK = [
  { centerSeconds: 0.02, lengthSeconds: 0.04 },
  { centerSeconds: 0.08, lengthSeconds: 0.1 },
  { centerSeconds: 0.25, lengthSeconds: 0.3 },
  { centerSeconds: 0.7, lengthSeconds: 0.56 },
  { centerSeconds: 1.2, lengthSeconds: 0.4 },
];
const ONSET_ATTACK_FRACTION = 0.3;
const MAX_ONSET_SECONDS = 0.1;
/** This part of a release holds 96% of its energy. */
const AUDIBLE_RELEASE_FRACTION = 0.3;
const FILTER_VELOCITY_OCTAVE_COUNT = 4;
const SHARP_PEAK_RESONANCE = 0.75;
const LADDER_OSCILLATION_RESONANCE = 0.9;

function createMoment(
  patch: RoutedPatch,
  params: ParameterValues,
  lengthSeconds: number,
  getLevel: (envelope: EnvelopeId) => number,
): Moment {
  const [env1, env2, env3] = [getLevel('env1'), getLevel('env2'), getLevel('env3')];
  return {
    params: computeValues(patch, { ...getRestingSources(params), env1, env2, env3 }),
    filterEnvelopeLevel: env2,
    weight: lengthSeconds * env1 ** 2,
  };
}

function createHeldMoments(patch: RoutedPatch, params: ParameterValues): Moment[] {
  const attackSeconds = params.env1AttackSeconds;
  const gateSeconds = computeGateSeconds(params);
  const spans = [
    { centerSeconds: -0.3 * attackSeconds, lengthSeconds: 0.6 * attackSeconds },
    ...SPANS_AFTER_ATTACK,
  ];
  const heldFraction = Math.min(1, gateSeconds / spans.reduce((sum, span) => sum + span.lengthSeconds, 0));
  return spans.map(({ centerSeconds, lengthSeconds }) => {
    const seconds = Math.min(attackSeconds + centerSeconds, gateSeconds / 2);
    return createMoment(patch, params, heldFraction * lengthSeconds, (envelope) =>
      computeEnvelopeLevel(params, envelope, seconds),
    );
  });
}

/** The releases of an arpeggio are heard while a key is held. */
function createReleaseMoments(patch: RoutedPatch, params: ParameterValues): Moment[] {
  const gateSeconds = computeGateSeconds(params);
  if (gateSeconds === Infinity) return [];
  const restSeconds = isPolyphonic(params) ? Infinity : computeArpStepSeconds(params) - gateSeconds;
  const lengthSeconds = Math.min(AUDIBLE_RELEASE_FRACTION * params.env1ReleaseSeconds, restSeconds);
  if (lengthSeconds === 0) return [];
  const getLevel = (envelope: EnvelopeId): number =>
    computeEnvelopeLevel(params, envelope, gateSeconds) *
    computeRemainingLevel(Math.min(1, lengthSeconds / 2 / params[`${envelope}ReleaseSeconds`]));
  return [createMoment(patch, params, lengthSeconds, getLevel)];
}

/** The start of the filter envelope's attack, which is the brightest part of a note that it closes. */
function createOnsetMoment(patch: RoutedPatch, params: ParameterValues): Moment {
  const lengthSeconds = Math.min(ONSET_ATTACK_FRACTION * params.env2AttackSeconds, MAX_ONSET_SECONDS);
  return createMoment(patch, params, lengthSeconds, (envelope) =>
    computeEnvelopeLevel(params, envelope, lengthSeconds / 2),
  );
}

export function createSoundModel(input: AnatomyInput): SoundModel {
  const patch = { storedParams: input.patch.params, routes: getRoutes(input.patch) };
  const rootHz = computeRootFrequencyHz(input.tuning, input.referencePitchHz);
  const params = computeValues(patch, getRestingSources(patch.storedParams));
  const moments = [...createHeldMoments(patch, params), ...createReleaseMoments(patch, params)];
  const onset = createOnsetMoment(patch, params);
  const typicalParams = moments[2].params;
  const sourceSpectrum = estimateSourceSpectrum(typicalParams, rootHz);
  const maxLevels = SOURCE_LEVEL_IDS.map(
    (id) => [id, getRange({ ...patch, params, moments }, id).max] as const,
  );
  const loudestSpectrum = maxLevels.every(([id, level]) => level === typicalParams[id])
    ? sourceSpectrum
    : estimateSourceSpectrum({ ...typicalParams, ...Object.fromEntries(maxLevels) }, rootHz);
  return {
    ...input,
    ...patch,
    rootHz,
    params,
    typicalParams,
    onset,
    moments,
    sourceSpectrum,
    loudestSpectrum,
  };
}

/** The range through which the envelopes and LFOs move `id` when the player only holds a key. */
export function getRange(
  model: RoutedPatch & Pick<SoundModel, 'params' | 'moments'>,
  id: ParameterId,
): Range {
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

/** What the filter makes of `bands` over a held note, with the filter parameters in `changes` fixed. */
function filterHeldNote(
  model: SoundModel,
  bands: readonly Band[],
  changes: Partial<ParameterValues> = {},
): Band[] {
  const responses = [model.onset, ...model.moments].map((moment) => {
    const params = { ...moment.params, ...changes };
    const cutoffHz = computeCutoffHz(params, moment.filterEnvelopeLevel);
    const filter = { type: params.filterType, cutoffHz, resonance: params.filterResonance };
    return { getGain: createFilterResponse(filter), weight: moment.weight };
  });
  return applyPowerGain(bands, (frequencyHz) =>
    responses.reduce((sum, { getGain, weight }) => sum + weight * getGain(frequencyHz) ** 2, 0),
  );
}

/** Estimates the brightness of a held note at the output, with the filter parameters in `changes` fixed. */
export function estimateBrightnessHz(model: SoundModel, changes: Partial<ParameterValues> = {}): number {
  const params = model.typicalParams;
  const filtered = filterHeldNote(model, model.sourceSpectrum, changes);
  return computeBrightnessHz(applyDelayTone(applyDriveTone(filtered, params), params));
}

/** The share of the noise in the power after the filter. */
export function estimateNoiseFraction(model: SoundModel): number {
  const noisePower = sumPower(filterHeldNote(model, createNoiseBands(model.typicalParams.noiseLevel)));
  return noisePower === 0 ? 0 : noisePower / sumPower(filterHeldNote(model, model.sourceSpectrum));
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
