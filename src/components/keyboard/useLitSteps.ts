import { useAnimatedReaction, useSharedValue, type SharedValue } from 'react-native-reanimated';

import { areStepsEqual } from '@/domain/keyboard/heldSteps';
import { getSoundingStep, type Touch } from '@/domain/keyboard/touchModel';
import type { Scale } from '@/domain/tuning/scale';

import { useHeldSteps } from './useHeldSteps';

/** Touches light their keys at once, on the UI thread. Hold and MIDI follow with the engine's telemetry. */
export function useLitSteps(scale: Scale, touches: SharedValue<Touch[]>): SharedValue<number[]> {
  const heldSteps = useSharedValue<number[]>([]);
  const litSteps = useSharedValue<number[]>([]);
  useHeldSteps(scale, (steps) => heldSteps.set(steps));
  useAnimatedReaction(
    () => touches.get().map(getSoundingStep).concat(heldSteps.get()),
    (steps, previousSteps) => {
      // Every key observes litSteps, so a finger that moves within its key must not write it.
      if (!areStepsEqual(steps, previousSteps ?? [])) litSteps.set(steps);
    },
  );
  return litSteps;
}
