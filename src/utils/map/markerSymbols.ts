import type { MarkerType } from '@latvus/domain/records/siteMarker.ts';

import { mapColors, markerColors } from '../../theme/theme.ts';

export const MARKER_IMAGE_SIZE_PX = 96;

/** Strokes in a 24 × 24 box. After a change, `npm run artwork` renders the map's images again. */
const SYMBOL_PATHS: Record<MarkerType, string> = {
  landing: 'M5 15a3 3 0 1 0 6 0a3 3 0 1 0-6 0M13 15a3 3 0 1 0 6 0a3 3 0 1 0-6 0M9 8a3 3 0 1 0 6 0a3 3 0 1 0-6 0',
  haulRoad: 'M8 4L5 19M16 4l3 15M12 5v2M12 11v2M12 17v2',
  crossing: 'M6 4l3 3v10l-3 3M18 4l-3 3v10l3 3M3 12h3M18 12h3',
  stream: 'M4 9q2-3 4 0t4 0t4 0t4 0M4 15q2-3 4 0t4 0t4 0t4 0',
  powerLine: 'M14 3L6 13.5h5L10 21l8-10.5h-5z',
  softGround: 'M4 14h16M8 18h8M12 14V5M8.5 14L6 8M15.5 14L18 8',
  retentionTrees: 'M12 3l-4 6h1.5L5 16h14l-4.5-7H16zM12 16v4',
  natureSite: 'M7 17C4 9 11 5 19 5c0 8-4 15-12 12zM5 19l8-8',
  heritageSite: 'M5 8l7-4 7 4zM7 11v5M12 11v5M17 11v5M5 19h14',
  other: 'M8 20V5h10l-3 4 3 4H8',
};

export function createMarkerSvg(type: MarkerType, size: number): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="-4 -4 32 32" fill="none" stroke="${mapColors.casing}" stroke-width="2" stroke-linecap="round" stroke-linejoin="round"><rect x="-2.5" y="-2.5" width="29" height="29" rx="7" fill="${markerColors[type]}"/><path d="${SYMBOL_PATHS[type]}"/></svg>`;
}
