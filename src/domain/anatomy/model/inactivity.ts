// Why a control or a route cannot change the sound, whatever the macros and the player's touch do.
import { findWavetableFamily } from '../../graphs/oscillator';
import { getSourceLabel, SECTION_LABELS } from '../../patch/labels';
import { WAVEFORM_OPTIONS } from '../../patch/parameterOptions';
import { PARAMETER_BY_ID, type ParameterId } from '../../patch/parameters';
import { MACRO_IDS, type ModulationSource } from '../../patch/patch';
import type { Route } from '../../patch/routes';
import type { LfoId, OscillatorId } from '../card';
import { isLfo } from './modulation';
import { getReach, type SoundModel } from './soundModel';

export interface Obstacle {
  /** A clause in the user's words. */
  reason: string;
  /** The control that removes the obstacle; null for the modulation matrix. */
  remedyId: ParameterId | null;
}

type MixedEffect = 'drive' | 'phaser' | 'chorus' | 'delay' | 'reverb';

const TEMPO_SYNC_IDS = ['lfo1Division', 'lfo2Division', 'delayDivision'] as const;

function isAlwaysZero(model: SoundModel, id: ParameterId): boolean {
  const { min, max } = getReach(model, id);
  return min === 0 && max === 0;
}

function isSecondOscillatorUsed(model: SoundModel): boolean {
  const isModulating = !isAlwaysZero(model, 'fmAmount') || !isAlwaysZero(model, 'ringAmount');
  return !isAlwaysZero(model, 'osc2Level') || (isModulating && !isAlwaysZero(model, 'osc1Level'));
}

function findLevelObstacle(model: SoundModel, oscillator: OscillatorId): Obstacle | null {
  if (!isAlwaysZero(model, `${oscillator}Level`)) return null;
  return { reason: `${SECTION_LABELS[oscillator]} has its Level off`, remedyId: `${oscillator}Level` };
}

function findOscillatorObstacle(
  model: SoundModel,
  oscillator: OscillatorId,
  id: ParameterId,
): Obstacle | null {
  if (id === `${oscillator}Level`) return null;
  const waveform = model.params[`${oscillator}Waveform`];
  const { id: waveformId } = WAVEFORM_OPTIONS[waveform];
  if (id === `${oscillator}Position` && waveformId !== 'pulse' && !findWavetableFamily(waveform)) {
    const reason = `${SECTION_LABELS[oscillator]} plays a ${waveformId}, which has only one shape`;
    return { reason, remedyId: `${oscillator}Waveform` };
  }
  const actsOnOther = oscillator === 'osc1' ? model.params.syncEnabled === 1 : isSecondOscillatorUsed(model);
  return actsOnOther && id !== `${oscillator}Pan` ? null : findLevelObstacle(model, oscillator);
}

function findUnroutedObstacle(model: SoundModel, source: ModulationSource): Obstacle | null {
  if (model.routes.some((route) => route.source === source && route.amount !== 0)) return null;
  return {
    reason: `${getSourceLabel(source, [])} is not connected to anything in the Matrix`,
    remedyId: null,
  };
}

function findEnvelopeObstacle(
  model: SoundModel,
  envelope: 'env1' | 'env2' | 'env3',
  id: ParameterId,
): Obstacle | null {
  const unrouted = envelope === 'env1' ? null : findUnroutedObstacle(model, envelope);
  if (unrouted && envelope === 'env3') return unrouted;
  if (unrouted && isAlwaysZero(model, 'filterEnvOctaves')) {
    return { reason: 'the filter’s Env amount is 0', remedyId: 'filterEnvOctaves' };
  }
  if (id !== `${envelope}DecaySeconds` || getReach(model, `${envelope}SustainLevel`).min < 1) return null;
  return {
    reason: `the ${SECTION_LABELS[envelope].toLowerCase()} has Sustain at 100%, so it has nowhere to fall`,
    remedyId: `${envelope}SustainLevel`,
  };
}

function findDepthObstacle(model: SoundModel, lfo: LfoId): Obstacle | null {
  if (!isAlwaysZero(model, `${lfo}Depth`)) return null;
  return { reason: `${SECTION_LABELS[lfo]} has its Depth at 0`, remedyId: `${lfo}Depth` };
}

function findLfoObstacle(model: SoundModel, lfo: LfoId, id: ParameterId): Obstacle | null {
  const obstacle =
    findUnroutedObstacle(model, lfo) ?? (id === `${lfo}Depth` ? null : findDepthObstacle(model, lfo));
  if (obstacle || id !== `${lfo}RateHz` || model.params[`${lfo}Division`] === 0) return obstacle;
  return { reason: `${SECTION_LABELS[lfo]} follows the tempo instead`, remedyId: `${lfo}Division` };
}

function findSwitchObstacle(model: SoundModel, section: MixedEffect | 'compressor' | 'arp'): Obstacle | null {
  if (model.params[`${section}Enabled`]) return null;
  return {
    reason: `the ${SECTION_LABELS[section].toLowerCase()} is switched off`,
    remedyId: `${section}Enabled`,
  };
}

