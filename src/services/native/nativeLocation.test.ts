import { expect, jest, test } from '@jest/globals';
import {
  getForegroundPermissionsAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
  startLocationUpdatesAsync,
  watchPositionAsync,
} from 'expo-location';
import { Linking, Platform } from 'react-native';

import { nativeLocation } from './nativeLocation.ts';

test('on iOS, a cached or invalid location is not reported as the position', () => {
  const listener = jest.fn();
  nativeLocation.watchPosition(listener);
  for (const [ageMs, accuracy] of [
    [600_000, 3],
    [0, -1],
    [0, 5],
  ])
    watchPositionAsync.mock.lastCall[1]({
      coords: { longitude: 24, latitude: 60, accuracy },
      timestamp: Date.now() - ageMs,
    });

  expect(listener.mock.calls).toMatchObject([[{ position: [24, 60], accuracyM: 5 }]]);
});

test('a track does not start while location is switched off', async () => {
  hasServicesEnabledAsync.mockResolvedValueOnce(false);
  await expect(nativeLocation.startTrackUpdates()).rejects.toMatchObject({ code: 'locationDisabled' });
  expect(startLocationUpdatesAsync).not.toHaveBeenCalled();
});

test.each([
  ['ios', 'maps://?ll=60.250000,24.500000&q=Kuvio%2016%20%26%20%C3%A4'],
  ['android', 'geo:60.250000,24.500000?q=60.250000,24.500000(Kuvio%2016%20%26%20%C3%A4)'],
])('on %s, a position goes to the navigation app, and a phone without one says so', async (system, expectedUrl) => {
  const platform = jest.replaceProperty(Platform, 'OS', system);
  const openUrl = jest
    .spyOn(Linking, 'openURL')
    .mockResolvedValueOnce(true)
    .mockRejectedValueOnce(new Error('No activity'));
  await nativeLocation.openNavigationApp([24.5, 60.25], 'Kuvio 16 & (ä)');
  expect(openUrl).toHaveBeenLastCalledWith(expectedUrl);
  await expect(nativeLocation.openNavigationApp([24.5, 60.25], '')).rejects.toMatchObject({ code: 'noNavigationApp' });
  platform.restore();
});

test('a lapsed one-time permission is asked for once, and an approximate location is no permission', async () => {
  const lapsed = { status: 'denied', canAskAgain: true };
  const approximate = { status: 'granted', canAskAgain: true, android: { accuracy: 'coarse' } };
  const reduced = { status: 'granted', canAskAgain: true, ios: { accuracy: 'reduced' } };
  for (const response of [lapsed, lapsed, approximate, reduced])
    getForegroundPermissionsAsync.mockResolvedValueOnce(response);
  requestForegroundPermissionsAsync.mockResolvedValueOnce(approximate);

  expect(await nativeLocation.getPermission()).toBe('undetermined');
  expect(await nativeLocation.requestPermission()).toBe('denied');
  for (const expected of ['denied', 'denied', 'denied', 'granted'])
    expect(await nativeLocation.getPermission()).toBe(expected);
});
