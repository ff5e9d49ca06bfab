import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** While the calling component is on the focused screen, Android's Back calls onBack instead of navigating. */
export function useAndroidBack(onBack: () => void): void {
  const isFocused = useIsFocused();
  // The latest listener runs first, so subscribing on each render would take Back from an open dialog.
  const handleBack = useEffectEvent(onBack);

  useEffect(() => {
    if (!isFocused) {
      return;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isFocused]);
}
