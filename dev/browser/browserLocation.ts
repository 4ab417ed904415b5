import type { LocationFix } from '@latvus/domain/tracks/locationFix.ts';

import type { LocationPermission, LocationService } from '../../src/types/locationService.ts';

const FIX_REPEAT_INTERVAL_MS = 5_000;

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

function watchPosition(listener: (fix: LocationFix) => void, onError?: () => void): () => void {
  const watchId = navigator.geolocation.watchPosition(
    ({ coords }) =>
      listener({ position: [coords.longitude, coords.latitude], accuracyM: coords.accuracy, timestampMs: Date.now() }),
    onError,
    { enableHighAccuracy: true },
  );
  return () => navigator.geolocation.clearWatch(watchId);
}

/** A browser reports only changes, whereas a phone that stands still keeps reporting its position. */
function watchRepeatedPosition(listener: (fix: LocationFix) => void): () => void {
  let lastFix: LocationFix | null = null;
  const timer = setInterval(() => lastFix && listener({ ...lastFix, timestampMs: Date.now() }), FIX_REPEAT_INTERVAL_MS);
  const stopWatch = watchPosition(
    (fix) => listener((lastFix = fix)),
    () => (lastFix = null),
  );
  return () => {
    clearInterval(timer);
    stopWatch();
  };
}

export function createBrowserLocation(): LocationService {
  let trackHandler: (fixes: LocationFix[]) => Promise<void>;
  let stopTrackWatch: (() => void) | undefined;
  return {
    getPermission,
    requestPermission,
    watchPosition: watchRepeatedPosition,
    openNavigationApp: async ([longitude, latitude], label) =>
      alert(`A phone opens its navigation app at ${latitude.toFixed(6)}, ${longitude.toFixed(6)} (${label}).`),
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
