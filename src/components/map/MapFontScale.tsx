import type { ReactElement, ReactNode } from 'react';

import { MaxFontScaleContext } from '../AppText.tsx';

const MAX_FONT_SCALE = 1.25;

/** Limits the font scale of a floating card, which would otherwise cover the map on a 360 dp phone. */
export function MapFontScale({ children }: { children: ReactNode }): ReactElement {
  return <MaxFontScaleContext value={MAX_FONT_SCALE}>{children}</MaxFontScaleContext>;
}
