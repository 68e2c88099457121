import { useRef } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import { TELEMETRY_OFFSETS } from '@/domain/engine/telemetry';
import { useTelemetryListener } from '@/session/useTelemetry';

/** Follows a number that is derived from telemetry in a shared value, which is null while no note sounds. */
export function useNoteTelemetry(selector: (telemetry: Float32Array) => number): SharedValue<number | null> {
  const sharedValue = useSharedValue<number | null>(null);
  const latestValue = useRef<number | null>(null);
  useTelemetryListener((telemetry) => {
    const value = telemetry[TELEMETRY_OFFSETS.voiceCount] > 0 ? selector(telemetry) : null;
    if (value === latestValue.current) return;
    latestValue.current = value;
    sharedValue.set(value);
  });
  return sharedValue;
}
