import type { AnatomyCard, Stage } from './card';
import type { ParameterId } from '../patch/parameters';
import type { ParameterValues } from '../patch/patch';
import { createSoundModel, type AnatomyInput, type SoundModel } from './model/soundModel';
import { describeFm, describeRing, describeSync } from './rules/crossModulation';
import { diagnoseIdleSettings, diagnoseLevel } from './rules/diagnoses';
import { describeEffects, describeLimiter } from './rules/effects';
import { describeAmpEnvelope, describeFilterEnvelope, describeModEnvelope } from './rules/envelopes';
import { describeFilter, describeFilterDrive } from './rules/filter';
import {
  describeDelayWithArpeggio,
  describeTruncatedAttack,
  describeTuningBlur,
  describeVoiceUse,
} from './rules/interactions';
import { describeLfos } from './rules/lfos';
import { describeNoise, describeOscillators } from './rules/oscillators';
import { describeArpeggiator, describeTuning, describeVoiceMode } from './rules/playing';
import { describeMacros, describeRoutes } from './rules/routes';
import { suggestNextSteps } from './rules/suggestions';
import { describeUnison } from './rules/unison';
import { summarizeSound, type Summary } from './summary';

export type { AnatomyInput };

export interface FlowStage {
  stage: Stage;
  label: string;
  isActive: boolean;
  /** The control that brings an unused stage into the sound. */
  parameterId: ParameterId;
}

export interface Anatomy {
  summary: Summary;
  flow: FlowStage[];
  diagnoses: AnatomyCard[];
  cards: AnatomyCard[];
  /** The values that the pictures show. */
  params: ParameterValues;
}

/** In the order in which cards appear until they are measured, and in which equal scores stay. */
const RULES: readonly ((model: SoundModel) => AnatomyCard[])[] = [
  describeArpeggiator,
  describeOscillators,
  describeNoise,
  describeFilter,
  describeAmpEnvelope,
  describeFilterEnvelope,
  describeUnison,
  describeFm,
  describeRing,
  describeSync,
  describeVoiceMode,
  describeEffects,
  describeDelayWithArpeggio,
  describeTruncatedAttack,
  describeMacros,
  describeRoutes,
  describeLfos,
  describeModEnvelope,
  describeFilterDrive,
  describeLimiter,
  describeTuningBlur,
  suggestNextSteps,
  describeTuning,
  describeVoiceUse,
];

const FLOW: readonly Omit<FlowStage, 'isActive'>[] = [
  { stage: 'osc', label: 'Osc', parameterId: 'osc1Level' },
  { stage: 'unison', label: 'Unison', parameterId: 'unisonVoiceCount' },
  { stage: 'fm', label: 'FM', parameterId: 'fmAmount' },
  { stage: 'filter', label: 'Filter', parameterId: 'filterCutoffHz' },
  { stage: 'amp', label: 'Amp', parameterId: 'env1AttackSeconds' },
  { stage: 'fx', label: 'FX', parameterId: 'reverbEnabled' },
];

function summarizeLevelProblem({ ruleId, title }: AnatomyCard): Summary {
  const text = ruleId === 'silent' ? 'This sound is silent.' : `It is very quiet: ${title.toLowerCase()}.`;
  return { text, claims: [] };
}

export function describeSound(input: AnatomyInput): Anatomy {
  const model = createSoundModel(input);
  const levelDiagnoses = diagnoseLevel(model);
  // No part of a silent patch can be heard, so there is nothing else to explain.
  const isSilent = levelDiagnoses.at(0)?.ruleId === 'silent';
  const cards = isSilent ? [] : RULES.flatMap((rule) => rule(model));
  return {
    summary: levelDiagnoses.length > 0 ? summarizeLevelProblem(levelDiagnoses[0]) : summarizeSound(model),
    flow: FLOW.map((item) => ({ ...item, isActive: cards.some(({ stage }) => stage === item.stage) })),
    diagnoses: isSilent ? levelDiagnoses : [...levelDiagnoses, ...diagnoseIdleSettings(model)],
    cards,
    params: model.typicalParams,
  };
}
