// Offline renders of the audition phrase. Each render is analyzed in a task of its own, so that the
// JavaScript thread is never held for long.
import type { AnatomyCard, Variant } from '@/domain/anatomy/card';
import type { AnatomyInput } from '@/domain/anatomy/describeSound';
import {
  computeHoldSeconds,
  createPhraseScript,
  PHRASE_REST_SECONDS,
  type PhraseOptions,
} from '@/domain/anatomy/phrase';
import { compareFingerprints, createFingerprinter, type Scores } from '@/domain/anatomy/ranking';
import { measureMaxMomentaryLufs, SILENCE_LUFS } from '@/domain/audio/loudness';
import { clamp } from '@/domain/math';
import type { OfflineRenderer, StereoAudio } from '@/services/synthEngine';

/** A bypassed part can leave the sound much louder. This attenuation keeps the limiter from hiding that. */
const HEADROOM_DB = 24;
/** The range of the engine's override gain. */
const MATCH_GAIN_RANGE_DB = { min: -60, max: 24 };

function renderPhrase(
  renderer: OfflineRenderer,
  input: AnatomyInput,
  variant: Variant,
  options: PhraseOptions,
  tailSeconds: number,
): Promise<StereoAudio> {
  return renderer.renderAudio({
    script: createPhraseScript(input, variant, options),
    quality: 'liveSafe',
    lengthSeconds: computeHoldSeconds(input.patch),
    tailSeconds,
  });
}

/** Measures how much each card's part changes the sound. Returns null as soon as `signal` aborts. */
export async function measureScores(
  renderer: OfflineRenderer,
  input: AnatomyInput,
  cards: readonly AnatomyCard[],
  signal: AbortSignal,
): Promise<Scores | null> {
  const computeFingerprint = createFingerprinter();
  const renderVariant = (variant: Variant): Promise<StereoAudio> =>
    renderPhrase(renderer, input, variant, {}, PHRASE_REST_SECONDS);
  const fingerprint = computeFingerprint(await renderVariant({}));
  const scores: Scores = {};
  for (const { ruleId, stage, bypass, gesture } of cards) {
    if (signal.aborted) return null;
    // A source that cannot be bypassed is the only one, so it accounts for the whole sound.
    if (!bypass && stage === 'osc') scores[ruleId] = 1;
    // Every note has a velocity, but the other gestures change nothing until they are performed.
    if (!bypass || (gesture && gesture !== 'velocity')) continue;
    scores[ruleId] = compareFingerprints(fingerprint, computeFingerprint(await renderVariant(bypass)));
  }
  return signal.aborted ? null : scores;
}

/** Returns the gain that makes the phrase as loud without the card's part as with it. */
export async function measureMatchGainDb(
  renderer: OfflineRenderer,
  input: AnatomyInput,
  card: AnatomyCard,
): Promise<number> {
  const [fullLufs, attenuatedLufs] = await Promise.all(
    [{}, { ...card.bypass, gainDb: -HEADROOM_DB }].map(async (variant) =>
      measureMaxMomentaryLufs(await renderPhrase(renderer, input, variant, card, 0)),
    ),
  );
  if (attenuatedLufs === SILENCE_LUFS) return 0;
  return clamp(fullLufs - attenuatedLufs - HEADROOM_DB, MATCH_GAIN_RANGE_DB.min, MATCH_GAIN_RANGE_DB.max);
}
