import { computeDelaySeconds, DRIVE_RANGE_DB, type EffectId } from '../../graphs/effects';
import { formatPercent, formatValue } from '../../patch/formatValue';
import { SECTION_LABELS } from '../../patch/labels';
import { DELAY_DIVISION_OPTIONS } from '../../patch/parameterOptions';
import { PARAMETER_BY_ID, type ParameterId } from '../../patch/parameters';
import type { ParameterValues } from '../../patch/patch';
import type { AnatomyCard, ComparisonKind } from '../card';
import { estimateLevel } from '../model/level';
import { getRange, isPolyphonic, type SoundModel } from '../model/soundModel';
import { computeToneHz } from '../model/tone';
import {
  describeRate,
  formatParameter,
  formatRoughDuration,
  formatRoughFrequency,
  formatWholeCents,
  joinSentences,
  spellCount,
} from '../wording';
import { compareValues } from './claims';

type SwitchedEffect = Exclude<EffectId, 'limiter'>;

interface EffectText {
  title: string;
  body: string;
  parameterId: ParameterId;
  claimKinds?: ComparisonKind[];
}

const MIN_AUDIBLE_MIX = 0.01;
const NOTABLE_MIX = 0.15;
const EVEN_MIX_RANGE = { min: 0.43, max: 0.57 };
const HEAVY_DRIVE_AMOUNT = 0.5;
const DARK_TONE = 0.6;
/** An echo that is this far below the note is not counted. */
const MIN_ECHO_GAIN = 0.03;
const SLAPBACK_SECONDS = 0.14;
const ROOM_DECAY_SECONDS = 1.5;
const HALL_DECAY_SECONDS = 4.5;
/** The peaks of one voice lie about this far above its RMS level. */
const CREST_FACTOR_DB = 5;

/** Unison copies keep the RMS level, and their peaks sometimes coincide. */
function estimateCrestFactorDb({ unisonVoiceCount }: ParameterValues): number {
  return CREST_FACTOR_DB + 5 * Math.log10(unisonVoiceCount);
}

export function computeChorusDetuneCents({ chorusDepth, chorusRateHz }: ParameterValues): number {
  return chorusDepth * Math.min(30, 65 * chorusRateHz);
}

/** Whether the effect is on, and mixed in enough to be a feature of the sound. */
export function isEffectNotable(
  { typicalParams }: SoundModel,
  effect: Exclude<SwitchedEffect, 'compressor'>,
): boolean {
  return typicalParams[`${effect}Enabled`] === 1 && typicalParams[`${effect}Mix`] >= NOTABLE_MIX;
}

function describeBalance(mix: number): string {
  if (mix < NOTABLE_MIX) return 'it stays in the background';
  if (mix < EVEN_MIX_RANGE.min) return 'it sits behind the direct sound';
  if (mix <= EVEN_MIX_RANGE.max) return 'it is about as loud as the direct sound';
  return mix < 1 ? 'it is louder than the direct sound' : 'none of the direct sound is left';
}

function describeDrive({ typicalParams: params }: SoundModel): EffectText {
  const gainDb = Math.round(DRIVE_RANGE_DB * params.driveAmount);
  if (gainDb === 0) {
    return {
      title: 'Drive is barely pushed',
      body: `With its Amount at ${formatPercent(params.driveAmount)}, only the loudest peaks are rounded. Raise it for grit.`,
      parameterId: 'driveAmount',
    };
  }
  const isHeavy = params.driveAmount >= HEAVY_DRIVE_AMOUNT;
  return {
    title: isHeavy ? 'Drive makes it snarl' : 'Drive adds a little grit',
    body: joinSentences(
      `The sound is pushed ${gainDb} dB too loud, so its peaks flatten, as in a guitar amp.`,
      isPolyphonic(params) && !params.arpEnabled && 'Chords get rougher than single notes.',
      params.driveTone < DARK_TONE &&
        `Tone trims the fizz above ${formatRoughFrequency(computeToneHz(params.driveTone))}.`,
      params.driveMix < 1 && `${formatPercent(1 - params.driveMix)} stays clean.`,
    ),
    parameterId: 'driveAmount',
  };
}

