import type { LocationFix } from '@latvus/domain/tracks/locationFix.ts';

import type { LocationPermission, LocationService } from '../../types/locationService.ts';
import { ObservableValue } from '../../utils/ObservableValue.ts';

export interface PositionState {
  permission: LocationPermission;
  /** Null until the first fix of the current watch, so that an old position is never used. */
  fix: LocationFix | null;
}

/** Keeps one GPS watch running while at least one component needs the position. */
export class PositionMonitor {
  readonly state = new ObservableValue<PositionState>({ permission: 'undetermined', fix: null });
  private readonly location: LocationService;
  private consumerCount = 0;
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

  private resetWatch(permission: LocationPermission): void {
    this.stopWatch?.();
    this.state.setValue({ permission, fix: null });
    const shouldWatch = permission === 'granted' && this.consumerCount > 0;
    this.stopWatch = shouldWatch
      ? this.location.watchPosition((fix) => this.state.setValue({ permission, fix }))
      : null;
  }
}
