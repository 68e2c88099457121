// The one sentence at the top of the page: "A wide, mellow pad that swells in and lingers."
import type { Claim } from './card';
import { WAVEFORM_OPTIONS } from '../patch/parameterOptions';
import {
  estimateBrightnessHz,
  getRange,
  isFilterOscillating,
  isPolyphonic,
  type SoundModel,
} from './model/soundModel';
import { getTranspositionCents } from './model/spectrum';
import { isRatioHarmonic } from './rules/crossModulation';
import { isEffectNotable, nameRoom } from './rules/effects';
import { getNoteShape } from './rules/envelopes';
import { findMainLfoRole } from './rules/lfoRoles';
import { isLfoWaiting } from './rules/lfos';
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
const MIN_ROOMY_DECAY_SECONDS = 1.5;
const MAX_ADJECTIVE_COUNT = 2;
const MAX_VERB_COUNT = 2;

const WAVEFORM_ADJECTIVES: Record<(typeof WAVEFORM_OPTIONS)[number]['id'], string> = {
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

function findCharacter(model: SoundModel): OptionalText {
  const params = model.typicalParams;
  const toneLevel = Math.max(params.osc1Level, params.osc2Level);
  if (params.noiseLevel > 0 && params.noiseLevel >= 0.2 * toneLevel)
    return params.noiseLevel > toneLevel ? 'windy' : 'breathy';
  if (isClangorous(model)) return 'clanging';
  if (params.syncEnabled && params.osc2Level > 0) return 'tearing';
  if (isEffectNotable(model, 'drive') && params.driveAmount >= 0.4) return 'gritty';
  if (params.filterResonance >= 0.6) return 'resonant';
  const oscillator = params.osc1Level > 0 ? 'osc1' : 'osc2';
  const { id } = WAVEFORM_OPTIONS[params[`${oscillator}Waveform`]];
  if (id === 'pulse' && params[`${oscillator}Position`] >= 0.1) return 'reedy';
  if (id === 'sawtooth' && estimateBrightnessHz(model) < BRIGHT_HZ) return 'warm';
  const isPlain = getRange(model, 'fmAmount').max + getRange(model, 'ringAmount').max === 0;
  return isPlain || (id !== 'sine' && id !== 'triangle') ? WAVEFORM_ADJECTIVES[id] : 'chiming';
}

function findNoun(model: SoundModel): string {
  const { params } = model;
  const { isSlow, isFading, isShort, isLingering } = getNoteShape(model);
  if (params.arpEnabled) return 'arpeggio';
  if ((isSlow || isLingering) && isPolyphonic(params)) return 'pad';
  if (getTranspositionCents(params, params.osc1Level > 0 ? 'osc1' : 'osc2') <= BASS_TRANSPOSITION_CENTS)
    return 'bass';
  if (isShort) return 'pluck';
  if (isFading) return isClangorous(model) ? 'bell' : 'struck tone';
  return isPolyphonic(params) ? 'tone' : 'lead';
}

function findMotionVerb(model: SoundModel): OptionalText {
  const verbs = (['lfo1', 'lfo2'] as const)
    .filter((lfo) => !isLfoWaiting(model, lfo))
    .flatMap((lfo) => findMainLfoRole(model, lfo)?.verb ?? []);
  return verbs.at(0);
}

function findVerbs(model: SoundModel): OptionalText[] {
  const { params } = model;
  const { isSlow, isFading, isShort, isLingering } = getNoteShape(model);
  const verbs = [
    isSlow && 'swells in',
    params.glideSeconds >= 0.03 && 'slides between notes',
    findMotionVerb(model),
    isEffectNotable(model, 'phaser') && 'swirls',
    isEffectNotable(model, 'delay') && 'echoes',
    isLingering && 'lingers',
    isFading && !params.arpEnabled && (isShort ? 'dies away quickly' : 'rings out'),
  ].filter(Boolean);
  const isRoomy = isEffectNotable(model, 'reverb') && params.reverbDecaySeconds >= MIN_ROOMY_DECAY_SECONDS;
  if (isRoomy) verbs.push(`fills ${nameRoom(params)}`);
  if (verbs.length > 0) return verbs.slice(0, MAX_VERB_COUNT);
  return [params.arpEnabled ? 'runs through your chord' : 'lasts as long as you hold it'];
}

/** Returns no word where drive or a whistling filter makes the estimate unreliable. */
function describeBrightness(model: SoundModel): { word?: string; claims: Claim[] } {
  const isDriven = model.params.driveEnabled === 1 && getRange(model, 'driveMix').max > 0;
  if (isDriven || isFilterOscillating(model)) return { claims: [] };
  const brightnessHz = estimateBrightnessHz(model);
  if (brightnessHz >= BRIGHT_HZ) return { word: 'bright', claims: [{ kind: 'bright' }] };
  if (brightnessHz >= MELLOW_HZ) return { claims: [] };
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
