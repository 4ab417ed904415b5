import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';

import type { LocationFix } from '@latvus/domain/tracks/locationFix.ts';

import { colors } from '../../theme/theme.ts';
import type { LocationService } from '../../types/locationService.ts';

const TRACK_TASK_NAME = 'latvus-track';
const WATCH_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.BestForNavigation,
  timeInterval: 1000,
  distanceInterval: 0,
};

function convertToFix({ coords, timestamp }: Location.LocationObject): LocationFix {
  return { position: [coords.longitude, coords.latitude], accuracyM: coords.accuracy, timestampMs: timestamp };
}

export const nativeLocation: LocationService = {
  getPermission: async () => (await Location.getForegroundPermissionsAsync()).status,
  requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).status,

  watchPosition(listener) {
    // The call rejects when location is switched off; the map then shows that it has no fix.
    const subscription = Location.watchPositionAsync(
      { ...WATCH_OPTIONS, mayShowUserSettingsDialog: false },
      (location) => listener(convertToFix(location)),
    ).catch(() => null);
    return () => void subscription.then((activeSubscription) => activeSubscription?.remove());
  },

  registerTrackHandler(trackHandler) {
    defineTask<{ locations: Location.LocationObject[] }>(TRACK_TASK_NAME, async ({ data, error }) => {
      if (!error) await trackHandler(data.locations.map(convertToFix));
    });
  },

  startTrackUpdates: () =>
    Location.startLocationUpdatesAsync(TRACK_TASK_NAME, {
      ...WATCH_OPTIONS,
      distanceInterval: 2,
      activityType: Location.ActivityType.Fitness,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: 'Recording your track',
        notificationBody: 'Open Latvus to finish it.',
        notificationColor: colors.green,
      },
    }),

  async stopTrackUpdates() {
    if (await Location.hasStartedLocationUpdatesAsync(TRACK_TASK_NAME))
      await Location.stopLocationUpdatesAsync(TRACK_TASK_NAME);
  },
};
