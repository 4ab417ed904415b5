import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

import { useLatestCallback } from './useLatestCallback.ts';

/** While the screen is focused and `onBack` is not null, Android's Back calls it instead of closing the screen. */
export function useHardwareBack(onBack: (() => void) | null): void {
  const isEnabled = useIsFocused() && onBack !== null && Platform.OS === 'android';
  const handleBack = useLatestCallback(() => {
    onBack?.();
    return true;
  });

  useEffect(() => {
    if (!isEnabled) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', handleBack);
    return () => subscription.remove();
  }, [isEnabled, handleBack]);
}
