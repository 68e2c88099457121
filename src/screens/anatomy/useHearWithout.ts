import { useEffect, useState } from 'react';

import { TELEMETRY_OFFSETS } from '@/domain/engine/telemetry';
import { useInstrument } from '@/session/instrument';
import { selectPatch } from '@/session/sessionState';
import { useIsVisible, useTelemetryListener } from '@/session/useTelemetry';

import { createHearWithout, type Comparison, type HearWithout } from './hearWithout';

/** A comparison ends when the patch or the tuning changes, and when the screen is left. */
export function useHearWithout(): { hearWithout: HearWithout; comparison: Comparison | null } {
  const { services, session } = useInstrument();
  const isVisible = useIsVisible();
  const [comparison, setComparison] = useState<Comparison | null>(null);
  const [hearWithout] = useState(() => createHearWithout(services, setComparison));

  useEffect(() => {
    if (!isVisible) return;
    const unsubscribe = session.store.subscribe((state, previous) => {
      if (selectPatch(state) !== selectPatch(previous) || state.tuning !== previous.tuning)
        hearWithout.cancel();
    });
    return () => {
      unsubscribe();
      hearWithout.cancel();
    };
  }, [session, hearWithout, isVisible]);

  useTelemetryListener((telemetry) => {
    if (telemetry[TELEMETRY_OFFSETS.heldNoteCount] > 0) hearWithout.stopPhrase();
  }, comparison !== null);

  return { hearWithout, comparison };
}
