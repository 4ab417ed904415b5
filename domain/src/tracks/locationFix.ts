import type { Position } from 'geojson';

export interface LocationFix {
  /** Longitude and latitude. */
  position: Position;
  accuracyM: number | null;
  timestampMs: number;
}

const POOR_ACCURACY_M = 15;

export function isAccuracyPoor(accuracyM: number | null): accuracyM is number {
  return accuracyM !== null && accuracyM > POOR_ACCURACY_M;
}
