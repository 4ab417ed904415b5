import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import type { Position } from 'geojson';
import { Linking, Platform } from 'react-native';

import { RuleError } from '@latvus/domain/RuleError.ts';
import type { LocationFix } from '@latvus/domain/tracks/locationFix.ts';

import { t } from '../../i18n/i18n.ts';
import { colors } from '../../theme/theme.ts';
import type { LocationService } from '../../types/locationService.ts';

const TRACK_TASK_NAME = 'latvus-track';
const MAX_FIX_AGE_MS = 10_000;
const WATCH_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.BestForNavigation,
  timeInterval: 1000,
  distanceInterval: 0,
};

/** iOS marks invalid coordinates with a negative accuracy. */
function hasValidPosition({ coords }: Location.LocationObject): boolean {
  return (coords.accuracy ?? 0) >= 0;
}

/** iOS starts a watch with its cached location. Android's `timestamp` is not comparable with the device clock. */
function isStaleLocation({ timestamp }: Location.LocationObject): boolean {
  return Platform.OS === 'ios' && Date.now() - timestamp > MAX_FIX_AGE_MS;
}

function convertToFix({ coords, timestamp }: Location.LocationObject): LocationFix {
  return { position: [coords.longitude, coords.latitude], accuracyM: coords.accuracy, timestampMs: timestamp };
}

function createMapUrl([longitude, latitude]: Position, label: string): string {
  const coordinates = `${latitude.toFixed(6)},${longitude.toFixed(6)}`;
  // A parenthesis would end the label of a geo URI, and encodeURIComponent keeps it.
  const encodedLabel = encodeURIComponent(label.replace(/[()]/g, ''));
  return Platform.OS === 'ios'
    ? `maps://?ll=${coordinates}&q=${encodedLabel}`
    : `geo:${coordinates}?q=${coordinates}(${encodedLabel})`;
}

// Android reports a lapsed "Only this time" as denied, so a denial that is not final is asked again once per launch.
let hasRequestedPermission = false;

/** An approximate location is off by kilometres, so it counts as none. */
function isPreciseGrant({ status, android, ios }: Location.LocationPermissionResponse): boolean {
  return status === 'granted' && android?.accuracy !== 'coarse' && ios?.accuracy !== 'reduced';
}

export const nativeLocation: LocationService = {
  async getPermission() {
    const response = await Location.getForegroundPermissionsAsync();
    if (isPreciseGrant(response)) return 'granted';
    const shouldAsk = response.status === 'undetermined' || (response.canAskAgain && !hasRequestedPermission);
    return shouldAsk ? 'undetermined' : 'denied';
  },

  async requestPermission() {
    hasRequestedPermission = true;
    return isPreciseGrant(await Location.requestForegroundPermissionsAsync()) ? 'granted' : 'denied';
  },

  watchPosition(listener) {
    // The call rejects when location is switched off; the map then shows that it has no fix.
    const subscription = Location.watchPositionAsync(
      { ...WATCH_OPTIONS, mayShowUserSettingsDialog: false },
      (location) => {
        if (hasValidPosition(location) && !isStaleLocation(location)) listener(convertToFix(location));
      },
    ).catch(() => null);
    return () => void subscription.then((activeSubscription) => activeSubscription?.remove());
  },

  registerTrackHandler(trackHandler) {
    defineTask<{ locations: Location.LocationObject[] }>(TRACK_TASK_NAME, async ({ data, error }) => {
      if (!error) await trackHandler(data.locations.filter(hasValidPosition).map(convertToFix));
    });
  },

  async startTrackUpdates() {
    // Android would register the task without requesting updates, and record nothing even after location is switched on.
    if (!(await Location.hasServicesEnabledAsync()))
      throw new RuleError('locationDisabled', t('device:track.locationDisabled'));
    await Location.startLocationUpdatesAsync(TRACK_TASK_NAME, {
      ...WATCH_OPTIONS,
      distanceInterval: 2,
      activityType: Location.ActivityType.Fitness,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: t('device:track.notificationTitle'),
        notificationBody: t('device:track.notificationBody'),
        notificationColor: colors.green,
      },
    });
  },

  async openNavigationApp(position, label) {
    await Linking.openURL(createMapUrl(position, label)).catch(() => {
      throw new RuleError('noNavigationApp', t('map:goTo.noNavigationApp'));
    });
  },

  async stopTrackUpdates() {
    if (await Location.hasStartedLocationUpdatesAsync(TRACK_TASK_NAME))
      await Location.stopLocationUpdatesAsync(TRACK_TASK_NAME);
  },
};
