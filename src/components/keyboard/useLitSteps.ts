import {
  useDerivedValue,
  useSharedValue,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';

import { getSoundingStep, type Touch } from '@/domain/keyboard/touchModel';
import type { Scale } from '@/domain/tuning/scale';

import { useHeldSteps } from './useHeldSteps';

/**
 * Steps between commas, such as ",0,4,7,". An equal string does not notify the keys that observe it,
 * whereas a new array would on every movement of a finger.
 */
export type LitSteps = DerivedValue<string>;

export function isStepLit(litSteps: string, step: number): boolean {
  'worklet';
  return litSteps.includes(`,${step},`);
}

/** Touches light their keys at once, on the UI thread. Hold and MIDI follow with the engine's telemetry. */
export function useLitSteps(scale: Scale, touches: SharedValue<Touch[]>): LitSteps {
  const heldSteps = useSharedValue<number[]>([]);
  useHeldSteps(scale, (steps) => heldSteps.set(steps));
  return useDerivedValue(() => `,${touches.get().map(getSoundingStep).concat(heldSteps.get()).join(',')},`);
}
