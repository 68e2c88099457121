import { computeNoteLimit } from '../../graphs/unison';
import { formatPercent } from '../../patch/formatValue';
import { convertCentsToRatio } from '../../tuning/cents';
import { compareWith, type AnatomyCard } from '../card';
import { getRange, isPolyphonic, type SoundModel } from '../model/soundModel';
import { getTranspositionCents } from '../model/spectrum';
import { capitalize, describeBeating, formatWholeCents, joinSentences, spellCount } from '../wording';

/** The pan of the outer copies times their weight, from which a listener hears width. */
const MIN_WIDE_SPREAD = 0.25;
const MIN_BEATING_CENTS = 1;
/** With room for this many notes, the limit seldom matters. */
const AMPLE_NOTE_COUNT = 6;

export function isUnisonWide(model: SoundModel): boolean {
  const { unisonVoiceCount, unisonSpread, unisonBlend, osc1Level, osc2Level, noiseLevel } =
    model.typicalParams;
  // The noise is mono, and is not copied.
  const isToneDominant = Math.max(osc1Level, osc2Level) > noiseLevel;
  return unisonVoiceCount > 1 && unisonSpread * unisonBlend >= MIN_WIDE_SPREAD && isToneDominant;
}

export function describeUnison(model: SoundModel): AnatomyCard[] {
  const {
    unisonVoiceCount: count,
    unisonDetuneCents: cents,
    unisonSpread,
    unisonBlend,
  } = model.typicalParams;
  if (count === 1 || getRange(model, 'osc1Level').max + getRange(model, 'osc2Level').max === 0) return [];
  const isWide = isUnisonWide(model);
  const bypass = { params: { unisonVoiceCount: 1 } };
  const frequencyHz = model.rootHz * convertCentsToRatio(getTranspositionCents(model.params, 'osc1'));
  const noteLimit = computeNoteLimit(model.maxVoices, count);
  const spread = isWide ? ` and spread ${formatPercent(unisonSpread)} left to right` : '';
  const times = count === 2 ? 'twice' : `${spellCount(count)} times`;
  return [
    {
      ruleId: 'unison',
      partName: 'Unison',
      title: `${capitalize(spellCount(count))} copies ${isWide ? 'make it wide' : 'thicken it'}`,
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
        ? [{ kind: 'wide' }, ...(isOtherwiseCentered(model) ? [compareWith('wider', bypass)] : [])]
        : [],
    },
  ];
}

/** Whether the sound is mono until it reaches the effects, apart from unison. */
function isOtherwiseCentered(model: SoundModel): boolean {
  return (['osc1Pan', 'osc2Pan'] as const).every((id) => {
    const { min, max } = getRange(model, id);
    return min === 0 && max === 0;
  });
}
