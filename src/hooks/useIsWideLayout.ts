import { useWindowDimensions } from 'react-native';

import { sizes } from '../theme/theme.ts';

/** Whether the window has room for a table beside the map. */
export function useIsWideLayout(): boolean {
  return useWindowDimensions().width >= sizes.minWideLayoutWidth;
}