function describePhaser({ typicalParams: params }: SoundModel): EffectText {
  const sweepRatio = 2 ** (2.5 * params.phaserDepth);
  return {
    title: params.phaserDepth === 0 ? 'The phaser hollows it out' : 'The phaser makes it swirl',
    body: joinSentences(
      params.phaserDepth === 0
        ? 'It cuts three gaps in the overtones. With Depth at 0, they stand still.'
        : `It cuts three gaps in the overtones and sweeps them up and down ${describeRate(params.phaserRateHz)}, the middle one from ${formatRoughFrequency(800 / sweepRatio)} to ${formatRoughFrequency(800 * sweepRatio)}.`,
      params.phaserFeedback >= 0.5 &&
        `Feedback at ${formatPercent(params.phaserFeedback)} makes the sweep whistle.`,
    ),
    parameterId: 'phaserRateHz',
  };
}

function describeChorus(model: SoundModel): EffectText {
  const params = model.typicalParams;
  const cents = computeChorusDetuneCents(params);
  if (Math.round(cents) === 0) {
    return {
      title: 'The chorus stands still',
      body: 'Its slightly late copies hardly waver, so they color the tone without moving it. Raise its Depth or Rate for a shimmer.',
      parameterId: 'chorusDepth',
    };
  }
  const isWidening = isEffectNotable(model, 'chorus') && params.unisonVoiceCount === 1;
  return {
    title: isWidening ? 'Chorus spreads it across the speakers' : 'Chorus adds a shimmer',
    body: `Slightly late copies waver by ${formatWholeCents(cents)} ${describeRate(params.chorusRateHz)}, differently on the left and the right, like several players on one part. Mix is ${formatPercent(params.chorusMix)}.`,
    parameterId: 'chorusMix',
    claimKinds: isWidening ? ['wider'] : [],
  };
}

function countEchoes({ delayMix, delayFeedback }: ParameterValues): number {
  const firstGain = Math.sin((delayMix * Math.PI) / 2);
  return Math.max(1, 1 + Math.floor(Math.log(MIN_ECHO_GAIN / firstGain) / Math.log(delayFeedback)));
}

function describeDelay(model: SoundModel): EffectText {
  const params = model.typicalParams;
  const seconds = computeDelaySeconds(params);
  if (params.delayMix === 1) {
    return {
      title: 'Every note arrives late',
      body: `With the delay’s Mix at 100%, you hear only the echoes, the first of them ${formatRoughDuration(seconds)} after you play. Lower Mix to bring the note itself back.`,
      parameterId: 'delayMix',
    };
  }
  const division = DELAY_DIVISION_OPTIONS[params.delayDivision];
  const echoCount = countEchoes(params);
  const plainTitle = seconds < SLAPBACK_SECONDS ? 'A quick echo doubles each note' : 'Echoes trail each note';
  return {
    title: params.delayPingPong && echoCount > 1 ? 'Echoes bounce left and right' : plainTitle,
    body: joinSentences(
      `The sound comes back after ${formatRoughDuration(seconds)}${division.beatCount > 0 ? `, in time with the beat (${division.label})` : ''}.`,
      echoCount === 1
        ? `You hear one echo, with Mix at ${formatPercent(params.delayMix)}.`
        : `Each repeat keeps ${formatPercent(params.delayFeedback)} of the one before${params.delayTone < DARK_TONE ? ' and is duller' : ''}, so you hear about ${spellCount(echoCount)}.`,
    ),
    parameterId: 'delayMix',
    claimKinds: isEffectNotable(model, 'delay') && seconds >= SLAPBACK_SECONDS ? ['longer'] : [],
  };
}

export function nameRoom({ reverbDecaySeconds }: ParameterValues): string {
  if (reverbDecaySeconds < ROOM_DECAY_SECONDS) return 'a small room';
  return reverbDecaySeconds < HALL_DECAY_SECONDS ? 'a hall' : 'a vast space';
}

