import { sizes, spacing } from '../../theme/theme.ts';
import type { MapPadding } from '../../utils/map/mapProjection.ts';

/** The margins that the Map's cards and controls cover. */
export const MAP_PADDING: MapPadding = { top: 72, right: sizes.mapControl + spacing.md, bottom: 72, left: spacing.md };

export function getSheetPadding(sheetHeightDp: number): MapPadding {
  return { ...MAP_PADDING, top: spacing.xxl, bottom: sheetHeightDp + spacing.sm };
}
