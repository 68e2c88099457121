// The one sentence at the top of the page: "A wide, mellow pad that swells in and lingers."
import type { Claim, OscillatorId } from './card';
import { getActiveRoutes } from './model/inactivity';
import { WAVEFORM_OPTIONS } from '../patch/parameterOptions';
import {
  estimateBrightnessHz,
  getRange,
  isBrightnessUncertain,
  isPolyphonic,
  type SoundModel,
} from './model/soundModel';
import { getTranspositionCents } from './model/spectrum';
import { isRatioHarmonic } from './rules/crossModulation';
import { isEffectNotable, nameRoom } from './rules/effects';
import { getNoteShape } from './rules/envelopes';
import { findLfoRole, isLfoRouteFaint } from './rules/lfoRoles';
import { isUnisonWide } from './rules/unison';
import { joinList, type OptionalText } from './wording';

export interface Summary {
  text: string;
  claims: Claim[];
}

/** Brightness of step 0, as computeBrightnessHz defines it. A plain sawtooth on C3 has about 1250 Hz. */
const DARK_HZ = 210;
const MELLOW_HZ = 420;
const BRIGHT_HZ = 850;
const BASS_TRANSPOSITION_CENTS = -1000;
const NOTABLE_AMOUNT = 0.12;
const MIN_REEDY_POSITION = 0.1;
const BREATHY_NOISE_RATIO = 0.2;
const GRITTY_DRIVE_AMOUNT = 0.4;
const STRONG_RESONANCE = 0.6;
const NOTABLE_GLIDE_SECONDS = 0.03;
const PUNCHY_SUSTAIN_LEVEL = 0.5;
const MIN_ROOMY_DECAY_SECONDS = 1.5;
const MAX_ADJECTIVE_COUNT = 2;
const MAX_VERB_COUNT = 2;

type WaveformId = (typeof WAVEFORM_OPTIONS)[number]['id'];

const WAVEFORM_ADJECTIVES: Record<WaveformId, string> = {
  sine: 'pure',
  triangle: 'soft',
  sawtooth: 'buzzy',
  pulse: 'hollow',
  harmonic: 'round',
  vocal: 'voice-like',
  glass: 'glassy',
  metallic: 'metallic',
  organ: 'organ-like',
  digital: 'digital',
};

function isClangorous(model: SoundModel): boolean {
  const amount = Math.max(getRange(model, 'fmAmount').max, getRange(model, 'ringAmount').max);
  return amount >= NOTABLE_AMOUNT && !isRatioHarmonic(model);
}

function getLeadOscillator({ typicalParams }: SoundModel): OscillatorId {
  return typicalParams.osc1Level > 0 ? 'osc1' : 'osc2';
}

function getLeadWaveform(model: SoundModel): WaveformId {
  return WAVEFORM_OPTIONS[model.params[`${getLeadOscillator(model)}Waveform`]].id;
}

function isBass(model: SoundModel): boolean {
  return getTranspositionCents(model.params, getLeadOscillator(model)) <= BASS_TRANSPOSITION_CENTS;
}

function findCharacter(model: SoundModel): OptionalText {
  const params = model.typicalParams;
  const toneLevel = Math.max(params.osc1Level, params.osc2Level);
  if (params.noiseLevel > 0 && params.noiseLevel >= BREATHY_NOISE_RATIO * toneLevel)
    return params.noiseLevel > toneLevel ? 'windy' : 'breathy';
  if (isClangorous(model)) return 'clanging';
  if (params.syncEnabled && params.osc2Level > 0) return 'tearing';
  if (isEffectNotable(model, 'drive') && params.driveAmount >= GRITTY_DRIVE_AMOUNT) return 'gritty';
  if (params.filterResonance >= STRONG_RESONANCE) return 'resonant';
  const id = getLeadWaveform(model);
  if (id === 'pulse' && params[`${getLeadOscillator(model)}Position`] >= MIN_REEDY_POSITION) return 'reedy';
  if (id === 'sawtooth' && estimateBrightnessHz(model) < BRIGHT_HZ) return 'warm';
  if (id !== 'sine' && id !== 'triangle') return WAVEFORM_ADJECTIVES[id];
  if (getRange(model, 'fmAmount').max >= NOTABLE_AMOUNT) return isBass(model) ? 'wiry' : 'chiming';
  const isColored = params.fmAmount + params.ringAmount + Math.min(params.osc1Level, params.osc2Level) > 0;
  return isColored ? 'round' : WAVEFORM_ADJECTIVES[id];
}

