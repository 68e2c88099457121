import { computeNoteLimit } from '../../graphs/unison';
import { formatPercent } from '../../patch/formatValue';
import { convertCentsToRatio } from '../../tuning/cents';
import type { AnatomyCard } from '../card';
import { getHeldCutoffRangeHz } from '../model/level';
import {
  estimateNoiseFraction,
  getRange,
  isFilterOscillating,
  isPolyphonic,
  type SoundModel,
} from '../model/soundModel';
import { getTranspositionCents } from '../model/spectrum';
import { capitalize, describeBeating, formatWholeCents, joinSentences, spellCount } from '../wording';
import { compareValues } from './claims';

/** The pan of the outer copies times their weight, from which a listener hears width. */
const MIN_WIDE_SPREAD = 0.25;
const MAX_NOISE_FRACTION = 0.5;
const MIN_BEATING_CENTS = 1;
/** With room for this many notes, the limit seldom matters. */
const AMPLE_NOTE_COUNT = 6;

export function isUnisonWide(model: SoundModel): boolean {
  const { unisonVoiceCount, unisonSpread, unisonBlend } = model.typicalParams;
  if (unisonVoiceCount === 1 || unisonSpread * unisonBlend < MIN_WIDE_SPREAD) return false;
  // The noise and the filter's own tone are mono.
  const isToneDominant = estimateNoiseFraction(model) < MAX_NOISE_FRACTION && !isFilterOscillating(model);
  // Far below the note, the filter passes only a rumble that all copies share.
  const isNotePassed = getHeldCutoffRangeHz(model).maxHz >= model.rootHz / 2;
  return isToneDominant && isNotePassed;
}

/** With an even count above two, the inner pair sounds at any blend. */
function isSingleCopyHeard(model: SoundModel): boolean {
  const { unisonVoiceCount: count } = model.params;
  return getRange(model, 'unisonBlend').max === 0 && (count === 2 || count % 2 === 1);
}

function describeMutedCopies({ params }: SoundModel): AnatomyCard {
  return {
    ruleId: 'unison',
    partName: 'Unison',
    title: 'The extra copies are muted',
    body: `Each note uses ${spellCount(params.unisonVoiceCount)} voices, but with Blend at 0% you hear only one of them. Raise Blend to thicken the sound.`,
    picture: { kind: 'unison' },
    target: { parameterId: 'unisonBlend' },
  };
}

export function describeUnison(model: SoundModel): AnatomyCard[] {
  const {
    unisonVoiceCount: count,
    unisonDetuneCents: cents,
    unisonSpread,
    unisonBlend,
  } = model.typicalParams;
  if (count === 1 || getRange(model, 'osc1Level').max + getRange(model, 'osc2Level').max === 0) return [];
  if (isSingleCopyHeard(model)) return [describeMutedCopies(model)];
  const isWide = isUnisonWide(model);
  const bypass = { params: { unisonVoiceCount: 1 } };
  const frequencyHz = model.rootHz * convertCentsToRatio(getTranspositionCents(model.params, 'osc1'));
  const noteLimit = computeNoteLimit(model.maxVoices, count);
  const spread = isWide ? ` and spread ${formatPercent(unisonSpread)} left to right` : '';
  const narrowEffect = cents < MIN_BEATING_CENTS ? 'play at one pitch' : 'thicken it';
  const times = count === 2 ? 'twice' : `${spellCount(count)} times`;
  return [
    {
      ruleId: 'unison',
      partName: 'Unison',
      title: `${capitalize(spellCount(count))} copies ${isWide ? 'make it wide' : narrowEffect}`,
      body: joinSentences(
        cents < MIN_BEATING_CENTS
          ? `Each note plays ${times}, at the same pitch${spread}.`
          : `Each note plays ${times}, up to ${formatWholeCents(2 * cents)} apart${spread}. The outer copies drift in and out of step ${describeBeating(frequencyHz, 2 * cents)}.`,
        unisonBlend < MIN_WIDE_SPREAD &&
          `Blend is only ${formatPercent(unisonBlend)}, so they stay in the background.`,
        isPolyphonic(model.params) &&
          !model.params.arpEnabled &&
          noteLimit < AMPLE_NOTE_COUNT &&
          `That leaves room for ${noteLimit === 1 ? 'one note' : `${spellCount(noteLimit)} notes`} at once.`,
      ),
      picture: { kind: 'unison' },
      target: { parameterId: 'unisonVoiceCount' },
      stage: 'unison',
      bypass,
      claims: isWide
        ? [{ kind: 'wide' }, compareValues(model, 'wider', { unisonSpread }, bypass.params)]
        : [],
    },
  ];
}
