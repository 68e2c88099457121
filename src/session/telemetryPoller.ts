import { TELEMETRY_LENGTH } from '@/domain/engine/telemetry';
import type { SynthEngine } from '@/services/synthEngine';
import type { Unsubscribe } from '@/services/unsubscribe';

/** The array is reused for the next frame. */
export type TelemetryListener = (telemetry: Float32Array) => void;

export interface TelemetryPoller {
  subscribe: (listener: TelemetryListener) => Unsubscribe;
}

/** Reads the engine's telemetry once per display frame, while it has a listener. */
export function createTelemetryPoller(engine: SynthEngine): TelemetryPoller {
  const telemetry = new Float32Array(TELEMETRY_LENGTH);
  const listeners = new Set<TelemetryListener>();
  let frameRequestId = 0;

  function poll(): void {
    frameRequestId = requestAnimationFrame(poll);
    engine.readTelemetry(telemetry);
    for (const listener of listeners) listener(telemetry);
  }

  return {
    subscribe(listener) {
      if (listeners.size === 0) frameRequestId = requestAnimationFrame(poll);
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
        if (listeners.size === 0) cancelAnimationFrame(frameRequestId);
      };
    },
  };
}
