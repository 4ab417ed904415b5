import { useWindowDimensions } from 'react-native';

/** What the widest bar needs, in any language, at a font scale of 1. */
const BAR_WIDTH_DP = 330;
/** A larger label does not fit a bar's height. */
const MAX_FONT_SCALE = 1.25;

/** The largest font scale at which a header, a toolbar or a row of tabs stays on one line. */
export function useMaxBarFontScale(): number {
  return Math.min(MAX_FONT_SCALE, Math.max(1, useWindowDimensions().width / BAR_WIDTH_DP));
}