function describeReverb(model: SoundModel): EffectText {
  const params = model.typicalParams;
  return {
    title: `Reverb puts it in ${nameRoom(params)}`,
    body: joinSentences(
      `Reflections ring on for ${formatRoughDuration(params.reverbDecaySeconds)} after the sound stops${params.reverbDamping >= 0.5 ? ', losing their highs first' : ''}.`,
      `Mix is ${formatPercent(params.reverbMix)}, so ${describeBalance(params.reverbMix)}.`,
    ),
    parameterId: 'reverbMix',
    claimKinds: isEffectNotable(model, 'reverb') ? ['longer'] : [],
  };
}

function describeCompressor(model: SoundModel): EffectText {
  const params = model.typicalParams;
  const { levelDb, gainsDb } = estimateLevel(model);
  const peakDb =
    levelDb - gainsDb.volume - gainsDb.compressor - gainsDb.envelope + estimateCrestFactorDb(params);
  const isReached = peakDb > params.compressorThresholdDb;
  return {
    title: isReached ? 'The compressor evens the level' : 'The compressor waits for loud chords',
    body: joinSentences(
      `It turns the sound down whenever it rises above ${formatParameter('compressorThresholdDb', params.compressorThresholdDb)}, and lets only ${formatPercent(1 / params.compressorRatio)} of the excess through.`,
      isReached
        ? `It reacts in ${formatRoughDuration(params.compressorAttackSeconds)}, so loud and soft moments end up closer together.`
        : 'A single note hardly gets there.',
    ),
    parameterId: 'compressorThresholdDb',
  };
}

const EFFECT_RULES: Record<SwitchedEffect, (model: SoundModel) => EffectText> = {
  drive: describeDrive,
  phaser: describePhaser,
  chorus: describeChorus,
  delay: describeDelay,
  reverb: describeReverb,
  compressor: describeCompressor,
};

function isEffectHeard(model: SoundModel, effect: SwitchedEffect): boolean {
  if (!model.params[`${effect}Enabled`]) return false;
  if (effect === 'compressor') return getRange(model, 'compressorRatio').max > 1;
  return getRange(model, `${effect}Mix`).max >= MIN_AUDIBLE_MIX;
}

export function describeEffects(model: SoundModel): AnatomyCard[] {
  return (Object.keys(EFFECT_RULES) as SwitchedEffect[])
    .filter((effect) => isEffectHeard(model, effect))
    .map((effect) => {
      const { title, body, parameterId, claimKinds = [] } = EFFECT_RULES[effect](model);
      const bypass = { params: { [`${effect}Enabled`]: 0 } };
      const claims = claimKinds.map((kind) =>
        compareValues(model, kind, { [`${effect}Enabled`]: 1 }, bypass.params),
      );
      return {
        ruleId: effect,
        partName: SECTION_LABELS[effect],
        title,
        body,
        picture: { kind: 'effect', effect },
        target: { parameterId },
        stage: 'fx',
        bypass,
        claims,
      };
    });
}

/** The limiter is always on, so it has a card only if a single note comes near it. */
export function describeLimiter(model: SoundModel): AnatomyCard[] {
  const { limiterCeilingDb, masterGainDb } = model.params;
  if (estimateLevel(model).levelDb + estimateCrestFactorDb(model.params) < limiterCeilingDb) return [];
  return [
    {
      ruleId: 'limiter',
      partName: 'Limiter',
      title: 'The limiter holds the peaks down',
      body: `With Volume at ${formatValue(PARAMETER_BY_ID.masterGainDb, masterGainDb)}, even one note can reach the ceiling of ${formatValue(PARAMETER_BY_ID.limiterCeilingDb, limiterCeilingDb)}. Anything louder is squeezed to fit.`,
      picture: { kind: 'effect', effect: 'limiter' },
      target: { parameterId: 'limiterCeilingDb' },
      stage: 'fx',
      bypass: { params: { limiterCeilingDb: 0 } },
    },
  ];
}