function findNoun(model: SoundModel): string {
  const { params } = model;
  const { isSlow, isFading, isShort, isLingering } = getNoteShape(model);
  if (params.arpEnabled) return 'arpeggio';
  if ((isSlow || isLingering) && isPolyphonic(params)) return 'pad';
  if (isBass(model)) return 'bass';
  const waveform = getLeadWaveform(model);
  if (isShort || (isFading && (waveform === 'sawtooth' || waveform === 'pulse'))) return 'pluck';
  const isBellLike = isClangorous(model) || waveform === 'glass' || findCharacter(model) === 'chiming';
  if (isFading) return isBellLike ? 'bell' : 'struck tone';
  return isPolyphonic(params) ? 'tone' : 'lead';
}

function findMotionVerb(model: SoundModel): OptionalText {
  const verbs = (['lfo1', 'lfo2'] as const).flatMap((lfo) =>
    getActiveRoutes(model, lfo)
      .filter((route) => !isLfoRouteFaint(model, route, lfo))
      .flatMap((route) => findLfoRole(model, route, lfo)?.verb ?? []),
  );
  return verbs.at(0);
}

function findVerbs(model: SoundModel): OptionalText[] {
  const { params } = model;
  const { isSlow, isFading, isShort, isLingering } = getNoteShape(model);
  const verbs = [
    isSlow && 'swells in',
    params.glideSeconds >= NOTABLE_GLIDE_SECONDS && 'slides between notes',
    findMotionVerb(model),
    isEffectNotable(model, 'phaser') && model.typicalParams.phaserDepth > 0 && 'swirls',
    isEffectNotable(model, 'delay') && 'echoes',
    isLingering && 'lingers',
    !isFading &&
      !params.arpEnabled &&
      params.env1SustainLevel < PUNCHY_SUSTAIN_LEVEL &&
      !isSlow &&
      'hits hard, then settles',
    isFading && !params.arpEnabled && (isShort ? 'dies away quickly' : 'rings out'),
  ].filter(Boolean);
  const isRoomy = isEffectNotable(model, 'reverb') && params.reverbDecaySeconds >= MIN_ROOMY_DECAY_SECONDS;
  if (isRoomy) verbs.push(`fills ${nameRoom(params)}`);
  if (verbs.length > 0) return verbs.slice(0, MAX_VERB_COUNT);
  return [params.arpEnabled ? 'runs through your chord' : 'lasts as long as you hold it'];
}

/** The estimate omits an arpeggio's higher octaves, and the burst that each jump of an FM modulator causes. */
function isBrightnessUnderestimated({ typicalParams: params }: SoundModel): boolean {
  const modulatorId = WAVEFORM_OPTIONS[params.osc2Waveform].id;
  const hasModulatorJumps = params.syncEnabled === 1 || modulatorId === 'sawtooth' || modulatorId === 'pulse';
  const hasHigherOctaves = params.arpEnabled === 1 && params.arpOctaveCount > 1;
  return hasHigherOctaves || (hasModulatorJumps && params.fmAmount >= NOTABLE_AMOUNT);
}

/** Returns no word where drive or a sharp resonance makes the estimate unreliable. */
function describeBrightness(model: SoundModel): { word?: string; claims: Claim[] } {
  const isDriven = model.params.driveEnabled === 1 && getRange(model, 'driveMix').max > 0;
  if (isDriven || isBrightnessUncertain(model)) return { claims: [] };
  const brightnessHz = estimateBrightnessHz(model);
  if (brightnessHz >= BRIGHT_HZ) return { word: 'bright', claims: [{ kind: 'bright' }] };
  if (brightnessHz >= MELLOW_HZ || isBrightnessUnderestimated(model)) return { claims: [] };
  return { word: brightnessHz < DARK_HZ ? 'dark' : 'mellow', claims: [{ kind: 'dark' }] };
}

export function summarizeSound(model: SoundModel): Summary {
  const brightness = describeBrightness(model);
  const isWide = isUnisonWide(model);
  const adjectives = [isWide && 'wide', findCharacter(model), brightness.word]
    .filter(Boolean)
    .slice(0, MAX_ADJECTIVE_COUNT);
  const subject = [adjectives.join(', '), findNoun(model)].filter(Boolean).join(' ');
  const verbs = joinList(findVerbs(model));
  return {
    text: `${/^[aeiou]/.test(subject) ? 'An' : 'A'} ${subject} that ${verbs}.`,
    claims: [
      ...(adjectives.includes(brightness.word) ? brightness.claims : []),
      ...(isWide ? [{ kind: 'wide' } as const] : []),
    ],
  };
}
