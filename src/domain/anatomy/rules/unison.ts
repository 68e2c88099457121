import { computeNoteLimit } from '../../graphs/unison';
import { formatPercent } from '../../patch/formatValue';
import { convertCentsToRatio } from '../../tuning/cents';
import type { AnatomyCard } from '../card';
import { getHeldCutoffRangeHz } from '../model/level';
import {
  getFilterShape,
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
const MAX_FAINT_NOISE_LEVEL = 0.05;
const MIN_BEATING_CENTS = 1;
/** With room for this many notes, the limit seldom matters. */
const AMPLE_NOTE_COUNT = 6;

export function isUnisonWide(model: SoundModel): boolean {
  const { unisonVoiceCount, unisonSpread, unisonBlend, osc1Level, osc2Level, noiseLevel } =
    model.typicalParams;
  // The noise and the filter's own tone are mono. Only a low-pass filter is sure to favor the oscillators.
  const maxNoiseLevel =
    getFilterShape(model.params) === 'lowpass' ? Math.max(osc1Level, osc2Level) : MAX_FAINT_NOISE_LEVEL;
  const isToneDominant = noiseLevel < maxNoiseLevel && !isFilterOscillating(model);
  // Far below the note, the filter passes only a rumble that all copies share.
  const isNotePassed = getHeldCutoffRangeHz(model).maxHz >= model.rootHz / 2;
  return (
    unisonVoiceCount > 1 && unisonSpread * unisonBlend >= MIN_WIDE_SPREAD && isToneDominant && isNotePassed
  );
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
        ? [{ kind: 'wide' }, compareValues(model, 'wider', { unisonSpread }, bypass.params)]
        : [],
    },
  ];
}
