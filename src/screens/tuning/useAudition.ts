import { useEffect, useRef } from 'react';

import type { Script } from '@/domain/engine/script';
import { createIntervalScript, createPhraseScript, type Phrase } from '@/domain/tuning/guide/audition';
import type { MappedScale } from '@/domain/tuning/pitch';
import { useServices } from '@/session/instrument';
import { useSession } from '@/session/useSession';
import { useIsVisible } from '@/session/useTelemetry';

interface Audition {
  playPhrase: (tuning: MappedScale, phrase: Phrase) => void;
  playInterval: (tuning: MappedScale, cents: number) => void;
}

/** Plays examples beside the live sound, and stops them when the calling view is left. */
export function useAudition(): Audition {
  const { engine } = useServices();
  const referencePitchHz = useSession((state) => state.referencePitchHz);
  const isVisible = useIsVisible();
  const hasPlayed = useRef(false);

  useEffect(() => {
    if (!isVisible) return;
    return () => {
      // Playback is shared with takes, which must keep playing if no example replaced them.
      if (hasPlayed.current) engine.stopPlayback();
      hasPlayed.current = false;
    };
  }, [engine, isVisible]);

  const playScript = (script: Script): void => {
    hasPlayed.current = true;
    engine.startPlayback(script);
  };
  return {
    playPhrase: (tuning, phrase) => playScript(createPhraseScript(tuning, referencePitchHz, phrase)),
    playInterval: (tuning, cents) => playScript(createIntervalScript(tuning, referencePitchHz, cents)),
  };
}
