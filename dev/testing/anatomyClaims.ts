// Checks what Sound Anatomy asserts against audio from the real engine. It shares no estimate with the rules.
import type { Claim, ComparisonKind, PropertyKind, Variant } from '@/domain/anatomy/card';
import { describeSound, type AnatomyInput } from '@/domain/anatomy/describeSound';
import { computeHoldSeconds, encodeVariant } from '@/domain/anatomy/phrase';
import { createRange } from '@/domain/arrays';
import { measureMaxMomentaryLufs, SILENCE_LUFS } from '@/domain/audio/loudness';
import { createSpectrumAnalyzer } from '@/domain/audio/spectrum';
import { Limit } from '@/domain/engine/protocol';
import { createChordEvents } from '@/domain/engine/script';
import { computeDelaySeconds } from '@/domain/graphs/effects';
import type { StereoAudio } from '@/services/synthEngine';

import { renderPatch } from './renderPatch';
import type { WasmModule } from '../engine/wasmModule';

export interface ClaimResult {
  kind: Claim['kind'];
  /** The text that makes the claim, and what was measured. */
  description: string;
  isTrue: boolean;
}

type Measure = (audio: StereoAudio, tailSeconds: number) => number;

const SAMPLE_RATE_HZ = Limit.exportSampleRateHz;
const MIN_TAIL_SECONDS = 2;
const SHORT_TAIL_SECONDS = 0.3;
const MAX_RESIDUAL_ENERGY_RATIO = 1e-3;
const WINDOW_LENGTH = 8192;
const WINDOW_HOP_LENGTH = WINDOW_LENGTH / 4;
const DECAY_DB = 60;
const HOP_FRAME_COUNT = 240;
const FINAL_HOP_COUNT = 40;
/** How long before the end of the usual hold a note is released when its tail is measured. */
const EARLY_RELEASE_SECONDS = 0.9;
const ONSET_SECONDS = 0.03;

function sumSquares(length: number, getValue: (index: number) => number): number {
  let sum = 0;
  for (let index = 0; index < length; index++) sum += getValue(index) ** 2;
  return sum;
}

function measureEnergy({ left, right }: StereoAudio, start: number = 0, end: number = left.length): number {
  return (
    sumSquares(end - start, (index) => left[start + index]) +
    sumSquares(end - start, (index) => right[start + index])
  );
}

/** The RMS frequency, from the energy of the first difference. */
function measureBrightnessHz(audio: StereoAudio): number {
  const [left, right] = [audio.left, audio.right].map((samples) =>
    sumSquares(samples.length - 1, (index) => samples[index + 1] - samples[index]),
  );
  return (Math.sqrt((left + right) / measureEnergy(audio)) * SAMPLE_RATE_HZ) / (2 * Math.PI);
}

/** 0 for mono, 0.5 for unrelated channels. */
function measureWidth(audio: StereoAudio): number {
  return (
    sumSquares(audio.left.length, (index) => audio.left[index] - audio.right[index]) /
    (2 * measureEnergy(audio))
  );
}

function measureOnsetFraction(audio: StereoAudio): number {
  return measureEnergy(audio, 0, ONSET_SECONDS * SAMPLE_RATE_HZ) / measureEnergy(audio);
}

/** The mean time of the energy. */
function measureCenterSeconds({ left, right }: StereoAudio): number {
  let moment = 0;
  for (let index = 0; index < left.length; index++) moment += index * (left[index] ** 2 + right[index] ** 2);
  return moment / measureEnergy({ left, right }) / SAMPLE_RATE_HZ;
}

/** The time from the release until the level is DECAY_DB below its peak. It is extrapolated past the render. */
function measureTailSeconds(audio: StereoAudio, tailSeconds: number): number {
  const energies = Array.from({ length: Math.floor(audio.left.length / HOP_FRAME_COUNT) }, (_, index) =>
    measureEnergy(audio, index * HOP_FRAME_COUNT, (index + 1) * HOP_FRAME_COUNT),
  );
  const peak = Math.max(...energies);
  const hopSeconds = HOP_FRAME_COUNT / SAMPLE_RATE_HZ;
  const dropsDb = energies
    .slice(-Math.round(tailSeconds / hopSeconds))
    .map((energy) => 10 * Math.log10(peak / energy));
  const finalDropDb = Math.min(...dropsDb.slice(-FINAL_HOP_COUNT));
  if (finalDropDb < DECAY_DB) return (tailSeconds * DECAY_DB) / finalDropDb;
  return hopSeconds * (1 + dropsDb.findLastIndex((dropDb) => dropDb < DECAY_DB));
}

/** The subject must exceed the baseline in this measure, by at least the factor. */
const COMPARISONS: Record<Exclude<ComparisonKind, 'noEffect'>, { measure: Measure; minRatio: number }> = {
  brighter: { measure: measureBrightnessHz, minRatio: 1.05 },
  darker: { measure: (audio) => 1 / measureBrightnessHz(audio), minRatio: 1.05 },
  wider: { measure: measureWidth, minRatio: 1.05 },
  slower: { measure: (audio) => 1 / measureOnsetFraction(audio), minRatio: 1.05 },
  longer: { measure: measureTailSeconds, minRatio: 1.05 },
  shorter: { measure: (audio) => 1 / measureCenterSeconds(audio), minRatio: 1.05 },
};

