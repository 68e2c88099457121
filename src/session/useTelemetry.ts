import { createContext, use, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import { getTelemetryField, TELEMETRY_FIELD_LENGTHS, type TelemetryField } from '@/domain/engine/telemetry';

import { useInstrument } from './instrument';
import type { TelemetryListener } from './telemetryPoller';

/** False inside a screen that is mounted but not shown. */
export const VisibilityContext = createContext(true);

export function useIsVisible(): boolean {
  return use(VisibilityContext);
}

/** Calls `listener` on the JavaScript thread once per frame, while the component is visible. */
export function useTelemetryListener(listener: TelemetryListener, isEnabled: boolean = true): void {
  const { telemetryPoller } = useInstrument();
  const isActive = useIsVisible() && isEnabled;
  const handleTelemetry = useEffectEvent(listener);
  useEffect(() => {
    if (isActive) return telemetryPoller.subscribe((telemetry) => handleTelemetry(telemetry));
  }, [telemetryPoller, isActive]);
}

/** Follows a telemetry field in a shared value, with no React render. It is written only when it changes. */
export function useTelemetryField(field: TelemetryField, isEnabled: boolean = true): SharedValue<number[]> {
  const [initialValues] = useState(() => new Array<number>(TELEMETRY_FIELD_LENGTHS[field]).fill(0));
  const sharedValues = useSharedValue(initialValues);
  // Reading a shared value on the JavaScript thread waits for the UI thread, so compare with a copy.
  const latestValues = useRef(initialValues);
  useTelemetryListener((telemetry) => {
    const values = getTelemetryField(telemetry, field);
    if (values.every((value, index) => value === latestValues.current[index])) return;
    latestValues.current = Array.from(values);
    sharedValues.set(latestValues.current);
  }, isEnabled);
  return sharedValues;
}

/** Follows a primitive that is derived from telemetry as React state, for text that seldom changes. */
export function useTelemetryState<Value extends string | number | boolean>(
  selector: (telemetry: Float32Array) => Value,
  initialValue: Value,
): Value {
  const [value, setValue] = useState(initialValue);
  useTelemetryListener((telemetry) => {
    const nextValue = selector(telemetry);
    if (nextValue !== value) setValue(nextValue);
  });
  return value;
}
