import type { Position } from 'geojson';

import type { LocationFix } from '@latvus/domain/tracks/locationFix.ts';

export type LocationPermission = 'granted' | 'denied' | 'undetermined';

export interface LocationService {
  getPermission(): Promise<LocationPermission>;
  requestPermission(): Promise<LocationPermission>;
  /** Foreground updates, also while the phone stands still. Returns the function that stops them. */
  watchPosition(listener: (fix: LocationFix) => void): () => void;
  /** Sets the receiver of track fixes, which may arrive with no view mounted. Call it while the entry module is evaluated. */
  registerTrackHandler(trackHandler: (fixes: LocationFix[]) => Promise<void>): void;
  /** Starts updates that continue with the screen locked. Rejects with RuleError while location is switched off. */
  startTrackUpdates(): Promise<void>;
  stopTrackUpdates(): Promise<void>;
  /** Shows `position` in the phone's own map app. Rejects with RuleError when there is none. */
  openNavigationApp(position: Position, label: string): Promise<void>;
}