function findEffectObstacle(model: SoundModel, effect: MixedEffect, id: ParameterId): Obstacle | null {
  if (!model.params[`${effect}Enabled`])
    return id === `${effect}Enabled` ? null : findSwitchObstacle(model, effect);
  if (id !== `${effect}Mix` && isAlwaysZero(model, `${effect}Mix`)) {
    return { reason: `the ${effect} has its Mix at 0`, remedyId: `${effect}Mix` };
  }
  if (id !== 'delayTimeSeconds' || model.params.delayDivision === 0) return null;
  return { reason: 'the delay follows the tempo instead', remedyId: 'delayDivision' };
}

function findCompressorObstacle(model: SoundModel, id: ParameterId): Obstacle | null {
  if (!model.params.compressorEnabled)
    return id === 'compressorEnabled' ? null : findSwitchObstacle(model, 'compressor');
  if (id === 'compressorRatio' || getReach(model, 'compressorRatio').max > 1) return null;
  return {
    reason: 'the compressor has its Ratio at 1:1, so it turns nothing down',
    remedyId: 'compressorRatio',
  };
}

function findMacroObstacle({ routes, patch }: SoundModel, id: ParameterId): Obstacle | null {
  const macro = MACRO_IDS.find((macroId) => macroId === id);
  if (!macro || routes.some(({ source }) => source === macro)) return null;
  return {
    reason: `the “${getSourceLabel(macro, patch.macros)}” knob has no targets to move`,
    remedyId: macro,
  };
}

function findFilterObstacle(model: SoundModel, id: ParameterId): Obstacle | null {
  const isPinnedOpen =
    id === 'filterEnvOctaves' &&
    getReach(model, id).min > 0 &&
    getReach(model, 'filterCutoffHz').min >= PARAMETER_BY_ID.filterCutoffHz.max &&
    isAlwaysZero(model, 'filterKeyTracking') &&
    isAlwaysZero(model, 'filterVelocityAmount');
  return isPinnedOpen
    ? { reason: 'the Cutoff is already as high as it goes', remedyId: 'filterCutoffHz' }
    : null;
}

function findTempoObstacle(model: SoundModel): Obstacle | null {
  const isFollowed = TEMPO_SYNC_IDS.some((id) => model.params[id] > 0 && !findParameterObstacle(model, id));
  if (isFollowed || model.params.arpEnabled || model.isTempoFromHost) return null;
  return {
    reason: 'the arpeggiator is off, and no LFO or delay that you hear has Tempo sync',
    remedyId: 'tempoBpm',
  };
}

/** Returns null if the control can be heard, or might be. */
export function findParameterObstacle(model: SoundModel, id: ParameterId): Obstacle | null {
  const { section } = PARAMETER_BY_ID[id];
  switch (section) {
    case 'osc1':
    case 'osc2':
      return findOscillatorObstacle(model, section, id);
    case 'unison':
      if (id === 'unisonVoiceCount' || model.params.unisonVoiceCount > 1) return null;
      return { reason: 'Unison has only one voice', remedyId: 'unisonVoiceCount' };
    case 'fm':
      if (id !== 'syncEnabled') return findLevelObstacle(model, 'osc1');
      return isSecondOscillatorUsed(model) ? null : findLevelObstacle(model, 'osc2');
    case 'filter':
      return findFilterObstacle(model, id);
    case 'env1':
    case 'env2':
    case 'env3':
      return findEnvelopeObstacle(model, section, id);
    case 'lfo1':
    case 'lfo2':
      return findLfoObstacle(model, section, id);
    case 'drive':
    case 'phaser':
    case 'chorus':
    case 'delay':
    case 'reverb':
      return findEffectObstacle(model, section, id);
    case 'compressor':
      return findCompressorObstacle(model, id);
    case 'arp':
      return id === 'arpEnabled' ? null : findSwitchObstacle(model, section);
    case 'macros':
      return findMacroObstacle(model, id);
    default:
      return id === 'tempoBpm' ? findTempoObstacle(model) : null;
  }
}

/** The route only pushes its destination against a limit at which it stays anyway. */
function findLimitObstacle(model: SoundModel, route: Route): Obstacle | null {
  const { name, min, max } = PARAMETER_BY_ID[route.destination];
  const reach = getReach(model, route.destination);
  const otherReach = getReach(
    { ...model, routes: model.routes.filter((other) => other !== route) },
    route.destination,
  );
  const isAtMax = Math.min(reach.min, otherReach.min) >= max;
  if (!isAtMax && Math.max(reach.max, otherReach.max) > min) return null;
  return {
    reason: `${name} is already as ${isAtMax ? 'high' : 'low'} as it goes`,
    remedyId: route.destination,
  };
}

/** `route` is an element of `model.routes`. */
export function findRouteObstacle(model: SoundModel, route: Route): Obstacle | null {
  if (route.amount === 0 && route.offset === 0) return { reason: 'the amount is 0', remedyId: null };
  return (
    (isLfo(route.source) ? findDepthObstacle(model, route.source) : null) ??
    findParameterObstacle(model, route.destination) ??
    findLimitObstacle(model, route)
  );
}

/** The routes of `source` that can change the sound. */
export function getActiveRoutes(model: SoundModel, source: ModulationSource): Route[] {
  return model.routes.filter(
    (route) => route.source === source && route.amount !== 0 && !findRouteObstacle(model, route),
  );
}
