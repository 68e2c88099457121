import { useCallback, useEffect, useEffectEvent } from 'react';
import { useFrameCallback, useSharedValue, type FrameInfo, type SharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

import { getKeyCenter, type Key } from '@/domain/keyboard/geometry';
import { isGlideSettled } from '@/domain/keyboard/glide';
import {
  pressPointers,
  releaseAllPointers,
  releasePointers,
  settleTouches,
  type Touch,
  type TouchContext,
} from '@/domain/keyboard/touchModel';
import { useIsVisible } from '@/session/useTelemetry';

const SCREEN_READER_NOTE_DURATION_MS = 600;
/** Fraction of a key's height at which no raised key covers it. */
const SCREEN_READER_TOUCH_HEIGHT = 0.8;

interface Touches {
  touches: SharedValue<Touch[]>;
  /** Plays `key` briefly, for a screen reader. */
  playKey: (key: Key) => void;
}

/**
 * The touches of one keyboard. They outlive a change of `context`, so a finger keeps its note
 * through a new layout, octave or tuning. They end when the keyboard is hidden or unmounted.
 */
export function useTouches(context: TouchContext): Touches {
  const touches = useSharedValue<Touch[]>([]);
  const isVisible = useIsVisible();

  const settleGlides = useCallback(
    ({ timeSincePreviousFrame }: FrameInfo) => {
      'worklet';
      if (touches.get().every(({ glide }) => isGlideSettled(glide))) return;
      touches.set(settleTouches(context, touches.get(), timeSincePreviousFrame ?? 0));
    },
    [context, touches],
  );
  const frameCallback = useFrameCallback(settleGlides, false);

  const releaseAll = useEffectEvent(() =>
    scheduleOnUI(() => {
      'worklet';
      touches.set(releaseAllPointers(context, touches.get()));
    }),
  );
  useEffect(() => {
    if (!isVisible) return;
    frameCallback.setActive(true);
    return () => {
      frameCallback.setActive(false);
      releaseAll();
    };
  }, [isVisible, frameCallback]);

  const playKey = useCallback(
    (key: Key) => {
      // The system's pointer ids are not negative.
      const pointer = {
        id: -2 - key.step,
        x: getKeyCenter(key).x,
        y: key.y + key.height * SCREEN_READER_TOUCH_HEIGHT,
      };
      scheduleOnUI(() => {
        'worklet';
        touches.set(pressPointers(context, touches.get(), [pointer], false));
        setTimeout(
          () => touches.set(releasePointers(context, touches.get(), [pointer.id])),
          SCREEN_READER_NOTE_DURATION_MS,
        );
      });
    },
    [context, touches],
  );

  return { touches, playKey };
}
