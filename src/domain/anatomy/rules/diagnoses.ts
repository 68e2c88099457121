// Why the patch is silent or very quiet, and which of its settings do nothing.
import { nameSource } from './destinations';
import { formatDecibels } from '../../patch/formatValue';
import { getSourceLabel, SECTION_LABELS } from '../../patch/labels';
import { PARAMETER_BY_ID, PARAMETERS, type Parameter } from '../../patch/parameters';
import { findEmptySlotIndex } from '../../patch/patch';
import { compareWith, type AnatomyCard, type Variant } from '../card';
import { findParameterObstacle, findRouteObstacle, type Obstacle } from '../model/inactivity';
import {
  computeAttackPeakLevel,
  estimateGatePowerGain,
  estimateLevel,
  estimateShapePowerGain,
  getHeldCutoffRangeHz,
  type StageGains,
} from '../model/level';
import {
  findRaisingSources,
  findSlotIndex,
  getFilterShape,
  getRange,
  isFilterOscillating,
  SOURCE_LEVEL_IDS,
  type SoundModel,
} from '../model/soundModel';
import { computeGateSeconds } from '../model/timing';
import { computeToneHz } from '../model/tone';
import {
  capitalize,
  formatParameter,
  formatRoughDuration,
  formatRoughFrequency,
  joinList,
  joinSentences,
} from '../wording';

/** About 22 LU below a note of the init patch. */
const QUIET_LUFS = -47;
/** A stage that loses less than this is not worth a card of its own. */
const MIN_BLAMED_LOSS_DB = 12;
const MIN_AUDIBLE_SOURCE_LEVEL = 0.1;
const MAX_LISTED_NAME_COUNT = 4;

type Explanation = Pick<AnatomyCard, 'partName' | 'title' | 'body' | 'target'>;

function explainQuietSources(model: SoundModel): Explanation {
  const levels = SOURCE_LEVEL_IDS.map((id) => getRange(model, id).max);
  const level = Math.max(...levels);
  const id = SOURCE_LEVEL_IDS[levels.indexOf(level)];
  const partName = SECTION_LABELS[PARAMETER_BY_ID[id].section];
  if (level >= MIN_AUDIBLE_SOURCE_LEVEL && id !== 'noiseLevel') {
    return {
      partName,
      title: 'The pitch is out of hearing range',
      body: `${partName} is tuned so far from the note that little of it can be heard. Bring its Octave and Semitones nearer to 0.`,
      target: { parameterId: id === 'osc1Level' ? 'osc1Octave' : 'osc2Octave' },
    };
  }
  return {
    partName,
    title: 'The sound starts out faint',
    body: `${partName} is the loudest source, and its Level is only ${formatParameter(id, level)}. Turn it up.`,
    target: { parameterId: id },
  };
}

function explainQuietFilter(model: SoundModel): Explanation {
  const { minHz, maxHz } = getHeldCutoffRangeHz(model);
  const { filterEnvOctaves } = model.params;
  const shape = getFilterShape(model.params);
  const isEnvelopeCause =
    shape === 'lowpass' ? filterEnvOctaves <= -1 : shape === 'highpass' && filterEnvOctaves >= 1;
  const bodies = {
    lowpass: `It only lets through what is below ${formatRoughFrequency(maxHz)}, and nearly all of this sound is higher. Raise the Cutoff.`,
    highpass: `It only lets through what is above ${formatRoughFrequency(minHz)}, and nearly all of this sound is lower. Lower the Cutoff.`,
    bandpass: `It only lets through a band around ${formatRoughFrequency(maxHz)}, where this sound has almost nothing. Move the Cutoff toward the pitch you play.`,
    notch: `It cuts out a band around ${formatRoughFrequency(maxHz)}, just where this note lies. Move the Cutoff away.`,
  };
  return {
    partName: 'Filter',
    title: 'The filter blocks the sound',
    body: joinSentences(
      bodies[shape],
      isEnvelopeCause && 'Or bring Env amount nearer to 0: the envelope pushes the filter there.',
    ),
    target: { parameterId: isEnvelopeCause ? 'filterEnvOctaves' : 'filterCutoffHz' },
  };
}

