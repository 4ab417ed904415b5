import { expect, jest, test } from '@jest/globals';
import { hasServicesEnabledAsync, startLocationUpdatesAsync, watchPositionAsync } from 'expo-location';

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
