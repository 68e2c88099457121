// How different two renders of the phrase sound, from a few short excerpts of each. The cost does not
// depend on the length of the audio, since it runs on the JavaScript thread.
import type { AnatomyCard } from './card';
import { PHRASE_REST_SECONDS } from './phrase';
import { createSpectrumAnalyzer } from '../audio/spectrum';
import { Limit } from '../engine/protocol';

/** For each excerpt, the perceived strength of each band and of the stereo difference. Independent of level. */
export type Fingerprint = number[];

/** By rule id: from 0, for a part that changes nothing, to 1. */
export type Scores = Partial<Record<string, number>>;

const EXCERPT_LENGTH = 1024;
const BAND_RATIO = 2 ** (1 / 4);
/** Loudness grows with this power of intensity (Stevens' law). */
const LOUDNESS_EXPONENT = 0.3;
/** How many bands' worth of importance the stereo difference has. */
const SIDE_WEIGHT = 3;
const HOLD_FRACTIONS = [0.005, 0.08, 0.24, 0.48, 0.7, 0.95];
const REST_FRACTIONS = [0.25, 0.7];
/** Brings the sum of squares of an excerpt to the scale of its windowed spectrum. */
const WINDOW_POWER_GAIN = 0.258 * (EXCERPT_LENGTH / 2);

function sumBands(binPowers: Float64Array): number[] {
  const bandPowers: number[] = [];
  let bin = 1;
  while (bin < binPowers.length) {
    const endBin = Math.min(binPowers.length, Math.ceil(bin * BAND_RATIO));
    let power = 0;
    for (; bin < endBin; bin++) power += binPowers[bin];
    bandPowers.push(power);
  }
  return bandPowers;
}

/** Returns a function from a render of the phrase, rest included, to its fingerprint. */
export function createFingerprinter(): (audio: { left: Float32Array; right: Float32Array }) => Fingerprint {
  const analyzeSpectrum = createSpectrumAnalyzer(EXCERPT_LENGTH);
  const mid = new Float64Array(EXCERPT_LENGTH);
  return ({ left, right }) => {
    const restFrameCount = PHRASE_REST_SECONDS * Limit.exportSampleRateHz;
    const holdFrameCount = left.length - restFrameCount;
    const excerpts = [
      ...HOLD_FRACTIONS.map((fraction) => fraction * holdFrameCount),
      ...REST_FRACTIONS.map((fraction) => holdFrameCount + fraction * restFrameCount),
    ].map((position) => {
      const start = Math.round(position);
      let sideEnergy = 0;
      for (let index = 0; index < EXCERPT_LENGTH; index++) {
        const side = left[start + index] - right[start + index];
        mid[index] = left[start + index] + right[start + index];
        sideEnergy += side * side;
      }
      return { bandPowers: sumBands(analyzeSpectrum(mid)), sidePower: sideEnergy * WINDOW_POWER_GAIN };
    });
    const powers = excerpts.flatMap(({ bandPowers, sidePower }) => [
      ...bandPowers,
      ...Array<number>(SIDE_WEIGHT).fill(sidePower / SIDE_WEIGHT),
    ]);
    const totalPower = powers.reduce((sum, power) => sum + power);
    return powers.map((power) => (power === 0 ? 0 : (power / totalPower) ** LOUDNESS_EXPONENT));
  };
}

/** The Bray-Curtis dissimilarity: 0 for equal fingerprints, 1 for ones that have nothing in common. */
export function compareFingerprints(first: Fingerprint, second: Fingerprint): number {
  let difference = 0;
  let sum = 0;
  first.forEach((value, index) => {
    difference += Math.abs(value - second[index]);
    sum += value + second[index];
  });
  return sum === 0 ? 0 : difference / sum;
}

/** Returns the rule ids by falling score. Cards without a score follow in their given order. */
export function rankCards(cards: readonly AnatomyCard[], scores: Scores): string[] {
  return cards
    .map(({ ruleId }) => ruleId)
    .sort((first, second) => (scores[second] ?? 0) - (scores[first] ?? 0));
}

/** Arranges `cards` as in `ruleIds`. Cards that it lacks go last. */
export function arrangeCards(cards: readonly AnatomyCard[], ruleIds: readonly string[]): AnatomyCard[] {
  const getIndex = ({ ruleId }: AnatomyCard): number =>
    ruleIds.includes(ruleId) ? ruleIds.indexOf(ruleId) : ruleIds.length;
  return [...cards].sort((first, second) => getIndex(first) - getIndex(second));
}
