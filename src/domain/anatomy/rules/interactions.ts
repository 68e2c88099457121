// Results that come from two parts together.
import { computeDelaySeconds } from '../../graphs/effects';
import { computeNoteLimit } from '../../graphs/unison';
import { formatPercent } from '../../patch/formatValue';
import { isEqualDivision } from '../../tuning/scale';
import type { AnatomyCard } from '../card';
import { computeAttackPeakLevel } from '../model/level';
import { fixParameters, isPolyphonic, type SoundModel } from '../model/soundModel';
import { computeArpStepSeconds, computeGateSeconds } from '../model/timing';
import { formatRoughDuration, formatWholeCents, roundToTwoDigits, spellCount } from '../wording';
import { computeChorusDetuneCents, isEffectNotable } from './effects';
import { getStepSizesCents } from './playing';

/** An echo within this fraction of a step counts as on the grid. */
const GRID_TOLERANCE = 0.02;
/** The pace of an unhurried melody. */
const TYPICAL_NOTE_RATE_HZ = 3;
const MIN_VOICE_HOLDING_RELEASE_SECONDS = 0.6;
/** Detuning that reaches this fraction of a step makes neighboring steps hard to tell apart. */
const MIN_BLUR_FRACTION = 1 / 3;
const MAX_TRUNCATED_LEVEL = 0.7;

function isNearWhole(value: number): boolean {
  return Math.round(value) > 0 && Math.abs(value - Math.round(value)) <= GRID_TOLERANCE;
}

export function describeDelayWithArpeggio(model: SoundModel): AnatomyCard[] {
  const { params } = model;
  if (!params.arpEnabled || !isEffectNotable(model, 'delay')) return [];
  const stepCount = computeDelaySeconds(params) / computeArpStepSeconds(params);
  const isSynced = params.delayDivision > 0;
  const distance = isNearWhole(stepCount)
    ? `exactly ${spellCount(Math.round(stepCount))} ${Math.round(stepCount) === 1 ? 'step' : 'steps'}`
    : `${roundToTwoDigits(stepCount)} steps`;
  const result = isNearWhole(stepCount)
    ? 'on top of a later note, and the run harmonizes with itself'
    : 'between the notes, and the run sounds busier than it is';
  return [
    {
      ruleId: 'delay-arp',
      partName: 'Delay + arp',
      title: isSynced ? 'The echoes lock to the arpeggio' : 'The echoes ignore the arpeggio’s tempo',
      body: `Each echo comes ${distance} late, so it lands ${result}. ${isSynced ? 'Both follow the tempo.' : 'Set the delay’s Tempo sync to keep them together.'}`,
      picture: { kind: 'effect', effect: 'delay' },
      target: { parameterId: 'delayDivision' },
      bypass: { params: { delayEnabled: 0 } },
    },
  ];
}

export function describeTruncatedAttack(model: SoundModel): AnatomyCard[] {
  const { env1AttackSeconds } = model.params;
  const gateSeconds = computeGateSeconds(model.params);
  const peakLevel = computeAttackPeakLevel(model);
  if (peakLevel > MAX_TRUNCATED_LEVEL) return [];
  return [
    {
      ruleId: 'attack-arp',
      partName: 'Attack + arp',
      title: 'The arpeggio outruns the attack',
      body: `Its notes last ${formatRoughDuration(gateSeconds)} but need ${formatRoughDuration(env1AttackSeconds)} to swell, so they reach ${peakLevel < 0.01 ? 'less than 1%' : `only ${formatPercent(peakLevel)}`} of full volume. Shorten the Attack for clear notes.`,
      picture: { kind: 'envelope', envelope: 'env1' },
      target: { parameterId: 'env1AttackSeconds' },
      bypass: fixParameters(model, { env1AttackSeconds: 0.005 }),
    },
  ];
}

export function describeVoiceUse({ params, maxVoices }: SoundModel): AnatomyCard[] {
  const { env1ReleaseSeconds: releaseSeconds, unisonVoiceCount } = params;
  const noteLimit = computeNoteLimit(maxVoices, unisonVoiceCount);
  const noteRateHz = params.arpEnabled ? 1 / computeArpStepSeconds(params) : TYPICAL_NOTE_RATE_HZ;
  const isShortOfVoices =
    releaseSeconds >= MIN_VOICE_HOLDING_RELEASE_SECONDS && noteRateHz * releaseSeconds > noteLimit;
  if (!isPolyphonic(params) || !isShortOfVoices) return [];
  return [
    {
      ruleId: 'release-voices',
      partName: 'Release + voices',
      title: 'Long fades use up the voices',
      body: `A released note keeps ${unisonVoiceCount === 1 ? 'one' : spellCount(unisonVoiceCount)} of your ${maxVoices} voices busy for ${formatRoughDuration(releaseSeconds)}. Only ${spellCount(noteLimit)} can ring at once, so ${params.arpEnabled ? 'the arpeggio' : 'quick playing'} cuts the oldest fade short.`,
      picture: { kind: 'envelope', envelope: 'env1' },
      target: { parameterId: 'env1ReleaseSeconds' },
    },
  ];
}

export function describeTuningBlur(model: SoundModel): AnatomyCard[] {
  const { typicalParams: params, tuning } = model;
  const unisonCents = params.unisonVoiceCount > 1 && params.unisonBlend > 0 ? params.unisonDetuneCents : 0;
  const chorusCents = isEffectNotable(model, 'chorus') ? computeChorusDetuneCents(params) : 0;
  const stepCents = getStepSizesCents(tuning).at(0) ?? Infinity;
  const cents = unisonCents + chorusCents;
  if (cents < MIN_BLUR_FRACTION * stepCents) return [];
  const cause =
    chorusCents === 0 ? 'Unison smears' : unisonCents === 0 ? 'The chorus smears' : 'Unison and chorus smear';
  const isUnisonWider = unisonCents >= chorusCents;
  return [
    {
      ruleId: 'tuning-blur',
      partName: 'Detune + tuning',
      title: `${isUnisonWider ? 'Detuning' : 'The chorus'} blurs the tuning’s steps`,
      body: `${cause} each note by up to ${formatWholeCents(cents)} each way, and ${isEqualDivision(tuning) ? 'a step' : 'the smallest step'} of ${tuning.name} is only ${formatWholeCents(stepCents)}. Neighboring notes ${2 * cents >= stepCents ? 'overlap' : 'nearly touch'}, so fine differences are harder to hear.`,
      picture: { kind: 'tuning' },
      target: { parameterId: isUnisonWider ? 'unisonDetuneCents' : 'chorusDepth' },
      bypass: fixParameters(model, { unisonDetuneCents: 0, chorusDepth: 0 }),
      auditionSteps: [0, 1, 2],
    },
  ];
}