function explainQuietEnvelope(model: SoundModel): Explanation {
  const { params } = model;
  if (computeAttackPeakLevel(model) < 1) {
    return {
      partName: 'Amp envelope',
      title: 'Notes end before they get loud',
      body: `The Attack takes ${formatRoughDuration(params.env1AttackSeconds)}, and the arpeggiator moves on before that. Shorten the Attack.`,
      target: { parameterId: 'env1AttackSeconds' },
    };
  }
  if (estimateGatePowerGain(model) < estimateShapePowerGain(model)) {
    return {
      partName: 'Arpeggiator',
      title: 'The arpeggio’s notes are very short',
      body: `Each note is held for only ${formatRoughDuration(computeGateSeconds(params))}, with silence until the next. Raise the Gate.`,
      target: { parameterId: 'arpGate' },
    };
  }
  return {
    partName: 'Amp envelope',
    title: 'Notes end almost at once',
    body: `Each note falls to ${formatParameter('env1SustainLevel', params.env1SustainLevel)} within ${formatRoughDuration(params.env1AttackSeconds + params.env1DecaySeconds)}, which leaves little more than a click. Raise Decay or Sustain.`,
    target: { parameterId: 'env1DecaySeconds' },
  };
}

function explainQuietDrive({ typicalParams }: SoundModel): Explanation {
  return {
    partName: 'Drive',
    title: 'The drive muffles the sound',
    body: `Its Tone fades out what is above ${formatRoughFrequency(computeToneHz(typicalParams.driveTone))}, and most of this sound is higher. Raise the Tone.`,
    target: { parameterId: 'driveTone' },
  };
}

function explainQuietVolume({ params }: SoundModel): Explanation {
  return {
    partName: 'Output',
    title: 'The volume is turned down',
    body: `Volume is at ${formatDecibels(params.masterGainDb)}, which leaves the whole sound very quiet. A usual setting is near 0 dB.`,
    target: { parameterId: 'masterGainDb' },
  };
}

function explainQuietCompressor({ params }: SoundModel): Explanation {
  return {
    partName: 'Compressor',
    title: 'The compressor holds the level down',
    body: `It turns down everything above ${formatDecibels(params.compressorThresholdDb)}, which is nearly the whole sound. Raise its Threshold.`,
    target: { parameterId: 'compressorThresholdDb' },
  };
}

const QUIET_EXPLANATIONS: Record<keyof StageGains, (model: SoundModel) => Explanation> = {
  sources: explainQuietSources,
  filter: explainQuietFilter,
  envelope: explainQuietEnvelope,
  drive: explainQuietDrive,
  compressor: explainQuietCompressor,
  volume: explainQuietVolume,
};

function describeSilence(model: SoundModel): AnatomyCard {
  const sources = SOURCE_LEVEL_IDS.flatMap((id) => findRaisingSources(model, id));
  return {
    ruleId: 'silent',
    partName: 'Oscillators',
    title: 'Nothing is making a sound',
    body: joinSentences(
      'Both oscillators and the noise have their Level off, so there is nothing to shape.',
      sources.length > 0
        ? `Turn one up, or use ${nameSource(model, sources[0])}, which raises a level.`
        : 'Turn up Oscillator 1.',
    ),
    picture: { kind: 'silence' },
    target: { parameterId: 'osc1Level' },
    claims: [{ kind: 'silent' }],
  };
}

