// Hear without: overrides in the live engine, which the session, undo and the host never see. When no
// note is held, the audition phrase plays on the playback engine, so Hold cannot latch it.
import type { AnatomyCard, Variant } from '@/domain/anatomy/card';
import type { AnatomyInput } from '@/domain/anatomy/describeSound';
import { computePhraseSeconds, createPhraseScript, encodeVariant } from '@/domain/anatomy/phrase';
import { TELEMETRY_LENGTH, TELEMETRY_OFFSETS } from '@/domain/engine/telemetry';
import type { Services } from '@/services/services';

import { measureMatchGainDb } from './measurement';

/** `held` lasts until release; `timed`, for a tap or a screen reader, lasts one phrase. */
export type ComparisonMode = 'held' | 'timed';

export interface Comparison {
  ruleId: string;
  /** After the phrase without the part, it plays once with it. */
  phase: 'without' | 'with';
}

export interface HearWithout {
  /** Starts measuring the matching gain, so that `start` need not wait for it. */
  prepare: (input: AnatomyInput, card: AnatomyCard) => void;
  start: (input: AnatomyInput, card: AnatomyCard, mode: ComparisonMode) => void;
  /** Ends a `held` comparison. */
  release: () => void;
  /** Stops the phrase, for when the player takes over. The part stays bypassed. */
  stopPhrase: () => void;
  /** Restores the sound and stops the phrase at once. */
  cancel: () => void;
}

interface Request {
  input: AnatomyInput;
  card: AnatomyCard;
  mode: ComparisonMode;
}

/** Enough for a button that is held for over a minute. */
const HELD_REPEAT_COUNT = 32;

export function createHearWithout(
  { engine, offlineRenderer }: Pick<Services, 'engine' | 'offlineRenderer'>,
  onChange: (comparison: Comparison | null) => void,
): HearWithout {
  const gainsDb = new WeakMap<AnatomyCard, Promise<number>>();
  let request: Request | null = null;
  let isOverridden = false;
  /** Playback is shared with takes, which must keep playing unless the phrase replaced them. */
  let isPhrasePlaying = false;
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  function getGainDb(input: AnatomyInput, card: AnatomyCard): Promise<number> {
    // If the render fails, a comparison at unmatched loudness is still of use.
    const gainDb = gainsDb.get(card) ?? measureMatchGainDb(offlineRenderer, input, card).catch(() => 0);
    gainsDb.set(card, gainDb);
    return gainDb;
  }

  function isNoteHeld(): boolean {
    const telemetry = new Float32Array(TELEMETRY_LENGTH);
    engine.readTelemetry(telemetry);
    return telemetry[TELEMETRY_OFFSETS.heldNoteCount] > 0;
  }

  function playPhrase({ input, card }: Request, variant: Variant, repeatCount: number): void {
    isPhrasePlaying = true;
    engine.startPlayback(createPhraseScript(input, variant, card, repeatCount));
  }

  function stopPhrase(): void {
    if (isPhrasePlaying) engine.stopPlayback();
    isPhrasePlaying = false;
  }

  function runAfterPhrase({ input }: Request, callback: () => void): void {
    timeoutId = setTimeout(callback, 1000 * computePhraseSeconds(input.patch));
  }

  function clearRequest(): void {
    clearTimeout(timeoutId);
    if (isOverridden) engine.sendMessage(encodeVariant({}));
    isOverridden = false;
    request = null;
  }

  function cancel(): void {
    clearRequest();
    stopPhrase();
    onChange(null);
  }

  function restorePart(): void {
    const finishedRequest = request;
    if (!finishedRequest || !isPhrasePlaying) return cancel();
    clearRequest();
    playPhrase(finishedRequest, {}, 1);
    onChange({ ruleId: finishedRequest.card.ruleId, phase: 'with' });
    runAfterPhrase(finishedRequest, () => {
      // The notes have ended. Their reverb may ring out.
      isPhrasePlaying = false;
      onChange(null);
    });
  }

  async function bypassPart(newRequest: Request): Promise<void> {
    const { input, card, mode } = newRequest;
    const variant = { ...card.bypass, gainDb: await getGainDb(input, card) };
    if (request !== newRequest) return;
    isOverridden = true;
    engine.sendMessage(encodeVariant(variant));
    if (!isNoteHeld()) playPhrase(newRequest, variant, mode === 'held' ? HELD_REPEAT_COUNT : 1);
    if (mode === 'timed') runAfterPhrase(newRequest, restorePart);
  }

  return {
    prepare: (input, card) => void getGainDb(input, card),
    start(input, card, mode) {
      cancel();
      request = { input, card, mode };
      onChange({ ruleId: card.ruleId, phase: 'without' });
      void bypassPart(request);
    },
    release() {
      if (request?.mode === 'held') restorePart();
    },
    stopPhrase,
    cancel,
  };
}
