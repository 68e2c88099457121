import { useCallback, useMemo, useSyncExternalStore } from 'react';

import type { AnatomyInput } from '@/domain/anatomy/describeSound';
import { TELEMETRY_OFFSETS } from '@/domain/engine/telemetry';
import { useInstrument } from '@/session/instrument';
import { selectPatch } from '@/session/sessionState';
import { useIsVisible, useTelemetryState } from '@/session/useTelemetry';

/** Host automation changes the patch many times within this interval; the text follows once. */
const UPDATE_INTERVAL_MS = 60;

/** What the cards describe. It follows the session only while the screen is visible. */
export function useAnatomyInput(): AnatomyInput {
  const { session, services } = useInstrument();
  const isVisible = useIsVisible();
  const subscribe = useCallback(
    (notify: () => void) => {
      let timeoutId: ReturnType<typeof setTimeout> | undefined;
      const unsubscribe = session.store.subscribe(() => {
        if (!isVisible) return;
        timeoutId ??= setTimeout(() => {
          timeoutId = undefined;
          notify();
        }, UPDATE_INTERVAL_MS);
      });
      return () => {
        unsubscribe();
        clearTimeout(timeoutId);
      };
    },
    [session, isVisible],
  );
  const state = useSyncExternalStore(subscribe, session.store.getState);
  const hostTempoBpm = useTelemetryState(
    (telemetry) => (services.pluginHost ? Math.round(telemetry[TELEMETRY_OFFSETS.tempoBpm]) : 0),
    0,
  );

  const patch = selectPatch(state);
  const { tuning, referencePitchHz } = state;
  const { maxVoices } = state.settings;
  return useMemo(
    () => ({
      patch: hostTempoBpm > 0 ? { ...patch, params: { ...patch.params, tempoBpm: hostTempoBpm } } : patch,
      tuning,
      referencePitchHz,
      maxVoices,
      isTempoFromHost: hostTempoBpm > 0,
    }),
    [patch, hostTempoBpm, tuning, referencePitchHz, maxVoices],
  );
}
