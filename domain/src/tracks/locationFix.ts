import type { Position } from 'geojson';

export interface LocationFix {
  /** Longitude and latitude. */
  position: Position;
  accuracyM: number | null;
  timestampMs: number;
}
