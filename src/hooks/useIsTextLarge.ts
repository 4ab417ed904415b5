import { useWindowDimensions } from 'react-native';

/** A 360 dp phone falls below this at a font scale of 1.2. */
const MIN_SCALED_WIDTH_DP = 310;

/** Whether the system's font scale leaves too little width for side-by-side content. */
export function useIsTextLarge(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SCALED_WIDTH_DP;
}
