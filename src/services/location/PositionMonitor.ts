import type { LocationFix } from '@latvus/domain/tracks/locationFix.ts';

import type { LocationPermission, LocationService } from '../../types/locationService.ts';
import { ObservableValue } from '../../utils/ObservableValue.ts';

const MAX_FIX_AGE_MS = 30_000;

export interface PositionState {
  permission: LocationPermission;
  /** Null until the first fix of the current watch, and from 30 s after the last one. */
  fix: LocationFix | null;
}

/** Keeps one GPS watch running while at least one component needs the position. */
export class PositionMonitor {
  readonly state = new ObservableValue<PositionState>({ permission: 'undetermined', fix: null });
  private readonly location: LocationService;
  private consumerCount = 0;
  private expiryTimer: ReturnType<typeof setTimeout> | undefined;
  private stopWatch: (() => void) | null = null;

  constructor(location: LocationService) {
    this.location = location;
  }

  readonly addConsumer = (): (() => void) => {
    if (++this.consumerCount === 1) void this.restartWatch();
    return () => {
      if (--this.consumerCount === 0) this.resetWatch(this.state.getValue().permission);
    };
  };

  /** Also called on foreground: the permission may have changed, and the phone may have moved while it was locked. */
  async restartWatch(): Promise<void> {
    if (this.consumerCount === 0) return;
    const permission = await this.location.getPermission();
    this.resetWatch(permission === 'undetermined' ? await this.location.requestPermission() : permission);
  }

  /** The age counts from the fix's arrival, since its timestamp may come from another clock than the device's. */
  private setFix(permission: LocationPermission, fix: LocationFix | null): void {
    clearTimeout(this.expiryTimer);
    if (fix) this.expiryTimer = setTimeout(() => this.setFix(permission, null), MAX_FIX_AGE_MS);
    this.state.setValue({ permission, fix });
  }

  private resetWatch(permission: LocationPermission): void {
    this.stopWatch?.();
    this.setFix(permission, null);
    const shouldWatch = permission === 'granted' && this.consumerCount > 0;
    this.stopWatch = shouldWatch ? this.location.watchPosition((fix) => this.setFix(permission, fix)) : null;
  }
}
