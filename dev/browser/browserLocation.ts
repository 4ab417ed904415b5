import type { LocationFix } from '@latvus/domain/tracks/locationFix.ts';

import type { LocationPermission, LocationService } from '../../src/types/locationService.ts';

async function getPermission(): Promise<LocationPermission> {
  const { state } = await navigator.permissions.query({ name: 'geolocation' });
  return state === 'prompt' ? 'undetermined' : state;
}

function requestPermission(): Promise<LocationPermission> {
  return new Promise((resolve) =>
    navigator.geolocation.getCurrentPosition(
      () => resolve('granted'),
      (error) => resolve(error.code === error.PERMISSION_DENIED ? 'denied' : 'granted'),
    ),
  );
}

function watchPosition(listener: (fix: LocationFix) => void): () => void {
  const watchId = navigator.geolocation.watchPosition(
    ({ coords }) =>
      listener({ position: [coords.longitude, coords.latitude], accuracyM: coords.accuracy, timestampMs: Date.now() }),
    null,
    { enableHighAccuracy: true },
  );
  return () => navigator.geolocation.clearWatch(watchId);
}

export function createBrowserLocation(): LocationService {
  let trackHandler: (fixes: LocationFix[]) => Promise<void>;
  let stopTrackWatch: (() => void) | undefined;
  return {
    getPermission,
    requestPermission,
    watchPosition,
    registerTrackHandler(handler) {
      trackHandler = handler;
    },
    async startTrackUpdates() {
      stopTrackWatch ??= watchPosition((fix) => void trackHandler([fix]));
    },
    async stopTrackUpdates() {
      stopTrackWatch?.();
      stopTrackWatch = undefined;
    },
  };
}