export function diagnoseLevel(model: SoundModel): AnatomyCard[] {
  const isOscillating = isFilterOscillating(model);
  if (!isOscillating && SOURCE_LEVEL_IDS.every((id) => getRange(model, id).max === 0))
    return [describeSilence(model)];
  const { gainsDb, loudnessLufs } = estimateLevel(model);
  if (loudnessLufs > QUIET_LUFS) return [];
  return (Object.keys(gainsDb) as (keyof StageGains)[])
    .sort((first, second) => gainsDb[first] - gainsDb[second])
    .filter((stage, index) => index === 0 || gainsDb[stage] <= -MIN_BLAMED_LOSS_DB)
    .map((stage) => ({
      ...QUIET_EXPLANATIONS[stage](model),
      ruleId: `quiet-${stage}`,
      picture: { kind: 'silence' },
      claims: [{ kind: 'quiet' }],
    }));
}

interface IdleSetting {
  name: string;
  obstacle: Obstacle;
  /** The patch without this setting. */
  removal: Variant;
  /** The matrix slot of a route. */
  slotIndex?: number;
}

/** Settings that wait behind an off switch were put aside on purpose, and are not reported. */
function findIdleParameter(model: SoundModel, { id, name, default: defaultValue }: Parameter): IdleSetting[] {
  const obstacle = model.storedParams[id] === defaultValue ? null : findParameterObstacle(model, id);
  if (!obstacle || obstacle.remedyId?.endsWith('Enabled')) return [];
  return [{ name, obstacle, removal: { params: { [id]: defaultValue } } }];
}

function findIdleRoutes(model: SoundModel): IdleSetting[] {
  return model.routes.flatMap((route, routeIndex) => {
    const obstacle = findRouteObstacle(model, route);
    if (!obstacle) return [];
    return {
      name: `${getSourceLabel(route.source, model.patch.macros)} → ${PARAMETER_BY_ID[route.destination].name}`,
      obstacle,
      removal: { mutedRouteIndices: [routeIndex] },
      slotIndex: findSlotIndex(model, routeIndex),
    };
  });
}

function mergeVariants(variants: readonly Variant[]): Variant {
  return {
    params: Object.fromEntries(variants.flatMap(({ params = {} }) => Object.entries(params))),
    mutedRouteIndices: variants.flatMap(({ mutedRouteIndices = [] }) => mutedRouteIndices),
  };
}

function describeIdleGroup(model: SoundModel, settings: IdleSetting[]): AnatomyCard {
  const [{ name, obstacle, slotIndex }] = settings;
  const { reason, remedyId } = obstacle;
  const names = settings.map((setting) => setting.name);
  const listedNames =
    names.length > MAX_LISTED_NAME_COUNT
      ? [...names.slice(0, MAX_LISTED_NAME_COUNT - 1), `${names.length - MAX_LISTED_NAME_COUNT + 1} more`]
      : names;
  const freeSlotIndex = Math.max(0, findEmptySlotIndex(model.patch));
  return {
    ruleId: `idle-${reason.toLowerCase().replace(/\W+/g, '-')}`,
    partName: 'No effect',
    title: settings.length === 1 ? `${name} does nothing` : `${settings.length} settings do nothing`,
    body: joinSentences(
      `${capitalize(reason)}.`,
      settings.length > 1 && `That leaves ${joinList(listedNames)} with no effect.`,
    ),
    picture: { kind: 'noEffect' },
    target: remedyId ? { parameterId: remedyId } : { slotIndex: slotIndex ?? freeSlotIndex },
    claims: [compareWith('noEffect', mergeVariants(settings.map(({ removal }) => removal)))],
  };
}

/** One card for each reason why changed controls or routes have no effect. */
export function diagnoseIdleSettings(model: SoundModel): AnatomyCard[] {
  const settings = [
    ...findIdleRoutes(model),
    ...PARAMETERS.flatMap((parameter) => findIdleParameter(model, parameter)),
  ];
  const reasons = new Set(settings.map(({ obstacle }) => obstacle.reason));
  return [...reasons].map((reason) =>
    describeIdleGroup(
      model,
      settings.filter(({ obstacle }) => obstacle.reason === reason),
    ),
  );
}
