import { useRef } from 'react';
import { shallow } from 'zustand/shallow';

import { readHeldSteps } from '@/domain/keyboard/heldSteps';
import type { Scale } from '@/domain/tuning/scale';
import { useTelemetryListener } from '@/session/useTelemetry';

/** Calls `onChange` when the steps that the engine holds change. They are empty at first. */
export function useHeldSteps(scale: Scale, onChange: (steps: number[]) => void): void {
  const latestSteps = useRef<number[]>([]);
  useTelemetryListener((telemetry) => {
    const steps = readHeldSteps(telemetry, scale);
    if (shallow(steps, latestSteps.current)) return;
    latestSteps.current = steps;
    onChange(steps);
  });
}
