import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

import type { Haptics } from '@/services/services';

import { logFailure } from './logFailure';

/** Android's own haptic constants follow the user's touch-feedback setting; the vibrator does not. */
export function createHaptics(): Haptics {
  const isAndroid = Platform.OS === 'android';
  return {
    playDetent: () =>
      logFailure(
        'playDetent',
        isAndroid ? performAndroidHapticsAsync(AndroidHaptics.Clock_Tick) : selectionAsync(),
      ),
    playImpact: () =>
      logFailure(
        'playImpact',
        isAndroid
          ? performAndroidHapticsAsync(AndroidHaptics.Long_Press)
          : impactAsync(ImpactFeedbackStyle.Light),
      ),
  };
}
