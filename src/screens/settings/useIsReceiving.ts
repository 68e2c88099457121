import { useRef } from 'react';

import { getTelemetryField } from '@/domain/engine/telemetry';
import { useTelemetryState } from '@/session/useTelemetry';

/** Long enough that the indicator does not flicker between notes. */
const ACTIVITY_DURATION_MS = 800;

/** Whether the MIDI source has just sent a message. */
export function useIsReceiving(sourceIndex: number | null): boolean {
  const latest = useRef<{ sourceIndex: number; messageCount: number; changeTimeMs: number } | null>(null);
  return useTelemetryState((telemetry) => {
    if (sourceIndex === null) return false;
    const messageCount = getTelemetryField(telemetry, 'midiMessageCounts')[sourceIndex];
    if (latest.current?.sourceIndex !== sourceIndex) {
      latest.current = { sourceIndex, messageCount, changeTimeMs: -Infinity };
    } else if (latest.current.messageCount !== messageCount) {
      latest.current = { sourceIndex, messageCount, changeTimeMs: performance.now() };
    }
    return performance.now() - latest.current.changeTimeMs < ACTIVITY_DURATION_MS;
  }, false);
}
