// The spectra of the six wavetable families. They generate the engine's tables and draw the graphs.
// A family has WAVETABLE_FRAME_COUNT key frames; the position crossfades linearly between neighbors.

export const WAVETABLE_FAMILIES = ['harmonic', 'vocal', 'glass', 'metallic', 'organ', 'digital'] as const;
export type WavetableFamily = (typeof WAVETABLE_FAMILIES)[number];

export const WAVETABLE_FRAME_COUNT = 8;
export const WAVETABLE_HARMONIC_COUNT = 256;

/** Slightly below the RMS of a sawtooth that peaks at 1. */
const FRAME_RMS = 0.55;

/** Returns the signed amplitude of sin(harmonic × phase), before normalization. */
type Spectrum = (frameIndex: number, harmonic: number) => number;

/** A fixed pseudo-random sign per harmonic. It lowers the crest factor and never cancels in a morph. */
function getScatteredSign(harmonic: number): number {
  return Math.floor((harmonic * harmonic - 1) * 0.4142) % 2 === 0 ? 1 : -1;
}

function computeResonance(frequency: number, center: number, bandwidth: number): number {
  return 1 / Math.hypot(1, (2 * (frequency - center)) / bandwidth);
}

/**
 * From nearly a sine to a full spectrum, with a crest at the highest harmonics that have entered. The even
 * harmonics enter later than the odd ones, so the middle of the morph is hollow.
 */
const computeHarmonicAmplitude: Spectrum = (frameIndex, harmonic) => {
  const edge = [1.2, 2.4, 4, 6.5, 11, 19, 36, 90][frameIndex];
  const evenGain = [1, 0.7, 0.35, 0.25, 0.35, 0.6, 0.85, 1][frameIndex];
  const crest = 1 + 2 * computeResonance(harmonic, edge, 0.5 * edge);
  return ((harmonic % 2 === 1 ? 1 : -evenGain) * crest) / (harmonic * (1 + (harmonic / edge) ** 6));
};

/** The first three formants in Hz of the vowels in boot, boat, bought, father, bat, bet, bait, beet. */
const VOWEL_FORMANTS_HZ = [
  [320, 800, 2300],
  [450, 850, 2500],
  [590, 920, 2600],
  [760, 1180, 2700],
  [720, 1650, 2600],
  [560, 1850, 2600],
  [420, 2100, 2750],
  [290, 2350, 3050],
];
/** The pitch at which the formants have their nominal frequencies (G3). */
const VOCAL_PITCH_HZ = 196;

const computeVocalAmplitude: Spectrum = (frameIndex, harmonic) => {
  const frequencyHz = harmonic * VOCAL_PITCH_HZ;
  const [first, second, third] = VOWEL_FORMANTS_HZ[frameIndex];
  const formants =
    computeResonance(frequencyHz, first, 220) ** 2 +
    0.6 * computeResonance(frequencyHz, second, 240) ** 2 +
    0.3 * computeResonance(frequencyHz, third, 300) ** 2 +
    0.08 * computeResonance(frequencyHz, 3600, 400) ** 2;
  return getScatteredSign(harmonic) * (formants + 0.45 / harmonic ** 2);
};

/** Amplitude by harmonic: a few isolated partials that climb away from a pure fundamental. */
const GLASS_PARTIALS: Partial<Record<number, number>>[] = [
  { 1: 1, 4: 0.25, 9: 0.06 },
  { 1: 1, 4: 0.4, 7: 0.22, 12: 0.08 },
  { 1: 1, 3: 0.15, 7: 0.42, 12: 0.2, 19: 0.06 },
  { 1: 1, 5: 0.25, 9: 0.4, 14: 0.26, 23: 0.1 },
  { 1: 1, 6: 0.2, 12: 0.42, 19: 0.28, 28: 0.12 },
  { 1: 1, 4: 0.15, 14: 0.4, 23: 0.3, 33: 0.16 },
  { 1: 1, 9: 0.2, 19: 0.38, 28: 0.3, 41: 0.18 },
  { 1: 1, 12: 0.2, 23: 0.34, 33: 0.3, 41: 0.22, 56: 0.15 },
];

