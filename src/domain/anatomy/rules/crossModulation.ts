// FM, ring modulation and hard sync: one oscillator acting on the other.
import { formatPercent } from '../../patch/formatValue';
import { convertCentsToRatio } from '../../tuning/cents';
import type { AnatomyCard } from '../card';
import type { Range } from '../model/modulation';
import { fixParameters, getRange, type SoundModel } from '../model/soundModel';
import { getTranspositionCents } from '../model/spectrum';
import { describeRate, describeTransposition, joinSentences } from '../wording';
import { getOscillatorIntervalCents } from './oscillators';

/** A ratio this close to a multiple of one half puts every new tone on a harmonic series. */
const HARMONIC_RATIO_TOLERANCE = 0.025;
/** A slower modulator is heard as movement, not as tone. */
const MIN_AUDIO_RATE_HZ = 20;
const STRONG_FM_AMOUNT = 0.35;
const MIN_SYNC_INTERVAL_CENTS = 20;

function getFrequencyRatio({ params }: SoundModel): number {
  return convertCentsToRatio(getOscillatorIntervalCents(params));
}

export function isRatioHarmonic(model: SoundModel): boolean {
  const ratio = getFrequencyRatio(model);
  const multiple = ratio < 1 ? 1 / ratio : ratio;
  return (
    model.params.syncEnabled === 1 || Math.abs(multiple - Math.round(multiple)) <= HARMONIC_RATIO_TOLERANCE
  );
}

function getModulatorHz({ params, rootHz }: SoundModel): number {
  return rootHz * convertCentsToRatio(getTranspositionCents(params, 'osc2'));
}

function describeRatio(model: SoundModel): string {
  const ratio = Number(getFrequencyRatio(model).toPrecision(3));
  return ratio === 1 ? 'once per vibration' : `${ratio} times per vibration`;
}

function describeAmount({ min, max }: Range): string {
  return `${min < max ? 'up to ' : ''}${formatPercent(max)}`;
}

export function describeFm(model: SoundModel): AnatomyCard[] {
  const amount = getRange(model, 'fmAmount');
  if (amount.max === 0 || getRange(model, 'osc1Level').max === 0) return [];
  const isSlow = getModulatorHz(model) < MIN_AUDIO_RATE_HZ && !model.params.syncEnabled;
  const harmonicTitle = amount.max >= STRONG_FM_AMOUNT ? 'FM adds a hard edge' : 'FM adds new overtones';
  return [
    {
      ruleId: 'fm',
      partName: 'FM',
      title: isSlow ? 'FM shakes the pitch' : isRatioHarmonic(model) ? harmonicTitle : 'FM makes it clang',
      body: isSlow
        ? `Oscillator 2 bends Oscillator 1’s pitch ${describeRate(getModulatorHz(model))}, by ${describeAmount(amount)}. That is slow enough to hear as a flutter.`
        : joinSentences(
            `Oscillator 2 shakes Oscillator 1’s pitch ${describeRatio(model)}, with FM amount at ${describeAmount(amount)}.`,
            isRatioHarmonic(model)
              ? 'That is too fast to hear as a wobble. You hear extra overtones, in tune with the note.'
              : 'That is no whole number, so the tones it adds fall between the overtones, as in a bell.',
          ),
      picture: { kind: 'sourceMix' },
      target: { parameterId: 'fmAmount' },
      stage: 'fm',
      bypass: fixParameters(model, { fmAmount: 0 }),
    },
  ];
}

export function describeRing(model: SoundModel): AnatomyCard[] {
  const amount = getRange(model, 'ringAmount');
  if (amount.max === 0 || getRange(model, 'osc1Level').max === 0) return [];
  const isSlow = getModulatorHz(model) < MIN_AUDIO_RATE_HZ && !model.params.syncEnabled;
  const result = isRatioHarmonic(model)
    ? 'which fit the note and change its color'
    : 'which clash with the note like struck metal';
  return [
    {
      ruleId: 'ring',
      partName: 'Ring',
      title: `Ring modulation ${isSlow ? 'makes it throb' : isRatioHarmonic(model) ? 'recolors it' : 'adds metal'}`,
      body: isSlow
        ? `Oscillator 2 turns Oscillator 1 up and down ${describeRate(getModulatorHz(model))}, by ${describeAmount(amount)}.`
        : `Oscillator 2 turns Oscillator 1 up and down ${describeRatio(model)}, with Ring amount at ${describeAmount(amount)}. That makes new tones above and below, ${result}.`,
      picture: { kind: 'sourceMix' },
      target: { parameterId: 'ringAmount' },
      stage: 'fm',
      bypass: fixParameters(model, { ringAmount: 0 }),
    },
  ];
}

export function describeSync(model: SoundModel): AnatomyCard[] {
  const isHeard = (['osc2Level', 'fmAmount', 'ringAmount'] as const).some(
    (id) => getRange(model, id).max > 0,
  );
  if (!model.params.syncEnabled || !isHeard) return [];
  const cents = getOscillatorIntervalCents(model.params);
  const semitones = getRange(model, 'osc2Semitones');
  const isSwept = semitones.min < semitones.max;
  const isApart = Math.abs(cents) >= MIN_SYNC_INTERVAL_CENTS;
  return [
    {
      ruleId: 'sync',
      partName: 'Hard sync',
      title: isSwept
        ? 'Hard sync makes it tear'
        : isApart
          ? 'Hard sync adds a sharp edge'
          : 'Hard sync locks the oscillators',
      body: joinSentences(
        `Oscillator 2${isApart ? `, tuned ${describeTransposition(cents)} Oscillator 1,` : ''} is forced to restart with each cycle of ${isApart ? 'it' : 'Oscillator 1'}.`,
        isSwept
          ? 'So when its pitch is swept, the note stays put and the tone rips instead.'
          : 'So it keeps the note’s pitch, and its Semitones knob changes the tone instead.',
      ),
      picture: { kind: 'sourceMix' },
      target: { parameterId: 'syncEnabled' },
      stage: 'fm',
      bypass: { params: { syncEnabled: 0 } },
    },
  ];
}
