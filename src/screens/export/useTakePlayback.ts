import { useEffect } from 'react';

import { getTelemetryField } from '@/domain/engine/telemetry';
import { useServices } from '@/session/instrument';
import { useIsVisible, useTelemetryState } from '@/session/useTelemetry';

import { useScriptLoader } from './useScriptLoader';

interface TakePlayback {
  isPlaying: boolean;
  togglePlayback: () => void;
}

/** Playback stops when `takeId` changes, and when the calling view is left. */
export function useTakePlayback(takeId: string): TakePlayback {
  const { engine } = useServices();
  const loadScript = useScriptLoader();
  const isVisible = useIsVisible();
  const isPlaying = useTelemetryState(
    (telemetry) => getTelemetryField(telemetry, 'playbackSeconds')[0] >= 0,
    false,
  );

  useEffect(() => {
    if (isVisible) return () => engine.stopPlayback();
  }, [engine, takeId, isVisible]);

  const togglePlayback = (): void => {
    if (isPlaying) return engine.stopPlayback();
    const script = loadScript(takeId);
    if (script !== null) engine.startPlayback(script);
  };
  return { isPlaying, togglePlayback };
}
