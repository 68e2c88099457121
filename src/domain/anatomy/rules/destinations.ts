// Describes the move of a control from one value to another, in this patch.
import { getSourceLabel, SOURCE_DESCRIPTIONS } from '../../patch/labels';
import { PARAMETER_BY_ID, type ParameterId } from '../../patch/parameters';
import { normalizeValue } from '../../patch/parameterValue';
import type { ModulationSource } from '../../patch/patch';
import type { Claim, ComparisonKind } from '../card';
import { getActiveRoutes } from '../model/inactivity';
import {
  estimateBrightnessHz,
  getFilterShape,
  isBrightnessUncertain,
  type FilterShape,
  type SoundModel,
} from '../model/soundModel';
import { formatParameter } from '../wording';
import { compareValues } from './claims';
import { getDestinationText } from './destinationTexts';
import { compareBrightness } from './filter';
import { findMainLfoRole, isPitchDestination, isTimbrePitch } from './lfoRoles';
import { describePositionMove } from './waveforms';

/** Raising and lowering the cutoff, where that is not known to make the sound brighter or darker. */
const CUTOFF_ACTIONS: Record<FilterShape, readonly [raising: string, lowering: string]> = {
  lowpass: ['opens the filter', 'closes the filter'],
  highpass: ['cuts more of the low end', 'lets the low end back in'],
  bandpass: ['moves the filter’s band up', 'moves the filter’s band down'],
  notch: ['moves the filter’s gap up', 'moves the filter’s gap down'],
};

/** What raising a control does, where the wording above says so. */
const RAISING_CLAIM_KINDS: Partial<Record<ParameterId, ComparisonKind>> = {
  env1AttackSeconds: 'slower',
  env1ReleaseSeconds: 'longer',
  reverbDecaySeconds: 'longer',
  unisonSpread: 'wider',
};

/** A macro that lengthens the reverb usually raises its mix from 0 too. */
const AUDIBLE_REVERB = { reverbEnabled: 1, reverbMix: 0.25 };
/** A fraction of a knob's travel. */
const MIN_AUDIBLE_TRAVEL = 0.025;
const MIN_AUDIBLE_SECONDS = 0.02;
const MIN_AUDIBLE_BLEND = 0.1;

export function nameDestination(id: ParameterId): string {
  return getDestinationText(id)[0];
}

/** "the mod wheel", "the Bright knob" */
export function nameSource({ patch }: SoundModel, source: ModulationSource): string {
  const label = getSourceLabel(source, patch.macros);
  const { kind } = SOURCE_DESCRIPTIONS[source];
  if (kind === 'macro') return `the ${label} knob`;
  if (kind !== 'touch') return label;
  return source === 'modwheel' ? 'the mod wheel' : label.toLowerCase();
}

export interface Move {
  /** A verb phrase: "adds reverb". */
  action: string;
  /** "20% to 60%" */
  figures: string;
  claims: Claim[];
}

function findCutoffChange(model: SoundModel, startHz: number, endHz: number): 'darker' | 'brighter' | null {
  if (getFilterShape(model.params) !== 'lowpass' || isBrightnessUncertain(model)) return null;
  const change = compareBrightness(
    estimateBrightnessHz(model, { filterCutoffHz: endHz }),
    estimateBrightnessHz(model, { filterCutoffHz: startHz }),
  );
  return change === (endHz > startHz ? 'brighter' : 'darker') ? change : null;
}

/** The wording for a control whose effect depends on other settings. */
function findSpecificAction(
  model: SoundModel,
  id: ParameterId,
  start: number,
  end: number,
): string | undefined {
  const isRaised = end >= start;
  const { section } = PARAMETER_BY_ID[id];
  if (isTimbrePitch(model, id))
    return model.params.syncEnabled ? 'sweeps the tearing sync tone' : 'retunes the added overtones';
  if (id === 'osc1Position' || id === 'osc2Position') {
    return describePositionMove(model, id === 'osc1Position' ? 'osc1' : 'osc2', start, end);
  }
  if (id === 'filterCutoffHz') return CUTOFF_ACTIONS[getFilterShape(model.params)][isRaised ? 0 : 1];
  const envelopeRoute = id === 'env3DecaySeconds' ? getActiveRoutes(model, 'env3').at(0) : undefined;
  if (envelopeRoute)
    return `${isRaised ? 'stretches' : 'shortens'} each note’s change in ${nameDestination(envelopeRoute.destination)}`;
  const role = section === 'lfo1' || section === 'lfo2' ? findMainLfoRole(model, section) : undefined;
  if (role && (id === 'lfo1Depth' || id === 'lfo2Depth'))
    return `${isRaised ? (model.params[id] === 0 ? 'brings in' : 'deepens') : 'calms'} the ${role.noun}`;
  if (role && id === `${section}RateHz`) return `${isRaised ? 'speeds up' : 'slows'} the ${role.noun}`;
  return undefined;
}

function isMoveNegligible(model: SoundModel, id: ParameterId, start: number, end: number): boolean {
  const parameter = PARAMETER_BY_ID[id];
  if (isPitchDestination(id)) return false;
  if (id === 'unisonSpread' && model.params.unisonBlend < MIN_AUDIBLE_BLEND) return true;
  if (
    parameter.section === 'env1' &&
    parameter.unit === 'seconds' &&
    Math.abs(end - start) < MIN_AUDIBLE_SECONDS
  )
    return true;
  return Math.abs(normalizeValue(parameter, end) - normalizeValue(parameter, start)) < MIN_AUDIBLE_TRAVEL;
}

/** Describes control `id` going from the value `start` to the value `end`. */
export function describeMove(model: SoundModel, id: ParameterId, start: number, end: number): Move {
  const [name, raising, lowering] = getDestinationText(id);
  const figures = `${formatParameter(id, start)} to ${formatParameter(id, end)}`;
  if (isMoveNegligible(model, id, start, end))
    return { action: `barely changes ${name}`, figures, claims: [] };
  const cutoffChange = id === 'filterCutoffHz' ? findCutoffChange(model, start, end) : null;
  if (cutoffChange) {
    const claim = compareValues(model, cutoffChange, { [id]: end }, { [id]: start });
    return {
      action: `${cutoffChange === 'brighter' ? 'brightens' : 'darkens'} the tone`,
      figures,
      claims: [claim],
    };
  }
  const kind = RAISING_CLAIM_KINDS[id];
  const subject = { [id]: Math.max(start, end), ...(id === 'reverbDecaySeconds' && AUDIBLE_REVERB) };
  return {
    action: findSpecificAction(model, id, start, end) ?? (end >= start ? raising : lowering),
    figures,
    claims: kind ? [compareValues(model, kind, subject, { [id]: Math.min(start, end) })] : [],
  };
}