const computeGlassAmplitude: Spectrum = (frameIndex, harmonic) =>
  getScatteredSign(harmonic) * (GLASS_PARTIALS[frameIndex][harmonic] ?? 0);

/** Clusters of adjacent harmonics around the stretched modes of a struck plate. They beat roughly. */
const computeMetallicAmplitude: Spectrum = (frameIndex, harmonic) => {
  if (harmonic === 1) return 1;
  const stretch = 1.45 + 0.07 * frameIndex;
  const mode = Math.round(harmonic ** (1 / stretch));
  if (mode === 1) return 0;
  const cluster = Math.exp(-((harmonic - mode ** stretch) ** 2) / (0.3 + 0.15 * frameIndex));
  const envelope = 0.8 / (1 + (harmonic / (7 + 3 * frameIndex)) ** 2.4);
  return getScatteredSign(harmonic) * cluster * envelope;
};

const DRAWBAR_HARMONICS = [1, 2, 3, 4, 5, 6, 8, 10, 12, 16];
/** One digit per drawbar, from soft flutes to the full organ. Each step below 8 is 3 dB, and 0 is off. */
const REGISTRATIONS = [
  '8400000000',
  '8804000000',
  '8680000000',
  '8886000000',
  '8068060400',
  '8877565000',
  '8757057566',
  '8888888777',
];

const computeOrganAmplitude: Spectrum = (frameIndex, harmonic) => {
  const drawbar = Number(REGISTRATIONS[frameIndex][DRAWBAR_HARMONICS.indexOf(harmonic)] ?? 0);
  return drawbar === 0 ? 0 : getScatteredSign(harmonic) * Math.SQRT2 ** (drawbar - 8);
};

/** Half a cycle of a staircase, one digit per step with zero at 4. The second half mirrors it. */
const STAIRCASES = [
  '5678888765',
  '668866',
  '48848844',
  '88448268',
  '8828886288',
  '868084886280',
  '8808828808848808',
  '828880868288084886088280',
];

const computeDigitalAmplitude: Spectrum = (frameIndex, harmonic) => {
  const digits = STAIRCASES[frameIndex];
  const stepRadians = (Math.PI * harmonic) / digits.length;
  let sum = 0;
  for (let step = 0; step < digits.length; step++) {
    sum += (Number(digits[step]) - 4) * (Math.cos(stepRadians * step) - Math.cos(stepRadians * (step + 1)));
  }
  // The roll-off halves the table size that the highest harmonics need.
  return sum / (harmonic * (1 + (harmonic / 100) ** 2));
};

const SPECTRA: Record<WavetableFamily, Spectrum> = {
  harmonic: computeHarmonicAmplitude,
  vocal: computeVocalAmplitude,
  glass: computeGlassAmplitude,
  metallic: computeMetallicAmplitude,
  organ: computeOrganAmplitude,
  digital: computeDigitalAmplitude,
};

/** Returns the signed amplitudes of a key frame: element i multiplies sin((i + 1) × phase). */
export function computeKeyFrame(family: WavetableFamily, frameIndex: number): number[] {
  const amplitudes = Array.from({ length: WAVETABLE_HARMONIC_COUNT }, (_, index) =>
    SPECTRA[family](frameIndex, index + 1),
  );
  const scale = (FRAME_RMS * Math.SQRT2) / Math.hypot(...amplitudes);
  return amplitudes.map((amplitude) => amplitude * scale);
}

/** Returns the signed amplitudes at `position` in [0, 1], laid out as in computeKeyFrame. */
export function computeWavetableHarmonics(family: WavetableFamily, position: number): number[] {
  const framePosition = position * (WAVETABLE_FRAME_COUNT - 1);
  const frameIndex = Math.min(Math.floor(framePosition), WAVETABLE_FRAME_COUNT - 2);
  const next = computeKeyFrame(family, frameIndex + 1);
  return computeKeyFrame(family, frameIndex).map(
    (amplitude, index) => amplitude + (framePosition - frameIndex) * (next[index] - amplitude),
  );
}
