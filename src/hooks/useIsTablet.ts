import { useSyncExternalStore } from 'react';
import { Dimensions } from 'react-native';

import { sizes } from '../theme/theme.ts';

function addDimensionsListener(listener: () => void): () => void {
  const subscription = Dimensions.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Measures the screen, since the window may be one of several. Unfolding a phone changes the result. */
export function useIsTablet(): boolean {
  return useSyncExternalStore(addDimensionsListener, () => {
    const { width, height } = Dimensions.get('screen');
    return Math.min(width, height) >= sizes.minTabletWidth;
  });
}
