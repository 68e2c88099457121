import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Handles Android's back button or gesture while `isEnabled`. The latest enabled handler wins. */
export function useBackButton(onBack: () => void, isEnabled: boolean = true): void {
  const handleBack = useEffectEvent(onBack);
  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled]);
}
