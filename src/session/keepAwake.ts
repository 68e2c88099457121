// A performer on a MIDI controller does not touch the screen, so the system would lock it mid-piece.
import { getTelemetryField, TELEMETRY_LENGTH } from '@/domain/engine/telemetry';
import type { SynthEngine } from '@/services/synthEngine';
import type { Unsubscribe } from '@/services/unsubscribe';

export const KEEP_AWAKE_POLL_INTERVAL_MS = 1000;
/** Long enough for a pause between two pieces. */
export const KEEP_AWAKE_TIMEOUT_MS = 5 * 60 * 1000;

/** Keeps the screen on while notes sound, a take plays or MIDI arrives, and for KEEP_AWAKE_TIMEOUT_MS afterwards. */
export function keepAwakeWhilePlaying(
  engine: SynthEngine,
  setKeepAwake: (isEnabled: boolean) => void,
): Unsubscribe {
  const telemetry = new Float32Array(TELEMETRY_LENGTH);
  const readMessageCounts = (): string => getTelemetryField(telemetry, 'midiMessageCounts').join();
  let previousMessageCounts = readMessageCounts();
  let remainingMs = 0;

  function poll(): void {
    engine.readTelemetry(telemetry);
    // The message counts reveal notes that started and ended between two polls.
    const messageCounts = readMessageCounts();
    const isPlaying =
      getTelemetryField(telemetry, 'voiceCount')[0] > 0 ||
      getTelemetryField(telemetry, 'playbackSeconds')[0] >= 0 ||
      messageCounts !== previousMessageCounts;
    previousMessageCounts = messageCounts;

    const wasAwake = remainingMs > 0;
    remainingMs = isPlaying ? KEEP_AWAKE_TIMEOUT_MS : remainingMs - KEEP_AWAKE_POLL_INTERVAL_MS;
    const isAwake = remainingMs > 0;
    if (isAwake !== wasAwake) setKeepAwake(isAwake);
  }

  const timer = setInterval(poll, KEEP_AWAKE_POLL_INTERVAL_MS);
  return () => {
    clearInterval(timer);
    if (remainingMs > 0) setKeepAwake(false);
  };
}