/** For scale: a note of the init patch has -25 LUFS and 1250 Hz, and a sine on C3 has 131 Hz. */
const PROPERTIES: Record<PropertyKind, { measure: Measure; min?: number; max?: number }> = {
  silent: { measure: measureMaxMomentaryLufs, max: SILENCE_LUFS },
  quiet: { measure: measureMaxMomentaryLufs, max: -40 },
  dark: { measure: measureBrightnessHz, max: 600 },
  bright: { measure: measureBrightnessHz, min: 600 },
  wide: { measure: measureWidth, min: 0.01 },
};

/** A claim about length needs the first echo, and the start of a long release. */
function getTailSeconds(input: AnatomyInput, claim: Claim): number {
  if (claim.kind === 'noEffect') return SHORT_TAIL_SECONDS;
  if (claim.kind !== 'longer') return 0;
  const { params } = input.patch;
  const { delayEnabled, env1ReleaseSeconds = 0 } = claim.subject.params ?? {};
  return MIN_TAIL_SECONDS + (delayEnabled ? computeDelaySeconds(params) : env1ReleaseSeconds / 3);
}

function renderNote(wasm: WasmModule, input: AnatomyInput, variant: Variant, claim: Claim): StereoAudio {
  const lengthSeconds =
    computeHoldSeconds(input.patch) - (claim.kind === 'longer' ? EARLY_RELEASE_SECONDS : 0);
  return renderPatch(wasm, input.patch, {
    tuning: input.tuning,
    steps: [],
    events: [{ timeSeconds: 0, message: encodeVariant(variant) }, ...createChordEvents([0], lengthSeconds)],
    lengthSeconds,
    tailSeconds: getTailSeconds(input, claim),
  });
}

/** The windows overlap and extend past both ends, so that the onset and the tail weigh as much as the rest. */
function computeMagnitudes(samples: Float32Array): number[] {
  const analyzeSpectrum = createSpectrumAnalyzer(WINDOW_LENGTH);
  const paddedSamples = new Float32Array(samples.length + 2 * WINDOW_LENGTH);
  paddedSamples.set(samples, WINDOW_LENGTH);
  return createRange(Math.floor((samples.length + WINDOW_LENGTH) / WINDOW_HOP_LENGTH)).flatMap((index) =>
    Array.from(analyzeSpectrum(paddedSamples.subarray(index * WINDOW_HOP_LENGTH)), Math.sqrt),
  );
}

function computeResidualRatio(first: ArrayLike<number>, second: ArrayLike<number>): number {
  const residual = sumSquares(first.length, (index) => first[index] - second[index]);
  return residual === 0 ? 0 : residual / sumSquares(first.length, (index) => first[index]);
}

/** Ignores phase: a setting can select another path through the engine, whose DC filter shifts it. */
function measureResidualRatio(first: Float32Array, second: Float32Array): number {
  return computeResidualRatio(first, second) === 0
    ? 0
    : computeResidualRatio(computeMagnitudes(first), computeMagnitudes(second));
}

export function checkClaim(
  wasm: WasmModule,
  input: AnatomyInput,
  claim: Claim,
): { measured: number; isTrue: boolean } {
  const tailSeconds = getTailSeconds(input, claim);
  if (!('baseline' in claim)) {
    const { measure, min = -Infinity, max = Infinity } = PROPERTIES[claim.kind];
    const measured = measure(renderNote(wasm, input, {}, claim), tailSeconds);
    return { measured, isTrue: measured >= min && measured <= max };
  }
  const [subject, baseline] = [claim.subject, claim.baseline].map((variant) =>
    renderNote(wasm, input, variant, claim),
  );
  if (claim.kind === 'noEffect') {
    const measured = Math.max(
      measureResidualRatio(subject.left, baseline.left),
      measureResidualRatio(subject.right, baseline.right),
    );
    return { measured, isTrue: measured < MAX_RESIDUAL_ENERGY_RATIO };
  }
  const { measure, minRatio } = COMPARISONS[claim.kind];
  const measured = measure(subject, tailSeconds) / measure(baseline, tailSeconds);
  return { measured, isTrue: measured >= minRatio };
}

export function checkClaims(wasm: WasmModule, input: AnatomyInput): ClaimResult[] {
  const { summary, diagnoses, cards } = describeSound(input);
  const texts = [
    { text: summary.text, claims: summary.claims },
    ...[...diagnoses, ...cards].map(({ title, body, claims = [] }) => ({
      text: `${title}: ${body}`,
      claims,
    })),
  ];
  return texts.flatMap(({ text, claims }) =>
    claims.map((claim) => {
      const { measured, isTrue } = checkClaim(wasm, input, claim);
      return {
        kind: claim.kind,
        description: `${claim.kind}=${measured.toPrecision(3)} for "${text}"`,
        isTrue,
      };
    }),
  );
}

export function measureNoteLufs(wasm: WasmModule, input: AnatomyInput): number {
  return measureMaxMomentaryLufs(renderNote(wasm, input, {}, { kind: 'quiet' }));
}
